- id: am-iii-j-induction-system
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Reciprocating Engine Induction Systems; Basic Carburetor Induction System (pp. 3-1 to 3-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=129"
  last_reviewed_at: 2027-01-09
  text: >-
    The induction system of a reciprocating engine brings in outside air, filters it, and delivers
    it through the fuel metering device and intake pipes to the cylinders. The air scoop faces the
    slipstream to gain a ram effect. A filter of paper, foam, or crimped screen keeps dust and
    debris out of the engine. The carburetor heat valve, worked by a push-pull control, selects
    either outside air or warm air ducted from around the exhaust. An alternate air door is held
    shut by a spring, and engine suction pulls it open if the normal air path is blocked. The
    throttle regulates airflow, and with it manifold pressure and power. An updraft induction system
    has two runners joined by a balance tube, which evens out the pressure between them so that the
    cylinders receive equal charges. In a fuel-injected engine, the manifold carries air alone and
    fuel is added at each intake port.

- id: am-iii-j-carburetor-icing
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Carburetor Icing (pp. 2-8 to 2-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=90"
  last_reviewed_at: 2027-01-09
  text: >-
    Carburetor icing is classed as fuel evaporation ice, throttle ice, or impact ice. Fuel
    evaporation, or refrigeration, ice forms when evaporating fuel chills the air enough to freeze
    its moisture. Evaporation ice is common in float carburetors, which discharge fuel upstream of
    the throttle, and it can form with carburetor air as warm as 100 °F and humidity well under 100
    percent. Evaporation ice lowers manifold pressure and upsets fuel flow and mixture distribution.
    Throttle ice forms on the back of a partly closed throttle, where the pressure drop cools the
    charge, and is seldom seen above 38 °F. A little throttle ice can cut airflow sharply, and a lot
    can jam the throttle. Impact ice comes from snow, sleet, or water striking surfaces that are
    below 32 °F, and it collects where the airflow changes direction. Impact ice on the carburetor
    screen is the most dangerous form because it reduces airflow and power very quickly.

- id: am-iii-j-carburetor-heat
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Induction System Icing (pp. 3-3 to 3-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=131"
  last_reviewed_at: 2027-01-09
  text: >-
    Carburetor heat prevents or removes induction ice by supplying air that has been warmed in a
    duct around the exhaust manifold. Induction ice can form in cloud, fog, rain, or snow, and even
    in clear air that is humid. Ice that restricts airflow is best removed with full heat, applied
    without delay. Heated air is less dense, so carburetor heat lowers volumetric efficiency and
    power. When no ice is present, applying heat also makes the mixture richer. High intake air
    temperature can cause detonation, especially at takeoff and other high power settings. The
    control normally stays at cold when icing is not a risk, and also in dry snow, which heat could
    melt so that it refreezes in the ducts. Carburetor heat is left cold for starting, because a
    backfire could damage the heat valve. On the ground, use only as much heat as smooth running
    requires.

- id: am-iii-j-filtering-and-troubleshooting
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Induction System Filtering; Inspection & Maintenance; Troubleshooting (pp. 3-4 to 3-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=132"
  last_reviewed_at: 2027-01-09
  text: >-
    An induction air filter keeps abrasive dust out of a reciprocating engine. Dust grinds down
    cylinder walls and piston rings, which raises oil consumption, and then travels in the oil to
    wear bearings and gears. Dust can also upset the carburetor's metering. Some systems have a
    spring-loaded door that opens if ice or dirt blocks the filter. A wetted filter that is dirty or
    has lost its oil film is cleaned, dried, dipped in oil blended with rust preventive, and allowed
    to drain before installation. Paper filters are inspected and replaced as necessary. A very
    dirty filter causes low power and can keep the engine from starting. Each scheduled inspection
    includes a check of the induction system for cracks, leaks, security, and loose objects. Low
    power can also come from a restricted duct or a broken air valve door. Improper idling points to
    an air leak, such as shrunken intake packing, a hole in an intake pipe, or a loose carburetor
    mounting.

- id: am-iii-j-superchargers
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Supercharged Induction Systems; Internally Driven Superchargers (pp. 3-5 to 3-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=133"
  last_reviewed_at: 2027-01-09
  text: >-
    A supercharger compresses an engine's induction charge to raise manifold pressure. A normalizing
    system only restores the pressure lost with altitude and does not boost above 30 inches of
    mercury. A ground-boosted, or truly supercharged, engine can run at more than 30 inches. An
    internally driven supercharger is geared to the crankshaft and compresses the air-fuel mixture
    downstream of the carburetor. An externally driven supercharger, or turbocharger, is powered by
    exhaust and compresses air before fuel is added. Internally driven superchargers were used
    mainly on high-power radial engines. Compression heats the charge, which must be warm enough to
    vaporize the fuel but not so hot that it detonates or loses density. The manifold pressure gauge
    shows the pressure of the charge before it enters the cylinders and indicates the performance to
    expect. A distribution impeller turns at crankshaft speed and adds almost no pressure, but it
    breaks up fuel droplets for more even distribution.

- id: am-iii-j-turbocharger-and-waste-gate
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Ground-Boosted Turbosupercharger System; A Typical Turbosupercharger System (pp. 3-9 to 3-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=137"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbocharger is an exhaust-driven turbine that turns a compressor in the induction system. The
    waste gate is a valve that bypasses exhaust around the turbine. Closing the waste gate sends
    more exhaust through the turbine and raises boost, and opening it lowers boost. Engine oil
    pressure on the actuator piston moves the waste gate toward closed. A controller raises that
    pressure by restricting the oil leaving the actuator, and the gate opens when the pressure
    falls. Engine oil also cools and lubricates the turbocharger bearings, and a check valve in the
    supply line keeps oil from draining into the unit after shutdown. Upper deck pressure is the
    pressure between the compressor outlet and the throttle. The waste gate closes progressively in
    a climb. Critical altitude is the highest altitude at which a specified power or manifold
    pressure can be held, and above it the gate is fully closed and manifold pressure falls. A waste
    gate that cannot close fully keeps the aircraft from reaching its critical altitude.

- id: am-iii-j-turbocharger-controllers
  title: "FAA-H-8083-32B, Chapter 3"
  section: "A Typical Turbosupercharger System: Controllers (pp. 3-12 to 3-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=140"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbocharger controllers position the waste gate by varying how much oil bleeds from its
    actuator back to the crankcase. In a sea level boosted system, the density controller regulates
    only at full throttle and limits manifold pressure below critical altitude. The density
    controller has a nitrogen-filled bellows that senses both pressure and temperature, and it
    allows more pressure when the air is hotter. The differential pressure controller senses the
    pressure drop across the throttle and regulates at part throttle. Bootstrapping is a continual
    drift of manifold pressure, in which a small power change alters exhaust flow and turbine speed,
    which changes power again. Bootstrapping appears when the waste gate is fully closed and does
    not harm the engine. Overboost is manifold pressure above the engine's limit and can do serious
    damage, so some systems have a relief valve set just above maximum deck pressure. Overshoot is a
    brief drift after rapid throttle movement and is avoided by moving the throttle slowly.

- id: am-iii-j-aftercooler
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Turbocharger Controllers & System Descriptions (p. 3-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=142"
  last_reviewed_at: 2027-01-09
  text: >-
    An aftercooler, commonly called an intercooler, is a heat exchanger between the turbocharger
    compressor and the throttle inlet. Compression heats induction air so much that it can leave the
    compressor at up to 500 °F at takeoff power when the outside air is 100 °F. The highest throttle
    inlet temperature that engines allow is typically between 230 and 300 °F. Cooling the compressed
    air makes detonation less likely and raises the density of the charge. Upper deck air from the
    compressor is also used as a reference pressure for the fuel injection system and, on some
    engines, to pressurize the magnetos. The controller monitors deck pressure, and when that
    pressure is too low it restricts oil flow so the actuator closes the waste gate. When deck
    pressure is too high, the controller releases oil and the gate opens. An unstable waste gate or
    controller makes manifold pressure erratic, and the engine surges.

- id: am-iii-j-air-cooling-and-cowl-flaps
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Reciprocating Engine Cooling Systems (pp. 6-32 to 6-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=278"
  last_reviewed_at: 2027-01-09
  text: >-
    An air cooling system carries waste heat from the cylinders to the airstream by means of fins,
    baffles, cowling, and often cowl flaps. Excess heat upsets combustion, weakens engine parts, and
    impairs lubrication. Only about a quarter of the heat in the fuel becomes useful power. Fins
    enlarge the surface that touches the air, and baffles force the air close around the cylinders.
    Blast tubes built into the baffles aim jets of air at the rear spark plug elbows, to protect the
    ignition leads, and at accessories such as alternators. The cowling streamlines the engine and
    encloses it so that air has to pass between the cylinders. Cowl flaps vary the size of the air
    exit. Opening the cowl flaps increases cooling airflow and drag, and closing them raises engine
    temperature. Cowl flaps are kept wide open on the ground, where drag does not matter. An engine
    can also run too cold, as in a fast, low-power descent.

- id: am-iii-j-augmentors
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Reciprocating Engine Cooling Systems: Augmentors (pp. 6-33 to 6-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=279"
  last_reviewed_at: 2027-01-09
  text: >-
    An augmentor, also spelled augmenter, is a tube that uses the velocity of the exhaust to pull
    extra cooling air over an engine. Exhaust discharged into the tube forms a fast, low-pressure
    jet that draws air from the engine compartment, so cooling does not depend entirely on propeller
    wash. Air that passes through an outer shell around the tube is heated without touching the
    exhaust and can serve for cabin heat, defrosting, and anti-icing. Vanes in the augmentors
    control the airflow and are normally left in trail for maximum cooling. Closing the vanes
    reduces the flow, which supplies more heat and keeps the engine from overcooling in a descent.
    Some light aircraft use a similar arrangement, in which exhaust ejectors pump warm air out of
    the lower cowling. Ejector cooling works at all operating speeds and removes the need for
    controllable cowl flaps. Augmentor systems are uncommon on modern aircraft.

- id: am-iii-j-cowling-seals-and-fins
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Maintenance of Engine Cowling; Engine Cylinder Cooling Fin Inspection (pp. 6-34 to 6-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=280"
  last_reviewed_at: 2027-01-09
  text: >-
    An engine air seal is a rubber strip that closes the gap between the cowling and the baffles, so
    cooling air cannot slip along the inside of the cowl without passing the cylinders. Only about
    15 to 30 percent of the ram air approaching a nacelle goes inside for cooling. Cowl panels are
    inspected for scratches, dents, and tears, which weaken them, add drag, and start corrosion.
    Latches, ribs, air seals, and cowl flap hinges are checked at the same time. Cooling fins are
    examined for cracks and breaks at every regular inspection. A small fin crack does not require
    cylinder removal and can sometimes be stop-drilled, and sharp corners can be filed smooth within
    the manufacturer's limits. Fin area means the total surface exposed to the air, counting both
    sides of the fin. A cylinder that has lost more fin area than the manufacturer allows is
    replaced, because the bare region becomes a hot spot.

- id: am-iii-j-baffles-and-pressure-cooling
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Cylinder Baffle & Deflector System Inspection (pp. 6-36 to 6-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=282"
  last_reviewed_at: 2027-01-09
  text: >-
    Pressure cooling uses a difference in air pressure across the engine to drive cooling air
    through the cylinder fins. In a typical opposed engine installation, ram air slows and piles up
    above the cylinders, where it creates high pressure. The outlet at the lower rear of the cowling
    creates low pressure beneath the engine. Air therefore flows downward through the passages
    formed by the intercylinder baffles and cylinder head deflectors, which hold it close against
    all parts of each cylinder. Baffles resist the flow, so a sizable pressure difference must be
    maintained, but well-placed baffles greatly reduce the volume of air required. Baffles and
    deflectors are inspected at regular engine inspections and any other time that the cowling is
    off. The check looks for cracks, dents, and loose hold-down studs. A crack that is just
    beginning can be stop-drilled and a dent can be straightened, while severe damage calls for
    repair or replacement.

- id: am-iii-j-liquid-cooling
  title: "FAA-H-8083-32B, Chapter 11"
  section: "Rotax 912/914: Cooling System (pp. 11-6 to 11-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=439"
  last_reviewed_at: 2027-01-09
  text: >-
    A liquid cooling system circulates coolant through the engine and releases the heat to the air
    through a radiator. The Rotax 914 uses liquid cooling for its cylinder heads and ram air for its
    cylinders. A water pump driven by the camshaft moves coolant from the radiator to the heads in a
    closed circuit. Coolant leaves the top of the heads for an expansion tank, which is mounted on
    top of the engine because the radiator normally sits lower. The expansion tank has a pressure
    cap that contains an excess pressure valve and a return valve. As the coolant heats and expands,
    the excess pressure valve opens and lets some flow to a transparent overflow bottle at
    atmospheric pressure. As the engine cools, coolant is drawn back from the bottle into the
    circuit. Temperature is monitored by probes in cylinder heads 2 and 3, with the reading taken at
    the hottest point for the installation.
