- id: am-i-g-corrosion-theory
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Direct Chemical Attack; Electrochemical Attack (pp. 8-2 to 8-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=326"
  last_reviewed_at: 2027-01-09
  text: >-
    Corrosion is the natural process that turns a metal back into a compound, by direct chemical
    attack or by electrochemical attack. Direct chemical attack comes from agents such as battery
    acid and fumes, leftover welding or soldering flux, and trapped caustic cleaners.
    Electrochemical corrosion works like a battery and needs four things: an anode, a cathode, an
    electrolyte and an electrical connection between the anode and cathode. The anode is the metal
    that corrodes, and the cathode is a different conductor that is less prone to corrode. The
    electrolyte is a conductive liquid, usually water with dissolved salts. Removing any one of the
    four conditions stops electrochemical corrosion. The less noble of two metals corrodes more
    readily. Paint can hide early corrosion, but corrosion products take up more room than the metal
    that they replace, so blisters, lumps and flakes in a finish are warning signs.

- id: am-i-g-filiform-and-pitting
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Filiform Corrosion; Pitting Corrosion (pp. 8-5 to 8-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=329"
  last_reviewed_at: 2027-01-09
  text: >-
    Filiform corrosion is an oxygen concentration cell that leaves wormlike tracks beneath a paint
    film on aluminum or steel. Polyurethane finishes are particularly prone to filiform corrosion,
    which develops on slightly acidic surfaces at 78 to 90 percent relative humidity. Left
    untreated, filiform corrosion can become intergranular corrosion around fasteners and seams.
    Filiform corrosion is removed by sanding or glass bead blasting, and is prevented by washing off
    acidic deposits and storing the aircraft below 70 percent humidity. Pitting corrosion is a
    concentrated attack that is most common on aluminum and magnesium alloys. Pitting first appears
    as blotches of white or gray powder, with tiny holes under the deposit. Pits can go deep and
    weaken a part far more than their size suggests. Steel particles left in aluminum by steel wool
    or a wire brush start dissimilar metal corrosion, so abrasive pads are not shared between
    metals.

- id: am-i-g-intergranular-stress-fretting
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Intergranular, Exfoliation, Stress and Fretting Corrosion (pp. 8-7 to 8-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=331"
  last_reviewed_at: 2027-01-09
  text: >-
    Intergranular corrosion attacks the boundaries between an alloy's grains and can exist with no
    sign on the surface. High-strength aluminum alloys like 2014 and 7075 become more prone to
    intergranular corrosion after faulty heat treatment. Exfoliation is advanced intergranular
    corrosion in which swelling corrosion products lift the surface grains in layers. Exfoliation is
    most common in extrusions such as spars, and ultrasonic or eddy current inspection can find it.
    Stress corrosion cracking results from stress combined with a corrosive environment, and the
    stress may come from a press fit, an overtorqued fastener or cold-working. Shot peening resists
    stress corrosion by putting the surface in compression. Fretting corrosion occurs when two
    surfaces that should be at rest move slightly against each other, producing pits and fine
    debris. A smoking rivet, with a black ring around its head, is the familiar example of fretting.

- id: am-i-g-prevention-program
  title: "AC 43-4B"
  section: "Par. 1.8 Corrosion Control Program"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43-4B_Ed_Upd_2.pdf#page=10"
  last_reviewed_at: 2027-01-09
  text: >-
    A Corrosion Prevention and Control Program (CPCP) is a continuing cycle of cleaning, inspection,
    preservation and lubrication. The aircraft's operating environment decides how demanding the
    program must be. Salt air, industrial pollution and overwater flying call for a stricter program
    than a dry climate does. A sound CPCP includes scheduled corrosion inspections and regular
    washing, along with routine wipe-downs of bare metal surfaces. Drain holes and passages are kept
    open so that water cannot collect. Preservative compounds are inspected, removed and reapplied
    on a schedule. Damaged protective coatings are repaired early, and corrosion is treated promptly
    once found, which limits the damage. A CPCP also relies on people trained to recognize
    corrosion, on accurate records, on reports of material or design deficiencies, and on the proper
    materials and publications. Corrosion control is the responsibility of everyone who works on the
    aircraft.

- id: am-i-g-corrosion-prone-areas
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Corrosion Prone Areas (pp. 8-11 to 8-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=335"
  last_reviewed_at: 2027-01-09
  text: >-
    Corrosion-prone areas are the places on an aircraft where moisture, fumes or deposits collect.
    Exhaust trails leave corrosive residue in seams, around rivet heads and under fairings, which
    are removed for inspection. Battery compartments and their vent openings suffer from electrolyte
    and fumes. Bilges collect water, dirt and waste fluids, and a layer of oil can hide water lying
    beneath it. Floors around lavatories and galleys trap spills. Wheel wells and landing gear
    probably take the most abuse, from mud, water, salt and gravel. Trouble spots there include
    magnesium wheels, tubing under clamps and identification tape, and exposed switches. Piano
    hinges corrode because a steel pin sits in aluminum lobes that trap dirt and moisture; the
    hinges are serviced with a water-displacing lubricant and worked through several cycles.
    Corrosion between spot-welded skins shows as buckling along the seam. Low-point drains are
    checked daily.

- id: am-i-g-blending
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Fairing or Blending Reworked Areas (p. 8-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=339"
  last_reviewed_at: 2027-01-09
  text: >-
    Blending, also called fairing, smooths the depression left by corrosion removal into the
    surrounding surface. All corrosion products and rough edges must go, or the attack will return.
    A blended area is a shallow, elliptical dish with a length-to-depth ratio of 20 to 1. The long
    axis of the ellipse runs spanwise on a wing or horizontal stabilizer, lengthwise on a fuselage,
    and vertically on a fin. In critical or highly stressed structure, every remaining pit is
    blended out, because a pit is a stress riser that can start stress corrosion cracking. On
    noncritical structure, clean pits left after abrasive blasting need not be blended, which saves
    metal. Closely spaced pits are blended as one area to avoid a wavy surface. Steel fasteners and
    nut plates are removed before aluminum is blended, since embedded steel or copper particles
    start new corrosion.

- id: am-i-g-stressed-steel
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Removal of Corrosion from Highly Stressed Steel Parts (p. 8-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=341"
  last_reviewed_at: 2027-01-09
  text: >-
    Corrosion on a highly stressed steel part is always a potential danger and must be removed with
    great care. A scratch or an overheated spot left by the removal can itself cause sudden failure.
    Suitable methods are rouge paper, fine aluminum oxide paper, nonwoven abrasive pads, and fine
    compound on a cloth buffing wheel. Buffing must not overheat the steel. Chemical rust removers
    are not allowed on high-strength steel without engineering authorization, because the chemicals
    can cause hydrogen embrittlement. The protective paint finish is restored as soon as the
    corrosion is gone. Aluminum corrodes differently from steel: its corrosion products are white
    and bulky, and early attack looks like etching, pitting or roughness. A thin, smooth oxide layer
    on aluminum is harmless and protects the metal. The most serious forms of aluminum corrosion are
    pitting through tubing walls, stress corrosion cracking and intergranular corrosion.

- id: am-i-g-unpainted-aluminum
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Treatment of Unpainted Aluminum Surfaces (p. 8-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=342"
  last_reviewed_at: 2027-01-09
  text: >-
    Unpainted Alclad skin depends on a thin layer of nearly pure aluminum, which resists corrosion
    far better than the alloy beneath. Cleaning and polishing should remove as little of that
    cladding as possible. Treatment starts by washing off oil and dirt with a mild, neutral pH
    cleaner. Many household cleaners are caustic, and will start corrosion if they seep into lap
    joints. Corroded spots are then polished by hand with a fine abrasive or metal polish. Metal
    polish made for clad aluminum must not be used on anodized parts, because the polish strips the
    anodic film. A cleaner and brightener can be used before polishing on stubborn areas. Remaining
    superficial corrosion is treated with an inhibitor, which is left for 5 to 20 minutes and then
    rinsed and wiped dry. A coat of waterproof wax finishes the job.

- id: am-i-g-dissimilar-metals
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Protection of Dissimilar Metal Contacts (p. 8-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=344"
  last_reviewed_at: 2027-01-09
  text: >-
    Dissimilar metal corrosion is the electrolytic action that starts when two different bare metals
    touch in the presence of moisture. Salt water speeds up the attack. The cure is a separator
    between the metals, chosen to suit the pair: primer, sealant, tape, grease or washers. A joint
    with no magnesium in it receives at least two coats of primer beyond the normal finish, with 6
    hours of air drying between coats. Epoxy primer is preferred to zinc chromate. In a joint that
    includes magnesium, each surface receives at least two coats of primer, followed by
    pressure-sensitive vinyl tape 0.003 inch thick. The tape is laid smoothly, without bubbles and
    without stretching. The tape is left out if it would interfere with the fit, if the parts move
    against each other, or if the joint will exceed 250 °F. At least three coats of primer are then
    used instead.

- id: am-i-g-anodizing-and-alodizing
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Anodizing; Alodizing (p. 8-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=346"
  last_reviewed_at: 2027-01-09
  text: >-
    Anodizing is an electrolytic process that makes the natural oxide film on aluminum thicker and
    denser, with the part as the positive pole in an acid bath. The anodic film resists corrosion
    and holds paint well, but scratches easily, and chemical treatment can only partly restore a
    damaged film. Anodizing conducts electricity poorly, so the film is removed where a bonding wire
    attaches. Anodized surfaces are cleaned with aluminum wool, fine nonwoven abrasive pads or fiber
    brushes. Steel wool, steel wire brushes and harsh abrasives are prohibited on all aluminum.
    Alodizing is a purely chemical conversion coating that improves both corrosion resistance and
    paint adhesion on any aluminum alloy. Alodizing needs no electric current: the part is cleaned
    and rinsed, and the solution is brushed, sprayed or dipped on and then rinsed off. That
    simplicity has led alodizing to replace anodizing in much aircraft work.

- id: am-i-g-exterior-cleaning
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Exterior Cleaning (pp. 8-23 to 8-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=347"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft exterior cleaning is done by wet wash, dry wash or polishing. A wet wash takes off oil,
    grease and carbon but not corrosion. A dry wash handles dust and light soil and is unsuitable
    for heavy exhaust deposits. Polishing restores luster after cleaning. An aircraft is washed in
    the shade, because cleaners streak when they dry on hot metal. Pitot tubes, static ports and
    other openings are covered first. Plastic windows are flushed with fresh water to carry away
    grit and salt, washed by hand with soap and water, rinsed, and dried with a chamois. A dry cloth
    scratches plastic and builds a static charge that attracts dust. Acetone, lacquer thinner,
    gasoline and household window sprays soften plastic and cause crazing. Oil, fuel and hydraulic
    fluid are washed from tires with mild soap solution. After a wash, hinges and grease fittings
    are lubricated wherever grease may have been removed or diluted.

- id: am-i-g-washing-procedure
  title: "AC 43-4B"
  section: "Pars. 4.13.2 and 4.13.3 Cleaning materials and procedures"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43-4B_Ed_Upd_2.pdf#page=61"
  last_reviewed_at: 2027-01-09
  text: >-
    An aircraft wash is a corrosion control task with steps before and after the cleaning. Before
    washing, electrical power is removed, the aircraft is grounded, and vents, wheels and
    pitot-static openings are covered. Workers wear gloves, goggles and aprons, and mix the cleaner
    as its maker directs. Water is applied as a spray and not as a solid stream, abrasive pads are
    avoided, and all cleaner is rinsed away with fresh water. Afterward, every cover and plug is
    removed, drain holes and water traps are cleared, and the aircraft is lubricated and preserved.
    Routine steam cleaning is discouraged, because steam forces grease out of bearings, erodes
    paint, crazes plastic, loosens adhesives and harms wire insulation. Spilled electrolyte from a
    lead-acid battery is neutralized with sodium bicarbonate. Spilled electrolyte from a
    nickel-cadmium battery is neutralized with boric acid or monobasic sodium phosphate.

- id: am-i-g-preventive-compounds
  title: "AC 43-4B"
  section: "Pars. 4.13.4 and 4.13.5 Preservation and surface treatment"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43-4B_Ed_Upd_2.pdf#page=63"
  last_reviewed_at: 2027-01-09
  text: >-
    A corrosion preventive compound (CPC) is a coating, applied in routine service, that keeps
    corrosive materials from reaching bare metal. Many CPCs also push water and other contaminants
    off the surface, although not every type is water displacing. Some CPCs lubricate as well.
    Corrosion preventive compounds range from light oils to thick, dark coatings. Thick compounds
    protect best and last longest, but are harder to remove. Thin compounds give some lubrication
    and will not crack, chip or peel, but have to be cleaned off and renewed regularly to keep
    protecting. A CPC differs from a chemical conversion coating, also called a chemical film or
    pretreatment. A conversion coating is a water-based acid solution that turns the surface of
    aluminum or magnesium into a corrosion-resistant film and helps paint adhere.

- id: am-i-g-propeller-cleaning
  title: "AC 20-37E"
  section: "Par. 201 Cleaning"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_20-37E_Ed_Upd.pdf#page=11"
  last_reviewed_at: 2027-01-09
  text: >-
    Propeller cleaning calls for a nonalkaline cleaner and clean water, followed by a fresh water
    rinse and drying with a soft cloth. A high-pressure washer is not recommended on a propeller.
    The pressure can force water past the seals into the hub and other cavities, where the trapped
    water causes internal corrosion. Alkaline solutions, acids and strippers are also avoided for
    routine propeller cleaning. Harsh brushing or strong cleaners can remove the lacquer, paint or
    anodizing that protects a propeller from corrosion. Steel wool and other abrasives can spoil a
    shot-peened or glass-bead-peened surface. Oil or grease on a propeller should be traced to its
    source before being washed away, because the residue may be the only sign of a crack, a failed
    seal or a leaking lubrication fitting.

- id: am-i-g-chemical-stripping
  title: "AC 43-4B"
  section: "Par. 6.13.2 Chemical paint removers"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43-4B_Ed_Upd_2.pdf#page=87"
  last_reviewed_at: 2027-01-09
  text: >-
    Chemical paint remover softens and lifts a finish, and methylene chloride types are meant for
    metal surfaces alone. Before stripping, composite surfaces, acrylic windows, plastic parts,
    rubber hoses, exposed wiring, wheels and tires are masked. Any place from which residue could
    not be washed is masked too. Strippers that contain acid are not used, because acid causes
    hydrogen embrittlement of high-strength steel and certain stainless steels. Excess sealant is
    cut away with a sharp plastic scraper. The remover goes on in a thick, unbroken coat and stays
    until the paint wrinkles and lifts, with more applied where the paint holds or the remover
    dries. Micarta scrapers, abrasive pads or fiber brushes help with stubborn paint. Loosened paint
    and remover are scrubbed off with fresh water and a stiff nylon brush. After rinsing, the
    masking comes off and the area is washed with aircraft cleaner to remove the last residue.

- id: am-i-g-primers-and-topcoats
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Primers; Identification of Paints (pp. 8-3 to 8-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=398"
  last_reviewed_at: 2027-01-09
  text: >-
    A primer protects metal and gives the topcoat a base to grip. Wash primer is a very thin mix of
    phosphoric acid, vinyl butyral resin and alcohol. Wash primer passivates the metal, gives
    temporary corrosion resistance and bonds the next coat, but fills almost nothing and needs no
    sanding. Epoxy primer is a catalyzed, thermosetting coating that is tough and resists chemicals
    and chipping. Epoxy primer contains no isocyanates and is the recommended primer for steel tube
    frames before fabric covering. Zinc chromate is a yellow or green pigment that reacts with
    moisture to form a passive layer on the metal. Zinc chromate primer was once the standard, but
    newer primers and environmental concerns have largely displaced it. Among topcoats, polyurethane
    has the best resistance to abrasion, stains and chemicals. Polyurethane also withstands
    ultraviolet light, has a glossy wet look, and is the usual finish for corporate and airline
    aircraft.

- id: am-i-g-surface-preparation
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Preparation: Surfaces (p. 8-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=404"
  last_reviewed_at: 2027-01-09
  text: >-
    Surface preparation is the most important and most time-consuming part of a paint job. Aluminum
    is first scrubbed with nonwoven pads and an alkaline aviation cleaner, then rinsed until the
    surface is water break free, meaning that water flows over it without beading. Next, an acid
    etch is kept wet on the metal for 1 to 2 minutes and rinsed off before it dries. Etch left in
    seams will cause corrosion. A conversion coating such as Alodine follows, kept wet for 2 to 5
    minutes and then rinsed well. Primer goes on as soon as possible after the surface dries.
    Two-part epoxy primer suits polyurethane topcoats, while zinc chromate primer should not go
    under polyurethane. Composite parts take an epoxy sanding primer, finish sanded with 320 grit. A
    topcoat must be applied within the primer's recoat window, or the primer may need scuff sanding
    first.

- id: am-i-g-spray-technique
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Spray Gun Operation (pp. 8-10 to 8-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=405"
  last_reviewed_at: 2027-01-09
  text: >-
    Spray gun technique controls how evenly a finish goes on. A conventional gun usually runs at 40
    to 50 psi, and its pattern is tested on masking paper first. The upper knob sets the shape of
    the fan, and the lower knob sets the amount of paint. The gun is held square to the surface, 8
    to 10 inches away, and moved in a straight line at roughly one foot per second. Each stroke
    begins before the trigger is pulled for paint, and paint flow is stopped before the stroke ends,
    with the air kept flowing. Each pass overlaps the previous one by half, which is done by aiming
    at the edge of the last pass. A cross coat is two passes at right angles to each other. On
    vertical surfaces, a light tack coat helps keep the following wet coat from sagging.

- id: am-i-g-paint-defects
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Common Paint Troubles (pp. 8-12 to 8-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=407"
  last_reviewed_at: 2027-01-09
  text: >-
    Paint defects each point to a particular fault in preparation, conditions or technique. Blushing
    is a dull, milky haze caused when fast-evaporating solvent chills the surface and condenses
    moisture, usually above 80 percent humidity. A slow-drying reducer can correct blushing during
    spraying, but a dried blush must be sanded and repainted. Runs and sags come from too much
    paint, a gun held too close or moved too slowly, or overthinned paint. Orange peel is a bumpy
    texture caused by poor gun adjustment, paint that is too thick or drying that is too fast.
    Fisheyes are small craters in wet paint, usually from silicone wax left on the surface. Pinholes
    come from trapped solvent, air or moisture. Poor adhesion follows bad cleaning or an
    incompatible primer, and is corrected by removing the finish completely, fixing the cause and
    refinishing.

- id: am-i-g-identifying-finishes
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Identification of Paint Finishes (p. 8-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=413"
  last_reviewed_at: 2027-01-09
  text: >-
    Identifying an existing finish before a touchup keeps the new coating from reacting badly with
    the old one. An aircraft may carry several kinds of paint, including different ones from earlier
    repairs. The first test is to put turbine engine oil on a small area. An old nitrocellulose
    finish softens under the oil within a few minutes, while acrylic and epoxy finishes are
    unaffected. If the oil does nothing, the second test is to wipe a small area with a rag wetted
    with methyl ethyl ketone (MEK). MEK lifts pigment from an acrylic finish and leaves an epoxy
    finish unchanged. The surface is wiped and not rubbed, because hard rubbing can lift pigment
    even from epoxy that has not fully cured. MEK is not to be used on a nitrocellulose finish.

- id: am-i-g-paint-shop-safety
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Safety in the Paint Shop; Protective Equipment for Personnel (pp. 8-20 to 8-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=415"
  last_reviewed_at: 2027-01-09
  text: >-
    Paint shop safety addresses toxic vapors and fire. A paint booth needs ventilation, with
    grounded, enclosed fan motors that cannot spark and lights that are guarded against breakage.
    Suitable fire extinguishers are kept at hand, and rags soaked with paint or solvent go into
    fireproof containers. Finishing materials are stored away from heat, ideally in fireproof metal
    cabinets in a ventilated area. Eye protection and a respirator are worn for mixing. A charcoal
    cartridge respirator protects against organic vapors, dust and the mist of lacquers and enamels,
    but not against isocyanates. Spraying polyurethane, or anything else that contains isocyanates,
    requires a forced-air breathing system that pumps fresh air to the mask. Forced air is also
    advised for all other spraying and stripping. A painter who smells or tastes the material, has
    trouble breathing, or feels dizzy or sick should leave for fresh air.

- id: am-i-g-registration-mark-size
  title: "14 CFR Part 45"
  section: "§ 45.29 Size of marks"
  url: "https://www.ecfr.gov/current/title-14/section-45.29"
  last_reviewed_at: 2027-01-09
  text: >-
    Nationality and registration marks on fixed-wing aircraft and rotorcraft must generally be at
    least 12 inches high. An older airplane that lawfully carries 2-inch marks may keep them only
    until the airplane is repainted, or until the marks themselves are repainted, restored or
    changed. Marks of 3 inches are allowed on gliders, airships, balloons, powered parachutes and
    weight-shift-control aircraft. Certain experimental aircraft that cruise at no more than 180
    knots may also use 3-inch marks, and antique and exhibition aircraft have separate provisions in
    § 45.22. Character width is two-thirds of the height. The numeral 1 has a width of one-sixth of
    its height, and M and W may be square. Strokes are solid lines with a thickness of one-sixth of
    the height. Characters are spaced at least one-fourth of a character width apart. Marks must
    match on both sides of an airplane, and crossing an air defense identification zone requires
    12-inch marks.

- id: am-i-g-identification-plates
  title: "14 CFR Part 45"
  section: "§ 45.13 Identification data"
  url: "https://www.ecfr.gov/current/title-14/section-45.13"
  last_reviewed_at: 2027-01-09
  text: >-
    An identification plate, or data plate, records who built an aircraft, engine or propeller and
    which one it is. The required data are the builder's name, the model designation and the serial
    number, plus the type certificate and production certificate numbers where those exist. An
    engine's plate also shows its rating. In general, nobody may remove, change or install
    identification data or a data plate without FAA approval. An exception covers people doing work
    under 14 CFR Part 43, who may take a data plate off when the maintenance makes that necessary.
    Such work must follow methods and practices that the FAA accepts. A data plate removed for
    maintenance may go back only on the same aircraft, engine, propeller, blade or hub that it came
    from. Moving that plate to a different aircraft or product is prohibited.

- id: am-i-g-control-surface-balance
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Rebalancing of Control Surfaces (p. 2-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=107"
  last_reviewed_at: 2027-01-09
  text: >-
    Control surface balance is the distribution of a surface's weight about its hinge line. Balance
    must be checked whenever an aircraft is repainted, since paint adds weight. A control surface
    must also be rebalanced after any repair that adds weight ahead of or behind the hinge line. An
    unbalanced surface is unstable and will not trail in a streamlined position in flight. A
    trailing-edge-heavy aileron, for example, swings down as the wing flexes up and swings up as the
    wing flexes down. That motion can produce sudden, violent maneuvers. In severe cases, an
    unbalanced control surface develops flutter and buffeting that can destroy the aircraft.
    Rebalancing involves both static and dynamic balance. The manufacturer's service and overhaul
    manuals give the balancing procedure for each aircraft and must be followed closely.
