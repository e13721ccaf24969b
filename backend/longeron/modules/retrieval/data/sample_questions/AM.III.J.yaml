am-iii-j-induction-system:
  what is the alternate air door for: [An alternate air]
  what happens if the induction filter ices over: [An alternate air]
am-iii-j-carburetor-icing:
  three types of carburetor ice:
    [Carburetor icing is, "Fuel evaporation, or", Throttle ice forms, Impact ice comes]
  why does carb ice form, even on a warm day: ["Fuel evaporation, or", Evaporation ice is]
  what are the signs of carburetor ice: [Evaporation ice lowers, A little throttle]
  at what temperature can carb ice form: [Evaporation ice is, Throttle ice forms]
  can carb ice form on a warm day: [Evaporation ice is, "Fuel evaporation, or"]
  what are the signs of carb ice: [Evaporation ice lowers]
  what is throttle ice: [Throttle ice forms]
am-iii-j-carburetor-heat:
  why does rpm drop with carb heat: [Heated air is, When no ice]
  where does carb heat come from: [Carburetor heat prevents]
  why not use carb heat on takeoff: [High intake air, Heated air is]
  what does carb heat do to the mixture: [When no ice, Heated air is]
  carb heat position for starting: [Carburetor heat is]
  what does carb heat do: [Carburetor heat prevents]
  why does rpm drop with carb heat on: [Heated air is, When no ice]
  why no carb heat on takeoff: [High intake air, Heated air is]
am-iii-j-filtering-and-troubleshooting:
  what does a dirty air filter cause: [A very dirty, Dust grinds down]
  signs of an induction leak: [Improper idling points]
  why does an engine need an air filter: [An induction air, Dust grinds down]
  what does dust do to an engine: [Dust grinds down]
  what does an intake leak cause: [Improper idling points]
  what does a clogged air filter do: [A very dirty]
am-iii-j-superchargers:
  supercharger vs turbocharger: [An internally driven, An externally driven]
  what is turbo normalizing: [A normalizing system, "A ground-boosted, or"]
  what does a supercharger do: [A supercharger compresses]
am-iii-j-turbocharger-and-waste-gate:
  what does the waste gate do: [The waste gate is, Closing the waste]
  what moves the waste gate: [Engine oil pressure, A controller raises]
  what is critical altitude: [Critical altitude is]
  what drives a turbocharger: [A turbocharger is]
  how is a turbocharger lubricated: [Engine oil also]
  how does a turbocharger work: [A turbocharger is, Closing the waste]
  what happens when the wastegate closes: [Closing the waste, The waste gate is]
  what moves the wastegate: [Engine oil pressure, A controller raises]
  what drives a turbo: [A turbocharger is]
am-iii-j-turbocharger-controllers:
  what is bootstrapping: [Bootstrapping is a, Bootstrapping appears when]
  what is overboost: [Overboost is manifold]
  what does the density controller do: [In a sea, The density controller]
  what does the differential pressure controller do: [The differential pressure]
am-iii-j-aftercooler:
  what does an intercooler do: ["An aftercooler, commonly", Cooling the compressed]
  why use an intercooler: [Cooling the compressed, "An aftercooler, commonly"]
am-iii-j-air-cooling-and-cowl-flaps:
  what do cowl flaps do: [Cowl flaps vary, Opening the cowl, Cowl flaps are]
  what do cylinder fins and baffles do: [Fins enlarge the]
  what are blast tubes for: [Blast tubes built]
  cowl flaps open or closed on the ground: [Cowl flaps are]
  what happens if an engine runs too hot: [Excess heat upsets]
  what are baffles for on an air cooled engine: [Fins enlarge the]
  should cowl flaps be open or closed on the ground: [Cowl flaps are]
  what do engine baffles do: [Fins enlarge the]
  what are cylinder fins for: [Fins enlarge the]
am-iii-j-augmentors:
  what does an augmentor tube do: ["An augmentor, also", Exhaust discharged into]
am-iii-j-cowling-seals-and-fins:
  what do I do about a cracked or broken cooling fin: [A small fin, A cylinder that]
  cooling fin is cracked or broken off: [A small fin, A cylinder that]
  what do worn baffle seals cause: [An engine air]
am-iii-j-baffles-and-pressure-cooling:
  what is pressure cooling: [Pressure cooling uses]
  what do I do about a cracked or damaged baffle: [The check looks, A crack that]
  why are engine baffles important: [Air therefore flows]
  how does a pressure cowling cool the engine: [Pressure cooling uses, Air therefore flows]
am-iii-j-liquid-cooling:
  how does a liquid cooled aircraft engine work: [A liquid cooling, A water pump]
