- id: am-iii-d-001
  acs_code: AM.III.D.K11
  stem: "During a ground run, the tachometer settles at the indication shown. What should the operator do?"
  choices: ["Change the rpm, because this range may be passed through but not held", "Continue, because the pointer is below the red radial line", "Shut down at once, because the engine has been overspeeding"]
  correct_index: 0
  explanation: "The pointer is at 2,100 rpm, inside a red arc, which generally marks an engine and propeller vibration range. The engine may pass through that range but must not be operated in it."
  choice_explanations: [null, "The red arc restricts operation even though it is below the maximum rpm.", "An overspeed is a reading beyond the red radial line at 2,700 rpm."]
  source_id: am-iii-d-range-markings
  difficulty: 2
  figure: am-iii-d-tachometer.svg
  figure_description: "A reciprocating engine tachometer marked in hundreds of rpm from 0 to 35. Green arcs run from 15 to 20 and from 22.5 to 27. A red arc runs from 20 to 22.5, and a red radial line is at 27. The pointer is at 21."
- id: am-iii-d-002
  acs_code: AM.III.D.K11
  stem: "What maximum permissible engine speed is marked on this tachometer?"
  choices: ["2,000 rpm", "3,500 rpm", "2,700 rpm"]
  correct_index: 2
  explanation: "A red radial line marks the limit beyond which operation is dangerous. The dial reads in hundreds, so the line at 27 means 2,700 rpm."
  choice_explanations: ["This is the start of a restricted range, and normal operation resumes above that range.", "The end of the scale is not an operating limit.", null]
  source_id: am-iii-d-range-markings
  difficulty: 1
  figure: am-iii-d-tachometer.svg
  figure_description: "A reciprocating engine tachometer marked in hundreds of rpm from 0 to 35. Green arcs run from 15 to 20 and from 22.5 to 27. A red arc runs from 20 to 22.5, and a red radial line is at 27. The pointer is at 21."
- id: am-iii-d-003
  acs_code: AM.III.D.K2
  stem: "During a start, the carburetor air temperature climbs rapidly and keeps rising with carburetor heat off. What does this suggest?"
  choices: ["The engine has backfired a single time", "A fire is burning in the induction system", "Ice is building up in the carburetor venturi"]
  correct_index: 1
  explanation: "The carburetor air temperature sensor is in the air just ahead of the carburetor. A backfire gives a brief rise, while a continuous rise indicates a sustained induction fire."
  choice_explanations: ["One backfire causes just a momentary rise.", null, "Icing is associated with low temperatures and does not heat the inlet air."]
  source_id: am-iii-d-range-markings
  difficulty: 3
- id: am-iii-d-004
  acs_code: AM.III.D.K4
  stem: "An airplane is parked with its engine stopped at a mountain airport where the actual air pressure is 24.9 inches of mercury. What should the manifold pressure gauge read?"
  choices: ["About 29.9 inches", "About 0 inches", "About 24.9 inches"]
  correct_index: 2
  explanation: "A manifold pressure gauge measures absolute pressure. With the engine stopped, the manifold is open to the atmosphere, so the gauge shows the existing air pressure."
  choice_explanations: ["Standard sea level pressure is not what the gauge senses at a high airport.", "The gauge reads absolute pressure, so zero would mean a perfect vacuum.", null]
  source_id: am-iii-d-manifold-pressure
  difficulty: 2
- id: am-iii-d-005
  acs_code: AM.III.D.K4
  stem: "With ambient pressure at 29 inches of mercury, a normally aspirated engine shows 34 inches of manifold pressure in a full-throttle static run. What should the mechanic conclude?"
  choices: ["The gauge is in error, because the reading cannot exceed ambient", "The induction system has a leak that admits extra air", "The engine is healthy and is producing more than rated power"]
  correct_index: 0
  explanation: "A normally aspirated engine draws in air at atmospheric pressure, less a small induction loss. Its full-throttle reading should be slightly below 29 inches, so 34 inches is an instrument error."
  choice_explanations: [null, "A leak could raise manifold pressure toward ambient, but not above it.", "Without a supercharger or turbocharger, nothing raises the pressure above ambient."]
  source_id: am-iii-d-manifold-pressure
  difficulty: 3
- id: am-iii-d-006
  acs_code: AM.III.D.K4
  stem: "Why is an electrical transmitter preferred to a direct-reading gauge for fuel pressure?"
  choices: ["It keeps working after a total electrical failure", "It keeps lines that carry fuel under pressure out of the flight deck", "It corrects the reading for the density of the fuel"]
  correct_index: 1
  explanation: "A direct-reading gauge needs a line that carries fuel to the instrument panel. A transmitter sends an electrical signal instead, which removes the risk of a fuel leak and fire on the flight deck."
  choice_explanations: ["An electrical transmitter depends on electrical power, while a direct-reading gauge does not.", null, "A pressure transmitter senses pressure and makes no density correction."]
  source_id: am-iii-d-manifold-pressure
  difficulty: 1
- id: am-iii-d-007
  acs_code: AM.III.D.K4
  stem: "Just after the line to a direct-reading oil pressure gauge is replaced, the pointer oscillates excessively. The engine's oil system is normal. What is the likely cause?"
  choices: ["Air is trapped in the gauge line", "The gauge line is completely blocked", "The gauge has a poor electrical ground"]
  correct_index: 0
  explanation: "Excessive oscillation indicates air in the line to the gauge or a malfunction in the oil system. The line has just been opened and the oil system is normal, so trapped air is the likely cause."
  choice_explanations: [null, "A blocked line would give no reading or a fixed one.", "A direct-reading gauge is mechanical and does not depend on a ground."]
  source_id: am-iii-d-oil-and-fuel-flow-indicators
  difficulty: 3
- id: am-iii-d-008
  acs_code: AM.III.D.K2
  stem: "Where is the oil temperature shown on the flight deck gauge of a reciprocating engine normally sensed?"
  choices: ["At the outlet of the scavenge pump", "In the hottest cylinder's rocker box", "At the oil inlet to the engine"]
  correct_index: 2
  explanation: "The aircraft gauge reads the oil as it enters the engine. That temperature determines how well the oil can lubricate and cool."
  choice_explanations: ["Outlet temperature may be read in a test cell, but the aircraft gauge uses the inlet.", "The hottest cylinder is where cylinder head temperature is sensed.", null]
  source_id: am-iii-d-oil-and-fuel-flow-indicators
  difficulty: 1
- id: am-iii-d-009
  acs_code: AM.III.D.K1
  stem: "The fuel flow gauge on many light, fuel-injected engines is marked in gallons per hour but has no rotor or vane in the fuel line. What does it actually sense?"
  choices: ["Throttle position", "Tank level change", "Fuel pressure"]
  correct_index: 2
  explanation: "In this kind of system, fuel flow rises and falls with fuel pressure. A pressure gauge can therefore be calibrated to read in gallons per hour."
  choice_explanations: ["The gauge has no connection to the throttle linkage.", "Tank level is sensed by the quantity system, not the flow gauge.", null]
  source_id: am-iii-d-oil-and-fuel-flow-indicators
  difficulty: 2
- id: am-iii-d-010
  acs_code: AM.III.D.K5
  stem: "How does a typical low oil pressure switch turn on its annunciator?"
  choices: ["Falling pressure pulls its contacts open", "Falling pressure lets its contacts close", "Rising oil temperature bends a bimetal strip"]
  correct_index: 1
  explanation: "Normal oil pressure acts on a diaphragm and holds the contacts open. When the pressure drops below the set value, the contacts close and complete the lamp circuit."
  choice_explanations: ["Open contacts break the lamp circuit, which is the condition at normal pressure.", null, "The switch has a diaphragm that senses pressure, not temperature."]
  source_id: am-iii-d-pressure-switches
  difficulty: 2
- id: am-iii-d-011
  acs_code: AM.III.D.K5
  stem: "After its pressure switch is replaced, a low oil pressure light stays on until 60 psi, although it should go out at 20 psi. A test gauge confirms the pressures. What is the likely cause?"
  choices: ["The wire to the new switch is shorted to ground", "The new switch has the wrong pressure rating", "The engine's oil relief valve is set too low"]
  correct_index: 1
  explanation: "Each pressure switch is built to operate at one preset pressure. A switch that works consistently at the wrong value is the wrong part for that location."
  choice_explanations: ["A short would not clear each time the pressure reached 60 psi.", null, "The relief valve limits oil pressure but does not change the switch's set point."]
  source_id: am-iii-d-pressure-switches
  difficulty: 3
- id: am-iii-d-012
  acs_code: AM.III.D.K3
  stem: "In a tachometer system with an AC generator and a synchronous motor, which property of the generator's output sets the indication?"
  choices: ["Its peak voltage", "Its current", "Its frequency"]
  correct_index: 2
  explanation: "The generator's frequency is directly proportional to engine speed. The synchronous motor in the indicator follows that frequency and drives the pointer through a drag cup."
  choice_explanations: ["A synchronous motor's speed is set by frequency, not by voltage.", "Current varies with the load and does not set a synchronous motor's speed.", null]
  source_id: am-iii-d-tachometers
  difficulty: 2
- id: am-iii-d-013
  acs_code: AM.III.D.K3
  stem: "What moves the pointer in a magnetic drag cup tachometer?"
  choices: ["Eddy currents induced in an aluminum cup by a spinning magnet", "Friction between a spinning magnet and the wall of the cup", "Centrifugal force on weights attached to the cup"]
  correct_index: 0
  explanation: "The rotating magnet induces eddy currents in the aluminum cup, and their field pulls the cup along. A calibrated spring resists, so the pointer's position depends on speed."
  choice_explanations: [null, "The magnet turns close to the cup without touching it.", "Flyweights are used in a different type of mechanical tachometer."]
  source_id: am-iii-d-tachometers
  difficulty: 1
- id: am-iii-d-014
  acs_code: AM.III.D.K3
  stem: "After an engine change, the pointer of a mechanical tachometer oscillates although the engine runs steadily. What should be checked first?"
  choices: ["The support and routing of the flexible drive shaft", "The phase wiring of the tachometer generator", "The grounding of the magneto primary leads"]
  correct_index: 0
  explanation: "A flexible drive that is allowed to whip makes the pointer oscillate. The drive should be secured at frequent intervals and have no sharp bends."
  choice_explanations: [null, "A mechanical tachometer has no generator.", "A mechanical tachometer takes no signal from the magnetos."]
  source_id: am-iii-d-tachometer-maintenance
  difficulty: 3
- id: am-iii-d-015
  acs_code: AM.III.D.K2
  stem: "Corrosion adds resistance at the connector of a metal resistance-type oil temperature bulb. How is the indication affected?"
  choices: ["It reads too low", "It reads too high", "It remains accurate"]
  correct_index: 1
  explanation: "The bulb's resistance rises with temperature, and the indicator displays resistance as degrees. Extra resistance in series with the bulb looks like hotter oil."
  choice_explanations: ["Added resistance lowers a thermocouple reading, but a resistance bulb works the opposite way.", null, "The indicator cannot separate connector resistance from bulb resistance."]
  source_id: am-iii-d-resistance-thermometers
  difficulty: 3
- id: am-iii-d-016
  acs_code: AM.III.D.K2
  stem: "Which pair of metals is used in the exhaust gas temperature thermocouples of a turbine engine?"
  choices: ["Chromel and alumel", "Iron and constantan", "Copper and constantan"]
  correct_index: 0
  explanation: "Thermocouple metals are chosen for the highest temperature that they must withstand. Chromel and alumel are used for turbine exhaust gas."
  choice_explanations: [null, "This pair is used at the lower temperatures of cylinder heads.", "This pair is also used for cylinder head temperature, not for turbine exhaust."]
  source_id: am-iii-d-thermocouple-indicators
  difficulty: 1
- id: am-iii-d-017
  acs_code: AM.III.D.R1
  stem: "The matched leads for a self-powered cylinder head temperature gauge are 2 feet longer than needed. What should the installer do?"
  choices: ["Cut both leads by the same amount and reterminate them", "Coil and secure the extra length without cutting it", "Replace the leads with shorter copper wires"]
  correct_index: 1
  explanation: "A thermocouple produces just millivolts, and the gauge is calibrated for a specific lead resistance. Changing the leads' length, size or material causes an error in the reading."
  choice_explanations: ["Shortening both leads still changes the total resistance of the circuit.", null, "Each lead must be of the same metal as the side of the thermocouple that it joins."]
  source_id: am-iii-d-thermocouple-indicators
  difficulty: 2
- id: am-iii-d-018
  acs_code: AM.III.D.K2
  stem: "An analog, self-powered cylinder head temperature gauge stays at about cabin temperature with the engine hot. What is the likely fault?"
  choices: ["The instrument bus circuit breaker has tripped", "One of the thermocouple leads is broken or disconnected", "The probe is installed on the coolest cylinder"]
  correct_index: 1
  explanation: "With an open lead, no thermocouple voltage reaches the meter. The bimetallic compensating spring then positions the pointer at the temperature around the instrument panel."
  choice_explanations: ["This gauge runs on the thermocouple's own voltage and uses no bus power.", null, "Even the coolest cylinder runs far above cabin temperature."]
  source_id: am-iii-d-thermocouple-indicators
  difficulty: 3
- id: am-iii-d-019
  acs_code: AM.III.D.K7
  stem: "An EPR gauge reads 1.65 while calibrated test gauges show an inlet total pressure of 14.0 psia and a turbine discharge total pressure of 21.0 psia. What is the gauge's error?"
  choices: ["It reads 0.15 too low", "It reads 0.15 too high", "It reads 0.98 too high"]
  correct_index: 1
  explanation: "EPR is turbine discharge total pressure divided by inlet total pressure, so the true value is 21.0 ÷ 14.0 = 1.50. The gauge is high by 1.65 − 1.50 = 0.15."
  choice_explanations: ["The true ratio is 1.50, which is below the indicated 1.65.", null, "This result comes from inverting the ratio and getting 0.67."]
  source_id: am-iii-d-turbine-instruments
  difficulty: 3
- id: am-iii-d-020
  acs_code: AM.III.D.K7
  stem: "What does the crew of a turbofan airplane use the EPR indicator for?"
  choices: ["Setting and monitoring engine thrust", "Monitoring the compressor's compression ratio", "Detecting an overspeed of the fan"]
  correct_index: 0
  explanation: "Engine pressure ratio compares turbine exhaust pressure with inlet pressure. It indicates the thrust being developed and is used to set takeoff power."
  choice_explanations: [null, "EPR compares turbine exhaust with the engine inlet, not compressor outlet with inlet.", "Spool speed is shown by the N1 tachometer."]
  source_id: am-iii-d-turbine-instruments
  difficulty: 1
- id: am-iii-d-021
  acs_code: AM.III.D.K3
  stem: "What does the N2 indicator of a two-spool turbofan show?"
  choices: ["Low-pressure spool speed, in percent rpm", "High-pressure spool speed, in actual rpm", "High-pressure spool speed, in percent rpm"]
  correct_index: 2
  explanation: "Each spool turns independently and has its own tachometer. N1 is the low-pressure spool and N2 is the high-pressure spool, and both read in percent rpm."
  choice_explanations: ["The low-pressure spool is shown on the N1 indicator.", "Turbine tachometers are normally calibrated in percent because actual speeds are so high.", null]
  source_id: am-iii-d-turbine-instruments
  difficulty: 1
- id: am-iii-d-022
  acs_code: AM.III.D.K1
  stem: "A turbine engine's fuel flow indicator holds at 1,340 pounds per hour during a 30-minute run. At 6.7 pounds per gallon, how much fuel is used?"
  choices: ["100 gallons", "200 gallons", "670 gallons"]
  correct_index: 0
  explanation: "Turbine fuel flow is indicated by weight. In half an hour the engine burns 1,340 × 0.5 = 670 pounds, and 670 ÷ 6.7 = 100 gallons."
  choice_explanations: [null, "This is the fuel used in a full hour.", "This is the number of pounds used, before conversion to gallons."]
  source_id: am-iii-d-turbine-instruments
  difficulty: 2
- id: am-iii-d-023
  acs_code: AM.III.D.K6
  stem: "In a hydromechanical torquemeter, what produces an oil pressure that is proportional to torque?"
  choices: ["Flyweights spread with shaft speed and position a pilot valve", "The main oil pump turns faster as the propeller load rises", "A helical gear shifts under load and positions a metering valve"]
  correct_index: 2
  explanation: "Torque makes a helical gear move along its axis against a piston. The piston positions a valve that meters oil pressure, and a transducer sends that pressure to the indicator."
  choice_explanations: ["Flyweights sense speed, as in a governor, and cannot measure torque.", "Pump speed follows engine speed, not the torque on the shaft.", null]
  source_id: am-iii-d-torquemeters
  difficulty: 2
- id: am-iii-d-024
  acs_code: AM.III.D.K6
  stem: "Why is power on a turboprop set with a torquemeter instead of an EPR gauge?"
  choices: ["Most of the engine's output goes to the propeller shaft", "The exhaust is too hot for a total pressure probe to survive", "Torque stays constant when the power lever is moved"]
  correct_index: 0
  explanation: "The exhaust jet provides just 10 to 15 percent of a turboprop's thrust. Shaft torque, not exhaust pressure, is therefore the meaningful measure of its power."
  choice_explanations: [null, "Turbofans measure exhaust pressure at comparable temperatures.", "Torque changes with power, which is why it is useful for setting power."]
  source_id: am-iii-d-turboprop-power-indication
  difficulty: 2
- id: am-iii-d-025
  acs_code: AM.III.D.R2
  stem: "An analyzer shows that an EGT thermocouple circuit has more resistance than specified. Why is this dangerous?"
  choices: ["The gauge reads high, so takeoff power will be set too low", "The leads overheat, so they can start a fire in the nacelle", "The gauge reads low, so an overtemperature can go unnoticed"]
  correct_index: 2
  explanation: "High resistance reduces the current that the thermocouples send through the indicator. The engine can then exceed its temperature limit while the gauge appears normal."
  choice_explanations: ["Added resistance reduces the current in the circuit and lowers the reading.", "A thermocouple produces far too little current to heat its leads.", null]
  source_id: am-iii-d-egt-system-checks
  difficulty: 3
- id: am-iii-d-026
  acs_code: AM.III.D.K8
  stem: "Which engine parameters does EICAS show full time on its upper display?"
  choices: ["EPR, N1 and EGT", "N2, fuel flow and vibration", "Oil pressure, temperature and quantity"]
  correct_index: 0
  explanation: "The upper display always carries the primary engine parameters, EPR, N1 and EGT, along with alert messages. Secondary parameters and system status use the lower display."
  choice_explanations: [null, "These are not the primary parameters; secondary engine data appear on the lower display.", "Oil indications are secondary engine data for the lower display."]
  source_id: am-iii-d-eicas
  difficulty: 1
- id: am-iii-d-027
  acs_code: AM.III.D.K8
  stem: "The active EICAS computer fails during an engine run. How can the full engine indications be kept on the screens?"
  choices: ["The other computer continues to drive just the lower display", "The standby computer is used to drive both displays", "The standby engine gauge is switched onto the upper display"]
  correct_index: 1
  explanation: "EICAS has two computers, and one of them supplies both screens. The second is a standby that can be chosen on the display select panel."
  choice_explanations: ["The computers are not assigned one to a screen; one computer feeds both.", null, "The standby gauge is a separate instrument for a total system failure."]
  source_id: am-iii-d-eicas
  difficulty: 2
- id: am-iii-d-028
  acs_code: AM.III.D.K10
  stem: "A system diagram has been selected manually on the ECAM when a monitored engine system fails. What does the ECAM do?"
  choices: ["It changes to the failure-related display without crew action", "It keeps the selected diagram until the crew cancels it", "It stores the failure for display after landing"]
  correct_index: 0
  explanation: "Failure-related mode has priority over all other ECAM modes. It appears automatically with the warning, the corrective actions and a diagram of the affected system."
  choice_explanations: [null, "A failure warning cancels a manual selection.", "ECAM alerts the crew when the failure occurs."]
  source_id: am-iii-d-ecam
  difficulty: 2
- id: am-iii-d-029
  acs_code: AM.III.D.K10
  stem: "When the primary ECAM screen lists a warning and its corrective actions, what does the second screen show?"
  choices: ["A duplicate of the same checklist", "A history of earlier maintenance faults", "A diagram of the affected system"]
  correct_index: 2
  explanation: "The primary screen presents warnings and actions in checklist form. The second screen automatically shows a schematic of that system with its current values."
  choice_explanations: ["The two screens present different, complementary information.", "The second screen supports the current warning, not the maintenance history.", null]
  source_id: am-iii-d-ecam
  difficulty: 1
- id: am-iii-d-030
  acs_code: AM.III.D.K9
  stem: "Which two sensor inputs does a piston engine FADEC use to calculate the density of the induction air?"
  choices: ["Manifold pressure and exhaust gas temperature", "Fuel pressure and cylinder head temperature", "Manifold pressure and manifold air temperature"]
  correct_index: 2
  explanation: "Air density depends on the air's pressure and temperature. The FADEC combines those with engine speed to find the mass airflow and the fuel required."
  choice_explanations: ["Exhaust gas temperature is used afterward to verify the mixture.", "Neither of these describes the air entering the cylinder.", null]
  source_id: am-iii-d-fadec-monitoring
  difficulty: 2
- id: am-iii-d-031
  acs_code: AM.III.D.K9
  stem: "Both sensors of a redundant pair fail on a PowerLink FADEC engine. How does the control respond?"
  choices: ["It hands fuel metering to a manual mixture control", "It substitutes a default value stored in software", "It shuts off fuel to the cylinders that use the sensors"]
  correct_index: 1
  explanation: "Critical sensors are duplicated, so one failure leaves a good signal. If both fail, the control keeps the engine running on a synthetic default value."
  choice_explanations: ["A FADEC engine has no manual mixture control.", null, "The system is designed to avoid adverse power changes after a fault."]
  source_id: am-iii-d-fadec-monitoring
  difficulty: 2
