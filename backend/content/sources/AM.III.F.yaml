- id: am-iii-f-dc-generator-types
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Types of DC Generators; Generator Ratings (pp. 4-12 to 4-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=171"
  last_reviewed_at: 2027-01-09
  text: >-
    Direct current (DC) generators are series wound, shunt wound or compound wound, according to how
    the field is connected to the load. A series generator's voltage rises and falls with the load,
    which makes it unsuitable for aircraft. A shunt generator has its field in parallel with the
    load, and without regulation its voltage falls as the load increases. Adding resistance to a
    shunt field circuit lowers the field current and the output voltage. A compound generator has
    both a series and a shunt field and holds a fairly constant voltage. A generator is rated at
    about 14 or 28 volts, slightly above the voltage of the battery that it charges. The nameplate
    gives the greatest current that the generator can safely deliver. Generator rotation is stated
    as seen from the driven end, and a generator of the wrong rotation produces reversed polarity.
    The coming-in speed, usually about 1,500 rpm, is the speed at which a generator first reaches
    its normal voltage.
- id: am-iii-f-generator-maintenance
  title: "FAA-H-8083-32B, Chapter 4"
  section: "DC Generator Maintenance (pp. 4-13 to 4-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=172"
  last_reviewed_at: 2027-01-09
  text: >-
    Direct current (DC) generator maintenance covers the mounting, electrical connections, brushes,
    cleanliness and the operation of the generator and its regulator. Oil inside a generator calls
    for a check of the engine oil seals. Dirt is blown out with compressed air. A brush is seated
    with a strip of number 000 or finer sandpaper, placed with its rough side against the brush. The
    sandpaper is pulled in the direction of armature rotation, and the brush is lifted for the
    return stroke. All carbon dust is cleaned out afterward. Emery cloth must never be used on
    brushes or commutators, because its conductive particles cause arcing. Too much brush spring
    pressure wears the brushes quickly. Too little spring pressure lets the brushes bounce, which
    burns and pits the commutator. Brush spring pressure is measured with a spring scale marked in
    ounces. Brush pigtails must be securely connected and must not restrict the movement of the
    brushes.
- id: am-iii-f-alternators
  title: "FAA-H-8083-31B, Chapter 9"
  section: "DC Alternators & Controls (pp. 9-37 to 9-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=453"
  last_reviewed_at: 2027-01-09
  text: >-
    A direct current (DC) alternator is the belt-driven or gear-driven power source on most modern
    light piston engines. An alternator is generally lighter and more efficient than a DC generator.
    The alternator's field winding rotates inside a stationary, three-phase armature, which may be
    connected in a Y or a delta. A rectifier of six diodes converts the three-phase alternating
    current to DC and takes the place of a commutator. Battery current reaches the rotating field
    through two slip rings and brushes, and the field needs that current to become an electromagnet.
    Alternator brushes carry just the small field current, so they are smaller and last longer than
    generator brushes. Light aircraft alternators commonly deliver 60 to 120 amperes. A solid-state
    regulator, or alternator control unit (ACU), senses voltage with a zener diode and controls
    field current with a transistor. An ACU may also protect against overvoltage and overcurrent and
    detect a failed diode.
- id: am-iii-f-starter-generators
  title: "FAA-H-8083-32B, Chapter 5"
  section: "Electric Starting Systems & Starter Generator Starting System (pp. 5-10 to 5-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=240"
  last_reviewed_at: 2027-01-09
  text: >-
    A starter-generator is a single unit that cranks a turbine engine and then serves as its
    generator. Combining the two functions saves weight and space and reduces the number of spare
    parts. A starter-generator stays permanently geared to the engine and needs no disengaging
    mechanism. The unit is essentially a shunt generator with an added heavy series winding, called
    the C field, that gives high starting torque. Starting uses the series, compensating and
    commutating windings, and typically needs 24 volts and a peak of 1,500 amperes. Generating uses
    the shunt, compensating and commutating windings, with the shunt field connected to the voltage
    control. The compensating and commutating, or interpole, windings keep brush sparking low at all
    loads. An undercurrent relay holds the start circuit on while starter current is high. Starter
    current falls as the engine gains speed, and below about 200 amperes the undercurrent relay
    opens and ends the start. A stop switch ends a start in which the engine fails to reach that
    speed.
- id: am-iii-f-generator-control
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Functions of Generator Control Systems (pp. 9-33 to 9-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=449"
  last_reviewed_at: 2027-01-09
  text: >-
    A generator control unit (GCU) keeps a generator's output within limits as engine speed and
    electrical load change. The GCU regulates voltage by comparing a sample of the output with a
    reference and adjusting the field current. More field current gives more output, and less field
    current gives less. Overvoltage protection opens the relay that supplies field excitation.
    Differential voltage protection keeps a generator off the bus until its voltage is within a
    close tolerance of the others. Paralleling circuits compare the generators on a multiengine
    aircraft and adjust their regulators. Overexcitation protection acts on a generator that is
    carrying more than its share of a paralleled load. Reverse current sensing detects current
    flowing into a failed generator and disconnects the generator from the bus, so that it does not
    drain the battery or the other generators. Solid-state controls are more accurate and reliable
    than the older electromechanical regulators.
- id: am-iii-f-three-unit-regulator
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Generator Controls for Low-Output Generators: Three-Unit Regulators (pp. 9-35 to 9-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=451"
  last_reviewed_at: 2027-01-09
  text: >-
    A three-unit regulator controls a direct current generator with a voltage regulator, a current
    limiter and a reverse-current relay in one housing. The voltage regulator's coil is in parallel
    with the generator output. When voltage is too high, the voltage regulator's points open and
    force the field current through a resistor. The voltage regulator's points vibrate continuously,
    staying closed longer when more output is needed. The current limiter's coil is in series with
    the generator output and carries all of the load current. The current limiter's points normally
    stay closed, and open during an overload to reduce the field current. The reverse-current relay
    connects the generator to the bus once the generator reaches operating voltage. The
    reverse-current relay opens when generator output is lost, which keeps the battery from
    discharging through the generator. A voltage coil closes the reverse-current relay, and a
    current coil helps to hold it closed.
- id: am-iii-f-paralleling
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Paralleling Alternators or Generators (p. 9-56)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=472"
  last_reviewed_at: 2027-01-09
  text: >-
    Paralleling is the process of making two or more generators or alternators share an aircraft's
    electrical load equally. Direct current sources on the same bus share the load equally when
    their output voltages are equal. A paralleling system therefore keeps the two voltages within a
    few tenths of a volt of each other. Most light twins run between 26.5 and 28 volts with their
    alternators operating. In a vibrating-point system, each voltage regulator has a paralleling
    coil that works together with its voltage coil. The two paralleling coils are connected in
    series between the outputs of the two sources. The paralleling coils have no effect while the
    voltages are equal. When one source has the higher voltage, the coils act on the regulator
    points and change the field currents to restore the balance. Modern aircraft use solid-state
    circuits for paralleling, while older aircraft use vibrating-point or carbon-pile regulators.
- id: am-iii-f-constant-speed-drives
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Alternator Drive; AC Alternators Control Systems (pp. 9-43 to 9-44)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=459"
  last_reviewed_at: 2027-01-09
  text: >-
    A constant-speed drive (CSD) is a hydraulic transmission that turns an alternating current (AC)
    generator at a fixed speed while engine speed varies. Constant generator speed keeps the output
    frequency at 400 hertz. An integrated drive generator (IDG) is a CSD and a generator in one
    housing. The engine drives the CSD's hydraulic pump, and a wobble plate adjusts the hydraulic
    drive to control output speed. The oil that operates the CSD may also cool the generator. A
    generator on an auxiliary power unit (APU) usually needs no CSD, because the APU runs at a
    constant speed. Each AC generator has a generator control unit (GCU), which holds its output at
    about 115 to 120 volts and protects against faults. A bus power control unit (BPCU) manages the
    distribution of power to the buses. AC generators connected to the same bus must be in phase, or
    the system will be damaged.
- id: am-iii-f-wire-size-selection
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Voltage Drop in Aircraft Wire & Cable (pp. 4-50 to 4-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=209"
  last_reviewed_at: 2027-01-09
  text: >-
    Wire size selection must meet two requirements: the wire must not drop too much voltage, and it
    must not overheat while carrying its current. To use a wire chart, a mechanic needs the
    conductor length, the current, the permitted voltage drop and the conductor temperature. The
    mechanic must also know whether the load is continuous or intermittent, and whether the wire is
    in free air, a bundle or a conduit. An intermittent load lasts no more than 2 minutes. When the
    chart result falls between two sizes, the larger wire, which has the smaller gauge number, is
    chosen. A continuous load in a 28-volt system is allowed a 1-volt drop from the bus. The main
    cable from a generator or battery to the bus may drop no more than 2 percent of the regulated
    voltage at the generator's rated current. A resistance of 0.005 ohm is satisfactory for the
    ground return path. Aluminum has about 60 percent of copper's conductivity.
- id: am-iii-f-engine-wire-routing
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Protection Against Chafing; Protection Against High Temperature; Routing Precautions (pp. 4-56 to 4-57)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=215"
  last_reviewed_at: 2027-01-09
  text: >-
    Powerplant wiring is routed to protect it from chafing, heat and flammable fluids. A wire bundle
    is clamped at each bulkhead hole, and a grommet is added if the wires come within 1/4 inch of
    the edge. Wires are kept away from exhaust stacks and heating ducts. Wires that must cross a hot
    area need high-temperature insulation, such as fiberglass or Teflon, and often a conduit.
    High-temperature wire must never be replaced with wire that has low-temperature insulation.
    Wiring that runs beside a fuel, oil or oxygen line is placed level with the line or above it,
    with 6 inches of separation where possible. Clamps are spaced so that a broken wire cannot touch
    the line. At separations between 1/2 inch and 2 inches, back-to-back clamps may hold the gap but
    may not support the bundle. No wire may be closer than 1/2 inch to a plumbing line or be
    supported by a flammable fluid line. Wiring stays 3 inches from control cables unless guards are
    fitted.
- id: am-iii-f-protection-and-switches
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Circuit Protection Devices; Switches; Relays (pp. 4-70 to 4-71)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=229"
  last_reviewed_at: 2027-01-09
  text: >-
    A circuit breaker or fuse protects a conductor by opening the circuit before the wire gets hot
    enough to smoke. The protective device is placed as near the power source bus as possible. A
    resettable aircraft circuit breaker should be trip-free, which means that it opens on a fault
    even if its control is held in. Breakers that reset automatically should not be used for
    aircraft circuit protection. The rating stamped on a switch is the continuous current that it
    can carry with its contacts closed. A switch is derated for lamp, inductive and motor loads. An
    incandescent lamp can draw 15 times its normal current at turn-on. A relay or solenoid coil
    releases its stored magnetic energy as an arc when the switch opens. A direct current motor
    draws several times its rated current while starting. Snap-action switches reduce arcing. A
    relay, being operated electrically, can drop out when system voltage is low.
