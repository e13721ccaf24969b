am-ii-l-icing-types-and-effects:
  rime vs clear ice: [Rime ice comes, Clear ice comes]
  what does ice do to an airplane: [Ice increases drag, Ice can also]
  when does ice form on an aircraft: [Structural icing occurs]
  what does ice do to a wing: [Ice increases drag]
  what conditions does it take for ice to form: [Structural icing occurs]
  which kind of ice is hardest to remove: [Clear ice comes]
am-ii-l-ice-detection:
  how is ice detected: [An ice detector, Ice can be]
  where does hot air for anti icing come from: [The hot air]
  methods of anti icing: [The common anti-icing]
  what happens when the ice detector senses ice: [An ice detector, On some aircraft]
am-ii-l-thermal-wing-anti-ice:
  how does bleed air wing anti ice work: [A thermal wing, Piccolo tubes then, The air passes]
  what is a piccolo tube: [Piccolo tubes then, A thermal wing]
  where does the hot air for wing anti ice come from: [A thermal wing]
am-ii-l-electric-anti-ice:
  how do I check that pitot heat works: [Pitot heat can, A heated pitot]
  how is a pitot tube kept from icing: [Thermal electric anti-icing, Typical uses are]
  which parts use electric anti ice: [Typical uses are]
  how do I check pitot heat without burning my hand: [Pitot heat can, A heated pitot]
am-ii-l-chemical-anti-ice:
  what is a tks weeping wing: [The wing and, A pump sends, The fluid mixes]
  how does a tks weeping wing work: [The wing and, A pump sends, The fluid mixes]
am-ii-l-deice-boot-operation:
  how do deice boots work: [A pneumatic deicing, Most boots inflate, "Between cycles, continuous"]
  what holds deice boots flat: ["Between cycles, continuous"]
  where does the air to inflate the boots come from:
    [A reciprocating-engine aircraft, A turbine aircraft]
  what holds the boots flat when not in use: ["Between cycles, continuous"]
am-ii-l-air-pumps:
  why does a wet pump deice system need an oil separator: [Some oil leaves]
  why does a wet pump need an oil separator for the boots: [Some oil leaves]
am-ii-l-boot-construction-and-check:
  how are deice boots attached: [Modern boots are]
  why do boots have a conductive coating: [The outer ply, Without that ply]
am-ii-l-boot-maintenance-and-propeller-deice:
  how do I clean deice boots: [Boots are washed, Grease and oil]
  how do I repair a deice boot: [Damage is repaired]
  how do I fix a hole in a deice boot: [Damage is repaired]
  how does power get to electric prop deice boots: [Current reaches the]
am-ii-l-ground-deicing:
  how do I remove frost, snow or ice from a parked aircraft:
    ["Deep, wet snow", "Light, dry snow", Heavier ice is]
  how do I get snow and ice off a parked airplane:
    ["Deep, wet snow", "Light, dry snow", Heavier ice is]
  turbine compressor is frozen and will not turn: [A turbine compressor]
am-ii-l-rain-control:
  ways to remove rain from a windshield: [Aircraft rain control]
  can rain repellent or wipers be used on a dry windshield:
    [On a dry, Chemical repellent makes, During a wiper]
  how does rain repellent work: [Chemical repellent makes]
  can I run the wipers on a dry windshield: [During a wiper]
  how does pneumatic rain removal work: [A pneumatic system]
  what adjustments do windshield wipers have: [Wiper adjustments are]
am-ii-l-windshield-heat:
  how are windshields heated to keep ice off:
    ["Windshield frost, fog", The heating element, Sensors such as]
  how is a windshield heated: [The heating element, Sensors such as]
  how is a windshield defogged: [Small aircraft defog, "Windshield frost, fog"]
