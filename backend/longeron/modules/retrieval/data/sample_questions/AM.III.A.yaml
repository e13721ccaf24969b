am-iii-a-engine-types:
  types of reciprocating engines: [Reciprocating aircraft engines]
  advantages of an opposed engine: [The opposed engine]
  why are horizontally opposed engines so common: [The opposed engine, "An opposed, or"]
am-iii-a-crankshafts:
  what do crankshaft dynamic dampers or counterweights do: [A dynamic damper, The damper swings]
  parts of a crankshaft: [Every crankshaft has]
  what does the crankshaft do: [The crankshaft changes]
  what do the counterweights or dynamic dampers on a crankshaft do:
    [A dynamic damper, The damper swings]
  why are crankpins hollow: [Crankpins are nitrided]
  what is a crankshaft made of: [Crankshafts are high-strength]
am-iii-a-master-and-articulated-rods:
  what connecting rods does a radial use:
    [The master-and-articulated rod, One piston in, Every other piston]
am-iii-a-pistons:
  why are pistons cam ground: [A cam-ground piston, The heavier metal, Cam grinding keeps]
  what is a full floating piston pin: [A full-floating pin, The piston pin]
  what are pistons made of: [An aircraft engine]
  why is a piston oval or cam ground: [A cam-ground piston, The heavier metal, Cam grinding keeps]
am-iii-a-piston-rings:
  types of piston rings and what they do:
    [Piston rings seal, Compression rings occupy, Oil control rings, An oil scraper]
  can chrome rings go in a chrome cylinder: [Chrome rings are]
  what are piston rings made of: [Most rings are, Some engines use]
  what does the oil control ring do: [Oil control rings]
  what do compression rings do: [Piston rings seal, Compression rings occupy]
  can I use chrome rings in a chrome cylinder: [Chrome rings are]
  what are the types of piston rings: [Compression rings occupy, Oil control rings, An oil scraper]
  what do piston rings do: [Piston rings seal]
am-iii-a-cylinders:
  what is a choked cylinder bore: [A choked barrel]
  what are cylinder heads and barrels made of: [An air-cooled cylinder, The barrel is]
  what is nitriding on a cylinder: [The barrel is]
  why are there more fins on the exhaust side: [The area around]
  why is a cylinder bore choked or tapered: [A choked barrel]
  why more fins on the exhaust side: [The area around]
  why hone a cylinder: [Honing leaves a]
am-iii-a-numbering-and-firing-order:
  how are cylinders numbered: [Opposed engines have, On a single-row]
  firing order of a radial engine: [A single-row radial, That firing order]
  which cylinder is number 1 on a radial: [On a single-row]
  firing order of a nine cylinder radial: [That firing order, A single-row radial]
am-iii-a-valves:
  why are exhaust valves filled with sodium: [The liquid sodium, Some stems are, Sodium can lower]
  valve face angle: [Valve faces are]
  why is there sodium in exhaust valves: [The liquid sodium, Some stems are]
  can I cut open an old exhaust valve: [A sodium-filled valve]
am-iii-a-valve-lifters-and-springs:
  why two or more valve springs: [The springs vibrate, Two or three]
  valve clearance with hydraulic lifters: ["A hydraulic, or", "At overhaul, hydraulic"]
  what do hydraulic lifters do: ["A hydraulic, or"]
  why two springs on each valve: [The springs vibrate, Two or three]
  what is the valve clearance with hydraulic lifters: ["A hydraulic, or"]
am-iii-a-bearings:
  types of bearings in a piston engine: [The three common, Plain bearings work]
  which bearing takes thrust loads: [A deep-groove ball, A tapered roller]
  where are plain bearings used: [Plain bearings work]
am-iii-a-four-stroke-cycle:
  four strokes and five events of the otto cycle: [The five events, The four strokes]
  what is valve overlap and why is it used: [Valve overlap is, Overlap improves scavenging]
  when does the spark fire: [The spark fires]
  how many crankshaft turns per cycle or power stroke: [The four strokes]
  what are valve lead and lag: [The intake valve opens]
  why does ignition occur before top dead center: [The spark fires]
  why have valve overlap: [Overlap improves scavenging, Valve overlap is]
  how many crank turns for one four stroke cycle: [The four strokes]
  why does the spark fire before top dead center: [The spark fires]
  when are both valves open: [Valve overlap is]
am-iii-a-diesel-cycle:
  how does a diesel engine ignite fuel: [The diesel cycle, A diesel engine]
am-iii-a-displacement-and-horsepower:
  what is the plank formula: [Indicated horsepower equals, "In PLANK, P"]
  what is piston displacement: [Piston displacement is, Total displacement equals]
  what is compression ratio: [Compression ratio is]
am-iii-a-efficiencies:
  indicated vs brake vs friction horsepower: [Indicated horsepower is, Friction horsepower is]
  what is volumetric efficiency and what lowers it:
    [Volumetric efficiency compares, Volumetric efficiency is]
  what is thermal efficiency: [Thermal efficiency is, About 25 to]
  brake vs indicated vs friction horsepower: [Indicated horsepower is, Friction horsepower is]
  what lowers volumetric efficiency: [Volumetric efficiency is]
am-iii-a-storage-and-preservation:
  how do I preserve an engine for storage:
    [For temporary or, Each cylinder is, The crankshaft must, Dehydrator plugs of]
  what does the color of a dehydrator plug mean: [The gel is, Dehydrator plugs of]
  how do I pickle an engine for long term storage:
    [For temporary or, Each cylinder is, Dehydrator plugs of]
  why not turn the prop after preserving an engine: [The crankshaft must]
am-iii-a-hydraulic-lock-and-warm-up:
  what is hydraulic lock: [Hydraulic lock occurs, Forcing the engine, To clear a]
  what is hydraulic lock in a radial: [Hydraulic lock occurs, Forcing the engine]
am-iii-a-abnormal-combustion:
  what is detonation and what causes it: [Detonation is the, Lean mixtures at]
  what is preignition and what causes it: [Preignition is burning, Preignition shows as]
  detonation vs preignition: [Detonation is the, Preignition is burning]
  what causes backfiring: [Backfiring is an]
  what causes afterfiring: [Afterfiring is an]
  what damage does detonation do: [Severe detonation leaves]
  what causes detonation or knock: [Lean mixtures at, Detonation is the]
  engine pops or shoots flame out the exhaust: [Afterfiring is an]
  backfire vs afterfire: [Backfiring is an, Afterfiring is an]
  engine spits back through the carb: [Backfiring is an]
am-iii-a-differential-compression-test:
  air leaking from the exhaust, intake or breather on a compression test:
    [Air heard at the exhaust, Air heard at the air, Air heard at the crankcase]
  how do I do a differential compression test:
    [A differential compression, The test is, The piston is]
  air hissing out the exhaust during a compression check:
    [Air heard at the exhaust, Air heard at the air, Air heard at the crankcase]
  air coming out the breather or oil filler on a compression test: [Air heard at the crankcase]
  hear air at the carb during a compression test: [Air heard at the air]
am-iii-a-cylinder-installation:
  why stagger ring gaps when installing a cylinder: ["The piston, rings"]
  do I stagger the ring gaps: ["The piston, rings"]
  how do I put a cylinder back on: ["The piston, rings", With the rings, Two hold-down nuts]
am-iii-a-specific-fuel-consumption:
  what is specific fuel consumption: [Specific fuel consumption, For a reciprocating]
