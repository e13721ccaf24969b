- id: am-iii-c-compression-test-results
  title: "AC 43.13-1B, Chapter 8"
  section: "Par. 8-14 Compression testing: principle and results"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=445"
  last_reviewed_at: 2027-01-09
  text: >-
    A differential compression test measures how much air leaks out of a cylinder past its valves
    and piston rings. The tester feeds regulated air, normally 80 pounds per square inch (psi),
    through a fixed orifice with a gauge on each side. With no leakage there is no flow through the
    orifice, and both gauges read the same. As leakage grows, the cylinder gauge reads lower. A loss
    of more than 25 percent of the input pressure, which is a reading below 60/80, makes the
    cylinder suspect. Air heard at the exhaust pipe means a leaking exhaust valve. Air heard at the
    air cleaner or carburetor heat box means a leaking intake valve. Air rushing from the oil
    dipstick opening means leaking piston rings. The tester orifice is 0.040 inch for a bore under 5
    inches and 0.060 inch for a bore of 5 inches or more. Records of earlier tests help reveal
    progressive wear.

- id: am-iii-c-compression-test-procedure
  title: "AC 43.13-1B, Chapter 8"
  section: "Par. 8-14b(5) Differential compression test procedure"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=447"
  last_reviewed_at: 2027-01-09
  text: >-
    The differential compression test procedure starts as soon as possible after engine shutdown,
    while the rings and cylinder walls are still well oiled. One spark plug is removed from each
    cylinder, and the piston under test is brought up to top dead center (TDC) on its compression
    stroke. The air valve is opened carefully, because pressure on a piston that is not at TDC can
    spin the propeller suddenly. If the piston goes past TDC, the crankshaft is backed up half a
    turn or more and brought forward again, which removes valve train backlash and seats the rings.
    The reading is taken with the regulator at 80 pounds per square inch. A low cylinder is
    rechecked after the engine has run for 3 minutes or more. If a valve still leaks, tapping the
    rocker arm over the valve stem with a fiber drift and hammer, called staking, may dislodge
    debris from the seat. The piston must be away from TDC during staking so that the valve cannot
    hit it.

- id: am-iii-c-sudden-stoppage
  title: "AC 43.13-1B, Chapter 8"
  section: "Par. 8-2 Special inspection: sudden stoppage and engine mounts"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=439"
  last_reviewed_at: 2027-01-09
  text: >-
    Sudden stoppage is an abrupt, complete stop of an engine, caused by seizure or by a propeller
    strike that halts the propeller in under one revolution. Sudden stoppage can misalign the
    crankshaft and damage reduction gears, accessory gears, accessories and a constant-speed
    propeller. Any engine that has had a sudden stoppage must be inspected to its manufacturer's
    instructions before it returns to service. If the manufacturer gives no such instructions, the
    crankcase must be opened and all major parts inspected visually or by nondestructive methods.
    The damaged propeller goes to a certificated repair station, and the accessories are inspected
    under their own manuals. Crankshaft runout is checked with a dial indicator. The engine mount is
    inspected for bent, cracked or buckled tubes, and its flexible mounts for looseness, distortion
    and wear. The firewall is checked for cracks, wrinkles and elongated bolt holes. The engine
    mount bolts and hold-down bolts are removed and replaced after a sudden stoppage.

- id: am-iii-c-metal-in-the-oil
  title: "FAA-H-8083-32B, Chapter 8"
  section: "Metal Particles in the Oil (p. 8-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=329"
  last_reviewed_at: 2027-01-09
  text: >-
    Metal particles on an oil screen or magnetic chip detector usually point to a partial failure
    inside the engine. Hard flakes of carbon can look like metal, so the material is identified
    before an engine is condemned. A magnet shows whether the particles are ferrous. Any ferrous
    metal on an oil screen is a reason for concern. A very small amount of nonferrous metal may be
    normal, particularly after major engine work. When only fine particles like filings are found,
    the oil is drained and replaced, the engine is run on the ground, and the screens and chip
    detectors are inspected again. If the second inspection is clean, the engine may stay in
    service, subject to the manufacturer's instructions. An engine that has shown metal is then
    watched closely for any sign of trouble.

- id: am-iii-c-oil-analysis-and-trend-monitoring
  title: "FAA-H-8083-32B, Chapter 8"
  section: "Spectrometric Oil Analysis and Turbine Engine Condition Monitoring (p. 8-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=329"
  last_reviewed_at: 2027-01-09
  text: >-
    A spectrometric oil analysis program (SOAP) tests oil samples for the microscopic wear metals
    that stay suspended in engine oil. The laboratory identifies each element and reports its
    concentration in parts per million by weight. All used oil contains some wear metal, so the
    results of every sample are recorded and compared. A metal that increases faster than its normal
    rate signals abnormal wear or a coming failure, and prompts an inspection or repair. Oil
    analysis works for both piston and turbine engines, and improves safety by exposing a problem
    before the engine fails. Turbine engine condition monitoring, also called trend analysis, tracks
    key engine parameters from day to day. A shift in those parameters over time can warn of serious
    internal deterioration. Excessive vibration, low power, exceeded operating limits and expired
    life-limited parts are other common reasons for removing an engine.

- id: am-iii-c-cylinder-hold-down-nuts
  title: "AC 43.13-1B, Chapter 8"
  section: "Par. 8-6 to 8-8 Oil filters, cylinder hold-down nuts and safetying devices"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=442"
  last_reviewed_at: 2027-01-09
  text: >-
    Cylinder hold-down nuts and cap screws must be tightened to the recommended torque so that the
    cylinder flange is loaded evenly. Mounting baffles, brackets or clips under cylinder hold-down
    nuts is discouraged, because such parts can let the nuts loosen even after correct torquing. One
    loose or wrongly tightened hold-down nut can start a progressive failure of the studs and lead
    to the loss of the cylinder in flight. Cotter pins and safety wire are never reused. Oil filter
    inspection is an excellent way to discover internal engine damage, and covers the residue in
    both the element and its housing. A little fine metal in the filter is normal for a new or
    freshly overhauled engine. After the first oil changes, the filter should show no appreciable
    metal. An unusual amount of metal means that the engine is taken out of service to find the
    source.

- id: am-iii-c-reciprocating-engine-mounts
  title: "FAA-H-8083-32B, Chapter 8"
  section: "Mounts for Reciprocating Engines (p. 8-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=343"
  last_reviewed_at: 2027-01-09
  text: >-
    A reciprocating engine mount is usually a welded steel tube structure made up of a mount ring,
    bracing struts and attachment fittings. The mount is attached to the aircraft with special
    heat-treated steel bolts. Only the specified mount bolts may be used, because they carry the
    whole weight of the engine and propeller and all of their flight loads. The upper bolts carry
    the engine's weight on the ground, and in flight a torsional load is added to every bolt. Shock
    mounts are rubber and steel units that absorb vibration while allowing the engine a little
    movement in every direction. In normal operation the rubber alone carries the engine. Metal
    snubbers in a shock mount come into play only to limit movement under abnormal shocks or loads.
    Dynafocal mounts are vibration isolators whose pads are angled toward the engine's center of
    gravity.

- id: am-iii-c-turbine-engine-mounts
  title: "FAA-H-8083-32B, Chapter 8"
  section: "Mounts for Turbofan Engines and Vibration Isolation Mounts (p. 8-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=344"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine engine mounts support the engine and pass its loads into the aircraft structure. Turbine
    engine mounts are usually stainless steel, and one common arrangement has two mounts at the
    front and one at the rear. Vibration isolator mounts also keep harmful engine vibration out of
    the airframe. In a typical isolator system, the forward mounts take vertical, side and thrust
    loads. The aft mount takes vertical and side loads but no thrust, which lets the engine grow in
    length as it heats without loading its flanges. Each vibration isolator is a resilient material
    sealed inside a metal case. The resilient material flexes slightly to damp vibration before it
    reaches the structure. A vibration isolator is designed to keep holding the engine even if its
    resilient material fails completely or is lost.

- id: am-iii-c-compressor-inspection
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Turbine Engine Maintenance: Compressor Section (p. 10-45)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=413"
  last_reviewed_at: 2027-01-09
  text: >-
    Compressor, or cold section, inspection looks for dirt buildup and foreign object damage (FOD)
    on the blades and vanes. Dirt on compressor blades lowers their aerodynamic efficiency, which
    causes poor acceleration and high exhaust gas temperature. Minor blade damage may be blended out
    if the repair stays within the manufacturer's limits. Blending is done by hand with stones,
    files or emery cloth, working along the length of the blade wherever possible. The purpose of
    blending is to reduce the stress that concentrates at nicks, dents and scratches. Damage on the
    inner half of a blade, toward the root, is far more critical than damage on the outer half.
    Cracks are not allowed anywhere on a compressor blade. A blended blade is checked by fluorescent
    penetrant or magnetic particle inspection. To prevent FOD, mechanics empty their pockets around
    running engines, account for all tools, and inspect the inlet before every start.

- id: am-iii-c-hot-section-inspection
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Combustion Section Inspection and Marking Materials (p. 10-47)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=415"
  last_reviewed_at: 2027-01-09
  text: >-
    A hot section inspection examines the combustion and turbine sections of a turbine engine,
    normally at regular intervals. The outside of the combustion case is checked for hot spots,
    exhaust leaks and distortion before it is opened. Inside, the combustion chambers are inspected
    for local overheating, cracks and wear, and the first-stage blades and nozzle vanes for cracks,
    warping and foreign object damage. Cracking is among the most common hot section findings, and
    only the engine manufacturer's manuals can say whether a crack is acceptable. A liner needs
    repair or replacement when converging cracks could free a piece of metal into the turbine. Parts
    in the gas path may be marked temporarily with chalk, a light coat of layout dye or a felt-tip
    marker, as the manufacturer allows. A wax pencil must not be used on a liner or turbine rotor.
    Carbon and metallic pencils are avoided because their marks can cause intergranular attack and
    cracking.

- id: am-iii-c-turbine-blade-inspection
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Turbine Disc and Turbine Blade Inspection (p. 10-50)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=418"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine blade inspection uses a strong light and a magnifier to look for stress rupture cracks
    and a deformed leading edge. Stress rupture cracks are fine hairline cracks that run at right
    angles to the leading or trailing edge. Overtemperature can also make the leading edge wavy or
    uneven in thickness. Stress rupture cracks or leading edge deformation on first-stage blades
    mean that an overtemperature must be suspected. After a suspected overtemperature, each blade is
    checked for stretch, and the turbine disc is checked for both stretch and hardness. Turbine
    blades are numbered before removal so that each one goes back into its original slot. A crack in
    a turbine disc is cause to reject the disc and replace the rotor. Light pitting of a disc from
    foreign matter may be stoned and polished out. A sharp bend at a blade tip that could crack or
    break away is cause for rejection.

- id: am-iii-c-life-limited-parts
  title: "14 CFR Part 33"
  section: "§ 33.70 Engine life-limited parts"
  url: "https://www.ecfr.gov/current/title-14/section-33.70"
  last_reviewed_at: 2027-01-09
  text: >-
    Engine life-limited parts are the rotating parts and major static structures whose failure would
    probably have a hazardous effect on the engine. Typical turbine engine life-limited parts are
    discs, spacers, hubs, shafts, high-pressure cases and mount components that have no backup. The
    life limit of each such part is stated as a maximum number of flight cycles, set by an
    FAA-approved procedure. The list of life-limited parts and their approved lives is published in
    the Airworthiness Limitations section of the engine's Instructions for Continued Airworthiness.
    Each life-limited part must be withdrawn from service at its approved life, before a hazardous
    failure can occur. The engine's manufacturer supports each limit with an engineering plan, a
    manufacturing plan and a service management plan. The service management plan defines the
    maintenance processes and repair limits for each life-limited part.
