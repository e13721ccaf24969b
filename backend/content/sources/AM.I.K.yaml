- id: am-i-k-reading-a-micrometer
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Reading a Micrometer; Vernier Scale (pp. 11-22 to 11-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=437"
  last_reviewed_at: 2027-01-09
  text: >-
    A micrometer measures to thousandths of an inch by means of a screw with 40 threads per inch.
    One full turn of the thimble moves the spindle 0.025 inch. Each numbered line on the barrel
    stands for 0.100 inch, and each small barrel division stands for 0.025 inch. The thimble has 25
    divisions of 0.001 inch each. To read a micrometer, take the last number visible on the barrel,
    add 0.025 inch for each small division showing beyond that number, and add the thimble division
    that meets the barrel's reference line. A vernier micrometer has a third scale that splits each
    thousandth into ten parts of 0.0001 inch. The vernier reading is the number of the vernier line
    that matches up exactly with any thimble line. That number of ten-thousandths is added to the
    barrel and thimble readings.

- id: am-i-k-measuring-tool-care
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Using a Micrometer; Slide Calipers (pp. 11-24 to 11-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=439"
  last_reviewed_at: 2027-01-09
  text: >-
    Precision measuring tools stay accurate only with careful handling and calibration. A micrometer
    that is dropped may be permanently inaccurate. Overtightening the spindle can spring the frame,
    and sliding work between the anvil and spindle wears the measuring faces. A micrometer is
    calibrated by the manufacturer's procedure against standards like ring gauges, gauge pins and
    gauge blocks. In use, the frame is held in the palm by the third or little finger, leaving the
    thumb and forefinger to turn the thimble. A slide caliper is more accurate than a rule and has
    jaws for both outside and inside measurements. A slide caliper is read from a scale on its body
    or from a digital display, and some have a depth gauge for blind holes. A dial indicator shows
    variations in a surface, such as shaft runout or brake disc warp, and must be mounted rigidly.

- id: am-i-k-calibration-requirements
  title: "14 CFR Part 145"
  section: "§ 145.109 Equipment, materials, and data requirements"
  url: "https://www.ecfr.gov/current/title-14/section-145.109"
  last_reviewed_at: 2027-01-09
  text: >-
    Tool calibration is a regulatory duty for a certificated repair station. Any test equipment,
    inspection equipment or tool that the station uses to decide whether an article is airworthy
    must be calibrated, and the standard used must be one that the FAA accepts. A repair station
    must also have whatever equipment, tools and materials its certificate and operations
    specifications require for work under 14 CFR Part 43. Those items must be on the premises and
    under the station's control while the work is under way. The equipment, tools and materials must
    be the ones that the article's manufacturer recommends, or equivalents that the FAA finds
    acceptable. A repair station must also keep the documents and data needed for its work,
    including airworthiness directives. Those documents must be current and accessible at the time
    of the work.

- id: am-i-k-annual-and-100-hour
  title: "14 CFR Part 91"
  section: "§ 91.409(a) to (c) Annual and 100-hour inspections"
  url: "https://www.ecfr.gov/current/title-14/section-91.409"
  last_reviewed_at: 2027-01-09
  text: >-
    An annual inspection is required within the preceding 12 calendar months for most aircraft, so
    an annual lasts through the end of the same month in the following year. A 100-hour inspection
    is also required when an aircraft carries anyone other than crew for hire, or when an instructor
    provides the aircraft for paid flight instruction. The 100-hour limit may be overflown by up to
    10 hours, but only to reach a place that can do the inspection. The overflown time counts toward
    the next 100 hours. An annual inspection satisfies the 100-hour requirement. A 100-hour
    inspection counts as an annual only when someone authorized to do annuals performs it and
    records it as an annual. Neither rule applies to an aircraft on a progressive or other
    qualifying inspection program, or to one flying under a special flight permit or an experimental
    certificate.

- id: am-i-k-progressive-inspection
  title: "14 CFR Part 91"
  section: "§ 91.409(d) Progressive inspection"
  url: "https://www.ecfr.gov/current/title-14/section-91.409"
  last_reviewed_at: 2027-01-09
  text: >-
    A progressive inspection spreads the inspection of an aircraft over a schedule of routine and
    detailed inspections, in place of annual and 100-hour inspections. The schedule must cover the
    whole aircraft within every 12 calendar months. The owner or operator applies in writing to the
    responsible Flight Standards office. Progressive inspections must be supervised or conducted by
    a mechanic with an inspection authorization, by a certificated airframe repair station, or by
    the aircraft's manufacturer. The operator also needs a current inspection procedures manual,
    adequate housing and equipment, and current technical information. The manual sets intervals in
    hours or days and may allow an interval to be exceeded by up to 10 hours en route. An operator
    who ends a progressive program must tell the Flight Standards office in writing at once. The
    next annual is then due 12 calendar months from the last complete inspection.

- id: am-i-k-inspection-performance-rules
  title: "14 CFR Part 43"
  section: "§ 43.15 Additional performance rules for inspections"
  url: "https://www.ecfr.gov/current/title-14/section-43.15"
  last_reviewed_at: 2027-01-09
  text: >-
    The inspection performance rules in 14 CFR 43.15 require an inspector to determine whether the
    aircraft, or the part being inspected, meets every airworthiness requirement that applies. An
    aircraft on an inspection program is inspected by that program's instructions. A checklist must
    be used during every annual or 100-hour inspection. The inspector may write the checklist, use
    the manufacturer's, or get one elsewhere. Whatever its source, the checklist has to cover the
    scope and detail of Part 43, Appendix D. On a rotorcraft, the drive shafts, main rotor gearbox,
    main rotor and center section, and any auxiliary rotor are inspected by the manufacturer's
    Instructions for Continued Airworthiness or maintenance manual. Before approving a
    reciprocating-engine aircraft for return to service from an annual or 100-hour inspection, the
    approving person must run the engine and confirm that it performs as the manufacturer
    recommends.

- id: am-i-k-hard-landing-inspection
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Hard or Overweight Landing Inspection (p. 10-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=390"
  last_reviewed_at: 2027-01-09
  text: >-
    A hard or overweight landing inspection is a special inspection for structural damage after an
    abnormal landing. Landing stress depends on both the aircraft's weight and the severity of the
    impact. An overweight landing inspection follows any landing above the maximum design landing
    weight. A hard landing inspection follows a rough landing at or below that weight. Because sink
    rate at touchdown is hard to judge, the inspection is made even when nobody is sure that damage
    occurred. Wrinkles in the wing skin are the easiest sign of overload to spot, and fuel seeping
    from riveted seams is another. Spar webs, bulkheads, nacelle skin and attachments, firewalls and
    stringers are also examined. If none of those areas shows damage, serious damage is unlikely.
    Any damage that is found may call for a wider inspection and an alignment check.

- id: am-i-k-visual-inspection
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Visual Inspection; Surface Cracks; Borescope (pp. 10-17 to 10-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=393"
  last_reviewed_at: 2027-01-09
  text: >-
    Visual inspection is examination by eye, aided by a bright light, a mirror and a magnifier. A
    part that looks sound may still have flaws that are too small to see or lie below the surface.
    To look for surface cracks, shine a flashlight toward yourself at 5 to 45 degrees to the
    surface, keeping your eyes above the reflected beam. A crack's length is traced with the beam at
    right angles to the crack. A suspected crack is confirmed with a 10-power magnifier, and then by
    penetrant, magnetic particle or eddy current inspection if doubt remains. A borescope gives a
    view inside an assembly without a teardown, and may be a rigid tube or a flexible fiber optic
    type. Borescopes are used on turbine blades, combustion sections, engine cylinders and hydraulic
    components, and to find foreign objects. Turbine engines have ports made for borescope access.

- id: am-i-k-liquid-penetrant
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Liquid Penetrant Inspection (pp. 10-18 to 10-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=394"
  last_reviewed_at: 2027-01-09
  text: >-
    Liquid penetrant inspection reveals defects that are open to the surface of any nonporous
    material, including aluminum, magnesium, titanium, plastics and glass. Penetrant cannot find a
    flaw that lies wholly below the surface. The steps are to clean the part, apply penetrant and
    let it dwell, remove the excess, dry the part, apply developer and inspect. Thorough cleaning is
    essential, because dirt in a crack keeps the penetrant out. Finer cracks need a longer dwell
    time. Too much washing can flush the penetrant from a defect and erase the indication. Visible
    dye shows red against the white developer, and fluorescent dye glows yellow-green under black
    light. Deep cracks give broader, brighter indications. Broad smears instead of sharp patterns
    mean that the excess penetrant was not removed, and the part must be cleaned and processed
    again. A press-fit joint gives a regular line that is not a defect.

- id: am-i-k-eddy-current
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Eddy Current Inspection (pp. 10-20 to 10-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=396"
  last_reviewed_at: 2027-01-09
  text: >-
    Eddy current inspection uses a probe coil carrying alternating current to induce small
    circulating currents in an electrically conductive part. A crack, corrosion or a change in
    thickness disturbs those currents and alters the coil's impedance, which the instrument shows on
    a screen or meter. Eddy current inspection finds surface cracks, pits, subsurface cracks and
    corrosion on inner surfaces, and can sort alloys and heat-treat conditions. Typical uses include
    bolt holes, wheels, wing skins, spark plug bores, and turbine shafts and vanes. Paint, primer
    and anodizing can often stay in place for the test. Eddy current readings change with hardness,
    so the method can map fire or heat damage in aluminum structure. Readings from the suspect area
    are compared with readings from the same material in an area known to be sound.

- id: am-i-k-ultrasonic-pulse-echo
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Pulse Echo (p. 10-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=398"
  last_reviewed_at: 2027-01-09
  text: >-
    Pulse-echo ultrasonic inspection finds flaws by sending short bursts of high-frequency sound
    into a part and timing the echoes. A transducer converts each electrical pulse into sound waves
    and also picks up the reflections. Sound reflects from the far surface of the part and from any
    internal flaw along the way. The instrument measures both the strength of each echo and its
    travel time. The screen shows a front-surface pulse and a back-surface pulse, with a flaw's echo
    between the two. The position of the flaw echo between those pulses matches the flaw's depth
    between the front and back surfaces. Pulses repeat so quickly that the display appears steady.
    Straight beam testing looks directly beneath the probe. Angle beam testing sends the sound in at
    a slant to find flaws that are not under the probe.

- id: am-i-k-magnetic-particle
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Magnetic Particle Inspection (pp. 10-29 to 10-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=405"
  last_reviewed_at: 2027-01-09
  text: >-
    Magnetic particle inspection finds cracks at or near the surface of ferromagnetic parts, meaning
    iron and steel, and does not work on nonmagnetic materials. The part is magnetized and covered
    with magnetic particles, wet or dry, which gather at the poles that form across a discontinuity.
    A defect shows best when the lines of force cross it at about a right angle, so parts are
    magnetized in two directions. Circular magnetization comes from passing current through the part
    and reveals defects that run along its length. Longitudinal magnetization comes from placing the
    part in a coil and reveals defects that run across the part. In the continuous method, particles
    are applied while the magnetizing force is on. The continuous method is the more sensitive,
    especially for subsurface flaws. In the residual method, particles are applied afterward, which
    generally suits only heat-treated steels.

- id: am-i-k-demagnetizing
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Demagnetizing; Standard Demagnetizing Practice (pp. 10-33 to 10-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=409"
  last_reviewed_at: 2027-01-09
  text: >-
    Demagnetizing removes the magnetism left by a magnetic particle inspection and is required
    before a part returns to service. A magnetized working part attracts steel chips and wear
    particles that can score bearings. A magnetized airframe part can disturb instruments.
    Demagnetizing needs a field that keeps reversing direction while it gradually weakens. The usual
    method is to draw the part slowly out of a coil energized with alternating current (AC). The
    current stays on until the part is 1 to 2 feet from the coil, because switching off too soon can
    magnetize the part again. Simply leaving a part in the energized coil does very little. Small
    parts are held near the coil's inner wall, and stubborn parts are passed through several times
    while being turned. With portable equipment, AC is passed through the part and slowly reduced to
    zero.

- id: am-i-k-radiography
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Radiographic Inspection; Radiation Hazards (pp. 10-34 to 10-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=410"
  last_reviewed_at: 2027-01-09
  text: >-
    Radiographic inspection passes X-rays or gamma rays through a part to make a shadow picture,
    called a radiograph, of its interior. Radiography works on both metals and nonmetals, and
    portable units allow airframe structures and engines to be checked in place. The radiation forms
    a latent image on film, which becomes visible when the film is processed. Radiation from X-ray
    machines and radioisotopes destroys living tissue, so adequate protection is essential and
    everyone must stay out of the primary beam. The harm depends on the size of the dose and on how
    much of the body is exposed. The skin reacts first, but the vital organs can suffer the most.
    Smaller doses can cause blood and intestinal disorders, with leukemia and other cancers as
    delayed effects. A very large dose to the whole body can be fatal.

- id: am-i-k-tap-testing
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Tap Testing (p. 10-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=412"
  last_reviewed_at: 2027-01-09
  text: >-
    Tap testing, also called the coin test or ring test, is a quick check of a composite or bonded
    surface for delamination and debonding. The inspector taps lightly with a coin or a small hammer
    weighing no more than 2 ounces. The sound is compared with the sound of an area known to be
    good. Well-bonded structure rings, while a flat or dead sound marks an area of concern. Tap
    testing can be used on any surface within reach and needs no special equipment. The method is
    limited to fairly thin skins, under 0.080 inch thick. A honeycomb panel must be tapped on both
    faces, because tapping one face will not reveal a debond on the other. A normal sound from one
    side of a honeycomb panel therefore does not clear the whole panel.
