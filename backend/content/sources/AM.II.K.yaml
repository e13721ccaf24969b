- id: am-ii-k-dc-generator-maintenance
  title: "FAA-H-8083-31B, Chapter 9"
  section: "DC Generator Maintenance (pp. 9-32 to 9-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=448"
  last_reviewed_at: 2027-01-09
  text: >-
    Direct current (DC) generator inspection covers the mounting, electrical connections,
    cleanliness, brushes and the operation of the generator and its regulator. Oil inside a
    generator points to a leaking engine oil seal. Generator brushes are seated with No. 000 or
    finer sandpaper placed under the brush with the grit facing the carbon. The sandpaper is pulled
    only in the direction of armature rotation, and all carbon dust is cleaned out afterward. Emery
    cloth is never used on brushes or commutators, because its conductive particles cause arcing.
    Brush spring pressure is checked against the manufacturer's value with a spring scale that reads
    in ounces. Too much spring pressure wears the brushes quickly. Too little spring pressure lets
    the brushes bounce, which burns and pits the contact surfaces. Brush pigtails must be secure and
    must not restrict the movement of the brushes.

- id: am-ii-k-generator-controls
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Functions of Generator Control Systems; Controls for High-Output Generators (pp. 9-33 to 9-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=449"
  last_reviewed_at: 2027-01-09
  text: >-
    A generator control unit (GCU) regulates and protects a generator by controlling its field
    current. For voltage regulation, a GCU compares a sample of the output with a reference and
    raises or lowers the field current to match. Overvoltage protection opens the relay that
    supplies field excitation. A paralleling circuit adjusts the voltages of two or more generators
    so that they share the load. Differential voltage control keeps a generator off the bus until
    its voltage is within a close tolerance. A starter-generator combines the engine starter and the
    generator in one housing, which saves weight and space on turboprops and small jets. A
    starter-generator has two field windings. During a start, the GCU powers the series field and
    the armature so that the unit runs as a motor. For generating, the GCU disconnects the series
    field and energizes the parallel, or shunt, field.

- id: am-ii-k-three-unit-regulators
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Three-Unit Regulators (pp. 9-35 to 9-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=451"
  last_reviewed_at: 2027-01-09
  text: >-
    A three-unit regulator controls a direct current generator with three relays in one housing: a
    voltage regulator, a current limiter and a reverse-current relay. The voltage regulator coil is
    wired in parallel with the generator output. When voltage rises too high, the voltage regulator
    points open and send the field current through a resistor, and in normal operation those points
    vibrate continuously. The current limiter coil is wired in series with the generator output. The
    current limiter points stay closed in normal flight and open only under excessive load, which
    lowers the field current. The reverse-current relay connects the generator to the bus once the
    generator reaches operating voltage. The reverse-current relay opens when generator output is
    lost, so that the battery cannot discharge through the generator. A reverse-current relay has
    two coils, one sensing voltage and one sensing current.

- id: am-ii-k-dc-alternators
  title: "FAA-H-8083-31B, Chapter 9"
  section: "DC Alternators (pp. 9-37 to 9-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=453"
  last_reviewed_at: 2027-01-09
  text: >-
    A direct current (DC) alternator spins a magnetic field inside a stationary armature and
    rectifies the result to DC. The armature of a DC alternator has three windings, joined in a Y or
    delta pattern, that produce three-phase alternating current (AC). A rectifier of six diodes
    changes the three-phase AC into DC with a slight ripple. The diode rectifier does the job that
    the commutator does in a DC generator. The rotating field winding of an alternator receives its
    current from the aircraft battery through two slip rings and brushes. Alternator brushes carry
    only the small field current, so they are smaller and last longer than generator brushes. The
    diodes are mounted to the alternator case. Alternators on light aircraft are commonly rated from
    60 to 120 amperes, and physical size generally grows with the current rating.

- id: am-ii-k-alternator-care-and-load-limits
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-33 Alternator Diodes to Par. 11-36 Electrical Load Determination (pp. 11-13 to 11-14)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=584"
  last_reviewed_at: 2027-01-09
  text: >-
    An electrical load determination compares the equipment load of an aircraft with the capacity of
    its power sources, and it is made before any electrical equipment is added. Where placards or
    monitoring devices are not used and the battery must be kept charged in flight, the continuous
    load is limited to about 80 percent of generator capacity. The capacity of paralleled generators
    is their combined rating, and the crew needs a quick way to shed load if one generator fails. An
    ammeter in the battery lead should not show discharge except during brief loads such as gear or
    flap operation. Alternator diodes are easily ruined by heat, voltage surges and reversed
    polarity. The battery damps voltage surges, so it must stay connected whenever the alternator is
    running. Connecting a battery backward forward biases the alternator diodes, and the resulting
    current usually destroys them at once.

- id: am-ii-k-ac-alternators
  title: "FAA-H-8083-31B, Chapter 9"
  section: "AC Alternators (pp. 9-40 to 9-41)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=456"
  last_reviewed_at: 2027-01-09
  text: >-
    An alternating current (AC) alternator supplies the large electrical loads of a transport
    aircraft and delivers its output without rectifying it. An AC alternator produces three separate
    voltages, called phases, that are 120 degrees apart. A transport airplane typically has one AC
    alternator on each engine and another on the auxiliary power unit. Backup AC power comes from an
    inverter or from a small alternator driven by a ram air turbine. A modern AC alternator is
    brushless and passes energy to its rotor by electromagnetic induction instead of through slip
    rings, which makes it reliable and easy to maintain. A brushless alternator combines three
    machines on one shaft: the main alternator and two small excitation generators. Output voltage
    is regulated by varying the current in the exciter field. Some AC alternators are cooled by oil
    from the constant speed drive, and that oil level is checked routinely.

- id: am-ii-k-constant-speed-drives
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Alternator Drive (p. 9-43)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=459"
  last_reviewed_at: 2027-01-09
  text: >-
    A constant speed drive (CSD) is a hydraulic transmission between an engine and an alternating
    current (AC) alternator that holds the alternator at one speed while engine speed varies.
    Constant alternator speed is needed to keep the output frequency near 400 hertz. An integrated
    drive generator (IDG) is a CSD and an alternator built into a single unit. Inside a CSD, the
    engine turns a hydraulic pump, a hydraulic drive turns the alternator, and a wobble plate
    adjusts the hydraulic pressure to control output speed. A CSD lets the alternator make the same
    frequency just above idle as at full engine speed. The oil that operates a CSD may also cool the
    alternator. An alternator on an auxiliary power unit (APU) usually needs no CSD, because the APU
    itself is governed to a constant speed.

- id: am-ii-k-ac-power-distribution
  title: "FAA-H-8083-31B, Chapter 9"
  section: "AC Power Systems (p. 9-61)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=477"
  last_reviewed_at: 2027-01-09
  text: >-
    A large aircraft distributes alternating current (AC) from its generators and converts part of
    it to direct current (DC). A transformer rectifier (TR) steps 115-volt AC down and rectifies it
    to low-voltage DC that is compatible with the battery. In a split-bus system, each generator
    powers its own AC bus independently during normal flight. In a parallel system, all
    engine-driven generators are connected together and share the AC loads. Paralleled AC generators
    must be matched in frequency and phase before they are joined, so that their voltage peaks occur
    together. A failed generator in a parallel system simply has to be isolated, because the buses
    are already connected. DC buses can be tied together without regard to phase. If every AC
    generator fails, a static inverter powered from the hot battery bus supplies the essential AC
    loads.

- id: am-ii-k-external-power
  title: "FAA-H-8083-31B, Chapter 9"
  section: "External Power Circuit (p. 9-48)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=464"
  last_reviewed_at: 2027-01-09
  text: >-
    An external power circuit connects a ground power source to the aircraft bus for engine starting
    or maintenance without draining the battery. A typical external power circuit has a receptacle
    on the fuselage, a solenoid that connects the receptacle to the bus, and the related wiring. A
    reverse polarity diode is wired between the receptacle and the coil of the external power
    solenoid. With correct polarity, the diode conducts and the solenoid closes. With reversed
    polarity, the diode blocks the coil current and the solenoid stays open, so the ground source
    never reaches the bus. Reverse polarity protection matters because swapped positive and negative
    connections could severely damage the electrical system. External power can also charge the
    aircraft battery. On a typical light airplane, the battery master switch has to be on before
    external power can run the loads or the starter.

- id: am-ii-k-inverters
  title: "FAA-H-8083-31B, Chapter 9"
  section: "AC Supply (p. 9-53)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=469"
  last_reviewed_at: 2027-01-09
  text: >-
    An inverter changes direct current (DC) into alternating current (AC) for equipment such as
    certain instruments and electroluminescent panel lighting. A rotary inverter is a DC motor that
    drives an AC generator in one housing. Rotary inverters are heavy, inefficient and less
    reliable, so they remain only on older aircraft. A static inverter uses electronic circuits and
    has no moving parts. Common inverter outputs are 26 volts AC and 115 volts AC, and many
    inverters supply both. AC from an inverter is distributed on a circuit that is kept separate
    from the DC system. Some aircraft have an inverter switch, while others power the inverter any
    time that the DC bus is live. Complex aircraft may carry a second inverter as a backup.
    Electroluminescent panels glow when AC is applied and are valued for their efficiency and low
    weight.

- id: am-ii-k-battery-troubleshooting
  title: "FAA-H-8083-31B, Chapter 9"
  section: "NiCd Batteries; Storing & Servicing Facilities; Battery Freezing (pp. 9-21 to 9-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=437"
  last_reviewed_at: 2027-01-09
  text: >-
    Thermal runaway is a self-feeding rise of temperature and charging current in a nickel-cadmium
    (NiCd) battery on a constant-voltage source. In thermal runaway, heat lowers cell resistance,
    the lower resistance draws more current, and the added current makes more heat, which can end in
    fire or explosion. Shorted cells or a hot, discharged battery can start thermal runaway.
    Removing the charging source before the battery passes 160 °F stops the cycle. Vented lead-acid
    and NiCd batteries are stored and serviced in separate areas, because the acid electrolyte of
    one and the alkaline electrolyte of the other ruin each other. A discharged lead-acid battery
    can freeze and damage its plates, so in cold weather its specific gravity is kept at 1.275. NiCd
    electrolyte changes little with state of charge and freezes at about −75 °F. The overall
    condition of a battery can be judged only by a load check.

- id: am-ii-k-circuit-protection
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-48 to 11-51 Circuit Breaker Ratings and Usage (pp. 11-16 to 11-17)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=587"
  last_reviewed_at: 2027-01-09
  text: >-
    An aircraft circuit breaker exists to protect the wire, not the equipment that the wire feeds. A
    breaker is rated to open before the wire exceeds its current rating and before anything
    downstream can smoke or burn. Typical breaker ratings for bundled copper wire are 5 amperes for
    22 gauge, 7.5 for 20 gauge, 10 for 18 gauge, 15 for 16 gauge, 20 for 14 gauge and 30 for 12
    gauge. Fuse ratings are lower for some sizes, such as 10 amperes for 16 gauge and 15 amperes for
    14 gauge. A trip-free breaker opens on a fault no matter where its control is held, and every
    resettable aircraft breaker must be trip-free. Breakers that reset themselves automatically are
    not recommended for aircraft. Using a circuit breaker as a switch is discouraged because the
    practice shortens the life of the breaker.

- id: am-ii-k-switch-derating
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-53 Switches (pp. 11-18 to 11-19)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=589"
  last_reviewed_at: 2027-01-09
  text: >-
    Switch derating means choosing a switch with a nominal rating above the continuous load current,
    so that it survives surges and arcing. The nominal rating stamped on a switch is the current
    that its closed contacts can carry continuously. An incandescent lamp can draw 15 times its
    normal current at turn-on, which may burn or weld the contacts. Relay and solenoid coils release
    stored energy as an arc when the switch opens, and motors both surge at starting and arc at
    shutoff. The required nominal rating is the continuous load current times a derating factor. At
    28 volts direct current, the factors are 8 for lamps, 4 for inductive loads, 3 for motors and 2
    for resistive loads. At 12 volts, the factors are 5 for lamps, 2 for inductive loads and motors,
    and 1 for resistive loads. Abnormal sideways play in a switch warns of failure even when an
    ohmmeter check is good.

- id: am-ii-k-wire-size-and-voltage-drop
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-66 General, Wire Rating (p. 11-24)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=595"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft wire is sized for mechanical strength, current-carrying capacity and allowable voltage
    drop, and it must be matched to its circuit protection. The allowable drop between the bus and
    the equipment ground in continuous operation is 0.5 volt for a 14-volt system, 1 volt for 28
    volts, 4 volts for 115 volts and 7 volts for 200 volts. Intermittent loads are allowed twice
    those drops. Main power wires from the generator or battery to the bus should lose no more than
    2 percent of the regulated voltage. The voltage drop of a wire equals its resistance per foot
    times its length times the current. Measuring voltage drop at a constant input voltage is the
    practical way to judge the resistance of a circuit. Wire smaller than 20 gauge needs extra
    support and should be kept away from heavy vibration and repeated bending. Wire with fewer than
    19 strands is not acceptable.

- id: am-ii-k-shielding
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-106 Electromagnetic Interference (p. 11-56)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=627"
  last_reviewed_at: 2027-01-09
  text: >-
    Electromagnetic interference (EMI) is unwanted voltage induced in a circuit by the field of
    nearby wiring or equipment, and shielding is a grounded metal covering that blocks it. Sensitive
    wiring is either routed away from sources of EMI or shielded well enough to prevent malfunction.
    EMI between two wires grows with the length over which they run parallel and shrinks as the
    distance between them increases. EMI in the wiring of a critical system must be low enough to
    have no effect on its function. A shield should cover at least 85 percent of the wire. Coaxial,
    triaxial, twinaxial and quadraxial cables are used where appropriate. A cable shield is
    connected to ground at one point or at several, depending on what the shield is meant to do.
    Grounded airframe structure can also serve as a shield against EMI.

- id: am-ii-k-bend-radius-and-slack
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-117 Minimum Wire Bend Radii; Par. 11-118 Slack (p. 11-59)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=630"
  last_reviewed_at: 2027-01-09
  text: >-
    Bend radius and slack limits keep aircraft wiring free of strain. A wire bundle is bent to a
    radius of at least 10 outside diameters of its largest wire. Tighter bends are allowed at
    breakouts and reversals when the wire is suitably supported. Radio frequency cable needs a bend
    radius of at least six cable diameters. Sharp bends are avoided in wire that has been marked by
    hot stamping. Wiring is installed with enough slack that it is never under tension, but a bundle
    should normally deflect no more than 1/2 inch between supports. More deflection is acceptable
    only where the bundle cannot touch anything that could chafe it. Wire ends need enough extra
    length for two reterminations. Wiring to movable or shock-mounted equipment must allow the full
    travel of that equipment.

- id: am-ii-k-wiring-near-fluid-lines
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-127 Flammable Fluids and Gases (p. 11-62)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=633"
  last_reviewed_at: 2027-01-09
  text: >-
    Wiring is kept apart from lines that carry fuel, oil, hydraulic fluid, alcohol or oxygen,
    because an arc can puncture a metal line and start a fire. Wherever possible, wiring runs above
    flammable fluid and oxygen lines and at least 6 inches away from them. Where that arrangement is
    impractical, the wiring is routed so that it is not parallel to the lines. The separation
    between wiring and such lines must be at least 2 inches unless the wiring is positively clamped
    or connects directly to the fluid-carrying equipment. Positively clamped wiring may come as
    close as 1/2 inch to a fluid line. Clamps that hold wiring away from a fluid line are not meant
    to support the bundle. Separate support clamps attach the bundle to the same structure that
    carries the line, so that the two cannot move relative to each other.

- id: am-ii-k-wire-clamping
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-146 General, Clamping (p. 11-66)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=637"
  last_reviewed_at: 2027-01-09
  text: >-
    Cushioned clamps are the primary support for aircraft wire bundles and are spaced no more than
    24 inches apart. A wire clamp should fit snugly without pinching, so that a slight pull does not
    slide the bundle through it. A clamp on coaxial cable must not crush or distort the cable. Clamp
    material has to suit the temperature, fluids, sunlight and loads at its location. Clamps are
    mounted with the attaching hardware above them where practical, so that the weight of the bundle
    does not rotate them. Ties may be used between clamps but do not replace them, and adhesive tape
    is not an acceptable support. Plastic clamps and cable ties are not used where their failure
    could let wiring foul a control or chafe. A grommet or clamp protects wiring that passes through
    a bulkhead. Slack after the last clamp keeps strain off the terminals.

- id: am-ii-k-wire-splices
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-167 General, Splicing (p. 11-75)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=646"
  last_reviewed_at: 2027-01-09
  text: >-
    A splice is a permanent joint in a wire, and it is allowed only where it does not reduce the
    reliability or the electrical and mechanical qualities of the wiring. Splices are kept to a
    minimum, kept out of areas of extreme vibration and placed where they can be inspected. Approved
    data is required to splice power wires, coaxial cable, multiplex buses or large-gauge wire. A
    self-insulated splice connector is preferred, but an uninsulated one may be used under plastic
    sleeving that is secured at each end. Environmentally sealed splices suit severe wind and
    moisture problem (SWAMP) areas. With limited exceptions, a wire has no more than one splice
    between any two disconnect points. Splices in a bundle are staggered so that the bundle does not
    grow too thick for its space. Splices are generally kept at least 12 inches from a termination.

- id: am-ii-k-terminals
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-174 General, Terminals (pp. 11-76 to 11-77)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=647"
  last_reviewed_at: 2027-01-09
  text: >-
    A wire terminal connects a wire to a terminal strip or to equipment, and pre-insulated, crimped
    ring-tongue terminals are the preferred type. A terminal joint should be at least as strong in
    tension as the wire and should add negligible resistance. One stud may hold up to four terminal
    lugs, or three lugs plus a bus bar. More terminals are joined by linking adjacent studs with a
    small bus bar. When lugs on a stud differ in diameter, the largest goes on the bottom and the
    smallest on top. Current should pass through the contact faces of the lugs and not through the
    stud. Lugs are positioned so that any movement tends to tighten the nut. Washers and spacers are
    not placed between lug tongues. Aluminum lugs are crimped only to aluminum wire, and their stack
    is clamped between two flat washers. Barriers on a terminal strip keep neighboring terminals
    from touching.

- id: am-ii-k-bonding
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-187 Bonding; Par. 11-188 Bonding Inspection (p. 11-82)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=653"
  last_reviewed_at: 2027-01-09
  text: >-
    Bonding is the electrical connection of conductive parts to the aircraft structure, and it
    guards against static discharge, lightning damage, shock and radio interference. Conductive
    objects on the outside of an airframe are bonded through mechanical joints, conductive hinges or
    bonding straps. Exposed conductive frames of electrical equipment need a bond to structure of
    under 2.5 milliohms. A static bond of under 1 ohm is generally enough to drain the charge from a
    large isolated part. Bonds are attached directly to the basic structure and not by way of other
    bonded parts. Bonding connections must be tight and free of corrosion, and they use standard
    screws or bolts rather than self-tapping screws. A bonding jumper must not restrict any moving
    part. Metal conduit is bonded at each end and at every break. Signs of arcing point to
    intermittent contact between conductive surfaces.

- id: am-ii-k-lightning-protection
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-193 Lightning Protection Bonding (p. 11-89)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=660"
  last_reviewed_at: 2027-01-09
  text: >-
    Lightning protection bonding gives lightning current a safe, low-resistance path through an
    airframe. Riveted and bolted joints provide most lightning bonding, but control surfaces,
    nacelles and antennas may need more. Bonding jumpers across control surface hinges keep
    lightning current from burning the hinges and causing a loss of control. Each hinge should have
    a copper jumper of at least 6,500 circular mils, and every control surface should have at least
    two jumpers. Jumpers that may be exposed to arcing need 40,000 circular mils or more. Sharp
    bends and loops are avoided in lightning jumpers, because the magnetic forces of a strike can
    break them. Composite structure may need added metal surfaces, and wiring inside a composite
    airframe may need copper overbraid, conduit or cable trays. Control cables and push rods that
    reach the extremities of an airframe may need bonding or insulators to keep lightning current
    out.

- id: am-ii-k-connectors
  title: "AC 43.13-1B, Chapter 11"
  section: "Par. 11-234 Spare Contacts; Par. 11-235 Installation (pp. 11-111 to 11-112)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=682"
  last_reviewed_at: 2027-01-09
  text: >-
    An electrical connector lets wiring be disconnected, and it must be installed to keep out
    moisture and prevent wrong mating. Every cavity of a connector is filled with a wired or unwired
    contact, and each unwired contact receives a plastic sealing plug. Spare contacts are best
    placed around the outside of the connector for easy access. Adjacent connectors should differ in
    shell size, coupling, insert arrangement or keying so that they cannot be swapped. Color stripes
    and markings are not a dependable safeguard against cross-connection because they deteriorate.
    Wires that serve the same function in redundant systems go through separate connectors. Wire
    diameter must match the sealing range of the rear grommet, and one wire per crimp contact is
    recommended. Wiring is routed so that moisture drains away from connectors. A strain relief
    backshell is required where wires are very small, vibration is high or maintenance is frequent.

- id: am-ii-k-soldering
  title: "FAA-H-8083-31B, Chapter 5"
  section: "Soldering (p. 5-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=296"
  last_reviewed_at: 2027-01-09
  text: >-
    Soldering joins metal parts with a nonferrous alloy that melts below 800 °F and is drawn into
    the joint by capillary action. Soft solder is mainly tin and lead, and the proportions set its
    melting point. Soft solder makes a strong electrical connection with low resistance. A soldering
    iron transfers heat best when its tip is clean and tinned, which means coated with a thin,
    bright layer of solder. An iron is tinned by fluxing the hot tip and wiping solder across it.
    Flux cleans the surfaces to be joined and helps the solder flow into the joint. Most fluxes are
    corrosive and have to be cleaned off after the work. Electrical connections are made only with
    soft solder and rosin flux, because rosin does not corrode them. Silver solder is used for parts
    such as high-pressure oxygen lines that must withstand vibration and heat.

- id: am-ii-k-soldering-semiconductors
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Electrostatic Discharge (ESD) Considerations (p. 12-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=446"
  last_reviewed_at: 2027-01-09
  text: >-
    Solid-state components, such as diodes, transistors and integrated circuits, are easily damaged
    by soldering heat, excessive test voltage and electrostatic discharge (ESD). A diode or
    transistor is soldered with a low-wattage iron and a heat sink so that as little heat as
    possible reaches it. Power is removed from a circuit before any component is replaced.
    Components must not be pried off a circuit board. Test equipment is grounded to the circuit
    before a signal is injected or monitored, and test voltages stay within the ratings of the
    components. Transistors should not be tested on an ohmmeter range that passes more than 1
    milliampere. Where test points are close together, the bare part of each probe is kept short to
    prevent a short circuit. A technician prevents ESD damage by wearing a grounding wrist strap,
    touching the chassis of a removed unit first and capping open connectors.

- id: am-ii-k-instrument-panel-installation
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Instrument Panels; Instrument Mounting (pp. 10-77 to 10-79)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=596"
  last_reviewed_at: 2027-01-09
  text: >-
    An instrument panel is usually a sheet of aluminum alloy with a dark, nonglare finish, carried
    on shock mounts that absorb low-frequency, high-amplitude shocks. Bonding straps give a
    shock-mounted panel electrical continuity with the airframe. The weight of the panel determines
    the type and number of shock mounts. A shock-mounted panel must move freely in every direction
    without striking its supporting structure. A panel with too little clearance calls for a check
    of the mounts for looseness, cracks and deterioration. A flanged instrument is held by screws at
    its corners, which are usually nonferrous. A flangeless instrument slides in from the front and
    is gripped by a clamp fixed to the back of the panel, with the clamp screw reached from the
    front. Instruments must not touch each other during landing shocks. Installing an instrument
    with a different power rating may require an electrical load check.

- id: am-ii-k-exterior-lights
  title: "FAA-H-8083-31B, Chapter 9"
  section: "Position Lights; Anticollision Lights (pp. 9-100 to 9-101)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=516"
  last_reviewed_at: 2027-01-09
  text: >-
    Position lights, also called navigation lights, show the orientation of an aircraft and are
    required for night operation. A set of position lights has a red light on the left wingtip, a
    green light on the right wingtip and a white light that faces aft. A fuse or breaker protects
    each position light circuit. Light-emitting diode position lights offer good visibility, high
    reliability and low power use. An anticollision light warns other aircraft and may be a red
    rotating beacon or a white strobe. A rotating beacon flashes 40 to 100 times a minute and is
    placed where it will not impair the crew's vision or mask the position lights. A strobe light
    flashes when a capacitor in its power pack discharges at high voltage through a sealed tube of
    xenon gas. Strobes are usually mounted at the wingtips and sometimes on the tail.

- id: am-ii-k-tracing-open-circuits
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Troubleshooting Open Faults in a Series Circuit (p. 12-82)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=523"
  last_reviewed_at: 2027-01-09
  text: >-
    An open circuit is a break in the current path, and it is among the most common electrical
    faults. Opens are caused by burned-out components, cracked solder joints and wires disturbed
    during maintenance, and they often leave no visible sign. No current flows in an open series
    circuit, so the good components drop no voltage and the entire source voltage appears across the
    break. A voltmeter connected to ground therefore reads source voltage at every point on the
    supply side of an open and zero at every point beyond it. A voltmeter draws too little current
    to operate the load. An open can also be found with an ohmmeter after power is removed and the
    component is isolated. A component that shows a resistance reading has continuity, while an
    infinite reading identifies the open component.
