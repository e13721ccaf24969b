am-i-a-current-and-voltage:
  voltage vs current: [Electric current is, Current has the, Voltage is also]
  what unit is current measured in: [Current has the, One ampere is]
  what is voltage or emf: [Electric current is, Voltage is also]
  which way does current flow, electron flow vs conventional flow:
    [Electron theory describes, "Conventional flow, the", The FAA uses]
  which way does current flow, positive to negative or negative to positive:
    [Electron theory describes, "Conventional flow, the"]
  what is voltage: [Electric current is, Voltage is also]
  what is emf: [Voltage is also, Electric current is]
  what is a coulomb: [One ampere is]
  what is direct current: [Direct current (DC)]
am-i-a-magnetism:
  what is permeability vs reluctance: [Permeability is the, Reluctance is the]
  what are lines of flux: [The field around]
  do like poles attract or repel: [Like magnetic poles]
  how does a magnet lose its magnetism: ["Heat, hammering or"]
  where is a magnet strongest: [The field around]
  which metals stick to a magnet: [Magnetism is the, Iron and its]
  reluctance vs permeability: [Reluctance is the, Permeability is the]
am-i-a-ohms-law:
  what is the ohms law formula: [Ohm's law states, The three forms]
  what happens to current when resistance or voltage goes up:
    [Ohm's law states, Doubling the voltage]
  what affects the resistance of a wire:
    [Four things set, A wire twice, A wire with, Most metal conductors]
  does a longer or thicker wire have more resistance: [A wire twice, A wire with]
  how do I find the current a circuit draws from volts and ohms: [The three forms]
  if voltage doubles what happens to current: [Doubling the voltage, Ohm's law states]
  if resistance goes up what happens to current: [Ohm's law states, Doubling the voltage]
  how do I find amps from volts and ohms: [The three forms]
am-i-a-electrical-power:
  how do I calculate watts or power in a circuit: [The power formula, Combining the power]
  what unit is electrical power measured in: [Electrical power is]
  how many watts in one horsepower: [One horsepower equals]
  how many amps does a 100 watt bulb draw: [The current drawn, The power formula]
  how do I find total power in a circuit: [The total power]
am-i-a-resistor-color-code:
  how do I read resistor color bands: [The digit colors, The first two, The fourth band]
  what does the gold or silver fourth band mean: [A gold fourth, The fourth band]
  what tolerance does a resistor with only three bands have: [A gold fourth]
  how do I read the stripes on a resistor: [The first two, The digit colors, A gold fourth]
am-i-a-variable-resistors:
  rheostat vs potentiometer: [A rheostat is, A potentiometer has, A potentiometer controls]
  what does a rheostat do: [A rheostat is]
  what does a potentiometer do: [A potentiometer controls, A potentiometer has]
am-i-a-circuit-protection:
  fuse vs circuit breaker: ["Fuses, current limiters", A blown fuse]
  what is a current limiter or slow blow fuse: [A current limiter]
  can I keep resetting a breaker that keeps popping: [A breaker that]
  are automatic reset breakers allowed: [Breakers that reset]
  what does a fuse do: ["Fuses, current limiters", A fuse carries]
  can I put in a bigger fuse: [A replacement fuse]
  breaker keeps popping, can I just push it back in: [A breaker that]
  how does a thermal breaker trip: [A magnetic breaker]
am-i-a-switches:
  what do spst and dpdt mean: ["A single-pole, single-throw", "A double-pole, double-throw"]
  normally open vs normally closed switch: [A normally open, A normally closed]
  what is a dpdt switch: ["A double-pole, double-throw", "A single-pole, single-throw"]
  what does normally closed mean on a switch: [A normally closed, A normally open]
  what is a momentary switch: [A momentary switch]
am-i-a-relays:
  what does a relay do and how does it work: [A relay is, Applying voltage to]
  why use a relay instead of a switch: [A relay is]
  how does a relay work: [Applying voltage to, With the relay]
am-i-a-series-dc-circuits:
  how do I find total resistance in series: [Total series resistance]
  what stays the same in a series circuit: [A series circuit, The current in]
  how do I calculate voltage drop across a resistor: [The voltage drop]
  is current the same everywhere in a series circuit: [The current in]
  what happens when I add a resistor in series: [Adding a resistor]
am-i-a-kirchhoffs-voltage-law:
  what is kirchhoffs voltage law: [Kirchhoff's voltage law, For three resistors]
  do the voltage drops in series add up to the source voltage: [Kirchhoff's voltage law]
am-i-a-parallel-dc-circuits:
  how do I find total resistance in parallel: [Total parallel resistance, For just two]
  is voltage the same across parallel branches: [A parallel circuit, Each path is]
  what is kirchhoffs current law: [Kirchhoff's current law, The source current]
  what happens to total resistance when you add or remove a parallel resistor:
    [Adding a parallel, Removing a branch]
  is total parallel resistance smaller than the smallest resistor: [Total parallel resistance]
  is voltage the same across every branch in parallel: [Each path is]
  how do I find total current in a parallel circuit: [The source current, The current in]
  two resistors in parallel, what is the total: [For just two, Total parallel resistance]
  one bulb burns out in a parallel circuit, what happens to the rest: [Removing a branch]
am-i-a-series-parallel-circuits:
  how do I solve a series parallel circuit:
    [A series-parallel circuit is, Each parallel group, The equivalent resistance, Dividing source voltage]
  what is a series parallel circuit: ["A series-parallel circuit, also"]
  how do I solve a combination circuit:
    [A series-parallel circuit is, Each parallel group, The equivalent resistance]
am-i-a-ac-frequency:
  what determines the frequency of an ac generator: [The frequency of, Generator frequency is]
  what is frequency or hertz: [Frequency is the]
  how do I calculate frequency from poles and rpm: [Generator frequency is]
am-i-a-ac-effective-value:
  what is rms or effective voltage: [The effective value of, The effective value is, For a sine]
  does an ac voltmeter read peak or rms: [Ordinary AC voltmeters]
  how do I get peak voltage from rms: [For a sine]
  does my multimeter show peak or rms: [Ordinary AC voltmeters]
am-i-a-capacitance:
  what does a capacitor do: [Capacitance is the, A good capacitor]
  what unit is capacitance measured in: [Capacitance is measured]
  what is an rc time constant: [The time constant, A capacitor charges]
  does a capacitor pass ac or dc: [A good capacitor]
  how long does a capacitor take to charge: [A capacitor charges, The time constant]
  what makes a capacitor hold more charge: [Capacitance rises with]
am-i-a-capacitors-in-circuits:
  how do capacitors add in series and in parallel: [Capacitors in parallel, Capacitors in series]
  what happens to capacitive reactance when frequency goes up:
    [Capacitive reactance falls, Capacitive reactance (XC)]
  does current lead or lag voltage in a capacitor or inductor:
    [Current leads voltage, Current lags voltage]
  what is capacitive reactance: [Capacitive reactance (XC), Capacitive reactance falls]
  how do I add capacitors in series: [Capacitors in series, Capacitors in parallel]
  does current lead or lag voltage in an inductive circuit:
    [Current lags voltage, Current leads voltage]
  eli the ice man: [Current leads voltage, Current lags voltage]
  do capacitors in parallel just add up: [Capacitors in parallel]
am-i-a-electromagnetic-induction:
  what is inductance and its unit: [Inductance is the]
  what is lenzs law: [Lenz's law says]
  what affects the inductance of a coil: [Inductance grows roughly]
  how does frequency affect inductive reactance:
    [Inductive reactance rises, Inductive reactance (XL)]
  how do inductors add in series and parallel: [Inductors in series]
  what does an inductor do: [Inductance is the, The counter electromotive]
  what is inductive reactance: [Inductive reactance (XL), Inductive reactance rises]
  what does faradays law say: [Faraday's law says]
  what is back emf or counter emf: [The counter electromotive, Lenz's law says]
  what happens to inductive reactance when frequency goes up: [Inductive reactance rises]
am-i-a-impedance:
  what is impedance: [Impedance is the, Impedance has the, Series impedance is]
  how do I calculate impedance: [Series impedance is, "For example, 4"]
  what unit is impedance measured in: [Impedance has the, Impedance is the]
am-i-a-ac-power:
  true power vs apparent power: [True power is, Apparent power is, Power factor is]
  what is power factor: [Power factor is]
am-i-a-transformers:
  how does a transformer work: [A transformer uses, A basic transformer]
  does a transformer work on dc: [A transformer works]
  what happens to current in a step up transformer: [A transformer cannot, A step-down transformer]
  step up vs step down transformer turns ratio: [The turns ratio, A step-down transformer]
  what does a transformer do: [A transformer uses]
  step up vs step down transformer: [A step-down transformer, The turns ratio]
  will a transformer work on dc: [A transformer works]
  when a transformer steps voltage up what happens to current: [A transformer cannot]
am-i-a-ammeters-and-voltmeters:
  how do I hook up an ammeter or voltmeter, series or parallel:
    [An ammeter measures, An ammeter has]
  what does an ammeter shunt do: [A shunt resistor]
  what meter range do I start on: [When the value]
  what happens if an ammeter is connected in parallel across a battery: [An ammeter has]
  does an ammeter hook up in series or parallel: [An ammeter measures]
  how do I connect a meter to read voltage across a load: [An ammeter measures]
  what does a multiplier resistor do in a voltmeter: [A multiplier resistor]
  what happens if I hook the meter leads up backwards: [Polarity must be]
am-i-a-resistance-and-continuity-checks:
  how do I check continuity: [A continuity check, A sound wire, An ohmmeter has]
  can I use an ohmmeter on a live circuit: [An ohmmeter has]
  what does an ohmmeter read on an open or broken wire: [A sound wire]
  what does a voltmeter read across an open: [A voltmeter across]
  ohmmeter reads infinite or OL, what does it mean: [A sound wire]
  why isolate a component before measuring resistance: [A component is]
  how do I check a wire for continuity: [A continuity check, A sound wire]
  what does a voltmeter read across an open or blown fuse: [A voltmeter across]
am-i-a-lead-acid-batteries:
  how do I check the state of charge of a lead acid battery: [A hydrometer shows, A reading of]
  specific gravity of a fully charged lead acid battery: [A reading of, A hydrometer shows]
  what is the electrolyte in a lead acid battery: [A hydrometer shows]
  when does a hydrometer reading need temperature correction: [Hydrometer readings need]
  constant voltage vs constant current charging:
    [In constant-voltage charging, Constant-current charging takes]
  what gas does a battery give off while charging: [A charging battery]
  what is a hydrometer for: [A hydrometer shows]
  what should the specific gravity read on a fully charged battery: [A reading of]
  what electrolyte is in a lead acid battery: [A hydrometer shows]
  constant current vs constant voltage charging:
    [Constant-current charging takes, In constant-voltage charging]
  why is a charging battery an explosion hazard: [A charging battery]
  do I take the hydrometer reading before or after adding water: [Hydrometer readings are]
am-i-a-nickel-cadmium-and-lithium-batteries:
  what is the electrolyte in a nicad: [A nickel-cadmium (NiCd)]
  nicad cell voltage: [Each NiCd cell]
  when do I add water to a nicad: [NiCd plates soak]
  what is the white powder on a nicad: [White deposits around]
  what neutralizes a nicad spill: [Vinegar or dilute]
  what is the danger with lithium ion batteries: [A lithium-ion battery, Lithium-ion cells hold]
  white crust on top of a nicad battery: [White deposits around]
am-i-a-diode-bias:
  what does a diode do: [A semiconductor diode]
  forward bias vs reverse bias:
    [A diode is forward, Forward bias lowers, A diode is reverse, A reverse-biased diode]
  what happens when a diode is reverse biased:
    [A diode is reverse, Reverse bias draws, A reverse-biased diode]
am-i-a-rectifiers-and-zener-diodes:
  what converts ac to dc: [A rectifier uses]
  half wave vs full wave rectifier: [A half-wave rectifier, A full-wave bridge, A bridge rectifier]
  what is a zener diode used for: [A zener diode, "At breakdown, a"]
  how many diodes in a bridge rectifier: [A full-wave bridge]
  what does a rectifier do: [A rectifier uses]
  how many diodes in a full wave bridge: [A full-wave bridge, A half-wave rectifier]
am-i-a-transistors:
  what are the three parts or leads of a transistor: [The three regions, A transistor is]
  npn vs pnp: [An NPN transistor, The emitter arrow]
  what does a transistor do: [A transistor is]
  which way does the arrow point on an npn or pnp symbol: [The emitter arrow, In a transistor]
  how is a transistor biased to conduct: [For a transistor]
  what are the three legs of a transistor: [The three regions]
am-i-a-logic-gates:
  when does an and gate output high: [An AND gate]
  what does an or gate do: [An OR gate]
  nand vs nor gate: [A NAND gate, A NOR gate]
  what is a truth table: [A truth table]
  what does a not gate or inverter do: ["An inverter, or"]
  what is a nor gate: [A NOR gate]
  what is an xor or exclusive or gate: [A two-input exclusive]
  what does the little bubble on a logic gate mean: [A small circle]
  what is an integrated circuit: [An integrated circuit]
am-i-a-binary-numbers:
  how do I convert binary to decimal: [A binary number, "Binary 1011, for"]
  why do computers and digital circuits use binary: ["The binary, or", Binary suits digital]
  what is binary 1010 in decimal: [A binary number, "Binary 1011, for"]
am-i-a-electrostatic-discharge:
  how do I prevent static esd damage to electronics: [ESD damage is, Open connectors are]
  how do I handle circuit boards without zapping them: [ESD damage is, Open connectors are]
  why wear a wrist strap working on avionics: [ESD damage is, Electrostatic discharge (ESD)]
am-i-a-motor-principles:
  how does a dc motor work: [A direct current, A wire that, Opposite forces on]
  main parts of a dc motor: [The two main]
  what is the right hand motor rule: [In the right-hand, The right-hand motor]
  what determines the torque of a dc motor: [Motor torque depends]
am-i-a-dc-motor-types:
  which dc motor has the highest starting torque and is used for starters:
    [The low resistance, Series motors drive]
  series vs shunt motor:
    [A series motor, The low resistance, A shunt motor has, A shunt motor holds]
  why never run a series motor without a load: [The speed of]
  what kind of motor is a starter and why: [Series motors drive, The low resistance]
  what is a shunt motor good for: [A shunt motor has, A shunt motor holds]
am-i-a-reversing-dc-motors:
  how do I reverse the direction of a dc motor: [A wound-field direct, Swapping the two]
  how do I make a dc motor spin the other way: [A wound-field direct, Swapping the two]
am-i-a-induction-motors:
  what is slip in an induction motor: [The rotor of, The speed difference]
  how do I reverse a three phase motor: [A three-phase induction]
  how does an induction motor work: [An induction motor, The rotor of]
am-i-a-generator-voltage-regulation:
  how does a voltage regulator control generator output:
    [Field current is, When generator voltage climbs, When generator voltage sags]
  what does a voltage regulator do: [Voltage regulation keeps, Field current is]
