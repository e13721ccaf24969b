- id: am-i-a-001
  acs_code: AM.I.A.K1
  stem: "Under electron theory, which way does current travel through a load connected to a battery?"
  choices: ["From the negative terminal to the positive terminal", "From the positive terminal to the negative terminal", "Back and forth between the two terminals"]
  correct_index: 0
  explanation: "The negative terminal has a surplus of electrons and the positive terminal has a shortage. Electrons therefore move through the external circuit from negative to positive."
  choice_explanations: [null, "Positive to negative is conventional flow, the older convention.", "Current that reverses periodically is AC, and a battery supplies DC."]
  source_id: am-i-a-current-and-voltage
  difficulty: 1

- id: am-i-a-002
  acs_code: AM.I.A.K9
  stem: "Which electrical quantity is also called potential difference?"
  choices: ["Current flow", "Inductive reactance", "Electromotive force"]
  correct_index: 2
  explanation: "Electromotive force, potential difference and voltage all name the electrical pressure between two points. That pressure is what moves electrons through a conductor."
  choice_explanations: ["Current is the rate of charge flow that a potential difference produces.", "Reactance is an opposition to alternating current, measured in ohms.", null]
  source_id: am-i-a-current-and-voltage
  difficulty: 1

- id: am-i-a-003
  acs_code: AM.I.A.K10
  stem: "A charge of 30 coulombs passes a point in a wire in 5 seconds. What is the current?"
  choices: ["150 amperes", "6 amperes", "30 amperes"]
  correct_index: 1
  explanation: "Current is charge divided by time, and one ampere is one coulomb per second. Here 30 ÷ 5 = 6 A."
  choice_explanations: ["150 comes from multiplying charge by time instead of dividing.", null, "30 A would move the whole charge in one second, not five."]
  source_id: am-i-a-current-and-voltage
  difficulty: 2

- id: am-i-a-004
  acs_code: AM.I.A.K2
  stem: "What is the name for a material's opposition to magnetic lines of force?"
  choices: ["Permeability", "Reluctance", "Reactance"]
  correct_index: 1
  explanation: "Reluctance opposes flux in a magnetic circuit much as resistance opposes current in an electrical one. Soft iron has low reluctance, so flux passes through it readily."
  choice_explanations: ["Permeability is the ease with which a material carries flux, the opposite idea.", null, "Reactance is the opposition of a coil or capacitor to alternating current."]
  source_id: am-i-a-magnetism
  difficulty: 1

- id: am-i-a-005
  acs_code: AM.I.A.K7a
  stem: "A pitot heater draws 7 amperes from a 28-volt bus. What is its operating resistance?"
  choices: ["4 ohms", "0.25 ohm", "196 ohms"]
  correct_index: 0
  explanation: "Ohm's law gives resistance as voltage divided by current. R = 28 ÷ 7 = 4 ohms."
  choice_explanations: [null, "0.25 comes from dividing current by voltage, which inverts the formula.", "28 × 7 = 196 is the power in watts, not the resistance."]
  source_id: am-i-a-ohms-law
  difficulty: 2

- id: am-i-a-006
  acs_code: AM.I.A.K7
  stem: "The voltage applied to a circuit is doubled while its resistance is cut in half. What happens to the current?"
  choices: ["It stays at its original value", "It becomes twice as great", "It becomes four times as great"]
  correct_index: 2
  explanation: "Current equals voltage divided by resistance. Doubling the voltage doubles the current, and halving the resistance doubles it again."
  choice_explanations: ["The changes would cancel only if voltage and resistance moved in the same direction.", "Twice the current accounts for just one of the two changes.", null]
  source_id: am-i-a-ohms-law
  difficulty: 2

- id: am-i-a-007
  acs_code: AM.I.A.K11
  stem: "Which change lowers the resistance of a copper wire run?"
  choices: ["Routing the wire through a warmer area", "Adding length for a service loop", "Using wire with a larger cross-sectional area"]
  correct_index: 2
  explanation: "Resistance varies inversely with cross-sectional area. Doubling the area gives electrons twice the path and halves the resistance."
  choice_explanations: ["The resistance of copper rises with temperature.", "Resistance rises in direct proportion to length.", null]
  source_id: am-i-a-ohms-law
  difficulty: 2

- id: am-i-a-008
  acs_code: AM.I.A.K7c
  stem: "How much current does a 112-watt taxi light draw at its rated 28 volts?"
  choices: ["4 amperes", "0.25 ampere", "7 amperes"]
  correct_index: 0
  explanation: "Power equals current times voltage, so current is power divided by voltage. I = 112 ÷ 28 = 4 A."
  choice_explanations: [null, "0.25 comes from dividing voltage by power, which inverts the formula.", "7 is the lamp's resistance in ohms, 28² ÷ 112, not its current."]
  source_id: am-i-a-electrical-power
  difficulty: 2

- id: am-i-a-009
  acs_code: AM.I.A.K12
  stem: "A corroded terminal has a resistance of 0.2 ohm and carries 20 amperes. How much power does it turn into heat?"
  choices: ["4 watts", "80 watts", "2,000 watts"]
  correct_index: 1
  explanation: "With current and resistance known, P = I² × R. The terminal dissipates 20 × 20 × 0.2 = 80 W, which is why a poor connection runs hot."
  choice_explanations: ["20 × 0.2 = 4 is the voltage drop; it must be multiplied by the current again.", null, "2,000 comes from dividing the squared current by the resistance instead of multiplying."]
  source_id: am-i-a-electrical-power
  difficulty: 3

- id: am-i-a-010
  acs_code: AM.I.A.K20
  stem: "A resistor is banded yellow, violet, red and gold. What are its value and tolerance?"
  choices: ["472 ohms ± 5 percent", "4,700 ohms ± 10 percent", "4,700 ohms ± 5 percent"]
  correct_index: 2
  explanation: "Yellow is 4, violet is 7, and a red third band adds two zeros, giving 4,700 ohms. A gold fourth band means 5 percent tolerance."
  choice_explanations: ["The third band gives the number of zeros, not a third digit.", "A 10 percent tolerance is marked by silver, not gold.", null]
  source_id: am-i-a-resistor-color-code
  difficulty: 2

- id: am-i-a-011
  acs_code: AM.I.A.S9
  stem: "What is the usual job of the component shown as symbol 1?"
  choices: ["Providing an adjustable voltage", "Storing an electrical charge", "Opening the circuit on an overload"]
  correct_index: 0
  explanation: "Symbol 1 is a potentiometer, a resistance element with a third terminal for the wiper. Moving the wiper selects any voltage from zero to the full source voltage."
  choice_explanations: [null, "Charge is stored by a capacitor, drawn as two separated plates.", "Overload protection comes from a fuse, limiter or breaker, none of which has a wiper."]
  source_id: am-i-a-variable-resistors
  difficulty: 2
  figure: am-i-a-schematic-symbols.svg
  figure_description: "Six symbols. 1: a zigzag with a third lead whose arrow touches its middle. 2: two triangles meeting point to point in a line. 3: two plates with a gap. 4: a circled three-lead device with an arrow pointing toward the base bar. 5: the same device with the arrow pointing away from the base bar. 6: a triangle meeting a bar with bent ends."

- id: am-i-a-012
  acs_code: AM.I.A.K19
  stem: "Which protective device withstands a brief heavy overload and is used mainly to sectionalize a high-current bus?"
  choices: ["A tin-bismuth strip fuse", "A current limiter", "A reverse-current relay"]
  correct_index: 1
  explanation: "A current limiter has a copper link that tolerates a short overload but melts on a sustained one. It isolates sections of heavy circuits and must be replaced once it opens."
  choice_explanations: ["An ordinary fuse has a low-melting strip that is not meant to carry a heavy overload.", null, "A reverse-current relay responds to the direction of generator current, not to an overload."]
  source_id: am-i-a-circuit-protection
  difficulty: 1

- id: am-i-a-013
  acs_code: AM.I.A.K19
  stem: "A circuit breaker trips during an operational check and trips again as soon as it is reset. What should the mechanic do?"
  choices: ["Install a breaker of the next higher rating", "Let it cool and reset it until it holds", "Leave the breaker open and troubleshoot the circuit"]
  correct_index: 2
  explanation: "A second trip shows that the overload or short is still present. Further resets can damage the circuit or start a fire, so the cause must be found first."
  choice_explanations: ["A larger breaker would let the fault current overheat the circuit.", "Each reset sends fault current through the circuit again.", null]
  source_id: am-i-a-circuit-protection
  difficulty: 2

- id: am-i-a-014
  acs_code: AM.I.A.K25
  stem: "On an electrical schematic, what does symbol 2 represent?"
  choices: ["A current limiter", "A zener diode", "A capacitor"]
  correct_index: 0
  explanation: "Two triangles meeting point to point stand for a current limiter. The device is a heavy fusible link that protects high-current circuits."
  choice_explanations: [null, "A zener diode is one triangle against a bar with bent ends, as in symbol 6.", "A capacitor is two plates with a gap, as in symbol 3."]
  source_id: am-i-a-circuit-protection
  difficulty: 1
  figure: am-i-a-schematic-symbols.svg
  figure_description: "Six symbols. 1: a zigzag with a third lead whose arrow touches its middle. 2: two triangles meeting point to point in a line. 3: two plates with a gap. 4: a circled three-lead device with an arrow pointing toward the base bar. 5: the same device with the arrow pointing away from the base bar. 6: a triangle meeting a bar with bent ends."

- id: am-i-a-015
  acs_code: AM.I.A.S5
  stem: "An ohmmeter is connected across a good normally closed momentary switch that is out of the circuit. What should the meter show?"
  choices: ["Infinite when released and near zero when held", "Near zero when released and infinite when held", "Near zero both when released and when held"]
  correct_index: 1
  explanation: "A normally closed switch conducts in its spring-loaded resting position. Holding it opens the contacts, so the reading goes from near zero to infinite."
  choice_explanations: ["Those readings describe a normally open switch.", null, "Continuity in both positions means that the contacts are stuck closed."]
  source_id: am-i-a-switches
  difficulty: 2

- id: am-i-a-016
  acs_code: AM.I.A.K18
  stem: "The coil of a relay burns open. What state do the contacts take when the control switch is turned on?"
  choices: ["The common moves to the normally open contact", "The common rests midway between the two contacts", "The common stays on the normally closed contact"]
  correct_index: 2
  explanation: "An open coil carries no current and makes no magnetic field. The spring therefore keeps the common against the normally closed contact."
  choice_explanations: ["Moving to the normally open contact requires a magnetic pull from the coil.", "The spring holds the arm against one contact, not in a neutral position.", null]
  source_id: am-i-a-relays
  difficulty: 3

- id: am-i-a-017
  acs_code: AM.I.A.K11b
  stem: "What is the total resistance of this circuit?"
  choices: ["1.1 ohms", "12 ohms", "4 ohms"]
  correct_index: 1
  explanation: "The three resistors lie in one path, so their values add. RT = 2 + 4 + 6 = 12 ohms."
  choice_explanations: ["1.1 ohms comes from the reciprocal formula, which applies to parallel resistors.", null, "4 ohms is the average of the resistors, not their sum."]
  source_id: am-i-a-series-dc-circuits
  difficulty: 1
  figure: am-i-a-series-circuit.svg
  figure_description: "A 24-volt battery is connected in a single loop with three resistors: R1, 2 ohms; R2, 4 ohms; and R3, 6 ohms."

- id: am-i-a-018
  acs_code: AM.I.A.K13
  stem: "What would a voltmeter read when connected across R2?"
  choices: ["8 volts", "24 volts", "6 volts"]
  correct_index: 0
  explanation: "The circuit current is 24 ÷ (2 + 4 + 6) = 2 A, and it is the same in every resistor. R2 drops 2 × 4 = 8 V."
  choice_explanations: [null, "Each resistor would see the full source voltage only in a parallel circuit.", "24 ÷ 4 = 6 divides the source voltage by R2, which does not give a voltage drop."]
  source_id: am-i-a-series-dc-circuits
  difficulty: 3
  figure: am-i-a-series-circuit.svg
  figure_description: "A 24-volt battery is connected in a single loop with three resistors: R1, 2 ohms; R2, 4 ohms; and R3, 6 ohms."

- id: am-i-a-019
  acs_code: AM.I.A.K6
  stem: "An ammeter reads 3 amperes just ahead of the first of three identical lamps wired in series on DC. What does it read just after the last lamp?"
  choices: ["1 ampere", "3 amperes", "0 amperes"]
  correct_index: 1
  explanation: "A series circuit has one path, so the current is the same at every point. The lamps drop voltage, but they do not use up current."
  choice_explanations: ["Current divides among parallel branches, not among series loads.", null, "All of the current that leaves the source returns to it."]
  source_id: am-i-a-series-dc-circuits
  difficulty: 2

- id: am-i-a-020
  acs_code: AM.I.A.K7b
  stem: "Three resistors are in series across 28 volts. Two of them drop 6 volts and 9 volts. What is the drop across the third?"
  choices: ["15 volts", "28 volts", "13 volts"]
  correct_index: 2
  explanation: "By Kirchhoff's voltage law, the drops around a loop add up to the source voltage. The third drop is 28 − 6 − 9 = 13 V."
  choice_explanations: ["15 V is the sum of the two known drops, not the remainder.", "The full 28 V across one resistor would leave nothing for the other two.", null]
  source_id: am-i-a-kirchhoffs-voltage-law
  difficulty: 2

- id: am-i-a-021
  acs_code: AM.I.A.K11c
  stem: "What single resistance could replace the three resistors without changing the load on the battery?"
  choices: ["2 ohms", "22 ohms", "0.5 ohm"]
  correct_index: 0
  explanation: "For parallel resistors, 1/RT = 1/12 + 1/6 + 1/4 = 6/12, so RT = 2 ohms. The total is always lower than the smallest branch."
  choice_explanations: [null, "22 ohms adds the resistors as if they were in series.", "0.5 is the sum of the reciprocals, which still has to be inverted."]
  source_id: am-i-a-parallel-dc-circuits
  difficulty: 2
  figure: am-i-a-parallel-circuit.svg
  figure_description: "A 24-volt battery feeds three separate branches, each connected directly across it: R1, 12 ohms; R2, 6 ohms; and R3, 4 ohms."

- id: am-i-a-022
  acs_code: AM.I.A.K14
  stem: "If R2 burns open, how much current does the battery supply?"
  choices: ["8 amperes", "12 amperes", "0 amperes"]
  correct_index: 0
  explanation: "The remaining branches still see 24 V. R1 draws 24 ÷ 12 = 2 A and R3 draws 24 ÷ 4 = 6 A, for a total of 8 A."
  choice_explanations: [null, "12 A is the total with all three branches working; the others do not take over R2's current.", "One open stops all current in a series circuit, but not in a parallel one."]
  source_id: am-i-a-parallel-dc-circuits
  difficulty: 3
  figure: am-i-a-parallel-circuit.svg
  figure_description: "A 24-volt battery feeds three separate branches, each connected directly across it: R1, 12 ohms; R2, 6 ohms; and R3, 4 ohms."

- id: am-i-a-023
  acs_code: AM.I.A.K7b
  stem: "A feeder carries 18 amperes into a junction with three branches. Two branches carry 4 amperes and 9 amperes. What does the third carry?"
  choices: ["6 amperes", "13 amperes", "5 amperes"]
  correct_index: 2
  explanation: "Kirchhoff's current law says that the current leaving a junction equals the current entering it. The third branch carries 18 − 4 − 9 = 5 A."
  choice_explanations: ["Current splits into equal thirds only when the branch resistances are equal.", "13 A is the combined current of the two known branches.", null]
  source_id: am-i-a-parallel-dc-circuits
  difficulty: 2

- id: am-i-a-024
  acs_code: AM.I.A.K11d
  stem: "What total resistance does the battery see in this circuit?"
  choices: ["21 ohms", "7 ohms", "4 ohms"]
  correct_index: 1
  explanation: "R2 and R3 are in parallel: (12 × 6) ÷ (12 + 6) = 4 ohms. That group is in series with R1, so the total is 3 + 4 = 7 ohms."
  choice_explanations: ["21 ohms treats all three resistors as a series string.", null, "4 ohms is the parallel group alone and leaves out R1."]
  source_id: am-i-a-series-parallel-circuits
  difficulty: 2
  figure: am-i-a-series-parallel-circuit.svg
  figure_description: "A 28-volt battery feeds R1, 3 ohms. After R1 the path divides into two branches, R2, 12 ohms, and R3, 6 ohms, which rejoin and return to the battery."

- id: am-i-a-025
  acs_code: AM.I.A.K26
  stem: "What is the voltage across R3?"
  choices: ["16 volts", "28 volts", "24 volts"]
  correct_index: 0
  explanation: "R2 and R3 combine to 4 ohms, so the total is 7 ohms and the current is 28 ÷ 7 = 4 A. R1 drops 4 × 3 = 12 V, leaving 28 − 12 = 16 V across both branches."
  choice_explanations: [null, "R1 drops part of the source voltage before the branches.", "4 × 6 = 24 assumes that R3 carries the whole current, but R2 takes a share."]
  source_id: am-i-a-series-parallel-circuits
  difficulty: 3
  figure: am-i-a-series-parallel-circuit.svg
  figure_description: "A 28-volt battery feeds R1, 3 ohms. After R1 the path divides into two branches, R2, 12 ohms, and R3, 6 ohms, which rejoin and return to the battery."

- id: am-i-a-026
  acs_code: AM.I.A.K26
  stem: "If R3 opens, what happens to the voltage across R2?"
  choices: ["It stays the same", "It rises to 22.4 volts", "It rises to the full 28 volts"]
  correct_index: 1
  explanation: "With R3 open, R1 and R2 form a 15-ohm series circuit. R2 takes 12/15 of the 28 V source, or 22.4 V, because the lower current drops less voltage in R1."
  choice_explanations: ["The branch voltage would hold steady only if there were no series resistor.", null, "Current still flows through R1 and R2, so R1 still drops some voltage."]
  source_id: am-i-a-series-parallel-circuits
  difficulty: 3
  figure: am-i-a-series-parallel-circuit.svg
  figure_description: "A 28-volt battery feeds R1, 3 ohms. After R1 the path divides into two branches, R2, 12 ohms, and R3, 6 ohms, which rejoin and return to the battery."

- id: am-i-a-027
  acs_code: AM.I.A.K5
  stem: "What is the output frequency of an eight-pole AC generator turning at 6,000 rpm?"
  choices: ["800 hertz", "100 hertz", "400 hertz"]
  correct_index: 2
  explanation: "Each pair of poles produces one cycle per revolution. Four pairs at 6,000 ÷ 60 = 100 revolutions per second give 400 Hz."
  choice_explanations: ["800 Hz counts each pole rather than each pair of poles.", "100 is the revolutions per second, which equals the frequency only for two poles.", null]
  source_id: am-i-a-ac-frequency
  difficulty: 3

- id: am-i-a-028
  acs_code: AM.I.A.K5
  stem: "An AC voltmeter reads 115 volts on a sine-wave bus. About what peak voltage does the bus reach?"
  choices: ["81 volts", "163 volts", "115 volts"]
  correct_index: 1
  explanation: "An AC meter shows the effective (RMS) value. The peak is 1.414 times that value: 115 × 1.414 ≈ 163 V."
  choice_explanations: ["Multiplying by 0.707 converts peak to effective, the opposite direction.", null, "The meter indicates the effective value, which is lower than the peak."]
  source_id: am-i-a-ac-effective-value
  difficulty: 2

- id: am-i-a-029
  acs_code: AM.I.A.K3
  stem: "Which change increases the capacitance of a capacitor?"
  choices: ["Using a thicker dielectric", "Reducing the area of the plates", "Moving the plates closer together"]
  correct_index: 2
  explanation: "Capacitance varies inversely with plate spacing and directly with plate area. Closer plates store more charge at a given voltage."
  choice_explanations: ["A thicker dielectric raises the voltage rating but lowers the capacitance.", "Smaller plates hold less charge, so capacitance falls.", null]
  source_id: am-i-a-capacitance
  difficulty: 1

- id: am-i-a-030
  acs_code: AM.I.A.K3
  stem: "A 100-microfarad capacitor charges through a 20,000-ohm resistor. About how long does it take to go from zero to 99 percent of the source voltage?"
  choices: ["10 seconds", "2 seconds", "4 seconds"]
  correct_index: 0
  explanation: "One time constant is R × C = 20,000 × 0.0001 = 2 seconds. Reaching about 99 percent takes five time constants, or 10 seconds."
  choice_explanations: [null, "After one time constant the capacitor has reached only 63 percent.", "Charging slows as it proceeds, so two time constants reach only about 86 percent."]
  source_id: am-i-a-capacitance
  difficulty: 3

- id: am-i-a-031
  acs_code: AM.I.A.K3
  stem: "What is the total capacitance of a 6-microfarad and a 3-microfarad capacitor connected in series?"
  choices: ["9 microfarads", "2 microfarads", "4.5 microfarads"]
  correct_index: 1
  explanation: "Series capacitors combine like parallel resistors: (6 × 3) ÷ (6 + 3) = 2 microfarads. The total is lower than the smaller capacitor."
  choice_explanations: ["Capacitances add directly when they are in parallel, not in series.", null, "4.5 is the average, but a series total must be below the smaller value."]
  source_id: am-i-a-capacitors-in-circuits
  difficulty: 2

- id: am-i-a-032
  acs_code: AM.I.A.K5
  stem: "How are current and voltage related in a purely capacitive AC circuit?"
  choices: ["Current leads voltage by 90 degrees", "Current lags voltage by 90 degrees", "Current is in phase with voltage"]
  correct_index: 0
  explanation: "Charge has to flow into a capacitor before voltage can build across it. Current therefore peaks a quarter cycle ahead of voltage."
  choice_explanations: [null, "Current lags in an inductive circuit.", "Current and voltage are in phase in a purely resistive circuit."]
  source_id: am-i-a-capacitors-in-circuits
  difficulty: 1

- id: am-i-a-033
  acs_code: AM.I.A.K7d
  stem: "A technician slides a bar magnet into a coil connected to a voltmeter. Which action increases the induced voltage?"
  choices: ["Holding the magnet still in the coil", "Turning the magnet end for end", "Moving the magnet faster"]
  correct_index: 2
  explanation: "By Faraday's law, induced voltage depends on how quickly the flux through the coil changes. Faster motion changes the flux faster."
  choice_explanations: ["A stationary magnet gives constant flux and induces no voltage.", "Reversing the poles reverses the polarity without changing the amount.", null]
  source_id: am-i-a-electromagnetic-induction
  difficulty: 2

- id: am-i-a-034
  acs_code: AM.I.A.K7e
  stem: "What does Lenz's law say about the magnetic field of an induced current?"
  choices: ["It reinforces the change in flux that produced it", "It is strongest while the flux is steady", "It opposes the change in flux that produced it"]
  correct_index: 2
  explanation: "An induced voltage drives current in the direction whose field resists the original change. This counter emf is why a coil opposes any change in its current."
  choice_explanations: ["A reinforcing field would make the current grow without any energy input.", "Steady flux induces no current at all.", null]
  source_id: am-i-a-electromagnetic-induction
  difficulty: 1

- id: am-i-a-035
  acs_code: AM.I.A.K4
  stem: "A coil is moved from a 400-hertz supply to a 60-hertz supply of the same voltage. What is the result?"
  choices: ["Reactance falls and current rises", "Reactance rises and current falls", "Reactance and current stay the same"]
  correct_index: 0
  explanation: "Inductive reactance is 2π × f × L, so it falls with frequency. Less opposition at the same voltage lets more current flow."
  choice_explanations: [null, "Reactance rises at lower frequency in a capacitor, not in a coil.", "The inductance is unchanged, but reactance also depends on frequency."]
  source_id: am-i-a-electromagnetic-induction
  difficulty: 2

- id: am-i-a-036
  acs_code: AM.I.A.K11a
  stem: "A series AC circuit has 8 ohms of resistance, 15 ohms of inductive reactance and 9 ohms of capacitive reactance. What is its impedance?"
  choices: ["32 ohms", "10 ohms", "14 ohms"]
  correct_index: 1
  explanation: "The net reactance is 15 − 9 = 6 ohms. Resistance and reactance combine at right angles, so Z = √(8² + 6²) = √100 = 10 ohms."
  choice_explanations: ["Adding all three values ignores their phase relationships.", null, "The net reactance of 6 ohms cannot be added directly to the resistance."]
  source_id: am-i-a-impedance
  difficulty: 3

- id: am-i-a-037
  acs_code: AM.I.A.K12
  stem: "An AC motor draws 10 amperes at 115 volts while a wattmeter in the line reads 920 watts. What is the power factor?"
  choices: ["80 percent", "125 percent", "20 percent"]
  correct_index: 0
  explanation: "Apparent power is 115 × 10 = 1,150 volt-amperes. Power factor is true power over apparent power: 920 ÷ 1,150 = 0.80."
  choice_explanations: [null, "125 percent inverts the ratio; true power cannot exceed apparent power.", "20 percent is the shortfall from apparent power, not the ratio of the two."]
  source_id: am-i-a-ac-power
  difficulty: 3

- id: am-i-a-038
  acs_code: AM.I.A.K16
  stem: "An ideal transformer has 500 primary turns and 100 secondary turns. The primary draws 2 amperes at 120 volts. What does the secondary deliver?"
  choices: ["24 volts at 0.4 ampere", "24 volts at 10 amperes", "600 volts at 0.4 ampere"]
  correct_index: 1
  explanation: "The 5-to-1 turns ratio steps the voltage down to 120 ÷ 5 = 24 V. Power stays at 240 W, so the secondary current is 240 ÷ 24 = 10 A."
  choice_explanations: ["Current goes up, not down, when voltage is stepped down.", null, "Stepping up would require more turns on the secondary than on the primary."]
  source_id: am-i-a-transformers
  difficulty: 3

- id: am-i-a-039
  acs_code: AM.I.A.K16
  stem: "Why does a transformer give no continuous output when its primary is connected to a battery?"
  choices: ["Direct current cannot magnetize an iron core", "The primary winding blocks direct current", "Steady current makes no changing magnetic field"]
  correct_index: 2
  explanation: "Mutual induction requires flux that varies. Pure DC creates a constant field, so nothing is induced in the secondary once the current has settled."
  choice_explanations: ["DC magnetizes the core, but the field does not vary.", "A winding passes DC easily; a capacitor is what blocks it.", null]
  source_id: am-i-a-transformers
  difficulty: 2

- id: am-i-a-040
  acs_code: AM.I.A.K8
  stem: "How are meters connected to measure the current through a lamp and the voltage across it?"
  choices: ["Ammeter in parallel, voltmeter in series", "Both meters in parallel with the lamp", "Ammeter in series, voltmeter in parallel"]
  correct_index: 2
  explanation: "The lamp current must pass through the ammeter, so the ammeter goes in series. The voltmeter compares two points and goes across the lamp."
  choice_explanations: ["A parallel ammeter would bypass the lamp, and a series voltmeter would nearly stop the current.", "An ammeter has so little resistance that it would short the supply.", null]
  source_id: am-i-a-ammeters-and-voltmeters
  difficulty: 1

- id: am-i-a-041
  acs_code: AM.I.A.R1
  stem: "A multimeter is still set up to measure current when its probes are placed across a battery. What is the likely result?"
  choices: ["The meter shows the battery's capacity", "A very high current flows and can damage the meter", "The meter's high resistance holds the reading at zero"]
  correct_index: 1
  explanation: "An ammeter has extremely low resistance. Across a voltage source it acts as a short circuit."
  choice_explanations: ["Capacity is current delivered over time and cannot be read with an ammeter alone.", null, "High internal resistance belongs to the voltmeter function, not the ammeter."]
  source_id: am-i-a-ammeters-and-voltmeters
  difficulty: 2

- id: am-i-a-042
  acs_code: AM.I.A.K17
  stem: "A wire is disconnected at both ends, and an ohmmeter connected from end to end reads infinity. What does the reading show?"
  choices: ["The wire is open", "The wire has good continuity", "The wire is shorted to ground"]
  correct_index: 0
  explanation: "A sound conductor reads close to zero ohms. Infinite resistance means that the path is broken somewhere between the probes."
  choice_explanations: [null, "Good continuity gives a reading near zero.", "A short to ground shows as low resistance between the wire and the airframe."]
  source_id: am-i-a-resistance-and-continuity-checks
  difficulty: 1

- id: am-i-a-043
  acs_code: AM.I.A.S4
  stem: "With power off, a 1,000-ohm resistor measures 500 ohms in its circuit but 1,000 ohms with one lead lifted. What explains the first reading?"
  choices: ["Another resistance was in series with the probes", "The resistor is partly shorted inside", "Another path was in parallel with the resistor"]
  correct_index: 2
  explanation: "An ohmmeter measures every path between its probes. A parallel path lowers the reading, which is why a part is isolated before it is measured."
  choice_explanations: ["Series resistance would raise the reading, not lower it.", "An internal short would still show with one lead lifted.", null]
  source_id: am-i-a-resistance-and-continuity-checks
  difficulty: 3

- id: am-i-a-044
  acs_code: AM.I.A.S12
  stem: "A lamp and a resistor are in series across a 24-volt battery. The switch is closed, but the resistor has burned open. What does a voltmeter read across the resistor?"
  choices: ["0 volts", "24 volts", "12 volts"]
  correct_index: 1
  explanation: "With no current flowing, the good lamp drops no voltage. The whole source voltage therefore appears across the open."
  choice_explanations: ["Zero is what the meter reads across the good lamp.", null, "The two loads share the voltage only while current flows through them."]
  source_id: am-i-a-resistance-and-continuity-checks
  difficulty: 3

- id: am-i-a-045
  acs_code: AM.I.A.K15
  stem: "The cells of a lead-acid aircraft battery all read about 1.210 on a hydrometer at 80 °F. What does this show?"
  choices: ["The charge is low and the battery needs recharging", "The charge is high and the battery is ready for use", "The reading needs a temperature correction first"]
  correct_index: 0
  explanation: "Readings from 1.200 to 1.240 indicate a low state of charge. No temperature correction applies between 70 °F and 90 °F."
  choice_explanations: [null, "A high state of charge reads from 1.275 to 1.300.", "Correction is needed only below 70 °F or above 90 °F."]
  source_id: am-i-a-lead-acid-batteries
  difficulty: 2

- id: am-i-a-046
  acs_code: AM.I.A.S14
  stem: "What does the current do while a discharged lead-acid battery is charged at constant voltage?"
  choices: ["It starts low and builds up", "It holds steady to the end", "It starts high and tapers off"]
  correct_index: 2
  explanation: "The battery's own voltage rises as it charges, leaving less difference to push current. The current falls to a small value at full charge."
  choice_explanations: ["The current is greatest at the start, when the battery voltage is lowest.", "Steady current describes the constant-current method.", null]
  source_id: am-i-a-lead-acid-batteries
  difficulty: 2

- id: am-i-a-047
  acs_code: AM.I.A.K15
  stem: "The electrolyte level looks low in a discharged nickel-cadmium battery. What is the correct action?"
  choices: ["Add distilled water and then charge it", "Charge it fully before adjusting the level", "Add potassium hydroxide and then charge it"]
  correct_index: 1
  explanation: "NiCd plates absorb electrolyte as they discharge and release it on charge. Water added to a discharged battery can overflow when the level rises."
  choice_explanations: ["The level will rise during the charge and overfill the cells.", null, "The electrolyte is held in the plates, not lost, so adding more overfills the cells."]
  source_id: am-i-a-nickel-cadmium-and-lithium-batteries
  difficulty: 2

- id: am-i-a-048
  acs_code: AM.I.A.R2
  stem: "Which hazard sets lithium-ion batteries apart from lead-acid and nickel-cadmium batteries?"
  choices: ["Their electrolyte is flammable", "Their electrolyte is a strong alkali", "Their electrolyte is sulfuric acid"]
  correct_index: 0
  explanation: "Lithium-ion cells use a lithium salt in an organic solvent. If a cell overheats, that electrolyte can burn."
  choice_explanations: [null, "The strong alkali, potassium hydroxide, is found in nickel-cadmium cells.", "Sulfuric acid is the electrolyte of lead-acid cells."]
  source_id: am-i-a-nickel-cadmium-and-lithium-batteries
  difficulty: 1

- id: am-i-a-049
  acs_code: AM.I.A.K21
  stem: "Which condition forward biases a semiconductor diode?"
  choices: ["The P-type side is positive relative to the N-type side", "The N-type side is positive relative to the P-type side", "Both sides are held at the same positive voltage"]
  correct_index: 0
  explanation: "Positive on the P material and negative on the N material pushes the carriers toward the junction. The barrier shrinks and current flows easily."
  choice_explanations: [null, "That polarity widens the depletion zone and blocks current.", "With no voltage across the junction there is no bias."]
  source_id: am-i-a-diode-bias
  difficulty: 2

- id: am-i-a-050
  acs_code: AM.I.A.K21
  stem: "Which device is designed to conduct in reverse at a set voltage and so hold that voltage constant?"
  choices: ["A light-emitting diode", "A power rectifier diode", "A zener diode"]
  correct_index: 2
  explanation: "A zener blocks reverse current until its breakdown voltage is reached. It then conducts while keeping a nearly constant voltage, so it serves as a regulator."
  choice_explanations: ["A light-emitting diode gives off light when forward biased and is not meant for reverse breakdown.", "A rectifier diode is meant to block reverse current.", null]
  source_id: am-i-a-rectifiers-and-zener-diodes
  difficulty: 1

- id: am-i-a-051
  acs_code: AM.I.A.K22
  stem: "One diode in a single-phase full-wave bridge rectifier fails open. What does the unfiltered output become?"
  choices: ["Zero, because the whole bridge is open", "Half-wave DC, with gaps between the pulses", "AC, because the input passes straight through"]
  correct_index: 1
  explanation: "The diodes of a bridge conduct in pairs, one pair for each alternation. An open diode disables its pair, so only every other alternation reaches the load."
  choice_explanations: ["The other pair of diodes still has a complete path.", null, "The remaining diodes still allow load current in just one direction."]
  source_id: am-i-a-rectifiers-and-zener-diodes
  difficulty: 3

- id: am-i-a-052
  acs_code: AM.I.A.K25
  stem: "Which symbol represents an NPN transistor?"
  choices: ["Symbol 5", "Symbol 4", "Symbol 6"]
  correct_index: 0
  explanation: "The lead with the arrow is the emitter. On an NPN transistor the arrow points outward, away from the base."
  choice_explanations: [null, "An emitter arrow that points toward the base marks a PNP transistor.", "Symbol 6 has only two leads and is a zener diode."]
  source_id: am-i-a-transistors
  difficulty: 2
  figure: am-i-a-schematic-symbols.svg
  figure_description: "Six symbols. 1: a zigzag with a third lead whose arrow touches its middle. 2: two triangles meeting point to point in a line. 3: two plates with a gap. 4: a circled three-lead device with an arrow pointing toward the base bar. 5: the same device with the arrow pointing away from the base bar. 6: a triangle meeting a bar with bent ends."

- id: am-i-a-053
  acs_code: AM.I.A.K21
  stem: "How are the junctions of a transistor biased when it works as an amplifier?"
  choices: ["Emitter-base reverse, collector-base forward", "Emitter-base reverse, collector-base reverse", "Emitter-base forward, collector-base reverse"]
  correct_index: 2
  explanation: "The forward-biased emitter-base junction is a low-resistance input. The reverse-biased collector-base junction is a high-resistance output, which allows a power gain."
  choice_explanations: ["This swaps the two junctions; the emitter must be forward biased to supply carriers.", "With both junctions reverse biased the transistor does not conduct.", null]
  source_id: am-i-a-transistors
  difficulty: 2

- id: am-i-a-054
  acs_code: AM.I.A.K22
  stem: "What type of logic gate is gate 2?"
  choices: ["NAND", "NOR", "OR"]
  correct_index: 1
  explanation: "A curved input side and a pointed tip make the OR shape. The small circle at the output inverts the result, giving NOT-OR, or NOR."
  choice_explanations: ["A NAND gate has the straight-backed AND shape with a circle.", null, "An OR gate has no circle at its output."]
  source_id: am-i-a-logic-gates
  difficulty: 1
  figure: am-i-a-logic-gates.svg
  figure_description: "Inputs A and B enter gate 1, which has a straight input side, a semicircular output side and no circle. Its output and input C enter gate 2, which has a curved input side, a pointed tip and a small circle at the tip. The output of gate 2 is X."

- id: am-i-a-055
  acs_code: AM.I.A.K22
  stem: "Which set of inputs makes output X a logic 1?"
  choices: ["A = 1, B = 1, C = 0", "A = 1, B = 0, C = 0", "A = 0, B = 0, C = 1"]
  correct_index: 1
  explanation: "Gate 2 is a NOR gate, so X is 1 only when both of its inputs are 0. With B at 0 the AND gate outputs 0, and C is also 0."
  choice_explanations: ["The AND gate outputs 1, which drives the NOR output to 0.", null, "A 1 at input C drives the NOR output to 0."]
  source_id: am-i-a-logic-gates
  difficulty: 3
  figure: am-i-a-logic-gates.svg
  figure_description: "Inputs A and B enter gate 1, which has a straight input side, a semicircular output side and no circle. Its output and input C enter gate 2, which has a curved input side, a pointed tip and a small circle at the tip. The output of gate 2 is X."

- id: am-i-a-056
  acs_code: AM.I.A.K22
  stem: "Each of two doors sends a logic 1 when it is unlatched. Which gate outputs a 1 to light a warning when either door or both doors are unlatched?"
  choices: ["An AND gate", "An exclusive OR gate", "An OR gate"]
  correct_index: 2
  explanation: "An OR gate outputs 1 whenever at least one input is 1. Its output is 0 only when both doors are latched."
  choice_explanations: ["An AND gate would give no warning with just one door unlatched.", "An exclusive OR gate would turn the warning off with both doors unlatched.", null]
  source_id: am-i-a-logic-gates
  difficulty: 2

- id: am-i-a-057
  acs_code: AM.I.A.K23
  stem: "An avionics unit displays the binary fault code 10110, most significant bit first. What is the code in decimal?"
  choices: ["22", "13", "44"]
  correct_index: 0
  explanation: "From left to right the five places are worth 16, 8, 4, 2 and 1. Adding the places that hold a 1 gives 16 + 4 + 2 = 22."
  choice_explanations: [null, "13 comes from reading the bits in reverse order.", "44 comes from valuing the rightmost place at 2 instead of 1."]
  source_id: am-i-a-binary-numbers
  difficulty: 2

- id: am-i-a-058
  acs_code: AM.I.A.K24
  stem: "Which practice protects a circuit card from electrostatic discharge while it is being removed?"
  choices: ["Wearing a wrist strap that is connected to ground", "Holding the card by its connector pins", "Laying the card on carpet"]
  correct_index: 0
  explanation: "A wrist strap drains the body's static charge before it can pass through the card. The card then goes into a protective bag."
  choice_explanations: [null, "Touching the pins sends the body's charge straight into the components.", "Carpet generates static charge and is a known source of damage."]
  source_id: am-i-a-electrostatic-discharge
  difficulty: 1

- id: am-i-a-059
  acs_code: AM.I.A.K7f
  stem: "When the right-hand motor rule is applied, what does the thumb indicate?"
  choices: ["The direction of the magnetic field", "The direction in which the conductor moves", "The direction of current in the conductor"]
  correct_index: 1
  explanation: "The index finger follows the magnetic field and the second finger follows the current. The thumb then points the way the conductor is pushed."
  choice_explanations: ["The index finger shows the field.", null, "The second finger shows the current."]
  source_id: am-i-a-motor-principles
  difficulty: 1

- id: am-i-a-060
  acs_code: AM.I.A.K27
  stem: "Why are series-wound DC motors used as engine starters?"
  choices: ["They hold a constant speed under any load", "They draw little starting current", "They develop high starting torque"]
  correct_index: 2
  explanation: "The large starting current passes through both the armature and the field. Both magnetic fields are therefore strongest just when the load is hardest to turn."
  choice_explanations: ["Nearly constant speed is the trait of a shunt motor.", "Their low-resistance windings draw a very large starting current.", null]
  source_id: am-i-a-dc-motor-types
  difficulty: 1

- id: am-i-a-061
  acs_code: AM.I.A.K27
  stem: "The two supply leads of a series-wound DC motor are interchanged. How does the motor respond?"
  choices: ["It turns in the opposite direction", "It stalls because the fields cancel", "It turns in the same direction as before"]
  correct_index: 2
  explanation: "Swapping the supply reverses the current in the field and the armature together, so the torque keeps its direction. Reversal requires changing just one of the two."
  choice_explanations: ["Rotation reverses only when the field or the armature is reversed relative to the other.", "The two fields keep the same relationship and still produce torque.", null]
  source_id: am-i-a-reversing-dc-motors
  difficulty: 3

- id: am-i-a-062
  acs_code: AM.I.A.K27
  stem: "A newly installed three-phase induction motor runs backward. What is the most likely cause?"
  choices: ["One of the phase leads is open", "Two of the phase leads are interchanged", "The supply frequency is below its rating"]
  correct_index: 1
  explanation: "The order of the phases sets the direction of the rotating field. Interchanging any two leads reverses the field and the rotor with it."
  choice_explanations: ["With one lead open the motor would not start at all.", null, "Frequency affects the speed of the field, not its direction."]
  source_id: am-i-a-induction-motors
  difficulty: 3

- id: am-i-a-063
  acs_code: AM.I.A.K9a
  stem: "Generator voltage starts to climb as engine speed increases. How does the voltage regulator correct it?"
  choices: ["It reduces the field current", "It lowers the field circuit resistance", "It adds resistance in the output lead"]
  correct_index: 0
  explanation: "Less field current weakens the magnetic field in which the armature turns. The induced voltage then falls back to the set value."
  choice_explanations: [null, "Lower resistance would raise the field current and the voltage.", "Regulators act on the small field current, not on the load current."]
  source_id: am-i-a-generator-voltage-regulation
  difficulty: 2
