- id: am-i-d-tubing-materials
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Tubing Materials (p. 9-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=354"
  last_reviewed_at: 2027-01-09
  text: >-
    Rigid fluid lines are metal tubes that carry fuel, oil, oxygen, instrument air or hydraulic
    fluid between parts that do not move. Aluminum alloys 1100 and 3003 suit instrument lines and
    vents, where pressure is slight. Alloys 2024-T3, 5052-O and 6061-T6 serve fuel and oil lines and
    hydraulic or pneumatic systems of 1,000 to 1,500 psi. Corrosion-resistant steel (CRES) is the
    usual choice at 3,000 psi and above, in fire zones, and around landing gear and wheel wells
    where debris can strike a line. Steel is strong enough to have thin walls, so a steel line
    weighs little more than an aluminum one. Titanium 3AL-2.5V is common in transport hydraulic
    systems above 1,500 psi. Titanium must be kept out of oxygen systems, because a freshly exposed
    titanium surface can ignite by itself in oxygen, even at low pressure. A replacement tube should
    match the original in both size and material.

- id: am-i-d-tubing-sizes
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Material Identification; Sizes (pp. 9-1 to 9-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=354"
  last_reviewed_at: 2027-01-09
  text: >-
    Rigid tubing size is the outside diameter (OD), counted in sixteenths of an inch. A number 6
    tube is 6/16 or 3/8 inch across, and a number 8 tube is 1/2 inch. Wall thickness is given in
    thousandths of an inch, and a replacement must match the original's material, OD and wall.
    Inside diameter (ID) equals the OD minus two wall thicknesses. Aluminum, steel and titanium
    tubing can be told apart by eye, but one aluminum alloy looks much like another, and carbon
    steel resembles stainless. Positive identification comes from comparing the code markings on the
    old and new tubes. Large aluminum tubing has the alloy number stamped on its surface. Small
    aluminum tubing more often carries painted color bands, up to 4 inches wide, at each end and
    near the middle. When the markings cannot be read, a hardness test on a sample may be needed.

- id: am-i-d-cutting-and-bending
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Tube Cutting; Tube Bending (pp. 9-2 to 9-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=355"
  last_reviewed_at: 2027-01-09
  text: >-
    Tube forming is the making of a rigid line by cutting, bending, flaring and beading. New tubing
    is cut about 10 percent over the length of the old line, which allows for small differences in
    the bends. The cut must be square and burr-free. A tube cutter is fed lightly, since heavy
    pressure deforms the tube and raises burrs; hard tubing can be cut with a 32-tooth-per-inch
    hacksaw. Deburring must not thin or crack the wall, or the flare may split. Soft tubing smaller
    than 1/4 inch can be bent by hand, and larger sizes need a bender matched to the tube's
    diameter. Slight flattening in a bend is allowed as long as the narrowest dimension is at least
    75 percent of the tube's original outside diameter. More flattening than that leads to fatigue
    failure. Wrinkled, kinked or irregular bends are rejected. Without a suitable bender, a tube can
    be packed with dry sand or a fusible alloy for bending.

- id: am-i-d-tube-flaring
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Tube Flaring; Double Flaring (pp. 9-3 to 9-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=356"
  last_reviewed_at: 2027-01-09
  text: >-
    A flare is the cone formed on a tube end so that the tube seals against a flared fitting.
    Aircraft flaring tools form an angle of 35° to 37°; an automotive 45° tool must never be used.
    The nut and sleeve go on the tube before the end is flared. A flare that is too small makes a
    weak joint that can leak or pull out. A flare that is too large fouls the threads of the fitting
    and leaks. A crooked flare comes from a tube end that was not cut square. Extra torque cannot
    cure a badly made flare, and a flare must have no cracks, nicks, dents or scratches. Soft
    aluminum alloy tubing of 3/8 inch outside diameter or less takes a double flare, in which the
    end is folded back on itself. The double flare is smoother and rounder than a single flare,
    seals better, and is less likely to be sheared off when the nut is torqued.

- id: am-i-d-line-identification
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Fluid Line Identification (p. 9-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=360"
  last_reviewed_at: 2027-01-09
  text: >-
    Fluid line markers use colors, words and geometric symbols to show what a line does, what the
    line contains and its main hazard. Most markers are 1-inch tapes or decals. Steel tags may be
    substituted on lines of 4 inches or more in diameter, on hot lines, on some cold lines and in
    oily areas. In an engine compartment the markings are painted wherever a tape, decal or tag
    could be sucked into the induction system. FLAM marks a line that carries fuel, and TOXIC marks
    a poisonous content. PHDAN stands for physically dangerous and marks contents like nitrogen,
    oxygen and Freon. Extra words such as pressure, return, vent or drain give the line's function.
    Markers go at each end of a line, in every compartment that the line crosses, and beside each
    valve, filter or regulator. The manufacturer applies the original markers, and the mechanic
    replaces them when needed.

- id: am-i-d-flared-fittings
  title: "FAA-H-8083-30B, Chapter 9"
  section: "AN Flared Fittings (pp. 9-8 to 9-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=361"
  last_reviewed_at: 2027-01-09
  text: >-
    An AN flared fitting joins a flared tube to a cone-shaped male fitting by means of a nut and a
    sleeve. Tightening the nut presses the flare against the cone to make the seal. The sleeve backs
    up the tube, which keeps vibration from concentrating at the flare and spreads the shearing
    load. AN aluminum fittings are blue and AN steel fittings are black, while aluminum bronze
    fittings are cadmium plated and not dyed. Mixing alloys in one connection invites dissimilar
    metal corrosion. AN flared and MS flareless fittings cannot be interchanged: the AN fitting ends
    in a cone, and the MS fitting has a straight end. Flared, flareless and permanent fittings can
    serve at any system pressure. A bead-and-clamp connection is limited to low or medium pressure,
    as in vacuum and coolant systems. A bulkhead fitting has one long end, which passes through the
    structure and takes a locknut.

- id: am-i-d-connection-and-torque
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Connection & Torque (pp. 9-10 to 9-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=363"
  last_reviewed_at: 2027-01-09
  text: >-
    A flared tube connection seals by direct metal contact between the flare and the cone of the
    fitting. Sealing compound must never go on either face, because compound spoils that contact. A
    line is checked for cleanliness and damage before installation, and the line must sit in
    alignment with its fittings before the nuts are tightened. Drawing a misaligned tube into
    position with the nut is not acceptable. Flare nuts are tightened with a torque wrench to the
    value prescribed for the tube's size and material. Too much torque can crush or shear off the
    flare and can ruin the sleeve or nut. Too little torque lets the joint leak or the tube blow out
    under pressure. A flared joint that is torqued correctly can be taken apart and reassembled many
    times without reflaring. Torque tables for flared fittings do not apply to flareless fittings.

- id: am-i-d-flareless-installation
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Flareless Tube Installation (p. 9-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=365"
  last_reviewed_at: 2027-01-09
  text: >-
    A flareless tube fitting grips the tube with the cutting edge of a sleeve instead of a flare. To
    install a flareless connection, run the nut down by hand until resistance rises, which shows
    that the nut has begun to bottom. From that point, tighten the nut with a wrench by one-sixth of
    a turn, or one hex flat. A second wrench holds the connector so that the connector does not turn
    with the nut. The system is then pressure tested. A leaking flareless joint may be tightened one
    more flat, for a total of one-third turn, and no further. A joint that still leaks is taken
    apart and checked for scoring, cracks, foreign matter and overtightening damage. Overtightening
    forces the sleeve deep into the tube wall, and the weakened tube can shear under normal
    vibration. Some manufacturers publish torque values for flareless fittings in their maintenance
    manuals.

- id: am-i-d-tubing-damage-limits
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Rigid Tubing Inspection & Repair (pp. 9-14 to 9-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=367"
  last_reviewed_at: 2027-01-09
  text: >-
    Rigid tubing damage limits decide whether a line can stay in service, be repaired or must be
    replaced. On aluminum alloy tubing, a scratch or nick up to 10 percent of wall thickness deep
    may be burnished out by hand. A dent shallower than 20 percent of tube diameter is acceptable.
    Neither allowance applies in the heel, or outside, of a bend. Limits for thin-walled steel and
    titanium tubing are much tighter and come from the maintenance manual. A cracked or deformed
    flare is rejected, as is tubing with splits, seams or severe die marks. A damaged length can be
    cut out and replaced with matching tubing and standard unions. Every rigid line needs at least
    one bend, because a straight tube cannot be fitted without strain. Bends also absorb vibration
    and let the tube grow and shrink with temperature. Open lines are capped or plugged when left
    unattended.

- id: am-i-d-hose-materials
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Hose Materials & Construction; Hose Identification (pp. 9-16 to 9-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=369"
  last_reviewed_at: 2027-01-09
  text: >-
    Flexible hose connects moving parts to stationary ones and serves where vibration is heavy.
    Aircraft hose is made of synthetics, never pure rubber. Buna-N resists petroleum products very
    well. Neoprene resists petroleum less well than Buna-N but stands up better to abrasion. Neither
    Buna-N nor neoprene may be used with phosphate ester hydraulic fluid such as Skydrol. Butyl
    suits phosphate ester fluid and must be kept away from petroleum products. Teflon hose, a
    tetrafluoroethylene tube under stainless steel braid, works with nearly every aircraft fluid
    from −65 °F to 450 °F and has an almost unlimited shelf life. A preformed Teflon hose must never
    be straightened, and a support wire holds its shape while the hose is off the aircraft.
    Low-pressure hose, for less than 250 psi, has fabric braid, and medium-pressure hose has one
    wire braid. Hose markings give the type, the manufacturer's code and the date made, by quarter
    and year, and repeat at least every 9 inches.

- id: am-i-d-hose-inspection-and-testing
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Flexible Hose Inspection; Flexible Hose Testing (pp. 9-18 to 9-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=371"
  last_reviewed_at: 2027-01-09
  text: >-
    Flexible hose inspection looks for deterioration at every inspection period. A hose is replaced
    for leaks, cracks, hardening, stiffness, a cover or braid that has separated from the inner
    tube, or excessive cold flow. Cold flow means deep, lasting impressions left in a hose by its
    clamps or supports. A failed hose with swaged end fittings is replaced as a complete assembly. A
    hose with reusable fittings can be rebuilt with new hose if the fittings are serviceable. Every
    hose assembly is proof-tested after it is made. A hose rebuilt with its old hardware should be
    tested to 1.5 times system pressure or more before installation. Fuel, oil and hydraulic hoses
    are tested with hydraulic oil or water, with trapped air bled out. Air and instrument hoses are
    tested under water with nitrogen or dry, oil-free air. A hose's dash number matches the dash
    number of the tubing that the hose is meant to join.

- id: am-i-d-hose-installation
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Slack; Flex; Twisting; Clearance (p. 9-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=374"
  last_reviewed_at: 2027-01-09
  text: >-
    Flexible hose installation must leave the hose free of tension, twist and sharp bends. A
    pressurized hose gets shorter and fatter, so a hose needs slack equal to 5 to 8 percent of its
    length. A hose is never stretched tight between its fittings. The lay line, a stripe printed
    along the hose, shows twist: the stripe must not spiral. Pressure in a twisted hose can rupture
    the hose or loosen the attaching nut. Swivel connections help to relieve twist. A hose should
    run straight for two hose diameters or more from each end fitting, so that flexing does not
    occur at the fitting. Too sharp a bend lowers burst pressure well below the rating, and elbow
    fittings are used to avoid such bends. Supports are placed no more than 24 inches apart, where
    they will not restrict flexing. A hose must clear other lines and structure in all operating
    conditions and be shielded from excess heat.

- id: am-i-d-support-clamps
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Hose Clamps (p. 9-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=375"
  last_reviewed_at: 2027-01-09
  text: >-
    Support clamps fasten fluid lines to the airframe or engine at specified intervals. A
    rubber-cushioned clamp holds a line that vibrates and keeps the tube from chafing, while a plain
    clamp serves where there is no vibration. A Teflon-cushioned clamp is chosen where Skydrol,
    other hydraulic fluid or fuel would attack rubber, although Teflon damps vibration less well.
    Metal fuel, oil and hydraulic lines are held with bonded clamps, and paint or anodizing is
    removed from the tube where the bonded clamp sits. Unbonded clamps are meant for wiring. An
    undersized clamp can pinch a hose and restrict flow. Hose clamps, which seal a hose onto a
    beaded tube, are best tightened with a torque-limiting wrench, made in 15 and 25 inch-pound
    settings. Without that wrench, the finger-tight-plus-turns method is used. Clamped hose
    connections are rechecked for several days after installation, because the hose takes a set.

- id: am-i-d-fuel-line-routing
  title: "AC 43.13-1B, Chapter 8"
  section: "Par. 8-31 Fuel lines and fittings"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=461"
  last_reviewed_at: 2027-01-09
  text: >-
    Fuel line routing keeps a line from rubbing on structure or control cables and from touching
    wiring or conduit. Where a fuel line cannot be kept apart from electrical wiring, the fuel line
    goes beneath the wiring and is clamped firmly to the structure. Wiring must never hang from a
    fuel line. Fittings must match their mating parts, because look-alike fittings can differ in
    thread pitch or design and then leak. A fuel tube must line up with its clamps and fittings
    without being forced, and needs at least one bend between rigidly mounted fittings. Metal fuel
    lines are bonded at every clamp, preferably with cushioned clamps that have built-in bonding. A
    fitting heavy enough to make the line sag needs its own support. Clamps are spaced about 12
    inches apart for 1/4- and 5/16-inch tubing, 16 inches for 3/8- and 1/2-inch tubing, and 22
    inches for 5/8- and 3/4-inch tubing, and are placed close to bends.

- id: am-i-d-flare-nut-torque
  title: "AC 43.13-1B, Chapter 9"
  section: "Par. 9-30 Hydraulic lines and fittings"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=511"
  last_reviewed_at: 2027-01-09
  text: >-
    Flare nut torque depends on the outside diameter and the material of the tube. A standard flared
    connection uses an AN818 nut and an AN819 sleeve on a 37° flare. For aluminum alloy tubing, the
    AN818 nut takes 50 to 65 inch-pounds in the 1/4-inch size, 110 to 130 inch-pounds in the
    3/8-inch size, and 230 to 260 inch-pounds in the 1/2-inch size. For steel tubing, the same sizes
    take 135 to 150, 270 to 300, and 450 to 500 inch-pounds. Aluminum oxygen lines have their own
    values. Hydraulic fluid is the lubricant for assembling a hydraulic tube connection. An
    overtightened connection damages the tube or fitting, an undertightened connection can leak, and
    either fault can bring down the system. Hydraulic lines are inspected regularly for leaks, loose
    anchorage, scratches, kinks and chafing, and fittings for looseness, cracks and burrs. Any sign
    of fluid loss is investigated.

- id: am-i-d-opening-hydraulic-lines
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Contamination Control; Health & Handling (pp. 12-4 to 12-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=683"
  last_reviewed_at: 2027-01-09
  text: >-
    Opening a hydraulic line exposes the system to contamination and the mechanic to the fluid. The
    area around a fitting is cleaned with dry-cleaning solvent before the fitting is loosened, and a
    container is placed to catch the spill. Each line and fitting is capped or plugged as soon as it
    is disconnected. Parts are wiped with clean, lint-free cloths, seals and gaskets are renewed at
    reassembly, and fittings are torqued to the technical instructions. Careless threading can strip
    off metal slivers that enter the system. Suitable gloves and eye protection are worn for every
    type of hydraulic fluid. Phosphate ester fluid dissolves the natural oils of the skin, and
    repeated contact can lead to dermatitis and infection. Where phosphate ester mist or vapor may
    be present, the mechanic also needs a respirator rated for organic vapors and mists. Hydraulic
    fluid of any type should not be swallowed.
