am-ii-a-fuselage-structures:
  monocoque vs semimonocoque: [A monocoque fuselage, A semimonocoque fuselage]
  types of fuselage construction:
    [The main types, A truss fuselage, A monocoque fuselage, A semimonocoque fuselage]
  longeron vs stringer: [Longerons are heavy, Stringers are lighter]
  what carries the load in a monocoque fuselage: [A monocoque fuselage]
am-ii-a-riveted-joint-inspection:
  how can I tell a rivet is loose: [Chipped or cracked, A smoking rivet, Rivets that tipped]
  what is a smoking rivet with a black streak: [A smoking rivet]
  how do I spot loose or working rivets: [Chipped or cracked, Rivets that tipped, A smoking rivet]
am-ii-a-damage-and-defects:
  what is brinelling: [Brinelling is a]
  what is galling: [Galling is friction]
  what is a burr, a nick or a score: [A nick is]
  what is burnishing: [Burnishing is polishing]
am-ii-a-damage-classification:
  classes of structural damage: [Structural damage falls]
  what is negligible damage: [Negligible damage does]
  how thick should a patch be: [For internal riveted]
  what is an insertion repair: [An insertion repair]
am-ii-a-maintaining-original-strength:
  basic rules of a sheet metal repair: [The basic principles]
  shear vs bearing failure: [A joint with too few, A joint with too many]
  why round the corners of a patch cutout: [Cutouts should be]
  can a repair be too strong: [A repair that]
  what is bearing failure in a riveted joint: [A joint with too many, A joint with too few]
am-ii-a-aluminum-alloys:
  what aluminum alloy is used for aircraft skin: ["Alloy 2024, clad"]
  which aluminum alloys can be heat treated: ["Alloys 1100, 3003"]
  2024 vs 7075: ["Alloy 2024, clad", Alloy 7075 is]
  what aluminum is aircraft skin made of: ["Alloy 2024, clad"]
  is 7075 stronger than 2024: [Alloy 7075 is]
am-ii-a-heat-treatment:
  what is solution heat treatment: [Solution heat treatment]
  natural vs artificial aging: [Natural aging is]
  what happens if the quench is delayed: [A delayed quench, Sheet of 2017]
am-ii-a-icebox-rivets:
  what are icebox rivets and why keep them cold:
    [Icebox rivets are, At room temperature, A 2024 rivet]
  how long can icebox rivets be out of the freezer: [A 2024 rivet, At room temperature]
  why are some rivets kept in a freezer: [Icebox rivets are, Icebox rivets that are]
am-ii-a-rivet-selection:
  how do I choose rivet diameter: [Rivet diameter is]
  what do the dash numbers on a rivet like ms20470ad4-6 mean: [A rivet part, The first number]
  what load are rivets designed for: [A solid shank]
  what size rivet for a given skin thickness: [Rivet diameter is]
  how do I pick rivet diameter for a repair: [Rivet diameter is]
am-ii-a-rivet-length-and-strength:
  how do I figure rivet length: [Rivet length equals, Grip length is, The allowance for]
  how far should a rivet stick out before driving: [The allowance for]
  how big should the shop head be after bucking: [The allowance for]
  how far should a rivet stick out before bucking: [The allowance for, Rivet length equals]
  how wide should the bucktail or shop head be: [The allowance for]
  I wallowed out a rivet hole, what now: [An enlarged or]
am-ii-a-rivet-spacing:
  minimum rivet edge distance: [The minimum edge, Edge distance is]
  minimum rivet spacing or pitch: [The minimum rivet, Rivet pitch is]
  what is transverse pitch: [Transverse pitch is the, Transverse pitch is usually]
  what happens if rivets are too close to the edge: [Too little edge]
  how far apart should rivets be: [The minimum rivet, Rivet pitch is]
  how close to the edge can a rivet be: [The minimum edge]
  how far apart are rivet rows: [Transverse pitch is usually, Transverse pitch is the]
am-ii-a-drilling-rivet-holes:
  what drill bit size for a rivet: [The drill sizes]
  why deburr rivet holes: [All burrs and]
  what drill bit for a 1/8 or number 4 rivet: [The drill sizes]
  what if the rivet hole is too big: [An oversized hole]
am-ii-a-countersinking-and-dimpling:
  when do I dimple instead of countersink:
    [Sheet that is, Countersinking sheet that, Dimpling presses the]
  countersink is chattering: [Countersink chatter is]
am-ii-a-hot-dimpling:
  which metals need hot dimpling and why:
    [Hot dimpling uses, Aluminum alloy 7075-T6, Magnesium alloys and]
am-ii-a-rivet-removal:
  how do I drill out and remove a rivet: [For a universal, The head is drilled, The head is then]
  what size drill to remove a rivet: [The head is drilled]
  the hole got oversized while removing a rivet: [A hole that]
  how do I drill out a rivet: [For a universal, The head is drilled, The head is then]
am-ii-a-blind-rivets:
  when are blind rivets used: [A blind rivet]
  friction lock vs mechanical lock rivet:
    [A friction-lock blind, Vibration can shake, A mechanical-lock blind]
  can a cherrymax replace a solid rivet: [A bulbed mechanical-lock]
  what rivet do I use when I cannot get to the back side: [A blind rivet]
  how do I remove a cherry rivet: [To remove a]
am-ii-a-hi-lok-fasteners:
  how does a hi-lok work: [A Hi-Lok is, The wrenching flats, Because the collar]
  how do I know a hi-lok is tight enough: [The wrenching flats, Because the collar]
am-ii-a-bend-terms-and-setback:
  what is setback and how do I calculate it: [Setback is the, For a 90-degree, For any other]
  what is the neutral axis: [The neutral axis]
  should I bend with or across the grain: [Bend lines should]
  what happens if sheet metal is bent too sharply: [Minimum bend radius]
  how do I calculate setback: [For a 90-degree, For any other]
  do I bend with or across the grain: [Bend lines should]
  why did my aluminum crack when I bent it: [Minimum bend radius]
  what is the mold point: [The mold point]
am-ii-a-bend-allowance:
  what is bend allowance: [Bend allowance is, Bend allowance equals]
  what is a sight line: [A sight line, The sight line]
  how do I figure the flat layout length of a bent part: [Total developed width is the]
  where do I line up the metal in the brake: [A sight line, The sight line]
am-ii-a-relief-holes:
  why drill relief holes: [A relief hole is, Without a relief]
  why drill a hole where two bends meet: [Without a relief, A relief hole is]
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
  what is the max safe acetylene pressure: [Acetylene working pressure]
  which welding hose has left hand threads: [The acetylene hose, The oxygen hose]
  why is there acetone in an acetylene bottle: [An acetylene cylinder]
  torch is squealing or hissing inside: [A flashback is, An overheated tip]
am-ii-a-gas-cylinder-handling:
  how are welding cylinders stored: [Welding gas cylinders, An acetylene cylinder that is]
  how far do I open the acetylene and oxygen valves: [The acetylene cylinder, The oxygen cylinder]
  what determines torch tip size: [Torch tip size]
  why must an acetylene bottle stay upright:
    [An acetylene cylinder that is, An acetylene cylinder that has]
  how far do I open the acetylene bottle valve: [The acetylene cylinder, The oxygen cylinder]
  how do I pick a welding tip size: [Torch tip size]
  how do I check a welding rig for leaks: [Leaks are found]
am-ii-a-welding-flames:
  three types of welding flames:
    [The three oxyacetylene, A neutral flame, "A carburizing, or", An oxidizing flame has]
  which flame is used for most welding: [A neutral flame]
  which valve do I shut off first on a torch: [To put out]
  how do I recognize an oxidizing flame: [An oxidizing flame has]
  how do I light a welding torch: [The torch is]
  what is a carburizing flame: ["A carburizing, or"]
  what flame has too much oxygen: [An oxidizing flame has, An oxidizing flame makes]
  which valve do I close first shutting off a torch: [To put out]
am-ii-a-weld-quality:
  why preheat before welding: [Chrome-molybdenum sections thicker, "Without preheat, the"]
  what are common weld defects: [Weak welds commonly]
  which flame for welding 4130: [Chrome-molybdenum steel such]
am-ii-a-inert-gas-welding:
  tig vs mig welding: [TIG welding strikes, Gas metal arc]
  what does the shielding gas do in tig welding: [A stream of]
  tig vs mig: [TIG welding strikes, Gas metal arc]
  what does the argon do in tig welding: [A stream of]
am-ii-a-tig-aluminum-and-titanium:
  how is titanium welded: [Titanium is TIG, Molten titanium absorbs]
  ac or dc for tig welding aluminum: [Tungsten inert gas]
  ac or dc to tig weld aluminum: [Tungsten inert gas]
  why does titanium need extra shielding when welding: [Molten titanium absorbs]
  titanium weld turned blue: [A bright silver, A dark blue]
am-ii-a-steel-tube-repairs:
  how do I repair a dented steel tube: [A dent at, A dent or]
  how do I repair a dented steel fuselage tube: [A dent or, The sleeve ends]
  when do I use an inner sleeve splice: [An inner sleeve]
am-ii-a-landing-gear-and-mount-welds:
  can landing gear be welded: [Spring-steel gear legs, Weld repairs to]
