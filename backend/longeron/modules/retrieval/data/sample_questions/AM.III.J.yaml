am-iii-j-induction-system:
  what is the alternate air door for: [An alternate air]
am-iii-j-carburetor-icing:
  three types of carburetor ice:
    [Carburetor icing is, "Fuel evaporation, or", Throttle ice forms, Impact ice comes]
  why does carb ice form, even on a warm day: ["Fuel evaporation, or", Evaporation ice is]
  what are the signs of carburetor ice: [Evaporation ice lowers, A little throttle]
  at what temperature can carb ice form: [Evaporation ice is, Throttle ice forms]
am-iii-j-carburetor-heat:
  why does rpm drop with carb heat: [Heated air is, When no ice]
  where does carb heat come from: [Carburetor heat prevents]
  why not use carb heat on takeoff: [High intake air, Heated air is]
  what does carb heat do to the mixture: [When no ice, Heated air is]
  carb heat position for starting: [Carburetor heat is]
  what does carb heat do: [Carburetor heat prevents]
am-iii-j-filtering-and-troubleshooting:
  what does a dirty air filter cause: [A very dirty, Dust grinds down]
  signs of an induction leak: [Improper idling points]
  why does an engine need an air filter: [An induction air, Dust grinds down]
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
am-iii-j-turbocharger-controllers:
  what is bootstrapping: [Bootstrapping is a, Bootstrapping appears when]
  what is overboost: [Overboost is manifold]
  what does the density controller do: [In a sea, The density controller]
  what does the differential pressure controller do: [The differential pressure]
am-iii-j-aftercooler:
  what does an intercooler do: ["An aftercooler, commonly", Cooling the compressed]
am-iii-j-air-cooling-and-cowl-flaps:
  what do cowl flaps do: [Cowl flaps vary, Opening the cowl, Cowl flaps are]
  what do cylinder fins and baffles do: [Fins enlarge the]
  what are blast tubes for: [Blast tubes built]
  cowl flaps open or closed on the ground: [Cowl flaps are]
  what happens if an engine runs too hot: [Excess heat upsets]
  what are baffles for on an air cooled engine: [Fins enlarge the]
am-iii-j-augmentors:
  what does an augmentor tube do: ["An augmentor, also", Exhaust discharged into]
am-iii-j-cowling-seals-and-fins:
  what do I do about a cracked or broken cooling fin: [A small fin, A cylinder that]
am-iii-j-baffles-and-pressure-cooling:
  what is pressure cooling: [Pressure cooling uses]
  what do I do about a cracked or damaged baffle: [The check looks, A crack that]
  why are engine baffles important: [Air therefore flows]
