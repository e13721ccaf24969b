- id: am-ii-l-icing-types-and-effects
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Ice Control Systems; Icing Effects (pp. 15-1 to 15-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=881"
  last_reviewed_at: 2027-01-09
  text: >-
    Structural icing occurs when supercooled water droplets strike an aircraft and freeze, and can
    be expected in visible moisture at temperatures near or below freezing. Carburetor ice is an
    exception that can form in warm, clear air. Clear ice comes from large drops, as in rain or
    cumuliform clouds, that spread before freezing into a smooth, hard, heavy sheet that is
    difficult to remove. Rime ice comes from small drops that freeze at once and trap air, so it is
    white, rough, light and brittle. Mixed ice combines the two and can build rapidly. Ice increases
    drag and weight, reduces lift, and raises the stall speed, so climb and range suffer and
    landings are faster and longer. Ice can also unbalance or jam control surfaces, cause vibration,
    falsify instrument readings and hamper radio reception. Pieces that break off can enter an
    engine, and aft-mounted engines are especially exposed.

- id: am-ii-l-ice-detection
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Ice Detector System; Wing & Stabilizer Anti-Icing Systems (pp. 15-3 to 15-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=883"
  last_reviewed_at: 2027-01-09
  text: >-
    An ice detector is a sensor that warns the flight crew of icing conditions by turning on an
    annunciator light. Ice can be seen directly, but a modern aircraft usually carries at least one
    detector on the forward fuselage. On some aircraft the ice detection system also switches on
    wing anti-ice automatically. An anti-icing system prevents ice from forming on parts such as the
    leading edges of the wings, slats and stabilizers. The common anti-icing methods are thermal
    pneumatic, thermal electric and chemical. Thermal pneumatic systems duct heated air along the
    inside of a leading edge, and also protect engine inlets. The hot air may come from turbine
    compressor bleed, an exhaust heat exchanger, or a combustion heater. General aviation aircraft
    equipped for icing mostly use inflatable deicing boots or a chemical system, while large
    transports use automatically controlled thermal systems.

- id: am-ii-l-thermal-wing-anti-ice
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Wing Anti-Ice (WAI) System (pp. 15-4 to 15-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=884"
  last_reviewed_at: 2027-01-09
  text: >-
    A thermal wing anti-ice (WAI) system heats the leading edges with air bled from the engine
    compressors. In a typical business jet, an ejector mixes the bleed air with outside air, which
    lowers its temperature and increases the flow. Piccolo tubes then distribute the air along the
    leading edge. The air passes between two layers of skin and is vented overboard near the
    wingtip. Temperature switches turn on an operating light when the leading edge is warm and a red
    warning if it overheats. Ducts are made of aluminum alloy, titanium, stainless steel or
    fiberglass, are joined by flanges or V-band clamps, and are wrapped in fire-resistant insulation
    called lagging. Stainless steel bellows absorb thermal expansion and distortion. Duct leaks can
    often be heard or are revealed by holes in the lagging, and a soap-and-water solution locates
    the difficult ones. Lagging must be secure and free of oil, hydraulic fluid and other flammable
    liquids.

- id: am-ii-l-slat-anti-ice
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Leading Edge Slat Anti-Ice System (pp. 15-5 to 15-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=885"
  last_reviewed_at: 2027-01-09
  text: >-
    A leading edge slat anti-ice system sends bleed air from a transport aircraft's pneumatic system
    into the slats. Wing anti-ice (WAI) valves admit the air to perforated ducts, and holes in the
    bottom of each heated slat let it out. A computer controls the valves using signals from duct
    pressure sensors. With the selector in auto, the system comes on when the ice detection system
    senses ice. The on and off positions give the crew manual control. Wing anti-ice is meant for
    use in flight, so weight-on-wheels or airspeed signals disarm it on the ground except for tests.
    Each WAI valve is electrically controlled and pneumatically actuated. With no current in the
    valve's torque motor, air pressure holds the valve closed, and more current opens it farther.
    Not every slat section is necessarily heated.

- id: am-ii-l-electric-anti-ice
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Thermal Electric Anti-Icing (pp. 15-9 to 15-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=889"
  last_reviewed_at: 2027-01-09
  text: >-
    Thermal electric anti-icing passes current through a heating element to keep a component above
    freezing. Because the current draw is high, electric heat is usually limited to small parts.
    Typical uses are pitot tubes, static ports, temperature and angle of attack probes, ice
    detectors, engine sensors, water lines, drains, windshields and some turboprop inlets. The
    element may be an internal coil, a wrapped blanket or tape, a conductive film or a heated
    gasket. A heated pitot tube becomes extremely hot on the ground, since it is designed for very
    cold, fast-moving air. Pitot heat can be checked safely by watching an ammeter or loadmeter as
    the switch is turned on. A light aircraft's probe heat circuit has just a switch and a circuit
    breaker. Advanced aircraft control probe heat automatically from airspeed, air/ground status and
    whether the engines are running.

- id: am-ii-l-chemical-anti-ice
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Chemical Anti-Icing (pp. 15-9 to 15-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=889"
  last_reviewed_at: 2027-01-09
  text: >-
    Chemical anti-icing protects wings, stabilizers, windshields and propellers with a fluid that
    lowers the freezing point of water. The wing and tail installation is called a weeping wing, or
    by the trade name TKS. A pump sends glycol-based fluid from a reservoir to porous leading edge
    panels, which are titanium sheets laser drilled with more than 800 tiny holes per square inch.
    The airflow spreads the fluid over the upper and lower surfaces. The fluid mixes with
    supercooled droplets so that they run off without freezing. Although designed for anti-icing,
    the system can also remove ice by breaking down its bond with the skin. A typical reservoir
    lasts 1 to 2 hours. Weeping wings are used mainly on reciprocating-engine aircraft, which have
    no bleed air. Only some installations are certified for flight into known icing.

- id: am-ii-l-deice-boot-operation
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Wing & Stabilizer Deicing Systems (pp. 15-11 to 15-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=891"
  last_reviewed_at: 2027-01-09
  text: >-
    A pneumatic deicing system removes ice after it has formed, by inflating rubber boots on the
    wing and stabilizer leading edges. Most boots inflate for 6 to 8 seconds, which cracks the ice
    so that the airstream carries it away. Between cycles, continuous vacuum holds the boots flat
    against the airfoil. A reciprocating-engine aircraft uses an engine-driven air pump, whose
    pressure side inflates the boots and whose suction side runs the gyro instruments and holds the
    boots down. A turbine aircraft normally uses compressor bleed air. In a simple system, control
    valves send pump air to the boots while the deflate valve closes. At a set pressure, the control
    valves dump the air overboard again and the deflate valve reconnects the vacuum. Larger systems
    use a timer and distributor valves to inflate short sections in sequence. The sections operate
    symmetrically about the fuselage to limit airflow disturbance and preserve control.

- id: am-ii-l-air-pumps
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Wet-Type Engine-Driven Air Pump; Dry-Type Engine-Driven Air Pump; Oil Separator (pp. 15-16 to 15-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=896"
  last_reviewed_at: 2027-01-09
  text: >-
    An engine-driven air pump for deice boots is either a wet type or a dry type. A wet pump is a
    vane pump lubricated by engine oil that enters through its mounting flange, so the oil holes in
    the gasket, pump and pad must line up at installation. Some oil leaves with the air, and every
    wet pump needs an oil separator to remove it before it reaches the deice system. The separator
    has no moving parts, drains the oil back to the engine, and is flushed with solvent at specified
    intervals. A dry pump has carbon vanes and bearings that lubricate themselves by wearing slowly.
    The output of a dry pump is free of oil, so no separator is needed. Oil, grease and degreasing
    fluid must be kept out of a dry pump. Wet pumps run longer between overhauls, while dry pumps
    cannot contaminate the boots with oil.

- id: am-ii-l-boot-construction-and-check
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Construction & Installation of Deice Boots; Operational Checks (pp. 15-18 to 15-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=898"
  last_reviewed_at: 2027-01-09
  text: >-
    A deice boot is a sheet of soft rubber or rubberized fabric that contains inflatable tubes. The
    outer ply is conductive neoprene, which resists weather and drains away static electricity.
    Without that ply, static would discharge through the boot to the skin and cause radio
    interference. Modern boots are bonded with contact cement to a clean, paint-free leading edge,
    and are removed by softening the cement with solvent. An operational check uses the engines or
    an external air source that stays within the specified test pressure. If vacuum instruments
    start to operate when external air is connected, a check valve has failed to close and must be
    corrected before the test continues. During cycling, the pressure gauge normally fluctuates
    while the vacuum gauge stays fairly steady. An observer confirms the inflation sequence, and the
    timing is checked over several cycles. Boots should inflate rapidly and deflate fully before the
    next inflation.

- id: am-ii-l-boot-maintenance-and-propeller-deice
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Deice Boot Maintenance; Propeller Deice System (pp. 15-21 to 15-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=901"
  last_reviewed_at: 2027-01-09
  text: >-
    Deice boot maintenance consists of cleaning, resurfacing and repair. Boots are washed with mild
    soap and water. Grease and oil can be removed with naphtha, followed by a soap and water scrub.
    Boots must be kept free of fuel and oil, and hoses, tools and stands must not be dragged over or
    leaned on them. A surface that has lost its conductivity is cleaned, roughened and recoated with
    black conductive neoprene cement. Damage is repaired with cold patches glued to a clean, buffed
    area. Stored boots are wrapped in paper or canvas. An electrothermal propeller deice system has
    a heated boot cemented to each blade. Current reaches the rotating boots through brushes and
    slip rings at the spinner bulkhead. Heat loosens the ice, and centrifugal force and the air
    blast throw it off. A timer heats the elements in sequence, for example 30 seconds each for the
    outer and then the inner elements of one propeller and then the other.

- id: am-ii-l-ground-deicing
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Frost Removal; Ice & Snow Removal (pp. 15-24 to 15-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=904"
  last_reviewed_at: 2027-01-09
  text: >-
    Ground deicing removes frost, ice and snow from an aircraft before flight, and ground anti-icing
    protects the cleaned surfaces for a limited time. Only fluids that the aircraft manufacturer
    recommends should be used. Type I fluid is orange, Type II is white or pale yellow, and Type IV
    is green. Holdover time is the estimated period for which a fluid keeps critical surfaces clear,
    and it starts when the final application begins. Heavy precipitation, wind and jet blast shorten
    holdover time. Fluid must not be sprayed directly at pitot heads, static ports, angle of attack
    sensors, wiring, brakes or exhausts. Direct spray on windows can craze acrylic or get past the
    seals. Deep, wet snow is removed with a soft brush or squeegee. Light, dry snow in very cold
    weather is blown off without heat, because melted snow would refreeze. Heavier ice is removed
    with deicing fluid and never by force. Hinges, control gaps, drains and sensing ports are
    inspected afterward. A turbine compressor that is frozen and cannot be turned by hand is freed
    by blowing hot air through the engine.

- id: am-ii-l-rain-control
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Rain Control Systems (pp. 15-26 to 15-28)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=906"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft rain control systems include windshield wipers, chemical repellent, hydrophobic
    coatings and pneumatic rain removal. Wipers are usually electric, often with a separate system
    for each pilot. During a wiper check, the windshield must be clean and kept wet with water.
    Wiper adjustments are blade tension, sweep angle and park position. Wipers struggle in heavy
    rain, because air loads lift the blades and the blades cannot sweep fast enough. Chemical
    repellent makes water form beads that the slipstream blows away, and is meant only for very wet
    conditions. On a dry windshield, undiluted repellent restricts vision, and running the wipers
    smears it further. Repellent residue can stain or corrode the skin and is rinsed off with fresh
    water as soon as possible. A hydrophobic surface seal coating also makes rain bead and roll off.
    A pneumatic system blasts heated air across the windshield, which breaks up and blows away the
    drops and keeps moisture from freezing.

- id: am-ii-l-windshield-heat
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Windshield Frost, Fog, & Ice Control Systems (pp. 15-28 to 15-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=908"
  last_reviewed_at: 2027-01-09
  text: >-
    Windshield frost, fog and ice are controlled electrically, pneumatically or chemically. A
    transport windshield is a laminate of glass or polycarbonate and vinyl, strong enough to
    withstand a 4-pound bird at cruising speed. The heating element is a set of resistance wires or
    a transparent conductive film just inside the outermost layer of glass. Sensors such as
    thermistors report the temperature to a window heat control unit, which keeps it within limits.
    The pilot's and copilot's windshields commonly have separate circuits. Where two heat levels
    exist, the normal setting warms a broad area and the high setting concentrates heat on the
    essential viewing area. Small aircraft defog and defrost by ducting warm air over the inside of
    the windshield, but such a system is not an effective anti-icer and is not approved for known
    icing. A chemical system sprays anti-ice fluid on the outside of the windshield.
