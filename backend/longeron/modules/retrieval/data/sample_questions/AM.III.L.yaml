am-iii-l-reciprocating-exhaust-types:
  two types of piston exhaust systems: [A short stack, A collector system]
  short stack vs collector exhaust: [A short stack, A collector system]
am-iii-l-exhaust-inspection:
  what does an exhaust leak look like: [An exhaust leak]
  how do I pressure test an exhaust system: [A part that]
  how do I clean ceramic coated stacks: [Ceramic-coated stacks are]
  why inspect the exhaust system: [An exhaust system]
  why no galvanized or zinc tools on exhaust: [Galvanized or zinc-plated]
  why no pencil marks on exhaust pipes: [Galvanized or zinc-plated]
  gray or sooty streaks near an exhaust joint: [An exhaust leak]
  can I sandblast ceramic coated stacks: [Ceramic-coated stacks are]
  how do I pressure test a muffler: [A part that]
am-iii-l-exhaust-marking-and-access:
  why not mark exhaust parts with a pencil: [Exhaust parts must, "Chalk, Prussian blue"]
am-iii-l-muffler-failures:
  why is a cracked muffler or exhaust leak dangerous: [A crack in, Manifold and stack]
  what happens when muffler baffles break loose: [A loose baffle, Internal muffler baffles]
  what happens if muffler baffles break loose: [A loose baffle, Internal muffler baffles]
  exhaust smell in the cabin with the heat on: [A crack in]
am-iii-l-turbocharged-exhaust-and-repairs:
  what makes a waste gate stick: ["Coke, or carbon"]
  can exhaust parts be welded or gaskets reused:
    ["Damaged stacks, mufflers", Welding exhaust parts, Exhaust gaskets are]
  what happens if the wastegate sticks closed: ["Coke, or carbon"]
  can I weld a cracked exhaust stack: ["Damaged stacks, mufflers", Welding exhaust parts]
  can I reuse exhaust gaskets: [Exhaust gaskets are]
  why are exhaust leaks worse on a turbocharged engine:
    ["At altitude, the", A turbocharged engine's]
am-iii-l-turbine-exhaust-section:
  what does the exhaust cone do: [The struts support, The inner cone, The passage between]
  what does the tail cone do in a jet exhaust: [The inner cone, The struts support]
am-iii-l-exhaust-nozzles:
  convergent vs convergent divergent exhaust nozzle:
    [A convergent nozzle speeds, A convergent-divergent nozzle]
  what is a choked nozzle: [A convergent nozzle is]
  what does the exhaust nozzle do: [An exhaust nozzle, A convergent nozzle speeds]
  what happens if exhaust nozzle area changes: [Changing the nozzle]
  when is a convergent divergent nozzle used: [A convergent-divergent nozzle]
am-iii-l-turbine-exhaust-inspection:
  what do hot spots on the tail cone mean: [A hot spot]
  hot spots on the exhaust cone: [A hot spot]
am-iii-l-thrust-reversers:
  two types of thrust reversers, clamshell vs cascade:
    [A mechanical-blockage reverser, An aerodynamic-blockage reverser]
  what does a thrust reverser do: [A thrust reverser]
  safety when working on reversers: ["During maintenance, a"]
  when can thrust reversers deploy: [Deployment requires the]
  what powers thrust reversers: [Reversers are generally]
  clamshell vs cascade reverser: [A mechanical-blockage reverser, An aerodynamic-blockage reverser]
  what do blocker doors and cascade vanes do: [As the cowl, An aerodynamic-blockage reverser]
  what do I do before working on a thrust reverser: ["During maintenance, a"]
  what keeps a reverser from deploying in flight: [Deployment requires the]
am-iii-l-noise-suppression:
  how do noise suppressors work:
    [Corrugated-perimeter and multi-tube, The smaller streams, The atmosphere absorbs]
  how does a hush kit or noise suppressor work:
    [Corrugated-perimeter and multi-tube, The smaller streams]
  where does most jet noise come from: [Turbine engine noise]
