- id: am-iii-h-magnetic-circuit
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Magneto-Ignition System Operating Principles; Magnetic Circuit (pp. 4-1 to 4-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=160"
  last_reviewed_at: 2027-01-09
  text: >-
    A magneto is an engine-driven alternating current generator that uses a permanent magnet to make
    the high voltage for ignition, so it needs no battery. A magneto is timed to fire each spark
    plug a specified number of crankshaft degrees before top dead center. A high-tension magneto has
    three circuits: the magnetic circuit, the primary electrical circuit and the secondary
    electrical circuit. The magnetic circuit is made up of a rotating multipole magnet, pole shoes
    and a soft iron coil core. In the full register position, opposite magnet poles line up with the
    pole shoes and the flux through the core is greatest. In the neutral position, one pole is
    centered between the shoes and no flux from the magnet passes through the core. The flux
    reverses as the magnet turns past neutral. For a four-pole magnet, neutral is 45 degrees from
    full register, and the flux reverses four times in each revolution.
- id: am-iii-h-primary-circuit
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Primary Electrical Circuit (pp. 4-3 to 4-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=162"
  last_reviewed_at: 2027-01-09
  text: >-
    A magneto's primary circuit consists of the breaker points, a capacitor, or condenser, and a
    coil of relatively few turns of heavy wire. The breaker points close near the full register
    position, and the turning magnet then induces current in the primary coil. The primary current
    opposes the change in flux and holds the field in the core as the magnet passes neutral. The
    E-gap, or efficiency gap, is the magnet position a few degrees past neutral where the magnetic
    stress is highest. Opening the points at E-gap stops the primary current and lets the flux
    reverse suddenly, which induces high voltage in the secondary coil. The capacitor is in parallel
    with the points. The capacitor prevents arcing as the points open and speeds the collapse of the
    primary field. A cam opens the points through a follower, and a felt pad lubricates the cam.
    Large radial engines use a compensated cam, with one unevenly spaced lobe for each cylinder.
- id: am-iii-h-secondary-circuit
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Secondary Electrical Circuit; Ignition Harness (pp. 4-6 to 4-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=165"
  last_reviewed_at: 2027-01-09
  text: >-
    A magneto's secondary circuit includes the secondary winding, the distributor, the ignition
    leads and the spark plugs. The secondary winding has roughly 13,000 turns of fine wire and can
    produce as much as 20,000 volts when the primary current is interrupted. The distributor rotor
    passes each pulse across a small air gap to an electrode in the distributor block. On every
    four-stroke engine, the distributor turns at half of crankshaft speed. The numbers on a
    distributor block show the magneto's sparking order, not the cylinder numbers. Distributor
    terminal 1 goes to cylinder 1, terminal 2 goes to the second cylinder in the firing order, and
    so on. The ignition harness has one insulated lead for each cylinder that the magneto serves. A
    metal braid around each ignition lead carries stray high-frequency energy to ground, which
    reduces interference with radios and other sensitive equipment.
- id: am-iii-h-ignition-switch
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Ignition Switches (pp. 4-8 to 4-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=167"
  last_reviewed_at: 2027-01-09
  text: >-
    A magneto ignition switch stops a magneto by grounding its primary circuit. The ignition switch
    is therefore closed in the OFF position and open in the ON position, the reverse of most
    switches. One switch terminal connects to the primary circuit between the coil and the breaker
    points, and the other connects to ground. With the switch at OFF, primary current has a path to
    ground even when the points open. The primary field then changes too slowly to induce a voltage
    that can fire a spark plug. With the switch at ON, the switch has no effect, and the breaker
    points control the primary current. A break in the wire to the switch leaves the magneto able to
    fire in every switch position. A combined ignition and starter switch can also operate the
    starter solenoid, a starting vibrator and, on some aircraft, a push-to-prime feature.
- id: am-iii-h-impulse-coupling
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Impulse Coupling (pp. 4-19 to 4-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=178"
  last_reviewed_at: 2027-01-09
  text: >-
    An impulse coupling is a spring-loaded magneto drive that gives a strong, late spark for
    starting. The impulse coupling consists of a cam with flyweights, a spring and a body, and is
    generally on the left magneto. At cranking speed, a flyweight catches on a stop pin and holds
    the magnet still while the engine winds the spring. Near top dead center the flyweight is
    released, and the spring spins the magnet fast enough to make a good spark. Once the engine
    starts, centrifugal force keeps the flyweights from touching the stop pins. The coupling then
    drives as a solid unit at normal timing. A working impulse coupling makes a sharp click as the
    crankshaft is turned slowly through top center. Flyweights that are magnetized, or stuck with
    cold oil or sludge, may miss the stop pins and give no starting spark. An impulse coupling
    produces just one spark for each firing event.
- id: am-iii-h-shower-of-sparks
  title: "FAA-H-8083-32B, Chapter 4"
  section: "High-Tension Retard Breaker Vibrator (pp. 4-21 to 4-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=180"
  last_reviewed_at: 2027-01-09
  text: >-
    A shower of sparks system uses a battery-powered starting vibrator and a second set of breaker
    points to give a stream of late sparks for starting. The starting vibrator turns battery current
    into pulsating direct current and sends it to the magneto's primary coil. The vibrator does not
    make high voltage itself; the magneto coil does. A working vibrator gives an audible buzz. The
    retard breaker points, usually in the left magneto, open later than the main points. Vibrator
    current goes to ground through whichever points are closed, so sparks begin when the main and
    retard points are both open. The right magneto is grounded during the start so that it cannot
    fire at the normal advanced timing. Releasing the starter switch turns off the vibrator and the
    retard circuit and ungrounds the right magneto. A retard breaker magneto needs no impulse
    coupling.
- id: am-iii-h-spark-plugs
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Spark Plugs (pp. 4-24 to 4-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=183"
  last_reviewed_at: 2027-01-09
  text: >-
    A spark plug carries high voltage through the cylinder wall and provides the gap where the spark
    ignites the mixture. The main parts of a spark plug are the electrodes, a ceramic insulator and
    a steel shell. Fine wire electrodes of iridium or platinum cost more than massive electrodes but
    last longer. Heat range describes how well a plug transfers combustion heat to the cylinder
    head. A plug must run hot enough to burn off deposits and cool enough to avoid preignition. A
    hot plug has a long insulator nose, and a cold plug has a short one. High-compression engines
    tend to need colder plugs, and low-compression engines hotter plugs. Reach is the length of the
    threads that enter the cylinder's spark plug bushing. With too long a reach, exposed threads
    collect carbon, which can cause preignition and seize the plug, and the plug may even strike a
    piston or valve. Only plugs approved for the engine are installed.
- id: am-iii-h-spark-plug-fouling
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Spark Plug Inspection & Maintenance (pp. 4-33 to 4-35)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=192"
  last_reviewed_at: 2027-01-09
  text: >-
    Spark plug fouling is a buildup of deposits that keeps a plug from firing properly. Carbon
    fouling is soot, usually from an idle mixture that is too rich, a leaking primer or a carburetor
    fault. Oil fouling comes from oil drawn past the piston rings or valve guides. Used oil contains
    carbon particles and can short the plug's electrodes. Lead fouling comes from leaded fuel and is
    most likely in lean cruise with relatively cool cylinder heads. Lead deposits conduct
    electricity when hot and cause misfiring. Ethylene dibromide is added to fuel to scavenge the
    lead. Gap erosion occurs because each spark removes a little electrode metal. A wider gap needs
    a higher voltage, especially at the high cylinder pressure of takeoff, and the spark may then
    escape through weak insulation. A wide gap also raises the magneto's coming-in speed and makes
    starting hard. A resistor in the center electrode lowers peak current and slows erosion.
- id: am-iii-h-magneto-timing
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Timing Lights; Timing the High-tension Magneto to the Engine (pp. 4-28 to 4-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=187"
  last_reviewed_at: 2027-01-09
  text: >-
    Magneto timing has two parts: internal timing and timing to the engine. Internal timing makes
    the breaker points open at E-gap, which gives the highest voltage, and is done first with the
    magneto off the engine. A marked, chamfered tooth in the inspection window shows that the
    magneto is ready to fire cylinder 1. For timing to the engine, piston 1 is brought up on its
    compression stroke to the specified number of degrees before top dead center. The crankshaft's
    last movement must be in the normal direction of rotation. The magneto is installed in the
    middle of its flange slots and then turned until the points just open. A timing light shows the
    instant at which the points open. The timing light's black lead goes to the magneto case, and
    the other leads go to the primary leads of the breaker points. Some timing lights come on when
    the points open, and others go out.
- id: am-iii-h-ignition-checks
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Performing Ignition System Checks; Ignition Switch Check (p. 4-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=190"
  last_reviewed_at: 2027-01-09
  text: >-
    A magneto check tests each magneto, with its leads and spark plugs, by running the engine on one
    magneto at a time. At the specified rpm, the switch is moved to one magneto, back to BOTH until
    the speed stabilizes, and then to the other. A small rpm drop is normal, because one spark burns
    the charge less efficiently than two. The drop is generally about 25 to 75 rpm and should be
    similar for both magnetos, but the aircraft manual gives the limits. An excessive drop calls for
    troubleshooting of that magneto's system. An ignition switch check confirms that the magneto
    ground leads, or P-leads, work. At about 700 rpm, the switch is turned briefly to OFF, and the
    engine should stop firing completely. The switch is returned to BOTH quickly to avoid afterfire
    and backfire. If the engine stops during the check, the switch stays at OFF and the mixture goes
    to idle cutoff so that raw fuel does not load the cylinders and exhaust, and the engine stands
    briefly before a restart. An engine that keeps firing at OFF has an open P-lead and could start
    if someone moves the propeller.
- id: am-iii-h-electronic-ignition
  title: "FAA-H-8083-32B, Chapter 4"
  section: "FADEC System Description; Electronic Control Unit (ECU); PowerLink Ignition System (pp. 4-14 to 4-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=173"
  last_reviewed_at: 2027-01-09
  text: >-
    A full authority digital engine control (FADEC) for a piston engine is a solid-state ignition
    and fuel injection system that needs no magnetos or manual mixture control. The FADEC varies
    spark timing and spark energy with engine speed and load. A speed sensor assembly reads engine
    speed and position from the camshaft gear. In the PowerLink system, each electronic control unit
    (ECU) serves two cylinders and holds two independent control channels and two coil packs. Each
    control channel normally runs one cylinder, and takes over the other cylinder's fuel and
    ignition if the companion channel fails. Each coil pack fires two spark plugs, one in each of
    the ECU's two cylinders, so the two plugs in a cylinder are fed by different coils. The ECUs
    establish ignition timing, which cannot be adjusted by hand. A secondary power source keeps the
    system working if the aircraft's primary electrical power fails.
- id: am-iii-h-turbine-ignition
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Turbine Engine Ignition Systems; Capacitor Discharge Exciter Unit (pp. 4-43 to 4-44)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=202"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbine engine ignition system lights the fuel during a start and is then switched off,
    because combustion continues by itself. Turbine ignition is not timed to any point in the
    engine's cycle. Most turbine engines use a high-energy capacitor discharge system, with two
    independent exciter circuits and two igniter plugs. An exciter steps up its input voltage,
    rectifies it and stores the energy in a capacitor. The capacitor releases the energy in a very
    short time, making an intensely hot spark. The high-energy spark can light fuel in the cold air
    at high altitude and burns deposits off the igniter. Continuous ignition, at a lower energy
    level, guards against flameout during takeoff, landing and abnormal conditions. Fan air may cool
    the exciters, leads and igniters during long use. An input filter keeps ignition noise out of
    the aircraft's electrical system. Exciters are hermetically sealed to prevent flashover at
    altitude.
- id: am-iii-h-igniter-plugs
  title: "FAA-H-8083-32B, Chapter 4"
  section: "Igniter Plugs; Removal, Maintenance, & Installation of Ignition System Components (pp. 4-45 to 4-47)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=204"
  last_reviewed_at: 2027-01-09
  text: >-
    An igniter plug delivers the high-energy spark in a turbine engine. An igniter has a much wider
    gap than a spark plug, because it fires at a lower pressure, where an arc forms more easily.
    High-energy sparks erode electrodes quickly, but igniters last because they operate for short
    periods. The heat of the spark also limits fouling. An annular-gap igniter projects slightly
    into the combustion liner. A constrained-gap igniter does not project into the liner and runs
    cooler, because its spark arcs out beyond the plug. Before an igniter lead is removed, the
    low-voltage input lead is disconnected from the exciter. The mechanic then waits for the time
    that the manufacturer specifies, and at least one minute, for the stored energy to dissipate,
    and grounds the lead to discharge any that remains. The firing end of a low-voltage igniter must
    not be cleaned, although that of a high-voltage igniter may be. An igniter with a chipped or
    granular surface is replaced.
- id: am-iii-h-reciprocating-starters
  title: "FAA-H-8083-32B, Chapter 5"
  section: "Direct Cranking Electric Starting System for Small Aircraft; Starting System Maintenance Practices (p. 5-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=236"
  last_reviewed_at: 2027-01-09
  text: >-
    A direct cranking electric starter turns a small reciprocating engine through reduction gears
    when a solenoid or manual control closes its circuit. An overrunning clutch lets the starter
    drive the engine but keeps the running engine from driving the starter. Some engines use a
    right-angle adapter with a worm gear and a clutch spring that tightens around a drum. Other
    engines use a starter gear that moves out to mesh with a ring gear behind the propeller and is
    thrown back when the engine starts. Starter motors have operating limits and cooling periods
    that must be observed. Starter brushes are generally replaced when they have worn to about half
    of their original length. A dirty or glazed commutator is cleaned with a brush seating stone or
    double-0 sandpaper, never with emery paper or carborundum. A rough or out-of-round commutator is
    turned down, and high mica is then undercut.
- id: am-iii-h-air-turbine-starters
  title: "FAA-H-8083-32B, Chapter 5"
  section: "Air Turbine Starters (p. 5-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=242"
  last_reviewed_at: 2027-01-09
  text: >-
    An air turbine starter uses compressed air to spin a small turbine that cranks a gas turbine
    engine through reduction gears and a clutch. An air turbine starter weighs about a quarter to a
    half as much as a comparable electric starter and gives more torque. The air comes from a ground
    cart, the auxiliary power unit (APU) or the cross-bleed from a running engine. Supply pressure
    is about 30 to 50 psi, and duct pressure is checked before each start against a usual minimum of
    about 30 psi. A sprag clutch engages when the starter turns and releases when the engine
    overruns it. At cutout speed, a switch closes the start valve and shuts off the air. Routine
    starter maintenance includes checking the oil level, looking for leaks and inspecting the
    magnetic chip detector. The starter uses the same type of oil as the engine but has its own
    separate supply.
