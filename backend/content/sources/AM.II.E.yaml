- id: am-ii-e-shock-struts
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Shock Struts (pp. 13-7 to 13-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=738"
  last_reviewed_at: 2027-01-09
  text: >-
    A shock strut, also called an air/oil or oleo strut, absorbs landing impact by turning it into
    heat. The strut has a fixed upper cylinder charged with air or nitrogen and a sliding lower
    cylinder, or piston, filled with hydraulic fluid. On landing, fluid is forced up through an
    orifice, and a tapered metering pin or a metering tube controls the rate of flow. A recoil valve
    or snubber restricts the return flow so that the strut does not extend hard against its stop. A
    packing gland seals the sliding joint, and a wiper ring keeps dirt and ice out of the gland.
    Cleaning the exposed piston regularly helps to prevent leaks. Torque links join the upper and
    lower cylinders to keep the wheels aligned, and also retain the piston when the strut is
    extended. Centering cams in a nose strut mesh at full extension to straighten the wheel for
    retraction and landing. A nose wheel must never be turned past the limit marks on the airframe.

- id: am-ii-e-strut-servicing
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Servicing Shock Struts; Bleeding Shock Struts (pp. 13-12 to 13-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=743"
  last_reviewed_at: 2027-01-09
  text: >-
    Shock strut servicing restores the hydraulic fluid level and the gas charge of an oleo strut.
    People and work stands are moved clear first, because the aircraft settles as the strut
    deflates. The gas is released through the service valve, with the mechanic standing to one side
    in case the valve core blows out. When all pressure is gone and the strut is fully compressed,
    the service valve is removed and approved fluid is added up to the level of the port. The valve
    is reinstalled with a new O-ring and torqued. The strut is then inflated slowly with nitrogen or
    air, to avoid heating and overinflation. Some manufacturers specify the charge as a pressure,
    and others as a measured extension of the lower strut. To bleed trapped air, the aircraft is
    jacked and a hose is run from the service port into a container of clean fluid. The strut is
    then compressed and extended with an exerciser jack until no more bubbles appear.

- id: am-ii-e-wheel-alignment
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Alignment; Support (pp. 13-14 to 13-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=745"
  last_reviewed_at: 2027-01-09
  text: >-
    Landing gear wheel alignment consists of toe and camber, and is worth checking after a hard
    landing. A wheel has toe-in if its forward path converges on the aircraft centerline, and
    toe-out if the path veers away. Toe is checked with a straightedge and a carpenter's square
    while the wheels rest on greased plates, which let spring steel gear settle into its natural
    position. Camber is the tilt of a wheel from vertical, measured with a bubble protractor. Camber
    is positive when the wheel leans outward at the top and negative when it leans inward. Spring
    steel gear is aligned with tapered shims between the axle and the strut's mounting flange. On
    oleo gear, toe is typically adjusted with shims where the two torque link arms meet. A
    retractable strut pivots on a trunnion. A hinged drag brace folds for retraction, and is locked
    over center against a stop to hold the extended gear rigid.

- id: am-ii-e-power-pack-retraction
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Small Aircraft Retraction Systems (pp. 13-17 to 13-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=748"
  last_reviewed_at: 2027-01-09
  text: >-
    Small aircraft retract their landing gear manually, electrically, or with an electric/hydraulic
    power pack. A manual system uses a lever or hand crank, and an all-electric system uses a motor
    with reduction gearing. A power pack is one unit that holds the reservoir, a filter, a
    reversible motor-driven pump, and the shuttle, thermal relief and pressure control valves.
    Selecting gear down runs the pump in one direction to feed the down side of the three actuators.
    Restrictors slow the lighter nose gear. Limit switches stop the pump once every gear is down and
    locked. Selecting gear up reverses the pump, and the first movement of the actuators releases
    the mechanical downlocks. When the gear is fully up, rising pressure opens a pressure switch
    that stops the motor. In this common design, trapped hydraulic pressure holds the gear up. If
    that pressure decays, the pressure switch closes and runs the pump until the pressure is
    restored.

- id: am-ii-e-extension-and-safety-devices
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Emergency Extension Systems; Safety Switch; Ground Locks (pp. 13-21 to 13-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=752"
  last_reviewed_at: 2027-01-09
  text: >-
    An emergency extension system lowers the landing gear when normal power fails. Many systems
    release the uplocks mechanically or pneumatically and let the gear fall, while others use a hand
    crank. In a power pack system, a free-fall valve connects the up and down sides of the
    actuators, which releases the pressure holding the gear up so that gravity and air loads extend
    it. A squat switch, or safety switch, senses compression of a main strut and prevents retraction
    on the ground. In a common arrangement, the open squat switch leaves a solenoid de-energized,
    with its pin locking the gear handle down. At takeoff the strut extends, the switch closes, and
    the energized solenoid withdraws the pin. High-performance aircraft often use proximity sensors,
    which detect a metal target without contact and so tolerate dirt and moisture. The gap from
    sensor to target is often set with a go/no-go gauge. Ground locks are pins or clamps, marked
    with red streamers, that block the retraction mechanism until removed before flight.

- id: am-ii-e-position-indicators
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Landing Gear Position Indicators (pp. 13-23 to 13-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=754"
  last_reviewed_at: 2027-01-09
  text: >-
    Landing gear position indicators tell the pilot whether each gear is up, in transit, or down and
    locked. The indicators are mounted next to the gear selector handle, usually with one light for
    each gear. A green light most often means down and locked, so three green lights show that the
    gear is safe for landing. All lights out typically means up and locked. A gear in transit may be
    shown by an amber or red light, a blinking light, or a barber pole display. Some aircraft give a
    gear disagree message when the gear and the selector do not match, and many also monitor the
    gear doors. Retractable-gear aircraft have a warning system as well, usually a horn and a red
    light. The gear warning operates when a throttle is pulled back while any gear is not down and
    locked. The manufacturer's manuals describe the indications for each aircraft.

- id: am-ii-e-retraction-test
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Landing Gear Retraction Test (pp. 13-28 to 13-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=759"
  last_reviewed_at: 2027-01-09
  text: >-
    A landing gear retraction test, also called swinging the gear, cycles the gear while the
    aircraft is supported on jacks so that its operation can be watched closely. The test is done at
    the annual inspection and after any replacement or adjustment of a part that could affect how
    the gear works. A retraction test may also be needed after a hard or overweight landing, and is
    useful in troubleshooting. The gear is cleaned and lubricated beforehand if necessary. The
    mechanic checks extension and retraction, all switches, lights and warning devices, door
    clearance and freedom from binding, and the adjustment and condition of the linkage. The
    emergency extension system should be checked each time the gear is swung. Any unusual sound of
    rubbing, binding, chafing or vibration is investigated. Because each gear system differs, the
    maintenance manual gives the required tests and the specific inspection points.

- id: am-ii-e-steering-and-shimmy
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Nose Wheel Steering Systems; Shimmy Dampers (pp. 13-29 to 13-32)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=760"
  last_reviewed_at: 2027-01-09
  text: >-
    Nose wheel steering turns an aircraft on the ground, and a shimmy damper suppresses rapid
    oscillation of the nose wheel. Most small aircraft steer through push-pull tubes linked to the
    rudder pedals. Large aircraft steer hydraulically from a tiller or small wheel, which moves a
    metering valve that feeds the steering actuators. A follow-up mechanism recenters the metering
    valve when the wheels reach the selected angle. Rudder pedals often provide small steering
    angles for takeoff and landing, and safety valves let the wheel swivel after a hydraulic
    failure. Hydraulic steering cylinders are kept pressurized so that they also serve as shimmy
    dampers. Other aircraft have a separate damper between the upper and lower strut cylinders. A
    piston-type shimmy damper forces fluid through a small bleed hole, which resists fast
    oscillation while still allowing normal steering. A vane-type damper does the same with rotating
    vanes and an orifice. Hydraulic dampers must be checked for leaks and kept full.

- id: am-ii-e-wheel-construction
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Inboard Wheel Half (pp. 13-34 to 13-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=765"
  last_reviewed_at: 2027-01-09
  text: >-
    A two-piece aircraft wheel consists of inboard and outboard halves that are bolted together and
    are not identical. The inboard half drives the brake, by means of keys, reinforced keyways or a
    bolted-on disc. Each half has a central cavity for a bearing cup, a tapered roller bearing and a
    grease retainer. The inboard half of a high-performance wheel usually carries one or more
    thermal plugs, also called fusible plugs. A thermal plug has a core of low-melting-point alloy
    that melts and deflates the tire before brake heat can make the assembly explode. When a thermal
    plug has melted, the tire is removed from service, the wheel is inspected as its manufacturer
    directs, and the adjacent wheel assemblies are checked for damage. A heat shield helps to
    protect the wheel and tire from the brake. The outboard half provides access to the inflation
    valve, and a cap keeps contamination out of the outer bearing.

- id: am-ii-e-wheel-removal-and-bearings
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Off Aircraft Wheel Inspection (pp. 13-37 to 13-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=768"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft wheel removal begins with deflating the tire, because the axle nut may be all that
    holds a cracked wheel, or one with broken tie bolts, together. Hot tires need three hours or
    more to cool, and are approached from the front or rear instead of the side. The tire bead is
    broken loose with a press, never pried with a screwdriver, and impact tools are not used on tie
    bolts. Wheel bearings are washed in solvent with a soft brush and dried with compressed air. A
    bearing must not be spun with the air or steam cleaned. Almost any bearing flaw is cause for
    rejection. Galling is torn metal from surfaces rubbing and welding, and spalling is chipping of
    the hardened surface. A bluish tint shows overheating from lack of lubricant. Brinelling is
    denting of the raceway by impact or overload, while false brinelling comes from vibration at
    rest. Grayish black streaks at roller spacing are water stains.

- id: am-ii-e-wheel-half-inspection
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Inspection of the Wheel Halves (pp. 13-40 to 13-42)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=771"
  last_reviewed_at: 2027-01-09
  text: >-
    Wheel half inspection looks for corrosion and cracks with the tire removed, preferably with the
    help of a magnifying glass. Corrosion is common wherever moisture is trapped, and may be dressed
    out within the manufacturer's limits and refinished. The bead seat is highly stressed and prone
    to cracks. Bead seat cracks tend to close tightly once the tire is off, so dye penetrant is
    generally ineffective there and eddy current inspection is used. Dye penetrant is usually
    adequate around the brake drive keys, which must be tight and free of corrosion. Tie bolts tend
    to crack at the threads and under the head, and are checked by magnetic particle inspection.
    Fusible plugs are inspected visually, and if any core is deformed by heat, every plug in that
    wheel is replaced. Factory balance weights are a permanent part of the wheel and must go back in
    their original positions. Weights added to balance a mounted tire do not replace them.

- id: am-ii-e-single-disc-brakes
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Single Disc Brakes (pp. 13-42 to 13-44)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=773"
  last_reviewed_at: 2027-01-09
  text: >-
    A single-disc brake, typical of light aircraft, squeezes one rotating disc between linings held
    in a nonrotating caliper. Both faces of the disc must receive even pressure. In a floating-disc
    brake, the disc is keyed to the wheel and slides sideways in its key slots until it meets the
    stationary linings. In a fixed-disc brake, such as the common Cleveland design, the disc is
    bolted rigidly to the wheel and the caliper floats sideways on its anchor bolts. The linings of
    the fixed-disc brake are riveted to a pressure plate and a backplate. A self-adjusting brake has
    a return spring and an adjusting pin held in a friction grip at each piston. The adjuster keeps
    the same running clearance, and so the same piston travel, as the linings wear. The exposed
    length of the adjusting pin also serves as a wear indicator. A bleed port in the caliper allows
    air to be removed.

- id: am-ii-e-carbon-brakes
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Carbon Brakes (pp. 13-49 to 13-50)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=780"
  last_reviewed_at: 2027-01-09
  text: >-
    A carbon brake is a multiple-disc brake whose rotors are made from carbon fiber materials.
    Carbon brakes developed from the segmented multiple-disc brake and are fitted to airliners and
    high-performance aircraft. A carbon brake weighs about 40 percent less than a conventional steel
    brake, which can save several hundred pounds on a large transport. Despite its low weight, a
    carbon disc is thicker than a sintered steel one. Carbon brakes tolerate temperatures about 50
    percent higher than steel brakes, shed heat faster, and keep their strength and dimensions when
    hot. The top operating temperature of a carbon brake is set by what the neighboring parts can
    withstand. Carbon brakes also last 20 to 50 percent longer than steel brakes, which reduces
    maintenance. The main drawback of carbon brakes is their high manufacturing cost.

- id: am-ii-e-master-cylinders
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Independent Master Cylinders (pp. 13-51 to 13-53)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=782"
  last_reviewed_at: 2027-01-09
  text: >-
    An independent brake system makes its own pressure with master cylinders and has no connection
    to the aircraft's main hydraulic system. Independent systems are typical of light aircraft.
    Pressing the top of a rudder pedal moves the piston of that side's master cylinder, which forces
    fluid to the pistons in the wheel brake. Braking pressure rises with pedal force. Each master
    cylinder may have its own reservoir, or both may share a remote one that is vented to the
    atmosphere. When the pedal is released, return springs retract the pistons and fluid flows back
    toward the master cylinder. A compensating port opens when the master cylinder piston is fully
    retracted, so fluid that expands with heat can pass into the reservoir. Without that path,
    trapped fluid could make the brake drag or cause leaks. As the pedal is pressed, the piston seal
    closes off the compensating port so that pressure can build.

- id: am-ii-e-power-brakes
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Power Brakes (pp. 13-55 to 13-56)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=786"
  last_reviewed_at: 2027-01-09
  text: >-
    A power brake system uses the aircraft's hydraulic system to apply the brakes, because a master
    cylinder cannot supply the volume and pressure that large or high-performance aircraft need. The
    pilot still presses the tops of the rudder pedals. Pedal movement operates a power brake control
    valve, also called a brake metering valve, which meters system fluid to the brake in proportion
    to pedal force. Power brake systems are designed to give graduated braking, pedal feel, and
    redundancy in case a hydraulic system fails. Large aircraft include anti-skid equipment, since
    the crew cannot easily sense a skidding wheel. Hydraulic fuses in the brake lines close if a
    line or fitting fails, which saves the remaining system fluid. Shuttle valves admit fluid from
    an alternate or emergency source when the normal source is unavailable.

- id: am-ii-e-deboosters
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Brake Deboosters (pp. 13-59 to 13-60)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=790"
  last_reviewed_at: 2027-01-09
  text: >-
    A brake debooster is a cylinder that lowers the pressure and raises the volume of fluid
    delivered to a power brake. Deboosters are used where the brake assembly is not designed for
    full hydraulic system pressure, and are installed downstream of the brake control valve and the
    anti-skid valve. High pressure pushes on the piston's small end and produces a force equal to
    pressure times area. The large end of the piston spreads that same force over a greater area, so
    the output pressure is lower in proportion. The larger piston also displaces more fluid. A
    spring helps to return the piston when the brakes are released. If fluid is lost downstream, the
    piston travels far enough for a pin to unseat a ball and admit replacement fluid, but any leak
    must still be repaired. A lockout debooster also acts as a hydraulic fuse.

- id: am-ii-e-anti-skid
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Anti-Skid (pp. 13-60 to 13-62)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=791"
  last_reviewed_at: 2027-01-09
  text: >-
    An anti-skid system detects an actual or imminent wheel skid and relieves pressure at that
    wheel's brake. The three main components are wheel speed sensors, a control unit and anti-skid
    control valves. Each braked wheel has a sensor in its axle that produces either an AC frequency
    or a DC output proportional to wheel speed. The control unit watches for a wheel that
    decelerates faster than a preset rate. When that happens, the control unit signals the wheel's
    control valve to connect the brake momentarily to the return line. A lower pressure is then
    held, which slows the wheel without skidding it. Braking is most effective when the wheels
    decelerate as fast as possible short of a skid. With the anti-skid switch on, the pilot can hold
    full pedal pressure after touchdown. Below roughly 20 mph the system drops out, and braking is
    manual for taxiing.

- id: am-ii-e-touchdown-protection
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Touchdown & Lock Wheel Protection (pp. 13-64 to 13-65)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=795"
  last_reviewed_at: 2027-01-09
  text: >-
    Touchdown protection is an anti-skid function that keeps the brakes released as an aircraft
    meets the runway, since landing on a braked wheel could blow the tire at once. While the
    aircraft is airborne, the anti-skid control valves hold the brakes open to the return line, so
    pedal pressure has no effect. Braking becomes available when the squat switch senses weight on
    the wheels. As a backup, a minimum wheel speed signal also permits braking if the strut has not
    compressed enough to operate the switch. Locked wheel protection fully releases the brake of a
    wheel that has stopped rotating. Some systems compare paired wheels and relieve the pressure
    when one turns 25 percent slower than its partner. After takeoff, a switch on the gear selector
    turns the anti-skid system off so that the brakes can stop the wheels during retraction.

- id: am-ii-e-brake-wear-and-bleeding
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Lining Wear; Air in the Brake System (pp. 13-66 to 13-68)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=797"
  last_reviewed_at: 2027-01-09
  text: >-
    Routine brake servicing includes measuring lining wear and bleeding air from the system. Many
    brakes have a wear indicator pin whose exposed length typically shrinks as the linings wear, and
    the linings are replaced at a minimum length. Other brakes are checked by measuring a gap to the
    housing with the brakes applied, and Cleveland linings can be measured directly. Air in the
    fluid makes the pedal feel spongy. Brakes are bled whenever the pedal is spongy or the system
    has been opened. In pressure bleeding, a pressure pot pushes clean fluid in at the brake's bleed
    port and up to the reservoir until no bubbles appear there. In gravity bleeding, fluid moves
    from the reservoir down and out through a submerged hose at the bleed port, which is closed each
    time before the pedal is released. The fluid supply must stay full throughout, and only the
    specified fluid is used. Operation, leaks and fluid level are checked afterward.

- id: am-ii-e-brake-malfunctions
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Brake Malfunctions & Damage (pp. 13-72 to 13-73)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=803"
  last_reviewed_at: 2027-01-09
  text: >-
    The common aircraft brake malfunctions are overheating, dragging, and chattering or squealing. A
    brake that shows signs of overheating, or has been used in an aborted takeoff, is removed and
    inspected. The overheat inspection includes replacing all seals, checking the housing for
    cracks, warping and hardness, and examining the discs, followed by leak and pressure tests. A
    dragging brake stays partly applied after the pedal is released, which wears the linings and
    overheats the disc. Causes of drag include a weak return spring, a return pin slipping in its
    adjuster grip, a warped disc and incorrect parts. Air in the line can also cause drag as it
    expands with heat. Chatter or squeal occurs when the linings do not ride evenly on the disc,
    because discs are warped, out of parallel, or roughened by transferred surface material. Every
    report of chatter is investigated, since the vibration can damage the brake and landing gear.

- id: am-ii-e-tire-construction
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Ply Rating; Bias Ply or Radial; Sidewall (pp. 13-75 to 13-78)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=806"
  last_reviewed_at: 2027-01-09
  text: >-
    An aircraft tire gets its strength from plies, which are layers of fabric embedded in rubber.
    The ply rating is an index of the tire's strength and does not state how many plies it really
    has. In a bias tire, the plies cross at 30 to 60 degrees to the direction of rotation. In a
    radial tire, the plies run at 90 degrees, which lets the tire carry high loads with less
    deformation. The sidewall protects the carcass and adds little strength. A tubeless tire has a
    thick inner liner that holds the nitrogen or air, although a little gas still seeps into the
    plies. Vent holes in the lower sidewall, marked with green or white dots, release that gas and
    must be kept open. Gas trapped in the carcass could expand and separate the plies. A chine is a
    deflector molded into a nose tire's sidewall to throw runway water away from the engine intakes.

- id: am-ii-e-tire-inflation
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Inflation (pp. 13-78 to 13-80)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=809"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft tire inflation pressure comes from the aircraft manufacturer's maintenance data, not
    from the sidewall marking or the look of the tire. Pressure is checked with a calibrated gauge
    daily, or before each flight if the aircraft flies only occasionally. The tire must be at
    ambient temperature, which takes about 3 hours after a typical landing. A loaded tire reads up
    to 4 percent higher than the same tire on jacks. Tire pressure changes by about 1 percent for
    each 5 °F, so a flight to a destination 50 °F colder costs about 10 percent. An underinflated
    tire flexes too much and builds heat that weakens the carcass. Underinflation also wears the
    tread shoulders and can let the tire slip on the rim. An overinflated tire loses traction and
    wears in the center of the tread. A tire that has been run severely underinflated must be
    replaced.

- id: am-ii-e-tread-condition
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Tread Condition (pp. 13-79 to 13-83)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=810"
  last_reviewed_at: 2027-01-09
  text: >-
    Tire tread inspection covers wear depth, wear pattern and damage. Without manufacturer's limits,
    a tire is removed when it is worn to the base of a groove for more than one-eighth of its
    circumference. Wear on one side of the tread suggests wheel misalignment, so camber and toe are
    checked. An otherwise serviceable tire may be reversed on its wheel to even out such wear.
    Damage is marked before the tire is deflated, because it may be impossible to find afterward. An
    embedded object of unknown depth is removed only after deflation. A cut across a whole tread
    rib, or damage that exposes the casing cords, is cause for removal. A bulge or tread separation
    requires immediate replacement. A flat spot from skidding may stay in service unless it exposes
    the reinforcing or protector ply or causes vibration. Oil, hydraulic fluid and solvents soften
    tire rubber, so a fresh spill is washed off with denatured alcohol and then soap and water.

- id: am-ii-e-tire-storage
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Tire Storage (pp. 13-86 to 13-87)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=817"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft tires are best stored upright on a rack in a cool, dry, dark place that is free of
    drafts and dirt. The rack should give the tread a flat resting surface at least 3 to 4 inches
    wide. Horizontal stacking distorts the lower tires and can make tubeless beads hard to seat. If
    stacking cannot be avoided, it is limited to 6 months, and to four tires under 40 inches in
    diameter or three larger ones. Ozone and ultraviolet light degrade tire rubber. Electric motors,
    generators, battery chargers, welders, and fluorescent or mercury vapor lights produce ozone and
    should not be run near stored tires. Wrapping in dark polyethylene or paper gives protection
    where darkness is not possible. Mounted tires can be stored at up to 25 percent below operating
    pressure. Fuel, oil and solvents must be kept off tires. The usual storage temperature range is
    32 °F to 104 °F.

- id: am-ii-e-fixed-gear-inspection
  title: "AC 43.13-1B, Chapter 9"
  section: "Par. 9-4 Fixed-gear inspection (pp. 9-2 to 9-3)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=491"
  last_reviewed_at: 2027-01-09
  text: >-
    Fixed landing gear is inspected regularly for wear, deterioration, corrosion and misalignment.
    At a 100-hour or annual inspection, the aircraft should be jacked so that the struts and wheels
    can be checked for play. Rubber shock cord, or bungee, is checked for age, a frayed sheath,
    necking, stretch, and wear where it touches the structure. Replacement is advisable when a
    bungee is about 5 years old, and a cord with any defect is replaced whatever its age. Colored
    threads in the sheath show the date of manufacture: two threads give the year and one gives the
    quarter. An air-oil strut is checked for leaks, looseness and correct extension, and a collapsed
    strut suggests a faulty air valve or O-rings. All gas pressure must be released before removing
    or dismantling an air-oil strut, because even a little can cause severe injury. Small nicks in
    gear members can be filed and burnished smooth, but a cracked member must be replaced.

- id: am-ii-e-floats-and-skis
  title: "AC 43.13-1B, Chapter 9"
  section: "Par. 9-8 Floats and skis; Par. 9-9 Inspection and repair of floats and skis (pp. 9-6 to 9-8)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=495"
  last_reviewed_at: 2027-01-09
  text: >-
    Floats and skis are alternative landing gear for operation from water, snow and ice. A
    conventional ski replaces the wheel on the axle. A shock cord holds the toe of the ski up for
    landing, and safety and check cables limit how far the ski can pivot in flight. A wheel ski lets
    the tire protrude slightly below it, and a retractable wheel ski is raised or lowered, usually
    hydraulically. Skis are inspected for weak or frayed shock cords, worn cables and bent
    attachment lugs. Floats need frequent inspection because their metal parts corrode quickly,
    especially in salt water. Blistered paint on a float is removed so that the metal can be
    examined for corrosion. Blind rivets should not be used below the waterline of a float or
    amphibian hull. Repaired seams are waterproofed with fabric and sealing compound. A repaired
    float is leak tested by filling it with water for at least 24 hours.
