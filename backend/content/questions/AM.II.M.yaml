- id: am-ii-m-001
  acs_code: AM.II.M.K1
  stem: "An overheated brake ignites the magnesium wheel next to it. What class of fire is the burning wheel?"
  choices: ["Class B", "Class D", "Class A"]
  correct_index: 1
  explanation: "Fires are classed by the material that is burning. Magnesium is a combustible metal, which makes this a Class D fire."
  choice_explanations: ["Class B covers flammable liquids and gases, such as leaking brake fluid.", null, "Class A covers ordinary combustibles, such as rubber, cloth and paper."]
  source_id: am-ii-m-classes-of-fire
  difficulty: 2
- id: am-ii-m-002
  acs_code: AM.II.M.K1
  stem: "Which property is essential in an agent that is used on a Class C fire?"
  choices: ["It soaks into porous materials", "It does not conduct electricity", "It does not react with burning metal"]
  correct_index: 1
  explanation: "A Class C fire involves energized electrical equipment. The agent must be nonconductive so that it does not carry current to the operator or to other circuits."
  choice_explanations: ["Soaking helps to stop a Class A fire from reigniting.", null, "Compatibility with burning metal is the concern in a Class D fire."]
  source_id: am-ii-m-classes-of-fire
  difficulty: 1
- id: am-ii-m-003
  acs_code: AM.II.M.K2
  stem: "In this overheat detection circuit, what is needed to turn on the warning light?"
  choices: ["All three switches reaching their set temperature", "One switch heating much faster than the other two", "Any one of the three switches reaching its set temperature"]
  correct_index: 2
  explanation: "The switches are in parallel with one another, and the group is in series with the light. One closed switch is enough to give the light a path to ground."
  choice_explanations: ["All three would have to close if they were in series, but these switches are in parallel.", "Thermal switches respond to a fixed temperature, not to a rate of rise.", null]
  source_id: am-ii-m-thermal-switch-system
  difficulty: 2
  figure: am-ii-m-thermal-switch-loop.svg
  figure_description: "A 28-volt bus feeds a warning light. The other side of the light connects to both ends of a closed loop of wire. Three normally open thermal switches, S1, S2 and S3, each connect the loop to ground. Point X is on the loop wire between S1 and S2."
- id: am-ii-m-004
  acs_code: AM.II.M.K3
  stem: "The loop wire breaks at point X without touching ground. Which switches can still turn on the warning light?"
  choices: ["S1, but not S2 or S3", "S1, S2 and S3", "None of the switches"]
  correct_index: 1
  explanation: "Both ends of the loop connect to the light, so every switch has two paths. After one break, S1 works through one side of the loop and S2 and S3 work through the other."
  choice_explanations: ["S2 and S3 remain connected to the light through the other side of the loop.", null, "A single break would disable every detector in a series circuit, but this loop is fed from both ends."]
  source_id: am-ii-m-thermal-switch-system
  difficulty: 3
  figure: am-ii-m-thermal-switch-loop.svg
  figure_description: "A 28-volt bus feeds a warning light. The other side of the light connects to both ends of a closed loop of wire. Three normally open thermal switches, S1, S2 and S3, each connect the loop to ground. Point X is on the loop wire between S1 and S2."
- id: am-ii-m-005
  acs_code: AM.II.M.K2
  stem: "A small flame strikes a few inches of a pneumatic continuous-loop detector. What closes the alarm switch?"
  choices: ["Melting salt lets current flow from the center wire to the tube", "Hydrogen released by the core raises the pressure in the tube", "The tube burns through and releases its helium"]
  correct_index: 1
  explanation: "Intense local heat drives hydrogen out of the detector's core, and the added pressure closes the alarm switch. This is the discrete function; general overheating is sensed by the expansion of helium."
  choice_explanations: ["Eutectic salt is used in the Fenwal electrical element, not in a pneumatic detector.", null, "Loss of helium opens the integrity switch and signals a fault, not a fire."]
  source_id: am-ii-m-pneumatic-detectors
  difficulty: 2
- id: am-ii-m-006
  acs_code: AM.II.M.K3
  stem: "A pneumatic fire detector tube has chafed through and lost its gas. How does the fault show up?"
  choices: ["The alarm switch closes and gives a continuous warning", "The integrity switch opens, and the detector fails its test", "The detector tests normally but alarms late in a fire"]
  correct_index: 1
  explanation: "Normal helium pressure holds the integrity switch closed. When the gas escapes, that switch opens, a fault is signaled and the detector no longer responds to the test."
  choice_explanations: ["The alarm switch closes on high pressure, and a leak lowers the pressure.", null, "The integrity switch exists so that a leaking detector cannot test normally."]
  source_id: am-ii-m-pneumatic-detectors
  difficulty: 3
- id: am-ii-m-007
  acs_code: AM.II.M.K1
  stem: "When fire zones are classified by airflow, which area is typical of a Class D zone?"
  choices: ["A smooth duct leading to a heat exchanger", "A wheel well with little ventilation", "The power section of a radial engine"]
  correct_index: 1
  explanation: "A Class D zone has very little or no airflow. Wing compartments and wheel wells with little ventilation are the usual examples."
  choice_explanations: ["Heavy airflow past clean surfaces defines a Class B zone.", null, "Heavy airflow past regular obstructions defines a Class A zone."]
  source_id: am-ii-m-zones-by-airflow
  difficulty: 1
- id: am-ii-m-008
  acs_code: AM.II.M.K4
  stem: "Why are smoke detectors, rather than heat detectors, normally used in baggage compartments?"
  choices: ["Heat detectors cannot work in a pressurized compartment", "Smoke detectors need no electrical power to operate", "Baggage can smolder long before it makes much heat"]
  correct_index: 2
  explanation: "Baggage and cargo tend to burn slowly and give off heavy smoke first. A smoke detector warns of such a fire before the temperature is high enough to trigger a heat detector."
  choice_explanations: ["Pressurization does not prevent a heat detector from working.", "Photoelectric and ionization detectors both need electrical power.", null]
  source_id: am-ii-m-smoke-detectors
  difficulty: 2
- id: am-ii-m-009
  acs_code: AM.II.M.K4
  stem: "How does a light refraction smoke detector sense smoke?"
  choices: ["Smoke particles deflect light onto a photoelectric cell", "Smoke particles change the ion density in a chamber", "Light from the flame passes through an infrared filter"]
  correct_index: 0
  explanation: "In clear air, little light reaches the photoelectric cell. Smoke particles redirect light onto the cell, and the resulting current triggers the warning."
  choice_explanations: [null, "That is the principle of the ionization detector.", "That describes an optical flame detector, which does not sense smoke."]
  source_id: am-ii-m-smoke-detectors
  difficulty: 1
- id: am-ii-m-010
  acs_code: AM.II.M.K4
  stem: "How does a chemical detector card in the cabin show that carbon monoxide is present?"
  choices: ["Its blue spot fades to pink or white", "Its tan spot turns gray or black", "Its black spot fades to tan or yellow"]
  correct_index: 1
  explanation: "The chemical is normally tan and darkens through gray to black when exposed to carbon monoxide. The higher the concentration, the faster the color changes."
  choice_explanations: ["Blue turning pink is how a moisture indicator responds.", null, "The spot starts out tan and gets darker, not lighter."]
  source_id: am-ii-m-carbon-monoxide-detectors
  difficulty: 1
- id: am-ii-m-011
  acs_code: AM.II.M.K4
  stem: "Which cabin heat source presents the least risk of carbon monoxide contamination?"
  choices: ["Bleed air from a turbine engine's compressor", "Air warmed by a shroud around a muffler", "Air warmed by a fuel-burning heater"]
  correct_index: 0
  explanation: "Bleed air is taken from the engine ahead of the combustion chamber, so it contains no products of combustion. Shroud and combustion heaters separate cabin air from exhaust gas with just a metal wall."
  choice_explanations: [null, "A crack in the muffler can leak exhaust directly into the heated air.", "A combustion heater produces carbon monoxide that can leak into the ventilating air."]
  source_id: am-ii-m-carbon-monoxide-detectors
  difficulty: 2
- id: am-ii-m-012
  acs_code: AM.II.M.K5
  stem: "On which fire is it unsafe to discharge a Halon extinguisher?"
  choices: ["Burning titanium chips", "Burning wiring in a live panel", "Burning hydraulic fluid"]
  correct_index: 0
  explanation: "Halons control Class A, B and C fires. They must not be used on a Class D metal fire, because they can react vigorously with the burning metal."
  choice_explanations: [null, "Halon is nonconductive and is suitable for Class C fires.", "Halon is suitable for Class B fires."]
  source_id: am-ii-m-extinguishing-agents
  difficulty: 2
- id: am-ii-m-013
  acs_code: AM.II.M.K5
  stem: "What is the main way in which carbon dioxide puts out a fire?"
  choices: ["It cools the fuel below its ignition temperature", "It coats the fuel with a crust that seals out the air", "It displaces the oxygen around the burning material"]
  correct_index: 2
  explanation: "Carbon dioxide is about 1.5 times as heavy as air and settles over the fire. It dilutes the oxygen until combustion can no longer continue."
  choice_explanations: ["Carbon dioxide cools somewhat, but cooling is the main action of water.", "Carbon dioxide leaves no coating or residue.", null]
  source_id: am-ii-m-extinguishing-agents
  difficulty: 1
- id: am-ii-m-014
  acs_code: AM.II.M.K5
  stem: "Why was the production of Halon extinguishing agents banned?"
  choices: ["They leave a corrosive residue", "They conduct electricity when hot", "They deplete the ozone layer"]
  correct_index: 2
  explanation: "Halon depletes ozone and contributes to global warming, so an international agreement ended its production. Aviation may still use existing Halon because of its special fire safety needs."
  choice_explanations: ["Halons are clean agents that leave no residue.", "Halons are electrically nonconductive.", null]
  source_id: am-ii-m-extinguishing-agents
  difficulty: 1
- id: am-ii-m-015
  acs_code: AM.II.M.R3
  stem: "A large carbon dioxide extinguisher discharges by accident in a closed compartment. What is the main hazard to a mechanic who enters afterward?"
  choices: ["Skin burns from a corrosive residue", "Ignition of the gas by a spark", "Suffocation from a lack of oxygen in the air"]
  correct_index: 2
  explanation: "Carbon dioxide is only mildly toxic, but it is heavier than air and displaces oxygen. Breathing it at extinguishing concentrations can cause unconsciousness and death."
  choice_explanations: ["Carbon dioxide leaves no residue and does not react with most substances.", "Carbon dioxide is noncombustible.", null]
  source_id: am-ii-m-extinguishing-agents
  difficulty: 2
- id: am-ii-m-016
  acs_code: AM.II.M.K5
  stem: "Which hand-held extinguisher is the best choice for an electrical fire behind the instrument panel?"
  choices: ["Halon 1211 streaming agent", "Multipurpose dry chemical", "Pressurized water"]
  correct_index: 0
  explanation: "Halon 1211 is nonconductive and leaves no residue. It puts out a Class C fire without the corrosion, cleanup and visibility problems of dry chemical."
  choice_explanations: [null, "Dry chemical can corrode electronics and block vision on the flight deck.", "Water conducts electricity and is for Class A fires."]
  source_id: am-ii-m-portable-extinguishers
  difficulty: 2
- id: am-ii-m-017
  acs_code: AM.II.M.K5
  stem: "What makes water a good agent for a fire in paper and seat fabric?"
  choices: ["It cools the material and soaks it against reignition", "It forms a heavy gas layer that blankets the material", "It is safe on any energized wiring near the material"]
  correct_index: 0
  explanation: "Paper and fabric are Class A fuels. Water cools them below their ignition temperature and wets them through so that they do not catch fire again."
  choice_explanations: [null, "Blanketing with a heavy gas is the action of carbon dioxide.", "Water is not suitable for fires that involve energized electrical equipment."]
  source_id: am-ii-m-portable-extinguishers
  difficulty: 2
- id: am-ii-m-018
  acs_code: AM.II.M.K6
  stem: "Which class of cargo compartment must have a built-in extinguishing system that is controlled from the flight deck?"
  choices: ["Class C", "Class B", "Class E"]
  correct_index: 0
  explanation: "A Class C compartment does not have the in-flight access of Class A or B. It therefore needs both a detection system and a built-in extinguishing or suppression system."
  choice_explanations: [null, "A Class B compartment is accessible enough for a crewmember to use a hand extinguisher.", "A fire in a Class E compartment is controlled by shutting off the ventilating air."]
  source_id: am-ii-m-cargo-compartments
  difficulty: 2
- id: am-ii-m-019
  acs_code: AM.II.M.K2
  stem: "How soon after a fire starts must a transport airplane's cargo fire detection system give the crew a visual indication?"
  choices: ["Within 5 seconds", "Within 5 minutes", "Within 1 minute"]
  correct_index: 2
  explanation: "A cargo detection system must alert the flight crew within 1 minute. It must also respond well below the temperature at which the structure would be weakened."
  choice_explanations: ["The cargo compartment standard is not this short.", "Five minutes is well beyond the permitted detection time.", null]
  source_id: am-ii-m-cargo-compartments
  difficulty: 1
- id: am-ii-m-020
  acs_code: AM.II.M.K6
  stem: "Why does a cargo fire extinguishing system have metered bottles as well as dump bottles?"
  choices: ["To knock down the fire before the dump bottles open", "To supply the nitrogen that empties the dump bottles", "To replace agent that leaks away and keep the fire suppressed"]
  correct_index: 2
  explanation: "The dump bottles flood the compartment at once to put out the fire. The metered bottles then release agent slowly to maintain the concentration for an extended time."
  choice_explanations: ["The dump bottles discharge first, and the metered bottles follow after a delay.", "Every bottle contains its own nitrogen charge.", null]
  source_id: am-ii-m-cargo-extinguishing
  difficulty: 2
- id: am-ii-m-021
  acs_code: AM.II.M.K3
  stem: "A cargo smoke detector with two sets of optical diodes sends a fault message but still responds to smoke. What is the most likely cause?"
  choices: ["One diode set is contaminated, and the other has taken over", "Both source diodes have failed, and a heat sensor has taken over", "The extinguisher bottle for the compartment has lost pressure"]
  correct_index: 0
  explanation: "The detector monitors its own light source and photodiodes. On finding contamination or a defective diode, it changes to the other set and reports a fault."
  choice_explanations: [null, "This detector senses scattered light, so it could not respond to smoke without a light source.", "Bottle pressure is reported by the bottle's own pressure switch, not by the smoke detector."]
  source_id: am-ii-m-cargo-extinguishing
  difficulty: 3
- id: am-ii-m-022
  acs_code: AM.II.M.R1
  stem: "Why must stray current be kept out of the wiring to a cargo fire bottle squib during maintenance?"
  choices: ["Current can magnetize the squib and hold its valve shut", "Current can shift the pressure at which the squib trips", "Current can detonate the squib and discharge the bottle"]
  correct_index: 2
  explanation: "A squib is an explosive device that is fired electrically. If it receives enough current, it breaks the bottle's diaphragm and the nitrogen charge expels the agent."
  choice_explanations: ["A squib is an explosive charge, not a magnetic valve.", "A squib does not sense pressure; a separate switch does that.", null]
  source_id: am-ii-m-cargo-extinguishing
  difficulty: 2
- id: am-ii-m-023
  acs_code: AM.II.M.K6
  stem: "What causes the built-in extinguisher in a lavatory waste compartment to discharge?"
  choices: ["The ceiling smoke detector fires a squib on the bottle", "A flight attendant presses a guarded discharge switch", "Heat from the fire melts the solder that seals its two nozzles"]
  correct_index: 2
  explanation: "The bottle's nozzles are sealed with solder that melts at about 170 °F. A fire in the waste compartment releases the agent without electrical power or crew action."
  choice_explanations: ["The smoke detector gives a warning but does not control the extinguisher.", "The lavatory bottle discharges automatically.", null]
  source_id: am-ii-m-lavatory-protection
  difficulty: 1
- id: am-ii-m-024
  acs_code: AM.II.M.K7
  stem: "A lavatory fire extinguisher bottle has no pressure gauge. How is its charge verified?"
  choices: ["Run the smoke detector test", "Weigh the bottle", "Attach a gauge to a nozzle"]
  correct_index: 1
  explanation: "A discharged or leaking bottle weighs less than a full one. Weighing is often the only way to tell whether a lavatory bottle still holds its agent."
  choice_explanations: ["The smoke detector is independent of the bottle and cannot sense its charge.", null, "The nozzles are sealed with solder, and opening one would release the agent."]
  source_id: am-ii-m-lavatory-protection
  difficulty: 2
- id: am-ii-m-025
  acs_code: AM.II.M.K3
  stem: "A wheel well sensing element has a slight kink that is within the manufacturer's limits. What should the mechanic do?"
  choices: ["Leave the kink as it is", "Straighten it gently by hand", "Warm the tube and smooth it out"]
  correct_index: 0
  explanation: "A dent or kink within limits is acceptable for service. Trying to straighten it stresses the tubing and can lead to failure."
  choice_explanations: [null, "Straightening sets up stresses that can cause the tube to fail.", "Reworking the tube, warm or cold, risks damaging an element that is serviceable."]
  source_id: am-ii-m-sensing-element-inspection
  difficulty: 2
- id: am-ii-m-026
  acs_code: AM.II.M.K3
  stem: "A continuous-loop element has broken twice at the middle of a straight run, where its clamps are 20 inches apart. There are no rub marks. What is the likely cause?"
  choices: ["Thermal stress from clamps that are too close together", "Vibration of a span that has too little support", "Excess current from repeated system tests"]
  correct_index: 1
  explanation: "Clamps on straight runs are usually about 8 to 10 inches apart. A longer unsupported span can vibrate until the element breaks."
  choice_explanations: ["Twenty inches is about twice the usual clamp spacing, not less than it.", null, "The control unit applies just a small voltage, which does not break the tube."]
  source_id: am-ii-m-sensing-element-inspection
  difficulty: 3
- id: am-ii-m-027
  acs_code: AM.II.M.K7
  stem: "Why should a discharge cartridge that was removed from one discharge valve not be installed in another?"
  choices: ["The new valve's contact point may not reach the cartridge", "The explosive charge begins to decay once exposed to air", "The cartridge is calibrated to one bottle's exact pressure"]
  correct_index: 0
  explanation: "Contact points protrude by different amounts and indent the cartridge. One that was indented by a long contact may have no electrical continuity with a shorter one, so the bottle would not fire."
  choice_explanations: [null, "Cartridge life runs from the date stamp and is not what prevents the exchange.", "The cartridge ruptures a disc and is not calibrated to an individual bottle."]
  source_id: am-ii-m-container-servicing
  difficulty: 3
