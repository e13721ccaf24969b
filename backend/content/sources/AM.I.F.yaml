- id: am-i-f-hazardous-materials
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Safety Around Hazardous Materials (p. 1-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=23"
  last_reviewed_at: 2027-01-09
  text: >-
    A Safety Data Sheet (SDS), once called a Material Safety Data Sheet (MSDS), lists a product's
    chemicals, their hazards and what to do after contact. The Occupational Safety and Health
    Administration (OSHA) requires a shop to have these sheets. The risk diamond on a container is a
    quick summary in four colors. Red stands for flammability, blue for health, yellow for
    reactivity and white for special hazards. The red, blue and yellow sections each hold a rating
    from 0, for little or no hazard, to 4, for a severe hazard. The white section holds a code, such
    as RAD for radiation, ALK for an alkali or CARC for a carcinogen. A W with a line through it
    warns that the material reacts strongly with water. The diamond and its tag help a mechanic
    choose personal protective equipment (PPE), and the SDS gives the details.

- id: am-i-f-compressed-gases
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Safety Around Compressed Gases (p. 1-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=23"
  last_reviewed_at: 2027-01-09
  text: >-
    Compressed gas safety covers shop air and the high-pressure bottles used to service tires and
    struts. Air hoses are checked often for wear and breaks, replaced at once when unsafe, and
    coiled and stored after use. Connections are kept free of leaks, and water sumps are drained
    regularly. Compressed air must never be used to blow off skin or clothes, because the pressure
    can drive debris into the flesh and cause infection. Compressed air is never aimed near other
    people. Many compressed gas accidents happen during tire mounting. A newly mounted tire is
    inflated inside a tire cage, although no cage is needed to adjust the pressure of a tire that is
    on the aircraft. A high-pressure bottle is used with a pressure regulator so that the tire
    cannot be overinflated. Heavy tires are moved and mounted with a tire dolly.

- id: am-i-f-foreign-object-damage
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Foreign Object Damage (FOD); Safety Around Airplanes (p. 1-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=25"
  last_reviewed_at: 2027-01-09
  text: >-
    Foreign object damage (FOD) is harm that a loose object does to an aircraft, to equipment or to
    a person. Bits of pavement, shop towels, safety wire clippings and tools are all sources of FOD.
    A running turbine engine creates low pressure ahead of its inlet and pulls loose objects in, and
    its exhaust can hurl objects a long way. FOD control has three parts: clean ramps and work
    areas, a tool control program, and handy containers for used hardware and consumables. Tools and
    other items are never left near a turbine intake. On the flight line, a mechanic stays in sight
    of taxiing pilots and keeps clear of propellers, inlets and exhausts. Support equipment is
    parked with room to spare and secured against rolling. Hearing protection is worn on the ramp
    and with rivet guns and pneumatic drills. A helicopter with turning rotors is approached in the
    pilot's view, never around the tail.

- id: am-i-f-fire-classes
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Classification of Fires; Types of Fire Extinguishers (pp. 1-5 to 1-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=26"
  last_reviewed_at: 2027-01-09
  text: >-
    Fire classes group fires by what is burning, and every fire needs fuel, heat and oxygen. Class A
    covers ordinary combustibles like paper, wood and upholstery. Class B covers flammable liquids,
    including fuel, grease, solvent and paint. Class C covers energized electrical equipment. Class
    D covers burning metal, usually magnesium in wheels, brakes or the shop. Water is best for Class
    A but is unsuitable for Class B, since petroleum floats on water, and is a shock hazard on Class
    C. Carbon dioxide (CO2) smothers Class A, B and C fires, but can cause frostbite and can
    suffocate the user in a confined space. Halon 1211 and 1301 work best on Class B and C fires and
    leave no residue. Dry powder is the best agent for Class D, but its residue damages electronics.
    Water and CO2 must never be used on burning metal, where they can cause an explosive reaction.

- id: am-i-f-using-extinguishers
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Inspecting, Identifying and Using Fire Extinguishers (pp. 1-7 to 1-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=28"
  last_reviewed_at: 2027-01-09
  text: >-
    Using a portable fire extinguisher starts with making sure that the agent suits the class of
    fire. The user pulls the pin, stands about 8 feet away and aims at the base of the flames. The
    user then squeezes the lever and sweeps from side to side until the fire is out. Each
    extinguisher is marked with the classes of fire that it can fight, and the same marking is
    posted where the extinguisher hangs. The extinguisher kept at a marked station must be the type
    that the sign shows. Class markings on the front of an extinguisher should be readable from 3
    feet, and wall markings from 25 feet. Markings may be decals or paint and must be durable enough
    for their location. Fire extinguishers are inspected periodically against a checklist, and the
    airport or local fire department can usually help with checklists, repairs and replacement.

- id: am-i-f-tie-down
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Securing Light Aircraft; Securing Heavy Aircraft (p. 1-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=29"
  last_reviewed_at: 2027-01-09
  text: >-
    Tie-down secures a parked aircraft against sudden storms and is done after every flight. The
    aircraft is headed as nearly into the wind as the tie-down points allow, with the nosewheel or
    tailwheel locked fore and aft. On a light aircraft, ropes go to the tie-down rings. A rope tied
    around a lift strut can slip and bend the strut. Manila rope shrinks when wet and needs about 1
    inch of slack. Ropes that are too tight put inverted-flight loads on the airframe, and ropes
    that are too loose let the aircraft jerk against them. A nonslip knot such as the bowline is
    used. A heavy aircraft is secured by installing control locks, covers and guards, chocking every
    wheel in front and behind, and attaching tie-down reels, cable or rope. Control surface battens
    are added when high winds are expected. Stakes serve for temporary tie-down and no longer.

- id: am-i-f-helicopter-tie-down
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Tie-Down Procedures for Helicopters (p. 1-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=31"
  last_reviewed_at: 2027-01-09
  text: >-
    Helicopter mooring protects the airframe and rotors from strong surface winds when no hangar is
    available. A tied-down helicopter can generally withstand about 65 mph, and is best evacuated
    ahead of a hurricane or tornado. The helicopter is faced toward the strongest forecast wind and
    parked a little over one rotor span from other aircraft, clear of trees and loose objects.
    Wheels are chocked in front and behind. A skid helicopter is lowered onto its skids, with the
    ground handling wheels retracted and pinned or else removed and stored. The main rotor blades
    are aligned and tied down as the manufacturer prescribes. Blade straps are snug but not
    strained, with some slack in wet weather, because shrinking straps would stress the rotor.
    Mooring ropes or cables run from the front and rear landing gear cross tubes to ground rings or
    stakes. The maintenance manual gives the details for each type.

- id: am-i-f-reciprocating-engine-start
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Engine Starting and Operation; Reciprocating Engines (pp. 1-11 to 1-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=32"
  last_reviewed_at: 2027-01-09
  text: >-
    A reciprocating engine start follows the manufacturer's checklist, with the aircraft headed into
    the wind and the propeller blast aimed where it can do no harm. A fireguard with a carbon
    dioxide extinguisher of 5 pounds or more stands outboard of the engine, in the pilot's view. A
    radial engine that has been stopped for over 30 minutes is pulled through three or four turns by
    hand, ignition off, to check for hydraulic lock, which is liquid trapped in a cylinder. Forcing
    a locked engine can bend or break a connecting rod. Hydraulic lock is cleared by taking a spark
    plug out of each lower cylinder and turning the propeller. Turning the propeller backward merely
    pushes the liquid into the intake pipes, from which the liquid returns. Carburetor heat stays
    cold for starting, in case of backfire. Cranking is typically limited to 1 minute, followed by 3
    to 5 minutes for the starter to cool.

- id: am-i-f-ground-running
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Hand Cranking Engines; Extinguishing Engine Fires (pp. 1-13 to 1-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=34"
  last_reviewed_at: 2027-01-09
  text: >-
    Ground running of an air-cooled reciprocating engine calls for care, because cooling normally
    depends on forward speed. The engine is run facing the wind, with the cowling installed, the
    cowl flaps open and the propeller in full low pitch. Oil pressure is checked right after the
    start, and the engine is stopped if no pressure shows in 30 seconds. A flooded engine is cleared
    by turning it over with the ignition off and the throttle wide open. If an induction fire breaks
    out during a start, the operator keeps cranking so that the engine starts and draws in the
    flames. If no start follows and the fire persists, the fireguard discharges carbon dioxide into
    the air intake. A propeller is always treated as live. A magneto switch turns the ignition off
    by grounding the primary circuit, so a faulty switch can leave the engine able to fire in the
    off position.

- id: am-i-f-turbine-engine-start
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Turboprop Engines; Starting a Turbofan Engine (pp. 1-14 to 1-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=35"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbine engine start has three steps in a fixed order: the starter turns the compressor to
    establish airflow, the igniters come on, and then fuel is admitted. A rise in exhaust gas
    temperature (EGT) shows light-off. The starter drops out after the engine reaches
    self-sustaining speed. Before a turbine start, all covers are removed, the inlet is inspected
    for foreign objects, the exhaust is checked for fuel or oil, and the sumps are checked for
    water. The run-up area is cleared of people, equipment and debris, and the aircraft is headed
    into the wind if possible. An air turbine starter is fed by an auxiliary power unit (APU), a
    ground air cart or cross-bleed from another engine. Enough air pressure or electrical power must
    be available before the start begins, and the starter duty cycle must be observed. The
    manufacturer's procedure governs every actual start.

- id: am-i-f-unsatisfactory-turbine-starts
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Hot Start; False or Hung Start; Engine Fails to Start (p. 1-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=38"
  last_reviewed_at: 2027-01-09
  text: >-
    An unsatisfactory turbine start is a hot start, a hung start or a failure to light. In a hot
    start, the engine lights but exhaust gas temperature goes over its limit. The usual cause of a
    hot start is an overly rich mixture, from too much fuel or too little air, and the fuel must be
    cut off at once. In a hung start, also called a false start, the engine lights normally but rpm
    stalls at a low value. A hung start often comes from weak starter power or from a starter that
    drops out before the engine can accelerate by itself. A failure to light in the allowed time
    points to no fuel, no power to the ignition exciter, or a wrong mixture. After any
    unsatisfactory start, fuel and ignition are turned off and the engine is motored for about 15
    seconds to clear the fuel. An engine that cannot be motored is left to drain for 30 seconds
    before another attempt.

- id: am-i-f-towing-equipment
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Towing of Aircraft (p. 1-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=38"
  last_reviewed_at: 2027-01-09
  text: >-
    Towing moves an aircraft with a tow tractor, or tug, and a tow bar, following the manufacturer's
    instructions for that model. A qualified person sits in the flight deck to apply the brakes if
    the tow bar breaks or comes unhooked. Tow bars are built for pulling and are not meant to take
    twisting loads, and their attachments are inspected before the aircraft moves. Some aircraft
    have limits on how far the nose gear may be turned in towing. A tricycle-gear aircraft is
    usually towed from the nosewheel axle. A tailwheel aircraft is usually towed forward from the
    main gear, and its tailwheel must be unlocked or the lock may break. A wing walker at each
    wingtip watches for clearance, and a tail walker is added for sharp turns or backing. The tug
    driver obeys an emergency stop call from any member of the team.

- id: am-i-f-towing-procedure
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Towing of Aircraft; Taxiing Aircraft (p. 1-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=40"
  last_reviewed_at: 2027-01-09
  text: >-
    A typical towing procedure starts with charging the brake system, checking tire and strut
    inflation, closing doors, retracting ladders and installing landing gear down locks. A steerable
    nosewheel is set to full swivel, and is reset once the tow bar is off. Nobody steers from the
    flight deck while the bar is attached. Nobody walks or rides between the nosewheel and the tug,
    or gets on or off while either is moving. Towing speed is held to the pace of the walking team
    members, without sudden starts or stops. Chocks stay within reach throughout the tow. At a
    towered airport, the crew gets a clearance from the control tower before moving across any
    runway or taxiway. A parked aircraft has its main wheels chocked on both sides and its control
    locks fitted, and is statically grounded right away in a hangar. Starting, run-up and taxiing
    are generally left to rated pilots and qualified mechanics.

- id: am-i-f-light-signals
  title: "14 CFR Part 91"
  section: "§ 91.125 ATC light signals"
  url: "https://www.ecfr.gov/current/title-14/section-91.125"
  last_reviewed_at: 2027-01-09
  text: >-
    Air traffic control (ATC) light signals are colored beams that a control tower aims at an
    aircraft to give instructions without radio. A mechanic who taxis an aircraft needs the meanings
    that apply on the ground. A flashing green light clears the aircraft to taxi. A steady green
    light clears the aircraft for takeoff and is not a taxi signal. A steady red light means stop. A
    flashing red light tells the aircraft to taxi off the runway in use. A flashing white light
    tells the aircraft to go back to where it started on the airport. A light that alternates
    between red and green calls for extreme caution. Several light signals mean something different
    to an aircraft in flight, where steady green is a landing clearance and flashing red warns that
    the airport is unsafe.

- id: am-i-f-fluid-servicing
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Servicing Aircraft Air/Nitrogen, Oil & Fluids (p. 1-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=41"
  last_reviewed_at: 2027-01-09
  text: >-
    Fluid servicing is checking and replenishing oil, hydraulic fluid and nitrogen by the procedures
    in the aircraft's maintenance manual. Oil level is read on a dipstick or sight gauge. A
    reciprocating engine's oil is checked after the engine has been at rest, and a turbine engine's
    oil is checked shortly after shutdown. In a dry sump system, oil seeps from the tank into the
    gearcase while the engine sits, so the tank reads low until the engine is run or motored. Adding
    oil to that false level overfills the system. An oil tank needs its expansion space because
    circulating oil foams. A hydraulic reservoir takes the specified fluid, identified by its
    container or color, and an air-pressurized reservoir is bled down before it is opened. System
    pressure is released before hydraulic filters are removed. Tire and strut valves are cleaned
    before a nitrogen hose is connected. Spilled fuel, oil or hydraulic fluid is removed from skin
    and clothes promptly.

- id: am-i-f-ground-power-units
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Electric Ground Power Units; Hydraulic Ground Power Units (pp. 1-21 to 1-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=42"
  last_reviewed_at: 2027-01-09
  text: >-
    A ground power unit (GPU) supplies electricity to an aircraft for maintenance or engine
    starting, from batteries, an engine-driven generator or the building's supply. A GPU is placed
    where it cannot roll into an aircraft if its brakes fail. The unit is parked at nearly the full
    reach of its cable, without stretching the cable or straining the aircraft's receptacle. A GPU
    is never moved while its cable is plugged in or its generator is engaged. Large towed units are
    top-heavy and are towed slowly, without sharp turns. A hydraulic power unit, or mule, can drain,
    filter and refill a hydraulic system and power it for operational and leak checks. A pinhole
    leak at 3,000 psi can cut flesh, so mule hoses are inspected for damage and kept free of kinks.
    An air cart delivers a large flow at up to 50 psi for engine starting and cabin heating or
    cooling.

- id: am-i-f-deicing
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Deicing & Anti-icing of Transport Type Aircraft (pp. 15-24 to 15-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=904"
  last_reviewed_at: 2027-01-09
  text: >-
    Ground deicing removes frost, ice and snow from an aircraft before dispatch, and anti-icing
    keeps them from forming again. The two may be done in one step or two. Type I fluid is orange,
    Type II is white or pale yellow, and Type IV is green. Holdover time (HOT) estimates how long
    the fluid will keep the critical surfaces clean. Holdover time is counted from the start of the
    final application and ends when the fluid stops working. Heavy precipitation, strong wind, jet
    blast or skin colder than the air can shorten holdover time. Deicing fluid is not sprayed
    directly at pitot heads, static ports, angle of attack sensors, wiring, brakes, wheels, exhausts
    or thrust reversers. Fluid is kept out of engine inlets as far as possible, and off windows,
    where it can craze acrylic and get past the seals. Only fluid that the aircraft manufacturer
    recommends should be used.

- id: am-i-f-oxygen-servicing
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Oxygen Servicing Equipment; Oxygen Hazards (pp. 1-24 to 1-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=45"
  last_reviewed_at: 2027-01-09
  text: >-
    Oxygen servicing refills an aircraft's breathing system and takes two people who can
    communicate: one at the cart's valves and one watching the aircraft's pressure gauge. Oxygen is
    serviced outdoors, and never during fueling, defueling or other work that could supply ignition.
    Only cylinders marked Aviator's Breathing Oxygen may be used. Industrial oxygen can hold
    impurities, and medical oxygen can hold water that freezes at altitude. Oxygen does not burn,
    but other materials ignite more easily and burn more fiercely in it. Oil or grease in contact
    with oxygen forms an explosive mixture that compression or impact can set off, so hands, tools
    and fittings must be spotless. A damaged oxygen cylinder, valve or line can rupture violently.
    Liquid oxygen (LOX) boils at −297 °F and causes severe frostbite on contact. Only qualified,
    authorized people may service an oxygen system.

- id: am-i-f-fuel-identification
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Identification (pp. 14-6 to 14-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=829"
  last_reviewed_at: 2027-01-09
  text: >-
    Aviation fuel is identified by its color and by the labels on trucks, hoses and filler caps.
    Aviation gasoline (avgas) is dyed by grade. Grade 100LL, the most common in the United States,
    is blue. Grade 100, or 100/130, is green. The discontinued 80/87 was red, and both 82UL and
    115/145 are purple. Jet fuel of every grade is undyed and looks clear or straw colored. Avgas of
    an unrecognizable color must be investigated, because the change can mean mixed or contaminated
    fuel. An aircraft with unknown fuel in its tanks is not released for flight. Jet fuel nozzles
    are made too big for an avgas filler opening as a guard against misfueling. Only the fuels that
    the aircraft and engine manufacturers specify may be used. Some engines designed for 80/87 may
    burn automobile gasoline under a supplemental type certificate (STC).

- id: am-i-f-fuel-types-and-contamination
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Types of Fuel and Identification; Contamination Control (pp. 1-25 to 1-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=46"
  last_reviewed_at: 2027-01-09
  text: >-
    Aviation fuel is either aviation gasoline (avgas), for reciprocating engines, or turbine fuel.
    In a two-number avgas grade such as 100/130, the first number is the lean-mixture rating and the
    second is the rich-mixture rating. Jet A and Jet A-1 are kerosene, and Jet B blends kerosene
    with gasoline. Jet fuel equipment is marked in black. Jet fuel in avgas cuts power and can
    destroy a piston engine through detonation. Avgas in jet fuel leaves lead deposits that shorten
    a turbine's life, and the Type Certificate Data Sheet must be consulted first. The main fuel
    contaminants are water, solids and microbes. Dissolved water comes out as free water when fuel
    cools, and can freeze and block filters. Entrained water is suspended droplets that make fuel
    cloudy and settle in time. Microbes grow in water that collects under jet fuel, forming slime
    and corrosive products, and the best prevention is keeping the fuel dry.

- id: am-i-f-icing-inhibitors
  title: "AC 20-29C"
  section: "Pars. 5.1 and 5.2 Fuel system icing inhibitors"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_20_29C.pdf#page=5"
  last_reviewed_at: 2027-01-09
  text: >-
    A fuel system icing inhibitor (FSII) is a fuel additive that keeps water in the fuel from
    freezing. Fuel absorbs moisture from the air, and the resulting ice can restrict fuel flow.
    Larger turbine aircraft usually warm their fuel with a fuel-oil heat exchanger, while other
    aircraft depend on FSII. The standard FSII is diethylene glycol monomethyl ether (DiEGME), which
    replaced the more toxic EGME. DiEGME dissolves in fuel and then migrates into any free water,
    where the additive inhibits freezing. Civil ASTM specifications allow 0.07 to 0.15 percent
    DiEGME by volume in jet fuel, and 0.10 to 0.15 percent in aviation gasoline. Isopropyl alcohol
    may also be used in aviation gasoline, at the concentration that the aircraft manufacturer
    recommends. When an aircraft relies on FSII to meet its certification requirements, the additive
    is mandatory. The requirement then appears as a flight manual limitation and is marked at the
    fueling points.

- id: am-i-f-fueling-and-defueling
  title: "FAA-H-8083-30B, Chapter 1"
  section: "Fueling Hazards; Fueling Procedures; Defueling (pp. 1-26 to 1-28)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=47"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft fueling is done over the wing or through a single-point pressure connection, which is
    faster and lessens both contamination and static risk. The main fueling hazard is a static spark
    igniting fuel vapor. Before fueling, electrical equipment and radar are switched off, shirt
    pockets are emptied and the fuel grade is confirmed. Fueling is not done with lightning within 5
    miles or with ground radar operating within 500 feet. The truck is parked so that it can leave
    without backing, and is braked and chocked. The aircraft and truck are grounded and bonded to
    each other, and the nozzle is bonded to the aircraft before the tank is opened. Ground wires go
    on designated points or bare metal, never on a propeller or exhaust. Afterward the caps are
    checked and the wires come off in reverse order. Defueling, by gravity or pump, needs the same
    grounding, power off, eye protection and a suitable extinguisher, and removed fuel is kept apart
    from good fuel.

- id: am-i-f-tire-storage
  title: "FAA-H-8083-31B, Chapter 13"
  section: "Tire Storage (pp. 13-86 to 13-87)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=817"
  last_reviewed_at: 2027-01-09
  text: >-
    Tire storage protects spare aircraft tires from distortion and from chemical attack. Tires are
    stored upright on their treads, ideally in a rack with a flat support at least 3 to 4 inches
    wide. Horizontal stacking distorts the lower tires and can keep tubeless beads from seating.
    When stacking cannot be avoided, the limit is 6 months, with no more than four tires under 40
    inches in diameter or three larger ones. The storeroom should be cool, dry, dark and free of
    drafts, generally between 32 °F and 104 °F. Ozone degrades rubber, so tires are kept away from
    battery chargers, electric motors, generators, electric welders, and fluorescent or mercury
    vapor lights. Sodium vapor lights do no harm. Dark polyethylene or paper wrapping shields a tire
    from ozone and ultraviolet light. Fuel, oil and solvent are kept off tires, and any
    contamination is cleaned away at once.
