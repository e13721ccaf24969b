- id: am-i-j-matter-mass-and-weight
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Matter; Mass & Weight (p. 5-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=150"
  last_reviewed_at: 2027-01-09
  text: >-
    Matter is anything that takes up space and has mass. The law of conservation holds that matter
    is neither created nor destroyed, although it can change state, as when liquid gasoline burns
    and becomes exhaust gases. Mass is the amount of matter in an object. The mass of an object
    stays the same wherever the object is taken and whatever its physical state. Weight is the force
    with which gravity pulls on a mass, so weight changes when gravity changes. Weight equals mass
    times the acceleration of gravity, and mass equals weight divided by that acceleration. On
    Earth, gravity accelerates a falling object by 32.2 feet per second every second. The English
    unit of mass is the slug, and one slug weighs 32.2 pounds under standard gravity. A force of one
    pound accelerates one slug by one foot per second every second.

- id: am-i-j-density-and-specific-gravity
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Density; Specific Gravity (p. 5-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=151"
  last_reviewed_at: 2027-01-09
  text: >-
    Density is weight per unit of volume, found by dividing the weight of a substance by the space
    that it fills. Water at 4 °C has a density of 62.4 pounds per cubic foot, or 1 gram per cubic
    centimeter. A temperature change does not alter the weight of a substance, but it alters the
    volume and therefore the density. A liquid that expands as it warms becomes less dense. Gas
    density also rises in direct proportion to pressure. Specific gravity compares the density of a
    substance with that of a standard, which is water for liquids and solids and usually air for
    gases. Specific gravity is a pure number with no units and does not depend on sample size. A
    fluid with a specific gravity of 0.8 weighs 0.8 times as much as the same volume of water. A
    hydrometer measures the specific gravity of a liquid.

- id: am-i-j-energy
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Energy; Potential Energy; Kinetic Energy (pp. 5-2 to 5-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=151"
  last_reviewed_at: 2027-01-09
  text: >-
    Energy is the capacity to do work, and it is classed as either potential or kinetic. Potential
    energy is stored energy that comes from position, from the distortion of an elastic body or from
    chemical makeup. An airplane raised on jacks, a compressed spring and a tank of gasoline each
    hold potential energy. The potential energy of a raised object equals its weight times its
    height. Kinetic energy is the energy of motion, as in a rolling airplane or a spinning flywheel.
    Kinetic energy equals one half of the mass times the velocity squared, so doubling the speed
    gives four times the energy. Both forms of energy are measured in foot-pounds, the same unit as
    work. A pound of aviation gasoline holds about 18,900 British thermal units (BTU), and one BTU
    is equivalent to 778 foot-pounds.

- id: am-i-j-work-and-power
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Force; Work; Power (pp. 5-4 to 5-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=153"
  last_reviewed_at: 2027-01-09
  text: >-
    Work is done when a force moves an object through a distance, and it equals force times
    distance. Pushing on an object that does not move does no mechanical work. The force used in a
    work calculation is the weight of the object when it is lifted, but only the pull on the tow bar
    when it is rolled along level ground. Work is measured in foot-pounds in the English system and
    in joules in the metric system. One pound of force equals 4.448 newtons. Power is the rate of
    doing work and equals force times distance divided by time. Doing the same work in less time
    takes more power. One horsepower is 550 foot-pounds per second, 33,000 foot-pounds per minute or
    746 watts. Horsepower is found by dividing power by the constant that matches its units.

- id: am-i-j-levers
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Mechanical Advantage of Machines; The Lever (pp. 5-7 to 5-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=156"
  last_reviewed_at: 2027-01-09
  text: >-
    A lever is a simple machine made of a bar, a pivot called the fulcrum, an effort and a
    resistance. A lever balances when effort times effort arm equals resistance times resistance
    arm, with both arms measured from the fulcrum. Mechanical advantage is output force divided by
    input force. A machine that multiplies force gives up distance in the same proportion, so no
    machine delivers more work than it receives. A first class lever has its fulcrum between the
    effort and the load, as in a crowbar or seesaw. A second class lever has the load between the
    fulcrum and the effort, as in a wheelbarrow, and it always gains force. A third class lever has
    the effort between the fulcrum and the load, and it gains speed and distance at the cost of
    force. A retractable landing gear leg with its actuator attached partway down is a third class
    lever.

- id: am-i-j-pulleys-gears-and-ramps
  title: "FAA-H-8083-30B, Chapter 5"
  section: "The Pulley; The Gear; Inclined Plane (pp. 5-9 to 5-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=158"
  last_reviewed_at: 2027-01-09
  text: >-
    Pulleys, gears and inclined planes are simple machines that trade distance for force. A single
    fixed pulley only changes the direction of a pull and has a mechanical advantage of 1. A single
    movable pulley has a mechanical advantage of 2. A block and tackle has a mechanical advantage
    equal to the count of rope strands that support the load. Two meshed external gears turn in
    opposite directions. A small gear driving a large gear reduces speed and increases torque, while
    a large gear driving a small one does the reverse. Bevel gears change the plane of rotation, and
    a worm gear gives a very high mechanical advantage. The mechanical advantage of an inclined
    plane is its sloping length divided by its height. Screws, bolts and wedges work as inclined
    planes, so a fine thread gives more mechanical advantage than a coarse thread.

- id: am-i-j-newtons-laws
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Newton's Laws of Motion (pp. 5-16 to 5-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=165"
  last_reviewed_at: 2027-01-09
  text: >-
    Newton's three laws of motion describe how forces affect the movement of objects. Newton's first
    law, the law of inertia, says that an object keeps its state of rest or its speed and direction
    until an outside force acts on it. Inertia is why passengers and loose items move forward when
    an airplane stops suddenly. Newton's second law says that momentum changes at a rate
    proportional to the applied force, which gives the formula force equals mass times acceleration.
    Jet thrust follows from the second law: the weight of air per second, times the gain in its
    velocity, divided by 32.2. Newton's third law says that forces come in pairs, with each action
    met by an equal reaction in the opposite direction. A propeller that pushes air rearward with
    500 pounds of force is itself pushed forward with 500 pounds of force.

- id: am-i-j-heat-transfer
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Heat Transfer (pp. 5-19 to 5-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=168"
  last_reviewed_at: 2027-01-09
  text: >-
    Heat moves from warmer places to cooler places by conduction, convection or radiation.
    Conduction passes heat from molecule to molecule through direct contact. Metals such as silver,
    copper and aluminum conduct heat well, liquids conduct less well, and gases are poor conductors.
    Convection carries heat by the movement of a heated liquid or gas. Fans, blowers and pumps speed
    up convection, and fins help by giving the moving fluid more surface to touch. In an air-cooled
    piston engine, heat travels through the cylinder metal to the fins by conduction and is then
    carried away by forced convection. Radiation transfers energy as electromagnetic waves that
    travel at the speed of light. Radiation is the only form of heat transfer that needs no material
    to carry it, which is how heat from the sun crosses the vacuum of space.

- id: am-i-j-temperature-and-expansion
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Temperature; Thermal Expansion/Contraction (pp. 5-21 to 5-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=170"
  last_reviewed_at: 2027-01-09
  text: >-
    Temperature is measured on the Celsius, Fahrenheit, Kelvin and Rankine scales. Water freezes at
    0 °C or 32 °F and boils at 100 °C or 212 °F under standard conditions. To convert Celsius to
    Fahrenheit, multiply by 1.8 and then add 32. To convert Fahrenheit to Celsius, subtract 32 and
    then multiply by 5/9. Kelvin and Rankine are absolute scales and are the ones used in gas law
    calculations. Kelvin equals Celsius plus 273, and Rankine equals Fahrenheit plus 460. Thermal
    expansion is the growth of a material as it is heated, and solids expand much less than liquids
    or gases. The change in length of a solid equals its coefficient of linear expansion times its
    length times the temperature rise. A part that cannot expand freely exerts a very large force,
    so aircraft designs allow for thermal expansion.

- id: am-i-j-pressure
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Pressure; Gauge, Absolute and Differential Pressure (pp. 5-22 to 5-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=171"
  last_reviewed_at: 2027-01-09
  text: >-
    Pressure is force divided by the area on which the force acts, and it is commonly stated in
    pounds per square inch (psi). Standard sea level atmospheric pressure can be written as 14.7
    psi, 1013.2 millibars, 760 millimeters of mercury or 29.92 inches of mercury. Gauge pressure
    (psig) is the amount above the surrounding atmosphere, so oil, fuel and hydraulic gauges read
    zero when their systems are unpressurized. Absolute pressure (psia) is gauge pressure with
    atmospheric pressure added. A manifold pressure gauge reads absolute pressure because the value
    may be either below or above atmospheric. An absolute pressure gauge on a stopped engine shows
    the surrounding atmospheric pressure. Differential pressure (psid) is the difference between the
    pressures at two points, such as the inside and outside of a cabin. The differential pressure
    across a filter rises as the filter clogs.

- id: am-i-j-gas-laws
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Boyle's Law; Charles' Law; General Gas Law (pp. 5-24 to 5-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=173"
  last_reviewed_at: 2027-01-09
  text: >-
    The gas laws relate the pressure, volume and temperature of a confined gas, and they require
    absolute pressure and absolute temperature. Boyle's law says that at constant temperature,
    volume and absolute pressure vary inversely, so P1 × V1 = P2 × V2. Halving the volume of a gas
    at constant temperature doubles its absolute pressure. Charles' law says that at constant
    pressure, gas volume is directly proportional to absolute temperature. In a rigid container,
    absolute pressure is directly proportional to absolute temperature, which is why an oxygen
    cylinder gains pressure in the sun. The general gas law combines these relationships as P1 × V1
    ÷ T1 = P2 × V2 ÷ T2. Gauge pressure is made absolute by adding 14.7 pounds per square inch at
    sea level. Fahrenheit temperature is made absolute by adding 460 to obtain degrees Rankine.

- id: am-i-j-buoyancy
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Buoyancy (p. 5-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=175"
  last_reviewed_at: 2027-01-09
  text: >-
    Buoyancy is the upward force that a liquid or gas exerts on an object placed in it. Archimedes'
    principle says that the buoyant force equals the weight of the displaced fluid. Buoyant force on
    a submerged object is calculated by multiplying the volume of the object by the density of the
    fluid. An object floats when the buoyant force available exceeds its weight and sinks when its
    weight is the greater. An object that sinks still appears lighter while submerged, by exactly
    the weight of the fluid that it pushes aside. A metal block that weighs 10 pounds in air and 3
    pounds under water, for example, displaces 7 pounds of water. A fully submerged object displaces
    its own volume, which gives a way to measure irregular shapes. Archimedes' principle applies to
    air as well as to water.

- id: am-i-j-pascals-law
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Pascal's Law (pp. 5-27 to 5-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=176"
  last_reviewed_at: 2027-01-09
  text: >-
    Pascal's law says that pressure applied to a confined fluid is transmitted undiminished in every
    direction and acts at right angles to the container walls. Force, pressure and area are related
    by force = pressure × area, with force in pounds, pressure in pounds per square inch (psi) and
    area in square inches. Pressure is force divided by area, and area is force divided by pressure.
    In a simple hydraulic system, the same pressure acts on both pistons, so the larger piston
    produces the larger force. A 5-pound push on a piston of half a square inch makes 10 psi, which
    gives 50 pounds on a piston of 5 square inches. A hydraulic system that gains force loses
    distance, because both pistons displace the same volume of fluid. Input piston area times input
    travel equals output piston area times output travel.

- id: am-i-j-bernoullis-principle
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Bernoulli's Principle (pp. 5-29 to 5-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=178"
  last_reviewed_at: 2027-01-09
  text: >-
    Bernoulli's principle says that a moving fluid loses static pressure wherever it gains velocity,
    as long as no energy is added or removed. Velocity represents the kinetic energy of the fluid
    and static pressure represents its potential energy, so a gain in one is a loss in the other. A
    venturi is a tube that narrows to a throat and then widens again. The narrowing part of a
    venturi is a converging duct, and the widening part is a diverging duct. In subsonic flow, the
    same amount of fluid must pass every section, so velocity is highest and static pressure is
    lowest at the throat. In the diverging duct, the fluid slows down and its static pressure rises
    again. A float carburetor uses a venturi to lower the air pressure so that fuel, which is under
    higher pressure, flows into the airstream.

- id: am-i-j-atmosphere
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Atmospheric Density; Water Content; Standard Atmosphere (pp. 5-34 to 5-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=183"
  last_reviewed_at: 2027-01-09
  text: >-
    The standard atmosphere is an agreed set of conditions used to compare aircraft and engine
    performance. Standard sea level conditions are a temperature of 15 °C (59 °F) and a pressure of
    29.92 inches of mercury, or 14.7 pounds per square inch. Air density decreases with altitude
    because pressure falls faster than temperature does. Density altitude is pressure altitude
    corrected for temperature, and it names the standard altitude that has the same air density.
    Higher temperature or lower pressure thins the air and raises the density altitude. Humid air
    has a lower density than dry air at the same temperature and pressure. Humidity reduces piston
    engine power, because water vapor displaces air and makes the mixture richer. Relative humidity
    compares the water vapor in the air with the most that the air could hold at that temperature,
    and it rises as the air cools.

- id: am-i-j-airfoils-and-forces
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Four Forces of Flight; Airfoils (pp. 5-36 to 5-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=185"
  last_reviewed_at: 2027-01-09
  text: >-
    The four forces of flight are lift, weight, thrust and drag. In level flight at constant speed,
    lift equals weight and thrust equals drag. Camber is the curvature of a wing surface, and the
    greater camber on top speeds up the air and lowers its static pressure. The chord line is a
    straight line joining the leading and trailing edges. Relative wind is parallel and opposite to
    the flightpath. Angle of attack is measured from the chord line to the relative wind, while
    angle of incidence is measured from the chord line to the longitudinal axis. Lift grows with
    angle of attack until the airflow separates from the wing, which is a stall. Washout gives the
    wing root more incidence than the tip, so the root stalls first and the ailerons stay effective.
    A long, narrow wing has a high aspect ratio and produces less drag.

- id: am-i-j-boundary-layer-and-vortices
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Boundary Layer Control; Wingtip Vortices (pp. 5-39 to 5-40)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=188"
  last_reviewed_at: 2027-01-09
  text: >-
    The boundary layer is the thin layer of air next to the surface of a wing, and boundary layer
    control keeps that air from separating. Surface roughness adds friction, which makes the
    boundary layer thicker and more turbulent and brings on a stall sooner. A smooth, clean wing can
    reach a higher angle of attack before it stalls. Ice, dirt and even insects on a leading edge
    disturb the boundary layer. Leading edge slots, suction through small holes in the upper skin
    and vortex generators are all used to keep the boundary layer attached. A wingtip vortex forms
    when higher-pressure air under a wing spills around the tip toward the lower pressure on top.
    Wingtip vortices, also called wake turbulence, are present whenever a wing makes lift. Upwash is
    the upward deflection of air ahead of a wing, and downwash is the downward deflection behind it.

- id: am-i-j-primary-flight-controls
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Flight Control Surfaces (pp. 5-42 to 5-43)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=191"
  last_reviewed_at: 2027-01-09
  text: >-
    The primary flight controls are the elevator, ailerons and rudder, and each rotates the airplane
    about one axis through the center of gravity. The elevator controls pitch about the lateral
    axis, which runs from wingtip to wingtip. Pulling the control wheel back raises the elevator
    trailing edge, pushes the tail down and lifts the nose. The ailerons control roll about the
    longitudinal axis, which runs from nose to tail. Turning the control wheel left raises the left
    aileron and lowers the right one, so the airplane banks left. Spoilers assist the ailerons on
    jet transports. The rudder controls yaw about the vertical axis, and the right pedal swings both
    the rudder trailing edge and the nose to the right. Rudder is used when entering a turn to
    offset the extra drag of the rising wing. A stabilator is a one-piece movable horizontal tail,
    and ruddervators combine pitch and yaw control on a V-tail.

- id: am-i-j-tabs-and-high-lift-devices
  title: "FAA-H-8083-30B, Chapter 5"
  section: "Tabs; Supplemental Lift-Modifying Devices (pp. 5-44 to 5-45)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=193"
  last_reviewed_at: 2027-01-09
  text: >-
    Tabs are small hinged surfaces on the trailing edge of a flight control, and flaps, slots and
    slats are devices that add lift at low speed. A trim tab holds a control in a deflected position
    so that the pilot does not have to. A balance tab moves opposite to its control surface and
    reduces the force needed to move it. A servo tab also moves opposite to the surface but supplies
    all of the moving force. An anti-servo tab moves the same way as the trailing edge of a
    stabilator and makes the control less sensitive. Flaps increase wing camber, which adds both
    lift and drag. The four flap types are plain, split, slotted and Fowler. A Fowler flap travels
    aft as well as down, so it also enlarges the wing area. A slot is a fixed leading edge passage
    that delays airflow separation, and a slat is a movable device with the same purpose.

- id: am-i-j-wing-airflow-devices
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Other Wing Features (pp. 1-32 to 1-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=58"
  last_reviewed_at: 2027-01-09
  text: >-
    Vortex generators, winglets, gap seals and stall fences are fixed devices that improve the
    airflow over a wing. A winglet is an upturned wingtip that cuts the drag caused by tip vortices.
    Vortex generators are small airfoils, usually set in a spanwise row on top of a wing, whose
    swirling wakes help keep the boundary layer attached over the wing and control surfaces. Vortex
    generators are also fitted to some fuselages and tails. A stall fence, or wing fence, is a
    chordwise plate on top of a wing that blocks spanwise airflow. Stall fences keep air moving
    along the chord at low speed and are most common on swept wings, where the boundary layer tends
    to drift along the span. A gap seal closes the space between a fixed surface and its control
    surface, which reduces drag and preserves lift and control response.
