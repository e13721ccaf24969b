am-iii-f-dc-generator-types:
  types of dc generators: [Direct current (DC)]
  where is the generator rating found: [The nameplate gives]
  why is a generator rated at 28 volts for a 24 volt battery: [A generator is]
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
am-iii-f-paralleling:
  why parallel generators: [Paralleling is the, Direct current sources]
am-iii-f-wire-size-selection:
  what do I need to know to pick a wire size: [Wire size selection, To use a, The mechanic must]
am-iii-f-engine-wire-routing:
  how is engine wiring protected from heat: [Wires are kept, Wires that must]
