am-iii-k-internal-cooling:
  how is a turbine engine cooled:
    [Turbine engine cooling, The engine therefore, Secondary air forms]
am-iii-k-insulation-blankets:
  what are insulation blankets for: [An insulation blanket, The blanket lowers, The blanket also]
am-iii-k-turbine-blade-cooling:
  how are turbine blades and vanes cooled: [Blades and inlet, Air cooling and]
am-iii-k-bearing-seals:
  types of turbine oil seals: [Three kinds are, A labyrinth seal, A carbon seal]
am-iii-k-inlet-ducts:
  why is a subsonic inlet duct divergent: [A subsonic inlet]
  what does the inlet duct do: [A turbine engine]
am-iii-k-screens-and-bellmouths:
  what is a bellmouth inlet: [A bellmouth inlet]
am-iii-k-bleed-air-and-inlet-anti-ice:
  what is bleed air used for and where does it come from: [Bleed air is, Bleed air serves]
  how is a turbine inlet anti iced: [Engine anti-icing ducts, Anti-icing keeps chunks]
  what is a vortex dissipater: [A vortex dissipater]
