- id: am-iii-m-001
  acs_code: AM.III.M.K1
  stem: "Propeller blade angle is measured between the chord line and what reference?"
  choices: ["The plane of rotation", "The relative wind", "The crankshaft centerline"]
  correct_index: 0
  explanation: "Blade angle is a geometric angle between a section's chord and the plane in which the propeller turns. Unlike angle of attack, it does not depend on airspeed."
  choice_explanations: [null, "The angle between the chord and the relative wind is the angle of attack.", "The crankshaft axis is at 90° to the correct reference."]
  source_id: am-iii-m-pitch-and-blade-terms
  difficulty: 1

- id: am-iii-m-002
  acs_code: AM.III.M.K1
  stem: "A propeller with a geometric pitch of 60 inches turns at 2,400 rpm while the aircraft advances 9,600 feet per minute. What is the slip per revolution?"
  choices: ["48 inches", "56 inches", "12 inches"]
  correct_index: 2
  explanation: "Effective pitch is 9,600 ÷ 2,400 = 4 feet, or 48 inches. Slip is geometric pitch minus effective pitch: 60 − 48 = 12 inches."
  choice_explanations: ["This is the effective pitch, the distance actually advanced.", "This subtracts 4 feet as if it were 4 inches.", null]
  source_id: am-iii-m-pitch-and-blade-terms
  difficulty: 3

- id: am-iii-m-003
  acs_code: AM.III.M.K2
  stem: "Which part of a propeller blade is called the blade back?"
  choices: ["The flat side, which is toward the engine on a tractor", "The cambered side, which is shaped like the top of a wing", "The thin edge that trails in rotation"]
  correct_index: 1
  explanation: "A blade is an airfoil with one curved side and one nearly flat side. The curved side is the back, and the flat side is the face."
  choice_explanations: ["The flat side is the blade face.", null, "That is the trailing edge."]
  source_id: am-iii-m-pitch-and-blade-terms
  difficulty: 1

- id: am-iii-m-004
  acs_code: AM.III.M.K1
  stem: "Which is the greatest force acting on a rotating propeller?"
  choices: ["Centrifugal force", "Thrust bending force", "Torque bending force"]
  correct_index: 0
  explanation: "Centrifugal force tries to pull the blades out of the hub. It is the dominant load and is a major reason that stress is highest near the hub."
  choice_explanations: [null, "Thrust bends the blades forward but is much smaller.", "Air resistance bends the blades against rotation but is much smaller."]
  source_id: am-iii-m-forces-and-blade-twist
  difficulty: 1

- id: am-iii-m-005
  acs_code: AM.III.M.K1
  stem: "What does centrifugal twisting force tend to do to the blades of a rotating propeller?"
  choices: ["Turn them toward a lower blade angle", "Turn them toward a higher blade angle", "Bend their tips forward"]
  correct_index: 0
  explanation: "Centrifugal twisting force tries to bring the blade's mass into the plane of rotation. Many propellers use it to help move the blades to low pitch."
  choice_explanations: [null, "That is the tendency of the weaker aerodynamic twisting force.", "Forward bending comes from thrust."]
  source_id: am-iii-m-forces-and-blade-twist
  difficulty: 2

- id: am-iii-m-006
  acs_code: AM.III.M.K2
  stem: "Why is a propeller blade twisted from shank to tip?"
  choices: ["The outer sections move faster than the inner sections", "The twist offsets the forward bending caused by thrust", "The tip needs a higher blade angle than the shank"]
  correct_index: 0
  explanation: "Each section meets the air from a different direction because its speed depends on its radius. The twist, called pitch distribution, gives each section a suitable angle."
  choice_explanations: [null, "Bending loads are carried by the blade's strength, not by its twist.", "The fast-moving tip has the lowest blade angle."]
  source_id: am-iii-m-forces-and-blade-twist
  difficulty: 2

- id: am-iii-m-007
  acs_code: AM.III.M.K3
  stem: "Which constant-speed propeller setting is used for takeoff?"
  choices: ["High blade angle and low rpm", "High blade angle and high rpm", "Low blade angle and high rpm"]
  correct_index: 2
  explanation: "A low blade angle puts a light load on the engine, so it can reach the rpm needed for full power. It also keeps the angle of attack efficient at low airspeed."
  choice_explanations: ["That is a cruise setting and would keep the engine from making full power.", "At low airspeed, a high blade angle loads the engine and holds rpm down.", null]
  source_id: am-iii-m-forces-and-blade-twist
  difficulty: 2

- id: am-iii-m-008
  acs_code: AM.III.M.K3
  stem: "How is the blade angle of a ground-adjustable propeller changed?"
  choices: ["By loosening the blade clamps while the propeller is stopped", "By moving the propeller control while the engine idles on the ground", "By cold-twisting the blades in a fixture"]
  correct_index: 0
  explanation: "The blades are held by a clamping mechanism that can be loosened to reset them. Once clamped, the propeller operates as a fixed-pitch unit."
  choice_explanations: [null, "This type has no flight deck pitch control.", "The blades turn in the hub, so nothing needs to be bent."]
  source_id: am-iii-m-propeller-types
  difficulty: 1

- id: am-iii-m-009
  acs_code: AM.III.M.K4
  stem: "In cruise, within the governing range, the throttle is opened while the propeller control is left alone. How does a constant-speed propeller respond?"
  choices: ["Blade angle decreases and rpm stays the same", "Blade angle increases and rpm stays the same", "Blade angle stays the same and rpm increases"]
  correct_index: 1
  explanation: "More power tries to speed up the engine. The governor raises the blade angle to absorb that power at the selected rpm."
  choice_explanations: ["A lower angle would unload the engine and let it overspeed.", null, "That is how a fixed-pitch propeller behaves."]
  source_id: am-iii-m-propeller-types
  difficulty: 2

- id: am-iii-m-010
  acs_code: AM.III.M.K2
  stem: "What is the purpose of feathering a propeller?"
  choices: ["To minimize drag after an engine fails", "To shorten the ground roll after landing", "To reduce the load during engine starting"]
  correct_index: 0
  explanation: "Feathering turns the blades to about 90°, edge-on to the airflow. The propeller stops windmilling, and its drag falls sharply."
  choice_explanations: [null, "That is done with reverse pitch.", "Feathered blades put the greatest load on a piston engine during a start."]
  source_id: am-iii-m-propeller-types
  difficulty: 1

- id: am-iii-m-011
  acs_code: AM.III.M.K4
  stem: "The governor shown controls a counterweighted propeller that uses oil pressure to decrease pitch. What condition is shown, and what happens next?"
  choices: ["Overspeed, and the blade angle decreases", "Underspeed, and the blade angle decreases", "Overspeed, and the blade angle increases"]
  correct_index: 2
  explanation: "The flyweights have overcome the spring and raised the pilot valve, which means that rpm is above the setting. Oil drains from the propeller, and the counterweights increase pitch to slow the engine."
  choice_explanations: ["A lower angle would unload the engine and make the overspeed worse.", "In an underspeed the flyweights tilt inward and the valve drops.", null]
  source_id: am-iii-m-governor
  difficulty: 3
  figure: am-iii-m-governor.svg
  figure_description: "A propeller governor. Two flyweights are tilted outward, and their toes have lifted a collar against a coil spring (1) whose upper seat is adjustable. The pilot valve, attached to the collar, is raised so that it blocks the passage from the pump and leaves the propeller line open to the drain."

- id: am-iii-m-012
  acs_code: AM.III.M.K4
  stem: "In flight, the propeller control is moved so that the part marked 1 is compressed further. What is the result once the governor settles?"
  choices: ["A higher blade angle and a lower rpm", "A lower blade angle and the same rpm", "A lower blade angle and a higher rpm"]
  correct_index: 2
  explanation: "Part 1 is the speeder spring. Extra force tips the flyweights inward, as in an underspeed, so pitch decreases until a higher rpm restores the balance."
  choice_explanations: ["That follows when the spring is relaxed.", "The flyweights must turn faster to balance the stronger spring, so rpm changes.", null]
  source_id: am-iii-m-governor
  difficulty: 3
  figure: am-iii-m-governor.svg
  figure_description: "A propeller governor. Two flyweights are tilted outward, and their toes have lifted a collar against a coil spring (1) whose upper seat is adjustable. The pilot valve, attached to the collar, is raised so that it blocks the passage from the pump and leaves the propeller line open to the drain."

- id: am-iii-m-013
  acs_code: AM.III.M.K4
  stem: "What is true when a propeller governor is on speed?"
  choices: ["Flyweight force balances the speeder spring force", "The pilot valve sends a steady flow of oil to the propeller", "The blades rest against the low-pitch stop"]
  correct_index: 0
  explanation: "With the two forces equal, the pilot valve covers the propeller port. Oil is neither added nor released, so the blade angle holds."
  choice_explanations: [null, "On speed, the pilot valve neither supplies nor drains oil.", "Blades on the stop mean that the governor cannot reach its set speed."]
  source_id: am-iii-m-governor
  difficulty: 1

- id: am-iii-m-014
  acs_code: AM.III.M.K3
  stem: "A Hartzell-type constant-speed feathering propeller loses governor oil pressure in cruise. What do the blades do?"
  choices: ["Move to feather", "Move to the low-pitch stop", "Stay at their cruise angle"]
  correct_index: 0
  explanation: "The spring and counterweights constantly push toward high pitch, and oil pressure opposes them. When the oil is lost, they drive the blades all the way to feather."
  choice_explanations: [null, "Oil pressure is what drives these blades toward low pitch.", "With the oil gone, nothing opposes the spring and counterweights."]
  source_id: am-iii-m-feathering-propellers
  difficulty: 2

- id: am-iii-m-015
  acs_code: AM.III.M.K3
  stem: "A feathering propeller on a piston twin goes into feather each time the engine is shut down normally on the ramp. What is the likely fault?"
  choices: ["The feathering spring has become weak or broken", "The governor relief valve is set too high", "The centrifugal latches are not engaging"]
  correct_index: 2
  explanation: "Oil pressure fades at every shutdown, so the spring tries to feather the blades. Latches should engage at low rpm and hold them at a low angle for the next start."
  choice_explanations: ["A weak spring would make feathering slower, not cause it.", "Governor pressure is lost at shutdown whatever its setting.", null]
  source_id: am-iii-m-feathering-propellers
  difficulty: 3

- id: am-iii-m-016
  acs_code: AM.III.M.K10
  stem: "What carries anti-icing fluid from the slinger ring out to the propeller blades?"
  choices: ["Pressure from the fluid pump", "Centrifugal force", "Compressor bleed air"]
  correct_index: 1
  explanation: "A stationary nozzle feeds fluid into the rotating slinger ring. Rotation throws it outward through tubes to the blades and along the feed shoes."
  choice_explanations: ["The pump delivers fluid only as far as the open ring.", null, "No air supply is used in a fluid system."]
  source_id: am-iii-m-ice-control
  difficulty: 1

- id: am-iii-m-017
  acs_code: AM.III.M.K10
  stem: "A faulty timer keeps each electric propeller deice element heated much longer than specified in icing conditions. What is a likely result?"
  choices: ["Ice bonds more tightly to the surface of the heated boots", "Meltwater runs back and freezes behind the boots", "Ice sheds from the blade tips but stays on the boots"]
  correct_index: 1
  explanation: "Heat should last just long enough to melt the layer of ice that touches the blade. Extra heat makes water that flows onto unheated surfaces and freezes there, which is called runback."
  choice_explanations: ["Heat melts the ice that touches the boot and weakens its bond.", null, "The boots are the heated area, so ice does not remain on them."]
  source_id: am-iii-m-ice-control
  difficulty: 3

- id: am-iii-m-018
  acs_code: AM.III.M.K10
  stem: "During a brief test of an electric propeller deice system, the ammeter reads normally on every timer step except one, where it reads about half. What is the likely fault?"
  choices: ["A heating element shorted to the blade", "An open heating element or lead on one blade", "An open main deice circuit breaker"]
  correct_index: 1
  explanation: "The ammeter shows the current drawn by each circuit as the timer selects it. Half the normal current on one step means that one of the elements heated in that step is drawing none."
  choice_explanations: ["A short would raise the current or trip the breaker.", null, "An open breaker would give zero current on every step."]
  source_id: am-iii-m-ice-control
  difficulty: 3

- id: am-iii-m-019
  acs_code: AM.III.M.K9
  stem: "What does a synchrophaser do that a simple propeller synchronizer does not?"
  choices: ["Keeps all of the propellers turning at the same rpm", "Holds a set angular relationship between the propellers' blades", "Keeps the manifold pressure of the engines equal"]
  correct_index: 1
  explanation: "A synchronizer matches speed to remove the beat. A synchrophaser also controls where the blades of one propeller are in their rotation relative to the other, which lowers cabin noise further."
  choice_explanations: ["Both systems match rpm.", null, "Neither system controls the throttles."]
  source_id: am-iii-m-synchronization-and-autofeather
  difficulty: 2

- id: am-iii-m-020
  acs_code: AM.III.M.K9
  stem: "Both propellers of a twin govern normally, but a steady beat remains with the electronic synchrophaser turned on. Which fault could explain this?"
  choices: ["A failed magnetic speed pickup at one propeller", "A broken speeder spring in one governor", "A worn deice brush block on one engine"]
  correct_index: 0
  explanation: "The control box needs a speed signal from each propeller in order to trim a governor. Without one signal it cannot match them, though each governor still works by itself."
  choice_explanations: [null, "That propeller would no longer govern normally.", "The deice brushes have no part in speed control."]
  source_id: am-iii-m-synchronization-and-autofeather
  difficulty: 3

- id: am-iii-m-021
  acs_code: AM.III.M.K6
  stem: "Why should a small, sharp nick in the leading edge of an aluminum propeller blade be repaired promptly?"
  choices: ["It changes the blade angle enough to make the governor hunt", "It concentrates stress and can be the starting point of a fatigue crack", "It pulls the blade tip out of track"]
  correct_index: 1
  explanation: "A blade is under high, repeated stress. That stress concentrates at the bottom of a sharp nick, where a crack can start and grow until the blade fails."
  choice_explanations: ["A nick does not alter blade angle.", null, "Track errors come from bent blades or mounting faults."]
  source_id: am-iii-m-blade-inspection
  difficulty: 2

- id: am-iii-m-022
  acs_code: AM.III.M.K6
  stem: "An adjustable-pitch aluminum propeller blade has a shallow gouge. In which area is a repair not permitted?"
  choices: ["The leading edge near the tip", "The shank", "The face at midspan"]
  correct_index: 1
  explanation: "Blade stress is greatest near the hub. The shanks of adjustable-pitch aluminum blades may not be repaired and must be within the manufacturer's limits."
  choice_explanations: ["Shallow leading edge damage may be rounded out within the manufacturer's limits.", null, "Shallow damage on the face may be dished out within the manufacturer's limits."]
  source_id: am-iii-m-blade-inspection
  difficulty: 2

- id: am-iii-m-023
  acs_code: AM.III.M.K6
  stem: "When a wood propeller is removed, the hub face that was against the flange is found charred. What is the most likely cause?"
  choices: ["Overtightened mounting bolts", "Loose mounting bolts", "Blocked moisture holes"]
  correct_index: 1
  explanation: "Loose bolts let the hub move against the flange with each power impulse. The friction makes enough heat to char the wood."
  choice_explanations: ["Too much torque crushes the wood but does not burn it.", null, "Those holes are in the tips and have no effect on the hub."]
  source_id: am-iii-m-blade-inspection
  difficulty: 3

- id: am-iii-m-024
  acs_code: AM.III.M.S2
  stem: "A propeller tracked correctly before it was removed. After reinstallation, with no handling damage, its tips are 3/16 inch out of track. What should be checked first?"
  choices: ["The governor's high-rpm stop setting", "The static balance of the propeller", "The torque of the mounting bolts"]
  correct_index: 2
  explanation: "Blades should typically track within 1/16 inch. Since the fault appeared with the installation, unevenly or wrongly torqued bolts are the first suspect."
  choice_explanations: ["The governor has no effect on a static track check.", "Unbalance causes vibration but does not move the tips out of plane.", null]
  source_id: am-iii-m-vibration-and-tracking
  difficulty: 3

- id: am-iii-m-025
  acs_code: AM.III.M.K6
  stem: "An aircraft vibrates between 2,200 and 2,350 rpm but is smooth at all speeds above and below that band. What is the most likely cause?"
  choices: ["A poor match between the engine and the propeller", "A propeller blade that is out of track", "Slight blade shake in the hub"]
  correct_index: 0
  explanation: "Faults of propeller balance, track, or blade angle are felt throughout the rpm range. Vibration confined to a narrow band points to the engine-propeller combination."
  choice_explanations: [null, "A track error normally causes vibration across the whole rpm range.", "Centrifugal force seats the blades firmly once the engine is running."]
  source_id: am-iii-m-vibration-and-tracking
  difficulty: 3

- id: am-iii-m-026
  acs_code: AM.III.M.K3
  stem: "A mechanic is about to measure blade angle on an installed propeller with a universal protractor. What is the protractor zeroed against first?"
  choices: ["The hangar floor directly beneath the propeller", "The cambered back of the blade at its tip", "A hub surface that lies in the plane of rotation"]
  correct_index: 2
  explanation: "Blade angle is measured from the plane of rotation, so that plane must be established first. The protractor is then moved to the specified blade station."
  choice_explanations: ["The engine's axis is not necessarily level with the floor.", "The blade is what is being measured, so it cannot be the reference.", null]
  source_id: am-iii-m-blade-angle-measurement
  difficulty: 2

- id: am-iii-m-027
  acs_code: AM.III.M.S7
  stem: "How does a two-blade propeller that is in static balance behave on a knife-edge stand?"
  choices: ["It returns to the horizontal from any position", "It settles with the same blade pointing down", "It stays in any position in which it is placed"]
  correct_index: 2
  explanation: "In static balance, the center of gravity lies on the axis of rotation. Gravity then has no leverage to turn the propeller from any position."
  choice_explanations: ["A tendency to seek one position means that the center of gravity is off the axis.", "That shows that the lower blade is heavy.", null]
  source_id: am-iii-m-balancing
  difficulty: 2

- id: am-iii-m-028
  acs_code: AM.III.M.K7
  stem: "A dynamically balanced propeller is being removed and will go back on the same engine. What should be done before it comes off?"
  choices: ["Scribe a line across the hub and the engine flange", "Take the balance weights off the spinner bulkhead", "Mark the hub and engine flange with a felt-tipped pen"]
  correct_index: 2
  explanation: "A dynamic balance applies to one orientation of the propeller on the crankshaft. Matching pen marks let it be reinstalled the same way without harming the metal."
  choice_explanations: ["A scribed line damages the surface and concentrates stress.", "Removing the weights would undo the balance.", null]
  source_id: am-iii-m-removal-and-installation
  difficulty: 2

- id: am-iii-m-029
  acs_code: AM.III.M.K7
  stem: "A propeller's mounting nuts have a dry torque specification, but a mechanic oils the threads and tightens them to that value. What is the result?"
  choices: ["The preload is too high", "The preload is too low", "The preload is unaffected"]
  correct_index: 0
  explanation: "A dry torque value assumes that much of the torque is spent on friction. With oiled threads, the same torque overloads the studs and mounting flange."
  choice_explanations: [null, "Oil reduces friction, so more of the torque becomes tension, not less.", "The same torque gives a different tension when the thread friction changes."]
  source_id: am-iii-m-removal-and-installation
  difficulty: 3

- id: am-iii-m-030
  acs_code: AM.III.M.K7
  stem: "What do the dowel studs of a flange-mounted propeller do?"
  choices: ["Carry governor oil from the crankshaft into the hub", "Transfer torque and index the propeller to the crankshaft", "Set the low-pitch limit of the blades"]
  correct_index: 1
  explanation: "The dowels fit matching holes in the engine flange. They carry driving torque and fix the propeller's position relative to the crankshaft."
  choice_explanations: ["Oil passes through the center bore, which an O-ring seals.", null, "Pitch stops are part of the propeller's own mechanism."]
  source_id: am-iii-m-removal-and-installation
  difficulty: 1

- id: am-iii-m-031
  acs_code: AM.III.M.K6
  stem: "A seaplane's aluminum propeller has been splashed with salt water. How should it be treated?"
  choices: ["Wash it with a caustic cleaner, rinse it, and let it dry in the air", "Flush it with fresh water, dry it, and coat it with engine oil", "Scrub it with steel wool and then apply metal polish"]
  correct_index: 1
  explanation: "Salt must be removed as soon as possible with fresh water. Drying and a film of clean oil then protect the metal."
  choice_explanations: ["Caustic and acid cleaners attack aluminum.", null, "Steel wool scratches the blade and invites corrosion."]
  source_id: am-iii-m-servicing
  difficulty: 2

- id: am-iii-m-032
  acs_code: AM.III.M.K5
  stem: "What controls propeller blade angle when a turboprop is operating in the beta range?"
  choices: ["The position in which the pilot sets the power lever", "The flyweights of the propeller governor", "The synchrophaser control box"]
  correct_index: 0
  explanation: "Beta is the ground handling range below flight idle. There the power lever selects blade angle directly, including zero thrust and reverse."
  choice_explanations: [null, "The governor controls blade angle in the flight, or alpha, range.", "A synchrophaser makes small rpm corrections in flight."]
  source_id: am-iii-m-turboprop-beta-range
  difficulty: 1

- id: am-iii-m-033
  acs_code: AM.III.M.K5
  stem: "In the PT6 Hartzell propeller system, what moves the blades into reverse when the power lever is pulled back?"
  choices: ["The beta valve drains the oil from the propeller dome", "The beta valve admits more oil to the propeller dome", "The reduction gearbox reverses the shaft rotation"]
  correct_index: 1
  explanation: "Oil pressure moves these blades toward lower pitch. Reopening the beta valve lets in more oil, which carries them past the primary blade angle into negative pitch."
  choice_explanations: ["Draining the oil sends the blades toward feather.", null, "The propeller keeps turning the same way, and just the blade angle changes."]
  source_id: am-iii-m-pt6-propeller-system
  difficulty: 2

- id: am-iii-m-034
  acs_code: AM.III.M.K5
  stem: "How is propeller rpm limited while a PT6 Hartzell propeller is in reverse?"
  choices: ["The governor moves the blades toward a higher positive angle", "The propeller brake drags on the reduction gearbox", "The governor bleeds fuel control air to reduce fuel flow"]
  correct_index: 2
  explanation: "In reverse, the beta valve alone sets the blade angle. Speed is held near 95 percent by bleeding Py air from the fuel control, which limits engine power."
  choice_explanations: ["From reverse, that would pass through flat pitch and unload the propeller.", "A propeller brake is for stopping rotation after shutdown or feathering.", null]
  source_id: am-iii-m-pt6-propeller-system
  difficulty: 3

- id: am-iii-m-035
  acs_code: AM.III.M.K8
  stem: "Which information must appear, directly or by reference, in a propeller's type certificate data sheet?"
  choices: ["The airworthiness directives issued against the model", "The time in service of each serial number", "Takeoff and maximum continuous power and rpm ratings"]
  correct_index: 2
  explanation: "The TCDS holds the approved ratings and operating limitations of the propeller model. These include power and rotational speed for takeoff and for maximum continuous operation."
  choice_explanations: ["Airworthiness directives are published separately.", "Time in service is kept in the individual propeller's records.", null]
  source_id: am-iii-m-type-certificate-limits
  difficulty: 1

- id: am-iii-m-036
  acs_code: AM.III.M.K8
  stem: "A propeller's TCDS allows a diameter from 74 inches down to 72 inches. A 74-inch propeller needs 1.25 inches cut from each of its two blades to remove tip damage. Can a repair station make this repair?"
  choices: ["Yes, because the diameter would be 72.75 inches", "Yes, if the propeller is rebalanced afterward", "No, because the diameter would be 71.5 inches"]
  correct_index: 2
  explanation: "Both tips lose 1.25 inches, so the diameter becomes 74 − 2.5 = 71.5 inches. A repair may not reduce the diameter below the minimum in the TCDS."
  choice_explanations: ["This subtracts the cut once, but both blades are shortened.", "Balancing does not permit a diameter below the TCDS minimum.", null]
  source_id: am-iii-m-aluminum-blade-repair
  difficulty: 3

- id: am-iii-m-037
  acs_code: AM.III.M.S5
  stem: "Which of these jobs on an aluminum propeller may a mechanic with a powerplant rating perform?"
  choices: ["Shortening both blades to remove tip damage", "Blending out a shallow leading edge nick", "Peening the edges of a nick closed"]
  correct_index: 1
  explanation: "Rounding out a small nick within the manufacturer's limits is a minor repair. Major propeller repairs are outside a mechanic's privileges."
  choice_explanations: ["Shortening blades is a major repair, which a mechanic may not perform on a propeller.", null, "Lapping metal over damage is not permitted for anyone."]
  source_id: am-iii-m-aluminum-blade-repair
  difficulty: 2

- id: am-iii-m-038
  acs_code: AM.III.M.S8
  stem: "After a governor change, an engine governs steadily at 75 rpm above its takeoff limit with the propeller control full forward. The tachometer is accurate. What should be adjusted?"
  choices: ["The high-rpm stop on the governor", "The full-open stop on the throttle", "The high-pitch stop in the propeller"]
  correct_index: 0
  explanation: "Steady governing at the wrong speed shows that the governor works but is set too high. Its adjustable stop is reset until the prescribed takeoff rpm is obtained."
  choice_explanations: [null, "Limiting the throttle would cut power and leave the governor set too high.", "The blades are nowhere near high pitch at takeoff."]
  source_id: am-iii-m-governor-adjustment
  difficulty: 3
