# Notes on terms that students ask the assistant about and that no question cites.

- id: term-machine-tool-safety
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Safety Around Machine Tools (p. 1-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=23"
  last_reviewed_at: 2027-01-09
  text: >-
    Machine tools such as drill presses, lathes and grinders each have their own safety rules. At a
    drill press, the operator wears eye protection, clamps the work firmly and sets a speed that
    suits the material. The drill press is stopped before the work is adjusted or a jammed piece is
    freed, and the spindle is not fed past the end of its travel.

- id: term-fire-triangle
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Requirements for Fire to Occur (p. 1-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=26"
  last_reviewed_at: 2027-01-09
  text: >-
    A fire needs three things, known as the fire triangle: fuel, heat and oxygen. Taking away any
    one of the three puts the fire out. Combustion is oxidation that is fast enough to give off
    noticeable heat and light.

- id: term-operating-parts
  title: "FAA-H-8083-30B, Chapter 2"
  section: "14 CFR Parts 121, 135 and 145 (pp. 2-11 to 2-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=60"
  last_reviewed_at: 2027-01-09
  text: >-
    Part 121 is the operating rule for air carriers, the airlines that fly domestic, flag and
    supplemental operations for hire. Part 135 is the operating rule for commuter and on-demand
    carriers, often called air taxi or charter operators. A part 135 aircraft is operated and
    maintained as the certificate holder's operations manual directs. Part 145 is the rule for
    certificated repair stations. A person does not need an airframe and powerplant (A&P)
    certificate to work at a repair station, which may employ repairmen and uncertificated workers
    too. Work at a repair station is signed off under the station's certificate number, by a person
    who is authorized to approve it.

- id: term-trigonometry
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Sine, Cosine, and Tangent (p. 3-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=120"
  last_reviewed_at: 2027-01-09
  text: >-
    Sine, cosine and tangent are the three main trigonometric functions, and each is a ratio between
    two sides of a right triangle. The sine of an angle is the opposite side divided by the
    hypotenuse. The cosine is the adjacent side divided by the hypotenuse. The tangent is the
    opposite side divided by the adjacent side.

- id: term-friction
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Friction & Work (pp. 5-4 to 5-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=153"
  last_reviewed_at: 2027-01-09
  text: >-
    Friction is the resistance to motion between surfaces in contact, and its three kinds are
    static, sliding and rolling. Static friction, or starting friction, is the force needed to break
    a resting object loose. Sliding friction acts once the object is moving and is always lower than
    static friction. Rolling friction, which applies to wheels and rollers, is by far the lowest.
    Friction force equals the coefficient of friction multiplied by the normal force, which is
    usually the object's weight. The coefficient is roughly 0.02 for rubber tires rolling on
    concrete.

- id: term-motion
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Speed and Velocity; Acceleration; Circular Motion (pp. 5-14 to 5-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=163"
  last_reviewed_at: 2027-01-09
  text: >-
    Speed is how fast an object moves and, unlike velocity, says nothing about direction.
    Acceleration is the rate at which velocity changes. Gravity accelerates a falling object at 32.2
    feet per second per second. Centripetal force is the inward pull that holds an object on a
    circular path, and it rises in proportion to the object's mass. Centrifugal force is equal to
    centripetal force and acts the opposite way.

- id: term-specific-heat
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Heat Energy Units; Specific Heat (pp. 5-18 to 5-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=167"
  last_reviewed_at: 2027-01-09
  text: >-
    A British thermal unit (BTU) is the heat that warms 1 pound of water by 1 °F. A calorie is the
    heat that warms 1 gram of water by 1 °C. Specific heat capacity is the heat needed to warm a
    unit mass of a substance by one degree. Specific heat compares that capacity with the capacity
    of water, so it has no units.

- id: term-sound
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Speed of Sound; Mach Number; Doppler Effect; Resonance (pp. 5-31 to 5-32)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=180"
  last_reviewed_at: 2027-01-09
  text: >-
    The speed of sound in air at sea level and 59 °F is about 761 mph. The density and elasticity of
    a medium set how fast sound travels in it, and the speed changes with temperature. Mach number
    is an aircraft's speed divided by the speed of sound. Sound intensity is measured in decibels
    (dB). The Doppler effect is the rise in pitch heard as a sound source approaches and the fall
    heard as it moves away. Resonance is the transfer of vibration between two objects that share a
    natural frequency. Resonance is the reason that some piston airplanes have a placarded rpm range
    to avoid.

- id: term-humidity
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Absolute Humidity; Relative Humidity; Dew Point (pp. 5-35 to 5-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=184"
  last_reviewed_at: 2027-01-09
  text: >-
    Absolute humidity is how much water vapor a given volume of air really contains. Relative
    humidity is the water vapor present, as a percentage of what the air could hold at the same
    temperature and pressure. Warm air can hold more water vapor than cold air. The dew point is the
    temperature at which cooling air becomes saturated, and below it moisture condenses.

- id: term-stability
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Aircraft Stability (pp. 5-40 to 5-42)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=189"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft stability is the tendency to recover the earlier attitude after a disturbance, and it
    is described as static or dynamic. Static stability is the first response to a disturbance:
    positive if the airplane starts back, and negative if it keeps moving away. Dynamic stability is
    how the oscillations that follow behave over time, and it may be positive, neutral or negative.
    Longitudinal stability is stability in pitch, about the lateral axis, and it comes from keeping
    the center of gravity ahead of the center of lift. Lateral stability is stability in roll, about
    the longitudinal axis, and it comes mainly from dihedral. Dihedral is the upward angle of the
    wings from the horizontal, usually a few degrees. Directional stability is stability in yaw,
    about the vertical axis, and the vertical fin provides it. Dutch roll is a combined rolling and
    yawing oscillation that appears when the effect of dihedral is stronger than that of the fin. A
    yaw damper senses Dutch roll and cancels it.

- id: term-high-speed-flight
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Subsonic, Transonic, and Supersonic Flight; Shock Waves (p. 5-47)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=196"
  last_reviewed_at: 2027-01-09
  text: >-
    In subsonic flight, all airflow around an airplane is slower than sound. Transonic flight, from
    about Mach 0.80 to 1.20, has both subsonic and supersonic airflow over the airplane. In
    supersonic flight, the airflow over the whole airplane is faster than sound. A shock wave is a
    buildup of pressure waves that can no longer move out ahead of the airplane. The critical Mach
    number is the speed at which air over the wing first reaches Mach 1 and a shock wave appears.
    The shock wave can separate the airflow from the wing, and it moves the center of lift aft so
    that the nose drops.

- id: term-metal-properties
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Properties of Metals (pp. 7-1 to 7-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=245"
  last_reviewed_at: 2027-01-09
  text: >-
    The properties of a metal, such as hardness, malleability, ductility, elasticity and toughness,
    decide where it can be used. Hardness is resistance to abrasion, penetration, cutting and
    permanent distortion. Malleability is the ability to be hammered, rolled or pressed to shape
    without cracking. Ductility is the ability to be drawn, bent or twisted permanently without
    breaking, which wire and tubing require. Elasticity is the ability to spring back to the
    original shape once a load is removed. The elastic limit is the load beyond which a metal is
    permanently distorted. Toughness is resistance to tearing and shearing. Brittleness is a
    tendency to shatter with little bending, as in cast iron and very hard steel. Fusibility is the
    ability to melt: steel fuses near 2,600 °F and aluminum alloy near 1,100 °F. Conductivity is the
    ability to carry heat or electricity.

- id: term-magnesium
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Magnesium & Magnesium Alloys (p. 7-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=252"
  last_reviewed_at: 2027-01-09
  text: >-
    Magnesium is the lightest structural metal, at about two-thirds the weight of aluminum. Pure
    magnesium is too weak for structure, so it is alloyed with zinc, aluminum and manganese to gain
    a very high strength-to-weight ratio. Magnesium alloys cast well and have been used for doors,
    control surface skins, tanks and seats.

- id: term-titanium
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Titanium and Titanium Alloys (p. 7-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=253"
  last_reviewed_at: 2027-01-09
  text: >-
    Titanium is a corrosion-resistant metal used in airframes for firewalls, engine shrouds, skins,
    frames, fittings, ducts and fasteners. In turbine engines, titanium is used for compressor
    disks, blades and vanes.

- id: term-copper-alloys
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Copper and Copper Alloys (p. 7-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=254"
  last_reviewed_at: 2027-01-09
  text: >-
    Copper conducts electricity better than any metal except silver, but it is too heavy for
    structure. Aircraft use copper mainly for wire, bus bars and bonding. Beryllium copper resists
    fatigue and wear, which suits it to diaphragms, bushings and spring washers. Brass is an alloy
    of copper and zinc.

- id: term-quenching
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Quenching Media (p. 7-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=260"
  last_reviewed_at: 2027-01-09
  text: >-
    Quenching is the rapid cooling of heated steel in a bath, usually of brine, water or oil. Brine
    quenches fastest, water is next and oil is slowest. Quenching brine is water with 5 to 10
    percent salt. Water and brine baths are kept well under 60 °F, because they cool the steel less
    effectively as they warm up.

- id: term-hardness-testing
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Hardness Testing (pp. 7-25 to 7-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=269"
  last_reviewed_at: 2027-01-09
  text: >-
    Hardness testing checks the heat treatment of a metal by measuring its resistance to
    penetration, usually with a Brinell or Rockwell tester. The Brinell tester presses a hardened
    10-millimeter ball into the metal, and the diameter of the impression gives the hardness. The
    Rockwell tester measures the depth of penetration instead and shows the hardness directly on a
    dial. The Brinell load is 3,000 kilograms on ferrous metals and 500 kilograms on others. The
    Barcol tester is a portable tool for soft metals such as aluminum alloy, copper and brass, and
    is not for steel.

- id: term-composite-advantages
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Advantages/Disadvantages of Composites (p. 7-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=274"
  last_reviewed_at: 2027-01-09
  text: >-
    A composite is a material made by combining different materials, such as fiberglass, graphite or
    aramid fibers with a resin. The advantages of composites include high strength for their weight,
    high stiffness, and bonded construction that needs fewer fasteners. The disadvantages of
    composites include difficult inspection, especially for delamination, and a lack of standard
    materials and repair methods.

- id: term-shock-cord
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Shock Absorber Cord (p. 7-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=277"
  last_reviewed_at: 2027-01-09
  text: >-
    Shock absorber cord, or bungee cord, is a bundle of natural rubber strands inside a braided
    cotton cover. Type I shock cord is straight, and type II is a continuous ring. Three colored
    threads in the cover date the cord: two matching threads give the year it was made, and the
    third gives the quarter.

- id: term-thread-classes
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Classification of Threads (p. 7-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=281"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft threads are classified by series, coarse (NC or UNC) or fine (NF or UNF), and by class
    of fit. A 1/4-28 thread has a diameter of 1/4 inch and 28 threads per inch. Nearly all aircraft
    bolts have a Class 3, or medium, thread fit. Aircraft screws generally have a Class 2 fit. A nut
    with a Class 1 fit spins on by hand, and one with a Class 4 fit needs a wrench.

- id: term-plain-nuts
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Non-Self-Locking Nuts (p. 7-41)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=285"
  last_reviewed_at: 2027-01-09
  text: >-
    Non-self-locking nuts include the castle nut, castellated shear nut, plain hex nut, light hex
    nut and check nut. The AN310 castle nut fits a drilled-shank bolt and carries large tension
    loads. The slots of a castle nut, called castellations, take a cotter pin or safety wire.

- id: term-turnlock-fasteners
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Camloc Fasteners; Airloc Fasteners (pp. 7-65 to 7-66)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=309"
  last_reviewed_at: 2027-01-09
  text: >-
    A Camloc fastener is a turnlock fastener for cowlings and fairings, made up of a stud assembly,
    grommet and receptacle. An Airloc fastener is made up of a stud, cross pin and receptacle. The
    number stamped on an Airloc stud is the total material thickness that it holds, in thousandths
    of an inch.

- id: term-screws
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Screws (pp. 7-66 to 7-67)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=310"
  last_reviewed_at: 2027-01-09
  text: >-
    Screws differ from bolts in that they are usually of weaker material, have a looser thread fit
    and are turned with a screwdriver. The four types of aircraft screws are structural, machine,
    self-tapping and drive screws. A structural screw is heat-treated alloy steel with a defined
    grip, and is as strong in shear as a bolt of equal size. Machine screws are general-purpose
    screws. Self-tapping screws cut their own threads and hold light, nonstructural parts. A
    self-tapping screw must not replace a standard screw, nut, bolt or rivet. Drive screws are
    hammered in to attach nameplates or seal drain holes, and are not meant to be removed.

- id: term-rivnuts
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Rivnuts (p. 7-68)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=312"
  last_reviewed_at: 2027-01-09
  text: >-
    A Rivnut is a hollow blind rivet with internal threads that one person installs from one side
    with a heading tool. Rivnuts serve mainly as nut plates and to attach deicer boots to wing
    leading edges. A Rivnut may also hold brackets, fairings and other secondary structure.

- id: term-corrosion-types
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Types of Corrosion (pp. 8-2 to 8-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=326"
  last_reviewed_at: 2027-01-09
  text: >-
    The two general types of corrosion are direct chemical attack and electrochemical attack. Direct
    chemical attack is corrosion of bare metal by a caustic liquid or gas, such as battery acid,
    battery fumes or leftover welding flux. Electrochemical attack needs four conditions: an anode,
    a cathode, an electrolyte, and an electrical path from anode to cathode. The anode is the metal
    that corrodes.

- id: term-surface-corrosion
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Surface Corrosion; Dissimilar Metal Corrosion (pp. 8-5 to 8-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=329"
  last_reviewed_at: 2027-01-09
  text: >-
    Surface corrosion, or uniform etch, is seen more often than any other form, and shows as
    roughening or pitting, often with a powdery deposit. Corrosion under paint or plating lifts the
    coating in small blisters. Galvanic corrosion, or dissimilar metal corrosion, is caused by two
    different metals touching in the presence of a conducting liquid. Galvanic corrosion is serious
    because it often develops out of sight, where insulation between the parts has failed or was
    left out.

- id: term-magnesium-corrosion
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Corrosion of Magnesium Alloys (p. 8-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=343"
  last_reviewed_at: 2027-01-09
  text: >-
    Magnesium is the most chemically active aircraft metal and the hardest to protect from
    corrosion. Magnesium corrosion first appears as lifted paint and white spots, which grow quickly
    into snow-like mounds. Magnesium corrosion is removed with stiff bristle brushes, nonwoven
    abrasive pads or other nonmetallic tools. Steel tools and metal wools are never used on
    magnesium, because the particles that they leave cause more corrosion. After cleaning, the
    magnesium is chemically treated and recoated.

- id: term-rust-removal
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Corrosion of Ferrous Metals (p. 8-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=339"
  last_reviewed_at: 2027-01-09
  text: >-
    Rust is the iron oxide that forms when steel corrodes. Rust does not protect the metal beneath;
    it attracts moisture and speeds the attack, so all of it must come off. Rust is removed
    mechanically with abrasive paper, buffers, a hand wire brush or steel wool, except on highly
    stressed steel. The protective coating is then restored, because a part that has rusted once
    corrodes again more easily.

- id: term-solvents
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Solvent Cleaners (p. 8-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=351"
  last_reviewed_at: 2027-01-09
  text: >-
    Solvent cleaners for aircraft should generally have a flash point of at least 105 °F. Stoddard
    solvent, or dry cleaning solvent, is the usual petroleum solvent for grease, oil and light soil.
    Aliphatic naphtha is used to wipe a surface just before painting, and is safe on acrylic and
    rubber. Aromatic naphtha is toxic and damages acrylic and rubber. Methyl ethyl ketone (MEK) is a
    strong, toxic solvent for cleaning metal and stripping small areas of paint, with a flash point
    near 24 °F. Kerosene softens heavy preservative coatings but leaves a film that can be
    corrosive.

- id: term-rigid-and-flexible-lines
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Fluid Lines: Introduction (p. 9-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=354"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft fluid lines are either rigid metal tubing or flexible hose. Flexible hose is used in
    place of rigid tubing where parts move or vibration is heavy. Rigid tubing is used between
    stationary parts and for long, fairly straight runs. A replacement tube matches the original in
    size and material. A burst or cracked tube usually results from vibration, poor installation or
    an impact.

- id: term-hammers-and-screwdrivers
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Hammers & Mallets; Screwdrivers (p. 11-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=416"
  last_reviewed_at: 2027-01-09
  text: >-
    A soft-faced hammer has a face of wood, brass, lead, rawhide, rubber or plastic, for forming
    soft metal and striking surfaces that mar easily. A soft-faced hammer is not used on punches,
    bolts or nails. A mallet shapes thin metal without creasing it. The blade of a common
    screwdriver must fill 75 percent or more of the screw's slot. A screwdriver of the wrong size
    burrs the slot and can slip into nearby structure. The two usual recessed screw heads are
    Phillips and Reed & Prince.

- id: term-pliers-and-punches
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Pliers; Punches (p. 11-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=418"
  last_reviewed_at: 2027-01-09
  text: >-
    The pliers most used on aircraft are diagonal, needle-nose and duckbill pliers. Duckbill pliers
    have thin, flat jaws for twisting safety wire. Diagonal pliers, or dikes, cut wire, cotter pins
    and rivets. A prick punch makes light reference marks on metal and must not be struck hard. A
    center punch is heavier, has a 60° point, and makes the indentation that starts a twist drill. A
    drive punch has a flat face and tapered sides for starting a rivet, pin or bolt out of its hole.
    A pin punch has a straight shank and drives the pin the rest of the way. A pointed punch is
    never used to drive out a pin, because the point spreads it.

- id: term-wrenches
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Wrenches; Special Wrenches (pp. 11-4 to 11-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=419"
  last_reviewed_at: 2027-01-09
  text: >-
    The common types of wrench are open-end, box-end, socket, adjustable and ratcheting. A box-end
    wrench surrounds the nut, and its 12 points let it work with only 15° of swing. A crowfoot
    wrench reaches nuts that other tools cannot get to, and can be used on a torque wrench. A flare
    nut wrench is a box-end with an opening that slips over a fluid line to turn its B-nut. A hook
    spanner turns a round nut that has notches in its edge.

- id: term-snips-and-hacksaws
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Hand Snips; Hacksaws (p. 11-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=423"
  last_reviewed_at: 2027-01-09
  text: >-
    Aviation snips are compound-leverage shears with serrated blades that cut aluminum alloy and
    stainless steel up to 0.051 inch thick. Snips leave tiny cracks, so a cut is made 1/32 inch
    outside the layout line and filed to size. A hacksaw blade is installed so that its teeth point
    forward, away from the handle. Hacksaw blade pitch is the number of teeth per inch: 14, 18, 24
    or 32. A 32-tooth hacksaw blade suits sheet metal and thin-walled tubing, and a 14-tooth blade
    suits structural steel.

- id: term-files
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Care of Files (p. 11-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=427"
  last_reviewed_at: 2027-01-09
  text: >-
    A file is cleaned with a file card or wire brush drawn along the grooves between its teeth.
    Metal particles left in a file scratch the work and can contaminate a different metal. Files are
    stored dry and apart from each other, because rust and contact dull the teeth.

- id: term-drills-and-reamers
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Twist Drills; Reamers (pp. 11-12 to 11-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=427"
  last_reviewed_at: 2027-01-09
  text: >-
    A twist drill, or drill bit, is a hardened steel bar with spiral flutes that end in the cutting
    edges. The standard drill point angle is 59° from the axis, or 118° in total. Twist drill sizes
    are given as fractions, letters or numbers. A reamer smooths a drilled hole and enlarges it to
    an exact size. A hole to be reamed is first drilled 0.003 to 0.007 inch too small. A reamer is
    turned only in its cutting direction, even while it is withdrawn.

- id: term-taps-and-dies
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Taps and Dies (p. 11-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=429"
  last_reviewed_at: 2027-01-09
  text: >-
    A tap cuts internal threads in a hole, and a die cuts external threads on a rod. The three types
    of hand tap are taper, plug and bottoming. The taper tap starts the thread, and the plug tap
    continues it in thick stock. The bottoming tap has no taper and finishes the threads at the
    bottom of a blind hole.

- id: term-layout-tools
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Layout and Measuring Tools (pp. 11-17 to 11-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=432"
  last_reviewed_at: 2027-01-09
  text: >-
    A combination set is a rule with a sliding head that serves as a square and a level. A scriber
    is a pointed steel tool for marking lines on metal. Dividers scribe circles and arcs and carry a
    measurement from a rule to the work. Calipers measure or compare diameters and distances, and
    the three types are inside, outside and hermaphrodite.

- id: term-atoms-and-conductors
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Electrons, Protons, & Neutrons; Conductors, Insulators, and Semiconductors (pp. 12-1 to 12-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=442"
  last_reviewed_at: 2027-01-09
  text: >-
    An atom is made of three kinds of particles: protons and neutrons in the nucleus, and electrons
    around it. A proton has a positive charge, an electron has a negative charge, and a neutron has
    none. Valence electrons are the electrons in an atom's outermost shell. A conductor is a
    material with many free electrons, which let current flow easily. An insulator has very few free
    electrons, and a semiconductor lies between a conductor and an insulator.

- id: term-conductor-resistance
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Factors Affecting Resistance (p. 12-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=459"
  last_reviewed_at: 2027-01-09
  text: >-
    Four factors affect the resistance of a wire or other conductor: material, length,
    cross-sectional area and temperature. Doubling a wire's length doubles its resistance. Doubling
    a wire's cross-sectional area halves its resistance. Copper wire has less resistance than
    aluminum wire of equal diameter, but aluminum is lighter. Resistance rises with temperature in
    most conductors, and falls in carbon.

- id: term-capacitor-types
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Voltage Rating of a Capacitor; Factors Affecting Capacitance; Electrolytic Capacitors (pp. 12-51 to 12-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=492"
  last_reviewed_at: 2027-01-09
  text: >-
    The working voltage of a capacitor is the highest direct current (DC) voltage that it can take
    before the dielectric breaks down. A capacitor's working voltage should exceed the highest
    applied voltage by at least 50 percent. Three factors affect capacitance: plate area, plate
    spacing and the dielectric material. An electrolytic capacitor gives a large capacitance in a
    small size. Electrolytic capacitors are polarized, so they are connected with the marked
    polarity and used only on DC.

- id: term-meter-movement
  title: "FAA-H-8083-30B, Chapter 12"
  section: "D'Arsonval Meter Movement (p. 12-68)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=509"
  last_reviewed_at: 2027-01-09
  text: >-
    The d'Arsonval meter movement is the basic direct current mechanism of an analog ammeter,
    voltmeter or ohmmeter, and its pointer moves in proportion to the current in its coil. An
    ohmmeter differs from the other two meters in supplying its own power.

- id: term-megger
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Megger (Megohmmeter) (p. 12-72)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=513"
  last_reviewed_at: 2027-01-09
  text: >-
    A megger, or megohmmeter, is an ohmmeter with a hand-cranked generator that measures insulation
    resistance and other very high resistances. The megger tests at high voltage, so it reveals
    insulation that would leak or short in service.

- id: term-cells
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Primary Cell; Secondary Cell; Battery Ratings (pp. 12-87 to 12-89)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=528"
  last_reviewed_at: 2027-01-09
  text: >-
    A primary cell, such as a dry cell, cannot be recharged, while a secondary cell, such as a
    lead-acid or nickel-cadmium cell, can. A lead-acid cell is rated at about 2 volts. A 12-volt
    lead-acid battery has 6 cells in series, and a 24-volt battery has 12. Battery capacity is rated
    in ampere-hours, the discharge current multiplied by the hours that it can be supplied. A heavy
    discharge heats a battery and lowers its ampere-hour output.

- id: term-filters
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Low-Pass, High-Pass, Band-Pass and Band-Stop Filters (p. 12-112)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=553"
  last_reviewed_at: 2027-01-09
  text: >-
    A low-pass filter is a circuit that passes frequencies below its cutoff and weakens those above
    it. A high-pass filter passes frequencies above its cutoff and weakens those below it. A
    band-pass filter passes one range of frequencies, and a band-stop filter blocks one range.

- id: term-generator-construction
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Construction Features of DC Generators; Armature Reaction (pp. 12-128 to 12-132)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=569"
  last_reviewed_at: 2027-01-09
  text: >-
    The three main parts of a direct current (DC) generator are the field frame, the armature and
    the brush assembly. The field frame, or yoke, supports the generator and closes the magnetic
    path between its poles. The commutator is a ring of copper segments, insulated with mica, to
    which the armature coils are connected. Armature reaction is the distortion of a generator's
    magnetic field by the current in the armature, and it grows with load. Interpoles are small
    poles between the main poles that counteract armature reaction. Compensating windings in the
    pole faces, wired in series with the armature, do the same job.

- id: term-ac-motors
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Types of AC Motors (p. 12-147)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=588"
  last_reviewed_at: 2027-01-09
  text: >-
    The two types of alternating current (AC) motor in aircraft are induction and synchronous
    motors. Three-phase induction motors drive heavy loads such as flaps, landing gear and hydraulic
    pumps. Single-phase induction motors drive light loads such as locks and shutoff valves.

- id: term-wing-structure
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Wing Structure; Wing Spars; Wing Ribs (pp. 1-9 to 1-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=35"
  last_reviewed_at: 2027-01-09
  text: >-
    The main structural members of a wing are spars, ribs and stringers, covered by skin. A spar is
    the principal spanwise member of a wing, running from the fuselage toward the tip. Ribs give a
    wing its airfoil shape and pass loads from the skin and stringers into the spars. A full
    cantilever wing needs no external bracing, while a semicantilever wing is braced by struts or
    wires. A jury strut is a short brace that keeps a long wing strut from vibrating.

- id: term-nacelles-and-empennage
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Nacelles; Empennage (pp. 1-17 to 1-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=43"
  last_reviewed_at: 2027-01-09
  text: >-
    A nacelle is a streamlined housing for an engine, with its mount, accessories, firewall and
    cowling. The empennage is the tail section of an aircraft: the tail cone, the fixed horizontal
    and vertical stabilizers, and the movable rudder and elevator.

- id: term-incidence
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Shape of the Airfoil; Angle of Incidence (pp. 2-4 to 2-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=75"
  last_reviewed_at: 2027-01-09
  text: >-
    The angle of incidence is the fixed angle between a wing's chord line and the aircraft's
    longitudinal axis. The angle of attack is measured from the chord line to the relative wind. The
    chord line is the straight line from an airfoil's leading edge to its trailing edge. Fineness
    ratio is an airfoil's chord divided by its greatest thickness.

- id: term-fly-by-wire
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Fly-By-Wire Control (pp. 2-13 to 2-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=84"
  last_reviewed_at: 2027-01-09
  text: >-
    A fly-by-wire system sends the pilot's control inputs as electrical signals through a computer
    to the control surface actuators. Fly-by-wire weighs less than a hydromechanical system, costs
    less to maintain and is more reliable.

- id: term-autorotation
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Autorotation (p. 2-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=97"
  last_reviewed_at: 2027-01-09
  text: >-
    Autorotation is flight in which air flowing upward through a descending helicopter's main rotor
    turns the rotor without engine power. Autorotation lets a helicopter land safely after an engine
    failure. The freewheeling unit is a clutch that automatically disconnects a failed engine so
    that the main rotor can keep turning.

- id: term-fabric-hardware
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Fabric Covering Tapes, Grommets and Inspection Rings (pp. 3-4 to 3-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=142"
  last_reviewed_at: 2027-01-09
  text: >-
    An inspection ring is a plastic or aluminum ring glued to fabric covering, so that the fabric
    inside it can be cut out to view the structure beneath. A spring clip cover closes the opening
    afterward. Drain grommets reinforce the drain holes in a fabric covering. Anti-chafe tape covers
    sharp edges and seams before the fabric goes on, to keep them from tearing it. Reinforcing tape
    goes over the fabric along each rib cap to strengthen the rib attachment.

- id: term-clecos
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Cleco Fasteners (p. 4-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=191"
  last_reviewed_at: 2027-01-09
  text: >-
    A Cleco is a reusable, spring-loaded temporary fastener that holds metal sheets together with
    their holes aligned. Clecos are installed with special pliers and are color coded in six sizes
    from 3/32 to 3/8 inch.

- id: term-riveting-tools
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Rivet Installation Tools (p. 4-35)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=197"
  last_reviewed_at: 2027-01-09
  text: >-
    A bucking bar is a heavy steel block that is held against a rivet's shank to upset it while the
    rivet is driven. Bucking bars weigh from a few ounces to about 10 pounds, and their faces must
    be hard and smooth. A rivet cutter trims a rivet that is too long.

- id: term-forming-terms
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Forming Operations & Terms (pp. 4-57 to 4-58)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=219"
  last_reviewed_at: 2027-01-09
  text: >-
    Stretching is a sheet metal forming operation that thins and lengthens the metal by hammering or
    rolling. Shrinking compresses sheet metal into a smaller area, as on the inside of a curve, and
    is harder than stretching. Bumping shapes malleable sheet metal with a mallet over a dolly,
    sandbag or die. Crimping shortens a piece of sheet metal by pleating it.

- id: term-lightening-holes
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Lightening Holes (p. 4-81)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=243"
  last_reviewed_at: 2027-01-09
  text: >-
    Lightening holes are openings cut in ribs, frames and other structure to reduce weight. The edge
    of a lightening hole is usually flanged to restore strength, and is filed smooth to prevent
    cracks. A lightening hole is never added to a structural part without authorization.

- id: term-forming-machines
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Bar Folder, Brakes and Slip Roll Former (pp. 4-21 to 4-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=183"
  last_reviewed_at: 2027-01-09
  text: >-
    A cornice brake makes straight bends in sheet metal, and the sheet can pass all the way through
    its jaws. A box and pan brake, or finger brake, has an upper jaw of separate fingers, so it can
    bend all the sides of a box. A bar folder bends narrow hems and flanges along the edge of a
    sheet. A slip roll former curves sheet metal into cylinders between three rolls.

- id: term-resistance-welding
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Shielded Metal Arc Welding; Electric Resistance Welding (pp. 5-2 to 5-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=278"
  last_reviewed_at: 2027-01-09
  text: >-
    Shielded metal arc welding (SMAW), or stick welding, melts a flux-coated rod and the work with
    an electric arc. Electric resistance welding joins thin sheet metal, either as spot welds or as
    a seam. Spot welding clamps the sheets between two copper electrodes and passes a current that
    melts them together at that point. Seam welding uses copper wheels to make overlapping spots, as
    on fuel tanks.

- id: term-flashback
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Welding Hose; Check Valves & Flashback Arrestors (p. 5-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=283"
  last_reviewed_at: 2027-01-09
  text: >-
    The acetylene welding hose is red, with left-hand threads and a grooved nut. The oxygen welding
    hose is green, with right-hand threads. A flashback is gas burning inside a welding torch, often
    caused by an overheated tip, and it makes a shrill hiss or squeal. A flashback arrestor on each
    hose keeps the flame from traveling back to the cylinders.

- id: term-brazing
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Torch Brazing of Steel (p. 5-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=295"
  last_reviewed_at: 2027-01-09
  text: >-
    Brazing joins metals with a nonferrous filler that melts above 800 °F, without melting the base
    metals. Brazing needs less heat than welding and can join dissimilar metals. A brazed joint is
    weaker than a welded one, so brazing is not allowed for critical structural repairs or on parts
    that stay very hot.

- id: term-resins
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Thermosetting Resins; Thermoplastic Resins; Curing Stages (pp. 7-6 to 7-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=343"
  last_reviewed_at: 2027-01-09
  text: >-
    A thermosetting resin cures permanently, by heat or a catalyst, into a solid that cannot be
    dissolved. A thermoplastic softens each time it is heated and hardens again as it cools. The
    three curing stages of a resin are A, mixed but not yet reacting; B, thickened and tacky; and C,
    fully cured. The resin in prepreg is held at the B stage by freezing.

- id: term-fiber-orientation
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Fiber Orientation; Warp Clock (pp. 7-1 to 7-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=338"
  last_reviewed_at: 2027-01-09
  text: >-
    Fiber orientation sets the strength and stiffness of a composite, because fibers are strong only
    along their length. Plies at 0° carry axial loads, plies at 45° carry shear, and plies at 90°
    carry side loads. Each repair ply must match the damaged ply in material and orientation. The
    warp is the set of fibers that runs along the length of a fabric, and is its strongest
    direction. A warp clock is a symbol on a drawing that shows fiber direction.

- id: term-radome-repairs
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Radome Repairs (p. 7-40)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=377"
  last_reviewed_at: 2027-01-09
  text: >-
    A radome is the nonconducting cover over a radar antenna, usually a honeycomb sandwich with thin
    fiberglass skins. Water trapped in a radome breaks down the core as it freezes and thaws, and
    casts shadows on the radar picture. Moisture in a radome is found by X-ray, infrared
    thermography or a moisture meter. After a radome repair, a transmissivity test confirms that the
    radar signal passes through properly.

- id: term-battery-maintenance
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Battery Freezing; Battery Charging (p. 9-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=438"
  last_reviewed_at: 2027-01-09
  text: >-
    A discharged lead-acid battery can freeze in cold weather, so its cells are kept charged to a
    specific gravity of 1.275. Nickel-cadmium electrolyte changes little with charge and resists
    freezing. An airplane charges its battery by the constant-voltage method. Charging voltage must
    not exceed 2.35 volts per cell for a lead-acid battery, and is generally 1.4 to 1.5 volts per
    cell for a nickel-cadmium battery.

- id: term-wire-identification
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Wire Identification (p. 9-76)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=492"
  last_reviewed_at: 2027-01-09
  text: >-
    Wire identification marks are placed at both ends of a wire and no more than 15 inches apart
    along it. A wire 3 to 7 inches long is marked near its center, and a shorter wire needs no mark.
    Every aircraft wire also has its type printed along its length.

- id: term-conduit
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Conduit (p. 9-82)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=498"
  last_reviewed_at: 2027-01-09
  text: >-
    Conduit is rigid or flexible tubing that protects wires from mechanical damage. The inside
    diameter of a conduit should be about 25 percent larger than the wire bundle. A conduit run
    needs a drain hole at its lowest point, and must not be placed where it could serve as a
    handhold or step.

- id: term-instrument-classes
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Classifying Instruments (p. 10-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=521"
  last_reviewed_at: 2027-01-09
  text: >-
    The three classes of aircraft instruments are flight, engine and navigation instruments. The
    basic flight instruments are the altimeter, airspeed indicator, direction indicator, vertical
    speed indicator, turn coordinator and artificial horizon.

- id: term-airspeed-indicator
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Airspeed Indicators (p. 10-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=542"
  last_reviewed_at: 2027-01-09
  text: >-
    An airspeed indicator measures the difference between pitot, or ram air, pressure and static
    pressure. Pitot pressure fills a diaphragm and static pressure fills the case, so the diaphragm
    expands and moves the pointer as speed rises. Indicated airspeed (IAS) is the direct reading.
    Calibrated airspeed (CAS) is indicated airspeed corrected for position error.

- id: term-attitude-indicator
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Attitude Gyros; Gyroscopic Direction Indicator (pp. 10-54 to 10-56)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=573"
  last_reviewed_at: 2027-01-09
  text: >-
    An attitude indicator, or artificial horizon, shows pitch and roll, using the rigidity in space
    of a gyro that spins in the horizontal plane. A directional gyro (DG), or heading indicator,
    shows heading more steadily than a magnetic compass, using a gyro that spins in the vertical
    plane.

- id: term-flight-director
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Flight Director Systems (p. 10-64)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=583"
  last_reviewed_at: 2027-01-09
  text: >-
    A flight director computes the attitude needed for a selected flight condition and shows it with
    command bars on the attitude indicator. A flight director works like an autopilot that has no
    servos, so the pilot moves the controls.

- id: term-fluid-properties
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Hydraulic Fluid: Viscosity, Chemical Stability, Flash Point and Fire Point (pp. 12-1 to 12-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=680"
  last_reviewed_at: 2027-01-09
  text: >-
    The important properties of a hydraulic fluid are viscosity, chemical stability, flash point and
    fire point. Viscosity is a fluid's internal resistance to flow, and it rises as the fluid gets
    colder. Chemical stability is a fluid's resistance to oxidation and breakdown over time. Flash
    point is the lowest temperature where a flame makes a liquid's vapor ignite for a moment. Fire
    point is the temperature at which the vapor keeps burning.

- id: term-gear-arrangements
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Landing Gear Arrangement (pp. 13-2 to 13-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=733"
  last_reviewed_at: 2027-01-09
  text: >-
    The three types of landing gear arrangement are tail wheel, tandem and tricycle. Conventional,
    or tail wheel, landing gear has its main wheels ahead of the center of gravity. Tandem landing
    gear has its wheels in line along the fuselage, as on sailplanes. The advantages of tricycle
    landing gear are harder braking without nosing over, a better view from the flight deck, and
    resistance to ground loops.

- id: term-nose-wheel-centering
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Nose Wheel Centering (p. 13-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=755"
  last_reviewed_at: 2027-01-09
  text: >-
    Centering cams in the nose gear shock strut straighten the nose wheel when the strut extends, so
    that it fits into the wheel well on retraction. The cams separate when the strut compresses on
    landing, which frees the wheel for steering. Some small aircraft center the nose wheel with a
    roller or pin that follows a track in the wheel well.

- id: term-tire-balancing
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Tire Balancing (p. 13-90)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=821"
  last_reviewed_at: 2027-01-09
  text: >-
    An out-of-balance tire and wheel causes vibration, most noticeably from the nose wheel. Most
    aircraft tires need only a static balance. On the balance stand the heavy side of the wheel
    settles at the bottom, and approved weights are added until it no longer does.

- id: term-hydroplaning
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Hydroplaning (p. 13-92)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=823"
  last_reviewed_at: 2027-01-09
  text: >-
    Hydroplaning is a tire riding on water instead of the runway, with a loss of braking and
    steering. Dynamic hydroplaning occurs when water builds up ahead of the tire and lifts it.
    Viscous hydroplaning occurs on a thin, slick film of water and contaminants. A locked wheel that
    hydroplanes can leave a patch of reverted rubber on the tread.

- id: term-octane
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Volatility; Octane & Performance Number Rating (pp. 14-3 to 14-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=826"
  last_reviewed_at: 2027-01-09
  text: >-
    The octane rating or performance number of a fuel measures its resistance to detonation. An
    80-octane fuel resists detonation as well as a blend of 80 percent iso-octane and 20 percent
    heptane. Tetraethyl lead (TEL) is added to aviation gasoline to raise its resistance to
    detonation. Volatility is how readily a fuel turns to vapor. Fuel of low volatility causes hard
    starting, a slow warm-up and weak acceleration.

- id: term-hypoxia
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Composition of the Atmosphere; Oxygen & Hypoxia (pp. 16-1 to 16-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=912"
  last_reviewed_at: 2027-01-09
  text: >-
    Air in the atmosphere is about 78 percent nitrogen, 21 percent oxygen and 1 percent other gases.
    Hypoxia is the sluggishness of mind and body that results from too little oxygen. Hypoxia occurs
    at altitude because the lower pressure pushes less oxygen into the blood, although the share of
    oxygen in the air is unchanged.

- id: term-connecting-rods
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Connecting Rods (pp. 1-9 to 1-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=30"
  last_reviewed_at: 2027-01-09
  text: >-
    A connecting rod carries force between a piston and the crankshaft. The four types of connecting
    rod are plain, fork-and-blade, master-and-articulated and split. Opposed and inline engines use
    plain connecting rods, and V engines use fork-and-blade rods. A connecting rod goes back into
    the cylinder and position that it came from, to preserve fit and balance.

- id: term-camshaft
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Camshaft; Tappets; Push Rods; Rocker Arms (pp. 1-20 to 1-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=41"
  last_reviewed_at: 2027-01-09
  text: >-
    The camshaft of an opposed engine opens the valves and turns at half of crankshaft speed. A
    tappet changes the rotation of a cam lobe into back-and-forth motion. A push rod carries that
    motion from the tappet to the rocker arm, and is hollow to save weight and to carry oil. A
    rocker arm pivots to press the valve open.

- id: term-reduction-gearing
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Propeller Reduction Gearing (p. 1-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=44"
  last_reviewed_at: 2027-01-09
  text: >-
    Propeller reduction gearing lets an engine turn fast enough to make high power while the
    propeller turns slowly enough to stay efficient. A propeller loses efficiency quickly as its
    tips near the speed of sound. The three common types of reduction gear are spur and pinion, spur
    planetary and bevel planetary.

- id: term-crankcase
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Crankcase Section (p. 1-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=26"
  last_reviewed_at: 2027-01-09
  text: >-
    The crankcase is the foundation of a reciprocating engine: it holds the crankshaft bearings,
    carries the cylinders, encloses the oil and attaches the engine to the aircraft. Most crankcases
    are made of cast or forged aluminum alloy.

- id: term-water-injection
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Water Injection System (p. 2-40)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=122"
  last_reviewed_at: 2027-01-09
  text: >-
    Water injection restores turbine engine thrust on a hot day by cooling the air and raising its
    density. The water is sprayed into the compressor inlet or the diffuser case.

- id: term-afterburning
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Afterburning; Thrust Vectoring (pp. 3-27 to 3-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=155"
  last_reviewed_at: 2027-01-09
  text: >-
    An afterburner burns extra fuel in the exhaust of a turbine engine to add thrust, and can nearly
    double its fuel consumption. Afterburners are mainly military and need a fuel manifold, flame
    holder, igniter and variable-area nozzle. Thrust vectoring is moving the exhaust nozzle to point
    the thrust away from the aircraft's longitudinal axis.

- id: term-ignition-harness
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Ignition Harness (p. 4-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=166"
  last_reviewed_at: 2027-01-09
  text: >-
    An ignition harness carries high voltage from the magneto's distributor block to each spark
    plug. The ignition harness is shielded and grounded so that its magnetic fields do not interfere
    with the radios.

- id: term-oil-properties
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Viscosity Index; Cloud Point & Pour Point (pp. 6-2 to 6-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=248"
  last_reviewed_at: 2027-01-09
  text: >-
    Viscosity index is a number that shows how much an oil's viscosity changes with temperature, and
    a high index means little change. Pour point is the lowest temperature at which an oil still
    flows. Cloud point is the temperature at which wax starts to crystallize and makes an oil hazy.

- id: term-tractor-and-pusher
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Tractor Propeller; Pusher Propellers (pp. 7-5 to 7-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=291"
  last_reviewed_at: 2027-01-09
  text: >-
    A tractor propeller is mounted ahead of its supporting structure, where undisturbed air keeps
    blade stresses low. A pusher propeller is mounted behind its supporting structure. On land
    aircraft, pusher propellers take more damage from rocks and gravel.

- id: term-dehydrating-agents
  title: "FAA-H-8083-32B, Chapter 8"
  section: "Dehydrating Agents (p. 8-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=345"
  last_reviewed_at: 2027-01-09
  text: >-
    A dehydrator plug is a clear plug of silica gel that screws into a spark plug hole to absorb
    moisture in a stored engine. The silica gel in a dehydrator plug is bright blue when dry and
    turns pink as it absorbs moisture. Bags of silica gel, a desiccant, are also packed in and
    around a stored engine to prevent corrosion.

- id: term-overhaul
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Top Overhaul; Major Overhaul (p. 10-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=369"
  last_reviewed_at: 2027-01-09
  text: >-
    A top overhaul reconditions the cylinders, pistons, rings and valves of a reciprocating engine
    without opening the crankcase, and is a repair rather than a true overhaul. A major overhaul is
    a complete disassembly and reconditioning of the engine, crankcase included. A powerplant
    mechanic may perform or supervise a major overhaul, unless the engine has an internal
    supercharger or reduction gearing other than the spur type, which makes the job a major repair.

- id: term-cold-cylinder-check
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Cold Cylinder Check (p. 10-43)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=411"
  last_reviewed_at: 2027-01-09
  text: >-
    A cold cylinder check finds a cylinder that is not firing properly, which stays cooler than the
    others after a run. The cold cylinder check helps to diagnose rough running or an excessive rpm
    drop in the ignition check. The engine is run on its roughest magneto at 1,200 to 1,600 rpm
    until cylinder head temperature is steady.

- id: term-valve-blow-by
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Valve Blow-By (p. 10-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=407"
  last_reviewed_at: 2027-01-09
  text: >-
    Valve blow-by is leakage past a valve, heard as a hiss or whistle when the propeller is pulled
    through. A compression test locates the leaking cylinder, and its valve clearance is then
    checked. Valve blow-by is corrected at once, because it can lead to valve and engine failure.

- id: cfr-3-5
  title: "14 CFR Part 3"
  section: "§ 3.5 Definition of airworthy"
  url: "https://www.ecfr.gov/current/title-14/section-3.5"
  last_reviewed_at: 2027-01-09
  text: >-
    An aircraft is airworthy when it meets two conditions: it matches its type design, and it is
    safe to operate.

- id: cfr-21-181
  title: "14 CFR Part 21"
  section: "§ 21.181 Duration of airworthiness certificates"
  url: "https://www.ecfr.gov/current/title-14/section-21.181"
  last_reviewed_at: 2027-01-09
  text: >-
    A standard airworthiness certificate has no expiration date. The airworthiness certificate stays
    valid while the aircraft has a U.S. registration and is maintained and altered under parts 43
    and 91, unless it is surrendered, suspended or revoked.

- id: cfr-21-197
  title: "14 CFR Part 21"
  section: "§ 21.197 Special flight permits"
  url: "https://www.ecfr.gov/current/title-14/section-21.197"
  last_reviewed_at: 2027-01-09
  text: >-
    A special flight permit, or ferry permit, lets an aircraft fly when it does not meet the
    airworthiness requirements but can still be flown safely. With a ferry permit, an unairworthy
    aircraft may be flown to a shop for maintenance, repair or alteration, or to storage. The permit
    also covers delivery, export, production flight tests and evacuation from danger.

- id: cfr-21-601
  title: "14 CFR Part 21"
  section: "§ 21.601 Technical Standard Orders"
  url: "https://www.ecfr.gov/current/title-14/section-21.601"
  last_reviewed_at: 2027-01-09
  text: >-
    A Technical Standard Order (TSO) is the FAA's minimum performance standard for one kind of civil
    aircraft article. A TSO authorization approves both the design and the production of an article
    that meets the standard, and goes to its manufacturer.

- id: cfr-91-203
  title: "14 CFR Part 91"
  section: "§ 91.203 Certificates required on board"
  url: "https://www.ecfr.gov/current/title-14/section-91.203"
  last_reviewed_at: 2027-01-09
  text: >-
    An aircraft must carry two certificates on board: a current airworthiness certificate and an
    effective registration certificate. The airworthiness certificate is displayed at the entrance
    to the cabin or cockpit, where passengers or crew can read it.

- id: term-safety-wire-twists
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Checking & Safetying the System (p. 2-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=123"
  last_reviewed_at: 2027-01-09
  text: >-
    Safety wire is installed taut, with six to eight twists in each inch.

- id: term-clevis-bolts
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Special-Purpose Bolts: Clevis Bolts and Eyebolts (p. 7-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=283"
  last_reviewed_at: 2027-01-09
  text: >-
    A clevis bolt is a round-headed bolt that is used only for shear loads, never tension, often as
    a pin in a control system. An eyebolt takes an external tension load from a turnbuckle fork,
    clevis or cable shackle.

- id: term-ata-codes
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Air Transport Association iSpec 2200 (p. 10-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=388"
  last_reviewed_at: 2027-01-09
  text: >-
    ATA Spec 100, now part of ATA iSpec 2200, is the Air Transport Association's standard for
    arranging maintenance manuals, so that each aircraft system is found in the same place in any
    manual.

- id: term-minimum-bend-radius
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Making Straight Line Bends (p. 4-60)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=222"
  last_reviewed_at: 2027-01-09
  text: >-
    The minimum bend radius of sheet metal is the sharpest bend that does not seriously weaken or
    crack it. The minimum bend radius depends on the material, its thickness and its temper.

- id: term-tire-balance-mark
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Mounting Tubeless Tires (p. 13-88)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=819"
  last_reviewed_at: 2027-01-09
  text: >-
    The red dot or mark on an aircraft tire shows the tire's light spot, and is lined up with the
    wheel's heavy spot for balance.

- id: term-refrigerant
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Theory of Refrigeration (p. 16-43)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=954"
  last_reviewed_at: 2027-01-09
  text: >-
    R134a is the refrigerant that most aircraft use for vapor cycle air conditioning, and it boils
    at about −15 °F.

- id: term-wire-gauge
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Factors Affecting the Selection of Wire Size (p. 4-48)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=207"
  last_reviewed_at: 2027-01-09
  text: >-
    In the American wire gauge, a larger gauge number means a smaller wire diameter.

- id: term-valve-clearance
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Operational Effect of Valve Clearance (p. 10-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=402"
  last_reviewed_at: 2027-01-09
  text: >-
    Too much valve clearance keeps the valves from opening fully or staying open long enough, which
    shortens valve overlap and makes the idle mixture rich. Too little valve clearance lengthens
    valve overlap.

- id: term-turbine-sections
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Gas Turbine Engines: Types & Construction (p. 1-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=57"
  last_reviewed_at: 2027-01-09
  text: >-
    The main sections of a gas turbine engine are the air inlet, compressor, combustion section,
    turbine, exhaust and accessory section.

- id: term-stator-vanes
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Axial-Flow Compressor Stators (p. 1-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=60"
  last_reviewed_at: 2027-01-09
  text: >-
    Stator vanes slow the air after each row of compressor rotor blades, acting as diffusers that
    change velocity into pressure, and they direct the air into the next stage at the proper angle.
    A compressor stage is one row of rotor blades and one row of stator vanes.

- id: term-staggered-timing
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Timing the High-Tension Magneto to the Engine (p. 4-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=189"
  last_reviewed_at: 2027-01-09
  text: >-
    Staggered ignition timing is firing a cylinder's two spark plugs at different moments, with the
    plug closest to the exhaust valve first.

- id: term-dump-valve
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Fuel Pressurizing & Dump Valves (p. 2-45)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=127"
  last_reviewed_at: 2027-01-09
  text: >-
    The pressurizing and dump (P&D) valve of a turbine engine divides fuel between the primary and
    secondary manifolds of duplex nozzles, and gives a positive fuel cutoff. Fuel for starting flows
    through the primary line alone, and the secondary line opens as flow rises.

- id: term-dropped-plug
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Spark Plug Removal (p. 4-35)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=194"
  last_reviewed_at: 2027-01-09
  text: >-
    A spark plug that has been dropped is discarded, because the impact can leave invisible cracks
    in its insulator.

- id: term-wrench-calibration
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Torque Wrench Calibration (p. 11-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=420"
  last_reviewed_at: 2027-01-09
  text: >-
    A torque wrench is calibrated on a regular schedule to keep it accurate, commonly every 6 or 12
    months, depending on the wrench.

- id: term-cold-working
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Cold-Working (p. 7-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=273"
  last_reviewed_at: 2027-01-09
  text: >-
    Cold working is shaping metal mechanically below its critical temperature range, which strain
    hardens it. Cold working raises strength and hardness and lowers ductility, and annealing
    softens the metal again.

- id: term-thread-protrusion
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Self-Locking Nuts: Bolt Protrusion (p. 7-44)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=288"
  last_reviewed_at: 2027-01-09
  text: >-
    The threads of a bolt must stick out past a self-locking nut by at least the bolt's full round
    or chamfer, or by 1/32 inch for a flat-ended bolt.

- id: term-zinc-chromate
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Zinc Chromate (p. 8-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=398"
  last_reviewed_at: 2027-01-09
  text: >-
    Zinc chromate primer prevents corrosion by reacting with moisture to form a passive layer on the
    metal. Zinc chromate is a yellow or light green pigment and was once the standard aircraft
    primer.

- id: term-couplant
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Couplants (p. 10-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=402"
  last_reviewed_at: 2027-01-09
  text: >-
    A couplant is a film of water, glycerin, oil or grease between an ultrasonic transducer and the
    part, needed because ultrasound does not cross an air gap.

- id: term-acetylene-cylinders
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Acetylene (p. 5-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=282"
  last_reviewed_at: 2027-01-09
  text: >-
    An acetylene cylinder is filled with a porous material soaked in acetone, which dissolves the
    gas and makes it stable.

- id: term-vacuum-bagging
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Vacuum Bagging Techniques (p. 7-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=368"
  last_reviewed_at: 2027-01-09
  text: >-
    Vacuum bagging uses atmospheric pressure to press a composite layup together while it cures, by
    drawing the air from under a flexible sheet that is sealed at its edges.

- id: term-honeycomb
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Description of Sandwich Structures (p. 7-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=347"
  last_reviewed_at: 2027-01-09
  text: >-
    A sandwich panel is two thin face sheets bonded to a thick, light core, such as honeycomb. The
    core keeps the face sheets from buckling and carries shear loads.

- id: term-compass-fluid
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Magnetic Compass (p. 10-41)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=560"
  last_reviewed_at: 2027-01-09
  text: >-
    The fluid in a magnetic compass is a kerosene-like liquid that damps the float's oscillation and
    reduces friction.

- id: term-gyro-power
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Sources of Power for Gyroscopic Instruments (p. 10-45)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=564"
  last_reviewed_at: 2027-01-09
  text: >-
    Gyroscopic instruments are powered by vacuum, air pressure or electricity. A stream of air
    drives a vacuum or pressure gyro, and an electric gyro is the armature of its own motor.

- id: term-tank-vents
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Gravity Feed Systems: Tank Vents (p. 14-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=832"
  last_reviewed_at: 2027-01-09
  text: >-
    A fuel tank is vented so that atmospheric pressure stays on the fuel as the level falls. Tanks
    that feed together are also vented to each other to keep their pressures equal.

- id: term-piston-material
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Piston Construction (p. 1-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=33"
  last_reviewed_at: 2027-01-09
  text: >-
    Most aircraft pistons are made of forged aluminum alloy, with fins inside to pass heat to the
    oil.

- id: term-fuel-injection-advantages
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Fuel-Injection Systems (p. 2-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=103"
  last_reviewed_at: 2027-01-09
  text: >-
    The advantages of fuel injection over a carburetor are less induction icing, better acceleration
    and more even fuel distribution among the cylinders. Icing is less likely with fuel injection
    because the fuel vaporizes at the cylinder.

- id: term-reverse-pitch
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Reverse-Pitch Propellers (p. 7-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=294"
  last_reviewed_at: 2027-01-09
  text: >-
    Reverse pitch turns a propeller's blades to a negative angle, producing backward thrust that
    slows the aircraft after landing.

- id: term-prop-anti-ice
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Propeller Anti-Icing Systems (p. 7-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=303"
  last_reviewed_at: 2027-01-09
  text: >-
    Propeller anti-icing feeds fluid into a slinger ring behind the propeller, and centrifugal force
    carries it to each blade. Rubber feed shoes on the leading edges guide the fluid along the
    blades.

- id: term-work
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Work (p. 5-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=153"
  last_reviewed_at: 2027-01-09
  text: >-
    Work, in physics, is a force that moves an object through a distance against a resistance. No
    work is done if the object does not move.

- id: term-breaker-location
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Current Limiting Devices (p. 9-98)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=514"
  last_reviewed_at: 2027-01-09
  text: >-
    A circuit breaker or fuse is located as close to the power source bus as possible, and must open
    before the wire starts to smoke.

- id: term-countersink-angle
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Solid Shank Rivets: Head Shape (p. 4-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=192"
  last_reviewed_at: 2027-01-09
  text: >-
    The standard countersink angle of a flush rivet head is 100°. The universal head is the standard
    protruding rivet head, and it replaces round and brazier heads.

- id: term-anti-ice
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Ice Prevention (p. 15-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=883"
  last_reviewed_at: 2027-01-09
  text: >-
    Anti-icing equipment prevents ice from forming and is switched on ahead of icing conditions.
    Deicing equipment removes ice that has already built up.

- id: cfr-65-3
  title: "14 CFR Part 65"
  section: "§§ 65.3 and 65.71 Certification of foreign mechanics"
  url: "https://www.ecfr.gov/current/title-14/section-65.3"
  last_reviewed_at: 2027-01-09
  text: >-
    U.S. citizenship is not among the eligibility requirements for a mechanic certificate. Outside
    the United States, a foreign applicant who is not a citizen or resident alien gets a certificate
    only if the FAA finds it necessary for operating a U.S.-registered aircraft or keeping one
    airworthy.

- id: term-reducing-fractions
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Reducing Fractions (p. 3-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=98"
  last_reviewed_at: 2027-01-09
  text: >-
    A fraction is reduced to lowest terms by dividing its numerator and denominator by a factor that
    they have in common. Dividing both parts of 6/16 by 2, for example, gives 3/8.

- id: term-offset-screwdriver
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Offset Screwdrivers (p. 11-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=416"
  last_reviewed_at: 2027-01-09
  text: >-
    An offset screwdriver has both tips bent at 90° to its shank, for turning screws that have
    little space above them. No screwdriver is to be used as a chisel or pry bar.

- id: term-rivet-head-markings
  title: "AC 43.13-1B, Chapter 4"
  section: "Par. 4-57 Rivet head markings"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=171"
  last_reviewed_at: 2027-01-09
  text: >-
    Rivet head markings identify the alloy: a plain head is 1100 (A), a dimple is 2117 (AD), a
    raised dot is 2017 (D), two dashes are 2024 (DD), and a raised cross is 5056 (B).

- id: term-chrome-molybdenum
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Chrome-Molybdenum Steel; Inconel (p. 7-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=247"
  last_reviewed_at: 2027-01-09
  text: >-
    Chrome-molybdenum steel, or chromoly, such as SAE 4130, is a tough, wear-resistant alloy that
    hardens all the way through when heat treated. The molybdenum adds strength without costing
    ductility or workability. Inconel is an alloy of nickel, chromium and iron that looks like
    stainless steel, and exhaust systems are made of either metal.

- id: term-diffuser
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Diffuser (p. 1-43)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=64"
  last_reviewed_at: 2027-01-09
  text: >-
    The diffuser is the widening passage between a turbine engine's compressor and its combustion
    section. The diffuser slows the air leaving the last compressor stage and raises its pressure
    further, so pressure in the engine is highest there.

- id: term-spark-plug-installation
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Spark Plug Installation (p. 4-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=197"
  last_reviewed_at: 2027-01-09
  text: >-
    Before a spark plug is installed, a little antiseize compound goes on two or three threads near
    its firing end. The compound must stay off the electrodes and nose, because its graphite
    conducts and can foul the plug for good. The plug is started by hand and run down to its gasket
    without a wrench.

- id: term-spark-plug-gap
  title: "AC 43.13-1B, Chapter 8"
  section: "Par. 8-15 Spark plug gap and gaskets"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=451"
  last_reviewed_at: 2027-01-09
  text: >-
    Spark plug gap is measured with a round wire feeler gauge. A spark plug gets a new gasket each
    time that it is installed.

- id: term-air-data-computer
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Air Data Computers (p. 10-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=534"
  last_reviewed_at: 2027-01-09
  text: >-
    An air data computer (ADC) takes in pitot pressure, static pressure and air temperature,
    corrects them for errors, and sends the results as electrical signals to the flight instruments.
    The flight controls and the pressurization system use ADC outputs too.

- id: term-rib-lacing-spacing
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Rib Lacing Spacing (p. 3-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=158"
  last_reviewed_at: 2027-01-09
  text: >-
    The maximum spacing of rib lacing depends on the aircraft's never-exceed speed (VNE) and on
    whether the rib is in the propeller slipstream.

- id: term-gluing-pressure
  title: "FAA-H-8083-31B, Chapter 6"
  section: "Pressure on a Glued Joint (p. 6-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=322"
  last_reviewed_at: 2027-01-09
  text: >-
    Clamping pressure for a glued wood joint is 10 to 150 psi on softwood, and as much as 200 psi on
    hardwood. Pressure spreads the glue into a thin film and drives out air. Too little pressure
    leaves a thick, weak glue line.

- id: term-oxygen-cylinder-tests
  title: "AC 43.13-1B, Chapter 9"
  section: "Par. 9-51 Requalification of oxygen cylinders"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=542"
  last_reviewed_at: 2027-01-09
  text: >-
    A DOT 3AA oxygen cylinder is hydrostatically tested every 5 years, and a DOT 3HT cylinder every
    3 years, both to 5/3 of working pressure. A 3HT cylinder is retired after 24 years or 4,380
    fillings, whichever comes first.

- id: term-analog-elt-test
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Testing a 121.5 MHz ELT (p. 11-65)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=668"
  last_reviewed_at: 2027-01-09
  text: >-
    An analog 121.5 MHz emergency locator transmitter (ELT) may be tested only in the first 5
    minutes after the hour, and for no more than three audible sweeps. Calling the tower or flight
    service station first is recommended. Many of these older ELTs also transmit on 243.0 MHz, and
    satellites no longer relay 121.5 MHz.

- id: term-annual-and-100-hour
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Annual/100-Hour Inspections (p. 10-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=381"
  last_reviewed_at: 2027-01-09
  text: >-
    Annual and 100-hour inspections have the same scope and detail, set by part 43, appendix D. An
    airframe and powerplant (A&P) mechanic may perform a 100-hour inspection, but an annual takes a
    mechanic with an inspection authorization (IA). The other difference is that only the 100-hour
    limit may be overflown.

- id: term-fuel-tank-types
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Types of Fuel Tanks (p. 14-46)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=869"
  last_reviewed_at: 2027-01-09
  text: >-
    The three types of aircraft fuel tank are rigid removable, bladder and integral. A rigid
    removable tank may be riveted, welded or soldered.

- id: term-internal-flaws
  title: "AC 43.13-1B, Chapter 5"
  section: "Par. 5-80 Comparison of NDI methods"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=288"
  last_reviewed_at: 2027-01-09
  text: >-
    Radiography and ultrasonic inspection are the two usual nondestructive methods that find
    internal flaws deep below the surface. Ultrasonic inspection is better for flat flaws such as
    cracks, and radiography for flaws that are not flat. Radiography can also examine hidden
    structure and leaves a permanent record.

- id: term-fitting-types
  title: "FAA-H-8083-30B, Chapter 9"
  section: "Fluid Line Fittings; Bulkhead Fittings (p. 9-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=361"
  last_reviewed_at: 2027-01-09
  text: >-
    The four types of fluid line fitting are bead and clamp, flared, flareless and permanent. A
    bulkhead fitting is used where a line passes through a bulkhead and has to be secured to it, and
    its longer end takes a locknut.

- id: term-float-carburetor-systems
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Float-Type Carburetor Systems (p. 2-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=91"
  last_reviewed_at: 2027-01-09
  text: >-
    The six systems of a float carburetor are the float chamber mechanism, main metering, idling,
    mixture control, accelerating and economizer systems.

- id: term-carburetor-types
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Carburetor Types (p. 2-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=90"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft carburetors are of two types, float and pressure. The main disadvantage of a float
    carburetor is icing, because its fuel vaporizes in the venturi, ahead of the throttle valve.
    Abrupt maneuvers also disturb the float, and the low discharge pressure vaporizes fuel poorly.

- id: term-pre-oiling
  title: "FAA-H-8083-32B, Chapter 8"
  section: "Pre-Oiling (p. 8-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=339"
  last_reviewed_at: 2027-01-09
  text: >-
    Pre-oiling forces oil through a new, overhauled or long-idle engine before its first start, to
    keep the bearings from failing. Dry bearings would be ruined by friction before the engine's own
    pump could get oil to them.

- id: term-low-tension-ignition
  title: "FAA-H-8083-32B, Chapter 4"
  section: "High- & Low-Tension Magneto Systems (p. 4-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=170"
  last_reviewed_at: 2027-01-09
  text: >-
    A low-tension magneto sends low voltage through the harness to a step-up coil beside each spark
    plug, while a high-tension magneto makes the high voltage itself. The low-tension system nearly
    eliminates flashover at high altitude, because only a short lead carries high voltage.

- id: term-pressurized-magnetos
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Pressurized Magnetos (p. 4-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=166"
  last_reviewed_at: 2027-01-09
  text: >-
    Magnetos on high-altitude turbocharged engines are pressurized to prevent flashover, because a
    spark jumps more easily in thin air. A little air bleeds out of the housing for ventilation.

- id: term-breaker-point-inspection
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Breaker Point Inspection (p. 4-40)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=199"
  last_reviewed_at: 2027-01-09
  text: >-
    Healthy magneto breaker points look fine-grained and frosted or silvery. Coarse, sooty points
    indicate a faulty condenser. Pitted points generally come from dirt on the contacts, and badly
    pitted points call for a new breaker assembly.

- id: term-mixture-effects
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Effects of Rich and Lean Mixtures (p. 2-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=86"
  last_reviewed_at: 2027-01-09
  text: >-
    A mixture that is too lean at high power loses power and can seriously overheat the engine. A
    very lean mixture burns slowly and can backfire through the induction system. A mixture that is
    too rich loses power and wastes fuel.

- id: term-black-smoke
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Signs of a Rich Mixture (p. 4-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=192"
  last_reviewed_at: 2027-01-09
  text: >-
    Black smoke or soot from the exhaust indicates a rich air-fuel mixture. An rpm rise when the
    idling engine is leaned confirms it.

- id: term-valve-stretch
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Valve Inspection (p. 10-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=379"
  last_reviewed_at: 2027-01-09
  text: >-
    Valve stretch is checked with a micrometer or a valve radius gauge. A stretched valve has a
    smaller stem diameter near its neck. The valve face and tip are examined for pitting and wear.

- id: term-cylinder-barrel-inspection
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Cylinder Barrel Inspection (p. 10-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=375"
  last_reviewed_at: 2027-01-09
  text: >-
    A cylinder barrel is measured for taper, out-of-roundness, bore diameter and step. The tool is a
    cylinder bore gauge, an inside micrometer, or a telescopic gauge with a micrometer.

- id: term-chrome-cylinder-marking
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Identifying Chrome-Plated Cylinders (p. 10-41)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=409"
  last_reviewed_at: 2027-01-09
  text: >-
    A chrome-plated cylinder is usually identified by a band of international orange paint around
    the base of its barrel. Chrome-plated rings must not be used in such a cylinder.

- id: term-engine-run-in
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Engine Run-In (p. 10-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=387"
  last_reviewed_at: 2027-01-09
  text: >-
    Engine run-in, or break-in, is the test run that ends an overhaul: it seats the piston rings,
    burnishes the bearings and proves the quality of the work. The run-in normally takes place on a
    test stand, although the aircraft can be used.

- id: term-flameout
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Rich Blowout and Lean Flameout (p. 2-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=115"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbine engine flameout can be rich or lean. A rich blowout occurs when excess fuel leaves too
    little oxygen and cools the mixture below its burning temperature. A lean flameout occurs when
    fuel flow falls too far for the airflow.

- id: term-wood-propeller-tipping
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Fixed-Pitch Wooden Propellers (p. 7-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=298"
  last_reviewed_at: 2027-01-09
  text: >-
    Metal tipping is fastened along the leading edge of a wooden propeller blade with screws and
    rivets. Small holes in the tipping near the blade tip let condensed moisture drain out, and must
    be kept open. Clear varnish keeps the moisture content of the wood from changing quickly.

- id: term-propeller-cones
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Propeller Cones on a Splined Shaft (p. 7-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=299"
  last_reviewed_at: 2027-01-09
  text: >-
    Front and rear cones seat a propeller hub on a splined shaft. The front cone comes in two steel
    halves, and the rear one in a single piece of bronze. A snap ring in the hub makes the retaining
    nut pull the propeller off the shaft as the nut is unscrewed.

- id: term-temper-designations
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Aluminum Temper Designations (p. 7-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=264"
  last_reviewed_at: 2027-01-09
  text: >-
    The temper designation after an aluminum alloy's number shows how the metal was treated. T3
    means cold worked after solution heat treatment, T4 means solution heat treated, and T6 means
    artificially aged after solution heat treatment. O means annealed, and H means strain hardened.

- id: term-spark-testing
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Spark Testing (p. 7-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=246"
  last_reviewed_at: 2027-01-09
  text: >-
    A spark test identifies a ferrous metal by the sparks that it throws when held against a
    grinding wheel, since each kind of iron or steel has its own pattern.

- id: term-weld-joints
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Welded Joints (p. 5-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=305"
  last_reviewed_at: 2027-01-09
  text: >-
    The basic types of weld joint are the butt, tee, edge, corner and lap joints. A butt joint joins
    two pieces edge to edge with no overlap.

- id: term-drilling-stainless
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Drilling Stainless Steel (p. 4-82)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=244"
  last_reviewed_at: 2027-01-09
  text: >-
    Stainless steel is drilled with a high-speed steel bit ground to 135°, at about half the speed
    used for mild steel and never over 750 rpm. Steady pressure keeps the feed constant.

- id: term-scribes
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Scribes (p. 4-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=166"
  last_reviewed_at: 2027-01-09
  text: >-
    A scribe may mark sheet metal only where the line will be cut or drilled away, because its
    scratch weakens the metal and can start corrosion.

- id: term-file-cuts
  title: "FAA-H-8083-30B, Chapter 11"
  section: "Files (p. 11-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=424"
  last_reviewed_at: 2027-01-09
  text: >-
    Files are single cut, with one row of teeth across the face, or double cut, with two rows that
    cross. A mill file is single cut and is used for draw filing and for soft metals.

- id: term-squaring-shear
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Squaring Shear (p. 4-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=171"
  last_reviewed_at: 2027-01-09
  text: >-
    A squaring shear cuts and squares sheet metal between a fixed lower blade and a moving upper
    blade, worked by foot, air or hydraulic power.

- id: term-dope-types
  title: "AC 43.13-1B, Chapter 2"
  section: "Par. 2-20 Nitrate and butyrate dope"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=103"
  last_reviewed_at: 2027-01-09
  text: >-
    Nitrate dope sticks to natural fabric better than butyrate dope, while butyrate dope stands up
    better to weather. Butyrate may be applied over nitrate, but nitrate should not go over
    butyrate.

- id: term-fabric-shrinking
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Fabric Heat Shrinking (p. 3-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=155"
  last_reviewed_at: 2027-01-09
  text: >-
    Polyester fabric is tightened with heat, and 250 °F shrinks it by almost 5 percent, while 350 °F
    shrinks it by 10 percent. Shrinking is done evenly and in stages, starting at a lower
    temperature.

- id: term-fungicide
  title: "AC 43.13-1B, Chapter 2"
  section: "Par. 2-21 Fungicide in dope"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=105"
  last_reviewed_at: 2027-01-09
  text: >-
    A fungicide is added to the first coat of dope on natural fabric to keep mildew and other fungus
    from weakening the fibers.

- id: term-wet-layup
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Wet Layups (p. 7-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=362"
  last_reviewed_at: 2027-01-09
  text: >-
    A wet layup is a composite repair in which dry fabric is soaked with resin on the job, then cut,
    stacked and vacuum bagged. Many wet layup resins store and cure at room temperature. Unlike
    heat-cured prepreg, a room-temperature wet layup does not restore the strength of a part that
    was cured at 250 °F or 350 °F.

- id: term-potted-repair
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Filler & Potting Repairs (p. 7-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=371"
  last_reviewed_at: 2027-01-09
  text: >-
    A potted repair fills honeycomb damage smaller than 0.5 inch with a potting compound. Potting
    compound is usually epoxy resin mixed with a filler such as microballoons or flox. A potted
    repair does not restore full strength, and its weight can upset the balance of a flight control.

- id: term-heat-bonder
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Heat Bonder (p. 7-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=360"
  last_reviewed_at: 2027-01-09
  text: >-
    A heat bonder, or hot bonder, is a portable unit that controls the heat and vacuum for curing a
    composite repair. Thermocouples placed near the repair report its temperature, and a flexible
    heat blanket supplies the heat.

- id: term-epoxy
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Epoxy Resin (p. 7-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=343"
  last_reviewed_at: 2027-01-09
  text: >-
    The advantages of epoxy resin are high strength, excellent adhesion, low shrinkage and good
    chemical resistance. Epoxy is brittle, loses properties when damp, and cures more slowly than
    polyester resin.

- id: term-hand-pumps
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Hydraulic Hand Pumps (p. 12-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=694"
  last_reviewed_at: 2027-01-09
  text: >-
    A hydraulic hand pump serves as an emergency backup, for ground tests and for filling
    reservoirs. A single-action hand pump delivers fluid on every other stroke, and a double-action
    hand pump on every stroke.

- id: term-hydraulic-advantages
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Advantages of Hydraulic Systems (p. 12-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=680"
  last_reviewed_at: 2027-01-09
  text: >-
    The advantages of a hydraulic system are low weight, easy installation and inspection, little
    maintenance, and an efficiency close to 100 percent.

- id: term-hydraulic-motor
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Hydraulic Motor (p. 12-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=712"
  last_reviewed_at: 2027-01-09
  text: >-
    A hydraulic motor turns fluid power into rotation, the reverse of a pump, and is usually of the
    piston type. Hydraulic motors drive flaps, slats and stabilizer trim.

- id: term-segmented-rotor-brakes
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Segmented Rotor-Disc Brakes (p. 13-46)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=777"
  last_reviewed_at: 2027-01-09
  text: >-
    A segmented rotor brake is a multiple-disc brake that presses a stack of rotors and stators
    together, and it is the standard brake on large and high-performance aircraft. Slots or gaps in
    the rotors help them shed heat.

- id: term-emergency-brakes
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Emergency Brake Systems (p. 13-58)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=789"
  last_reviewed_at: 2027-01-09
  text: >-
    A brake accumulator is the emergency source for many power brake systems. Its air or nitrogen
    charge pushes stored fluid into the brakes when hydraulic pressure is lost.

- id: term-tire-slippage-mark
  title: "AC 43.13-1B, Chapter 9"
  section: "Par. 9-19 Tire slippage marks"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=504"
  last_reviewed_at: 2027-01-09
  text: >-
    A tire slippage mark is a stripe painted across the sidewall and wheel rim to show whether the
    tire has turned on the wheel, which can make the tire and tube fail. The mark is checked for
    alignment at each preflight.

- id: term-tire-nitrogen
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Inflating a Newly Mounted Tire (p. 13-88)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=819"
  last_reviewed_at: 2027-01-09
  text: >-
    Tires are inflated with dry nitrogen because it brings almost no water inside, which helps
    prevent corrosion. A newly mounted tire is first inflated in a safety cage and then stands
    unloaded for 12 hours. The new tire stretches in that time, and a pressure drop of 5 to 10
    percent is normal. After reinflation, a loss of under 5 percent a day is acceptable.

- id: term-retreads
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Tire Repair & Retreading (p. 13-86)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=817"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft tires may be retreaded by an FAA-certificated retread repair station, which is often
    the tire's manufacturer. A retread is marked as one and performs like a new tire.

- id: term-shimmy-damper
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Shimmy Dampers (p. 13-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=761"
  last_reviewed_at: 2027-01-09
  text: >-
    A shimmy damper uses hydraulic damping to stop the rapid side-to-side oscillation of a nose
    wheel, while still allowing normal steering. The damper is usually mounted between the upper and
    lower parts of the nose strut.

- id: term-pressurization-sources
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Sources of Pressurized Air (p. 16-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=935"
  last_reviewed_at: 2027-01-09
  text: >-
    Air for cabin pressurization in a reciprocating-engine aircraft comes from a supercharger, a
    turbocharger or an engine-driven compressor. Turbine aircraft use compressor bleed air.

- id: term-pressurization-purpose
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Pressurization Issues (p. 16-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=934"
  last_reviewed_at: 2027-01-09
  text: >-
    A cabin is pressurized so that the people in it get enough oxygen at high altitude. The system
    must hold a cabin altitude of about 8,000 feet or lower at any cruising altitude, and must
    prevent rapid pressure changes.

- id: term-continuous-flow-masks
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Continuous-Flow Oxygen Masks (p. 16-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=919"
  last_reviewed_at: 2027-01-09
  text: >-
    Passenger oxygen masks are of the continuous-flow type and are not airtight, so cabin air mixes
    with the oxygen through vent holes. A rebreather mask traps part of each exhaled breath in a
    bag.

- id: term-machmeter
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Machmeter (p. 10-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=543"
  last_reviewed_at: 2027-01-09
  text: >-
    A Machmeter shows airspeed as a fraction of the speed of sound. The instrument is an airspeed
    indicator with an added diaphragm that corrects for altitude.

- id: term-inertial-navigation
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Inertial Navigation and Reference Systems (p. 11-69)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=672"
  last_reviewed_at: 2027-01-09
  text: >-
    An inertial navigation system (INS), or inertial reference system (IRS), is a self-contained
    navigation system that needs no radio signals. It uses accelerometers to work out attitude,
    velocity and position from a known starting point.

- id: term-recorders
  title: "AC 43.13-1B, Chapter 12"
  section: "Par. 12-24 Flight data and cockpit voice recorders"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=714"
  last_reviewed_at: 2027-01-09
  text: >-
    The flight data recorder (FDR), or black box, is carried near the tail in a crushproof,
    fire-resistant case with an underwater locator. The cockpit voice recorder (CVR) is built much
    the same way and records flight deck conversation and radio calls.

- id: term-rmi
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Radio Magnetic Indicator (RMI) (p. 11-47)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=650"
  last_reviewed_at: 2027-01-09
  text: >-
    A radio magnetic indicator (RMI) shows magnetic heading, VOR bearing and ADF bearing on one
    dial. A remote flux gate compass turns its card.

- id: term-fms
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Flight Management System (FMS) (p. 10-72)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=591"
  last_reviewed_at: 2027-01-09
  text: >-
    A flight management system (FMS) is the highest level of flight automation, and coordinates
    navigation, the autopilot and the autothrottle over a whole flight. The crew works its computer
    through a control display unit (CDU).

- id: term-rnav
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Area Navigation (RNAV) (p. 11-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=655"
  last_reviewed_at: 2027-01-09
  text: >-
    Area navigation (RNAV) is flying directly between two points without passing over ground
    stations, using VOR/DME, GPS or inertial data.

- id: term-vane-fuel-pump
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Vane-Type Fuel Pumps (p. 14-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=854"
  last_reviewed_at: 2027-01-09
  text: >-
    The engine-driven fuel pump of a reciprocating engine is usually a constant-displacement vane
    pump. A relief valve sets its pressure, and a bypass valve lets boost pump fuel flow through for
    starting or after a failure. A compensated pump adjusts its relief valve for altitude and
    turbocharger pressure.

- id: term-fuel-temperature
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Temperature Gauges (p. 14-43)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=866"
  last_reviewed_at: 2027-01-09
  text: >-
    A fuel temperature gauge warns the crew that the fuel is cold enough for ice to form, especially
    at the filter. The sensor is usually in a main tank.

- id: term-water-in-fuel-test
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Detection of Fuel Contaminants (p. 14-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=875"
  last_reviewed_at: 2027-01-09
  text: >-
    Water in fuel is detected in a sample drawn from the tank. One field test adds a dye that colors
    only the water, and another uses a gray powder that turns pink or purple above 30 parts per
    million of water.

- id: term-nicad-state-of-charge
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-19 State of charge of a NiCad battery"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=580"
  last_reviewed_at: 2027-01-09
  text: >-
    The state of charge of a nickel-cadmium battery can be found accurately only by a measured
    discharge. A hydrometer is of no use, because the specific gravity of the electrolyte does not
    change with charge.

- id: term-battery-connections
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Batteries in Series and Parallel (p. 12-89)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=530"
  last_reviewed_at: 2027-01-09
  text: >-
    Batteries connected in series add their voltages, while the ampere-hour capacity stays the same.
    Batteries connected in parallel gain capacity instead. Aircraft battery capacity is rated on a
    5-hour discharge.

- id: term-ac-advantages
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Advantages of Alternating Current (p. 9-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=424"
  last_reviewed_at: 2027-01-09
  text: >-
    Large aircraft use alternating current (AC) instead of direct current (DC) because transformers
    can easily raise or lower AC voltage, which makes power more economical to transmit. AC motors
    are also smaller, lighter and simpler, and most have no brushes to maintain.

- id: term-relays-and-solenoids
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Relays & Solenoids (p. 9-98)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=514"
  last_reviewed_at: 2027-01-09
  text: >-
    A relay has a fixed core, while a solenoid has a core that moves. Relays only switch current,
    and solenoids either move a mechanism or switch heavy current.

- id: term-wire-stripping
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-157 Stripping insulation"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=641"
  last_reviewed_at: 2027-01-09
  text: >-
    Wire is stripped with a tool set so that it does not nick or cut the strands, and no more
    insulation comes off than necessary. Copper wire of 24 to 14 gauge may have two nicked strands
    and none broken. Aluminum wire may have no nicked or broken strands.

- id: term-crimping-tools
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Crimping Tools (p. 4-62)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=221"
  last_reviewed_at: 2027-01-09
  text: >-
    A crimping tool squeezes a terminal's barrel onto the conductor and its insulation grip onto the
    insulation. A ratchet keeps a hand crimper from opening until the crimp is finished, and its
    jaws are checked with a gauge.

- id: term-aluminum-wire
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Aluminum Wire (p. 4-63)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=222"
  last_reviewed_at: 2027-01-09
  text: >-
    Aluminum wire is lighter than copper wire, but it grows brittle when bent and forms a
    high-resistance oxide film in air. Aluminum wire takes aluminum terminal lugs only.

- id: term-grounding
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-186 Grounding"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=651"
  last_reviewed_at: 2027-01-09
  text: >-
    Grounding is connecting a conductive object to the structure, or to another return path, so that
    a normal or fault circuit is completed safely.

- id: term-shorts
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Troubleshooting Short Circuits (p. 12-85)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=526"
  last_reviewed_at: 2027-01-09
  text: >-
    A short circuit gives current a path of almost no resistance, so the current becomes excessive
    and opens the fuse or breaker. A short is traced with an ohmmeter, after one end of the suspect
    component is disconnected.

- id: term-electricity-sources
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Sources of Electricity (p. 12-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=463"
  last_reviewed_at: 2027-01-09
  text: >-
    Four common sources of electrical energy are pressure, chemical action, heat and light.

- id: term-static-electricity
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Static Electricity (p. 12-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=445"
  last_reviewed_at: 2027-01-09
  text: >-
    Static electricity is a charge that builds up on a surface with no current flowing. It usually
    comes from friction between nonconductors, which moves electrons from one to the other.

- id: term-resonant-circuit
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Resonance in AC Circuits (p. 12-63)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=504"
  last_reviewed_at: 2027-01-09
  text: >-
    An alternating current circuit is resonant at the frequency where inductive reactance equals
    capacitive reactance. The two reactances cancel, so only resistance limits the current in a
    series circuit.

- id: term-led
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Light-Emitting Diode (LED) (p. 12-103)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=544"
  last_reviewed_at: 2027-01-09
  text: >-
    A light-emitting diode (LED) is a diode that gives off light when it is forward biased. The
    elements that it is made from set its color.

- id: term-voltage-divider
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Voltage Dividers (p. 12-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=478"
  last_reviewed_at: 2027-01-09
  text: >-
    A voltage divider is a string of series resistors that provides several voltages from one
    source, each drop being proportional to its resistance.

- id: term-commutator
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Generator Commutator (p. 9-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=443"
  last_reviewed_at: 2027-01-09
  text: >-
    The commutator of a direct current (DC) generator changes the alternating current made in the
    armature into DC at the brushes. It is a ring split into insulated segments.

- id: term-compound-motor
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Compound DC Motor (p. 12-142)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=583"
  last_reviewed_at: 2027-01-09
  text: >-
    The three types of direct current (DC) motor are series, shunt and compound. A compound motor
    has both a series and a shunt field, so its starting torque and speed control lie between those
    of the other two.

- id: term-halon-action
  title: "FAA-H-8083-30B, Chapter 1"
  section: "How Halon Extinguishes a Fire (p. 1-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=27"
  last_reviewed_at: 2027-01-09
  text: >-
    Halon puts out a fire mainly by interfering chemically with combustion, and its mist also keeps
    oxygen from the fire. Halon does not harm fabrics or metals.

- id: term-fire-detector-types
  title: "FAA-H-8083-32B, Chapter 9"
  section: "Engine Fire Detection Systems (p. 9-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=351"
  last_reviewed_at: 2027-01-09
  text: >-
    The two common types of fire detection system are spot detectors and continuous loops. Spot
    detectors include thermal switch, thermocouple, optical and pneumatic units. Continuous loops
    cover a zone more completely and are usual on transport aircraft.

- id: term-secondary-controls
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Secondary or Auxiliary Control Surfaces (p. 1-28)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=54"
  last_reviewed_at: 2027-01-09
  text: >-
    The secondary, or auxiliary, flight controls include flaps, slats, slots, spoilers and tabs.

- id: term-drag-types
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Thrust & Drag (p. 2-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=78"
  last_reviewed_at: 2027-01-09
  text: >-
    Three types of drag are parasite, profile and induced drag. Parasite drag comes from every
    exposed part and from skin friction, and profile drag is the parasite drag of the airfoil
    itself. Induced drag is the drag that comes from making lift.

- id: term-hand-propping
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Hand Cranking Engines (p. 1-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=34"
  last_reviewed_at: 2027-01-09
  text: >-
    Hand propping is starting an engine by swinging its propeller, with a second person at the
    controls. The person at the propeller first calls for fuel on, switch off, throttle closed and
    brakes on. The switch goes on only after that person calls "contact" and the operator repeats
    it. A propeller is always handled as though the ignition were on.

- id: term-taxi-signalman
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Taxi Signals (p. 1-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=41"
  last_reviewed_at: 2027-01-09
  text: >-
    A taxi signalman, or marshaller, stands a little ahead of the aircraft's left wingtip and in
    line with it, where the pilot can see him or her. If a signal is in doubt, the signalman gives
    the stop signal and starts again.

- id: term-corrosion-forms
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Forms of Corrosion (p. 8-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=329"
  last_reviewed_at: 2027-01-09
  text: >-
    The common forms of corrosion are surface, filiform, pitting, dissimilar metal, concentration
    cell, intergranular, exfoliation, stress and fretting corrosion. The form depends on the metal,
    its shape and job, the atmosphere and the corrosive agent.

- id: term-corrosion-climate
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Factors Affecting Corrosion: Climate (p. 8-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=326"
  last_reviewed_at: 2027-01-09
  text: >-
    Corrosion is fastest in a hot, moist climate, and salty marine air is far more harmful than dry
    air.

- id: term-copper-corrosion
  title: "AC 43.13-1B, Chapter 6"
  section: "Par. 6-180 Corrosion of copper"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=349"
  last_reviewed_at: 2027-01-09
  text: >-
    Corrosion on copper and its alloys shows as green to blue deposits. The deposits are removed
    with a stiff bristle brush, a brass wire brush, 400-grit paper or glass beads.

- id: term-cadmium-plating
  title: "AC 43.13-1B, Chapter 6"
  section: "Par. 6-194 Cadmium-plated parts"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=351"
  last_reviewed_at: 2027-01-09
  text: >-
    Cadmium plating protects steel hardware from corrosion sacrificially: the cadmium is attacked
    instead of the metal under it. White, brown or black mottling shows that the plating is working
    and is not to be removed for looks.

- id: term-torque
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Torque (p. 5-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=155"
  last_reviewed_at: 2027-01-09
  text: >-
    Torque is a twisting effort, equal to force multiplied by the length of the lever arm. A
    10-pound push on a 10-inch wrench gives 100 pound-inches of torque.

- id: term-pins
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Taper Pins and Clevis Pins (p. 7-75)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=319"
  last_reviewed_at: 2027-01-09
  text: >-
    A taper pin is used in a joint that carries shear and must have no play. A clevis pin, or
    flathead pin, is used in tie rod terminals and secondary controls. A clevis pin goes in head up,
    so that it stays in place if its cotter pin is lost.

- id: term-cotter-pin-reuse
  title: "AC 43.13-1B, Chapter 7"
  section: "Par. 7-103 Cotter pins"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=372"
  last_reviewed_at: 2027-01-09
  text: >-
    A cotter pin should not be reused. Corrosion-resistant cotter pins are chosen where corrosion or
    magnetism is a concern.

- id: term-lockbolts
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Lockbolts (p. 7-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=283"
  last_reviewed_at: 2027-01-09
  text: >-
    A lockbolt is a permanent fastener whose collar is swaged into grooves in its pin. The blind
    type suits a joint that can be reached from just one side.

- id: term-hardware-standards
  title: "FAA-H-8083-30B, Chapter 7"
  section: "Identification of Aircraft Hardware (p. 7-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=281"
  last_reviewed_at: 2027-01-09
  text: >-
    On aircraft hardware, AN stands for Air Force-Navy, NAS for National Aircraft Standard, and MS
    for Military Standard.

- id: term-lack-of-resources
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Lack of Resources (p. 14-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=641"
  last_reviewed_at: 2027-01-09
  text: >-
    Lack of resources is the dirty dozen factor of not having the tools, parts or support that a
    task needs. Parts of poor quality have the same effect, and either can lead to an accident.

- id: term-states-of-matter
  title: "FAA-H-8083-30B, Chapter 12"
  section: "States of Matter (p. 12-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=442"
  last_reviewed_at: 2027-01-09
  text: >-
    The states of matter are solid, liquid, gas and plasma, and aircraft work deals with the first
    three.

- id: term-simple-machines
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Simple Machines (p. 5-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=156"
  last_reviewed_at: 2027-01-09
  text: >-
    The six simple machines are the lever, pulley, wheel and axle, inclined plane, screw and gear.

- id: term-turbofan-advantages
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Turbofan and Turbojet Engines (p. 1-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=57"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbojet sends all of its air through the core, while a turbofan has a fan that sends part of
    the air around the core. Nearly all airliners use turbofans, because a turbojet is noisier and
    burns more fuel at airline speeds.

- id: term-turbine-blade-types
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Impulse and Reaction Turbine Blades (p. 1-47)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=68"
  last_reviewed_at: 2027-01-09
  text: >-
    An impulse turbine blade, or bucket, is pushed around by gas that strikes it and changes
    direction. A reaction blade is turned by the aerodynamic force of gas flowing past it. A
    reaction-impulse blade combines both actions.

- id: term-accessory-section
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Accessory Section (p. 1-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=59"
  last_reviewed_at: 2027-01-09
  text: >-
    The accessory section, or accessory gearbox, of a turbine engine mounts and drives the units
    that run the engine, along with aircraft accessories such as generators and hydraulic pumps.

- id: term-starting-spark
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Auxiliary Ignition Units (p. 4-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=176"
  last_reviewed_at: 2027-01-09
  text: >-
    The spark is retarded for starting to prevent kickback, in which an early spark drives the
    slowly turning engine backward. Starting aids for a magneto include the impulse coupling, the
    starting vibrator and the older booster coil.

- id: term-inertia-starters
  title: "FAA-H-8083-32B, Chapter 5"
  section: "Inertia Starters (p. 5-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=231"
  last_reviewed_at: 2027-01-09
  text: >-
    An inertia starter cranks an engine with energy stored in a flywheel, which is first spun up by
    hand or by a small electric motor.

- id: term-cam-rings
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Cam Rings (p. 1-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=39"
  last_reviewed_at: 2027-01-09
  text: >-
    A cam ring is a lobed steel ring that opens the valves of a radial engine, with one track for
    the intake valves and one for the exhaust valves.

- id: term-clean-aircraft
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Frost and Ice Before Takeoff (p. 15-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=903"
  last_reviewed_at: 2027-01-09
  text: >-
    Frost, ice and snow must all be removed from wings, controls, propellers and engine inlets
    before takeoff. Such deposits disturb the airflow, which reduces lift and adds drag.

- id: term-induction-time
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Mixing Primer & Paint (p. 8-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=405"
  last_reviewed_at: 2027-01-09
  text: >-
    Induction time is the wait after mixing a paint, up to about 30 minutes, that lets the catalyst
    react with the base before spraying. Thinning is checked with a viscosity cup, such as a Zahn
    cup.

- id: term-paint-wrinkling
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Wrinkling; Spray Dust (p. 8-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=409"
  last_reviewed_at: 2027-01-09
  text: >-
    Paint wrinkles when a thick coat dries on top and traps solvent underneath. Spray dust, or dry
    spray, is paint that dries before it reaches the surface, because the gun is too far away or
    badly set, or the reducer is wrong.

- id: term-idle-cutoff
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Stopping an Engine with Idle Cutoff (p. 2-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=89"
  last_reviewed_at: 2027-01-09
  text: >-
    A reciprocating engine is shut down with the mixture at idle cutoff instead of with the ignition
    switch. Cutting off the fuel leaves no fresh mixture in the cylinders for a hot spot to ignite.

- id: term-forward-cg
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Center of Gravity and Longitudinal Stability (p. 5-41)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=190"
  last_reviewed_at: 2027-01-09
  text: >-
    If the center of gravity is too far forward, the tail may be unable to hold the nose up.
    Longitudinal stability depends on keeping the center of gravity ahead of the center of lift, so
    moving it too far aft makes the airplane less stable.

- id: term-hydraulic-fluid-colors
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Hydraulic Fluid Colors (p. 12-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=681"
  last_reviewed_at: 2027-01-09
  text: >-
    Synthetic hydraulic fluids such as Skydrol may be dyed purple or green, while mineral-based
    fluid is dyed red.

- id: term-strut-bottoming
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Shock Strut Operation (p. 13-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=741"
  last_reviewed_at: 2027-01-09
  text: >-
    A shock strut bottoms out on landing when it has too little fluid or air, and the impact then
    goes straight into the airframe.

- id: term-thermography
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Thermography (p. 10-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=413"
  last_reviewed_at: 2027-01-09
  text: >-
    Thermography is a nondestructive inspection that finds flaws in thin composite parts by heating
    them and mapping the surface temperature. A flawed area shows up because it conducts heat less
    well than a sound one.

- id: term-electromagnet-core
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Electromagnetism (p. 12-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=453"
  last_reviewed_at: 2027-01-09
  text: >-
    A soft iron core makes an electromagnet stronger, because iron is more permeable than air and so
    increases and concentrates the coil's flux.

- id: term-wye-and-delta
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Wye and Delta Connections (p. 12-156)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=597"
  last_reviewed_at: 2027-01-09
  text: >-
    In a three-phase wye connection, line voltage equals phase voltage times 1.73, and line current
    equals the phase current. In a delta connection, the phases are joined end to end, so line
    voltage equals the phase voltage and line current is 1.73 times the phase current.

- id: term-ahrs
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Attitude and Heading Reference Systems (p. 10-54)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=573"
  last_reviewed_at: 2027-01-09
  text: >-
    An attitude and heading reference system (AHRS) replaces spinning gyros with solid-state
    sensors, which it combines with GPS and air data to drive the flight deck displays.

- id: term-drilling-titanium
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Drilling Titanium (p. 4-84)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=246"
  last_reviewed_at: 2027-01-09
  text: >-
    Titanium is drilled with short, sharp carbide or cobalt bits and plenty of cutting fluid. A dull
    bit, or one left to ride in the hole, overheats the metal and makes it very hard to drill
    further.

- id: term-tbo
  title: "FAA-H-8083-32B, Chapter 11"
  section: "Time Between Overhauls (p. 11-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=434"
  last_reviewed_at: 2027-01-09
  text: >-
    Time between overhauls (TBO) is the interval that an engine's manufacturer sets from one
    overhaul to the next, in operating hours or years.

- id: term-resin-injection
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Resin Injection Repairs (p. 7-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=376"
  last_reviewed_at: 2027-01-09
  text: >-
    A small delamination in a lightly loaded laminate can be repaired by resin injection. Two holes
    are drilled at the edges of the delamination, and thin resin is injected into one until it runs
    out of the other.

- id: term-finishing-tape
  title: "FAA-H-8083-31B, Chapter 3"
  section: "Finishing Tapes (p. 3-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=158"
  last_reviewed_at: 2027-01-09
  text: >-
    Finishing tape, or surface tape, goes over all the seams, edges and ribs of a fabric covering to
    protect them from abrasion.

- id: term-flammable-solvents
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Flammable & Combustible Agents (p. 8-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=349"
  last_reviewed_at: 2027-01-09
  text: >-
    Solvents with a flash point below 100 °F, such as avgas, acetone and toluol, are a fire hazard
    and are not to be used for cleaning aircraft.

- id: term-weld-undercut
  title: "AC 43.13-1B, Chapter 5"
  section: "Par. 5-5 Weld undercut and cracks"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=251"
  last_reviewed_at: 2027-01-09
  text: >-
    Weld undercut is a thinning of the base metal along the toe, or edge, of a weld, and it is
    caused by too much heat. Cracks in a weld can come from the wrong heat, the wrong filler rod, or
    a thin section that cools and shrinks faster than a thick one.

- id: term-resistor-types
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Types of Resistors (pp. 12-24 to 12-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=465"
  last_reviewed_at: 2027-01-09
  text: >-
    The common types of fixed resistor are carbon composition, film and wire-wound. A carbon
    composition resistor is a rod of graphite and insulating filler, whose proportions set its
    value. A wire-wound resistor has resistance wire on a porcelain core, and is used for high
    current and high power. A photoconductive cell, or photocell, is a resistor whose value changes
    with the light that falls on it.

- id: term-enamel-and-lacquer
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Synthetic Enamel and Lacquers (p. 8-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=399"
  last_reviewed_at: 2027-01-09
  text: >-
    Synthetic enamel is an economical, oil-based topcoat that needs no clear coat, and a hardener
    makes it tougher and glossier. Lacquer is a fast-drying topcoat that is easy to spray and to
    spot repair, but it is not durable, and spilled gasoline damages it.

- id: term-battery-circuit
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Battery Circuit (p. 9-46)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=462"
  last_reviewed_at: 2027-01-09
  text: >-
    The battery circuit supplies power for engine starting and backs up the alternator or generator.
    The battery master switch operates a solenoid, or contactor, that connects the battery to the
    distribution bus. A positive reading on the battery ammeter means that the battery is charging.
    A negative ammeter reading means that the battery is discharging into the bus, as it does after
    an alternator failure.

- id: term-wire-construction
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Wire Types and Plating (pp. 9-64 to 9-66)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=480"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft wire is stranded instead of solid so that vibration and flexing do not break it by
    fatigue. Copper wire is plated with tin, silver or nickel, because bare copper forms an oxide
    film that conducts poorly. Tin-plated wire serves up to 150 °C, silver-plated wire up to 200 °C,
    and nickel-plated wire up to about 260 °C.

- id: term-drip-loop
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-96 Drip loops"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=621"
  last_reviewed_at: 2027-01-09
  text: >-
    A drip loop is a low point in a wire run that keeps fluid and condensation from following the
    wire into a connector, terminal block or junction box. Tubing over a drip loop needs a drain
    hole.

- id: term-wire-lacing
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-158 Wire bundle lacing and ties"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=642"
  last_reviewed_at: 2027-01-09
  text: >-
    Wire lacing holds a bundle together with cord: a single cord for bundles up to 1 inch in
    diameter, and a double cord for larger ones. Tie straps may not be used in severe wind and
    moisture problem (SWAMP) areas, such as wheel wells, wing folds and near the flaps.

- id: term-landing-and-taxi-lights
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Landing, Taxi and Wing Inspection Lights (pp. 9-101 to 9-103)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=517"
  last_reviewed_at: 2027-01-09
  text: >-
    Landing lights are powerful lamps with parabolic reflectors that light the runway at night, and
    are usually in the wing leading edge. Taxi lights are weaker, light the ground during taxiing or
    towing, and are often on the nose gear. Wing inspection lights shine on the leading edges so
    that the crew can see ice forming at night.

- id: term-synchroscope
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Synchroscope (p. 10-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=550"
  last_reviewed_at: 2027-01-09
  text: >-
    A synchroscope is an instrument that shows whether two engines are turning at the same rpm, by
    comparing the outputs of their tachometer generators. Its pointer stands still when the speeds
    match, and turns toward slow or fast when an engine differs from the master engine.

- id: term-spring-gear
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Leaf-Type Spring Gear (p. 13-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=737"
  last_reviewed_at: 2027-01-09
  text: >-
    Spring steel landing gear does not absorb the shock of landing: the leg flexes and passes the
    load to the airframe slowly enough to do no harm. Spring gear legs are also made of aluminum or
    of composite, which is lighter and does not corrode.

- id: term-expander-tube-brake
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Expander Tube Brakes (p. 13-49)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=780"
  last_reviewed_at: 2027-01-09
  text: >-
    An expander tube brake is an older, low-pressure drum brake in which hydraulic fluid swells a
    flat neoprene tube that presses brake blocks against the drum. Springs flatten the tube again
    when the pressure is released.

- id: term-boosted-brakes
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Boosted Brakes (p. 13-54)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=785"
  last_reviewed_at: 2027-01-09
  text: >-
    A boosted brake system adds hydraulic system pressure behind the master cylinder piston to
    assist the pilot's foot, and only during heavy braking. Boosted brakes suit medium and larger
    aircraft that do not need full power brakes.

- id: term-fuel-valves
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Valves (pp. 14-25 to 14-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=848"
  last_reviewed_at: 2027-01-09
  text: >-
    The common types of fuel valve are cone, poppet and gate valves, and they are operated by hand,
    by an electric motor or by a solenoid. A fuel selector valve, usually of the cone or poppet
    type, chooses the source that feeds the engine and has an off position. A gate valve slides a
    sealed blade across the fuel line, and has a thermal relief bypass for pressure that heat builds
    against the closed gate. A motor-operated gate valve has a manual override lever that shows its
    position and can move it. A solenoid-operated fuel valve has the advantage of opening and
    closing very quickly.

- id: term-hydromatic-propeller
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Hydromatic Propellers (p. 7-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=320"
  last_reviewed_at: 2027-01-09
  text: >-
    A hydromatic propeller is a double-acting propeller that changes pitch with engine oil pressure
    on one side of a piston and governor oil pressure on the other. Cams in its dome turn the
    piston's travel into blade rotation.

- id: term-power-check
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Power Check (p. 10-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=395"
  last_reviewed_at: 2027-01-09
  text: >-
    An engine power check compares rpm and manifold pressure with established values during a ground
    run-up, with the propeller in full low pitch. Higher than normal manifold pressure for the rpm
    points to a dead or misfiring cylinder.

- id: term-airworthiness-certificate-forms
  title: "FAA-H-8083-30B, Chapter 2"
  section: "Airworthiness Certificate Forms (p. 2-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=83"
  last_reviewed_at: 2027-01-09
  text: >-
    FAA Form 8100-2 is the Standard Airworthiness Certificate, which is issued to a
    type-certificated aircraft. FAA Form 8130-7 is the Special Airworthiness Certificate.

- id: term-turnbuckle-clips
  title: "AC 43.13-1B, Chapter 7"
  section: "Par. 7-183 Turnbuckle locking clips"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=407"
  last_reviewed_at: 2027-01-09
  text: >-
    Locking clips may safety a turnbuckle in place of safety wire if the turnbuckle was designed for
    them. Each end takes one clip, and the two clips may go into the same barrel hole or opposite
    holes.

- id: term-acoustic-emission
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Acoustic Emission Inspection (p. 10-28)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=404"
  last_reviewed_at: 2027-01-09
  text: >-
    Acoustic emission inspection loads a structure while sensors listen for the ultrasonic pulses
    that cracks and corrosion give off under stress. One test can locate all of the active flaws in
    the structure.

- id: term-magnaglo
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Magnaglo Inspection (p. 10-32)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=408"
  last_reviewed_at: 2027-01-09
  text: >-
    Magnaglo is magnetic particle inspection with fluorescent particles under black light, which
    makes smaller flaws visible.

- id: term-thermal-protector
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Thermal Protectors and Microswitches (pp. 12-29 to 12-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=470"
  last_reviewed_at: 2027-01-09
  text: >-
    A thermal protector is a bimetallic switch that opens a motor's circuit when the motor overheats
    and closes it again after cooling. A microswitch operates with a movement of 1/16 inch or less,
    and serves mainly as a limit switch for landing gear and actuators.

- id: term-field-effect-transistor
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Field Effect Transistors (p. 12-107)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=548"
  last_reviewed_at: 2027-01-09
  text: >-
    A field-effect transistor (FET) is controlled by voltage, while a bipolar transistor is
    controlled by current. The three terminals of a FET are the gate, source and drain.

- id: term-drug-test-refusal
  title: "FAA-H-8083-30B, Chapter 13"
  section: "Refusal of a Drug or Alcohol Test (p. 13-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=617"
  last_reviewed_at: 2027-01-09
  text: >-
    A mechanic who refuses a required drug or alcohol test can have an application denied and
    existing certificates suspended or revoked.

- id: term-ethics
  title: "FAA-H-8083-30B, Chapter 13"
  section: "Ethics (p. 13-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=621"
  last_reviewed_at: 2027-01-09
  text: >-
    Ethics is the study of standards for conduct and moral judgment. In aircraft maintenance, poor
    ethics shows up as fraud and shoddy workmanship.

- id: term-anthropometry
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Anthropometry (p. 14-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=627"
  last_reviewed_at: 2027-01-09
  text: >-
    Anthropometry is the human factors discipline that studies body dimensions and abilities, so
    that tools and work spaces can suit mechanics of different sizes.

- id: term-hole-duplicator
  title: "FAA-H-8083-31B, Chapter 4"
  section: "Hole Duplicator (p. 4-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=169"
  last_reviewed_at: 2027-01-09
  text: >-
    A hole duplicator, or hole finder, locates an existing rivet hole on a new skin or patch. Its
    peg sits in the old hole while the new hole is drilled through the bushing above it.

- id: term-fiber-forms
  title: "FAA-H-8083-31B, Chapter 7"
  section: "Unidirectional Tape and Bidirectional Fabric (p. 7-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=340"
  last_reviewed_at: 2027-01-09
  text: >-
    Unidirectional composite tape is very strong along its fibers and has almost no strength across
    them. Bidirectional composite fabric is woven with fibers in two directions, and is weaker than
    tape but easier to lay up on complex shapes.

- id: term-registration-mark-location
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Location of Registration Marks (p. 8-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=412"
  last_reviewed_at: 2027-01-09
  text: >-
    An airplane's registration marks are placed on both sides of either the vertical tail or the
    fuselage. On the fuselage, the marks go between the wing's trailing edge and the horizontal
    stabilizer.

- id: term-plastic-media-blasting
  title: "FAA-H-8083-31B, Chapter 8"
  section: "Plastic Media Blasting (p. 8-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=415"
  last_reviewed_at: 2027-01-09
  text: >-
    Plastic media blasting (PMB) strips paint with soft plastic particles at low air pressure, in
    place of chemical stripper. It has little effect on the surface underneath.

- id: term-battery-sump-jar
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Battery Ventilation (p. 9-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=441"
  last_reviewed_at: 2027-01-09
  text: >-
    A battery vent system carries explosive gas and acid fumes overboard. The sump jar of a
    lead-acid battery holds a felt pad soaked in bicarbonate of soda, which neutralizes the fumes so
    that they do not corrode the skin.

- id: term-air-temperature
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Bimetallic Thermometers and Total Air Temperature (pp. 10-34 to 10-40)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=553"
  last_reviewed_at: 2027-01-09
  text: >-
    A bimetallic thermometer moves its pointer with a coil of two bonded metals that expand at
    different rates, and needs no electricity. Total air temperature (TAT) is the static air
    temperature plus ram rise, the heating caused by the aircraft's speed.

- id: term-antenna-types
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Antenna Types (p. 11-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=641"
  last_reviewed_at: 2027-01-09
  text: >-
    The three basic types of aircraft antenna are the dipole, the Marconi and the loop. A dipole
    antenna is half a wavelength long and is fed at its center. A Marconi antenna is a quarter of a
    wavelength long.

- id: term-obogs
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Onboard Oxygen Generating Systems (p. 16-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=916"
  last_reviewed_at: 2027-01-09
  text: >-
    An onboard oxygen generating system (OBOGS) separates breathing oxygen from engine bleed air
    with a molecular sieve, mainly on military aircraft.

- id: term-timing-marks
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Engine Timing Reference Marks (p. 4-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=185"
  last_reviewed_at: 2027-01-09
  text: >-
    Engine timing marks are usually on the starter gear hub or the edge of the propeller flange. The
    TC mark shows top dead center for the No. 1 piston, and the other marks show degrees before top
    center.

- id: term-lubrication-methods
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Pressure and Splash Lubrication (p. 6-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=250"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft piston engines are lubricated by pressure or, more often, by a combination of pressure
    and splash. Splash lubrication is never used alone.
