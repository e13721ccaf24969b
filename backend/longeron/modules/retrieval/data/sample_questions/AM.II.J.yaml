am-ii-j-fuel-jettison:
  why dump or jettison fuel: [A fuel jettison]
am-ii-j-gravity-and-pump-feed:
  gravity feed vs pump feed fuel system: [A gravity-feed system, Low-wing and mid-wing]
  why do low wing airplanes need a fuel pump: [Low-wing and mid-wing]
  what does the fuel selector valve do: [The selector offers, A typical pump-feed]
am-ii-j-transport-fuel-systems:
  what is crossfeed for: [Crossfeed valves and]
  what is a surge tank: [Surge tanks outboard]
am-ii-j-bladder-and-integral-tanks:
  what is an integral tank or wet wing: [An integral tank]
  why are there baffles and flapper valves in fuel tanks: [Ribs act as, Baffle check valves]
  how do I store an empty bladder tank: [Bladders need to]
  what is a bladder fuel tank: [A bladder tank, A bladder can]
am-ii-j-fuel-lines:
  a fuel fitting leaks, can I tighten it more: [A leaking fitting, If correct torque]
am-ii-j-boost-and-ejector-pumps:
  what do fuel boost pumps do: [The boost pump, A centrifugal boost]
  how does an ejector pump work: [An ejector pump, The low pressure]
am-ii-j-strainers-and-filters:
  what is a gascolator: [A gascolator is, The main strainer]
  where is the main fuel strainer located: [The main strainer]
  what is a fuel tank sump for: [A tank's outlet]
  what does a fuel strainer do: [Fuel strainers are, The main strainer]
am-ii-j-quantity-indication:
  how does a capacitance fuel gauge work: [Each probe has, Large aircraft use, A bridge circuit]
  types of fuel quantity gauges: [A fuel quantity]
  what is a drip stick: [Drip sticks give]
  advantage of a capacitance fuel quantity system:
    [Large aircraft use, Several probes wired, A bridge circuit]
am-ii-j-fuel-leaks:
  how are fuel leaks classified: [Aircraft fuel leaks, A stain is, A seep is, A running leak]
  which fuel leaks ground the aircraft: [Any leak into, Repair of an]
am-ii-j-tank-repair:
  what do I do before welding a fuel tank: [A welded tank]
  precautions for entering a fuel tank: [Before anyone enters, The technician wears]
  how is a repaired fuel tank pressure tested: [The repair is]
am-ii-j-fuel-contamination:
  what causes microbial growth in jet fuel and how is it prevented:
    [Microorganisms in turbine, Microbial growth forms, The best control]
  how does water get in fuel, why fill tanks after flight:
    [Water also condenses, Entrained water makes]
  what do I do if an aircraft got the wrong fuel: [If no pump, If an engine]
  what are surfactants: [Surfactants are soaplike]
am-ii-j-fueling-and-defueling:
  why fuel and defuel outdoors instead of in a hangar: [Aircraft are fueled]
am-ii-j-caps-and-selector-valves:
  what happens if a fuel tank vent or cap is blocked: [An unvented cap]
am-ii-j-pressure-warning:
  what does the low fuel pressure warning light mean: [A fuel pressure, When the pressure]
  what is a valve in transit light: [A valve-in-transit light, Contacts in the]
