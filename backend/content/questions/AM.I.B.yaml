- id: am-i-b-001
  acs_code: AM.I.B.K2
  stem: "Which drawing gives the size, material and manufacturing method needed to fabricate a single replacement bracket?"
  choices: ["An assembly drawing", "An installation drawing", "A detail drawing"]
  correct_index: 2
  explanation: "A detail drawing covers one part. Its lines, notes and symbols give everything needed to make that part."
  choice_explanations: ["An assembly drawing mainly shows how two or more parts relate.", "An installation drawing locates a finished part in the aircraft.", null]
  source_id: am-i-b-drawing-types
  difficulty: 1

- id: am-i-b-002
  acs_code: AM.I.B.K3
  stem: "An inspector must confirm that a newly fitted servo sits at the correct distance from the nearby structure. Which drawing has those dimensions?"
  choices: ["The servo detail drawing", "The installation drawing", "The system schematic"]
  correct_index: 1
  explanation: "An installation drawing shows a unit in its final position in the aircraft. It carries the dimensions that locate the unit relative to other parts."
  choice_explanations: ["A detail drawing tells how to make a part, not where the unit goes.", null, "A schematic shows how a system works, without physical locations."]
  source_id: am-i-b-drawing-types
  difficulty: 2

- id: am-i-b-003
  acs_code: AM.I.B.K2
  stem: "While making a repair, a mechanic finds what looks like a wrong dimension on a print. How should the print be corrected?"
  choices: ["An authorized person makes the change, then signs and dates it", "The mechanic pencils the measured value beside the dimension", "The mechanic scales the view and inks in the result"]
  correct_index: 0
  explanation: "Stray marks on a print can lead others to do incorrect work. Only authorized people may change a print, and each change is signed and dated."
  choice_explanations: [null, "An unauthorized note can mislead the next person who uses the print.", "Scaling a print is unreliable, and the change would still be unauthorized."]
  source_id: am-i-b-drawing-types
  difficulty: 2

- id: am-i-b-004
  acs_code: AM.I.B.K4
  stem: "Which view shows the interior of a symmetrical part on one side of its centerline and the exterior on the other?"
  choices: ["A half section", "A full section", "A revolved section"]
  correct_index: 0
  explanation: "In a half section the cut stops at the middle of the object. Because the part is symmetrical, one view reveals both its inside and its outside."
  choice_explanations: [null, "A full section cuts all the way across and shows the interior on both sides.", "A revolved section shows a cross-sectional shape drawn on top of the exterior view."]
  source_id: am-i-b-sectional-views
  difficulty: 1

- id: am-i-b-005
  acs_code: AM.I.B.K4
  stem: "A strut's cross section is drawn enlarged, off to one side of the main view, and labeled B-B. What is this view called?"
  choices: ["A revolved section", "A removed section", "An exploded view"]
  correct_index: 1
  explanation: "A removed section shows the shape at a cutting plane but is placed away from the main view. It is often enlarged to make details clear."
  choice_explanations: ["A revolved section is drawn directly on the exterior view.", null, "An exploded view separates the parts of an assembly without cutting them."]
  source_id: am-i-b-sectional-views
  difficulty: 2

- id: am-i-b-006
  acs_code: AM.I.B.K1
  stem: "Where on a drawing are the drawing number, the scale and the name of the approver found?"
  choices: ["In the revision block", "In the bill of material", "In the title block"]
  correct_index: 2
  explanation: "The title block identifies the print and records who drew, checked and approved it. It usually sits in the lower right corner."
  choice_explanations: ["The revision block lists changes made after the drawing was issued.", "The bill of material lists the parts and stock needed for the job.", null]
  source_id: am-i-b-title-blocks
  difficulty: 1

- id: am-i-b-007
  acs_code: AM.I.B.K2
  stem: "A rib drawing is noted 5120-1 LH SHOWN, 5120-2 RH OPPOSITE. How is part 5120-2 made?"
  choices: ["As an exact copy of the part pictured", "As a mirror image of the part that is pictured", "From the second revision of the drawing"]
  correct_index: 1
  explanation: "Dash numbers distinguish left-hand and right-hand parts that share a drawing. The left-hand part is pictured, and the right-hand part is the same in reverse."
  choice_explanations: ["An exact copy would be another left-hand part, 5120-1.", null, "The dash number identifies a part, not a revision."]
  source_id: am-i-b-title-blocks
  difficulty: 2

- id: am-i-b-008
  acs_code: AM.I.B.S5
  stem: "Which part of an assembly drawing lists the quantity and stock needed for each item?"
  choices: ["The bill of material", "The application block", "The revision block"]
  correct_index: 0
  explanation: "The bill of material tabulates each part's number, name, material, quantity and source. Circled item numbers on the views point to its entries."
  choice_explanations: [null, "Application data names the aircraft or assembly on which the part is used.", "The revision block records changes to the drawing."]
  source_id: am-i-b-bill-of-material-and-revisions
  difficulty: 1

- id: am-i-b-009
  acs_code: AM.I.B.S4
  stem: "Two prints with the same drawing number call for different rivet sizes. Where can a mechanic learn what was changed, when, and on whose authority?"
  choices: ["In the bill of material", "In the general notes", "In the revision block"]
  correct_index: 2
  explanation: "Each change is given a letter or number and listed in the revision block. The entry shows the date, the nature of the change and the authority for it."
  choice_explanations: ["The bill of material shows what is required, not the history of changes.", "Notes explain methods and alternatives rather than record changes.", null]
  source_id: am-i-b-bill-of-material-and-revisions
  difficulty: 2

- id: am-i-b-010
  acs_code: AM.I.B.K4
  stem: "What is the purpose of the zone numbers along the border of a large drawing?"
  choices: ["To give distances from the aircraft datum", "To help find parts and views on the sheet", "To set the order of assembly"]
  correct_index: 1
  explanation: "Zone numbers and letters form a grid like that of a map. An item lies where the lines from its letter and number cross."
  choice_explanations: ["Distances from the datum are given by station numbers.", null, "Zones mark areas of the sheet and say nothing about sequence."]
  source_id: am-i-b-bill-of-material-and-revisions
  difficulty: 1

- id: am-i-b-011
  acs_code: AM.I.B.K3
  stem: "A drawing places a drain hole at FS 210, WL 40, RBL 12. The hole on the aircraft is at FS 210, WL 46, RBL 12. In which direction is it mislocated?"
  choices: ["Vertically", "Fore and aft", "Sideways"]
  correct_index: 0
  explanation: "Waterlines give vertical position, and only the waterline differs. The hole is 46 − 40 = 6 inches from its correct height."
  choice_explanations: [null, "Fore-and-aft position is given by the fuselage station, which matches.", "Left and right position is given by the buttock line, which matches."]
  source_id: am-i-b-station-numbers
  difficulty: 3

- id: am-i-b-012
  acs_code: AM.I.B.R1
  stem: "On a finished plate, the left hole measures 0.498 inch, the middle hole 0.4995 inch and the right hole 0.503 inch. Which hole is outside the drawing limits?"
  choices: ["The middle hole", "The right hole", "The left hole"]
  correct_index: 2
  explanation: "The limits are 0.500 − 0.001 = 0.499 inch and 0.500 + 0.004 = 0.504 inch. The left hole is 0.001 inch under the minimum."
  choice_explanations: ["The middle hole is under the stated size but above the 0.499-inch minimum.", "The right hole is farthest from the stated size but below the 0.504-inch maximum.", null]
  source_id: am-i-b-tolerances-and-scale
  difficulty: 3
  figure: am-i-b-dimensioned-plate.svg
  figure_description: "A plate 6.00 inches long has three holes in a row. The center of hole A is 1.00 inch from the left edge, A to B is 1.75 inches, and B to C is 2.00 inches. A leader to hole C reads: 3 holes, 0.500 DIA, +0.004, −0.001."

- id: am-i-b-013
  acs_code: AM.I.B.K4
  stem: "What is the total tolerance on the diameter of each hole?"
  choices: ["0.003 inch", "0.005 inch", "0.004 inch"]
  correct_index: 1
  explanation: "Tolerance is the whole span between the largest and smallest acceptable sizes. Adding the two allowances gives 0.004 + 0.001 = 0.005 inch."
  choice_explanations: ["0.003 comes from subtracting the allowances instead of adding them.", null, "0.004 inch is the plus allowance alone."]
  source_id: am-i-b-tolerances-and-scale
  difficulty: 2
  figure: am-i-b-dimensioned-plate.svg
  figure_description: "A plate 6.00 inches long has three holes in a row. The center of hole A is 1.00 inch from the left edge, A to B is 1.75 inches, and B to C is 2.00 inches. A leader to hole C reads: 3 holes, 0.500 DIA, +0.004, −0.001."

- id: am-i-b-014
  acs_code: AM.I.B.K2
  stem: "A photocopied print is marked scale 1:1. A flange dimensioned 1.50 inches measures 1.44 inches on the paper. How wide should the flange be made?"
  choices: ["1.50 inches, as dimensioned", "1.44 inches, as measured", "Anywhere from 1.44 to 1.50 inches"]
  correct_index: 0
  explanation: "Copying and printing can change the size of a drawing. The written dimension governs, whatever the paper measures."
  choice_explanations: [null, "A measurement taken from a copy includes the copier's scale error.", "Copy error is not a tolerance; allowable variation must be stated on the drawing."]
  source_id: am-i-b-tolerances-and-scale
  difficulty: 2

- id: am-i-b-015
  acs_code: AM.I.B.K3
  stem: "A part is being checked against a drawing that shows a finish mark on one face. What should that face have?"
  choices: ["A coat of primer", "A layer of chromium plating", "A machined face"]
  correct_index: 2
  explanation: "A finish mark calls for machine finishing. The machined face gives a closer fit with the adjoining part."
  choice_explanations: ["Finish marks do not refer to paint or similar coatings.", "Plating is a coating and is not what a finish mark specifies.", null]
  source_id: am-i-b-tolerances-and-scale
  difficulty: 1

- id: am-i-b-016
  acs_code: AM.I.B.K1
  stem: "How many orthographic views does a flat gasket of uniform thickness normally need?"
  choices: ["Three, showing the front, top and side", "Six, one for each side", "One, with a note that gives the thickness"]
  correct_index: 2
  explanation: "Only the views needed to describe a part are drawn. One view shows the whole outline of a gasket, and a note supplies the remaining dimension."
  choice_explanations: ["Three views are common for complex parts, but two of them would show only the thickness here.", "Six views are possible but seldom needed for any part.", null]
  source_id: am-i-b-orthographic-and-pictorial-views
  difficulty: 2

- id: am-i-b-017
  acs_code: AM.I.B.K1
  stem: "Which kind of drawing does an illustrated parts catalog typically use to show each piece of an assembly in its relative position?"
  choices: ["An exploded view", "A full section", "A block diagram"]
  correct_index: 0
  explanation: "An exploded view spreads the parts apart as they would be before assembly. Index numbers link each piece to the parts list."
  choice_explanations: [null, "A section shows a cut through an object rather than its separate pieces.", "A block diagram shows units as boxes, with no physical shape."]
  source_id: am-i-b-orthographic-and-pictorial-views
  difficulty: 1

- id: am-i-b-018
  acs_code: AM.I.B.K4
  stem: "How does an isometric drawing differ from a perspective drawing?"
  choices: ["Receding edges converge in an isometric drawing", "Parallel edges stay parallel in an isometric drawing", "Just one face of the object appears in an isometric drawing"]
  correct_index: 1
  explanation: "An isometric view shows three sides without convergence, so it can be dimensioned. In perspective, receding lines converge and sizes are not true."
  choice_explanations: ["Converging lines are the mark of a perspective drawing.", null, "A single face seen straight on is an orthographic view."]
  source_id: am-i-b-orthographic-and-pictorial-views
  difficulty: 2

- id: am-i-b-019
  acs_code: AM.I.B.K3
  stem: "A mechanic is troubleshooting with a hydraulic system schematic. Which information must come from another source?"
  choices: ["Which components each line connects", "The order in which fluid reaches the components", "Where each of the valves is mounted in the aircraft"]
  correct_index: 2
  explanation: "A schematic places components only in relation to each other within the system. Physical locations come from an installation diagram."
  choice_explanations: ["Connections between components are exactly what a schematic shows.", "A schematic is drawn so that the flow can be traced.", null]
  source_id: am-i-b-diagrams-and-flowcharts
  difficulty: 2

- id: am-i-b-020
  acs_code: AM.I.B.K1
  stem: "Which diagram simplifies a complex system by showing each unit as a labeled rectangle joined to others by lines?"
  choices: ["A block diagram", "A wiring diagram", "An installation diagram"]
  correct_index: 0
  explanation: "A block diagram leaves out the inner detail of each unit. It shows only which units work with one another."
  choice_explanations: [null, "A wiring diagram shows the individual wires and their identification codes.", "An installation diagram pictures the components at their places in the aircraft."]
  source_id: am-i-b-diagrams-and-flowcharts
  difficulty: 1

- id: am-i-b-021
  acs_code: AM.I.B.S2
  stem: "What does line 1 represent?"
  choices: ["The center of a hole through the block", "An edge concealed in this view", "The plane at which a sectional view is taken"]
  correct_index: 1
  explanation: "Short, evenly spaced dashes make a hidden line. Here two hidden lines show the walls of a hole inside the block."
  choice_explanations: ["A center is marked by alternating long and short dashes, as in line 2.", null, "A section is located by a cutting plane line, labeled with letters."]
  source_id: am-i-b-line-types
  difficulty: 1
  figure: am-i-b-line-types.svg
  figure_description: "A side view of a block with a lever on top. Line 1 is a row of short, even dashes inside the block. Line 2 alternates one long and one short dash and runs midway between two such rows. Line 3 repeats one long and two short dashes, and outlines a second, tilted image of the lever."

- id: am-i-b-022
  acs_code: AM.I.B.K1
  stem: "What does the outline drawn with line 3 tell the reader?"
  choices: ["The lever can move to that position", "A second lever is hidden behind the first", "Part of the lever's length has been left out"]
  correct_index: 0
  explanation: "One long dash followed by two short dashes makes a phantom line. Phantom lines show the alternate position of a part."
  choice_explanations: [null, "Hidden edges are drawn with short, even dashes.", "An omitted portion is shown with a break line."]
  source_id: am-i-b-line-types
  difficulty: 2
  figure: am-i-b-line-types.svg
  figure_description: "A side view of a block with a lever on top. Line 1 is a row of short, even dashes inside the block. Line 2 alternates one long and one short dash and runs midway between two such rows. Line 3 repeats one long and two short dashes, and outlines a second, tilted image of the lever."

- id: am-i-b-023
  acs_code: AM.I.B.K1
  stem: "What kind of line is line 2?"
  choices: ["A phantom line", "A stitch line", "A centerline"]
  correct_index: 2
  explanation: "Alternating long and short dashes identify a centerline. Here it marks the axis of the hole."
  choice_explanations: ["A phantom line has two short dashes between its long dashes.", "A stitch line is an even row of very short dashes.", null]
  source_id: am-i-b-line-types
  difficulty: 1
  figure: am-i-b-line-types.svg
  figure_description: "A side view of a block with a lever on top. Line 1 is a row of short, even dashes inside the block. Line 2 alternates one long and one short dash and runs midway between two such rows. Line 3 repeats one long and two short dashes, and outlines a second, tilted image of the lever."

- id: am-i-b-024
  acs_code: AM.I.B.S3
  stem: "How far is the center of hole C from the right edge of the plate?"
  choices: ["1.00 inch", "1.25 inches", "2.25 inches"]
  correct_index: 1
  explanation: "Hole C is 1.00 + 1.75 + 2.00 = 4.75 inches from the left edge. The remainder is 6.00 − 4.75 = 1.25 inches."
  choice_explanations: ["1.00 inch assumes a symmetrical plate or measures from the edge of the hole.", null, "2.25 leaves out the 1.00 inch between the left edge and hole A."]
  source_id: am-i-b-dimensioning
  difficulty: 2
  figure: am-i-b-dimensioned-plate.svg
  figure_description: "A plate 6.00 inches long has three holes in a row. The center of hole A is 1.00 inch from the left edge, A to B is 1.75 inches, and B to C is 2.00 inches. A leader to hole C reads: 3 holes, 0.500 DIA, +0.004, −0.001."

- id: am-i-b-025
  acs_code: AM.I.B.K3
  stem: "With the holes at their nominal size, how much metal lies between the nearest edges of holes A and B?"
  choices: ["1.75 inches", "0.75 inch", "1.25 inches"]
  correct_index: 2
  explanation: "The 1.75-inch dimension runs from center to center. Subtracting the 0.25-inch radius of each hole leaves 1.75 − 0.50 = 1.25 inches."
  choice_explanations: ["Hole spacing is dimensioned between centers, not between edges.", "0.75 subtracts a full diameter for each hole instead of a radius.", null]
  source_id: am-i-b-dimensioning
  difficulty: 3
  figure: am-i-b-dimensioned-plate.svg
  figure_description: "A plate 6.00 inches long has three holes in a row. The center of hole A is 1.00 inch from the left edge, A to B is 1.75 inches, and B to C is 2.00 inches. A leader to hole C reads: 3 holes, 0.500 DIA, +0.004, −0.001."

- id: am-i-b-026
  acs_code: AM.I.B.R4
  stem: "A mechanic has confirmed a drawing's number and description. What else should be checked to be sure that it is the right drawing for an alteration?"
  choices: ["The aircraft model affected and the latest change letter", "The drawing scale and the size of the sheet", "The names of the original drafter and the checker"]
  correct_index: 0
  explanation: "A drawing with the right number may still be outdated or meant for another model. The model, change letter and next assembly are checked before the views are read."
  choice_explanations: [null, "Scale and sheet size say nothing about applicability or currency.", "The names do not show whether the drawing is current for this aircraft."]
  source_id: am-i-b-reading-drawings
  difficulty: 2

- id: am-i-b-027
  acs_code: AM.I.B.S1
  stem: "A machine shop will make a replacement fitting from a mechanic's sketch. What must the sketch provide?"
  choices: ["All six orthographic views of the fitting", "Every dimension and construction detail needed", "An exact full-size outline drawn with instruments"]
  correct_index: 1
  explanation: "How complete a sketch must be depends on its use. A sketch used for manufacture has to carry all of the information that the maker needs."
  choice_explanations: ["Only the views needed to portray the part are required.", null, "A sketch may be rough, because sizes come from its written dimensions."]
  source_id: am-i-b-sketches
  difficulty: 2

- id: am-i-b-028
  acs_code: AM.I.B.S6
  stem: "Using the chart, what do 50 gallons of fuel A weigh at 40 °C?"
  choices: ["290 pounds", "330 pounds", "350 pounds"]
  correct_index: 1
  explanation: "At 40 °C the line for fuel A reads 6.6 pounds per gallon. Fifty gallons weigh 50 × 6.6 = 330 pounds."
  choice_explanations: ["290 pounds uses the line for fuel B, 5.8 pounds per gallon.", null, "350 pounds uses the value for fuel A at −20 °C."]
  source_id: am-i-b-graphs-and-nomograms
  difficulty: 3
  figure: am-i-b-fuel-weight-chart.svg
  figure_description: "A practice chart of fuel weight in pounds per gallon against temperature. The straight line for fuel A falls from 7.0 at −20 °C through 6.8 at 10 °C to 6.6 at 40 °C. The line for fuel B falls from 6.2 through 6.0 to 5.8 at the same temperatures."

- id: am-i-b-029
  acs_code: AM.I.B.S6
  stem: "A 20-gallon sample of fuel B weighs 120 pounds. What temperature does the chart indicate for the sample?"
  choices: ["−20 °C", "+40 °C", "+10 °C"]
  correct_index: 2
  explanation: "The sample weighs 120 ÷ 20 = 6.0 pounds per gallon. Moving across from 6.0 to the line for fuel B and then down gives +10 °C."
  choice_explanations: ["At −20 °C fuel B weighs 6.2 pounds per gallon, or 124 pounds for the sample.", "At +40 °C fuel B weighs 5.8 pounds per gallon, or 116 pounds for the sample.", null]
  source_id: am-i-b-graphs-and-nomograms
  difficulty: 3
  figure: am-i-b-fuel-weight-chart.svg
  figure_description: "A practice chart of fuel weight in pounds per gallon against temperature. The straight line for fuel A falls from 7.0 at −20 °C through 6.8 at 10 °C to 6.6 at 40 °C. The line for fuel B falls from 6.2 through 6.0 to 5.8 at the same temperatures."
