am-ii-k-dc-generator-maintenance:
  how do I seat new generator brushes: [Generator brushes are, The sandpaper is, Emery cloth is]
  why do generator brushes wear fast or arc: [Too much spring, Too little spring]
am-ii-k-generator-controls:
  what does a gcu do: [A generator control, For voltage regulation, Overvoltage protection opens]
am-ii-k-three-unit-regulators:
  three units of a generator regulator: [A three-unit regulator]
  what does the reverse current relay do: [The reverse-current relay opens]
am-ii-k-dc-alternators:
  how does an alternator make dc: [A direct current, A rectifier of]
  what does an alternator do: [A direct current]
am-ii-k-alternator-care-and-load-limits:
  maximum continuous electrical load on a generator: [Where placards or]
  what happens if the battery is hooked up backwards: [Connecting a battery]
  what must be checked before adding electrical equipment: [An electrical load]
am-ii-k-ac-alternators:
  how many phases does an ac alternator make and how far apart: [An AC alternator]
am-ii-k-constant-speed-drives:
  what does a csd do: [A constant speed, Constant alternator speed]
  what is an idg: [An integrated drive]
  what frequency is aircraft ac power: [Constant alternator speed]
am-ii-k-ac-power-distribution:
  what does a transformer rectifier do: [A transformer rectifier]
  what must match to parallel ac generators: [Paralleled AC generators]
am-ii-k-external-power:
  what protects against reversed ground power polarity:
    [A reverse polarity, With reversed polarity]
am-ii-k-inverters:
  what does an inverter do, what converts dc to ac: [An inverter changes]
am-ii-k-battery-troubleshooting:
  what is thermal runaway and what causes it:
    [Thermal runaway is, In thermal runaway, Shorted cells or]
  why keep nicad and lead acid batteries separate: [Vented lead-acid and]
  why does a dead battery freeze: [A discharged lead-acid]
am-ii-k-circuit-protection:
  does a circuit breaker protect the wire or the equipment: [An aircraft circuit, A breaker is]
  what is a trip free breaker: [A trip-free breaker]
  what size breaker for a wire gauge: [Typical breaker ratings]
  what does a circuit breaker do: [An aircraft circuit, A breaker is]
am-ii-k-switch-derating:
  why derate a switch: [Switch derating means, An incandescent lamp, Relay and solenoid]
am-ii-k-wire-size-and-voltage-drop:
  allowable voltage drop in a wire: [The allowable drop, Intermittent loads are]
am-ii-k-shielding:
  why are wires shielded: [Electromagnetic interference (EMI)]
am-ii-k-bend-radius-and-slack:
  minimum bend radius for a wire bundle: [A wire bundle]
  how much slack in a wire bundle: [Wiring is installed]
am-ii-k-wiring-near-fluid-lines:
  how far must wiring be from fuel lines:
    ["Wherever possible, wiring", The separation between, Positively clamped wiring]
  does wiring go above or below fluid lines: ["Wherever possible, wiring"]
am-ii-k-wire-clamping:
  how far apart are wire bundle clamps: [Cushioned clamps are]
  how is wire protected through a bulkhead: [A grommet or]
  can cable ties replace wire clamps: [Ties may be]
am-ii-k-wire-splices:
  rules for splicing wires, how many splices:
    [With limited exceptions, Splices in a, Splices are kept]
  why stagger splices: [Splices in a]
am-ii-k-terminals:
  how many terminals can go on one stud: [One stud may]
am-ii-k-bonding:
  what is electrical bonding and why do we do it: [Bonding is the]
  what does a bonding strap or jumper do: [Bonding is the, Conductive objects on]
am-ii-k-connectors:
  what do I do with unused connector cavities: [Every cavity of]
am-ii-k-exterior-lights:
  what color are the position lights and which side: [A set of]
  what is an anticollision light: [An anticollision light, A rotating beacon]
  how does a strobe light work: [A strobe light]
am-ii-k-tracing-open-circuits:
  how do I find an open circuit: [A voltmeter connected, An open can, A component that]
