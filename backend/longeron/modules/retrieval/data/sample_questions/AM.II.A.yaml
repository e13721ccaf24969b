am-ii-a-fuselage-structures:
  monocoque vs semimonocoque: [A monocoque fuselage, A semimonocoque fuselage]
  types of fuselage construction:
    [The main types, A truss fuselage, A monocoque fuselage, A semimonocoque fuselage]
  longeron vs stringer: [Longerons are heavy, Stringers are lighter]
  what carries the load in a monocoque fuselage: [A monocoque fuselage]
am-ii-a-riveted-joint-inspection:
  how can I tell a rivet is loose: [Chipped or cracked, A smoking rivet, Rivets that tipped]
  what is a smoking rivet with a black streak: [A smoking rivet]
am-ii-a-damage-and-defects:
  what is brinelling: [Brinelling is a]
  what is galling: [Galling is friction]
am-ii-a-damage-classification:
  classes of structural damage: [Structural damage falls]
  what is negligible damage: [Negligible damage does]
  how thick should a patch be: [For internal riveted]
am-ii-a-maintaining-original-strength:
  basic rules of a sheet metal repair: [The basic principles]
  shear vs bearing failure: [A joint with too few, A joint with too many]
  why round the corners of a patch cutout: [Cutouts should be]
am-ii-a-aluminum-alloys:
  what aluminum alloy is used for aircraft skin: ["Alloy 2024, clad"]
  which aluminum alloys can be heat treated: ["Alloys 1100, 3003"]
  2024 vs 7075: ["Alloy 2024, clad", Alloy 7075 is]
am-ii-a-heat-treatment:
  what is solution heat treatment: [Solution heat treatment]
  natural vs artificial aging: [Natural aging is]
  what happens if the quench is delayed: [A delayed quench, Sheet of 2017]
am-ii-a-icebox-rivets:
  what are icebox rivets and why keep them cold:
    [Icebox rivets are, At room temperature, A 2024 rivet]
  how long can icebox rivets be out of the freezer: [A 2024 rivet, At room temperature]
am-ii-a-rivet-selection:
  how do I choose rivet diameter: [Rivet diameter is]
  what do the dash numbers on a rivet like ms20470ad4-6 mean: [A rivet part, The first number]
  what load are rivets designed for: [A solid shank]
  what size rivet for a given skin thickness: [Rivet diameter is]
am-ii-a-rivet-length-and-strength:
  how do I figure rivet length: [Rivet length equals, Grip length is, The allowance for]
  how far should a rivet stick out before driving: [The allowance for]
  how big should the shop head be after bucking: [The allowance for]
am-ii-a-rivet-spacing:
  minimum rivet edge distance: [The minimum edge, Edge distance is]
  minimum rivet spacing or pitch: [The minimum rivet, Rivet pitch is]
  what is transverse pitch: [Transverse pitch is the, Transverse pitch is usually]
  what happens if rivets are too close to the edge: [Too little edge]
  how far apart should rivets be: [The minimum rivet, Rivet pitch is]
am-ii-a-drilling-rivet-holes:
  what drill bit size for a rivet: [The drill sizes]
  why deburr rivet holes: [All burrs and]
am-ii-a-countersinking-and-dimpling:
  when do I dimple instead of countersink:
    [Sheet that is, Countersinking sheet that, Dimpling presses the]
am-ii-a-hot-dimpling:
  which metals need hot dimpling and why:
    [Hot dimpling uses, Aluminum alloy 7075-T6, Magnesium alloys and]
am-ii-a-rivet-removal:
  how do I drill out and remove a rivet: [For a universal, The head is drilled, The head is then]
  what size drill to remove a rivet: [The head is drilled]
  the hole got oversized while removing a rivet: [A hole that]
am-ii-a-blind-rivets:
  when are blind rivets used: [A blind rivet]
  friction lock vs mechanical lock rivet:
    [A friction-lock blind, Vibration can shake, A mechanical-lock blind]
  can a cherrymax replace a solid rivet: [A bulbed mechanical-lock]
am-ii-a-hi-lok-fasteners:
  how does a hi-lok work: [A Hi-Lok is, The wrenching flats, Because the collar]
am-ii-a-bend-terms-and-setback:
  what is setback and how do I calculate it: [Setback is the, For a 90-degree, For any other]
  what is the neutral axis: [The neutral axis]
  should I bend with or across the grain: [Bend lines should]
  what happens if sheet metal is bent too sharply: [Minimum bend radius]
am-ii-a-bend-allowance:
  what is bend allowance: [Bend allowance is, Bend allowance equals]
  what is a sight line: [A sight line, The sight line]
am-ii-a-relief-holes:
  why drill relief holes: [A relief hole is, Without a relief]
am-ii-a-joggling:
  what is a joggle: [A joggle is, A joggle keeps]
am-ii-a-working-magnesium:
  precautions when working with magnesium:
    [Fine magnesium particles, A magnesium fire, "Water, foam and"]
am-ii-a-welding-gases:
  maximum safe acetylene pressure: [Acetylene working pressure]
  welding hose colors and threads: [The acetylene hose, The oxygen hose]
  why is there acetone in an acetylene cylinder: [An acetylene cylinder]
  what causes a torch flashback: [A flashback is, An overheated tip]
am-ii-a-gas-cylinder-handling:
  how are welding cylinders stored: [Welding gas cylinders, An acetylene cylinder that is]
  how far do I open the acetylene and oxygen valves: [The acetylene cylinder, The oxygen cylinder]
  what determines torch tip size: [Torch tip size]
  why must an acetylene bottle stay upright:
    [An acetylene cylinder that is, An acetylene cylinder that has]
am-ii-a-welding-flames:
  three types of welding flames:
    [The three oxyacetylene, A neutral flame, "A carburizing, or", An oxidizing flame has]
  which flame is used for most welding: [A neutral flame]
  which valve do I shut off first on a torch: [To put out]
  how do I recognize an oxidizing flame: [An oxidizing flame has]
  how do I light a welding torch: [The torch is]
  what is a carburizing flame: ["A carburizing, or"]
am-ii-a-weld-quality:
  why preheat before welding: [Chrome-molybdenum sections thicker, "Without preheat, the"]
am-ii-a-inert-gas-welding:
  tig vs mig welding: [TIG welding strikes, Gas metal arc]
  what does the shielding gas do in tig welding: [A stream of]
am-ii-a-tig-aluminum-and-titanium:
  how is titanium welded: [Titanium is TIG, Molten titanium absorbs]
  ac or dc for tig welding aluminum: [Tungsten inert gas]
am-ii-a-steel-tube-repairs:
  how do I repair a dented steel tube: [A dent at, A dent or]
