- id: am-iii-j-001
  acs_code: AM.III.J.K1
  stem: "The induction air filter of an engine with a spring-loaded alternate air door becomes blocked. What opens the door?"
  choices: ["Ram air pressure in the scoop", "A thermostatic bellows", "Engine suction"]
  correct_index: 2
  explanation: "With the normal path blocked, the running engine lowers the pressure in the duct. That suction overcomes the spring and admits alternate air."
  choice_explanations: ["Ram air is stopped at the blocked filter.", "The door responds to a pressure difference, not to temperature.", null]
  source_id: am-iii-j-induction-system
  difficulty: 2

- id: am-iii-j-002
  acs_code: AM.III.J.K1
  stem: "What is the purpose of the balance tube in an updraft induction system?"
  choices: ["To equalize oil pressure between the two cylinder banks", "To blend heated air with the cold ram air", "To even out the pressure between the two intake runners"]
  correct_index: 2
  explanation: "The tube connects the runners on the two sides of the engine. Equal pressure helps every cylinder receive the same charge."
  choice_explanations: ["The balance tube carries induction air, not oil.", "The carburetor heat valve selects warm or cold air.", null]
  source_id: am-iii-j-induction-system
  difficulty: 1

- id: am-iii-j-003
  acs_code: AM.III.J.K2
  stem: "A float-carbureted engine gradually loses power in clear, humid air at 70 °F. Which kind of ice is the likely cause?"
  choices: ["Impact ice on the air filter", "Ice crystals in the fuel strainer", "Fuel evaporation ice"]
  correct_index: 2
  explanation: "Evaporating fuel takes heat from the air and can chill it below freezing. This kind of ice can form with inlet air as warm as 100 °F."
  choice_explanations: ["Impact ice needs visible moisture and surfaces below freezing.", "The fuel is far above freezing on such a day.", null]
  source_id: am-iii-j-carburetor-icing
  difficulty: 2

- id: am-iii-j-004
  acs_code: AM.III.J.K2
  stem: "When is throttle ice most likely to form?"
  choices: ["With the throttle wide open", "With the throttle partly closed", "With full carburetor heat applied"]
  correct_index: 1
  explanation: "Air rushing past a partly closed throttle drops in pressure and temperature. Moisture then freezes on the low-pressure side of the valve."
  choice_explanations: ["An open throttle causes little pressure drop and little cooling.", null, "Heat prevents and removes throttle ice."]
  source_id: am-iii-j-carburetor-icing
  difficulty: 1

- id: am-iii-j-005
  acs_code: AM.III.J.K2
  stem: "An engine loses power rapidly while flying through wet snow below 32 °F, and ice is forming on the wing leading edges. Where has induction ice most likely collected?"
  choices: ["On the intake valve heads", "On the carburetor inlet screen and air duct elbow", "Inside the carburetor float chamber"]
  correct_index: 1
  explanation: "These are the conditions for impact ice, which collects on cold surfaces that turn or obstruct the airflow. Ice on the inlet screen cuts airflow and power very quickly."
  choice_explanations: ["The valves run far too hot for ice to form.", null, "The chamber holds fuel and is not in the path of the incoming snow."]
  source_id: am-iii-j-carburetor-icing
  difficulty: 3

- id: am-iii-j-006
  acs_code: AM.III.J.K7
  stem: "Carburetor heat is applied during a ground run when no ice is present. What is the normal result?"
  choices: ["Power drops and the mixture becomes leaner", "Power drops and the mixture becomes richer", "Power rises and the mixture is unchanged"]
  correct_index: 1
  explanation: "Heating the air lowers its density. The cylinders receive less air by weight, which reduces power and enriches the mixture."
  choice_explanations: ["Thinner air with about the same fuel is a richer mixture.", null, "Warm air reduces the weight of the charge, so power cannot rise."]
  source_id: am-iii-j-carburetor-heat
  difficulty: 2

- id: am-iii-j-007
  acs_code: AM.III.J.K7
  stem: "Why is the carburetor heat control placed in the cold position for starting?"
  choices: ["Hot air would cause vapor lock in the fuel lines", "Hot air would make the mixture too lean to fire", "A backfire could damage the heat valve"]
  correct_index: 2
  explanation: "Backfires are most likely during starting. With the control in the cold position, the heat valve is protected from the pressure surge."
  choice_explanations: ["Carburetor heat warms the induction air, not the fuel lines.", "Heat enriches the mixture, and the exhaust is still cold at a first start.", null]
  source_id: am-iii-j-carburetor-heat
  difficulty: 2

- id: am-iii-j-008
  acs_code: AM.III.J.K7
  stem: "What is the chief hazard of using carburetor heat at takeoff power?"
  choices: ["Detonation", "Overboost", "Hydraulic lock"]
  correct_index: 0
  explanation: "High intake temperature adds to the heat and pressure of a high-power charge. The charge may then detonate and damage the engine."
  choice_explanations: [null, "Heat lowers the charge density and does not raise manifold pressure.", "Hydraulic lock comes from liquid collecting in a stopped cylinder."]
  source_id: am-iii-j-carburetor-heat
  difficulty: 1

- id: am-iii-j-009
  acs_code: AM.III.J.K6
  stem: "An engine flown from dirt strips has worn rings and cylinder walls and high oil consumption long before overhaul is due. Which induction fault best explains this?"
  choices: ["A filter element that is heavily clogged", "A gap that lets air bypass the filter", "A blocked induction balance tube"]
  correct_index: 1
  explanation: "Dust is a hard abrasive. Unfiltered air wears the rings and walls rapidly, and oil consumption climbs as the rings lose their seal."
  choice_explanations: ["A clogged filter reduces power but does not itself admit dust.", null, "That would upset mixture distribution, not grind the cylinders."]
  source_id: am-iii-j-filtering-and-troubleshooting
  difficulty: 3

- id: am-iii-j-010
  acs_code: AM.III.J.K6
  stem: "A reusable, oil-wetted induction filter has been cleaned and dried. What should be done before it is installed?"
  choices: ["Oil it and let the excess drain off", "Leave it dry so that dust will not stick", "Oil it and install it while still dripping"]
  correct_index: 0
  explanation: "A wetted filter traps dust in a thin oil film. It is dipped in an oil and rust-preventive mixture and drained before installation."
  choice_explanations: [null, "This type of filter depends on an oil film to catch dust.", "Excess oil must drain away so that it is not drawn into the engine."]
  source_id: am-iii-j-filtering-and-troubleshooting
  difficulty: 2

- id: am-iii-j-011
  acs_code: AM.III.J.S9
  stem: "A carbureted engine makes normal takeoff power but idles poorly, and adjusting the carburetor does not help. Which induction fault is most likely?"
  choices: ["An air leak at an intake pipe", "A dirty induction air filter", "A collapsed air intake duct"]
  correct_index: 0
  explanation: "Manifold suction is greatest at idle, so a leak downstream of the carburetor has its largest effect there. Shrunken packing, a holed pipe, or a loose carburetor are typical causes."
  choice_explanations: [null, "A dirty filter restricts high airflow and shows as low power.", "A restricted duct would reduce takeoff power."]
  source_id: am-iii-j-filtering-and-troubleshooting
  difficulty: 3

- id: am-iii-j-012
  acs_code: AM.III.J.K3
  stem: "What does an internally driven supercharger on a carbureted radial engine compress?"
  choices: ["The air-fuel mixture coming from the carburetor", "The air on its way into the carburetor", "The exhaust gas leaving the cylinders"]
  correct_index: 0
  explanation: "An internal supercharger sits between the carburetor and the cylinders and is geared to the crankshaft. Fuel has already been added when the charge reaches it."
  choice_explanations: [null, "Compressing air ahead of the carburetor is the job of a turbocharger.", "Exhaust gas drives a turbocharger and is not compressed by either type."]
  source_id: am-iii-j-superchargers
  difficulty: 1

- id: am-iii-j-013
  acs_code: AM.III.J.K3
  stem: "An impeller in a radial engine is bolted directly to the rear of the crankshaft and turns at crankshaft speed. What is its purpose?"
  choices: ["To boost manifold pressure for takeoff", "To blow cooling air over the accessories", "To improve mixture distribution to the cylinders"]
  correct_index: 2
  explanation: "This is a distribution impeller. It turns too slowly to add much pressure, but it breaks up fuel droplets so that all cylinders get a uniform mixture."
  choice_explanations: ["Useful boost needs an impeller geared to turn much faster than the crankshaft.", "The impeller works inside the induction system.", null]
  source_id: am-iii-j-superchargers
  difficulty: 2

- id: am-iii-j-014
  acs_code: AM.III.J.K3
  stem: "How does a normalizing system differ from a ground-boosted supercharging system?"
  choices: ["It restores sea level manifold pressure without going above about 30 inHg", "It raises manifold pressure to about 40 inHg for takeoff at sea level", "It holds the induction air at standard temperature during a climb"]
  correct_index: 0
  explanation: "A normalizer makes up for the pressure lost with altitude. A true supercharger goes further and raises manifold pressure above 30 inches of mercury."
  choice_explanations: [null, "That describes a ground-boosted engine.", "Normalizing refers to pressure, not temperature."]
  source_id: am-iii-j-superchargers
  difficulty: 2

- id: am-iii-j-015
  acs_code: AM.III.J.K4
  stem: "In the system shown, what happens when the valve marked 4 moves toward closed?"
  choices: ["The turbine slows down and manifold pressure falls", "The turbine speeds up and manifold pressure rises", "The turbine slows down and manifold pressure rises"]
  correct_index: 1
  explanation: "Valve 4 is the waste gate. Closing it forces more exhaust through the turbine, which drives the compressor faster."
  choice_explanations: ["That happens when the valve opens and exhaust bypasses the turbine.", null, "The compressor shares the turbine's shaft, so a slower turbine gives less boost."]
  source_id: am-iii-j-turbocharger-and-waste-gate
  difficulty: 2
  figure: am-iii-j-turbocharger.svg
  figure_description: "A turbocharger system. Intake air passes through a bladed wheel (2), a finned core (1), and the throttle to the engine. Exhaust from the engine passes through a second bladed wheel (3), which shares a shaft with the first, and then goes overboard. A branch exhaust pipe containing a butterfly valve (4) goes around wheel 3."

- id: am-iii-j-016
  acs_code: AM.III.J.K4
  stem: "A turbocharged engine makes rated manifold pressure at sea level but starts to lose it well below its published critical altitude. What is a likely cause?"
  choices: ["The waste gate is stuck fully closed", "The oil return from the controller is blocked", "The waste gate does not close fully"]
  correct_index: 2
  explanation: "Little boost is needed at sea level, so a nearly open gate is enough. In a climb the gate must keep closing, and if it cannot, the turbine runs short of exhaust early."
  choice_explanations: ["A closed gate would tend to overboost the engine at low altitude.", "Trapped oil would close the waste gate and give too much boost.", null]
  source_id: am-iii-j-turbocharger-and-waste-gate
  difficulty: 3

- id: am-iii-j-017
  acs_code: AM.III.J.K4
  stem: "What moves the waste gate toward closed in a typical automatically controlled turbocharger system?"
  choices: ["Engine oil pressure", "Metered fuel pressure", "Exhaust back pressure"]
  correct_index: 0
  explanation: "The controller restricts the oil leaving the waste gate actuator. The resulting pressure pushes a piston that closes the gate."
  choice_explanations: [null, "Fuel is not the control fluid in these systems.", "Exhaust drives the turbine but does not power the actuator."]
  source_id: am-iii-j-turbocharger-and-waste-gate
  difficulty: 1

- id: am-iii-j-018
  acs_code: AM.III.J.K4
  stem: "In a turbocharger system with a density controller and a differential pressure controller, when does the density controller regulate the waste gate?"
  choices: ["At part throttle", "Above critical altitude", "At full throttle"]
  correct_index: 2
  explanation: "The density controller limits full-throttle output by sensing the pressure and temperature of compressor discharge air. At lower throttle settings, the differential pressure controller takes over."
  choice_explanations: ["The differential pressure controller regulates at part throttle.", "The waste gate is already fully closed there, so nothing is left to regulate.", null]
  source_id: am-iii-j-turbocharger-controllers
  difficulty: 2

- id: am-iii-j-019
  acs_code: AM.III.J.K4
  stem: "At high altitude with the waste gate fully closed, manifold pressure drifts up and down after small rpm changes but stays within limits. What is this condition?"
  choices: ["Bootstrapping", "Overboost", "Normalizing"]
  correct_index: 0
  explanation: "With the gate closed, no controller is regulating the turbine. Each small power change alters exhaust flow, which alters boost and changes power again."
  choice_explanations: [null, "Overboost means that manifold pressure has exceeded the engine's limit.", "Normalizing is the restoring of sea level pressure at altitude."]
  source_id: am-iii-j-turbocharger-controllers
  difficulty: 3

- id: am-iii-j-020
  acs_code: AM.III.J.K4
  stem: "In the system shown, what benefit does the unit marked 1 provide?"
  choices: ["Denser induction air and less risk of detonation", "Warmer induction air and less risk of throttle ice", "Cooler exhaust gas and longer turbine life"]
  correct_index: 0
  explanation: "Unit 1, between the compressor and the throttle, is the aftercooler or intercooler. It removes the heat of compression, which raises charge density and widens the margin against detonation."
  choice_explanations: [null, "The air is already hot from compression, and this unit removes heat.", "The unit is in the induction path and does not handle exhaust."]
  source_id: am-iii-j-aftercooler
  difficulty: 2
  figure: am-iii-j-turbocharger.svg
  figure_description: "A turbocharger system. Intake air passes through a bladed wheel (2), a finned core (1), and the throttle to the engine. Exhaust from the engine passes through a second bladed wheel (3), which shares a shaft with the first, and then goes overboard. A branch exhaust pipe containing a butterfly valve (4) goes around wheel 3."

- id: am-iii-j-021
  acs_code: AM.III.J.K4
  stem: "A turbocharged engine surges, and its manifold pressure is erratic at a fixed throttle setting well below critical altitude. What should be suspected?"
  choices: ["Dirt on the aftercooler fins", "An unstable waste gate or turbocharger controller", "A partly clogged air filter"]
  correct_index: 1
  explanation: "Below critical altitude, the controller and waste gate should hold deck pressure steady. If either one sticks or hunts, turbine speed and manifold pressure keep changing."
  choice_explanations: ["Dirty fins cause a steady rise in charge temperature, not surging.", null, "A clogged filter is a constant restriction and does not make pressure swing."]
  source_id: am-iii-j-aftercooler
  difficulty: 3

- id: am-iii-j-022
  acs_code: AM.III.J.K8
  stem: "How should the cowl flaps be set for a maintenance ground run?"
  choices: ["Fully closed until the oil is warm", "Fully open", "Half open, to limit drag"]
  correct_index: 1
  explanation: "There is little ram airflow on the ground, so the engine needs all the cooling it can get. Wide-open cowl flaps give the largest exit area."
  choice_explanations: ["Closed flaps starve the cylinders of cooling air, even while the oil is still cool.", null, "Drag does not matter on the ground."]
  source_id: am-iii-j-air-cooling-and-cowl-flaps
  difficulty: 2

- id: am-iii-j-023
  acs_code: AM.III.J.K8
  stem: "How do cowl flaps regulate cylinder temperature?"
  choices: ["By changing the size of the cooling air inlet", "By changing the size of the cooling air exit", "By routing exhaust heat around the cylinders"]
  correct_index: 1
  explanation: "A larger exit lets more air flow across the fins and carry away more heat. A smaller exit reduces the flow, and the engine runs warmer."
  choice_explanations: ["The inlets are fixed, and the flaps are at the rear of the cowling.", null, "Cowl flaps act on the cooling air alone."]
  source_id: am-iii-j-air-cooling-and-cowl-flaps
  difficulty: 1

- id: am-iii-j-024
  acs_code: AM.III.J.K1
  stem: "What is the purpose of the blast tubes built into engine baffles?"
  choices: ["To supply warm air to the carburetor heat valve", "To relieve excess pressure above the cylinders", "To aim cooling air at spark plug elbows and accessories"]
  correct_index: 2
  explanation: "Some parts lie outside the main cooling flow. Blast tubes send them small jets of air, which protects ignition leads, alternators, and similar items."
  choice_explanations: ["Carburetor heat air comes from a shroud around the exhaust.", "Pressure above the cylinders is needed to drive air through the fins.", null]
  source_id: am-iii-j-air-cooling-and-cowl-flaps
  difficulty: 1

- id: am-iii-j-025
  acs_code: AM.III.J.K5
  stem: "How does an augmentor tube increase engine cooling?"
  choices: ["Exhaust gas spins a small fan that blows air across the cylinder fins", "Fast exhaust flow creates low pressure that draws air over the engine", "Cooled exhaust gas is routed back over the cylinder heads"]
  correct_index: 1
  explanation: "The exhaust jet entering the tube acts as a pump. It pulls air out of the engine compartment, so more cooling air flows through the fins."
  choice_explanations: ["An augmentor has no rotating parts.", null, "The exhaust goes overboard and never passes over the cylinders."]
  source_id: am-iii-j-augmentors
  difficulty: 1

- id: am-iii-j-026
  acs_code: AM.III.J.K5
  stem: "An engine with augmentor cooling runs hot in a climb. The baffles and seals are in good condition. Which fault could be responsible?"
  choices: ["The augmentor vanes are stuck in trail", "The nacelle flaps are stuck open", "The augmentor vanes are stuck closed"]
  correct_index: 2
  explanation: "Closed vanes reduce the flow through the augmentors and therefore over the engine. That is useful in a descent but causes overheating at climb power."
  choice_explanations: ["The trail position gives the greatest cooling airflow.", "Open nacelle flaps add cooling.", null]
  source_id: am-iii-j-augmentors
  difficulty: 3

- id: am-iii-j-027
  acs_code: AM.III.J.K9
  stem: "Cylinder head temperatures are high on the first flight after the cowling was reinstalled. The mixture and ignition timing are unchanged. What should be checked first?"
  choices: ["The fit of the air seals between baffles and cowling", "The setting of the engine oil pressure relief valve", "The condition of the induction air filter"]
  correct_index: 0
  explanation: "A folded or damaged seal lets air escape along the cowling instead of passing through the fins. Seals are easily displaced when a cowling is installed."
  choice_explanations: [null, "Removing the cowling does not disturb the relief valve.", "A dirty filter shows as low power, not as a cooling problem."]
  source_id: am-iii-j-cowling-seals-and-fins
  difficulty: 3

- id: am-iii-j-028
  acs_code: AM.III.J.S19
  stem: "A piece measuring 3 inches by 1.5 inches has broken from a cylinder cooling fin. Counting all of the surface that was exposed to the air, apart from the edges, how much fin area was lost?"
  choices: ["4.5 square inches", "9 square inches", "18 square inches"]
  correct_index: 1
  explanation: "Fin area includes both sides of the fin. The loss is 3 × 1.5 × 2 = 9 square inches, which is then compared with the manufacturer's limit."
  choice_explanations: ["This counts just one side of the fin.", null, "This doubles the two-sided area a second time."]
  source_id: am-iii-j-cowling-seals-and-fins
  difficulty: 3

- id: am-iii-j-029
  acs_code: AM.III.J.K8
  stem: "What drives cooling air through the cylinder fins in a typical pressure cowling on an opposed engine?"
  choices: ["Low pressure above the engine and high pressure below it", "High pressure above the engine and low pressure below it", "Hot air rising from the fins by natural convection"]
  correct_index: 1
  explanation: "Ram air piles up in the sealed space above the cylinders, and the outlet lowers the pressure below them. The difference forces air down through the baffled fins."
  choice_explanations: ["In the usual layout, ram air enters on top and leaves at the bottom.", null, "Natural convection moves far too little air to cool a running engine."]
  source_id: am-iii-j-baffles-and-pressure-cooling
  difficulty: 2

- id: am-iii-j-030
  acs_code: AM.III.J.K9
  stem: "A short crack is just starting at the edge of a sheet metal cylinder baffle. What is an acceptable action?"
  choices: ["Stop-drill the crack", "Cover the crack with sealant", "Cut away the cracked section and leave a gap"]
  correct_index: 0
  explanation: "A crack that has just begun can be stop-drilled so that the baffle stays in service. Severe cracks call for repair or replacement."
  choice_explanations: [null, "Sealant hides the crack and does nothing to keep it from growing.", "A gap lets cooling air bypass the fins."]
  source_id: am-iii-j-baffles-and-pressure-cooling
  difficulty: 2

- id: am-iii-j-031
  acs_code: AM.III.J.K10
  stem: "On a liquid-cooled Rotax engine, the level in the overflow bottle rises when the engine is hot and returns to its mark after cooling. What does this indicate?"
  choices: ["The return valve in the pressure cap is stuck shut", "The water pump is not circulating coolant", "Both valves in the pressure cap are working"]
  correct_index: 2
  explanation: "Hot coolant expands and passes through the cap's excess pressure valve to the bottle. It is drawn back through the return valve as the engine cools."
  choice_explanations: ["The coolant would then stay in the bottle after the engine cooled.", "The level change comes from thermal expansion and is not a sign of pump failure.", null]
  source_id: am-iii-j-liquid-cooling
  difficulty: 2

- id: am-iii-j-032
  acs_code: AM.III.J.K10
  stem: "How is a Rotax 914 engine cooled?"
  choices: ["Liquid cools the heads, and ram air cools the cylinders", "Ram air cools the heads, and liquid cools the cylinders", "Liquid cools both the heads and the cylinders"]
  correct_index: 0
  explanation: "The engine uses mixed cooling. A closed liquid circuit with a radiator serves the cylinder heads, while ram air cools the cylinders."
  choice_explanations: [null, "The arrangement is the reverse, with coolant in the hotter heads.", "The cylinders of this engine have no coolant jackets."]
  source_id: am-iii-j-liquid-cooling
  difficulty: 1
