- id: am-iii-h-001
  acs_code: AM.III.H.K1
  stem: "The battery and alternator are both switched off while a magneto-equipped engine is running. What happens to the ignition?"
  choices: ["It stops, because the primary coils lose their current supply", "It continues, because each magneto has its own permanent magnet", "It continues just until the capacitors have discharged"]
  correct_index: 1
  explanation: "A magneto is a self-contained generator driven by the engine. Its rotating permanent magnet supplies the energy for the spark without the aircraft's electrical system."
  choice_explanations: ["Primary current is induced by the rotating magnet, not supplied by the bus.", null, "The capacitors control arcing at the points and are not an energy reserve."]
  source_id: am-iii-h-magnetic-circuit
  difficulty: 2
- id: am-iii-h-002
  acs_code: AM.III.H.K4
  stem: "Which parts make up the magnetic circuit of a high-tension magneto?"
  choices: ["Breaker points, capacitor and primary winding", "Rotating magnet, pole shoes and coil core", "Secondary winding, distributor and leads"]
  correct_index: 1
  explanation: "The magnetic circuit is the path that the flux follows. Flux leaves the rotating magnet, passes through one pole shoe and the soft iron core, and returns through the other shoe."
  choice_explanations: ["These parts form the primary electrical circuit.", null, "These parts belong to the secondary electrical circuit."]
  source_id: am-iii-h-magnetic-circuit
  difficulty: 1
- id: am-iii-h-003
  acs_code: AM.III.H.K8
  stem: "What is the function of component Y in this magneto circuit?"
  choices: ["To reduce arcing at the points and speed the field's collapse", "To store the high voltage until the distributor lines up", "To ground the primary when the engine is shut down"]
  correct_index: 0
  explanation: "Component Y is the capacitor, wired in parallel with the breaker points. It prevents an arc as they open, so the primary current stops abruptly and the field collapses quickly."
  choice_explanations: [null, "Component Y is in the low-voltage primary circuit, not the secondary.", "Grounding the primary is the job of the ignition switch."]
  source_id: am-iii-h-primary-circuit
  difficulty: 2
  figure: am-iii-h-magneto-circuit.svg
  figure_description: "A magneto schematic. An ignition switch, cam-operated breaker points, a component Y drawn as two parallel plates, and the coil's primary winding each connect one common wire to ground. Point X is on the part of that wire that leads to the ignition switch. The coil's secondary winding feeds a distributor and a spark plug."
- id: am-iii-h-004
  acs_code: AM.III.H.K4
  stem: "Component Y develops an internal short circuit. How does the magneto behave?"
  choices: ["It keeps firing with the ignition switch at OFF", "It produces no spark at any switch position", "It fires normally but burns its breaker points"]
  correct_index: 1
  explanation: "A shorted capacitor gives the primary current a permanent path to ground, just as a closed ignition switch does. Opening the points no longer interrupts the current, so no high voltage is induced."
  choice_explanations: ["That is the symptom of an open ground lead, not of an extra path to ground.", null, "Burned points result from an open capacitor; a shorted one bypasses the points."]
  source_id: am-iii-h-primary-circuit
  difficulty: 3
  figure: am-iii-h-magneto-circuit.svg
  figure_description: "A magneto schematic. An ignition switch, cam-operated breaker points, a component Y drawn as two parallel plates, and the coil's primary winding each connect one common wire to ground. Point X is on the part of that wire that leads to the ignition switch. The coil's secondary winding feeds a distributor and a spark plug."
- id: am-iii-h-005
  acs_code: AM.III.H.K4
  stem: "Where is the rotating magnet when the breaker points of a correctly timed magneto begin to open?"
  choices: ["A few degrees past the neutral position", "Exactly at the full register position", "A few degrees before the neutral position"]
  correct_index: 0
  explanation: "Primary current holds the flux in the core while the magnet turns through neutral. Opening the points a few degrees later, at E-gap, gives the fastest flux change and the strongest spark."
  choice_explanations: [null, "The points close, rather than open, near full register.", "The magnetic stress has not yet reached its peak before neutral."]
  source_id: am-iii-h-primary-circuit
  difficulty: 1
- id: am-iii-h-006
  acs_code: AM.III.H.K8
  stem: "A six-cylinder, four-stroke engine is turning at 2,400 rpm. How fast is the distributor rotor in each magneto turning?"
  choices: ["2,400 rpm", "3,600 rpm", "1,200 rpm"]
  correct_index: 2
  explanation: "Each cylinder fires once in two crankshaft revolutions, so the distributor turns at half of crankshaft speed. Here 2,400 ÷ 2 = 1,200 rpm."
  choice_explanations: ["At crankshaft speed, the rotor would reach each cylinder's electrode twice per cycle.", "This is the speed of a two-pole rotating magnet on this engine, not of the distributor.", null]
  source_id: am-iii-h-secondary-circuit
  difficulty: 2
- id: am-iii-h-007
  acs_code: AM.III.H.K8
  stem: "An engine's firing order is 1-4-5-2-3-6. To which cylinder does the lead from distributor block terminal 3 go?"
  choices: ["Cylinder 3", "Cylinder 5", "Cylinder 2"]
  correct_index: 1
  explanation: "Distributor terminals are numbered in the order in which they receive a spark. Terminal 3 serves the third cylinder in the firing order, which is cylinder 5."
  choice_explanations: ["The numbers on the block give the sparking order, not the cylinder numbers.", null, "Cylinder 2 fires fourth, so it connects to terminal 4."]
  source_id: am-iii-h-secondary-circuit
  difficulty: 3
- id: am-iii-h-008
  acs_code: AM.III.H.K1
  stem: "Radio noise that follows engine rpm disappears when the left magneto is switched off. The engine runs smoothly on either magneto. What is the likely fault?"
  choices: ["A shorted primary capacitor in the left magneto", "Damaged shielding on a right magneto lead", "Damaged shielding on a lead from the left magneto"]
  correct_index: 2
  explanation: "Ignition pulses radiate radio energy unless the metal braid around the leads conducts it to ground. Noise that stops with one magneto points to that magneto's shielding."
  choice_explanations: ["A shorted capacitor would keep that magneto from firing at all.", "The right magneto is still firing when the noise disappears.", null]
  source_id: am-iii-h-secondary-circuit
  difficulty: 2
- id: am-iii-h-009
  acs_code: AM.III.H.R3
  stem: "The wire breaks at point X and does not touch ground. What is the result?"
  choices: ["The magneto is dead with the switch at ON", "The magneto fires late in every switch position", "The magneto stays live with the switch at OFF"]
  correct_index: 2
  explanation: "Point X is on the P-lead, through which the switch grounds the primary circuit. With that lead open, the magneto cannot be turned off, and moving the propeller could start the engine."
  choice_explanations: ["The switch is open at ON anyway, so the break changes nothing in that position.", "Spark timing is set by the breaker points, which are still connected.", null]
  source_id: am-iii-h-ignition-switch
  difficulty: 3
  figure: am-iii-h-magneto-circuit.svg
  figure_description: "A magneto schematic. An ignition switch, cam-operated breaker points, a component Y drawn as two parallel plates, and the coil's primary winding each connect one common wire to ground. Point X is on the part of that wire that leads to the ignition switch. The coil's secondary winding feeds a distributor and a spark plug."
- id: am-iii-h-010
  acs_code: AM.III.H.K8
  stem: "With the P-lead disconnected from the magneto, an ohmmeter is connected between that lead and ground. What should it show if the ignition switch is good?"
  choices: ["An open circuit at OFF and continuity at BOTH", "An open circuit at OFF and also at BOTH", "Continuity at OFF and an open circuit at BOTH"]
  correct_index: 2
  explanation: "An ignition switch stops a magneto by connecting its primary circuit to ground. The switch is closed at OFF and open when that magneto is selected to run."
  choice_explanations: ["That is how an ordinary switch works; a magneto switch does the opposite.", "A switch that never grounds the lead could not turn the magneto off.", null]
  source_id: am-iii-h-ignition-switch
  difficulty: 2
- id: am-iii-h-011
  acs_code: AM.III.H.K3
  stem: "What two things does an impulse coupling do during an engine start?"
  choices: ["It spins the magnet quickly and advances the spark", "It spins the magnet quickly and retards the spark", "It feeds the coil battery current and retards the spark"]
  correct_index: 1
  explanation: "The coupling holds the magnet back while its spring winds, then releases it near top dead center. The delay retards the spark, and the snap makes it strong."
  choice_explanations: ["An advanced spark at cranking speed would tend to kick the engine backward.", null, "An impulse coupling is mechanical and uses no battery current."]
  source_id: am-iii-h-impulse-coupling
  difficulty: 1
- id: am-iii-h-012
  acs_code: AM.III.H.K3
  stem: "On a very cold morning an engine cranks but will not fire, and the usual sharp click from the magneto is missing. What is the likely cause?"
  choices: ["The P-lead has broken off at the ignition switch", "Frost has bridged the electrodes of the spark plugs", "Congealed oil is keeping the flyweights off the stop pins"]
  correct_index: 2
  explanation: "The click is the impulse coupling releasing. If cold oil or sludge keeps the flyweights from engaging, the magneto turns too slowly to make a starting spark."
  choice_explanations: ["An open P-lead leaves the magneto live and does not silence the coupling.", "Frosted plugs could prevent a start, but the coupling would still click.", null]
  source_id: am-iii-h-impulse-coupling
  difficulty: 3
- id: am-iii-h-013
  acs_code: AM.III.H.K3
  stem: "What takes an impulse coupling out of action once the engine is running?"
  choices: ["Centrifugal force on its flyweights", "Oil pressure on a release piston", "A relay in the starter switch circuit"]
  correct_index: 0
  explanation: "At running speed, centrifugal force moves the flyweights so that they cannot catch the stop pins. The coupling then turns as a solid unit, and the magneto fires at normal timing."
  choice_explanations: [null, "The coupling has no connection to the engine's oil pressure.", "The coupling is purely mechanical."]
  source_id: am-iii-h-impulse-coupling
  difficulty: 2
- id: am-iii-h-014
  acs_code: AM.III.H.K3
  stem: "What does the starting vibrator in a shower of sparks system supply?"
  choices: ["Pulsating battery current to the magneto's primary coil", "High-voltage pulses directly to the distributor rotor", "Steady battery current to the magneto's secondary coil"]
  correct_index: 0
  explanation: "The vibrator interrupts battery current many times per second. Each pulse through the primary coil induces a high voltage in the secondary, producing a shower of sparks."
  choice_explanations: [null, "The vibrator does not produce high voltage; the magneto coil does.", "A steady current would not induce sparks, and the vibrator feeds the primary."]
  source_id: am-iii-h-shower-of-sparks
  difficulty: 1
- id: am-iii-h-015
  acs_code: AM.III.H.K3
  stem: "During a start with a shower of sparks system, when do the sparks begin at the plug?"
  choices: ["When the main points open and the retard points are closed", "When the main and retard points are both closed", "When the main and retard points are both open"]
  correct_index: 2
  explanation: "Either set of closed points gives the vibrator current a path to ground around the primary coil. The sparks start when the later, retard points also open."
  choice_explanations: ["The closed retard points still carry the vibrator current to ground.", "Closed points bypass the primary coil, so no spark is induced.", null]
  source_id: am-iii-h-shower-of-sparks
  difficulty: 2
- id: am-iii-h-016
  acs_code: AM.III.H.K3
  stem: "An engine with a retard breaker in its left magneto kicks back during cranking. The vibrator and the retard timing are correct. What is the likely fault?"
  choices: ["The right magneto stays grounded after the start", "The right magneto is not being grounded during the start", "The left magneto's main points are not opening"]
  correct_index: 1
  explanation: "The right magneto has no retard breaker, so the start circuit grounds it. If it stays live, it can fire at the advanced running position and drive a piston backward."
  choice_explanations: ["That would show up as a dead magneto with the engine running, not as a kickback.", null, "Points that stay closed would prevent sparks rather than make early ones."]
  source_id: am-iii-h-shower-of-sparks
  difficulty: 3
- id: am-iii-h-017
  acs_code: AM.III.H.K2
  stem: "How does a hot spark plug differ from a cold spark plug?"
  choices: ["It has a wider electrode gap", "It has a longer insulator nose", "It has a longer threaded section"]
  correct_index: 1
  explanation: "Heat range depends mainly on the length of the insulator nose. A long nose makes a long path for heat to reach the cylinder head, so the tip runs hotter."
  choice_explanations: ["Gap affects the voltage needed to fire, not the heat range.", null, "The length of the threads is the plug's reach."]
  source_id: am-iii-h-spark-plugs
  difficulty: 1
- id: am-iii-h-018
  acs_code: AM.III.H.K2
  stem: "Spark plugs with too hot a heat range are installed in a high-compression engine. What is the main risk?"
  choices: ["Preignition from glowing plug tips", "Carbon fouling during long idling", "Flashover inside the distributor block"]
  correct_index: 0
  explanation: "A hot plug sheds heat slowly. In a high-compression engine, its tip can glow and ignite the mixture before the spark occurs."
  choice_explanations: [null, "Fouling is the risk with a plug that runs too cold.", "Heat range does not raise the voltage in the distributor."]
  source_id: am-iii-h-spark-plugs
  difficulty: 2
- id: am-iii-h-019
  acs_code: AM.III.H.K2
  stem: "A spark plug is very hard to remove, and its last few threads at the firing end are packed with carbon. What does this suggest?"
  choices: ["Its reach is too short for the cylinder", "Its reach is too long for the cylinder", "Its electrode gap was set too narrow"]
  correct_index: 1
  explanation: "Threads that project into the combustion chamber collect carbon, which can seize the plug and cause preignition. That happens when the plug's reach is longer than specified."
  choice_explanations: ["A short plug leaves the cylinder's threads exposed, not its own.", null, "The gap has no effect on how far the threads extend."]
  source_id: am-iii-h-spark-plugs
  difficulty: 3
- id: am-iii-h-020
  acs_code: AM.III.H.K2
  stem: "After extended ground running, the spark plugs from every cylinder are coated with dry, black soot. What is the likely cause?"
  choices: ["Oil leaking past worn piston rings", "Lead deposited by lean operation", "An idle mixture that is too rich"]
  correct_index: 2
  explanation: "An overly rich idle mixture makes soot. At low power there is too little heat and turbulence to clear the soot, so it settles on the plugs."
  choice_explanations: ["Oil fouling leaves the plugs wet rather than dry and sooty.", "Lead fouling forms solid layers of lead compounds, not dry soot.", null]
  source_id: am-iii-h-spark-plug-fouling
  difficulty: 2
- id: am-iii-h-021
  acs_code: AM.III.H.K2
  stem: "What is the effect of spark plug gaps that have eroded well beyond their limit?"
  choices: ["More voltage is needed to fire them, and starting is harder", "Less voltage is needed to fire them, and the spark is weak", "The spark comes earlier, and the engine kicks back"]
  correct_index: 0
  explanation: "A wider gap demands a higher voltage, so the magneto must turn faster before it can fire the plug. The higher voltage can also break down insulation and cause misfiring at high power."
  choice_explanations: [null, "A wider gap has more resistance and needs more voltage.", "The breaker points set the timing, and a wide gap does not advance it."]
  source_id: am-iii-h-spark-plug-fouling
  difficulty: 2
- id: am-iii-h-022
  acs_code: AM.III.H.R1
  stem: "Where is the crankshaft set before a magneto is installed and timed to the engine?"
  choices: ["At the specified angle after top center on the No. 1 power stroke", "At the specified angle before top center on No. 1 compression", "At the specified angle before top center on No. 1 exhaust"]
  correct_index: 1
  explanation: "The magneto is set to fire cylinder 1, so that cylinder must be at its firing position. That position is on the compression stroke, the specified number of degrees ahead of top center."
  choice_explanations: ["Normal ignition occurs before the piston reaches top center.", null, "The marks also line up on this stroke, but the spark would be a full revolution out."]
  source_id: am-iii-h-magneto-timing
  difficulty: 2
- id: am-iii-h-023
  acs_code: AM.III.H.R1
  stem: "An engine's specified timing is 25° before top center. As the crankshaft is turned forward, the timing light shows one magneto's points opening at 30° before top center. What is its timing error?"
  choices: ["It is 5° retarded", "It is 2.5° advanced", "It is 5° advanced"]
  correct_index: 2
  explanation: "The crankshaft reaches 30° before top center earlier than it reaches 25°. The points open 30 − 25 = 5° too soon, so the magneto is advanced."
  choice_explanations: ["A retarded spark would come closer to top center, at 20°.", "Timing is stated in crankshaft degrees and is not halved.", null]
  source_id: am-iii-h-magneto-timing
  difficulty: 3
- id: am-iii-h-024
  acs_code: AM.III.H.K1
  stem: "Why does engine speed normally drop slightly when the ignition switch is moved from BOTH to one magneto?"
  choices: ["One spark burns the charge less efficiently than two", "Half of the cylinders stop receiving a spark", "The impulse coupling engages and retards the spark"]
  correct_index: 0
  explanation: "With both magnetos on, two plugs ignite the mixture in each cylinder. Combustion from one plug is less efficient, so a small, even rpm drop is expected."
  choice_explanations: [null, "Each magneto fires one plug in every cylinder.", "The impulse coupling stays disengaged at run-up speed."]
  source_id: am-iii-h-ignition-checks
  difficulty: 1
- id: am-iii-h-025
  acs_code: AM.III.H.S10
  stem: "During an ignition switch check, the switch is held at OFF too long and the engine stops. What should the operator do?"
  choices: ["Return the switch to BOTH and crank at once with the mixture rich", "Leave the switch at OFF and move the mixture to idle cutoff", "Leave the mixture rich and pump the throttle to prime the engine"]
  correct_index: 1
  explanation: "An engine that turns without ignition keeps drawing in fuel that does not burn. Idle cutoff keeps more from collecting in the cylinders and exhaust, and the engine is left to stand briefly before a restart."
  choice_explanations: ["Raw fuel has collected in the cylinders and exhaust, and lighting it can cause an afterfire or backfire.", null, "More fuel would further load the cylinders and exhaust system."]
  source_id: am-iii-h-ignition-checks
  difficulty: 2
- id: am-iii-h-026
  acs_code: AM.III.H.K5
  stem: "How does spark timing in a solid-state FADEC ignition differ from that of a conventional magneto on a running engine?"
  choices: ["It varies with engine speed and load", "It is selected by the pilot with a lever", "It stays fixed at top dead center"]
  correct_index: 0
  explanation: "A conventional magneto fires at one fixed angle once the engine is running. The electronic system uses speed and manifold pressure to choose the timing for each condition."
  choice_explanations: [null, "The control units set the timing without pilot input.", "The system changes the timing throughout the operating range."]
  source_id: am-iii-h-electronic-ignition
  difficulty: 1
- id: am-iii-h-027
  acs_code: AM.III.H.K5
  stem: "In a PowerLink ignition system, one of the two coil packs in an electronic control unit fails. What is the effect on that unit's two cylinders?"
  choices: ["One cylinder loses both plugs, and the other is normal", "Both cylinders lose all of their ignition", "Each cylinder continues to fire on one of its spark plugs"]
  correct_index: 2
  explanation: "Each coil pack serves one spark plug in each of the two cylinders. Losing one pack therefore leaves both cylinders with one working plug."
  choice_explanations: ["The two plugs in a cylinder are fed by different coil packs.", "The other coil pack still fires one plug in each cylinder.", null]
  source_id: am-iii-h-electronic-ignition
  difficulty: 3
- id: am-iii-h-029
  acs_code: AM.III.H.K6
  stem: "An owner asks for the ignition timing of a PowerLink FADEC engine to be advanced by 2°. What should the mechanic explain?"
  choices: ["Each control unit must be rotated in its slotted mounting flange", "The control units set the timing, and it has no manual adjustment", "The breaker point gap in each unit must be widened slightly"]
  correct_index: 1
  explanation: "The electronic control units calculate the timing from crankshaft position and engine load. A mechanic cannot adjust it manually."
  choice_explanations: ["Slotted flanges are used to time magnetos, not electronic control units.", null, "A solid-state system has no breaker points."]
  source_id: am-iii-h-electronic-ignition
  difficulty: 2
- id: am-iii-h-030
  acs_code: AM.III.H.K9
  stem: "Which type of ignition system is used on most gas turbine engines?"
  choices: ["High-tension magneto with distributor", "Battery and coil with timed points", "High-energy capacitor discharge"]
  correct_index: 2
  explanation: "An exciter stores energy in a capacitor and releases it through the igniter in a very short time. The intense spark can light fuel even in cold, thin air."
  choice_explanations: ["A turbine needs no timed, distributed sparks, so it has no use for a magneto.", "Timed breaker ignition belongs to reciprocating engines.", null]
  source_id: am-iii-h-turbine-ignition
  difficulty: 1
- id: am-iii-h-031
  acs_code: AM.III.H.K9
  stem: "Why can a turbine engine's ignition be switched off after the start?"
  choices: ["The igniter tips stay hot and act as glow plugs", "Compression alone ignites each new charge", "The flame in the combustor is continuous"]
  correct_index: 2
  explanation: "Fuel and air flow steadily into the combustor, where the existing flame ignites them. Sparks are needed again just to prevent or recover from a flameout."
  choice_explanations: ["Incoming fuel is lit by the existing flame, not by the igniter tips.", "A turbine burns fuel steadily rather than igniting separate charges.", null]
  source_id: am-iii-h-turbine-ignition
  difficulty: 2
- id: am-iii-h-032
  acs_code: AM.III.H.K9
  stem: "Why is continuous ignition selected on a turbine engine for takeoff and landing?"
  choices: ["To increase thrust by burning the fuel faster", "To relight the fuel immediately if the flame goes out", "To keep the exciter capacitors from overheating"]
  correct_index: 1
  explanation: "A flameout is most dangerous close to the ground. Continuous ignition provides sparks that can relight the fuel before the engine runs down."
  choice_explanations: ["The igniters add no thrust once the flame is established.", null, "Continuous use heats the exciters rather than cooling them."]
  source_id: am-iii-h-turbine-ignition
  difficulty: 1
- id: am-iii-h-033
  acs_code: AM.III.H.R2
  stem: "What should be done before the high-voltage lead is disconnected from a turbine igniter plug?"
  choices: ["Disconnect the exciter's input lead and wait the specified time", "Operate the ignition briefly to use up the stored charge", "Turn the ignition switch off and remove the lead at once"]
  correct_index: 0
  explanation: "The exciter's capacitors can store a dangerous amount of energy. Removing the low-voltage input and waiting, for at least one minute, lets that energy dissipate."
  choice_explanations: [null, "Operating the system recharges the capacitors.", "The capacitors can still hold a dangerous charge just after power is removed."]
  source_id: am-iii-h-igniter-plugs
  difficulty: 2
- id: am-iii-h-034
  acs_code: AM.III.H.K9
  stem: "Why does a constrained-gap igniter run cooler than an annular-gap igniter?"
  choices: ["It fires just once in each revolution of the rotor", "It does not project into the combustion liner", "It is cooled by fuel that flows through its shell"]
  correct_index: 1
  explanation: "The spark from a constrained-gap igniter arcs out beyond the face of the liner. The plug itself can therefore sit back from the flame."
  choice_explanations: ["Turbine ignition is not timed to engine rotation.", null, "No fuel passes through an igniter plug."]
  source_id: am-iii-h-igniter-plugs
  difficulty: 2
- id: am-iii-h-035
  acs_code: AM.III.H.K9
  stem: "Turbine igniters carry far more energy than spark plugs. What keeps electrode erosion from wearing them out quickly?"
  choices: ["They operate for short periods", "Their gaps are much narrower", "Carbon deposits shield their tips"]
  correct_index: 0
  explanation: "High-energy sparks do erode the electrodes rapidly while the igniter is firing. It lasts because ignition is switched off for most of the engine's running time."
  choice_explanations: [null, "An igniter's gap is wider than a spark plug's.", "The intense spark burns deposits away."]
  source_id: am-iii-h-igniter-plugs
  difficulty: 2
- id: am-iii-h-036
  acs_code: AM.III.H.K7
  stem: "What is the purpose of the overrunning clutch in a reciprocating engine's starter drive?"
  choices: ["To multiply the starter motor's torque for cranking", "To hold the magneto back until top dead center", "To keep the engine from driving the starter after it fires"]
  correct_index: 2
  explanation: "The clutch transmits torque in one direction, from the starter to the engine. When the engine starts and turns faster, the clutch overruns and protects the starter drive."
  choice_explanations: ["Torque is multiplied by the reduction gears.", "That is the job of the impulse coupling.", null]
  source_id: am-iii-h-reciprocating-starters
  difficulty: 2
- id: am-iii-h-037
  acs_code: AM.III.H.K7
  stem: "New brushes for a starter motor are 3/4 inch long. By the general rule, at about what length should they be replaced?"
  choices: ["3/8 inch", "9/16 inch", "3/16 inch"]
  correct_index: 0
  explanation: "Unless the manufacturer gives another limit, starter brushes are replaced at about half of their original length. Half of 3/4 inch is 3/8 inch."
  choice_explanations: [null, "At this length, just one-fourth of the brush has worn away.", "At this length, the brush is far past the usual limit."]
  source_id: am-iii-h-reciprocating-starters
  difficulty: 2
- id: am-iii-h-038
  acs_code: AM.III.H.K7
  stem: "An air turbine starter cranks an engine too slowly for a start. Duct pressure from the APU is 18 psi. What should be done first?"
  choices: ["Correct the low air supply or use another source", "Replace the starter for a slipping sprag clutch", "Add fuel early to help the engine accelerate"]
  correct_index: 0
  explanation: "An air turbine starter normally needs at least about 30 psi in the duct. At 18 psi it cannot develop enough torque, so the supply must be corrected before another attempt."
  choice_explanations: [null, "The starter cannot be judged until it has adequate air pressure.", "Fuel does not correct a weak air supply, and adding it at low speed risks overheating the engine."]
  source_id: am-iii-h-air-turbine-starters
  difficulty: 3
