- id: am-iii-a-engine-types
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Types of Engines (pp. 1-3 to 1-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=24"
  last_reviewed_at: 2027-01-09
  text: >-
    Reciprocating aircraft engines are classed by cylinder arrangement as inline, opposed, V-type,
    or radial. An inline engine has one row of cylinders and a small frontal area that streamlines
    well, but air cooling becomes difficult as the engine grows, so the type is limited to low and
    medium power. An inverted inline engine carries its cylinders under the crankshaft, which allows
    shorter landing gear and a better view for the pilot. An opposed, or O-type, engine has two
    cylinder banks facing each other across a single crankshaft. The opposed engine is light for its
    power, has a narrow outline, runs with little vibration, and is usually air cooled. A V-type
    engine has two inline banks, commonly 60 degrees apart, and most have 12 cylinders. The number
    in a designation such as V-1710 is the piston displacement in cubic inches. A radial engine has
    three, five, seven, or nine cylinders per row spaced around a central crankcase, in one, two, or
    four rows.

- id: am-iii-a-crankshafts
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Crankshafts; Dynamic Dampers (pp. 1-7 to 1-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=28"
  last_reviewed_at: 2027-01-09
  text: >-
    The crankshaft changes the back-and-forth motion of the pistons and connecting rods into
    rotation for the propeller. Crankshafts are high-strength forgings, typically of
    chromium-nickel-molybdenum steel. Every crankshaft has three main parts: the journal, the
    crankpin, and the crank cheek. The main journal turns in a main bearing and is the shaft's
    center of rotation. The crankpin is offset from the journals and carries the connecting rod. The
    crank cheek joins the crankpin to the journal, and two cheeks with one crankpin form a throw.
    Crankpins are nitrided for wear resistance and are usually hollow, which saves weight and gives
    oil a passage. A four-cylinder opposed engine uses four throws, while a single-row radial uses
    one. A dynamic damper is a movable flyweight hung on a crank cheek by pins that pass through
    oversized holes. The damper swings like a pendulum, out of step with the vibration caused by
    power impulses, and so reduces that vibration.

- id: am-iii-a-master-and-articulated-rods
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Master-and-Articulated Rod Assembly; Knuckle Pins (pp. 1-9 to 1-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=30"
  last_reviewed_at: 2027-01-09
  text: >-
    The master-and-articulated rod assembly connects all the pistons in one row of a radial engine
    to a single crankpin. One piston in each row is joined directly to the crankshaft by the master
    rod. Every other piston in that row uses an articulated rod, which attaches to flanges around
    the big end of the master rod with a knuckle pin. A two-row, 18-cylinder engine therefore has
    two master rods and 16 articulated rods. A one-piece master rod is used with a split crankshaft,
    and a split master rod is used with a one-piece crankshaft. The crankpin travels in a true
    circle, but the knuckle pins follow elliptical paths, so the pistons do not all move equally for
    the same crank rotation. A compensated magneto, with unevenly spaced cam lobes, corrects
    ignition timing for that difference. Knuckle pins are solid apart from drilled oil passages, may
    be pressed in or full floating, and are retained by lock plates.

- id: am-iii-a-pistons
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Piston Construction; Piston Pin (pp. 1-12 to 1-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=33"
  last_reviewed_at: 2027-01-09
  text: >-
    An aircraft engine piston is normally machined from an aluminum alloy forging, with ring grooves
    outside and cooling fins inside that pass heat to the oil. The piston head may be flat, convex,
    or concave, and may be recessed to clear the valves. The walls between the grooves are the ring
    lands, and the skirt guides the piston and contains the pin bosses. A cam-ground piston is
    slightly oval when cold, with its larger diameter at right angles to the piston pin. The heavier
    metal in line with the pin expands more, so the piston becomes round at operating temperature.
    Cam grinding keeps the piston from cocking or slapping during warm-up. The piston pin, or wrist
    pin, is a casehardened nickel steel tube that links the piston and the connecting rod. A
    full-floating pin can turn in both the piston and the rod bearing. Soft aluminum plugs in the
    pin ends keep the pin from scoring the cylinder wall.

- id: am-iii-a-piston-rings
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Piston Rings (pp. 1-13 to 1-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=34"
  last_reviewed_at: 2027-01-09
  text: >-
    Piston rings seal combustion pressure in the cylinder and limit the oil that reaches the
    combustion chamber. Most rings are gray cast iron. Some engines use a chrome-plated steel ring
    in the top groove because it tolerates heat better. Chrome rings are used with steel cylinder
    walls and must never be installed in a chrome-plated cylinder. Compression rings occupy the
    grooves nearest the piston head, and most aircraft pistons have two. Oil control rings sit
    between the compression rings and the piston pin, where they regulate how thick the oil film on
    the wall is. Holes drilled in or beside the oil ring grooves return surplus oil to the
    crankcase. Oil that gets into the combustion chamber burns to carbon, which can stick rings and
    valves, foul spark plugs, and lead to detonation or preignition. An oil scraper ring, usually
    with a beveled face, fits low on the skirt, and the direction of its scraping edge depends on
    the engine and cylinder position.

- id: am-iii-a-cylinders
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Cylinders; Cylinder Heads; Cylinder Barrels (pp. 1-14 to 1-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=35"
  last_reviewed_at: 2027-01-09
  text: >-
    An air-cooled cylinder is an assembly of an aluminum alloy head and a steel barrel. The head is
    heated and screwed onto a chilled barrel, and the joint becomes gastight as the two parts return
    to the same temperature. Aluminum is used for the head because it is light and conducts heat
    well. The head holds the valve guides, hardened valve seats, and spark plug bushings or
    Heli-Coil inserts. The area around the exhaust valve runs hottest, so that side of the head has
    the most cooling fin area. The barrel is an alloy steel forging whose bore is commonly hardened
    by nitriding, in which hot steel absorbs nitrogen from ammonia gas. The nitrided layer is only a
    few thousandths of an inch deep. A worn barrel can be restored to standard size by chrome
    plating, and then takes cast iron rings. Honing leaves a crosshatch pattern that helps new rings
    seat. A choked barrel is made smaller at the top to allow for heat expansion and wear.

- id: am-iii-a-numbering-and-firing-order
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Cylinder Numbering; Firing Order (pp. 1-15 to 1-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=36"
  last_reviewed_at: 2027-01-09
  text: >-
    Cylinder numbering and engine directions are defined from the rear, or accessory end, of the
    engine. The propeller end is the front no matter how the engine is installed. Right, left, and
    the direction of crankshaft rotation are all stated as seen from the rear. Opposed engines have
    no standard numbering: some manufacturers begin at the rear and others at the front, so the
    engine manual must be checked. On a single-row radial, the top cylinder is No. 1 and the numbers
    run clockwise as seen from the rear. On a double-row radial, No. 1 is at the top of the rear
    row, the rear row holds the odd numbers, and the front row holds the even numbers. A single-row
    radial fires its odd-numbered cylinders in order and then its even-numbered cylinders in order.
    That firing order works out to 1-3-5-2-4 with five cylinders, 1-3-5-7-2-4-6 with seven, and
    1-3-5-7-9-2-4-6-8 with nine.

- id: am-iii-a-valves
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Valve Construction (pp. 1-17 to 1-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=38"
  last_reviewed_at: 2027-01-09
  text: >-
    Intake and exhaust valves seal the cylinder ports and must resist heat, corrosion, and repeated
    impact. Intake valves run cooler and can be chromium-nickel steel, while exhaust valves need
    more heat-resistant alloys such as nichrome or silchrome. Valve faces are normally ground to 30
    or 45 degrees. A layer of stellite about 1/16 inch thick is often welded to the face to resist
    wear and hot corrosion. The stem rides in the valve guide, and a groove near the hardened tip
    takes the split keys that hold the spring retainer. Some stems are hollow and partly filled with
    metallic sodium, which melts at about 208 °F. The liquid sodium moves with the valve and carries
    heat from the head to the stem, from which it passes through the guide to the cylinder fins.
    Sodium can lower valve temperature by 300 to 400 °F. A sodium-filled valve must never be cut
    open, because exposed sodium can burn or explode. Similar-looking intake and exhaust valves are
    not interchangeable.

- id: am-iii-a-valve-lifters-and-springs
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Hydraulic Valve Tappets/Lifters; Valve Springs (pp. 1-20 to 1-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=41"
  last_reviewed_at: 2027-01-09
  text: >-
    A tappet, or lifter, turns the rotation of a cam lobe into straight-line motion for the push
    rod, rocker arm, and valve. Solid lifters need the valve clearance set by hand with a screw and
    lock nut. A hydraulic, or zero-lash, lifter uses trapped engine oil to hold the running
    clearance at zero. While the valve is closed, a light spring extends the plunger and oil fills
    the pressure chamber through a ball check valve. A controlled leak while the valve is open makes
    up for expansion and contraction in the valve train. At overhaul, hydraulic lifters are
    assembled dry and the clearance is checked against minimum and maximum limits. Dry clearance is
    normally corrected with a push rod of another length. Oil reaches the rocker arms through the
    hollow push rods. Two or three nested helical springs close each valve. The springs vibrate at
    different engine speeds, which damps spring surge and also lowers the risk from one broken
    spring.

- id: am-iii-a-bearings
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Bearings (pp. 1-22 to 1-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=43"
  last_reviewed_at: 2027-01-09
  text: >-
    An engine bearing supports a moving part and holds it in position with as little friction and
    wear as possible. A radial load acts across a shaft, and a thrust load acts along its axis. The
    three common types are plain, ball, and roller bearings. Plain bearings work by sliding
    friction, usually carry radial loads, and are used for crankshafts, camshafts, connecting rods,
    and accessory drives. Plain bearings are made of nonferrous metals such as silver, bronze,
    aluminum, and alloys of copper, tin, or lead. Small plain bearings are called bushings, and
    porous Oilite bushings release oil as friction warms them. A deep-groove ball bearing takes both
    radial and thrust loads, and carries propeller thrust into the nose section of a radial engine.
    A straight roller bearing takes radial loads only and serves as a crankshaft main bearing in
    high-power engines. A tapered roller bearing has cone-shaped races and accepts both kinds of
    load.

- id: am-iii-a-four-stroke-cycle
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Reciprocating Engine Operating Principles; Four-Stroke Cycle (pp. 1-25 to 1-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=46"
  last_reviewed_at: 2027-01-09
  text: >-
    The four-stroke, or Otto, cycle is the sequence by which most aircraft piston engines convert
    heat energy into mechanical energy. The five events occur in the order intake, compression,
    ignition, power, and exhaust. The four strokes take two crankshaft revolutions, or 720 degrees,
    so each cylinder fires on every second revolution. Valve and ignition timing are stated in
    degrees of crankshaft travel from top dead center (TDC) or bottom dead center (BDC). The intake
    valve opens before TDC, which is valve lead, and the exhaust valve closes after TDC, which is
    valve lag. Valve overlap is the period between the exhaust and intake strokes when both valves
    are open. Overlap improves scavenging, admits more mixture, and helps cool the cylinder. The
    intake valve closes about 50 to 75 degrees after BDC so that the momentum of the charge keeps
    filling the cylinder. The spark fires about 20 to 35 degrees before TDC on compression, so
    burning finishes just after TDC. The exhaust valve opens well before BDC on the power stroke.

- id: am-iii-a-diesel-cycle
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Diesel Cycle; Compression Stroke (p. 1-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=48"
  last_reviewed_at: 2027-01-09
  text: >-
    The diesel cycle is a compression-ignition cycle, in which the heat of highly compressed air
    lights the fuel. A diesel cylinder draws in air alone, and the piston compresses that air until
    its pressure and temperature are very high. Fuel is sprayed directly into the cylinder at about
    the point of greatest compression. The hot air makes the fuel burn, cylinder pressure rises
    further, and the piston is driven down to turn the crankshaft. A diesel engine therefore needs
    no electric spark to fire each charge. A gasoline engine on the Otto cycle differs in two ways:
    it compresses a mixture of air and fuel, and it fires that mixture with a spark plug shortly
    before top dead center. Aircraft piston engines that burn Jet A, which is a kerosene fuel, use a
    form of the diesel cycle. Diesel engines may be liquid cooled or air cooled, and they are built
    in both two-stroke and four-stroke versions.

- id: am-iii-a-displacement-and-horsepower
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Piston Displacement; Compression Ratio; Indicated Horsepower (pp. 1-28 to 1-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=49"
  last_reviewed_at: 2027-01-09
  text: >-
    Piston displacement is the volume that a piston sweeps in moving from bottom dead center to top
    dead center. Total displacement equals the bore area, 0.7854 times the bore squared, multiplied
    by the stroke and by the number of cylinders. Compression ratio is the cylinder volume with the
    piston at the bottom divided by the volume with the piston at the top, so 140 and 20 cubic
    inches give 7:1. Compression ratio and manifold pressure together set the pressure just before
    ignition, and too much pressure causes detonation or preignition. Indicated horsepower is the
    power developed inside the cylinders before friction is subtracted. Indicated horsepower equals
    P × L × A × N × K divided by 33,000, known as the PLANK formula. In PLANK, P is indicated mean
    effective pressure in psi, L is the stroke in feet, A is piston area in square inches, and K is
    the number of cylinders. N is power strokes per minute for one cylinder, which is half the rpm
    in a four-stroke engine.

- id: am-iii-a-efficiencies
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Thermal, Mechanical, and Volumetric Efficiency (pp. 1-34 to 1-35)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=55"
  last_reviewed_at: 2027-01-09
  text: >-
    Mechanical efficiency is the share of the power developed in the cylinders that reaches the
    output shaft, found by dividing brake horsepower by indicated horsepower. Indicated horsepower
    is the total developed in the cylinders, and brake horsepower is the useful power at the
    propeller shaft. Friction horsepower is the difference between the two. A typical aircraft
    piston engine has a mechanical efficiency near 90 percent. Volumetric efficiency compares the
    charge actually taken into the cylinders, corrected for temperature and pressure, with the
    piston displacement. The reference conditions are 59 °F and 29.92 inches of mercury. A naturally
    aspirated engine that takes in less than its displacement is below 100 percent, while a truly
    supercharged engine can exceed 100 percent. Volumetric efficiency is lowered by part-throttle
    operation, long and narrow intake pipes, sharp bends in the induction path, high carburetor air
    temperature, high cylinder head temperature, and incorrect valve timing. Thermal efficiency is
    the share of the fuel's heat that becomes useful work. About 25 to 30 percent of that heat
    becomes power, friction takes 5 to 10 percent, the cooling fins remove 15 to 20 percent, and the
    exhaust carries away 40 to 45 percent.

- id: am-iii-a-storage-and-preservation
  title: "FAA-H-8083-32B, Chapter 8"
  section: "Preservation & Storage of Engines (pp. 8-18 to 8-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=345"
  last_reviewed_at: 2027-01-09
  text: >-
    Engine preservation protects an idle engine from the moisture and combustion residue that
    corrode cylinders and valves. Active storage lasts up to 30 days and requires at least one
    continuous hour of running with the oil at 165 to 200 °F. Temporary storage covers 30 to 90
    days, while indefinite storage applies beyond 90 days. For temporary or indefinite storage, the
    engine is run on a corrosion-preventive oil mixture, which is blended before it goes into the
    engine. Each cylinder is sprayed with its piston at bottom center, and then all are sprayed
    again with the crankshaft stationary. The crankshaft must not be turned afterward, because the
    pistons would break the seal and scrape the coating off the walls. Dehydrator plugs of silica
    gel treated with cobalt chloride go in the spark plug holes. The gel is bright blue when dry,
    turns lavender at 30 percent relative humidity, and fades through pink as humidity rises.
    Corrosion does not normally occur below 30 percent relative humidity.

- id: am-iii-a-hydraulic-lock-and-warm-up
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Pre-Oiling; Hydraulic Lock; Engine Warm-Up (pp. 10-25 to 10-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=393"
  last_reviewed_at: 2027-01-09
  text: >-
    Hydraulic lock occurs when oil or fuel collects in the lower cylinders of a stopped radial
    engine and, being incompressible, halts a piston on its compression stroke. Forcing the engine
    through a lock can bend or break a connecting rod or blow out a cylinder. To clear a hydraulic
    lock, take one spark plug out of each lower cylinder and pull the propeller through in its
    normal direction. Turning the propeller backward is not a cure, because the liquid moves into
    the intake pipe and can return on the next start. An overhauled engine is pre-oiled before its
    first start to remove air from the oil passages, either with an external pump or by cranking it
    without spark plugs until oil pressure shows. An engine is warmed up at its smoothest speed,
    usually between 1,000 and 1,600 rpm. Oil pressure should show within 30 seconds of starting, and
    the engine is shut down if pressure is not normal within a minute. The magneto safety check is
    made at about 1,000 rpm. Each single-magneto position should give a slight rpm drop, and the
    engine should cut out when the switch is briefly turned off. An engine that keeps firing has a
    faulty magneto ground and may start if the propeller is moved.

- id: am-iii-a-abnormal-combustion
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Detonation; Pre-Ignition; Backfiring; Afterfiring (pp. 10-29 to 10-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=397"
  last_reviewed_at: 2027-01-09
  text: >-
    Detonation is the explosive burning of the remaining charge ahead of the flame front after
    normal ignition, when the fuel's limits of heat and pressure are exceeded. Lean mixtures at high
    power, the wrong fuel grade, and excessive manifold pressure or temperature promote detonation.
    Severe detonation leaves dished piston heads, broken ring lands, collapsed valve heads, and
    eroded metal. Preignition is burning that starts before the spark, set off by a hot spot such as
    glowing carbon or a broken spark plug insulator. Preignition shows as roughness, backfiring, and
    a sudden rise in cylinder head temperature, and the first response is to retard the throttle.
    Backfiring is an explosion in the induction system, typically from a very lean mixture whose
    slow flame lingers until the intake valve opens. An engine that backfires only at idle most
    likely has a lean idle mixture. Afterfiring is an explosion in the exhaust system, caused by an
    overly rich mixture or by unburned fuel from a cylinder that is not firing.

- id: am-iii-a-differential-compression-test
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Differential Pressure Tester (pp. 10-39 to 10-40)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=407"
  last_reviewed_at: 2027-01-09
  text: >-
    A differential compression test judges a cylinder by how much air leaks out of it through the
    valves and rings. The test is made soon after shutdown, while the walls and rings are evenly
    oiled. The piston is brought up on compression to top dead center, and a regulated 80 psi is
    applied through a fixed orifice. If the piston goes past top center, turn the propeller backward
    by one blade or more and come up again, which removes backlash and keeps the rings seated on
    their lower lands. Keep the propeller path clear, because the air can spin the propeller when
    the piston is off center. Air heard at the exhaust outlet indicates a leaking exhaust valve. Air
    heard at the air intake indicates a leaking intake valve. Air heard at the crankcase breather
    indicates leakage past the piston rings. A low cylinder is rechecked after the engine has been
    run, and its valve clearance is checked, before it is replaced. Staking a valve with a fiber
    drift requires the manufacturer's approval.

- id: am-iii-a-cylinder-installation
  title: "FAA-H-8083-32B, Chapter 10"
  section: "Cylinder Installation (pp. 10-42 to 10-43)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=410"
  last_reviewed_at: 2027-01-09
  text: >-
    Cylinder installation begins with washing the preservative off the cylinder and piston and
    drying both. The piston goes on the rod facing the correct way, with a lubricated pin that
    should enter as a push fit. The piston, rings, and barrel are oiled generously, and the ring
    gaps are staggered around the piston. The mounting flange must be clean and smooth, with one oil
    seal ring in place. With the rings held in a compressor and the piston at top dead center, the
    cylinder is eased straight on. Rocking the cylinder can release a ring early, and forcing it can
    crack a ring or damage a ring land. Two hold-down nuts are installed 180 degrees apart, the rest
    are run down snug, and all are torqued slowly and steadily to the manufacturer's value. Push
    rods go back where they came from and are not reversed end for end. Each push rod ball must seat
    in its tappet, since a rod resting on the edge gives a false clearance and may bend.

- id: am-iii-a-specific-fuel-consumption
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Fuel Economy (p. 1-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=23"
  last_reviewed_at: 2027-01-09
  text: >-
    Specific fuel consumption (SFC) is the standard measure of an aircraft engine's fuel economy:
    the weight of fuel burned per hour for each unit of output. For a reciprocating engine, brake
    specific fuel consumption is the pounds of fuel burned each hour divided by brake horsepower. An
    engine that burns 100 pounds per hour while delivering 200 brake horsepower has a value of 0.50
    pound per horsepower per hour. A fuel flow given in gallons must be changed to pounds first. For
    a turbojet or turbofan, thrust specific fuel consumption is the hourly fuel weight divided by
    pounds of thrust. For a turboprop, equivalent specific fuel consumption is the hourly fuel
    weight divided by equivalent shaft horsepower. A lower value means a more economical engine,
    which allows engines of different sizes to be compared. Reciprocating and turboprop engines are
    more economical than jets at low airspeed, but propeller losses give the turbofan the advantage
    above about 400 mph.
