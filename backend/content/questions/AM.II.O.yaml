- id: am-ii-o-001
  acs_code: AM.II.O.K2
  stem: "What does a closed lavatory waste system use to flush the toilet?"
  choices: ["Fresh water from the potable water tank", "Condensate from the air conditioning packs", "Filtered waste water that contains disinfectant"]
  correct_index: 2
  explanation: "A closed system filters the liquid in its tank and uses it again. Disinfectant is added to that liquid when the system is serviced."
  choice_explanations: ["Potable rinse water is the mark of an open system.", "Pack condensate is not a source of flushing water.", null]
  source_id: am-ii-o-water-and-waste-systems
  difficulty: 1

- id: am-ii-o-002
  acs_code: AM.II.O.K2
  stem: "An airplane's toilets use an open waste system. What happens to them if the potable water tank runs empty?"
  choices: ["They keep rinsing with filtered tank fluid", "They begin to empty through the drain masts", "They lose their supply of rinse water"]
  correct_index: 2
  explanation: "An open system rinses the toilet with potable water. With that tank empty, there is nothing to rinse with."
  choice_explanations: ["Reusing filtered fluid is how a closed system works.", "Drain masts discharge sink and galley water, not toilet waste.", null]
  source_id: am-ii-o-water-and-waste-systems
  difficulty: 2

- id: am-ii-o-003
  acs_code: AM.II.O.K3
  stem: "A closed lavatory system has been drained and rinsed. What remains to be done?"
  choices: ["Leave it dry so that it fills from the sinks", "Recharge it with water and disinfectant", "Fill it to the top with plain potable water"]
  correct_index: 1
  explanation: "Both open and closed systems are drained and rinsed periodically. A closed system also needs a new charge of water and disinfectant, because that is its flushing fluid."
  choice_explanations: ["A closed system needs its disinfectant charge in order to flush.", null, "Plain water lacks the disinfectant, and a full tank has no room for waste."]
  source_id: am-ii-o-water-and-waste-systems
  difficulty: 2

- id: am-ii-o-004
  acs_code: AM.II.O.K1
  stem: "What is the purpose of a drain mast in an airplane's water system?"
  choices: ["To discharge the toilet holding tank during cruise", "To discharge used sink and galley water overboard", "To take in ram air that pressurizes the water tank"]
  correct_index: 1
  explanation: "Water from sinks, galleys and coffeemakers can be drained overboard in flight. The mast releases it so that it does not strike the airframe and freeze."
  choice_explanations: ["Toilet waste is held on board until the system is serviced.", null, "A drain mast is an outlet, not an air inlet."]
  source_id: am-ii-o-water-and-waste-systems
  difficulty: 1

- id: am-ii-o-005
  acs_code: AM.II.O.K3
  stem: "A postflight check finds streaks and a lump of ice at a lavatory waste drain outlet. Why must the seepage be corrected?"
  choices: ["Ice can break off and hit the airplane or people below", "Ice can shift the CG beyond its aft limit", "Ice can back up and freeze the potable water tank"]
  correct_index: 0
  explanation: "Seepage freezes at altitude and builds into a mass of ice. When that breaks loose, it can damage the airplane or endanger people and property on the ground."
  choice_explanations: [null, "The ice is a hazard as a projectile long before its weight matters.", "The waste drain line does not lead to the potable tank."]
  source_id: am-ii-o-water-and-waste-systems
  difficulty: 3

- id: am-ii-o-006
  acs_code: AM.II.O.K3
  stem: "For a flight test, the skin behind a drain mast is coated with a white, water-soluble compound, and dyed water is poured down the sink. What is being checked?"
  choices: ["Whether the drained water strikes the airplane", "Whether the mast heater reaches its rated temperature", "Whether the skin has cracks around the mast"]
  correct_index: 0
  explanation: "Dyed water leaves a trace wherever it touches the white coating. The pattern shows whether drainage could build up a hazardous amount of ice."
  choice_explanations: [null, "Dye traces show where water goes, not how hot the mast is.", "The dye marks the water's path and is not a penetrant inspection."]
  source_id: am-ii-o-drain-mast-testing
  difficulty: 2

- id: am-ii-o-007
  acs_code: AM.II.O.K1
  stem: "How are potable water lines on a transport airplane usually kept from freezing?"
  choices: ["With glycol metered into the water tank", "With electric heaters fitted on or in the lines", "With engine oil routed alongside the lines"]
  correct_index: 1
  explanation: "Heater blankets, inline heaters and heater boots warm the plumbing electrically. A control unit switches them according to line temperature."
  choice_explanations: ["Antifreeze would make the water unfit to drink.", null, "Engine oil is not used to heat cabin plumbing."]
  source_id: am-ii-o-freeze-protection
  difficulty: 1

- id: am-ii-o-008
  acs_code: AM.II.O.K1
  stem: "One galley faucet stops flowing late in long, high-altitude flights and works again after time on the ground. The other faucets are normal. What is the likely fault?"
  choices: ["A failed heater on that galley's supply line", "A low water level in the potable tank", "A failed heater on that galley's overboard drain mast"]
  correct_index: 0
  explanation: "A blockage that appears with prolonged cold and clears with warmth is ice. Because a single faucet is affected, the heater on its supply line is the suspect."
  choice_explanations: [null, "An empty tank would affect every faucet.", "A frozen mast would back up the sink and not stop the faucet."]
  source_id: am-ii-o-freeze-protection
  difficulty: 3

- id: am-ii-o-009
  acs_code: AM.II.O.K1
  stem: "What normally causes a potable water line heater to switch on?"
  choices: ["A flow of water sensed at a faucet", "A low quantity sensed in the water tank", "A low temperature sensed in the line"]
  correct_index: 2
  explanation: "Thermostats in the lines send temperature data to a control unit. The unit turns the heaters on when freezing threatens and off at a safe temperature."
  choice_explanations: ["Standing water freezes most readily, so heat cannot depend on flow.", "Tank quantity says nothing about the risk of freezing.", null]
  source_id: am-ii-o-freeze-protection
  difficulty: 2

- id: am-ii-o-010
  acs_code: AM.II.O.K2
  stem: "In an airplane's water and waste system, what is gray water?"
  choices: ["Drinking water that has been stored too long", "Used water from galleys and lavatory sinks", "The disinfectant charge put in a toilet tank"]
  correct_index: 1
  explanation: "Potable water becomes gray water once it has been used in a galley or a lavatory sink. It is then collected in a waste water tank or drained away."
  choice_explanations: ["Water in the potable tank is not called gray water, whatever its age.", null, "That fluid is the lavatory precharge."]
  source_id: am-ii-o-freeze-protection
  difficulty: 1

- id: am-ii-o-011
  acs_code: AM.II.O.K2
  stem: "After long, cold flights, a waste tank will not drain until the airplane has warmed up, although its drain valve opens. What should be checked first?"
  choices: ["The heater on the waste drain line", "The heater on the potable supply line", "The heater on the sink drain mast"]
  correct_index: 0
  explanation: "A blockage that clears with warmth is ice. Waste drain lines have electric heaters to prevent it, so a failed heater is the likely cause."
  choice_explanations: [null, "The supply line feeds the faucets and is not in the tank's drain path.", "The waste tank is not emptied through a drain mast."]
  source_id: am-ii-o-freeze-protection
  difficulty: 3

- id: am-ii-o-012
  acs_code: AM.II.O.K3
  stem: "A lavatory has had a slow leak for some time. Where is corrosion most likely to be found?"
  choices: ["In the floor and bilge structure underneath it", "In the ceiling structure around its air vent", "On the outside skin above the window line"]
  correct_index: 0
  explanation: "Waste and water collect behind and below a lavatory and hold moisture against the structure. Those areas are cleaned often, and their sealant and paint are kept intact."
  choice_explanations: [null, "Leaking liquid runs down, away from the ceiling.", "The upper skin is not in the path of the leak."]
  source_id: am-ii-o-lavatory-and-galley-corrosion
  difficulty: 2

- id: am-ii-o-013
  acs_code: AM.II.O.K3
  stem: "A spill behind a galley sink is not itself corrosive. Why should it still be cleaned up?"
  choices: ["Its residue insulates the structure's bonding path", "Its residue holds moisture against the structure", "Its residue softens the temper of the aluminum"]
  correct_index: 1
  explanation: "Food and waste residue attracts and retains water. That moisture acts as the electrolyte for corrosion."
  choice_explanations: ["The concern is corrosion, not electrical bonding.", null, "A spill cannot change an alloy's heat treatment."]
  source_id: am-ii-o-lavatory-and-galley-corrosion
  difficulty: 2

- id: am-ii-o-014
  acs_code: AM.II.O.R1
  stem: "Toilet waste spills onto aluminum structure during servicing. Why is it more harmful than a spill of plain water?"
  choices: ["It contains solvents that soften the metal", "It contains grit that erodes the cladding", "It contains organic acids that attack airframe alloys"]
  correct_index: 2
  explanation: "The organic acids in human waste are among the most destructive agents for airframe alloys. A spill must be cleaned up promptly and thoroughly."
  choice_explanations: ["Solvents do not soften aluminum, and the attack is corrosion by acids.", "The damage is chemical and not abrasive.", null]
  source_id: am-ii-o-waste-corrosion
  difficulty: 2
