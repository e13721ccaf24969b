- id: am-iii-g-001
  acs_code: AM.III.G.K1
  stem: "What is true of an oil that has a high viscosity index?"
  choices: ["It is thick at every operating temperature", "It thins out rapidly as it is heated", "Its viscosity changes little with temperature"]
  correct_index: 2
  explanation: "The viscosity index rates how well an oil holds its viscosity as temperature changes. A high-index oil flows readily in a cold start and still protects when hot."
  choice_explanations: ["That describes high viscosity, which is a different property from the index.", "A large change with temperature means a low viscosity index.", null]
  source_id: am-iii-g-oil-functions-and-viscosity
  difficulty: 1

- id: am-iii-g-002
  acs_code: AM.III.G.K1
  stem: "Why do aircraft reciprocating engines use oil of relatively high viscosity?"
  choices: ["They have small clearances and very high rotational speeds", "They must get oil to the bearings quickly during cold starts", "They have large clearances, high temperatures, and high bearing loads"]
  correct_index: 2
  explanation: "Large parts that expand at different rates need generous clearances. A viscous oil maintains a film in those clearances despite heat and heavy loads."
  choice_explanations: ["Close clearances and high speeds favor a thinner oil.", "Thick oil circulates more slowly when cold, so this favors low viscosity.", null]
  source_id: am-iii-g-oil-functions-and-viscosity
  difficulty: 2

- id: am-iii-g-003
  acs_code: AM.III.G.S2
  stem: "A mechanic is handed a case of aviation oil marked W100. What does the W ahead of the grade number mean?"
  choices: ["The oil is rated for winter use", "The oil is an ashless dispersant type", "The oil is a straight mineral type without additives"]
  correct_index: 1
  explanation: "The position of the letter matters. Before the grade it identifies ashless dispersant oil, and after an SAE number it identifies a winter grade."
  choice_explanations: ["A winter rating is shown by a W after an SAE number, as in 20W.", null, "Straight mineral grades carry the number alone, such as 100."]
  source_id: am-iii-g-oil-functions-and-viscosity
  difficulty: 2

- id: am-iii-g-004
  acs_code: AM.III.G.K1
  stem: "What does the dispersant additive in an ashless dispersant oil do?"
  choices: ["Makes particles clump together and settle out in the oil sump", "Holds particles in suspension until they are filtered or drained", "Coats the cylinder walls with a film of metallic salts"]
  correct_index: 1
  explanation: "A dispersant keeps contaminants moving with the oil instead of letting them form deposits. They are then caught by the filter or removed at the oil change."
  choice_explanations: ["Settling forms sludge, which the dispersant is meant to prevent.", null, "Ashless additives are nonmetallic, because metallic ones left harmful ash."]
  source_id: am-iii-g-piston-engine-oil-types
  difficulty: 1

- id: am-iii-g-005
  acs_code: AM.III.G.K7
  stem: "A newly overhauled, normally aspirated engine has run on ashless dispersant oil from the start, although its maker specifies mineral oil for break-in. Oil consumption stays high, with no leaks. What is the likely reason?"
  choices: ["The dispersant has dissolved the crankcase seals", "Ash from the additives has plugged the oil cooler", "The additives have delayed seating of the rings"]
  correct_index: 2
  explanation: "New rings must wear in against the cylinder walls before they control oil well. Additives can slow that process, so mineral oil is used until consumption stabilizes."
  choice_explanations: ["Ashless dispersant oil does not attack seals, and no leaks were found.", "Ashless dispersant additives do not form ash.", null]
  source_id: am-iii-g-piston-engine-oil-types
  difficulty: 3

- id: am-iii-g-006
  acs_code: AM.III.G.K4
  stem: "In the dry-sump system shown, what is the job of the unit marked 3?"
  choices: ["To supply oil under pressure to the engine bearings", "To return oil from the engine sumps to the tank", "To limit the oil pressure delivered to the engine"]
  correct_index: 1
  explanation: "Unit 3 is the scavenge pump. It removes oil from the engine as fast as it collects and sends it through the cooler to the tank."
  choice_explanations: ["That is done by the pressure pump, marked 1, between the tank and the engine.", null, "A regulating valve on the pressure side limits oil pressure."]
  source_id: am-iii-g-dry-sump-system
  difficulty: 2
  figure: am-iii-g-dry-sump.svg
  figure_description: "A dry-sump oil circuit. Oil flows from the tank through a gear unit (1) and a filter to the engine. A spring-loaded ball valve (2) is in a line that joins the filter inlet to the filter outlet. From the engine, oil flows through a second gear unit (3) and a cooler back to the tank."

- id: am-iii-g-007
  acs_code: AM.III.G.K4
  stem: "The oil tank of a reciprocating engine has a capacity of 4 gallons. What is the minimum expansion space that it must have?"
  choices: ["0.5 gallon", "0.4 gallon", "0.08 gallon"]
  correct_index: 0
  explanation: "The expansion space must be 10 percent of tank capacity or 0.5 gallon, whichever is greater. Ten percent of 4 gallons is 0.4 gallon, so the 0.5-gallon minimum applies."
  choice_explanations: [null, "This is 10 percent of the capacity, but it falls below the half-gallon minimum.", "This is just 2 percent of the capacity."]
  source_id: am-iii-g-dry-sump-system
  difficulty: 3

- id: am-iii-g-008
  acs_code: AM.III.G.K4
  stem: "Why is the main outlet of some oil tanks made as a standpipe?"
  choices: ["To keep a reserve of oil for propeller feathering", "To speed oil warm-up after a cold start", "To vent the tank in all flight attitudes"]
  correct_index: 0
  explanation: "The engine cannot draw the oil below the top of the standpipe. That oil remains available to feather the propeller even if the rest is lost."
  choice_explanations: [null, "Faster warm-up is the purpose of a hopper.", "Vent lines at the top of the tank do that."]
  source_id: am-iii-g-dry-sump-system
  difficulty: 1

- id: am-iii-g-009
  acs_code: AM.III.G.K2
  stem: "In the system shown, the filter becomes completely clogged and the valve marked 2 works normally. What happens?"
  choices: ["Unfiltered oil continues to reach the engine", "Oil returns to the tank without reaching the engine", "Oil flow stops to protect the bearings"]
  correct_index: 0
  explanation: "Valve 2 is the filter bypass valve. The pressure difference across a clogged filter opens it, so lubrication continues with unfiltered oil."
  choice_explanations: [null, "Valve 2 discharges into the line to the engine, not to the tank.", "Stopping the oil would destroy the bearings much faster than dirt would."]
  source_id: am-iii-g-pump-filters-and-regulation
  difficulty: 3
  figure: am-iii-g-dry-sump.svg
  figure_description: "A dry-sump oil circuit. Oil flows from the tank through a gear unit (1) and a filter to the engine. A spring-loaded ball valve (2) is in a line that joins the filter inlet to the filter outlet. From the engine, oil flows through a second gear unit (3) and a cooler back to the tank."

- id: am-iii-g-010
  acs_code: AM.III.G.K4
  stem: "After a dry-sump radial engine stands for a few days, the tank level is low and the sump and lower cylinders are full of oil. Which part is the likely cause?"
  choices: ["The oil cooler thermostatic valve", "The tank vent line", "The oil check valve"]
  correct_index: 2
  explanation: "The tank is mounted above the pump, so gravity tries to feed oil into the stopped engine. A lightly loaded check valve blocks that flow, and a leaking one lets the engine fill."
  choice_explanations: ["That valve routes oil through or around the cooler core and does not hold oil in the tank.", "The vent connects above the oil level and cannot drain the tank.", null]
  source_id: am-iii-g-pump-filters-and-regulation
  difficulty: 3

- id: am-iii-g-011
  acs_code: AM.III.G.S7
  stem: "With the correct oil at operating temperature, an engine's oil pressure is slightly low. On most engines, how is the regulating valve adjusted?"
  choices: ["Turn the screw clockwise to increase spring tension", "Turn the screw counterclockwise to reduce spring tension", "Take washers out from under the spring"]
  correct_index: 0
  explanation: "The spring holds the regulating valve on its seat. More tension means that the oil must reach a higher pressure before the valve opens."
  choice_explanations: [null, "Less tension lets the valve open sooner and lowers the pressure further.", "Removing washers reduces the spring load and lowers the pressure."]
  source_id: am-iii-g-pump-filters-and-regulation
  difficulty: 2

- id: am-iii-g-012
  acs_code: AM.III.G.K2
  stem: "An oil cooler's thermostatic valve sticks in the position that it takes with cold oil. What will be seen in cruise flight?"
  choices: ["High oil temperature, because oil bypasses the core", "Low oil temperature, because all oil crosses the core", "Zero oil pressure, because the cooler is blocked off"]
  correct_index: 0
  explanation: "With cold oil, the valve opens a path around the core to speed warm-up. If it sticks there, hot oil keeps taking the easy path and is not cooled enough."
  choice_explanations: [null, "Oil is forced through the core in the hot position, not the cold one.", "The bypass jacket stays open, so oil keeps circulating."]
  source_id: am-iii-g-cooler-and-temperature
  difficulty: 3

- id: am-iii-g-013
  acs_code: AM.III.G.K2
  stem: "What keeps the oil cooler of a dry-sump engine from bursting when the scavenge pump pushes against congealed oil?"
  choices: ["The oil filter bypass valve", "The surge protection valve", "The oil pressure regulating valve"]
  correct_index: 1
  explanation: "Congealed oil can cause very high pressure in the return line. The surge protection valve then opens and sends the oil directly to the tank, around both the core and the bypass jacket of the cooler."
  choice_explanations: ["That valve is on the pressure side and routes oil around the filter, not the cooler.", null, "That valve limits the output of the pressure pump and has no control over the scavenge line."]
  source_id: am-iii-g-cooler-and-temperature
  difficulty: 2

- id: am-iii-g-014
  acs_code: AM.III.G.K3
  stem: "In a basic wet-sump engine, how does oil get back to the supply after lubricating the bearings?"
  choices: ["It drains into the sump by gravity", "A scavenge pump sends it to a tank", "Crankcase pressure pushes it through the breather"]
  correct_index: 0
  explanation: "A wet-sump engine stores its oil in the pan under the crankcase. Oil simply runs back down to it and is picked up again by the pressure pump."
  choice_explanations: [null, "A scavenge pump and separate tank belong to a dry-sump system.", "The breather vents gases and is not an oil return."]
  source_id: am-iii-g-wet-sump-system
  difficulty: 1

- id: am-iii-g-015
  acs_code: AM.III.G.K3
  stem: "Why is a basic wet-sump system unsuitable for sustained inverted flight?"
  choices: ["The scavenge pump runs backward when upside down", "The oil supply leaves the sump and floods the engine", "The external tank siphons out through its vent"]
  correct_index: 1
  explanation: "Gravity is all that keeps the oil in the pan around the pump pickup. When the engine is inverted, the whole supply falls into the crankcase."
  choice_explanations: ["A basic wet sump has no scavenge pump, and attitude does not reverse a pump.", null, "A wet-sump system has no external tank."]
  source_id: am-iii-g-wet-sump-system
  difficulty: 2

- id: am-iii-g-016
  acs_code: AM.III.G.K3
  stem: "Why is the oil pump of a wet-sump engine able to produce more pressure than the engine normally needs?"
  choices: ["To make up for bearing wear and thinning oil", "To keep the filter bypass valve open in cruise", "To force the return oil back into the sump"]
  correct_index: 0
  explanation: "Worn bearings and hot, thin oil both let oil escape faster. Reserve pump capacity covers those conditions, and the relief valve holds the pressure at its setting."
  choice_explanations: [null, "The bypass valve should stay closed unless the filter is restricted.", "Return oil drains to the sump by gravity."]
  source_id: am-iii-g-wet-sump-system
  difficulty: 2

- id: am-iii-g-017
  acs_code: AM.III.G.K6
  stem: "How should a used spin-on oil filter be checked for evidence of engine wear?"
  choices: ["Pass a magnet along the outside of the unopened can", "Pour out the oil and judge it by its color and smell", "Cut the can open, then unfold and examine the element"]
  correct_index: 2
  explanation: "The evidence is held in the filter paper, so the can is opened with a filter cutter. The element is rinsed and checked with a magnet and a bright light."
  choice_explanations: ["This cannot reveal what is in the element, least of all nonferrous metal.", "The wear particles stay trapped in the pleats.", null]
  source_id: am-iii-g-oil-change-and-filter-inspection
  difficulty: 2

- id: am-iii-g-018
  acs_code: AM.III.G.R1
  stem: "An engine in clean condition has run several hundred hours on straight mineral oil and is being changed to ashless dispersant oil. Which procedure is correct?"
  choices: ["Drain and refill, then change the oil within 5 hours and check the screens", "Top off with the new oil as needed until it has replaced all of the old oil", "Drain and refill, then leave the screens undisturbed for the first 100 hours"]
  correct_index: 0
  explanation: "The new oil may loosen sludge left from operation on mineral oil. An early oil change and repeated screen checks catch that sludge before it blocks a passage."
  choice_explanations: [null, "The mineral oil should be drained, not gradually mixed with the new oil.", "Loosened sludge could plug screens and passages long before then."]
  source_id: am-iii-g-oil-change-and-filter-inspection
  difficulty: 3

- id: am-iii-g-019
  acs_code: AM.III.G.K7
  stem: "A piston engine's oil consumption has risen sharply. The lines and accessories are dry and the oil grade is correct, but there is metal in the sump and pressure screens. What is the likely cause?"
  choices: ["A leaking accessory seal", "An overfilled oil tank", "A failing bearing"]
  correct_index: 2
  explanation: "A failing bearing is one cause of excessive oil consumption. Metal in the screens separates it from leaks or the wrong oil, and the engine should not stay in service."
  choice_explanations: ["A seal leak would leave oil on the outside and would not put metal in the screens.", "Overfilling causes foaming, not metal particles.", null]
  source_id: am-iii-g-troubleshooting
  difficulty: 3

- id: am-iii-g-020
  acs_code: AM.III.G.K7
  stem: "A leaking accessory seal is suspected as the cause of high oil consumption. When is the best time to look for the leak?"
  choices: ["Right after the engine has been washed down", "Immediately after the engine has been run", "After the oil has been drained for a change"]
  correct_index: 1
  explanation: "A seal leaks most when the oil is hot and circulating. Checking just after a run shows fresh oil at its source."
  choice_explanations: ["Washing removes the evidence, and the engine has to run again before a leak shows.", null, "With the system empty, no fresh oil can appear at the seal."]
  source_id: am-iii-g-troubleshooting
  difficulty: 2

- id: am-iii-g-021
  acs_code: AM.III.G.S11
  stem: "A piston engine's oil pressure is erratic, sometimes far too high and sometimes too low. The gauge is accurate, and the oil quantity and grade are correct. What should be done?"
  choices: ["Remove and flush out the oil cooler core", "Remove, clean, and inspect the relief valve", "Clear the crankcase breather line"]
  correct_index: 1
  explanation: "The relief valve sets system pressure. If it sticks, pressure goes too high when it stays closed and too low when it stays open."
  choice_explanations: ["Blocked cooler passages show mainly as abnormal oil temperature.", null, "The breather does not regulate oil pressure."]
  source_id: am-iii-g-troubleshooting
  difficulty: 3

- id: am-iii-g-022
  acs_code: AM.III.G.K1
  stem: "What is a main advantage of synthetic oil over petroleum oil in a turbine engine?"
  choices: ["It evaporates more readily at high altitude", "It is harmless to skin and painted surfaces", "It forms less lacquer and coke at high temperature"]
  correct_index: 2
  explanation: "High-speed bearings cannot tolerate deposits. Synthetic oil stays stable at high temperature and leaves much less lacquer and coke."
  choice_explanations: ["Turbine oil needs low volatility so that it is not lost by evaporation.", "Synthetic turbine oil can irritate skin and blister paint.", null]
  source_id: am-iii-g-turbine-oils
  difficulty: 1

- id: am-iii-g-023
  acs_code: AM.III.G.R3
  stem: "While servicing an engine, a mechanic spills synthetic turbine oil on a painted cowling. What should be done?"
  choices: ["Rinse it off with plain cold water", "Wipe it off with a petroleum solvent", "Leave it until the next scheduled aircraft wash"]
  correct_index: 1
  explanation: "Synthetic turbine oil can blister, discolor, or lift paint. A spill should be cleaned up with a petroleum solvent, with gloves worn to protect the skin."
  choice_explanations: ["Water alone does not remove the oil film, which can then damage the finish.", null, "Turbine oil that stays on the surface can blister, discolor, or lift the paint."]
  source_id: am-iii-g-turbine-oils
  difficulty: 2

- id: am-iii-g-024
  acs_code: AM.III.G.K6
  stem: "Which result from a spectrometric oil analysis program is the clearest warning of a developing engine problem?"
  choices: ["A wear metal rising much faster than in earlier samples", "A trace of iron that is about equal in every sample", "A steady lead content in an engine that burns avgas"]
  correct_index: 0
  explanation: "Oil analysis works by following trends. An increase beyond the engine's normal rate shows that a part has started to wear abnormally."
  choice_explanations: [null, "All engines shed a little metal, and a steady level indicates normal wear.", "Lead comes mostly from the fuel."]
  source_id: am-iii-g-oil-analysis
  difficulty: 2

- id: am-iii-g-025
  acs_code: AM.III.G.K6
  stem: "Oil analysis of a piston engine shows a sharp rise in aluminum while the other metals stay steady. Which parts are the most likely source?"
  choices: ["Piston rings", "Pistons", "Accessory gears"]
  correct_index: 1
  explanation: "Each wear metal points to the parts that are made from it. Aluminum indicates wear of pistons or of certain bearings and bushings."
  choice_explanations: ["Ring wear shows as iron or chromium.", null, "Gear wear shows mainly as iron."]
  source_id: am-iii-g-oil-analysis
  difficulty: 2

- id: am-iii-g-026
  acs_code: AM.III.G.K4
  stem: "Why do the scavenge elements of a turbine oil pump have more capacity than the pressure element?"
  choices: ["Returning oil is cooler and therefore harder to move", "Returning oil is mixed with air and takes up more volume", "Returning oil must reach a higher pressure than supply oil"]
  correct_index: 1
  explanation: "Oil is churned with air in the bearing compartments. The scavenge side must move that larger volume so that oil does not build up in the sumps."
  choice_explanations: ["Oil leaves the bearings hotter than it arrived.", null, "The extra capacity handles volume and is not there to make higher pressure."]
  source_id: am-iii-g-turbine-tank-and-pumps
  difficulty: 2

- id: am-iii-g-027
  acs_code: AM.III.G.K2
  stem: "What does the deaerator in a turbine engine oil tank do?"
  choices: ["Keeps the pump pickup submerged during maneuvers", "Mixes air with the oil to form a mist", "Separates air from the returning scavenge oil"]
  correct_index: 2
  explanation: "Scavenge oil comes back full of air. The deaerator releases that air to the vent system so that the pressure pump receives solid oil."
  choice_explanations: ["A swivel outlet, baffle, and flapper valves do that.", "The deaerator removes air and does not add it.", null]
  source_id: am-iii-g-turbine-tank-and-pumps
  difficulty: 1

- id: am-iii-g-028
  acs_code: AM.III.G.K2
  stem: "Where are the last-chance filters of a turbine engine oil system located?"
  choices: ["Just ahead of the inlet to the pressure pump", "In the scavenge return at the tank", "Just ahead of the oil jets at the bearings"]
  correct_index: 2
  explanation: "Last-chance filters are the final screens that oil passes before it is sprayed on a bearing. They stop particles that could plug the tiny jet orifices."
  choice_explanations: ["A screen there is an inlet strainer, far upstream of the bearings.", "Scavenge oil is strained by coarse finger screens.", null]
  source_id: am-iii-g-turbine-filters-and-jets
  difficulty: 1

- id: am-iii-g-029
  acs_code: AM.III.G.S3
  stem: "During an inspection, the pop-out indicator on a turbine engine's main oil filter is found extended. What does this tell the mechanic?"
  choices: ["The oil quantity in the tank fell below the minimum level", "The element is clean and is seated correctly", "The element is restricted and oil may have bypassed it"]
  correct_index: 2
  explanation: "A clogged element raises the pressure difference across the filter, which opens the bypass and trips the indicator. Unfiltered oil may have reached the bearings, so the filter needs to be examined."
  choice_explanations: ["Quantity is shown by a dipstick or sight gauge.", "The indicator stays retracted in normal operation.", null]
  source_id: am-iii-g-turbine-filters-and-jets
  difficulty: 2

- id: am-iii-g-030
  acs_code: AM.III.G.K7
  stem: "A turbine engine is losing oil past its bearing seals into the compressor, and accessory case pressure is abnormally high. What is a likely cause?"
  choices: ["A leaking external oil line", "A blocked breather", "An open filter bypass valve"]
  correct_index: 1
  explanation: "Air enters the accessory case with the scavenged oil, and that air must be vented. Trapped pressure stops the bearings from draining and pushes oil past their seals."
  choice_explanations: ["An external leak would not raise the case pressure or put oil in the compressor.", null, "Bypassing sends unfiltered oil to the bearings but does not pressurize the case."]
  source_id: am-iii-g-breathers-and-fuel-oil-coolers
  difficulty: 3

- id: am-iii-g-031
  acs_code: AM.III.G.K2
  stem: "What happens in a turbine engine's fuel-oil heat exchanger when the oil does not need cooling?"
  choices: ["Oil bypasses the core while fuel keeps flowing through it", "Fuel bypasses the core while oil keeps flowing through it", "An air door closes to block the cooling airflow"]
  correct_index: 0
  explanation: "Fuel on its way to the engine must pass through the exchanger. A thermostatic valve regulates temperature by sending the oil through or around the core."
  choice_explanations: [null, "Fuel for the engine passes through at all times, and the valve acts on the oil.", "This cooler uses fuel, not air, to absorb the heat."]
  source_id: am-iii-g-breathers-and-fuel-oil-coolers
  difficulty: 2

- id: am-iii-g-032
  acs_code: AM.III.G.K5
  stem: "Which particles will a magnetic chip detector attract and hold?"
  choices: ["Steel from a gear or bearing", "Aluminum from a gearbox housing", "Bronze from a bushing"]
  correct_index: 0
  explanation: "A chip detector is a magnet in the oil stream. It collects ferrous debris, such as steel from gears and bearings."
  choice_explanations: [null, "Aluminum is nonferrous and is not attracted by a magnet.", "Bronze is a copper alloy and is not magnetic."]
  source_id: am-iii-g-chip-detectors
  difficulty: 1

- id: am-iii-g-033
  acs_code: AM.III.G.K5
  stem: "Where are magnetic chip detectors generally installed in a turbine engine?"
  choices: ["Between the main filter and the oil jets", "In the scavenge lines, sumps, and oil tank", "In the overboard breather outlet"]
  correct_index: 1
  explanation: "Debris from a wearing part leaves with the scavenge oil. Detectors are placed in that return path, where the particles can be caught."
  choice_explanations: ["Oil there has just been filtered and has not yet passed the bearings.", null, "The breather outlet carries air rather than oil and wear debris."]
  source_id: am-iii-g-chip-detectors
  difficulty: 1

- id: am-iii-g-034
  acs_code: AM.III.G.K5
  stem: "A few small particles like filings are found on an engine's chip detector, and the engine has been running normally. Unless the manufacturer directs otherwise, what is the next step?"
  choices: ["Clean the detector and release the aircraft without a recheck", "Remove the engine for overhaul at once", "Change the oil, ground-run the engine, and inspect again"]
  correct_index: 2
  explanation: "Fresh oil and a ground run show whether the engine is still making metal. If the screens and detectors stay clean, it can continue in service under close watch."
  choice_explanations: ["Metal may indicate an internal failure, so it has to be followed up.", "A few fine particles do not justify removal before a recheck.", null]
  source_id: am-iii-g-metal-in-the-oil
  difficulty: 3

- id: am-iii-g-035
  acs_code: AM.III.G.K6
  stem: "When should the oil level of a turbine engine be checked to get a dependable reading?"
  choices: ["After it has stood overnight", "Shortly after shutdown", "While it is being motored"]
  correct_index: 1
  explanation: "Turbine oil level is checked just after shutdown, when the scavenge pumps have returned the oil to the tank. The maintenance manual gives the exact procedure."
  choice_explanations: ["Oil can migrate from the tank into the engine over time and give a false low reading.", null, "Oil is moving between the tank and the engine then, so the level is not steady."]
  source_id: am-iii-g-turbine-oil-servicing
  difficulty: 2
