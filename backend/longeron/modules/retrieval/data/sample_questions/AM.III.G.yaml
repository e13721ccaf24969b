am-iii-g-oil-functions-and-viscosity:
  functions of engine oil: [Engine oil reduces]
  what is viscosity: [Viscosity is an]
  what does the w in an oil grade mean: [A W after, A W before]
  why do piston engines use thick oil: [Aircraft piston engines]
  what is flash point: [Flash point is]
  what does engine oil do besides lubricate: [Engine oil reduces]
  why is aircraft oil so thick: [Aircraft piston engines]
am-iii-g-piston-engine-oil-types:
  what oil is used for break in and why: [Straight mineral oils, Additives in some, Mineral oil is]
  what is ashless dispersant oil: [Ashless dispersant (AD), The dispersant keeps]
  advantage of multigrade oil: [Multigrade oil lubricates]
  why use multiviscosity oil: [Multigrade oil lubricates]
  what oil do I use to break in new cylinders: [Straight mineral oils, Mineral oil is]
  what is ad oil: [Ashless dispersant (AD), The dispersant keeps]
am-iii-g-dry-sump-system:
  what is a dry sump system: [A dry-sump lubrication, A pressure pump]
  how much expansion space does an oil tank need and why: [A reciprocating engine's]
  what is the hopper in an oil tank: ["A hopper, or"]
  what does the scavenge pump do: [A pressure pump]
  how much expansion space does an oil tank need: [A reciprocating engine's]
am-iii-g-pump-filters-and-regulation:
  what happens if the oil filter clogs: [If the filter]
  how do I adjust oil pressure: [The pressure regulating, On most engines, Pressure is adjusted]
  what does the oil pressure relief valve do: [The pressure regulating]
  what type of oil pump does a piston engine use: [The oil pressure]
  what is a full flow oil filter: [A full-flow filter]
  what happens if the oil filter plugs up: [If the filter]
am-iii-g-cooler-and-temperature:
  what does the oil cooler thermostatic bypass valve or vernatherm do:
    [A thermostatic flow, When the oil, As the oil]
  where is oil temperature measured: [The oil temperature, In a dry-sump]
  what does the oil cooler do: [An oil cooler]
  what does the oil cooler flow control valve do: [A thermostatic flow, When the oil, As the oil]
  what does the vernatherm or oil cooler bypass valve do:
    [A thermostatic flow, When the oil, As the oil]
  what protects an oil cooler from congealed oil: [Congealed oil can]
am-iii-g-wet-sump-system:
  what is a wet sump system: [A wet-sump lubrication, The oil then]
am-iii-g-oil-change-and-filter-inspection:
  how often is oil changed and why: [A typical interval, An oil change]
  why cut open the oil filter: [The filter or, A spin-on filter, A magnet finds]
  how often do I change the oil in a piston engine: [A typical interval]
am-iii-g-troubleshooting:
  what causes low or high oil pressure: [Abnormal oil pressure, Erratic pressure that]
  what causes high oil temperature: [Abnormal oil temperature]
  what causes high oil consumption: [Excessive oil consumption]
  what causes oil foaming: [Oil foaming is]
  what causes low oil pressure: [Abnormal oil pressure]
  why is the oil temp running high: [Abnormal oil temperature]
  why is the engine using so much oil: [Excessive oil consumption]
am-iii-g-turbine-oils:
  what oil do turbine engines use and why synthetic:
    [Turbine engine oil, Turbine oil needs, Synthetic oil forms]
  can I mix turbine oil brands: [Oils that meet]
  type 1 vs type 2 turbine oil: [Type I turbine, Type II oil]
  why do jets use synthetic oil: [Synthetic oil forms, Turbine engine oil, Turbine oil needs]
  can I mix brands of turbine oil: [Oils that meet]
am-iii-g-oil-analysis:
  what is spectrometric oil analysis: [A Spectrometric Oil, A rise beyond]
  where does iron, aluminum or copper in the oil come from:
    [Iron comes from, Chromium comes mainly, Aluminum comes from, Copper comes from]
  oil sample came back high in iron: [Iron comes from]
  aluminum or copper in the oil analysis: [Aluminum comes from, Copper comes from]
am-iii-g-turbine-tank-and-pumps:
  why is the scavenge pump bigger than the pressure pump: [The scavenge elements]
  what does the deaerator do: [A deaerator in]
  why is a turbine oil tank pressurized: [Most tanks are]
am-iii-g-turbine-filters-and-jets:
  what is a last chance filter: [Last-chance filters are]
  what happens if a turbine oil filter clogs: [If the element, Many engines have]
  what does the pop out button on a turbine oil filter mean: [Many engines have]
am-iii-g-breathers-and-fuel-oil-coolers:
  what does a fuel oil heat exchanger do: [A fuel-oil cooler, All fuel bound]
  what does the breather do: [The breather system]
am-iii-g-chip-detectors:
  what does a chip detector do: [A magnetic chip, Chip detectors are]
  metal found on a chip detector: [Metal on a]
  found fuzz or chips on the mag plug: [Metal on a, A magnetic chip]
