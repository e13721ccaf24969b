- id: am-iii-a-001
  acs_code: AM.III.A.K1
  stem: "Which characteristics are advantages of the horizontally opposed engine?"
  choices: ["A separate crankshaft for each bank and a large frontal area", "High weight per horsepower and a single crank throw", "Low weight per horsepower and little vibration"]
  correct_index: 2
  explanation: "An opposed engine has two banks of cylinders facing each other across one crankshaft. The layout is light for its power, easy to cowl, and smooth running."
  choice_explanations: ["Both banks share one crankshaft, and the engine has a narrow outline.", "A high weight per horsepower is a drawback, and a single throw belongs to a single-row radial.", null]
  source_id: am-iii-a-engine-types
  difficulty: 1

- id: am-iii-a-002
  acs_code: AM.III.A.K1
  stem: "Why are air-cooled inline engines limited to low and medium horsepower?"
  choices: ["The frontal area creates too much drag", "The master rod cannot carry higher loads", "Proper cooling gets harder as the engine is made larger"]
  correct_index: 2
  explanation: "Inline cylinders stand one behind another in the airflow. As the engine grows it becomes difficult to cool them all with air, so the type stayed small."
  choice_explanations: ["The inline layout has a small frontal area and streamlines well.", "Master rods are used in radial engines, not inline engines.", null]
  source_id: am-iii-a-engine-types
  difficulty: 2

- id: am-iii-a-003
  acs_code: AM.III.A.K4
  stem: "During disassembly, a mechanic finds that a crankshaft flyweight can rock on pins that pass through oversized holes. What is the reason for this design?"
  choices: ["The weight moves outward with rpm to advance the timing of the valves and spark", "The weight swings as a pendulum to damp vibration from power impulses", "The loose holes let sludge drain out of the hollow crankpin"]
  correct_index: 1
  explanation: "The flyweight is a dynamic damper. The difference between pin and hole diameters lets it swing through a small arc, out of step with crankshaft vibration."
  choice_explanations: ["Crankshaft flyweights have no connection to valve or ignition timing.", null, "The holes set the pendulum motion and are not oil or sludge passages."]
  source_id: am-iii-a-crankshafts
  difficulty: 2

- id: am-iii-a-004
  acs_code: AM.III.A.K4
  stem: "Why are crankpins usually made hollow?"
  choices: ["To let them flex under power impulses", "To vent crankcase pressure overboard", "To save weight and carry oil"]
  correct_index: 2
  explanation: "A hollow crankpin lightens the crankshaft. The cavity also serves as a passage for lubricating oil."
  choice_explanations: ["A crankpin must stay rigid, and dampers deal with the power impulses.", "The crankcase breather vents the case.", null]
  source_id: am-iii-a-crankshafts
  difficulty: 1

- id: am-iii-a-005
  acs_code: AM.III.A.K5
  stem: "How many master rods and articulated rods does a two-row, 14-cylinder radial engine have?"
  choices: ["1 master rod and 13 articulated rods", "2 master rods and 12 articulated rods", "2 master rods and 14 articulated rods"]
  correct_index: 1
  explanation: "Each row has one master rod, and the remaining pistons in the row use articulated rods. Two rows of seven give 2 master rods and 14 − 2 = 12 articulated rods."
  choice_explanations: ["Each row needs a master rod of its own.", null, "Each master rod carries a piston itself, so those two cylinders need no articulated rod."]
  source_id: am-iii-a-master-and-articulated-rods
  difficulty: 2

- id: am-iii-a-006
  acs_code: AM.III.A.K5
  stem: "What attaches an articulated rod to the master rod in a radial engine?"
  choices: ["A wrist pin", "A knuckle pin", "A crankpin"]
  correct_index: 1
  explanation: "Knuckle pins pass through flanges around the big end of the master rod. Each one carries the inner end of an articulated rod."
  choice_explanations: ["The wrist pin, or piston pin, joins the other end of the rod to the piston.", null, "The master rod alone rides on the crankpin."]
  source_id: am-iii-a-master-and-articulated-rods
  difficulty: 1

- id: am-iii-a-007
  acs_code: AM.III.A.K4
  stem: "A new, cold piston measures slightly larger at right angles to the piston pin than in line with the pin. What does this indicate?"
  choices: ["It is cam ground and will become round at operating temperature", "It was distorted in handling and must be rejected", "It is an oversize piston for a reground cylinder"]
  correct_index: 0
  explanation: "A piston grows most along the pin axis, where its metal is heaviest. Cam grinding leaves the cold piston oval so that it stays straight during warm-up and is round at operating temperature."
  choice_explanations: [null, "A slight oval in this direction is machined on purpose.", "An oversize piston is larger in every direction, which does not explain the oval shape."]
  source_id: am-iii-a-pistons
  difficulty: 2

- id: am-iii-a-008
  acs_code: AM.III.A.K4
  stem: "What keeps the ends of a full-floating piston pin from scoring the cylinder wall?"
  choices: ["A press fit in the connecting rod bushing", "Soft aluminum plugs in the ends of the pin", "The oil control ring covering the pin bore"]
  correct_index: 1
  explanation: "A full-floating pin is free to move in the piston and rod. Aluminum plugs give its ends a soft bearing surface against the cylinder wall."
  choice_explanations: ["A full-floating pin turns freely in both the rod and the piston.", null, "Oil control rings sit in grooves above the pin and do not retain it."]
  source_id: am-iii-a-pistons
  difficulty: 1

- id: am-iii-a-009
  acs_code: AM.III.A.K8
  stem: "A replacement cylinder has a chrome-plated bore. Which compression rings should be installed?"
  choices: ["Chrome-plated rings in every groove", "A chrome-plated top ring above cast iron rings", "Plain cast iron rings"]
  correct_index: 2
  explanation: "Chrome-plated rings are used with steel cylinder walls. A chrome-plated cylinder takes cast iron rings, because chrome must never run on chrome."
  choice_explanations: ["Chrome rings must not run against a chrome wall.", "A chrome top ring suits a steel barrel, not a chrome-plated one.", null]
  source_id: am-iii-a-piston-rings
  difficulty: 2

- id: am-iii-a-010
  acs_code: AM.III.A.K4
  stem: "The bore of a new cylinder is a few thousandths of an inch smaller at the top than at the skirt. What is the reason?"
  choices: ["The barrel is choked to allow for heat expansion at the head end", "The barrel is tapered to raise the engine's compression ratio", "The top was left unhoned so that the compression rings seat sooner"]
  correct_index: 0
  explanation: "The top of the barrel runs hottest, so it expands and wears the most. A choked barrel is made smaller there to compensate."
  choice_explanations: [null, "The small taper compensates for heat and is not there to raise compression.", "Rings seat against a honed crosshatch, so the ring travel area is not left unhoned."]
  source_id: am-iii-a-cylinders
  difficulty: 2

- id: am-iii-a-011
  acs_code: AM.III.A.S4
  stem: "With a cylinder on the bench and its valves removed, how can the exhaust side of the head be recognized?"
  choices: ["It has less cooling fin area", "It has no valve seat insert", "It has more cooling fin area"]
  correct_index: 2
  explanation: "The region around the exhaust valve is the hottest part of the head. More fin area is provided there to carry the heat away."
  choice_explanations: ["The cooler intake side needs less fin area.", "Both ports have hardened seats to protect the soft aluminum.", null]
  source_id: am-iii-a-cylinders
  difficulty: 2

- id: am-iii-a-012
  acs_code: AM.III.A.K5
  stem: "A mechanic is working through a nine-cylinder, single-row radial engine in firing order and has just finished cylinder No. 9. Which cylinder is next?"
  choices: ["No. 1", "No. 2", "No. 8"]
  correct_index: 1
  explanation: "A single-row radial fires the odd-numbered cylinders in sequence and then the even-numbered ones. The order for nine cylinders is 1-3-5-7-9-2-4-6-8."
  choice_explanations: ["No. 1 follows No. 8, after all the even-numbered cylinders have fired.", null, "The even-numbered cylinders fire in ascending order, so No. 8 is last."]
  source_id: am-iii-a-numbering-and-firing-order
  difficulty: 2

- id: am-iii-a-013
  acs_code: AM.III.A.K4
  stem: "What does the metallic sodium inside some exhaust valves do?"
  choices: ["Seeps through the stem wall to lubricate the valve guide", "Insulates the stem so that heat stays in the valve head", "Carries heat away from the valve head to the stem and the guide"]
  correct_index: 2
  explanation: "The sodium melts in operation and is thrown back and forth inside the valve. It picks up heat at the head and releases it through the stem, guide, and cylinder fins."
  choice_explanations: ["The sodium is sealed inside the valve, and engine oil lubricates the guide.", "Sodium is used because it conducts heat very well.", null]
  source_id: am-iii-a-valves
  difficulty: 1

- id: am-iii-a-014
  acs_code: AM.III.A.K4
  stem: "What is the valve clearance of an engine with hydraulic lifters while it is running normally?"
  choices: ["The same as the dry clearance", "Greater than the dry clearance", "Zero"]
  correct_index: 2
  explanation: "Engine oil fills the lifter and extends its plunger until all slack is gone from the valve train. That is why hydraulic lifters are called zero-lash lifters."
  choice_explanations: ["Dry clearance is measured with no oil in the lifter, and the lifter takes it up in operation.", "The lifter compensates for thermal expansion, so no gap opens as the engine warms.", null]
  source_id: am-iii-a-valve-lifters-and-springs
  difficulty: 1

- id: am-iii-a-015
  acs_code: AM.III.A.K8
  stem: "After a cylinder change on an engine with hydraulic lifters, the dry tappet clearance of one valve is above the maximum. What is the usual correction?"
  choices: ["Install a shorter push rod", "Install a longer push rod", "Shim the valve springs"]
  correct_index: 1
  explanation: "Engines with hydraulic lifters normally have no adjusting screw, so dry clearance is set by selecting push rods. A longer rod takes up the excess and brings the gap within limits."
  choice_explanations: ["A shorter push rod would make the gap even larger.", null, "Spring shims change spring force, not the gap in the valve train."]
  source_id: am-iii-a-valve-lifters-and-springs
  difficulty: 3

- id: am-iii-a-016
  acs_code: AM.III.A.K4
  stem: "Why does each valve in an aircraft engine have two or more springs?"
  choices: ["To damp out the spring surge that occurs at certain engine speeds", "To let one spring open the valve and another close it", "To hold the valve clearance constant when hot"]
  correct_index: 0
  explanation: "A single spring would vibrate, or surge, at some engine speeds. Nested springs vibrate at different speeds, so the surge dies out quickly."
  choice_explanations: [null, "The cam opens the valve, and all of the springs act to close it.", "Clearance is controlled by the lifter or an adjusting screw, not by the valve springs."]
  source_id: am-iii-a-valve-lifters-and-springs
  difficulty: 1

- id: am-iii-a-017
  acs_code: AM.III.A.K5
  stem: "Which type of bearing transmits propeller thrust to the nose section of a radial engine?"
  choices: ["Straight roller bearing", "Porous Oilite bushing", "Deep-groove ball bearing"]
  correct_index: 2
  explanation: "Propeller thrust acts along the shaft, while the weight and rotation of the propeller add radial loads. A deep-groove ball bearing accepts both."
  choice_explanations: ["A straight roller bearing carries radial loads but not thrust.", "Oilite bushings support small accessory shafts.", null]
  source_id: am-iii-a-bearings
  difficulty: 2

- id: am-iii-a-018
  acs_code: AM.III.A.K3
  stem: "In a four-stroke gasoline engine, what is the order of the five events in each cycle?"
  choices: ["Intake, ignition, compression, power, exhaust", "Intake, compression, power, ignition, exhaust", "Intake, compression, ignition, power, exhaust"]
  correct_index: 2
  explanation: "The charge is drawn in, compressed, and ignited shortly before top dead center. The burning gases then drive the piston down and are pushed out on the next stroke."
  choice_explanations: ["The charge is compressed first and is ignited near the end of that stroke.", "Ignition must come before the expansion that produces power.", null]
  source_id: am-iii-a-four-stroke-cycle
  difficulty: 1

- id: am-iii-a-019
  acs_code: AM.III.A.K3
  stem: "How many power strokes per minute occur in a six-cylinder, four-stroke engine running at 2,400 rpm?"
  choices: ["14,400", "7,200", "3,600"]
  correct_index: 1
  explanation: "Each cylinder fires once in two revolutions, so it makes 2,400 ÷ 2 = 1,200 power strokes a minute. Six cylinders make 1,200 × 6 = 7,200."
  choice_explanations: ["This assumes that each cylinder fires on every revolution.", null, "This assumes one power stroke in four revolutions instead of one in four strokes."]
  source_id: am-iii-a-four-stroke-cycle
  difficulty: 3

- id: am-iii-a-020
  acs_code: AM.III.A.K2
  stem: "For the valve timing shown, how many degrees of valve overlap does the engine have?"
  choices: ["5°", "115°", "35°"]
  correct_index: 2
  explanation: "Overlap runs from the opening of the intake valve to the closing of the exhaust valve. That is 15° before TDC plus 20° after TDC, or 35°."
  choice_explanations: ["This subtracts the intake lead from the exhaust lag, but they lie on opposite sides of TDC and must be added.", "This adds the two events near BDC, where just one valve is open at a time.", null]
  source_id: am-iii-a-four-stroke-cycle
  difficulty: 2
  figure: am-iii-a-valve-timing.svg
  figure_description: "A valve timing chart in crankshaft degrees. The exhaust valve opens 55 degrees before bottom dead center on the power stroke and closes 20 degrees after top dead center. The intake valve opens 15 degrees before that top dead center and closes 60 degrees after bottom dead center on the compression stroke."

- id: am-iii-a-021
  acs_code: AM.III.A.K2
  stem: "For the valve timing shown, through how many degrees of crankshaft rotation are both valves closed in each cycle?"
  choices: ["360°", "300°", "245°"]
  correct_index: 2
  explanation: "Both valves are closed from intake closing to exhaust opening. That is 180 − 60 = 120° of the compression stroke plus 180 − 55 = 125° of the power stroke, or 245°."
  choice_explanations: ["This counts the whole compression and power strokes, ignoring the late intake closing and early exhaust opening.", "This allows for the late intake closing but not for the exhaust valve opening 55° early.", null]
  source_id: am-iii-a-four-stroke-cycle
  difficulty: 3
  figure: am-iii-a-valve-timing.svg
  figure_description: "A valve timing chart in crankshaft degrees. The exhaust valve opens 55 degrees before bottom dead center on the power stroke and closes 20 degrees after top dead center. The intake valve opens 15 degrees before that top dead center and closes 60 degrees after bottom dead center on the compression stroke."

- id: am-iii-a-022
  acs_code: AM.III.A.K2
  stem: "Why does the intake valve stay open after the piston passes bottom dead center?"
  choices: ["The momentum of the incoming charge continues to fill the cylinder", "Excess mixture must be pushed back out to prevent detonation", "The exhaust valve is also open then, so burned gas is scavenged"]
  correct_index: 0
  explanation: "The moving charge keeps flowing in after the piston stops descending, and the piston rises very little near bottom dead center. Closing the valve late therefore fills the cylinder more completely."
  choice_explanations: [null, "Pushing charge back out is what happens when the closing is too late, and it defeats the purpose.", "Overlap occurs near top dead center, and the exhaust valve is closed by this point."]
  source_id: am-iii-a-four-stroke-cycle
  difficulty: 2

- id: am-iii-a-023
  acs_code: AM.III.A.K3
  stem: "Why is the spark timed to occur before the piston reaches top dead center on the compression stroke?"
  choices: ["So that the charge has finished burning just after top dead center", "So that cylinder pressure peaks well before top dead center", "So that the charge is lit while the intake valve is still open"]
  correct_index: 0
  explanation: "The mixture takes time to burn. Firing about 20° to 35° early lets combustion finish as the piston begins the power stroke."
  choice_explanations: [null, "A pressure peak before top dead center would push against the rising piston.", "Igniting the charge with the intake valve open would cause a backfire."]
  source_id: am-iii-a-four-stroke-cycle
  difficulty: 2

- id: am-iii-a-024
  acs_code: AM.III.A.K10
  stem: "What ignites the fuel in an aircraft diesel engine that is running at cruise power?"
  choices: ["A timed spark from a magneto", "The heat of the compressed air", "Hot exhaust gas held over from the last cycle"]
  correct_index: 1
  explanation: "A diesel compresses air until it is hot enough to light the fuel. Burning starts when fuel is sprayed into that air."
  choice_explanations: ["A diesel is a compression-ignition engine and uses no timed spark.", null, "Exhaust is scavenged from the cylinder and is not the ignition source."]
  source_id: am-iii-a-diesel-cycle
  difficulty: 1

- id: am-iii-a-025
  acs_code: AM.III.A.K10
  stem: "At what point in the cycle does fuel enter the cylinder of a four-stroke diesel engine?"
  choices: ["With the air on the intake stroke", "Near the end of the power stroke", "Near the end of the compression stroke"]
  correct_index: 2
  explanation: "A diesel takes in and compresses plain air. Fuel is injected at about peak compression, when the air is hot enough to ignite it."
  choice_explanations: ["A gasoline engine draws in a mixture, but a diesel draws in air alone.", "Fuel added that late could do no useful work on the piston.", null]
  source_id: am-iii-a-diesel-cycle
  difficulty: 2

- id: am-iii-a-026
  acs_code: AM.III.A.K7
  stem: "Where does the largest share of the heat from the fuel go in a typical air-cooled reciprocating engine?"
  choices: ["Into useful power at the crankshaft", "Out with the exhaust gases", "Into the air that flows over the fins"]
  correct_index: 1
  explanation: "About 40 to 45 percent of the heat leaves through the exhaust. That is more than the engine turns into power, and it is the main reason that thermal efficiency is low."
  choice_explanations: ["Useful power accounts for about 25 to 30 percent of the heat.", null, "The cooling fins remove about 15 to 20 percent of the heat."]
  source_id: am-iii-a-efficiencies
  difficulty: 1

- id: am-iii-a-027
  acs_code: AM.III.A.K7
  stem: "Which two factors together determine the pressure in a cylinder just before the spark occurs?"
  choices: ["Compression ratio and fuel pressure", "Compression ratio and manifold pressure", "Piston displacement and fuel octane rating"]
  correct_index: 1
  explanation: "Manifold pressure sets the pressure of the charge before compression, and the compression ratio sets how much the piston raises it. If the result is too high for the fuel, detonation or preignition follows."
  choice_explanations: ["Fuel pressure delivers fuel to the metering system and does not set the pressure of the charge.", null, "Displacement sets the size of the charge, and octane rating sets how much pressure it can tolerate."]
  source_id: am-iii-a-displacement-and-horsepower
  difficulty: 2

- id: am-iii-a-028
  acs_code: AM.III.A.K7
  stem: "A four-cylinder, four-stroke engine turns 2,400 rpm with an indicated mean effective pressure of 165 psi. The stroke is 4.5 inches and each piston has an area of 20 square inches. What is the indicated horsepower?"
  choices: ["180 hp", "360 hp", "45 hp"]
  correct_index: 0
  explanation: "In the PLANK formula, L is 4.5 ÷ 12 = 0.375 foot and N is 2,400 ÷ 2 = 1,200. Indicated horsepower is 165 × 0.375 × 20 × 1,200 × 4 ÷ 33,000 = 180."
  choice_explanations: [null, "This uses the full rpm for N, but each cylinder fires on every second revolution.", "This is the power of one cylinder."]
  source_id: am-iii-a-displacement-and-horsepower
  difficulty: 3

- id: am-iii-a-029
  acs_code: AM.III.A.K7
  stem: "An engine delivers 170 brake horsepower and loses 30 horsepower to friction. What is its mechanical efficiency?"
  choices: ["85 percent", "82 percent", "15 percent"]
  correct_index: 0
  explanation: "Indicated horsepower is brake plus friction horsepower: 170 + 30 = 200. Mechanical efficiency is 170 ÷ 200 = 85 percent."
  choice_explanations: [null, "This subtracts friction from brake horsepower and divides by 170, counting the loss twice.", "This is the share of indicated horsepower lost to friction."]
  source_id: am-iii-a-efficiencies
  difficulty: 3

- id: am-iii-a-030
  acs_code: AM.III.A.K7
  stem: "Which condition lowers the volumetric efficiency of a reciprocating engine?"
  choices: ["High air temperature at the carburetor inlet", "Operation with the throttle wide open", "Short intake pipes of large diameter"]
  correct_index: 0
  explanation: "Volumetric efficiency compares the charge taken in, corrected to standard conditions, with the displacement. Hot air is less dense, so less charge enters on each intake stroke."
  choice_explanations: [null, "An open throttle removes a restriction and helps fill the cylinders.", "Long, narrow pipes are the ones that restrict the charge."]
  source_id: am-iii-a-efficiencies
  difficulty: 2

- id: am-iii-a-031
  acs_code: AM.III.A.K6
  stem: "The dehydrator plugs in a stored engine have changed from blue to pink. What does this show?"
  choices: ["The air inside the engine is dry enough for continued storage", "Preservative oil vapor has fully coated the cylinder walls", "Humidity inside the engine is high enough to allow corrosion"]
  correct_index: 2
  explanation: "Cobalt chloride in the silica gel is blue when dry and fades through lavender to pink above about 30 percent relative humidity. At that level the engine is no longer protected from corrosion."
  choice_explanations: ["Dry air keeps the silica gel bright blue.", "The color responds to moisture, not to oil.", null]
  source_id: am-iii-a-storage-and-preservation
  difficulty: 2

- id: am-iii-a-032
  acs_code: AM.III.A.K6
  stem: "Why must the propeller not be turned after the cylinders receive their final spray of corrosion-preventive mixture?"
  choices: ["The oil pump would lose its prime during storage", "The pistons would scrape the protective coating off the cylinder walls", "The mixture would be thinned by oil thrown from the sump"]
  correct_index: 1
  explanation: "The final spray coats the walls and seals the gap around each piston. Moving the crankshaft breaks that seal and leaves bare metal open to corrosion."
  choice_explanations: ["Pump prime is not the concern, which is the film inside the cylinders.", null, "The oil system already holds preservative mixture, and the harm comes from the moving pistons."]
  source_id: am-iii-a-storage-and-preservation
  difficulty: 2

- id: am-iii-a-033
  acs_code: AM.III.A.K6
  stem: "An aircraft will not be flown for about 60 days. Which type of engine storage applies?"
  choices: ["Temporary storage", "Active storage", "Indefinite storage"]
  correct_index: 0
  explanation: "The extent of preservation depends on how long the engine will be idle. Temporary storage covers 30 to 90 days and calls for preservative oil and sprayed cylinders."
  choice_explanations: [null, "Active storage is limited to 30 days.", "Indefinite storage is for periods longer than 90 days."]
  source_id: am-iii-a-storage-and-preservation
  difficulty: 1

- id: am-iii-a-034
  acs_code: AM.III.A.K9
  stem: "At what speed should a typical reciprocating engine be warmed up before a ground check?"
  choices: ["At its slowest idle, with the throttle against the stop", "At its smoothest speed between 1,000 and 1,600 rpm", "At cruise rpm, so that the oil heats as quickly as possible"]
  correct_index: 1
  explanation: "Warm-up is done where the engine is most stable, which is generally between 1,000 and 1,600 rpm. Smooth running shows that mixture, ignition, and valve action are all steady at that speed."
  choice_explanations: ["Minimum idle is below the range in which the engine runs most steadily.", null, "High rpm with cold oil can cause excessive oil pressure, and it loads the engine before the oil flows freely."]
  source_id: am-iii-a-hydraulic-lock-and-warm-up
  difficulty: 1

- id: am-iii-a-035
  acs_code: AM.III.A.K9
  stem: "Why is a newly overhauled reciprocating engine pre-oiled before its first start?"
  choices: ["To seat the new piston rings against the cylinder walls", "To warm the oil to its minimum operating temperature", "To remove air that is trapped in the oil passages"]
  correct_index: 2
  explanation: "Air left in the oil passages after assembly would delay oil flow to the bearings. The engine is cranked with its spark plugs removed until oil pressure shows, or oil is forced through it with an external pump."
  choice_explanations: ["Rings seat during break-in, with the engine running under load.", "Pre-oiling circulates oil, but it is not a way of warming the engine.", null]
  source_id: am-iii-a-hydraulic-lock-and-warm-up
  difficulty: 2

- id: am-iii-a-036
  acs_code: AM.III.A.R1
  stem: "During a magneto safety check, the engine keeps firing when the ignition switch is moved briefly to OFF. What hazard does this reveal?"
  choices: ["A magneto is ungrounded, so the engine may fire if the propeller is moved", "A P-lead is shorted to ground, so one magneto may quit at high power", "The idle mixture is too rich, so raw fuel may collect in the exhaust after shutdown"]
  correct_index: 0
  explanation: "The OFF position should ground both magnetos and stop the ignition. If the engine keeps running, a ground connection is open and the propeller must be treated as live."
  choice_explanations: [null, "A grounded P-lead stops its magneto, which is the opposite of this symptom.", "Mixture strength does not keep the spark plugs firing with the switch off."]
  source_id: am-iii-a-hydraulic-lock-and-warm-up
  difficulty: 3

- id: am-iii-a-037
  acs_code: AM.III.A.K2
  stem: "A glowing carbon deposit lights the mixture in a cylinder before the spark plug fires. What is this condition called?"
  choices: ["Detonation", "Preignition", "Afterfiring"]
  correct_index: 1
  explanation: "Preignition is combustion started by a hot spot ahead of the timed spark. It causes roughness and a sudden rise in cylinder head temperature."
  choice_explanations: ["Detonation is the explosion of the remaining charge after normal ignition has begun.", null, "Afterfiring is the burning of fuel in the exhaust system."]
  source_id: am-iii-a-abnormal-combustion
  difficulty: 2

- id: am-iii-a-038
  acs_code: AM.III.A.S2
  stem: "An engine backfires through the induction system at idle but runs well at medium and high power. What is the most likely cause?"
  choices: ["An excessively rich idle mixture", "An excessively lean idle mixture", "Fuel of too low an octane rating"]
  correct_index: 1
  explanation: "A very lean charge burns so slowly that flame is still present when the intake valve opens. Since the trouble is confined to idle, the idle mixture is the first thing to check."
  choice_explanations: ["A rich mixture tends to cause afterfiring in the exhaust.", null, "Low-octane fuel causes detonation at high power, not backfiring at idle."]
  source_id: am-iii-a-abnormal-combustion
  difficulty: 3

- id: am-iii-a-039
  acs_code: AM.III.A.K8
  stem: "A cylinder reads low on a differential compression test, and air is heard escaping from the crankcase breather. Where is the leak?"
  choices: ["Past the intake valve seat", "Past the piston rings", "Past the exhaust valve seat"]
  correct_index: 1
  explanation: "Air that gets by the rings enters the crankcase and leaves through the breather. Listening at the breather, intake, and exhaust separates the three leak paths."
  choice_explanations: ["Intake valve leakage is heard at the engine air intake.", null, "Exhaust valve leakage is heard at the exhaust outlet."]
  source_id: am-iii-a-differential-compression-test
  difficulty: 3

- id: am-iii-a-040
  acs_code: AM.III.A.K8
  stem: "Where must the piston be when the reading is taken in a differential compression test?"
  choices: ["Top dead center of the compression stroke", "Top dead center of the exhaust stroke", "Bottom dead center of the power stroke"]
  correct_index: 0
  explanation: "Both valves must be closed so that the gauge shows leakage alone. At top dead center on compression they are closed, and the air pressure has no leverage to turn the crankshaft."
  choice_explanations: [null, "Both valves are partly open there because of valve overlap.", "The exhaust valve is already open at that point."]
  source_id: am-iii-a-differential-compression-test
  difficulty: 2

- id: am-iii-a-041
  acs_code: AM.III.A.S9
  stem: "Which practice is correct when sliding a cylinder over its piston?"
  choices: ["Stagger the ring gaps and push the oiled barrel straight on", "Line up the ring gaps and push the oiled barrel straight on", "Stagger the ring gaps and rock the barrel over each ring"]
  correct_index: 0
  explanation: "The ring gaps are spaced around the piston and all the parts are oiled. A straight, even movement lets the barrel push the ring compressor down without releasing a ring."
  choice_explanations: [null, "Aligned gaps give gas and oil a direct path past the rings.", "Rocking can free a ring from the compressor before it enters the bore and lead to breakage."]
  source_id: am-iii-a-cylinder-installation
  difficulty: 2

- id: am-iii-a-042
  acs_code: AM.III.A.K7
  stem: "An engine burns 15 gallons per hour while delivering 200 brake horsepower. If the fuel weighs 6 pounds per gallon, what is the brake specific fuel consumption?"
  choices: ["0.075 lb per hp per hour", "0.45 lb per hp per hour", "2.2 lb per hp per hour"]
  correct_index: 1
  explanation: "Fuel flow is 15 × 6 = 90 pounds per hour. Dividing by 200 brake horsepower gives 0.45 pound per horsepower per hour."
  choice_explanations: ["This divides gallons by horsepower without converting the fuel to pounds.", null, "This divides horsepower by fuel flow, which inverts the ratio."]
  source_id: am-iii-a-specific-fuel-consumption
  difficulty: 3
