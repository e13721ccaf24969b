- id: am-ii-j-001
  acs_code: AM.II.J.K6
  stem: "Why is a fuel jettison system installed on some large airplanes?"
  choices: ["To remove water from the tanks in flight", "To relieve fuel expansion at altitude", "To get down to the allowable landing weight quickly"]
  correct_index: 2
  explanation: "A large airplane can take off much heavier than it may land. If it must return early, dumping fuel reduces its weight to the landing limit."
  choice_explanations: ["Water is removed through the sump drains on the ground.", "Expansion is handled by vent space and surge tanks.", null]
  source_id: am-ii-j-fuel-jettison
  difficulty: 1

- id: am-ii-j-002
  acs_code: AM.II.J.K4
  stem: "Which combination of conditions is most likely to cause vapor lock?"
  choices: ["Warm fuel, a rapid climb and the boost pump off", "Cold fuel, a rapid descent and the boost pump off", "Warm fuel, low altitude and the boost pump on"]
  correct_index: 0
  explanation: "Heat and low pressure both help gasoline to vaporize. A fast climb lowers the pressure before the fuel can cool, and suction from the engine pump lowers it further."
  choice_explanations: [null, "Cold fuel and rising pressure both discourage vaporization.", "Boost pressure keeps even warm fuel in liquid form."]
  source_id: am-ii-j-vapor-lock
  difficulty: 2

- id: am-ii-j-004
  acs_code: AM.II.J.K7
  stem: "How does Jet B differ from Jet A?"
  choices: ["It is a heavier kerosene that freezes sooner", "It is a more volatile blend of kerosene and gasoline", "It is Jet A with an anti-icing additive"]
  correct_index: 1
  explanation: "Jet A is a kerosene, while Jet B is a wide-cut fuel that includes gasoline fractions. Higher volatility and a lower freezing point make Jet B useful in very cold climates."
  choice_explanations: ["Jet B has a lower freezing point than Jet A.", null, "An additive does not change the fuel's type."]
  source_id: am-ii-j-fuel-identification
  difficulty: 1

- id: am-ii-j-005
  acs_code: AM.II.J.K1
  stem: "Why are the vent spaces of the two tanks connected in a gravity-feed system that has a BOTH position?"
  choices: ["To keep equal pressure above the fuel in each tank", "To transfer fuel between the wings in a turn", "To return vapor from the carburetor"]
  correct_index: 0
  explanation: "A difference in air pressure would make one tank feed faster than the other. The vent interconnection equalizes the pressures so that both tanks can feed together."
  choice_explanations: [null, "The line joins the air spaces and is not meant as a fuel transfer line.", "A simple gravity-feed system has no vapor return."]
  source_id: am-ii-j-gravity-and-pump-feed
  difficulty: 2

- id: am-ii-j-006
  acs_code: AM.II.J.K1
  stem: "What is one purpose of the electric fuel pump in a low-wing, single-engine airplane?"
  choices: ["To pressurize the air space in the tanks", "To pump water out of the tank sumps", "To back up the engine-driven pump"]
  correct_index: 2
  explanation: "Gravity cannot feed the engine from low tanks, so a second pump provides redundancy. It also supplies pressure for starting and suppresses vapor lock."
  choice_explanations: ["The tanks are vented to the atmosphere.", "Sumps are drained by hand through their drain valves.", null]
  source_id: am-ii-j-gravity-and-pump-feed
  difficulty: 1

- id: am-ii-j-007
  acs_code: AM.II.J.K5
  stem: "The left wing is fuel-heavy. With valves 4 and 5 open, which valve settings feed both engines from the left tank alone?"
  choices: ["Valves 2 and 3 open, valve 1 closed", "Valves 1 and 3 open, valve 2 closed", "Valves 1 and 2 open, valve 3 closed"]
  correct_index: 1
  explanation: "Valve 1 connects the left tank, and crossfeed valve 3 carries its fuel to the right side. Closing valve 2 stops the right tank from feeding."
  choice_explanations: ["This feeds both engines from the right tank and worsens the imbalance.", null, "This is normal tank-to-engine feed and uses both tanks."]
  source_id: am-ii-j-transport-fuel-systems
  difficulty: 3
  figure: am-ii-j-crossfeed.svg
  figure_description: "A twin-engine fuel system. The left tank's pump feeds through valve 1 to a left junction, and then through valve 4 to the left engine. The right tank's pump feeds through valve 2 to a right junction, and then through valve 5 to the right engine. A line containing valve 3 joins the two junctions."

- id: am-ii-j-008
  acs_code: AM.II.J.K4
  stem: "Valves 1, 4 and 5 are open, and valves 2 and 3 are selected closed. With only the left pump running, boost pressure appears at the right engine. Which valve is leaking internally?"
  choices: ["Valve 3", "Valve 2", "Valve 5"]
  correct_index: 0
  explanation: "The left pump is the only source of boost pressure, and its only path to the right engine is the crossfeed line. Pressure there shows that valve 3 is not sealing."
  choice_explanations: [null, "Valve 2 leads to the right tank, whose pump is off and supplies no boost pressure.", "Valve 5 is open, so it is expected to pass whatever pressure reaches it."]
  source_id: am-ii-j-transport-fuel-systems
  difficulty: 3
  figure: am-ii-j-crossfeed.svg
  figure_description: "A twin-engine fuel system. The left tank's pump feeds through valve 1 to a left junction, and then through valve 4 to the left engine. The right tank's pump feeds through valve 2 to a right junction, and then through valve 5 to the right engine. A line containing valve 3 joins the two junctions."

- id: am-ii-j-009
  acs_code: AM.II.J.K3
  stem: "What is the purpose of the normally empty tanks outboard of a jet transport's main wing tanks?"
  choices: ["To hold the required reserve fuel", "To catch overflow and vent the system", "To collect water drained from the main tanks"]
  correct_index: 1
  explanation: "Surge tanks connect the main tanks to the atmosphere and receive any fuel that overflows. A check valve lets that fuel drain back."
  choice_explanations: ["These tanks are not filled, so they carry no reserve.", null, "Water settles in each tank's own sump, at its low point."]
  source_id: am-ii-j-transport-fuel-systems
  difficulty: 1

- id: am-ii-j-010
  acs_code: AM.II.J.K3
  stem: "Why must the bottom of a newly installed bladder fuel cell be free of wrinkles?"
  choices: ["Wrinkles can keep water from reaching the sump drain", "Wrinkles can build up static electricity as the fuel sloshes", "Wrinkles can keep air from entering through the tank vent"]
  correct_index: 0
  explanation: "A wrinkle acts as a dam that holds back water and sediment. The sump sample can then look clean while contamination remains in the tank."
  choice_explanations: [null, "Static charge comes from moving fuel and is controlled by bonding.", "The vent opens into the air space at the top of the cell."]
  source_id: am-ii-j-bladder-and-integral-tanks
  difficulty: 2

- id: am-ii-j-011
  acs_code: AM.II.J.K3
  stem: "A bladder fuel cell will be left empty for several months. What is commonly done to preserve it?"
  choices: ["Ventilate it continuously with warm, dry air", "Rinse it with water and seal the openings", "Wipe the inside with clean engine oil"]
  correct_index: 2
  explanation: "A bladder needs to stay wet to remain flexible. A film of clean engine oil keeps it from drying out, subject to the manufacturer's storage instructions."
  choice_explanations: ["Drying is what damages the cell material.", "Water does not keep the material pliable and would contaminate the cell.", null]
  source_id: am-ii-j-bladder-and-integral-tanks
  difficulty: 2

- id: am-ii-j-012
  acs_code: AM.II.J.K2
  stem: "What do the baffle check valves in an integral wing tank do during a banked maneuver?"
  choices: ["Keep fuel from flowing outboard, away from the boost pumps", "Keep fuel from flowing inboard toward the wing root", "Keep fuel from escaping through the vents"]
  correct_index: 0
  explanation: "The valves let fuel run to the low, inboard part of the tank and close against flow the other way. The boost pump inlets therefore stay covered."
  choice_explanations: [null, "The valves allow inboard flow, which is where the pumps are.", "Vent float and check valves do that job."]
  source_id: am-ii-j-bladder-and-integral-tanks
  difficulty: 2

- id: am-ii-j-013
  acs_code: AM.II.J.K8
  stem: "A fuel hose in an engine compartment has a thick outer cover that is held by steel clamps at the end fittings. What is the cover's main purpose?"
  choices: ["To protect the hose from fire", "To raise the hose's pressure rating", "To collect fuel that seeps from the hose"]
  correct_index: 0
  explanation: "The cover is a fire sleeve. It shields the fuel line from flame and also guards it against abrasion."
  choice_explanations: [null, "Pressure strength comes from the reinforcing braid in the hose itself.", "The cover is not a containment device, and a seeping hose must be replaced."]
  source_id: am-ii-j-fuel-lines
  difficulty: 1

- id: am-ii-j-014
  acs_code: AM.II.J.K2
  stem: "How does a fuel ejector pump move fuel toward the boost pump inlet?"
  choices: ["An electric motor spins an impeller", "Sliding vanes sweep fuel around an offset rotor", "Fuel flowing through a venturi creates suction"]
  correct_index: 2
  explanation: "Some boost pump output is routed through the ejector's venturi. The resulting low pressure draws in more fuel and carries it to the pump compartment."
  choice_explanations: ["That describes the centrifugal boost pump itself.", "That describes a vane pump.", null]
  source_id: am-ii-j-boost-and-ejector-pumps
  difficulty: 2

- id: am-ii-j-015
  acs_code: AM.II.J.K2
  stem: "Why is the main fuel strainer normally at the lowest point in the system?"
  choices: ["Fuel vapor collects there and can be vented", "Water and sediment settle there and can be drained", "The fuel is coolest there and least likely to vaporize"]
  correct_index: 1
  explanation: "Water and dirt are heavier than fuel and move to the low point. The strainer's bowl holds them until they are drained."
  choice_explanations: ["Vapor rises to high points.", null, "The location is chosen for drainage, not for temperature."]
  source_id: am-ii-j-strainers-and-filters
  difficulty: 1

- id: am-ii-j-016
  acs_code: AM.II.J.K4
  stem: "A fuel filter bypass light comes on during a long, cold cruise and goes out shortly after fuel heat is applied. What caused the indication?"
  choices: ["Microbial slime on the filter element", "Ice crystals on the filter element", "A failed tank boost pump"]
  correct_index: 1
  explanation: "Water in very cold fuel freezes and collects on the filter, raising its differential pressure. Warm fuel melts the ice and restores normal flow."
  choice_explanations: ["Heat would not clear a slime blockage.", null, "A pump failure lights a low-pressure warning and would not respond to fuel heat."]
  source_id: am-ii-j-fuel-heaters
  difficulty: 3

- id: am-ii-j-019
  acs_code: AM.II.J.K9
  stem: "How can the fuel quantity in a transport airplane's tank be determined with no electrical power available?"
  choices: ["Read the fuel totalizer on the flight deck", "Time the flow from the tank's sump drain", "Read the drip sticks and use a chart"]
  correct_index: 2
  explanation: "A drip stick shows the height of the fuel mechanically. The manufacturer's chart converts the stick readings to gallons or pounds."
  choice_explanations: ["The totalizer is part of the electronic system and needs power.", "Drain flow is not a calibrated measure of quantity.", null]
  source_id: am-ii-j-quantity-indication
  difficulty: 2

- id: am-ii-j-020
  acs_code: AM.II.J.K9
  stem: "In a light airplane's direct current electric fuel quantity system, what does the tank float move?"
  choices: ["The inner plate of a tank capacitor", "The diaphragm of a pressure switch", "The wiper of a variable resistor"]
  correct_index: 2
  explanation: "The float arm changes the resistance of the tank unit as the fuel level changes. That alters the current in one coil of the indicator and moves the pointer."
  choice_explanations: ["Capacitance probes have fixed plates and no float.", "A pressure switch operates a warning light and does not measure level.", null]
  source_id: am-ii-j-quantity-indication
  difficulty: 1

- id: am-ii-j-021
  acs_code: AM.II.J.K8
  stem: "Thirty minutes after a lower wing skin is wiped dry, a fuel leak has wetted an area 2 1/2 inches across without dripping. How is it classified?"
  choices: ["Seep", "Running leak", "Heavy seep"]
  correct_index: 2
  explanation: "Leaks are classified by the area wetted in 30 minutes. A diameter from 1 1/2 to 4 inches is a heavy seep."
  choice_explanations: ["A seep covers 3/4 inch to 1 1/2 inches.", "A running leak pools and drips from the aircraft.", null]
  source_id: am-ii-j-fuel-leaks
  difficulty: 2

- id: am-ii-j-022
  acs_code: AM.II.J.K8
  stem: "A small fuel seep is found inside an enclosed, unventilated compartment. When must it be repaired?"
  choices: ["Before the next flight", "At the next scheduled inspection", "When it grows into a running leak"]
  correct_index: 0
  explanation: "Location matters as much as size. Fuel vapor trapped in an enclosed space is a fire and explosion hazard, so the leak cannot be deferred."
  choice_explanations: [null, "Deferral may be possible for external leaks, not where vapor can collect.", "Even a small leak can fill a closed space with explosive vapor."]
  source_id: am-ii-j-fuel-leaks
  difficulty: 3

- id: am-ii-j-023
  acs_code: AM.II.J.K8
  stem: "A welded aluminum fuel tank has been drained and removed for a seam repair. What must be done before welding?"
  choices: ["Let it air dry overnight with the cap off", "Seal all openings to keep sparks out", "Purge the vapors with steam, hot water or inert gas"]
  correct_index: 2
  explanation: "A drained tank still holds an explosive mixture. It must be purged by the manufacturer's method for the full stated time."
  choice_explanations: ["Air drying can leave enough vapor to explode.", "Sealing traps the vapor inside and allows pressure to build.", null]
  source_id: am-ii-j-tank-repair
  difficulty: 2

- id: am-ii-j-024
  acs_code: AM.II.J.R4
  stem: "An integral tank has been drained and ventilated. What else is needed when a technician goes inside?"
  choices: ["A dust mask, with the ventilation off and an observer outside", "A nitrogen-filled tank, a filter respirator and an observer", "A vapor test, a respirator, continuous ventilation and an observer"]
  correct_index: 2
  explanation: "A combustible-gas indicator confirms that the tank is safe to enter. Airflow, breathing protection and a person stationed outside protect the technician during the work."
  choice_explanations: ["A dust mask does not stop fuel vapor, and the ventilation must keep running.", "Nitrogen displaces oxygen, and a filter respirator does not supply any.", null]
  source_id: am-ii-j-tank-repair
  difficulty: 2

- id: am-ii-j-025
  acs_code: AM.II.J.R2
  stem: "A jet's fuel filters and sumps show a sudsy residue, and water and dirt are slow to settle out of its fuel samples. Which contaminant is likely?"
  choices: ["Microorganisms", "Aviation gasoline", "Surfactants"]
  correct_index: 2
  explanation: "Surfactants lower the surface tension between fuel and water, so water and fine particles stay suspended instead of reaching the sumps. They usually arrive with the fuel, so the supply is investigated."
  choice_explanations: ["Microbial growth appears as a dark slime where fuel and water meet.", "Gasoline blends with jet fuel and leaves no sudsy residue.", null]
  source_id: am-ii-j-fuel-contamination
  difficulty: 3

- id: am-ii-j-026
  acs_code: AM.II.J.R2
  stem: "Jet A is pumped into a gasoline-powered airplane's tanks. The error is caught before any pump or engine is run. What should be done?"
  choices: ["Top off with 100LL to dilute the jet fuel", "Drain the tanks, flush with the correct fuel and refill", "Let the jet fuel settle and drain it from the sumps"]
  correct_index: 1
  explanation: "All of the mixed fuel must be removed before flight. Because none has been drawn toward the engine, draining and flushing the tanks and lines is sufficient."
  choice_explanations: ["Even a diluted mixture is the wrong fuel and can destroy the engine.", null, "Jet fuel mixes with gasoline and does not settle out as water does."]
  source_id: am-ii-j-fuel-contamination
  difficulty: 3

- id: am-ii-j-028
  acs_code: AM.II.J.R5
  stem: "An airplane in a hangar must be defueled for a tank repair. How should the job be set up?"
  choices: ["Move it outside and bond it to the defueling equipment", "Leave it inside with the hangar doors open", "Move it outside and insulate it from the truck"]
  correct_index: 0
  explanation: "Defueling carries the same fire risk as fueling. It is done outdoors, with bonding cables attached and extinguishers at hand."
  choice_explanations: [null, "Vapor can still accumulate in a hangar with open doors.", "Insulation lets a static charge build between the two."]
  source_id: am-ii-j-fueling-and-defueling
  difficulty: 2

- id: am-ii-j-029
  acs_code: AM.II.J.K4
  stem: "After a fuel cap is replaced, the engine loses power in cruise, and the bladder cell is found partly collapsed with fuel still in it. What is the likely cause?"
  choices: ["The main fuel strainer is clogged", "An unvented cap was installed in place of a vented one", "The selector valve is leaking internally"]
  correct_index: 1
  explanation: "Air must enter a tank as fuel leaves it. Without a vent, the pressure inside drops until flow stops and outside pressure crushes the cell."
  choice_explanations: ["A clogged strainer restricts flow but cannot create a vacuum in the tank.", null, "An internal leak passes fuel when the valve is off and does not collapse a cell."]
  source_id: am-ii-j-caps-and-selector-valves
  difficulty: 3

- id: am-ii-j-030
  acs_code: AM.II.J.K2
  stem: "With the fuel selector OFF, fuel keeps running from the main strainer drain long after the bowl and line should be empty. What does this show?"
  choices: ["The fuel tank vent line is obstructed", "The selector valve leaks internally", "The main strainer screen is torn open"]
  correct_index: 1
  explanation: "A closed selector should isolate the strainer from the tanks. Continued flow means that fuel is getting past the valve."
  choice_explanations: ["A blocked vent would reduce flow, not sustain it.", null, "A torn screen passes dirt but cannot supply fuel."]
  source_id: am-ii-j-caps-and-selector-valves
  difficulty: 2

- id: am-ii-j-031
  acs_code: AM.II.J.S4
  stem: "Why are worn detents on a fuel selector an airworthiness concern?"
  choices: ["The tanks may lose their venting between selector positions", "The valve may stop partly open and restrict fuel flow", "The quantity gauges may show the wrong level for each tank"]
  correct_index: 1
  explanation: "Detents tell the pilot when the valve's ports are lined up. Without them the valve can be left between positions, which reduces the fuel available to the engine."
  choice_explanations: ["Tank venting does not pass through the selector.", null, "Quantity is sensed in the tanks and does not depend on the detents."]
  source_id: am-ii-j-caps-and-selector-valves
  difficulty: 2

- id: am-ii-j-032
  acs_code: AM.II.J.S6
  stem: "A crossfeed valve is selected open, and its valve-in-transit light comes on and stays on. What does this indicate?"
  choices: ["The valve has not completed its travel", "The valve is fully open and passing fuel", "Pressure in the crossfeed line is low"]
  correct_index: 0
  explanation: "An in-transit light is on only while the valve is between its end positions. A steady light suggests that the valve has stalled part way."
  choice_explanations: [null, "An in-transit light goes out when the valve is fully open.", "Low pressure is shown by a separate warning light."]
  source_id: am-ii-j-pressure-warning
  difficulty: 3
