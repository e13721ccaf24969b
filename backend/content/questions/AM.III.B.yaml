- id: am-iii-b-001
  acs_code: AM.III.B.K2
  stem: "A turbofan takes in a total of 900 pounds of air per second, and 150 pounds per second of it passes through the core. What is the bypass ratio?"
  choices: ["5:1", "6:1", "1.2:1"]
  correct_index: 0
  explanation: "The bypass flow is 900 − 150 = 750 pounds per second. Bypass ratio is bypass flow divided by core flow: 750 ÷ 150 = 5."
  choice_explanations: [null, "This divides the total airflow, rather than the bypass airflow, by the core airflow.", "This divides the total airflow by the bypass airflow."]
  source_id: am-iii-b-engine-types
  difficulty: 3

- id: am-iii-b-002
  acs_code: AM.III.B.K3
  stem: "What are the two main functional elements of a centrifugal compressor?"
  choices: ["Impeller and turbine nozzle", "Plenum and inlet guide vanes", "Impeller and diffuser"]
  correct_index: 2
  explanation: "The impeller accelerates the air outward. The diffuser then slows it in divergent passages, changing velocity into pressure."
  choice_explanations: ["The turbine nozzle is in the hot section, behind the combustor.", "These parts lead air to a compressor but do not compress it.", null]
  source_id: am-iii-b-compressor-and-bleed-air
  difficulty: 1

- id: am-iii-b-003
  acs_code: AM.III.B.K8
  stem: "A system needs the hottest, highest-pressure bleed air that an engine can supply. Where is that air tapped?"
  choices: ["At the first compressor stage", "At the last turbine stage", "At the last compressor stage"]
  correct_index: 2
  explanation: "Each compressor stage adds pressure and heat. Bleed ports are located to suit the job, and the final stage gives the most of both."
  choice_explanations: ["The air has barely been compressed there, so it is cool and at low pressure.", "Turbine gas contains combustion products and is not used as bleed air.", null]
  source_id: am-iii-b-compressor-and-bleed-air
  difficulty: 2

- id: am-iii-b-004
  acs_code: AM.III.B.K3
  stem: "In the two-spool turbofan shown, what is driven by the turbine marked 4?"
  choices: ["The fan at the front of the engine", "The rear turbine, marked 5, through gears", "The high-pressure compressor, marked 1"]
  correct_index: 2
  explanation: "The first turbine behind the combustor is the high-pressure turbine, and it drives the N2 compressor through the outer shaft. The rear stages drive the fan through a separate inner shaft."
  choice_explanations: ["The fan is on the low-pressure spool and is driven by the rear turbine stages.", "The two spools have no mechanical connection to each other.", null]
  source_id: am-iii-b-axial-flow-compressor
  difficulty: 3
  figure: am-iii-b-turbofan-sections.svg
  figure_description: "Side section of a two-spool turbofan with airflow from left to right. A large fan is at the front. Behind it, along the core, are a multistage bladed section that narrows rearward (1), a short bladeless passage that widens rearward (2), a chamber with flames (3), a single bladed wheel just behind the flames (4), and two larger bladed wheels at the rear (5). The shafts are not shown."

- id: am-iii-b-005
  acs_code: AM.III.B.K3
  stem: "Which is an advantage of an axial-flow compressor over a centrifugal compressor?"
  choices: ["A greater pressure rise in each stage", "A lower power requirement for starting", "A smaller frontal area for the same airflow"]
  correct_index: 2
  explanation: "Air passes straight through an axial compressor, so a large flow fits within a small diameter. High overall pressure is reached by adding stages."
  choice_explanations: ["An axial stage gives about 1.25:1, far less than a centrifugal stage.", "Axial compressors need more starting power.", null]
  source_id: am-iii-b-axial-flow-compressor
  difficulty: 2

- id: am-iii-b-006
  acs_code: AM.III.B.K3
  stem: "A mechanic notices that every blade in an axial compressor stage has the same thinned cutout at its tip. What is the purpose of this feature?"
  choices: ["To limit damage if the tips touch the case", "To record where weight was ground off for balance", "To let cooling air escape from inside the blades"]
  correct_index: 0
  explanation: "The thinned tips are called profiles. If a loose blade or a worn bearing lets a tip rub, the thin section prevents serious damage to the blade and housing."
  choice_explanations: [null, "The cutouts are a design feature of every blade, not balance corrections.", "Internal air cooling is used in turbine blades, not compressor blades."]
  source_id: am-iii-b-axial-flow-compressor
  difficulty: 2

- id: am-iii-b-007
  acs_code: AM.III.B.K1
  stem: "In the engine shown, what problem does the section marked 2 prevent?"
  choices: ["Overheating of the turbine blades by undiluted gas", "Blowout of the flame by fast-moving air", "Stalling of the first-stage compressor blades"]
  correct_index: 1
  explanation: "Section 2 is the diffuser, a divergent passage between the compressor and the combustor. It slows the compressor discharge air and raises its pressure so that the flame can burn continuously."
  choice_explanations: ["Secondary air in the combustor, not the diffuser, cools the gas ahead of the turbine.", null, "The inlet duct and guide vanes, which are ahead of the compressor, control the air that reaches its first stage."]
  source_id: am-iii-b-combustion-section
  difficulty: 2
  figure: am-iii-b-turbofan-sections.svg
  figure_description: "Side section of a two-spool turbofan with airflow from left to right. A large fan is at the front. Behind it, along the core, are a multistage bladed section that narrows rearward (1), a short bladeless passage that widens rearward (2), a chamber with flames (3), a single bladed wheel just behind the flames (4), and two larger bladed wheels at the rear (5). The shafts are not shown."

- id: am-iii-b-008
  acs_code: AM.III.B.K3
  stem: "An engine has eight combustion cans but just two igniters. How are the other six cans lit during a start?"
  choices: ["Flame spreads to them through interconnector tubes", "The heat of compression ignites the fuel in them", "Flame travels forward to them from the turbine nozzle"]
  correct_index: 0
  explanation: "Each can is a separate burner, so the cans are joined by flame propagation tubes. Flame passes from the two lit cans to their neighbors until all are burning."
  choice_explanations: [null, "Compressor air at starting speed is not hot enough to light the fuel.", "Gas flows rearward through the nozzle, so flame does not come back from it."]
  source_id: am-iii-b-combustion-section
  difficulty: 2

- id: am-iii-b-009
  acs_code: AM.III.B.K3
  stem: "What is the function of the turbine inlet nozzle vanes?"
  choices: ["To slow the gas and raise its pressure ahead of the blades", "To speed up the gas and aim it at the turbine blades", "To straighten the gas after it leaves the last turbine wheel"]
  correct_index: 1
  explanation: "The stationary vanes form small nozzles that change heat and pressure energy into velocity. They also turn the flow in the direction of wheel rotation."
  choice_explanations: ["That describes a diffuser, while the nozzle changes pressure into velocity.", null, "The exhaust cone struts do that, and the nozzle is ahead of the wheel."]
  source_id: am-iii-b-turbine-section
  difficulty: 1

- id: am-iii-b-010
  acs_code: AM.III.B.K3
  stem: "Why are the vanes of some turbine nozzles fitted loosely in their shrouds?"
  choices: ["To let the gas flow set their angle", "To allow for thermal expansion", "To let unburned fuel drain past them"]
  correct_index: 1
  explanation: "Nozzle vanes go through large and rapid temperature changes. Without room to expand, the vanes and shrouds would warp."
  choice_explanations: ["The slots fix the vane angle, and the play is very small.", null, "Unburned fuel leaves through the combustion chamber drain."]
  source_id: am-iii-b-turbine-section
  difficulty: 2

- id: am-iii-b-011
  acs_code: AM.III.B.K3
  stem: "A turbine engine shaft is carried by one ball bearing and one straight roller bearing. How are the loads shared?"
  choices: ["The roller takes thrust and radial loads, and the ball bearing takes radial load", "Each bearing takes half of the thrust load and half of the radial load", "The ball bearing takes thrust and radial loads, and the roller takes radial load"]
  correct_index: 2
  explanation: "The deep grooves of a ball bearing locate the shaft axially as well as radially. A straight roller bearing has a larger working surface for radial load but takes no thrust."
  choice_explanations: ["A straight roller bearing cannot hold the shaft against axial movement.", "Thrust is carried by the ball bearing alone.", null]
  source_id: am-iii-b-bearings-and-seals
  difficulty: 2

- id: am-iii-b-012
  acs_code: AM.III.B.K2
  stem: "On a parked turboprop, turning the propeller by hand does not turn the compressor, and the manual says that this is normal. What kind of engine is it?"
  choices: ["A fixed-turbine engine", "A free-turbine engine", "A single-shaft engine"]
  correct_index: 1
  explanation: "In a free-turbine engine, the propeller is geared to a separate power turbine. Gas flow is the sole link between that turbine and the gas generator."
  choice_explanations: ["A fixed turbine ties the propeller to the compressor through the gearbox.", null, "With one shaft, the compressor has to turn whenever the propeller does."]
  source_id: am-iii-b-turboprop-turboshaft-turbofan
  difficulty: 2

- id: am-iii-b-013
  acs_code: AM.III.B.K2
  stem: "What is a gas turbine called when it delivers its power through a shaft to drive something other than a propeller?"
  choices: ["Turbofan", "Turboshaft", "Turbojet"]
  correct_index: 1
  explanation: "A turboshaft supplies shaft power to a load such as a helicopter transmission. Its output is rated in horsepower instead of pounds of thrust."
  choice_explanations: ["A turbofan produces thrust with a ducted fan.", null, "A turbojet produces thrust from its exhaust alone."]
  source_id: am-iii-b-turboprop-turboshaft-turbofan
  difficulty: 1

- id: am-iii-b-014
  acs_code: AM.III.B.K1
  stem: "In the Brayton cycle, which property of the gas stays nearly constant during combustion?"
  choices: ["Volume", "Pressure", "Temperature"]
  correct_index: 1
  explanation: "A gas turbine combustor is open at the rear, so the heated gas expands instead of building pressure. The Brayton cycle is therefore called the constant-pressure cycle."
  choice_explanations: ["The heated gas expands greatly in the combustor.", null, "Burning fuel raises the gas temperature sharply."]
  source_id: am-iii-b-thrust-and-brayton-cycle
  difficulty: 1

- id: am-iii-b-015
  acs_code: AM.III.B.K1
  stem: "With the power lever fixed, how does a turbojet's net thrust change as the aircraft accelerates from rest to high speed at one altitude?"
  choices: ["It rises at first, then falls as ram pressure builds", "It falls at first, then recovers as ram pressure builds", "It falls steadily, because ram pressure reduces the airflow"]
  correct_index: 1
  explanation: "Forward speed reduces the velocity change that the engine gives the air, so thrust drops at first. At higher speed, ram pressure raises the mass airflow and jet velocity enough to bring the thrust back up."
  choice_explanations: ["Ram pressure increases mass airflow and thrust, and its effect is small at low speed.", null, "Ram pressure increases the mass airflow through the engine."]
  source_id: am-iii-b-performance
  difficulty: 3

- id: am-iii-b-016
  acs_code: AM.III.B.K1
  stem: "Compared with a turbojet of equal thrust, how does a high-bypass turbofan act on the air?"
  choices: ["It gives a larger acceleration to a smaller mass", "It gives a larger acceleration to the same mass", "It gives a smaller acceleration to a larger mass"]
  correct_index: 2
  explanation: "Thrust depends on mass times acceleration. The fan moves much more air, so it needs less velocity change for the same thrust."
  choice_explanations: ["That describes the turbojet and explains its noise and fuel consumption.", "More acceleration of the same mass would give more thrust, not equal thrust.", null]
  source_id: am-iii-b-thrust-and-brayton-cycle
  difficulty: 2

- id: am-iii-b-017
  acs_code: AM.III.B.K4
  stem: "An engine is run at the same rpm and field pressure on a cold morning and on a hot afternoon. How does its afternoon thrust compare?"
  choices: ["It is higher, because the fuel vaporizes more readily", "It is the same, because the rpm has not changed", "It is lower, because the mass airflow is less"]
  correct_index: 2
  explanation: "Hot air is less dense, so fewer pounds of it pass through the engine each second. Hot air also takes more energy to compress, which leaves less for thrust."
  choice_explanations: ["Thrust follows air density, and hot air is less dense.", "The same rpm moves less mass when the air is thinner.", null]
  source_id: am-iii-b-performance
  difficulty: 2

- id: am-iii-b-018
  acs_code: AM.III.B.K4
  stem: "Why does turbine engine thrust decrease as an aircraft climbs, even though the air gets colder?"
  choices: ["Cold air needs more turbine energy per pound to compress", "The share of oxygen in the air becomes smaller with altitude", "Falling pressure reduces air density more than the cold increases it"]
  correct_index: 2
  explanation: "Lower temperature by itself would raise thrust. Pressure falls faster than temperature in a climb, so density, mass airflow, and thrust all decrease."
  choice_explanations: ["Cold air takes less energy to compress than warm air.", "The share of oxygen stays about the same, and it is the density that falls.", null]
  source_id: am-iii-b-performance
  difficulty: 2

- id: am-iii-b-019
  acs_code: AM.III.B.K6
  stem: "A turbine engine with a hydromechanical fuel control has just been installed on an aircraft. Which work is required as part of the engine change?"
  choices: ["Open the combustion case and perform a hot section inspection", "Rig the pylon-to-engine power controls and trim the engine", "Replace the power lever cables between the flight deck and pylon"]
  correct_index: 1
  explanation: "The linkage from the pylon to the fuel control is disturbed in every engine change and must be rigged. The engine is then trimmed to confirm that it makes rated thrust."
  choice_explanations: ["A hot section inspection is due at set intervals, not because an engine was installed.", null, "The airframe part of the control system is not usually disturbed in an engine change."]
  source_id: am-iii-b-trimming
  difficulty: 2

- id: am-iii-b-020
  acs_code: AM.III.B.K11
  stem: "Why should a turbine engine not be trimmed with the aircraft in a tailwind?"
  choices: ["Ram pressure at the inlet will be too high", "Hot exhaust gas may be drawn into the inlet", "The exhaust thermocouples will be overcooled"]
  correct_index: 1
  explanation: "Trim targets depend on the temperature of the air that enters the engine. Reingested exhaust changes that temperature and makes the trim inaccurate."
  choice_explanations: ["Ram pressure comes from air moving into the front of the inlet.", null, "Wind cannot reach the probes against the exhaust flow of a running engine."]
  source_id: am-iii-b-trimming
  difficulty: 2

- id: am-iii-b-021
  acs_code: AM.III.B.K11
  stem: "On a twin with hydromechanical fuel controls, the power levers are far apart when both engines are at the same EPR. The linkage rigging and instruments check good. What is needed?"
  choices: ["A trim check and fuel control adjustment", "Re-rigging one power lever cable to align the levers", "Recalibrating both EPR transmitters"]
  correct_index: 0
  explanation: "Unequal lever positions for equal thrust are called throttle stagger. Excessive stagger is one of the conditions that call for retrimming."
  choice_explanations: [null, "The rigging is already correct, and changing it would hide a fuel control that is out of trim.", "The instruments have checked good, so the engines really do need different lever positions."]
  source_id: am-iii-b-trimming
  difficulty: 3

- id: am-iii-b-022
  acs_code: AM.III.B.K9
  stem: "How is the fuel system of a turbine engine generally prepared for long-term storage?"
  choices: ["It is filled with preservative oil", "It is drained and left open to dry out", "It is flushed with solvent and packed with silica gel"]
  correct_index: 0
  explanation: "The fuel system, including the fuel control, is filled with preservative oil to protect its close-fitting parts. The lubrication system is usually drained."
  choice_explanations: [null, "Open, dry parts would be exposed to moisture and corrosion.", "Desiccant does not go inside fuel passages, and solvent leaves them unprotected."]
  source_id: am-iii-b-preservation
  difficulty: 1

- id: am-iii-b-023
  acs_code: AM.III.B.K9
  stem: "A preserved turbine engine has been taken out of storage and installed. What must be done to its fuel system before return to service?"
  choices: ["Run the engine at takeoff power until the exhaust is clear", "Flush it by motoring the engine and bleeding the system", "Clean it by adding solvent to the aircraft tanks for the first run"]
  correct_index: 1
  explanation: "The fuel system is stored full of preservative oil. Motoring the engine while bleeding the system replaces all of that oil with fuel."
  choice_explanations: ["The preservative must be flushed out by motoring, not burned off at high power.", null, "Solvent would contaminate the aircraft fuel supply."]
  source_id: am-iii-b-preservation
  difficulty: 2

- id: am-iii-b-024
  acs_code: AM.III.B.K7
  stem: "An engine operated in dusty, sooty air has gradually developed slow acceleration and high EGT. No blade damage is found. What is the most likely cause?"
  choices: ["Dirt deposits on the compressor blades", "Worn igniter plugs in the combustor", "A partly clogged main oil filter"]
  correct_index: 0
  explanation: "Dirt changes the shape of the compressor airfoils much as ice does on a wing. The compressor loses efficiency, so the engine accelerates poorly and runs hotter until it is cleaned."
  choice_explanations: [null, "Igniters affect starting, not the performance of an engine that is already running.", "A restricted oil filter affects the oil system, not acceleration and EGT."]
  source_id: am-iii-b-compressor-maintenance
  difficulty: 3

- id: am-iii-b-025
  acs_code: AM.III.B.K5
  stem: "A compressor blade has a small leading edge nick that is within repair limits. How should it be blended?"
  choices: ["By hand, filing straight across the blade's chord", "By hand, stoning along the length of the blade", "With a power buffer over the whole airfoil"]
  correct_index: 1
  explanation: "Blending removes the stress concentration with as little metal loss as possible. It is done by hand, parallel to the blade's length, and finished as smooth as a new blade."
  choice_explanations: ["Crosswise marks act as stress risers, so the work should run lengthwise.", null, "A power tool must not be used to buff the entire blade."]
  source_id: am-iii-b-compressor-maintenance
  difficulty: 2

- id: am-iii-b-026
  acs_code: AM.III.B.K5
  stem: "Which finding on an axial compressor blade is cause for rejection regardless of its size?"
  choices: ["A crack near the tip", "A rounded dent near the tip", "A blended nick on the trailing edge"]
  correct_index: 0
  explanation: "Nicks and dents are judged against the manufacturer's limits. Cracks are not tolerated in any area of a compressor blade."
  choice_explanations: [null, "Well-rounded damage on the outer half is usually acceptable within the manufacturer's limits.", "A smooth blend within limits is an acceptable repair."]
  source_id: am-iii-b-compressor-maintenance
  difficulty: 2

- id: am-iii-b-027
  acs_code: AM.III.B.R4
  stem: "Which practice best prevents foreign object damage after maintenance in a turbine engine inlet?"
  choices: ["Motor the engine with the starter to blow out any loose items", "Make the first run at idle and listen for any unusual noises", "Check tools against a list and inspect the duct before starting"]
  correct_index: 2
  explanation: "A forgotten tool, nut, or piece of safety wire can ruin a compressor. A tool inventory and a close look at the inlet find such items before the engine turns."
  choice_explanations: ["Motoring draws loose items into the compressor.", "An engine ingests loose objects at idle too, and the noise comes after the damage.", null]
  source_id: am-iii-b-compressor-maintenance
  difficulty: 1

- id: am-iii-b-028
  acs_code: AM.III.B.K5
  stem: "Which material is acceptable for temporarily marking a combustion liner during disassembly?"
  choices: ["Chalk or layout dye", "A graphite pencil", "A wax marking pencil"]
  correct_index: 0
  explanation: "Marks on gas path parts must not attack the metal at high temperature. Chalk, lightly applied layout dye, and felt tip markers are acceptable, subject to the manufacturer's instructions."
  choice_explanations: [null, "Carbon from the pencil can cause intergranular attack and cracking when the part is heated.", "Wax pencils are limited to parts that are not exposed to the gas path."]
  source_id: am-iii-b-hot-section-inspection
  difficulty: 1

- id: am-iii-b-029
  acs_code: AM.III.B.K5
  stem: "A small crack is found in a combustion liner during a hot section inspection. What should the mechanic do first?"
  choices: ["Compare it with the limits in the engine manufacturer's manual", "Reject the liner, since no hot section crack is acceptable", "Weld it closed in place and note it for the next inspection"]
  correct_index: 0
  explanation: "Cracks are among the most frequent hot section findings and take many forms. The manufacturer's manual determines whether a particular one is acceptable."
  choice_explanations: [null, "Some liner cracks are allowed within published limits.", "No repair should be chosen before the manual's limits and methods are checked."]
  source_id: am-iii-b-hot-section-inspection
  difficulty: 2

- id: am-iii-b-030
  acs_code: AM.III.B.K5
  stem: "Several first-stage turbine blades have wavy leading edges and hairline cracks at right angles to the edge. What should be suspected?"
  choices: ["Ingestion of a foreign object", "An overtemperature condition", "Rubbing of the tips on the shroud"]
  correct_index: 1
  explanation: "These are stress rupture cracks and heat deformation. The blades should be checked for stretch, and the disc for stretch and hardness."
  choice_explanations: ["Impact leaves nicks and dents, not waviness with hairline cracks.", null, "A rub wears the tips and does not ripple the leading edges."]
  source_id: am-iii-b-turbine-blade-inspection
  difficulty: 3

- id: am-iii-b-031
  acs_code: AM.III.B.K5
  stem: "A 54-blade turbine wheel is built from moment-weight pairs and numbered consecutively. Blade No. 5 must be replaced. Which other blade is replaced with it?"
  choices: ["No. 6", "No. 27", "No. 32"]
  correct_index: 2
  explanation: "Matched blades sit directly opposite each other to keep the wheel in balance. Half of 54 is 27, so the partner of No. 5 is 5 + 27 = No. 32."
  choice_explanations: ["An adjacent blade cannot balance a change on its own side of the wheel.", "Half of the blade count is 27, but it must be added to the number of the damaged blade.", null]
  source_id: am-iii-b-turbine-blade-inspection
  difficulty: 3

- id: am-iii-b-032
  acs_code: AM.III.B.K4
  stem: "During a run, engine inlet total pressure is 14.5 psia and turbine discharge total pressure is 26.1 psia. What is the engine pressure ratio?"
  choices: ["1.80", "0.56", "11.6"]
  correct_index: 0
  explanation: "EPR is turbine discharge total pressure divided by inlet total pressure. Here it is 26.1 ÷ 14.5 = 1.80, and it serves as an indication of thrust."
  choice_explanations: [null, "This divides inlet pressure by discharge pressure, which inverts the ratio.", "This is the difference between the pressures, not their ratio."]
  source_id: am-iii-b-epr-and-egt
  difficulty: 2

- id: am-iii-b-033
  acs_code: AM.III.B.K4
  stem: "Which is the most critical of all the operating variables of a turbine engine?"
  choices: ["Compressor inlet temperature", "Burner pressure", "Turbine inlet temperature"]
  correct_index: 2
  explanation: "The first-stage turbine vanes meet the hottest gas, and too much heat damages them quickly. EGT is monitored because it rises and falls with turbine inlet temperature."
  choice_explanations: ["Inlet air temperature affects thrust but is not what limits the engine's parts.", "Burner pressure is a fuel control input, not the chief operating limit.", null]
  source_id: am-iii-b-epr-and-egt
  difficulty: 1

- id: am-iii-b-034
  acs_code: AM.III.B.R3
  stem: "A fire breaks out inside a turbine engine during a ground start. What should the operator do first?"
  choices: ["Release the starter and discharge CO2 into the exhaust", "Advance the power lever to blow the fire out", "Shut off the fuel and keep motoring the engine"]
  correct_index: 2
  explanation: "Closing the fuel shutoff starves the fire, and continued cranking blows it out of the engine. If it persists, CO2 is discharged into the inlet while cranking."
  choice_explanations: ["Stopping the airflow leaves the fire inside, and CO2 in the exhaust can damage the engine.", "Advancing the lever feeds more fuel to the fire.", null]
  source_id: am-iii-b-ground-operation
  difficulty: 2

- id: am-iii-b-035
  acs_code: AM.III.B.R1
  stem: "Why should a turbine engine idle for several minutes before shutdown after a long high-power run?"
  choices: ["The turbine wheels could otherwise shrink away from the case", "The combustor drain valve needs that time to empty the burners", "The turbine case could otherwise shrink onto the hot wheels"]
  correct_index: 2
  explanation: "The thin case loses heat much faster than the turbine wheels. About 5 minutes at idle lowers their temperatures and keeps the blades from rubbing or seizing."
  choice_explanations: ["The massive wheels cool more slowly than the case, so the clearance closes.", "The drain valve stays closed while the engine is running.", null]
  source_id: am-iii-b-ground-operation
  difficulty: 2

- id: am-iii-b-036
  acs_code: AM.III.B.K11
  stem: "A mechanic is working out the target EPR for a takeoff thrust check at an airport 4,000 feet above sea level. Which pressure should be used?"
  choices: ["The altimeter setting reported by the tower", "The true barometric pressure at the field", "Standard sea level pressure of 29.92 inHg"]
  correct_index: 1
  explanation: "A stationary engine takes in air at the actual field pressure. Using a sea level value at a high airport would give the wrong thrust target."
  choice_explanations: ["The altimeter setting is corrected to sea level and is much higher than the pressure that the engine senses there.", null, "The chart needs the actual conditions at the time of the run."]
  source_id: am-iii-b-ground-operation
  difficulty: 3

- id: am-iii-b-037
  acs_code: AM.III.B.K7
  stem: "At every EPR setting, an engine shows high EGT, high fuel flow, and low rpm. Its coast-down time is also shorter than usual. What is the likely cause?"
  choices: ["Turbine damage", "A faulty EGT indicator", "An EPR system that reads high"]
  correct_index: 0
  explanation: "A damaged turbine extracts less work from the gas, so the engine burns more fuel and runs hotter while turning slower. A short or noisy coast-down supports the diagnosis."
  choice_explanations: [null, "An indicator fault would not change fuel flow, rpm, or coast-down time.", "A high-reading EPR system makes rpm, EGT, and fuel flow all appear low."]
  source_id: am-iii-b-troubleshooting
  difficulty: 3

- id: am-iii-b-038
  acs_code: AM.III.B.K5
  stem: "At the target EPR, an engine's EGT reads high, but its rpm and fuel flow are normal. What should be checked first?"
  choices: ["The turbine discharge pressure line", "The EGT thermocouple leads and indicator", "The turbine blades and nozzle vanes"]
  correct_index: 1
  explanation: "A real change in engine condition shows on more than one instrument. When EGT alone is abnormal, the temperature indicating system is the first suspect."
  choice_explanations: ["A leak there makes EPR read low, which raises rpm and fuel flow along with EGT.", null, "Turbine damage would also show as high fuel flow and low rpm."]
  source_id: am-iii-b-troubleshooting
  difficulty: 3

- id: am-iii-b-039
  acs_code: AM.III.B.K8
  stem: "An engine needs higher than normal rpm, fuel flow, and EGT to reach its EPR in takeoff, climb, and cruise. The EPR system tests accurate and free of leaks. What should be checked next?"
  choices: ["The EGT thermocouple harness", "The compressor bleed air valve", "The ignition exciter output"]
  correct_index: 1
  explanation: "A bleed valve that stays open dumps air that the engine has already worked to compress. The engine must then turn faster and burn more fuel to make the same thrust."
  choice_explanations: ["A thermocouple fault could not raise rpm and fuel flow.", null, "Ignition plays no part in steady running."]
  source_id: am-iii-b-troubleshooting
  difficulty: 3

- id: am-iii-b-040
  acs_code: AM.III.B.K10
  stem: "What does a typical auxiliary power unit supply to an aircraft on the ground?"
  choices: ["Electrical power and compressed air", "Taxi thrust and electrical power", "Breathing oxygen and compressed air"]
  correct_index: 0
  explanation: "An APU is a small turbine engine that drives a generator and delivers compressed air. The air conditions the cabin and starts the main engines."
  choice_explanations: [null, "An APU is not a propulsion engine.", "Oxygen comes from a separate aircraft system."]
  source_id: am-iii-b-apu-and-abnormal-starts
  difficulty: 1

- id: am-iii-b-041
  acs_code: AM.III.B.K10
  stem: "After a normal start, an APU accelerates to 100 percent rpm with no electrical or air load selected. What does this indicate?"
  choices: ["Normal operation at no load", "A failed governor that calls for shutdown", "A bleed air valve that has stuck open"]
  correct_index: 0
  explanation: "Unlike a propulsion engine, a typical APU idles at its full rated speed. Electrical and air loads can be applied once it has reached that speed."
  choice_explanations: [null, "Reaching 100 percent is normal and is not an overspeed.", "An APU runs at this speed whether or not air is being drawn."]
  source_id: am-iii-b-apu-and-abnormal-starts
  difficulty: 2

- id: am-iii-b-042
  acs_code: AM.III.B.K4
  stem: "Which ambient condition is normally left out when a turbine engine's takeoff thrust setting is computed?"
  choices: ["Relative humidity", "Inlet air temperature", "Field barometric pressure"]
  correct_index: 0
  explanation: "Humidity noticeably reduces the power of a reciprocating engine, but it has a negligible effect on turbine thrust, fuel flow, and rpm. The setting is computed from air temperature and true field pressure."
  choice_explanations: [null, "Temperature changes air density and has a strong effect on thrust.", "Pressure changes air density, so the true field value is needed."]
  source_id: am-iii-b-ground-operation
  difficulty: 1
