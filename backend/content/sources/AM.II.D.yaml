- id: am-ii-d-hard-landing
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Hard or Overweight Landing Inspection (p. 10-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=390"
  last_reviewed_at: 2027-01-09
  text: >-
    A hard or overweight landing inspection is a special inspection for structural damage after a
    landing that may have overloaded the airframe. Landing stress depends on both the aircraft's
    weight and the severity of the impact. An overweight landing inspection is required after any
    landing above the maximum design landing weight. A hard landing inspection applies to a rough
    landing at or under that weight. The easiest sign of an excessive landing load to spot is
    wrinkled wing skin. Fuel leaking along riveted seams is another readily seen sign of a hard
    landing. Damage may also appear in spar webs, bulkheads, nacelle skins and attachments, the
    firewall, and the stringers of the wings and fuselage. When none of those areas shows damage,
    serious damage is unlikely. When damage is found, a wider inspection and an alignment check may
    be needed.

- id: am-ii-d-severe-turbulence
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Severe Turbulence Inspection/Over \"G\" (p. 10-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=390"
  last_reviewed_at: 2027-01-09
  text: >-
    A severe turbulence inspection is a special inspection for damage caused by gust loads beyond
    the normal wing load. The inspection concentrates on the top and bottom wing skins, looking for
    buckles or wrinkles that have taken a permanent set. Where the skin is wrinkled, a few rivets
    are removed so that their shanks can be checked for shearing or heavy shear loading. Every spar
    web is examined from root to tip for buckles, wrinkles and sheared attachments. A sizable fuel
    leak after turbulence suggests an overload that broke the sealant and opened a seam. Diagonal
    wrinkles in the top or bottom fuselage skin point to an excessive bending load. The nacelles,
    the empennage and the tail attachments are checked too, as is the structure around the landing
    gear if the gear was down. When serious damage appears anywhere, the inspection continues until
    its full extent is known.

- id: am-ii-d-lightning-fire-and-flood
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Lightning Strike, Bird Strike, Fire Damage and Flood Damage (p. 10-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=392"
  last_reviewed_at: 2027-01-09
  text: >-
    A special inspection follows an unusual event such as a lightning strike, a bird strike, a fire
    or a flood. Lightning usually does little harm to good conductors such as aluminum and steel,
    but can badly burn radomes, windows and composite parts that lack electrical bonding. A
    lightning strike inspection looks for burned or eroded resin and checks the bonding straps and
    static wicks. After a bird strike, outside structural damage means that the internal structure
    must be inspected too, along with nearby systems. Fire can weaken heat-treated metal without
    leaving visible damage. Aluminum that may have been overheated is checked with an eddy current
    conductivity tester, and steel can be checked with a hardness tester. Parts that were submerged
    in a flood are fully disassembled, cleaned, dried and given a corrosion inhibitor. All water and
    salt must be removed from a flooded aircraft, because water acts as an electrolyte.

- id: am-ii-d-radiation-hazards
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Radiation Hazards (p. 10-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=412"
  last_reviewed_at: 2027-01-09
  text: >-
    The main hazard of radiographic inspection is that radiation from X-ray units and radioisotopes
    destroys living tissue. Everyone must stay out of the primary X-ray beam whenever the equipment
    is operating, and adequate protection must be provided. The harm from radiation depends on how
    large a dose is received at once and on how much of the body is exposed. The skin absorbs most
    of the radiation and is the first tissue to react. Vital organs deep in the body are likely to
    suffer the most when radiation reaches them. Smaller doses can soon cause disorders of the blood
    and intestines, while a very large whole-body dose can kill. Delayed effects of radiation
    include leukemia and other cancers. Radiation exposure can also damage the skin and cause hair
    loss.

- id: am-ii-d-surface-filiform-and-pitting-corrosion
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Surface, Filiform, Pitting, Dissimilar Metal and Concentration Cell Corrosion (p. 8-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=329"
  last_reviewed_at: 2027-01-09
  text: >-
    Surface corrosion, the most common form, is a general roughening or etching of metal that often
    leaves a powdery deposit or lifts paint in small blisters. Filiform corrosion shows as worm-like
    tracks under paint, especially polyurethane, on steel and aluminum. Filiform corrosion develops
    on slightly acidic surfaces at 78 to 90 percent relative humidity, and storage below 70 percent
    helps prevent it. Pitting corrosion on aluminum or magnesium first appears as blotches of white
    or gray powder, with tiny holes underneath. Corrosion pits can run deep and weaken a part far
    more than their surface size suggests. Dissimilar metal corrosion occurs where two different
    metals touch in the presence of a conductive liquid, often out of sight inside a joint. Cleaning
    aluminum or magnesium with steel wool or a steel brush embeds steel particles and starts
    dissimilar metal corrosion. Concentration cell corrosion, or crevice corrosion, forms in joints
    and under gaskets or deposits, and needs no second metal. In an oxygen concentration cell, the
    covered area with less oxygen is the anode and corrodes, and stainless steel is especially
    susceptible.

- id: am-ii-d-intergranular-and-stress-corrosion
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Intergranular, Exfoliation and Stress Corrosion (p. 8-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=331"
  last_reviewed_at: 2027-01-09
  text: >-
    Intergranular corrosion attacks the boundaries between the grains of an alloy, and can be
    present with no sign on the surface. The high-strength aluminum alloys 2014 and 7075 are
    especially prone to intergranular corrosion after improper heat treatment. Exfoliation corrosion
    is advanced intergranular corrosion in which expanding corrosion products lift the surface of
    the metal in layers. Exfoliation is found most often on extruded parts, such as spars.
    Ultrasonic and eddy current inspections are effective at finding exfoliation, which is hard to
    see in its early stage. Stress corrosion cracking results from stress and a corrosive
    environment acting together. The stress may be left over from manufacturing, or may come from a
    press fit, a mismatch or an overtorqued fastener. Protective coatings, stress relief and
    corrosion inhibitors reduce stress corrosion. Shot peening resists stress corrosion by putting
    the surface of the metal in compression.

- id: am-ii-d-sources-of-approved-data
  title: "AC 43-210A"
  section: "Figure 2-1 Possible resources for approved data"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43-210A_CHG_2.pdf#page=11"
  last_reviewed_at: 2027-01-09
  text: >-
    Sources of approved data for major repairs and major alterations include type certificate data
    sheets, airworthiness directives and supplemental type certificates. Data approved by a
    Designated Engineering Representative (DER), or by the holder of an Organization Designation
    Authorization, are approved data within the limits of that delegation. The FAA-approved portions
    of a structural repair manual count as approved data, as do FAA-approved service bulletins and
    service letters. An appliance manufacturer's manual may serve as approved data for a major
    repair unless the FAA has specifically not approved it. AC 43.13-1 may serve as approved repair
    data only for nonpressurized areas of civil aircraft. The AC 43.13-1 repair must suit the
    product, apply directly to the repair in hand, and not conflict with the manufacturer's data.
    The mechanic cites the circular's chapter, page and paragraph in block 8 on Form 337. AC 43.13-2
    may serve as approved alteration data under matching conditions.

- id: am-ii-d-elt-inspection
  title: "14 CFR Part 91"
  section: "§ 91.207 Emergency locator transmitters"
  url: "https://www.ecfr.gov/current/title-14/section-91.207"
  last_reviewed_at: 2027-01-09
  text: >-
    A required emergency locator transmitter (ELT) must be inspected every 12 calendar months. The
    ELT inspection checks for correct installation, battery corrosion, working controls and crash
    sensor, and an adequate signal from the antenna. An ELT battery must be replaced or recharged
    once the transmitter has operated for over 1 hour in total. An ELT battery must also be replaced
    or recharged when half of its useful life, as set by the transmitter's manufacturer, has passed.
    The half-life rule does not apply to batteries that storage does not affect, such as
    water-activated batteries. The new battery expiration date is marked on the transmitter's
    exterior and is also written in the aircraft maintenance record. An ELT is mounted so that crash
    damage is least likely, and fixed or deployable automatic units go as far aft as is practical.

- id: am-ii-d-recurring-ads
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Airworthiness Directives (p. 10-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=380"
  last_reviewed_at: 2027-01-09
  text: >-
    A recurring airworthiness directive (AD) is an AD whose inspection or other action must be
    repeated at stated intervals. The interval of a recurring AD is measured either in flight time
    since the last compliance or in calendar time. A one-time AD needs no further action once it has
    been complied with. ADs also differ in urgency: an emergency AD demands compliance as soon as it
    is received, while a less urgent AD allows a longer period. An AD identifies the affected
    aircraft, engine, propeller or appliance by model and serial number. An AD also describes the
    problem, the corrective action and the compliance time. The unsafe condition behind an AD may
    come from a design defect, from maintenance or from another cause. ADs are federal regulations,
    so compliance is mandatory unless the FAA grants a specific exemption.

- id: am-ii-d-safety-belts
  title: "AC 43.13-1B, Chapter 9"
  section: "Par. 9-46b Safety belts"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=535"
  last_reviewed_at: 2027-01-09
  text: >-
    Safety belts and shoulder harnesses must be of an approved type that meets FAA standards. The
    standard for seat belts is Technical Standard Order (TSO) C22g, and the standard for restraint
    systems is TSO-C114. A TSO belt is identified as eligible for installation by the TSO markings
    on the belt itself. Every safety belt must have an approved metal-to-metal latch. Belt webbing
    weakens with use, cleaning and age, even when it has been treated against mildew. Frayed webbing
    shows wear, and a frayed belt is probably unairworthy because it may not carry the required
    tensile load. A TSO belt that is found unairworthy is replaced with a new TSO-approved one.
    Airworthy type-certificated belts may be taken out for cleaning and put back. Any safety belt
    repair must follow specifications that the FAA has approved.
