am-iii-c-compression-test-results:
  minimum passing compression reading: [A loss of]
  what pressure is used for a compression test: [The tester feeds]
  what does 60/80 on a compression test mean: [A loss of]
  is 58 over 80 a bad compression: [A loss of]
  how much air pressure for a differential compression test: [The tester feeds]
am-iii-c-compression-test-procedure:
  where must the piston be for a compression test: [One spark plug, The air valve]
  what do I do about a low compression cylinder: [A low cylinder, If a valve]
  why do a compression check on a warm engine: [The differential compression]
  where should the piston be for a compression test: [One spark plug]
  should the engine be warm for a compression check: [The differential compression]
  what is staking a valve: [If a valve]
am-iii-c-sudden-stoppage:
  what is required after a prop strike or sudden stoppage:
    [Any engine that, If the manufacturer, Crankshaft runout is, Sudden stoppage is]
  the prop hit the ground, is a teardown needed: [Any engine that, If the manufacturer]
  what does the engine need after a prop strike:
    [Any engine that, If the manufacturer, Crankshaft runout is]
am-iii-c-metal-in-the-oil:
  I found metal in the oil screen or filter:
    [Metal particles on, A magnet shows, Any ferrous metal, When only fine]
  found metal flakes in the oil filter or screen:
    [Metal particles on, A magnet shows, Any ferrous metal]
am-iii-c-oil-analysis-and-trend-monitoring:
  what is trend monitoring: [Turbine engine condition, A shift in]
am-iii-c-reciprocating-engine-mounts:
  what are dynafocal or shock mounts for: [Shock mounts are, Dynafocal mounts are]
  what are engine mounts made of: [A reciprocating engine]
  what is a dynafocal mount: [Dynafocal mounts are]
  what do the rubber engine mounts do: [Shock mounts are]
am-iii-c-hot-section-inspection:
  what can I mark hot section parts with, is pencil ok:
    [Parts in the, Carbon and metallic, A wax pencil]
  what do I look for in a hot section inspection:
    [A hot section, "Inside, the combustion", Cracking is among]
am-iii-c-life-limited-parts:
  which turbine parts are life limited: [Typical turbine engine, The life limit]
  how is the life of turbine discs tracked: [The life limit, The list of]
am-iii-c-cylinder-hold-down-nuts:
  what happens if a cylinder base nut is loose: [One loose or]
am-iii-c-turbine-engine-mounts:
  how do turbine mounts allow for thermal growth: [The aft mount]
