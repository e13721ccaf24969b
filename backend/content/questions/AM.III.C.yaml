- id: am-iii-c-001
  acs_code: AM.III.C.K1
  stem: "What must be done before a piston airplane is approved for return to service after a 100-hour inspection?"
  choices: ["A test flight to check climb performance and cruise power", "A laboratory analysis of an oil sample for wear metals", "An engine run to check rpm, magnetos, pressures and temperatures"]
  correct_index: 2
  explanation: "Section 43.15 requires the approving person to run the engine. The run checks static and idle rpm, the magnetos, fuel and oil pressure, and cylinder and oil temperature."
  choice_explanations: ["The inspection rules require an engine run, not a flight.", "Oil analysis is useful but is not required by part 43.", null]
  source_id: cfr-43-15
  difficulty: 1

- id: am-iii-c-002
  acs_code: AM.III.C.K1
  stem: "A cylinder shows weak compression during a 100-hour inspection. What does part 43, appendix D then require?"
  choices: ["A top overhaul of all of the cylinders on the engine", "Inspection for improper internal condition and tolerances", "A repeat compression test at the next inspection"]
  correct_index: 1
  explanation: "Appendix D requires a compression check and a look at the screens and sump plugs for metal. Weak compression triggers an inspection of internal condition and tolerances."
  choice_explanations: ["Appendix D calls for further inspection, not an automatic overhaul.", null, "The cause must be investigated during this inspection."]
  source_id: cfr-43-appendix-d
  difficulty: 2

- id: am-iii-c-003
  acs_code: AM.III.C.K1
  stem: "What is the minimum qualification for a mechanic to perform and approve a 100-hour inspection of an engine and its propeller?"
  choices: ["Both airframe and powerplant ratings", "A powerplant rating", "An inspection authorization"]
  correct_index: 1
  explanation: "A powerplant rating includes the 100-hour inspection of the powerplant and propeller. The same mechanic may approve them for return to service."
  choice_explanations: ["The propeller falls under the powerplant rating, so no airframe rating is needed.", null, "An inspection authorization is needed for an annual, not for a 100-hour inspection."]
  source_id: cfr-65-87
  difficulty: 2

- id: am-iii-c-004
  acs_code: AM.III.C.K1
  stem: "A company operates a twin-turboprop airplane under part 91. How must the airplane and its engines be inspected?"
  choices: ["By an annual inspection that follows part 43, appendix D", "By 100-hour inspections plus a yearly hot section inspection", "Under an inspection program selected and identified in the records"]
  correct_index: 2
  explanation: "Multiengine turbine airplanes must follow one of the programs in § 91.409(f), such as the manufacturer's current program. The owner or operator identifies the choice in the maintenance records."
  choice_explanations: ["A multiengine turboprop must use a § 91.409(f) program instead of annual inspections.", "Part 91 sets no such schedule; intervals come from the selected program.", null]
  source_id: cfr-91-409-inspection-programs
  difficulty: 2

- id: am-iii-c-005
  acs_code: AM.III.C.K2
  stem: "Where must the manufacturer of a newly certificated turbine engine publish the approved lives of its discs and shafts?"
  choices: ["In the engine's illustrated parts catalog", "On the engine's fireproof data plate", "In the Airworthiness Limitations section"]
  correct_index: 2
  explanation: "Life-limited parts and their approved lives are listed under Airworthiness Limitations in the Instructions for Continued Airworthiness. Those limits are mandatory."
  choice_explanations: ["The parts catalog identifies parts but does not set their lives.", "The data plate identifies the engine and its rating.", null]
  source_id: am-iii-c-life-limited-parts
  difficulty: 1

- id: am-iii-c-006
  acs_code: AM.III.C.K2
  stem: "A turbine disc is limited to 15,000 cycles and has accumulated 13,800. The aircraft averages 1.5 flight hours per cycle. About how many flight hours remain before the disc must be retired?"
  choices: ["1,200 hours", "1,800 hours", "800 hours"]
  correct_index: 1
  explanation: "The disc has 15,000 − 13,800 = 1,200 cycles left. At 1.5 hours per cycle, that is 1,200 × 1.5 = 1,800 hours, although the cycle count remains the actual limit."
  choice_explanations: ["This is the number of cycles remaining, not hours.", null, "This divides the remaining cycles by 1.5 instead of multiplying."]
  source_id: am-iii-c-life-limited-parts
  difficulty: 3

- id: am-iii-c-007
  acs_code: AM.III.C.K2
  stem: "A compressor hub has reached its life limit but shows no defects. Which action is an acceptable way to control it?"
  choices: ["Mutilating it so that it cannot be repaired or made to look airworthy", "Overhauling it so that its life status returns to zero cycles", "Stocking it with serviceable hubs if it passes a penetrant check"]
  correct_index: 0
  explanation: "A removed life-limited part must be controlled to deter installation beyond its limit. Mutilation is one accepted method, along with tagging, marking, record keeping and segregation."
  choice_explanations: [null, "An overhaul does not erase a part's accumulated life.", "Passing an inspection does not extend a mandatory limit."]
  source_id: cfr-43-10
  difficulty: 2

- id: am-iii-c-008
  acs_code: AM.III.C.K3
  stem: "A propeller strike stops an engine in less than one revolution. The engine manufacturer publishes no sudden stoppage instructions. What is needed before return to service?"
  choices: ["Opening the case and inspecting every major part", "Checking crankshaft runout and replacing the propeller", "Running the engine and then checking the oil screen"]
  correct_index: 0
  explanation: "Sudden stoppage can damage the crankshaft, gears and accessories with no outward sign. Without manufacturer's instructions, the engine is opened and its major parts are inspected visually or by nondestructive methods."
  choice_explanations: [null, "A straight flange does not rule out cracks or gear damage inside.", "A clean screen does not show that the internal parts are sound."]
  source_id: am-iii-c-sudden-stoppage
  difficulty: 3

- id: am-iii-c-009
  acs_code: AM.III.C.K3
  stem: "An engine mount shows no bent or cracked tubes after a sudden stoppage. Under AC 43.13-1B, what should be done with the mount bolts?"
  choices: ["Remove and replace them", "Retorque them in place", "Reuse them if they look straight"]
  correct_index: 0
  explanation: "A sudden stoppage sends a severe shock load through the mount and its hardware. The mount bolts and hold-down bolts are replaced as part of the inspection."
  choice_explanations: [null, "A bolt that was overloaded can still hold its torque.", "An overloaded bolt may show no visible damage."]
  source_id: am-iii-c-sudden-stoppage
  difficulty: 2

- id: am-iii-c-010
  acs_code: AM.III.C.K3
  stem: "An overtemperature is suspected in a turbine engine. For which two conditions should the turbine disc be checked?"
  choices: ["Stretch and a change in hardness", "Residual magnetism and fretting", "Sand erosion and impact pitting"]
  correct_index: 0
  explanation: "Excess heat can soften a disc and let it grow under centrifugal load. The disc is checked for hardness and stretch, and each blade is checked for stretch."
  choice_explanations: [null, "Neither one shows whether heat has weakened the disc.", "These come from foreign material, not from excess temperature."]
  source_id: am-iii-c-turbine-blade-inspection
  difficulty: 2

- id: am-iii-c-011
  acs_code: AM.III.C.K4
  stem: "Which engine job is a major repair, and therefore needs FAA-approved data?"
  choices: ["Welding a crack in the crankcase", "Replacing a cylinder with an identical one", "Replacing a magneto with the same model"]
  correct_index: 0
  explanation: "Part 43, appendix A lists welding, plating and metalizing of structural engine parts as powerplant major repairs. A crankcase is a structural part."
  choice_explanations: [null, "Bolting on an approved replacement cylinder is not listed as a major repair.", "Exchanging an approved accessory is not a major repair."]
  source_id: cfr-43-appendix-a-major-repairs
  difficulty: 2

- id: am-iii-c-012
  acs_code: AM.III.C.K4
  stem: "An owner wants to install an alternator model that is not approved for the engine. How is this installation classified?"
  choices: ["As a minor alteration, if it fits the pad", "As a powerplant major alteration", "As an appliance major repair"]
  correct_index: 1
  explanation: "Fitting an accessory that is not approved for the engine is listed as a powerplant major alteration. It therefore needs approved data, such as an STC or a field approval."
  choice_explanations: ["Physical fit does not make an accessory approved for the engine.", null, "Nothing is being restored; the engine's configuration is being changed."]
  source_id: cfr-43-appendix-a-major-alterations
  difficulty: 2

- id: am-iii-c-013
  acs_code: AM.III.C.K5
  stem: "An engine manufacturer labels a service bulletin \"mandatory.\" When does it become legally required for a piston airplane that has annual inspections under part 91?"
  choices: ["When the compliance time printed in it runs out", "When the owner receives a copy by mail", "When an airworthiness directive calls for it"]
  correct_index: 2
  explanation: "A manufacturer's label does not make a bulletin a rule. It becomes required through an FAA requirement, such as an AD or an authorized inspection program that includes it."
  choice_explanations: ["A manufacturer's deadline does not have the force of a regulation.", "Receiving a bulletin creates no legal duty.", null]
  source_id: am-i-i-service-bulletins
  difficulty: 2

- id: am-iii-c-014
  acs_code: AM.III.C.K5
  stem: "Which document shows the engine models that were approved for an airplane as part of its original type design?"
  choices: ["The engine's type certificate data sheet", "The aircraft's type certificate data sheet", "The aircraft's standard airworthiness certificate"]
  correct_index: 1
  explanation: "The aircraft's data sheet lists each approved engine model, with its ratings and the minimum fuel grade. An unlisted engine needs a separate approval, such as an STC."
  choice_explanations: ["The engine's sheet describes the engine, not what the airplane is approved to use.", null, "The certificate does not list engine models."]
  source_id: am-i-i-type-certificate-data-sheets
  difficulty: 2

- id: am-iii-c-015
  acs_code: AM.III.C.K5
  stem: "For an inspection, a mechanic has searched the ADs listed under the airframe, engine and propeller models. What else must the search cover?"
  choices: ["Installed appliances, such as the magnetos and carburetor", "Other engine models built by the same manufacturer", "Proposed ADs that are still open for public comment"]
  correct_index: 0
  explanation: "ADs are issued against appliances as well as aircraft, engines and propellers. An accessory AD can be missed unless each installed appliance is searched."
  choice_explanations: [null, "ADs for models that are not installed do not apply.", "A proposal is not enforceable until it becomes a final rule."]
  source_id: am-i-i-airworthiness-directives
  difficulty: 2

- id: am-iii-c-016
  acs_code: AM.III.C.K6
  stem: "Who may grant zero time to a rebuilt engine and start a new record without its previous history?"
  choices: ["The manufacturer or an agency that it approves", "Any repair station that has a powerplant rating", "Any mechanic who has an inspection authorization"]
  correct_index: 0
  explanation: "Only an engine rebuilt by its manufacturer, or by an agency that the manufacturer approves, may start a new record. Other engines keep their total time through an overhaul."
  choice_explanations: [null, "A repair station needs the engine manufacturer's approval to grant zero time.", "An inspection authorization gives no authority to reset an engine's time."]
  source_id: cfr-91-421
  difficulty: 1

- id: am-iii-c-017
  acs_code: AM.III.C.K6
  stem: "An engine with 1,900 hours total time is overhauled by a local mechanic and then flown 250 hours. What should its records now show?"
  choices: ["250 hours total time and 250 hours since overhaul", "2,150 hours total time and 250 hours since overhaul", "1,900 hours total time and 250 hours since overhaul"]
  correct_index: 1
  explanation: "Only a rebuild by the manufacturer or its approved agency can grant zero time. Total time is 1,900 + 250 = 2,150 hours, with 250 hours since overhaul."
  choice_explanations: ["A field overhaul does not reset total time to zero.", null, "Total time keeps accumulating after an overhaul."]
  source_id: cfr-91-421
  difficulty: 3

- id: am-iii-c-018
  acs_code: AM.III.C.K6
  stem: "A shop disassembles, cleans and inspects an engine, makes the needed repairs and reassembles it. What else is required before the record may call it overhauled?"
  choices: ["Its parts must all be shown to meet new-part tolerances", "It must be inspected by the holder of an inspection authorization", "It must be tested to approved or acceptable standards and data"]
  correct_index: 2
  explanation: "Testing is part of the definition of an overhaul in § 43.2. Without the test, the entry may describe the work but may not call it an overhaul."
  choice_explanations: ["New-part tolerances are the standard for a rebuild.", "Section 43.2 does not make an IA's inspection a condition for the term.", null]
  source_id: cfr-43-2
  difficulty: 2

- id: am-iii-c-019
  acs_code: AM.III.C.S1
  stem: "What percentage of the input pressure is this cylinder losing, and how does that compare with the general limit in AC 43.13-1B?"
  choices: ["24 percent, which is within the limit", "70 percent, which is over the limit", "30 percent, which is over the limit"]
  correct_index: 2
  explanation: "The loss is 80 − 56 = 24 psi, and 24 ÷ 80 = 30 percent. A loss above 25 percent, or a reading below 60/80, makes the cylinder suspect."
  choice_explanations: ["The loss is 24 psi, which must be divided by the 80 psi input.", "Seventy percent is the share of pressure that the cylinder holds.", null]
  source_id: am-iii-c-compression-test-results
  difficulty: 3
  figure: am-iii-c-compression-tester.svg
  figure_description: "A differential compression tester is connected to a cylinder whose piston is at top dead center. Air passes through a regulator, a first gauge reading 80 psi, a fixed orifice, a second gauge reading 56 psi and an open air valve, then enters the cylinder."

- id: am-iii-c-020
  acs_code: AM.III.C.S1
  stem: "The air valve on this tester is now closed, and gauge 1 still reads 80 psi. If the tester has no leaks, what will gauge 2 read?"
  choices: ["80 psi", "56 psi", "0 psi"]
  correct_index: 0
  explanation: "Pressure drops across the orifice only when air flows through it. With the valve closed there is no flow, so both gauges read the regulated pressure."
  choice_explanations: [null, "The lower reading existed only because air was flowing to the leaking cylinder.", "Gauge 2 is upstream of the valve, so it is still connected to the supply."]
  source_id: am-iii-c-compression-test-results
  difficulty: 3
  figure: am-iii-c-compression-tester.svg
  figure_description: "A differential compression tester is connected to a cylinder whose piston is at top dead center. Air passes through a regulator, a first gauge reading 80 psi, a fixed orifice, a second gauge reading 56 psi and an open air valve, then enters the cylinder."

- id: am-iii-c-021
  acs_code: AM.III.C.K7
  stem: "A valve leaks during a compression test, and the mechanic will tap its rocker arm with a fiber drift to dislodge debris. Why is the piston first moved away from top dead center?"
  choices: ["So that the rings can seat on their lower lands", "So that the valve cannot strike the piston", "So that the hydraulic lifter can refill with oil"]
  correct_index: 1
  explanation: "Tapping the rocker arm drives the valve off its seat and into the combustion chamber. In some engines, the valve could hit a piston that is at top dead center."
  choice_explanations: ["Ring seating matters while the reading is taken, not while the valve is tapped.", null, "The precaution provides clearance for the valve and is unrelated to the lifter."]
  source_id: am-iii-c-compression-test-procedure
  difficulty: 2

- id: am-iii-c-022
  acs_code: AM.III.C.R1
  stem: "What is the main hazard when air pressure is applied to a cylinder during a differential compression test?"
  choices: ["The cylinder head can crack if the engine is still warm", "The propeller can turn suddenly if the piston is off top center", "The piston rings can break if the pressure reaches 80 psi"]
  correct_index: 1
  explanation: "Air pressure on a piston that is not at top dead center turns the crankshaft with great force. The valve is opened slowly, with people clear of the propeller's path."
  choice_explanations: ["The test is meant to be done on a warm engine.", null, "Eighty psi is the normal test pressure."]
  source_id: am-iii-c-compression-test-procedure
  difficulty: 1

- id: am-iii-c-023
  acs_code: AM.III.C.K7
  stem: "While setting up a differential compression test, a mechanic turns the propeller slightly too far and the piston passes top center. What should be done before the reading is taken?"
  choices: ["Back up at least half a turn and come forward again", "Ease the propeller backward just to top center", "Turn the crankshaft forward one more revolution"]
  correct_index: 0
  explanation: "The piston must reach top dead center in the normal direction of rotation. A fresh approach removes backlash from the valve mechanism and keeps the rings seated on their lower lands."
  choice_explanations: [null, "Arriving backward can unseat the rings and give a false low reading.", "One revolution later the piston is ending its exhaust stroke, with the valves open."]
  source_id: am-iii-c-compression-test-procedure
  difficulty: 3

- id: am-iii-c-024
  acs_code: AM.III.C.K7
  stem: "Oil samples taken at equal intervals show iron at 18, 20, 19 and then 58 parts per million. What do these results suggest?"
  choices: ["The engine has been failing since the first sample was taken", "Wear is normal unless metal is visible in the filter", "Abnormal wear has begun and should be investigated"]
  correct_index: 2
  explanation: "Oil analysis depends on the trend. A wear metal that roughly triples after a steady history signals unusual wear or a developing failure."
  choice_explanations: ["Some wear metal is normal, and the first three samples are steady.", "Oil analysis is meant to find wear before particles become visible.", null]
  source_id: am-iii-c-oil-analysis-and-trend-monitoring
  difficulty: 2

- id: am-iii-c-025
  acs_code: AM.III.C.K7
  stem: "Turbine blades are removed from their disc for a detailed inspection, and all are found serviceable. How should they be reinstalled?"
  choices: ["Each in the slot that it came from", "Each moved one slot to even out wear", "In order of weight around the disc"]
  correct_index: 0
  explanation: "Turbine blades are numbered before removal so that each one returns to its own slot. This preserves the balance of the wheel."
  choice_explanations: [null, "Moving the blades changes the weight distribution of the balanced assembly.", "This would gather the heavy blades on one side and unbalance the wheel."]
  source_id: am-iii-c-turbine-blade-inspection
  difficulty: 1

- id: am-iii-c-026
  acs_code: AM.III.C.K7
  stem: "Three axial compressor blades each have one smooth dent of the same size. Which dent calls for the most caution?"
  choices: ["One on the leading edge near the tip", "One on the leading edge near the root", "One on the trailing edge near the tip"]
  correct_index: 1
  explanation: "The inner half of a blade carries the loads of everything outboard of it, so damage there is the most critical. Well-rounded damage on the outer half is often acceptable within the manufacturer's limits."
  choice_explanations: ["The tip is less highly stressed, and rounded damage there is often within limits.", null, "Rounded trailing edge damage on the outer half is often acceptable without rework."]
  source_id: am-iii-c-compressor-inspection
  difficulty: 2

- id: am-iii-c-027
  acs_code: AM.III.C.K7
  stem: "An inspection finds a homemade bracket clamped under a cylinder hold-down nut. Why is this a concern?"
  choices: ["The bracket can overcool the cylinder barrel", "The bracket can break the spark plugs' ground path", "The nut can loosen and start a progressive stud failure"]
  correct_index: 2
  explanation: "An unsuitable part under a hold-down nut can let the nut lose its preload. The studs may then fail one after another, and the cylinder can separate in flight."
  choice_explanations: ["The danger is lost clamping force, not heat transfer.", "The plugs are grounded through the cylinder regardless of the bracket.", null]
  source_id: am-iii-c-cylinder-hold-down-nuts
  difficulty: 2

- id: am-iii-c-028
  acs_code: AM.III.C.K8
  stem: "With an airplane parked, the metal snubbers in its engine shock mounts are in contact and carrying the engine's weight. What does this indicate?"
  choices: ["The mounts are normal, because the rubber is loaded in flight", "The mounts are normal, because the snubbers absorb vibration", "The rubber is no longer supporting the engine properly"]
  correct_index: 2
  explanation: "In normal conditions, the rubber alone supports the engine. The snubbers are there to limit movement under abnormal loads, so they should not carry it at rest."
  choice_explanations: ["The rubber should carry the engine on the ground as well.", "Metal contact transmits vibration; the rubber is what absorbs it.", null]
  source_id: am-iii-c-reciprocating-engine-mounts
  difficulty: 3

- id: am-iii-c-029
  acs_code: AM.III.C.K8
  stem: "Toward what point are the pads of a dynafocal engine mount angled?"
  choices: ["The aircraft's center of gravity", "The center of the firewall", "The engine's center of gravity"]
  correct_index: 2
  explanation: "Dynafocal mounts are vibration isolators that give the engine directional support. Their pads point toward the center of the engine's mass."
  choice_explanations: ["The mount is designed around the engine's mass, not the aircraft's.", "The pads aim at the engine's mass, not at the airframe.", null]
  source_id: am-iii-c-reciprocating-engine-mounts
  difficulty: 1

- id: am-iii-c-030
  acs_code: AM.III.C.K8
  stem: "What happens if the resilient material in a turbine engine's vibration isolator mount fails completely?"
  choices: ["The isolator releases, and the other mounts take its load", "The isolator still supports the engine, but damping is lost", "The isolator still damps vibration, but carries no load"]
  correct_index: 1
  explanation: "The resilient material is enclosed in a metal case and flexes to absorb vibration. If it fails, the isolator continues to hold the engine, but more vibration reaches the airframe."
  choice_explanations: ["The isolator is built to keep holding the engine without its resilient material.", null, "The resilient material is the part that does the damping."]
  source_id: am-iii-c-turbine-engine-mounts
  difficulty: 2
