- id: am-ii-g-001
  acs_code: AM.II.G.K9
  stem: "Why must aviator's breathing oxygen have a very low water content?"
  choices: ["Moisture makes the oxygen flammable under pressure", "Moisture can freeze and block valves and regulators", "Moisture keeps the lungs from absorbing oxygen"]
  correct_index: 1
  explanation: "Oxygen equipment often operates below freezing. Ice in its small passages could cut off the supply when it is needed."
  choice_explanations: ["Oxygen supports combustion but does not burn, wet or dry.", null, "Humidity does not prevent oxygen uptake."]
  source_id: am-ii-g-oxygen-forms
  difficulty: 1

- id: am-ii-g-002
  acs_code: AM.II.G.K9
  stem: "A passenger chemical oxygen generator is accidentally fired during cabin maintenance. What happens next?"
  choices: ["It stops as soon as the firing pin is reset", "It runs for its rated time and is then recharged", "It produces oxygen until it is spent and must be replaced"]
  correct_index: 2
  explanation: "A sodium chlorate candle cannot be extinguished once it is lit. It gives off oxygen and heat for about 10 to 20 minutes and is then replaced."
  choice_explanations: ["The reaction sustains itself once it has started.", "A generator holds a solid chemical and cannot be refilled with gas.", null]
  source_id: am-ii-g-oxygen-forms
  difficulty: 2

- id: am-ii-g-003
  acs_code: AM.II.G.K10
  stem: "An installed oxygen cylinder has leaked down to 0 psi. Why should it be removed from service instead of simply being refilled?"
  choices: ["Its relief disc will have ruptured", "Its walls will have lost their temper", "Moist air may have entered it"]
  correct_index: 2
  explanation: "At least 50 psi is kept in a cylinder to exclude air and water vapor. Moisture can corrode the inside and later freeze in the valve."
  choice_explanations: ["The relief device operates on excess pressure, not on low pressure.", "Loss of pressure does not affect the metal's heat treatment.", null]
  source_id: am-ii-g-oxygen-cylinders
  difficulty: 2

- id: am-ii-g-004
  acs_code: AM.II.G.S6
  stem: "A steel oxygen cylinder is rated for a service pressure of 1,800 psi. To what pressure is it hydrostatically tested?"
  choices: ["3,000 psi", "2,700 psi", "1,080 psi"]
  correct_index: 0
  explanation: "The cylinder is filled with water and tested at five-thirds of its rating. Here 1,800 × 5 ÷ 3 = 3,000 psi."
  choice_explanations: [null, "This uses a factor of 1.5 instead of five-thirds.", "This inverts the fraction and uses three-fifths."]
  source_id: am-ii-g-oxygen-cylinders
  difficulty: 3

- id: am-ii-g-005
  acs_code: AM.II.G.K9
  stem: "A diluter-demand oxygen regulator is set to normal. How does its output change as cabin altitude increases?"
  choices: ["The mixture stays the same, but the flow becomes continuous", "Each breath contains more oxygen and less cabin air", "Each breath contains more cabin air and less oxygen"]
  correct_index: 1
  explanation: "An aneroid in the regulator reduces the air dilution as cabin pressure falls. At about 34,000 feet it delivers pure oxygen, still on demand."
  choice_explanations: ["Continuous flow is obtained with the emergency setting.", null, "Thinner air calls for a richer oxygen mixture, not a leaner one."]
  source_id: am-ii-g-oxygen-delivery
  difficulty: 2

- id: am-ii-g-006
  acs_code: AM.II.G.K10
  stem: "An aircraft oxygen cylinder reads 700 psi. The service cart's cylinders read 500, 1,100 and 1,900 psi. Which cart cylinder should be opened first?"
  choices: ["The 500 psi cylinder", "The 1,900 psi cylinder", "The 1,100 psi cylinder"]
  correct_index: 2
  explanation: "Filling starts with the lowest cart cylinder that exceeds the aircraft's pressure. Working upward from there raises the pressure gradually and limits heating."
  choice_explanations: ["Its pressure is below the aircraft's, so it cannot add oxygen.", "The highest cylinder is saved for topping off at the end.", null]
  source_id: am-ii-g-oxygen-servicing
  difficulty: 3

- id: am-ii-g-007
  acs_code: AM.II.G.K10
  stem: "Oxygen lines were left open overnight during a repair and have since been blown out with dry nitrogen. What is still required before the system is used?"
  choices: ["A final flush with petroleum solvent", "A second purge with filtered shop air", "A final purge with pure oxygen"]
  correct_index: 2
  explanation: "A system that has been open for more than 2 hours must be purged. Nitrogen may be used along the way, but oxygen must displace it before anyone breathes from the system."
  choice_explanations: ["Petroleum residue can ignite violently in oxygen.", "Shop air can carry oil and moisture and does not restore oxygen to the lines.", null]
  source_id: am-ii-g-oxygen-servicing
  difficulty: 3

- id: am-ii-g-008
  acs_code: AM.II.G.R1
  stem: "Leak check fluid bubbles at a fitting in a high-pressure oxygen line. What should be done before the fitting is tightened?"
  choices: ["Coat the fitting's threads with light oil", "Close the cylinder valve and depressurize the line", "Raise the pressure to help seat the flare"]
  correct_index: 1
  explanation: "A fitting is not worked on while it holds oxygen pressure. Isolating the cylinder and bleeding the line limits the consequences of a spark or a fitting failure."
  choice_explanations: ["Oil can ignite violently in contact with oxygen.", null, "More pressure increases the danger if the fitting fails."]
  source_id: am-ii-g-oxygen-servicing
  difficulty: 2

- id: am-ii-g-009
  acs_code: AM.II.G.K10
  stem: "An oxygen line is being routed past a flight control cable. What is the recommended minimum clearance?"
  choices: ["1/2 inch", "2 inches", "1 inch"]
  correct_index: 1
  explanation: "Oxygen lines should clear moving parts by at least 2 inches. A cable that chafed through the line would release oxygen and create a severe fire hazard."
  choice_explanations: ["Half an inch is the allowance for positively clamped wiring, not for a moving part.", null, "One inch is half of the recommended clearance."]
  source_id: am-ii-g-oxygen-safety
  difficulty: 1

- id: am-ii-g-010
  acs_code: AM.II.G.K1
  stem: "Cabin pressure is 10.9 psi, and the outside air pressure is 3.5 psi. What is the cabin differential pressure?"
  choices: ["14.4 psid", "3.8 psid", "7.4 psid"]
  correct_index: 2
  explanation: "Differential pressure is cabin pressure minus ambient pressure. Here 10.9 − 3.5 = 7.4 psid."
  choice_explanations: ["This adds the two pressures instead of subtracting.", "This subtracts cabin pressure from sea level pressure instead of using the outside pressure.", null]
  source_id: am-ii-g-pressurization-terms
  difficulty: 2

- id: am-ii-g-011
  acs_code: AM.II.G.K1
  stem: "What does a pressurization system hold constant in the isobaric mode?"
  choices: ["Cabin differential pressure", "Cabin altitude", "Outflow valve position"]
  correct_index: 1
  explanation: "Isobaric means constant pressure. The cabin stays at the selected altitude while the aircraft's altitude changes."
  choice_explanations: ["That is held in the constant differential mode.", null, "The outflow valve moves as needed to hold the pressure."]
  source_id: am-ii-g-pressurization-modes
  difficulty: 1

- id: am-ii-g-012
  acs_code: AM.II.G.K1
  stem: "An airplane keeps climbing after its pressurization system has entered the constant differential mode. What does the cabin altitude do?"
  choices: ["It rises as the airplane climbs", "It stays at the value the crew selected", "It falls as outside pressure drops"]
  correct_index: 0
  explanation: "To keep the same difference while outside pressure falls, cabin pressure must fall too. Lower cabin pressure is a higher cabin altitude."
  choice_explanations: [null, "Holding cabin altitude would push the differential beyond its limit.", "A lower cabin altitude would increase the differential even more."]
  source_id: am-ii-g-pressurization-modes
  difficulty: 3

- id: am-ii-g-013
  acs_code: AM.II.G.K8
  stem: "How is cabin pressure normally regulated in flight?"
  choices: ["By varying how much air leaves through the outflow valve", "By varying the speed of the air cycle machine", "By cycling the cabin safety valve open and closed"]
  correct_index: 0
  explanation: "Air is supplied to the cabin continuously. The controller positions the outflow valve to let out just enough to give the desired pressure."
  choice_explanations: [null, "The air cycle machine conditions the air and does not regulate cabin pressure.", "The safety valve opens if normal control fails."]
  source_id: am-ii-g-outflow-and-safety-valves
  difficulty: 1

- id: am-ii-g-014
  acs_code: AM.II.G.K8
  stem: "The outflow valve fails fully closed in cruise while air continues to enter the cabin. What protects the fuselage?"
  choices: ["The negative pressure relief valve opens inward", "The safety valve opens at a preset differential", "The cabin altitude limiter takes control"]
  correct_index: 1
  explanation: "With no outflow, cabin pressure climbs toward the structural limit. The safety valve relieves it at a set differential pressure."
  choice_explanations: ["That valve opens when outside pressure exceeds cabin pressure.", null, "The limiter closes the outflow valves when cabin pressure is too low."]
  source_id: am-ii-g-outflow-and-safety-valves
  difficulty: 3

- id: am-ii-g-015
  acs_code: AM.II.G.K8
  stem: "During a rapid descent, outside air pressure begins to exceed cabin pressure. Which valve is designed to open?"
  choices: ["The positive pressure safety valve", "The refrigeration bypass valve", "The negative pressure relief valve"]
  correct_index: 2
  explanation: "The fuselage is designed for higher pressure inside than outside. The negative relief valve opens inward to let ambient air equalize the pressures."
  choice_explanations: ["That valve responds to excess pressure inside the cabin.", "That valve keeps the water separator from freezing.", null]
  source_id: am-ii-g-outflow-and-safety-valves
  difficulty: 2

- id: am-ii-g-016
  acs_code: AM.II.G.K3
  stem: "How is the equipment in the electronics bays of most pressurized aircraft kept cool?"
  choices: ["By bleed air from the pneumatic manifold", "By air ducted from the cabin distribution system", "By fuel circulated through the equipment racks"]
  correct_index: 1
  explanation: "Electronic and instrument equipment produces heat that must be carried away. The air distribution system includes ducts that circulate cooling air through the bays."
  choice_explanations: ["Unconditioned bleed air is hot and would overheat the equipment.", null, "Fuel cools hydraulic fluid and oil, but is not piped through electronics racks."]
  source_id: am-ii-g-air-distribution
  difficulty: 1

- id: am-ii-g-017
  acs_code: AM.II.G.K7
  stem: "At which of these points in an air cycle pack is the air coldest?"
  choices: ["The expansion turbine outlet", "The secondary heat exchanger outlet", "The compressor outlet"]
  correct_index: 0
  explanation: "Air loses energy as it drives the turbine and expands. It leaves the turbine near freezing."
  choice_explanations: [null, "The air cools much further as it passes through the turbine.", "Compression heats the air."]
  source_id: am-ii-g-air-cycle-machine
  difficulty: 2

- id: am-ii-g-018
  acs_code: AM.II.G.K7
  stem: "An air cycle pack cools normally in flight but overheats when the airplane is parked. What is the most likely fault?"
  choices: ["The ram air duct fan is not moving air", "The pack valve is stuck in the closed position", "The system is low on refrigerant charge"]
  correct_index: 0
  explanation: "In flight, ram air cools the heat exchangers. On the ground they depend on a fan, so a fan failure shows up when the airplane is stationary."
  choice_explanations: [null, "A closed pack valve would stop all flow, in flight as well.", "An air cycle pack uses no refrigerant."]
  source_id: am-ii-g-air-cycle-machine
  difficulty: 3

- id: am-ii-g-019
  acs_code: AM.II.G.K2
  stem: "How does an air cycle system supply warmer air when the crew selects a higher cabin temperature?"
  choices: ["It reverses the airflow through the air cycle machine", "It routes more bleed air around the cooling components", "It closes the outflow valve to retain the warm air"]
  correct_index: 1
  explanation: "Bleed air is already hot from compression in the engine. The mixing valve blends more of it with the cold pack air to raise the temperature."
  choice_explanations: ["The air cycle machine runs in one direction and does not act as a heat pump.", null, "The outflow valve controls pressure, not temperature."]
  source_id: am-ii-g-air-cycle-machine
  difficulty: 2

- id: am-ii-g-020
  acs_code: AM.II.G.K7
  stem: "On a humid day, airflow from an air cycle pack drops off, and ice is found in the water separator. Which fault is most likely?"
  choices: ["The refrigeration bypass valve is stuck closed", "The refrigeration bypass valve is stuck open", "The primary heat exchanger's fins are blocked"]
  correct_index: 0
  explanation: "The bypass valve adds warm air ahead of the separator to keep it above freezing. If it cannot open, the collected water freezes and restricts the flow."
  choice_explanations: [null, "An open valve would add warm air and prevent ice.", "A blocked heat exchanger would make the air warmer."]
  source_id: am-ii-g-water-separator
  difficulty: 3

- id: am-ii-g-021
  acs_code: AM.II.G.K6
  stem: "Which line carries refrigerant as a high-pressure liquid during normal operation?"
  choices: ["Line 1", "Line 3", "Line 2"]
  correct_index: 2
  explanation: "The condenser gives up heat to the outside air and turns the compressed vapor into liquid. That liquid stays at high pressure until it reaches the expansion valve."
  choice_explanations: ["Line 1 carries hot, high-pressure vapor that has not yet condensed.", "Line 3 is past the expansion valve, where the pressure is low.", null]
  source_id: am-ii-g-vapor-cycle
  difficulty: 2
  figure: am-ii-g-vapor-cycle.svg
  figure_description: "A closed refrigerant loop. Flow leaves the compressor through line 1 to the condenser, which is cooled by outside air. Line 2 runs from the condenser to the receiver-dryer, which feeds the expansion valve. Line 3 runs from the expansion valve to the evaporator, which cabin air passes over. Line 4 returns from the evaporator to the compressor."

- id: am-ii-g-022
  acs_code: AM.II.G.K6
  stem: "A vapor cycle system cools poorly, and a steady stream of bubbles shows in its sight glass. What does this indicate?"
  choices: ["The refrigerant charge is low", "The system holds too much refrigerant", "The desiccant is saturated with water"]
  correct_index: 0
  explanation: "With enough refrigerant, the receiver-dryer's pickup tube draws only liquid. When the charge is low it also draws vapor, which appears as bubbles."
  choice_explanations: [null, "An overcharged system would show solid liquid in the glass.", "Moisture causes acid and ice, not a stream of bubbles."]
  source_id: am-ii-g-vapor-cycle
  difficulty: 2

- id: am-ii-g-023
  acs_code: AM.II.G.K6
  stem: "The expansion valve sticks wide open, and liquid refrigerant begins to flow in line 4. Which component is in the most immediate danger?"
  choices: ["The compressor", "The condenser", "The receiver-dryer"]
  correct_index: 0
  explanation: "Line 4 should carry only vapor to the compressor inlet. Liquid cannot be compressed and can break the compressor."
  choice_explanations: [null, "The condenser normally holds liquid and is not harmed by it.", "The receiver-dryer is designed to store liquid."]
  source_id: am-ii-g-expansion-valve
  difficulty: 3
  figure: am-ii-g-vapor-cycle.svg
  figure_description: "A closed refrigerant loop. Flow leaves the compressor through line 1 to the condenser, which is cooled by outside air. Line 2 runs from the condenser to the receiver-dryer, which feeds the expansion valve. Line 3 runs from the expansion valve to the evaporator, which cabin air passes over. Line 4 returns from the evaporator to the compressor."

- id: am-ii-g-024
  acs_code: AM.II.G.K6
  stem: "Why is a vacuum pump connected to a vapor cycle system after a component has been replaced?"
  choices: ["To boil off and remove moisture", "To draw the old oil out of the compressor", "To seat the expansion valve's needle"]
  correct_index: 0
  explanation: "Air and water vapor enter an opened system. A deep vacuum makes the water boil at room temperature so that it can be pumped out before charging."
  choice_explanations: [null, "Oil does not boil away under this vacuum and is serviced separately.", "The expansion valve needs no seating."]
  source_id: am-ii-g-vapor-cycle-servicing
  difficulty: 2

- id: am-ii-g-025
  acs_code: AM.II.G.R2
  stem: "What must be done with the refrigerant before a vapor cycle system is opened for repair?"
  choices: ["Vent it slowly in a well-ventilated area", "Capture it with recovery equipment", "Blow it out of the lines with dry nitrogen"]
  correct_index: 1
  explanation: "A service cart pumps the charge into a recovery tank through the service valves. The system can then be opened safely and without releasing refrigerant."
  choice_explanations: ["Refrigerant must be captured, not released to the atmosphere.", null, "This would also release the refrigerant to the atmosphere."]
  source_id: am-ii-g-vapor-cycle-servicing
  difficulty: 1

- id: am-ii-g-026
  acs_code: AM.II.G.K6
  stem: "With the compressor running, how is the charge of a vapor cycle system completed?"
  choices: ["As vapor through the low side service valve", "As liquid through the low side valve", "As vapor through the high side valve"]
  correct_index: 0
  explanation: "The running compressor draws refrigerant in through the low side. Only vapor is admitted, until the specified weight is in the system."
  choice_explanations: [null, "Liquid drawn into the compressor inlet can break the compressor.", "The high side valve stays closed, because discharge pressure would flow back toward the supply."]
  source_id: am-ii-g-vapor-cycle-servicing
  difficulty: 2

- id: am-ii-g-027
  acs_code: AM.II.G.K2
  stem: "Where does the hot air for a turbine aircraft's bleed air cabin heater come from?"
  choices: ["The engine turbine section", "The engine compressor section", "A shroud around the exhaust pipe"]
  correct_index: 1
  explanation: "Compression heats the air before any fuel is added. This clean, hot air is mixed with ambient or cabin air and ducted to the cabin."
  choice_explanations: ["Gas in the turbine contains combustion products and is unfit to breathe.", null, "That is an exhaust shroud heater, typical of light piston airplanes."]
  source_id: am-ii-g-bleed-air-and-exhaust-heat
  difficulty: 1

- id: am-ii-g-028
  acs_code: AM.II.G.K4
  stem: "A single-engine airplane's carbon monoxide detector alarms whenever cabin heat is on, and clears when it is off. What should be suspected first?"
  choices: ["A cabin heat valve that is stuck closed", "A leaking cabin door seal", "A crack in the muffler under the heat shroud"]
  correct_index: 2
  explanation: "Cabin air is heated by flowing over the muffler inside a shroud. A crack there lets exhaust gas straight into that air."
  choice_explanations: ["A closed valve would keep heater air out of the cabin.", "A door leak would not come and go with the heat control.", null]
  source_id: am-ii-g-bleed-air-and-exhaust-heat
  difficulty: 3

- id: am-ii-g-029
  acs_code: AM.II.G.K4
  stem: "Which procedure is used to check an exhaust-type cabin heat exchanger for leaks?"
  choices: ["Run the engine and measure the heater outlet temperature", "Pressurize it with air and apply a soap solution", "Examine the outside of the installed shroud"]
  correct_index: 1
  explanation: "Low air pressure inside the exhaust makes bubbles form at any crack or failed weld. Some manufacturers call for the same test with the part under water."
  choice_explanations: ["A dangerous crack may make no measurable change in temperature.", null, "The shroud hides the surfaces that crack."]
  source_id: am-ii-g-bleed-air-and-exhaust-heat
  difficulty: 2

- id: am-ii-g-030
  acs_code: AM.II.G.K5
  stem: "How does the thermostat of a combustion heater control cabin temperature?"
  choices: ["It switches the spark plug on and off", "It varies the combustion blower speed", "It cycles a fuel solenoid valve"]
  correct_index: 2
  explanation: "The thermostat opens the fuel valve when heat is needed and closes it at the selected temperature. Ventilating air keeps flowing between cycles."
  choice_explanations: ["Ignition is continuous while the heater is operating.", "The blower keeps supplying air while the fuel is cycled.", null]
  source_id: am-ii-g-combustion-heaters
  difficulty: 1

- id: am-ii-g-031
  acs_code: AM.II.G.K5
  stem: "A combustion heater works normally in flight, but on the ground it lights and soon shuts down from high temperature. What is the likely cause?"
  choices: ["The combustion air blower is not running", "The ventilating air fan is not running", "The spark plug is fouled with lead deposits"]
  correct_index: 1
  explanation: "Ram air carries the heat away in flight, but on the ground that job falls to a fan controlled by the squat switch. Without it, the duct overheats and the fuel is cut off."
  choice_explanations: ["Without combustion air pressure, the heater would not light at all.", null, "A fouled plug would prevent ignition instead of causing an overheat."]
  source_id: am-ii-g-combustion-heaters
  difficulty: 3

- id: am-ii-g-032
  acs_code: AM.II.G.R6
  stem: "A combustion heater's overheat switch has tripped. What is required before the heater is used again?"
  choices: ["Maintenance must find and correct the cause", "The heater must cool until the switch resets itself", "The thermostat must be set lower"]
  correct_index: 0
  explanation: "The overheat switch is the last protection against a heater fire and is set above the duct limit switch. If it trips, something has failed and must be investigated."
  choice_explanations: [null, "The overheat switch locks the heater out and does not cycle automatically.", "A lower setting does not correct the fault that defeated the normal controls."]
  source_id: am-ii-g-combustion-heaters
  difficulty: 2

- id: am-ii-g-033
  acs_code: AM.II.G.S1
  stem: "The green disc for the oxygen system is missing from its port in the fuselage skin. What does this indicate?"
  choices: ["The cylinder is due for a hydrostatic test", "The crew has used oxygen in flight", "The relief valve has opened because of excess pressure"]
  correct_index: 2
  explanation: "The relief valve discharges overboard through the disc and blows it out. The cause of the overpressure must be investigated before flight."
  choice_explanations: ["Test dates are marked on the cylinder and are not shown by the disc.", "Normal use does not send oxygen through the relief line.", null]
  source_id: am-ii-g-oxygen-blowout-disc
  difficulty: 2

- id: am-ii-g-034
  acs_code: AM.II.G.K9
  stem: "After passenger masks drop from an overhead unit with a chemical generator, what starts the flow of oxygen?"
  choices: ["Pulling a mask down toward the face", "Opening a crew shutoff valve", "Inhaling through a mask"]
  correct_index: 0
  explanation: "The pull on the mask triggers the generator's igniter. Oxygen then flows continuously to the masks connected to that generator."
  choice_explanations: [null, "The crew can release the masks, but no supply line runs to a chemical generator.", "These masks are continuous-flow and have no demand valve."]
  source_id: am-ii-g-oxygen-blowout-disc
  difficulty: 1
