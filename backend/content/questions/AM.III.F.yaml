- id: am-iii-f-001
  acs_code: AM.III.F.K1
  stem: "Why is a series-wound generator unsuitable as an aircraft's engine-driven power source?"
  choices: ["Its output is alternating rather than direct current", "Its field gets no current when a load is connected", "Its voltage changes widely as the electrical load changes"]
  correct_index: 2
  explanation: "All of the load current passes through a series field, so more load makes a stronger field and a higher voltage. Aircraft use shunt or compound generators, which can be regulated."
  choice_explanations: ["A series-wound DC generator has a commutator and delivers direct current.", "The load current is what flows through a series field.", null]
  source_id: am-iii-f-dc-generator-types
  difficulty: 2
- id: am-iii-f-002
  acs_code: AM.III.F.K5
  stem: "Why is an engine-driven generator rated at about 28 volts when the aircraft's battery is rated at 24 volts?"
  choices: ["Its voltage must exceed the battery's in order to charge it", "About 4 volts are normally lost in the cable to the bus", "The rating is the peak of a wave that averages 24 volts"]
  correct_index: 0
  explanation: "Current flows into a battery when the applied voltage is higher than the battery's own. Generators are therefore rated at 14 volts for 12-volt batteries and 28 volts for 24-volt batteries."
  choice_explanations: [null, "The drop in a main power cable should be a small fraction of a volt.", "The 28-volt rating is the generator's steady DC output."]
  source_id: am-iii-f-dc-generator-types
  difficulty: 2
- id: am-iii-f-003
  acs_code: AM.III.F.K5
  stem: "A generator has a coming-in speed of 1,500 rpm and is geared to turn at 1.25 times crankshaft speed. At what engine speed should it first reach its normal voltage?"
  choices: ["1,500 rpm", "1,200 rpm", "1,875 rpm"]
  correct_index: 1
  explanation: "Coming-in speed is the generator speed at which normal voltage is first produced. The crankshaft speed is 1,500 ÷ 1.25 = 1,200 rpm."
  choice_explanations: ["This is the generator's own speed, which is higher than the crankshaft's.", null, "This multiplies by the drive ratio instead of dividing by it."]
  source_id: am-iii-f-dc-generator-types
  difficulty: 3
- id: am-iii-f-004
  acs_code: AM.III.F.K1
  stem: "How are the field windings of a compound-wound generator connected?"
  choices: ["One in series with the load and one in parallel with it", "Both in parallel with the load, through separate regulators", "Both in series with the load, on opposite poles"]
  correct_index: 0
  explanation: "A series field tends to raise the voltage as load increases, while a shunt generator's voltage tends to fall. Combining the two keeps the output relatively constant."
  choice_explanations: [null, "Fields that are all in parallel with the load make a shunt generator.", "Fields that are all in series with the load make a series generator."]
  source_id: am-iii-f-generator-maintenance
  difficulty: 1
- id: am-iii-f-005
  acs_code: AM.III.F.K1
  stem: "An engine's generator wears out one set of the correct brushes after another. The commutator is smooth, and there is no sparking. What is the likely cause?"
  choices: ["Too much brush spring pressure", "Too little brush spring pressure", "Low resistance in the brush pigtails"]
  correct_index: 0
  explanation: "Excessive spring pressure increases friction and wears the brushes rapidly. The pressure is measured with a spring scale and compared with the manufacturer's value."
  choice_explanations: [null, "Weak springs let the brushes bounce, which would cause sparking and a pitted commutator.", "Pigtails are supposed to have low resistance."]
  source_id: am-iii-f-generator-maintenance
  difficulty: 3
- id: am-iii-f-006
  acs_code: AM.III.F.K1
  stem: "Oil is found inside a generator that is mounted on the engine accessory case. What should be checked?"
  choices: ["The oil level in the commutator housing", "The engine oil seal at the generator drive", "The setting of the voltage regulator"]
  correct_index: 1
  explanation: "A DC generator should be free of oil inside. Oil that is found there points to a leaking engine seal."
  choice_explanations: ["A commutator runs dry and has no oil supply.", null, "The regulator controls field current and cannot put oil in the generator."]
  source_id: am-iii-f-generator-maintenance
  difficulty: 2
- id: am-iii-f-007
  acs_code: AM.III.F.K2
  stem: "In which part of an engine-driven DC alternator is the output current generated?"
  choices: ["The winding on the spinning rotor shaft", "The stationary three-phase winding", "The diodes in the rectifier assembly"]
  correct_index: 1
  explanation: "An alternator spins its field inside a stationary armature. The output is induced in the armature's three windings and is then rectified."
  choice_explanations: ["The rotor carries the field winding, which makes the magnetic field.", null, "The diodes change the output to direct current but do not generate it."]
  source_id: am-iii-f-alternators
  difficulty: 1
- id: am-iii-f-008
  acs_code: AM.III.F.K4
  stem: "Which component senses system voltage in a solid-state alternator control unit?"
  choices: ["A carbon pile", "A zener diode", "A vibrating relay"]
  correct_index: 1
  explanation: "A zener diode begins to conduct when system voltage reaches its breakdown value. It then controls a transistor that adjusts the alternator's field current."
  choice_explanations: ["A carbon pile is a variable resistor in an older electromechanical regulator.", null, "A solid-state unit has no moving parts."]
  source_id: am-iii-f-alternators
  difficulty: 1
- id: am-iii-f-009
  acs_code: AM.III.F.K2
  stem: "An engine with a completely dead battery is started by hand, but its DC alternator produces no output. What is the likely reason?"
  choices: ["The reverse-current relay has welded itself closed", "The rectifier diodes have lost their magnetism", "There is no battery current to excite the rotating field"]
  correct_index: 2
  explanation: "The rotor becomes an electromagnet when the battery supplies field current. Without that initial excitation, the alternator cannot begin to generate."
  choice_explanations: ["Closed contacts would connect a source to the bus, not prevent it from generating.", "Diodes are semiconductors and do not depend on magnetism.", null]
  source_id: am-iii-f-alternators
  difficulty: 3
- id: am-iii-f-010
  acs_code: AM.III.F.K3
  stem: "What is the purpose of the compensating and interpole windings in a starter-generator?"
  choices: ["To minimize sparking at the brushes at all loads", "To disconnect the drive when the engine starts", "To hold the output frequency at 400 hertz"]
  correct_index: 0
  explanation: "The compensating and interpole windings keep commutation nearly free of sparks at any load. They are in the circuit during both starting and generating."
  choice_explanations: [null, "The unit stays permanently geared to the engine.", "A starter-generator of this type supplies direct current."]
  source_id: am-iii-f-starter-generators
  difficulty: 1
- id: am-iii-f-011
  acs_code: AM.III.F.K3
  stem: "What happens to a starter-generator's drive after the turbine engine reaches self-sustaining speed?"
  choices: ["It stays engaged so that the engine can turn the unit", "It is released by an overrunning clutch", "It is retracted by the starter solenoid"]
  correct_index: 0
  explanation: "A starter-generator is permanently geared to the engine. The change from starter to generator is electrical, not mechanical."
  choice_explanations: [null, "A released unit could not be driven as a generator.", "Retracting drives belong to direct-cranking starters."]
  source_id: am-iii-f-starter-generators
  difficulty: 2
- id: am-iii-f-012
  acs_code: AM.III.F.K3
  stem: "What normally ends the start cycle in a starter-generator system that has an undercurrent relay?"
  choices: ["Starter current falls as the engine gains speed", "Starter current rises as the engine gains speed", "Exhaust temperature reaches a preset value"]
  correct_index: 0
  explanation: "High starter current holds the undercurrent relay closed. As speed builds, the current drops below the relay's holding value, about 200 amperes, and the starter and ignition relays are released."
  choice_explanations: [null, "A starter motor draws the most current at low speed and less as it accelerates.", "The relay senses starter current, not exhaust temperature."]
  source_id: am-iii-f-starter-generators
  difficulty: 2
- id: am-iii-f-013
  acs_code: AM.III.F.K3
  stem: "A turbine engine hangs at low rpm during a start, and the starter-generator keeps cranking after the start switch is released. The system has an undercurrent relay. Why?"
  choices: ["Starter current has fallen too low for the relay to open", "Starter current is still high enough to hold the relay closed", "The shunt field has begun to power the starter by itself"]
  correct_index: 1
  explanation: "The undercurrent relay keeps the start circuit energized until the current drops. A slow engine keeps the current high, so the operator must end the start with the stop switch."
  choice_explanations: ["Low current is the condition that opens an undercurrent relay.", null, "The unit cannot drive itself from its own output."]
  source_id: am-iii-f-starter-generators
  difficulty: 3
- id: am-iii-f-014
  acs_code: AM.III.F.K8
  stem: "The second engine is started, and its generator produces 24 volts while the bus is at 28 volts. The generator's contactor will not close. Which control function is holding it off the bus?"
  choices: ["Overvoltage protection", "Differential voltage protection", "Generator overexcitation protection"]
  correct_index: 1
  explanation: "Differential voltage protection requires a generator's voltage to be within a close tolerance before it is connected. A generator that is 4 volts low is kept off the bus."
  choice_explanations: ["The generator's voltage is low, not high.", null, "That function acts on a generator that is already on the bus and carrying too much load."]
  source_id: am-iii-f-generator-control
  difficulty: 3
- id: am-iii-f-015
  acs_code: AM.III.F.K5
  stem: "The voltage regulator points of a three-unit regulator weld closed. What happens at cruise rpm with a light electrical load?"
  choices: ["Generator voltage falls nearly to zero", "Generator polarity is reversed", "Generator voltage rises too high"]
  correct_index: 2
  explanation: "The points normally open to put a resistor in the field circuit when the voltage is high. Welded points leave the field at full strength, so the voltage climbs with engine speed."
  choice_explanations: ["Closed points give the field full current rather than none.", "The points change the amount of field current, not its direction.", null]
  source_id: am-iii-f-three-unit-regulator
  difficulty: 3
- id: am-iii-f-016
  acs_code: AM.III.F.K4
  stem: "How does the current limiter in a three-unit regulator protect an overloaded generator?"
  choices: ["Its fusible link melts and opens the output", "Its points open and lower the field current", "Its points close and bypass the field resistor"]
  correct_index: 1
  explanation: "All of the generator's output passes through the limiter's series coil. Excessive current pulls the points open, which reduces the field current and holds the output within limits."
  choice_explanations: ["The current limiter in this regulator is a relay, not a fuse.", null, "Bypassing the resistor would raise the field current and the output."]
  source_id: am-iii-f-three-unit-regulator
  difficulty: 2
- id: am-iii-f-017
  acs_code: AM.III.F.K8
  stem: "What is the purpose of paralleling the generators of a twin-engine airplane?"
  choices: ["To add their voltages together at the main bus", "To hold the two engines at the same speed", "To make them share the electrical load equally"]
  correct_index: 2
  explanation: "Generators on one bus share the load when their voltages match. The paralleling circuit adjusts each regulator so that neither generator carries too much."
  choice_explanations: ["Voltages add in series; paralleled generators supply one common voltage.", "Paralleling adjusts generator output and does not control the engines.", null]
  source_id: am-iii-f-paralleling
  difficulty: 1
- id: am-iii-f-018
  acs_code: AM.III.F.K8
  stem: "With both engines at cruise rpm, the left generator carries 55 amperes and the identical right one carries 5. Either can carry the full load alone. What is the likely cause?"
  choices: ["The right generator is regulated to a higher voltage", "The left generator is regulated to a higher voltage", "The right generator's drive shaft has sheared"]
  correct_index: 1
  explanation: "Paralleled DC generators share equally when their voltages agree within a few tenths of a volt. The one with the higher voltage takes most of the load, so the regulators and paralleling circuit need attention."
  choice_explanations: ["The generator with the higher voltage takes more of the load, not less.", null, "A generator with a sheared shaft could not carry the load alone."]
  source_id: am-iii-f-paralleling
  difficulty: 3
- id: am-iii-f-019
  acs_code: AM.III.F.K9
  stem: "What kind of mechanism holds generator speed constant inside a typical integrated drive generator?"
  choices: ["A friction clutch that slips at high engine speed", "A hydraulic transmission that is operated by oil", "An air turbine that is supplied with bleed air"]
  correct_index: 1
  explanation: "The constant-speed drive in the unit uses an engine-driven hydraulic pump and a hydraulic drive. A speed control adjusts them so that output speed stays the same as engine speed changes."
  choice_explanations: ["The drive controls speed hydraulically, not by slipping a clutch.", null, "The drive takes its power from a shaft in the engine's gear case."]
  source_id: am-iii-f-constant-speed-drives
  difficulty: 1
- id: am-iii-f-020
  acs_code: AM.III.F.K9
  stem: "A turbine engine is accelerated from 70 to 100 percent rpm. What should happen to the output shaft speed of its constant-speed drive?"
  choices: ["It should rise in proportion, to supply more power", "It should fall slightly, to hold the voltage", "It should stay the same, to hold the frequency"]
  correct_index: 2
  explanation: "An AC generator's frequency depends on how fast it turns. The drive absorbs changes in engine speed so that the generator keeps producing 400 Hz."
  choice_explanations: ["A faster generator would produce a frequency above 400 Hz.", "Voltage is held by the generator control unit, not by slowing the drive.", null]
  source_id: am-iii-f-constant-speed-drives
  difficulty: 2
- id: am-iii-f-021
  acs_code: AM.III.F.K9
  stem: "Why does the AC generator on an APU usually need no constant-speed drive?"
  choices: ["The APU itself is governed to a constant rpm", "The APU generator's frequency is set by its field current", "The APU supplies loads that accept any frequency"]
  correct_index: 0
  explanation: "A generator turned at a constant speed produces a constant frequency. The APU's own controls hold its rpm, so the generator can be driven directly."
  choice_explanations: [null, "Field current controls voltage, while speed sets frequency.", "The APU generator supplies the same 400 Hz system as the engine generators."]
  source_id: am-iii-f-constant-speed-drives
  difficulty: 2
- id: am-iii-f-022
  acs_code: AM.III.F.K6
  stem: "One engine's AC generator holds 400 Hz but regulates at 104 volts. Which unit is responsible for the value that is out of limits?"
  choices: ["The constant-speed drive", "The generator control unit", "The bus power control unit"]
  correct_index: 1
  explanation: "Each AC generator has a control unit that should hold its output at about 115 to 120 volts. The correct frequency shows that the drive is turning the generator at the right speed."
  choice_explanations: ["The drive sets the frequency, which is correct.", null, "That unit manages distribution among the buses, not an individual generator's voltage."]
  source_id: am-iii-f-constant-speed-drives
  difficulty: 2
- id: am-iii-f-023
  acs_code: AM.III.F.K6
  stem: "What is the normal output of a transport airplane's engine generator when it is turned by a constant-speed drive?"
  choices: ["About 115 volts AC at 400 Hz", "About 115 volts AC at 60 Hz", "About 28 volts AC at 400 Hz"]
  correct_index: 0
  explanation: "The constant-speed drive holds the frequency at 400 Hz. The generator control unit regulates the output to about 115 to 120 volts."
  choice_explanations: [null, "Sixty hertz is the frequency of household power, not of aircraft generators.", "Twenty-eight volts is the usual value for a DC system."]
  source_id: am-iii-f-constant-speed-drives
  difficulty: 1
- id: am-iii-f-024
  acs_code: AM.III.F.K7
  stem: "The wire chart for a new engine accessory circuit gives a result between 12 gauge and 14 gauge. What is the smallest wire that may be used?"
  choices: ["14 gauge, because it is the larger conductor", "14 gauge, because the chart allows rounding down", "12 gauge, because it is the larger conductor"]
  correct_index: 2
  explanation: "A result between two sizes is rounded to the larger wire. Wire gets larger as the gauge number gets smaller, so 12 gauge is required."
  choice_explanations: ["A higher gauge number means a smaller conductor.", "The smaller conductor would exceed the permitted voltage drop.", null]
  source_id: am-iii-f-wire-size-selection
  difficulty: 2
- id: am-iii-f-025
  acs_code: AM.III.F.K7
  stem: "A generator is regulated to 28 volts. At rated current, its main cable to the bus drops 0.9 volt. How does this compare with the 2 percent limit for main power cables?"
  choices: ["It is excessive, because the limit is 0.28 volt", "It is acceptable, because the limit is 1.40 volts", "It is excessive, because the limit is 0.56 volt"]
  correct_index: 2
  explanation: "The limit is 28 × 0.02 = 0.56 volt. A 0.9-volt drop shows that the cable is too small or that the circuit has excess resistance."
  choice_explanations: ["This is 1 percent of the regulated voltage, not 2 percent.", "This is 5 percent of the regulated voltage, not 2 percent.", null]
  source_id: am-iii-f-wire-size-selection
  difficulty: 3
- id: am-iii-f-026
  acs_code: AM.III.F.K7
  stem: "Which two requirements determine the size of a wire for an engine electrical circuit?"
  choices: ["Allowable voltage drop and minimum bend radius", "Insulation thickness and current-carrying capacity", "Allowable voltage drop and current-carrying capacity"]
  correct_index: 2
  explanation: "The wire must deliver its current over the required distance without excessive voltage drop. It must also carry that current without overheating."
  choice_explanations: ["Bend radius governs routing, not the choice of conductor size.", "This leaves out voltage drop, which often decides the size of a long wire.", null]
  source_id: am-iii-f-wire-size-selection
  difficulty: 1
- id: am-iii-f-027
  acs_code: AM.III.F.R4
  stem: "In a crowded nacelle, a supported wire bundle runs just 1 inch above an oil line and cannot be moved. What is an acceptable way to keep the two apart?"
  choices: ["Wrap both in tape and tie them firmly together", "Remove the bundle's supports and hang it from the line", "Fit two clamps back to back to hold the gap rigidly"]
  correct_index: 2
  explanation: "Where the separation is between 1/2 inch and 2 inches, back-to-back clamps may be used to maintain it. The clamps are for separation, and the bundle still needs its own support."
  choice_explanations: ["Wiring may not be closer than 1/2 inch to a plumbing line.", "A flammable fluid line must not be used to support wiring.", null]
  source_id: am-iii-f-engine-wire-routing
  difficulty: 2
- id: am-iii-f-028
  acs_code: AM.III.F.K10
  stem: "A Teflon-insulated wire near an exhaust stack is damaged, and the shop has only low-temperature wire in stock. What should the mechanic do?"
  choices: ["Obtain wire with the proper high-temperature insulation", "Use the stock wire in the next larger gauge", "Use the stock wire with a smaller breaker"]
  correct_index: 0
  explanation: "Wire in a hot area needs insulation that is rated for the temperature. Low-temperature wire is not an acceptable replacement for high-temperature wire."
  choice_explanations: [null, "A larger conductor does not protect the insulation from outside heat.", "A breaker limits current and does nothing about heat from the exhaust."]
  source_id: am-iii-f-engine-wire-routing
  difficulty: 2
- id: am-iii-f-029
  acs_code: AM.III.F.K10
  stem: "Why must a switch be derated when it controls the coil of an engine starter solenoid?"
  choices: ["The coil draws 15 times its normal current until it warms up", "The switch has to carry the starter motor's full current", "The coil's stored energy causes an arc as the switch opens"]
  correct_index: 2
  explanation: "A solenoid coil is an inductive load that stores energy in its magnetic field. The energy is released as an arc across the opening contacts, so the switch needs a higher nominal rating."
  choice_explanations: ["That kind of inrush is typical of incandescent lamps.", "The solenoid's contacts carry the motor current, and the switch carries just the coil current.", null]
  source_id: am-iii-f-protection-and-switches
  difficulty: 2
- id: am-iii-f-030
  acs_code: AM.III.F.K10
  stem: "A fuse for an engine accessory has been installed in the nacelle, at the far end of a long wire from the bus. What is wrong with this installation?"
  choices: ["A short along the wire would not blow the fuse", "A short inside the accessory would not blow the fuse", "The fuse carries more current there than at the bus"]
  correct_index: 0
  explanation: "A fuse protects the conductor that is downstream of it. It belongs as close to the bus as possible so that the whole wire is protected."
  choice_explanations: [null, "Current to a fault in the accessory still passes through the fuse.", "Current is the same at every point in a series circuit."]
  source_id: am-iii-f-protection-and-switches
  difficulty: 3
