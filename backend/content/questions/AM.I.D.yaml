- id: am-i-d-001
  acs_code: AM.I.D.K1
  stem: "A rigid brake line carries 3,000 psi and runs down a landing gear strut, exposed to runway debris. Which tubing suits it?"
  choices: ["5052-O aluminum alloy", "Half-hard 3003 aluminum alloy", "Corrosion-resistant steel"]
  correct_index: 2
  explanation: "Corrosion-resistant steel has the tensile strength for 3,000 psi systems and stands up to foreign object damage. That is why it is used around landing gear and wheel wells."
  choice_explanations: ["5052-O is for low and medium pressures and is easily damaged by thrown debris.", "3003 is for instrument lines and vents that carry almost no pressure.", null]
  source_id: am-i-d-tubing-materials
  difficulty: 2

- id: am-i-d-002
  acs_code: AM.I.D.K1
  stem: "Which tubing material must be kept out of an aircraft oxygen system?"
  choices: ["Titanium alloy", "Aluminum alloy", "Stainless steel"]
  correct_index: 0
  explanation: "Titanium reacts with oxygen. A freshly exposed titanium surface can ignite spontaneously in gaseous oxygen, even at low pressure."
  choice_explanations: [null, "Aluminum alloy does not carry titanium's prohibition and is used for oxygen lines.", "Stainless steel does not carry titanium's prohibition and is used for oxygen lines."]
  source_id: am-i-d-tubing-materials
  difficulty: 1

- id: am-i-d-003
  acs_code: AM.I.D.K1
  stem: "What is the inside diameter of a number 8 rigid tube with a wall thickness of 0.035 inch?"
  choices: ["0.465 inch", "0.500 inch", "0.430 inch"]
  correct_index: 2
  explanation: "The size number is the outside diameter in sixteenths, so 8/16 = 0.500 inch. Subtract both walls: 0.500 − (2 × 0.035) = 0.430 inch."
  choice_explanations: ["0.465 inch subtracts one wall, but a diameter crosses the wall twice.", "0.500 inch is the outside diameter, which is what the size number gives.", null]
  source_id: am-i-d-tubing-sizes
  difficulty: 3

- id: am-i-d-004
  acs_code: AM.I.D.K2
  stem: "A length of small aluminum tubing in the stockroom has painted color bands at both ends and in the middle. What do the bands identify?"
  choices: ["The fluid it may carry", "The alloy it is made from", "Its wall thickness"]
  correct_index: 1
  explanation: "Aluminum alloys cannot be told apart by sight. Large tubing has the alloy stamped on it, while small tubing usually shows it with color bands."
  choice_explanations: ["Fluid markers are tapes, decals or tags put on a finished line, not on raw stock.", null, "Wall thickness is printed as a number in thousandths of an inch."]
  source_id: am-i-d-tubing-sizes
  difficulty: 1

- id: am-i-d-005
  acs_code: AM.I.D.K3
  stem: "A 3/4-inch tube has flattened slightly in a bend. What is the least that it may measure across the flattened section?"
  choices: ["0.563 inch", "0.188 inch", "0.675 inch"]
  correct_index: 0
  explanation: "The small diameter of a flattened bend must be at least 75 percent of the tube's original outside diameter. Here 0.750 × 0.75 = 0.5625, or about 0.563 inch."
  choice_explanations: [null, "0.188 inch is the 25 percent that may be lost, not the dimension that must remain.", "0.675 inch applies a 10 percent limit, which belongs to scratch depth in the wall."]
  source_id: am-i-d-cutting-and-bending
  difficulty: 3

- id: am-i-d-006
  acs_code: AM.I.D.K3
  stem: "Which flare angle is correct for tubing that mates with an AN fitting?"
  choices: ["45°", "37°", "30°"]
  correct_index: 1
  explanation: "The flare must match the 37° cone of the AN fitting to make a metal-to-metal seal. Automotive flaring tools are not permitted on aircraft tubing."
  choice_explanations: ["45° is the automotive flare, which does not seat on an AN cone.", null, "A 30° flare is narrower than the cone of an AN fitting."]
  source_id: am-i-d-tube-flaring
  difficulty: 1

- id: am-i-d-007
  acs_code: AM.I.D.K3
  stem: "Which of these replacement lines calls for a double flare?"
  choices: ["1/4-inch 5052-O aluminum alloy", "5/8-inch 5052-O aluminum alloy", "1/4-inch corrosion-resistant steel"]
  correct_index: 0
  explanation: "Soft aluminum tubing up to 3/8 inch in outside diameter is double flared. The folded end resists being cut off when the nut is torqued."
  choice_explanations: [null, "Soft aluminum larger than 3/8 inch takes a single flare.", "Steel is strong enough for a single flare."]
  source_id: am-i-d-tube-flaring
  difficulty: 2

- id: am-i-d-008
  acs_code: AM.I.D.S6
  stem: "A line marked PHDAN is most likely to contain which of these?"
  choices: ["Jet fuel", "Nitrogen", "Potable water"]
  correct_index: 1
  explanation: "PHDAN means physically dangerous. It marks lines that carry materials such as nitrogen, oxygen or Freon."
  choice_explanations: ["Fuel lines are marked FLAM for their fire hazard.", null, "Drinking water is not a physically dangerous material."]
  source_id: am-i-d-line-identification
  difficulty: 1

- id: am-i-d-009
  acs_code: AM.I.D.K2
  stem: "What is a blue AN fluid fitting made of?"
  choices: ["Aluminum alloy", "Carbon steel", "Aluminum bronze"]
  correct_index: 0
  explanation: "AN fittings are color coded by material: blue for aluminum and black for steel. Matching the materials in a connection avoids dissimilar metal corrosion."
  choice_explanations: [null, "AN steel fittings are colored black.", "Aluminum bronze fittings are cadmium plated and left their natural color."]
  source_id: am-i-d-flared-fittings
  difficulty: 1

- id: am-i-d-010
  acs_code: AM.I.D.K1
  stem: "How can an AN flared fitting be told from an MS flareless fitting of the same size?"
  choices: ["The AN fitting ends in a cone, while the MS fitting has a straight end", "The AN fitting has tapered threads, while the MS threads are straight", "The AN fitting takes a sleeve, while the MS fitting uses a nut alone"]
  correct_index: 0
  explanation: "The cone on an AN fitting is the seat for the tube's flare. An MS flareless fitting has no external cone, and the two types cannot be interchanged."
  choice_explanations: [null, "Both use straight machine threads at the tube nut; tapered threads are pipe threads.", "Both connections use a sleeve as well as a nut."]
  source_id: am-i-d-flared-fittings
  difficulty: 2

- id: am-i-d-011
  acs_code: AM.I.D.K5
  stem: "A mechanic tightens the flare nut on an aluminum line by feel, well past the specified torque. What damage is most likely?"
  choices: ["The tube flattens at its nearest bend", "The tube swells behind the sleeve", "The flare is crushed or cut off"]
  correct_index: 2
  explanation: "The flare is pinched between the sleeve and the cone, so excess torque thins it and can shear it off. A torque wrench guards against both overtightening and undertightening."
  choice_explanations: ["Nut torque loads the flare and sleeve, while flattening comes from poor bending.", "The nut clamps the flare against the cone and does not expand the tube.", null]
  source_id: am-i-d-connection-and-torque
  difficulty: 2

- id: am-i-d-012
  acs_code: AM.I.D.K3
  stem: "A newly made rigid line stops 1/4 inch to one side of its fitting. What should the mechanic do?"
  choices: ["Re-form or remake the line so that it lines up unforced", "Start the nut and let it draw the tube into line", "Coat the flare with sealant to make up for the offset"]
  correct_index: 0
  explanation: "A line must align with its fittings before the nuts are tightened. Forcing it into place builds in stress that leads to leaks and cracks."
  choice_explanations: [null, "Pulling a tube in with the nut leaves it strained and can damage the flare.", "Compound destroys the metal-to-metal contact that forms the seal."]
  source_id: am-i-d-connection-and-torque
  difficulty: 2

- id: am-i-d-013
  acs_code: AM.I.D.S8
  stem: "A flareless fitting still leaks after its nut has been tightened two hex flats past the point of bottoming. What is the next step?"
  choices: ["Tighten one more flat and test again", "Add thread sealant and retighten it", "Take the joint apart and inspect it"]
  correct_index: 2
  explanation: "Two flats equal one-third of a turn, the most allowed on a flareless nut. A joint that still leaks is disassembled and checked for scores, cracks, dirt or overtightening damage."
  choice_explanations: ["A third flat exceeds the one-third-turn limit and can permanently damage the sleeve and nut.", "The threads do not make the seal, so sealant cannot correct the fault.", null]
  source_id: am-i-d-flareless-installation
  difficulty: 3

- id: am-i-d-014
  acs_code: AM.I.D.R7
  stem: "Why is a second wrench used when tightening the nut of a flareless tube connection?"
  choices: ["To keep the connector from turning with the nut", "To keep the sleeve from biting into the tube", "To add leverage for the last part of the turn"]
  correct_index: 0
  explanation: "One wrench holds the connector while the other turns the nut. If the connector turned too, the nut would not get its measured one-sixth turn."
  choice_explanations: [null, "The sleeve is meant to grip the tube, and it is hidden inside the nut.", "More leverage invites overtightening, which weakens the tube."]
  source_id: am-i-d-flareless-installation
  difficulty: 2

- id: am-i-d-015
  acs_code: AM.I.D.K3
  stem: "Which defect requires this aluminum alloy tube to be replaced or have a section cut out?"
  choices: ["Defect 1", "Defect 2", "Defect 3"]
  correct_index: 1
  explanation: "A dent under 20 percent of the diameter is acceptable except in the heel of a bend. Defect 2 is the shallower dent, but it lies in the heel, where that allowance does not apply."
  choice_explanations: ["The scratch is on a straight run and is under 10 percent of the wall (0.0049 inch), so it can be burnished.", null, "This dent is on a straight run and is under 20 percent of the diameter (0.100 inch)."]
  source_id: am-i-d-tubing-damage-limits
  difficulty: 3
  figure: am-i-d-tube-damage.svg
  figure_description: "An aluminum alloy tube with a 1/2-inch outside diameter and a 0.049-inch wall has one 90° bend. Defect 1 is a 0.003-inch-deep scratch on a straight run. Defect 2 is a 0.040-inch-deep dent on the outside of the bend. Defect 3 is a 0.070-inch-deep dent on a straight run."

- id: am-i-d-016
  acs_code: AM.I.D.K3
  stem: "Another scratch is found on a straight run of this tube. What is the greatest depth that may be repaired by burnishing?"
  choices: ["0.0098 inch", "0.0049 inch", "0.0500 inch"]
  correct_index: 1
  explanation: "A scratch outside the heel of a bend may be burnished if its depth is within 10 percent of wall thickness. Here 0.049 × 0.10 = 0.0049 inch."
  choice_explanations: ["0.0098 inch is 20 percent of the wall, but 20 percent is the figure for dents.", null, "0.0500 inch is 10 percent of the diameter and would pass right through the wall."]
  source_id: am-i-d-tubing-damage-limits
  difficulty: 3
  figure: am-i-d-tube-damage.svg
  figure_description: "An aluminum alloy tube with a 1/2-inch outside diameter and a 0.049-inch wall has one 90° bend. Defect 1 is a 0.003-inch-deep scratch on a straight run. Defect 2 is a 0.040-inch-deep dent on the outside of the bend. Defect 3 is a 0.070-inch-deep dent on a straight run."

- id: am-i-d-017
  acs_code: AM.I.D.K3
  stem: "Two rigidly mounted fittings face each other 14 inches apart. Why should the tube between them include a bend?"
  choices: ["To damp pressure surges in the moving fluid", "To form a low point that traps water", "To absorb vibration and thermal expansion"]
  correct_index: 2
  explanation: "A straight tube cannot be cut and flared exactly enough to fit without strain. A bend lets the line flex with vibration and change length with temperature."
  choice_explanations: ["A bend relieves mechanical strain in the tube and is not a surge damper.", "Trapping water in a line is a fault, not a design aim.", null]
  source_id: am-i-d-tubing-damage-limits
  difficulty: 2

- id: am-i-d-018
  acs_code: AM.I.D.K2
  stem: "Which hose inner-tube material is suitable for a system filled with phosphate ester fluid such as Skydrol?"
  choices: ["Butyl", "Buna-N", "Neoprene"]
  correct_index: 0
  explanation: "Butyl rubber works well with phosphate ester fluid but not with petroleum products. Buna-N and neoprene are the reverse."
  choice_explanations: [null, "Buna-N suits petroleum products and must not be used with phosphate esters.", "Neoprene resists abrasion well but is not compatible with phosphate esters."]
  source_id: am-i-d-hose-materials
  difficulty: 2

- id: am-i-d-019
  acs_code: AM.I.D.K2
  stem: "A hydraulic hose is stenciled MIL-H-8794 SIZE-6 3/24. What does 3/24 tell the mechanic?"
  choices: ["It was made during March of 2024", "It must be retired by March of 2024", "It was made in the third quarter of 2024"]
  correct_index: 2
  explanation: "Hose is marked with its specification, size, maker and date of manufacture. The date is written as the quarter followed by the year."
  choice_explanations: ["Hose dates are given by quarter, not by month.", "The stencil records manufacture, not an expiration date.", null]
  source_id: am-i-d-hose-materials
  difficulty: 2

- id: am-i-d-020
  acs_code: AM.I.D.K4
  stem: "A preformed Teflon hose is removed to reach another component. How should it be handled until it is reinstalled?"
  choices: ["Lay it out straight so that the liner can relax", "Tie it with a support wire to hold its curve", "Coil it tightly and seal it inside a bag"]
  correct_index: 1
  explanation: "A preformed Teflon hose has a permanent shape and must not be straightened. A wire between its ends keeps that shape while it is off the aircraft."
  choice_explanations: ["Straightening a preformed hose can kink and weaken its wall.", null, "Coiling forces the hose out of its set shape just as straightening does."]
  source_id: am-i-d-hose-materials
  difficulty: 2

- id: am-i-d-021
  acs_code: AM.I.D.K4
  stem: "What is cold flow in a flexible hose?"
  choices: ["Seepage past the fittings in cold weather", "Deep, permanent impressions left by clamps", "Stiffening of the liner by chilled fluid"]
  correct_index: 1
  explanation: "Steady pressure from a clamp or support makes the hose material creep and keep the imprint. Excessive cold flow is a reason to replace the hose."
  choice_explanations: ["Cold flow is a deformation of the hose material, not a leak.", null, "Hardening is a separate sign of deterioration."]
  source_id: am-i-d-hose-inspection-and-testing
  difficulty: 1

- id: am-i-d-022
  acs_code: AM.I.D.K4
  stem: "A hose for a 1,500 psi system is rebuilt with new hose and its original reusable fittings. What is the recommended minimum test pressure before installation?"
  choices: ["1,500 psi", "2,250 psi", "4,500 psi"]
  correct_index: 1
  explanation: "A hose rebuilt with existing hardware should be tested to at least 1.5 times system pressure. Here 1,500 × 1.5 = 2,250 psi."
  choice_explanations: ["System pressure alone is for the operational check of a new hose after installation.", null, "4,500 psi is three times system pressure, twice the recommended minimum."]
  source_id: am-i-d-hose-inspection-and-testing
  difficulty: 2

- id: am-i-d-023
  acs_code: AM.I.D.K4
  stem: "Two fittings are 40 inches apart in a straight line. Which hose length gives the proper slack?"
  choices: ["40.5 inches", "46.0 inches", "42.5 inches"]
  correct_index: 2
  explanation: "Hose shortens under pressure, so it needs 5 to 8 percent slack. That gives 40 × 1.05 = 42.0 to 40 × 1.08 = 43.2 inches, and 42.5 inches falls in that range."
  choice_explanations: ["Half an inch is about 1 percent slack, so the hose would pull on its fittings under pressure.", "Six inches is 15 percent, about twice the recommended maximum.", null]
  source_id: am-i-d-hose-installation
  difficulty: 3

- id: am-i-d-024
  acs_code: AM.I.D.R5
  stem: "After a hose's nuts are torqued, its lay line spirals around the hose. What does this show?"
  choices: ["The hose has the slack that it needs under pressure", "The hose is twisted and may fail or loosen a nut", "The hose is installed against its direction of flow"]
  correct_index: 1
  explanation: "The lay line is printed straight, so a spiral means that the hose was twisted during tightening. Pressure in a twisted hose can rupture it or back off a nut, so it must be loosened and realigned."
  choice_explanations: ["Slack shows as a gentle curve, with the stripe still following the hose's length.", null, "The lay line shows twist and has nothing to do with flow direction."]
  source_id: am-i-d-hose-installation
  difficulty: 2

- id: am-i-d-025
  acs_code: AM.I.D.K4
  stem: "What is the greatest distance allowed between the supports of a flexible hose?"
  choices: ["9 inches", "36 inches", "24 inches"]
  correct_index: 2
  explanation: "A flexible hose needs a support every 24 inches or less, and closer spacing is better. The clamps must not keep the hose from flexing where it has to."
  choice_explanations: ["9 inches is the greatest spacing of the identification markings on a hose.", "A 36-inch span lets a hose flex and chafe too much.", null]
  source_id: am-i-d-hose-installation
  difficulty: 1

- id: am-i-d-026
  acs_code: AM.I.D.S5
  stem: "An anodized aluminum fuel line is being secured with bonded clamps. What preparation does each clamp location need?"
  choices: ["Wrap the tube with insulating tape under the clamp", "Remove the anodizing from the tube under the clamp", "Brush a coat of primer on the tube under the clamp"]
  correct_index: 1
  explanation: "A bonded clamp has to make electrical contact with the line. Paint and anodizing are insulators, so they are removed where the clamp sits."
  choice_explanations: ["Tape would break the electrical path that a bonded clamp provides.", null, "Paint insulates the tube from the clamp and defeats the bond."]
  source_id: am-i-d-support-clamps
  difficulty: 2

- id: am-i-d-027
  acs_code: AM.I.D.S2
  stem: "A fuel line has to run close to an electrical wire bundle. How should the line be installed?"
  choices: ["Above the wiring, clamped to the structure", "Below the wiring, with the bundle tied to it", "Below the wiring, clamped to the structure"]
  correct_index: 2
  explanation: "The fuel line goes beneath the wiring so that a leak drips away from an ignition source. It is clamped to the airframe and carries none of the bundle's weight."
  choice_explanations: ["A leak from above would drip fuel onto the wiring.", "A fuel line must never support wiring.", null]
  source_id: am-i-d-fuel-line-routing
  difficulty: 2

- id: am-i-d-028
  acs_code: AM.I.D.K5
  stem: "Which information does a mechanic need to look up the standard torque for an AN818 flare nut on a hydraulic line?"
  choices: ["The tube's outside diameter and material", "The nut's wrench size and thread length", "The line's length and working pressure"]
  correct_index: 0
  explanation: "Flare nut torque is tabulated by tube diameter, with separate values for aluminum alloy and steel. A 3/8-inch steel line takes more than twice the torque of an aluminum one, so feel is a poor guide."
  choice_explanations: [null, "Torque tables are entered by tube size, not by the wrench that fits the nut.", "Neither length nor system pressure appears in the standard torque table."]
  source_id: am-i-d-flare-nut-torque
  difficulty: 2

- id: am-i-d-029
  acs_code: AM.I.D.R3
  stem: "A leak check may release a mist of phosphate ester hydraulic fluid. What protection is needed besides gloves and eye protection?"
  choices: ["A disposable mask for sanding dust", "A full face shield worn over the safety goggles", "A respirator for organic vapors and mists"]
  correct_index: 2
  explanation: "Gloves and eye protection are worn with any hydraulic fluid. Airborne phosphate ester can also be inhaled, so it calls for a respirator that removes organic vapor and mist."
  choice_explanations: ["A dust mask does not remove organic vapor.", "A face shield stops splashes, but mist drifts around it and is inhaled.", null]
  source_id: am-i-d-opening-hydraulic-lines
  difficulty: 1

- id: am-i-d-030
  acs_code: AM.I.D.R1
  stem: "What should be done as soon as a hydraulic line is disconnected?"
  choices: ["Cap or plug the line and the fitting", "Pack both openings with clean shop rags", "Blow the line clear with shop air"]
  correct_index: 0
  explanation: "An open line lets in dirt and moisture that damage hydraulic components. The area is cleaned first, and both openings are closed right after disconnection."
  choice_explanations: [null, "Rags shed lint into the system and do not seal it.", "Shop air carries water and dirt into the line and sprays fluid."]
  source_id: am-i-d-opening-hydraulic-lines
  difficulty: 1
