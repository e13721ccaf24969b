am-ii-o-water-and-waste-systems:
  types of lavatory waste systems: [A lavatory waste, A closed system, An open system]
  why is a leaking lavatory drain or blue ice dangerous: [Seepage from charge, That ice can]
  where does sink gray water go: [Used water from]
  what is the potable water system: [The potable water]
  why is blue ice dangerous: [Seepage from charge, That ice can]
  where does sink water go on an airliner: [Used water from]
  how is a lavatory waste tank serviced: [Both kinds must]
am-ii-o-freeze-protection:
  how are potable water lines and drain masts kept from freezing:
    ["Heater blankets, inline", The heated items, Water and waste]
  what is gray water: [Waste water tanks]
  how is the lavatory waste system kept from freezing:
    ["Heater blankets, inline", The heated items]
  what keeps water lines and drain masts from freezing:
    ["Heater blankets, inline", The heated items]
am-ii-o-lavatory-and-galley-corrosion:
  why do lavatory and galley areas corrode:
    [Spilled food and, Even a spill, Prevention consists of]
am-ii-o-waste-corrosion:
  why is a toilet leak so corrosive: [Lavatory waste is]
