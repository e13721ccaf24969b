- id: am-i-e-001
  acs_code: AM.I.E.K11
  stem: "Steel tubing is marked SAE 4130. What do the digits 30 indicate?"
  choices: ["About 3.0 percent chromium", "About 0.30 percent carbon", "About 30,000 psi strength"]
  correct_index: 1
  explanation: "The first two digits of an SAE number identify the type of steel. The last two give the approximate carbon content in hundredths of a percent."
  choice_explanations: ["The alloy type is shown by the first two digits.", null, "The SAE number gives composition, and strength depends on heat treatment."]
  source_id: am-i-e-steel-alloys
  difficulty: 1

- id: am-i-e-002
  acs_code: AM.I.E.K1
  stem: "What is the main alloying element in 2024 aluminum?"
  choices: ["Zinc", "Manganese", "Copper"]
  correct_index: 2
  explanation: "The first digit of a wrought aluminum number gives the main alloying element, and 2 stands for copper. Copper makes the alloy heat treatable and strong, but lowers its corrosion resistance."
  choice_explanations: ["Zinc is the main element of the 7000 series, such as 7075.", "Manganese is the main element of the 3000 series, such as 3003.", null]
  source_id: am-i-e-wrought-aluminum
  difficulty: 1

- id: am-i-e-003
  acs_code: AM.I.E.K2
  stem: "A 2024 aluminum part has just been solution heat treated and quenched. How does it reach full strength?"
  choices: ["By being held below freezing for several days", "By being reheated and cooled slowly in the furnace", "By aging for several days at room temperature"]
  correct_index: 2
  explanation: "Aluminum alloy is still fairly soft right after the quench. Alloy 2024 ages naturally and develops its full properties in about 4 days at room temperature."
  choice_explanations: ["Cold storage delays aging and keeps the metal soft.", "Heating followed by slow cooling anneals the alloy and softens it.", null]
  source_id: am-i-e-alclad-and-heat-treatment
  difficulty: 2

- id: am-i-e-004
  acs_code: AM.I.E.K1
  stem: "What is Alclad sheet?"
  choices: ["An aluminum alloy core faced with pure aluminum", "A pure aluminum core faced with an alloy", "An aluminum alloy sheet with an anodized film"]
  correct_index: 0
  explanation: "The alloy core supplies strength, and thin layers of pure aluminum supply corrosion resistance. The cladding also protects the core electrolytically at scratches."
  choice_explanations: [null, "The layers are the other way around: the strong alloy is the core.", "Anodizing forms an oxide film, while cladding is a layer of metal."]
  source_id: am-i-e-alclad-and-heat-treatment
  difficulty: 1

- id: am-i-e-005
  acs_code: AM.I.E.K2
  stem: "A steel part has been hardened by heating and quenching and is now too brittle to use. Which treatment comes next?"
  choices: ["Annealing", "Nitriding", "Tempering"]
  correct_index: 2
  explanation: "Tempering reheats hardened steel to a temperature below its lower critical point. It trades a little hardness for much less brittleness."
  choice_explanations: ["Annealing would remove the hardness altogether and leave the steel at its weakest.", "Nitriding hardens the surface and is not the step that relieves quench brittleness.", null]
  source_id: am-i-e-steel-heat-treatment
  difficulty: 2

- id: am-i-e-006
  acs_code: AM.I.E.K2
  stem: "How is a welded steel assembly normalized?"
  choices: ["Heated above its upper critical point and quenched in oil", "Heated above its upper critical point and cooled in the furnace", "Heated above its upper critical point and cooled in still air"]
  correct_index: 2
  explanation: "Normalizing means heating past the upper critical point and then cooling in still air. It relieves welding stresses and refines the grain while leaving the steel stronger than annealing would."
  choice_explanations: ["A rapid quench hardens steel and adds internal stress.", "Very slow furnace cooling is annealing, which leaves the steel softer and weaker.", null]
  source_id: am-i-e-steel-heat-treatment
  difficulty: 2

- id: am-i-e-007
  acs_code: AM.I.E.K3
  stem: "Two overlapping sheets are riveted together and pulled in opposite directions along their length. What is the main stress on the rivets?"
  choices: ["Shear", "Tension", "Torsion"]
  correct_index: 0
  explanation: "The sheets try to slide over each other, which tends to slice each rivet across its shank. The stress that resists such sliding is shear."
  choice_explanations: [null, "The sheets are in tension, but the load acts across the rivet shanks, not along them.", "Nothing in this joint twists the rivets."]
  source_id: am-i-e-structural-stresses
  difficulty: 2

- id: am-i-e-008
  acs_code: AM.I.E.K3
  stem: "A test strip 0.50 inch wide and 0.10 inch thick pulls apart under a load of 3,000 pounds. What is its tensile strength?"
  choices: ["30,000 psi", "60,000 psi", "6,000 psi"]
  correct_index: 1
  explanation: "Tensile strength is the breaking load divided by the cross-sectional area. The area is 0.50 × 0.10 = 0.05 square inch, and 3,000 ÷ 0.05 = 60,000 psi."
  choice_explanations: ["30,000 divides the load by the thickness alone instead of the area.", null, "6,000 divides the load by the width alone instead of the area."]
  source_id: am-i-e-structural-stresses
  difficulty: 3

- id: am-i-e-009
  acs_code: AM.I.E.K11
  stem: "A fitting calls for a close-tolerance bolt. Which of these bolts is marked as one?"
  choices: ["Bolt 2", "Bolt 1", "Bolt 3"]
  correct_index: 0
  explanation: "A raised or recessed triangle on the head identifies a close-tolerance bolt. Dashes identify the material and say nothing about the fit."
  choice_explanations: [null, "A single dash is a material mark, used for corrosion-resistant steel.", "Two dashes are a material mark, used for aluminum alloy."]
  source_id: am-i-e-bolt-markings-and-grip
  difficulty: 2
  figure: am-i-e-bolt-heads.svg
  figure_description: "Three hex bolt heads seen from above. Bolt 1 is marked with a single raised dash. Bolt 2 is marked with a triangle around a cross. Bolt 3 is marked with two raised dashes."

- id: am-i-e-010
  acs_code: AM.I.E.K11
  stem: "Which of these bolts is made of aluminum alloy?"
  choices: ["Bolt 3", "Bolt 1", "Bolt 2"]
  correct_index: 0
  explanation: "AN aluminum alloy bolts carry two raised dashes on the head. Checking the marking keeps a weaker bolt from being installed in place of a steel one."
  choice_explanations: [null, "A single dash marks corrosion-resistant steel.", "The triangle marks a close-tolerance bolt, and this head lacks the aluminum marking."]
  source_id: am-i-e-bolt-markings-and-grip
  difficulty: 1
  figure: am-i-e-bolt-heads.svg
  figure_description: "Three hex bolt heads seen from above. Bolt 1 is marked with a single raised dash. Bolt 2 is marked with a triangle around a cross. Bolt 3 is marked with two raised dashes."

- id: am-i-e-011
  acs_code: AM.I.E.S5
  stem: "A bolt will join two plates that total 7/16 inch in thickness. Which of its dimensions should match that thickness?"
  choices: ["Its overall length", "Its grip length", "Its thread length"]
  correct_index: 1
  explanation: "The plain shank, or grip, should be as long as the joined parts are thick. A slightly longer grip can be taken up with washers totaling no more than 1/8 inch."
  choice_explanations: ["A bolt of that overall length would leave no threads for the nut.", null, "The threads belong in the nut, and the plain shank belongs in the hole."]
  source_id: am-i-e-bolt-markings-and-grip
  difficulty: 2

- id: am-i-e-012
  acs_code: AM.I.E.K4
  stem: "Which bolt does the part number AN4C7A describe?"
  choices: ["1/4-inch cadmium-plated steel, drilled shank", "1/4-inch corrosion-resistant steel, undrilled shank", "1/2-inch corrosion-resistant steel, drilled head"]
  correct_index: 1
  explanation: "The 4 gives the diameter in sixteenths, so 4/16 = 1/4 inch. C stands for corrosion-resistant steel, and the final A means that the shank has no cotter pin hole."
  choice_explanations: ["Cadmium-plated steel has no material letter, and the final A means an undrilled shank.", null, "The diameter is in sixteenths, not eighths, and a drilled head is shown by an H."]
  source_id: am-i-e-bolt-types
  difficulty: 3

- id: am-i-e-013
  acs_code: AM.I.E.K9
  stem: "An MS20004 internal wrenching bolt is damaged, and the stockroom offers an AN hex head bolt of the same size. May it be used?"
  choices: ["Yes, if a heat-treated washer goes under its head", "No, because the AN bolt is not as strong", "Yes, if it is tightened to the same torque"]
  correct_index: 1
  explanation: "Internal wrenching bolts are made of high-strength steel. A standard AN hex bolt lacks that strength, so the replacement must be another internal wrenching bolt."
  choice_explanations: ["A washer spreads the bearing load but adds no strength to the bolt.", null, "Equal torque does not make a weaker bolt carry the same load."]
  source_id: am-i-e-bolt-types
  difficulty: 2

- id: am-i-e-014
  acs_code: AM.I.E.K9
  stem: "A bracket near the exhaust reaches 400 °F and is attached with self-locking nuts. Which type is suitable?"
  choices: ["A nylon-insert locknut", "A fiber-insert locknut", "An all-metal locknut"]
  correct_index: 2
  explanation: "Fiber and nylon inserts are not used where the temperature exceeds 250 °F. All-metal locknuts lock by the springiness of the metal and are the type for hot areas."
  choice_explanations: ["Nylon inserts are limited to 250 °F.", "Fiber inserts share the 250 °F limit.", null]
  source_id: am-i-e-self-locking-nuts
  difficulty: 2

- id: am-i-e-015
  acs_code: AM.I.E.K4
  stem: "A bolt acts as a pivot and turns as a control linkage moves. Which nut should secure it?"
  choices: ["A nylon-insert self-locking nut", "A castellated nut with a cotter pin", "An all-metal self-locking nut"]
  correct_index: 1
  explanation: "Nuts that lock by friction alone are not used where the nut or bolt rotates. A castellated nut with a cotter pin is locked positively."
  choice_explanations: ["Rotation can work a friction-locked nut off the bolt.", null, "An all-metal locknut also relies on friction, which rotation can overcome."]
  source_id: am-i-e-self-locking-nuts
  difficulty: 2

- id: am-i-e-016
  acs_code: AM.I.E.K4
  stem: "Why is a bolt normally installed with its head up or forward?"
  choices: ["It carries more shear in that position", "It tends to stay in place if the nut is lost", "It keeps water from reaching the threads"]
  correct_index: 1
  explanation: "With the head up or forward, gravity and airflow tend to hold the bolt in its hole. The joint then has a chance of staying together if the nut comes off."
  choice_explanations: ["A bolt's shear strength does not depend on which way it points.", null, "The practice is about retention, not corrosion."]
  source_id: am-i-e-washers-and-bolt-installation
  difficulty: 1

- id: am-i-e-017
  acs_code: AM.I.E.K8
  stem: "A self-locking nut calls for 160 to 190 inch-pounds, not counting friction drag. It takes 15 inch-pounds to turn the nut before it seats. What range should the torque wrench indicate?"
  choices: ["145 to 175 inch-pounds", "175 to 205 inch-pounds", "160 to 190 inch-pounds"]
  correct_index: 1
  explanation: "Torque spent overcoming the locking feature does not clamp the joint, so it is added to the specified value. The range is 160 + 15 = 175 to 190 + 15 = 205 inch-pounds."
  choice_explanations: ["Subtracting the drag leaves the joint 30 inch-pounds short.", null, "This ignores the 15 inch-pounds spent in turning the locking feature."]
  source_id: am-i-e-torque-procedures
  difficulty: 3

- id: am-i-e-018
  acs_code: AM.I.E.K8
  stem: "A castle nut on an airframe bolt reaches its maximum torque with no slot lined up with the cotter pin hole. What should the mechanic do?"
  choices: ["Change the washer or the nut and apply the torque again", "Keep tightening until the next slot lines up", "Back off below minimum torque to the last slot"]
  correct_index: 0
  explanation: "Alignment must be reached between the minimum and maximum torque. A different washer or nut shifts where the slots stop, so the hole can line up within that range."
  choice_explanations: [null, "Going past maximum torque overstresses the threads.", "An undertorqued joint lets the bolt and parts wear."]
  source_id: am-i-e-torque-procedures
  difficulty: 3

- id: am-i-e-019
  acs_code: AM.I.E.K10
  stem: "A bolt fails its stretch check because it is permanently longer than the limit. Which installation error most likely caused this?"
  choices: ["Leaving out the friction drag allowance", "Tightening it beyond the maximum torque", "Turning the nut instead of the head"]
  correct_index: 1
  explanation: "Tightening a nut stretches the bolt, and that tension clamps the joint. Too much torque stretches the bolt permanently, which is why many bolts get a stretch check before reuse."
  choice_explanations: ["Omitting drag torque leaves a bolt with too little tension, not too much.", null, "Turning the nut is the preferred way to apply torque."]
  source_id: am-i-e-torque-procedures
  difficulty: 2

- id: am-i-e-020
  acs_code: AM.I.E.K8
  stem: "With the adapter shown, what should the wrench indicate to put 300 inch-pounds on the nut?"
  choices: ["300 inch-pounds", "375 inch-pounds", "240 inch-pounds"]
  correct_index: 2
  explanation: "The reading equals the desired torque times wrench length divided by total length. Here 300 × 12 ÷ (12 + 3) = 240 inch-pounds."
  choice_explanations: ["A reading of 300 would put 375 inch-pounds on the nut, because the adapter lengthens the lever.", "375 comes from inverting the length ratio.", null]
  source_id: am-i-e-torque-wrenches
  difficulty: 3
  figure: am-i-e-torque-extension.svg
  figure_description: "A torque wrench measures 12 inches from the center of its handgrip to its square drive. An adapter in line with the wrench adds 3 inches from the square drive to the center of the nut."

- id: am-i-e-021
  acs_code: AM.I.E.R2
  stem: "A mechanic forgets to correct for the adapter shown and pulls until the wrench reads 480 inch-pounds. How much torque does the nut receive?"
  choices: ["50 foot-pounds", "40 foot-pounds", "32 foot-pounds"]
  correct_index: 0
  explanation: "Actual torque is the reading times total length divided by wrench length: 480 × 15 ÷ 12 = 600 inch-pounds. Dividing by 12 gives 50 foot-pounds."
  choice_explanations: [null, "40 foot-pounds is just the wrench reading converted, with no allowance for the adapter.", "32 foot-pounds inverts the ratio, but a longer lever raises the torque at the nut."]
  source_id: am-i-e-torque-wrenches
  difficulty: 3
  figure: am-i-e-torque-extension.svg
  figure_description: "A torque wrench measures 12 inches from the center of its handgrip to its square drive. An adapter in line with the wrench adds 3 inches from the square drive to the center of the nut."

- id: am-i-e-022
  acs_code: AM.I.E.K10
  stem: "What is the preload of a threaded fastener?"
  choices: ["The torque needed to turn its nut before seating", "The shear load that it carries in flight", "The tension built up in it by tightening"]
  correct_index: 2
  explanation: "Torque turns the nut or collar along the threads and stretches the fastener. The resulting tension, called preload or clamp-up, holds the parts together."
  choice_explanations: ["That is friction drag torque, which does not clamp the joint.", "Preload exists before any service load and acts along the fastener.", null]
  source_id: am-i-e-preload
  difficulty: 1

- id: am-i-e-023
  acs_code: AM.I.E.K10
  stem: "While a Hi-Lok collar is being tightened, its wrenching section snaps off. What does this mean?"
  choices: ["The designed preload has been reached", "The collar has been overtorqued", "The pin has too short a grip length"]
  correct_index: 0
  explanation: "A Hi-Lok collar shears at the torque that gives the intended clamp-up. No further torque inspection is needed."
  choice_explanations: [null, "The wrenching section is made to break away, which prevents overtorque.", "The break occurs on every correct installation and does not signal a grip error."]
  source_id: am-i-e-preload
  difficulty: 2

- id: am-i-e-024
  acs_code: AM.I.E.S11
  stem: "What size is an MS20426AD4-6 rivet?"
  choices: ["1/4 inch in diameter and 3/8 inch long", "1/8 inch in diameter and 3/4 inch long", "1/8 inch in diameter and 3/8 inch long"]
  correct_index: 2
  explanation: "The first number is the diameter in thirty-seconds: 4/32 = 1/8 inch. The dash number is the length in sixteenths: 6/16 = 3/8 inch."
  choice_explanations: ["This reads the diameter in sixteenths, as for a bolt, but rivet diameters are in thirty-seconds.", "This reads the length in eighths, but rivet lengths are in sixteenths.", null]
  source_id: am-i-e-solid-rivets
  difficulty: 3

- id: am-i-e-025
  acs_code: AM.I.E.K9
  stem: "Which rivet alloy is used to join magnesium alloy structure?"
  choices: ["2117", "5056", "2024"]
  correct_index: 1
  explanation: "The 5056 rivet resists corrosion when in contact with magnesium. A rivet has to be compatible with the material that it joins as well as strong enough."
  choice_explanations: ["2117 is the everyday rivet for aluminum alloy structure.", null, "2024 is a high-strength icebox rivet for aluminum alloy structure."]
  source_id: am-i-e-solid-rivets
  difficulty: 1

- id: am-i-e-026
  acs_code: AM.I.E.K2
  stem: "Why are 2024 rivets kept in a freezer after heat treatment?"
  choices: ["To shrink them so that they slip into their holes", "To complete the hardening that the quench began", "To delay age hardening so that they can be driven"]
  correct_index: 2
  explanation: "These rivets start to age harden within minutes at room temperature. Storage below 32 °F keeps them soft enough to form a good head."
  choice_explanations: ["The cold is for keeping the rivets soft, not for changing their fit.", "Cold slows hardening, which goes ahead at room temperature.", null]
  source_id: am-i-e-solid-rivets
  difficulty: 2

- id: am-i-e-027
  acs_code: AM.I.E.K4
  stem: "How is a 7 × 19 control cable constructed?"
  choices: ["Nineteen strands, each of seven wires", "Seven strands, each of 19 wires", "Seven wires, each of 19 gauge"]
  correct_index: 1
  explanation: "A cable designation gives the number of strands and then the wires in each. The many fine wires of 7 × 19 cable make it flexible enough for primary controls that run over pulleys."
  choice_explanations: ["The number of strands comes first in the designation.", null, "Neither number gives a wire size."]
  source_id: am-i-e-control-cables
  difficulty: 1

- id: am-i-e-028
  acs_code: AM.I.E.K4
  stem: "The head of a flush Dzus stud shows a diameter code of 5 and a length code of 50. What size is the stud?"
  choices: ["5/32 inch in diameter and 0.50 inch long", "5/16 inch in diameter and 0.05 inch long", "5/16 inch in diameter and 0.50 inch long"]
  correct_index: 2
  explanation: "Dzus diameter is given in sixteenths of an inch, so 5 means 5/16 inch. Length is given in hundredths, so 50 means 0.50 inch."
  choice_explanations: ["Thirty-seconds are used for rivet diameters, not for Dzus studs.", "The length code is in hundredths of an inch, not thousandths.", null]
  source_id: am-i-e-dzus-fasteners
  difficulty: 3

- id: am-i-e-029
  acs_code: AM.I.E.K5
  stem: "All of these bolts have right-hand threads. Which pair is safety wired correctly?"
  choices: ["Pair 1", "Pair 2", "Pair 3"]
  correct_index: 2
  explanation: "The wire must pull each bolt clockwise. In pair 3 it pulls the top of the left head to the right and the bottom of the right head to the left, which tightens both."
  choice_explanations: ["The wire pulls the left bolt clockwise but the right bolt counterclockwise.", "The wire pulls both bolts counterclockwise, the loosening direction.", null]
  source_id: am-i-e-safety-wire
  difficulty: 3
  figure: am-i-e-safety-wire.svg
  figure_description: "Three pairs of right-hand-thread bolts seen from above, each pair side by side and joined by twisted safety wire. In pair 1 the wire runs from the top edge of the left head to the top edge of the right head. In pair 2 it runs from the bottom edge of the left head to the top edge of the right head. In pair 3 it runs from the top edge of the left head to the bottom edge of the right head."

- id: am-i-e-030
  acs_code: AM.I.E.K5
  stem: "The bolts in each pair are 3 inches apart and have 0.070-inch wire holes. What is the smallest wire diameter that should be used for the safetying method shown?"
  choices: ["0.032 inch", "0.020 inch", "0.063 inch"]
  correct_index: 0
  explanation: "The figure shows the double-twist method, which generally takes wire of at least 0.032 inch in holes larger than 0.045 inch. The exception for thinner wire needs both smaller holes and closer spacing than these bolts have."
  choice_explanations: [null, "0.020-inch wire may be used in holes up to 0.062 inch when the parts are less than 2 inches apart.", "Using the largest wire that fits the hole is the rule for the single-wire method."]
  source_id: am-i-e-safety-wire
  difficulty: 2
  figure: am-i-e-safety-wire.svg
  figure_description: "Three pairs of right-hand-thread bolts seen from above, each pair side by side and joined by twisted safety wire. In pair 1 the wire runs from the top edge of the left head to the top edge of the right head. In pair 2 it runs from the bottom edge of the left head to the top edge of the right head. In pair 3 it runs from the top edge of the left head to the bottom edge of the right head."

- id: am-i-e-031
  acs_code: AM.I.E.K5
  stem: "Which wire should secure the guard over an emergency exit handle?"
  choices: ["0.020-inch copper", "0.020-inch stainless steel", "0.032-inch Monel"]
  correct_index: 0
  explanation: "Wire on an emergency device must break when someone pulls the handle. Thin copper or brass shear wire shows tampering without preventing operation."
  choice_explanations: [null, "Even thin stainless wire may be too strong to break in an emergency.", "Monel is a strong locking wire and is not allowed on emergency mechanisms."]
  source_id: am-i-e-safety-wire
  difficulty: 2

- id: am-i-e-032
  acs_code: AM.I.E.K5
  stem: "Which finding on a newly installed cotter pin needs to be corrected?"
  choices: ["The upper prong has been cut shorter", "The lower prong rests on the washer", "The pin has almost no side play"]
  correct_index: 1
  explanation: "The prong that is bent down should lie against the nut and stop short of the washer. It is trimmed if it is too long."
  choice_explanations: ["Trimming is the proper way to keep a prong within the bolt diameter.", null, "A cotter pin is supposed to fit its hole closely."]
  source_id: am-i-e-cotter-pins
  difficulty: 2

- id: am-i-e-033
  acs_code: AM.I.E.K6
  stem: "A shaft is turned through one revolution in V-blocks. The dial indicator swings from −0.002 inch to +0.005 inch. What is the total indicated runout?"
  choices: ["0.007 inch", "0.003 inch", "0.005 inch"]
  correct_index: 0
  explanation: "Runout is the total swing of the needle. From −0.002 to +0.005 is 0.002 + 0.005 = 0.007 inch."
  choice_explanations: [null, "0.003 inch treats both readings as if they were on the same side of zero.", "0.005 inch leaves out the travel below zero."]
  source_id: am-i-e-dial-indicator
  difficulty: 3

- id: am-i-e-034
  acs_code: AM.I.E.K6
  stem: "Which tool checks an installed brake disc for warp?"
  choices: ["An outside micrometer across the disc", "A slide caliper across the disc's rim", "A dial indicator clamped to the structure"]
  correct_index: 2
  explanation: "Warp shows up as side-to-side movement while the disc turns. A rigidly mounted dial indicator reads that movement in thousandths of an inch."
  choice_explanations: ["A micrometer measures thickness, and a warped disc can be uniformly thick.", "A caliper gives a dimension at one spot and cannot show wobble.", null]
  source_id: am-i-e-dial-indicator
  difficulty: 1

- id: am-i-e-035
  acs_code: AM.I.E.K7
  stem: "Why is rosin flux used for soldering electrical connections?"
  choices: ["It lowers the solder's melting point", "It leaves no corrosive residue", "It conducts current across the joint"]
  correct_index: 1
  explanation: "Flux cleans the metal so that solder can flow, but most fluxes go on to corrode the joint. Rosin does not, so it is the flux for electrical work."
  choice_explanations: ["The melting point is set by the proportions of tin and lead.", null, "The solder carries the current, and flux just cleans the surfaces."]
  source_id: am-i-e-soldering
  difficulty: 1

- id: am-i-e-036
  acs_code: AM.I.E.K7
  stem: "A soldering iron is fully hot, but its tip is dark and barely heats the joint. What should be done?"
  choices: ["Clean and flux the tip, then coat it with solder", "Press the tip harder against the joint", "Melt solder on the tip and drip it on the joint"]
  correct_index: 0
  explanation: "An iron transfers heat well when its tip is clean and tinned. Tinning leaves a thin, bright layer of solder that carries heat into the work."
  choice_explanations: [null, "Pressure does not get heat through an oxidized tip.", "Solder will not flow into a joint that is still cold."]
  source_id: am-i-e-soldering
  difficulty: 2

- id: am-i-e-037
  acs_code: AM.I.E.K12
  stem: "How far should a butt weld penetrate the base metal?"
  choices: ["25 to 50 percent of its thickness", "100 percent of its thickness", "75 percent of its thickness"]
  correct_index: 1
  explanation: "Thorough fusion is the most important feature of a sound weld. A butt weld must be fused through the whole thickness of the base metal."
  choice_explanations: ["25 to 50 percent is the requirement for a fillet weld.", null, "Partial penetration leaves an unfused root in a butt joint."]
  source_id: am-i-e-weld-inspection
  difficulty: 1

- id: am-i-e-038
  acs_code: AM.I.E.K12
  stem: "Which description fits an acceptable weld bead?"
  choices: ["Uniform in width, with even ripples that blend into the base metal", "Built up high, with rounded edges that sit on top of the base metal", "Narrow and flat, with long ripples that come to sharp points"]
  correct_index: 0
  explanation: "A sound weld is even in width and ripple and is feathered into the metal on both sides. It shows no burning, pores or inclusions."
  choice_explanations: [null, "Edges that do not blend in are cold laps, a sign of poor fusion.", "Long, pointed ripples show too much heat or an oxidizing flame."]
  source_id: am-i-e-weld-inspection
  difficulty: 2

- id: am-i-e-039
  acs_code: AM.I.E.K13
  stem: "A gas weld is rough and irregular, with cold laps and edges that are not feathered into the base metal. What is the likely cause?"
  choices: ["Too little heat", "Too much oxygen", "Too much acetylene"]
  correct_index: 0
  explanation: "Without enough heat, the filler lies on the base metal instead of fusing with it. The result is cold laps and poor penetration."
  choice_explanations: [null, "An oxidizing flame leaves long, pointed ripples.", "Excess acetylene boils the puddle and leaves bumps and craters."]
  source_id: am-i-e-weld-inspection
  difficulty: 3

- id: am-i-e-040
  acs_code: AM.I.E.K13
  stem: "A gas weld has small bumps along its center and a crater at its finish, and the welder says that the puddle boiled. What was wrong?"
  choices: ["The flame was not hot enough", "The flame had excess acetylene", "The filler rod was too large"]
  correct_index: 1
  explanation: "Too much acetylene makes the puddle boil. The finished weld shows bumps and craters outside and has pockets and porosity inside."
  choice_explanations: ["Too little heat gives cold laps and unblended edges, not a boiling puddle.", null, "Rod size affects penetration but does not make the puddle boil."]
  source_id: am-i-e-weld-inspection
  difficulty: 3

- id: am-i-e-041
  acs_code: AM.I.E.K14
  stem: "A porous weld on a steel fitting has to be redone. What is the correct procedure?"
  choices: ["Run a second, hotter bead over the top of the old weld", "Fill the pores with brazing rod and file them smooth", "Remove all of the old weld, then weld the joint again"]
  correct_index: 2
  explanation: "Defective weld metal has to come out completely before a joint is rewelded. The new bead can then fuse with sound, clean base metal."
  choice_explanations: ["Welding over a weld buries the defect and can make the metal brittle.", "Fillers hide defects, and filing takes strength from a weld.", null]
  source_id: am-i-e-weld-repair-practices
  difficulty: 2

- id: am-i-e-042
  acs_code: AM.I.E.K14
  stem: "Why should a brass wire brush not be used to clean steel tubing before welding?"
  choices: ["It leaves deposits that can crack the weld", "It cuts scratches that thin the wall", "It magnetizes the steel around the joint"]
  correct_index: 0
  explanation: "A brass or bronze brush leaves traces of dissimilar metal on the steel. Those traces weaken the weld and may cause it to crack."
  choice_explanations: [null, "Brass is softer than steel and rubs off on it instead of cutting it.", "Brass is not magnetic."]
  source_id: am-i-e-weld-repair-practices
  difficulty: 2

- id: am-i-e-043
  acs_code: AM.I.E.K14
  stem: "What is a rosette weld in a steel tube repair?"
  choices: ["A weld around the V-shaped end of a sleeve that fits over the tube", "A weld around the point where several tubes meet in one joint", "A weld through a hole in the outer tube that fuses it to the inner tube"]
  correct_index: 2
  explanation: "A hole, typically a quarter of the tube's diameter, is drilled in the outer tube and welded around its edge. The weld ties the outer tube to the one inside it."
  choice_explanations: ["That describes a fishmouth weld.", "That describes a cluster weld.", null]
  source_id: am-i-e-engine-mount-repairs
  difficulty: 1

- id: am-i-e-044
  acs_code: AM.I.E.R3
  stem: "A part arrives with an overstamped serial number and no traceability documents. What should the mechanic do first?"
  choices: ["Segregate it and question the supplier", "Install it if its dimensions check out", "Stock it and note the defect on its tag"]
  correct_index: 0
  explanation: "A suspect part is kept apart from serviceable stock while the supplier is asked to account for it. If the doubt remains, it is reported on FAA Form 8120-11."
  choice_explanations: [null, "An unapproved part can match an approved one in size and looks.", "A suspect part in stock can be drawn and installed by someone else."]
  source_id: am-i-e-suspected-unapproved-parts
  difficulty: 2
