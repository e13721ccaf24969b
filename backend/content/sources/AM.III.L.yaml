- id: am-iii-l-reciprocating-exhaust-types
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Reciprocating Engine Exhaust Systems; Augmentor Exhaust System (pp. 3-21 to 3-22 and 3-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=149"
  last_reviewed_at: 2027-01-09
  text: >-
    A reciprocating engine exhaust system collects hot, toxic gases and discharges them without harm
    to the airframe or its occupants. A short stack, or open, system suits low-powered,
    unsupercharged engines where noise is acceptable. A collector system joins the cylinders'
    exhaust into a common outlet and is used on all turbocharged engines, because the gas must be
    gathered to drive the turbine. A collector raises back pressure, but the power gained from
    turbocharging more than makes up for the loss. A shroud around an exhaust pipe supplies cabin
    heat. A radial engine's collector ring is made of corrosion-resistant steel sections that grow
    larger toward the tailpipe. An augmentor tube, or exhaust ejector, uses the velocity of the
    exhaust to create a venturi effect that draws more cooling air over the engine. Some augmentors
    have a movable vane. Closing the augmentor vane slows the flow and raises engine temperature.
    Augmentor tubes are inspected for cracks even if they contain no heat exchanger, because exhaust
    leaking into the nacelle, wing or cabin is a fire and carbon monoxide hazard.
- id: am-iii-l-exhaust-inspection
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Exhaust System Inspection (pp. 3-22 to 3-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=150"
  last_reviewed_at: 2027-01-09
  text: >-
    An exhaust system inspection looks for failures that could cause carbon monoxide poisoning,
    power loss or fire. An exhaust leak leaves a flat gray or sooty black streak. A leaking
    connection usually results from poor alignment, so the clamps are loosened and the parts
    repositioned before the nuts are tightened to the specified torque. Bolts that stay loose at the
    specified torque have probably stretched and are replaced. A newly installed exhaust system is
    run to operating temperature with the cowling on, then uncowled and checked at every connection.
    Galvanized or zinc-plated tools and lead pencils must not be used on exhaust parts, because the
    hot metal absorbs the marks and later cracks. Ceramic-coated stacks are cleaned by degreasing,
    never by sandblasting or with alkali. Bends, dents and low spots are probed with a pointed tool
    for thinning. A part that cannot be fully seen is removed, plugged, pressurized to about 2 psi
    and submerged in water to reveal leaks.
- id: am-iii-l-exhaust-marking-and-access
  title: "AC 43.13-1B, Chapter 8"
  section: "Par. 8-49 Inspection"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=471"
  last_reviewed_at: 2027-01-09
  text: >-
    A thorough exhaust inspection begins before any cleaning, with a search of the cowling and
    nacelle for soot that shows where gas is leaking. Shields, heater muffs, shrouds and blankets
    are then removed or loosened so that the whole system can be seen. Exhaust parts must never be
    marked with a lead pencil or any other carbon-based marker, because the carbon concentrates
    heat, enters the metal and causes cracks. Chalk, Prussian blue, India ink and carbon-free grease
    pencils are acceptable for marking. An exhaust system often runs at 1,000 °F or more, so nearby
    ignition leads, hoses, fuel lines and ducts need heat shields or clearance. The exhaust system
    must not be chafed by cowling or control cables. Welds, clamps, slip joints, flanges and gaskets
    get particular attention. The heel of each bend, areas beside welds, dents and low spots are
    checked for thinning and pitting. The system is taken apart as needed to inspect internal
    baffles and diffusers.
- id: am-iii-l-muffler-failures
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Muffler & Heat Exchanger Failures; Exhaust Manifold & Stack Failures; Internal Muffler Failures (pp. 3-23 to 3-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=151"
  last_reviewed_at: 2027-01-09
  text: >-
    Exhaust failures occur in heat exchanger surfaces, in manifolds and stacks, and inside mufflers.
    A crack in a heat exchanger surface, usually the muffler's outer wall, lets exhaust gas and
    carbon monoxide pass directly into the cabin heat system. A cracked carburetor heat exchanger
    lets exhaust enter the induction system, which causes overheating and power loss. Most heat
    exchanger cracks come from thermal and vibration fatigue where stress is concentrated. Manifold
    and stack failures are usually fatigue cracks at welded or clamped points and are mainly a fire
    hazard. Leaked exhaust can also reach the cabin through poor seals at the firewall, doors, strut
    fittings and wing roots. Internal muffler baffles and diffusers fail mainly from erosion and
    carburization at extreme temperatures, helped by unburned fuel igniting in the exhaust. A loose
    baffle can block the outlet and cause a partial or total loss of power. Uneven gas flow makes
    hot spots that can bulge or rupture the muffler wall.
- id: am-iii-l-turbocharged-exhaust-and-repairs
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Exhaust Systems with Turbocharger; Exhaust System Repairs (p. 3-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=152"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbocharged engine's exhaust system works at much higher pressure and temperature than a
    normally aspirated one. At altitude, the pressure inside stays near its sea level value, so a
    leak escapes like a torch and can severely damage nearby structure. Coke, or carbon, deposits
    make a waste gate operate erratically, and a waste gate that sticks closed causes overboost.
    Coke in the turbocharger itself causes a gradual power loss and low manifold pressure. Damaged
    stacks, mufflers and tailpipes are generally replaced rather than repaired. Welding exhaust
    parts is difficult because the base metal is hard to identify and its composition and grain
    change in service. A weld repair must keep the original contour and alignment. A weld bead that
    protrudes inside is unacceptable, because it creates a hot spot and can restrict flow. Brass or
    special high-temperature locknuts must not be replaced with steel or low-temperature
    self-locking nuts. Exhaust gaskets are never reused.
- id: am-iii-l-turbine-exhaust-section
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Exhaust Section (pp. 1-51 to 1-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=72"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbine engine's exhaust section directs the hot gas rearward with little turbulence and gives
    it a high exit velocity. The exhaust section includes the exhaust cone, a tailpipe if needed,
    and the exhaust nozzle. The exhaust cone assembly has an outer duct, an inner cone and three or
    four radial struts. The passage between the duct and the inner cone diverges, so the gas slows
    slightly and its pressure rises. The struts support the inner cone and straighten the swirling
    gas that leaves the turbine. The inner cone prevents turbulence behind the turbine disc. A
    tailpipe may have a bellows that allows for thermal expansion. Insulation blankets of foil and
    fiberglass reduce heat loss and protect the airframe. The area of a fixed exhaust nozzle is
    critical: too large an area wastes thrust, and too small an area can choke or stall the engine.
    An afterburning engine has a variable nozzle that opens when the afterburner is lit.
- id: am-iii-l-exhaust-nozzles
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Turbine Engine Exhaust Nozzles (pp. 3-25 to 3-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=153"
  last_reviewed_at: 2027-01-09
  text: >-
    An exhaust nozzle is the opening that sets the velocity and density of the gas leaving a turbine
    engine. A convergent nozzle speeds up subsonic gas and so increases thrust. Changing the nozzle
    area changes both engine performance and exhaust gas temperature. A convergent nozzle is choked
    when the gas at its opening reaches Mach 1 and can go no faster. Additional flow through a
    choked nozzle builds pressure and produces pressure thrust. Pressure thrust equals the nozzle
    area multiplied by the difference between the pressure at the nozzle opening and ambient
    pressure. A convergent-divergent nozzle brings the gas to sonic speed at its throat and then
    accelerates it to supersonic speed in the divergent section. A helicopter's turboshaft engine
    may have a divergent exhaust duct that gives no thrust, which helps in hovering. A turboprop's
    exhaust supplies about 10 to 15 percent of the total thrust.
- id: am-iii-l-turbine-exhaust-inspection
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Exhaust Section; Turbine Engine Instruments (pp. 10-54 to 10-55)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=422"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbine exhaust section inspection looks for heat damage and is done together with the
    inspection of the combustion and turbine sections. The exhaust section is prone to heat
    cracking. The exhaust cone and exhaust nozzle are examined for cracks, buckling, warping and hot
    spots. A hot spot on the tail cone is good evidence that a fuel nozzle or a combustion chamber
    is not working correctly. Hot section inspections are similar from one gas turbine to another,
    but part names, disassembly methods, tools and repair limits differ by manufacturer. The exhaust
    section also carries sensors for the engine instruments. Total pressure pickups in the turbine
    exhaust supply one of the two signals for engine pressure ratio. Several thermocouples, spaced
    around the exhaust duct near the turbine exit, supply the average temperature that the exhaust
    gas temperature indicator shows.
- id: am-iii-l-thrust-reversers
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Thrust Reversers (p. 3-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=155"
  last_reviewed_at: 2027-01-09
  text: >-
    A thrust reverser redirects engine airflow forward to help the brakes slow an aircraft after
    landing. A mechanical-blockage reverser places an obstruction, such as clamshell doors, in the
    exhaust stream, usually behind the nozzle. Stowed clamshell doors commonly form the rear of the
    nacelle. An aerodynamic-blockage reverser on a turbofan uses a translating cowl, blocker doors
    and cascade vanes, and reverses just the fan air. As the cowl slides open, the blocker doors
    close the fan duct and the cascade vanes turn the air forward. The fan is the best source of
    reverse thrust because it makes about 80 percent of the engine's thrust. Deployment requires the
    thrust levers to be at idle and weight to be on the wheels. Reversers are generally powered
    hydraulically or pneumatically and stay locked in the stowed position until commanded. During
    maintenance, a reverser must be mechanically locked out so that it cannot deploy while people
    are near it.
- id: am-iii-l-noise-suppression
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Engine Noise Suppression (pp. 3-29 to 3-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=157"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine engine noise suppression deals mainly with the exhaust jet, whose turbulent mixing with
    the surrounding air makes more noise than the intake or engine vibration. Exhaust noise
    increases with exhaust velocity. Low-frequency noise travels farther than high-frequency noise,
    so more of it reaches people on the ground. A turbofan is quieter than a comparable turbojet,
    because its larger turbine takes more energy from the gas and leaves a slower exhaust.
    Corrugated-perimeter and multi-tube noise suppressors divide the main jet into many smaller
    streams. The smaller streams make smaller eddies, which raises the frequency of the noise
    without changing its total energy. The atmosphere absorbs high frequencies more quickly, and
    some of the noise moves above the range of human hearing. Acoustic linings in the nacelle absorb
    sound by converting its energy to heat. An acoustic lining normally has a porous face sheet over
    a honeycomb backing.
