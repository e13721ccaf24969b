- id: am-iii-k-001
  acs_code: AM.III.K.K1
  stem: "What provides most of the cooling for the hot section of a gas turbine engine?"
  choices: ["Ram air flowing over fins on the outside of the turbine case", "Air flowing through the engine in excess of combustion needs", "Extra fuel supplied as a rich mixture at high power"]
  correct_index: 1
  explanation: "An ideal mixture would burn at more than 4,000 °F. The engine takes in far more air than it burns, and the surplus cools the liners and dilutes the gas."
  choice_explanations: ["Nearly all of the cooling air passes through the inside of the engine.", null, "Fuel cooling is a piston engine method, and more fuel makes a turbine hotter."]
  source_id: am-iii-k-internal-cooling
  difficulty: 1

- id: am-iii-k-002
  acs_code: AM.III.K.K3
  stem: "What keeps a combustion liner from burning through, although the flame is hotter than its metal can withstand?"
  choices: ["A film of secondary air along its surfaces", "A flow of fuel through passages in its wall", "A spray of oil on its outer surface"]
  correct_index: 0
  explanation: "The liner is built to guide a thin, fast layer of air over its inner and outer surfaces. That film keeps the flame off the metal and carries heat away."
  choice_explanations: [null, "Fuel goes to the nozzles and does not pass through the liner wall.", "Oil is confined to the bearing compartments and would burn here."]
  source_id: am-iii-k-internal-cooling
  difficulty: 2

- id: am-iii-k-003
  acs_code: AM.III.K.K1
  stem: "A mechanic is routing a wire bundle along a turbine engine. Near which section will the outside of the case be hottest?"
  choices: ["The diffuser", "The turbine", "The front of the combustor"]
  correct_index: 1
  explanation: "The gas has cooled slightly by the time it reaches the turbine, but there the metal conducts heat straight to the outer skin. The case is hottest in that area."
  choice_explanations: ["Compressor discharge air is hot, but much cooler than the turbine gas.", null, "A layer of secondary air separates the flame from the outer case there."]
  source_id: am-iii-k-internal-cooling
  difficulty: 2

- id: am-iii-k-004
  acs_code: AM.III.K.K2
  stem: "What is the purpose of the case drains in a turbine engine nacelle?"
  choices: ["To carry leaking fluids overboard before they collect", "To return leaking oil to the tank so that it can be reused", "To discharge the turbine blade cooling air"]
  correct_index: 0
  explanation: "Fuel or oil that pools in a hot nacelle is a fire hazard. Case drains lead any leakage overboard."
  choice_explanations: [null, "Leaked fluid is discarded and is not returned to a system.", "Internal cooling air leaves with the exhaust stream."]
  source_id: am-iii-k-internal-cooling
  difficulty: 2

- id: am-iii-k-005
  acs_code: AM.III.K.K2
  stem: "Besides controlling temperature, what does the airflow through a turbofan's nacelle zones do?"
  choices: ["Prevents a buildup of fuel and oil vapors", "Supplies the air for pressurizing the cabin", "Pressurizes the main bearing oil seals"]
  correct_index: 0
  explanation: "The zones contain fuel and oil lines that could leak. A calibrated flow of air ventilates each zone so that vapors cannot accumulate."
  choice_explanations: [null, "Cabin air is bled from the compressor.", "Bearing seals use air from inside the engine."]
  source_id: am-iii-k-nacelle-zone-cooling
  difficulty: 1

- id: am-iii-k-006
  acs_code: AM.III.K.K2
  stem: "On a turbofan, the compartment around the fan case, which holds the electronic engine control, is running hot. The core compartment is normal. What should be checked first?"
  choices: ["The ram air inlet in the nose cowl and its exit louvers", "The cooling holes in the first-stage turbine blades", "The insulation blanket on the exhaust duct"]
  correct_index: 0
  explanation: "The fan case zone is ventilated by ram air that enters at the nose cowl and leaves through a louvered vent. A blockage at either end overheats that zone alone."
  choice_explanations: [null, "Blade cooling is internal and does not affect the fan case compartment.", "The exhaust duct is far aft, in a different zone."]
  source_id: am-iii-k-nacelle-zone-cooling
  difficulty: 3

- id: am-iii-k-007
  acs_code: AM.III.K.K4
  stem: "Why must the seals at the bulkheads between a turbine engine's nacelle zones be intact when the cowling is closed?"
  choices: ["They carry the engine's thrust loads into the nacelle structure", "They make each zone airtight so that no air flows through it", "They keep each zone isolated as part of a fireproof barrier"]
  correct_index: 2
  explanation: "Fireproof bulkheads and their seals separate the fan, compressor, and core compartments. A damaged seal lets hot air, vapor, or fire pass from one zone to another."
  choice_explanations: ["Thrust is carried by the engine mounts.", "Each zone is deliberately ventilated by its own calibrated airflow.", null]
  source_id: am-iii-k-nacelle-zone-cooling
  difficulty: 2

- id: am-iii-k-008
  acs_code: AM.III.K.K5
  stem: "Where on a turbine engine installation are insulation blankets typically fitted?"
  choices: ["Around the fan case", "Around the air-oil cooler", "Around the exhaust duct"]
  correct_index: 2
  explanation: "The exhaust duct has a very hot surface. A blanket protects the nearby structure and keeps fuel and oil off the hot metal."
  choice_explanations: ["The fan case is one of the coolest parts of the engine.", "A cooler has to give off heat, so insulation would defeat it.", null]
  source_id: am-iii-k-insulation-blankets
  difficulty: 1

- id: am-iii-k-009
  acs_code: AM.III.K.K5
  stem: "What is the function of the aluminum foil in a turbine engine insulation blanket?"
  choices: ["It acts as the layer of low heat conductance", "It acts as a shield against radiant heat", "It seals exhaust leaks at duct joints"]
  correct_index: 1
  explanation: "A blanket blocks heat in two ways. The foil reflects radiation, and the fiberglass resists conduction."
  choice_explanations: ["Aluminum conducts heat well, and fiberglass is the low-conductance layer.", null, "A blanket is not a gas seal."]
  source_id: am-iii-k-insulation-blankets
  difficulty: 1

- id: am-iii-k-010
  acs_code: AM.III.K.K5
  stem: "Besides protecting the airframe, how does an insulation blanket on the tailpipe benefit a turbine engine?"
  choices: ["It draws heat out of the exhaust gas, which lowers the EGT", "It holds the tailpipe rigid, which stops thermal expansion", "It keeps heat in the exhaust gas, which improves performance"]
  correct_index: 2
  explanation: "Heat that escapes through the tailpipe wall is energy lost from the jet. The blanket reduces that loss while it shields the structure."
  choice_explanations: ["Insulation holds heat in and does not remove it.", "The tailpipe must remain free to expand.", null]
  source_id: am-iii-k-exhaust-cone-and-shrouds
  difficulty: 2

- id: am-iii-k-011
  acs_code: AM.III.K.K3
  stem: "Why is the air that cools a turbine engine's bearings usually bled from an earlier compressor stage rather than the last one?"
  choices: ["It has enough pressure there and is not yet too hot", "It is at its highest pressure there and flows fastest", "It carries oil mist there that lubricates the bearings"]
  correct_index: 0
  explanation: "Air gets hotter with each stage of compression. The tap is placed where the pressure is sufficient and the air is still cool enough to absorb heat."
  choice_explanations: [null, "Pressure is highest at the last stage.", "Compressor air carries no oil, and oil jets do the lubricating."]
  source_id: am-iii-k-bearing-and-turbine-cooling-air
  difficulty: 2

- id: am-iii-k-012
  acs_code: AM.III.K.K3
  stem: "The passage that sends cooling air over a turbine disc and its bearing cavity becomes restricted. Which result is most likely?"
  choices: ["The bearing and its scavenge oil both run hotter than normal", "The bearing runs cooler as more oil reaches it", "The inlet guide vanes begin to collect ice"]
  correct_index: 0
  explanation: "Cooling air shields the bearing from the heat of the disc and shares the cooling load with the oil. Without it, the oil has to carry away more heat."
  choice_explanations: [null, "Oil flow is set by the jets and does not rise to replace lost air.", "Inlet anti-icing uses a separate air supply."]
  source_id: am-iii-k-bearing-and-turbine-cooling-air
  difficulty: 3

- id: am-iii-k-013
  acs_code: AM.III.K.K3
  stem: "A borescope inspection shows neat rows of small, uniform holes in every first-stage turbine blade. What are they?"
  choices: ["Outlets for cooling air", "Pitting from hot corrosion", "Drillings made to balance the wheel"]
  correct_index: 0
  explanation: "Air flows through these blades and out of the holes to keep the metal cooler than the gas. This permits a higher gas temperature and a more efficient engine."
  choice_explanations: [null, "Corrosion pits are irregular and would not repeat on every blade.", "Wheels are balanced by the placement of blades, not by drilling the airfoils."]
  source_id: am-iii-k-turbine-blade-cooling
  difficulty: 2

- id: am-iii-k-014
  acs_code: AM.III.K.K4
  stem: "Which turbine engine bearing seal normally relies on air pressure to keep oil from leaking along the shaft?"
  choices: ["Helical seal", "O-ring packing", "Labyrinth seal"]
  correct_index: 2
  explanation: "A labyrinth seal fits closely around the shaft and is usually pressurized. Air flowing toward the bearing cavity holds the oil inside."
  choice_explanations: ["A helical seal depends on reverse threading and is not pressurized.", "An O-ring seals by being squeezed and is not used as a main shaft seal.", null]
  source_id: am-iii-k-bearing-seals
  difficulty: 1

- id: am-iii-k-015
  acs_code: AM.III.K.K4
  stem: "A spring-loaded carbon seal at a compressor bearing is installed so that it hangs up and does not touch its mating surface. What is the likely result?"
  choices: ["The seal works normally, since it needs a running gap", "Oil leaks along the shaft into the compressor airflow", "The rotor shifts forward under its thrust load"]
  correct_index: 1
  explanation: "The spring keeps the carbon against a mating surface to close the bearing cavity. If contact is lost, oil can escape into the airstream."
  choice_explanations: ["A carbon seal is a contact seal and must rest against its mating surface.", null, "A ball bearing, not the seal, holds the rotor axially."]
  source_id: am-iii-k-bearing-seals
  difficulty: 3

- id: am-iii-k-016
  acs_code: AM.III.K.K6
  stem: "What is the internal shape of a subsonic turbine engine inlet duct, and what does it do to the air?"
  choices: ["Divergent, lowering velocity and raising static pressure", "Convergent, raising velocity and raising static pressure", "Divergent, raising velocity and lowering static pressure"]
  correct_index: 0
  explanation: "The inlet works as a diffuser. Its widening passage changes some of the air's velocity into pressure before the compressor."
  choice_explanations: [null, "A convergent duct lowers the pressure of subsonic air.", "Subsonic air slows down in a widening duct."]
  source_id: am-iii-k-inlet-ducts
  difficulty: 2

- id: am-iii-k-017
  acs_code: AM.III.K.K6
  stem: "An engine begins to have compressor stalls after a rough, protruding patch is installed inside its inlet duct. What is the likely connection?"
  choices: ["The patch raises ram pressure above the compressor's limit", "The patch distorts the airflow reaching the compressor", "The patch warms the air and enriches the mixture"]
  correct_index: 1
  explanation: "The compressor needs a uniform, steady supply of air. Turbulence from a rough duct surface can stall the blades and raise turbine temperature."
  choice_explanations: ["An obstruction causes a pressure loss, not a gain.", null, "A patch adds no meaningful heat to the airflow."]
  source_id: am-iii-k-inlet-ducts
  difficulty: 3

- id: am-iii-k-018
  acs_code: AM.III.K.K6
  stem: "Why is a bellmouth inlet fitted to a turbine engine in a test cell?"
  choices: ["It reproduces the ram pressure of cruise flight", "It admits still air with almost no duct loss", "It restricts airflow to prevent an overspeed"]
  correct_index: 1
  explanation: "The rounded shoulders of a bellmouth give practically no resistance to the air. Engine performance can then be measured without the losses of an aircraft duct."
  choice_explanations: ["A bellmouth draws from still air and creates no ram effect.", null, "Its purpose is to offer as little resistance as possible."]
  source_id: am-iii-k-screens-and-bellmouths
  difficulty: 1

- id: am-iii-k-019
  acs_code: AM.III.K.K6
  stem: "Why are inlet screens generally not used on large turbofan engines?"
  choices: ["They speed the inlet air past Mach 1 at takeoff power settings", "They direct debris into the core instead of the fan duct", "They cause pressure loss, collect ice, and can fail from fatigue"]
  correct_index: 2
  explanation: "Steel or titanium fan blades resist damage fairly well. For such engines, the losses, icing risk, and chance of screen failure outweigh the protection."
  choice_explanations: ["A screen adds drag and pressure loss but does not make the flow supersonic.", "A sound screen stops debris and does not steer it.", null]
  source_id: am-iii-k-screens-and-bellmouths
  difficulty: 2

- id: am-iii-k-020
  acs_code: AM.III.K.K8
  stem: "Apart from hot air, what is commonly used to anti-ice the intake lip of a turboprop engine?"
  choices: ["Electric heating elements", "Warm fuel circulated in the lip", "A fine screen across the opening"]
  correct_index: 0
  explanation: "Many turboprop inlets have electric elements built into the lip. Deflector doors may also be used to turn ice and dirt away from the engine."
  choice_explanations: [null, "Fuel is not routed through the inlet lip.", "Screens collect ice and do not prevent it."]
  source_id: am-iii-k-screens-and-bellmouths
  difficulty: 1

- id: am-iii-k-021
  acs_code: AM.III.K.K8
  stem: "A turbofan's sharply conical spinner has no hot air supply or heating element, and none is shown in the manual. How is it protected from ice?"
  choices: ["Alcohol is fed to it from a slinger ring", "Its shape keeps ice from building up", "Heat reaches it from the fan rub strip"]
  correct_index: 1
  explanation: "A fan spinner is either heated with warm air or made conical. The conical form does not let ice accumulate, so it needs no heat."
  choice_explanations: ["Slinger rings belong to propeller fluid systems.", null, "The rub strip is at the blade tips and is not a heat source."]
  source_id: am-iii-k-screens-and-bellmouths
  difficulty: 2

- id: am-iii-k-022
  acs_code: AM.III.K.K8
  stem: "What is the purpose of the deflector doors in the inlet duct of some turboprop engines?"
  choices: ["To turn ice and dirt away from the engine intake", "To limit airflow so that the compressor cannot overspeed", "To direct the intake air forward for reverse thrust"]
  correct_index: 0
  explanation: "Ice and dirt that reach the compressor can damage it. Deflector doors steer that material away from the intake, and on some engines the air then passes through a screen as well."
  choice_explanations: [null, "Engine speed is limited by the fuel control and governors, not by restricting the inlet.", "A turboprop gets reverse thrust from a negative propeller blade angle."]
  source_id: am-iii-k-screens-and-bellmouths
  difficulty: 1

- id: am-iii-k-023
  acs_code: AM.III.K.K8
  stem: "After a flight in icing conditions, one engine has fresh damage on its fan blades, with no sign of a bird strike or runway debris. Which fault should be suspected?"
  choices: ["Its inlet anti-ice valve failed to close", "Its inlet anti-ice valve failed to open", "Its fuel heater failed to operate"]
  correct_index: 1
  explanation: "Without bleed air, ice builds on the inlet lip. Chunks then break loose and go straight into the fan."
  choice_explanations: ["An open valve keeps the lip warm and free of ice.", null, "Fuel ice blocks the filter and cannot strike the fan."]
  source_id: am-iii-k-bleed-air-and-inlet-anti-ice
  difficulty: 3

- id: am-iii-k-024
  acs_code: AM.III.K.K7
  stem: "What does a vortex dissipater do on an engine that is mounted close to the ground?"
  choices: ["Blows bleed air to break up swirls that would lift debris into the inlet", "Vents compressor air overboard to prevent a stall during acceleration", "Straightens the swirling gas that leaves the last turbine stage"]
  correct_index: 0
  explanation: "A low inlet can form a vortex that sucks objects off the pavement. A high-velocity jet of compressor air destroys the vortex."
  choice_explanations: [null, "That describes a compressor bleed valve.", "The exhaust cone struts straighten that flow."]
  source_id: am-iii-k-bleed-air-and-inlet-anti-ice
  difficulty: 2

- id: am-iii-k-025
  acs_code: AM.III.K.K7
  stem: "Which job is commonly done with air bled from a running turbine engine's compressor?"
  choices: ["Driving that engine's main fuel pump", "Turning that engine's fan at low power", "Starting another engine on the aircraft"]
  correct_index: 2
  explanation: "Compressor bleed air is a source of pneumatic power and heat. It serves engine starters, cabin pressurization and air conditioning, and ice protection."
  choice_explanations: ["The main fuel pump is driven mechanically through the accessory gearbox.", "The fan is driven by the low-pressure turbine at every power setting.", null]
  source_id: am-iii-k-bleed-air-and-inlet-anti-ice
  difficulty: 1

- id: am-iii-k-026
  acs_code: AM.III.K.K7
  stem: "A section of bleed air duct is being installed with V-band clamps. What shows that a joint's sealing ring is fitted correctly?"
  choices: ["It bears evenly on the mating flange and is compressed by it", "It has an even gap from the mating flange to allow for expansion", "It sits outside its recess, where the clamp band can grip it"]
  correct_index: 0
  explanation: "Each sealing ring fits in an annular recess in the face of the joint. The ring seals when the adjoining flange presses on it evenly all the way around."
  choice_explanations: [null, "Any gap would leak hot air, and expansion is taken up elsewhere in the ducting.", "The ring belongs in the recess in the joint face, and the clamp grips the flanges."]
  source_id: am-iii-k-bleed-air-ducts
  difficulty: 2

- id: am-iii-k-027
  acs_code: AM.III.K.S8
  stem: "A bleed air anti-ice duct leaks too fast on a pressure test, but the leak cannot be heard or seen. How should it be located?"
  choices: ["Brush engine oil on the joints", "Raise the pressure until it is audible", "Apply a soap-and-water solution"]
  correct_index: 2
  explanation: "Many leaks can be heard or show as holes in the insulation. A small one is found by the bubbles that it makes in soapy water."
  choice_explanations: ["Oil is flammable and must be kept off hot ducts and their lagging.", "The test must stay at the pressure that the manufacturer specifies.", null]
  source_id: am-iii-k-bleed-air-ducts
  difficulty: 2

- id: am-iii-k-028
  acs_code: AM.III.K.R1
  stem: "A hole with frayed edges is found in the lagging of a hot bleed air duct, where nothing could have rubbed or struck it. What should be suspected?"
  choices: ["An air leak from the duct beneath the hole", "Normal thermal expansion of the duct", "A bleed air shutoff valve that is stuck closed"]
  correct_index: 0
  explanation: "A jet of escaping bleed air can blow through the insulation that covers a duct. The duct must be checked for leakage before the lagging is repaired."
  choice_explanations: [null, "The ducting is designed to absorb expansion without damaging its lagging.", "A closed valve leaves the duct without airflow and cannot damage the lagging."]
  source_id: am-iii-k-bleed-air-ducts
  difficulty: 2
