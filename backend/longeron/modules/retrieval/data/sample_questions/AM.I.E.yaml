am-i-e-steel-alloys:
  what do the digits in an sae steel number mean: [The SAE steel, The first two, The last two]
  what is 18-8 stainless steel: [The common aircraft, Chromium is also]
  what do the numbers in 4130 steel mean: [The last two, The first two, The SAE steel]
am-i-e-wrought-aluminum:
  what is the main alloying element in 2024 aluminum: [The 2000 series, Wrought aluminum alloys]
  what is the main alloy in 7075: [The 7000 series, Wrought aluminum alloys]
  what does the first digit of an aluminum alloy mean:
    [Wrought aluminum alloys, The 1000 series, The 2000 series, The 7000 series]
  which aluminum is pure: [The 1000 series]
  what do the letters after an aluminum alloy number mean: [The temper follows]
  what is the main alloy in 2024 aluminum: [The 2000 series]
  what is 7075 alloyed with: [The 7000 series]
am-i-e-alclad-and-heat-treatment:
  what is alclad: [Alclad is aluminum, The cladding guards]
  steps to heat treat aluminum: [Hardening has four, Aluminum alloys are]
  what are the steps to heat treat aluminum: [Hardening has four]
am-i-e-steel-heat-treatment:
  why temper steel after hardening: [Tempering comes after]
  what does annealing do: [Annealing heats steel]
  what is normalizing: [Normalizing also heats, Normalizing relieves stresses]
  annealing vs normalizing: [Annealing heats steel, Normalizing also heats]
  what is case hardening: [Case hardening puts, Carburizing and nitriding]
  what is heat treatment of steel for: [Heat treatment of]
  which treatment leaves steel softest: [Annealing heats steel]
  why normalize steel after welding: [Normalizing relieves stresses, Normalizing also heats]
  how do I soften steel: [Annealing heats steel]
  what is carburizing: [Carburizing and nitriding, Case hardening puts]
  which heat treatment relieves stress after welding: [Normalizing relieves stresses]
am-i-e-structural-stresses:
  five stresses on an aircraft:
    [Aircraft structure carries, Tension resists being, Compression resists being, Torsion is the, Shear resists one, Bending combines two]
  stress vs strain: [Stress is the]
  what is shear stress: [Shear resists one]
  bending is a combination of which stresses: [Bending combines two]
  what is torsion: [Torsion is the]
  what kind of stress is on a rivet: [Shear resists one]
  tension vs compression: [Tension resists being, Compression resists being]
  which stress is twisting: [Torsion is the]
am-i-e-bolt-markings-and-grip:
  what do bolt head markings mean:
    [Bolt head markings, An asterisk marks, A single dash, "A triangle, raised"]
  how do I identify a close tolerance bolt: ["A triangle, raised"]
  how do I pick bolt grip length: [Grip length should, A bolt with]
  how many washers can I stack on a bolt: [A bolt with]
  how many threads must show past the nut: [With a plain]
  what does an x or asterisk on a bolt head mean: [An asterisk marks]
  what does a single dash on a bolt head mean: [A single dash]
  bolt is too long, how many washers can I stack: [A bolt with]
am-i-e-bolt-types:
  how do I read an an bolt part number: [In an AN, The letters DD, The next number, A final A]
  what class of thread fit are aircraft bolts: [Aircraft bolts are]
  smallest bolt allowed in primary structure: [Primary structure may]
  how do I read an an bolt part number like an4-7a: [In an AN, The letters DD, A final A]
  where are close tolerance bolts used: [Close tolerance bolts]
  can I replace an internal wrenching bolt with a regular an bolt:
    [High-strength internal wrenching]
am-i-e-self-locking-nuts:
  where can self locking nuts not be used: [Self-locking nuts must, Self-locking nuts are]
  temperature limit of a fiber or nylon lock nut: [Fiber and nylon]
  can I reuse a fiber lock nut: [A used fiber]
  can I use a nylon locknut near the exhaust: [Fiber and nylon]
  can I reuse a fiber locknut that spins on by hand: [A used fiber]
am-i-e-washers-and-bolt-installation:
  which way should a bolt head face: ["Where possible, a"]
  where are lock washers not allowed: [Lock washers are]
  what are washers for: [Aircraft washers give]
  what is the grip of a bolt: [Grip length is]
  why use an aluminum washer under a steel bolt: [When a steel]
  where can I not use a lock washer: [Lock washers are]
  what washer goes under a steel bolt on aluminum: [When a steel]
am-i-e-torque-procedures:
  do I torque with dry or lubricated threads: [Threads are clean]
  what is friction drag torque: [Friction drag torque]
  cotter pin hole does not line up with the castle nut: [A castle nut]
  I dropped my torque wrench: [A torque wrench]
  what happens if a bolt is over or under torqued: [Undertorque lets nuts]
  do I torque the nut or the bolt head: [The nut is]
  do I oil the threads before torquing: [Threads are clean]
  cotter pin hole does not line up after torquing the castle nut: [A castle nut]
  I dropped my torque wrench, can I still use it: [A torque wrench]
  do I add run on torque to the spec: [Friction drag torque]
  manual gives no torque value, what do I use: [Torque values go]
  what happens if a bolt is overtorqued or undertorqued: [Undertorque lets nuts]
am-i-e-torque-wrenches:
  how do I calculate torque with an extension or adapter:
    [An extension on, With an in-line, The required reading]
  convert inch pounds to foot pounds: [Inch-pounds divided by]
  types of torque wrenches: [Flexible beam and, A ratchet type]
  convert foot pounds to inch pounds: [Inch-pounds divided by]
  does a crowfoot or extension change my torque setting: [An extension on, The required reading]
am-i-e-preload:
  what is bolt preload: ["Preload, also called"]
  how are torque and preload related: ["Preload, also called"]
am-i-e-solid-rivets:
  what is a field rivet: [The 2117-T rivet]
  what rivet is used in magnesium: [The 5056 rivet]
  how do I read a rivet part number: [In a rivet, The number after]
  what can a universal head rivet replace: [A universal head]
  what is a 5056 b rivet for: [The 5056 rivet]
  what does ms20470ad4-6 mean: [In a rivet, The number after, The 2117-T rivet]
  which rivet goes in magnesium: [The 5056 rivet]
am-i-e-control-cables:
  7x7 vs 7x19 cable: ["A 7 × 7", "A 7 × 19"]
  which cable is extra flexible for primary controls: ["A 7 × 19"]
  what do the numbers in 7x19 cable mean: [A cable's designation, A 7 × 19]
am-i-e-dzus-fasteners:
  parts of a dzus fastener: [A Dzus fastener, A Dzus assembly]
  how is a dzus stud measured: [Markings on the, Dzus body diameter, Dzus stud length]
  how far do you turn a dzus to lock it: [A clockwise quarter]
am-i-e-safety-wire:
  which direction should safety wire pull: [Safety wire is]
  when can I use single wire instead of double twist:
    [The single-wire method, The double-twist method]
  what size safety wire do I use: [Double-twist work generally, Double-twisted 0.020-inch wire]
  where is copper breakaway safety wire used: ["Emergency handles, guards"]
  why do we safety wire: [Safety wire keeps]
  can I overtorque or loosen a bolt to line up safety wire holes: [Fasteners are torqued]
  can I back off a bolt to line up the safety wire holes: [Fasteners are torqued]
  where is breakaway copper safety wire used: ["Emergency handles, guards"]
  when is single wire safetying allowed: [The single-wire method]
am-i-e-cotter-pins:
  how do I install and bend a cotter pin:
    [The prong that is bent over, The prong that is bent down, Either prong is]
  can I reuse safety wire: [Safety wire is]
  how do I bend the legs of a cotter pin: [The prong that is bent over, The prong that is bent down]
am-i-e-dial-indicator:
  how do I check a shaft or crankshaft for runout:
    [To check runout, Runout is the needle's, A dial indicator is]
  what is a dial indicator used for:
    [A dial indicator is, Runout is the amount, A dial indicator also]
  how is a micrometer calibrated: [Micrometers are calibrated]
  how do I check if a shaft is bent: [To check runout, Runout is the needle's]
  how do I check a brake disc for warp: [A dial indicator also]
am-i-e-soldering:
  what flux is used for electrical soldering: [Electrical connections take]
  what is soft solder made of: [Soft solder is, The usual general-purpose]
  what does flux do: [Flux cleans the, Most fluxes are]
  can I use acid core solder on wiring: [Electrical connections take]
  why tin the soldering iron tip: [For good heat]
am-i-e-weld-inspection:
  what does a good weld look like: [A good weld]
  how much penetration does a butt or fillet weld need: [A butt weld, A fillet weld]
  signs of a weld with too much or too little heat: ["Long, pointed ripples", Too little heat]
  how do I tell a good weld from a bad one: [A good weld]
  what does a cold weld look like: [Too little heat]
  what does a weld with too much heat look like: ["Long, pointed ripples"]
  how much penetration does a fillet weld need: [A fillet weld, A butt weld]
am-i-e-weld-repair-practices:
  can I weld over an old weld or a brazed joint: [Before a joint, Welding on top, A joint that]
  can I weld over an old weld: [Before a joint, Welding on top]
  can I grind a weld down to look better: [Welds are not]
  can I weld a joint that was brazed: [A joint that]
am-i-e-engine-mount-repairs:
  how is an engine mount tube repaired: [The preferred repair, Alignment is preserved]
am-i-e-suspected-unapproved-parts:
  how do I report a bogus unapproved part: [An unresolved SUP, A questionable part]
  how do I spot an unapproved part: [Warning signs include, Each part should]
  how do I spot a bogus part: [Warning signs include]
  how do I report a fake part: [An unresolved SUP]
