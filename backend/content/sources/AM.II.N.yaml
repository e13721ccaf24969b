- id: am-ii-n-rotor-systems
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Main Rotor System (pp. 1-42 to 1-44)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=68"
  last_reviewed_at: 2027-01-09
  text: >-
    A helicopter's main rotor consists of a mast, a hub and blades, and is classed as rigid,
    semirigid or fully articulated by how the blades move relative to the hub. Feathering is
    rotation of a blade about its spanwise axis to change pitch, and all three types allow it. A
    rigid rotor has no flapping or drag hinges, so its blades absorb those forces by bending. A
    semirigid rotor has a teetering hinge, so one blade flaps down as the other flaps up, and has no
    drag hinge. A fully articulated rotor gives each blade a horizontal hinge for flapping and a
    vertical drag hinge for lead and lag. Lead and lag, also called hunting, is the response to
    Coriolis effect, and dampers and stops limit the motion. Elastomeric bearings deform and spring
    back instead of rolling, so they absorb vibration and need no regular lubrication. Composite
    hubs that flex can replace many hinges and bearings.

- id: am-ii-n-torque-and-precession
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Torque Compensation; Gyroscopic Forces (pp. 2-18 to 2-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=89"
  last_reviewed_at: 2027-01-09
  text: >-
    Torque effect is the tendency of a helicopter's fuselage to turn opposite to its engine-driven
    main rotor. Torque effect grows with engine power and is absent in autorotation, when the engine
    is not driving the rotor. A single-rotor helicopter usually opposes torque with a tail rotor,
    whose thrust the pilot varies with the pedals. A Fenestron does the same job with a shrouded
    fan, and the NOTAR system uses air blown from slots and a duct in the tail boom. Gyroscopic
    precession makes a spinning rotor respond to a force about 90 degrees later in the direction of
    rotation. A blade whose pitch is increased therefore reaches its highest point a quarter turn
    afterward, and a blade whose pitch is decreased reaches its lowest point a quarter turn
    afterward. To tilt the disk forward, blade pitch is lowered on the advancing side and raised on
    the retreating side.

- id: am-ii-n-hovering
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Translating Tendency or Drift; Ground Effect (pp. 2-21 to 2-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=92"
  last_reviewed_at: 2027-01-09
  text: >-
    Translating tendency is the drift of a hovering single-rotor helicopter in the direction of its
    tail rotor thrust. With a main rotor that turns counterclockwise as seen from above, the drift
    is to the right. Designers counter the drift by mounting the transmission and mast at a slight
    angle or by rigging the cyclic control, so that the rotor disk tilts slightly left in a hover.
    Ground effect is the gain in rotor efficiency within about one rotor diameter of the surface.
    The ground turns the downwash outward, which reduces the induced flow through the disk and
    restricts the blade tip vortices. The same lift is then produced with a lower blade angle, less
    induced drag and less power. Ground effect is strongest in calm air over a firm, smooth surface,
    and is weakened by tall grass, rough terrain and water.

- id: am-ii-n-forward-flight
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Effective Translational Lift (ETL); Dissymmetry of Lift (pp. 2-23 to 2-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=94"
  last_reviewed_at: 2027-01-09
  text: >-
    Dissymmetry of lift is the unequal lift of the advancing and retreating halves of a rotor disk
    in forward flight. The helicopter's airspeed adds to the rotational speed of the advancing blade
    and subtracts from that of the retreating blade. Blade flapping and cyclic feathering equalize
    the lift. The advancing blade flaps up, which lowers its angle of attack, while the retreating
    blade flaps down, which raises its angle of attack. At high forward speed, the slow airflow and
    high angle of attack make the retreating blade stall. Retreating blade stall causes vibration, a
    nose-up pitch and a roll, and normally sets the helicopter's maximum speed. Translational lift
    is the gain in rotor efficiency that comes from horizontal airflow. Effective translational lift
    (ETL) arrives at about 16 to 24 knots, when the rotor leaves its own vortices behind and works
    in undisturbed air.

- id: am-ii-n-swash-plate-and-collective
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Swash Plate Assembly; Collective Pitch Control; Governor/Correlator (pp. 2-27 to 2-28)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=98"
  last_reviewed_at: 2027-01-09
  text: >-
    The swash plate transfers collective and cyclic inputs from a helicopter's fixed controls to its
    rotating blades. The stationary swash plate is moved by pushrods and kept from turning by an
    antidrive link. The rotating swash plate is driven with the mast and connects to the blade pitch
    horns through pitch links. The two plates tilt and slide up and down together. The collective
    lever, at the pilot's left, changes the pitch of all main rotor blades equally and at the same
    time. The twist-grip throttle regulates engine rpm. Raising the collective calls for more power
    to hold rotor speed. A correlator is a mechanical link that opens the throttle as the collective
    rises and closes it as the collective is lowered, leaving only fine adjustment to the pilot. A
    governor senses rpm and holds it constant automatically, and is usual on turbine helicopters.

- id: am-ii-n-cyclic-and-pedals
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Cyclic Pitch Control; Antitorque Pedals (pp. 2-28 to 2-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=99"
  last_reviewed_at: 2027-01-09
  text: >-
    The cyclic pitch control tilts a helicopter's rotor disk in the direction that the stick is
    moved, which controls attitude, airspeed and horizontal direction. Total lift acts at right
    angles to the tip-path plane, so tilting the disk produces horizontal thrust. Because the rotor
    behaves like a gyroscope, the linkage is rigged to reduce each blade's pitch about 90 degrees
    before the blade reaches the direction of stick movement, and to increase it about 90 degrees
    after. The antitorque pedals change the pitch, and so the thrust, of the tail rotor blades
    through a mechanism on the tail rotor gearbox. The pedals turn the helicopter in a hover and
    keep it trimmed in forward flight. A tandem-rotor helicopter needs no tail rotor, since its two
    rotors turn in opposite directions and cancel each other's torque. A tandem helicopter's pedals
    tilt the front and rear disks to opposite sides.

- id: am-ii-n-vibration
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Helicopter Vibration (p. 2-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=101"
  last_reviewed_at: 2027-01-09
  text: >-
    Helicopter vibration is classed by frequency, which points to its source. Extreme low frequency
    vibration is essentially pylon rock, at two or three cycles per second, and is absorbed by
    damping in the transmission mounts. Low frequency vibration, at one or two beats per revolution,
    comes from the main rotor. A one-per-revolution vibration may be vertical or lateral, and can
    result from one blade making more lift than another at the same point in the disk. Medium
    frequency vibration, around four to six beats per revolution, is present in most rotors. A rise
    in medium frequency vibration means that the fuselage is absorbing it less well or that an
    airframe part, such as the skids, is loose. High frequency vibration comes from parts that turn
    at tail rotor speed or faster, such as the tail rotor, its gears and drive shaft, the engine or
    a fan.

- id: am-ii-n-blade-tracking
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Rotor Blade Tracking; Tail Rotor Tracking (pp. 2-30 to 2-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=101"
  last_reviewed_at: 2027-01-09
  text: >-
    Rotor blade tracking finds the positions of the blade tips relative to one another while the
    rotor turns, so that all tips can be brought into the same path. In the flag and pole method,
    each tip is coated with a different color of chalk or grease pencil, and the marks show the
    blades' relative heights. An electronic tracker flashes a strobe in time with the rotor so that
    reflective targets on the tips appear to stand still, and it can be used on the ground or in
    flight. Tracking proceeds from ground tracking to hover verification, then forward flight
    tracking, and finally autorotation rpm adjustment. After replacement of a tail rotor's blades,
    hub or pitch change parts, the rigging is checked and the blades are tracked. Tip clearance is
    set before tracking and rechecked afterward. An electronic balancer uses an accelerometer, and
    its vibration amplitude and clock angle are plotted on a chart to find the amount and location
    of a correction.

- id: am-ii-n-blade-storage
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Rotor Blade Preservation & Storage (p. 2-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=104"
  last_reviewed_at: 2027-01-09
  text: >-
    Rotor blade preservation protects a removed helicopter blade from moisture, corrosion and
    handling damage while it is stored or shipped. A blade with damage that cannot be repaired is
    condemned and disposed of. Any holes are taped over to keep moisture out of the blade's
    interior. The whole exterior is cleaned with mild soap and water. Eroded outboard surfaces get a
    light coat of corrosion preventive or primer. The bolt hole bushings and any bare metal, such as
    the grip and drag pads, are also coated with corrosion preventive. The blade is secured on a
    shock-mounted support in its container. A copy of the blade's records goes into a waterproof bag
    in the container's record tube. Old markings are removed from the container, and the blade's
    model, part number and serial number are marked on the outside.

- id: am-ii-n-transmission
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Transmission System (pp. 2-34 to 2-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=105"
  last_reviewed_at: 2027-01-09
  text: >-
    A helicopter's transmission system carries engine power to the main rotor, tail rotor and
    accessories. The main rotor transmission reduces engine rpm to rotor rpm, and turns the drive
    from horizontal to vertical where needed. A 6:1 reduction, for example, gives 450 rotor rpm from
    2,700 engine rpm. The transmission normally has its own oil supply and a sight gauge. Chip
    detectors in the sump light a warning when there is an internal problem. A centrifugal or belt
    drive clutch lets a piston engine start without the rotor's load, and superimposed tachometer
    needles show full engagement. A free turbine engine needs no clutch, because its gas producer is
    not mechanically tied to its power turbine. The freewheeling unit, usually a one-way sprag
    clutch between engine and transmission, disengages automatically whenever the engine runs slower
    than the rotor drive. In autorotation, the main rotor then keeps turning and drives the tail
    rotor through the transmission.

- id: am-ii-n-inspection-rules
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Piston-Engine & Turbine-Powered Helicopter Inspections (pp. 2-66 to 2-67)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=137"
  last_reviewed_at: 2027-01-09
  text: >-
    Helicopter inspections under 14 CFR part 91 must meet the additional performance rules for
    rotorcraft in 14 CFR 43.15. Four systems have to be inspected as the manufacturer directs in its
    Instructions for Continued Airworthiness or maintenance manual. The first is the drive shafts or
    similar systems. The second is the main rotor transmission gearbox, which is examined for
    obvious defects. The third is the main rotor with its center section or equivalent area, and the
    fourth is the auxiliary, or tail, rotor. An annual inspection of a piston helicopter also
    follows the scope and detail of part 43, Appendix D. The operator of a turbine helicopter may
    choose annual and, where required, 100-hour inspections, an authorized progressive inspection,
    or a program under 14 CFR 91.409(f) that is recorded in the maintenance records. The rotorcraft
    rules apply whichever kind of inspection is chosen.

- id: am-ii-n-ground-safety
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Safety Around Helicopters (p. 1-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=25"
  last_reviewed_at: 2027-01-09
  text: >-
    Safety around a helicopter with turning rotors depends on staying visible to the pilot and clear
    of both rotors. Each helicopter type has its own features, which a technician must learn before
    working near it. Before approaching, check that the rotor head and blades are level, which gives
    the most clearance. Approach only where the pilot can see you. Never carry anything tall enough
    for the blades to strike. A single-rotor helicopter must not be approached from the rear,
    because a spinning tail rotor cannot be seen. To get from one side to the other, walk around the
    nose and never around the tail. When securing the rotor of a helicopter that has elastomeric
    bearings, use the method in the maintenance manual, since the wrong method can damage the
    bearings.
