- id: am-ii-b-001
  acs_code: AM.II.B.K1
  stem: "After a hard landing, a flashlight aimed along a wood spar reveals tiny ridges running across the grain. What do they indicate?"
  choices: ["A shake between growth rings", "A compression failure", "Harmless mineral streaks"]
  correct_index: 1
  explanation: "Overloaded wood fibers buckle and rupture, leaving fine ridges across the grain. A compression failure is serious and can lead to failure of the wing in flight."
  choice_explanations: ["A shake is a lengthwise crack, not a line across the grain.", null, "Mineral streaks are discolorations and do not raise ridges."]
  source_id: am-ii-b-wood-inspection
  difficulty: 3

- id: am-ii-b-002
  acs_code: AM.II.B.K1
  stem: "One area of a wood spar sounds dull when tapped and feels soft when probed with an awl. What is its condition?"
  choices: ["It is too dry and needs fresh varnish", "It has decayed and must be repaired", "It is sound spruce, which is a softwood"]
  correct_index: 1
  explanation: "Good wood sounds sharp and resists a probe. A dull note with soft, mushy wood means rot, and the structure must be opened and repaired."
  choice_explanations: ["Dryness does not make wood soft.", null, "Sound spruce is firm and gives a sharp note when tapped."]
  source_id: am-ii-b-wood-inspection
  difficulty: 2

- id: am-ii-b-003
  acs_code: AM.II.B.K2
  stem: "Why must the wood be dry when a glue line is checked with a feeler gauge?"
  choices: ["Wet wood shrinks and can open up a sound joint", "Wet wood corrodes the gauge and stains the joint", "Wet wood swells and can close up a joint that has failed"]
  correct_index: 2
  explanation: "Swelling can press a separated joint shut so that the gauge will not enter. The joint then appears sound when it is not."
  choice_explanations: ["Wood swells as it takes up moisture and shrinks as it dries.", "The concern is a false result, not staining.", null]
  source_id: am-ii-b-glued-joints
  difficulty: 2

- id: am-ii-b-004
  acs_code: AM.II.B.K2
  stem: "Gray stains run along the grain of a spar near a bolt, and light scraping does not remove them. What action is called for?"
  choices: ["Replace the part", "Bleach and revarnish the area", "Seal the area with epoxy"]
  correct_index: 0
  explanation: "Gray stains along the grain show that water has penetrated the wood. If the discoloration goes deeper than light scraping, the part is replaced."
  choice_explanations: [null, "Bleaching hides the evidence without restoring the wood.", "Sealing leaves the water-damaged wood in service."]
  source_id: am-ii-b-wood-inspection
  difficulty: 2

- id: am-ii-b-005
  acs_code: AM.II.B.K3
  stem: "Which species is the standard against which other aircraft structural woods are compared?"
  choices: ["Douglas fir", "Yellow poplar", "Spruce"]
  correct_index: 2
  explanation: "Spruce is the preferred structural wood and is excellent for all uses. Other species are rated by how they compare with it."
  choice_explanations: ["Douglas fir is stronger, but is rated as a substitute for spruce.", "Yellow poplar is a slightly weaker substitute.", null]
  source_id: am-ii-b-wood-species
  difficulty: 1

- id: am-ii-b-006
  acs_code: AM.II.B.K4
  stem: "Which wood may replace spruce only if the member is made larger to make up for lower strength?"
  choices: ["Northern white pine", "Douglas fir", "Western hemlock"]
  correct_index: 0
  explanation: "White pine works well but is weaker than spruce. It cannot be substituted without an increase in size."
  choice_explanations: [null, "Douglas fir is stronger than spruce and may be used in the same sizes.", "Western hemlock is slightly stronger than spruce and is a direct substitute."]
  source_id: am-ii-b-wood-species
  difficulty: 2

- id: am-ii-b-007
  acs_code: AM.II.B.K4
  stem: "An old joint that was bonded with casein glue is to be reglued with a modern adhesive. Why must every trace of the casein be scraped off?"
  choices: ["Its acidity can make the new adhesive set before clamping", "Its moisture can swell the wood and starve the joint", "Its alkalinity can keep the new adhesive from curing"]
  correct_index: 2
  explanation: "Some modern adhesives are incompatible with casein. Alkaline residue left in the joint can prevent a proper cure."
  choice_explanations: ["Casein residue is alkaline, and the risk is a failed cure.", "The problem is chemical incompatibility, not water in the old glue.", null]
  source_id: am-ii-b-wood-adhesives
  difficulty: 3

- id: am-ii-b-008
  acs_code: AM.II.B.K5
  stem: "Which defect is acceptable in wood for a structural repair?"
  choices: ["A spike knot through the depth of the beam", "A short shake between two annual rings", "Mineral streaks that show no evidence of decay"]
  correct_index: 2
  explanation: "Mineral streaks are only a discoloration. They are acceptable as long as careful inspection finds no decay with them."
  choice_explanations: ["Wood with a spike knot must be rejected.", "Checks, shakes and splits are all cause for rejection.", null]
  source_id: am-ii-b-wood-defects
  difficulty: 1

- id: am-ii-b-009
  acs_code: AM.II.B.K5
  stem: "The grain of three spruce boards is measured against each board's long axis. Which board is acceptable for a spar?"
  choices: ["One whose grain drifts 1 inch in 12 inches", "One whose grain drifts 2 inches in 20 inches", "One whose grain drifts 1 inch in 18 inches"]
  correct_index: 2
  explanation: "Grain may slope no more than 1 in 15. A drift of 1 inch in 18 is shallower than that, so it is acceptable."
  choice_explanations: ["A slope of 1 in 12 is steeper than the limit.", "This is a slope of 1 in 10, steeper than the limit.", null]
  source_id: am-ii-b-wood-defects
  difficulty: 3

- id: am-ii-b-010
  acs_code: AM.II.B.K6
  stem: "Unless the manufacturer specifies otherwise, where is a splice in a wood wing spar prohibited?"
  choices: ["Between two adjacent ribs", "Under a lift strut attachment fitting", "In the outer third of the span"]
  correct_index: 1
  explanation: "A spar may be spliced almost anywhere except at wing attachment, landing gear, engine mount and strut fittings. The whole splice must stay clear of those fittings."
  choice_explanations: ["A splice may lie in a rib bay if it is clear of the major fittings.", null, "Spanwise position alone does not rule out a splice."]
  source_id: am-ii-b-wood-spar-repairs
  difficulty: 2

- id: am-ii-b-011
  acs_code: AM.II.B.K6
  stem: "What is the largest trimmed hole that may be repaired with a splayed patch in plywood skin 1/16 inch thick?"
  choices: ["5/16 inch", "1 1/2 inches", "15/16 inch"]
  correct_index: 2
  explanation: "A splayed patch is limited to a hole 15 times the skin thickness. For this skin, 15 × 1/16 = 15/16 inch."
  choice_explanations: ["Five times the thickness is the width of the taper, not the hole limit.", "That limit applies to skin of the maximum thickness, 1/10 inch.", null]
  source_id: am-ii-b-plywood-patches
  difficulty: 3

- id: am-ii-b-012
  acs_code: AM.II.B.K7
  stem: "Which two factors determine the minimum strength of fabric that an aircraft requires?"
  choices: ["Gross weight and engine horsepower", "Rib spacing and maximum operating altitude", "Wing loading and never-exceed speed"]
  correct_index: 2
  explanation: "Higher wing loading and higher speed put more load on the covering. Above 9 pounds per square foot or 160 mph, fabric at least as strong as Grade A is required."
  choice_explanations: ["Weight matters only in relation to wing area, and power is not a criterion.", "Neither is used to select the fabric grade.", null]
  source_id: am-ii-b-fabric-strength
  difficulty: 1

- id: am-ii-b-013
  acs_code: AM.II.B.K8
  stem: "An airplane whose specifications list only cotton covering is re-covered with polyester under an STC. How is the work classified?"
  choices: ["A minor alteration", "A major alteration", "Preventive maintenance"]
  correct_index: 1
  explanation: "Changing to a covering that the aircraft's specifications do not list alters the wings, tail and fuselage. It is a major alteration and is recorded on Form 337."
  choice_explanations: ["An STC supplies approved data but does not make the change minor.", null, "Preventive maintenance includes simple fabric patches, not re-covering."]
  source_id: am-ii-b-approved-covering
  difficulty: 2

- id: am-ii-b-014
  acs_code: AM.II.B.K8
  stem: "While covering a wing under an STC, a mechanic runs out of the specified cement. May cement from another approved covering system be used?"
  choices: ["Yes, because both of the cements have FAA approval", "Yes, if the change is noted in the records", "No, because the STC approves its materials as one system"]
  correct_index: 2
  explanation: "A covering STC specifies its fabric, tapes, cements and coatings together. Substituting another material makes the aircraft unairworthy."
  choice_explanations: ["Each cement is approved only within its own process.", "A record entry does not approve a deviation from the STC.", null]
  source_id: am-ii-b-approved-covering
  difficulty: 2

- id: am-ii-b-015
  acs_code: AM.II.B.K9
  stem: "Which direction is preferred for seams in a wing's fabric covering?"
  choices: ["Spanwise, along the front spar", "Parallel to the line of flight", "Diagonal, across the ribs"]
  correct_index: 1
  explanation: "Chordwise seams, which run parallel to the line of flight, are preferred. Wherever possible, seams are also placed over supporting structure."
  choice_explanations: ["Spanwise seams are acceptable but are not preferred.", null, "A diagonal seam crosses the airflow and lacks continuous support."]
  source_id: am-ii-b-fabric-seams
  difficulty: 1

- id: am-ii-b-016
  acs_code: AM.II.B.K9
  stem: "On a fast fabric-covered airplane, why is the surface tape over a control surface's trailing edge seam notched?"
  choices: ["So that a lifting tape tears off instead of peeling along its length", "So that trapped water can drain from the seam", "So that the tape can shrink without bowing the trailing edge"]
  correct_index: 0
  explanation: "A long strip of loose tape on a control surface can seriously affect control. Notches make the tape tear at the next notch, which limits how much can come loose."
  choice_explanations: [null, "Drain grommets, not tape notches, let water out.", "The notches are not there to control shrinkage."]
  source_id: am-ii-b-fabric-seams
  difficulty: 2

- id: am-ii-b-017
  acs_code: AM.II.B.K10
  stem: "Which arrow shows the warp direction of this fabric?"
  choices: ["Arrow 3", "Arrow 1", "Arrow 2"]
  correct_index: 0
  explanation: "Warp threads run along the length of the fabric as it comes off the bolt. Fill threads cross them from edge to edge."
  choice_explanations: [null, "The direction across the width is the fill.", "A diagonal direction is the bias."]
  source_id: am-ii-b-fabric-terms
  difficulty: 1
  figure: am-ii-b-fabric-directions.svg
  figure_description: "A length of fabric is unrolled from a bolt. Arrow 1 points across the width of the fabric. Arrow 2 points diagonally. Arrow 3 points along the length, away from the bolt. Label 4 marks the narrow, uncut, factory-woven band along one long side."

- id: am-ii-b-018
  acs_code: AM.II.B.K10
  stem: "What is the factory-woven edge marked 4 called?"
  choices: ["The pinked edge", "The selvage edge", "The greige edge"]
  correct_index: 1
  explanation: "The selvage is the edge that is woven so that the fabric will not ravel. A cut edge is pinked for the same purpose."
  choice_explanations: ["A pinked edge is cut in a row of small Vs.", null, "Greige describes polyester fabric that has not been heat shrunk."]
  source_id: am-ii-b-fabric-terms
  difficulty: 1
  figure: am-ii-b-fabric-directions.svg
  figure_description: "A length of fabric is unrolled from a bolt. Arrow 1 points across the width of the fabric. Arrow 2 points diagonally. Arrow 3 points along the length, away from the bolt. Label 4 marks the narrow, uncut, factory-woven band along one long side."

- id: am-ii-b-019
  acs_code: AM.II.B.K11
  stem: "Newly cemented fabric pulls loose from a steel tube fuselage that was primed with one-part zinc chromate. What is the likely cause?"
  choices: ["The primer cured too hard for the cement to grip", "The fabric was cemented before it was shrunk", "The fabric cement dissolved the primer"]
  correct_index: 2
  explanation: "The chemicals in fabric cement attack one-part primers and varnishes, and the bond is lost. Two-part epoxy primers resist them and are usually specified."
  choice_explanations: ["A one-part primer fails because it softens, not because it is too hard.", "Cementing before shrinking is the normal order.", null]
  source_id: am-ii-b-covering-methods-and-preparation
  difficulty: 3

- id: am-ii-b-020
  acs_code: AM.II.B.K11
  stem: "What is applied over rivet heads and sharp metal seams before the fabric is installed?"
  choices: ["Anti-chafe tape", "Surface tape", "Paper masking tape"]
  correct_index: 0
  explanation: "Anti-chafe tape is an adhesive cloth tape. It covers anything on the structure that could cut or wear through the fabric."
  choice_explanations: [null, "Surface tape goes on top of the fabric, over seams, ribs and edges.", "Masking tape is not an approved substitute."]
  source_id: am-ii-b-covering-methods-and-preparation
  difficulty: 1

- id: am-ii-b-021
  acs_code: AM.II.B.K12
  stem: "What distinguishes the envelope method of covering from the blanket method?"
  choices: ["It uses flat lengths of fabric trimmed on the structure", "It needs no adhesive to hold the fabric to the structure", "It uses presewn covers that slide over the structure"]
  correct_index: 2
  explanation: "An envelope is cut and sewn in advance to fit one component, which saves time. It is slid into place, aligned and cemented."
  choice_explanations: ["That describes the blanket method.", "An envelope is still cemented to the airframe.", null]
  source_id: am-ii-b-covering-methods-and-preparation
  difficulty: 1

- id: am-ii-b-022
  acs_code: AM.II.B.K13
  stem: "Where must rib lacing be spaced more closely than on the rest of the wing?"
  choices: ["On the ribs nearest the wingtips", "On the ribs in the propeller slipstream", "Along the wing's lower surface"]
  correct_index: 1
  explanation: "The air behind the propeller is more turbulent and works the fabric harder. The slipstream is taken as the propeller's width plus one more rib."
  choice_explanations: ["The tips are outside the propeller wash and use normal spacing.", null, "The same cord normally passes through both surfaces at one spacing."]
  source_id: am-ii-b-rib-lacing
  difficulty: 2

- id: am-ii-b-023
  acs_code: AM.II.B.K13
  stem: "After the starting knot, which knot is used for the stitches along a rib?"
  choices: ["The square knot", "The modified seine knot", "The splice knot"]
  correct_index: 1
  explanation: "Rib lacing continues with a series of modified seine knots, which do not slip under load. The last one is secured with a half hitch."
  choice_explanations: ["A square knot with half hitches is used for the starting stitch.", null, "A splice knot joins two lengths of lacing cord."]
  source_id: am-ii-b-rib-lacing
  difficulty: 1

- id: am-ii-b-024
  acs_code: AM.II.B.K14
  stem: "An airplane that is parked outdoors is white with dark blue trim. Where is its fabric most likely to have lost strength?"
  choices: ["Under dark trim on top of the wing", "Under white paint on top of the wing", "Under dark trim on the bottom of the wing"]
  correct_index: 0
  explanation: "Sunlight degrades fabric, so upper surfaces weaken first, and dark colors absorb the most. A strength sample should come from such an area."
  choice_explanations: [null, "A light finish absorbs less of the sun's energy than a dark one.", "The lower surface is shaded from direct sunlight."]
  source_id: am-ii-b-fabric-strength
  difficulty: 2

- id: am-ii-b-025
  acs_code: AM.II.B.K15
  stem: "Which covering is a suitable candidate for rejuvenation?"
  choices: ["Cracked dope over fabric that fails a strength test", "Cracked polyurethane over fabric that passes a strength test", "Cracked dope over fabric that passes a strength test"]
  correct_index: 2
  explanation: "A rejuvenator softens old dope and adds plasticizers that close the cracks. It is worthwhile only when the fabric underneath is still airworthy."
  choice_explanations: ["A rejuvenator cannot restore strength to fabric.", "Polyurethane finishes cannot be rejuvenated.", null]
  source_id: am-ii-b-fabric-rejuvenation
  difficulty: 3

- id: am-ii-b-026
  acs_code: AM.II.B.K16
  stem: "An airplane that requires Grade A fabric (80 pounds per inch new) was re-covered with polyester rated at 120 pounds per inch. Below what strength is the covering unairworthy?"
  choices: ["56 pounds per inch", "80 pounds per inch", "84 pounds per inch"]
  correct_index: 0
  explanation: "The limit is 70 percent of the new strength of the fabric that the aircraft requires. That is 0.70 × 80 = 56 pounds per inch, whatever stronger fabric is installed."
  choice_explanations: [null, "This is the strength required of new fabric, not the limit in service.", "This is 70 percent of the installed fabric instead of the required fabric."]
  source_id: am-ii-b-fabric-strength
  difficulty: 3

- id: am-ii-b-027
  acs_code: AM.II.B.K16
  stem: "Looking through an inspection hole, a mechanic can see the glow of a lamp held outside a polyester-covered wing. What does this indicate?"
  choices: ["The fabric has been shrunk at too high an iron temperature", "The coatings may be letting ultraviolet light reach the fabric", "The coatings are normal, since polyester is translucent"]
  correct_index: 1
  explanation: "If visible light passes through the coatings, ultraviolet light can too. Ultraviolet light weakens polyester, so the fabric needs further investigation."
  choice_explanations: ["The test checks the coatings and says nothing about shrinking.", null, "Correctly applied fill coats block all visible light."]
  source_id: am-ii-b-fabric-inspection
  difficulty: 3

- id: am-ii-b-028
  acs_code: AM.II.B.K17
  stem: "What must a mechanic establish before patching a tear in a polyester covering?"
  choices: ["Which approved covering process was used on the aircraft", "Which hand stitch was used in the nearest factory seam", "Which way the warp threads run in the panel"]
  correct_index: 0
  explanation: "Each covering process has its own cements, overlaps and surface preparation. A method from one system can make an unairworthy repair on another."
  choice_explanations: [null, "Nearly all polyester repairs are cemented, not sewn.", "Thread direction does not tell the mechanic which materials and procedure are approved."]
  source_id: am-ii-b-fabric-repairs
  difficulty: 2

- id: am-ii-b-029
  acs_code: AM.II.B.K18
  stem: "A mechanic passes an instrument that measures radio frequency power loss over a honeycomb radome. What does a high loss in one area suggest?"
  choices: ["A dry disbond under the face sheet", "A ply with the wrong orientation", "Water trapped in the core"]
  correct_index: 2
  explanation: "The instrument is a moisture meter. Water absorbs radio frequency energy, so a local rise in power loss reveals wet honeycomb."
  choice_explanations: ["A dry disbond is found by tap testing or with an ultrasonic bond tester.", "A moisture meter cannot sense the direction of the fibers.", null]
  source_id: am-ii-b-ultrasonic-and-moisture-inspection
  difficulty: 2

- id: am-ii-b-030
  acs_code: AM.II.B.K18
  stem: "For which task is a coin tap test LEAST reliable?"
  choices: ["Finding a delamination deep inside a 20-ply solid laminate", "Finding a disbond under a 3-ply honeycomb face sheet", "Finding a disbond between a thin skin and a stiffener"]
  correct_index: 0
  explanation: "Tap testing senses only flaws near the surface. It is unreliable beyond about four plies, so thick laminates need another method."
  choice_explanations: [null, "Thin face sheets are where tap testing works best.", "A tap test works well on the bond under a thin skin."]
  source_id: am-ii-b-tap-testing
  difficulty: 2

- id: am-ii-b-031
  acs_code: AM.II.B.K19
  stem: "A cured wet layup has patches where bare, dry-looking fibers show at the surface. What is this defect?"
  choices: ["Resin richness", "Resin starvation", "Core crush"]
  correct_index: 1
  explanation: "Exposed fibers mean that too little resin was applied or too much was bled off during the cure. The best ratio is about 60 parts fiber to 40 parts resin."
  choice_explanations: ["A resin-rich area has excess resin covering the fibers.", null, "Core crush is a collapse of the honeycomb, seen as a depression."]
  source_id: am-ii-b-composite-defects
  difficulty: 2

- id: am-ii-b-032
  acs_code: AM.II.B.K19
  stem: "Why is a delamination more dangerous in a laminate loaded in compression than in one loaded in tension?"
  choices: ["The resin softens under pressure", "The fibers carry no compressive load", "The separated plies can buckle"]
  correct_index: 2
  explanation: "Plies that are no longer bonded together act as thin, unsupported sheets. They still carry tension, but in compression they can buckle and cause the part to fail."
  choice_explanations: ["Compression does not soften cured resin.", "Fibers do carry compression as long as the matrix supports them.", null]
  source_id: am-ii-b-composite-defects
  difficulty: 3

- id: am-ii-b-033
  acs_code: AM.II.B.K20
  stem: "Which reinforcing fiber is yellow and resists impact well, but absorbs moisture and is weak in compression?"
  choices: ["Carbon", "Aramid", "S-glass"]
  correct_index: 1
  explanation: "Aramid, sold as Kevlar, is light and tough, so it is used where impacts are likely. It must be protected from moisture and needs special tools to cut."
  choice_explanations: ["Carbon fiber is gray or black and is known for its stiffness.", null, "Glass fiber is white."]
  source_id: am-ii-b-fibers
  difficulty: 1

- id: am-ii-b-034
  acs_code: AM.II.B.K20
  stem: "Why are carbon fiber face sheets not bonded directly to aluminum honeycomb core?"
  choices: ["The aluminum keeps the resin from curing", "The carbon causes the aluminum to corrode", "The core cannot withstand the cure temperature"]
  correct_index: 1
  explanation: "Carbon and aluminum form a galvanic couple in which the aluminum is attacked. A nonmetallic core, such as aramid paper, avoids the problem."
  choice_explanations: ["Resins and adhesives cure normally against aluminum.", null, "Aluminum core tolerates normal cure temperatures."]
  source_id: am-ii-b-sandwich-structures
  difficulty: 2

- id: am-ii-b-035
  acs_code: AM.II.B.K21
  stem: "A roll of prepreg has just been taken from the freezer. When should its sealed bag be opened?"
  choices: ["At once, so that the roll thaws faster", "As soon as the outer layer feels tacky", "After the roll has thawed completely"]
  correct_index: 2
  explanation: "The bag keeps moisture off the cold prepreg. It stays sealed until the whole roll has thawed, which can take 8 hours."
  choice_explanations: ["Moisture from the air would condense on the cold material.", "The inside of the roll would still be cold enough to collect moisture.", null]
  source_id: am-ii-b-prepreg-storage
  difficulty: 2

- id: am-ii-b-036
  acs_code: AM.II.B.K21
  stem: "A prepreg has a mechanical life (out-time) of 240 hours. Its log shows periods of 90, 70 and 95 hours out of the freezer. Its storage life has 3 months left. What is its status?"
  choices: ["It has 145 hours left, counting from the latest period", "It has exceeded its out-time and must be discarded", "It may be used until the storage life has run out"]
  correct_index: 1
  explanation: "Out-time accumulates: 90 + 70 + 95 = 255 hours. That is more than the 240 hours allowed, so the material may not be used."
  choice_explanations: ["Refreezing pauses the out-time but does not reset it.", null, "Storage life and out-time are separate limits, and both apply."]
  source_id: am-ii-b-prepreg-storage
  difficulty: 3

- id: am-ii-b-037
  acs_code: AM.II.B.K22
  stem: "A honeycomb panel with water in its core is patched and cured at 250 °F without being dried. What is the likely result?"
  choices: ["Steam pressure separates the face sheets from the core", "The water evaporates harmlessly through the vacuum bag", "The water cools the patch and leaves it resin rich"]
  correct_index: 0
  explanation: "The cure temperature is above the boiling point of water. Trapped water turns to steam and blows the skins off the core, enlarging the damage."
  choice_explanations: [null, "Water trapped in closed cells has no path out.", "Water does not add resin; the danger is that it boils."]
  source_id: am-ii-b-honeycomb-repair
  difficulty: 3

- id: am-ii-b-038
  acs_code: AM.II.B.K22
  stem: "How should the fibers of each replacement ply be oriented in a composite face sheet repair?"
  choices: ["At 45 degrees to the ply that it replaces", "The same way as in the ply that it replaces", "Along the longest dimension of the damage"]
  correct_index: 1
  explanation: "A laminate's strength depends on the direction of its fibers. Each repair ply must match the orientation of the original ply."
  choice_explanations: ["Rotating the ply changes the direction in which it carries load.", null, "The shape of the damage has no bearing on the designed load paths."]
  source_id: am-ii-b-honeycomb-repair
  difficulty: 2

- id: am-ii-b-039
  acs_code: AM.II.B.K22
  stem: "Which fastener material is suitable for use in carbon fiber structure?"
  choices: ["Titanium alloy", "Aluminum alloy", "Cadmium-plated steel"]
  correct_index: 0
  explanation: "Carbon fiber is strongly cathodic and attacks aluminum and cadmium. Titanium is compatible and is the most common choice."
  choice_explanations: [null, "Aluminum corrodes galvanically in contact with carbon.", "Cadmium plating corrodes quickly against carbon."]
  source_id: am-ii-b-composite-fasteners
  difficulty: 1

- id: am-ii-b-040
  acs_code: AM.II.B.K22
  stem: "In a vacuum-bagged repair, which layer absorbs the excess resin?"
  choices: ["The bleeder ply", "The peel ply", "The solid release film"]
  correct_index: 0
  explanation: "The bleeder collects excess resin and gives air and volatiles a way out. The repair manual specifies how many bleeder plies to use."
  choice_explanations: [null, "A peel ply is removed later to leave a clean bonding surface.", "Solid film is a barrier that resin cannot pass."]
  source_id: am-ii-b-vacuum-bag-materials
  difficulty: 1

- id: am-ii-b-041
  acs_code: AM.II.B.K22
  stem: "Which technique gives the best hole in a carbon fiber laminate?"
  choices: ["A carbide bit at high speed with light pressure", "A carbide bit at low speed with heavy pressure", "A standard steel bit at high speed with heavy pressure"]
  correct_index: 0
  explanation: "Composites are drilled fast with a low feed rate, using carbide or diamond-coated bits for carbon. Backing up the exit side prevents breakout."
  choice_explanations: [null, "Heavy feed causes delamination and breakout on the exit side.", "Carbon dulls high-speed steel at once, and heavy feed tears the plies."]
  source_id: am-ii-b-drilling-composites
  difficulty: 2

- id: am-ii-b-042
  acs_code: AM.II.B.K23
  stem: "An acrylic windshield develops a network of tiny surface cracks soon after paint overspray was wiped from it. What is the likely cause?"
  choices: ["It was wiped with lacquer thinner", "It was wiped with a dry cloth", "It was washed with mild soap and water"]
  correct_index: 0
  explanation: "A network of fine cracks is crazing. Solvents such as lacquer thinner, acetone and gasoline soften acrylic and cause it."
  choice_explanations: [null, "A dry cloth leaves scratches and static, not a network of cracks.", "Mild soap and water are the recommended cleaner."]
  source_id: am-ii-b-window-care-and-installation
  difficulty: 3

- id: am-ii-b-043
  acs_code: AM.II.B.K24
  stem: "How should sheets of acrylic plastic be stored?"
  choices: ["Masked, in a cool bin tilted about 10 degrees from vertical", "Unmasked, in a cool bin tilted about 10 degrees from vertical", "Masked, in a warm and sunny area that keeps them flexible"]
  correct_index: 0
  explanation: "Acrylic is stored cool and dry, away from fumes, with its masking in place. A slight lean supports the sheets and keeps them from buckling."
  choice_explanations: [null, "The masking should stay on as long as possible to prevent scratches.", "Heat deforms the sheets, and sunlight bonds the masking to them."]
  source_id: am-ii-b-plastic-storage
  difficulty: 1

- id: am-ii-b-044
  acs_code: AM.II.B.K25
  stem: "Why are the bolt holes in an acrylic windshield drilled 1/8 inch oversize?"
  choices: ["Acrylic swells as it absorbs rainwater", "Acrylic expands and contracts more than its metal frame", "The frame expands and contracts more than acrylic"]
  correct_index: 1
  explanation: "Temperature changes move the plastic considerably more than the metal around it. Oversize, centered holes keep it from binding and cracking."
  choice_explanations: ["The clearance is there for temperature changes, which move the plastic far more than rain does.", null, "This is reversed; the plastic moves much more than the metal."]
  source_id: am-ii-b-window-care-and-installation
  difficulty: 2

- id: am-ii-b-045
  acs_code: AM.II.B.K25
  stem: "With no spacers or other instructions provided, how should the nuts that hold an acrylic panel be tightened?"
  choices: ["To a firm fit, then backed off one full turn", "To a firm fit, then tightened one more full turn", "To the standard torque for the bolt size"]
  correct_index: 0
  explanation: "Overtightening easily stresses the plastic beyond 1,000 psi. Backing off one turn leaves the nut snug without crushing the panel."
  choice_explanations: [null, "Extra tightening puts excessive compressive stress on the plastic.", "Standard torque is meant for metal and would overstress acrylic."]
  source_id: am-ii-b-window-care-and-installation
  difficulty: 1

- id: am-ii-b-046
  acs_code: AM.II.B.K26
  stem: "After a light scratch is buffed out of an acrylic window, objects seen through that spot look wavy. Which error most likely caused this?"
  choices: ["Holding the wheel too long in one place", "Using a soft, open cotton buffing wheel", "Leaving grit on the surface before buffing"]
  correct_index: 0
  explanation: "Acrylic is a thermoplastic. Friction from buffing one spot for too long softens the surface and leaves optical distortion."
  choice_explanations: [null, "A soft cotton or flannel wheel is the recommended type.", "Grit adds scratches, while waviness comes from a reshaped surface."]
  source_id: am-ii-b-window-care-and-installation
  difficulty: 2

- id: am-ii-b-047
  acs_code: AM.II.B.K27
  stem: "A short crack is found in an acrylic side window of an unpressurized airplane. What is the first step in either a temporary or a permanent repair?"
  choices: ["Heat the crack until its edges fuse", "Stop drill each end of the crack", "Sand the crack with 320-grit paper"]
  correct_index: 1
  explanation: "Stress concentrates at the tips of a crack. A No. 30 or 1/8-inch hole at each end spreads the stress and keeps the crack from growing."
  choice_explanations: ["Local heating distorts acrylic and does not stop the crack.", null, "Sanding removes scratches, not cracks."]
  source_id: am-ii-b-window-repairs
  difficulty: 2

- id: am-ii-b-048
  acs_code: AM.II.B.K27
  stem: "A cabin window of a pressurized airplane has a small crack. May it be stop drilled and laced with safety wire as shown in AC 43.13-1B?"
  choices: ["Yes, provided that the crack is outside the pilot's line of vision", "Yes, provided that the lacing is sealed with silicone", "No, because those repairs are for nonpressurized airplanes"]
  correct_index: 2
  explanation: "The circular's window repairs do not apply to pressurized airplanes. Their windows are repaired or replaced according to the manufacturer's instructions."
  choice_explanations: ["That condition applies to repairs on nonpressurized airplanes.", "Sealing stops water but does not restore strength against cabin pressure.", null]
  source_id: am-ii-b-window-repairs
  difficulty: 3

- id: am-ii-b-049
  acs_code: AM.II.B.K28
  stem: "Why should laminating resin be mixed in small batches?"
  choices: ["A large batch stays too cool to cure completely", "A large batch builds up a dangerous static charge", "A large batch can overheat and smoke as it reacts"]
  correct_index: 2
  explanation: "Curing is exothermic, meaning that it gives off heat. Too much resin in one container can overheat and give off hazardous smoke."
  choice_explanations: ["A larger mass gets hotter, not cooler.", "Static comes from sanding and unrolling film, not from batch size.", null]
  source_id: am-ii-b-composite-safety
  difficulty: 2

- id: am-ii-b-050
  acs_code: AM.II.B.K28
  stem: "Which practice best controls the health hazard of sanding a carbon fiber part?"
  choices: ["Wearing a face shield and blowing the dust away", "Wearing a fitted dust mask and vacuuming at the source", "Wearing gloves and wiping the part often with solvent"]
  correct_index: 1
  explanation: "Carbon fiber dust must not be inhaled. A properly fitted mask or respirator, with a vacuum or downdraft table, keeps it out of the lungs and the shop air."
  choice_explanations: ["A face shield filters nothing, and blowing spreads the dust.", null, "This does not protect the lungs, and adds a fire hazard near static from sanding."]
  source_id: am-ii-b-composite-safety
  difficulty: 2

- id: am-ii-b-051
  acs_code: AM.II.B.K29
  stem: "Which feature must a safety belt have to pass inspection?"
  choices: ["An approved metal-to-metal latch", "A cam buckle that grips the webbing", "Webbing that is less than 5 years old"]
  correct_index: 0
  explanation: "Every safety belt must be of an approved type and have a metal-to-metal latching device. The inspector also checks its markings and the condition of the webbing."
  choice_explanations: [null, "A latch that holds by gripping the webbing is not metal to metal.", "Webbing is judged by its condition, and there is no general 5-year limit."]
  source_id: am-ii-d-safety-belts
  difficulty: 1

- id: am-ii-b-052
  acs_code: AM.II.B.K29
  stem: "An annual inspection of a CAR 3 airplane flown under part 91 finds new upholstery, but the records say nothing about the fabric. What must be established?"
  choices: ["That the fabric has the same weight and thread count as the original", "That the fabric was installed by a certificated repair station", "That the fabric meets a recognized flash or flame resistance standard"]
  correct_index: 2
  explanation: "Interior materials in a CAR 3 airplane must be flash resistant, or flame resistant where smoking is allowed. Without a record such as the fabric maker's statement, the material may be an unapproved part."
  choice_explanations: ["Matching the weave does not show how the fabric burns.", "Who installed the fabric does not show that the material is acceptable.", null]
  source_id: am-ii-b-cabin-interior-materials
  difficulty: 3
