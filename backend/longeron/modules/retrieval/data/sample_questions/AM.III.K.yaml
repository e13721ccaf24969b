am-iii-k-internal-cooling:
  how is a turbine engine cooled:
    [Turbine engine cooling, The engine therefore, Secondary air forms]
  how is the combustion liner kept from melting: [Secondary air forms, The engine therefore]
am-iii-k-insulation-blankets:
  what are insulation blankets for: [An insulation blanket, The blanket lowers, The blanket also]
  why wrap a jet tailpipe in insulation blankets: [The blanket lowers, The blanket also]
  what are insulation blankets made of: [Fiberglass is the, Aluminum foil is]
am-iii-k-turbine-blade-cooling:
  how are turbine blades and vanes cooled: [Blades and inlet, Air cooling and]
  what are the little holes in turbine blades for: [Blades and inlet]
am-iii-k-bearing-seals:
  types of turbine oil seals: [Three kinds are, A labyrinth seal, A carbon seal]
  how does a carbon seal work: [A carbon seal]
  what keeps oil in the turbine bearing compartments: [Bearing seals in, Three kinds are]
am-iii-k-inlet-ducts:
  why is a subsonic inlet duct divergent: [A subsonic inlet]
  what does the inlet duct do: [A turbine engine]
  what is ram recovery: [Ram recovery is]
  is a subsonic inlet convergent or divergent: [A subsonic inlet]
am-iii-k-screens-and-bellmouths:
  what is a bellmouth inlet: [A bellmouth inlet]
am-iii-k-bleed-air-and-inlet-anti-ice:
  what is bleed air used for and where does it come from: [Bleed air is, Bleed air serves]
  how is a turbine inlet anti iced: [Engine anti-icing ducts, Anti-icing keeps chunks]
  what is a vortex dissipater: [A vortex dissipater]
  how is a jet engine inlet anti iced: [Engine anti-icing ducts, Anti-icing keeps chunks]
  where is bleed air taken from: [Bleed air is, The stage at]
am-iii-k-bearing-and-turbine-cooling-air:
  what is secondary airflow used for inside a turbine engine: [Internal cooling air, The air cools]
am-iii-k-bleed-air-ducts:
  how do I find a bleed air leak: [A bleed air, Soap and water]
am-iii-k-nacelle-zone-cooling:
  why is a turbine nacelle ventilated in zones: [Each zone receives, Nacelle zone cooling]
