- id: am-iii-e-engine-fire-zones
  title: "FAA-H-8083-32B, Chapter 9"
  section: "Fire Zones; Engine Fire Extinguishing System; Fire Extinguishing Agents (p. 9-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=356"
  last_reviewed_at: 2027-01-09
  text: >-
    Designated fire zones are the parts of a powerplant installation that need fire protection. The
    designated zones include the engine power section, the accessory section, any auxiliary power
    unit (APU) compartment and any fuel-burning heater installation. On a turbine engine, the
    compressor and accessory sections are designated fire zones. The combustor, turbine and tailpipe
    sections are designated fire zones when they contain lines or components that carry flammable
    fluid or gas. A transport category aircraft must be able to deliver two adequate discharges of
    agent to an engine fire zone, which is called a two-shot system. A one-shot system is allowed
    for an APU or a combustion heater. Many extinguishing systems spread agent through perforated
    tubes or nozzles. A high rate of discharge (HRD) system instead empties through open-ended tubes
    in 1 to 2 seconds. Halon 1301 is the most common engine agent, because it is effective,
    noncorrosive, fairly low in toxicity and needs no cleanup.
- id: am-iii-e-thermocouple-detection
  title: "FAA-H-8083-32B, Chapter 9"
  section: "Thermocouple Systems (pp. 9-2 to 9-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=351"
  last_reviewed_at: 2027-01-09
  text: >-
    A thermocouple fire warning system responds to the rate at which temperature rises, not to a
    fixed temperature. Each thermocouple has an exposed hot junction and a reference, or cold,
    junction insulated in a dead air space. A fire heats the hot junction faster than the reference
    junction, and the temperature difference generates a voltage. Gradual heating warms both
    junctions together, so a thermocouple system gives no warning of a slow overheat. A short
    circuit in a thermocouple system also gives no warning. The thermocouples are wired in series
    with one another and with a sensitive relay, which closes when the current passes 4
    milliamperes. The sensitive relay connects aircraft power to a slave relay, and the slave relay
    turns on the warning light. The wiring is divided into detector, alarm and test circuits, and
    detector circuit resistance is usually 5 ohms or less. A resistor across the slave relay coil
    absorbs its self-induced voltage and protects the fragile sensitive relay contacts from arcing.
- id: am-iii-e-optical-detection
  title: "FAA-H-8083-32B, Chapter 9"
  section: "Optical Fire Detection Systems; Pneumatic Thermal Fire Detection (p. 9-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=352"
  last_reviewed_at: 2027-01-09
  text: >-
    An optical fire detector, or flame detector, gives an alarm when it senses the radiation that is
    characteristic of a hydrocarbon flame. Optical detectors come in infrared (IR) and ultraviolet
    types. Infrared flame detectors are found mainly on light turboprop and helicopter engines.
    Radiation from a fire crosses the air space, passes through the detector's window and reaches a
    filter. The filter admits a narrow band of wavelengths near 4.3 micrometers, which warms the
    sensor slightly and generates a small voltage. Electronic circuits compare the signal with the
    time signature of real flames, so that sunlight and incandescent lamps do not cause false
    alarms. A pneumatic spot detector works differently, using a sealed tube of helium connected to
    a responder. Heat raises the helium pressure until an alarm switch closes. If the helium leaks
    away, an integrity switch opens and reports a fault.
- id: am-iii-e-continuous-loop-detection
  title: "FAA-H-8083-32B, Chapter 9"
  section: "Continuous-Loop Detector Systems (pp. 9-3 to 9-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=352"
  last_reviewed_at: 2027-01-09
  text: >-
    A continuous-loop fire detector is a long, heat-sensitive element that covers a fire zone more
    completely than spot detectors can. Continuous loops respond to temperature itself and not to
    its rate of rise. A Fenwal element is an Inconel tube with one nickel center wire, packed in
    eutectic salt. Heat at any point sharply lowers the salt's resistance, so current flows from the
    center wire to the tube and the control unit gives an alarm. A Fenwal system resets itself on
    cooling. A Fenwal element wired as a loop still detects fire after one break, and with two
    breaks just the section between them is lost. A Kidde element is an Inconel tube with two wires
    in a thermistor core, one of them grounded. Kidde core resistance falls as temperature rises,
    first to an overheat set point and then to a lower fire set point. An overheat warning can
    result from leaking bleed air or combustion gas. The control unit recognizes a short because
    resistance drops faster than in a fire.
- id: am-iii-e-dual-loop-systems
  title: "FAA-H-8083-32B, Chapter 9"
  section: "Continuous-Loop Detector Systems: System Test; Dual-Loop Systems (pp. 9-5 to 9-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=354"
  last_reviewed_at: 2027-01-09
  text: >-
    A dual-loop fire detection system has two complete loops that must both sense a fire before a
    warning is given. The dual-loop arrangement is called AND logic, and it greatly reduces false
    fire warnings. If one loop fails its preflight test, a selector disconnects it and lets the
    other loop give the warning alone. One working loop meets the detection requirements, so the
    aircraft can be dispatched and the repair deferred. With automatic self-interrogation, a fire
    signal from one loop triggers an immediate test of the other. The fire signal is suppressed if
    the other loop tests good, and passed to the crew if the other loop tests inoperative. The
    flight deck test switch connects one end of a loop to a circuit that simulates the resistance of
    a fire. A successful test proves the continuity of the loop, the control circuits and the alarm
    circuit. Sensing elements are often clamped to prebent support tubes that protect them from
    vibration and chafing.
- id: am-iii-e-detection-troubleshooting
  title: "FAA-H-8083-32B, Chapter 9"
  section: "Fire Detection System Troubleshooting (pp. 9-11 to 9-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=360"
  last_reviewed_at: 2027-01-09
  text: >-
    Troubleshooting an engine fire detection system deals mostly with false alarms, intermittent
    alarms and failed tests. An intermittent alarm usually comes from an intermittent short, such as
    a loose or frayed wire or an element worn through by rubbing. Moving the wiring can often
    reproduce an intermittent short. A steady false alarm is isolated by disconnecting the sensing
    loop from the control unit. If the alarm then stops, the fault is in the loop, which may have
    been bent against a hot engine part. A shorted section is found by isolating the elements one
    after another around the loop. A kink or sharp bend can let the inner wire touch the tube, and
    is located by tapping the element while watching an ohmmeter. Moisture rarely causes a false
    alarm, but such an alarm lasts until the moisture is gone. No alarm on test can mean a faulty
    test switch, control unit or lamp, no electrical power, or an open element or wire.
- id: am-iii-e-ground-fires
  title: "FAA-H-8083-32B, Chapter 9"
  section: "Turbine Engine Ground Fire Protection; Fire Extinguishing Agents (pp. 9-7 to 9-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=356"
  last_reviewed_at: 2027-01-09
  text: >-
    A tailpipe fire is an internal turbine engine fire that can occur during a false start or a
    shutdown. The first remedy for a tailpipe fire is to motor the engine with the starter, with the
    fuel shut off, so that the airflow blows the fire out. An engine that is already running can be
    accelerated to rated speed for the same effect. Extinguishing agent is directed into the
    tailpipe if the fire continues. Too much carbon dioxide (CO2), or any other agent that chills,
    can shrink the turbine housing onto the turbine and destroy the engine. CO2 is common in ramp
    extinguishers for fighting engine and auxiliary power unit fires from outside the aircraft. CO2
    works on flammable fluid fires and electrical fires, and part of it becomes dry ice snow at −110
    °F as it discharges. Many aircraft have spring-loaded or pop-out doors that give quick access to
    the compressor, burner and tailpipe compartments.
- id: am-iii-e-containers-and-indicators
  title: "FAA-H-8083-32B, Chapter 9"
  section: "Containers; Discharge Valves; Two-Way Check Valve; Discharge Indicators (pp. 9-8 to 9-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=357"
  last_reviewed_at: 2027-01-09
  text: >-
    An engine fire extinguisher container, or fire bottle, stores liquid halogenated agent under the
    pressure of a gas, usually nitrogen. Most fire bottles are stainless steel spheres, the lightest
    shape for the job. The discharge valve holds a frangible disc and an explosive cartridge, or
    squib, that ruptures the disc to release the agent. A safety relief diaphragm vents the bottle
    if excessive heat raises its pressure too far. A gauge or pressure switch shows the state of
    charge. In a two-shot system, a two-way check valve keeps agent from the reserve bottle from
    flowing back into the emptied main bottle. Discharge indicator discs are mounted in the aircraft
    skin. A missing red disc means a thermal discharge, in which heat caused the bottle to dump its
    contents overboard through the relief fitting. A missing yellow disc means that the flight crew
    fired the system. In either case the bottle must be replaced before the next flight.
- id: am-iii-e-extinguisher-maintenance
  title: "FAA-H-8083-32B, Chapter 9"
  section: "Fire Extinguisher System Maintenance Practices (pp. 9-12 to 9-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=361"
  last_reviewed_at: 2027-01-09
  text: >-
    A fire bottle pressure check compares the container's gauge reading with minimum and maximum
    limits for the ambient temperature. Bottle pressure changes with temperature, so the limits are
    given as two curves on a pressure-temperature chart. The mechanic finds the temperature on the
    chart and reads the lowest and highest acceptable pressures from the curves. A container whose
    pressure falls outside the curves is replaced. A discharge cartridge, or squib, has a limited
    service life, which the manufacturer usually states in years. Cartridges with lives of 5 years
    or more are available. Cartridge life is counted from the manufacturer's date stamp, normally
    found on the cartridge face. Reading the date stamp usually means disconnecting the electrical
    leads and the discharge line and taking the plug body off the container. Other regular tasks on
    an engine fire extinguishing system are leak testing the discharge tubing and checking the
    wiring for continuity.
- id: am-iii-e-fire-switches
  title: "FAA-H-8083-32B, Chapter 9"
  section: "Squib; Engine Fire Switches; Engine Fire Operation (pp. 9-16 to 9-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=365"
  last_reviewed_at: 2027-01-09
  text: >-
    An engine fire switch indicates a fire, stops the engine, isolates it from the aircraft's
    systems and controls the extinguishing system. On the Boeing 777, a solenoid lock prevents the
    switch from being pulled by accident. A fire warning energizes the solenoid and unlocks the
    switch, and a fire override switch unlocks it manually. Pulling the fire switch closes the fuel
    spar valve, the hydraulic pump shutoff valve and the bleed air valve. Pulling the fire switch
    also trips the generator fields and cuts power to the thrust reverser isolation valve. No agent
    is released until the pulled switch is turned to a discharge position and held for one second.
    Turning the switch fires a squib, which drives a slug through a disc so that nitrogen pressure
    can push Halon into the nacelle. Each of the two bottles has two squibs, one for each engine. If
    the fire continues, turning the switch the other way fires the second bottle.
- id: am-iii-e-apu-fire-protection
  title: "FAA-H-8083-32B, Chapter 9"
  section: "APU Fire Detection & Extinguishing System (pp. 9-17 to 9-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=366"
  last_reviewed_at: 2027-01-09
  text: >-
    An auxiliary power unit (APU) fire protection system resembles an engine system, but must also
    work when nobody is on the flight deck. On the Boeing 777, the APU fire detection system gives a
    warning and shuts the APU down automatically. The system is in unattended mode when the airplane
    is on the ground with its engines stopped. In unattended mode, an APU fire causes the
    extinguisher bottle to discharge automatically. The system is in attended mode whenever an
    engine is running, and the crew then discharges the bottle manually. Pulling the APU fire switch
    stops the APU and isolates it from the aircraft's systems. Holding the pulled switch at either
    discharge position for one second fires the squib and floods the APU compartment. A bottle
    discharge light confirms the release. A second set of APU fire controls is on a panel on the
    nose landing gear, within reach of ground personnel.
