- id: am-ii-m-classes-of-fire
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Introduction; Classes of Fires (p. 17-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=973"
  last_reviewed_at: 2027-01-09
  text: >-
    A fire zone is a region of an aircraft that the manufacturer has designed to need fire detection
    or extinguishing equipment and high fire resistance. Fixed fire protection typically covers the
    engines, the auxiliary power unit (APU), cargo compartments, lavatories, electronics bays, wheel
    wells and bleed air ducts. A complete fire protection system has both a detection system and an
    extinguishing system. Fires are classed by what is burning. A Class A fire burns ordinary
    combustibles, including paper, cloth, wood, rubber and plastics. A Class B fire burns flammable
    liquids or gases, including fuel, oil, grease, solvent and oil-based paint. A Class C fire
    involves energized electrical equipment and calls for an agent that does not conduct
    electricity. A Class D fire burns a combustible metal, such as magnesium or titanium.
    Rate-of-rise, optical, pneumatic loop and electric resistance detectors give fast fire
    detection. Smoke detectors are better suited to places where materials smolder.
- id: am-ii-m-thermal-switch-system
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Thermal Switch System (p. 17-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=974"
  last_reviewed_at: 2027-01-09
  text: >-
    A thermal switch fire detection system uses heat-sensitive switches that close at a set
    temperature and turn on a warning light. The thermal switches are wired in parallel with one
    another, and the group is in series with the light. Any one thermal switch can therefore
    complete the circuit and signal a fire or overheat. The aircraft's electrical system powers the
    warning light. The aircraft manufacturer decides how many switches are needed, and may connect
    them all to one light or give each its own. In a loop arrangement, current has two paths between
    the switches and the light, so a single break in the loop does not prevent a warning. Energizing
    the test relay turns the loop into a series circuit, which checks all of the wiring and the
    bulb. A push-to-test light checks the bulb through a separate test circuit. A dimming relay
    lowers the brightness by placing a resistor in the lamp circuit.
- id: am-ii-m-pneumatic-detectors
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Pneumatic Continuous-Loop Systems (pp. 17-6 to 17-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=978"
  last_reviewed_at: 2027-01-09
  text: >-
    A pneumatic continuous-loop detector is a sealed, gas-filled tube that signals a fire or
    overheat when heat raises its internal pressure. Pneumatic systems are also known as Lindberg,
    Systron-Donner or Meggitt systems. The averaging function uses helium, whose pressure rises with
    the overall temperature of the tube until a diaphragm closes the alarm switch. The discrete
    function uses a core that gives off hydrogen when even a short section is heated strongly by
    flame or hot gas. Both functions reverse on cooling, when the helium pressure falls and the core
    takes the hydrogen back. The average and discrete alarm temperatures are set at the factory and
    cannot be adjusted in the field. Normal helium pressure holds a second switch, the integrity
    switch, closed. A leak lets the integrity switch open, which signals a fault and keeps the
    detector from responding to a test. The diaphragm is the detector's sole moving part.
- id: am-ii-m-zones-by-airflow
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Fire Zones (p. 17-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=979"
  last_reviewed_at: 2027-01-09
  text: >-
    Fire zone classes describe the airflow through a compartment and are distinct from the classes
    of fire. A Class A zone has heavy airflow past a regular arrangement of similar obstructions,
    like the cylinders in a reciprocating engine's power section. A Class B zone has heavy airflow
    past aerodynamically clean surfaces, as in heat exchanger ducts and exhaust manifold shrouds. A
    turbine engine compartment can be Class B if it is smooth, lined and drained so that flammable
    fluid cannot pool. A Class C zone has relatively low airflow, as in an accessory compartment
    that is walled off from the power section. A Class D zone has little or no airflow, and examples
    are poorly ventilated wing compartments and wheel wells. A Class X zone has heavy airflow and
    unusual construction, with deep pockets that make it hard to spread extinguishing agent evenly.
    A Class X zone needs about twice as much agent as a Class A zone.
- id: am-ii-m-smoke-detectors
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Smoke Detectors (p. 17-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=980"
  last_reviewed_at: 2027-01-09
  text: >-
    A smoke detection system samples the air in lavatories and in cargo and baggage compartments for
    evidence of fire. Smoke detection is chosen where a fire is likely to give off a great deal of
    smoke before it gets hot enough to trigger a heat detector. The two common kinds of smoke
    detector are the light refraction type and the ionization type. A light refraction, or
    photoelectric, detector contains a light source and a photoelectric cell. Smoke particles
    deflect light onto the cell, which then produces a current that turns on the warning. An
    ionization detector sounds a horn and lights an indicator when smoke changes the ion density of
    the air in the detector. A typical ionization system runs on 28 volts of direct current from the
    aircraft. A test switch on the control panel checks both the alarm output and the sensitivity of
    the sensor.
- id: am-ii-m-carbon-monoxide-detectors
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Carbon Monoxide Detectors (pp. 17-8 to 17-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=980"
  last_reviewed_at: 2027-01-09
  text: >-
    A carbon monoxide (CO) detector warns of a colorless, odorless and deadly gas that incomplete
    combustion produces. CO detectors are most common in aircraft whose cabins are warmed by an
    exhaust shroud heater or a combustion heater. Turbine bleed air heating poses no comparable CO
    threat, because the air is taken from the engine ahead of the combustion chamber. As little as 2
    parts of CO in 10,000 can cause headache, dullness and lethargy in a few hours. CO detectors may
    be electronic or chemical. A chemical button, card or badge is normally tan and darkens to gray
    and then black when exposed to CO. The higher the concentration, the faster the color changes. A
    chemical indicator reacts in 15 to 30 minutes at 50 parts per million, and in 2 to 5 minutes at
    100 parts per million. A contaminated portable CO tester is returned to service by fitting a new
    indicating element.
- id: am-ii-m-extinguishing-agents
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Extinguishing Agents & Portable Fire Extinguishers (pp. 17-9 to 17-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=981"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft fire extinguishing agents include Halons, halocarbon replacements, carbon dioxide, dry
    chemicals and water. Halons work on Class A, B and C fires, leave no residue, do not conduct
    electricity and have fairly low toxicity. Halon 1301 is a total flooding agent, and Halon 1211
    is a streaming agent. Halon must not be used on a Class D fire, because it can react violently
    with burning metal. Halon production has been banned because Halon depletes the ozone layer, but
    aircraft may still use it. Accepted Halon replacements include HFC-227ea, HFC-236fa and HCFC
    Blend B. Carbon dioxide (CO2) is about 1.5 times as heavy as air and puts out a fire mainly by
    displacing oxygen. CO2 provides its own discharge pressure, although nitrogen may be added for
    very cold climates. Discharging CO2 forms dry ice snow at −110 °F. CO2 can suffocate a person
    who breathes it at extinguishing concentrations, and it cannot put out burning magnesium or
    titanium.
- id: am-ii-m-portable-extinguishers
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Flight Deck & Cabin Interiors; Extinguisher Types (p. 17-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=982"
  last_reviewed_at: 2027-01-09
  text: >-
    A portable fire extinguisher is a hand-held unit for fighting a fire in the cabin or on the
    flight deck. The most common cabin extinguishers contain Halon 1211 or water. Halon and
    halocarbon clean agents are rated for Class A, B and C fires, so they can be used on flammable
    liquids and electrical equipment. Water is for Class A fires, where it cools the material and
    soaks it so that it does not reignite. Water must not be used on an electrical fire. Carbon
    dioxide blankets Class B and C fires but is not recommended for hand-held use inside an
    aircraft. Multipurpose dry chemical, made of monoammonium phosphate, controls Class A, B and C
    fires. Dry chemical is unsuitable for the cabin or flight deck, because it can corrode
    electronics, block the crew's vision and leave a residue that is hard to clean up. Specialized
    dry powder is for Class D fires in ground operations.
- id: am-ii-m-cargo-compartments
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Cargo Fire Detection (pp. 17-13 to 17-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=985"
  last_reviewed_at: 2027-01-09
  text: >-
    Cargo and baggage compartments in transport aircraft are classified by how a fire in them is
    discovered and controlled. A required cargo fire detection system must give the crew a visual
    indication within 1 minute of the start of a fire. The crew must be able to test each cargo
    detector circuit in flight. In a Class A compartment, a crewmember at his or her station would
    easily notice a fire and can reach every part in flight. A Class B compartment has its own smoke
    or fire detector and enough access for a crewmember to reach any part with a hand extinguisher.
    A Class C compartment has a detector and a built-in extinguishing system that is controlled from
    the flight deck. A Class C compartment also has ventilation controls and keeps smoke and agent
    out of occupied areas. A Class E compartment, found on all-cargo airplanes, has a detector and
    lets the crew shut off its ventilating airflow.
- id: am-ii-m-cargo-extinguishing
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Cargo & Baggage Compartment Fire Detection & Extinguisher System (pp. 17-14 to 17-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=986"
  last_reviewed_at: 2027-01-09
  text: >-
    A cargo fire protection system combines optical smoke detectors with Halon bottles that the
    flight crew discharges. Fans pull compartment air through sampling ports, a water separator and
    a heater before it reaches the smoke detector. Smoke scatters light from a light-emitting diode
    onto a photodiode and causes an alarm. If a diode fails or becomes contaminated, the detector
    switches to its other set of diodes and sends a fault message. Dump bottles empty at once to
    knock down a cargo fire. Metered bottles discharge slowly after a delay, replacing agent that
    leaks away and keeping the fire suppressed for 180 minutes. Each bottle holds Halon 1301 or an
    equivalent agent under nitrogen pressure, sealed by a diaphragm. A squib is an explosive device,
    fired by electric current, that breaks the diaphragm. A pressure switch tells the flight deck
    that a bottle has discharged. Flow control valves route the agent to the selected compartment.
- id: am-ii-m-lavatory-protection
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Lavatory Smoke Detectors; Lavatory Fire Extinguisher System (pp. 17-16 to 17-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=988"
  last_reviewed_at: 2027-01-09
  text: >-
    Lavatory fire protection consists of a smoke detector in the ceiling and an automatic
    extinguisher in the waste compartment. Airplanes that seat 20 or more passengers have lavatory
    smoke detection. The lavatory smoke warning appears on the flight deck, or as a light or sound
    that a flight attendant will readily notice. In a typical system, smoke lights a red alarm
    indicator on the detector and operates a horn, a call light and a chime. A reset or interrupt
    switch cancels the cabin indications, but the red indicator stays lit for as long as smoke
    remains. The lavatory extinguisher is a small bottle of Halon 1301 or an equivalent agent, with
    two nozzles sealed by solder. The solder melts at about 170 °F and releases the agent into the
    waste compartment, with no action by the crew. Weighing is often the sole means of telling
    whether a lavatory bottle is still charged.
- id: am-ii-m-sensing-element-inspection
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Fire Detection System Maintenance (pp. 17-17 to 17-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=989"
  last_reviewed_at: 2027-01-09
  text: >-
    Inspection of a continuous-loop fire detector looks for damage to the sensing element and for
    faults in its support. Typical damage includes sections crushed by panels, abrasion against
    structure, and bits of safety wire that could short spot detector terminals. Dents and kinks are
    judged against the manufacturer's limits. An acceptable dent or kink is left alone, because
    straightening it creates stresses that can make the tube fail. End nuts must be tight and safety
    wired, and a copper crush gasket is renewed whenever its connection is opened. Clamps on a
    straight run are usually 8 to 10 inches apart, since long unsupported sections can vibrate and
    break. The first clamp is usually 4 to 6 inches from an end connector. An element normally runs
    straight for 1 inch from a connector, and the preferred bend radius is 3 inches. Each grommet is
    centered in its clamp, with the split toward the outside of the nearest bend. Oil softens
    grommets and heat hardens them.
- id: am-ii-m-container-servicing
  title: "FAA-H-8083-31B, Chapter 17"
  section: "Fire Extinguisher System Maintenance (pp. 17-19 to 17-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=991"
  last_reviewed_at: 2027-01-09
  text: >-
    Fire extinguishing system maintenance covers the agent containers, the discharge cartridges and
    valves, the discharge tubing and the wiring. Discharge tubing is tested for leaks, and the
    electrical wiring is tested for continuity. Container pressure is checked periodically against
    limits that vary with ambient temperature, and a container outside those limits is replaced. A
    new container usually arrives with its cartridge and discharge valve as separate parts. Before
    the container is installed, the cartridge is assembled into the discharge valve, and the valve
    is attached with a swivel nut that seats on a packing ring. A cartridge taken out of one
    discharge valve should not be put into another. The contact point protrudes a different distance
    in each valve and leaves a dent in the cartridge. A cartridge dented by a long contact point may
    not touch a shorter one, leaving the firing circuit open. The aircraft maintenance manual
    governs all work on a specific system.
