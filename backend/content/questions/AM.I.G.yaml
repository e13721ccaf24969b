- id: am-i-g-001
  acs_code: AM.I.G.K2
  stem: "An anodic metal is bolted directly to a cathodic metal. What else must be present for electrochemical corrosion to begin?"
  choices: ["An outside voltage applied across the joint", "A conductive liquid that touches both metals", "A steady tensile stress in the anodic metal"]
  correct_index: 1
  explanation: "A corrosion cell needs an anode, a cathode, electrical contact and an electrolyte. The bolted joint supplies the first three, so keeping moisture out prevents the attack."
  choice_explanations: ["The two metals produce their own voltage, as in a battery.", null, "Stress is a condition for stress corrosion cracking, not for a corrosion cell."]
  source_id: am-i-g-corrosion-theory
  difficulty: 2

- id: am-i-g-002
  acs_code: AM.I.G.K6
  stem: "The paint around several rivets on an older aluminum skin has risen into small blisters and lumps. What should the mechanic suspect?"
  choices: ["A topcoat that was sprayed on too heavily", "Normal weathering of the paint by sunlight", "Corrosion products building up under the paint"]
  correct_index: 2
  explanation: "Corrosion products occupy more space than the original metal and push the paint up. Blisters, lumps and flakes can be the first visible sign of attack."
  choice_explanations: ["Excess paint forms runs and sags at the time of painting.", "Sunlight dulls a finish broadly and does not raise lumps at fasteners.", null]
  source_id: am-i-g-corrosion-theory
  difficulty: 2

- id: am-i-g-003
  acs_code: AM.I.G.K3
  stem: "Wormlike tracks are spreading under the polyurethane paint of an airplane based in a humid climate. What form of corrosion is this?"
  choices: ["Filiform", "Fretting", "Exfoliation"]
  correct_index: 0
  explanation: "Filiform corrosion tunnels beneath organic coatings, especially polyurethane. It needs high humidity and a slightly acidic surface."
  choice_explanations: [null, "Fretting occurs between surfaces that rub together and leaves dark debris.", "Exfoliation lifts the metal itself in layers."]
  source_id: am-i-g-filiform-and-pitting
  difficulty: 2

- id: am-i-g-004
  acs_code: AM.I.G.K6
  stem: "White, powdery blotches are wiped from a bare aluminum part, revealing tiny holes in the metal. What is this?"
  choices: ["Fretting corrosion", "Pitting corrosion", "A normal oxide film"]
  correct_index: 1
  explanation: "Pitting shows first as a white or gray dust with small cavities beneath it. The pits can run much deeper than their openings suggest."
  choice_explanations: ["Fretting needs two mating surfaces and leaves dark debris on aluminum.", null, "The protective oxide is smooth and leaves no holes."]
  source_id: am-i-g-filiform-and-pitting
  difficulty: 2

- id: am-i-g-005
  acs_code: AM.I.G.K3
  stem: "The surface of an extruded aluminum spar is swelling and lifting away in thin layers. What is the condition?"
  choices: ["Filiform corrosion", "Exfoliation corrosion", "Uniform surface etching"]
  correct_index: 1
  explanation: "Exfoliation is advanced intergranular corrosion. Corrosion products expand along the grain boundaries and pry the grains apart, most often in extrusions."
  choice_explanations: ["Filiform corrosion makes threadlike tracks under paint and does not split the metal into layers.", null, "Surface corrosion dulls and roughens the metal without lifting it."]
  source_id: am-i-g-intergranular-stress-fretting
  difficulty: 2

- id: am-i-g-006
  acs_code: AM.I.G.K2
  stem: "What makes a high-strength aluminum alloy more prone to intergranular corrosion?"
  choices: ["Shot peening of its surface", "Improper heat treatment", "Cladding with pure aluminum"]
  correct_index: 1
  explanation: "Faulty heating or cooling leaves the alloy's structure nonuniform. Its grain boundaries are then attacked when the metal meets a corrosive environment."
  choice_explanations: ["Shot peening is protective and raises resistance to stress corrosion.", null, "Cladding protects the alloy core."]
  source_id: am-i-g-intergranular-stress-fretting
  difficulty: 1

- id: am-i-g-007
  acs_code: AM.I.G.K3
  stem: "Several rivets on an engine cowling have black rings around their heads. What is the most likely cause?"
  choices: ["Slight movement between the rivets and the skin", "Overheating of the rivets by the exhaust system", "Caustic cleaner trapped beneath the rivet heads"]
  correct_index: 0
  explanation: "These are smoking rivets, a sign of fretting corrosion. Tiny movements between surfaces that should be tight grind off fine, dark debris."
  choice_explanations: [null, "Heat would discolor a whole area and not leave debris around individual rivets.", "Chemical attack on aluminum leaves white or gray deposits."]
  source_id: am-i-g-intergranular-stress-fretting
  difficulty: 3

- id: am-i-g-008
  acs_code: AM.I.G.K3
  stem: "A high-strength aluminum fitting on a seaplane has cracked beside a tightly pressed-in bushing, although it carries almost no cyclic load. What is the likely cause?"
  choices: ["Fretting corrosion", "Stress corrosion cracking", "Filiform corrosion"]
  correct_index: 1
  explanation: "A press fit keeps the surrounding metal under constant stress. Combined with salt water, that stress can crack a high-strength aluminum alloy."
  choice_explanations: ["Fretting needs relative motion and leaves pits and dark debris.", null, "Filiform corrosion leaves tracks under paint and does not crack a fitting."]
  source_id: am-i-g-intergranular-stress-fretting
  difficulty: 3

- id: am-i-g-009
  acs_code: AM.I.G.K5
  stem: "Which routine task does the most to prevent corrosion inside a fuselage belly?"
  choices: ["Sealing over the drain holes", "Polishing the outside skin", "Keeping the drain holes open"]
  correct_index: 2
  explanation: "Corrosion needs moisture, and water collects at the low points of the structure. Open drain holes and passages let it escape."
  choice_explanations: ["Water enters in many ways, and sealed drains trap it inside.", "Exterior polish does nothing about moisture within the structure.", null]
  source_id: am-i-g-prevention-program
  difficulty: 1

- id: am-i-g-010
  acs_code: AM.I.G.K9
  stem: "An airplane moves from a desert airport to a coastal one. How should its washing and preservative schedule change?"
  choices: ["Both should be done more often", "Washing should be cut back to keep it dry", "Neither, unless its flight hours rise"]
  correct_index: 0
  explanation: "The operating environment sets how intensive a corrosion program must be. Salt air calls for a stricter cycle of cleaning, inspection and preservation than a dry climate."
  choice_explanations: [null, "Washing removes the salt that drives corrosion, so it is needed more.", "Salt air attacks an airplane whether it flies or sits."]
  source_id: am-i-g-prevention-program
  difficulty: 2

- id: am-i-g-011
  acs_code: AM.I.G.K4
  stem: "Why are piano hinges especially prone to corrosion?"
  choices: ["A steel pin runs through aluminum lobes that trap moisture", "Constant flexing work-hardens the aluminum hinge lobes", "Lubricant on the pin acts as an electrolyte in the joint"]
  correct_index: 0
  explanation: "The steel pin and aluminum hinge are dissimilar metals in direct contact. The gaps between them hold the dirt, salt and water that complete a corrosion cell."
  choice_explanations: [null, "The lobes pivot on the pin instead of flexing.", "A water-displacing lubricant protects the hinge."]
  source_id: am-i-g-corrosion-prone-areas
  difficulty: 2

- id: am-i-g-012
  acs_code: AM.I.G.K4
  stem: "A bilge area is covered by a shallow pool of old oil. Why should it be cleaned out and inspected?"
  choices: ["The oil dissolves the pure aluminum cladding on the skin", "Water can settle under the oil and corrode the metal unseen", "The oil conducts current between rivets and skin"]
  correct_index: 1
  explanation: "Water is heavier than oil and sinks to the metal. The oil hides it and lets a corrosion cell work out of sight."
  choice_explanations: ["Oil does not dissolve aluminum.", null, "Oil is a poor conductor, and water is the electrolyte."]
  source_id: am-i-g-corrosion-prone-areas
  difficulty: 3

- id: am-i-g-013
  acs_code: AM.I.G.K7
  stem: "A corrosion pit is cleaned out to a depth of 0.015 inch. With a length-to-depth ratio of 20:1, how long should the blended depression be?"
  choices: ["0.15 inch", "0.30 inch", "3.00 inches"]
  correct_index: 1
  explanation: "The length is 20 times the depth: 0.015 × 20 = 0.30 inch. A shallow, smooth dish avoids the stress concentration of a sharp pit."
  choice_explanations: ["0.15 inch is a 10:1 ratio, which leaves the sides too steep.", null, "3.00 inches misplaces the decimal point and gives 200:1."]
  source_id: am-i-g-blending
  difficulty: 3

- id: am-i-g-014
  acs_code: AM.I.G.K7
  stem: "Light rust is found on a highly stressed steel landing gear part. Which removal method is acceptable without engineering authorization?"
  choices: ["An acid-based chemical rust remover", "A coarse, power-driven wire wheel", "Fine aluminum oxide abrasive paper"]
  correct_index: 2
  explanation: "Highly stressed steel is cleaned with mild abrasives that neither scratch nor overheat it. The protective finish is then restored immediately."
  choice_explanations: ["Chemical removers can cause hydrogen embrittlement of high-strength steel.", "Scratches and local overheating can lead to sudden failure.", null]
  source_id: am-i-g-stressed-steel
  difficulty: 3

- id: am-i-g-015
  acs_code: AM.I.G.K11
  stem: "Why should a strong household degreaser not be used to wash an aluminum airplane?"
  choices: ["It can be caustic and cause corrosion inside lap joints", "It can build up an oxide that is too thick to polish", "It can soften the skin by altering its heat treatment"]
  correct_index: 0
  explanation: "Many consumer cleaners are caustic enough to attack aluminum. They seep into seams where rinsing cannot reach, so a mild, neutral product is used instead."
  choice_explanations: [null, "Caustic cleaners attack the protective oxide instead of building it.", "Temper is changed by heat, not by a cleaner."]
  source_id: am-i-g-unpainted-aluminum
  difficulty: 2

- id: am-i-g-016
  acs_code: AM.I.G.K12
  stem: "A steel bracket is to be bolted to an aluminum rib. What protects the joint from dissimilar metal corrosion?"
  choices: ["Polishing both mating surfaces to bright, bare metal", "Coats of epoxy primer between the mating surfaces", "A copper shim between the mating surfaces"]
  correct_index: 1
  explanation: "An insulating barrier breaks the electrical path between the two metals. At least two extra coats of primer, preferably epoxy, are used in joints that contain no magnesium."
  choice_explanations: ["Bare metals in contact are exactly what a galvanic cell needs.", null, "Copper conducts and adds another dissimilar metal that attacks aluminum."]
  source_id: am-i-g-dissimilar-metals
  difficulty: 2

- id: am-i-g-017
  acs_code: AM.I.G.K12
  stem: "A dissimilar metal joint that includes magnesium will run at 300 °F. How should the mating surfaces be insulated?"
  choices: ["With two coats of primer and a layer of vinyl tape", "With two layers of vinyl tape and no primer", "With at least three coats of primer and no tape"]
  correct_index: 2
  explanation: "Magnesium joints normally get primer plus vinyl tape. Above 250 °F, or where the parts move, the tape is left out and extra primer takes its place."
  choice_explanations: ["That is the usual method, but the tape is omitted above 250 °F.", "Primer is needed in every case, and the tape cannot take this heat.", null]
  source_id: am-i-g-dissimilar-metals
  difficulty: 3

- id: am-i-g-018
  acs_code: AM.I.G.K13
  stem: "What does a chemical conversion coating such as Alodine do for aluminum?"
  choices: ["It fills pits and restores the original thickness", "It hardens the alloy and raises its fatigue life", "It resists corrosion and improves paint adhesion"]
  correct_index: 2
  explanation: "The solution reacts with the aluminum to form a thin protective film. That film slows corrosion and gives primer a good surface to grip."
  choice_explanations: ["The film is extremely thin and replaces no lost metal.", "A conversion coating changes just the surface chemistry, not the strength.", null]
  source_id: am-i-g-anodizing-and-alodizing
  difficulty: 1

- id: am-i-g-019
  acs_code: AM.I.G.K13
  stem: "How does anodizing differ from alodizing?"
  choices: ["Anodizing is brushed on, while alodizing needs an electrolytic tank", "Anodizing uses electric current, while alodizing is purely chemical", "Anodizing plates on a layer of zinc, while alodizing forms an oxide"]
  correct_index: 1
  explanation: "In anodizing, the part is immersed in an electrolytic bath as the anode. Alodizing can be brushed, sprayed or dipped, which makes it practical for repairs."
  choice_explanations: ["This reverses the two processes.", null, "Anodizing thickens the aluminum's own oxide and deposits no other metal."]
  source_id: am-i-g-anodizing-and-alodizing
  difficulty: 2

- id: am-i-g-020
  acs_code: AM.I.G.K7
  stem: "Which of these may be used to clean light corrosion from an aluminum part?"
  choices: ["A fine nonwoven abrasive pad", "A pad of fine steel wool", "A carbon steel wire hand brush"]
  correct_index: 0
  explanation: "Aluminum is cleaned with nonwoven pads, aluminum wool or fiber brushes. Steel wool and steel brushes are prohibited on it."
  choice_explanations: [null, "Steel wool sheds particles that embed in aluminum and start new corrosion.", "A steel brush scratches the surface and leaves dissimilar metal behind."]
  source_id: am-i-g-anodizing-and-alodizing
  difficulty: 1

- id: am-i-g-021
  acs_code: AM.I.G.K1
  stem: "What is the first step in cleaning a dusty acrylic windshield?"
  choices: ["Wipe it with a soft, dry cloth", "Flush it with fresh water", "Spray it with window cleaner"]
  correct_index: 1
  explanation: "Flushing floats off grit and dissolves salt before anything touches the soft plastic. The windshield is then washed with soap and water and rinsed."
  choice_explanations: ["Dry wiping drags grit across the plastic and builds a static charge.", null, "Household window sprays can craze acrylic."]
  source_id: am-i-g-exterior-cleaning
  difficulty: 1

- id: am-i-g-022
  acs_code: AM.I.G.K1
  stem: "Hydraulic fluid has dripped onto a main tire. What should be used to remove it?"
  choices: ["Aviation gasoline", "A mild soap solution", "Methyl ethyl ketone (MEK)"]
  correct_index: 1
  explanation: "Mild soap and water lifts oil, grease, fuel and hydraulic fluid from a tire. It does so without harming the rubber."
  choice_explanations: ["Fuel is itself a contaminant that harms tire rubber.", null, "A strong solvent attacks the rubber."]
  source_id: am-i-g-exterior-cleaning
  difficulty: 2

- id: am-i-g-023
  acs_code: AM.I.G.K10
  stem: "Why is a steam cleaner a poor choice for degreasing an installed landing gear?"
  choices: ["It draws the temper from steel parts", "It bakes the grease onto the strut", "It drives the lubricant out of bearings"]
  correct_index: 2
  explanation: "A jet of steam forces lubricant from bearings. It also erodes paint and damages plastics, adhesives and wire insulation."
  choice_explanations: ["Cleaning steam is not hot enough to change the heat treatment of steel.", "Steam removes grease well, including the grease that should stay.", null]
  source_id: am-i-g-washing-procedure
  difficulty: 2

- id: am-i-g-024
  acs_code: AM.I.G.K7
  stem: "Electrolyte from a nickel-cadmium battery has spilled in its compartment. What neutralizes it?"
  choices: ["Sodium bicarbonate solution", "Dilute ammonia", "Boric acid solution"]
  correct_index: 2
  explanation: "Nickel-cadmium electrolyte is alkaline, so it takes a mild acid such as boric acid. Lead-acid electrolyte takes sodium bicarbonate instead."
  choice_explanations: ["Sodium bicarbonate is alkaline and is for the acid from lead-acid batteries.", "Ammonia is an alkali and cannot neutralize another alkali.", null]
  source_id: am-i-g-washing-procedure
  difficulty: 2

- id: am-i-g-025
  acs_code: AM.I.G.K8
  stem: "How does a water-displacing corrosion preventive compound protect metal?"
  choices: ["It turns the surface into a hard oxide layer", "It pushes moisture off and leaves a barrier film", "It corrodes sacrificially in place of the metal"]
  correct_index: 1
  explanation: "The compound drives water from the surface and then keeps corrosive materials from touching the metal. Without an electrolyte, a corrosion cell cannot work."
  choice_explanations: ["Changing the metal's surface is the work of anodizing or a conversion coating.", null, "That is how cadmium plating or cladding protects."]
  source_id: am-i-g-preventive-compounds
  difficulty: 1

- id: am-i-g-026
  acs_code: AM.I.G.K9
  stem: "Some fixed internal structure is opened only at long intervals. Of the approved corrosion preventive compounds, which type will protect it longest?"
  choices: ["A thin, water-displacing film", "A light, lubricating oil spray", "A thick, heavy-bodied compound"]
  correct_index: 2
  explanation: "Thick compounds give the best and longest-lasting protection, at the cost of being harder to remove. Thin ones lubricate but need frequent renewal."
  choice_explanations: ["Thin films have to be renewed regularly.", "Light oil suits moving parts that can be treated often.", null]
  source_id: am-i-g-preventive-compounds
  difficulty: 2

- id: am-i-g-027
  acs_code: AM.I.G.K10
  stem: "What is the main risk of cleaning a constant-speed propeller with a high-pressure washer?"
  choices: ["The spray relieves the shot-peened layer on the blades", "Sudden cooling by the spray opens cracks in the blade shanks", "Water forced past the seals corrodes the inside of the hub"]
  correct_index: 2
  explanation: "High pressure drives water under seals and into cavities where it stays. Propellers are washed gently with water and a nonalkaline cleaner."
  choice_explanations: ["A shot-peened surface is spoiled by steel wool and other abrasives, not by wash water.", "Wash water does not cause thermal cracking of a propeller.", null]
  source_id: am-i-g-propeller-cleaning
  difficulty: 2

- id: am-i-g-028
  acs_code: AM.I.G.K11
  stem: "An aluminum wing with fiberglass tips is to be stripped with a chemical paint remover intended for metal. How should the tips be treated?"
  choices: ["Strip them with half the normal dwell time", "Strip them with remover diluted with water", "Mask them so that no remover touches them"]
  correct_index: 2
  explanation: "Remover meant for metal must not be used on composite surfaces. They are masked along with windows, plastics, rubber and wiring."
  choice_explanations: ["Even brief contact can damage a composite surface.", "Dilution does not make the product suitable for composites.", null]
  source_id: am-i-g-chemical-stripping
  difficulty: 2

- id: am-i-g-029
  acs_code: AM.I.G.K15
  stem: "What is the purpose of a wash primer?"
  choices: ["To passivate bare metal and bond the next coat", "To fill scratches and level the surface for paint", "To lift oil and wax from the surface before paint"]
  correct_index: 0
  explanation: "Wash primer contains phosphoric acid in a thin resin solution. It passivates the metal, gives temporary protection and provides a base for an epoxy or urethane primer."
  choice_explanations: [null, "Wash primer is water-thin and has almost no filling ability.", "Despite its name, it is a coating that goes on metal that is already clean."]
  source_id: am-i-g-primers-and-topcoats
  difficulty: 1

- id: am-i-g-030
  acs_code: AM.I.G.K14
  stem: "Which coating is recommended to protect a steel tube fuselage before it is covered with fabric?"
  choices: ["Epoxy primer", "Wash primer alone", "Clear dope"]
  correct_index: 0
  explanation: "Catalyzed epoxy cures to a tough film that resists chemicals and chipping. That makes it the recommended primer for steel tubing under fabric."
  choice_explanations: [null, "Wash primer gives temporary protection and is meant as a base for another primer.", "Dope is a fabric finish, not a corrosion-resistant metal primer."]
  source_id: am-i-g-primers-and-topcoats
  difficulty: 1

- id: am-i-g-031
  acs_code: AM.I.G.K16
  stem: "Which topcoat has the best resistance to abrasion, stains and chemicals?"
  choices: ["Acrylic lacquer", "Synthetic enamel", "Polyurethane"]
  correct_index: 2
  explanation: "Polyurethane leads the common finishes in durability and also resists ultraviolet light. It is the usual choice for corporate and airline aircraft."
  choice_explanations: ["Lacquer is readily softened by solvents.", "Enamel does not match polyurethane for abrasion or chemical resistance.", null]
  source_id: am-i-g-primers-and-topcoats
  difficulty: 1

- id: am-i-g-032
  acs_code: AM.I.G.K17
  stem: "After bare aluminum has been cleaned and rinsed, in what order is it prepared for its topcoat?"
  choices: ["Acid etch, conversion coating, primer", "Conversion coating, acid etch, primer", "Acid etch, primer, conversion coating"]
  correct_index: 0
  explanation: "The etch leaves fresh, clean metal, and the conversion coating turns that surface into a protective film. Primer follows as soon as the rinsed surface is dry."
  choice_explanations: [null, "Etching second would strip off the conversion film.", "A conversion coating must touch bare metal to react with it."]
  source_id: am-i-g-surface-preparation
  difficulty: 2

- id: am-i-g-033
  acs_code: AM.I.G.K17
  stem: "Rinse water beads up on part of an aluminum panel that is being prepared for paint. What does this show?"
  choices: ["That area is still contaminated", "That area is clean and ready to etch", "That area has been scrubbed too hard"]
  correct_index: 0
  explanation: "Oil, wax or silicone makes water bead. The panel is cleaned again until it is water break free."
  choice_explanations: [null, "Water spreads over clean metal in an unbroken sheet.", "Scrubbed, clean metal wets more easily, not less."]
  source_id: am-i-g-surface-preparation
  difficulty: 2

- id: am-i-g-034
  acs_code: AM.I.G.K19
  stem: "An epoxy primer has cured well past its recoat window. What is normally needed for the topcoat to adhere?"
  choices: ["Adding extra catalyst to the topcoat", "Spraying a heavier first coat", "Scuff sanding the primer first"]
  correct_index: 2
  explanation: "A topcoat bonds to primer when it is applied within the stated time window. After that, the primer has to be scuffed to give the paint something to grip."
  choice_explanations: ["Changing the mix ratio harms the cure and does not improve the bond.", "A heavy coat invites runs and grips no better.", null]
  source_id: am-i-g-surface-preparation
  difficulty: 3

- id: am-i-g-035
  acs_code: AM.I.G.K23
  stem: "How should a spray gun be moved to lay down an even coat?"
  choices: ["In arcs from the wrist, centered on the panel, overlapping by half", "In straight passes, square to the surface, with edges just meeting", "In straight passes, square to the surface, overlapping by half"]
  correct_index: 2
  explanation: "A constant distance of 8 to 10 inches and a steady speed give a uniform film. Aiming at the edge of the previous pass produces the 50 percent overlap."
  choice_explanations: ["Arcing changes the distance, so the coat is heavy in the middle and dry at the ends.", "Without overlap, the thin edges of the fan leave stripes.", null]
  source_id: am-i-g-spray-technique
  difficulty: 1

- id: am-i-g-036
  acs_code: AM.I.G.K18
  stem: "A finish sprayed on a warm, very humid day dries with a dull, milky haze. What caused it?"
  choices: ["Moisture condensed in the wet paint", "Silicone was left on the surface", "The reducer evaporated too slowly"]
  correct_index: 0
  explanation: "This is blushing. Evaporating solvent cools the paint enough to condense water from humid air, and the trapped moisture clouds the film."
  choice_explanations: [null, "Silicone causes fisheyes, which are small craters.", "A slow reducer helps prevent this defect, and a fast one promotes it."]
  source_id: am-i-g-paint-defects
  difficulty: 2

- id: am-i-g-037
  acs_code: AM.I.G.K19
  stem: "Small craters open up in wet paint as it is sprayed, exposing the surface below. What is the usual cause?"
  choices: ["Traces of silicone wax on the surface", "Too much reducer in the paint mixture", "Too little flash time between the coats"]
  correct_index: 0
  explanation: "These craters are fisheyes, where paint pulls away from contamination. The wet paint is removed and the surface is cleaned with a silicone wax remover."
  choice_explanations: [null, "Overthinned paint runs and sags.", "Short flash time leads to orange peel."]
  source_id: am-i-g-paint-defects
  difficulty: 2

- id: am-i-g-038
  acs_code: AM.I.G.K21
  stem: "A newly painted fuselage side has runs and sags. Which spraying error is most likely?"
  choices: ["Holding the gun too far away", "Moving the gun too slowly", "Using too little reducer"]
  correct_index: 1
  explanation: "Runs and sags form where too much wet paint lands in one place. A slow stroke, a gun held too close or overthinned paint can each cause them."
  choice_explanations: ["Extra distance puts less paint on the surface and leaves it dry.", null, "Paint that is too thick tends to give orange peel."]
  source_id: am-i-g-paint-defects
  difficulty: 3

- id: am-i-g-039
  acs_code: AM.I.G.K21
  stem: "Sheets of a recent paint job are peeling from a poorly cleaned panel. What is the proper correction?"
  choices: ["Feather the loose edges and spray a fresh topcoat over them", "Remove the finish completely, prepare the panel and repaint it", "Seal the whole panel with a clear coat to hold the paint down"]
  correct_index: 1
  explanation: "Poor adhesion is a failure at the bottom of the paint system. The finish must come off so that the cause can be corrected before refinishing."
  choice_explanations: ["The remaining paint is still on a dirty surface and will keep lifting.", null, "A clear coat cannot restore the bond beneath the paint."]
  source_id: am-i-g-paint-defects
  difficulty: 3

- id: am-i-g-040
  acs_code: AM.I.G.S14
  stem: "An unknown finish is unaffected by engine oil, but a light wipe with MEK picks up its color. What is the finish?"
  choices: ["Epoxy", "Nitrocellulose", "Acrylic"]
  correct_index: 2
  explanation: "The oil test rules out nitrocellulose. MEK then separates the other two, because it lifts pigment from acrylic but not from epoxy."
  choice_explanations: ["A light MEK wipe has no effect on cured epoxy.", "Old nitrocellulose would have softened under the oil.", null]
  source_id: am-i-g-identifying-finishes
  difficulty: 3

- id: am-i-g-041
  acs_code: AM.I.G.K22
  stem: "What breathing protection is required for spraying polyurethane paint?"
  choices: ["A dual charcoal-cartridge respirator", "A forced fresh-air breathing system", "A close-fitting particulate mask"]
  correct_index: 1
  explanation: "Polyurethane coatings contain isocyanates. The painter needs clean air pumped to the mask from outside the spray area."
  choice_explanations: ["A cartridge respirator is not adequate protection against isocyanates.", null, "A particulate mask stops dust and lets vapors through."]
  source_id: am-i-g-paint-shop-safety
  difficulty: 1

- id: am-i-g-042
  acs_code: AM.I.G.K22
  stem: "Where should solvent-soaked rags be put during a paint job?"
  choices: ["In a fireproof container", "In a plastic trash bag", "Beside the booth's exhaust fan"]
  correct_index: 0
  explanation: "Rags wet with paint or solvent ignite easily. A fireproof container isolates them from ignition sources and contains any fire."
  choice_explanations: [null, "A plastic bag does nothing to contain a fire.", "Loose rags give off flammable vapor and can feed a fire."]
  source_id: am-i-g-paint-shop-safety
  difficulty: 1

- id: am-i-g-043
  acs_code: AM.I.G.K20
  stem: "A standard category airplane built ten years ago is being repainted. What is the minimum height of its registration marks?"
  choices: ["3 inches", "20 inches", "12 inches"]
  correct_index: 2
  explanation: "Fixed-wing aircraft generally need marks at least 12 inches high. None of the exceptions for gliders, experimental aircraft or antiques applies to this airplane."
  choice_explanations: ["3-inch marks are for gliders, balloons and certain other aircraft.", "20 inches is larger than the regulation requires.", null]
  source_id: am-i-g-registration-mark-size
  difficulty: 1

- id: am-i-g-044
  acs_code: AM.I.G.S7
  stem: "A registration number is being laid out in 12-inch characters. How wide should the letter N be, and how thick its strokes?"
  choices: ["8 inches wide with 2-inch strokes", "6 inches wide with 2-inch strokes", "8 inches wide with 3-inch strokes"]
  correct_index: 0
  explanation: "Width is two-thirds of the height: 12 × 2/3 = 8 inches. Stroke thickness is one-sixth of the height: 12 ÷ 6 = 2 inches."
  choice_explanations: [null, "6 inches is half of the height, but the rule is two-thirds.", "3 inches is one-fourth of the height, but strokes are one-sixth."]
  source_id: am-i-g-registration-mark-size
  difficulty: 3

- id: am-i-g-045
  acs_code: AM.I.G.K20
  stem: "An aircraft's data plate must come off so that corrosion under it can be treated. What do the regulations allow?"
  choices: ["Removing it for the work and reinstalling it on the same aircraft", "Removing it once the FAA has issued written approval for the job", "Removing it and fitting a plate from a salvaged aircraft of that model"]
  correct_index: 0
  explanation: "Section 45.13 lets a person working under Part 43 remove a data plate when maintenance requires it. The plate must return to the aircraft that it came from."
  choice_explanations: [null, "A person working under Part 43 needs no separate approval when removal is necessary.", "A data plate may not be moved from one aircraft to another."]
  source_id: am-i-g-identification-plates
  difficulty: 2

- id: am-i-g-046
  acs_code: AM.I.G.K24
  stem: "Why must an aileron's balance be checked after it is repainted?"
  choices: ["Added weight behind the hinge line can lead to flutter", "Added weight shifts the airplane's CG past its aft limit", "Added thickness changes the tension of its cables"]
  correct_index: 0
  explanation: "Most of a control surface lies behind its hinge, so paint tends to make it trailing-edge heavy. An unbalanced surface can flutter violently enough to destroy the aircraft."
  choice_explanations: [null, "The paint on an aileron is far too light to move the airplane's CG that much.", "Paint on the surface does not affect cable tension."]
  source_id: am-i-g-control-surface-balance
  difficulty: 2
