- id: am-ii-k-001
  acs_code: AM.II.K.K1
  stem: "Which abrasive is suitable for seating new brushes in a DC generator?"
  choices: ["Fine emery cloth", "No. 000 steel wool", "No. 000 sandpaper"]
  correct_index: 2
  explanation: "Very fine sandpaper shapes the brush to the commutator and leaves no conductive grit. It is drawn in the direction of rotation with the grit toward the brush."
  choice_explanations: ["Emery leaves conductive particles that cause arcing at the commutator.", "Steel fibers are conductive and can short the commutator bars.", null]
  source_id: am-ii-k-dc-generator-maintenance
  difficulty: 1

- id: am-ii-k-002
  acs_code: AM.II.K.S13
  stem: "A generator's commutator is burned and pitted, and its brushes show signs of bouncing. What is the likely cause?"
  choices: ["Excessive brush spring pressure", "Weak brush spring pressure", "Low resistance in the pigtails"]
  correct_index: 1
  explanation: "A weak spring lets the brush lift off the commutator. Each break in contact draws an arc that burns and pits the surfaces."
  choice_explanations: ["Too much pressure causes rapid brush wear rather than bouncing.", null, "Pigtails are meant to have low resistance."]
  source_id: am-ii-k-dc-generator-maintenance
  difficulty: 3

- id: am-ii-k-003
  acs_code: AM.II.K.K5
  stem: "How does a generator control unit respond when its overvoltage protection trips?"
  choices: ["It opens the relay that supplies current to the generator field", "It switches on extra loads to pull the voltage down", "It increases the current through the field"]
  correct_index: 0
  explanation: "A generator's output depends on its field. Removing the excitation collapses the voltage and protects the equipment on the bus."
  choice_explanations: [null, "Added loads would be exposed to the overvoltage and would not remove its cause.", "More field current would drive the voltage higher still."]
  source_id: am-ii-k-generator-controls
  difficulty: 2

- id: am-ii-k-004
  acs_code: AM.II.K.K3
  stem: "What happens to the field windings of a starter-generator when it changes from starting to generating?"
  choices: ["The series field is disconnected and the shunt field is energized", "The shunt field is disconnected and the series field is energized", "Both fields are disconnected and the armature works alone"]
  correct_index: 0
  explanation: "The series field gives the unit its motor torque for the start. The shunt, or parallel, field is then used because its current can be regulated to control output."
  choice_explanations: [null, "The series field is the one used for starting.", "The armature needs a magnetic field in order to generate."]
  source_id: am-ii-k-generator-controls
  difficulty: 2

- id: am-ii-k-005
  acs_code: AM.II.K.K3
  stem: "What is the main advantage of a starter-generator over a separate starter and generator?"
  choices: ["It needs no voltage regulation", "It saves weight", "It uses simpler controls"]
  correct_index: 1
  explanation: "One housing and one armature serve both purposes. That is why starter-generators are common on turboprops and small jets."
  choice_explanations: ["Its output is regulated by a control unit like that of any generator.", null, "Its controls are more complex because they manage two modes."]
  source_id: am-ii-k-generator-controls
  difficulty: 1

- id: am-ii-k-006
  acs_code: AM.II.K.K1
  stem: "With the engine idling too slowly for the generator to charge, the battery discharges heavily through the generator. Which fault is likely?"
  choices: ["Voltage regulator points stuck closed", "Current limiter points stuck in the open position", "Reverse-current relay points stuck in the closed position"]
  correct_index: 2
  explanation: "The reverse-current relay should disconnect the generator when its output falls away. Stuck points leave a path from the battery back through the generator."
  choice_explanations: ["Stuck regulator points would cause high voltage at higher engine speed.", "Open limiter points reduce field current, but the reverse-current relay would still isolate the battery.", null]
  source_id: am-ii-k-three-unit-regulators
  difficulty: 3

- id: am-ii-k-007
  acs_code: AM.II.K.K5
  stem: "How is the current limiter coil of a three-unit regulator connected?"
  choices: ["In parallel with the generator output", "In series with the field winding", "In series with the generator output"]
  correct_index: 2
  explanation: "The whole output current passes through the coil. An excessive load makes it open the points and reduce the field current."
  choice_explanations: ["A coil across the output senses voltage, as in the voltage regulator unit.", "The limiter's points are in the field circuit, but its coil must sense load current.", null]
  source_id: am-ii-k-three-unit-regulators
  difficulty: 2

- id: am-ii-k-008
  acs_code: AM.II.K.S17
  stem: "What changes the three-phase output of a light airplane's alternator into direct current?"
  choices: ["A segmented commutator", "A rectifier made of six diodes", "A pair of slip rings"]
  correct_index: 1
  explanation: "The stationary armature produces three-phase AC. Six diodes rectify the overlapping phases into DC with a small ripple."
  choice_explanations: ["A commutator rectifies the output of a DC generator.", null, "Slip rings feed the rotating field and do not rectify."]
  source_id: am-ii-k-dc-alternators
  difficulty: 1

- id: am-ii-k-009
  acs_code: AM.II.K.K2
  stem: "Why can the brushes of a DC alternator be smaller than those of a generator with the same output?"
  choices: ["They carry just the field current", "They carry the output after it is rectified", "They share the output among three phases"]
  correct_index: 0
  explanation: "An alternator's load current comes from its stationary armature. The brushes feed only the rotating field, which takes little current."
  choice_explanations: [null, "The output leaves through the diodes and never passes through the brushes.", "The three phases are in the stationary windings, which need no brushes."]
  source_id: am-ii-k-dc-alternators
  difficulty: 2

- id: am-ii-k-010
  acs_code: AM.II.K.S9
  stem: "An airplane has a 60-ampere alternator, a continuous load of 41 amperes, and no load placards or monitoring devices. About how much continuous load can be added while still keeping the battery charged?"
  choices: ["7 amperes", "19 amperes", "15 amperes"]
  correct_index: 0
  explanation: "Without placards or monitoring, continuous load is held to about 80 percent of capacity: 0.8 × 60 = 48 A. That leaves 48 − 41 = 7 A."
  choice_explanations: [null, "19 A would load the alternator to 100 percent of its rating.", "15 A takes 80 percent of the unused capacity rather than of the total."]
  source_id: am-ii-k-alternator-care-and-load-limits
  difficulty: 3

- id: am-ii-k-011
  acs_code: AM.II.K.R3
  stem: "Why should the battery stay connected while an alternator is running?"
  choices: ["It holds the alternator at a constant frequency", "It converts the alternator's output to direct current", "It damps voltage surges that could ruin the rectifier diodes"]
  correct_index: 2
  explanation: "The battery acts like a large capacitor across the system. Without it, a surge can exceed the rating of the alternator's diodes."
  choice_explanations: ["Frequency depends on rotor speed, not on the battery.", "The diodes do the rectifying.", null]
  source_id: am-ii-k-alternator-care-and-load-limits
  difficulty: 2

- id: am-ii-k-012
  acs_code: AM.II.K.K2
  stem: "How far apart are the output voltages of a three-phase aircraft alternator?"
  choices: ["90 degrees", "120 degrees", "180 degrees"]
  correct_index: 1
  explanation: "The three phases are evenly spaced through one 360-degree cycle. Each is therefore 120 degrees from the next."
  choice_explanations: ["Three phases at 90 degrees would not be evenly spaced through the cycle.", null, "Only two voltages can be 180 degrees apart."]
  source_id: am-ii-k-ac-alternators
  difficulty: 1

- id: am-ii-k-013
  acs_code: AM.II.K.K4
  stem: "The frequency of a transport airplane's 400-hertz alternator rises and falls with engine speed. Which unit is most likely at fault?"
  choices: ["The voltage regulator", "The constant speed drive", "The transformer rectifier"]
  correct_index: 1
  explanation: "Frequency depends on how fast the alternator turns. The drive should hold that speed steady as engine speed changes."
  choice_explanations: ["The regulator changes field current, which affects voltage rather than frequency.", null, "A transformer rectifier is a load on the AC bus and cannot set its frequency."]
  source_id: am-ii-k-constant-speed-drives
  difficulty: 3

- id: am-ii-k-014
  acs_code: AM.II.K.K4
  stem: "Which two units are combined in an integrated drive generator?"
  choices: ["An engine starter and a DC generator", "A transformer and a diode rectifier", "An AC alternator and a constant speed drive"]
  correct_index: 2
  explanation: "An integrated drive generator puts the hydraulic drive and the alternator in one assembly. It delivers constant-frequency AC over the engine's operating range."
  choice_explanations: ["That combination is a starter-generator.", "That combination is a transformer rectifier.", null]
  source_id: am-ii-k-constant-speed-drives
  difficulty: 1

- id: am-ii-k-015
  acs_code: AM.II.K.S16
  stem: "On an airplane with AC generators, an isolated DC bus loses power while the AC bus that feeds it stays normal. Which unit should be suspected?"
  choices: ["The transformer rectifier", "The static inverter", "The generator's constant speed drive"]
  correct_index: 0
  explanation: "The transformer rectifier steps down and rectifies AC to supply the DC bus. Normal AC input with no DC output points to that unit."
  choice_explanations: [null, "An inverter makes AC from DC and does not feed a DC bus.", "A drive fault would affect the AC bus as well."]
  source_id: am-ii-k-ac-power-distribution
  difficulty: 3

- id: am-ii-k-016
  acs_code: AM.II.K.K2
  stem: "Besides having equal voltage, what must two AC generators have before they are connected to the same bus?"
  choices: ["Equal current in their fields", "Matching frequency and phase", "Outputs that are 180 degrees apart"]
  correct_index: 1
  explanation: "The two outputs must reach their positive and negative peaks together, so three-phase generators also need the same phase sequence. Otherwise the generators oppose each other."
  choice_explanations: ["Field current is whatever each regulator needs and does not synchronize the outputs.", null, "Outputs in opposite phase would drive a very large current between the generators."]
  source_id: am-ii-k-ac-power-distribution
  difficulty: 2

- id: am-ii-k-017
  acs_code: AM.II.K.R2
  stem: "A ground power cart with reversed leads is plugged into an airplane that has a good reverse polarity diode. What happens?"
  choices: ["The diode corrects the polarity at the bus", "The solenoid closes and a breaker trips", "The external power solenoid stays open"]
  correct_index: 2
  explanation: "The diode lets current reach the solenoid coil in one direction only. With the polarity reversed, the coil is not energized and the cart never reaches the bus."
  choice_explanations: ["A single diode blocks reverse current; it cannot swap the connections.", "The diode keeps the solenoid from closing in the first place.", null]
  source_id: am-ii-k-external-power
  difficulty: 3

- id: am-ii-k-018
  acs_code: AM.II.K.K6
  stem: "In a light airplane, the electroluminescent panel and the AC-powered instruments fail together while all DC equipment works. What is the likely cause?"
  choices: ["A failed inverter", "A failed alternator rectifier", "An open main bus feeder"]
  correct_index: 0
  explanation: "The inverter makes the airplane's AC from the DC bus. Losing it disables every AC load and leaves the DC loads working."
  choice_explanations: [null, "A rectifier fault would affect the DC supply rather than just the AC loads.", "An open feeder would take the DC equipment off as well."]
  source_id: am-ii-k-inverters
  difficulty: 3

- id: am-ii-k-019
  acs_code: AM.II.K.K6
  stem: "How does a static inverter produce alternating current?"
  choices: ["With electronic circuits and no moving parts", "With a DC motor that turns an AC generator", "With a transformer connected straight to the battery"]
  correct_index: 0
  explanation: "A static inverter converts DC to AC electronically. It is lighter and more reliable than the rotary type."
  choice_explanations: [null, "A motor and generator set is a rotary inverter.", "A transformer cannot work on steady DC."]
  source_id: am-ii-k-inverters
  difficulty: 1

- id: am-ii-k-020
  acs_code: AM.II.K.K17
  stem: "A nickel-cadmium battery on a constant-voltage charger shows rising temperature and rising current. What should be done?"
  choices: ["Raise the voltage to finish sooner", "Disconnect the battery from the charger", "Wait for the current to taper"]
  correct_index: 1
  explanation: "Rising heat and current together signal thermal runaway. Heat lowers cell resistance and draws still more current until the source is removed."
  choice_explanations: ["More voltage drives more current and speeds the runaway.", null, "The current tapers in a normal charge, but in runaway it keeps climbing."]
  source_id: am-ii-k-battery-troubleshooting
  difficulty: 3

- id: am-ii-k-021
  acs_code: AM.II.K.K17
  stem: "Why are vented lead-acid and nickel-cadmium batteries serviced in separate areas?"
  choices: ["Their chargers interfere with each other electrically", "They must be kept at different humidity", "Their electrolytes are incompatible"]
  correct_index: 2
  explanation: "Lead-acid batteries use an acid and nickel-cadmium batteries use an alkali. Carrying either into the other type causes permanent damage."
  choice_explanations: ["The hazard is chemical contamination, not electrical interference.", "Humidity is not the reason for the separation.", null]
  source_id: am-ii-k-battery-troubleshooting
  difficulty: 1

- id: am-ii-k-022
  acs_code: AM.II.K.K17
  stem: "What best protects a lead-acid battery from freezing in an airplane parked outside in winter?"
  choices: ["Keeping it fully charged", "Adding extra distilled water", "Leaving it partly discharged"]
  correct_index: 0
  explanation: "Charging raises the specific gravity of the electrolyte and lowers its freezing point. A discharged battery can freeze and damage its plates."
  choice_explanations: [null, "Extra water dilutes the electrolyte so that it freezes sooner.", "Discharge weakens the electrolyte and raises its freezing point."]
  source_id: am-ii-k-battery-troubleshooting
  difficulty: 2

- id: am-ii-k-023
  acs_code: AM.II.K.K7
  stem: "What is an aircraft circuit breaker primarily sized to protect?"
  choices: ["The unit that the circuit feeds", "The circuit's wire", "The battery on the bus"]
  correct_index: 1
  explanation: "A breaker must open before the wire carries more than its rated current. That keeps a fault from overheating the wire and starting a fire."
  choice_explanations: ["Breakers are not intended to protect the equipment at the end of the wire.", null, "A branch breaker is matched to its own wire, not to the source."]
  source_id: am-ii-k-circuit-protection
  difficulty: 1

- id: am-ii-k-024
  acs_code: AM.II.K.K7
  stem: "What does it mean that a circuit breaker is trip-free?"
  choices: ["It closes again by itself once it has had time to cool", "It can serve as a switch without added wear", "It opens the circuit on a fault even if its button is held in"]
  correct_index: 2
  explanation: "A trip-free breaker cannot be overridden by its operating control. All resettable aircraft breakers must work this way."
  choice_explanations: ["That describes an automatic-reset breaker, which is not recommended for aircraft.", "Using a breaker as a switch shortens its life.", null]
  source_id: am-ii-k-circuit-protection
  difficulty: 1

- id: am-ii-k-025
  acs_code: AM.II.K.K8
  stem: "Why must a switch be derated when it controls an incandescent lamp?"
  choices: ["The lamp draws a large surge when it is turned on", "The lamp releases stored magnetic energy when turned off", "The lamp draws more current as it gets hotter"]
  correct_index: 0
  explanation: "A lamp's initial current can be 15 times its steady value. That inrush can burn or weld the contacts as they close."
  choice_explanations: [null, "Stored magnetic energy is the problem with coils and motors.", "The current is highest at the first instant and falls as the filament heats."]
  source_id: am-ii-k-switch-derating
  difficulty: 2

- id: am-ii-k-026
  acs_code: AM.II.K.K8
  stem: "A 28-volt DC motor draws 6 amperes continuously, and the derating factor for the load is 3. What is the lowest acceptable nominal switch rating?"
  choices: ["2 amperes", "9 amperes", "18 amperes"]
  correct_index: 2
  explanation: "The nominal rating is the continuous current times the derating factor. The switch must be rated for at least 6 × 3 = 18 A."
  choice_explanations: ["Dividing by the factor finds the load that a given switch can handle, not the rating needed.", "The factor multiplies the current; it is not added to it.", null]
  source_id: am-ii-k-switch-derating
  difficulty: 2

- id: am-ii-k-027
  acs_code: AM.II.K.K7
  stem: "A continuous 20-ampere load on a 28-volt system needs a 30-foot run. Resistance per foot is 0.00202 ohm for 12 gauge, 0.00126 for 10 gauge and 0.0007 for 8 gauge. Which is the smallest wire that meets the voltage drop limit?"
  choices: ["12 gauge", "10 gauge", "8 gauge"]
  correct_index: 1
  explanation: "A continuous load on 28 volts may drop 1 volt. The 10-gauge wire drops 0.00126 × 30 × 20 = 0.76 V, while the next smaller size exceeds the limit."
  choice_explanations: ["The 12-gauge wire drops 1.21 V, which is acceptable only for an intermittent load.", null, "The 8-gauge wire meets the limit but is larger than necessary."]
  source_id: am-ii-k-wire-size-and-voltage-drop
  difficulty: 3

- id: am-ii-k-028
  acs_code: AM.II.K.K16
  stem: "With a continuous load operating, the bus measures 14.0 volts and the voltage across the load is 13.2 volts. How should the wiring be judged?"
  choices: ["Satisfactory, because the limit is a 1-volt drop", "Unsatisfactory, because the limit is a 0.5-volt drop", "Satisfactory, because the limit is 10 percent of bus voltage"]
  correct_index: 1
  explanation: "The circuit loses 14.0 − 13.2 = 0.8 V. A 14-volt system allows 0.5 V for continuous operation, so the circuit has too much resistance."
  choice_explanations: ["On a 14-volt system, 1 volt is the limit for intermittent loads.", null, "No 10 percent allowance applies to wiring voltage drop."]
  source_id: am-ii-k-wire-size-and-voltage-drop
  difficulty: 3

- id: am-ii-k-029
  acs_code: AM.II.K.K9
  stem: "An audio wire picks up noise from a power wire that runs beside it for several feet. Which change will reduce the noise?"
  choices: ["Tying the two wires tightly together along the whole run", "Replacing the audio wire with a heavier gauge", "Moving the wires farther apart and shortening the parallel run"]
  correct_index: 2
  explanation: "Interference grows with the length of a parallel run and falls with separation. Sensitive wiring is rerouted or shielded."
  choice_explanations: ["Closer spacing increases the coupling between the wires.", "Conductor size does not keep a field from inducing voltage.", null]
  source_id: am-ii-k-shielding
  difficulty: 3

- id: am-ii-k-030
  acs_code: AM.II.K.K9
  stem: "What minimum coverage is recommended for the shielding on aircraft wire?"
  choices: ["85 percent", "50 percent", "65 percent"]
  correct_index: 0
  explanation: "A shield with at least 85 percent coverage is recommended against electromagnetic interference. The shield must also be grounded."
  choice_explanations: [null, "Half coverage leaves too much of the conductor exposed to stray fields.", "65 percent is still below the recommended coverage."]
  source_id: am-ii-k-shielding
  difficulty: 1

- id: am-ii-k-031
  acs_code: AM.II.K.R5
  stem: "How much should a wire bundle normally be able to deflect between its supports?"
  choices: ["No more than 2 inches", "It should not deflect at all", "No more than 1/2 inch"]
  correct_index: 2
  explanation: "Some slack keeps the wires free of tension. More than 1/2 inch is acceptable only where the bundle cannot touch anything that would chafe it."
  choice_explanations: ["That much slack would normally let the bundle rub nearby structure.", "A taut bundle puts strain on the wires and their terminals.", null]
  source_id: am-ii-k-bend-radius-and-slack
  difficulty: 1

- id: am-ii-k-032
  acs_code: AM.II.K.S1
  stem: "A new wire bundle will run above a fuel line in a bay that has ample room. What minimum separation is recommended wherever space permits?"
  choices: ["6 inches", "2 inches", "1/2 inch"]
  correct_index: 0
  explanation: "An arc from a wire can puncture a metal fuel line and start a fire. Wiring is therefore kept at least 6 inches from such lines whenever possible, and closer spacing is reserved for tight areas."
  choice_explanations: [null, "Two inches is the minimum where the preferred spacing is not practical.", "Half an inch is allowed where the wiring is positively clamped to hold that gap."]
  source_id: am-ii-k-wiring-near-fluid-lines
  difficulty: 1

- id: am-ii-k-033
  acs_code: AM.II.K.S8
  stem: "An inspection finds a wire bundle clamped every 36 inches, with lacing ties between the clamps. What is needed?"
  choices: ["More clamps, so that none are over 24 inches apart", "More ties, so that none are over 6 inches apart", "Adhesive tape holding the bundle to the structure"]
  correct_index: 0
  explanation: "Clamps are the primary support and should be no more than 24 inches apart. Ties hold the wires together but do not support the bundle."
  choice_explanations: [null, "Ties are not a substitute for adequate clamping.", "Tape deteriorates with age and is not an acceptable support."]
  source_id: am-ii-k-wire-clamping
  difficulty: 2

- id: am-ii-k-034
  acs_code: AM.II.K.K15
  stem: "Several wires in one bundle must be spliced. How should the splices be arranged?"
  choices: ["Side by side under one sleeve", "Staggered along the bundle", "Right behind the connector"]
  correct_index: 1
  explanation: "Staggering keeps the bundle from swelling at one spot. The bundle then still fits its space and can be maintained."
  choice_explanations: ["Grouped splices enlarge the bundle and cause congestion.", null, "Splices are generally kept at least 12 inches from a termination."]
  source_id: am-ii-k-wire-splices
  difficulty: 2

- id: am-ii-k-035
  acs_code: AM.II.K.K15
  stem: "A terminal strip stud already holds a bus bar and three terminal lugs. How should one more wire be connected to the same point?"
  choices: ["On the same stud, on top of the other lugs", "On the same stud, above an added spacer washer", "On an adjacent stud that the bus bar joins"]
  correct_index: 2
  explanation: "A stud may carry four lugs, or three lugs and a bus bar. This stud is full, so the new lug goes on another stud on the same bus bar."
  choice_explanations: ["The bus bar counts toward the limit of four.", "A washer does not raise the limit and should not be placed between lugs.", null]
  source_id: am-ii-k-terminals
  difficulty: 2

- id: am-ii-k-036
  acs_code: AM.II.K.R7
  stem: "How strong in tension should a crimped wire-to-terminal joint be?"
  choices: ["At least as strong as the wire itself", "At least half as strong as the wire", "At least as strong as the wire's insulation"]
  correct_index: 0
  explanation: "A correct crimp is not the weak point of the circuit. It matches the wire's tensile strength and adds negligible resistance."
  choice_explanations: [null, "A joint of half the strength would pull apart well before the wire failed.", "The standard is the strength of the wire, not of its covering."]
  source_id: am-ii-k-terminals
  difficulty: 1

- id: am-ii-k-037
  acs_code: AM.II.K.S10
  stem: "Which bonding jumper installation should be rejected at inspection?"
  choices: ["One fastened with a self-tapping screw", "One attached directly to basic structure", "One that measures 1 milliohm to structure"]
  correct_index: 0
  explanation: "Bonding connections need standard threaded screws or bolts. A self-tapping screw is not an acceptable bonding fastener."
  choice_explanations: [null, "Direct attachment to the basic structure is the recommended practice.", "One milliohm is a good low-resistance bond."]
  source_id: am-ii-k-bonding
  difficulty: 2

- id: am-ii-k-038
  acs_code: AM.II.K.K10
  stem: "How do bonding jumpers on a control surface protect it in a lightning strike?"
  choices: ["They insulate the surface from the airframe", "They melt like fuses to stop the current", "They carry the current around the hinges"]
  correct_index: 2
  explanation: "A jumper gives lightning a low-impedance path to the structure. Without it, the current could burn the hinges and cause a loss of control."
  choice_explanations: ["Jumpers are conductors that connect the surface to the airframe.", "Jumpers are sized to carry the strike, not to open.", null]
  source_id: am-ii-k-lightning-protection
  difficulty: 2

- id: am-ii-k-039
  acs_code: AM.II.K.K10
  stem: "Why should a lightning bonding jumper be installed without loops or sharp bends?"
  choices: ["The bends would store a static charge in flight", "The magnetic forces of a strike could break it there", "The loops would lower its resistance too far"]
  correct_index: 1
  explanation: "Lightning current creates strong inductive forces at bends and loops. A jumper with a smooth, direct path is less likely to be torn apart."
  choice_explanations: ["A bonded conductor drains static charge whatever its shape.", null, "Low resistance is desirable, and a loop does not reduce it."]
  source_id: am-ii-k-lightning-protection
  difficulty: 2

- id: am-ii-k-040
  acs_code: AM.II.K.K15
  stem: "Two connectors will be mounted side by side. What is the preferred way to keep them from being cross-connected?"
  choices: ["Paint a different color stripe on each", "Use connectors with different keying or shell sizes", "Tag each with its circuit name"]
  correct_index: 1
  explanation: "Connectors that differ physically cannot be mated with the wrong half. The protection does not depend on anyone reading a mark."
  choice_explanations: ["Color stripes deteriorate with age and do not prevent mating.", null, "A tag can fade or be overlooked, and the plugs would still fit."]
  source_id: am-ii-k-connectors
  difficulty: 2

- id: am-ii-k-041
  acs_code: AM.II.K.K14
  stem: "Conventional soft solder for electrical connections is mainly an alloy of which metals?"
  choices: ["Tin and lead", "Silver and copper", "Copper and zinc"]
  correct_index: 0
  explanation: "Soft solder is chiefly tin and lead, and the proportions set its melting point. It melts under a soldering iron and makes a joint of low resistance."
  choice_explanations: [null, "Silver alloys are hard solders that need the heat of a torch.", "Copper and zinc make brass, a brazing filler that melts far above soldering temperatures."]
  source_id: am-ii-k-soldering
  difficulty: 1

- id: am-ii-k-042
  acs_code: AM.II.K.K14
  stem: "A diode is being soldered into a circuit. Which technique protects it from damage?"
  choices: ["Use a high-wattage iron and preheat the diode's body", "Use a low-wattage iron and a heat sink on the lead", "Use a low-wattage iron and leave the circuit powered"]
  correct_index: 1
  explanation: "Diodes and transistors are easily ruined by heat. A low-wattage iron limits the heat applied, and a heat sink draws it from the lead before it reaches the part."
  choice_explanations: ["Heating the body applies heat directly to the semiconductor.", null, "Power must be removed before a component is replaced."]
  source_id: am-ii-k-soldering-semiconductors
  difficulty: 2

- id: am-ii-k-043
  acs_code: AM.II.K.K11
  stem: "An approved replacement instrument runs on the same voltage as the original but draws more current. Which check may this installation require?"
  choices: ["A capacity test of the battery alone", "A new setting of the voltage regulator", "A load check of the electrical system"]
  correct_index: 2
  explanation: "An instrument's power rating is checked before it is installed. If the rating differs from the original's, a load check confirms that the system can still supply all of the installed equipment."
  choice_explanations: ["Battery condition does not show whether the generating system can carry the added load.", "The instrument needs the same voltage, so the regulator setting does not change.", null]
  source_id: am-ii-k-instrument-panel-installation
  difficulty: 2

- id: am-ii-k-044
  acs_code: AM.II.K.K11
  stem: "How is a flangeless, clamp-mounted instrument released from its panel?"
  choices: ["Remove four corner screws and withdraw it from the rear", "Drill the clamp off the back of the panel", "Loosen the clamp screw from the front and slide the case out"]
  correct_index: 2
  explanation: "The clamp stays fixed to the back of the panel, and its screw is reached from the front. The instrument slides out toward the mechanic."
  choice_explanations: ["Corner screws are used on flanged instruments.", "The clamp is permanently attached and stays in place.", null]
  source_id: am-ii-k-instrument-panel-installation
  difficulty: 2

- id: am-ii-k-045
  acs_code: AM.II.K.K12
  stem: "Which arrangement of position lights is correct?"
  choices: ["Red on the left wing, green on the right, white on the tail", "Green on the left wing, red on the right, white on the tail", "Red on the left wing, white on the right, green on the tail"]
  correct_index: 0
  explanation: "The fixed color pattern lets other pilots tell which way an aircraft is heading. Left and right are as seen from the pilot's seat."
  choice_explanations: [null, "The wingtip colors are reversed.", "White faces aft, and green belongs on the right wingtip."]
  source_id: am-ii-k-exterior-lights
  difficulty: 1

- id: am-ii-k-046
  acs_code: AM.II.K.K12
  stem: "Which part of a xenon strobe system stores the high-voltage energy for each flash?"
  choices: ["A capacitor in the power pack", "A filament in the flash tube", "A rectifier in the power pack"]
  correct_index: 0
  explanation: "The power pack charges a capacitor to a high voltage. Discharging it through the xenon tube ionizes the gas and makes the flash."
  choice_explanations: [null, "A strobe tube holds xenon gas and has no filament.", "A rectifier passes current in one direction but stores no energy."]
  source_id: am-ii-k-exterior-lights
  difficulty: 2

- id: am-ii-k-047
  acs_code: AM.II.K.K13
  stem: "With the switch closed, the relay clicks but the lamp stays dark. Measured to ground, point A reads 28 volts and point B reads 0 volts. What is the fault?"
  choices: ["The lamp filament is open", "The relay contacts are not conducting current", "The 2-ampere circuit breaker has tripped"]
  correct_index: 1
  explanation: "Voltage reaches A but not B, so the open lies between them. The click shows that the coil circuit works, which leaves the contacts."
  choice_explanations: ["With an open filament, point B would still read 28 volts.", null, "With that breaker open, the coil would have no power and the relay would not click."]
  source_id: am-ii-k-tracing-open-circuits
  difficulty: 3
  figure: am-ii-k-landing-light-circuit.svg
  figure_description: "A 28-volt bus feeds two paths. The first runs through a 15-ampere breaker, test point A, the relay contacts, test point B, the lamp and test point C to ground. The second runs through a 2-ampere breaker, a switch and the relay coil to ground. The switch and the contacts are drawn open."

- id: am-ii-k-048
  acs_code: AM.II.K.K13
  stem: "With the switch closed, the lamp stays dark. Points A, B and C each read 28 volts to the airframe. What is the fault?"
  choices: ["The lamp's filament is open", "The wire at point B is shorted to ground", "The lamp's ground connection is open"]
  correct_index: 2
  explanation: "Point C should be at ground potential. Full voltage there shows that the path is complete through the lamp and broken between C and the airframe."
  choice_explanations: ["With an open filament and a good ground, point C would read zero.", "A short at B would trip the breaker and leave no voltage at the test points.", null]
  source_id: am-ii-k-tracing-open-circuits
  difficulty: 3
  figure: am-ii-k-landing-light-circuit.svg
  figure_description: "A 28-volt bus feeds two paths. The first runs through a 15-ampere breaker, test point A, the relay contacts, test point B, the lamp and test point C to ground. The second runs through a 2-ampere breaker, a switch and the relay coil to ground. The switch and the contacts are drawn open."

- id: am-ii-k-049
  acs_code: AM.II.K.K16
  stem: "With power off, the relay coil is disconnected and an ohmmeter across it reads infinity. How would this circuit behave with power on and the switch closed?"
  choices: ["The lamp would stay off, with the 2-ampere breaker tripped", "The lamp would light and operate normally", "The lamp would stay off, with neither breaker tripped"]
  correct_index: 2
  explanation: "An infinite reading means that the coil is open. It draws no current and cannot close the contacts, so nothing is overloaded and the lamp gets no power."
  choice_explanations: ["A breaker trips on excess current, and an open coil draws none.", "A good coil shows some resistance, not an infinite reading.", null]
  source_id: am-ii-k-tracing-open-circuits
  difficulty: 2
  figure: am-ii-k-landing-light-circuit.svg
  figure_description: "A 28-volt bus feeds two paths. The first runs through a 15-ampere breaker, test point A, the relay contacts, test point B, the lamp and test point C to ground. The second runs through a 2-ampere breaker, a switch and the relay coil to ground. The switch and the contacts are drawn open."
