- id: am-iii-b-engine-types
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Gas Turbine Engines: Types & Construction (pp. 1-36 to 1-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=57"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft gas turbine engines are of four types: turbojet, turbofan, turboprop, and turboshaft. A
    spool is a compressor, the turbine that drives it, and the shaft between them. In a two-spool
    turbofan, the low-pressure spool includes the fan and its turbine stages, and the high-pressure
    spool forms the core around the combustion section. Bypass ratio is the weight of fan air that
    flows around the core each second divided by the weight of air that flows through the core.
    Turbofans are described as low bypass or high bypass, and some low-bypass military engines add
    an afterburner for short bursts of thrust. A turboprop turns a propeller through a reduction
    gearbox and is most efficient at about 300 to 400 mph. About 80 to 85 percent of a turboprop's
    output goes to the propeller, and the remainder leaves as exhaust thrust. Equivalent shaft
    horsepower is shaft horsepower plus the power in that exhaust thrust. A turboshaft drives a
    helicopter transmission or serves as an auxiliary power unit (APU).

- id: am-iii-b-compressor-and-bleed-air
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Compressor Section; Centrifugal-Flow Compressors (pp. 1-38 to 1-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=59"
  last_reviewed_at: 2027-01-09
  text: >-
    The compressor of a gas turbine raises the pressure of inlet air and delivers it to the burners
    in the quantity they need. The compressor also provides bleed air for cabin pressurization and
    air conditioning, anti-icing, and pneumatic engine starting. Bleed ports are placed at whichever
    stage gives the pressure and temperature required, and both are greatest at the last stage. The
    two main compressor types are centrifugal flow and axial flow. The parts of a centrifugal
    compressor are the impeller, diffuser, and manifold, and the first two are its main functional
    elements. The impeller picks up air at its center and throws it outward at high speed. The
    diffuser slows that air in divergent passages, and the manifold leads it to the combustion
    chambers. One centrifugal stage can give a pressure rise near 8:1, but more than two stages is
    inefficient. A double-entry impeller is smaller in diameter than a single-entry impeller, turns
    faster, and needs a plenum chamber.

- id: am-iii-b-axial-flow-compressor
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Axial-Flow Compressor (pp. 1-40 to 1-42)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=61"
  last_reviewed_at: 2027-01-09
  text: >-
    An axial-flow compressor raises air pressure in a series of stages while the air keeps moving
    parallel to the engine shaft. The two main elements are the rotor, whose airfoil blades push the
    air rearward, and the stator. Each stage gives a pressure ratio of about 1.25:1. The passage
    narrows toward the rear, which keeps air velocity fairly constant. Blades attach to the discs
    with bulb or fir-tree roots. Blade tips are thinned by cutouts called profiles, which limit
    damage if a tip rubs the case. In a dual-spool engine, two compressors are driven by their own
    turbines through concentric shafts with no mechanical link. The first turbine behind the
    combustor drives the high-pressure (N2) compressor, and the later stages drive the fan and
    low-pressure (N1) compressor. Axial compressors offer a small frontal area, high peak
    efficiency, and more pressure from added stages, but they are costly and need more starting
    power. Centrifugal compressors offer a high pressure rise per stage, simplicity, and low cost,
    but have a large frontal area.

- id: am-iii-b-combustion-section
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Diffuser; Combustion Section (pp. 1-43 to 1-45)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=64"
  last_reviewed_at: 2027-01-09
  text: >-
    The combustion section burns fuel to add heat energy to the air between the compressor and the
    turbine. The diffuser is a divergent passage just ahead of the combustor that slows compressor
    discharge air and raises its pressure, so the flame is not blown out. The four combustor types
    are can, can-annular, annular, and reverse flow. Modern engines usually have an annular
    combustor, and reverse-flow combustors are chosen where engine length matters. Engines normally
    have two igniters. In an engine with separate cans, interconnector, or flame propagation, tubes
    spread the flame from the two cans with igniters to the others during the start. Primary air
    enters the front of the liner and burns with the fuel. Secondary air flows between the case and
    liner, then mixes in to bring the roughly 3,500 °F gases down to around 1,500 °F. Louvers lay a
    film of air along the liner wall and keep the flame centered. Drains remove unburned fuel after
    shutdown.

- id: am-iii-b-turbine-section
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Turbine Section (pp. 1-46 to 1-49)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=67"
  last_reviewed_at: 2027-01-09
  text: >-
    The turbine changes energy in the hot gas into shaft power for the compressor and accessories,
    absorbing roughly 60 to 70 percent of the pressure energy. A turbine stage is one row of
    stationary vanes followed by one row of rotating blades. The stationary row is called the
    turbine inlet nozzle, turbine inlet guide vanes, or nozzle diaphragm, and the first row meets
    the hottest gas that touches metal in the engine. The nozzle speeds up the gas and aims it in
    the direction the wheel turns. Nozzle vanes are fitted loosely in their shrouds, or a shroud is
    cut into segments, to allow for thermal expansion. Turbine blades are of the impulse, reaction,
    or reaction-impulse type, the last having an impulse shape at the root and a reaction shape
    toward the tip. Blades usually attach by fir-tree roots that are loose when cold and tight when
    hot. Shrouded blades form a band around the wheel, which improves efficiency and reduces
    vibration but limits speed.

- id: am-iii-b-bearings-and-seals
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Gas Turbine Engine Bearings & Seals (pp. 1-52 to 1-53)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=73"
  last_reviewed_at: 2027-01-09
  text: >-
    The main bearings of a gas turbine support the rotor and are antifriction bearings of the ball
    and roller types. Each shaft needs at least one deep-groove ball bearing, which takes thrust as
    well as radial load, plus a straight roller bearing, which takes radial load only. Long shafts
    and two-spool engines need more bearings. Antifriction bearings turn with little resistance,
    hold precise alignment, tolerate brief overloads, and are simple to cool and lubricate. The main
    drawbacks of antifriction bearings are that foreign matter damages them easily and that they can
    fail with little warning. Many newer engines surround the outer race with a thin oil film to
    damp vibration. Oil reaches each bearing through spray nozzles, and seals keep it from leaking
    along the shaft. A labyrinth seal is usually pressurized with air, while a helical seal relies
    on reverse threading. A carbon seal is spring loaded against a mating surface to close the
    bearing cavity.

- id: am-iii-b-turboprop-turboshaft-turbofan
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Turboprop Engines; Turboshaft Engines; Turbofan Engines (pp. 1-54 to 1-56)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=75"
  last_reviewed_at: 2027-01-09
  text: >-
    A turboprop engine combines a gas turbine, a reduction gearbox, and a propeller, with extra
    turbine stages to extract the power that the propeller needs. In a fixed-turbine engine, the gas
    generator is mechanically connected to the gearbox and propeller. In a free-turbine engine, a
    separate power turbine drives the propeller and is linked to the gas generator only by the gas
    flow. The main turboprop assemblies are the power section, reduction gearbox, torquemeter, and
    accessory drive housing. A turboshaft engine delivers shaft power to something other than a
    propeller, commonly through a free turbine, and its output is rated in horsepower rather than
    thrust. A turbofan uses a ducted axial fan, driven by added turbine stages, that can produce
    about 80 percent of total thrust. Fan air leaves through its own nozzle or mixes with core
    exhaust in a common nozzle. The turbofan combines much of the turboprop's efficiency with the
    speed and altitude capability of a turbojet.

- id: am-iii-b-thrust-and-brayton-cycle
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Turbine Engine Operating Principles; Thrust (pp. 1-56 to 1-58)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=77"
  last_reviewed_at: 2027-01-09
  text: >-
    Thrust is the reaction, under Newton's third law, to accelerating a mass of air rearward through
    an engine. Newton's second law gives the amount, since force equals mass times acceleration. Net
    thrust in pounds equals airflow in pounds per second, times exhaust velocity minus inlet
    velocity in feet per second, divided by 32.2. Thrust can be raised by moving more air or by
    increasing the gas velocity. A turbofan gives a modest acceleration to a large mass of air,
    while a turbojet gives a large acceleration to a smaller mass. A gas turbine operates on the
    Brayton cycle, also called the constant-pressure cycle, in which intake, compression, expansion,
    and exhaust go on continuously. During combustion the pressure stays nearly constant while the
    volume of the gas increases greatly. By Bernoulli's principle, subsonic flow gains velocity and
    loses pressure in a convergent duct such as an exhaust nozzle. In a divergent duct such as a
    diffuser, subsonic flow loses velocity and gains pressure.

- id: am-iii-b-performance
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Gas Turbine Engine Performance; Ram Recovery (pp. 1-59 to 1-60)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=80"
  last_reviewed_at: 2027-01-09
  text: >-
    Gas turbine performance depends on thermal efficiency and on the density of the air at the
    inlet. Thermal efficiency is the net work produced divided by the chemical energy in the fuel.
    Thermal efficiency depends chiefly on compression ratio, turbine inlet temperature, and how
    efficient the compressor and turbine are. Higher turbine inlet temperature improves efficiency
    but sharply shortens blade life. Inlet conditions change with airspeed, altitude, and outside
    air temperature. Cold air is denser and takes less energy to compress, so thrust rises as the
    temperature falls and drops on a hot day. Thrust falls with altitude because the loss of
    pressure outweighs the benefit of colder air. Ram pressure is the rise in inlet pressure caused
    by forward speed. As an aircraft accelerates from rest, thrust first decreases because the
    velocity change through the engine is smaller. At higher speed, ram recovery raises the mass
    airflow and thrust begins to climb again.

- id: am-iii-b-trimming
  title: "FAA-H-8083-32B, Chapter 8"
  section: "Rigging Power Controls; Adjusting the Fuel Control (pp. 8-14 to 8-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=341"
  last_reviewed_at: 2027-01-09
  text: >-
    Trimming is the adjustment of a turbine engine's fuel control so that the engine produces its
    rated thrust. An engine with a hydromechanical control is retrimmed after an engine change or a
    fuel control change, when it fails to make maximum thrust, or when throttle stagger is
    excessive. The power control linkage between the pylon and the engine is also rigged after every
    engine or fuel control change. Before rigging at the engine, the power lever must move freely
    through its full travel. On multiengine aircraft, the levers should line up at every power
    setting. Trimming is most accurate in calm, dry air. If there is wind, the aircraft is headed
    into it, because a tailwind can carry hot exhaust into the inlet. An engine is never trimmed in
    icing conditions. The engine is allowed to stabilize for 5 minutes, and target values are
    corrected for ambient temperature and pressure. The maximum and idle screws are turned about
    one-eighth turn at a time.

- id: am-iii-b-preservation
  title: "FAA-H-8083-32B, Chapter 8"
  section: "Inspection of Stored Engines; Preservation & Depreservation of Gas Turbine Engines (pp. 8-21 to 8-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=348"
  last_reviewed_at: 2027-01-09
  text: >-
    Gas turbine preservation protects an inactive engine from corrosion, and the procedure depends
    on the length of storage, the preservative used, and whether the engine can be rotated while
    stored. The principles of corrosion control are the same as for reciprocating engines, but the
    preservatives and their use normally differ. The lubrication system of a turbine engine is
    usually drained, and flushing it with preservative oil may or may not be required. The fuel
    system, including the fuel control, is generally filled with preservative oil. Before return to
    service, all of that oil must be flushed out by bleeding the fuel system while the engine is
    motored. The manufacturer's instructions govern both preservation and depreservation. Humidity
    indicators on engines in shipping cases are normally checked every 30 days, and those on metal
    containers every 180 days. A blue indicator is safe. A pink indicator on a metal container means
    that the engine should be preserved again.

- id: am-iii-b-compressor-maintenance
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Compressor Section; Inspection & Cleaning; Causes of Blade Damage (pp. 10-45 to 10-46)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=413"
  last_reviewed_at: 2027-01-09
  text: >-
    Compressor, or cold section, maintenance deals mainly with dirt and with foreign object damage
    (FOD). Dirt that coats the blades and vanes spoils their airfoil shape, causing poor
    acceleration and high exhaust gas temperature, and is corrected by periodic cleaning. Minor
    blade damage may be blended out if the repair stays within the manufacturer's limits. Damage on
    the inner half of a blade is treated with extreme caution, and no crack is acceptable anywhere
    on a compressor blade. Blending is done by hand with stones, files, or emery cloth, working
    parallel to the blade's length, and never by power buffing the whole blade. The purpose of
    blending is to remove the stress concentration at a nick or scratch. Repaired blades are checked
    by magnetic particle or fluorescent penetrant inspection. Vanes are not repaired by
    straightening, brazing, welding, or soldering. To prevent FOD, empty your pockets, check tools
    against a list, and inspect the inlet closely before a start.

- id: am-iii-b-hot-section-inspection
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Combustion Section Inspection; Marking Materials (pp. 10-47 to 10-49)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=415"
  last_reviewed_at: 2027-01-09
  text: >-
    A hot section inspection examines the combustion and turbine sections of a gas turbine at
    regular intervals and strongly affects engine service life. Before the combustion case is
    opened, its outside is checked for hot spots, exhaust leaks, and distortion. Inside, the
    combustion chambers are checked for local overheating, cracks, and wear. The nozzle guide vanes
    and first-stage turbine blades are checked for cracks, warping, and foreign object damage.
    Cracking is among the most common hot section findings, and only the manufacturer's manuals can
    say whether a given crack is acceptable. A turbine rinse is advised for engines that operate
    around salt water or chemicals. Parts in the gas path, such as turbine blades, discs, vanes, and
    liners, may be marked temporarily with chalk, a felt tip marker, or a light coat of layout dye.
    A wax pencil is limited to parts outside the gas path. Carbon or metallic pencils are avoided
    because they can cause intergranular corrosion, loss of strength, and cracking.

- id: am-iii-b-turbine-blade-inspection
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Turbine Disc Inspection; Turbine Blade Inspection and Replacement (pp. 10-50 to 10-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=418"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine blade inspection looks for the effects of heat and centrifugal load, and is done under
    bright light and magnification. Stress rupture cracks are fine hairline cracks on the leading or
    trailing edge, running at right angles to that edge. Overtemperature can also leave the leading
    edge wavy or uneven in thickness. Stress rupture cracks or a deformed leading edge on
    first-stage blades mean that an overtemperature must be suspected. The blades are then checked
    for stretch, and the disc for stretch and hardness. Blades are numbered before removal and go
    back into the same slots. A crack in a turbine disc is cause for rejecting the disc and
    replacing the rotor, although slight pitting may be stoned and polished. Turbine blades are
    coded by moment-weight and installed as matched pairs on opposite sides of the wheel to keep it
    balanced. On a 54-blade wheel the pairs are 1 and 28, 2 and 29, and so on, and replacing one
    blade means replacing its opposite too.

- id: am-iii-b-epr-and-egt
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Engine Ratings; Turbine Engine Instruments (pp. 10-54 to 10-56)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=422"
  last_reviewed_at: 2027-01-09
  text: >-
    Engine pressure ratio (EPR) represents thrust and is used to set takeoff power on many turbofan
    aircraft. EPR is turbine discharge total pressure (Pt7) divided by engine inlet total pressure
    (Pt2). The flat rating of an engine is the thrust that the manufacturer guarantees under stated
    conditions, such as takeoff or cruise. Gas temperature at the first-stage turbine vanes is the
    most critical engine variable, because too much heat damages the vanes and shortens hot section
    life. Turbine inlet temperature (TIT) is impractical to measure in most engines, so
    thermocouples are placed farther aft, where the lower reading rises and falls with it. Depending
    on the probe location, the reading is called exhaust gas temperature (EGT), interstage turbine
    temperature (ITT), turbine gas temperature (TGT), or turbine outlet temperature (TOT). Several
    thermocouples are spaced around the duct, and the indicator shows their average.

- id: am-iii-b-ground-operation
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Ground Operation Engine Fire; Checking Takeoff Thrust; Engine Shutdown (pp. 10-57 to 10-59)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=425"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine engine ground operation includes checking thrust, shutting down correctly, and
    responding to a fire. If a fire occurs during a start, shut off the fuel and keep motoring the
    engine until the fire is blown out. If the fire persists, carbon dioxide (CO2) may be discharged
    into the inlet while cranking, but never directly into the exhaust. Takeoff thrust is checked
    with the aircraft stationary by setting a predicted engine pressure ratio. The prediction uses
    the actual air temperature and the true barometric pressure at the field, not the altimeter
    setting, which is corrected to sea level. Humidity has a negligible effect on turbine thrust.
    After prolonged high power, the engine should idle for about 5 minutes before shutdown. Without
    that cooling period, the turbine case cools faster than the massive wheels and can shrink onto
    the blades. The boost pump is turned off after the fuel shutoff lever is closed, so the
    engine-driven pump keeps the fuel that lubricates it. Oil level is checked within 30 minutes of
    shutdown.

- id: am-iii-b-troubleshooting
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Troubleshooting Turbine Engines (pp. 10-59 to 10-60)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=427"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine engine troubleshooting compares rpm, exhaust gas temperature (EGT), and fuel flow with
    their normal values at a given engine pressure ratio (EPR). Low rpm, EGT, and fuel flow at the
    expected EPR point to an EPR indication that reads high. High rpm, EGT, and fuel flow at the
    expected EPR point to an EPR indication that reads low, as from a cracked turbine discharge
    probe or a leaking pressure line. High EGT and fuel flow with low rpm at all EPR settings
    suggest turbine damage or lost turbine efficiency. Turbine damage is confirmed by abnormal noise
    or a short coast-down time and by visual inspection. High EGT with everything else normal
    suggests faulty thermocouple leads or a faulty indicator. Higher than normal EGT, rpm, and fuel
    flow in takeoff, climb, and cruise can also come from a malfunctioning bleed air valve. High oil
    temperature with no change in the power indications suggests a main bearing problem, so the
    scavenge filters and magnetic plugs are checked.

- id: am-iii-b-apu-and-abnormal-starts
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Auxiliary Power Units; Hot Start; False or Hung Start (pp. 1-16 to 1-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=37"
  last_reviewed_at: 2027-01-09
  text: >-
    An auxiliary power unit (APU) is a small turbine engine that supplies electrical power and
    compressed air on the ground. APU air heats and cools the cabin and starts the main engines. An
    APU starts automatically once its switch is moved to the start position, and its exhaust gas
    temperature must be watched during the start. An APU with no load idles at 100 percent rpm. A
    hot start in any turbine engine is a start in which exhaust gas temperature goes over the limit,
    usually because there is too much fuel or too little air, and the fuel must be shut off at once.
    In a hung, or false, start the engine lights off but stays at a low rpm instead of accelerating.
    A hung start often comes from weak starter power or a starter that cuts out too early, and the
    engine is shut down. After any failed start, turn off fuel and ignition and motor the engine
    about 15 seconds, or allow 30 seconds for fuel to drain.
