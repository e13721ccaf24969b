- id: am-ii-l-001
  acs_code: AM.II.L.K1
  stem: "Which conditions are needed for structural ice to build on an airplane in flight?"
  choices: ["Clear, dry air and a temperature far below freezing", "Visible moisture and a temperature near or below freezing", "Humid, cloudless air and a temperature near 60 °F"]
  correct_index: 1
  explanation: "Cloud or rain droplets can stay liquid below the freezing point. They turn to ice when the airplane strikes them."
  choice_explanations: ["Without water droplets there is nothing to freeze on the airframe.", null, "These conditions can produce carburetor ice but not structural ice."]
  source_id: am-ii-l-icing-types-and-effects
  difficulty: 1

- id: am-ii-l-002
  acs_code: AM.II.L.K1
  stem: "An airplane lands with a rough, white, brittle deposit on its leading edges after flying in stratus clouds. How did this ice form?"
  choices: ["Small droplets froze on impact and trapped air", "Large drops spread over the skin and froze slowly", "Water vapor froze directly onto the cold skin"]
  correct_index: 0
  explanation: "The deposit is rime ice. Small droplets freeze before they can spread, and the air between them makes the ice white and brittle."
  choice_explanations: [null, "That process forms smooth, hard clear ice.", "That process forms frost, not a leading edge buildup from cloud droplets."]
  source_id: am-ii-l-icing-types-and-effects
  difficulty: 2

- id: am-ii-l-003
  acs_code: AM.II.L.K1
  stem: "How does ice on the wings affect an airplane's performance?"
  choices: ["Drag increases, and stall speed increases", "Drag increases, and stall speed decreases", "Lift increases, and stall speed is unchanged"]
  correct_index: 0
  explanation: "Ice distorts and roughens the airfoil while adding weight. The wing makes less lift and more drag, and stalls at a higher speed than published."
  choice_explanations: [null, "Lost lift and added weight raise the stall speed.", "Ice spoils the airfoil's shape and reduces lift."]
  source_id: am-ii-l-icing-types-and-effects
  difficulty: 2

- id: am-ii-l-004
  acs_code: AM.II.L.K2
  stem: "Besides lighting an annunciator, what can the ice detection system do on some transport airplanes?"
  choices: ["Turn on wing anti-ice automatically", "Extend the slats to shed the ice", "Apply rain repellent to the windshield"]
  correct_index: 0
  explanation: "Ice detectors sense icing conditions and alert the crew. In an automatic system their signal also activates the ice protection."
  choice_explanations: [null, "Slats are not moved to remove ice.", "Repellent is applied by the crew and gives no ice protection."]
  source_id: am-ii-l-ice-detection
  difficulty: 1

- id: am-ii-l-005
  acs_code: AM.II.L.K3
  stem: "Which method commonly keeps ice from forming on the engine inlets and wing leading edges of a large jet?"
  choices: ["Inflatable rubber boots", "Alcohol sprayed from nozzles", "Hot compressor bleed air"]
  correct_index: 2
  explanation: "A turbine compressor supplies plenty of very hot air. Ducting it inside a leading edge keeps the skin too warm for ice to form."
  choice_explanations: ["Boots break off ice after it forms and are typical of smaller airplanes.", "Fluid systems are used mainly on smaller aircraft.", null]
  source_id: am-ii-l-ice-detection
  difficulty: 1

- id: am-ii-l-006
  acs_code: AM.II.L.K3
  stem: "What does the piccolo tube in a thermal wing anti-ice system do?"
  choices: ["Distributes hot air along the inside of the leading edge", "Senses an overheat in the leading edge", "Drains melted ice out of the wing"]
  correct_index: 0
  explanation: "The piccolo tube runs spanwise and releases bleed air against the leading edge skin. The used air is then vented overboard."
  choice_explanations: [null, "Temperature switches provide the overheat warning.", "The ice is on the outside of the skin and is not drained through the wing."]
  source_id: am-ii-l-thermal-wing-anti-ice
  difficulty: 1

- id: am-ii-l-007
  acs_code: AM.II.L.K3
  stem: "Why are stainless steel bellows installed in thermal anti-ice ducting?"
  choices: ["To regulate the bleed air pressure", "To trap moisture from the bleed air", "To absorb thermal expansion"]
  correct_index: 2
  explanation: "The ducts grow and distort as they heat up. Bellows flex to take up that movement without straining the joints."
  choice_explanations: ["A regulating valve controls the pressure.", "Bellows are flexible joints, not separators.", null]
  source_id: am-ii-l-thermal-wing-anti-ice
  difficulty: 2

- id: am-ii-l-008
  acs_code: AM.II.L.K6
  stem: "The insulation on a wing anti-ice duct is found soaked with hydraulic fluid. The duct passes its leak test. Is the installation acceptable?"
  choices: ["Yes; duct heat will dry the insulation in service", "Yes; the insulation is made of fire-resistant material", "No; flammable fluid on a hot duct is a fire hazard"]
  correct_index: 2
  explanation: "Anti-ice ducts carry very hot air. Their lagging must be secure and free of oil and hydraulic fluid, whether or not the duct leaks."
  choice_explanations: ["Heating fluid-soaked insulation is exactly the hazard to avoid.", "Fire-resistant lagging does not keep the fluid in it from burning.", null]
  source_id: am-ii-l-thermal-wing-anti-ice
  difficulty: 3

- id: am-ii-l-009
  acs_code: AM.II.L.K2
  stem: "In icing conditions, a transport airplane's wing anti-ice works with the selector at ON but does not come on at AUTO. What should be checked first?"
  choices: ["The wing anti-ice valves", "The ice detection system", "The bleed air supply ducts"]
  correct_index: 1
  explanation: "Manual operation shows that the air supply, valves and ducts work. The automatic mode also needs a signal from the ice detectors."
  choice_explanations: ["The valves are proved good by normal operation in the ON position.", null, "The same ducts deliver air successfully in the ON position."]
  source_id: am-ii-l-slat-anti-ice
  difficulty: 3

- id: am-ii-l-010
  acs_code: AM.II.L.K6
  stem: "What is a safe way to confirm on the ground that a pitot heater is working?"
  choices: ["Grip the tube until it feels warm", "Watch for a change on the ammeter as it is switched on", "Watch for a rise on the airspeed indicator"]
  correct_index: 1
  explanation: "A working element draws a noticeable current. The ammeter or loadmeter shows this without anyone touching the probe."
  choice_explanations: ["The tube can quickly become hot enough to cause a burn.", null, "Heating the tube does not create an airspeed indication."]
  source_id: am-ii-l-electric-anti-ice
  difficulty: 2

- id: am-ii-l-011
  acs_code: AM.II.L.K3
  stem: "Why is continuous electric anti-icing usually limited to small parts such as probes and drains?"
  choices: ["Elements cannot follow curved surfaces", "Large areas would draw too much current", "It does not work at high altitude"]
  correct_index: 1
  explanation: "The power required grows with the area that is heated. Large surfaces are therefore usually protected by bleed air, boots or fluid."
  choice_explanations: ["Heating blankets, tapes and films conform readily to curves.", null, "Electric probe heat works at the highest and coldest altitudes."]
  source_id: am-ii-l-electric-anti-ice
  difficulty: 2

- id: am-ii-l-012
  acs_code: AM.II.L.K3
  stem: "How does a weeping wing system prevent ice?"
  choices: ["Its fluid is heated and warms the leading edge skin", "Its fluid lowers the freezing point of the water", "Its fluid hardens into a lasting water-repellent coat"]
  correct_index: 1
  explanation: "Glycol-based fluid seeps from porous panels and mixes with the supercooled droplets. The mixture stays liquid and flows off the airplane."
  choice_explanations: ["The fluid works chemically and is not a source of heat.", null, "The fluid keeps flowing off the wing and must be supplied continuously."]
  source_id: am-ii-l-chemical-anti-ice
  difficulty: 2

- id: am-ii-l-013
  acs_code: AM.II.L.K4
  stem: "How do pneumatic boots protect a wing from ice?"
  choices: ["They expand to crack ice that has already formed", "They pulse to keep droplets from freezing", "They fill with hot air to melt the ice"]
  correct_index: 0
  explanation: "Boots are deicers, not anti-icers. Inflation breaks the ice, and the airstream carries the pieces away."
  choice_explanations: [null, "Boots cannot prevent freezing, and they act on existing ice.", "Boots work by changing shape, not by heat."]
  source_id: am-ii-l-deice-boot-operation
  difficulty: 1

- id: am-ii-l-014
  acs_code: AM.II.L.K4
  stem: "Deice boots inflate normally, but between cycles they lift and bulge in flight. What is the likely fault?"
  choices: ["Low output pressure from the air pump", "A worn conductive surface coating", "Loss of hold-down vacuum"]
  correct_index: 2
  explanation: "Suction is applied continuously to keep idle boots flat. Without it, the low pressure over the leading edge lets the tubes lift."
  choice_explanations: ["Low pressure would show up as weak inflation.", "A worn coating causes static discharge, not bulging.", null]
  source_id: am-ii-l-deice-boot-operation
  difficulty: 3

- id: am-ii-l-015
  acs_code: AM.II.L.K4
  stem: "Why are the boot sections on a large turboprop inflated in symmetrical pairs instead of all together?"
  choices: ["To give each section enough time to warm up in turn", "To prevent a buildup of static charge", "To keep the airflow disturbance small and balanced"]
  correct_index: 2
  explanation: "An inflated boot changes the shape of the airfoil. Inflating short, matching sections on both wings minimizes the disturbance and preserves control."
  choice_explanations: ["Pneumatic boots are not heated.", "The conductive outer ply handles static charge.", null]
  source_id: am-ii-l-deice-boot-operation
  difficulty: 2

- id: am-ii-l-016
  acs_code: AM.II.L.K6
  stem: "Oil is found in the deice boot pressure lines of an airplane with wet-type air pumps. Which component should be checked first?"
  choices: ["The vacuum regulator", "The boot deflate valve", "The oil separator"]
  correct_index: 2
  explanation: "A wet pump discharges some of its lubricating oil with the air. The separator should remove that oil and drain it back to the engine."
  choice_explanations: ["The regulator sets suction and does not remove oil from the pump's output.", "The deflate valve connects the boots to vacuum and is not a source of oil.", null]
  source_id: am-ii-l-air-pumps
  difficulty: 3

- id: am-ii-l-017
  acs_code: AM.II.L.K6
  stem: "An airplane has radio static in precipitation, and the surfaces of its deice boots are badly weathered. How could the boots be responsible?"
  choices: ["They no longer conduct static charge away", "They absorb water that shorts out the antennas", "They leak air that makes the wing skin vibrate"]
  correct_index: 0
  explanation: "A boot's outer ply is conductive neoprene. If it loses its conductivity, static builds up and discharges through the boot to the skin, which interferes with the radios."
  choice_explanations: [null, "The boots have no electrical connection to the antennas.", "An air leak affects inflation and does not cause radio noise."]
  source_id: am-ii-l-boot-construction-and-check
  difficulty: 3

- id: am-ii-l-018
  acs_code: AM.II.L.S2
  stem: "During a ground check of a deice boot system, the pressure gauge rises and falls as the boots cycle while the vacuum gauge stays nearly steady. What does this indicate?"
  choices: ["Normal operation", "A leak in one of the boots", "A sticking pressure regulator"]
  correct_index: 0
  explanation: "Pressure fluctuates as the tubes inflate and deflate. Suction should remain relatively constant throughout the cycle."
  choice_explanations: [null, "A leak would keep the pressure from reaching its specified value.", "Pressure is expected to vary as each set of tubes fills and empties."]
  source_id: am-ii-l-boot-construction-and-check
  difficulty: 2

- id: am-ii-l-019
  acs_code: AM.II.L.K6
  stem: "What should be used for routine cleaning of pneumatic deice boots?"
  choices: ["Mild soap and water", "Aviation gasoline on a rag", "An abrasive rubbing compound"]
  correct_index: 0
  explanation: "Boots are normally washed along with the airplane, using a mild soap solution. Fuel, oil and abrasion all shorten their life."
  choice_explanations: [null, "Gasoline deteriorates the boot material.", "Abrasives wear away the conductive surface."]
  source_id: am-ii-l-boot-maintenance-and-propeller-deice
  difficulty: 1

- id: am-ii-l-020
  acs_code: AM.II.L.K4
  stem: "How does current reach the heating elements of an electrically deiced propeller?"
  choices: ["Through brushes and slip rings", "Through the crankshaft bearings", "Through the propeller governor housing"]
  correct_index: 0
  explanation: "Stationary brushes ride on slip rings that turn with the spinner bulkhead. The heat loosens the ice, and centrifugal force throws it off."
  choice_explanations: [null, "Current through bearings would damage them and is not used.", "The governor controls blade pitch and carries no heater current."]
  source_id: am-ii-l-boot-maintenance-and-propeller-deice
  difficulty: 1

- id: am-ii-l-021
  acs_code: AM.II.L.K6
  stem: "After a night outside in blowing snow, a turbine engine's compressor is frozen and cannot be turned by hand. How should it be freed?"
  choices: ["Motor the engine with the starter to break the ice", "Chip the ice from the blades with a plastic scraper", "Blow hot air through the engine until it turns"]
  correct_index: 2
  explanation: "Snow that enters the intake can freeze in the compressor and lock it. Hot air is blown through the engine until the rotating parts move freely."
  choice_explanations: ["Forcing a frozen rotor can damage the blades and the starter.", "Ice must not be removed by force.", null]
  source_id: am-ii-l-ground-deicing
  difficulty: 2

- id: am-ii-l-022
  acs_code: AM.II.L.K4
  stem: "Light, dry snow covers an airplane parked outside at −10 °F. How should it be removed?"
  choices: ["Melt it with a hot air blower", "Blow it off with unheated air", "Rinse it off with a warm water spray"]
  correct_index: 1
  explanation: "Cold, dry snow is not bonded to the skin and can be blown away. Melting it turns an easy job into an ice removal."
  choice_explanations: ["The meltwater would refreeze and need further treatment.", null, "The water would freeze on the cold skin and in the hinges."]
  source_id: am-ii-l-ground-deicing
  difficulty: 2

- id: am-ii-l-023
  acs_code: AM.II.L.R2
  stem: "Why should ground deicing fluid not be sprayed directly at cabin windows?"
  choices: ["It freezes faster on plastic than on metal", "It can craze acrylic and get past the window seals", "It leaves a static charge on the panes"]
  correct_index: 1
  explanation: "A direct stream can damage acrylic panes and force fluid through their seals. Sensor openings, brakes and electrical parts are also kept out of the direct spray."
  choice_explanations: ["The fluid's freezing point does not depend on the surface.", null, "Static is not the reason for this restriction."]
  source_id: am-ii-l-ground-deicing
  difficulty: 2

- id: am-ii-l-024
  acs_code: AM.II.L.K5
  stem: "What precaution is needed during an operational check of windshield wipers?"
  choices: ["Dry the windshield so that streaks will show", "Lubricate the glass with rain repellent", "Keep the windshield clean and wet with water"]
  correct_index: 2
  explanation: "Water lubricates the blades, and a clean surface has no grit for them to drag. Both protect the windshield during the test."
  choice_explanations: ["Blades running on a dry windshield can scratch it.", "Undiluted repellent smears and restricts vision.", null]
  source_id: am-ii-l-rain-control
  difficulty: 2

- id: am-ii-l-025
  acs_code: AM.II.L.K5
  stem: "Rain repellent is accidentally discharged onto a dry windshield in the hangar. What should be done?"
  choices: ["Run the wipers until it clears", "Rinse it off with fresh water", "Leave it to cure as a coating"]
  correct_index: 1
  explanation: "Repellent is designed to be diluted and spread by heavy rain. Concentrated residue should be removed promptly with a thorough fresh water rinse."
  choice_explanations: ["Wipers smear undiluted repellent and make visibility worse.", null, "The residue restricts vision and can stain or corrode the skin."]
  source_id: am-ii-l-rain-control
  difficulty: 3

- id: am-ii-l-026
  acs_code: AM.II.L.K5
  stem: "How does a pneumatic rain removal system keep the windshield clear?"
  choices: ["Air motors drive the wiper blades at high speed", "Suction draws water into slots in the frame", "A blast of heated air breaks up the drops and blows them away"]
  correct_index: 2
  explanation: "Bleed air or blower air is directed across the outside of the windshield. It removes the rain and also warms the surface against freezing."
  choice_explanations: ["The system uses the air itself and has no blades.", "The system blows air over the glass and does not use suction.", null]
  source_id: am-ii-l-rain-control
  difficulty: 1

- id: am-ii-l-027
  acs_code: AM.II.L.K7
  stem: "Why do windshield wipers often fail to give clear vision in heavy rain at high airspeed?"
  choices: ["Air loads press the blades down until they stall", "Air loads reduce the pressure of the blades on the glass", "Windshield heat dries out the blades"]
  correct_index: 1
  explanation: "The slipstream lifts the blades so that they streak. Heavy rain also covers the glass faster than the blades can sweep it."
  choice_explanations: ["The slipstream tends to lift the blades, not press them down.", null, "The glass is wet in heavy rain, and heating does not cause the problem."]
  source_id: am-ii-l-rain-control
  difficulty: 2

- id: am-ii-l-028
  acs_code: AM.II.L.K3
  stem: "What keeps an electrically heated windshield from becoming too hot in normal operation?"
  choices: ["A circuit breaker that cycles on and off", "The insulating effect of the vinyl plies", "Temperature sensors that signal a heat control unit"]
  correct_index: 2
  explanation: "Thermistors or similar sensors report the windshield's temperature. The control unit uses that feedback to regulate power to the heating element."
  choice_explanations: ["A circuit breaker protects against excess current and does not regulate temperature.", "The vinyl adds toughness and does not control the heating.", null]
  source_id: am-ii-l-windshield-heat
  difficulty: 2

- id: am-ii-l-029
  acs_code: AM.II.L.K7
  stem: "A light airplane has ducts that blow warm cabin air over the inside of the windshield. Which threat to vision can this system handle?"
  choices: ["Clear ice from freezing rain in flight", "Fog and frost on the windshield", "Rime ice from flight in stratus clouds"]
  correct_index: 1
  explanation: "Warm air clears condensation and frost, much as in a car. It does not supply enough heat for flight in known icing."
  choice_explanations: ["A cabin air defroster is not an effective anti-icing system.", null, "Warm cabin air is not approved or adequate for flight in known icing."]
  source_id: am-ii-l-windshield-heat
  difficulty: 1
