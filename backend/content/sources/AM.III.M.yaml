- id: am-iii-m-pitch-and-blade-terms
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Propeller Aerodynamic Process (pp. 7-2 to 7-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=288"
  last_reviewed_at: 2027-01-09
  text: >-
    A propeller is a set of rotating airfoils that converts an engine's brake horsepower into thrust
    horsepower. Propeller efficiency is thrust horsepower divided by brake horsepower and ranges
    from about 50 to 87 percent. Geometric pitch is how far the propeller would move forward in one
    turn if it did not slip, and effective pitch is how far it really moves. Slip is geometric pitch
    minus effective pitch. Blade angle is measured in degrees from the plane of rotation to the
    chord line of a blade section. Blade stations are distances in inches from the hub center. The
    shank is the thick, rounded part near the hub, and the butt, or root, is the end held in the
    hub. The tip is generally the outer 6 inches. The blade back is the cambered side, like the top
    of a wing, and the blade face is the flat side.

- id: am-iii-m-forces-and-blade-twist
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Propeller Aerodynamic Process; Aerodynamic Factors (pp. 7-3 to 7-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=289"
  last_reviewed_at: 2027-01-09
  text: >-
    Five forces act on a rotating propeller. Centrifugal force pulls the blades away from the hub
    and is the greatest of them. Thrust bending force bends the blades forward. Torque bending force
    bends the blades against the direction of rotation. Aerodynamic twisting force acts to raise the
    blade angle, while centrifugal twisting force, which is stronger, acts to lower it. Stress is
    greatest near the hub, and nicks or scratches can grow into cracks. Angle of attack lies between
    the blade chord and the relative wind and is most efficient at about 2 to 4 degrees. A higher
    blade angle loads the engine more heavily and lowers rpm. Takeoff uses a low blade angle and
    high rpm so the engine can develop full power, and the angle is increased as airspeed rises.
    Pitch distribution is the twist from shank to tip, needed because the outer sections travel much
    faster than the inner ones.

- id: am-iii-m-propeller-types
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Types of Propellers (pp. 7-6 to 7-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=292"
  last_reviewed_at: 2027-01-09
  text: >-
    Propellers are classed by how their blade angle can be changed. A fixed-pitch propeller is one
    piece of wood or aluminum and is most efficient at a single combination of rpm and airspeed. A
    test club loads and cools an engine during break-in. A ground-adjustable propeller can be reset
    only while stopped, by loosening its blade clamps. A controllable-pitch propeller lets the pilot
    change blade angle directly in flight. A constant-speed propeller has a governor that varies
    blade angle to hold the selected rpm, lowering the angle in a climb and raising it in a dive or
    when the throttle is opened. A feathering propeller can turn its blades to about 90 degrees,
    which stops a failed engine from windmilling and minimizes drag. Centrifugal latches keep small
    feathering propellers from feathering at a normal shutdown. A reverse-pitch propeller moves to a
    negative blade angle to produce braking thrust after landing.

- id: am-iii-m-governor
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Propeller Governor; Governor Mechanism (pp. 7-9 to 7-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=295"
  last_reviewed_at: 2027-01-09
  text: >-
    A propeller governor senses engine rpm and meters oil to or from the propeller to hold a
    selected speed. The governor contains a gear pump that boosts engine oil pressure, a relief
    valve, flyweights, a speeder spring, and a pilot valve. The flight deck propeller control sets
    rpm by changing the compression of the speeder spring, and more compression selects a higher
    rpm. In an on-speed condition, flyweight force balances the spring and the pilot valve passes no
    oil. In an underspeed condition, the flyweights tilt inward, the spring lowers the pilot valve,
    and blade angle decreases so that rpm recovers. In an overspeed condition, the flyweights tilt
    outward and lift the pilot valve, and blade angle increases to slow the engine. On a propeller
    with blade counterweights, governor oil drives the blades toward low pitch, and draining the oil
    lets the counterweights raise the pitch. A climb tends to cause an underspeed, and a dive an
    overspeed.

- id: am-iii-m-feathering-propellers
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Constant-Speed Feathering Propeller; Unfeathering (pp. 7-15 to 7-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=301"
  last_reviewed_at: 2027-01-09
  text: >-
    A constant-speed feathering propeller uses governor oil pressure to decrease pitch, while a
    feathering spring and blade counterweights work to increase it. To feather, the pilot pulls the
    control fully back, which opens a governor port and lets the oil drain to the engine. Feathering
    usually takes 3 to 10 seconds. If governor oil pressure is lost in flight for any reason, the
    propeller feathers by itself. Spring-loaded latches prevent feathering during a normal shutdown,
    because starting with feathered blades would overload the engine. Above about 600 to 800 rpm,
    centrifugal force holds the latches clear so that the propeller can feather. A propeller may be
    unfeathered by restarting the engine, which restores governor oil pressure. Some aircraft have
    an accumulator that stores oil under air or nitrogen pressure and releases it to unfeather the
    blades quickly. Other aircraft use a separate unfeathering pump.

- id: am-iii-m-ice-control
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Ice Control Systems (pp. 7-17 to 7-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=303"
  last_reviewed_at: 2027-01-09
  text: >-
    Propeller ice control prevents the loss of efficiency, unbalance, and vibration that ice causes.
    A fluid anti-icing system pumps isopropyl alcohol from a tank to a slinger ring behind the
    propeller. Centrifugal force carries the fluid from the ring to the blade shanks and along
    grooved rubber feed shoes on the leading edges. An electric deicing system uses heating elements
    in boots bonded to the blades. Current passes from a brush block on the engine to slip rings
    that turn with the propeller. A timer heats the elements in turn for 15 to 30 seconds, in a
    cycle of about 2 minutes, and opposite blades are heated alike to keep the balance. Heat is
    applied only long enough to loosen the ice, since extra heat makes water run back and refreeze
    on unprotected areas. An ammeter or loadmeter shows the current in each circuit and the action
    of the timer. With the propeller stopped, operation is limited to brief tests so the elements do
    not overheat.

- id: am-iii-m-synchronization-and-autofeather
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Propeller Synchronization & Synchrophasing; Autofeathering System (pp. 7-19 to 7-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=305"
  last_reviewed_at: 2027-01-09
  text: >-
    A propeller synchronization system matches the rpm of the engines on a multiengine aircraft,
    which reduces vibration and removes the annoying beat of propellers turning at slightly
    different speeds. A synchrophasing system matches rpm and also holds a set angular, or phase,
    relationship between the blades of the master and slave propellers to lower cabin noise. In a
    typical electronic synchrophaser, a magnetic pickup at each propeller sends a speed signal to a
    control box. The control box sends a correction to a trimming coil on the governor of the slower
    engine. An autofeather system, normally armed for takeoff, approach, and landing, feathers a
    propeller automatically when its engine loses power. Torque switches sense the loss, and a
    solenoid valve dumps the oil from the propeller cylinder. A negative torque signal (NTS) device
    increases blade angle when the propeller begins to drive the engine.

- id: am-iii-m-blade-inspection
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Propeller Inspection & Maintenance (pp. 7-20 to 7-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=306"
  last_reviewed_at: 2027-01-09
  text: >-
    Propeller inspection is a close check of the blades, hub, spinner, and controls for damage,
    leakage, and security. Metal blades fail by fatigue that starts where stress concentrates at the
    bottom of a sharp nick, cut, or scratch, so such damage is repaired promptly. On an aluminum
    blade, a transverse crack of any size is cause for rejection, and suspected cracks are confirmed
    with dye or fluorescent penetrant. The shanks of adjustable-pitch aluminum blades may not be
    repaired. Steel blades can be checked by magnetic particle inspection. Composite blades are
    tapped with a coin, and a dead or hollow sound suggests a debond or delamination. Wood
    propellers are checked for cracks, glue failure, loose tipping, and blocked moisture holes, and
    charred wood at the flange points to loose mounting bolts. Tachometer accuracy should be
    verified every 100 hours or annually, since an error can hide damaging rpm. Major propeller
    repairs belong to a certificated propeller repair station.

- id: am-iii-m-vibration-and-tracking
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Propeller Vibration; Blade Tracking (pp. 7-22 to 7-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=308"
  last_reviewed_at: 2027-01-09
  text: >-
    Propeller vibration usually comes from unbalance, blades that are out of track, or unequal blade
    angles. A propeller fault normally causes vibration across the whole rpm range, while vibration
    in one narrow band suggests a poor match of engine and propeller. A hub that appears to orbit at
    1,200 to 1,500 rpm points to the propeller rather than the engine. Blade shake at rest is not a
    cause, because centrifugal force seats the blades firmly in operation. Blade tracking compares
    the positions of the blade tips to see whether they turn in the same plane. To check track,
    chock the aircraft, take a spark plug out of each cylinder, set a block or pointer at one tip,
    and turn the next blade to the same point. Blades should typically track within 1/16 inch of
    each other. An out-of-track propeller may have a bent blade, a bent flange, or mounting bolts
    that are too tight or too loose.

- id: am-iii-m-blade-angle-measurement
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Checking & Adjusting Propeller Blade Angles; Universal Propeller Protractor (pp. 7-23 to 7-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=309"
  last_reviewed_at: 2027-01-09
  text: >-
    A blade angle check measures each propeller blade with a protractor at a station that the
    manufacturer specifies, and compares the result with the manufacturer's setting. The station
    must never be marked with a metal scribe or other sharp tool, because a scratch concentrates
    stress and can lead to blade failure. A bench protractor is used when the propeller is off the
    aircraft, and a handheld or universal protractor when it is installed or on a balancing stand.
    With the universal propeller protractor, the blade is first turned horizontal with its leading
    edge up. The protractor is then zeroed against the hub nut or another surface that lies in the
    plane of rotation, and the ring is locked to the frame. The protractor is next placed against
    the blade at the specified station, and the disc is turned to level the center bubble. The
    degrees and tenths between the two zero marks give the blade angle.

- id: am-iii-m-balancing
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Propeller Balancing (pp. 7-24 to 7-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=310"
  last_reviewed_at: 2027-01-09
  text: >-
    Propeller unbalance may be static, dynamic, or aerodynamic. Static unbalance exists when the
    propeller's center of gravity is off the axis of rotation. Dynamic unbalance exists when the
    centers of gravity of like parts, such as the blades, do not turn in one plane. Aerodynamic
    unbalance exists when the blades produce unequal thrust. Static balance is checked on a
    knife-edge stand in still air, with all blades set to the same angle. A balanced propeller stays
    in any position in which it is placed. A two-blade propeller is checked with the blades
    vertical, then horizontal, and then vertical with the blades reversed. A three-blade propeller
    is checked with each blade pointing down in turn. Weight is added or removed only where the
    manufacturer allows. Dynamic balancing uses a vibration sensor and an analyzer on the running
    engine to find the size and location of correction weights, and it cannot make up for worn or
    loose parts.

- id: am-iii-m-removal-and-installation
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Propeller Removal & Installation (pp. 7-26 to 7-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=312"
  last_reviewed_at: 2027-01-09
  text: >-
    Propeller removal and installation must be done to the current maintenance manual. To remove a
    typical flange-mounted propeller, take off the spinner dome, cut the safety wire, and support
    the propeller with a sling. If a dynamically balanced propeller will be reinstalled, mark the
    hub and engine flange with a felt-tipped pen so that it goes back in the same orientation. Draw
    the propeller off carefully to protect the studs. Between overhauls, mounting hardware may be
    reused if it is free of damage and corrosion. For installation, clean both flanges with a
    quick-drying solvent and make sure that the O-ring is in its groove in the hub bore. Dowel studs
    transfer torque and index the propeller to the crankshaft. The mounting hardware in this typical
    procedure must be clean and dry, because lubricated threads would put too much preload on the
    flange. Tighten the nuts evenly to the specified torque, and safety wire the studs in pairs
    where required.

- id: am-iii-m-servicing
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Servicing Propellers (pp. 7-27 to 7-28)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=313"
  last_reviewed_at: 2027-01-09
  text: >-
    Propeller servicing consists of cleaning, lubricating, and recharging. Metal blades are washed
    with a suitable solvent or a noncorrosive soap, using a cloth or brush, and then given a film of
    engine oil. Acids, caustics, steel wool, steel brushes, and power buffers must not be used. Wood
    propellers are cleaned with mild soap and warm water. After contact with salt water, any
    propeller is flushed with fresh water as soon as possible and dried, and its metal parts are
    oiled. An air dome is charged with the blades on the start locks, preferably with nitrogen, to a
    pressure chosen from a table by temperature. Regular greasing protects against hidden internal
    corrosion, and one typical schedule is every 100 hours or 12 months, shortened to 6 months for
    low use or damp, salty air. To grease a blade bearing, remove the opposite fitting and stop
    after 1 fluid ounce or when grease appears at the open hole.

- id: am-iii-m-turboprop-beta-range
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Turboprop Engines & Propeller Control Systems (pp. 7-30 to 7-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=316"
  last_reviewed_at: 2027-01-09
  text: >-
    A turboprop control system coordinates the fuel control and propeller governor and has one range
    for flight and another for the ground. In the flight, or alpha, range, blade angle and fuel flow
    are governed automatically for each power lever setting. The beta range is the ground handling
    range below flight idle. In beta, the power lever controls blade angle directly instead of the
    governor, and the propeller can give zero or reverse thrust. Moving the power lever fully aft
    selects negative pitch to slow the aircraft after landing. In flight, adding fuel raises turbine
    inlet temperature and torque, and the propeller absorbs that torque by increasing blade angle at
    constant rpm. A reduction gear, usually planetary, keeps the blade tips below the speed of
    sound. A propeller brake in the gearbox stops a feathered propeller from windmilling and
    shortens rundown. Large turboprops use dual-acting controls, in which oil pressure both raises
    and lowers the blade angle.

- id: am-iii-m-pt6-propeller-system
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Pratt & Whitney PT6 Hartzell Propeller System (pp. 7-31 to 7-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=317"
  last_reviewed_at: 2027-01-09
  text: >-
    The PT6 Hartzell system is a constant-speed, feathering, reversing propeller with a
    single-acting governor. Oil pressure drives the blades toward low pitch and reverse, and a
    spring and counterweights drive them toward high pitch and feather. At low power, the moving
    dome pulls a slip ring and carbon block that close the beta valve, which cuts off the oil and
    holds the primary blade angle. The primary blade angle is the lowest angle allowed in flight.
    Pulling the power lever back reopens the beta valve and admits more oil, so the blades move
    toward reverse until the feedback closes the valve again. A lock-pitch solenoid valve backs up
    the beta valve against unwanted reverse in flight. In reverse, propeller speed is held to about
    95 percent by limiting fuel flow rather than by changing pitch. At 4 percent above maximum rpm,
    the overspeed governor dumps propeller oil to increase the blade angle.

- id: am-iii-m-type-certificate-limits
  title: "14 CFR Part 35"
  section: "§ 35.5 Propeller ratings and operating limitations"
  url: "https://www.ecfr.gov/current/title-14/section-35.5"
  last_reviewed_at: 2027-01-09
  text: >-
    A propeller type certificate data sheet (TCDS) is the document that carries a propeller's
    approved ratings and operating limitations. Under 14 CFR 35.5, the applicant for the type
    certificate establishes those ratings and limitations, and the FAA Administrator approves them.
    The ratings and limitations must appear in the propeller TCDS, either directly or by reference
    to another document. The values must rest on the operating conditions that were demonstrated in
    the certification tests of part 35, together with any other information that the FAA finds
    necessary for safe operation. As applicable, a propeller must have ratings of power and
    rotational speed for takeoff and for maximum continuous operation. The applicant may ask for
    additional ratings. Overspeed and overtorque limits must be established as well. A mechanic who
    needs the approved horsepower and rpm limits of a propeller model therefore starts with that
    propeller's TCDS.

- id: am-iii-m-aluminum-blade-repair
  title: "AC 43.13-1B, Chapter 8"
  section: "Par. 8-71 to 8-73 Repair of metal propellers (p. 8-37)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=475"
  last_reviewed_at: 2027-01-09
  text: >-
    Aluminum propeller blades with nicks, dents, scratches, or pitting may be repaired as long as
    the work does not materially affect blade strength, weight, or performance. The manufacturer's
    instructions take priority. Metal is removed with fine files or sandpaper, and the area is
    finished with very fine sandpaper or crocus cloth. Edge damage is rounded out so that the
    contour stays nearly the same, and damage on the face or back is worked into a shallow saucer
    shape that includes its deepest point. The repair is etched to confirm that no flaw remains, and
    the propeller is rebalanced if much metal was removed. Peening the edges of a nick so that metal
    laps over the damage is never allowed. Shortening blades is a major repair, and a mechanic with
    airframe and powerplant ratings may not perform major propeller repairs. All blades of a set are
    shortened equally, and the diameter may not go below the minimum in the specification or type
    certificate data sheet (TCDS).

- id: am-iii-m-governor-adjustment
  title: "FAA-H-8083-32B, Chapter 7"
  section: "Setting the Propeller Governor (p. 7-40)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=326"
  last_reviewed_at: 2027-01-09
  text: >-
    The governor's adjustable high-rpm stop limits the maximum speed at which an engine with a
    constant-speed propeller can run. As power is increased for takeoff, the blades stay on the
    low-pitch stop until the engine reaches takeoff rpm. The governor then moves the blades off that
    stop to a larger angle, and the added load holds the engine at its prescribed maximum speed. The
    setting is checked whenever a propeller, a propeller governor, or an engine is installed, to
    make sure that the powerplant reaches takeoff rpm. During a ground run-up, the throttle is
    advanced to the takeoff position, and the mechanic notes the resulting rpm and manifold
    pressure. The rpm is compared with the takeoff value in the manufacturer's instructions. If the
    reading is too high or too low, the stop on the governor is reset, and the check is repeated
    until the prescribed rpm is obtained.
