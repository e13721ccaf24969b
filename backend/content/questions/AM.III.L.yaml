- id: am-iii-l-001
  acs_code: AM.III.L.K1
  stem: "Why does a turbocharged engine use a collector exhaust system instead of short stacks?"
  choices: ["A collector produces less back pressure than short stacks", "The gases must be brought together to drive the turbine", "The gases must be cooled before they reach the compressor"]
  correct_index: 1
  explanation: "A turbocharger needs the exhaust from all of the cylinders delivered to its turbine. The power that it adds outweighs the loss from the collector's higher back pressure."
  choice_explanations: ["A collector raises back pressure, although turbocharging more than offsets the loss.", null, "Exhaust gas drives the turbine and does not pass through the compressor."]
  source_id: am-iii-l-reciprocating-exhaust-types
  difficulty: 2
- id: am-iii-l-002
  acs_code: AM.III.L.K3
  stem: "Why must exhaust augmentor tubes be inspected for cracks even when they contain no heat exchanger?"
  choices: ["A crack can let unfiltered air into the carburetor", "A crack can let hot exhaust into the nacelle, wing or cabin", "A crack can block the flow from the cylinders"]
  correct_index: 1
  explanation: "Augmentor tubes carry exhaust gas along with the cooling air that it draws through them. Gas that escapes through a crack is a fire and carbon monoxide hazard."
  choice_explanations: ["The augmentor is not part of the induction system.", null, "A crack opens a leak path rather than restricting the exhaust."]
  source_id: am-iii-l-reciprocating-exhaust-types
  difficulty: 2
- id: am-iii-l-003
  acs_code: AM.III.L.K1
  stem: "What does a flat gray or sooty black streak beside an exhaust pipe joint indicate?"
  choices: ["The pipe has reached its normal temperature", "Engine oil is dripping onto the pipe", "Exhaust gas is leaking from the joint"]
  correct_index: 2
  explanation: "Escaping exhaust leaves its deposits on the surfaces near the leak. A leak at a joint is usually caused by poor alignment of the mating parts."
  choice_explanations: ["Normal heating discolors the metal generally and leaves no local streak of deposits.", "Dry gray or sooty deposits at a joint come from escaping exhaust, not from oil.", null]
  source_id: am-iii-l-exhaust-inspection
  difficulty: 1
- id: am-iii-l-004
  acs_code: AM.III.L.R1
  stem: "How should ceramic-coated exhaust stacks be cleaned?"
  choices: ["By light sandblasting", "With an alkali cleaner", "By degreasing"]
  correct_index: 2
  explanation: "Degreasing is the accepted way to clean a ceramic-coated stack. Abrasive blasting and alkali cleaners are both prohibited."
  choice_explanations: ["Sandblasting damages the ceramic coating.", "Alkali cleaners must not be used on ceramic-coated stacks.", null]
  source_id: am-iii-l-exhaust-inspection
  difficulty: 1
- id: am-iii-l-005
  acs_code: AM.III.L.K1
  stem: "Part of a muffler is hidden by a shroud that cannot be removed. How can the muffler be checked for leaks?"
  choices: ["Remove it, plug it, apply about 80 psi and listen for leaks", "Run the engine and compare the two magneto drops", "Remove it, plug it, apply about 2 psi and submerge it in water"]
  correct_index: 2
  explanation: "A part that cannot be inspected visually is removed for a low-pressure test. With about 2 psi inside, any leak shows as bubbles in the water."
  choice_explanations: ["Such a high pressure is far more than needed and could damage the muffler.", "A magneto check tests the ignition system and does not reveal muffler cracks.", null]
  source_id: am-iii-l-exhaust-inspection
  difficulty: 2
- id: am-iii-l-006
  acs_code: AM.III.L.K1
  stem: "A newly installed exhaust joint leaks after its first ground run, although its clamp is tight at the specified torque. What should the mechanic do?"
  choices: ["Loosen the clamp, realign the parts and retorque it", "Tighten the clamp beyond its torque until the leak stops", "Leave the joint for carbon deposits to seal in service"]
  correct_index: 0
  explanation: "A leaking connection usually means that the two parts are poorly aligned. They are repositioned for a gas-tight fit and then tightened to the specified torque."
  choice_explanations: [null, "The specified torque must not be exceeded, and more force does not correct misalignment.", "An exhaust leak is a fire and carbon monoxide hazard and must be corrected."]
  source_id: am-iii-l-exhaust-inspection
  difficulty: 3
- id: am-iii-l-007
  acs_code: AM.III.L.R1
  stem: "Which of these may be used to mark a suspect area on an exhaust stack?"
  choices: ["A lead pencil", "A zinc-plated scriber", "A piece of chalk"]
  correct_index: 2
  explanation: "Marks that contain carbon cause heat concentration and carbonization, which crack the metal. Chalk is one of the accepted markers."
  choice_explanations: ["Pencil carbon enters the hot metal and causes cracks.", "Zinc is absorbed by hot exhaust metal, and a scratch concentrates stress.", null]
  source_id: am-iii-l-exhaust-marking-and-access
  difficulty: 1
- id: am-iii-l-008
  acs_code: AM.III.L.R1
  stem: "Why should the cowling and nacelle around an exhaust system be examined before the engine is washed?"
  choices: ["Washing removes the soot that shows where gas is leaking", "Washing closes small cracks by cooling the metal", "Washing loosens the clamps at the slip joints"]
  correct_index: 0
  explanation: "Leaking exhaust leaves soot on nearby surfaces. Those traces lead to the leak, so they are looked for before any cleaning is done."
  choice_explanations: [null, "Cracks remain after washing; it is the evidence around them that is lost.", "Cleaning does not change the torque of the clamps."]
  source_id: am-iii-l-exhaust-marking-and-access
  difficulty: 2
- id: am-iii-l-009
  acs_code: AM.III.L.R3
  stem: "A pilot reports headaches and drowsiness whenever cabin heat is used. Which exhaust defect is the most likely cause?"
  choices: ["A loose baffle that partly blocks the muffler outlet", "A buildup of carbon inside the end of the tailpipe", "A crack in the muffler wall beneath the heater shroud"]
  correct_index: 2
  explanation: "Cabin air is heated as it passes over the muffler's outer wall. A crack in that wall lets exhaust, with its carbon monoxide, flow directly into the cabin heat system."
  choice_explanations: ["A blocked outlet reduces power but does not itself open a path to the cabin air.", "Deposits in the tailpipe do not let exhaust into the heater.", null]
  source_id: am-iii-l-muffler-failures
  difficulty: 2
- id: am-iii-l-010
  acs_code: AM.III.L.K3
  stem: "An engine suddenly cannot reach its normal static rpm. Ignition, fuel flow, induction and compression are normal, and the muffler rattles when tapped. What is the likely cause?"
  choices: ["A broken baffle is restricting the muffler outlet", "A cracked heater shroud is leaking warm air", "A failed stack gasket is lowering the back pressure"]
  correct_index: 0
  explanation: "Pieces of a failed baffle can move and block the muffler's outlet. The restricted exhaust flow causes a partial or even complete loss of power."
  choice_explanations: [null, "The shroud carries ventilating air and does not affect exhaust flow.", "A gasket leak is hazardous, but it would not rattle inside the muffler or choke the engine."]
  source_id: am-iii-l-muffler-failures
  difficulty: 3
- id: am-iii-l-011
  acs_code: AM.III.L.R4
  stem: "With carburetor heat on, an engine loses far more power than normal, and soot is found inside the carburetor heat duct. What should be suspected?"
  choices: ["The carburetor heat valve is stuck in the cold position", "A cracked heat exchanger is feeding exhaust into the induction air", "The induction air filter is clogged with dirt"]
  correct_index: 1
  explanation: "Carburetor heat air is warmed by passing over an exhaust surface. A crack there lets exhaust gas be drawn into the engine, which causes power loss and overheating."
  choice_explanations: ["A valve stuck at cold would give no power change when heat is selected.", null, "A clogged filter would not put soot in the heat duct."]
  source_id: am-iii-l-muffler-failures
  difficulty: 3
- id: am-iii-l-012
  acs_code: AM.III.L.R4
  stem: "What is the usual kind of failure in exhaust manifolds and stacks?"
  choices: ["Melting at the middle of the straight sections", "Bursting from excessive internal gas pressure", "Fatigue cracking at welded or clamped points"]
  correct_index: 2
  explanation: "Vibration and heat cycles concentrate stress where parts are joined. Stack-to-flange welds, manifold joints and muffler connections are the typical places for fatigue cracks."
  choice_explanations: ["The material withstands normal exhaust heat, and failures concentrate at joints.", "Stacks usually fail from repeated stress, not from overpressure.", null]
  source_id: am-iii-l-muffler-failures
  difficulty: 1
- id: am-iii-l-013
  acs_code: AM.III.L.R3
  stem: "Why is a small exhaust leak ahead of a turbocharger especially dangerous at high altitude?"
  choices: ["The large pressure difference drives the gas out like a torch", "Outside air is drawn in through the leak and overspeeds the turbine", "The leak raises manifold pressure beyond its limit"]
  correct_index: 0
  explanation: "At altitude, the turbocharged exhaust system stays near sea level pressure while the outside pressure is low. Hot gas escapes with enough force to burn adjacent structure."
  choice_explanations: [null, "Pressure inside the exhaust is higher than outside, so gas flows out rather than in.", "A leak takes energy away from the turbine and tends to lower the available boost."]
  source_id: am-iii-l-turbocharged-exhaust-and-repairs
  difficulty: 2
- id: am-iii-l-014
  acs_code: AM.III.L.K1
  stem: "Heavy coke deposits make a turbocharger's waste gate stick in the closed position. What is the likely result at takeoff power?"
  choices: ["Manifold pressure stays well below normal", "Exhaust gas bypasses the turbine wheel", "Manifold pressure rises above its limit"]
  correct_index: 2
  explanation: "A closed waste gate sends all of the exhaust through the turbine. The compressor then delivers too much pressure, and the engine is overboosted."
  choice_explanations: ["Low boost results from a waste gate that sticks open, or from coke in the turbocharger itself.", "Gas bypasses the turbine when the waste gate is open.", null]
  source_id: am-iii-l-turbocharged-exhaust-and-repairs
  difficulty: 3
- id: am-iii-l-015
  acs_code: AM.III.L.K1
  stem: "A welded repair on an exhaust stack has a bead that protrudes into the gas path. Why is the repair unacceptable?"
  choices: ["The bead causes a local hot spot and can restrict the flow", "The bead cools the gas and collects condensed moisture", "The bead lowers back pressure and leans the cylinder"]
  correct_index: 0
  explanation: "A repair must keep the original inside contour. Metal that projects into the exhaust stream overheats and obstructs the gas flow."
  choice_explanations: [null, "A projection into the gas stream runs hot rather than cool.", "An obstruction raises back pressure rather than lowering it."]
  source_id: am-iii-l-turbocharged-exhaust-and-repairs
  difficulty: 2
- id: am-iii-l-016
  acs_code: AM.III.L.K1
  stem: "An exhaust stack that was held by brass nuts is being reinstalled. Which hardware is correct?"
  choices: ["New gaskets and the specified brass nuts", "New gaskets and nylon-insert locknuts", "The old gaskets and the specified brass nuts"]
  correct_index: 0
  explanation: "New gaskets of the original type are fitted after every disassembly. The manufacturer's brass or high-temperature nuts must not be exchanged for low-temperature locknuts."
  choice_explanations: [null, "Low-temperature self-locking nuts cannot withstand exhaust heat.", "Exhaust gaskets are not reused after disassembly."]
  source_id: am-iii-l-turbocharged-exhaust-and-repairs
  difficulty: 2
- id: am-iii-l-017
  acs_code: AM.III.L.K2
  stem: "Besides supporting the inner cone, what do the radial struts in a turbine exhaust cone do?"
  choices: ["They add swirl that mixes the gas with outside air", "They straighten the swirling gas that leaves the turbine", "They direct the gas onto the last turbine stage"]
  correct_index: 1
  explanation: "Gas leaves the turbine wheel with a strong swirl. The struts turn it to flow straight toward the nozzle."
  choice_explanations: ["The struts remove swirl rather than adding it.", null, "The struts are behind the turbine; nozzle vanes direct gas onto the blades."]
  source_id: am-iii-l-turbine-exhaust-section
  difficulty: 1
- id: am-iii-l-018
  acs_code: AM.III.L.K2
  stem: "Why do some helicopter turboshaft engines have a divergent exhaust duct?"
  choices: ["It accelerates the exhaust to add thrust in forward flight", "It raises back pressure to keep the power turbine from overspeeding", "It produces almost no jet thrust, which helps in hovering"]
  correct_index: 2
  explanation: "A turboshaft is meant to deliver its power to the rotors. A divergent duct slows the exhaust so that it leaves with practically no thrust to push the helicopter in a hover."
  choice_explanations: ["Subsonic gas slows in a divergent duct, and it takes a convergent nozzle to speed it up.", "A widening duct does not restrict the flow, and a governor limits turbine speed.", null]
  source_id: am-iii-l-exhaust-nozzles
  difficulty: 2
- id: am-iii-l-019
  acs_code: AM.III.L.K2
  stem: "A choked exhaust nozzle has an opening of 300 square inches. The pressure at the opening is 20 psia, and ambient pressure is 14 psia. How much pressure thrust is produced?"
  choices: ["6,000 pounds", "1,800 pounds", "4,200 pounds"]
  correct_index: 1
  explanation: "Pressure thrust is the pressure difference multiplied by the nozzle area. Here (20 − 14) × 300 = 1,800 pounds."
  choice_explanations: ["This uses the whole nozzle pressure without subtracting ambient pressure.", null, "This multiplies the area by ambient pressure instead of by the pressure difference."]
  source_id: am-iii-l-exhaust-nozzles
  difficulty: 3
- id: am-iii-l-020
  acs_code: AM.III.L.K2
  stem: "What happens to the gas in the divergent section of a convergent-divergent nozzle that is operating as designed?"
  choices: ["It slows to well below the speed of sound", "It accelerates beyond the speed of sound", "It stays at exactly the speed of sound"]
  correct_index: 1
  explanation: "The convergent section brings the gas to Mach 1 at the throat. Supersonic gas accelerates as the passage widens, which adds thrust."
  choice_explanations: ["A divergent duct slows subsonic gas, but this gas is already sonic at the throat.", null, "The gas is at Mach 1 at the throat and gains speed after it."]
  source_id: am-iii-l-exhaust-nozzles
  difficulty: 2
- id: am-iii-l-021
  acs_code: AM.III.L.K2
  stem: "An inspection finds a localized hot spot on a turbine engine's tail cone. Which fault should be suspected?"
  choices: ["A malfunctioning fuel nozzle", "An exhaust thermocouple that reads low", "An igniter plug with an eroded tip"]
  correct_index: 0
  explanation: "A faulty fuel nozzle or combustion chamber sends a streak of unusually hot gas through the turbine. The streak leaves a hot spot on the tail cone."
  choice_explanations: [null, "An indication error might allow general overheating but would not heat one spot.", "The igniters are normally off once the engine is running."]
  source_id: am-iii-l-turbine-exhaust-inspection
  difficulty: 3
- id: am-iii-l-022
  acs_code: AM.III.L.K4
  stem: "Which thrust reverser is of the mechanical-blockage type?"
  choices: ["Cascade vanes that are uncovered by a translating cowl", "Clamshell doors that swing into the exhaust behind the nozzle", "Propeller blades that are turned to a negative blade angle"]
  correct_index: 1
  explanation: "A mechanical-blockage reverser puts a solid obstruction in the exhaust stream. The doors deflect the gas forward and stow around the exhaust duct when not in use."
  choice_explanations: ["A translating cowl with cascade vanes is the aerodynamic-blockage type.", null, "Reverse pitch changes the direction of propeller thrust and puts no obstruction in the exhaust."]
  source_id: am-iii-l-thrust-reversers
  difficulty: 1
- id: am-iii-l-023
  acs_code: AM.III.L.K4
  stem: "What do the blocker doors do when a cascade-type fan reverser deploys?"
  choices: ["They close the core nozzle and force hot gas through the cascades", "They swing out from the nacelle to act as air brakes", "They close the fan duct and force its air through the cascades"]
  correct_index: 2
  explanation: "The translating cowl uncovers the cascade vanes as the blocker doors close off the fan duct. Fan air must then leave through the cascades, which turn it forward."
  choice_explanations: ["This type reverses fan air, while the core exhaust continues aft.", "Blocker doors move into the fan duct, not into the outside airstream.", null]
  source_id: am-iii-l-thrust-reversers
  difficulty: 2
- id: am-iii-l-024
  acs_code: AM.III.L.K4
  stem: "Why can a high-bypass turbofan produce useful reverse thrust without reversing its core exhaust?"
  choices: ["The fan produces most of the engine's thrust", "The core is shut down while reverse is selected", "The core exhaust is drawn forward through the fan"]
  correct_index: 0
  explanation: "The fan supplies about 80 percent of the thrust. Turning that air forward more than overcomes the forward thrust that remains from the core."
  choice_explanations: [null, "The core must keep running to drive the fan.", "The core exhaust continues to flow aft through its own nozzle."]
  source_id: am-iii-l-thrust-reversers
  difficulty: 2
- id: am-iii-l-025
  acs_code: AM.III.L.K4
  stem: "With an airplane on jacks and its gear struts fully extended, neither thrust reverser deploys. The thrust levers are at idle and actuating pressure is normal. What is the likely reason?"
  choices: ["The thrust levers must first be advanced above idle", "Both sets of cascade vanes are installed backward", "The system does not sense weight on the wheels"]
  correct_index: 2
  explanation: "A typical reverser deploys when the thrust levers are at idle and the aircraft's weight is on its wheels. On jacks, the system senses a flight condition and stays stowed."
  choice_explanations: ["Idle is the required lever position for selecting reverse.", "The vanes direct the airflow and do not control deployment.", null]
  source_id: am-iii-l-thrust-reversers
  difficulty: 3
- id: am-iii-l-026
  acs_code: AM.III.L.R2
  stem: "What must be done before anyone works within the travel of a thrust reverser's moving parts?"
  choices: ["Confirm that the reverser's flight deck light is out", "Mechanically lock out the reverser so that it cannot deploy", "Set the thrust lever at idle and tag it"]
  correct_index: 1
  explanation: "A reverser is moved by powerful hydraulic or pneumatic actuators. It must be mechanically locked out whenever people are working near it."
  choice_explanations: ["An indication shows the reverser's position but does not prevent movement.", null, "A lever position does not physically keep the reverser from moving."]
  source_id: am-iii-l-thrust-reversers
  difficulty: 1
- id: am-iii-l-027
  acs_code: AM.III.L.K3
  stem: "How does a corrugated or multi-tube exhaust nozzle reduce the jet noise heard on the ground?"
  choices: ["It lowers the noise's frequency so that it travels a shorter distance", "It raises the noise's frequency so that the air absorbs it sooner", "It merges small exhaust streams into one smooth jet"]
  correct_index: 1
  explanation: "Dividing the jet into small streams makes smaller eddies and higher-frequency noise. High frequencies fade more quickly with distance, and some are beyond human hearing."
  choice_explanations: ["Low-frequency noise travels farther, not less far.", null, "The suppressor does the opposite and divides one jet into many."]
  source_id: am-iii-l-noise-suppression
  difficulty: 2
- id: am-iii-l-028
  acs_code: AM.III.L.K3
  stem: "How do the porous honeycomb linings in a turbofan nacelle reduce noise?"
  choices: ["They convert sound energy into heat", "They reflect the sound out of the tailpipe", "They slow the fan air to a lower velocity"]
  correct_index: 0
  explanation: "An acoustic lining has a porous skin over a honeycomb backing. Sound entering it is absorbed and turned into heat."
  choice_explanations: [null, "The linings absorb sound rather than redirecting it.", "The linings are not meant to restrict the airflow."]
  source_id: am-iii-l-noise-suppression
  difficulty: 1
