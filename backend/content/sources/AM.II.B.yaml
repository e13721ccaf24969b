- id: am-ii-b-wood-inspection
  title: "FAA-H-8083-31B, Chapter 6"
  section: "Inspection of Wood Structures: Wood Condition (p. 6-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=315"
  last_reviewed_at: 2027-01-09
  text: >-
    Wood structure inspection looks for decay, water penetration, cracks and compression failures.
    Decay shows as discolored or softened wood, and all decay fungi, including so-called dry rot,
    need moisture to grow. Dark discoloration or gray stains along the grain mean that water has
    entered the wood. A stained part is replaced if light scraping does not remove the
    discoloration. Corrosion on removed screws and bolts is another sign of water penetration. Sound
    wood gives a sharp, solid note when tapped with a light plastic hammer, while a dull or hollow
    note calls for a closer look. Wood that feels soft when probed with an awl is rotten. A
    compression failure is a rupture across the fibers that appears as tiny ridges or lines running
    across the grain. A flashlight aimed along the member, parallel to the grain, helps reveal
    compression failures, especially after a hard landing. Spar cracks often hide under fittings and
    at the ends of reinforcement plates.

- id: am-ii-b-glued-joints
  title: "FAA-H-8083-31B, Chapter 6"
  section: "Glued Joint Inspection (p. 6-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=314"
  last_reviewed_at: 2027-01-09
  text: >-
    Glued joint inspection checks the glue line of a wood structure with a magnifying glass and a
    thin feeler gauge after the paint has been scraped away. A glue joint is defective if the feeler
    gauge enters it at all. The wood must be dry for the inspection, because wet wood swells, closes
    a failed joint and makes it look sound. Pressure from bolts or screws can also hide a failed
    joint and is relieved first. Glue deteriorates with age, moisture, extreme temperature, fungus
    and the stress of wood shrinkage. Large swings in temperature and humidity make wood shrink and
    swell, which strains the joints. A broken joint with a fine layer of wood fibers stuck to the
    glue was properly bonded. A broken joint that shows only an imprint of the grain, with no
    fibers, was made with glue that dried before pressure was applied. A musty smell at an access
    panel suggests moisture and possible decay.

- id: am-ii-b-wood-species
  title: "FAA-H-8083-31B, Chapter 6"
  section: "Suitable Wood (p. 6-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=318"
  last_reviewed_at: 2027-01-09
  text: >-
    Spruce is the preferred wood for aircraft structure and the standard against which other species
    are rated. For every approved species, the grain may slope no more than 1 in 15. Douglas fir is
    stronger than spruce and may replace it in the same sizes, but tends to split and is harder to
    work with hand tools. Western hemlock is slightly stronger than spruce and may be used as a
    direct substitute. Noble fir may be substituted in the same sizes if shear is not critical.
    Northern white pine is weaker than spruce and may replace it only in larger sizes. Yellow poplar
    is also slightly weaker, so its lower strength must be accounted for. Wood for a certificated
    aircraft should be traceable to a supplier that certifies it to a military specification. The
    person who approves a repair for return to service is responsible for the quality of the wood.

- id: am-ii-b-wood-defects
  title: "FAA-H-8083-31B, Chapter 6"
  section: "Defects Permitted and Defects Not Permitted (p. 6-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=318"
  last_reviewed_at: 2027-01-09
  text: >-
    Wood defects are either acceptable within limits or cause for rejection. Spiral, diagonal and
    wavy grain are acceptable if the slope is no steeper than 1 in 15. Sound, hard knots no wider
    than 3/8 inch are acceptable in the center third of a beam, away from its edges and from other
    defects. Small pin knot clusters and small, widely spaced pitch pockets in the center of a beam
    are also acceptable. Mineral streaks are acceptable when careful inspection finds no decay.
    Spike knots, which run through the full depth of a beam, are cause for rejection. Checks, shakes
    and splits are all cause for rejection. A check is a lengthwise crack across the annual rings, a
    shake is a lengthwise crack between two rings, and a split is a lengthwise crack from applied
    stress. Compression wood, compression failures and any form of decay also make wood unfit for
    aircraft use.

- id: am-ii-b-wood-adhesives
  title: "FAA-H-8083-31B, Chapter 6"
  section: "Glues and Preparation of Wood for Gluing (p. 6-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=320"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft wood adhesives must meet the aircraft manufacturer's instructions or an accepted
    specification. Resorcinol glue is a durable two-part adhesive that needs a close fit, proper
    clamping pressure and a temperature of at least 70 °F. Casein glue and plastic resin
    (urea-formaldehyde) glue break down with moisture and are considered obsolete for aircraft
    repair. All casein must be scraped from an old joint before regluing, because its alkalinity can
    keep a new adhesive from curing. Epoxy depends less on fit and pressure, but many epoxies are
    not durable in heat and moisture. Pieces to be glued should have an equal moisture content of 8
    to 12 percent. Gluing surfaces of solid wood are planed or machined, not sanded or sawed, since
    crushed fibers make a weak joint. The surfaces must be clean, dry and free of oil, wax and
    paint. Water drops that bead on plywood reveal wax that would spoil the bond.

- id: am-ii-b-wood-spar-repairs
  title: "FAA-H-8083-31B, Chapter 6"
  section: "Wing Spar Repairs (p. 6-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=325"
  last_reviewed_at: 2027-01-09
  text: >-
    A wood spar splice is a glued scarf joint with reinforcement plates, made according to the
    manufacturer's instructions or other approved data. The scarf in a stressed part such as a spar
    should slope no more steeply than 15 to 1. Both pieces must be cut to exactly the same bevel so
    that the glue line is thin and even. Unless the manufacturer says otherwise, a spar may not be
    spliced at the fittings for the wing attachment, landing gear, engine mount, lift struts or
    interplane struts. None of those fittings may overlap any part of a splice. The ends of the
    reinforcement plates are tapered at 5 to 1. Nails and screws should not be used in a spar
    repair. A lengthwise crack in a solid spar can be repaired with plywood doublers that extend
    past the crack. Local damage to a spar's top or bottom edge can be repaired with a matching
    filler block and full-width doublers.

- id: am-ii-b-plywood-patches
  title: "FAA-H-8083-31B, Chapter 6"
  section: "Bolt and Bushing Holes and Plywood Skin Repairs (p. 6-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=329"
  last_reviewed_at: 2027-01-09
  text: >-
    Plywood skin repairs include fabric, splayed, surface and plug patches. A fabric patch may cover
    a trimmed hole up to 1 inch across, but not on a leading edge, on the front of the fuselage or
    within 1 inch of a frame member. A splayed patch is a flush patch with its edges tapered at 5 to
    1. A splayed patch is limited to skin no thicker than 1/10 inch and to holes no larger than 15
    times the skin thickness. A surface patch lies on top of skin up to 1/8 inch thick and can cover
    a hole with a perimeter of up to 50 inches. A plug patch is round or oval, has square-cut edges,
    and is used only where the supporting structure is undamaged. The face grain of a patch runs the
    same way as that of the skin. A spar with elongated bolt holes, or with cracks near the holes,
    may require splicing in a new section or replacing the spar.

- id: am-ii-b-fabric-terms
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Fabric Terms (p. 3-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=140"
  last_reviewed_at: 2027-01-09
  text: >-
    Fabric terms describe the threads, edges and coatings of an aircraft covering. Warp is the
    direction that runs along the length of the fabric. Fill, also called weave, is the direction
    that runs across the fabric's width. Bias describes a cut, fold or seam that runs diagonally to
    the warp and fill. Count is how many threads there are per inch in the warp or the fill, and ply
    is how many yarns make up one thread. A selvage edge is an edge that is woven so that it cannot
    ravel. A pinked edge is cut in a continuous row of small Vs, which also prevents raveling.
    Greige is polyester fabric as it comes from production, before any heat shrinking. A cross coat
    is two coats of finish, with the second brushed or sprayed at 90 degrees to the first.

- id: am-ii-b-approved-covering
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Legal Aspects of Fabric Covering and Approved Materials (p. 3-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=140"
  last_reviewed_at: 2027-01-09
  text: >-
    An approved fabric covering uses the materials and methods of the aircraft's type certificate
    unless the FAA approves an alternative. A different covering can be approved by a supplemental
    type certificate (STC), by a field approval, or by the manufacturer through the type certificate
    data sheet. Re-covering an aircraft with its approved fabric is a major repair. Replacing cotton
    with a polyester fabric that the aircraft's specifications do not list is a major alteration.
    Both jobs are recorded on FAA Form 337. A covering STC must name the aircraft model, and
    specifies the fabric, tapes, cords, cements and coatings as one system. Substituting any
    material or departing from the STC's procedure makes the aircraft unairworthy. Polyester has
    largely replaced cotton because it is lighter, stronger, cheaper and longer lasting. Technical
    Standard Order TSO-C15d sets the standard for Grade A fabric, and approved polyester brands
    include Ceconite, Poly-Fiber and Superflite.

- id: am-ii-b-fabric-strength
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Fabric Strength (p. 3-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=146"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft fabric is airworthy until its breaking strength falls below 70 percent of the new
    strength of the fabric that the aircraft requires. The required fabric depends on the aircraft's
    wing loading and never-exceed speed. Aircraft with a wing loading over 9 pounds per square foot,
    or a never-exceed speed over 160 mph, need fabric as strong as Grade A cotton. Grade A fabric
    has a new strength of 80 pounds per inch and a deteriorated limit of 56. Intermediate fabric has
    a new strength of 65 pounds per inch and a limit of 46. Re-covering with a stronger fabric does
    not raise the limit. Fabric strength is evaluated at each 100-hour and annual inspection. A test
    strip is cut from an exposed area, preferably a dark-colored upper surface, where sunlight
    degrades the fabric fastest. The strip is stripped of all coatings, raveled to a 1-inch width
    and loaded until it breaks.

- id: am-ii-b-fabric-inspection
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Fabric coating checks and Fabric Testing Devices (p. 3-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=147"
  last_reviewed_at: 2027-01-09
  text: >-
    Polyester fabric inspection is mostly an inspection of the coatings, because ultraviolet (UV)
    light is what weakens polyester and the fill coats are what block it. The coatings should be
    even, flexible and free of cracks, and should survive a hard push with a knuckle. For the light
    test, one person holds a 60-watt lamp a foot from the outside of the fabric while another looks
    from inside through an inspection opening. If no light shows through, UV light is also being
    blocked. Visible light coming through means that UV light can reach the fabric, and further
    investigation is needed. Punch testers are not FAA approved and give only a general idea of
    fabric condition. The Maule tester presses on the fabric without piercing sound material, while
    the Seyboth tester always makes a hole. Both punch testers were designed for cotton and linen.
    Doubtful fabric is given a strip test of its breaking strength.

- id: am-ii-b-fabric-rejuvenation
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Determining Fabric Condition: Repair or Recover? (p. 3-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=146"
  last_reviewed_at: 2027-01-09
  text: >-
    Rejuvenation restores a cracked dope finish on fabric that still has airworthy strength. A
    rejuvenator is sprayed on, and its strong solvents soften the old dope while its plasticizers
    join the film and fill the cracks. After the rejuvenator dries, aluminum-pigmented dope and then
    topcoats are applied. Rejuvenation treats the finish, not the cloth, so fabric that fails its
    strength test must be replaced. Polyurethane finishes cannot be rejuvenated. Cracks in dope
    matter because they expose the fabric to weather that weakens it. Dope keeps shrinking with age
    and can pull the fabric tight enough to damage the structure. Loose fabric flaps in flight and
    also overstresses the airframe. When the whole covering is near the end of its life, re-covering
    the aircraft makes more sense than replacing one large damaged area.

- id: am-ii-b-covering-methods-and-preparation
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Blanket Method vs. Envelope Method and Preparation of the Airframe (p. 3-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=149"
  last_reviewed_at: 2027-01-09
  text: >-
    The two methods of covering an aircraft with fabric are the blanket method and the envelope
    method. The blanket method uses flat pieces of fabric that are cut from the bolt, trimmed and
    cemented to the airframe. The envelope method saves time with precut, presewn covers that slide
    over each component. Before covering, the structure is cleaned of old adhesive, inspected,
    repaired and treated for corrosion. The structure is then primed or varnished, a step called
    dope proofing. Two-part epoxy primers and varnishes are usually specified, because fabric cement
    dissolves one-part products such as zinc chromate and spar varnish and the fabric then loses its
    bond. Anti-chafe tape is placed over sharp edges, metal seams and rivet heads before the fabric
    goes on, and masking tape is not an acceptable substitute. Inter-rib bracing tape is wrapped
    once around each rib to hold the ribs in line during covering.

- id: am-ii-b-fabric-seams
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Attaching Polyester Fabric to the Airframe: Seams (p. 3-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=152"
  last_reviewed_at: 2027-01-09
  text: >-
    Fabric seams are either sewn or cemented, and must provide strength, elasticity, durability and
    good appearance. Most polyester covering processes use overlapped seams that are doped or glued.
    Seams that run parallel to the line of flight are preferred, although spanwise seams are
    allowed. Seams are placed over supporting structure wherever possible. A cemented overlap is
    typically 2 to 4 inches in critical airflow, such as on a wing leading edge, and 1 to 2 inches
    elsewhere. Machine-sewn seams, such as the folded fell seam, are normally double stitched. Hand
    sewing uses a baseball or overthrow stitch with at least four stitches per inch, locked at least
    every 10 stitches. Seams are covered with surface tape. On aircraft with a never-exceed speed
    above 200 mph, the tape over a control surface's trailing edge seam is notched at least every 6
    inches. A notched tape that starts to lift tears at a notch instead of peeling off along its
    whole length.

- id: am-ii-b-rib-lacing
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Attaching Fabric to the Wing Ribs (p. 3-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=156"
  last_reviewed_at: 2027-01-09
  text: >-
    Rib lacing, or rib stitching, ties the fabric to the wing ribs with cord, because cement alone
    cannot resist the air loads on a wing. Screws, rivets and clips are other means of attachment,
    and a re-cover uses the same method that the manufacturer used. Reinforcing tape as wide as the
    rib cap is laid over the fabric first, to keep the cord or fasteners from tearing through.
    Lacing holes are punched as close to the rib cap as possible. Lacing is spaced more closely in
    the propeller slipstream, where the air is more turbulent. The slipstream is taken as the
    propeller's width plus one more rib. Lacing starts with a square knot locked by half hitches and
    continues with modified seine knots. Drain grommets go at the lowest point of each compartment,
    usually under the trailing edge in each rib bay, to let out rain and condensation.

- id: am-ii-b-fabric-repairs
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Polyester Fabric Repairs: Repair Considerations (p. 3-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=161"
  last_reviewed_at: 2027-01-09
  text: >-
    A polyester fabric repair must follow the approved instructions for the covering process that is
    on the aircraft, so the first step is to identify that process. A patching method from one
    covering system can produce an unairworthy repair on another. Nearly all polyester repairs are
    cemented, while many cotton and linen repairs are sewn. The size of the damage determines
    whether a patch or a new panel is needed, how much overlap is required, and whether finishing
    tape is used. Dope-based systems usually strip the coatings so that bare fabric is cemented to
    bare fabric. Some polyurethane systems need only a scuffed topcoat for a small patch. Large
    damage is commonly repaired by replacing all the fabric between two neighboring structural
    members, such as ribs or longerons. Replacing a large fabric panel is a major repair that
    requires FAA Form 337.

- id: am-ii-b-fibers
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Types of Fiber (p. 7-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=342"
  last_reviewed_at: 2027-01-09
  text: >-
    The three main reinforcing fibers in aircraft composites are fiberglass, aramid and carbon.
    Fiberglass is white, inexpensive and nonconductive, and is used for fairings, radomes, wingtips
    and rotor blades. E-glass is the electrical grade of fiberglass, and S-glass is the stronger
    structural grade. Aramid fiber, sold as Kevlar, is yellow, light and tough, with high resistance
    to impact damage. The drawbacks of aramid are weakness in compression and a tendency to absorb
    water, up to 8 percent of its weight. Aramid also fuzzes when it is cut or drilled. Carbon fiber
    is gray or black and is 3 to 10 times as stiff as glass, so it is used for primary structure
    such as wings, fuselages and floor beams. Carbon fiber can cause galvanic corrosion of metal
    fasteners and structure. Carbon conducts electricity less well than aluminum, so parts exposed
    to lightning need a conductive mesh or coating.

- id: am-ii-b-sandwich-structures
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Description of Sandwich Structures (p. 7-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=347"
  last_reviewed_at: 2027-01-09
  text: >-
    A sandwich structure is a panel with two thin face sheets bonded to a thick, light core. The
    core keeps the face sheets from buckling and carries the shear loads through the panel's
    thickness. Sandwich construction gives high bending stiffness for very little weight, and a
    thicker core adds much stiffness but little weight. Sandwich panels are used in spoilers, flaps,
    ailerons, rudders, fairings and floors. Thin face sheets have poor impact resistance. Carbon
    fiber face sheets are not used on aluminum honeycomb, because carbon makes the aluminum corrode.
    Aramid paper, such as Nomex, is the most common aircraft honeycomb material. Honeycomb cells are
    usually hexagonal, and the ribbon direction is the direction of the sheets from which the core
    was made. Overexpanded core has rectangular cells and suits simple curves, while bell-shaped
    flexicore suits compound curves. Denser core is stronger and stiffer.

- id: am-ii-b-composite-defects
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Manufacturing and In-Service Damage (p. 7-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=349"
  last_reviewed_at: 2027-01-09
  text: >-
    Composite defects include delamination, disbonds, porosity, matrix cracks, broken fibers and the
    wrong resin content. A delamination is a separation between the plies of a laminate, and can
    start from matrix cracks or a low-energy impact. A disbond, or debond, is a lack of adhesion
    along the bond line between two parts. Delaminations have little effect under tension, but under
    compression or shear the separated plies can buckle and the part can fail. A resin-starved area
    has too little resin and shows bare fibers at the surface. A resin-rich part has too much resin
    and is needlessly heavy. A fiber-to-resin ratio of 60 to 40 is regarded as the best.
    Thin-skinned honeycomb parts suffer in service from impact, erosion and liquid entering the
    core. Core that is soaked with Skydrol hydraulic fluid is almost impossible to clean and should
    be cut out during the repair.

- id: am-ii-b-tap-testing
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Visual Inspection and Audible Sonic Testing (p. 7-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=352"
  last_reviewed_at: 2027-01-09
  text: >-
    A tap test, or coin tap test, finds delaminations and disbonds in a composite by the sound that
    the surface makes when it is tapped with a disc or light hammer. Well-bonded structure gives a
    clear, sharp ring. A dull thud marks a delaminated or disbonded area. Tap testing works on thin
    skins and thin honeycomb face sheets, but is unreliable on laminates of more than four plies.
    Built-in changes in the internal structure can also change the tone, so the inspector should
    know the part and work in a quiet place. Visual inspection is the primary in-service method for
    composites, and finds scorches, stains, dents, chips, blisters and punctures. Visual inspection
    cannot reveal internal flaws, which need other nondestructive methods. Ultraviolet light weakens
    composites, so they are protected by primer and paint.

- id: am-ii-b-ultrasonic-and-moisture-inspection
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Ultrasonic Inspection and Moisture Detector (pp. 7-16 to 7-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=353"
  last_reviewed_at: 2027-01-09
  text: >-
    Ultrasonic inspection and moisture detection find flaws inside a composite part that cannot be
    seen from its surface. Pulse echo ultrasonic inspection needs access to just one side, because a
    single transducer both sends and receives the sound. A change in the strength or the return time
    of the echo indicates a defect. Pulse echo inspection finds delaminations, cracks, porosity and
    water, but not a disbond between a laminated skin and honeycomb core. A high-frequency bond
    tester finds delaminations and voids as small as 0.5 inch across. A low-frequency bond tester
    also finds skin-to-core disbonds, but misses defects under 1 inch and cannot tell which side of
    the part is damaged. A moisture meter finds water in a honeycomb sandwich by measuring the loss
    of radio frequency (RF) power that the water causes. Moisture meters are commonly used on nose
    radomes.

- id: am-ii-b-prepreg-storage
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Types of Layups: Prepreg (p. 7-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=362"
  last_reviewed_at: 2027-01-09
  text: >-
    Prepreg is fabric or tape that the manufacturer has already impregnated with mixed resin, partly
    cured to the B stage. Prepreg and film adhesives are stored in sealed, moisture-proof bags in a
    freezer below 0 °F to slow further curing. The freezer must not defrost automatically, because
    each warm cycle uses up material life. A bag of prepreg is left sealed until the material has
    fully thawed, so that moisture cannot contaminate it. Storage life is the time allowed in the
    freezer, typically 6 months to a year. Mechanical life, or out-time, is the total time allowed
    at room temperature before curing. Handling life is the shorter time recommended for layup and
    compaction. Every period out of the freezer is recorded, and prepreg that exceeds its mechanical
    life is discarded. Prepreg is most often cured at 250 or 350 °F. Laminating resins and paste
    adhesives are refrigerated at about 40 °F.

- id: am-ii-b-honeycomb-repair
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Damage Requiring Core Replacement and Repair to One or Both Faceplates (p. 7-35)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=372"
  last_reviewed_at: 2027-01-09
  text: >-
    A honeycomb core repair begins with mapping the damage and checking for water, using X-ray, a
    backlight or a moisture detector. Water must be removed first, because it boils during a heated
    cure and blows the face sheets off the core. Trapped water can also freeze at altitude and
    disbond the skins. The damage is cut out to a round, oval or round-cornered shape, and the
    surrounding face sheet is taper sanded. The replacement core plug must match the original type,
    class and grade, with its cells lined up with those around it. Each repair ply must have the
    same fiber orientation as the ply that it replaces. The smallest ply usually goes on first, and
    one extra ply is typically added. The repair is vacuum bagged to remove air and apply pressure
    while it cures. The finished repair is inspected, and a repaired flight control is checked for
    balance. The aircraft's structural repair manual governs every step.

- id: am-ii-b-vacuum-bag-materials
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Vacuum Bag Materials (p. 7-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=356"
  last_reviewed_at: 2027-01-09
  text: >-
    Vacuum bag materials are the disposable layers that are placed over a composite repair while it
    cures. A bleeder ply soaks up excess resin and gives air and volatiles a way out of the repair.
    Thicker laminates generally need more bleeder plies. A peel ply is cured against the part and
    pulled off later to leave a clean surface for bonding. Perforated release film lets air and
    volatiles pass while keeping the bleeder from sticking to the repair. Solid release film stops
    resin from reaching the heat blanket, caul plate or work surface. Breather material gives air a
    path out of the vacuum bag, and must touch the bleeder. Sealing tape joins the bag to the part
    or tool, and must be rated for the cure temperature. A mold release agent lets the cured part
    come off the tool easily.

- id: am-ii-b-composite-fasteners
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Fasteners Used with Composite Laminates (p. 7-45)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=382"
  last_reviewed_at: 2027-01-09
  text: >-
    Fasteners for composite laminates are chosen partly to avoid galvanic corrosion between the
    fastener and the fibers. Carbon fiber composite is strongly cathodic to aluminum and cadmium, so
    those metals corrode when they touch it. Aluminum fasteners are therefore a poor match for
    carbon fiber structure. Cadmium-plated fasteners are also a poor match for carbon fiber, even
    though cadmium is a common protective plating elsewhere on an aircraft. The usual fastener
    material for carbon fiber structure is the titanium alloy Ti-6Al-4V. Austenitic stainless
    steels, superalloys such as A286, multiphase alloys such as MP35N, and nickel alloys such as 718
    are also compatible with carbon fiber. Fiberglass and aramid (Kevlar) composites do not create a
    corrosion problem with most fastener materials, so they allow a wider choice.

- id: am-ii-b-drilling-composites
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Machining Processes and Equipment: Drilling (p. 7-49)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=386"
  last_reviewed_at: 2027-01-09
  text: >-
    Drilling composites calls for high speed and a low feed rate, meaning light pressure. Air-driven
    drill motors running at 2,000 to 20,000 rpm are used, preferably with a feed control that stops
    the bit from surging as it breaks through. Carbon fiber and fiberglass are very abrasive and are
    drilled with solid carbide or diamond-coated bits. An ordinary high-speed steel bit dulls at
    once in carbon fiber, overheats the part, and causes delamination and torn fibers. Aramid
    (Kevlar) is softer but frays, so it is drilled with special points that pull the fibers tight
    and slice them. The back of a laminate is supported during drilling to prevent breakout. Holes
    are often started with a pilot drill, enlarged, and finished with a carbide reamer. When a
    composite is drilled together with titanium, the metal requires a lower speed.

- id: am-ii-b-composite-safety
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Repair Safety (p. 7-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=389"
  last_reviewed_at: 2027-01-09
  text: >-
    Composite repair safety starts with reading the Safety Data Sheet (SDS) for each resin, solvent,
    adhesive and fiber, since these materials may be irritants or carcinogens. Safety glasses are
    worn at all times. Contact lenses should not be worn in a composite shop, because solvents can
    damage them and dust can lodge beneath them. Carbon fiber dust must not be inhaled, so sanding
    requires a fitted dust mask or respirator, good airflow, and a vacuum or downdraft table at the
    source. Approved gloves and protective clothing keep chemicals and splintered fibers off the
    skin. Mixed resin gives off heat as it cures, and too large a batch can overheat and smoke. Most
    solvents are flammable, and are kept closed in a fireproof cabinet. Sanding and unrolling
    bagging film create static electricity, so solvents are kept away from that work. Air tools are
    preferred to electric tools, and a fire extinguisher is kept nearby.

- id: am-ii-b-plastic-storage
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Transparent Plastics: Storage and Handling (p. 7-53)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=390"
  last_reviewed_at: 2027-01-09
  text: >-
    A thermoplastic is a plastic that softens when heated and dissolves in certain solvents, while a
    thermosetting plastic does not soften again once it has hardened. Acrylic, sold as Plexiglas or
    Lucite, is the transparent thermoplastic commonly used for aircraft windows and canopies.
    Acrylic sheets are stored in a cool, dry place, away from heaters and from paint or solvent
    fumes. The sheets are kept in their masking paper, in bins that lean 10 degrees from vertical to
    prevent buckling. Sheets that are stored flat are stacked no more than 18 inches high, with
    smaller sheets on top and no dirt between them. Masked sheets are kept out of direct sunlight,
    which makes the masking adhesive bond to the plastic. Formed parts are well supported, are not
    nested vertically, and are kept below 120 °F. Protective covering stays on until the part is
    installed.

- id: am-ii-b-window-care-and-installation
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Transparent Plastics: Drilling, Cleaning, Polishing and Installation Procedures (pp. 7-55 to 7-57)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=392"
  last_reviewed_at: 2027-01-09
  text: >-
    Acrylic windows and windshields are cleaned with mild soap and plenty of water, using bare hands
    or a soft, grit-free cloth. Gasoline, alcohol, acetone, lacquer thinner, deicing fluid and
    household window sprays soften acrylic and cause crazing, a network of tiny surface cracks.
    Rubbing with a dry cloth scratches acrylic and builds a static charge that attracts dust.
    Buffing too long in one spot heats the plastic and distorts the view. A drill for going through
    acrylic is ground to a 60-degree tip with zero rake, so that it scrapes instead of cutting. A
    replacement panel is never forced into its frame. Mounting nuts are tightened to a firm fit and
    then backed off one full turn, to avoid compressing the plastic. Acrylic expands and contracts
    far more than its metal frame, so bolt holes are made 1/8 inch oversize and 1/8 inch of
    clearance is left in the channel.

- id: am-ii-b-window-repairs
  title: "AC 43.13-1B, Chapter 3"
  section: "Par. 3-40 Windshields, enclosures and windows"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=149"
  last_reviewed_at: 2027-01-09
  text: >-
    Acrylic window repairs from AC 43.13-1B apply only to nonpressurized airplanes; pressurized
    windows are repaired or replaced as the manufacturer directs. A damaged windshield or window is
    normally replaced unless the damage is minor and outside the line of vision. Every crack repair
    starts with stop drilling both ends with a No. 30 or 1/8-inch drill, which relieves the stress
    that extends the crack. One minor repair laces brass safety wire through small holes beside the
    crack and seals it with clear silicone. A temporary repair clamps the crack with small screws,
    washers and nuts about an inch apart. A permanent repair of a small cosmetic crack fills it with
    polymerizable cement and plugs the stop holes with acrylic rod. Scratches can be wet sanded with
    progressively finer paper and then buffed, but a windshield must not be sanded in a way that
    distorts the pilot's view. A thin coat of wax fills tiny scratches and helps rain blow away.

- id: am-ii-b-cabin-interior-materials
  title: "AC 43.13-1B, Chapter 9"
  section: "Par. 9-61 CAR 3 aircraft interior"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=545"
  last_reviewed_at: 2027-01-09
  text: >-
    Cabin interior materials must meet the fire standard of the rule under which the aircraft was
    certificated. In a Civil Air Regulations part 3 (CAR 3) aircraft that flies only under part 91
    with smoking prohibited, interior materials must be flash resistant. Where smoking is allowed in
    a CAR 3 aircraft, the linings, upholstery covers, floors and furnishings must be flame
    resistant, and ashtrays should be provided. All other compartments are placarded against
    smoking. For bulk fabric in a CAR 3 aircraft under part 91, a manufacturer's statement that the
    fabric meets a national flash or flame standard is acceptable. The mechanic cites that statement
    and the standard in the maintenance records. A new interior with no such record may be an
    unapproved part, so the inspector must establish that the fabric meets the standard. An interior
    kit installed under a supplemental type certificate is recorded on Form 337 with the
    certificate's number.
