- id: am-i-f-001
  acs_code: AM.I.F.K15
  stem: "A container carries this label. Which hazard has the most severe rating?"
  choices: ["Health", "Flammability", "Reactivity"]
  correct_index: 0
  explanation: "Ratings run from 0 for little or no hazard to 4 for a severe one. The highest number here is the 3 in the blue section, which stands for health."
  choice_explanations: [null, "Flammability is the red section, and its rating of 1 is the mildest shown.", "Reactivity is the yellow section, rated 2."]
  source_id: am-i-f-hazardous-materials
  difficulty: 2
  figure: am-i-f-hazard-diamond.svg
  figure_description: "A four-part hazard diamond. The red top section shows 1, the blue left section shows 3, the yellow right section shows 2, and the white bottom section shows a W with a line through it."

- id: am-i-f-002
  acs_code: AM.I.F.K15
  stem: "Some of the material with this label is spilled. What does the symbol in the white section tell the mechanic?"
  choices: ["Keep water away from the spill", "Flush the spill with plenty of water", "Keep the spill out of the waste bin"]
  correct_index: 0
  explanation: "The white section shows special hazards. A struck-through W means that the material reacts strongly with water, so the Safety Data Sheet should be consulted for the cleanup method."
  choice_explanations: [null, "The struck-through W warns against water and does not recommend it.", "The W stands for water, not waste."]
  source_id: am-i-f-hazardous-materials
  difficulty: 2
  figure: am-i-f-hazard-diamond.svg
  figure_description: "A four-part hazard diamond. The red top section shows 1, the blue left section shows 3, the yellow right section shows 2, and the white bottom section shows a W with a line through it."

- id: am-i-f-003
  acs_code: AM.I.F.K13
  stem: "A newly mounted tire is to be inflated in the shop from a high-pressure nitrogen bottle. Which setup is safe?"
  choices: ["The wheel in a tire cage, with a regulator on the bottle", "The wheel in a tire cage, with the bottle connected directly", "The wheel flat on the floor, with a regulator on the bottle"]
  correct_index: 0
  explanation: "The regulator prevents overinflation, and the cage protects people if the assembly bursts. Both are used when a tire is inflated after mounting."
  choice_explanations: [null, "Unregulated bottle pressure can overinflate a tire in moments.", "Without a cage, nothing contains the parts if the wheel or tire fails."]
  source_id: am-i-f-compressed-gases
  difficulty: 2

- id: am-i-f-004
  acs_code: AM.I.F.K16
  stem: "Why is a scrap of safety wire on the ramp ahead of a running turbine engine a serious hazard?"
  choices: ["Low pressure at the inlet can lift it into the engine", "Static at the inlet can arc to it and ignite fuel", "High pressure at the inlet can blow it at people"]
  correct_index: 0
  explanation: "A turbine engine creates a low-pressure area ahead of it that pulls in loose objects. Even small debris can badly damage the engine."
  choice_explanations: [null, "The danger is ingestion, not an electrical discharge.", "An inlet draws air in, and it is the exhaust that throws objects."]
  source_id: am-i-f-foreign-object-damage
  difficulty: 2

- id: am-i-f-005
  acs_code: AM.I.F.K12
  stem: "What is the main safety purpose of a shop's tool control program?"
  choices: ["Preventing the use of worn-out tools", "Preventing foreign object damage", "Preventing theft from toolboxes"]
  correct_index: 1
  explanation: "A tool left in or near an aircraft becomes a foreign object. Tool control, clean work areas and containers for used hardware together prevent that damage."
  choice_explanations: ["Tool condition matters, but tool control is about knowing where each tool is.", null, "Theft is a cost to the shop and not the hazard to the aircraft."]
  source_id: am-i-f-foreign-object-damage
  difficulty: 1

- id: am-i-f-006
  acs_code: AM.I.F.K6
  stem: "A magnesium wheel is burning. Which extinguishing agent should be used?"
  choices: ["Dry powder", "Carbon dioxide", "Water fog"]
  correct_index: 0
  explanation: "Burning metal is a Class D fire, and dry powder is the best agent for it. Water and carbon dioxide both make a metal fire more dangerous."
  choice_explanations: [null, "Carbon dioxide must not be used on burning metal, which can react explosively.", "Water on burning magnesium can cause an explosion."]
  source_id: am-i-f-fire-classes
  difficulty: 2

- id: am-i-f-007
  acs_code: AM.I.F.K6
  stem: "A fire breaks out in a powered avionics rack. What class of fire is it?"
  choices: ["Class B", "Class C", "Class D"]
  correct_index: 1
  explanation: "A fire in energized electrical wiring or equipment is Class C. It calls for an agent such as carbon dioxide or Halon, because water brings a risk of shock."
  choice_explanations: ["Class B fires involve flammable liquids.", null, "Class D fires involve burning metals."]
  source_id: am-i-f-fire-classes
  difficulty: 1

- id: am-i-f-008
  acs_code: AM.I.F.K6
  stem: "Where should the discharge of a portable fire extinguisher be aimed?"
  choices: ["At the tips of the flames, working downward", "At the base of the fire, sweeping side to side", "Above the fire, so that the agent settles on it"]
  correct_index: 1
  explanation: "The agent has to reach the burning material. Stand about 8 feet back, aim at the base, squeeze the lever and sweep until the fire is out."
  choice_explanations: ["Agent aimed at the flame tips passes over the burning material.", null, "Rising heat carries the agent away before it reaches the fuel."]
  source_id: am-i-f-using-extinguishers
  difficulty: 1

- id: am-i-f-009
  acs_code: AM.I.F.K2
  stem: "Why is about 1 inch of slack left when an airplane is tied down with manila rope?"
  choices: ["The rope shrinks when it gets wet", "The knots hold better when unloaded", "The wings must be free to rock in gusts"]
  correct_index: 0
  explanation: "Manila rope tightens as it gets wet. Without a little slack, it would pull down on the wings and impose inverted-flight loads."
  choice_explanations: [null, "Holding power comes from using a nonslip knot, not from slack.", "Free movement lets the airplane jerk against the ropes."]
  source_id: am-i-f-tie-down
  difficulty: 2

- id: am-i-f-010
  acs_code: AM.I.F.K2
  stem: "How should an airplane be positioned for tie-down when the anchors allow a choice?"
  choices: ["With its nose into the prevailing wind", "With its tail into the prevailing wind", "With one wing into the prevailing wind"]
  correct_index: 0
  explanation: "An aircraft is parked facing the prevailing or forecast wind as nearly as the tie-down points allow. Its nosewheel or tailwheel is then locked fore and aft."
  choice_explanations: [null, "Wind from behind strikes the control surfaces from their trailing edges.", "A crosswind pushes on the fin and tends to lift the upwind wing."]
  source_id: am-i-f-tie-down
  difficulty: 1

- id: am-i-f-011
  acs_code: AM.I.F.K2
  stem: "A helicopter is being moored outside with wind and rain forecast. How should its main rotor blades be secured?"
  choices: ["Pulled down as tightly as the straps will allow", "Tied down with a little slack in the straps", "Left untied so that they can turn with the wind"]
  correct_index: 1
  explanation: "Blades are aligned and tied down without strain. In wet weather some slack is left, because straps that shrink would overstress the rotor system."
  choice_explanations: ["Tight straps strain the rotor, and more so when rain shrinks them.", null, "Untied blades can be damaged by high winds."]
  source_id: am-i-f-helicopter-tie-down
  difficulty: 2

- id: am-i-f-012
  acs_code: AM.I.F.K5
  stem: "While a radial engine is being pulled through by hand before starting, the propeller stops abruptly. What should the mechanic do?"
  choices: ["Turn the propeller backward until the resistance goes away", "Remove a spark plug from each lower cylinder and drain the liquid", "Engage the starter briefly to carry the piston past that point"]
  correct_index: 1
  explanation: "An abrupt stop indicates hydraulic lock, with liquid trapped in a lower cylinder. Removing a spark plug and pulling the propeller through lets the liquid out safely."
  choice_explanations: ["Reverse rotation moves the liquid into the intake pipes, and it is drawn back on the next start.", null, "Forcing a hydraulic lock can bend or break a connecting rod."]
  source_id: am-i-f-reciprocating-engine-start
  difficulty: 3

- id: am-i-f-013
  acs_code: AM.I.F.S10
  stem: "A fire starts in the carburetor air intake while a reciprocating engine is being cranked. What should the operator do first?"
  choices: ["Stop cranking and get out", "Keep cranking to start the engine", "Pump the throttle and add more prime"]
  correct_index: 1
  explanation: "Continued cranking draws the flames into the engine. If no start follows and the fire keeps burning, the start is abandoned and the fireguard directs carbon dioxide into the intake."
  choice_explanations: ["Stopping at once leaves the fire burning in the intake.", null, "More fuel feeds the fire."]
  source_id: am-i-f-ground-running
  difficulty: 2

- id: am-i-f-014
  acs_code: AM.I.F.K5
  stem: "On a warm day, a reciprocating engine shows no oil pressure 30 seconds after starting. What should the operator do?"
  choices: ["Raise the rpm to help the oil pump prime", "Shut the engine down and investigate the cause", "Idle until the oil temperature rises"]
  correct_index: 1
  explanation: "Oil pressure is the first thing checked after a start. If none appears within 30 seconds, the engine is stopped before it is damaged by lack of lubrication."
  choice_explanations: ["Higher speed without oil pressure multiplies the damage.", null, "The engine can be ruined long before the oil warms up."]
  source_id: am-i-f-ground-running
  difficulty: 2

- id: am-i-f-015
  acs_code: AM.I.F.R9
  stem: "Which configuration cools an air-cooled engine best during a ground run?"
  choices: ["Cowling removed, baffles exposed, propeller in low pitch", "Cowling installed, cowl flaps closed, propeller in high pitch", "Cowling installed, cowl flaps open, propeller in low pitch"]
  correct_index: 2
  explanation: "On the ground there is little airflow, and the cowling is what directs it around the cylinders. The engine is run facing the wind, cowled, with cowl flaps open and the propeller in low pitch."
  choice_explanations: ["Without the cowling, air is not forced through the cylinder fins.", "Closed cowl flaps choke the cooling airflow, and high pitch loads the engine.", null]
  source_id: am-i-f-ground-running
  difficulty: 2

- id: am-i-f-016
  acs_code: AM.I.F.K5
  stem: "What is the correct sequence for starting a turbine engine?"
  choices: ["Starter, fuel, ignition", "Starter, ignition, fuel", "Ignition, fuel, starter"]
  correct_index: 1
  explanation: "The starter first establishes airflow through the engine. The igniters are firing before fuel is admitted, so that the fuel lights as soon as it enters."
  choice_explanations: ["Fuel that enters before there is a spark collects and then lights all at once.", null, "Fuel lit with no airflow would overheat the engine."]
  source_id: am-i-f-turbine-engine-start
  difficulty: 1

- id: am-i-f-017
  acs_code: AM.I.F.K5
  stem: "A turbine engine lights off normally, but its rpm levels off well below idle. What is a likely cause?"
  choices: ["The starter cut out too early", "The ignition exciter has no power", "The fuel shutoff valve stayed closed"]
  correct_index: 0
  explanation: "This is a hung start. It often results from weak starter power or a starter that disengages before the engine can accelerate by itself, and the engine must be shut down."
  choice_explanations: [null, "With no ignition, the engine would not have lit at all.", "With no fuel, there would have been no light-off."]
  source_id: am-i-f-unsatisfactory-turbine-starts
  difficulty: 3

- id: am-i-f-018
  acs_code: AM.I.F.R7
  stem: "During a turbine start, exhaust gas temperature climbs past its limit. What should the operator do?"
  choices: ["Release the starter, and leave the fuel and ignition on", "Advance the power lever to bring in more cooling air", "Shut off fuel and ignition, and keep motoring the engine"]
  correct_index: 2
  explanation: "A hot start comes from too much fuel for the airflow, so the fuel is cut off immediately. Motoring the engine afterward clears out the remaining fuel."
  choice_explanations: ["Losing starter airflow with fuel still burning drives the temperature higher.", "Advancing the lever adds fuel to a mixture that is already too rich.", null]
  source_id: am-i-f-unsatisfactory-turbine-starts
  difficulty: 3

- id: am-i-f-019
  acs_code: AM.I.F.K1
  stem: "Why must a qualified person be in the flight deck while a large aircraft is towed?"
  choices: ["To steer the nosewheel through sharp turns", "To ride the brakes and keep the bar taut", "To apply the brakes if the tow bar fails or unhooks"]
  correct_index: 2
  explanation: "If the tow bar breaks or unhooks, the tug can no longer stop the aircraft. The person in the flight deck is there to stop it with its own brakes."
  choice_explanations: ["The nosewheel must not be steered from inside while a tow bar is attached.", "Dragging the brakes overloads the tow bar and the gear.", null]
  source_id: am-i-f-towing-equipment
  difficulty: 1

- id: am-i-f-020
  acs_code: AM.I.F.R1
  stem: "What must be done before a tailwheel airplane is towed?"
  choices: ["Lock the tailwheel straight", "Set the parking brake", "Unlock the tailwheel"]
  correct_index: 2
  explanation: "The tailwheel has to swivel as the airplane turns. Towing with it locked can damage or break the locking mechanism."
  choice_explanations: ["A locked tailwheel cannot swivel, and the first turn can break the lock.", "The wheels must roll freely, with someone ready to brake if needed.", null]
  source_id: am-i-f-towing-equipment
  difficulty: 2

- id: am-i-f-021
  acs_code: AM.I.F.K4
  stem: "A crew towing an airplane at an airport with an operating control tower needs to cross a runway. What is required first?"
  choices: ["A clearance from air traffic control", "A position call on UNICOM", "An all-clear from both wing walkers"]
  correct_index: 0
  explanation: "A towed aircraft needs the tower's clearance before it moves across a runway or taxiway. Entering a runway without one is a runway incursion."
  choice_explanations: [null, "Announcing intentions does not replace a clearance at a towered airport.", "Wing walkers watch for obstructions and cannot authorize a crossing."]
  source_id: am-i-f-towing-procedure
  difficulty: 2

- id: am-i-f-022
  acs_code: AM.I.F.K4
  stem: "A mechanic's radio fails while taxiing, and the tower shows a flashing red light. What does it mean?"
  choices: ["Stop and hold the present position", "Return to the starting point", "Taxi clear of the runway in use"]
  correct_index: 2
  explanation: "On the ground, flashing red tells an aircraft to get off the runway in use. Steady red means stop, so mixing up the two could leave the aircraft standing on the runway."
  choice_explanations: ["Stop is signaled by a steady red light.", "That instruction is a flashing white light.", null]
  source_id: am-i-f-light-signals
  difficulty: 2

- id: am-i-f-023
  acs_code: AM.I.F.K4
  stem: "Which tower light signal clears an aircraft to taxi?"
  choices: ["Steady green", "Flashing white", "Flashing green"]
  correct_index: 2
  explanation: "A flashing green light is the taxi clearance. Both the color and whether the light flashes carry meaning."
  choice_explanations: ["Steady green clears an aircraft on the ground for takeoff.", "Flashing white means return to the starting point on the airport.", null]
  source_id: am-i-f-light-signals
  difficulty: 1

- id: am-i-f-024
  acs_code: AM.I.F.K7
  stem: "A turbine engine that has sat for a week shows a low oil tank level, with no sign of a leak. What should be done before oil is added?"
  choices: ["Preheat the oil tank, then check the level again", "Change the oil filter, then check the level again", "Motor or run the engine, then check the level again"]
  correct_index: 2
  explanation: "In a dry sump system, oil seeps from the tank into the gearcase while the engine sits. Running or motoring the engine returns it, and topping off before that would overfill the tank."
  choice_explanations: ["Warming the tank does not bring back oil that has drained into the gearcase.", "The filter is not where the missing oil has gone.", null]
  source_id: am-i-f-fluid-servicing
  difficulty: 3

- id: am-i-f-025
  acs_code: AM.I.F.K7
  stem: "What must be done before the filler cap of an air-pressurized hydraulic reservoir is removed?"
  choices: ["Run the pump to build up system pressure", "Drain the fluid from the return filter", "Bleed off the reservoir's air pressure"]
  correct_index: 2
  explanation: "A reservoir can hold air pressure after shutdown. That pressure is released first so that the cap and fluid are not blown out."
  choice_explanations: ["Pressurizing the system does nothing to make the reservoir safe to open.", "Opening a filter on a pressurized system would spray fluid.", null]
  source_id: am-i-f-fluid-servicing
  difficulty: 2

- id: am-i-f-026
  acs_code: AM.I.F.R2
  stem: "Where should a mobile ground power unit be parked while it is connected to an aircraft?"
  choices: ["Near the full reach of its cable, without pulling on the plug", "Right beside the receptacle, with the spare cable coiled up", "Far enough away to hold its cable taut and clear of the ground"]
  correct_index: 0
  explanation: "Distance protects the aircraft if the unit rolls. The cable is run out to nearly its full length but is never stretched."
  choice_explanations: [null, "A unit that close can hit the aircraft if its brakes fail.", "A taut cable strains the aircraft's receptacle."]
  source_id: am-i-f-ground-power-units
  difficulty: 2

- id: am-i-f-027
  acs_code: AM.I.F.K7
  stem: "In a two-step treatment, deicing starts at 0700. Anti-icing starts at 0712 and ends at 0720. If the holdover time is 30 minutes, when does it run out?"
  choices: ["0730", "0742", "0750"]
  correct_index: 1
  explanation: "Holdover time is counted from the start of the final fluid application. That is 0712, and 30 minutes later is 0742."
  choice_explanations: ["0730 counts from the start of the first step instead of the final application.", null, "0750 counts from the end of spraying, when the first surfaces treated have already been exposed for 8 minutes."]
  source_id: am-i-f-deicing
  difficulty: 3

- id: am-i-f-028
  acs_code: AM.I.F.K8
  stem: "Why may medical oxygen not be used to refill an aircraft's oxygen system?"
  choices: ["It is diluted with nitrogen for patient use", "It may hold moisture that freezes at altitude", "It is stored at too high a pressure for aircraft"]
  correct_index: 1
  explanation: "Moisture in medical oxygen can freeze in the cold at altitude and block the flow. Use only a cylinder marked Aviator's Breathing Oxygen, which is controlled for both purity and dryness."
  choice_explanations: ["Medical oxygen is pure; its water content is the problem.", null, "Servicing equipment controls the filling pressure, whatever the grade."]
  source_id: am-i-f-oxygen-servicing
  difficulty: 1

- id: am-i-f-029
  acs_code: AM.I.F.K8
  stem: "Why must a mechanic's hands and tools be free of grease when servicing an oxygen system?"
  choices: ["Grease can ignite explosively in contact with oxygen", "Grease absorbs moisture that can freeze", "Grease lets the fittings vibrate loose in flight"]
  correct_index: 0
  explanation: "Oxygen does not burn, but it combines with oil or grease into a mixture that compression or impact can set off. Everything that touches the system must be clean."
  choice_explanations: [null, "The danger from grease is fire, not ice.", "Loosening is not the reason for the rule against petroleum products."]
  source_id: am-i-f-oxygen-servicing
  difficulty: 2

- id: am-i-f-030
  acs_code: AM.I.F.R5
  stem: "An airplane needs both fuel and oxygen before a flight. How should the oxygen be serviced?"
  choices: ["Outdoors, at a different time from the fueling", "Outdoors, during fueling but on the opposite side", "In the closed hangar, before the fuel truck arrives"]
  correct_index: 0
  explanation: "Oxygen makes any fire start more easily and burn harder. It is serviced outside the hangar and never during fueling or defueling."
  choice_explanations: [null, "Oxygen must not be serviced while fueling is under way, wherever the cart stands.", "Oxygen is serviced outside, where leaking gas cannot build up."]
  source_id: am-i-f-oxygen-servicing
  difficulty: 2

- id: am-i-f-031
  acs_code: AM.I.F.K9
  stem: "What color is 100LL aviation gasoline?"
  choices: ["Green", "Red", "Blue"]
  correct_index: 2
  explanation: "Each avgas grade has its own dye, and 100LL is blue. Jet fuel is undyed and looks clear or straw colored."
  choice_explanations: ["Green identifies grade 100, which has more lead.", "Red identified grade 80/87.", null]
  source_id: am-i-f-fuel-identification
  difficulty: 1

- id: am-i-f-032
  acs_code: AM.I.F.K11
  stem: "An owner wants to use automobile gasoline in an airplane that was type certificated for 80/87 avgas alone. What makes this acceptable?"
  choices: ["A pump octane rating that is higher than the avgas grade", "A supplemental type certificate for that engine and airframe", "A logbook entry by a mechanic after a satisfactory run-up"]
  correct_index: 1
  explanation: "An aircraft may use just the fuels approved for it. Automobile gasoline is approved for many low-compression engines and their airframes through supplemental type certificates."
  choice_explanations: ["An octane number alone does not make a fuel approved for an aircraft.", null, "A mechanic cannot approve a fuel that is not in the aircraft's approved data."]
  source_id: am-i-f-fuel-identification
  difficulty: 2

- id: am-i-f-033
  acs_code: AM.I.F.K11
  stem: "A gasoline-powered piston airplane is topped off with Jet A by mistake. What is the main danger to its engine?"
  choices: ["Detonation and loss of power", "Lead deposits on the spark plugs", "Vapor lock in the fuel lines"]
  correct_index: 0
  explanation: "Jet fuel lowers the mixture's resistance to detonation. The engine loses power and can be destroyed, so the airplane must not be flown on that fuel."
  choice_explanations: [null, "Jet fuel has no lead; lead deposits are the result of burning avgas in a turbine.", "Kerosene is less volatile than gasoline and does not promote vapor lock."]
  source_id: am-i-f-fuel-types-and-contamination
  difficulty: 2

- id: am-i-f-034
  acs_code: AM.I.F.K9
  stem: "What do the two numbers in the avgas grade 100/130 stand for?"
  choices: ["Its rich-mixture and lean-mixture ratings, in that order", "Its sea-level and high-altitude ratings, in that order", "Its lean-mixture and rich-mixture ratings, in that order"]
  correct_index: 2
  explanation: "The first number is the fuel's antiknock rating with a lean mixture, and the second is its rating with a rich mixture. The grade is usually called by the first number alone."
  choice_explanations: ["The higher, second number is the rich-mixture rating.", "The ratings are tied to mixture strength, not to altitude.", null]
  source_id: am-i-f-fuel-types-and-contamination
  difficulty: 1

- id: am-i-f-035
  acs_code: AM.I.F.S5
  stem: "A jet's fuel filters keep fouling with foul-smelling slime, and corrosion is starting on the tank floor. What best prevents a recurrence?"
  choices: ["Fitting finer elements in the filters", "Keeping the aircraft in a warm hangar", "Keeping water drained from the tanks"]
  correct_index: 2
  explanation: "Slime, odor and tank corrosion point to microbes, which live in the free water under jet fuel. Keeping the fuel dry takes away what they need to grow."
  choice_explanations: ["A finer filter clogs sooner and leaves the growth in the tank.", "Warmth encourages microbial growth.", null]
  source_id: am-i-f-fuel-types-and-contamination
  difficulty: 3

- id: am-i-f-036
  acs_code: AM.I.F.K10
  stem: "Why is the additive DiEGME blended into jet fuel?"
  choices: ["To lower the freezing point of the kerosene itself", "To keep free water in the fuel from freezing", "To raise the fuel's resistance to detonation"]
  correct_index: 1
  explanation: "DiEGME is a fuel system icing inhibitor. It moves out of the fuel into any free water and keeps that water from forming ice that could block the system."
  choice_explanations: ["The additive acts on the water in the fuel and not on the kerosene.", null, "Antiknock quality is a property of gasoline and is not this additive's job."]
  source_id: am-i-f-icing-inhibitors
  difficulty: 1

- id: am-i-f-037
  acs_code: AM.I.F.K10
  stem: "A flight manual calls for icing inhibitor at 0.10 to 0.15 percent by volume. Which amount is right for 400 gallons of untreated jet fuel?"
  choices: ["0.05 gallon", "5 gallons", "0.5 gallon"]
  correct_index: 2
  explanation: "Convert the percentages to decimals: 400 × 0.0010 = 0.4 gallon, and 400 × 0.0015 = 0.6 gallon. Half a gallon falls within that range."
  choice_explanations: ["0.05 gallon is about 0.013 percent, far too little to protect the system.", "5 gallons is 1.25 percent, about ten times the proper amount.", null]
  source_id: am-i-f-icing-inhibitors
  difficulty: 3

- id: am-i-f-038
  acs_code: AM.I.F.K3
  stem: "During over-the-wing fueling, when should the nozzle's bonding wire be attached to the aircraft?"
  choices: ["Before the fuel cap is removed", "Once the nozzle is in the filler neck", "As soon as fuel begins to flow"]
  correct_index: 0
  explanation: "Bonding equalizes the static charge between nozzle and aircraft. Doing it while the tank is still closed keeps any spark away from fuel vapor."
  choice_explanations: [null, "A spark could jump as the nozzle nears the open tank, right where the vapor is.", "By then, a static discharge could already have ignited the vapor."]
  source_id: am-i-f-fueling-and-defueling
  difficulty: 2

- id: am-i-f-039
  acs_code: AM.I.F.K3
  stem: "How should a fuel truck be positioned at an aircraft?"
  choices: ["So that it faces the wing being fueled", "So that it shields the filler from wind", "So that it can drive away without backing"]
  correct_index: 2
  explanation: "If a fire or spill occurs, the truck must be able to leave at once. It is parked with a clear path ahead, with its brake set and its wheels chocked."
  choice_explanations: ["A truck that faces the aircraft has to reverse in an emergency.", "A clear exit, not shelter from the wind, decides where the truck parks.", null]
  source_id: am-i-f-fueling-and-defueling
  difficulty: 1

- id: am-i-f-040
  acs_code: AM.I.F.K14
  stem: "Why should spare tires not be stored next to battery chargers and electric motors?"
  choices: ["That equipment builds a static charge in the tread", "That equipment produces ozone, which degrades rubber", "That equipment vibrates, which flat-spots the tread"]
  correct_index: 1
  explanation: "Ozone attacks the natural rubber in aircraft tires. They are stored upright somewhere cool, dry and dark, well clear of electrical equipment that generates it."
  choice_explanations: ["Static is not what harms a stored tire.", null, "Distortion in storage comes from poor racking or stacking."]
  source_id: am-i-f-tire-storage
  difficulty: 2
