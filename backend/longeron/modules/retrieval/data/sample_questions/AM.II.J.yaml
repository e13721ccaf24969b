am-ii-j-fuel-jettison:
  why dump or jettison fuel: [A fuel jettison]
  why would an airplane need to dump fuel: [A fuel jettison]
am-ii-j-gravity-and-pump-feed:
  gravity feed vs pump feed fuel system: [A gravity-feed system, Low-wing and mid-wing]
  why do low wing airplanes need a fuel pump: [Low-wing and mid-wing]
  what does the fuel selector valve do: [The selector offers, A typical pump-feed]
  why does a low wing plane need a fuel pump: [Low-wing and mid-wing, An engine-driven pump]
am-ii-j-transport-fuel-systems:
  what is crossfeed for: [Crossfeed valves and]
  what is a surge tank: [Surge tanks outboard]
  what does a fuel transfer system do: [A transfer system]
am-ii-j-bladder-and-integral-tanks:
  what is an integral tank or wet wing: [An integral tank]
  why are there baffles and flapper valves in fuel tanks: [Ribs act as, Baffle check valves]
  how do I store an empty bladder tank: [Bladders need to]
  what is a bladder fuel tank: [A bladder tank, A bladder can]
  how do I store an empty fuel bladder: [Bladders need to]
  what is a wet wing: [An integral tank]
  what do flapper valves and baffles in a fuel tank do: [Baffle check valves, Ribs act as]
am-ii-j-fuel-lines:
  a fuel fitting leaks, can I tighten it more: [A leaking fitting, If correct torque]
  why are fuel lines bonded: [Metal lines and]
  fuel fitting is dripping, can I crank it tighter: [A leaking fitting, If correct torque]
  what is fire sleeve for: [A fire sleeve]
am-ii-j-boost-and-ejector-pumps:
  what do fuel boost pumps do: [The boost pump, A centrifugal boost]
  how does an ejector pump work: [An ejector pump, The low pressure]
  what is a boost pump for: [The boost pump]
  how does a jet pump or ejector pump work: [An ejector pump, The low pressure]
am-ii-j-strainers-and-filters:
  what is a gascolator: [A gascolator is, The main strainer]
  where is the main fuel strainer located: [The main strainer]
  what is a fuel tank sump for: [A tank's outlet]
  what does a fuel strainer do: [Fuel strainers are, The main strainer]
  what happens when a fuel filter clogs: [Because such a, A high differential]
am-ii-j-quantity-indication:
  how does a capacitance fuel gauge work: [Each probe has, Large aircraft use, A bridge circuit]
  types of fuel quantity gauges: [A fuel quantity]
  what is a drip stick: [Drip sticks give]
  advantage of a capacitance fuel quantity system:
    [Large aircraft use, Several probes wired, A bridge circuit]
  how does a float type fuel gauge work: [In the common]
  how do I check fuel quantity with the gauges inoperative: [Drip sticks give]
  how is fuel quantity measured on large jets: [Large aircraft use, Each probe has]
am-ii-j-fuel-leaks:
  how are fuel leaks classified: [Aircraft fuel leaks, A stain is, A seep is, A running leak]
  which fuel leaks ground the aircraft: [Any leak into, Repair of an]
  stain vs seep fuel leak: [A stain is, A seep is, Aircraft fuel leaks]
  which fuel leaks ground the airplane: [Any leak into, Repair of an]
am-ii-j-tank-repair:
  what do I do before welding a fuel tank: [A welded tank]
  precautions for entering a fuel tank: [Before anyone enters, The technician wears]
  how is a repaired fuel tank pressure tested: [The repair is]
  what precautions before going inside a fuel tank: [Before anyone enters, The technician wears]
  how much pressure to leak test a fuel tank: [The repair is]
am-ii-j-fuel-contamination:
  what causes microbial growth in jet fuel and how is it prevented:
    [Microorganisms in turbine, Microbial growth forms, The best control]
  how does water get in fuel, why fill tanks after flight:
    [Water also condenses, Entrained water makes]
  what do I do if an aircraft got the wrong fuel: [If no pump, If an engine]
  what are surfactants: [Surfactants are soaplike]
  black slime or algae in a jet fuel tank:
    [Microorganisms in turbine, Microbial growth forms, The best control]
  why top off the tanks after flight: [Water also condenses]
  fuel sample looks cloudy: [Entrained water makes]
  wrong fuel got put in, what do I do: [If no pump, If an engine]
am-ii-j-fueling-and-defueling:
  why fuel and defuel outdoors instead of in a hangar: [Aircraft are fueled]
  can I fuel or defuel inside a hangar: [Aircraft are fueled]
  what precautions for defueling: [Defueling takes the]
  how does single point pressure refueling work: [For pressure fueling, Aircraft are fueled]
am-ii-j-caps-and-selector-valves:
  what happens if a fuel tank vent or cap is blocked: [An unvented cap]
  what happens if the fuel vent is blocked or the cap is unvented: [An unvented cap]
  why does a fuel selector need detents: [A selector handle, Worn detents or]
am-ii-j-pressure-warning:
  what does the low fuel pressure warning light mean: [A fuel pressure, When the pressure]
  what is a valve in transit light: [A valve-in-transit light, Contacts in the]
  what turns on the low fuel pressure light: [When the pressure, In a simple]
am-ii-j-fuel-identification:
  jet a vs jet a-1 vs jet b: ["Jet A, the", Jet B is, Jet A and]
