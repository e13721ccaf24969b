- id: am-ii-h-pressure-sensing
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Pressure Measuring Instruments (pp. 10-3 to 10-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=522"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft pressure instruments sense pressure with a Bourdon tube, a diaphragm or bellows, or a
    solid-state sensor. A Bourdon tube is a curved metal tube, fixed at its open end and sealed at
    its free end, that straightens as the pressure inside it rises. Bourdon tubes suit relatively
    high pressures, such as those of engine oil, hydraulic fluid and oxygen cylinders. A Bourdon
    tube can also indicate temperature, because a confined liquid or gas gains pressure when heated.
    A diaphragm is a thin, hollow, usually corrugated metal disc that swells under pressure and
    suits relatively low pressures. An aneroid is a diaphragm that has been evacuated and sealed. A
    bellows is a stack of connected diaphragm chambers, useful for measuring the differential
    pressure between two gases. A direct-reading gauge needs a line that carries the measured fluid
    to the panel. A remote-sensing gauge sends an electrical signal instead, which saves weight and
    keeps fluid leaks out of the cabin.
- id: am-ii-h-pitot-static-system
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Pitot Tubes & Static Vents (pp. 10-11 to 10-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=530"
  last_reviewed_at: 2027-01-09
  text: >-
    The pitot-static system delivers ram air pressure and still outside air pressure to the flight
    instruments. Static pressure goes to three instruments: the altimeter, the vertical speed
    indicator (VSI) and the airspeed indicator. Pitot, or ram, pressure goes to just one of the
    three, the airspeed indicator. A pitot tube faces forward in undisturbed air and has a baffle
    and a drain hole to deal with moisture. An electric heater keeps the pitot tube free of ice and
    makes it hot enough to burn a hand. Static vents are often flush with the fuselage, one on each
    side, joined by a Y so that pressure differences caused by the aircraft's attitude cancel. An
    alternate static source is selected when the normal source gives unreliable readings. An
    unpressurized aircraft may use cabin air as its alternate static source. A pressurized aircraft
    needs additional outside vents, because cabin pressure would make the instruments grossly
    inaccurate.
- id: am-ii-h-altimeter
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Altimeters & Altitude (pp. 10-19 to 10-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=538"
  last_reviewed_at: 2027-01-09
  text: >-
    A pressure altimeter indicates altitude from the expansion and contraction of a sealed aneroid
    surrounded by static pressure. The barometric scale, or Kollsman window, lets the pilot correct
    for changes in atmospheric pressure caused by weather. Indicated altitude is the height above
    mean sea level (MSL) shown when the local altimeter setting is in the window. Pressure altitude
    is the reading obtained with 29.92 inches of mercury in the window. Below 18,000 feet, pilots
    keep the altimeter set to a nearby reporting station. At and above 18,000 feet in United States
    airspace, every aircraft uses 29.92, which preserves vertical separation even though true
    altitude may differ. Hysteresis is a temporary altimeter error that occurs when the diaphragm
    material takes a set after a long time at one altitude. An altimeter affected by hysteresis lags
    behind the aircraft during a sudden climb or descent. Many altimeters also transmit their
    reading to an autopilot or an altitude reporting system.
- id: am-ii-h-vertical-speed-indicator
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Vertical Speed Indicator (pp. 10-21 to 10-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=540"
  last_reviewed_at: 2027-01-09
  text: >-
    A vertical speed indicator (VSI), or rate-of-climb indicator, is a differential pressure gauge
    that works from static pressure alone. Static pressure reaches the inside of the VSI diaphragm
    freely, but reaches the case around the diaphragm through a calibrated orifice. In a climb,
    pressure falls sooner inside the diaphragm than in the case, so the diaphragm contracts and the
    pointer shows a climb. In a descent the diaphragm expands. In level flight the two pressures
    equalize and the pointer returns to zero. The VSI dial is usually marked in hundreds of feet per
    minute. A zeroing screw or knob on the face centers the pointer while the aircraft is parked. An
    ordinary VSI needs six to nine seconds to settle on the true rate. An instantaneous vertical
    speed indicator (IVSI) reduces that lag with a small, lightly sprung dashpot that reacts to the
    start of a climb or descent.
- id: am-ii-h-synchro-systems
  title: "FAA-H-8083-31B, Chapter 10"
  section: "DC Selsyn Systems; AC Synchro Systems (pp. 10-25 to 10-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=544"
  last_reviewed_at: 2027-01-09
  text: >-
    A synchro system is a remote indicating system in which the rotor of an indicator copies the
    position of the rotor in a transmitter. Synchros commonly show flap and landing gear position. A
    direct current (DC) selsyn transmitter has a contact arm that turns on a circular resistance
    winding tapped at three points, usually 120 degrees apart. Moving the contact arm changes the
    currents in three indicator coils and so turns their combined magnetic field. A permanent magnet
    on the pointer shaft lines up with that field. A landing gear lock switch can add a resistor to
    the selsyn circuit, shifting the pointer to a locked mark. Autosyn and magnesyn systems run on
    alternating current (AC) and work by induction instead of brushes on a resistor. A magnesyn uses
    permanent magnets as its rotors. An autosyn uses electromagnets as its rotors. AC synchros also
    serve in direction indicators and autopilots.
- id: am-ii-h-stall-warning
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Stall Warning & Angle of Attack (AOA) Indicators (pp. 10-32 to 10-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=551"
  last_reviewed_at: 2027-01-09
  text: >-
    Angle of attack (AOA) is the angle at which the relative wind meets the wing chord, and a stall
    warning system alerts the pilot as that angle nears its critical value. The point of stagnation,
    where oncoming air divides at the leading edge, moves downward as AOA increases. A reed-type
    stall warning needs no electricity: low pressure at a leading-edge opening draws air through a
    reed and makes it sound. An electric stall warning uses a lightly sprung tab near the point of
    stagnation. Airflow holds the tab down in normal flight, and lifts it near the stall to close
    the circuit to a horn or light. A true AOA system senses airflow direction with a free-swinging
    alpha vane or a slotted probe, usually heated and mounted on the forward fuselage. A stick
    shaker warns of an approaching stall by spinning an unbalanced weight on the control column. A
    stick pusher moves the yoke forward to lower the nose.
- id: am-ii-h-ratiometer
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Ratiometer Electrical Resistance Thermometers (pp. 10-36 to 10-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=555"
  last_reviewed_at: 2027-01-09
  text: >-
    A ratiometer is an electrical resistance thermometer that indicates temperature from the ratio
    of the currents in two circuit branches. One ratiometer branch contains a fixed resistor and the
    other contains the temperature-sensing bulb. Each branch feeds a coil on the pointer assembly,
    and both coils sit in the uneven field of a permanent magnet. When bulb resistance equals the
    fixed resistance, the currents match and the pointer stands at the center. When the bulb warms,
    its resistance rises, its branch carries less current than the other, and the pointer turns to a
    new balance. A Wheatstone bridge thermometer suffers errors when line voltage fluctuates, but a
    ratiometer is much more stable because it compares two currents from the same supply.
    Ratiometers measure engine oil, outside air and carburetor air temperatures. Ratiometers are
    preferred where accuracy matters or where the supply voltage varies widely.
- id: am-ii-h-magnetic-compass
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Magnetic Compass (pp. 10-41 to 10-43)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=560"
  last_reviewed_at: 2027-01-09
  text: >-
    A magnetic compass shows heading by means of magnets on a pivoted float that align with the
    earth's magnetic field. Heading is read where the lubber line crosses the compass card. A
    kerosene-like liquid fills the compass case to damp oscillation and reduce friction. A bellows
    or diaphragm in the case takes up the expansion and contraction of the liquid as temperature and
    altitude change. Deviation is compass error caused by the aircraft's own metal structure and
    electrical system. Deviation is reduced with the N-S and E-W compensating screws and must not
    exceed 10 degrees. Nonferrous mounting screws and twisted or shielded wires to the compass lamp
    help keep deviation small. Variation is the difference between magnetic north and true north,
    and depends on geographic location. Isogonic lines join points of equal variation, and the
    agonic line joins points with none. Dip is the downward pull on the magnets near the poles, and
    causes acceleration and turning errors.
- id: am-ii-h-compass-maintenance
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Magnetic Compass Maintenance & Compensation (pp. 10-82 to 10-83)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=601"
  last_reviewed_at: 2027-01-09
  text: >-
    Swinging a compass is the procedure for reducing and recording magnetic deviation on a compass
    rose. A compass inspection confirms free movement, a readable and lighted card, and a full bowl
    of liquid without bubbles or discoloration. An airframe mechanic may not refill a compass. A
    swing is needed after a new radio or other electrical unit is added to the flight deck. For the
    swing, the aircraft is in level flight attitude, with engines running and normal equipment
    switched on. The compensators are first zeroed with a nonferrous screwdriver. Heading north, the
    N-S screw is set for a reading of 0 degrees, and heading east, the E-W screw is set for 90
    degrees. Heading south, the N-S screw removes half of the error, and heading west, the E-W screw
    removes half of the error. Readings are then recorded every 30 degrees on a correction card,
    which is signed, dated and mounted near the compass. Remaining deviation may not exceed 10
    degrees.
- id: am-ii-h-flux-gate-compass
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Remote Indicating Slaved Gyro Compass (Flux Gate Compass) (p. 10-44)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=563"
  last_reviewed_at: 2027-01-09
  text: >-
    A slaved gyro compass, also known as a flux gate compass, combines a directional gyro, a
    remotely mounted magnetic sensor and a remote indicating system to give a very accurate heading.
    The magnetic sensor is the flux valve, which supplies magnetic direction information to the
    gyro. The flux valve has a highly permeable, segmented iron core called a spider. Pickup coils
    are wound on the spider's three legs, which are spaced 120 degrees apart. An excitation coil at
    the center of the flux valve is fed with alternating current (AC), which alternately admits and
    blocks the earth's magnetic field in the core. The changing flux induces a voltage in each
    pickup coil. The earth's field divides differently among the legs on every heading, so the three
    voltages identify the heading. The flux valve signals travel by wire to a unit containing the
    directional gyro, an amplifier and an autosyn transmitter.
- id: am-ii-h-vacuum-system
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Typical Pump-Driven System (pp. 10-47 to 10-49)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=566"
  last_reviewed_at: 2027-01-09
  text: >-
    An instrument vacuum system spins air-driven gyros by drawing filtered air through them with an
    engine-driven pump. The vacuum regulator, or suction relief valve, is an adjustable
    spring-loaded valve that admits outside air to keep suction from becoming excessive. A wet pump
    system has an air-oil separator that vents the air overboard and sends the oil back to the
    engine; a dry pump needs no separator. A gate check valve protects the instruments from reverse
    flow if the engine backfires, and a pressure relief valve vents the resulting pressure. A
    restrictor valve lowers the suction for the turn-and-bank indicator, which needs less than the
    attitude and heading indicators. A master filter cleans the air for all of the gyros and needs
    regular service, because a clogged filter reduces airflow. The suction gauge reads in inches of
    mercury below ambient pressure. Suction below the specified minimum means that the gyros are
    turning too slowly to be reliable.
- id: am-ii-h-dry-air-pumps
  title: "AC 43.13-1B, Chapter 12"
  section: "Par. 12-38 Pneumatic gyros"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=720"
  last_reviewed_at: 2027-01-09
  text: >-
    Pneumatic gyros are spun by air from a venturi, a vacuum pump or a positive pressure system. A
    venturi needs no engine power but can be blocked by ice. Attitude gyros typically run on about 4
    inches of mercury of suction, and a turn and slip indicator on about 2. A wet vacuum pump has
    steel vanes that are sealed, cooled and lubricated by engine oil, and it discharges through an
    oil separator. A dry air pump has carbon vanes that lubricate themselves as they wear. A solid
    particle can chip one carbon vane, and the fragments then destroy the others. The air inlet of
    the suction relief valve therefore has a filter, which is serviced on the manufacturer's
    schedule. Above roughly 18,000 feet, air drawn through the instruments has too little mass to
    spin the rotors fast enough, so many high-altitude aircraft use pump discharge pressure instead.
    Dust and smoke that pass the filters collect in the rotor bearings and shorten gyro life.
- id: am-ii-h-gyroscopic-principles
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Mechanical Gyros; Ring Laser Gyros (RLG) (pp. 10-51 to 10-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=570"
  last_reviewed_at: 2027-01-09
  text: >-
    A mechanical gyroscope is a fast-spinning rotor, mounted in gimbals, that has two useful
    properties: rigidity in space and precession. Rigidity in space keeps the spin axis of a free
    gyro pointing in one direction while the aircraft moves around it. Attitude indicators and
    heading indicators rely on rigidity. Rigidity increases with rotor weight, rotor speed and the
    concentration of weight at the rim, while bearing friction deflects the gyro. Precession makes a
    gyro respond to a force as if the force had acted 90 degrees farther along in the direction of
    spin. The turn needle of a turn-and-bank indicator relies on precession. A ring laser gyro (RLG)
    has no spinning rotor. An RLG sends two laser beams in opposite directions around a closed path
    and measures rotation from the difference between their frequencies. A piezoelectric dithering
    motor vibrates the RLG to prevent lock-in at low rotation rates, so a working unit normally
    hums.
- id: am-ii-h-instrument-handling
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Instrument Housings & Handling; Instrument Panels; Instrument Mounting (pp. 10-77 to 10-79)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=596"
  last_reviewed_at: 2027-01-09
  text: >-
    An instrument panel is usually an aluminum alloy sheet with a dark, nonglare finish, carried on
    shock mounts that absorb low-frequency, high-amplitude shocks. The weight of the complete panel
    determines the type and number of shock mounts. A shock-mounted panel must move freely in every
    direction without striking the structure, and lost clearance calls for a check for loose,
    cracked or deteriorated mounts. Bonding straps keep the panel electrically connected to the
    airframe. A flanged instrument is held by screws, usually nonferrous, through its corners. A
    flangeless instrument slides in from the front and is held by a clamp fixed behind the panel,
    whose tightening screw is reached from the front. Instruments must not be dropped, and a cracked
    airtight case makes an instrument unairworthy. Instrument ports stay plugged until installation
    and must never be blown into. Gyro instruments are kept caged until they are mounted in the
    panel.
- id: am-ii-h-capacitance-fuel-quantity
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Quantity Indicating Systems (pp. 14-36 to 14-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=859"
  last_reviewed_at: 2027-01-09
  text: >-
    A fuel quantity indicating system shows how much fuel is in each tank by mechanical, electric or
    electronic means. Sight glasses and float-driven mechanical gauges need no electrical power. A
    direct current (DC) electric gauge uses a float to move the wiper of a variable resistor in the
    tank, which changes the current in one coil of a ratiometer indicator. A capacitance-type, or
    electronic, system has no moving parts in the tank. Each capacitance probe is a pair of
    concentric plates with fixed area and spacing, and the dielectric between them is the fuel and
    air in the tank. Probe capacitance changes as fuel replaces air between the plates. Several
    probes are wired in parallel in a large tank, so their total capacitance holds steady as the
    aircraft's attitude changes. A bridge circuit compares the probes with a reference capacitor and
    displays fuel in pounds. A compensator unit, mounted low so that it stays submerged, corrects
    for the effect of temperature on the fuel.
- id: am-ii-h-range-markings
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Instrument Range Markings (pp. 10-79 to 10-80)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=598"
  last_reviewed_at: 2027-01-09
  text: >-
    Instrument range markings are colored arcs and radial lines that show at a glance whether an
    indication is within limits. Red marks a maximum or minimum, green marks the normal operating
    range, and yellow marks a caution range. On an airspeed indicator, the white arc is the flap
    operating range, running from the flaps-down stall speed to the maximum flaps-down speed. The
    green airspeed arc begins at the flaps-up stall speed, and the yellow arc ends at the red
    never-exceed line. A blue radial line on an airspeed indicator marks the best single-engine
    rate-of-climb speed. Range markings must agree with approved data, such as the Type Certificate
    Data Sheet (TCDS), and the limits may also appear in the flight manual. A mechanic may use paint
    or decals to mark the cover glass. A white slippage mark running from the glass onto the case
    reveals whether the glass, and the markings with it, has rotated.
- id: am-ii-h-display-care
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Vacuum System Maintenance; LCD Display Screens (pp. 10-83 to 10-84)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=602"
  last_reviewed_at: 2027-01-09
  text: >-
    Routine instrument care includes cleaning electronic displays correctly and keeping the gyro
    vacuum system within limits. A liquid crystal display (LCD) may have an antireflective coating
    that reduces glare. Skin oils and some cleaning agents, including those with ammonia, degrade
    the antireflective coating. An LCD lens is cleaned with a lint-free cloth and a product
    identified as safe for such coatings, preferably the one that the aircraft manufacturer
    recommends. A vacuum gyro that does not reach its design speed precesses excessively and
    indicates poorly. Insufficient vacuum can result from a failed pump, a broken, crossed or
    collapsed line, or a relief valve that is dirty or misadjusted. An excessive vacuum reading
    points to a misadjusted relief valve or an inaccurate gauge. A horizon bar that does not respond
    may be caged, short of vacuum, starved by a dirty filter or worn internally. A worn gyro
    instrument is replaced.
- id: am-ii-h-electrostatic-handling
  title: "AC 43.13-1B, Chapter 12"
  section: "Par. 12-2 Handling of components; Par. 12-9 Inspection of avionics systems"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=706"
  last_reviewed_at: 2027-01-09
  text: >-
    Electrostatic discharge (ESD) is a transfer of static charge that can damage most electronic
    devices. A mechanic handling electrostatic-sensitive equipment prevents ESD damage with a
    grounding bracelet, proper gloves or finger cots. The equipment manufacturer's maintenance
    instructions give the handling procedures for electrostatic-sensitive devices and assemblies.
    Units that contain transistors, diodes, integrated circuits or memory devices also need
    protection from mechanical shock, which can cause internal failures. An inspection of installed
    electronic equipment covers the condition and security of each unit and its wire bundles, and
    looks for signs of overheating. Good electrical bonding, on the order of 0.003 ohm, is important
    to avionics performance. Radios and instruments must be secure in the panel and free of dust and
    lint. Ventilation openings must be clear, and any forced-air cooling must work. The inspection
    also checks instrument placards, lighting and annunciator lights, and confirms that every
    circuit breaker is labeled.
- id: am-ii-h-efis
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Electronic Horizontal Situation Indicators (EHSI); Electronic Flight Instrument System (EFIS) (pp. 10-66 to 10-68)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=585"
  last_reviewed_at: 2027-01-09
  text: >-
    An electronic flight instrument system (EFIS) replaces the mechanical attitude indicator and
    directional gyro with electronic displays. The electronic attitude director indicator (EADI)
    shows attitude, commonly with an airspeed scale on its left and altitude and vertical speed on
    its right. The electronic horizontal situation indicator (EHSI) shows heading and navigation
    information, and its modes are PLAN, MAP, VOR and ILS. The EHSI MAP mode places the aircraft on
    a moving map and can add weather radar returns. Symbol generators, also called signal
    generators, take data from the attitude and navigation equipment and drive the EFIS screens. A
    display controller lets the pilot choose the mode and the features shown. The pilot and copilot
    normally have independent EFIS systems. A third symbol generator stands by to replace either
    primary unit if it fails. Early systems use cathode ray tubes (CRTs), while liquid crystal
    displays (LCDs) and data buses save space and weight in newer ones.
- id: am-ii-h-eicas-and-bite
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Engine Indicating & Crew Alerting System (EICAS); Flight Management System (FMS) (pp. 10-70 to 10-72)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=589"
  last_reviewed_at: 2027-01-09
  text: >-
    Built-in test equipment (BITE) is the self-monitoring function that lets an electronic system
    detect and report its own faults. The engine indicating and crew alerting system (EICAS) uses
    BITE and monitors airframe systems as well as the engines. EICAS automatically stores system
    parameters when a failure occurs. A pilot who suspects a problem can press the event record
    button to store the parameters for that moment. Recorded EICAS data can cover the hydraulic,
    electrical and environmental systems, performance and the auxiliary power unit (APU). On the
    ground, a mechanic uses the EICAS maintenance panel to show that data on the lower screen. A
    flight management system (FMS) also includes BITE, which watches the system and its inputs
    continuously during operation. A mechanic can retrieve both system-generated and pilot-recorded
    FMS fault messages. The FMS maintenance pages name the line replaceable units (LRUs) that BITE
    has identified as the source of a fault.
- id: am-ii-h-head-up-display
  title: "14 CFR Part 91"
  section: "§ 91.176 Straight-in landing operations below DA/DH or MDA using an enhanced flight vision system (EFVS) under IFR"
  url: "https://www.ecfr.gov/current/title-14/section-91.176"
  last_reviewed_at: 2027-01-09
  text: >-
    A head-up display (HUD) presents flight information where the pilot can see it from the normal
    seated position while looking ahead along the flight path. An enhanced flight vision system
    (EFVS) used for touchdown and rollout must show its imagery and symbols on a HUD or an
    equivalent display. An EFVS forms an image of the scene ahead with sensors such as
    forward-looking infrared or millimeter wave radar. The HUD must include airspeed, vertical
    speed, attitude, heading, altitude and height above the ground. The HUD must also show command
    guidance, path deviation, a flight path vector and a flight path angle reference cue. Sensor
    imagery, attitude symbols and the flight path vector must line up with the outside view and
    match its scale. The displayed information must not adversely obscure the pilot's view through
    the window. When two pilots are required, the monitoring pilot also needs a display of the
    sensor imagery.
- id: am-ii-h-annunciators
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Annunciator Panels (pp. 10-73 to 10-74)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=592"
  last_reviewed_at: 2027-01-09
  text: >-
    An annunciator panel is a group of labeled, colored lights that shows system conditions and
    alerts the crew to faults. A red light is a warning of an unsatisfactory condition that demands
    immediate attention or action. A yellow or amber light is a caution about a serious condition
    that must be monitored. A green light shows a satisfactory condition. A master caution light
    comes on whenever any connected system needs attention, and an individual annunciator identifies
    the system. The crew can cancel the master caution light, which rearms it to announce another
    fault. The individual annunciator remains lit until the fault itself is corrected. A
    press-to-test switch energizes all of the warning circuits and lamps to prove that they are
    ready, and often reveals burned-out bulbs. On aircraft with electronic flight displays, advisory
    and warning messages usually appear on the primary display unit.
- id: am-ii-h-aural-warnings
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Aural Warning Systems (pp. 10-74 to 10-76)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=593"
  last_reviewed_at: 2027-01-09
  text: >-
    An aural warning system uses tones and spoken phrases, together with annunciator lights, to
    alert the crew to a condition that needs attention. A landing gear warning sounds when a
    throttle is retarded while the gear is not down and locked. On a typical transport airplane, the
    landing gear warning is a continuous horn. A takeoff configuration warning is an intermittent
    horn that sounds when the throttles are advanced with the airplane set up incorrectly. Takeoff
    warning triggers include speed brakes that are not down, flaps outside the takeoff range and a
    stabilizer outside its takeoff setting. An intermittent horn in flight signals a pressurization
    problem. A clacker warns that airspeed or Mach number is above the limit. A continuous bell
    signals a fire or overheat in an engine, wheel well or auxiliary power unit, and also sounds
    during a fire warning test. A chime announces a crew call.
- id: am-ii-h-altimeter-system-tests
  title: "14 CFR Part 91"
  section: "§ 91.411 Altimeter system and altitude reporting equipment tests and inspections"
  url: "https://www.ecfr.gov/current/title-14/section-91.411"
  last_reviewed_at: 2027-01-09
  text: >-
    Section 91.411 sets the altimeter and static system tests for an airplane or helicopter flown
    under instrument flight rules (IFR) in controlled airspace. Every static pressure system,
    altimeter and automatic altitude reporting system must have passed the tests of part 43,
    appendices E and F, in the previous 24 calendar months. The static system must be tested again
    whenever it has been opened and closed. Using a system drain or an alternate static pressure
    valve does not trigger a new static system test. Work on the altitude reporting system that
    could introduce a data correspondence error calls for a test of the integrated system. The
    aircraft manufacturer or a properly equipped and rated repair station may perform all of these
    tests. A certificated mechanic with an airframe rating may perform the static pressure system
    tests and inspections, but not the altimeter or altitude reporting tests. Altimeters approved
    under a Technical Standard Order count as tested on their date of manufacture.
- id: am-ii-h-static-leak-check
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Pitot-Static System Maintenance & Tests (p. 10-81)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=600"
  last_reviewed_at: 2027-01-09
  text: >-
    A static system leak check proves that the static lines and instruments hold a partial vacuum.
    In the basic check, which applies to unpressurized aircraft, a tester connected at the static
    vent lowers the pressure until the altimeter indicates a 1,000-foot rise. The static system is
    then sealed for 1 minute, and the indication may fall by no more than 100 feet. Most static
    leaks are at fittings, and a leak is isolated by checking one portion of the system at a time.
    Pressure and suction are applied and released slowly to protect the instruments. Water in pitot
    or static lines causes wrong or erratic readings and is removed at low-point drains. Lines
    without drains are cleared with dry compressed air or nitrogen, after every instrument has been
    disconnected, by blowing from the instrument end out toward the ports. A leak check must follow
    the clearing of the lines. All tape, plugs and adapters are removed when the test ends.
- id: am-ii-h-pitot-test-precautions
  title: "AC 43.13-1B, Chapter 12"
  section: "Par. 12-59 Test pitot system; Par. 12-60 Maintenance precautions"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=727"
  last_reviewed_at: 2027-01-09
  text: >-
    A pitot system leak test applies pressure to the pitot tube and watches for a drop in indicated
    airspeed. The aircraft manufacturer's procedure takes priority. Without such a procedure, the
    drain holes are sealed and pressure is applied slowly until the airspeed indicator shows 150
    knots. With the pressure source clamped off, the indication may drop by no more than 10 knots in
    1 minute. Suction must never be applied to a pitot line. During any pitot-static test, pitot
    pressure must stay at or above static pressure, because a reversed differential can damage the
    airspeed indicator. Pressure is released slowly, and rates of change must stay within the limits
    of every connected instrument. Before a test, the mechanic identifies all instruments on the
    system and confirms that the tester itself does not leak. Cracked or hardened hoses are replaced
    with hoses of the same specification, and a pressure check follows any hose replacement.
- id: am-ii-h-turn-indicators
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Gyroscopic Direction Indicator or Directional Gyro (DG); Turn Coordinators; Turn-and-Slip Indicator (pp. 10-56 to 10-57)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=575"
  last_reviewed_at: 2027-01-09
  text: >-
    Gyroscopic direction and turn instruments show an aircraft's heading and how fast that heading
    is changing. A directional gyro (DG) uses rigidity in space to give a steadier heading than a
    magnetic compass. An unslaved DG simply holds the direction to which it was set, so the pilot
    must periodically realign it with the magnetic compass. A turn-and-slip indicator contains two
    independent devices: a gyro-driven needle and a ball in a liquid-filled glass tube. The turn
    needle shows the rate of yaw about the vertical axis. The ball responds to gravity and
    centrifugal force and needs no power. A standard-rate turn is 3 degrees per second, or a full
    circle in 2 minutes. A 4-minute turn indicator, used in faster aircraft, is calibrated for 1.5
    degrees per second. A turn coordinator has its gyro canted upward about 30 degrees, so it senses
    roll as well as yaw and shows the start of a turn sooner.
