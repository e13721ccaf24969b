- id: am-ii-c-001
  acs_code: AM.II.C.K11
  stem: "A transport airplane has a split rudder, with one section above the other. How do the sections respond to the pedals at low speed?"
  choices: ["They deflect in opposite directions", "One deflects while the other stays centered", "Both deflect in the same direction"]
  correct_index: 2
  explanation: "At low speed, the area of both sections is needed for yaw control. At high speed one section is enough, and the other may stop operating."
  choice_explanations: ["Opposite deflections would cancel each other's yawing force.", "A single section is sufficient at high speed, not at low speed.", null]
  source_id: am-ii-c-primary-controls
  difficulty: 2

- id: am-ii-c-002
  acs_code: AM.II.C.K10
  stem: "What is the general sequence for rigging a cable-operated flight control?"
  choices: ["Lock it in neutral, tension the cables, set the stops", "Set the stops, lock it in neutral, tension the cables", "Tension the cables, set the stops, lock it in neutral"]
  correct_index: 0
  explanation: "The cables are tensioned while the control, bellcranks and surface are held in neutral. The stops are set last, because travel is measured from that neutral position."
  choice_explanations: [null, "Travel cannot be set reliably until neutral and cable tension are established.", "Tensioning an unlocked system can pull the surface away from neutral."]
  source_id: am-ii-c-surface-travel-and-stops
  difficulty: 2

- id: am-ii-c-003
  acs_code: AM.II.C.K11
  stem: "A transport airplane has inboard and outboard ailerons. Which are normally used in high-speed flight?"
  choices: ["The inboard pair, with the outboard pair locked out", "The outboard pair, with the inboard pair locked out", "Both pairs, with increased travel"]
  correct_index: 0
  explanation: "At high speed a small deflection produces a strong rolling force. The inboard ailerons are sufficient, and the outboard pair is kept for low-speed flight."
  choice_explanations: [null, "The outboard ailerons are the ones that stop moving at high speed.", "Control surfaces grow more effective with speed, so less area and travel are needed."]
  source_id: am-ii-c-primary-controls
  difficulty: 2

- id: am-ii-c-004
  acs_code: AM.II.C.K11
  stem: "The two movable surfaces of a V-tail combine the functions of which controls?"
  choices: ["Rudder and elevator", "Ailerons and elevator", "Ailerons and flaps"]
  correct_index: 0
  explanation: "A V-tail has no separate horizontal and vertical stabilizers. Its ruddervators control both pitch and yaw."
  choice_explanations: [null, "Surfaces that combine roll and pitch control are elevons.", "Surfaces that combine these functions are flaperons, on the wing."]
  source_id: am-ii-c-dual-purpose-and-flaps
  difficulty: 1

- id: am-ii-c-005
  acs_code: AM.II.C.K13
  stem: "Which tab is inactive in slow flight and helps move its control surface only when control forces become high?"
  choices: ["Balance tab", "Spring tab", "Antiservo tab"]
  correct_index: 1
  explanation: "A spring in the linkage holds this tab in line with the surface under light loads. High control forces overcome the spring, and the tab then deflects to assist the pilot."
  choice_explanations: ["A balance tab is linked to deflect whenever the surface moves, at any speed.", null, "An antiservo tab adds control force instead of reducing it."]
  source_id: am-ii-c-tabs
  difficulty: 1

- id: am-ii-c-006
  acs_code: AM.II.C.K13
  stem: "During a check of the roll controls, the wheel is turned fully right with the speed brake lever stowed. How should the flight spoilers respond?"
  choices: ["They rise on the left wing and remain stowed on the right", "They rise by equal amounts on the left and right wings together", "They rise on the right wing and stay down on the left"]
  correct_index: 2
  explanation: "A right roll raises the right aileron. Spoilers rise on the wing with the raised aileron to reduce its lift further."
  choice_explanations: ["Spoiling lift on the left wing would oppose the commanded right roll.", "Equal deployment is the speed brake function and produces no roll.", null]
  source_id: am-ii-c-slats-and-spoilers
  difficulty: 3

- id: am-ii-c-007
  acs_code: AM.II.C.K13
  stem: "How do extended leading edge slats lower an airplane's stall speed?"
  choices: ["They block spanwise flow toward the wingtips", "They reduce the camber of the forward wing section", "They keep the airflow attached at a higher angle of attack"]
  correct_index: 2
  explanation: "An extended slat adds camber and opens a slot that feeds air over the upper surface. The wing can then reach a higher angle of attack before it stalls."
  choice_explanations: ["Stopping spanwise flow is the job of a stall fence.", "Slats increase camber.", null]
  source_id: am-ii-c-slats-and-spoilers
  difficulty: 2

- id: am-ii-c-008
  acs_code: AM.II.C.K13
  stem: "In view 2, the tab is linked to move automatically as shown whenever the stabilator moves. What does this tab do?"
  choices: ["Adds control force so that pitch is less sensitive", "Reduces the force needed to move the surface", "Drives the surface if hydraulic power is lost"]
  correct_index: 0
  explanation: "A tab that deflects the same way as the trailing edge of its surface is an antiservo tab. Its air load resists the movement, which keeps a stabilator from being too sensitive."
  choice_explanations: [null, "A tab that lightens the controls moves opposite to the surface.", "A servo tab does this, and it moves opposite to the surface."]
  source_id: am-ii-c-tabs
  difficulty: 2
  figure: am-ii-c-tabs.svg
  figure_description: "Two side views of a tail surface with the leading edge at the left. In view 1, an elevator behind a fixed stabilizer has its trailing edge up, and its tab is deflected down relative to the elevator. In view 2, a one-piece stabilator has its trailing edge up, and its tab is deflected farther up."

- id: am-ii-c-009
  acs_code: AM.II.C.K13
  stem: "In view 1, the tab is a trim tab that is holding the elevator as shown in flight. What should the trim indicator read?"
  choices: ["Nose up", "Nose down", "Neutral"]
  correct_index: 0
  explanation: "Air striking the lowered tab pushes the elevator's trailing edge up. A raised elevator pushes the tail down and the nose up."
  choice_explanations: [null, "Nose-down trim needs the tab up, so that it holds the elevator down.", "At neutral the tab is approximately streamlined with the elevator."]
  source_id: am-ii-c-tabs
  difficulty: 3
  figure: am-ii-c-tabs.svg
  figure_description: "Two side views of a tail surface with the leading edge at the left. In view 1, an elevator behind a fixed stabilizer has its trailing edge up, and its tab is deflected down relative to the elevator. In view 2, a one-piece stabilator has its trailing edge up, and its tab is deflected farther up."

- id: am-ii-c-010
  acs_code: AM.II.C.K12
  stem: "What is the main purpose of a winglet?"
  choices: ["To keep the boundary layer attached at the flaps", "To reduce the drag caused by the tip vortex", "To provide most of the directional stability"]
  correct_index: 1
  explanation: "Air spilling around a wingtip forms a vortex that creates drag. A winglet is an upturned tip that is shaped to reduce that drag."
  choice_explanations: ["Vortex generators, not winglets, are used to energize the boundary layer.", null, "A winglet resembles a fin, but the vertical stabilizer provides directional stability."]
  source_id: am-ii-c-wing-features
  difficulty: 1

- id: am-ii-c-011
  acs_code: AM.II.C.K12
  stem: "An airplane's aileron gap seals are left off after painting. What aerodynamic effect is likely?"
  choices: ["More drag and weaker roll response", "Less drag and weaker roll response", "More drag and stronger roll response"]
  correct_index: 0
  explanation: "Without the seals, higher-pressure air from below the wing leaks up through the hinge gap. The disturbed airflow adds drag and makes the ailerons less effective."
  choice_explanations: [null, "Air leaking through the gap becomes turbulent, which adds drag.", "The leak disturbs the flow over the aileron and reduces its effect."]
  source_id: am-ii-c-wing-features
  difficulty: 2

- id: am-ii-c-012
  acs_code: AM.II.C.K9
  stem: "A repaired elevator is placed on a balance stand, and its trailing edge drops below the allowed limit. What is the condition, and how is it normally corrected?"
  choices: ["Overbalance; remove weight ahead of the hinge line", "Underbalance; add weight ahead of the hinge line", "Underbalance; add weight behind the hinge line"]
  correct_index: 1
  explanation: "A trailing edge that hangs low shows a tail-heavy, underbalanced surface. Weight goes ahead of the hinge, as the manufacturer specifies, to restore balance."
  choice_explanations: ["Overbalance raises the trailing edge, and removing nose weight would make this surface worse.", null, "Weight behind the hinge would make the surface more tail-heavy."]
  source_id: am-ii-c-static-balance
  difficulty: 2

- id: am-ii-c-013
  acs_code: AM.II.C.S8
  stem: "How should an elevator with a trim tab be set up for a static balance check?"
  choices: ["Free to pivot on a level stand, with the tab removed", "On the airplane, with the cables at rigging tension", "Free to pivot on a level stand, with the tab secured in neutral"]
  correct_index: 2
  explanation: "The surface must swing freely at its hinge points, away from drafts, with the parts that it flies with in place. Friction or a missing part gives a false result."
  choice_explanations: ["The tab is part of the weight that the surface carries in flight.", "Cable tension and system friction would mask the surface's true balance.", null]
  source_id: am-ii-c-static-balance
  difficulty: 2

- id: am-ii-c-014
  acs_code: AM.II.C.K9
  stem: "An aileron repair removes 0.15 pound of material and adds 0.40 pound, centered 8.00 inches aft of the hinge line. How much does the tail-heavy moment increase?"
  choices: ["3.2 inch-pounds", "2.0 inch-pounds", "4.4 inch-pounds"]
  correct_index: 1
  explanation: "The net weight gain is 0.40 − 0.15 = 0.25 pound. Multiplied by the 8.00-inch arm it gives 2.0 inch-pounds, which is compared with the manufacturer's limit."
  choice_explanations: ["This uses the weight added without subtracting the weight removed.", null, "This adds the two weights instead of taking their difference."]
  source_id: am-ii-c-rebalancing-methods
  difficulty: 3

- id: am-ii-c-015
  acs_code: AM.II.C.K9
  stem: "Why are plugged drain holes in an aileron a flutter hazard?"
  choices: ["Trapped air stiffens the skin at high altitude", "The holes are needed to energize the boundary layer", "Trapped water or ice changes its balance"]
  correct_index: 2
  explanation: "Water or ice inside a control surface adds weight where the designer allowed for none. The resulting imbalance has caused flutter, so drainage must be kept clear."
  choice_explanations: ["Flutter comes from imbalance or looseness, not from added stiffness.", "Drain holes let moisture out and have no boundary layer function.", null]
  source_id: am-ii-c-flutter
  difficulty: 2

- id: am-ii-c-016
  acs_code: AM.II.C.K8
  stem: "A pilot reports a brief buzz in the elevator that may have been flutter. The elevator's static balance is within limits. What else is required?"
  choices: ["Raise the cable tension above the specified range to damp the vibration", "Add balance weight ahead of the hinge line as a precaution", "Inspect the whole control system, including bellcranks, rod ends and hinges"]
  correct_index: 2
  explanation: "Wear and free play in the linkage can allow flutter even when a surface is balanced. Suspected flutter calls for a complete inspection of the control system and replacement of doubtful parts."
  choice_explanations: ["Excess tension causes friction and wear and does not find the cause.", "Balance weights are changed only as the manufacturer directs.", null]
  source_id: am-ii-c-flutter
  difficulty: 3

- id: am-ii-c-017
  acs_code: AM.II.C.S10
  stem: "A trim tab has a 3-inch chord and spans 25 percent of its elevator. Under AC 43.13-1B, what is the most total free play allowed at the tab's trailing edge?"
  choices: ["0.060 inch", "0.030 inch", "0.120 inch"]
  correct_index: 0
  explanation: "For a tab that spans less than 35 percent of its control surface, free play is limited to 2 percent of the tab chord. That is 3 × 0.02 = 0.060 inch, counting both directions together."
  choice_explanations: [null, "This is 1 percent, the limit for a tab that spans more than 35 percent of the surface.", "This allows 2 percent in each direction, but the limit applies to the total movement."]
  source_id: am-ii-c-flutter
  difficulty: 3

- id: am-ii-c-018
  acs_code: AM.II.C.K1
  stem: "Which cable construction is best suited to a primary control run that passes over several pulleys?"
  choices: ["7 × 7", "1 × 19", "7 × 19"]
  correct_index: 2
  explanation: "Seven strands of 19 fine wires make a very flexible cable. It tolerates the repeated bending of a primary control system."
  choice_explanations: ["This cable has medium flexibility and is used for trim, engine and indicator controls.", "A single-strand cable is too stiff to work over pulleys.", null]
  source_id: am-ii-c-cables-and-terminals
  difficulty: 1

- id: am-ii-c-019
  acs_code: AM.II.C.K1
  stem: "A newly swaged control cable has a rated breaking strength of 2,000 pounds. What proof load should be applied before installation?"
  choices: ["1,200 pounds", "1,500 pounds", "2,000 pounds"]
  correct_index: 0
  explanation: "The proof load is 60 percent of rated breaking strength: 2,000 × 0.60 = 1,200 pounds. It is applied slowly and held for at least 3 minutes with a guard over the cable."
  choice_explanations: [null, "This is 75 percent, the strength of a woven splice, not the proof load.", "Loading to the full breaking strength could damage or break a good cable."]
  source_id: am-ii-c-cables-and-terminals
  difficulty: 3

- id: am-ii-c-020
  acs_code: AM.II.C.K3
  stem: "How much of a cable's rated strength should a correctly swaged terminal develop?"
  choices: ["75 percent", "100 percent", "60 percent"]
  correct_index: 1
  explanation: "A terminal swaged to the tool maker's instructions is as strong as the cable. The finished shank is checked with a go/no-go gauge to confirm full compression."
  choice_explanations: ["This is the approximate strength of a hand-woven splice.", null, "This is the proof test load, not the terminal's strength."]
  source_id: am-ii-c-cables-and-terminals
  difficulty: 1

- id: am-ii-c-021
  acs_code: AM.II.C.K2
  stem: "A cloth snags on one broken wire where an elevator cable passes around a pulley. What action is required?"
  choices: ["Trim the wire flush and reinspect in 100 hours", "Replace the cable", "Solder the wire down and lubricate the area"]
  correct_index: 1
  explanation: "The length that works over a pulley is a critical fatigue area. A single broken wire there is cause for replacing the cable assembly."
  choice_explanations: ["No broken wire is acceptable in a critical fatigue area.", null, "Soldering does not restore strength and is not a cable repair."]
  source_id: am-ii-c-cable-inspection
  difficulty: 2

- id: am-ii-c-022
  acs_code: AM.II.C.K2
  stem: "An installed control cable has light surface rust, and its interior strands are clean. How should the rust be removed?"
  choices: ["With a dry, coarse rag or a fiber brush", "With fine steel wool and light machine oil", "With a clean rag soaked in degreasing solvent"]
  correct_index: 0
  explanation: "External corrosion is removed dry with a nonmetallic rag or brush. A thin coat of corrosion-preventive compound is then applied."
  choice_explanations: [null, "Metallic wool embeds particles that start further corrosion.", "Solvent washes out the cable's internal lubricant."]
  source_id: am-ii-c-cable-inspection
  difficulty: 2

- id: am-ii-c-023
  acs_code: AM.II.C.K4
  stem: "A pulley turns freely, but one flange is heavily worn and the cable has been rubbing the guard on that side. What is the likely cause?"
  choices: ["The pulley bearing has frozen", "The pulley and cable are out of alignment", "The cable tension is too high"]
  correct_index: 1
  explanation: "A cable that does not enter the groove squarely rides up on one flange. The alignment must be corrected, or a new pulley and the cable will wear the same way."
  choice_explanations: ["This pulley turns freely, and a frozen one would wear at one spot in its groove.", null, "Excess tension loads the bottom of the groove, not one flange."]
  source_id: am-ii-c-pulley-inspection
  difficulty: 3

- id: am-ii-c-024
  acs_code: AM.II.C.K4
  stem: "A control cable must change direction by 10 degrees at a bulkhead. What should guide it there?"
  choices: ["A pulley with a guard", "A phenolic fairlead", "A lubricated pressure seal"]
  correct_index: 0
  explanation: "Fairleads guide essentially straight runs, up to 3 degrees of deflection. A larger change of direction needs a pulley."
  choice_explanations: [null, "A fairlead may deflect a cable by no more than 3 degrees.", "A pressure seal limits cabin air loss and is not meant to turn a cable."]
  source_id: am-ii-c-cable-guides
  difficulty: 2

- id: am-ii-c-025
  acs_code: AM.II.C.K4
  stem: "Why are close-fitting guards installed at control cable pulleys?"
  choices: ["To keep a slack cable from leaving the groove", "To hold the cable at constant tension", "To limit the travel of the control surface"]
  correct_index: 0
  explanation: "Cables can slacken as temperature changes. The guard keeps a loose cable from slipping off the pulley or jamming beside it."
  choice_explanations: [null, "Constant tension is the job of a tension regulator.", "Travel is limited by the control stops."]
  source_id: am-ii-c-cable-guides
  difficulty: 1

- id: am-ii-c-026
  acs_code: AM.II.C.K3
  stem: "A cable reaches its specified tension with five threads showing at each end of the turnbuckle barrel. Is the turnbuckle acceptable?"
  choices: ["Yes; the thread exposure is equal at both ends of the barrel", "Yes, provided that it is safetied by the double-wrap method", "No; at most three threads may show at each end"]
  correct_index: 2
  explanation: "More than three exposed threads means too little of the terminal is engaged to carry the load. The cable length or system adjustment must be corrected."
  choice_explanations: ["Equal engagement is required, but so is the three-thread limit.", "Safety wire prevents rotation and does not make up for too little thread engagement.", null]
  source_id: am-ii-c-turnbuckles-and-connectors
  difficulty: 3

- id: am-ii-c-027
  acs_code: AM.II.C.K3
  stem: "What does a groove around one end of a turnbuckle barrel identify?"
  choices: ["The end that has right-hand threads", "The limit of terminal thread engagement", "The end that has left-hand threads"]
  correct_index: 2
  explanation: "A turnbuckle has opposite threads so that turning the barrel draws both terminals in. A groove or knurl marks the left-hand end."
  choice_explanations: ["The right-hand end is normally unmarked.", "Engagement is judged by the number of exposed threads.", null]
  source_id: am-ii-c-turnbuckles-and-connectors
  difficulty: 1

- id: am-ii-c-028
  acs_code: AM.II.C.K5
  stem: "In a correctly rigged cable system with spring-back, which stop is contacted first as the control is moved to full travel?"
  choices: ["The stop at the flight deck control", "The stop at the control surface", "Both sets of stops at the same instant"]
  correct_index: 1
  explanation: "The surface reaches its stop first, which proves full travel. A small extra push, the spring-back, then brings the flight deck control to its own stop."
  choice_explanations: ["If this stop is reached first, the surface may not get its full travel.", null, "Simultaneous contact leaves no spring-back."]
  source_id: am-ii-c-turnbuckles-and-connectors
  difficulty: 2

- id: am-ii-c-029
  acs_code: AM.II.C.K6
  stem: "Why is a large-diameter washer placed under the nut that attaches a push-pull tube's ball bearing rod end?"
  choices: ["To preload the bearing so that it has no free play", "To keep the rod on the bolt if the bearing comes loose", "To lock the rod's length adjustment"]
  correct_index: 1
  explanation: "If the peening that holds the ball race fails, the rod end can slip off over the bearing. A washer larger than the hole in the flange keeps the control connected."
  choice_explanations: ["The washer is a retainer and does not adjust the bearing.", null, "The checknut locks the length."]
  source_id: am-ii-c-push-rods-and-torque-tubes
  difficulty: 2

- id: am-ii-c-030
  acs_code: AM.II.C.K6
  stem: "A mechanic has turned a rod end to change the length of an aileron push-pull tube. What keeps the rod end from loosening in the tube?"
  choices: ["Peening the bearing's ball race", "Cotter pinning the attaching bolt", "Tightening the checknut"]
  correct_index: 2
  explanation: "Each adjustable rod end has a checknut that is tightened against the tube. The assembly is then checked for alignment and free movement."
  choice_explanations: ["Peening retains the bearing in the rod end and has no effect on the threads.", "The cotter pin secures the attaching nut, not the rod end's threads.", null]
  source_id: am-ii-c-push-rods-and-torque-tubes
  difficulty: 2

- id: am-ii-c-031
  acs_code: AM.II.C.K7
  stem: "What kind of motion does a torque tube transmit in a flight control system?"
  choices: ["Twisting motion about its own axis", "Push-pull motion along its length", "Pulling motion around a bend"]
  correct_index: 0
  explanation: "A torque tube rotates, carrying angular motion from one arm or horn to another. It is used wherever a control system needs a twisting movement."
  choice_explanations: [null, "Linear motion in both directions is carried by a push rod.", "Tension around a bend is carried by a cable and pulley."]
  source_id: am-ii-c-push-rods-and-torque-tubes
  difficulty: 1

- id: am-ii-c-032
  acs_code: AM.II.C.R1
  stem: "Using the sample chart, what tension should be set on a 1/8-inch cable when the airplane is at 80 °F?"
  choices: ["140 pounds", "70 pounds", "60 pounds"]
  correct_index: 1
  explanation: "Follow the 80 °F line up to the 1/8-inch line, then read across to the load scale. The point lies midway between 60 and 80, at 70 pounds."
  choice_explanations: ["This is the load for 3/16-inch cable at 80 °F.", null, "This is the load for 1/8-inch cable at 60 °F."]
  source_id: am-ii-c-cable-tension
  difficulty: 2
  figure: am-ii-c-rigging-chart.svg
  figure_description: "A sample chart of rigging load against temperature with two straight lines. For 3/16-inch cable the load is 80 pounds at 20 °F, 100 at 40 °F, 120 at 60 °F, 140 at 80 °F and 160 at 100 °F. For 1/8-inch cable it is 40, 50, 60, 70 and 80 pounds at the same temperatures."

- id: am-ii-c-033
  acs_code: AM.II.C.K10
  stem: "A 3/16-inch cable measures 120 pounds with the airplane stabilized at 40 °F. Using the sample chart, what adjustment is needed?"
  choices: ["Increase the tension by 20 pounds", "Reduce the tension by 20 pounds", "Reduce the tension by 70 pounds"]
  correct_index: 1
  explanation: "At 40 °F the 3/16-inch line calls for 100 pounds, so the cable is 120 − 100 = 20 pounds too tight. It would tighten further as the airframe warmed."
  choice_explanations: ["That gives 140 pounds, the value for 80 °F.", null, "That gives 50 pounds, the value for 1/8-inch cable."]
  source_id: am-ii-c-cable-tension
  difficulty: 3
  figure: am-ii-c-rigging-chart.svg
  figure_description: "A sample chart of rigging load against temperature with two straight lines. For 3/16-inch cable the load is 80 pounds at 20 °F, 100 at 40 °F, 120 at 60 °F, 140 at 80 °F and 160 at 100 °F. For 1/8-inch cable it is 40, 50, 60, 70 and 80 pounds at the same temperatures."

- id: am-ii-c-034
  acs_code: AM.II.C.R5
  stem: "A tensiometer with interchangeable risers reads 30 on a 5/32-inch cable. How is the tension in pounds found?"
  choices: ["Multiply the reading by the riser number", "Look up the reading on that instrument's conversion chart", "Look up the reading on the temperature rigging chart"]
  correct_index: 1
  explanation: "The dial shows the force needed to offset the cable, which depends on cable size and riser. The chart supplied with the tensiometer converts it to pounds."
  choice_explanations: ["The riser number identifies the riser and is not a multiplier.", null, "The rigging chart gives the tension required, not the meaning of a dial reading."]
  source_id: am-ii-c-cable-tension
  difficulty: 2

- id: am-ii-c-035
  acs_code: AM.II.C.K8
  stem: "After the aileron cables are tensioned, the rig pin in a bellcrank is too tight to pull out by hand. What does this indicate?"
  choices: ["Correct preload on the bellcrank bearing", "Travel stops that have been set too far apart", "Incorrect cable tension or misalignment"]
  correct_index: 2
  explanation: "A correctly rigged bellcrank rests at neutral without help from the pin, so the pin slides out easily. A binding pin shows that the system is pulling the bellcrank off neutral."
  choice_explanations: ["A rig pin locates neutral and should carry no load when the rigging is right.", "The stops are not in contact while the system is at neutral.", null]
  source_id: am-ii-c-surface-travel-and-stops
  difficulty: 3

- id: am-ii-c-036
  acs_code: AM.II.C.K5
  stem: "An elevator's travel is limited by stops at the surface. What is the purpose of the second set of stops at the control column?"
  choices: ["To hold the column in neutral during rigging", "To lock the elevator against gusts when parked", "To protect the cables from stretching under excessive force"]
  correct_index: 2
  explanation: "The column stops are override stops, set to a small clearance at full surface travel. They take the load if the control is forced farther, preventing cable stretch and system damage."
  choice_explanations: ["Rig pins or blocks hold the neutral position.", "A gust lock does this, while stops allow full normal travel.", null]
  source_id: am-ii-c-surface-travel-and-stops
  difficulty: 2
