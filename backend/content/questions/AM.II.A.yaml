- id: am-ii-a-001
  acs_code: AM.II.A.K1
  stem: "A rivet is removed from a joint that was overloaded. Its shank is joggled, and the holes in the sheets no longer line up. What happened?"
  choices: ["The rivet failed in tension", "The rivet was overdriven", "The rivet failed in shear"]
  correct_index: 2
  explanation: "A step in the shank shows that the sheets slid across each other and partly cut the rivet. The cause must be found, and the rivets are replaced with the next larger size."
  choice_explanations: ["Tension stretches the shank or pulls off a head instead of offsetting the shank.", "Overdriving flattens the shop head but does not shift the sheets.", null]
  source_id: am-ii-a-riveted-joint-inspection
  difficulty: 3

- id: am-ii-a-002
  acs_code: AM.II.A.K1
  stem: "Loose rivets are removed from a skin joint. The holes are slightly elongated but not cracked, and edge distance is ample. How should the joint be restored?"
  choices: ["Open the holes for rivets one size larger", "Drive longer rivets of the original diameter", "Install the original size in a stronger alloy"]
  correct_index: 0
  explanation: "A rivet must fill its hole to carry the load. Drilling for the next larger rivet makes an elongated hole round again."
  choice_explanations: [null, "Extra length makes a larger shop head but does not correct the shape of the hole.", "A stronger rivet would still move in an elongated hole."]
  source_id: am-ii-a-riveted-joint-inspection
  difficulty: 2

- id: am-ii-a-003
  acs_code: AM.II.A.K1
  stem: "Which pattern of tipped rivet heads most strongly suggests that a joint has shifted in service?"
  choices: ["Several consecutive heads tipped in the same direction", "Scattered heads tipped in different directions", "One tipped head with unbroken paint around it"]
  correct_index: 0
  explanation: "When a joint slips under load, neighboring rivets are all pushed the same way. Cracked paint around the heads is further evidence of movement."
  choice_explanations: [null, "Random tipping probably dates from installation.", "A single head with intact paint shows no sign of recent movement."]
  source_id: am-ii-a-riveted-joint-inspection
  difficulty: 3

- id: am-ii-a-004
  acs_code: AM.II.A.K2
  stem: "Two parts have rubbed together so hard that particles of the softer metal have torn loose and welded to the harder one. What is this defect called?"
  choices: ["Galling", "Brinelling", "Burnishing"]
  correct_index: 0
  explanation: "Galling is the breakdown of surfaces by excessive friction. Its mark is the transfer of metal from the softer part to the harder one."
  choice_explanations: [null, "Brinelling is shallow, rounded denting under a high load.", "Burnishing polishes a surface without removing metal."]
  source_id: am-ii-a-damage-and-defects
  difficulty: 1

- id: am-ii-a-005
  acs_code: AM.II.A.K2
  stem: "Parallel wrinkles run diagonally across a large area of a metal wing's skin. What do they usually indicate?"
  choices: ["The wing has been warped by an overload", "The skin has been fatigued by engine vibration", "The skin has been thinned by surface erosion"]
  correct_index: 0
  explanation: "Widespread diagonal wrinkles are the usual sign of a warped wing, from violent maneuvers, very rough air or a hard landing. The structure may be weakened even if nothing has broken."
  choice_explanations: [null, "Vibration tends to cause small cracks leading away from rivets.", "Erosion roughens a surface and does not wrinkle it."]
  source_id: am-ii-a-damage-and-defects
  difficulty: 3

- id: am-ii-a-006
  acs_code: AM.II.A.K2
  stem: "A damaged length of a member is cut out and replaced with a piece of identical material and shape, spliced at each end. What kind of repair is this?"
  choices: ["Repair by patching", "Repair by insertion", "Correction of negligible damage"]
  correct_index: 1
  explanation: "An insertion replaces the damaged portion with a matching one, and the splices transfer the load. It is used when a patch would be too large or would interfere with alignment."
  choice_explanations: ["A patch bridges the damage instead of replacing the section with an identical piece.", null, "Negligible damage is corrected without adding material."]
  source_id: am-ii-a-damage-classification
  difficulty: 2

- id: am-ii-a-007
  acs_code: AM.II.A.K3
  stem: "Why may a damaged skin NOT be replaced with a thinner sheet of a stronger alloy?"
  choices: ["A stronger alloy cannot be joined with solid rivets", "A sheet's resistance to buckling depends mainly on its thickness", "A thinner sheet needs a larger minimum bend radius"]
  correct_index: 1
  explanation: "Higher tensile strength does not make up for lost thickness. The buckling and torsional strength of sheet parts depends more on thickness than on the alloy's strength."
  choice_explanations: ["Strong alloys such as 7075 are routinely riveted.", null, "Thinner sheet can generally be bent more sharply, not less."]
  source_id: am-ii-a-maintaining-original-strength
  difficulty: 2

- id: am-ii-a-008
  acs_code: AM.II.A.K3
  stem: "A mechanic makes a large skin repair much heavier and stiffer than the original structure. What is the likely result?"
  choices: ["Longer fatigue life for all of the surrounding structure", "Early fatigue cracking in the center of the repair patch", "Faster fatigue of the structure at the edge of the repair"]
  correct_index: 2
  explanation: "Aircraft structure must flex under load. An overly strong repair forces the flexing to concentrate at its edges, where the metal fatigues sooner."
  choice_explanations: ["The abrupt change in stiffness shortens the life of the adjoining metal.", "The stiff center flexes least, so it is not where cracks start.", null]
  source_id: am-ii-a-maintaining-original-strength
  difficulty: 2

- id: am-ii-a-009
  acs_code: AM.II.A.K3
  stem: "How does aluminum alloy 7075 compare with 2024 as a structural material?"
  choices: ["It is weaker but has higher fracture toughness", "It is stronger and also has higher fracture toughness", "It is stronger but has lower fracture toughness"]
  correct_index: 2
  explanation: "Alloy 7075 offers higher strength than 2024. The tradeoff is lower fracture toughness, meaning less ability to tolerate a crack."
  choice_explanations: ["This is reversed, and describes 2024 compared with 7075.", "The added strength of 7075 comes with a loss of toughness.", null]
  source_id: am-ii-a-aluminum-alloys
  difficulty: 1

- id: am-ii-a-010
  acs_code: AM.II.A.K4
  stem: "What is the setback for the bend in this bracket?"
  choices: ["0.300 inch", "0.250 inch", "0.275 inch"]
  correct_index: 0
  explanation: "For a 90-degree bend, setback is the inside radius plus the thickness. Here it is 0.250 + 0.050 = 0.300 inch."
  choice_explanations: [null, "This is the radius alone, without the metal thickness.", "This adds half the thickness, which gives the radius of the neutral axis."]
  source_id: am-ii-a-bend-terms-and-setback
  difficulty: 2
  figure: am-ii-a-angle-bracket.svg
  figure_description: "The cross section of a bracket with one 90-degree bend. The outside dimensions of its legs are 1.50 inches and 2.00 inches. The inside bend radius is 0.25 inch and the sheet is 0.050 inch thick."

- id: am-ii-a-011
  acs_code: AM.II.A.K4
  stem: "The bend allowance for this bracket is 0.43 inch. How wide must the flat blank be cut?"
  choices: ["3.63 inches", "3.33 inches", "3.93 inches"]
  correct_index: 1
  explanation: "Setback is 0.25 + 0.05 = 0.30 inch, so the flats are 1.50 − 0.30 = 1.20 and 2.00 − 0.30 = 1.70 inches. The blank is 1.20 + 1.70 + 0.43 = 3.33 inches."
  choice_explanations: ["This subtracts the setback from just one leg.", null, "This adds the bend allowance without subtracting any setback."]
  source_id: am-ii-a-bend-allowance
  difficulty: 3
  figure: am-ii-a-angle-bracket.svg
  figure_description: "The cross section of a bracket with one 90-degree bend. The outside dimensions of its legs are 1.50 inches and 2.00 inches. The inside bend radius is 0.25 inch and the sheet is 0.050 inch thick."

- id: am-ii-a-012
  acs_code: AM.II.A.K4
  stem: "Where is the sight line drawn when laying out a bend for a cornice brake?"
  choices: ["One bend radius from the tangent line that goes under the nose bar", "Halfway between the two tangent lines of the bend", "One metal thickness from the tangent line outside the brake"]
  correct_index: 0
  explanation: "The sight line lies inside the bend allowance, one radius from the clamped tangent line. Lining it up with the edge of the nose bar makes the bend start exactly at that tangent line."
  choice_explanations: [null, "The middle of the bend allowance is a common error that misplaces the bend.", "The offset is the bend radius, measured from the tangent line under the nose bar."]
  source_id: am-ii-a-bend-allowance
  difficulty: 2

- id: am-ii-a-013
  acs_code: AM.II.A.K4
  stem: "How should a bend line be oriented relative to the grain of aluminum sheet whenever possible?"
  choices: ["Parallel to the grain", "At 45 degrees to the grain", "At 90 degrees to the grain"]
  correct_index: 2
  explanation: "Rolling gives sheet metal a grain. Bending across that grain, with the bend line at 90 degrees to it, lowers the risk of cracking."
  choice_explanations: ["A bend along the grain is the most likely to crack.", "A diagonal bend is a compromise, not the preferred direction.", null]
  source_id: am-ii-a-bend-terms-and-setback
  difficulty: 1

- id: am-ii-a-014
  acs_code: AM.II.A.K4
  stem: "Why are relief holes drilled at the corners of a flat pattern for a sheet metal box?"
  choices: ["To prevent cracking where the two bends meet", "To let moisture drain from the corners", "To reduce the setback needed for each flange"]
  correct_index: 0
  explanation: "Where two bend allowances overlap, the metal is crowded and heavily compressed. A relief hole removes that metal so that the corner does not crack."
  choice_explanations: [null, "Any drainage is incidental to their purpose.", "Setback depends on radius, thickness and angle."]
  source_id: am-ii-a-relief-holes
  difficulty: 1

- id: am-ii-a-015
  acs_code: AM.II.A.K4
  stem: "A stringer must lap over the flange of a former and still lie flat against the skin. What is formed in the stringer to allow this?"
  choices: ["A crimp", "A joggle", "A dimple"]
  correct_index: 1
  explanation: "A joggle is a small offset made with two opposite bends. Its depth equals the thickness of the part to be cleared, which keeps the joint smooth."
  choice_explanations: ["Crimping pleats an edge to shorten it for a curve.", null, "A dimple is a recess for a flush fastener head."]
  source_id: am-ii-a-joggling
  difficulty: 2

- id: am-ii-a-016
  acs_code: AM.II.A.K4
  stem: "Which drill is used to make the final hole for a 1/8-inch solid rivet?"
  choices: ["No. 40", "No. 21", "No. 30"]
  correct_index: 2
  explanation: "A rivet hole is about 0.003 inch larger than the shank. A No. 30 drill measures 0.1285 inch, which suits a 0.125-inch rivet."
  choice_explanations: ["A No. 40 drill, 0.098 inch, is for a 3/32-inch rivet.", "A No. 21 drill, 0.159 inch, is for a 5/32-inch rivet.", null]
  source_id: am-ii-a-drilling-rivet-holes
  difficulty: 1

- id: am-ii-a-017
  acs_code: AM.II.A.K5
  stem: "A mechanic is choosing the rivet size for a wing skin repair by copying the manufacturer's rivets. Which row should be the guide?"
  choices: ["The next parallel row inboard", "The next parallel row outboard", "The nearest row along the trailing edge"]
  correct_index: 0
  explanation: "Repair rivets may be sized from the next parallel row inboard on a wing. On a fuselage, the guide is the next parallel row forward."
  choice_explanations: [null, "Wing loads decrease toward the tip, so an outboard row may use rivets that are too small.", "Rivets in the light trailing edge structure may be too small for the repair."]
  source_id: am-ii-a-rivet-selection
  difficulty: 1

- id: am-ii-a-018
  acs_code: AM.II.A.K5
  stem: "Two 0.050-inch aluminum sheets are to be joined, and there are no existing rivets to copy. Using the three-times-thickness rule, which rivet diameter should be chosen?"
  choices: ["1/8 inch", "5/32 inch", "5/16 inch"]
  correct_index: 1
  explanation: "Multiply the sheet thickness by three: 0.050 × 3 = 0.150 inch. The next larger standard rivet is 5/32, or 0.156, inch."
  choice_explanations: ["At 0.125 inch, this rounds down instead of up from 0.150 inch.", null, "This triples the combined thickness instead of the thickness of one sheet."]
  source_id: am-ii-a-rivet-selection
  difficulty: 3

- id: am-ii-a-019
  acs_code: AM.II.A.K5
  stem: "Two 0.063-inch sheets will be joined with 1/8-inch universal head rivets. What rivet length is needed?"
  choices: ["3/16 inch", "1/4 inch", "5/16 inch"]
  correct_index: 2
  explanation: "The grip is 0.063 + 0.063 = 0.126 inch, and the shop head needs 1.5 × 0.125 = 0.188 inch. The total is 0.314 inch, or about 5/16 inch."
  choice_explanations: ["This is the shop head allowance without the grip.", "This leaves just one diameter to form the shop head.", null]
  source_id: am-ii-a-rivet-length-and-strength
  difficulty: 3

- id: am-ii-a-020
  acs_code: AM.II.A.K5
  stem: "A lap splice is made with rivets of the right size, but with fewer than the optimum number. How will the joint fail if it is overloaded?"
  choices: ["The rivets will shear before the sheet fails", "The sheet will tear between the rivet holes", "The rivet heads will pull off under tension"]
  correct_index: 0
  explanation: "With too few fasteners, each one carries too large a share of the load. Such a joint is critical in shear, so the rivets fail first."
  choice_explanations: [null, "A torn sheet with intact rivets is typical of a joint with too many fasteners.", "A lap splice loads its rivets across the shanks, in shear."]
  source_id: am-ii-a-maintaining-original-strength
  difficulty: 2

- id: am-ii-a-021
  acs_code: AM.II.A.K5
  stem: "In which structural material is a Hi-Lok pin normally installed in an interference fit hole?"
  choices: ["Carbon fiber composite", "Aluminum alloy", "Titanium alloy"]
  correct_index: 1
  explanation: "In aluminum, a Hi-Lok hole may be up to 0.002 inch smaller than the pin. Steel, titanium and composite structures use a clearance fit."
  choice_explanations: ["Composite structure uses a clearance fit, since a forced pin can damage the plies.", null, "Titanium, like steel, uses a clearance fit."]
  source_id: am-ii-a-hi-lok-fasteners
  difficulty: 1

- id: am-ii-a-022
  acs_code: AM.II.A.K6
  stem: "A 2024 sheet part is held in the air for a full minute between the solution heat treatment furnace and the quench tank. What is the likely effect?"
  choices: ["Greater distortion from a more severe quench", "A loss of resistance to intergranular corrosion", "Melting of constituents at the grain boundaries"]
  correct_index: 1
  explanation: "Sheet of 2024 must be quenched within 10 seconds. A longer delay lets alloying elements precipitate along the grain boundaries, which invites intergranular corrosion."
  choice_explanations: ["The delay makes the cooling slower, not more severe.", null, "Melting comes from too high a furnace temperature."]
  source_id: am-ii-a-heat-treatment
  difficulty: 3

- id: am-ii-a-023
  acs_code: AM.II.A.K6
  stem: "Some 2024 rivets were taken from the freezer and left on a bench for 2 hours. What must be done before they are driven?"
  choices: ["Heat-treat them again", "Chill them again overnight", "Warm them in boiling water"]
  correct_index: 0
  explanation: "A 2024 rivet age hardens and must be driven within 10 to 20 minutes of leaving the freezer. After that, it needs another heat treatment to be soft enough to drive."
  choice_explanations: [null, "Cold slows age hardening but cannot reverse it.", "Mild heating does not soften an aged rivet."]
  source_id: am-ii-a-icebox-rivets
  difficulty: 2

- id: am-ii-a-024
  acs_code: AM.II.A.K6
  stem: "Why is there a limit on how many times clad aluminum sheet may be solution heat-treated?"
  choices: ["Alloying elements diffuse from the core into the cladding", "The cladding melts at the solution temperature", "The core alloy loses its ability to age harden"]
  correct_index: 0
  explanation: "Each heating lets copper and other elements migrate into the pure aluminum layer. That reduces the corrosion protection, so only one to three reheat treatments are allowed."
  choice_explanations: [null, "Solution temperatures are well below the melting point of the cladding.", "Unclad alloys can be heat-treated repeatedly without harm."]
  source_id: am-ii-a-heat-treatment
  difficulty: 2

- id: am-ii-a-025
  acs_code: AM.II.A.K7
  stem: "This layout uses 5/32-inch universal head rivets. What is the minimum for dimension Z?"
  choices: ["15/64 inch", "15/32 inch", "5/16 inch"]
  correct_index: 2
  explanation: "Dimension Z is the edge distance, from the rivet center to the edge of the sheet. The minimum for universal head rivets is 2 diameters: 2 × 5/32 = 5/16 inch."
  choice_explanations: ["This is 1 1/2 diameters, which is less than the minimum edge distance.", "This is 3 diameters, the smallest allowable rivet pitch.", null]
  source_id: am-ii-a-rivet-spacing
  difficulty: 2
  figure: am-ii-a-rivet-layout.svg
  figure_description: "Two staggered horizontal rows of rivets in a sheet. Dimension X runs between the centers of neighboring rivets in the top row. Dimension Y runs from the top row's centerline to the bottom row's centerline. Dimension Z runs from the bottom row's centerline to the edge of the sheet."

- id: am-ii-a-026
  acs_code: AM.II.A.K7
  stem: "In this layout, dimension X is 1 inch. Using the usual proportion for staggered rows, what should dimension Y be?"
  choices: ["1/2 inch", "3/4 inch", "1 1/3 inches"]
  correct_index: 1
  explanation: "X is the rivet pitch and Y is the transverse pitch. Transverse pitch is usually 75 percent of pitch: 0.75 × 1 = 3/4 inch."
  choice_explanations: ["Half the pitch is the sideways stagger between rows, not the row spacing.", null, "This divides by 75 percent instead of multiplying."]
  source_id: am-ii-a-rivet-spacing
  difficulty: 3
  figure: am-ii-a-rivet-layout.svg
  figure_description: "Two staggered horizontal rows of rivets in a sheet. Dimension X runs between the centers of neighboring rivets in the top row. Dimension Y runs from the top row's centerline to the bottom row's centerline. Dimension Z runs from the bottom row's centerline to the edge of the sheet."

- id: am-ii-a-027
  acs_code: AM.II.A.K7
  stem: "What is likely to happen if a row of rivets is placed more than 4 diameters from the edge of a patch?"
  choices: ["The rivets will tear out through the edge", "The edge of the patch will lift", "The rivets will lose shear strength"]
  correct_index: 1
  explanation: "Edge distance should be between 2 and 4 rivet diameters. Beyond that, the rivets no longer hold the edge down and it tends to curl up."
  choice_explanations: ["Tear-out results from too little edge distance.", null, "A rivet's shear strength depends on its alloy and diameter."]
  source_id: am-ii-a-rivet-spacing
  difficulty: 2

- id: am-ii-a-028
  acs_code: AM.II.A.K8
  stem: "How should a solid universal head rivet be drilled for removal?"
  choices: ["Through the shop head, with a bit one size under the shank", "Through the whole rivet, with a bit the same size as the shank", "Through the manufactured head, with a bit one size under the shank"]
  correct_index: 2
  explanation: "The manufactured head is drilled to its own depth with a slightly undersized bit. The head is then snapped off and the shank punched out, leaving the hole unchanged."
  choice_explanations: ["The shop head is less well centered, so the hole is more easily damaged.", "Drilling right through at full size is likely to enlarge the hole.", null]
  source_id: am-ii-a-rivet-removal
  difficulty: 1

- id: am-ii-a-029
  acs_code: AM.II.A.K8
  stem: "In a general repair, 1/8-inch 2024 rivets are to be replaced one for one with 2117 rivets. Which size is required?"
  choices: ["1/8 inch", "3/32 inch", "5/32 inch"]
  correct_index: 2
  explanation: "Rivets of 2024 alloy up to 5/32 inch may be replaced with 2117 rivets that are 1/32 inch larger. That gives 1/8 + 1/32 = 5/32 inch, provided that edge distance and spacing are still adequate."
  choice_explanations: ["A 2117 rivet of the same size is weaker than the 2024 original.", "A smaller rivet of a weaker alloy would lose even more strength.", null]
  source_id: am-ii-a-rivet-length-and-strength
  difficulty: 3

- id: am-ii-a-030
  acs_code: AM.II.A.K8
  stem: "About how wide should the shop head of a properly driven 3/16-inch rivet be?"
  choices: ["7/32 inch", "3/8 inch", "9/32 inch"]
  correct_index: 2
  explanation: "A proper shop head is about 1 1/2 times the shank diameter. For this rivet, 1.5 × 3/16 = 9/32 inch."
  choice_explanations: ["A head this narrow is underdriven, at less than 1 1/4 diameters.", "A head 2 diameters wide is overdriven.", null]
  source_id: am-ii-a-rivet-length-and-strength
  difficulty: 2

- id: am-ii-a-031
  acs_code: AM.II.A.K8
  stem: "Flush rivets are needed in a skin that is thinner than the height of the rivet head. How should the holes be prepared?"
  choices: ["By machine countersinking the skin", "By dimpling the skin", "By drilling the holes oversize"]
  correct_index: 1
  explanation: "Sheet that is too thin for machine countersinking is dimpled. Dimpling forms the recess without removing any metal."
  choice_explanations: ["The cutter would go through the sheet and leave a knife edge or an enlarged hole.", null, "An oversize hole gives the head no seat and weakens the joint."]
  source_id: am-ii-a-countersinking-and-dimpling
  difficulty: 2

- id: am-ii-a-032
  acs_code: AM.II.A.K8
  stem: "Which sheet material must be hot dimpled?"
  choices: ["7075-T6", "2024-T3", "3003-H14"]
  correct_index: 0
  explanation: "Alloy 7075-T6 has poor formability and cracks if dimpled cold. Magnesium and titanium also need heated dies."
  choice_explanations: [null, "This alloy can be dimpled either hot or cold.", "This soft alloy forms easily without heat."]
  source_id: am-ii-a-hot-dimpling
  difficulty: 1

- id: am-ii-a-033
  acs_code: AM.II.A.K8
  stem: "After a CherryMAX rivet is pulled, the broken end of its stem feels rough. Why should it NOT be filed smooth?"
  choices: ["Filing weakens the locking collar, so the stem could fall out", "Filing work hardens the stem, so it could crack", "Filing shortens the grip, loosening the sheets"]
  correct_index: 0
  explanation: "A small locking collar at the head holds the stem in the sleeve. Filing damages that lock, and a rivet that loses its stem loses much of its shear strength."
  choice_explanations: [null, "The concern is the locking collar, not the hardness of the stem.", "Grip is set by the sleeve and the sheets, not by the stem's exposed end."]
  source_id: am-ii-a-blind-rivets
  difficulty: 2

- id: am-ii-a-034
  acs_code: AM.II.A.K9
  stem: "Chips catch fire while a magnesium part is being trimmed. What should be used to put out the fire?"
  choices: ["A layer of dry talc or graphite", "A carbon dioxide extinguisher", "A fine spray of water"]
  correct_index: 0
  explanation: "Burning magnesium is smothered with a dry powder, applied at least 1/2 inch deep. Water, foam and carbon dioxide are all unsafe on it."
  choice_explanations: [null, "Carbon dioxide must not be used on burning magnesium.", "Water on molten magnesium can cause a steam explosion."]
  source_id: am-ii-a-working-magnesium
  difficulty: 2

- id: am-ii-a-035
  acs_code: AM.II.A.K9
  stem: "A riveted patch has been added near the trailing edge of an aileron. Which check is needed to guard against flutter?"
  choices: ["A travel check of the aileron stops", "A new weighing of the whole airplane", "A check of the aileron's balance limits"]
  correct_index: 2
  explanation: "A patch adds weight and can move a control surface outside its balance limits. An unbalanced surface can flutter in flight."
  choice_explanations: ["Correct travel says nothing about the surface's weight distribution.", "The airplane's weight does not show the balance of one control surface.", null]
  source_id: am-ii-a-maintaining-original-strength
  difficulty: 2

- id: am-ii-a-036
  acs_code: AM.II.A.K10
  stem: "What is the highest working pressure to which an acetylene regulator may be set?"
  choices: ["5 psi", "29 psi", "15 psi"]
  correct_index: 2
  explanation: "Acetylene becomes dangerously unstable as its pressure rises. The working pressure must never be set above 15 psi."
  choice_explanations: ["Five psi is a typical working setting, not the limit.", "Near this pressure, free acetylene can explode from a slight shock.", null]
  source_id: am-ii-a-welding-gases
  difficulty: 1

- id: am-ii-a-037
  acs_code: AM.II.A.K10
  stem: "How is the acetylene hose of a gas welding outfit identified?"
  choices: ["Red, with right-hand threads and a plain nut", "Red, with left-hand threads and a grooved nut", "Green, with left-hand threads and a grooved nut"]
  correct_index: 1
  explanation: "The acetylene hose is red, and a groove in its nut shows the left-hand thread. Opposite threads keep the fuel and oxygen hoses from being swapped."
  choice_explanations: ["Right-hand threads and a plain nut mark the oxygen connection.", null, "Green is the color of the oxygen hose."]
  source_id: am-ii-a-welding-gases
  difficulty: 1

- id: am-ii-a-038
  acs_code: AM.II.A.K11
  stem: "An acetylene cylinder lay on its side for 3 hours during delivery. What should be done before it is used?"
  choices: ["Stand it upright for at least 90 minutes", "Vent it until no more acetone comes out", "Stand it upright for at least 6 hours"]
  correct_index: 2
  explanation: "Liquid acetone must settle so that it does not enter the regulator and torch. The cylinder stands for at least twice as long as it lay down: 2 × 3 = 6 hours."
  choice_explanations: ["The waiting time is double the time on its side, not half.", "Venting releases flammable gas and the acetone that keeps it stable.", null]
  source_id: am-ii-a-gas-cylinder-handling
  difficulty: 3

- id: am-ii-a-039
  acs_code: AM.II.A.K11
  stem: "How should the cylinder valves be opened when setting up for oxyacetylene welding?"
  choices: ["Oxygen fully, and acetylene about half a turn", "Acetylene fully, and oxygen about half a turn", "Both of them fully, against their stops"]
  correct_index: 0
  explanation: "The oxygen valve has a second seat that seals when it is fully open. The acetylene valve is opened just half a turn after pressure shows, so that it can be closed fast."
  choice_explanations: [null, "This is reversed; the oxygen valve can leak unless it is fully open.", "A fully open acetylene valve cannot be shut quickly in an emergency."]
  source_id: am-ii-a-gas-cylinder-handling
  difficulty: 2

- id: am-ii-a-040
  acs_code: AM.II.A.K12
  stem: "While steel is being gas welded, the flame hisses, its inner cone is short and pointed, and the puddle foams and throws sparks. What correction is needed?"
  choices: ["Reduce the acetylene", "Reduce the oxygen", "Fit a smaller tip"]
  correct_index: 1
  explanation: "These are the signs of an oxidizing flame, which burns steel. Cutting back the oxygen restores a neutral flame and a quiet, clear puddle."
  choice_explanations: ["Less acetylene would make the flame even more oxidizing.", null, "Tip size changes the amount of heat, not the mixture."]
  source_id: am-ii-a-welding-flames
  difficulty: 3

- id: am-ii-a-041
  acs_code: AM.II.A.K12
  stem: "A welding torch tip overheats, the flame disappears from the tip, and the torch makes a shrill squeal. What is happening?"
  choices: ["The regulator is venting excess pressure", "The gas mixture is burning back inside the torch", "The mixture has become slightly carburizing"]
  correct_index: 1
  explanation: "A shrill hiss or squeal signals a flashback, in which the gas ignites before it leaves the tip. Flashback arrestors keep that flame from traveling to the cylinders."
  choice_explanations: ["A regulator problem would not explain the overheated tip and the noise in the torch.", null, "A carburizing flame stays outside the tip and shows a feather."]
  source_id: am-ii-a-welding-gases
  difficulty: 2

- id: am-ii-a-042
  acs_code: AM.II.A.K13
  stem: "Why is alternating current normally selected for TIG welding aluminum?"
  choices: ["It breaks up the oxide film on the metal's surface", "It removes the need for shielding gas", "It melts the tungsten to supply filler metal"]
  correct_index: 0
  explanation: "Alternating current has a cleaning action that breaks up aluminum oxide. With the gas shield preventing new oxide, no flux is needed."
  choice_explanations: [null, "Shielding gas is still needed to stop new oxide from forming.", "The tungsten is not consumed, and filler is added separately."]
  source_id: am-ii-a-tig-aluminum-and-titanium
  difficulty: 2

- id: am-ii-a-043
  acs_code: AM.II.A.K13
  stem: "A finished TIG weld in titanium is dark blue, with patches of white powder. What should be done?"
  choices: ["Remove the weld completely and reweld it with better gas shielding", "Brush off the oxide and accept the weld if it has no cracks", "Reheat the weld with a torch until it turns bright silver"]
  correct_index: 0
  explanation: "Color shows how well hot titanium was shielded from air. Silver is good, but dark blue or powdery white means serious contamination, and the weld must be redone."
  choice_explanations: [null, "The contamination has embrittled the metal and is not just on the surface.", "Heating in air would add more contamination."]
  source_id: am-ii-a-tig-aluminum-and-titanium
  difficulty: 3

- id: am-ii-a-044
  acs_code: AM.II.A.K14
  stem: "What is the main purpose of the argon that flows from a TIG torch?"
  choices: ["To burn in the arc and add heat", "To quench the bead and harden it", "To keep oxides from forming in the puddle"]
  correct_index: 2
  explanation: "The inert gas surrounds the arc and the molten metal and keeps the air away. This prevents oxidation of the weld."
  choice_explanations: ["Argon is inert and does not burn.", "The gas is a shield, and rapid cooling is not wanted.", null]
  source_id: am-ii-a-inert-gas-welding
  difficulty: 1

- id: am-ii-a-045
  acs_code: AM.II.A.K15
  stem: "Which welded repair is used for a dent at a cluster in a steel tube fuselage?"
  choices: ["A split sleeve with its ends cut at 30 degrees", "A formed patch plate with fingers along the tubes", "An inner sleeve held in place by rosette welds"]
  correct_index: 1
  explanation: "A steel plate is formed over the cluster and welded along all of its edges. Each finger extends at least 1 1/2 diameters along its tube."
  choice_explanations: ["A split sleeve fits a straight run of tube between clusters.", null, "An inner sleeve is for splicing in a replacement length of tube."]
  source_id: am-ii-a-steel-tube-repairs
  difficulty: 1

- id: am-ii-a-046
  acs_code: AM.II.A.K15
  stem: "A 1-inch steel tube has a dent 2 inches long between clusters. What is the minimum length of tube that a welded split sleeve must fully enclose?"
  choices: ["3 1/2 inches", "5 inches", "4 inches"]
  correct_index: 1
  explanation: "The sleeve must reach at least 1 1/2 tube diameters beyond each edge of the damage. That is 1.5 + 2 + 1.5 = 5 inches, with the diagonal ends extending farther."
  choice_explanations: ["This adds the required overlap on just one side of the dent.", null, "This allows 1 diameter on each side instead of 1 1/2."]
  source_id: am-ii-a-steel-tube-repairs
  difficulty: 3

- id: am-ii-a-047
  acs_code: AM.II.A.K16
  stem: "Why is a 1/4-inch-thick 4130 steel fitting preheated to between 300 and 400 °F before it is gas welded?"
  choices: ["To anneal the whole fitting before the weld is started", "To keep the weld from cooling fast and turning brittle", "To burn excess carbon out of the surface of the steel"]
  correct_index: 1
  explanation: "Thick, cold metal draws heat from a weld so quickly that it acts as a quench. Preheating slows the cooling and prevents a brittle structure that cracks beside the bead."
  choice_explanations: ["Annealing steel takes a far higher temperature than 400 °F.", null, "Preheating does not change the carbon content of the steel."]
  source_id: am-ii-a-weld-quality
  difficulty: 2

- id: am-ii-a-048
  acs_code: AM.II.A.K16
  stem: "Which damaged landing gear part may generally be repaired by welding?"
  choices: ["A flat spring-steel main landing gear leg", "A machined upper oleo strut cylinder", "An axle assembly made of steel tubing"]
  correct_index: 2
  explanation: "Axle assemblies that are formed from steel tubing can take standard welded tube repairs. One that was heat-treated originally must be heat-treated again afterward."
  choice_explanations: ["A spring-steel leg should not be welded, and is replaced when damaged.", "Welding would distort this heat-treated, close-tolerance part.", null]
  source_id: am-ii-a-landing-gear-and-mount-welds
  difficulty: 2

- id: am-ii-a-049
  acs_code: AM.II.A.K17
  stem: "What carries the primary stresses in a true monocoque fuselage?"
  choices: ["The longerons", "The skin", "A welded tube frame"]
  correct_index: 1
  explanation: "A monocoque fuselage has formers and bulkheads for shape but no other bracing. The skin must carry the main loads and keep the structure rigid."
  choice_explanations: ["Longerons are added in semimonocoque construction.", null, "A tube frame carries the loads in a truss fuselage."]
  source_id: am-ii-a-fuselage-structures
  difficulty: 1

- id: am-ii-a-050
  acs_code: AM.II.A.K17
  stem: "Which heavy lengthwise members help the skin of a semimonocoque fuselage carry the primary bending loads?"
  choices: ["Stringers", "Bulkheads", "Longerons"]
  correct_index: 2
  explanation: "Longerons span several frames and share the main bending loads with the skin. Lighter and more numerous stringers supplement them."
  choice_explanations: ["Stringers are lighter members that mainly give shape and attach the skin.", "Bulkheads run across the fuselage, not along it.", null]
  source_id: am-ii-a-fuselage-structures
  difficulty: 1
