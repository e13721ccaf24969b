- id: am-ii-e-001
  acs_code: AM.II.E.K2
  stem: "What controls the rate at which fluid passes into the upper chamber as an oleo strut compresses?"
  choices: ["The recoil valve on the piston", "A tapered metering pin in an orifice", "The cylinder's packing gland"]
  correct_index: 1
  explanation: "The pin's changing diameter varies the open area of the orifice through the stroke. Forcing fluid through that opening converts the landing energy into heat."
  choice_explanations: ["The recoil valve restricts flow while the strut extends.", null, "The packing gland seals the sliding joint and meters nothing."]
  source_id: am-ii-e-shock-struts
  difficulty: 1

- id: am-ii-e-002
  acs_code: AM.II.E.K2
  stem: "What is a function of the torque links on a main gear shock strut?"
  choices: ["Locking the gear in the extended position", "Slowing the strut's rebound after touchdown", "Keeping the piston from rotating in the cylinder"]
  correct_index: 2
  explanation: "The hinged links let the piston slide but not turn, which keeps the wheel aligned. On many struts they also retain the piston at full extension."
  choice_explanations: ["The drag brace and downlock hold the gear extended.", "Rebound is damped hydraulically inside the strut.", null]
  source_id: am-ii-e-shock-struts
  difficulty: 1

- id: am-ii-e-003
  acs_code: AM.II.E.K2
  stem: "A nose strut with internal centering cams fails to extend fully after takeoff. What hazard does this create?"
  choices: ["The wheel may be turned when it enters the wheel well", "The cams will lock the steering during the next taxi", "The piston may slide out of the cylinder"]
  correct_index: 0
  explanation: "The cams mesh and straighten the wheel at full strut extension. If they do not engage, a cocked wheel can strike the structure during retraction."
  choice_explanations: [null, "The cams are apart while the strut is compressed, which leaves the steering free.", "The piston is retained at full extension, and this strut has not reached even that."]
  source_id: am-ii-e-shock-struts
  difficulty: 3

- id: am-ii-e-004
  acs_code: AM.II.E.K3
  stem: "What condition should a typical oleo strut be in when fluid is added up to the service port?"
  choices: ["Deflated and fully extended", "Deflated and fully compressed", "Inflated to its normal ramp height"]
  correct_index: 1
  explanation: "All gas is released and the strut is collapsed before the valve comes out. Filling to the port in that position gives the correct fluid quantity."
  choice_explanations: ["Filling the extended strut would leave too little room for the gas charge.", null, "The service valve cannot safely be removed from a pressurized strut."]
  source_id: am-ii-e-strut-servicing
  difficulty: 2

- id: am-ii-e-005
  acs_code: AM.II.E.K3
  stem: "After filling an oleo strut with fluid, how does a mechanic commonly confirm the correct nitrogen charge?"
  choices: ["By matching the strut pressure to the tire pressure", "By inflating until the strut reaches its extension stop", "By measuring the length of exposed piston"]
  correct_index: 2
  explanation: "Manufacturers specify either a strut extension or a pressure. The strut is inflated slowly until the specified value is reached."
  choice_explanations: ["Strut and tire pressures are unrelated specifications.", "A strut at its stop under the aircraft's weight is overinflated.", null]
  source_id: am-ii-e-strut-servicing
  difficulty: 2

- id: am-ii-e-006
  acs_code: AM.II.E.K4
  stem: "Inspection shows incorrect camber on an airplane with flat spring steel main gear. How is it normally corrected?"
  choices: ["With tapered shims between the axle and the gear leg", "With washers at the torque link hinge", "By heating and bending the lower gear leg"]
  correct_index: 0
  explanation: "The axle bolts to the end of the spring leg. Adding or removing tapered shims at that joint changes the wheel's angle."
  choice_explanations: [null, "Spring steel gear has no torque links; that method sets toe on oleo gear.", "Heating and bending would damage the spring and is not an alignment method."]
  source_id: am-ii-e-wheel-alignment
  difficulty: 2

- id: am-ii-e-007
  acs_code: AM.II.E.K1
  stem: "What keeps an extended retractable gear strut from folding on its trunnion during ground operation?"
  choices: ["A drag brace locked over center", "The torque link hinge pin", "The shock strut's gas charge"]
  correct_index: 0
  explanation: "The trunnion leaves the strut free to swing. The hinged drag brace is straightened past center against a stop and locked there to make the gear rigid."
  choice_explanations: [null, "Torque links keep the piston from rotating and do not brace the strut.", "The gas supports the aircraft's weight along the strut and does not resist pivoting."]
  source_id: am-ii-e-wheel-alignment
  difficulty: 1

- id: am-ii-e-008
  acs_code: AM.II.E.K1
  stem: "On an airplane whose gear is held up by trapped hydraulic pressure, the power pack motor runs briefly every minute in cruise. No fluid is being lost. What is the likely cause?"
  choices: ["An internal leak in the gear-up circuit", "A misadjusted down limit switch", "A clogged nose gear restrictor"]
  correct_index: 0
  explanation: "The pressure switch restarts the pump whenever gear-up pressure decays. Frequent cycling with no fluid loss points to leakage past an actuator seal or valve."
  choice_explanations: [null, "The down limit switches stop the pump during extension, not while the gear is up.", "A clogged restrictor would slow gear travel and would not bleed off pressure."]
  source_id: am-ii-e-power-pack-retraction
  difficulty: 3

- id: am-ii-e-009
  acs_code: AM.II.E.K6
  stem: "An airplane is on jacks with its struts fully extended and power on, but the solenoid lock pin will not let the gear handle move up. Which fault is most likely?"
  choices: ["The squat switch has not closed", "A down limit switch is stuck closed", "The ground lock pins are still installed"]
  correct_index: 0
  explanation: "Strut extension should close the squat switch and energize the solenoid, which withdraws the pin. An open or misadjusted switch leaves the system in its on-ground state."
  choice_explanations: [null, "Down limit switches signal gear position and do not power the handle solenoid.", "Ground locks block the gear mechanism, not the flight deck handle."]
  source_id: am-ii-e-extension-and-safety-devices
  difficulty: 3

- id: am-ii-e-010
  acs_code: AM.II.E.K1
  stem: "How does opening the free-fall valve extend the gear in a light airplane's power pack system?"
  choices: ["It sends stored nitrogen to the gear actuators", "It releases the pressure that holds the gear up", "It reverses the pump motor"]
  correct_index: 1
  explanation: "The valve lets fluid pass from the up side of the actuators to the down side. The gear then drops under its own weight, helped by the airflow."
  choice_explanations: ["That describes a pneumatic blow-down system.", null, "The free-fall valve works without the pump."]
  source_id: am-ii-e-extension-and-safety-devices
  difficulty: 2

- id: am-ii-e-011
  acs_code: AM.II.E.K6
  stem: "During a retraction test, which condition should make the landing gear warning horn sound?"
  choices: ["A throttle advanced with all gear up and locked", "A throttle retarded with three green lights showing", "A throttle retarded with any gear not down and locked"]
  correct_index: 2
  explanation: "Low power suggests an approach to land. The horn and red light warn the pilot if any gear is not down and locked at that time."
  choice_explanations: ["This is normal cruise flight and needs no warning.", "Three green lights mean that the gear is safe for landing.", null]
  source_id: am-ii-e-position-indicators
  difficulty: 2

- id: am-ii-e-012
  acs_code: AM.II.E.K11
  stem: "A mechanic has replaced a link in a main gear retraction mechanism and set it to the old link's length. What check should follow?"
  choices: ["A taxi test with turns and firm braking in both directions", "A check for three green lights with the airplane on its wheels", "A retraction test on jacks, including emergency extension"]
  correct_index: 2
  explanation: "Any replacement or adjustment that could affect gear operation calls for swinging the gear. Doors, linkage, indications and the emergency system are all checked during the test."
  choice_explanations: ["Taxiing does not operate the retraction mechanism.", "Green lights confirm the down position and say nothing about travel or clearance.", null]
  source_id: am-ii-e-retraction-test
  difficulty: 2

- id: am-ii-e-013
  acs_code: AM.II.E.K5
  stem: "In a hydraulic nose wheel steering system, what stops the wheels from turning once they reach the angle selected with the tiller?"
  choices: ["The centering cams engage inside the strut", "A follow-up linkage recenters the metering valve", "The safety valves open to the return line"]
  correct_index: 1
  explanation: "Wheel movement is fed back to the metering valve through the follow-up mechanism. When the wheel angle matches the command, the valve is back at neutral and flow stops."
  choice_explanations: ["Centering cams engage at full strut extension, in flight.", null, "Safety valves let the wheel swivel after a hydraulic failure."]
  source_id: am-ii-e-steering-and-shimmy
  difficulty: 2

- id: am-ii-e-014
  acs_code: AM.II.E.K5
  stem: "A light airplane's nose wheel oscillates rapidly during rollout. The small cylinder linking the upper and lower strut is wet with hydraulic fluid. What is the likely cause?"
  choices: ["The shimmy damper is low on fluid", "The shimmy damper's bleed hole is plugged", "The centering cams are worn"]
  correct_index: 0
  explanation: "A hydraulic damper resists shimmy by forcing fluid through a small hole, so it must be full. Fluid lost through a leak lets the piston move without damping."
  choice_explanations: [null, "A plugged hole would make the steering stiff instead of letting the wheel oscillate.", "The cams are disengaged while weight is on the nose wheel."]
  source_id: am-ii-e-steering-and-shimmy
  difficulty: 3

- id: am-ii-e-015
  acs_code: AM.II.E.K9
  stem: "What causes a fusible plug in an aircraft wheel to release the tire's pressure?"
  choices: ["Overinflation during servicing", "The shock load of a hard landing", "Excessive wheel temperature"]
  correct_index: 2
  explanation: "The plug's core is a low-melting-point alloy. After heavy braking it melts and deflates the tire before heat can cause an explosion."
  choice_explanations: ["A fusible plug responds to heat, not to pressure.", "Impact does not melt the plug's core.", null]
  source_id: am-ii-e-wheel-construction
  difficulty: 1

- id: am-ii-e-016
  acs_code: AM.II.E.K11
  stem: "A main tire deflated through a melted thermal plug after a rejected takeoff. The tire looks undamaged. What should be done with it?"
  choices: ["Reinflate it after installing new plugs", "Remove it from service", "Keep it if it holds pressure for 24 hours"]
  correct_index: 1
  explanation: "A melted plug proves that the assembly was severely overheated. The tire is taken out of service, and the wheel and its neighbors are inspected."
  choice_explanations: ["New plugs do not undo heat damage inside the tire.", null, "A tire weakened by heat can still hold pressure."]
  source_id: am-ii-e-wheel-construction
  difficulty: 2

- id: am-ii-e-017
  acs_code: AM.II.E.R1
  stem: "Why should a high-pressure tire be deflated before its axle nut is loosened?"
  choices: ["A damaged wheel could burst apart as the nut comes off", "Tire pressure clamps the bearings tightly to the axle", "The fusible plugs could release as the wheel is moved"]
  correct_index: 0
  explanation: "If the wheel is cracked or its tie bolts have failed, the axle nut may be all that holds the halves together. Deflating first removes the stored energy."
  choice_explanations: [null, "Tire pressure acts on the wheel halves and puts no clamping load on the bearings.", "Fusible plugs open from heat, not handling."]
  source_id: am-ii-e-wheel-removal-and-bearings
  difficulty: 2

- id: am-ii-e-018
  acs_code: AM.II.E.S7
  stem: "After a hard landing, a wheel bearing cup shows a series of indentations in its raceway. What is this damage called?"
  choices: ["Spalling", "Brinelling", "Water etching"]
  correct_index: 1
  explanation: "A severe impact or static overload presses the rollers into the raceway. The resulting brinelling causes vibration and early failure, so the bearing is rejected."
  choice_explanations: ["Spalling is the chipping away of the hardened surface.", null, "Water damage appears as stains and reddish brown corrosion, not dents."]
  source_id: am-ii-e-wheel-removal-and-bearings
  difficulty: 2

- id: am-ii-e-019
  acs_code: AM.II.E.K11
  stem: "Which method is best for finding cracks in the bead seat of an aluminum wheel half after the tire is removed?"
  choices: ["Dye penetrant", "Eddy current", "Magnetic particle"]
  correct_index: 1
  explanation: "With the tire's load removed, bead seat cracks close tightly. Eddy current inspection detects them without needing an opening at the surface."
  choice_explanations: ["Bead seat cracks close up when the tire is removed and may not admit the dye.", null, "Aluminum cannot be magnetized; this method suits the steel tie bolts."]
  source_id: am-ii-e-wheel-half-inspection
  difficulty: 2

- id: am-ii-e-020
  acs_code: AM.II.E.K9
  stem: "A light airplane's brake disc is bolted rigidly to the wheel. How do the linings apply even pressure to both of its faces?"
  choices: ["The disc slides sideways in the wheel's slots", "The wheel slides sideways on its bearings", "The caliper slides sideways on its anchor bolts"]
  correct_index: 2
  explanation: "Either the disc or the caliper must be free to center itself. With a fixed disc, the caliper floats so that both linings grip equally."
  choice_explanations: ["That describes a floating-disc brake, whose disc is keyed instead of bolted.", "The axle nut holds the wheel in a fixed position.", null]
  source_id: am-ii-e-single-disc-brakes
  difficulty: 2

- id: am-ii-e-021
  acs_code: AM.II.E.K9
  stem: "Compared with steel multiple-disc brakes, what advantage do carbon brakes offer?"
  choices: ["Lower purchase cost and simpler manufacture", "Lower weight and greater heat tolerance", "Thinner discs and a shorter stack"]
  correct_index: 1
  explanation: "Carbon brakes are about 40 percent lighter and keep their strength at much higher temperatures. They also tend to last longer."
  choice_explanations: ["High manufacturing cost is the main drawback of carbon brakes.", null, "Carbon discs are thicker than steel rotors."]
  source_id: am-ii-e-carbon-brakes
  difficulty: 1

- id: am-ii-e-022
  acs_code: AM.II.E.K12
  stem: "A light airplane's brake begins to drag as it warms up, and frees at once when the bleeder is briefly opened. Which master cylinder fault would explain this?"
  choices: ["A leaking piston seal", "A torn dust boot", "A blocked compensating port"]
  correct_index: 2
  explanation: "With the pedal released, expanding fluid should escape to the reservoir through the compensating port. If the port is blocked, pressure builds and applies the brake."
  choice_explanations: ["A leaking seal loses pressure and makes the pedal sink.", "The boot keeps dirt off the rod and does not trap fluid.", null]
  source_id: am-ii-e-master-cylinders
  difficulty: 3

- id: am-ii-e-023
  acs_code: AM.II.E.K12
  stem: "In a power brake system, what does pressing a brake pedal do?"
  choices: ["Generates pressure in a master cylinder", "Switches on a dedicated brake pump", "Meters aircraft system pressure to the brake"]
  correct_index: 2
  explanation: "The pedal operates a brake control valve. That valve passes system pressure to the brake in proportion to the force on the pedal."
  choice_explanations: ["A master cylinder cannot supply the volume and pressure that these brakes need.", "The pressure is already available from the aircraft hydraulic system.", null]
  source_id: am-ii-e-power-brakes
  difficulty: 1

- id: am-ii-e-024
  acs_code: AM.II.E.K12
  stem: "A brake debooster receives 1,500 psi on a piston area of 1 square inch. Its output piston has an area of 5 square inches. What pressure reaches the brake?"
  choices: ["300 psi", "1,500 psi", "7,500 psi"]
  correct_index: 0
  explanation: "The input force is 1,500 × 1 = 1,500 pounds. Spread over 5 square inches it gives 1,500 ÷ 5 = 300 psi, with a larger volume of fluid."
  choice_explanations: [null, "The force is the same at both ends of the piston, but the pressure is not.", "This multiplies by the area ratio instead of dividing."]
  source_id: am-ii-e-deboosters
  difficulty: 3

- id: am-ii-e-025
  acs_code: AM.II.E.K8
  stem: "What does an anti-skid system do when one wheel begins to decelerate too quickly?"
  choices: ["Vents some of that brake's pressure to return", "Raises the pressure at the other wheels' brakes", "Shuts off the hydraulic pump"]
  correct_index: 0
  explanation: "Excessive deceleration shows that the wheel is about to lock. The control unit opens that wheel's valve to the return line until the wheel recovers speed."
  choice_explanations: [null, "Anti-skid valves relieve pressure and do not add to what the pilot commands.", "Stopping the pump would not release the pressure already in the brake."]
  source_id: am-ii-e-anti-skid
  difficulty: 2

- id: am-ii-e-026
  acs_code: AM.II.E.K8
  stem: "Which component supplies the signal that an anti-skid control unit uses to detect a developing skid?"
  choices: ["A brake pressure transmitter", "The landing gear squat switch", "A wheel speed transducer"]
  correct_index: 2
  explanation: "A transducer at each braked wheel produces a signal proportional to wheel speed. The control unit watches how fast that signal falls."
  choice_explanations: ["Pressure alone does not show whether a tire is gripping.", "The squat switch reports whether the aircraft is on the ground.", null]
  source_id: am-ii-e-anti-skid
  difficulty: 1

- id: am-ii-e-027
  acs_code: AM.II.E.K8
  stem: "A pilot holds the brake pedals down just before landing in an airplane with anti-skid touchdown protection. What happens at runway contact?"
  choices: ["The wheels touch down locked and release once a skid is detected", "The brakes apply at half pressure until the nose wheel is down", "The brakes stay released until weight or wheel spin-up is sensed"]
  correct_index: 2
  explanation: "In the air, the anti-skid valves connect the brakes to return. Pressure can build after the squat switch or a wheel speed signal shows that the airplane is on the ground."
  choice_explanations: ["Touchdown protection exists to prevent landing on locked wheels.", "The control valves are open to return, so no brake pressure builds.", null]
  source_id: am-ii-e-touchdown-protection
  difficulty: 2

- id: am-ii-e-028
  acs_code: AM.II.E.K7
  stem: "A brake pedal feels spongy after a brake hose is replaced. What is the likely cause?"
  choices: ["Air trapped in the system", "Linings worn near their limit", "A warped brake disc"]
  correct_index: 0
  explanation: "Air compresses under pedal force, which gives a soft feel. Brakes must be bled whenever the system has been opened."
  choice_explanations: [null, "Worn linings are solid and do not make the fluid column compressible.", "A warped disc causes drag or chatter."]
  source_id: am-ii-e-brake-wear-and-bleeding
  difficulty: 2

- id: am-ii-e-029
  acs_code: AM.II.E.K7
  stem: "When a master cylinder brake system is pressure bled from the bottom up, where is the pressure pot connected?"
  choices: ["To the bleed port on the wheel brake", "To the vent port on the fluid reservoir", "To the master cylinder outlet"]
  correct_index: 0
  explanation: "Air-free fluid enters at the brake and pushes trapped air up to the reservoir. Bleeding continues until no bubbles show in a clear hose at the top."
  choice_explanations: [null, "The vent is where fluid and air leave during this procedure.", "Connecting there would not push air up from the brake and its line."]
  source_id: am-ii-e-brake-wear-and-bleeding
  difficulty: 2

- id: am-ii-e-030
  acs_code: AM.II.E.K7
  stem: "A multiple-disc brake's wear pin protrudes less than the manual's minimum length when measured with the brakes applied. What does this show?"
  choices: ["The brake needs to be bled", "The linings are new and have not yet seated", "The linings are worn beyond their limit"]
  correct_index: 2
  explanation: "As the friction material wears, the pressure plate moves farther and draws the pin in. A pin shorter than the minimum calls for lining replacement."
  choice_explanations: ["Air causes a spongy pedal and does not shorten the exposed pin.", "New linings give the greatest pin exposure.", null]
  source_id: am-ii-e-brake-wear-and-bleeding
  difficulty: 3

- id: am-ii-e-031
  acs_code: AM.II.E.S11
  stem: "A brake with automatic adjusters keeps dragging even with its bleeder open. Which fault could cause this?"
  choices: ["Air expanding in the brake line", "Weak or broken return springs", "Pressure trapped by the master cylinder"]
  correct_index: 1
  explanation: "With the bleeder open there is no hydraulic pressure, so the cause is mechanical. Weak return springs fail to pull the linings away from the disc."
  choice_explanations: ["An open bleeder would release any pressure from expanding air.", null, "Trapped pressure would escape through the open bleeder."]
  source_id: am-ii-e-brake-malfunctions
  difficulty: 3

- id: am-ii-e-032
  acs_code: AM.II.E.K9
  stem: "What does an aircraft tire's ply rating indicate?"
  choices: ["Its actual number of fabric plies", "Its relative strength", "The number of retreads allowed"]
  correct_index: 1
  explanation: "Ply rating is an index of load-carrying strength. A higher rating means a stronger tire, whatever its real ply count."
  choice_explanations: ["Modern materials reach a given rating with a different number of plies.", null, "The ply rating says nothing about retreading."]
  source_id: am-ii-e-tire-construction
  difficulty: 1

- id: am-ii-e-033
  acs_code: AM.II.E.K9
  stem: "Why do some nose wheel tires have a chine molded into the sidewall?"
  choices: ["To keep runway spray out of the engine inlets", "To damp nose wheel shimmy at high speed", "To vent gas that has seeped in between the carcass plies"]
  correct_index: 0
  explanation: "A chine turns the tire's spray out to the side. It is used mostly on aircraft with fuselage-mounted engines."
  choice_explanations: [null, "Shimmy is controlled by a damper or the steering cylinders.", "That gas escapes through small vent holes in the lower sidewall."]
  source_id: am-ii-e-tire-construction
  difficulty: 1

- id: am-ii-e-034
  acs_code: AM.II.E.K10
  stem: "Which tire shows the wear pattern caused by continued underinflation?"
  choices: ["Tire 2", "Tire 3", "Tire 1"]
  correct_index: 2
  explanation: "A soft tire carries its load on the shoulders, so both edges wear faster than the center. It also flexes excessively and may have internal heat damage."
  choice_explanations: ["Wear concentrated in the center comes from overinflation.", "Wear on one side points to misalignment.", null]
  source_id: am-ii-e-tire-inflation
  difficulty: 2
  figure: am-ii-e-tire-wear.svg
  figure_description: "Cross sections of three worn tires, each with a dashed line showing the original tread surface. Tire 1 is worn on both shoulders but not in the center. Tire 2 is worn in the center but not on the shoulders. Tire 3 is worn on one side, tapering to no wear on the other."

- id: am-ii-e-035
  acs_code: AM.II.E.K10
  stem: "A cool tire reads 200 psi at 90 °F. About what will it read after the airplane is parked overnight at 40 °F, with no leakage?"
  choices: ["180 psi", "190 psi", "150 psi"]
  correct_index: 0
  explanation: "Pressure changes about 1 percent for each 5 °F. A 50 °F drop gives 50 ÷ 5 = 10 percent, and 200 − 20 = 180 psi."
  choice_explanations: [null, "This takes off 1 psi for each 5 °F instead of 1 percent.", "This takes off 1 psi for each degree."]
  source_id: am-ii-e-tire-inflation
  difficulty: 3

- id: am-ii-e-036
  acs_code: AM.II.E.K10
  stem: "Where should a mechanic find the correct service pressure for an installed tire?"
  choices: ["In the markings on the tire sidewall", "On the wheel manufacturer's data plate", "In the aircraft manufacturer's maintenance data"]
  correct_index: 2
  explanation: "The right pressure depends on the aircraft's weight and gear design. It is taken from the airframe manufacturer's data and checked when the tire is cool."
  choice_explanations: ["The sidewall does not account for the load on a particular aircraft.", "The same wheel can serve aircraft that need different pressures.", null]
  source_id: am-ii-e-tire-inflation
  difficulty: 1

- id: am-ii-e-037
  acs_code: AM.II.E.K11
  stem: "Successive tires on one main wheel have worn like tire 3, although their pressure was kept correct. What should be checked?"
  choices: ["Anti-skid valve operation", "Wheel camber and toe", "Wheel and tire balance"]
  correct_index: 1
  explanation: "Tread that wears on one side is meeting the runway at an angle. Wheel alignment should be checked against the manufacturer's limits."
  choice_explanations: ["A locking brake makes a flat spot at one place on the circumference.", null, "Imbalance causes vibration, not steady wear on one side."]
  source_id: am-ii-e-tread-condition
  difficulty: 3
  figure: am-ii-e-tire-wear.svg
  figure_description: "Cross sections of three worn tires, each with a dashed line showing the original tread surface. Tire 1 is worn on both shoulders but not in the center. Tire 2 is worn in the center but not on the shoulders. Tire 3 is worn on one side, tapering to no wear on the other."

- id: am-ii-e-038
  acs_code: AM.II.E.S13
  stem: "A bulge is found in the tread of an inflated tire. What should the mechanic do?"
  choices: ["Deflate the tire, and keep it if the bulge disappears", "Mark the spot, then deflate and replace the tire", "Lower the pressure and monitor the bulge"]
  correct_index: 1
  explanation: "A bulge indicates separation within the tire and requires replacement. It is marked first because it may be undetectable once the pressure is released."
  choice_explanations: ["A separation often disappears on deflation, but the damage is still there.", null, "A bulge is cause for immediate removal."]
  source_id: am-ii-e-tread-condition
  difficulty: 2

- id: am-ii-e-039
  acs_code: AM.II.E.K10
  stem: "Which arrangement is best for storing spare aircraft tires?"
  choices: ["Upright on a rack beside the battery chargers", "Stacked flat in a cool room with a steady draft", "Upright on a rack in a cool, dark, dry room"]
  correct_index: 2
  explanation: "Vertical storage prevents distortion. Cool, dark, still air away from electrical equipment slows the aging of the rubber."
  choice_explanations: ["Battery chargers produce ozone, which attacks rubber.", "Stacking distorts tires, and moving air brings a constant supply of ozone and oxygen.", null]
  source_id: am-ii-e-tire-storage
  difficulty: 2

- id: am-ii-e-040
  acs_code: AM.II.E.K4
  stem: "A two-year-old landing gear bungee cord has narrowed noticeably at one point, but its sheath is intact. What should be done?"
  choices: ["Keep it until it is five years old", "Replace the cord now", "Wrap the narrow area with tape"]
  correct_index: 1
  explanation: "Necking is one of the defects for which a shock cord is inspected. A defective cord is replaced regardless of its age."
  choice_explanations: ["The five-year guideline applies to cords that have no defects.", null, "Tape cannot restore the rubber strands inside."]
  source_id: am-ii-e-fixed-gear-inspection
  difficulty: 2

- id: am-ii-e-041
  acs_code: AM.II.E.K4
  stem: "What do the colored threads woven into the cover of a shock cord identify?"
  choices: ["The year and quarter of manufacture", "The diameter and breaking strength", "The type of rubber compound"]
  correct_index: 0
  explanation: "Two threads show the year and one shows the quarter. The date matters because replacement is advised at about five years."
  choice_explanations: [null, "The thread colors are a date code, not a size or load code.", "The thread colors do not identify the material."]
  source_id: am-ii-e-fixed-gear-inspection
  difficulty: 1

- id: am-ii-e-042
  acs_code: AM.II.E.R5
  stem: "What must be done before an air-oil shock strut is removed or disassembled?"
  choices: ["Inflate it to full extension to unload the seals", "Release all gas pressure through the air valve", "Drain the fluid by loosening the gland nut"]
  correct_index: 1
  explanation: "Even a small remaining charge can drive the strut apart with great force. The air valve is opened to be sure that no pressure is left."
  choice_explanations: ["Added pressure increases the danger of the strut blowing apart.", null, "Loosening the gland nut on a charged strut can launch the piston."]
  source_id: am-ii-e-fixed-gear-inspection
  difficulty: 1

- id: am-ii-e-043
  acs_code: AM.II.E.K13
  stem: "What is the purpose of the shock cord on a conventional ski installation?"
  choices: ["To absorb the vertical impact of landing", "To keep the ski's toe raised", "To steer the ski during taxi"]
  correct_index: 1
  explanation: "The cord keeps the ski's toe raised so that it does not dig in on landing. Safety and check cables limit how far the ski can pivot."
  choice_explanations: ["The cord trims the ski, while the gear leg or strut absorbs the landing.", null, "The cord controls the ski's pitch attitude, not its direction."]
  source_id: am-ii-e-floats-and-skis
  difficulty: 1

- id: am-ii-e-044
  acs_code: AM.II.E.K13
  stem: "How should a metal float be checked for leaks after a hull repair?"
  choices: ["Fill it with water and let it stand for at least 24 hours", "Apply full shop air pressure and soap the seams", "Apply dye penetrant around each of the new rivets"]
  correct_index: 0
  explanation: "A standing water test loads the repaired seams gently and gives slow leaks time to show. The seams should already have been waterproofed with fabric and sealing compound."
  choice_explanations: [null, "Shop air pressure could burst the float's light structure.", "Penetrant finds surface cracks and does not prove that a seam is watertight."]
  source_id: am-ii-e-floats-and-skis
  difficulty: 2
