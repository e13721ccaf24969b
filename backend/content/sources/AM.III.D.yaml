- id: am-iii-d-range-markings
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Engine Instruments; Carburetor Air Temperature (CAT) Indicator (pp. 10-20 to 10-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=388"
  last_reviewed_at: 2027-01-09
  text: >-
    Engine instrument range markings use red, yellow and green to show operating limits. A red
    radial line marks a maximum or minimum beyond which operation is dangerous. A red arc marks a
    dangerous range, generally one in which the engine and propeller combination vibrates. An engine
    may be taken through a red arc but must not be operated within it. A yellow arc is a caution
    range, and a green arc is the normal, safe range. When the markings are on the cover glass, a
    white index line shows whether the glass has slipped in the case. Engine instruments are
    inspected and calibrated periodically. The carburetor air temperature (CAT) gauge reads the air
    just before it enters the carburetor. A typical CAT gauge has a yellow arc from −10 °C to +15 °C
    for icing and a red line at 40 °C, above which detonation is a risk. A backfire shows as a
    momentary CAT rise, and an induction fire as a continuous rise.
- id: am-iii-d-manifold-pressure
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Manifold Pressure; Fuel Pressure (pp. 10-8 to 10-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=527"
  last_reviewed_at: 2027-01-09
  text: >-
    A manifold pressure gauge shows the absolute pressure in a reciprocating engine's induction
    manifold, which is a measure of engine power. The gauge is usually calibrated in inches of
    mercury. An analog manifold pressure gauge contains an aneroid, and a line from the intake
    manifold brings manifold air to it. With the engine stopped, the manifold is at atmospheric
    pressure and the gauge shows the existing air pressure. A normally aspirated engine at full
    power shows slightly less than ambient pressure. A turbocharged or supercharged engine at full
    power shows more than ambient pressure. A fuel pressure gauge warns of a failing pump or an
    emptying tank. Direct-reading fuel pressure gauges exist, but a fuel line into the flight deck
    is a fire hazard if it leaks. The preferred installation senses fuel pressure in a transmitter
    that sends an electrical signal to the indicator.
- id: am-iii-d-oil-and-fuel-flow-indicators
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Oil Pressure Indicator; Oil Temperature Indicator; Fuel-Flow Meter (p. 10-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=390"
  last_reviewed_at: 2027-01-09
  text: >-
    Oil pressure, oil temperature and fuel flow indicators show whether an engine is being
    lubricated and fueled correctly. Main oil pressure is sensed on the outlet side of the oil pump.
    An engine must be shut down immediately if the gauge shows no oil pressure while it is running.
    An oil pressure pointer that oscillates excessively points to air in the gauge line or a
    malfunctioning oil system unit. The aircraft's oil temperature gauge senses oil at the inlet to
    the engine. The exact gauge markings for an aircraft are in its specifications or Type
    Certificate Data Sheet. A light aircraft with a reciprocating engine often shows fuel flow on a
    pressure gauge marked in gallons per hour, because flow in that system is proportional to
    pressure. A turbine aircraft has a fuel flow transmitter on each engine, wired to an indicator
    that reads in pounds per hour. A turbine-type flow transmitter has a rotor that spins faster as
    flow increases.
- id: am-iii-d-pressure-switches
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Pressure Switches (pp. 10-10 to 10-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=529"
  last_reviewed_at: 2027-01-09
  text: >-
    A pressure switch opens or closes an electrical circuit at a preset pressure, usually to operate
    a warning light. The sensed pressure acts on one side of a diaphragm, and the other side of the
    diaphragm moves the switch mechanism. A pressure switch may be normally open or normally closed.
    Small pressure changes move the diaphragm without operating the contacts. Each pressure switch
    is rated for a particular pressure and must be installed only in the location for which it is
    intended. A low oil pressure warning is a common application. When the engine is running, oil
    pressure on the diaphragm holds the switch contacts open and the warning light stays off. When
    oil pressure falls below the set value, the contacts close and complete the circuit to the
    light. A pressure switch can be used along with a pressure gauge or in place of one.
- id: am-iii-d-tachometers
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Tachometers (pp. 10-28 to 10-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=547"
  last_reviewed_at: 2027-01-09
  text: >-
    A tachometer indicates engine speed. A reciprocating engine tachometer shows crankshaft
    revolutions per minute (rpm), and a turbine engine tachometer shows compressor speed as a
    percentage. A mechanical tachometer is driven by a flexible shaft and uses either flyweights or
    a magnetic drag cup. In a drag cup tachometer, a spinning permanent magnet induces eddy currents
    in an aluminum cup, which turns the pointer against a calibrated spring. A common electric
    tachometer has a small engine-driven alternating current (AC) generator whose frequency is
    proportional to engine speed. The tachometer generator drives a synchronous motor in the
    indicator, and the motor turns a drag cup. A dual tachometer shows two engines, or a
    helicopter's engine and main rotor, in one case. Some turbine engines use a tachometer probe,
    which has no moving parts. Gear teeth passing the probe disturb its magnetic field and generate
    signals in its coils.
- id: am-iii-d-tachometer-maintenance
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Tachometer Maintenance (pp. 10-81 to 10-82)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=600"
  last_reviewed_at: 2027-01-09
  text: >-
    Tachometer maintenance consists of inspecting the indicator, the generator or drive shaft, and
    their connections. A tachometer indicator is checked for a loose glass, a loose pointer and
    chipped scale markings. Readings taken before and after a light tap on the indicator should
    differ by no more than about 15 rpm, subject to the manufacturer's tolerance. An electric
    tachometer may fluctuate and read low at idle, because its synchronous motor has not yet locked
    onto the generator's output. The motor should synchronize and read correctly as engine speed
    increases. A mechanical tachometer pointer oscillates when the flexible drive shaft is allowed
    to whip. The flexible drive must be secured at frequent intervals and routed without sharp
    bends. The drive also needs enough clearance behind the panel that it puts no strain on the
    instrument. A badly installed drive can cause a wrong reading or no reading.
- id: am-iii-d-resistance-thermometers
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Electrical Resistance Thermometer (p. 10-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=555"
  last_reviewed_at: 2027-01-09
  text: >-
    An electrical resistance thermometer measures temperature by the change in resistance of a metal
    sensing element, or bulb. The resistance of the bulb rises as its temperature rises. Resistance
    thermometers cover low and medium temperatures, from about −70 °C to 150 °C, and are widely used
    for oil and carburetor air. The sensing element is a winding of nickel-manganese or a similar
    alloy, protected inside a closed metal tube with a threaded plug. The indicator is a
    resistance-measuring instrument with a dial marked in degrees. Many indicators use a Wheatstone
    bridge, in which the bulb is one of four resistances. No current flows through the meter when
    the bridge is balanced. A change in bulb resistance unbalances the bridge and moves the pointer.
    Most indicators compensate themselves for flight deck temperature, and many have a screw for
    setting the pointer at the balance point.
- id: am-iii-d-thermocouple-indicators
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Thermocouple Temperature Indicators (pp. 10-37 to 10-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=556"
  last_reviewed_at: 2027-01-09
  text: >-
    A thermocouple is a pair of unlike metals, joined at a hot and a cold junction, that generates a
    voltage from the temperature difference between the junctions. Thermocouples measure high
    temperatures, such as cylinder head temperature (CHT) and exhaust gas temperature (EGT). CHT
    thermocouples commonly pair constantan with iron or copper, and turbine EGT thermocouples pair
    chromel with alumel. Thermocouple output is measured in millivolts, so the leads are made with a
    specific resistance. Changing the length, size or material of thermocouple leads upsets the
    calibration. A gasket-type CHT thermocouple fits under a spark plug, and a bayonet type fits
    into a well in the cylinder head. A single CHT thermocouple goes on the cylinder that usually
    runs hottest. The cold junction is inside the indicator, where a bimetallic spring compensates
    for cabin temperature. With its leads disconnected, the indicator shows the temperature of the
    air around the instrument panel.
- id: am-iii-d-turbine-instruments
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Turbine Engine Instruments (pp. 10-54 to 10-55)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=422"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine engine instruments show thrust, speed, temperature and fuel flow. Engine pressure ratio
    (EPR) indicates the thrust of a turbofan and is used to set takeoff power on many aircraft. EPR
    is turbine exhaust total pressure (Pt7) divided by engine inlet total pressure (Pt2). Turbine
    tachometers read in percent rpm, which allows different engines to be compared on one basis.
    Each spool has its own indicator: N1 for the low-pressure spool and N2 for the high-pressure
    spool. Turbine inlet temperature is the most critical engine variable but is impractical to
    measure in most engines. Exhaust gas temperature (EGT) is therefore sensed at the turbine
    discharge as a relative indication of it. Several thermocouples are spaced around the exhaust
    duct, and the EGT indicator shows their average. Turbine fuel flow is shown in pounds per hour,
    because fuel weight matters greatly to a large aircraft. The oil pressure indicator usually
    shows pump discharge pressure.
- id: am-iii-d-torquemeters
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Torquemeter; Warning Systems (p. 10-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=392"
  last_reviewed_at: 2027-01-09
  text: >-
    A torquemeter indicates the torque that an engine delivers at the propeller shaft, and so shows
    actual power output. Most torquemeter systems work with oil pressure. A helical gear slides
    along its axis in response to changes in propeller shaft torque. The helical gear pushes on a
    piston, which positions a valve that meters oil pressure in proportion to torque. A transducer
    converts the torquemeter oil pressure into an electrical signal for the flight deck. Other
    torquemeters use strain gauges on the ring gear, which send an electrical signal directly to the
    readout. A torquemeter may be calibrated in foot-pounds, in horsepower or as a percentage. Early
    torquemeters read in pounds per square inch, and the flight engineer converted that pressure to
    a power setting. Simple warning systems supplement the engine gauges, for example with a light
    that comes on when fuel or oil pressure is low.
- id: am-iii-d-turboprop-power-indication
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Torquemeter (Turboprop Engines); Exhaust Gas Temperature Indicator (EGT) (p. 10-55)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=423"
  last_reviewed_at: 2027-01-09
  text: >-
    Turboprop power is set with a torquemeter, which measures the torque on the shaft that the
    turbines drive. Engine pressure ratio is not used for a turboprop, because the exhaust jet
    provides just 10 to 15 percent of the total thrust. A turboprop torquemeter commonly uses engine
    oil, metered by a valve that a helical ring gear controls, and a transducer that signals the
    indicator. The indicator reads in pound-feet of torque or percent horsepower. A torquemeter must
    be calibrated at intervals, because power settings depend on it. Gas temperature is another
    operating limit, and protects the turbine. Depending on where the thermocouples are, the
    indication is called turbine inlet temperature (TIT), interstage turbine temperature (ITT),
    turbine outlet temperature (TOT), turbine gas temperature (TGT) or exhaust gas temperature
    (EGT). Each of those readings is related to the temperature at the first-stage turbine inlet
    guide vanes.
- id: am-iii-d-egt-system-checks
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Turbine Engine Calibration & Testing; Troubleshooting EGT System (pp. 10-63 to 10-65)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=431"
  last_reviewed_at: 2027-01-09
  text: >-
    An exhaust gas temperature (EGT) system is tested with an analyzer, such as a Jetcal, that heats
    the engine's thermocouples with heater probes. For a continuity check, a hot probe is placed
    over each thermocouple in turn, and the indication must rise every time. A thermocouple that
    gives no rise has a broken lead or a short to ground in the parallel harness. For a functional
    check, the thermocouples are heated to the test temperature and the aircraft indicator is
    compared with the analyzer. Thermocouples drift out of calibration after long exposure to
    oxidizing exhaust gas. EGT circuit resistance is held to close limits. High circuit resistance
    makes the EGT indicator read low, which is dangerous because the engine can then run too hot
    unnoticed. An insulation check with an ohmmeter finds shorts to ground or between leads. The
    analyzer also checks tachometers to within 0.1 percent. A magnetic speed pickup needs little
    maintenance beyond setting its clearance from the gear teeth.
- id: am-iii-d-eicas
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Engine Indicating & Crew Alerting System (EICAS) (pp. 4-16 to 4-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=175"
  last_reviewed_at: 2027-01-09
  text: >-
    EICAS, the engine indicating and crew alerting system, monitors the engines and airframe systems
    and displays their condition in place of traditional gauges. EICAS has two screens, two
    computers and a display select panel. One computer supplies both screens while the other stands
    by, and the pilot can choose which is active. The upper EICAS screen always shows the primary
    engine parameters: engine pressure ratio (EPR), N1 speed and exhaust gas temperature (EGT).
    Warnings and advisories also appear on the upper screen, color coded and ranked by priority,
    with lights and tones to draw attention. The lower screen shows secondary engine parameters and
    the status of other systems, and serves for maintenance diagnosis on the ground. A standby
    engine gauge provides engine readings if the whole system fails. EICAS records the parameters of
    a failure automatically so that maintenance personnel can study them later.
- id: am-iii-d-ecam
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Electronic Centralized Aircraft Monitor (ECAM) (pp. 10-68 to 10-70)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=587"
  last_reviewed_at: 2027-01-09
  text: >-
    The electronic centralized aircraft monitor (ECAM) watches aircraft systems automatically and
    alerts the crew when a problem occurs. Early ECAM systems cover the airframe, and later ones
    include the engines. The left or upper ECAM screen lists system status, warnings and corrective
    actions as a checklist. The right or lower ECAM screen shows a diagram of the affected system
    with numerical values. Two flight warning computers process the aircraft data and feed the
    signal generators that drive the screens. ECAM has four modes: flight phase, advisory,
    failure-related and manual. Flight phase mode is the normal mode, and manual mode shows a system
    diagram chosen with a button. Advisory and failure-related modes appear automatically and cancel
    a manual selection. Failure-related mode takes priority over every other mode. The flight
    warning computers test themselves at power-up, and faults in those computers or the signal
    generators are annunciated on a maintenance panel.
- id: am-iii-d-fadec-monitoring
  title: "FAA-H-8083-32B, Chapter 4"
  section: "FADEC System Description; Electronic Control Unit (ECU) (pp. 4-14 to 4-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=173"
  last_reviewed_at: 2027-01-09
  text: >-
    A full authority digital engine control (FADEC) on a reciprocating engine uses sensor data to
    control fuel injection and ignition together. FADEC sensors report engine speed, crank position,
    fuel pressure, manifold pressure, manifold air temperature, cylinder head temperature and
    exhaust gas temperature. The computers use manifold pressure and manifold air temperature to
    work out air density and the mass of air entering each cylinder. Exhaust gas temperature is
    measured after combustion to confirm that the calculated mixture was correct. Critical FADEC
    sensors are installed in redundant pairs, with the two sensors connected to different electronic
    control units (ECUs). If both sensors of a pair fail, the software substitutes a default value.
    A secondary power source keeps the FADEC running if the aircraft's primary power is lost. The
    PowerLink FADEC runs self-diagnostics and reports its condition to the pilot on a health status
    annunciator (HSA) panel.
