- id: am-ii-a-fuselage-structures
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Fuselage: truss, monocoque and semimonocoque types (p. 1-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=33"
  last_reviewed_at: 2027-01-09
  text: >-
    The main types of fuselage structure are truss, monocoque and semimonocoque. A truss fuselage is
    a rigid framework, usually welded steel tubing under a fabric cover, whose members carry both
    tension and compression. A monocoque fuselage is shaped by formers, frames and bulkheads, but
    has no lengthwise bracing, so its skin carries the primary stresses. The chief problem of
    monocoque construction is getting enough strength without too much weight. A semimonocoque
    fuselage, the type used on most modern aircraft, reinforces the skin with longerons and
    stringers. Longerons are heavy lengthwise members that span several frames and help the skin
    carry the primary bending loads. Stringers are lighter and more numerous than longerons, and
    mainly give shape and a place to attach the skin. A gusset is a bracket that strengthens a
    connection. Because the skin and framework share the load, a semimonocoque fuselage can survive
    considerable damage.

- id: am-ii-a-riveted-joint-inspection
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Inspection of Riveted Joints (p. 4-91)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=253"
  last_reviewed_at: 2027-01-09
  text: >-
    Riveted joint inspection covers the manufactured heads, the shop heads and the surrounding skin.
    Chipped or cracked paint around rivet heads can mean that the rivets have shifted or loosened.
    Rivets that tipped under load appear in consecutive groups and usually lean the same way.
    Scattered rivets that lean in different directions were probably tipped when they were
    installed. A rivet that may have been overloaded is checked by removing its head and examining
    the punched-out shank. A joggled shank with misaligned holes shows that the rivet failed in
    shear. Rivets with joggled shanks or elongated holes are replaced by rivets one size larger. A
    smoking rivet leaves a black trail of aluminum oxide, which is produced by fretting, a slight
    movement between the rivet and the sheet. The residue around a suspect smoking rivet is cleaned
    off so that the surface can be inspected for pits and cracks.

- id: am-ii-a-damage-and-defects
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Types of Damage and Defects (p. 4-89)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=251"
  last_reviewed_at: 2027-01-09
  text: >-
    Sheet metal defects are named by their cause and appearance. Brinelling is a pattern of shallow,
    rounded depressions left by a part pressing on a surface under high load. Burnishing is
    polishing caused by sliding against a smooth, harder surface. Galling is friction damage in
    which particles tear from the softer of two moving parts and weld to the harder one. Erosion is
    metal loss from the mechanical action of sand or grit, while corrosion is metal loss from
    chemical or electrochemical action. A nick is a small notch in an edge, a burr is a thin ridge
    at an edge or hole, and a score is a deeper form of scratch. Parallel wrinkles that run
    diagonally over a large area of a wing usually mean that the wing is warped. Buckled skin or
    working rivets call for an inspection of the structure underneath. A scratch through the pure
    aluminum layer of Alclad lets the alloy below corrode. Eddy current and ultrasonic inspections
    find cracks that a visual check cannot confirm.

- id: am-ii-a-damage-classification
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Classification of Damage (p. 4-90)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=252"
  last_reviewed_at: 2027-01-09
  text: >-
    Structural damage falls into four classes: negligible, repairable by patching, repairable by
    insertion, and requiring replacement. Negligible damage does not affect structural integrity and
    can be corrected without added material, by methods such as sanding, smoothing or stop drilling.
    Negligible damage has limits that differ for each aircraft and part, and must be reinspected
    often to make sure that it is not spreading. A patch repair bridges the damage with a splice
    that overlaps sound structure. For internal riveted or bolted repairs, the patch is normally the
    original material in the next heavier gauge, while filler plates match the original gauge. An
    insertion repair cuts out the damaged section and replaces it with a piece of identical material
    and shape, spliced at each end. Insertion is used when the area is too large to patch or when a
    patch would interfere with alignment. Castings, forgings, hinges and some highly stressed
    members are usually replaced instead of repaired.

- id: am-ii-a-maintaining-original-strength
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Basic Principles of Sheet Metal Repair (p. 4-86)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=248"
  last_reviewed_at: 2027-01-09
  text: >-
    The basic principles of sheet metal repair are to keep the original strength, keep the original
    contour, and add as little weight as possible. A patch or splice needs at least the
    cross-sectional area of the damaged part, and is tapered to avoid stress concentrations. Cutouts
    should be round or oval, and a rectangular cutout needs a corner radius of 1/2 inch or more. A
    weaker alloy may be substituted only in a heavier gauge that gives equal strength. A thinner
    sheet may not be substituted even in a stronger alloy, because buckling and torsional strength
    depend mainly on thickness. A repair that is too strong and stiff makes the structure flex at
    the edge of the repair, which speeds fatigue. A joint with too few fasteners is critical in
    shear, so the rivets fail first. A joint with too many fasteners is critical in bearing, so the
    sheet tears or the holes stretch. A repaired control surface must be checked for balance to
    prevent flutter.

- id: am-ii-a-aluminum-alloys
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Aluminum Alloys (pp. 4-29 to 4-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=191"
  last_reviewed_at: 2027-01-09
  text: >-
    Aluminum alloys are the sheet metals that are used most in aircraft repair. Alloying makes
    aluminum much stronger but less resistant to corrosion than the pure metal. Alclad is alloy
    sheet with a protective layer of aluminum that improves its corrosion resistance. Alloys 1100
    and 3003 are low-strength materials for tanks, cowlings and wingtips. Alloy 2024, clad or bare,
    is a common choice for wing and fuselage skins, extrusions and fittings. Alloy 7075 is stronger
    than 2024 but has lower fracture toughness. Alloy 5052 is workable and weldable, and is used for
    fuel, oil and hydraulic lines. Alloy 5056 is used for rivets and wherever aluminum touches
    magnesium. Alloy 6061 welds readily and is common in hydraulic and pneumatic tubing. Alloys
    1100, 3003 and 5052 gain hardness from cold working and not from heat treatment, while 2017 and
    2024 can be hardened by heat treatment.

- id: am-ii-a-heat-treatment
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Solution Heat-Treatment, Quenching and Precipitation Heat-Treating (p. 7-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=265"
  last_reviewed_at: 2027-01-09
  text: >-
    Solution heat treatment strengthens an aluminum alloy by heating it, soaking it at temperature
    and quenching it, after which the alloy hardens by aging. Solution temperatures lie between 825
    and 980 °F, depending on the alloy, and are usually held within 10 °F. The alloy is fairly soft
    right after quenching. Natural aging is hardening at room temperature, while artificial aging,
    or precipitation heat treatment, is hardening at a moderately raised temperature. Sheet is
    normally quenched in cold water that is no warmer than 85 °F, which gives the best corrosion
    resistance. Large forgings may be quenched in hot water to limit distortion and cracking. Sheet
    of 2017 or 2024 must go from the furnace to the quench within 10 seconds. A delayed quench lets
    alloying elements precipitate at the grain boundaries and lowers resistance to intergranular
    corrosion. Clad sheet may be reheat-treated only one to three times, because heating diffuses
    the core's alloying elements into the cladding.

- id: am-ii-a-icebox-rivets
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Heat-Treatment of Aluminum Alloy Rivets (p. 7-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=268"
  last_reviewed_at: 2027-01-09
  text: >-
    Icebox rivets are 2017 and 2024 aluminum alloy rivets, which must be heat-treated before driving
    and then kept cold to delay age hardening. At room temperature, a quenched 2017 rivet becomes
    too hard to drive in about 1 hour. A 2024 rivet must be driven within 10 to 20 minutes of
    quenching or of leaving the freezer. Icebox rivets that are stored below 32 °F right after
    quenching stay soft for several days. Icebox rivets that have been out too long must be
    heat-treated again before they go back into cold storage. After driving, a 2024 rivet reaches
    full shear strength in about 1 day, and a 2017 rivet in about 9 days. Rivets of 2117 alloy, the
    most widely used kind, are heat-treated once by the manufacturer and can be driven at any time.
    Rivets of 1100 and 5056 alloy are also driven as received, with 5056 used for magnesium sheet.

- id: am-ii-a-rivet-selection
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Solid Shank Rivet: Description (pp. 4-30 to 4-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=192"
  last_reviewed_at: 2027-01-09
  text: >-
    A solid shank rivet, the usual aircraft rivet, is meant for shear loads because its tensile
    strength is low. The two usual head styles are the universal head and the 100-degree countersunk
    head, which is used where the surface must be smooth. A rivet part number gives the head style,
    then letters for the alloy, then two numbers. The first number is the rivet diameter in
    thirty-seconds of an inch, and the second is the length in sixteenths. The AD rivet is the usual
    repair rivet because it can be driven as received, while the DD rivet of 2024 alloy is an icebox
    rivet. Rivet diameter is chosen by multiplying the skin thickness by three and going up to the
    next standard size. An oversized rivet bulges thin sheet, and an undersized rivet lacks shear
    strength. Rivets under 3/32 inch are not normally used in stressed structure. The right size can
    also be copied from the next parallel rivet row inboard on a wing or forward on a fuselage.

- id: am-ii-a-rivet-length-and-strength
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Installation of Rivets: Rivet Length and Rivet Strength (p. 4-32)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=194"
  last_reviewed_at: 2027-01-09
  text: >-
    Rivet length equals the grip length plus the extra shank that is needed to form the shop head.
    Grip length is the total thickness of the sheets being joined. The allowance for the shop head
    is 1 1/2 rivet diameters, and a properly formed shop head is also about 1 1/2 shank diameters
    wide. Replacement rivets should match the originals in size and strength. An enlarged or damaged
    hole is drilled or reamed for the next rivet size, as long as edge distance and spacing stay
    within limits. A weaker rivet may be used only if a larger size or a greater number makes up the
    strength. For general repairs, 2117 rivets that are 1/32 inch larger may replace 2017 rivets up
    to 3/16 inch and 2024 rivets up to 5/32 inch. A rivet joining two sheets is in single shear, and
    a rivet joining three is in double shear.

- id: am-ii-a-rivet-spacing
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Installation of Rivets: Edge Distance, Rivet Pitch and Transverse Pitch (p. 4-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=195"
  last_reviewed_at: 2027-01-09
  text: >-
    Edge distance is measured from the center of a rivet to the nearest edge of the sheet. The
    minimum edge distance is 2 rivet diameters for universal head rivets and 2 1/2 diameters for
    countersunk rivets, and the maximum is 4 diameters. Too little edge distance lets the sheet
    crack or pull away from the rivets, while too much lets the edge curl up. Rivet pitch is the
    center-to-center distance between neighboring rivets in one row. The minimum rivet pitch is 3
    diameters, or 4 diameters in a two-row layout, and a typical pitch is 4 to 6 diameters.
    Transverse pitch is the distance between rows, measured at right angles to them. Transverse
    pitch is usually 75 percent of rivet pitch, and never under 2 1/2 diameters. Adding 1/16 inch to
    the minimum distances leaves room to oversize a hole later. A repair should copy the
    manufacturer's spacing in the surrounding area whenever possible.

- id: am-ii-a-drilling-rivet-holes
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Riveting Procedure: Hole Preparation and Drilling (p. 4-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=201"
  last_reviewed_at: 2027-01-09
  text: >-
    A rivet hole should be just large enough for the rivet to slip in easily, about 0.003 inch over
    the shank diameter. The drill sizes for rivets are No. 40 for 3/32 inch, No. 30 for 1/8 inch,
    No. 21 for 5/32 inch, No. 11 for 3/16 inch, and letter F for 1/4 inch. An undersized hole
    scrapes the protective coating off the rivet. An oversized hole is not filled by the rivet, so
    the joint never reaches full strength. Each location is center punched deeply enough to start
    the drill but without denting the surrounding sheet. The hole is first drilled undersize as a
    pilot hole and then opened to its final size. The drill is held square to the work and allowed
    to cut without heavy pressure. All burrs and chips are removed, and the sheets are held with
    temporary fasteners, before any rivet is driven.

- id: am-ii-a-countersinking-and-dimpling
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Countersunk Rivets (p. 4-40)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=202"
  last_reviewed_at: 2027-01-09
  text: >-
    Countersinking and dimpling are the two ways to make the recess for a flush rivet. Machine
    countersinking cuts metal away, most often with a 100-degree cutter in a microstop cage.
    Countersinking sheet that is too thin leaves a knife edge or enlarges the hole, which
    concentrates stress and starts fatigue cracks. For primary structure and pressurized skin, some
    manufacturers limit countersink depth to two-thirds of the outer sheet's thickness. Sheet that
    is too thin to countersink is dimpled instead. Dimpling presses the recess into the sheet
    between male and female dies and removes no metal. Countersunk rivets need a greater edge
    distance than universal head rivets. Countersink chatter is reduced by a sharp cutter, slow
    speed, firm pressure and a pilot about 0.002 inch smaller than the hole. A countersink setting
    should be tried on scrap before it is used on the part.

- id: am-ii-a-hot-dimpling
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Hot Dimpling and Dimpling Inspection (p. 4-42)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=204"
  last_reviewed_at: 2027-01-09
  text: >-
    Hot dimpling uses heated dies so that the metal flows more easily and does not crack as the
    dimple forms. Aluminum alloy 7075-T6 is always hot dimpled because it has poor formability.
    Magnesium alloys and titanium must be hot dimpled as well. Alloy 2024-T3 can be dimpled hot or
    cold, although hard spots sometimes crack during cold dimpling. A good dimple lets the rivet
    head sit flush and has a sharp break from the surface. Radial cracks spread outward from the
    edge of the hole, come from a rough hole or an overly deep dimple, and are most common in
    2024-T3. Circumferential cracks run around the edge of the dimple, usually come from too little
    heat when dimpling 7075-T6, and are cause for rejection. A subcountersink is a countersunk well
    in thick structure that receives the dimple of a thin sheet.

- id: am-ii-a-rivet-removal
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Removal of Rivets (p. 4-44)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=206"
  last_reviewed_at: 2027-01-09
  text: >-
    Rivet removal aims to leave the hole at its original size and shape so that the same size of
    rivet can be reinstalled. A rivet is drilled from the manufactured head, because that head is
    better centered on the shank than the shop head. For a universal head rivet, a flat is filed on
    the head and center punched. The head is drilled with a bit one size under the shank diameter,
    and only as deep as the head itself. Drilling too deep can spin the shank and tear the sheet.
    The head is then snapped off with a punch, and the shank is driven out with a slightly
    undersized punch while thin sheet is supported from behind. Countersunk rivets are removed the
    same way but need no filing. The dimple in a 2117 rivet head usually makes center punching
    unnecessary. A hole that is damaged during removal is opened up for the next larger rivet.

- id: am-ii-a-blind-rivets
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Blind Rivets (p. 4-47)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=209"
  last_reviewed_at: 2027-01-09
  text: >-
    A blind rivet is installed from one side of the work by pulling a stem through a hollow sleeve,
    which forms a head on the hidden side. A friction-lock blind rivet holds its stem by friction
    alone. Vibration can shake a friction-lock stem out, and the rivet then loses much of its shear
    strength. A mechanical-lock blind rivet has a locking collar that keeps the stem in place. A
    bulbed mechanical-lock rivet such as the CherryMAX forms a large blind head that suits thin
    sheet, and can replace a solid rivet of the same size. The broken end of a mechanical-lock stem
    must not be filed smooth, because filing weakens the lock and the stem may fall out. Blind rivet
    length must match the grip of the joint, in steps of 1/16 inch. To remove a mechanical-lock
    rivet, the mechanic drills away the top of the stem to free the lock ring, drives out the stem,
    and then drills off the head.

- id: am-ii-a-hi-lok-fasteners
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Pin Fastening Systems: Hi-Lok (p. 4-50)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=212"
  last_reviewed_at: 2027-01-09
  text: >-
    A Hi-Lok is a two-piece, high-strength fastener made up of a threaded pin and a self-locking
    collar. A hex recess in the threaded end of the pin takes an Allen wrench, which stops the pin
    from turning while the collar is tightened. The wrenching flats of the collar shear off when the
    designed preload is reached. Because the collar sets its own torque, a Hi-Lok cannot be
    overtorqued and needs no separate torque check. The collar locks by means of threads that are
    slightly distorted into an ellipse. A counterbore in the collar allows for small differences in
    material thickness. Hi-Lok pins use an interference fit of up to 0.002 inch in aluminum, and a
    clearance fit in steel, titanium and composites. The edge of the hole is deburred so that the
    radius under the pin's head can seat fully.

- id: am-ii-a-bend-terms-and-setback
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Layout and Forming: Terminology (p. 4-58)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=220"
  last_reviewed_at: 2027-01-09
  text: >-
    Setback is the distance from the mold point of a bend back to the bend tangent line, where the
    metal starts to curve. For a 90-degree bend, setback equals the bend radius plus the metal
    thickness. For any other angle, that sum is multiplied by the K-factor, which is the tangent of
    half the bend angle. The mold point is where the outside surfaces would meet if the corner had
    no radius. A flat is the unbent part of a leg, and equals the outside dimension minus one
    setback for each adjoining bend. Bend radius is measured to the inside surface of the metal.
    Minimum bend radius depends on the alloy, its temper and its thickness, and a tighter bend can
    crack the sheet. Thinner and softer sheet can be bent more sharply. Bend lines should run at 90
    degrees to the grain whenever possible. The neutral axis is the line within the metal whose
    length does not change in bending, and bend allowance is the length of its curved part.

- id: am-ii-a-bend-allowance
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Bend allowance, total developed width and sight lines (p. 4-64)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=226"
  last_reviewed_at: 2027-01-09
  text: >-
    Bend allowance is the length of metal that is used up in the curved part of a bend. Bend
    allowance equals (0.01743 × radius + 0.0078 × thickness) × the number of degrees of bend, and
    can also be read from a chart. The bend angle is measured from flat, so it equals 180 degrees
    minus the angle between the flanges. Total developed width is the width of the flat blank, found
    by adding all the flats and one bend allowance for each bend. Total developed width is always
    less than the sum of the outside dimensions, because the metal follows the radius instead of a
    square corner. A sight line positions the sheet in the brake so that the bend begins at the bend
    tangent line. The sight line is drawn inside the bend allowance, one bend radius from the
    tangent line that goes under the brake's nose bar. Drawing the sight line at the middle of the
    bend allowance is a common mistake.

- id: am-ii-a-relief-holes
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Folding a Box: Relief Hole Location (p. 4-72)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=234"
  last_reviewed_at: 2027-01-09
  text: >-
    A relief hole is a hole drilled where two bends meet, such as at the corner of a folded sheet
    metal box. The relief hole removes the metal that would otherwise belong to both bend allowance
    areas. Without a relief hole, large compressive stresses build up in the corner during bending
    and can crack the part. A relief hole must reach the point where the two inside bend tangent
    lines cross. Centering the relief hole on that crossing point is good practice. To allow for
    error in bending, a relief hole should extend 1/32 to 1/16 inch past the inside bend tangent
    lines. The cut on the inside of the curve is angled toward the relief hole, which leaves room
    for the inside flange to stretch as it is formed.

- id: am-ii-a-joggling
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Joggling (p. 4-80)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=242"
  last_reviewed_at: 2027-01-09
  text: >-
    A joggle is a small offset formed in a part so that it can clear a sheet or another part that it
    overlaps. Joggles are common where stringers cross formers. A joggle keeps the surface of a
    joint or splice smooth. The depth of a joggle is set by the thickness of the material that it
    must clear, and is usually given in thousandths of an inch. An extra 1/16 inch is added to the
    length of a joggle to make sure that the parts fit. The joggle allowance is the distance between
    its two bends, and for flat sheet is roughly four times the offset. Extrusions may need an
    allowance of up to 12 times the material thickness. A joggle in a straight flange can be made
    with two opposite bends on a cornice brake, while a curved flange is joggled with forming blocks
    or dies.

- id: am-ii-a-working-magnesium
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Working Magnesium (p. 4-82)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=244"
  last_reviewed_at: 2027-01-09
  text: >-
    Magnesium is the lightest structural metal, and its chips and dust are a serious fire hazard.
    Fine magnesium particles ignite easily and can explode when concentrated, so they must be kept
    away from ignition sources. A magnesium fire is smothered under at least 1/2 inch of dry powder,
    such as talc, sand, graphite or calcium carbonate. Water, foam and carbon dioxide must not be
    used on burning magnesium, and water on molten magnesium can cause a steam explosion. Methyl
    alcohol must be kept off magnesium alloys. Magnesium parts are riveted with type B rivets, which
    are made of 5056 aluminum alloy. Magnesium can be cut and drilled with ordinary tools if the
    edges are sharp, but conventional shears and nibblers leave a rough, cracked edge. Most
    magnesium forming is done hot, because the alloys are hard to shape at room temperature.

- id: am-ii-a-welding-gases
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Welding Gases, Regulators, Hose and Flashback Arrestors (p. 5-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=282"
  last_reviewed_at: 2027-01-09
  text: >-
    Acetylene is the main fuel gas for flame welding, and is very unstable as a free gas. An
    acetylene cylinder is filled with porous material soaked in acetone, which dissolves the gas and
    makes it stable. Acetylene working pressure must never be set above 15 pounds per square inch
    (psi), and free acetylene can explode from a slight shock at 29.4 psi. Oxygen does not burn, but
    speeds combustion and raises the flame temperature. Hydrogen is a fuel gas that can be used to
    weld aluminum. Argon and helium are inert gases that shield an arc weld from the air. The
    acetylene hose is red, with left-hand threads and a grooved nut. The oxygen hose is green, with
    right-hand threads and a plain nut. A flashback is a flame burning inside the torch, and usually
    makes a shrill hiss or squeal. An overheated tip can cause a flashback, and a flashback arrestor
    on each hose keeps the flame from reaching the cylinders.

- id: am-ii-a-gas-cylinder-handling
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Gas Welding Equipment Setup (p. 5-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=286"
  last_reviewed_at: 2027-01-09
  text: >-
    Welding gas cylinders are stored and moved upright, secured with a chain, and kept capped until
    they are put into use. An acetylene cylinder that is used on its side can feed liquid acetone
    into the regulator, hose and torch and cause a flashback. An acetylene cylinder that has been
    lying down must stand upright for at least double that time before use. The oxygen cylinder
    valve is opened slowly and all the way, because its double seat seals only when fully open. The
    acetylene cylinder valve is opened just half a turn past the point where the gauge shows
    pressure, so that it can be shut quickly. Cylinders should not be drawn below 20 pounds per
    square inch. Leaks are found with soapy water and never with a flame. Torch tip size is chosen
    for the thickness of the metal, and a tip that is starved of gas can overheat and flash back.

- id: am-ii-a-welding-flames
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Lighting and Adjusting the Torch, Different Flames and Shutting Down (p. 5-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=288"
  last_reviewed_at: 2027-01-09
  text: >-
    The three oxyacetylene welding flames are neutral, carburizing and oxidizing. A neutral flame,
    at about 5,850 °F, burns a balanced mixture and is used for most welding because it leaves the
    base metal's composition unchanged. A carburizing, or reducing, flame has excess acetylene,
    burns at about 5,700 °F, and shows a feather beyond the inner cone. An oxidizing flame has
    excess oxygen, burns at about 6,300 °F, hisses, and has a short, pointed inner cone. An
    oxidizing flame makes molten steel foam, spark and burn, but is useful for brass and bronze. A
    soft flame with the same heat output is obtained by fitting a larger tip and lowering the gas
    pressure. The torch is lit with only its acetylene valve open, and oxygen is then added until
    the flame is neutral. To put out the flame, the torch's acetylene valve is closed first and its
    oxygen valve second.

- id: am-ii-a-weld-quality
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Characteristics of a Good Weld and Welding Chrome Molybdenum (pp. 5-15 to 5-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=291"
  last_reviewed_at: 2027-01-09
  text: >-
    A good weld has a smooth, uniform bead with evenly spaced ripples, is slightly convex, and
    tapers smoothly into the base metal. A good weld shows no blowholes, porosity, globules, burns,
    pits or cracks. Weak welds commonly result from poor penetration, undercutting, poor fusion,
    overlap, trapped slag or overheating. A weld must never be filed to improve its looks, because
    filing removes strength. A weld must never be filled with solder or brazing metal. Before a
    joint is rewelded, all of the old weld metal is removed. Chrome-molybdenum steel such as 4130 is
    gas welded with a soft neutral flame and cooled slowly. Chrome-molybdenum sections thicker than
    3/16 inch are preheated to between 300 and 400 °F. Without preheat, the surrounding metal cools
    the weld so fast that a brittle structure forms and cracks may start beside the bead.

- id: am-ii-a-inert-gas-welding
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Gas Metal Arc Welding and Gas Tungsten Arc Welding (p. 5-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=278"
  last_reviewed_at: 2027-01-09
  text: >-
    Gas tungsten arc welding (GTAW), commonly called tungsten inert gas (TIG) welding, is the arc
    process that meets most aircraft repair needs. TIG welding strikes the arc from a tungsten
    electrode that is not consumed, and filler rod is fed into the puddle by hand. A stream of argon
    or helium surrounds the arc and keeps oxides from forming in the molten metal. TIG is the
    preferred process for stainless steel, magnesium and most thick aluminum. Mild steel, stainless
    steel and titanium are TIG welded with direct current, straight polarity, meaning that the torch
    is negative and the work is positive. Aluminum and magnesium are usually TIG welded with
    alternating current. Gas metal arc welding (GMAW), also called metal inert gas (MIG) welding,
    feeds a consumable wire electrode through the torch inside a flow of shielding gas. MIG welding
    suits production better than repair, because its weld quality is hard to verify without
    destructive testing.

- id: am-ii-a-tig-aluminum-and-titanium
  title: "FAA-H-8083-31B, Chapter 5"
  section: "TIG Welding Aluminum and Titanium (p. 5-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=299"
  last_reviewed_at: 2027-01-09
  text: >-
    Tungsten inert gas (TIG) welding of aluminum normally uses alternating current, whose cleaning
    action breaks up the surface oxide. No flux is needed for TIG welding aluminum, because the
    shielding gas stops new oxide from forming. Argon is preferred to helium for aluminum because
    argon is heavier, covers the weld better and takes less gas. A tungsten electrode that touches
    the puddle is contaminated and must be cleaned and reground. Titanium is TIG welded with direct
    current, straight polarity. Molten titanium absorbs oxygen, nitrogen and hydrogen and becomes
    brittle, so both sides of the weld are shielded until the metal cools below 800 °F. Titanium
    shielding uses three gas streams: the torch flow, a trailing shield and a backup flow. A bright
    silver titanium weld shows good shielding, and a straw color shows slight contamination. A dark
    blue or powdery white titanium weld was badly shielded and must be removed completely and
    rewelded.

- id: am-ii-a-steel-tube-repairs
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Repair of Steel Tubing Aircraft Structure by Welding (p. 5-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=307"
  last_reviewed_at: 2027-01-09
  text: >-
    Welded steel tube repairs include patch plates, split sleeves, inner sleeve splices and outer
    sleeve splices. A dent at a cluster is repaired with a formed patch plate that matches the
    heaviest damaged tube in material and thickness. The fingers of the patch plate extend along
    each tube by at least 1 1/2 tube diameters. A dent or crack between clusters is repaired with a
    welded split sleeve, after the tube is straightened and any crack is stop drilled with a No. 40
    bit. The sleeve ends are cut at 30 degrees and must reach at least 1 1/2 tube diameters past
    each edge of the damage. Sleeves match the tube's material and have at least its wall thickness.
    An inner sleeve splice is chosen for a partial tube replacement when the outside must stay
    smooth, and leaves a 1/8-inch gap for welding. An outer sleeve splice preferably has fishmouth
    ends, and one sleeve is allowed to cool before the other is welded, to limit warping.

- id: am-ii-a-landing-gear-and-mount-welds
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Landing Gear Repairs, Engine Mount Repairs and Rosette Welding (p. 5-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=309"
  last_reviewed_at: 2027-01-09
  text: >-
    Weld repairs to landing gear are limited to suitable parts, such as axle assemblies that are
    made from steel tubing. An assembly that was heat-treated originally must be heat-treated again
    after a weld repair. Spring-steel gear legs, highly heat-treated axle stubs and machined oleo
    sections are not welded, and are replaced when damaged. Engine mount welds must be of the best
    quality, because vibration makes small defects grow. The preferred engine mount repair slides a
    larger tube over the original member's stub and joins it with fishmouth and rosette welds. An
    engine mount is held in a fixture during welding to preserve its alignment. A mount that was
    stress relieved at manufacture should be stress relieved again after repair. A rosette weld is
    made through a hole in an outer tube to join it to the tube inside, and the hole is typically a
    quarter of the original tube's diameter.
