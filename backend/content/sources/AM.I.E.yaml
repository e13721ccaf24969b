- id: am-i-e-steel-alloys
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Steel and Steel Alloys (pp. 7-2 to 7-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=246"
  last_reviewed_at: 2027-01-09
  text: >-
    The SAE steel numbering system, from the Society of Automotive Engineers, identifies a
    structural steel's composition with four or sometimes five digits. The first two digits name the
    kind of steel, and the second usually gives the rough percentage of the main alloying element.
    The last two digits give the middle of the carbon range in hundredths of a percent, so SAE 4130
    holds about 0.30 percent carbon. High-carbon steel has 0.50 to 1.05 percent carbon and is very
    hard when heat treated; SAE 1095 is used for springs. Nickel raises hardness, tensile strength
    and elastic limit with little loss of ductility, and SAE 2330 nickel steel goes into bolts,
    clevises and pins. Chromium steel is hard and strong enough for bearing balls and rollers.
    Chromium is also the main alloying element of stainless steel. The common aircraft stainless,
    18-8, contains 18 percent chromium and 8 percent nickel and gains strength from cold-working.

- id: am-i-e-wrought-aluminum
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Wrought Aluminum; Effect of Alloying Element (p. 7-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=251"
  last_reviewed_at: 2027-01-09
  text: >-
    Wrought aluminum alloys carry a four-digit number whose first digit names the main alloying
    element. The 1000 series is at least 99 percent aluminum, resists corrosion very well and has
    low strength. The 2000 series, including 2024, is alloyed with copper; these alloys are heat
    treatable and strong but corrode readily unless clad. The 3000 series, including 3003, uses
    manganese and is generally not heat treatable. The 4000 series uses silicon and serves in
    welding and brazing. The 5000 series uses magnesium and welds well. The 6000 series combines
    magnesium and silicon for medium strength and good forming. The 7000 series, including 7075,
    uses zinc and reaches very high strength with heat treatment. A second digit of zero marks the
    original alloy, and other digits mark modifications. The temper follows a dash, as in 2024-T4: O
    means annealed, and H means strain hardened.

- id: am-i-e-alclad-and-heat-treatment
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Alclad Aluminum (p. 7-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=265"
  last_reviewed_at: 2027-01-09
  text: >-
    Alclad is aluminum alloy sheet faced on both sides with pure aluminum, each layer being roughly
    5 percent of the thickness. The cladding guards the core in two ways: the cladding keeps
    corrosive agents off the alloy, and protects the alloy electrolytically where a scratch exposes
    it. Aluminum alloys are hardened by solution heat treatment and by precipitation heat treatment,
    also called artificial aging. Hardening has four steps: heating to a set temperature, soaking,
    quenching quickly, and aging. Alloys 2017 and 2024 reach full strength through solution heat
    treatment and then about 4 days of natural aging at room temperature. Alloys 2014 and 7075 need
    artificial aging as well. Freshly quenched material is in the W temper, and its properties
    differ considerably from those of aged material. Naturally aged material carries the T3 or T4
    temper designation.

- id: am-i-e-steel-heat-treatment
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Tempering; Annealing; Normalizing; Case Hardening (pp. 7-19 to 7-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=263"
  last_reviewed_at: 2027-01-09
  text: >-
    Heat treatment of steel uses controlled heating and cooling to set hardness, strength and
    internal stress. Tempering comes after hardening and relieves the brittleness that hardening
    leaves; the steel is reheated to below its lower critical point and usually cooled in still air.
    Annealing heats steel just past the upper critical point and cools the steel very slowly in the
    furnace, leaving the metal soft, ductile and at its weakest. Normalizing also heats steel past
    the upper critical point but cools the steel in still air, which gives a harder, stronger result
    than annealing. Normalizing relieves stresses from welding, forming, casting or machining and
    refines the grain of welded parts. Case hardening puts a hard, wear-resistant skin on a tough
    core and works best on low-carbon and low-alloy steels. Carburizing and nitriding are the case
    hardening methods used in aircraft work, and carburizing adds carbon to the surface.

- id: am-i-e-structural-stresses
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Major Structural Stresses (pp. 1-5 to 1-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=31"
  last_reviewed_at: 2027-01-09
  text: >-
    Stress is the internal force with which a material resists an outside load, and strain is the
    deformation that the load produces. Aircraft structure carries five major stresses: tension,
    compression, torsion, shear and bending. Tension resists being pulled apart. Compression resists
    being crushed or shortened. Torsion is the stress of twisting. Shear resists one layer of
    material sliding across the next, as in the rivets of two joined plates that are being pulled in
    opposite directions. Bending combines two stresses, with compression on the inside of the curve
    and tension on the outside. Tensile strength, in pounds per square inch (psi), is the breaking
    load divided by the cross-sectional area. The shear strength of a material is usually no greater
    than its tensile or compressive strength. Most structural members are designed for end loads,
    meaning tension or compression, and not for side loads that bend them.

- id: am-i-e-bolt-markings-and-grip
  title: "AC 43.13-1B, Chapter 7"
  section: "Pars. 7-36 and 7-37 Bolt identification and grip length"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=360"
  last_reviewed_at: 2027-01-09
  text: >-
    Bolt head markings show an aircraft bolt's material, whether the bolt is standard or special
    purpose, and sometimes its maker. An asterisk marks a standard AN steel bolt. A single dash
    marks corrosion-resistant steel, and two raised dashes mark aluminum alloy. A triangle, raised
    or recessed, marks a close-tolerance NAS bolt. Special-purpose bolts may be stamped SPEC or with
    a manufacturer's part number, and must be replaced with like bolts. An unmarked bolt is a
    low-strength bolt. Grip length should match the total thickness of the parts being joined. A
    bolt with slightly too much grip may be used with washers under the nut or head, up to a
    combined washer height of 1/8 inch. With a plain or self-locking nut, one bolt thread or more
    should show beyond the nut. Because specifications have changed over the years, an old bolt
    should be measured before a replacement is ordered.

- id: am-i-e-bolt-types
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Aircraft Bolts; Identification and Coding (pp. 7-37 to 7-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=281"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft bolts are general purpose, close tolerance or internal wrenching types, nearly all
    threaded to a Class 3 medium fit. Hex head bolts AN3 through AN20 carry tension or shear. In an
    AN bolt part number, the first number is the diameter in sixteenths of an inch. The letters DD
    mean 2024 aluminum alloy, C means corrosion-resistant steel, and no letter means cadmium-plated
    steel. The next number codes the length. A final A means that the shank has no cotter pin hole,
    and an H before the length means a drilled head. Primary structure may not use steel bolts under
    No. 10-32 or aluminum bolts under 1/4 inch. Aluminum nuts may go on cadmium-plated steel shear
    bolts in landplanes, but not in seaplanes, where dissimilar metal corrosion is more likely.
    Close tolerance bolts give a tight drive fit. High-strength internal wrenching bolts must be
    replaced in kind, because standard AN hex bolts are weaker.

- id: am-i-e-self-locking-nuts
  title: "AC 43.13-1B, Chapter 7"
  section: "Par. 7-64 Self-locking nuts"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=367"
  last_reviewed_at: 2027-01-09
  text: >-
    A self-locking nut has a built-in locking feature and comes in all-metal and fiber or nylon
    insert types. The unthreaded fiber or nylon insert is smaller than the thread and grips the
    bolt. Fiber and nylon locknuts are limited to places that stay at or below 250 °F, so hot areas
    take all-metal locknuts. Self-locking nuts must not be used where the nut or bolt is subject to
    rotation, although a self-locking castellated nut with a cotter pin or lock wire is acceptable
    in any system. Self-locking nuts may hold control pulleys and antifriction bearings when the
    bolt clamps the inner race to the structure. Self-locking nuts are avoided where loose hardware
    could enter a turbine intake and on parts routinely removed between flights. One thread or more
    must show past a tightened locknut. A used fiber or nylon locknut is discarded when it falls
    below the minimum prevailing torque, such as 8 inch-pounds for a 7/16-20 nut.

- id: am-i-e-washers-and-bolt-installation
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Aircraft Washers; Installation Practices (pp. 7-46 to 7-48)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=290"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft washers give a bolt head or nut a smooth bearing surface, adjust grip length and
    protect the parts being joined. The AN960 plain washer also shims a castellated nut into line
    with the cotter pin hole. The wider AN970 washer keeps bolts from crushing wood. Lock washers
    are not allowed on primary or secondary structure, in the airflow, in corrosive conditions, or
    on screws that are removed often. A lock washer on soft material needs a plain washer beneath
    it. Tab-type lock washers are used once. When a steel bolt joins aluminum or magnesium parts,
    aluminum alloy washers go under the head and nut, so that any corrosion attacks the washers and
    spares the structure. Steel parts take steel washers. Where possible, a bolt is installed with
    its head up or forward, so that the bolt tends to stay in place if the nut comes off. Grip
    length is the unthreaded part of the shank.

- id: am-i-e-torque-procedures
  title: "AC 43.13-1B, Chapter 7"
  section: "Par. 7-40 Torques"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=362"
  last_reviewed_at: 2027-01-09
  text: >-
    Torque is the twisting force applied to a fastener, and both too little and too much do harm.
    Undertorque lets nuts, bolts and the joined parts wear, while overtorque overstresses the
    threads and can stretch or break the bolt. Torque values go by bolt shank size, not wrench size,
    and standard tables apply when the manufacturer gives no value. Threads are clean and dry unless
    the manufacturer says otherwise. Friction drag torque is measured while running the nut down,
    before the nut seats, and is added to the specified torque to give the final torque. The nut is
    turned in preference to the bolt, with a smooth, even pull. A nut that chatters or jerks during
    final torque is backed off and torqued again. A castle nut is aligned with the cotter pin hole
    between minimum and maximum torque, plus drag; if no slot lines up, the washer or nut is
    changed. A torque wrench that has been dropped or abused is recalibrated at once.

- id: am-i-e-torque-wrenches
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Torque Wrenches; Torque Tables (pp. 7-49 to 7-51)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=293"
  last_reviewed_at: 2027-01-09
  text: >-
    A torque wrench measures the twisting force applied to a fastener, so that each part of a
    structure carries its designed load and resists fatigue. Flexible beam and rigid frame wrenches
    are read on a scale or dial. A ratchet type is preset and releases when the set torque is
    reached. A fast or jerky pull gives the wrong torque. Inch-pounds divided by 12 give
    foot-pounds. An extension on the drive end lengthens the lever, so the fastener receives more
    torque than the wrench shows. With an in-line extension, actual torque equals the reading times
    (L + E) divided by L, where L is the wrench's lever length and E is the extension's length. The
    required reading equals the desired torque times L divided by (L + E). The pull must be applied
    at the point from which L was measured. A handle extension is not advised on a flexible beam
    wrench.

- id: am-i-e-preload
  title: "FAA-H-8083-30B, Chapter 7"
  section: "HI-LOK Fastening System (p. 7-61)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=305"
  last_reviewed_at: 2027-01-09
  text: >-
    Preload, also called clamp-up, is the tension that tightening builds in a fastener. For Hi-Lok
    fasteners, preload means the highest tensile load that the fastener sees during installation,
    and residual tension is what remains once the joint has relaxed. A Hi-Lok is a two-piece
    fastener made of a threaded pin and a self-locking collar. A hex recess in the threaded end of
    the pin takes an Allen wrench, which keeps the pin from turning. The collar has a wrenching
    section that breaks off when torque has produced the designed preload. The remaining collar is
    then correctly tightened, needs no torque check and cannot be overtorqued. A counterbore in the
    base of the collar allows for small differences in material thickness. Hi-Lok pins come with
    countersunk or protruding heads, for shear or tension, in standard and oversize diameters.
    Hi-Lok fasteners are light, strong and resistant to fatigue.

- id: am-i-e-solid-rivets
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Solid Shank Rivets; Identification (pp. 7-52 to 7-54)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=296"
  last_reviewed_at: 2027-01-09
  text: >-
    Solid shank rivets are identified by material, head style, size and temper, and a mark on the
    head shows the material. The soft 1100 rivet is for nonstructural parts. The 2117-T rivet, code
    AD, is called the field rivet because it is driven as received. The stronger 2017-T and 2024-T
    icebox rivets harden at room temperature after heat treatment and are stored below 32 °F. Once
    out of the freezer, a 2017-T rivet must be driven in about 1 hour and a 2024-T rivet in 10 to 20
    minutes. The 5056 rivet, code B, is used in magnesium structure because the pairing resists
    corrosion. Corrosion-resistant steel rivets go in firewalls and exhaust brackets. In a rivet
    part number, MS20426 is a 100° countersunk head. The number after the alloy letters is the
    diameter in thirty-seconds of an inch, and the dash number is the length in sixteenths. A
    universal head rivet can replace any protruding head style.

- id: am-i-e-control-cables
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Control Cables & Terminals (p. 7-72)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=316"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft control cable is carbon steel or stainless steel wire, preformed into strands that are
    laid around a straight center strand. A cable's designation gives the number of strands and then
    the wires per strand. A 7 × 7 cable has seven strands of seven wires, has medium flexibility,
    and operates trim tabs, engine controls and indicators. A 7 × 19 cable has seven strands of 19
    wires and is extra flexible, which suits primary flight controls and runs that work over pulleys
    often. Control cable diameters run from 1/16 to 3/8 inch. Cable fittings include terminals,
    thimbles, bushings and shackles, and terminals are usually swaged on. Cable linkage is light,
    strong and easy to route, and can be rigged without backlash. The drawback of cable is that
    stretch and temperature changes alter its tension, which therefore needs regular adjustment.

- id: am-i-e-dzus-fasteners
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Dzus Fasteners (p. 7-64)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=308"
  last_reviewed_at: 2027-01-09
  text: >-
    A Dzus fastener is a turn lock fastener that lets a panel be opened and closed quickly. A Dzus
    assembly has a stud, a grommet and a spring receptacle. The aluminum grommet retains the stud in
    the panel. The cadmium-plated steel spring provides the force that holds the stud locked. Dzus
    studs are cadmium-plated steel and come with wing, flush or oval heads. Markings on the stud
    head give the head type, body diameter and length. Dzus body diameter is stated in sixteenths of
    an inch. Dzus stud length is stated in hundredths of an inch, taken from the head down to the
    lower edge of the spring hole. A clockwise quarter turn locks a Dzus fastener, and a
    counterclockwise turn releases it. The proper tool is a Dzus key or a screwdriver ground to fit
    the slot.

- id: am-i-e-safety-wire
  title: "AC 43.13-1B, Chapter 7"
  section: "Pars. 7-122 to 7-124 Safety wire"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=373"
  last_reviewed_at: 2027-01-09
  text: >-
    Safety wire keeps a fastener from backing out under vibration; the wire is not a way to obtain
    or hold torque. Safety wire is routed so that its pull tends to tighten each fastener, which is
    clockwise for right-hand threads. The double-twist method is the usual one. The single-wire
    method is for closely spaced fasteners in a closed pattern, for electrical parts and for places
    that are hard to reach. Double-twist work generally takes wire of at least 0.032 inch in holes
    larger than 0.045 inch. Double-twisted 0.020-inch wire may be used in holes of 0.045 to 0.062
    inch when the parts are under 2 inches apart. Single-wire work takes the largest wire that fits
    the hole. Installed safety wire is taut but not overtwisted, has no nicks or kinks, and has its
    end bent under toward the part. Fasteners are torqued first and are never overtorqued or
    loosened to align the wire holes. Emergency handles, guards and extinguishers take 0.020-inch
    copper or brass wire that breaks by hand, never stainless steel, Monel or carbon steel wire.

- id: am-i-e-cotter-pins
  title: "FAA-H-8083-30B, Chapter 7"
  section: "General Safety Wiring Rules; Cotter Pin Safetying (p. 7-80)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=324"
  last_reviewed_at: 2027-01-09
  text: >-
    A cotter pin locks a castellated nut to a drilled bolt and should fill the hole with little side
    play. The prong that is bent over the end of the bolt must not reach past the bolt's diameter.
    The prong that is bent down the nut must not touch the washer. Either prong is trimmed if it is
    too long. In the optional wraparound method, the prongs must not stick out from the nut's sides.
    Cotter pin prongs are bent on a gentle radius, best by light taps with a mallet, because sharp
    bends break. A castellated nut may also be secured with safety wire: the nut is torqued to the
    low end of its range and then tightened until a slot meets the hole. Safety wire is never
    reused. The wire loop must stay down around the bolt head, and the pigtail is bent back or under
    so that it cannot snag.

- id: am-i-e-dial-indicator
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Using a Micrometer (p. 11-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=439"
  last_reviewed_at: 2027-01-09
  text: >-
    A dial indicator is a precision instrument whose probe follows a surface and shows variations in
    thousandths of an inch. Runout is the amount by which a rotating shaft is bent or off center. To
    check runout, rest the shaft in two machined V-blocks, set the probe lightly on the surface,
    zero the dial and turn the shaft. Runout is the needle's total swing, from its lowest reading to
    its highest. A dial indicator also finds warp in a brake disc, sometimes with the disc still on
    the airplane. The indicator must be mounted rigidly, because any movement of its base shows up
    as error. A micrometer needs similar care: dropping a micrometer can spoil its accuracy for
    good, and overtightening the spindle can spring the frame. Sliding work between the anvil and
    spindle wears their faces. Micrometers are calibrated with gauge blocks, gauge pins or ring
    gauges as the manufacturer directs.

- id: am-i-e-soldering
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Soldering (p. 5-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=296"
  last_reviewed_at: 2027-01-09
  text: >-
    Soldering joins metals with a nonferrous filler that melts below 800 °F and is drawn into a
    close-fitting joint by capillary action. Soft solder is mainly tin and lead, and the proportions
    set its melting point. The usual general-purpose solder is 50/50, half tin and half lead. Soft
    solder makes leakproof joints in copper and brass and low-resistance electrical connections, and
    is generally limited to minor repairs. A soldering iron, soldering copper or small propane torch
    gives enough heat. For good heat transfer, the tip of the iron must be clean and tinned, meaning
    coated with a thin, bright film of solder. Flux cleans the surfaces and helps solder flow into
    the joint. Most fluxes are corrosive and have to be washed off afterward. Electrical connections
    take rosin flux and no other, because rosin does not corrode the joint.

- id: am-i-e-weld-inspection
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Inspection of Welds (p. 10-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=414"
  last_reviewed_at: 2027-01-09
  text: >-
    Visual weld inspection judges a finished weld by its appearance, which is a good clue to quality
    although not proof. A good weld has a uniform width and even ripples that blend smoothly into
    the base metal, with no burning, porosity, gas pockets or inclusions. Penetration is how deep
    the fusion goes, and thorough fusion matters more than any other feature. A butt weld needs
    penetration through 100 percent of the base metal's thickness. A fillet weld needs 25 to 50
    percent. Long, pointed ripples come from too much heat or an oxidizing flame. Too little heat
    leaves a rough, irregular bead with cold laps, poor penetration and edges that do not blend in.
    Excess acetylene boils the puddle, leaving small bumps along the center of the bead and craters
    at its end. A properly designed welded joint is stronger than the metal around it.

- id: am-i-e-weld-repair-practices
  title: "AC 43.13-1B, Chapter 4"
  section: "Pars. 4-76 to 4-81 Preparation for welding and practices to guard against"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=215"
  last_reviewed_at: 2027-01-09
  text: >-
    A weld repair begins with positive identification of the metal, since not every alloy can be
    welded. An unknown material is referred to the aircraft manufacturer or a laboratory. Plain
    carbon steels and SAE 4100 series chrome-molybdenum steels are among those that weld readily.
    Parts are held in a rigid jig so that expansion and contraction do not pull them out of line.
    The joint is cleaned with a wire brush, but never with a brass or bronze brush on steel, because
    traces of the dissimilar metal weaken the weld and can crack it. Before a joint is rewelded, all
    of the old weld is removed. Welding on top of a weld is avoided, since reheating can leave the
    metal weak and brittle. A joint that has been brazed must never be welded. Welds are not filed
    or ground for looks, which costs strength, and are not filled with solder or brazing metal.

- id: am-i-e-engine-mount-repairs
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Engine Mount Repairs; Rosette Welding (p. 5-35)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=311"
  last_reviewed_at: 2027-01-09
  text: >-
    An engine mount weld repair demands an experienced welder and top-quality work, because
    vibration makes small defects grow. The preferred repair slides a larger tube over the stub of
    the damaged member and joins the two with fishmouth and rosette welds. A 30° scarf weld may
    replace the fishmouth. A rosette weld is made through a hole drilled in the outer tube, usually
    a quarter of the original tube's diameter, and fuses the outer tube to the inner one. Alignment
    is preserved by fastening the mount to a fixture, an engine or the airframe before welding.
    Cracked welds are ground out first. A mount with all of its members out of alignment is
    replaced. An extensively damaged mount ring may be repaired only by an approved method. A mount
    that the manufacturer stress relieved after welding should be stress relieved again after a weld
    repair.

- id: am-i-e-suspected-unapproved-parts
  title: "AC 21-29D"
  section: "Pars. 5.3 to 6.2 Receiving inspection and reporting"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_21-29D.pdf#page=3"
  last_reviewed_at: 2027-01-09
  text: >-
    A suspected unapproved part (SUP) is a part whose approval status is in doubt, and such parts
    can look just like approved ones. A receiving inspection checks that the packaging is intact and
    names the supplier, and that part and serial numbers agree with the purchase order. Warning
    signs include an overstamped serial number, a missing label, missing plating, new paint over
    old, and evidence of earlier use. Shelf life and life limits must not have run out. Each part
    should be traceable to an FAA-approved source, for example through FAA Form 8130-3, a Technical
    Standard Order (TSO) marking or a Parts Manufacturer Approval (PMA) marking. Bulk standard
    hardware is checked by random sampling. A questionable part is segregated, and the supplier is
    asked to resolve the doubt. An unresolved SUP is reported on FAA Form 8120-11 or through the FAA
    Hotline, and the report may be anonymous.
