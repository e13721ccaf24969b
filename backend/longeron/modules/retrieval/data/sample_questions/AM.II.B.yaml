am-ii-b-wood-inspection:
  how do I inspect wood for rot or decay: [Decay shows as, Sound wood gives, Wood that feels]
  what is a compression failure in wood: [A compression failure, A flashlight aimed]
  what do dark stains on wood mean: [Dark discoloration or, A stained part]
  how do I find rot in a wood wing: [Decay shows as, Sound wood gives, Wood that feels]
  fine lines across the grain of a spar: [A compression failure]
am-ii-b-glued-joints:
  how do I check a glue joint: [Glued joint inspection, A glue joint]
  how do I check a wood glue joint: [Glued joint inspection, A glue joint]
  musty smell inside a wood wing: [A musty smell]
  how can I tell from a broken glue joint if it was good: [A broken joint with, A broken joint that]
  what does humidity do to wood structure: [Large swings in, Glue deteriorates with]
am-ii-b-wood-species:
  what is the standard wood for aircraft: [Spruce is the]
  maximum grain slope in wood: [For every approved]
  what wood can substitute for spruce: [Douglas fir is, Western hemlock is, Noble fir may]
  can I substitute douglas fir for spruce: [Douglas fir is]
  how much grain slope is allowed: [For every approved]
am-ii-b-wood-defects:
  which wood defects are acceptable:
    ["Spiral, diagonal and", "Sound, hard knots", Small pin knot, Mineral streaks are]
  which wood defects are not allowed:
    ["Spike knots, which", "Checks, shakes and", "Compression wood, compression"]
  are knots allowed in a spar: ["Sound, hard knots", "Spike knots, which"]
  are mineral streaks ok: [Mineral streaks are]
  check vs shake vs split in wood: [A check is, "Checks, shakes and"]
  are mineral streaks ok in spruce: [Mineral streaks are]
am-ii-b-wood-adhesives:
  what glue is used on aircraft wood: [Resorcinol glue is, Casein glue and, Epoxy depends less]
  moisture content of wood for gluing: [Pieces to be]
  why not sand wood before gluing: [Gluing surfaces of]
  can I still use casein glue: [Casein glue and]
  what glue is used on wood aircraft: [Resorcinol glue is, Aircraft wood adhesives]
am-ii-b-wood-spar-repairs:
  how is a wood spar spliced: [A wood spar, The scarf in]
  where can a spar not be spliced: [Unless the manufacturer, None of those]
  where can a wood spar not be spliced: [Unless the manufacturer]
  what slope for a scarf splice: [The scarf in]
am-ii-b-plywood-patches:
  types of plywood patches: [Plywood skin repairs]
  what is a splayed patch: [A splayed patch is a, A splayed patch is limited]
  elongated bolt holes in a wood spar: [A spar with]
  wood spar has elongated bolt holes: [A spar with]
  how big a hole can a splayed patch fix: [A splayed patch is limited, A splayed patch is a]
am-ii-b-fabric-terms:
  warp vs fill: [Warp is the, "Fill, also called"]
  what is a selvage edge: [A selvage edge]
  why are tape edges pinked: [A pinked edge]
  what is bias: [Bias describes a]
  warp vs fill or weft: [Warp is the, "Fill, also called"]
  why cut fabric with pinking shears: [A pinked edge]
am-ii-b-approved-covering:
  is recovering with fabric a major repair or alteration:
    [Re-covering an aircraft, Replacing cotton with, Both jobs are]
  what fabric is used to cover aircraft: [Polyester has largely, Technical Standard Order]
  is recovering a wing a major repair: [Re-covering an aircraft, Both jobs are]
  can I mix products from different covering systems: [Substituting any material, A covering STC]
  why polyester or ceconite instead of cotton: [Polyester has largely]
am-ii-b-fabric-strength:
  how weak can fabric get before it must be replaced: [Aircraft fabric is, Grade A fabric]
  how is fabric strength tested: [A test strip, The strip is]
  what is the minimum strength of grade a cotton: [Grade A fabric]
  where do I test fabric strength: [A test strip]
  what decides which fabric an airplane needs: [The required fabric, Aircraft with a]
am-ii-b-fabric-inspection:
  what deteriorates polyester fabric: [Polyester fabric inspection]
  what is a maule punch tester: [The Maule tester, Punch testers are]
  what does sunlight do to fabric: [Polyester fabric inspection]
  what makes polyester fabric deteriorate: [Polyester fabric inspection]
  is a punch test good enough to fail fabric: [Punch testers are, Doubtful fabric is]
am-ii-b-fabric-rejuvenation:
  what does rejuvenator do to dope: [Rejuvenation restores a, A rejuvenator is]
  dope is cracked and brittle but the fabric is good: [Rejuvenation restores a, A rejuvenator is]
am-ii-b-covering-methods-and-preparation:
  blanket vs envelope method: [The blanket method, The envelope method]
  what is anti chafe tape for: [Anti-chafe tape is]
  what is inter rib bracing: [Inter-rib bracing tape]
  how do I prep the structure before covering with fabric:
    [The structure is, Two-part epoxy primers]
am-ii-b-fabric-seams:
  how much should a fabric seam overlap: [A cemented overlap]
  how much overlap on a glued fabric seam: [A cemented overlap]
  how many stitches per inch hand sewing fabric: [Hand sewing uses]
  why notch the trailing edge tape: [A notched tape, On aircraft with]
am-ii-b-rib-lacing:
  what is rib lacing for: ["Rib lacing, or"]
  what knot is used for rib stitching: [Lacing starts with]
  where do drain grommets go: [Drain grommets go]
  what is reinforcing tape for: [Reinforcing tape as]
  where do drain holes go on a fabric wing: [Drain grommets go]
  how is fabric attached to the ribs: ["Rib lacing, or", "Screws, rivets and"]
am-ii-b-fabric-repairs:
  how do I repair a tear in fabric: [A polyester fabric, Nearly all polyester, The size of]
  how do I patch a tear in fabric: [The size of, A polyester fabric]
am-ii-b-fibers:
  what fibers are used in composites: [The three main]
  pros and cons of kevlar: ["Aramid fiber, sold", The drawbacks of]
  pros and cons of carbon fiber: [Carbon fiber is, Carbon fiber can]
  what are the disadvantages of kevlar: [The drawbacks of, Aramid also fuzzes]
  e-glass vs s-glass: [E-glass is the]
  how are carbon fiber parts protected from lightning: [Carbon conducts electricity]
  where is fiberglass used on aircraft: [Fiberglass is white]
am-ii-b-sandwich-structures:
  why use honeycomb sandwich construction: [Sandwich construction gives, A sandwich structure]
  what is honeycomb core made of: ["Aramid paper, such"]
  what is ribbon direction: [Honeycomb cells are]
  why use honeycomb panels: [Sandwich construction gives]
am-ii-b-composite-defects:
  delamination vs disbond: [A delamination is, "A disbond, or"]
  best fiber to resin ratio: [A fiber-to-resin ratio]
  resin rich vs resin starved: [A resin-rich part, A resin-starved area]
  what is delamination: [A delamination is]
  disbond vs delamination: ["A disbond, or", A delamination is]
  what happens with too little or too much resin: [A resin-starved area, A resin-rich part]
am-ii-b-tap-testing:
  how does a coin tap test work: [A tap test, Well-bonded structure gives, A dull thud]
  what does a dull thud mean when tapping a composite: [A dull thud, Well-bonded structure gives]
  how do I find delamination: [A tap test, A dull thud]
  dull sound when I coin tap a panel: [A dull thud, Well-bonded structure gives]
am-ii-b-ultrasonic-and-moisture-inspection:
  how do I detect water in honeycomb: [A moisture meter, Moisture meters are]
  how do I find water trapped in honeycomb: [A moisture meter]
am-ii-b-prepreg-storage:
  what is prepreg and how is it stored: [Prepreg is fabric, Prepreg and film]
  what is prepreg out time or shelf life: ["Mechanical life, or", Storage life is]
  why thaw prepreg in its sealed bag: [A bag of]
  why thaw prepreg in the sealed bag: [A bag of]
  what temperature is prepreg stored at: [Prepreg and film]
  prepreg is past its out time: [Every period out]
am-ii-b-honeycomb-repair:
  how do I repair honeycomb core damage:
    [A honeycomb core, The damage is, The replacement core, Each repair ply, The repair is]
  why remove moisture before a composite repair: [Water must be, Trapped water can]
  why dry out honeycomb before a repair: [Water must be, Trapped water can]
  how do I match a replacement core plug: [The replacement core]
am-ii-b-vacuum-bag-materials:
  what is peel ply for: [A peel ply]
  bleeder vs breather: [A bleeder ply, Breather material gives]
  breather vs bleeder: [Breather material gives, A bleeder ply]
  what does release film do: [Perforated release film, Solid release film]
am-ii-b-composite-fasteners:
  what fasteners are used with carbon fiber and why not aluminum:
    [Carbon fiber composite, The usual fastener, Austenitic stainless steels]
  why no aluminum rivets in carbon fiber: [Carbon fiber composite, The usual fastener]
  what fasteners go in carbon fiber: [The usual fastener, Austenitic stainless steels]
am-ii-b-drilling-composites:
  how do I drill composites: [Drilling composites calls, Carbon fiber and, The back of]
  what speed and pressure to drill carbon fiber: [Drilling composites calls, The back of]
  why does kevlar fuzz when drilled: [Aramid (Kevlar) is]
am-ii-b-composite-safety:
  what ppe is needed for sanding composites:
    [Carbon fiber dust, Safety glasses are, Approved gloves and]
  what ppe do I wear sanding composites:
    [Carbon fiber dust, Safety glasses are, Approved gloves and]
  why did my cup of epoxy get hot and smoke: [Mixed resin gives]
am-ii-b-plastic-storage:
  thermoplastic vs thermosetting: [A thermoplastic is]
  how do I store acrylic sheets: [Acrylic sheets are, The sheets are]
  thermoset vs thermoplastic: [A thermoplastic is]
  why keep masked acrylic out of the sun: [Masked sheets are]
am-ii-b-window-care-and-installation:
  how do I clean a plexiglass windshield:
    [Acrylic windows and, "Gasoline, alcohol, acetone", Rubbing with a]
  what causes crazing: ["Gasoline, alcohol, acetone"]
  how tight should plastic window screws be: [Mounting nuts are, Acrylic expands and]
  how do I drill plexiglass: [A drill for]
  can I use windex on an aircraft windshield: ["Gasoline, alcohol, acetone", Acrylic windows and]
  tiny cracks all over a plastic window: ["Gasoline, alcohol, acetone"]
  what drill bit for plexiglass: [A drill for]
  how tight do windshield screws go: [Mounting nuts are, Acrylic expands and]
  why are holes in acrylic oversize: [Acrylic expands and]
am-ii-b-window-repairs:
  how do I repair a crack in a plastic window: [Every crack repair, A damaged windshield]
  how do I get scratches out of a windshield: [Scratches can be]
  how do I stop a crack in a plexiglass window: [Every crack repair, A damaged windshield]
am-ii-b-cabin-interior-materials:
  fire requirements for interior upholstery:
    [Cabin interior materials, In a Civil, Where smoking is]
  does new upholstery or carpet have to be fire resistant:
    [Cabin interior materials, In a Civil, Where smoking is]
