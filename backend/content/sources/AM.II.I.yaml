- id: am-ii-i-radio-waves
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Types of Radio Waves; Amplitude Modulation (AM); Frequency Modulation (FM) (pp. 11-30 to 11-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=633"
  last_reviewed_at: 2027-01-09
  text: >-
    Radio waves travel as ground waves, sky waves or space waves, depending on their frequency.
    Ground waves, from 3 kHz to 3 MHz, follow the earth's curvature and are used by automatic
    direction finders. High frequency (HF) radio, about 2 to 25 MHz, uses sky waves that refract
    from the ionosphere and reach far beyond the horizon, which suits transoceanic voice
    communication. Very high frequency (VHF) and higher bands use space waves, which are limited to
    line of sight. VHF spans 30 to 300 MHz, and ultra high frequency (UHF) spans 300 MHz to 3 GHz.
    Aircraft VHF communication radios tune from 118.0 to 136.975 MHz, with channels 25 kHz apart, or
    8.33 kHz in Europe. Amplitude modulation (AM) carries information by varying the strength of a
    constant-frequency carrier wave, and is the method used by VHF communication radios. Frequency
    modulation (FM) varies the carrier's frequency while its amplitude stays constant, and suffers
    less from static.
- id: am-ii-i-transmitters-and-receivers
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Transmitters; Receivers; Transceivers (pp. 11-35 to 11-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=638"
  last_reviewed_at: 2027-01-09
  text: >-
    A radio transmitter creates a carrier wave, loads information onto it and amplifies it for the
    antenna, and a receiver recovers that information. The transmitter's oscillator generates the
    carrier frequency, often through a frequency multiplier. The modulator alters the carrier with
    the voice or data signal. A superheterodyne receiver amplifies the weak incoming signal and
    mixes it with the output of a local oscillator. The difference between those two frequencies is
    the intermediate frequency, which is amplified again. The detector, or demodulator, then
    separates the information from the carrier, and a final amplifier drives the speaker. A
    transceiver combines a transmitter and a receiver that share one antenna, one frequency and some
    circuits. The push-to-talk (PTT) switch activates the transmitter and blocks the receiver. A
    transceiver is therefore half duplex: it cannot receive while it transmits. Large aircraft carry
    their radios in an electronics bay, with control heads on the flight deck.
- id: am-ii-i-antenna-principles
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Length; Polarization, Directivity, & Field Pattern; Transmission Lines (pp. 11-37 to 11-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=640"
  last_reviewed_at: 2027-01-09
  text: >-
    An antenna is a conductor that radiates or captures radio waves, and its main characteristics
    are length, polarization and directivity. An antenna half as long as the wavelength of the
    signal is resonant and gives the strongest transmission and reception. A multichannel radio uses
    one antenna sized for the middle of its band. A capacitor in series makes an antenna
    electrically shorter, and an inductor makes it electrically longer. A receiving antenna gives
    the strongest signal when its polarization, vertical or horizontal, matches that of the
    transmitting antenna. Directivity is the tendency of an antenna to radiate more strongly in some
    directions than in others. Coaxial cable, or coax, connects a radio to its antenna. The braided
    shield of coax keeps outside fields away from the center conductor and keeps the signal from
    radiating. The impedance of the coax should equal that of the antenna, which is often about 50
    ohms in aircraft.
- id: am-ii-i-vor
  title: "FAA-H-8083-31B, Chapter 11"
  section: "VOR Navigation System (pp. 11-40 to 11-42)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=643"
  last_reviewed_at: 2027-01-09
  text: >-
    The very high frequency omnidirectional range (VOR) is a ground-based navigation aid that gives
    an aircraft its magnetic bearing to or from a station. VOR stations transmit between 108 and
    117.95 MHz, so reception is limited to line of sight. The airborne VOR system consists of a
    receiver, an indicator, a frequency selector and an antenna. The VOR antenna is usually a
    horizontally polarized, V-shaped dipole. A VOR station sends a reference signal and a rotating
    variable signal, which are in phase at magnetic north. The receiver finds its bearing from the
    phase difference between the two signals. The omnibearing selector (OBS) sets the desired
    course, and the course deviation indicator (CDI) shows displacement from that course, typically
    2 degrees for each graduation. The CDI centers at two OBS settings 180 degrees apart, one
    showing TO and the other FROM. A NAV warning flag appears when power is lost or the signal is
    weak.
- id: am-ii-i-adf
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Automatic Direction Finder (ADF) (pp. 11-44 to 11-46)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=647"
  last_reviewed_at: 2027-01-09
  text: >-
    An automatic direction finder (ADF) is a receiver whose pointer shows the direction to a
    nondirectional beacon (NDB) or an AM broadcast station. ADF works in the low and medium
    frequency bands, from 190 kHz to about 1,800 kHz. The ADF loop antenna is directional: a wave
    arriving in the plane of the loop gives a strong signal, and one arriving broadside gives a
    null. A loop alone cannot tell whether the station is ahead or behind. An omnidirectional sense
    antenna removes that ambiguity by combining with the loop to leave a single null. Modern systems
    use two fixed loops at right angles and a goniometer, and commonly put the loop and sense
    antennas in one housing. A fixed-card indicator shows relative bearing. Selecting ANT
    disconnects the loop and leaves the sense antenna working for listening. The beat frequency
    oscillator (BFO) is used with an unmodulated beacon. An ADF antenna must be calibrated to the
    aircraft's longitudinal axis.
- id: am-ii-i-ils
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Instrument Landing Systems (ILS) (pp. 11-47 to 11-49)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=650"
  last_reviewed_at: 2027-01-09
  text: >-
    An instrument landing system (ILS) guides an aircraft to a runway with a localizer, a glideslope
    and marker beacons. The localizer gives horizontal guidance on VHF frequencies from 108 to
    111.95 MHz and is received by the VOR receiver. The left side of the approach is modulated at 90
    Hz and the right side at 150 Hz. A localizer needle deflected left means that the runway
    centerline is to the left of the aircraft. The glideslope gives vertical guidance along a path
    of about 3 degrees, on UHF frequencies from 329.3 to 335.0 MHz. The glideslope has its own
    receiver, which is tuned automatically when the paired localizer frequency is selected. The
    glideslope needle works like the localizer needle turned 90 degrees, moving toward the path.
    Marker beacons transmit straight up on 75 MHz. The outer marker gives a blue light and 400 Hz
    dashes, the middle marker an amber light and 1,300 Hz dots and dashes, and the inner marker a
    white light and 3,000 Hz dots.
- id: am-ii-i-dme
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Distance Measuring Equipment (DME) (pp. 11-50 to 11-51)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=653"
  last_reviewed_at: 2027-01-09
  text: >-
    Distance measuring equipment (DME) shows the distance in nautical miles from an aircraft to a
    ground station. The airborne DME transceiver sends interrogation pulses, the ground unit
    replies, and the elapsed time is converted to distance. DME works in the ultra high frequency
    (UHF) band, between 962 and 1,213 MHz. DME ground stations are located with VOR, VORTAC and
    localizer facilities. The DME channel is paired with the VOR frequency, so tuning the VOR also
    tunes the DME. A hold selector keeps the DME on one station while the VOR is tuned to another.
    The DME antenna is usually a small blade on the centerline under the fuselage. A traditional DME
    displays slant distance, the straight line from the aircraft to the station antenna, which is
    longer than the distance over the ground. DME can also calculate speed and time to the station
    when the aircraft is flying toward it.
- id: am-ii-i-transponders
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Radar Beacon Transponder; Transponder Tests & Inspections; Altitude Encoders (pp. 11-53 to 11-55)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=656"
  last_reviewed_at: 2027-01-09
  text: >-
    A transponder is an airborne receiver and transmitter that answers secondary surveillance radar
    so that air traffic control (ATC) can identify an aircraft. The ground station interrogates on
    1030 MHz and the transponder replies on 1090 MHz. Mode A replies carry one of 4,096 selectable
    codes. Mode C adds pressure altitude, supplied by an altitude encoder in 100-foot steps. An
    altitude encoder may be built into the altimeter or mounted separately as a blind encoder. Mode
    S gives each aircraft a unique, preassigned identity and allows one aircraft to be interrogated
    at a time. The IDENT button highlights the aircraft's symbol on the controller's screen. A
    transponder can be interrogated on the ramp or in a hangar, so codes are changed with the unit
    in STANDBY or OFF. Code 7500 signals a hijacking, and 7600 and 7700 are also emergency codes. A
    transponder must be tested every 24 calendar months to the standards in appendix F of part 43,
    and a mechanic certificate alone does not authorize that test.
- id: am-ii-i-tcas
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Traffic Collision Avoidance Systems (TCAS) (pp. 11-56 to 11-57)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=659"
  last_reviewed_at: 2027-01-09
  text: >-
    A traffic collision avoidance system (TCAS) is an air-to-air alerting system that tracks nearby
    aircraft through their transponders. TCAS interrogates on 1030 MHz and computes each target's
    position and altitude from its 1090 MHz reply, so TCAS cannot detect an aircraft without a
    working transponder. TCAS I issues traffic advisories (TAs), which help the pilot find an
    intruder visually. TCAS II also analyzes flightpaths and issues a resolution advisory (RA) when
    a collision or near miss is imminent. An RA is a command for a vertical maneuver, such as a
    climb or a descent. When both aircraft have TCAS II, the two computers command opposite
    maneuvers. Pilots follow an RA even when it conflicts with an air traffic control instruction. A
    TCAS installation includes a computer, a control panel, a compatible transponder, antennas and a
    display. Airborne collision avoidance system (ACAS) is the international name for TCAS.
- id: am-ii-i-ads-b
  title: "FAA-H-8083-31B, Chapter 11"
  section: "ADS-B (pp. 11-57 to 11-59)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=660"
  last_reviewed_at: 2027-01-09
  text: >-
    Automatic Dependent Surveillance-Broadcast (ADS-B) is a surveillance system in which an aircraft
    broadcasts its own satellite-derived position. ADS-B Out combines position from a global
    positioning system (GPS) receiver with altitude, velocity and time, and sends the data to ground
    stations and other equipped aircraft. ADS-B uses two links: 1090 ES, which extends the Mode S
    transponder's 1090 MHz transmissions, and the 978 MHz universal access transceiver (UAT). An
    ADS-B installation needs an omnidirectional antenna as well as a GPS antenna and receiver. ADS-B
    In receives data for display on the flight deck. Traffic information services-broadcast (TIS-B)
    adds traffic that has no ADS-B or that uses the other frequency. Flight information
    services-broadcast (FIS-B) delivers weather and notices to aircraft with a UAT receiver. ADS-B
    ground stations cost less than radar and give more accurate positions. Trained maintenance
    personnel verify ADS-B equipment with a test unit.
- id: am-ii-i-radio-altimeter
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Radio Altimeter (pp. 11-59 to 11-60)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=662"
  last_reviewed_at: 2027-01-09
  text: >-
    A radio altimeter, also called a radar altimeter, measures an aircraft's height above the
    terrain directly below it. The radio altimeter reading is height above ground level (AGL), not
    altitude above sea level. A transceiver sends a frequency-modulated 4.3 GHz signal downward
    through a directional antenna, and a second antenna receives the reflection. The transceiver
    calculates height from the travel time and the frequency change of the signal. A radio altimeter
    is used mainly below 2,500 feet, on instrument approaches and in low-level or night flight. At
    low heights a radio altimeter is more accurate and responsive than a pressure altimeter. An
    adjustable bug gives a visual or aural alert at the landing decision height (DH). On large
    aircraft, radio altitude feeds the ground proximity warning system (GPWS). The GPWS gives the
    crew an aural alert when the aircraft is dangerously close to the terrain beneath it.
- id: am-ii-i-weather-radar
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Weather Radar (pp. 11-60 to 11-62)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=663"
  last_reviewed_at: 2027-01-09
  text: >-
    Airborne weather radar detects precipitation by transmitting pulses ahead of the aircraft and
    displaying their echoes. Weather radar works in the super high frequency (SHF) band, at
    frequencies such as 5.44 or 9.375 GHz. A duplexer switches one directional antenna between
    transmitting and receiving. Light returns appear green, medium returns yellow and heavy returns
    red, and magenta marks extreme precipitation or turbulence. Clouds and dry-air turbulence give
    no radar return. The nonmetallic radome over the antenna may be finished only with approved
    paint, so that the signals pass through freely. Grounding strips on many radomes carry away
    lightning and static charges. Radar energy can injure people, especially the eyes and testes, so
    no one should look into a transmitting antenna. Weather radar must not be operated during
    refueling, while aimed at a building, or in a hangar without material that absorbs radio waves.
    A lightning detector is a separate aid that receives the signal given off by lightning.
- id: am-ii-i-elt-rules
  title: "14 CFR Part 91"
  section: "§ 91.207 Emergency locator transmitters"
  url: "https://www.ecfr.gov/current/title-14/section-91.207"
  last_reviewed_at: 2027-01-09
  text: >-
    Section 91.207 requires most United States civil airplanes to carry an approved, operable
    emergency locator transmitter (ELT). An ELT must be attached so that crash damage is least
    likely, and a fixed or deployable automatic ELT goes as far aft as practicable. ELT batteries
    must be replaced or recharged after more than 1 cumulative hour of transmitter use. ELT
    batteries must also be replaced or recharged once half of their useful life, as set by the
    transmitter manufacturer, has passed. The new battery expiration date is marked legibly on the
    transmitter's exterior and is also entered in the maintenance record. An ELT must be inspected
    every 12 calendar months. The ELT inspection covers proper installation, battery corrosion, the
    working of the controls and crash sensor, and a sufficient signal from the antenna. An airplane
    with an inoperative ELT may be ferried to a place where repairs can be made, carrying required
    crewmembers alone.
- id: am-ii-i-elt-testing
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Emergency Locator Transmitter (ELT); Testing Considerations for 406 MHz ELTs (pp. 11-63 to 11-65)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=666"
  last_reviewed_at: 2027-01-09
  text: >-
    An emergency locator transmitter (ELT) is a self-powered beacon that a crash sensor, or
    G-switch, turns on at impact. A 406 MHz ELT sends a 5-watt digital burst about every 50 seconds,
    for at least 24 hours, to the Cospas-Sarsat satellites. The digital message identifies the
    aircraft and its registered owner, and may include a GPS position. In an airplane, the ELT is
    mounted far aft with its crash sensor aligned to the longitudinal axis. Helicopter ELTs have
    multidirectional sensors. A flight deck panel shows when the ELT is active and lets the pilot
    arm, test or trigger it. Satellites detect even a brief 406 MHz activation and start a search
    and rescue response. A 406 MHz ELT is therefore tested through a direct connection to a test
    set, a 50-ohm dummy load or an antenna boot. A metal hangar does not reliably contain the
    signal, so a test indoors is treated like one outdoors.
- id: am-ii-i-gps
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Global Positioning System (GPS); Wide Area Augmentation System (WAAS); ACARS (pp. 11-68 to 11-70)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=671"
  last_reviewed_at: 2027-01-09
  text: >-
    The global positioning system (GPS) is a satellite navigation system with space, control and
    user segments. Aircraft mechanics work on the user segment: the receiver, display and antenna.
    The basic GPS constellation has 24 satellites in six orbital planes, and civil aviation uses the
    L1 signal at 1575.42 MHz. A GPS receiver converts each signal's travel time into a distance from
    that satellite. Three satellites give latitude and longitude, and a fourth adds altitude for a
    three-dimensional fix. The wide area augmentation system (WAAS) measures GPS errors at surveyed
    ground stations and broadcasts corrections through geostationary satellites. A WAAS-enabled
    receiver reduces position error to about 1 to 3 meters. The Aircraft Communication Addressing
    and Reporting System (ACARS) is a separate, two-way data link joining an airliner to its
    airline's ground facilities. ACARS sends data gathered by the aircraft's digital sensors, and
    replies from the ground can be printed for the crew.
- id: am-ii-i-static-dischargers
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Bonding; Static Discharge Wicks (p. 11-73)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=676"
  last_reviewed_at: 2027-01-09
  text: >-
    Bonding and static dischargers are the two main defenses against radio noise from static
    electricity on an aircraft. Bonding connects the metal parts of the airframe electrically, so
    that charges do not cross joints of varying resistance and create noise. Bonding jumpers are
    kept as short as possible, and finishes are removed under them for metal-to-metal contact. The
    resistance of a bond should be no more than 0.003 ohm, although 0.01 ohm is acceptable for a
    jumper that only reduces radio noise. Precipitation static leaves an aircraft as corona
    discharge, which interferes with radio reception. Static dischargers, or wicks, release that
    charge at points well away from the antennas. Static wicks are fitted to the trailing edges of
    control surfaces, wing tips and the fin with screws, rivets or epoxy. Resistance between a
    wick's mount and the airframe should be no more than 0.1 ohm. Wick attachments are checked
    periodically for security.
- id: am-ii-i-antenna-installation
  title: "FAA-H-8083-31B, Chapter 11"
  section: "Installation of Aircraft Antenna Systems; Transmission Lines (pp. 11-73 to 11-74)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=676"
  last_reviewed_at: 2027-01-09
  text: >-
    An aircraft antenna installation must withstand air loads, match its radio electrically and sit
    where signals are free of interference. An antenna's polarization must match that of the ground
    station. A typical mast antenna is located with a template on the fore-and-aft centerline. A
    doubler is installed to reinforce the skin under the antenna. The mast is drawn down tightly on
    a gasket, or sealed to the fuselage if no gasket is used. Coaxial cable joins the antenna to the
    radio and is secured about every 2 feet. Coaxial cable should not be routed with or tied to
    other wire bundles. A bend radius of 10 cable diameters or more is good practice for coaxial
    cable, and AC 43.13-1B sets six diameters as the minimum. Transponders, distance measuring
    equipment (DME) and other pulse equipment need the cable type and length given in the
    installation manual. A balun matches the impedance of the line to the antenna for efficient
    power transfer.
- id: am-ii-i-avionics-inspection
  title: "AC 43.13-1B, Chapter 12"
  section: "Par. 12-9 Inspection of avionics systems; Par. 12-10 Communication systems"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=707"
  last_reviewed_at: 2027-01-09
  text: >-
    An avionics inspection covers the radios, their wiring, the antennas, the static dischargers and
    the audio equipment. Microphone and headset plugs, connectors, switches and controls are checked
    for condition and operation. The cockpit interphone, lighting and annunciators receive an
    operational check. A communication system is ground checked for sidetone, clear transmission and
    squelch, using the headphones, the speaker and the hand microphone. A defective receiver or
    transmitter is removed for repair. Antennas are inspected for cracked housings, broken
    insulators, corrosion, paint condition and missing sealant at the base. Bonding resistance from
    an antenna's mounting base to the skin may be 0.1 ohm at most. A time domain reflectometer or a
    through-line wattmeter is used to evaluate an antenna and its coaxial cable. Static wicks are
    checked for security, eroded tips and continuity, and a pitted metal base is evidence of
    lightning damage. Antenna cables often have a specified length, while other cabling is kept as
    short as possible.
- id: am-ii-i-autopilot-components
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Autopilot Components (pp. 10-60 to 10-61)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=579"
  last_reviewed_at: 2027-01-09
  text: >-
    An autopilot controls an aircraft through sensing, computing, output and command elements, and
    many autopilots add a feedback element. The sensing elements, such as the attitude gyro,
    directional gyro, turn coordinator and altitude control, detect the aircraft's movement. The
    computer and amplifier interpret those signals in pitch, roll and yaw channels. The output
    elements are the servos that move the flight controls. Cable control systems use electric or
    electro-pneumatic servos, and hydraulic control systems use electro-hydraulic servos. Autopilot
    servos must let the controls move freely whenever the autopilot is off. The command element, or
    flight controller, is the panel on which the pilot selects what the autopilot should do. A
    disconnect switch on the control wheel lets the pilot take over at once. The feedback, or
    follow-up, element produces a signal that opposes the error signal as a correction takes effect.
    Follow-up keeps the autopilot from overshooting the desired attitude and correcting
    continuously.
- id: am-ii-i-autothrottle
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Yaw Dampening; Automatic Flight Control System (AFCS) (p. 10-63)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=582"
  last_reviewed_at: 2027-01-09
  text: >-
    An automatic flight control system (AFCS) integrates an autopilot with related systems, such as
    the flight director, navigation aids and autothrottle, under one set of controls. An
    autothrottle controls engine thrust automatically. Automatic landings become possible when the
    autothrottle is integrated with the autopilot and flight director in glideslope modes. An AFCS
    in a small general aviation aircraft may omit the features that depend on throttle control. A
    modern general aviation AFCS takes attitude data from a digital attitude and heading reference
    system (AHRS), and may spread its calculations among several computers and intelligent servos. A
    yaw damper suppresses an aircraft's tendency to oscillate about its vertical axis. The yaw
    damper takes error signals from a rate gyro and moves the rudder through a servo, according to
    the polarity and size of the signal. A yaw damper can belong to the autopilot or be a fully
    independent unit.
- id: am-ii-i-stability-augmentation
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Stability Augmentation Systems (SAS) (p. 2-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=101"
  last_reviewed_at: 2027-01-09
  text: >-
    A stability augmentation system (SAS) helps steady a helicopter in forward flight and in a
    hover. The simplest form of SAS is force trim. A force trim system has a magnetic clutch and
    springs that keep the cyclic control wherever the pilot released it. A more advanced SAS has
    electric actuators that feed inputs to the hydraulic flight control servos. The commands for
    those inputs come from a computer that senses the helicopter's attitude. Adding heading, speed,
    altitude and navigation inputs to the SAS computer turns the system into a complete autopilot.
    The pilot can override or disconnect the SAS at any time. A SAS lowers pilot workload by
    reducing disturbances and making the controls work together more smoothly. Stability
    augmentation is especially valuable when the pilot has other duties, as in sling load work or
    search and rescue.
