am-ii-k-dc-generator-maintenance:
  how do I seat new generator brushes: [Generator brushes are, The sandpaper is, Emery cloth is]
  why do generator brushes wear fast or arc: [Too much spring, Too little spring]
am-ii-k-generator-controls:
  what does a gcu do: [A generator control, For voltage regulation, Overvoltage protection opens]
am-ii-k-three-unit-regulators:
  three units of a generator regulator: [A three-unit regulator]
  what does the reverse current relay do: [The reverse-current relay opens]
  what does the current limiter do in a three unit regulator:
    [The current limiter coil, The current limiter points]
am-ii-k-dc-alternators:
  how does an alternator make dc: [A direct current, A rectifier of]
  what does an alternator do: [A direct current]
  what rotates in an alternator: [The rotating field, A direct current]
am-ii-k-alternator-care-and-load-limits:
  maximum continuous electrical load on a generator: [Where placards or]
  what happens if the battery is hooked up backwards: [Connecting a battery]
  what must be checked before adding electrical equipment: [An electrical load]
  how much of generator output can the continuous load be: [Where placards or]
  what do I check before adding electrical equipment: [An electrical load]
am-ii-k-ac-alternators:
  how many phases does an ac alternator make and how far apart: [An AC alternator]
  how far apart are the phases in three phase ac: [An AC alternator]
  how does a brushless alternator work: [A modern AC, A brushless alternator]
am-ii-k-constant-speed-drives:
  what does a csd do: [A constant speed, Constant alternator speed]
  what is an idg: [An integrated drive]
  what frequency is aircraft ac power: [Constant alternator speed]
  why does an ac generator need a constant speed drive:
    [A constant speed, Constant alternator speed]
am-ii-k-ac-power-distribution:
  what does a transformer rectifier do: [A transformer rectifier]
  what must match to parallel ac generators: [Paralleled AC generators]
  split bus vs parallel bus: [In a split-bus, In a parallel]
  how does an airliner get dc from ac: [A transformer rectifier]
am-ii-k-external-power:
  what protects against reversed ground power polarity:
    [A reverse polarity, With reversed polarity]
am-ii-k-inverters:
  what does an inverter do, what converts dc to ac: [An inverter changes]
  what turns dc into ac: [An inverter changes]
  static vs rotary inverter: [A static inverter, A rotary inverter]
am-ii-k-battery-troubleshooting:
  what is thermal runaway and what causes it:
    [Thermal runaway is, In thermal runaway, Shorted cells or]
  why keep nicad and lead acid batteries separate: [Vented lead-acid and]
  why does a dead battery freeze: [A discharged lead-acid]
  can I service nicad and lead acid batteries in the same room: [Vented lead-acid and]
  nicad gets very hot while charging: [Thermal runaway is, In thermal runaway]
am-ii-k-circuit-protection:
  does a circuit breaker protect the wire or the equipment: [An aircraft circuit, A breaker is]
  what is a trip free breaker: [A trip-free breaker]
  what size breaker for a wire gauge: [Typical breaker ratings]
  what does a circuit breaker do: [An aircraft circuit, A breaker is]
  does a breaker protect the wire or the equipment: [An aircraft circuit, A breaker is]
  can I use a breaker as a switch: [Using a circuit]
  what size breaker for 18 gauge wire: [Typical breaker ratings]
am-ii-k-switch-derating:
  why derate a switch: [Switch derating means, An incandescent lamp, Relay and solenoid]
am-ii-k-wire-size-and-voltage-drop:
  allowable voltage drop in a wire: [The allowable drop, Intermittent loads are]
  how much voltage drop is allowed in a 28 volt system: [The allowable drop]
am-ii-k-shielding:
  why are wires shielded: [Electromagnetic interference (EMI)]
  why is some wire shielded: [Electromagnetic interference (EMI), Sensitive wiring is]
am-ii-k-bend-radius-and-slack:
  minimum bend radius for a wire bundle: [A wire bundle]
  how much slack in a wire bundle: [Wiring is installed]
  how much slack or sag can a wire bundle have between clamps: [Wiring is installed]
am-ii-k-wiring-near-fluid-lines:
  how far must wiring be from fuel lines:
    ["Wherever possible, wiring", The separation between, Positively clamped wiring]
  does wiring go above or below fluid lines: ["Wherever possible, wiring"]
  can I route wires under a fuel line: ["Wherever possible, wiring"]
  why is wiring run above fluid lines: ["Wherever possible, wiring", Wiring is kept]
am-ii-k-wire-clamping:
  how far apart are wire bundle clamps: [Cushioned clamps are]
  how is wire protected through a bulkhead: [A grommet or]
  can cable ties replace wire clamps: [Ties may be]
  can I use zip ties instead of clamps: [Ties may be, Plastic clamps and]
  how do I protect wires going through a bulkhead: [A grommet or]
am-ii-k-wire-splices:
  rules for splicing wires, how many splices:
    [With limited exceptions, Splices in a, Splices are kept]
  why stagger splices: [Splices in a]
  how many splices can one wire have: [With limited exceptions]
am-ii-k-terminals:
  how many terminals can go on one stud: [One stud may]
  what order do lugs stack on a stud: [When lugs on]
am-ii-k-bonding:
  what is electrical bonding and why do we do it: [Bonding is the]
  what does a bonding strap or jumper do: [Bonding is the, Conductive objects on]
  what are bonding straps or jumpers for: [Bonding is the]
am-ii-k-connectors:
  what do I do with unused connector cavities: [Every cavity of]
  what do I do with unused holes in a connector: [Every cavity of]
  how do I keep plugs from being cross connected: [Adjacent connectors should]
am-ii-k-exterior-lights:
  what color are the position lights and which side: [A set of]
  what is an anticollision light: [An anticollision light, A rotating beacon]
  how does a strobe light work: [A strobe light]
  which wing has the red light and which the green: [A set of]
am-ii-k-tracing-open-circuits:
  how do I find an open circuit: [A voltmeter connected, An open can, A component that]
  how do I find a break or open in a circuit: [A voltmeter connected, An open can]
am-ii-k-lightning-protection:
  why are there jumpers across control surface hinges: [Bonding jumpers across]
