am-iii-f-dc-generator-types:
  types of dc generators: [Direct current (DC)]
  where is the generator rating found: [The nameplate gives]
  why is a generator rated at 28 volts for a 24 volt battery: [A generator is]
  what is a compound wound generator: [A compound generator]
  what is a shunt wound generator: [A shunt generator]
  where do I find a generator's rating: [The nameplate gives]
  why is the generator 28 volts with a 24 volt battery: [A generator is]
am-iii-f-generator-maintenance:
  what does oil inside a generator mean: [Oil inside a]
  why not use emery cloth on brushes: [Emery cloth must]
am-iii-f-alternators:
  alternator vs generator: [An alternator is, The alternator's field, A rectifier of]
am-iii-f-starter-generators:
  how does a starter generator work:
    [A starter-generator is, A starter-generator stays, The unit is]
  what does the undercurrent relay do: [An undercurrent relay, Starter current falls]
  advantage of a starter generator: [Combining the two]
  what cuts the starter generator out after start: [An undercurrent relay, Starter current falls]
  which winding does a starter generator use for starting: [The unit is]
am-iii-f-paralleling:
  why parallel generators: [Paralleling is the, Direct current sources]
  why are generators paralleled on a twin: [Paralleling is the, Direct current sources]
am-iii-f-wire-size-selection:
  what do I need to know to pick a wire size: [Wire size selection, To use a, The mechanic must]
  what do I need to know to pick a wire gauge: [To use a, The mechanic must, Wire size selection]
am-iii-f-engine-wire-routing:
  how is engine wiring protected from heat: [Wires are kept, Wires that must]
  how far must wiring be from control cables: [Wiring stays 3]
  how do I run wire near the exhaust: [Wires that must, Wires are kept]
