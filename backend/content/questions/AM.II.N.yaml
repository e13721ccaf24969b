- id: am-ii-n-001
  acs_code: AM.II.N.K5
  stem: "In which rotor system do two blades flap as a unit on a teetering hinge?"
  choices: ["Semirigid", "Fully articulated", "Rigid"]
  correct_index: 0
  explanation: "A semirigid rotor works like a seesaw. When one blade rises, the opposite blade drops."
  choice_explanations: [null, "Each articulated blade flaps independently on its own hinge.", "A rigid rotor has no flapping hinge, and its blades bend instead."]
  source_id: am-ii-n-rotor-systems
  difficulty: 1

- id: am-ii-n-002
  acs_code: AM.II.N.K5
  stem: "Which blade motion does the vertical hinge of a fully articulated rotor allow?"
  choices: ["Flapping above and below the plane of rotation", "Changing pitch about the blade's spanwise axis", "Leading and lagging in the plane of rotation"]
  correct_index: 2
  explanation: "The vertical, or drag, hinge lets a blade move fore and aft. This hunting relieves the loads caused by Coriolis effect."
  choice_explanations: ["Flapping takes place about a horizontal hinge.", "Pitch change takes place about the feathering axis.", null]
  source_id: am-ii-n-rotor-systems
  difficulty: 2

- id: am-ii-n-003
  acs_code: AM.II.N.K5
  stem: "What is a maintenance advantage of elastomeric bearings in a rotor head?"
  choices: ["They need no regular lubrication", "They need no periodic inspection", "They make blade tracking unnecessary"]
  correct_index: 0
  explanation: "An elastomeric bearing allows movement by flexing, so it has no sliding or rolling surfaces to grease. It also absorbs some vibration."
  choice_explanations: [null, "They remain critical parts that must be inspected.", "Blades must be tracked whatever type of bearing is used."]
  source_id: am-ii-n-rotor-systems
  difficulty: 1

- id: am-ii-n-004
  acs_code: AM.II.N.K7
  stem: "How do the blades of a rigid rotor accommodate flapping and lead-lag forces?"
  choices: ["They slide along the hub", "They pivot on drag hinges", "They flex"]
  correct_index: 2
  explanation: "A rigid rotor's blades can feather but are otherwise fixed at the root. They are built to bend enough to absorb the forces that hinges relieve in other designs."
  choice_explanations: ["The blade roots are fixed to the hub.", "A rigid rotor has neither drag hinges nor flapping hinges.", null]
  source_id: am-ii-n-rotor-systems
  difficulty: 2

- id: am-ii-n-005
  acs_code: AM.II.N.K1
  stem: "A hovering helicopter's main rotor turns counterclockwise as seen from above. If power is increased with no pedal input, what does the fuselage tend to do?"
  choices: ["Yaw nose left", "Hold its heading", "Yaw nose right"]
  correct_index: 2
  explanation: "The fuselage reacts in the direction opposite to the rotor, which here is clockwise, or nose right. More tail rotor thrust is needed to hold the heading."
  choice_explanations: ["A left yaw is in the same direction as the rotor, while torque reaction is opposite to it.", "More power makes more torque, which the unchanged tail rotor thrust cannot balance.", null]
  source_id: am-ii-n-torque-and-precession
  difficulty: 2

- id: am-ii-n-006
  acs_code: AM.II.N.K1
  stem: "For the rotor disk shown to tilt forward, each blade must be lowest at position 1. At about which position must its pitch be least?"
  choices: ["Position 1", "Position 2", "Position 4"]
  correct_index: 1
  explanation: "A rotor responds about 90 degrees later in the direction of rotation. Turning counterclockwise, a blade passes position 2 a quarter turn before it reaches position 1."
  choice_explanations: ["The blade's response comes about 90 degrees after the pitch change, not at the same place.", null, "Least pitch here would put the blade lowest over the tail and tilt the disk aft."]
  source_id: am-ii-n-torque-and-precession
  difficulty: 3
  figure: am-ii-n-rotor-disk.svg
  figure_description: "A main rotor seen from above, turning counterclockwise, with the direction of flight toward the top. Position 1 is over the nose, position 2 is on the right side, position 3 is over the tail, and position 4 is on the left side."

- id: am-ii-n-007
  acs_code: AM.II.N.K4
  stem: "Why is the mast or cyclic rigging of many single-rotor helicopters set to tilt the rotor disk slightly sideways in a hover?"
  choices: ["To cancel main rotor torque", "To prevent retreating blade stall", "To offset the drift caused by tail rotor thrust"]
  correct_index: 2
  explanation: "The tail rotor's sideways thrust pushes the whole helicopter, which is called translating tendency. A small opposite tilt of the main rotor cancels the drift."
  choice_explanations: ["Torque is a turning effect that the tail rotor opposes.", "Retreating blade stall is a high-speed problem, not a hovering one.", null]
  source_id: am-ii-n-hovering
  difficulty: 2

- id: am-ii-n-008
  acs_code: AM.II.N.K1
  stem: "Why does a helicopter need less power to hover close to a smooth, firm surface?"
  choices: ["The air next to the ground is much denser", "Induced flow and tip vortices are reduced", "The rotor turns at a higher rpm near the ground"]
  correct_index: 1
  explanation: "Within about one rotor diameter, the ground restricts the downwash and the tip vortices. The rotor makes the same lift at a lower blade angle with less induced drag."
  choice_explanations: ["Air density hardly changes over one rotor diameter of height.", null, "Rotor rpm is held essentially constant."]
  source_id: am-ii-n-hovering
  difficulty: 2

- id: am-ii-n-009
  acs_code: AM.II.N.K1
  stem: "The blade tips shown rotate at 400 knots, and the helicopter flies forward at 90 knots. What is the airspeed of a blade tip at position 4?"
  choices: ["310 knots", "490 knots", "400 knots"]
  correct_index: 0
  explanation: "At position 4 the blade is moving rearward, so it is the retreating blade. Its tip airspeed is 400 − 90 = 310 knots."
  choice_explanations: [null, "This is the tip's airspeed at position 2, on the advancing side.", "This ignores the helicopter's forward speed."]
  source_id: am-ii-n-forward-flight
  difficulty: 3
  figure: am-ii-n-rotor-disk.svg
  figure_description: "A main rotor seen from above, turning counterclockwise, with the direction of flight toward the top. Position 1 is over the nose, position 2 is on the right side, position 3 is over the tail, and position 4 is on the left side."

- id: am-ii-n-010
  acs_code: AM.II.N.K7
  stem: "How does blade flapping help to equalize lift across the rotor in forward flight?"
  choices: ["The advancing blade flaps down, reducing its angle of attack", "The advancing blade flaps up, reducing its angle of attack", "The retreating blade flaps up, increasing its airspeed"]
  correct_index: 1
  explanation: "Upward motion changes the relative wind so that the faster blade loses some lift. The retreating blade flaps down and gains angle of attack."
  choice_explanations: ["The advancing blade has extra lift and rises, and flapping down would increase its angle of attack.", null, "The retreating blade flaps down, and flapping works by changing angle of attack."]
  source_id: am-ii-n-forward-flight
  difficulty: 2

- id: am-ii-n-011
  acs_code: AM.II.N.K2
  stem: "What happens to the main rotor blades when the collective is raised?"
  choices: ["Each blade gains pitch on one side of the disk", "All blades gain pitch by the same amount", "All blades turn faster at the same pitch"]
  correct_index: 1
  explanation: "The collective moves the swash plate along the mast without tilting it. Every blade's pitch changes equally, which changes total lift."
  choice_explanations: ["A pitch change that varies around the disk comes from the cyclic.", null, "Rotor rpm is kept nearly constant, and lift is changed with pitch."]
  source_id: am-ii-n-swash-plate-and-collective
  difficulty: 1

- id: am-ii-n-012
  acs_code: AM.II.N.K2
  stem: "Which component carries control inputs from the nonrotating pushrods to the turning main rotor blades?"
  choices: ["Freewheeling unit", "Drag damper", "Swash plate"]
  correct_index: 2
  explanation: "The stationary half of the swash plate is tilted or raised by the controls. The rotating half follows it and moves the blades through the pitch links."
  choice_explanations: ["The freewheeling unit is in the power train and carries no control inputs.", "A drag damper restrains a blade's lead and lag.", null]
  source_id: am-ii-n-swash-plate-and-collective
  difficulty: 1

- id: am-ii-n-013
  acs_code: AM.II.N.K4
  stem: "After control rigging on a piston helicopter with no governor, rotor rpm droops badly whenever the collective is raised unless the pilot adds much throttle. What is probably misrigged?"
  choices: ["The collective-to-throttle correlator", "The swash plate antidrive link", "The fore-and-aft cyclic stops"]
  correct_index: 0
  explanation: "More blade pitch means more drag, so power must rise with the collective. The correlator should open the throttle enough to keep rpm close to the set value."
  choice_explanations: [null, "The antidrive link keeps the stationary plate from turning and has no effect on power.", "Cyclic stops limit disk tilt and do not schedule engine power."]
  source_id: am-ii-n-swash-plate-and-collective
  difficulty: 3

- id: am-ii-n-014
  acs_code: AM.II.N.K2
  stem: "What do the antitorque pedals change on a conventional helicopter?"
  choices: ["The pitch of the tail rotor blades", "The rotational speed of the tail rotor", "The sideways tilt of the main rotor disk"]
  correct_index: 0
  explanation: "The pedals operate a pitch change mechanism at the tail rotor gearbox. More or less tail rotor thrust controls the heading."
  choice_explanations: [null, "The tail rotor is geared to the main rotor and turns at a fixed ratio.", "The cyclic tilts the main rotor disk."]
  source_id: am-ii-n-cyclic-and-pedals
  difficulty: 1

- id: am-ii-n-015
  acs_code: AM.II.N.K5
  stem: "Why does a tandem-rotor helicopter need no tail rotor?"
  choices: ["Its rear rotor turns faster than the front rotor", "Its rotors turn in opposite directions, canceling torque", "Its long fuselage resists turning"]
  correct_index: 1
  explanation: "Each rotor's torque reaction opposes the other's. Heading is controlled by tilting the two disks to opposite sides."
  choice_explanations: ["The rotors are synchronized, and a speed difference is not used to cancel torque.", null, "Fuselage length cannot balance a steady torque in a hover."]
  source_id: am-ii-n-cyclic-and-pedals
  difficulty: 2

- id: am-ii-n-016
  acs_code: AM.II.N.K8
  stem: "A pilot reports a vertical bounce that occurs once for each main rotor revolution. What is the likely cause?"
  choices: ["The tail rotor is out of balance", "The engine cooling fan is damaged", "One main blade is making more lift than the others"]
  correct_index: 2
  explanation: "A once-per-revolution beat is a low frequency vibration from the main rotor. A blade that lifts more than the others flies out of track and shakes the helicopter vertically."
  choice_explanations: ["The tail rotor turns much faster and causes high frequency vibration.", "A fan causes high frequency vibration.", null]
  source_id: am-ii-n-vibration
  difficulty: 2

- id: am-ii-n-017
  acs_code: AM.II.N.K9
  stem: "A helicopter develops a high frequency buzz. Which component is the most likely source?"
  choices: ["A main rotor blade pitch link", "A transmission mount damper", "The tail rotor drive shaft"]
  correct_index: 2
  explanation: "Vibration frequency follows the speed of the part that causes it. High frequencies come from parts turning at tail rotor speed or faster."
  choice_explanations: ["A main rotor fault produces a low frequency beat.", "Weak mount damping allows pylon rock, an extremely low frequency motion.", null]
  source_id: am-ii-n-vibration
  difficulty: 3

- id: am-ii-n-018
  acs_code: AM.II.N.K6
  stem: "A helicopter's medium frequency vibration has increased, although rotor track and balance are good. Which inspection is most appropriate?"
  choices: ["Check the skids and other airframe parts for looseness", "Check the tail rotor gearbox for worn gears", "Check the engine fan for imbalance"]
  correct_index: 0
  explanation: "Some medium frequency vibration is inherent in most rotors. It grows when a loose component, such as the skid gear, vibrates at the same frequency."
  choice_explanations: [null, "Tail rotor gears produce high frequency vibration.", "An unbalanced fan produces high frequency vibration."]
  source_id: am-ii-n-vibration
  difficulty: 3

- id: am-ii-n-019
  acs_code: AM.II.N.K8
  stem: "What is the purpose of tracking a helicopter's main rotor?"
  choices: ["To make all of the blades weigh the same amount", "To make all blade tips follow the same path", "To align the rotor mast with the fuselage centerline"]
  correct_index: 1
  explanation: "Tracking compares the positions of the tips while the rotor is turning. Corrections then bring every blade into one tip path."
  choice_explanations: ["Weight distribution is corrected by balancing.", null, "Mast angle is fixed by the transmission installation."]
  source_id: am-ii-n-blade-tracking
  difficulty: 1

- id: am-ii-n-020
  acs_code: AM.II.N.K8
  stem: "Which method can show main rotor blade track during forward flight?"
  choices: ["A flag and pole with chalked blade tips", "A strobe light with reflectors on the blade tips", "A marking stick with Prussian blue"]
  correct_index: 1
  explanation: "A strobe synchronized with the rotor makes the tip targets appear to stand still. They can be viewed from the cabin in flight."
  choice_explanations: ["The flag is held by a person on the ground.", null, "This is a ground method for tail rotors."]
  source_id: am-ii-n-blade-tracking
  difficulty: 2

- id: am-ii-n-021
  acs_code: AM.II.N.K8
  stem: "When a rotor is balanced with an electronic analyzer, which readings are plotted to find how much weight to add and where?"
  choices: ["Rotor rpm and engine manifold pressure", "Blade pitch angle and rotor coning angle", "Vibration amplitude and clock angle"]
  correct_index: 2
  explanation: "Amplitude shows how large the imbalance is, and clock angle shows where it lies. The balance chart converts them into a weight change at a specific location."
  choice_explanations: ["These show the operating condition, not the imbalance.", "These do not locate a heavy spot in the rotor.", null]
  source_id: am-ii-n-blade-tracking
  difficulty: 2

- id: am-ii-n-022
  acs_code: AM.II.N.K4
  stem: "A helicopter's tail rotor blades and pitch change links have been replaced. What must follow?"
  choices: ["A tail rotor rigging check and blade tracking", "An autorotation rpm adjustment of the main rotor", "A correlator adjustment"]
  correct_index: 0
  explanation: "New blades or pitch change parts can alter both pitch range and track. Tip clearance is set before tracking and checked again afterward."
  choice_explanations: [null, "Autorotation rpm depends on main rotor rigging, which was not disturbed.", "The correlator links the collective and throttle and was not disturbed."]
  source_id: am-ii-n-blade-tracking
  difficulty: 2

- id: am-ii-n-023
  acs_code: AM.II.N.K7
  stem: "A repairable rotor blade with a small puncture is being prepared for storage. How should it be treated?"
  choices: ["Tape the hole and wash the blade with mild soap and water", "Leave the hole open and pressure wash the blade", "Pack the hole with grease and strip the paint"]
  correct_index: 0
  explanation: "Tape keeps moisture out of the blade's interior, and mild soap cleans without harming it. Bare metal is then coated with corrosion preventive."
  choice_explanations: [null, "Water would enter through the hole and corrode the interior.", "Grease contaminates the repair area, and stripping removes corrosion protection."]
  source_id: am-ii-n-blade-storage
  difficulty: 2

- id: am-ii-n-024
  acs_code: AM.II.N.K3
  stem: "A helicopter's engine turns at 3,200 rpm, and its main transmission has an 8:1 reduction. What is the main rotor speed?"
  choices: ["400 rpm", "356 rpm", "2,800 rpm"]
  correct_index: 0
  explanation: "An 8:1 reduction gives one rotor turn for every eight engine turns. The rotor speed is 3,200 ÷ 8 = 400 rpm."
  choice_explanations: [null, "This divides by 9, as if the two parts of the ratio were added.", "This subtracts one-eighth of the engine speed instead of dividing by 8."]
  source_id: am-ii-n-transmission
  difficulty: 2

- id: am-ii-n-025
  acs_code: AM.II.N.K3
  stem: "During a ground run, the throttle is rolled quickly to idle, but the engine and rotor tachometer needles stay joined and fall together. Which unit is not working?"
  choices: ["The swash plate assembly", "The freewheeling unit", "The tail rotor gearbox"]
  correct_index: 1
  explanation: "The freewheeling unit should release as soon as the engine slows below the rotor, which splits the needles. If it stays locked, a failed engine would drag the rotor down and prevent autorotation."
  choice_explanations: ["The swash plate controls blade pitch and is not part of the power train.", null, "The tail gearbox does not connect the engine to the main rotor."]
  source_id: am-ii-n-transmission
  difficulty: 3

- id: am-ii-n-026
  acs_code: AM.II.N.K3
  stem: "What drives the tail rotor during autorotation?"
  choices: ["The main rotor, through the transmission", "The engine, through the clutch", "The airflow through the tail rotor disk alone"]
  correct_index: 0
  explanation: "The freewheeling unit disconnects only the engine. The main rotor keeps turning the transmission and tail rotor drive, so the pilot retains heading control."
  choice_explanations: [null, "The freewheeling unit has disconnected the engine.", "The tail rotor stays geared to the main transmission."]
  source_id: am-ii-n-transmission
  difficulty: 2

- id: am-ii-n-027
  acs_code: AM.II.N.K9
  stem: "During a helicopter's annual inspection, which data must be used to inspect the drive shafts and main transmission?"
  choices: ["The general checklist in 14 CFR part 43, Appendix D, by itself", "The manufacturer's maintenance manual or continued airworthiness instructions", "The standard methods, techniques and practices in AC 43.13-1B"]
  correct_index: 1
  explanation: "Under 14 CFR 43.15, a rotorcraft's drive shafts, main gearbox, main rotor and auxiliary rotor are inspected to the manufacturer's instructions. This applies to every inspection required by part 91."
  choice_explanations: ["Appendix D applies, but the rotorcraft rule adds the manufacturer's instructions for these systems.", null, "The advisory circular does not replace the manufacturer's data required by the rule."]
  source_id: am-ii-n-inspection-rules
  difficulty: 2

- id: am-ii-n-028
  acs_code: AM.II.N.R1
  stem: "A mechanic must move to the other side of a single-rotor helicopter whose rotors are turning. Which route is correct?"
  choices: ["Around the tail, well behind the tail rotor", "Under the tail boom, close to the cabin", "Around the nose, in view of the pilot"]
  correct_index: 2
  explanation: "The rear of a running helicopter is its most dangerous area. Going around the nose keeps the mechanic away from the tail rotor and visible to the pilot."
  choice_explanations: ["The tail rotor is nearly invisible, and the pilot cannot see that area.", "This route is out of the pilot's sight and leads toward the tail rotor.", null]
  source_id: am-ii-n-ground-safety
  difficulty: 1
