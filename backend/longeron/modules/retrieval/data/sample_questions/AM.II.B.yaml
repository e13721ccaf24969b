am-ii-b-wood-inspection:
  how do I inspect wood for rot or decay: [Decay shows as, Sound wood gives, Wood that feels]
  what is a compression failure in wood: [A compression failure, A flashlight aimed]
  what do dark stains on wood mean: [Dark discoloration or, A stained part]
am-ii-b-glued-joints:
  how do I check a glue joint: [Glued joint inspection, A glue joint]
am-ii-b-wood-species:
  what is the standard wood for aircraft: [Spruce is the]
  maximum grain slope in wood: [For every approved]
  what wood can substitute for spruce: [Douglas fir is, Western hemlock is, Noble fir may]
am-ii-b-wood-defects:
  which wood defects are acceptable:
    ["Spiral, diagonal and", "Sound, hard knots", Small pin knot, Mineral streaks are]
  which wood defects are not allowed:
    ["Spike knots, which", "Checks, shakes and", "Compression wood, compression"]
  are knots allowed in a spar: ["Sound, hard knots", "Spike knots, which"]
  are mineral streaks ok: [Mineral streaks are]
am-ii-b-wood-adhesives:
  what glue is used on aircraft wood: [Resorcinol glue is, Casein glue and, Epoxy depends less]
  moisture content of wood for gluing: [Pieces to be]
  why not sand wood before gluing: [Gluing surfaces of]
am-ii-b-wood-spar-repairs:
  how is a wood spar spliced: [A wood spar, The scarf in]
  where can a spar not be spliced: [Unless the manufacturer, None of those]
am-ii-b-plywood-patches:
  types of plywood patches: [Plywood skin repairs]
  what is a splayed patch: [A splayed patch is a, A splayed patch is limited]
  elongated bolt holes in a wood spar: [A spar with]
am-ii-b-fabric-terms:
  warp vs fill: [Warp is the, "Fill, also called"]
  what is a selvage edge: [A selvage edge]
  why are tape edges pinked: [A pinked edge]
  what is bias: [Bias describes a]
am-ii-b-approved-covering:
  is recovering with fabric a major repair or alteration:
    [Re-covering an aircraft, Replacing cotton with, Both jobs are]
  what fabric is used to cover aircraft: [Polyester has largely, Technical Standard Order]
am-ii-b-fabric-strength:
  how weak can fabric get before it must be replaced: [Aircraft fabric is, Grade A fabric]
  how is fabric strength tested: [A test strip, The strip is]
am-ii-b-fabric-inspection:
  what deteriorates polyester fabric: [Polyester fabric inspection]
  what is a maule punch tester: [The Maule tester, Punch testers are]
am-ii-b-fabric-rejuvenation:
  what does rejuvenator do to dope: [Rejuvenation restores a, A rejuvenator is]
am-ii-b-covering-methods-and-preparation:
  blanket vs envelope method: [The blanket method, The envelope method]
  what is anti chafe tape for: [Anti-chafe tape is]
am-ii-b-fabric-seams:
  how much should a fabric seam overlap: [A cemented overlap]
am-ii-b-rib-lacing:
  what is rib lacing for: ["Rib lacing, or"]
  what knot is used for rib stitching: [Lacing starts with]
  where do drain grommets go: [Drain grommets go]
  what is reinforcing tape for: [Reinforcing tape as]
am-ii-b-fabric-repairs:
  how do I repair a tear in fabric: [A polyester fabric, Nearly all polyester, The size of]
am-ii-b-fibers:
  what fibers are used in composites: [The three main]
  pros and cons of kevlar: ["Aramid fiber, sold", The drawbacks of]
  pros and cons of carbon fiber: [Carbon fiber is, Carbon fiber can]
am-ii-b-sandwich-structures:
  why use honeycomb sandwich construction: [Sandwich construction gives, A sandwich structure]
  what is honeycomb core made of: ["Aramid paper, such"]
  what is ribbon direction: [Honeycomb cells are]
am-ii-b-composite-defects:
  delamination vs disbond: [A delamination is, "A disbond, or"]
  best fiber to resin ratio: [A fiber-to-resin ratio]
  resin rich vs resin starved: [A resin-rich part, A resin-starved area]
  what is delamination: [A delamination is]
am-ii-b-tap-testing:
  how does a coin tap test work: [A tap test, Well-bonded structure gives, A dull thud]
  what does a dull thud mean when tapping a composite: [A dull thud, Well-bonded structure gives]
  how do I find delamination: [A tap test, A dull thud]
am-ii-b-ultrasonic-and-moisture-inspection:
  how do I detect water in honeycomb: [A moisture meter, Moisture meters are]
am-ii-b-prepreg-storage:
  what is prepreg and how is it stored: [Prepreg is fabric, Prepreg and film]
  what is prepreg out time or shelf life: ["Mechanical life, or", Storage life is]
  why thaw prepreg in its sealed bag: [A bag of]
am-ii-b-honeycomb-repair:
  how do I repair honeycomb core damage:
    [A honeycomb core, The damage is, The replacement core, Each repair ply, The repair is]
  why remove moisture before a composite repair: [Water must be, Trapped water can]
am-ii-b-vacuum-bag-materials:
  what is peel ply for: [A peel ply]
  bleeder vs breather: [A bleeder ply, Breather material gives]
am-ii-b-composite-fasteners:
  what fasteners are used with carbon fiber and why not aluminum:
    [Carbon fiber composite, The usual fastener, Austenitic stainless steels]
am-ii-b-drilling-composites:
  how do I drill composites: [Drilling composites calls, Carbon fiber and, The back of]
am-ii-b-composite-safety:
  what ppe is needed for sanding composites:
    [Carbon fiber dust, Safety glasses are, Approved gloves and]
am-ii-b-plastic-storage:
  thermoplastic vs thermosetting: [A thermoplastic is]
  how do I store acrylic sheets: [Acrylic sheets are, The sheets are]
am-ii-b-window-care-and-installation:
  how do I clean a plexiglass windshield:
    [Acrylic windows and, "Gasoline, alcohol, acetone", Rubbing with a]
  what causes crazing: ["Gasoline, alcohol, acetone"]
  how tight should plastic window screws be: [Mounting nuts are, Acrylic expands and]
  how do I drill plexiglass: [A drill for]
am-ii-b-window-repairs:
  how do I repair a crack in a plastic window: [Every crack repair, A damaged windshield]
  how do I get scratches out of a windshield: [Scratches can be]
am-ii-b-cabin-interior-materials:
  fire requirements for interior upholstery:
    [Cabin interior materials, In a Civil, Where smoking is]
