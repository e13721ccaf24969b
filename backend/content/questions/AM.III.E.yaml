- id: am-iii-e-001
  acs_code: AM.III.E.K1
  stem: "What makes the combustor, turbine and tailpipe sections of a turbine installation a designated fire zone?"
  choices: ["They contain lines or components that carry flammable fluids", "They are enclosed by a cowling made of aluminum alloy", "They run hotter than the compressor section does"]
  correct_index: 0
  explanation: "The hot sections supply a source of ignition. They become a designated fire zone when they also hold lines or components with flammable fluid or gas."
  choice_explanations: [null, "The designation depends on flammable fluids or gases, not on cowling material.", "These sections are hotter on every engine, whether or not they are designated zones."]
  source_id: am-iii-e-engine-fire-zones
  difficulty: 2
- id: am-iii-e-002
  acs_code: AM.III.E.K1
  stem: "On a transport category airplane, which designated fire zone may be protected by a one-shot extinguishing system?"
  choices: ["An engine accessory section", "The APU compartment", "An engine compressor section"]
  correct_index: 1
  explanation: "An individual one-shot system is allowed for an APU, a fuel-burning heater or other combustion equipment. The other designated fire zones need two discharges."
  choice_explanations: ["An engine accessory section must have two discharges available.", null, "An engine compressor section must have two discharges available."]
  source_id: am-iii-e-engine-fire-zones
  difficulty: 1
- id: am-iii-e-003
  acs_code: AM.III.E.K4
  stem: "How does a high rate of discharge (HRD) system deliver its agent to an engine nacelle?"
  choices: ["Through open-ended tubes in 1 to 2 seconds", "Through perforated rings in 20 to 30 seconds", "Through the fuel nozzles in 1 to 2 seconds"]
  correct_index: 0
  explanation: "An HRD system floods the fire zone almost at once. Its open-ended tubes release the agent in 1 to 2 seconds."
  choice_explanations: [null, "Perforated tubing belongs to conventional systems with a slower discharge.", "The agent floods the compartment around the engine and does not enter the fuel system."]
  source_id: am-iii-e-engine-fire-zones
  difficulty: 1
- id: am-iii-e-004
  acs_code: AM.III.E.K2
  stem: "A nacelle overheated gradually during a long ground run, but its thermocouple fire warning never came on. The system passes its test. What is the explanation?"
  choices: ["The thermocouples are set for too high a temperature", "The contacts of the sensitive relay have welded together", "The hot and reference junctions warmed at the same rate"]
  correct_index: 2
  explanation: "A thermocouple detector makes a voltage when its exposed junction heats faster than its insulated reference junction. Slow heating produces no temperature difference, so the lack of a warning is normal."
  choice_explanations: ["Thermocouple detectors have no set temperature; they respond to the rate of rise.", "Welded contacts would keep the warning light on.", null]
  source_id: am-iii-e-thermocouple-detection
  difficulty: 3
- id: am-iii-e-005
  acs_code: AM.III.E.K2
  stem: "In a thermocouple fire warning system, what supplies the current that closes the sensitive relay?"
  choices: ["The aircraft's battery bus", "The heated thermocouples", "The coil of the slave relay"]
  correct_index: 1
  explanation: "The series-connected thermocouples generate the detector circuit's current themselves. At more than 4 milliamperes the sensitive relay closes and connects aircraft power to the slave relay."
  choice_explanations: ["Aircraft power operates the slave relay and the light, not the sensitive relay's coil.", null, "The slave relay is energized after the sensitive relay closes."]
  source_id: am-iii-e-thermocouple-detection
  difficulty: 2
- id: am-iii-e-006
  acs_code: AM.III.E.K3
  stem: "The sensitive relay contacts in a thermocouple fire detection system keep burning. Which fault is the most likely cause?"
  choices: ["One thermocouple in the series string is open", "The warning lamp filament is burned out", "The resistor across the slave relay coil is open"]
  correct_index: 2
  explanation: "When the slave relay is de-energized, its collapsing field induces a voltage in its coil. The resistor normally absorbs that voltage; without it, the voltage arcs across the fragile contacts of the sensitive relay."
  choice_explanations: ["An open thermocouple would keep the sensitive relay from operating at all.", "Lamp current passes through the slave relay's contacts, not the sensitive relay's.", null]
  source_id: am-iii-e-thermocouple-detection
  difficulty: 3
- id: am-iii-e-007
  acs_code: AM.III.E.K2
  stem: "What does an optical fire detector in a helicopter engine compartment respond to?"
  choices: ["A rapid rise in the surrounding air temperature", "Smoke passing between a lamp and a photocell", "Radiation of specific wavelengths from a flame"]
  correct_index: 2
  explanation: "An optical detector senses infrared or ultraviolet radiation that is characteristic of a hydrocarbon flame. Filtering and signal processing let it ignore sunlight and lamps."
  choice_explanations: ["Rate of temperature rise is sensed by thermocouple detectors.", "That describes a smoke detector, which is not used for engine fires.", null]
  source_id: am-iii-e-optical-detection
  difficulty: 1
- id: am-iii-e-008
  acs_code: AM.III.E.K2
  stem: "What happens inside a Fenwal continuous-loop element when part of it reaches the alarm temperature?"
  choices: ["The salt's resistance rises, and current in the center wire stops", "The salt's resistance drops, and current flows from the wire to the tube", "The center wire melts and opens the circuit to the control unit"]
  correct_index: 1
  explanation: "The eutectic salt insulates the center wire from the tube when cool. At the alarm temperature its resistance falls sharply, and the control unit senses the resulting current."
  choice_explanations: ["Heating lowers the resistance of the eutectic salt.", null, "The element is not destroyed by an alarm and resets when it cools."]
  source_id: am-iii-e-continuous-loop-detection
  difficulty: 1
- id: am-iii-e-009
  acs_code: AM.III.E.K2
  stem: "How does the control unit of a Kidde continuous-loop system tell an electrical short from a fire?"
  choices: ["Resistance falls faster with a short", "Resistance falls faster with a fire", "Resistance rises when there is a short"]
  correct_index: 0
  explanation: "Both a fire and a short lower the resistance between the detector wire and ground. The control unit watches the rate of change, which is much quicker for a short."
  choice_explanations: [null, "Heating takes time, so a fire lowers resistance more slowly than a short does.", "A short lowers resistance; an open circuit raises it."]
  source_id: am-iii-e-continuous-loop-detection
  difficulty: 2
- id: am-iii-e-010
  acs_code: AM.III.E.K2
  stem: "A thermistor loop on a turbofan gives an overheat indication, but no fire warning, at high power. It clears at idle, and the system tests normally. What should be suspected?"
  choices: ["A break in the loop's center conductor", "A loss of pressure in the extinguisher bottle", "A hot bleed air leak inside the nacelle"]
  correct_index: 2
  explanation: "The overheat level signals a general rise in compartment temperature that is below the fire level. Leaking bleed air or combustion gas is the typical cause, and the leak grows hotter with engine power."
  choice_explanations: ["A broken conductor would make the loop fail its test and would not lower its resistance.", "Bottle pressure has its own indication and does not affect the detection loop.", null]
  source_id: am-iii-e-continuous-loop-detection
  difficulty: 3
- id: am-iii-e-011
  acs_code: AM.III.E.K3
  stem: "A Fenwal sensing element is wired as a loop, with both ends connected to the control unit. It has broken open in two places without shorting. Which part can no longer detect a fire?"
  choices: ["The section that lies between the two breaks", "The entire length of the sensing element", "The two sections next to the control unit"]
  correct_index: 0
  explanation: "Any part of the element that is still connected to the control unit can pass current to its tube when heated. One break leaves every part connected, and two breaks isolate just the section between them."
  choice_explanations: [null, "Each end section is still connected to the control unit.", "These are the sections that keep their connection and continue to work."]
  source_id: am-iii-e-continuous-loop-detection
  difficulty: 3
- id: am-iii-e-012
  acs_code: AM.III.E.K2
  stem: "Why are the two loops of an engine fire detection system connected with AND logic?"
  choices: ["To give a warning as soon as either of the loops senses heat", "To keep a fault in one loop from giving a false warning", "To let one loop sense overheat and the other sense fire"]
  correct_index: 1
  explanation: "With AND logic, both loops must signal before the fire warning operates. A false signal from one loop therefore does not produce a fire warning."
  choice_explanations: ["A warning from either loop would be OR logic.", null, "Each loop is a complete detection system that does the same job as the other."]
  source_id: am-iii-e-dual-loop-systems
  difficulty: 2
- id: am-iii-e-013
  acs_code: AM.III.E.K2
  stem: "In a dual-loop system with automatic self-interrogation, loop A signals a fire and loop B does not. The automatic test finds loop B inoperative. What does the system do?"
  choices: ["It suppresses the signal as false", "It gives a fire warning", "It waits for the crew to select loop A"]
  correct_index: 1
  explanation: "A failed loop cannot confirm or contradict the other loop. The system therefore accepts loop A's signal and gives the fire warning within milliseconds."
  choice_explanations: ["The signal is suppressed when the silent loop tests good, not when it has failed.", null, "Self-interrogation makes that selection automatically."]
  source_id: am-iii-e-dual-loop-systems
  difficulty: 3
- id: am-iii-e-014
  acs_code: AM.III.E.K3
  stem: "An engine fire warning stays on with the engine cold. It goes out when the sensing loop is disconnected from the control unit. What is the fault?"
  choices: ["A short in the sensing loop", "An open in the sensing loop", "A short inside the control unit"]
  correct_index: 0
  explanation: "The control unit reads low resistance to ground as a fire. If removing the loop ends the alarm, the low resistance is in the loop, and its sections are isolated in turn to find it."
  choice_explanations: [null, "An open causes a failed test, not a steady alarm.", "A control unit fault would keep the warning on with the loop disconnected."]
  source_id: am-iii-e-detection-troubleshooting
  difficulty: 3
- id: am-iii-e-015
  acs_code: AM.III.E.K3
  stem: "A kinked sensing element is suspected of causing intermittent fire warnings. How is the fault located?"
  choices: ["Tap the suspect area while watching an ohmmeter", "Straighten the kink and then repeat the system test", "Pressurize the element and apply a soap solution"]
  correct_index: 0
  explanation: "A kink can let the inner wire touch the outer tube under vibration. Tapping reproduces the short, and the ohmmeter shows the drop in resistance."
  choice_explanations: [null, "Straightening can damage the tube and does not show where the short is.", "An electrical element holds no gas, and a leak check cannot reveal a short."]
  source_id: am-iii-e-detection-troubleshooting
  difficulty: 2
- id: am-iii-e-016
  acs_code: AM.III.E.K3
  stem: "A continuous-loop system gives no alarm when the test switch is operated. The power supply, test switch, lamps and control unit are good. What is the likely fault?"
  choices: ["An element resting against a hot engine part", "A spent cartridge in the extinguisher bottle", "An open in the sensing element or its wiring"]
  correct_index: 2
  explanation: "The test signal must travel through the whole loop to reach the control circuit. A break in the element or the connecting wiring prevents the test alarm."
  choice_explanations: ["Contact with a hot part tends to cause a false alarm.", "The cartridge belongs to the extinguishing system and is not in the detection test circuit.", null]
  source_id: am-iii-e-detection-troubleshooting
  difficulty: 3
- id: am-iii-e-017
  acs_code: AM.III.E.K4
  stem: "Why do many turbine engine installations have spring-loaded or pop-out fire access doors?"
  choices: ["To let a ground crew get extinguishing agent into a compartment quickly", "To let the fixed system's agent escape after a discharge", "To admit ram air that blows out a nacelle fire in flight"]
  correct_index: 0
  explanation: "The doors give rapid access to the compressor, burner or tailpipe compartments. A ground crew can use an extinguisher through them without opening the cowling."
  choice_explanations: [null, "The agent must stay in the compartment in order to put out the fire.", "The doors are for access on the ground, and extra air would feed a nacelle fire."]
  source_id: am-iii-e-ground-fires
  difficulty: 1
- id: am-iii-e-018
  acs_code: AM.III.E.R2
  stem: "What is the risk of discharging a large amount of carbon dioxide into a hot turbine engine?"
  choices: ["The turbine housing can shrink onto the turbine", "The gas can leave a corrosive film on the blades", "The gas can ignite on contact with hot parts"]
  correct_index: 0
  explanation: "Carbon dioxide is extremely cold as it discharges. Sudden cooling can contract the housing against the turbine and wreck the engine."
  choice_explanations: [null, "Carbon dioxide does not react with most substances and leaves no film.", "Carbon dioxide is noncombustible."]
  source_id: am-iii-e-ground-fires
  difficulty: 2
- id: am-iii-e-019
  acs_code: AM.III.E.K5
  stem: "A walk-around shows that the red indicator disc for the engine fire extinguishing system is missing, while the yellow disc is intact. What has happened?"
  choices: ["The crew discharged the bottle into the engine nacelle", "The detection loop sensed a fire in the nacelle", "The bottle overheated and dumped all of its agent overboard"]
  correct_index: 2
  explanation: "The red disc is connected to the bottle's relief fitting and blows out in a thermal discharge. The bottle is empty and must be replaced before the next flight."
  choice_explanations: ["A discharge by the crew ejects the yellow disc.", "The discs report bottle discharge and are not part of the detection system.", null]
  source_id: am-iii-e-containers-and-indicators
  difficulty: 2
- id: am-iii-e-020
  acs_code: AM.III.E.K4
  stem: "What does the two-way check valve do in a two-shot engine fire extinguishing system?"
  choices: ["It vents a bottle overboard when its pressure is too high", "It equalizes the pressure of the two bottles before use", "It keeps the second bottle's agent out of the emptied first bottle"]
  correct_index: 2
  explanation: "Both bottles feed the same discharge line. The check valve blocks the path to the empty bottle so that the full second charge goes to the engine."
  choice_explanations: ["Overpressure is relieved by the safety relief diaphragm.", "Each bottle is sealed by its own disc until it is fired.", null]
  source_id: am-iii-e-containers-and-indicators
  difficulty: 2
- id: am-iii-e-021
  acs_code: AM.III.E.K4
  stem: "What releases the agent from a typical HRD engine fire bottle when the crew commands a discharge?"
  choices: ["Engine bleed air forces a poppet valve open", "An explosive cartridge ruptures a disc in the bottle outlet", "An electric pump draws the agent from the bottle"]
  correct_index: 1
  explanation: "The cartridge, or squib, drives a slug or fragments through a frangible disc in the discharge valve. Nitrogen pressure in the bottle then expels the agent."
  choice_explanations: ["The system must work with the engine shut down and does not use bleed air.", null, "No pump is needed, because the bottle is pressurized with nitrogen."]
  source_id: am-iii-e-containers-and-indicators
  difficulty: 1
- id: am-iii-e-022
  acs_code: AM.III.E.K4
  stem: "Why is an engine fire bottle charged with nitrogen in addition to its Halon?"
  choices: ["To keep the agent from corroding the bottle", "To provide the pressure that drives the agent out of the bottle", "To keep the squib from firing in a hot nacelle"]
  correct_index: 1
  explanation: "The bottle stores the agent as a liquid under pressurized gas. When the disc is ruptured, the nitrogen pushes the agent through the discharge lines."
  choice_explanations: ["Halon 1301 is noncorrosive, and the bottle is normally stainless steel.", null, "The squib sits in the discharge valve, outside the sealed nitrogen charge."]
  source_id: am-iii-e-containers-and-indicators
  difficulty: 1
- id: am-iii-e-023
  acs_code: AM.III.E.K5
  stem: "According to this chart, what is the acceptable pressure range for an engine fire bottle at 40 °F?"
  choices: ["350 to 450 psig", "475 to 575 psig", "400 to 500 psig"]
  correct_index: 2
  explanation: "Follow the 40 °F line up to each curve and read across to the pressure scale. It meets the minimum curve at 400 psig and the maximum curve at 500 psig."
  choice_explanations: ["This is the range at 20 °F.", "This is the range at 60 °F.", null]
  source_id: am-iii-e-extinguisher-maintenance
  difficulty: 2
  figure: am-iii-e-bottle-pressure-chart.svg
  figure_description: "A chart of container pressure in psig against temperature in degrees Fahrenheit, with minimum and maximum lines. At 0, 20, 40, 60, 80 and 100 degrees, the minimum is 300, 350, 400, 475, 550 and 650, and the maximum is 400, 450, 500, 575, 650 and 750."
- id: am-iii-e-024
  acs_code: AM.III.E.K5
  stem: "An engine fire bottle has stabilized at 80 °F, and its gauge reads 480 psig. Using this chart, what should the mechanic do?"
  choices: ["Replace the bottle, because its pressure is too high", "Keep the bottle, because its pressure is within limits", "Replace the bottle, because its pressure is too low"]
  correct_index: 2
  explanation: "At 80 °F the chart allows 550 to 650 psig. The reading is 550 − 480 = 70 psi below the minimum, so the container must be replaced."
  choice_explanations: ["The maximum at 80 °F is 650 psig, well above this reading.", "A reading of 480 psig is acceptable at 40 °F, but not at 80 °F.", null]
  source_id: am-iii-e-extinguisher-maintenance
  difficulty: 3
  figure: am-iii-e-bottle-pressure-chart.svg
  figure_description: "A chart of container pressure in psig against temperature in degrees Fahrenheit, with minimum and maximum lines. At 0, 20, 40, 60, 80 and 100 degrees, the minimum is 300, 350, 400, 475, 550 and 650, and the maximum is 400, 450, 500, 575, 650 and 750."
- id: am-iii-e-025
  acs_code: AM.III.E.R1
  stem: "A discharge cartridge with a 5-year service life is date stamped March 2023. It was received in August 2023 and installed in June 2024. With no other limit given, when does its life expire?"
  choices: ["March 2028", "August 2028", "June 2029"]
  correct_index: 0
  explanation: "Cartridge service life is counted from the manufacturer's date stamp. March 2023 plus 5 years is March 2028."
  choice_explanations: [null, "The date of receipt does not start the cartridge's life.", "Counting from installation ignores the time that the cartridge aged in storage."]
  source_id: am-iii-e-extinguisher-maintenance
  difficulty: 3
- id: am-iii-e-026
  acs_code: AM.III.E.K4
  stem: "A pull-and-turn engine fire switch is pulled but not turned. What is the result?"
  choices: ["The first bottle discharges, and the engine keeps running", "The engine is shut down and isolated, but no agent is released", "The engine is shut down, and both bottles discharge"]
  correct_index: 1
  explanation: "Pulling the switch shuts off fuel, hydraulic fluid and bleed air and trips the generator. Turning it to a discharge position is a separate step that fires a squib."
  choice_explanations: ["The squib fires when the switch is turned, and pulling it has already cut off the fuel.", null, "Each bottle is fired separately by turning the switch."]
  source_id: am-iii-e-fire-switches
  difficulty: 2
- id: am-iii-e-027
  acs_code: AM.III.E.K4
  stem: "An airliner is parked with its engines off and its APU fire protection in unattended mode. What happens if an APU fire is detected?"
  choices: ["The APU stops, and the bottle waits for a manual discharge", "The APU stops, and the bottle discharges automatically", "The APU keeps running until its fire switch is pulled"]
  correct_index: 1
  explanation: "An APU often runs with nobody on the flight deck. In unattended mode, the system both shuts it down and fires the extinguisher without crew action."
  choice_explanations: ["Manual discharge applies in attended mode, with an engine running.", null, "Fire detection shuts the APU down automatically."]
  source_id: am-iii-e-apu-fire-protection
  difficulty: 2
