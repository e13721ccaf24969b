- id: am-i-j-001
  acs_code: AM.I.J.K1
  stem: "Which property of an object stays the same when the pull of gravity on it changes?"
  choices: ["Its weight", "Its potential energy", "Its mass"]
  correct_index: 2
  explanation: "Mass is the amount of matter in an object. It changes only if matter is added or removed."
  choice_explanations: ["Weight is mass times gravity, so it changes with gravity.", "Potential energy of position is weight times height, so it depends on gravity.", null]
  source_id: am-i-j-matter-mass-and-weight
  difficulty: 1

- id: am-i-j-002
  acs_code: AM.I.J.K12
  stem: "Cool fuel in a partly filled tank warms in the sun, and none is lost. What happens to the fuel?"
  choices: ["Its volume increases and its weight increases", "Its volume increases while its density decreases", "Its density increases at the same volume"]
  correct_index: 1
  explanation: "Heating expands the fuel without changing its weight. The same weight in a larger volume means a lower density."
  choice_explanations: ["Expansion adds no matter, so the weight stays the same.", null, "With weight constant, density cannot change unless volume does."]
  source_id: am-i-j-density-and-specific-gravity
  difficulty: 2

- id: am-i-j-003
  acs_code: AM.I.J.K12
  stem: "Water weighs 62.4 pounds per cubic foot. About what do 2 cubic feet of a fuel with a specific gravity of 0.72 weigh?"
  choices: ["90 pounds", "173 pounds", "45 pounds"]
  correct_index: 0
  explanation: "The fuel weighs 0.72 × 62.4 ≈ 44.9 pounds per cubic foot. Two cubic feet weigh about 90 pounds."
  choice_explanations: [null, "173 divides by the specific gravity, making the fuel heavier than water.", "45 pounds is the weight of one cubic foot."]
  source_id: am-i-j-density-and-specific-gravity
  difficulty: 3

- id: am-i-j-004
  acs_code: AM.I.J.K1
  stem: "An airplane's taxi speed doubles while its weight stays the same. How does its kinetic energy change?"
  choices: ["It becomes four times as great", "It becomes twice as great", "It becomes eight times as great"]
  correct_index: 0
  explanation: "Kinetic energy is one half of mass times velocity squared. Doubling the velocity multiplies the energy by 2², or 4."
  choice_explanations: [null, "Energy would double if the mass doubled, but velocity is squared.", "A factor of eight would require velocity to be cubed."]
  source_id: am-i-j-energy
  difficulty: 2

- id: am-i-j-005
  acs_code: AM.I.J.K2
  stem: "A tug pulls a 6,000-pound airplane 50 feet across a level ramp with a tow bar force of 300 pounds. How much work is done?"
  choices: ["300,000 foot-pounds", "15,000 foot-pounds", "6 foot-pounds"]
  correct_index: 1
  explanation: "Work is the applied force times the distance moved: 300 × 50 = 15,000 foot-pounds. The airplane's weight is not used because it is not being lifted."
  choice_explanations: ["6,000 × 50 is the work needed to lift the airplane 50 feet.", null, "6 divides the force by the distance instead of multiplying."]
  source_id: am-i-j-work-and-power
  difficulty: 2

- id: am-i-j-006
  acs_code: AM.I.J.S8
  stem: "A hoist lifts a 1,100-pound engine 6 feet in 4 seconds. Ignoring friction, what horsepower does it deliver?"
  choices: ["12 horsepower", "0.05 horsepower", "3 horsepower"]
  correct_index: 2
  explanation: "The power is 1,100 × 6 ÷ 4 = 1,650 foot-pounds per second. Dividing by 550 gives 3 horsepower."
  choice_explanations: ["12 divides the work by 550 but ignores the time.", "0.05 uses 33,000, which applies to foot-pounds per minute.", null]
  source_id: am-i-j-work-and-power
  difficulty: 3

- id: am-i-j-007
  acs_code: AM.I.J.K3
  stem: "Ignoring the weight of the bar, what effort balances the load?"
  choices: ["48 pounds", "60 pounds", "960 pounds"]
  correct_index: 1
  explanation: "Effort times its arm must equal load times its arm. The effort is 240 × 12 ÷ 48 = 60 pounds."
  choice_explanations: ["48 pounds uses the full 60-inch length as the effort arm.", null, "960 pounds swaps the two arms."]
  source_id: am-i-j-levers
  difficulty: 2
  figure: am-i-j-lever.svg
  figure_description: "A bar rests on a fulcrum. A 240-pound load sits at one end, 12 inches from the fulcrum. The effort pushes down at the other end, 48 inches from the fulcrum on the opposite side."

- id: am-i-j-008
  acs_code: AM.I.J.S5
  stem: "If the effort end is pushed down 8 inches, how far does the load rise?"
  choices: ["32 inches", "8 inches", "2 inches"]
  correct_index: 2
  explanation: "The arms give a mechanical advantage of 48 ÷ 12 = 4. Force is gained at the cost of distance, so the load moves 8 ÷ 4 = 2 inches."
  choice_explanations: ["A lever cannot multiply both force and distance.", "The two ends move equally only when the arms are equal.", null]
  source_id: am-i-j-levers
  difficulty: 3
  figure: am-i-j-lever.svg
  figure_description: "A bar rests on a fulcrum. A 240-pound load sits at one end, 12 inches from the fulcrum. The effort pushes down at the other end, 48 inches from the fulcrum on the opposite side."

- id: am-i-j-009
  acs_code: AM.I.J.K3
  stem: "A landing gear leg pivots at its top and carries the wheel at its bottom. The retraction actuator pulls at a point between them. What class of lever is this?"
  choices: ["Third class", "Second class", "First class"]
  correct_index: 0
  explanation: "The actuator applies its effort between the pivot and the load. A third class lever needs a large force but moves the load a long way."
  choice_explanations: [null, "A second class lever has the resistance between the fulcrum and the effort.", "A first class lever has the fulcrum between the effort and the resistance."]
  source_id: am-i-j-levers
  difficulty: 2

- id: am-i-j-010
  acs_code: AM.I.J.K3
  stem: "A block and tackle has four strands supporting a 600-pound load, and the mechanic pulls down on a fifth. Ignoring friction, what pull is needed?"
  choices: ["150 pounds", "120 pounds", "300 pounds"]
  correct_index: 0
  explanation: "Mechanical advantage equals the number of strands that support the load. With four, the pull is 600 ÷ 4 = 150 pounds."
  choice_explanations: [null, "The strand that is pulled downward does not support the load and is not counted.", "Halving the load describes a single movable pulley."]
  source_id: am-i-j-pulleys-gears-and-ramps
  difficulty: 2

- id: am-i-j-011
  acs_code: AM.I.J.S6
  stem: "A 400-pound drum is rolled up a ramp 12 feet long onto a platform 3 feet high. Ignoring friction, what force along the ramp is needed?"
  choices: ["133 pounds", "33 pounds", "100 pounds"]
  correct_index: 2
  explanation: "The ramp's mechanical advantage is its length over its height: 12 ÷ 3 = 4. The force is 400 ÷ 4 = 100 pounds."
  choice_explanations: ["133 divides the weight by the height alone.", "33 divides the weight by the length and ignores the height.", null]
  source_id: am-i-j-pulleys-gears-and-ramps
  difficulty: 3

- id: am-i-j-012
  acs_code: AM.I.J.K6
  stem: "An unsecured toolbox slides forward when a taxiing airplane stops suddenly. Which principle explains this?"
  choices: ["Reaction, from Newton's third law", "Inertia, described by Newton's first law", "Centrifugal force acting on the box"]
  correct_index: 1
  explanation: "A moving object keeps its speed and direction until a force acts on it. The brakes stop the airplane, but the loose toolbox continues forward."
  choice_explanations: ["No reaction pushes the toolbox forward; it simply keeps moving.", null, "Centrifugal force is felt in a turn and acts outward, not forward in a straight stop."]
  source_id: am-i-j-newtons-laws
  difficulty: 1

- id: am-i-j-013
  acs_code: AM.I.J.K6
  stem: "A turbojet accelerates 64.4 pounds of air each second from 200 to 1,200 feet per second. With gravity at 32.2 feet per second squared, what thrust results?"
  choices: ["2,000 pounds", "2,400 pounds", "64,400 pounds"]
  correct_index: 0
  explanation: "The mass flow is 64.4 ÷ 32.2 = 2 slugs per second, and the velocity gain is 1,000 feet per second. By Newton's second law the thrust is 2 × 1,000 = 2,000 pounds."
  choice_explanations: [null, "2,400 uses the exit velocity instead of the change in velocity.", "64,400 uses the weight of the air without converting it to mass."]
  source_id: am-i-j-newtons-laws
  difficulty: 3

- id: am-i-j-014
  acs_code: AM.I.J.K6
  stem: "A propeller pushes air rearward, and the air pushes the propeller forward with equal force. Which of Newton's laws describes this pair of forces?"
  choices: ["The first law", "The third law", "The second law"]
  correct_index: 1
  explanation: "Newton's third law says that every action has an equal and opposite reaction. The rearward push on the air is the action, and thrust is the reaction."
  choice_explanations: ["The first law describes inertia when no outside force acts.", null, "The second law relates one force to mass and acceleration, not to its opposing force."]
  source_id: am-i-j-newtons-laws
  difficulty: 1

- id: am-i-j-015
  acs_code: AM.I.J.K4
  stem: "By which method does heat travel through the metal of a cylinder to its cooling fins?"
  choices: ["Convection", "Radiation", "Conduction"]
  correct_index: 2
  explanation: "Conduction passes heat between molecules that are in contact, as within solid metal. Moving air then carries the heat away from the fins."
  choice_explanations: ["Convection requires a moving liquid or gas.", "Radiation carries energy away from a surface as waves, not through solid metal.", null]
  source_id: am-i-j-heat-transfer
  difficulty: 1

- id: am-i-j-016
  acs_code: AM.I.J.S1
  stem: "A repair must cure at 120 °C, and the oven is marked in Fahrenheit. What is the correct setting?"
  choices: ["216 °F", "248 °F", "274 °F"]
  correct_index: 1
  explanation: "Multiply Celsius by 1.8 and then add 32. The setting is 120 × 1.8 + 32 = 248 °F."
  choice_explanations: ["216 leaves out the 32-degree offset.", null, "274 adds the 32 before multiplying instead of after."]
  source_id: am-i-j-temperature-and-expansion
  difficulty: 2

- id: am-i-j-017
  acs_code: AM.I.J.K4
  stem: "A tire gauge reads 45 psi at sea level on a standard day. What is the absolute pressure in the tire?"
  choices: ["30.3 psia", "74.9 psia", "59.7 psia"]
  correct_index: 2
  explanation: "A tire gauge shows pressure above the surrounding atmosphere. Adding standard atmospheric pressure gives 45 + 14.7 = 59.7 psia."
  choice_explanations: ["30.3 subtracts atmospheric pressure instead of adding it.", "74.9 adds 29.92, which is in inches of mercury rather than psi.", null]
  source_id: am-i-j-pressure
  difficulty: 2

- id: am-i-j-018
  acs_code: AM.I.J.K4
  stem: "At a constant oil flow and temperature, the differential pressure across a filter has been rising. What does this indicate?"
  choices: ["The filter is becoming clogged", "The filter element has torn open", "The atmospheric pressure has fallen"]
  correct_index: 0
  explanation: "Differential pressure is inlet pressure minus outlet pressure. More resistance to flow in the filter makes that drop larger."
  choice_explanations: [null, "A torn element resists flow less, so the drop would shrink.", "Atmospheric pressure does not affect the difference between two points in the system."]
  source_id: am-i-j-pressure
  difficulty: 2

- id: am-i-j-019
  acs_code: AM.I.J.K7
  stem: "Twelve cubic feet of nitrogen at 100 psia are compressed to 4 cubic feet at constant temperature. What is the new pressure?"
  choices: ["33 psia", "800 psia", "300 psia"]
  correct_index: 2
  explanation: "By Boyle's law, pressure times volume stays constant. The new pressure is 100 × 12 ÷ 4 = 300 psia."
  choice_explanations: ["Pressure rises, not falls, when volume is reduced.", "800 multiplies by the change in volume instead of the ratio of the volumes.", null]
  source_id: am-i-j-gas-laws
  difficulty: 2

- id: am-i-j-020
  acs_code: AM.I.J.K7
  stem: "A rigid nitrogen bottle holds 1,000 psia at 40 °F. What is its pressure after it warms to 90 °F?"
  choices: ["1,100 psia", "2,250 psia", "909 psia"]
  correct_index: 0
  explanation: "The absolute temperatures are 40 + 460 = 500 and 90 + 460 = 550 degrees Rankine. The pressure is 1,000 × 550 ÷ 500 = 1,100 psia."
  choice_explanations: [null, "2,250 uses Fahrenheit readings instead of absolute temperatures.", "909 inverts the temperature ratio; heating raises the pressure."]
  source_id: am-i-j-gas-laws
  difficulty: 3

- id: am-i-j-021
  acs_code: AM.I.J.K7
  stem: "What does the buoyant force on a submerged float equal?"
  choices: ["The weight of the fluid directly above it", "The weight of the fluid that it displaces", "The weight of the air that is sealed inside it"]
  correct_index: 1
  explanation: "By Archimedes' principle, a fluid pushes up with a force equal to the weight of the displaced fluid. That is the float's volume times the fluid's density."
  choice_explanations: ["Buoyant force depends on displaced volume, not on how deep the float sits.", null, "The enclosed air adds to the float's weight but does not set the upward force."]
  source_id: am-i-j-buoyancy
  difficulty: 1

- id: am-i-j-022
  acs_code: AM.I.J.K13
  stem: "Ignoring friction, what force does the output piston produce?"
  choices: ["600 pounds", "300 pounds", "50 pounds"]
  correct_index: 1
  explanation: "The input creates 50 ÷ 2 = 25 psi throughout the fluid. On the output piston that pressure gives 25 × 12 = 300 pounds."
  choice_explanations: ["600 treats the 50-pound force as if it were 50 psi.", null, "Pressure is the same at both pistons, but force depends on area."]
  source_id: am-i-j-pascals-law
  difficulty: 3
  figure: am-i-j-hydraulic-pistons.svg
  figure_description: "Two fluid-filled cylinders are joined at the bottom. A 50-pound force pushes down on an input piston of 2 square inches. The output piston has an area of 12 square inches."

- id: am-i-j-023
  acs_code: AM.I.J.K7
  stem: "How far does the output piston rise when the input piston moves down 3 inches?"
  choices: ["0.5 inch", "18 inches", "3 inches"]
  correct_index: 0
  explanation: "The input piston displaces 2 × 3 = 6 cubic inches. That volume raises the output piston 6 ÷ 12 = 0.5 inch."
  choice_explanations: [null, "The larger piston moves less than the smaller one, not more.", "The pistons move equal volumes, not equal distances."]
  source_id: am-i-j-pascals-law
  difficulty: 3
  figure: am-i-j-hydraulic-pistons.svg
  figure_description: "Two fluid-filled cylinders are joined at the bottom. A 50-pound force pushes down on an input piston of 2 square inches. The output piston has an area of 12 square inches."

- id: am-i-j-024
  acs_code: AM.I.J.K13
  stem: "An actuator with a piston area of 4 square inches must produce 6,000 pounds of force. What pressure is required?"
  choices: ["24,000 psi", "375 psi", "1,500 psi"]
  correct_index: 2
  explanation: "Pressure equals force divided by area. The actuator needs 6,000 ÷ 4 = 1,500 psi."
  choice_explanations: ["24,000 multiplies force by area instead of dividing.", "375 squares the 4, but that figure is already an area.", null]
  source_id: am-i-j-pascals-law
  difficulty: 2

- id: am-i-j-025
  acs_code: AM.I.J.K5
  stem: "With subsonic flow through this tube, where is the static pressure lowest?"
  choices: ["At point 2", "At point 1", "At point 3"]
  correct_index: 0
  explanation: "The air must speed up to pass through the throat. By Bernoulli's principle, static pressure is lowest where velocity is highest."
  choice_explanations: [null, "The wide inlet has low velocity and high static pressure.", "The air has slowed and regained pressure by the outlet."]
  source_id: am-i-j-bernoullis-principle
  difficulty: 1
  figure: am-i-j-venturi.svg
  figure_description: "Air flows from left to right through a tube. Point 1 is in the wide inlet, point 2 is in the narrow middle, and point 3 is in the outlet, which is as wide as the inlet."

- id: am-i-j-026
  acs_code: AM.I.J.K5
  stem: "In steady flow, 2 pounds of air pass point 1 each second. The area at point 2 is half the area at point 1. How much air passes point 2 each second?"
  choices: ["1 pound", "4 pounds", "2 pounds"]
  correct_index: 2
  explanation: "No air enters or leaves through the walls, so the same 2 pounds pass every section each second. The air has to speed up to get through the smaller area."
  choice_explanations: ["If less air left the inlet section than entered it, air would build up there and the flow would not be steady.", "The air moves faster in the throat, but the higher speed just makes up for the smaller area.", null]
  source_id: am-i-j-bernoullis-principle
  difficulty: 2
  figure: am-i-j-venturi.svg
  figure_description: "Air flows from left to right through a tube. Point 1 is in the wide inlet, point 2 is in the narrow middle, and point 3 is in the outlet, which is as wide as the inlet."

- id: am-i-j-027
  acs_code: AM.I.J.K9
  stem: "What are the sea level temperature and pressure of the standard atmosphere?"
  choices: ["32 °F and 29.92 inches of mercury", "59 °F and 29.92 inches of mercury", "59 °F and 14.70 inches of mercury"]
  correct_index: 1
  explanation: "The standard day is 15 °C, or 59 °F, at sea level. Its pressure is 29.92 inches of mercury, equal to 14.7 psi."
  choice_explanations: ["32 °F is the freezing point of water, not the standard day temperature.", null, "14.7 is the standard pressure in psi, not in inches of mercury."]
  source_id: am-i-j-atmosphere
  difficulty: 1

- id: am-i-j-028
  acs_code: AM.I.J.R1
  stem: "The temperature at an airport climbs through the day while the pressure stays the same. What happens to air density and density altitude?"
  choices: ["Density falls and density altitude rises", "Density falls and density altitude falls", "Density rises and density altitude falls"]
  correct_index: 0
  explanation: "Warmer air at the same pressure is thinner. Thinner air matches a higher level in the standard atmosphere, so density altitude goes up."
  choice_explanations: [null, "Density altitude moves opposite to density.", "That is the effect of cooling the air."]
  source_id: am-i-j-atmosphere
  difficulty: 2

- id: am-i-j-029
  acs_code: AM.I.J.K9
  stem: "Why does a carbureted piston engine make less power on a humid day than on a dry day of the same temperature and pressure?"
  choices: ["Water vapor adds oxygen and leans the mixture", "Water vapor makes the air denser and harder to draw in", "Water vapor displaces some of the air and enriches the mixture"]
  correct_index: 2
  explanation: "The carburetor meters fuel as though the vapor were air. Less air reaches the cylinders, and the mixture becomes too rich."
  choice_explanations: ["Water vapor does not support combustion.", "Water vapor lowers the density of air.", null]
  source_id: am-i-j-atmosphere
  difficulty: 2

- id: am-i-j-030
  acs_code: AM.I.J.K8
  stem: "Angle of attack is measured between the chord line and what other reference?"
  choices: ["The longitudinal axis", "The relative wind", "The horizon"]
  correct_index: 1
  explanation: "Angle of attack describes how the wing meets the oncoming air. It changes in flight as the attitude or flightpath changes."
  choice_explanations: ["The angle to the longitudinal axis is the angle of incidence.", null, "The horizon is the reference for pitch attitude, not for the airflow."]
  source_id: am-i-j-airfoils-and-forces
  difficulty: 1

- id: am-i-j-031
  acs_code: AM.I.J.K8
  stem: "Why is a wing built with less angle of incidence at the tip than at the root?"
  choices: ["So that the root stalls first and the ailerons remain effective", "So that the tip stalls first and gives the pilot early warning", "So that the entire span stalls at the same moment"]
  correct_index: 0
  explanation: "This twist, called washout, keeps the tip at a lower angle of attack. The outer wing is still flying as the stall begins."
  choice_explanations: [null, "The tip meets the air at the lower angle, so it stalls later.", "Washout is meant to make the stall progress outward from the root."]
  source_id: am-i-j-airfoils-and-forces
  difficulty: 2

- id: am-i-j-032
  acs_code: AM.I.J.K8
  stem: "What directly causes a wing to stall?"
  choices: ["Engine thrust falling below the total drag", "Airflow separating from the wing at too high an angle of attack", "Static pressure dropping too low on the upper surface"]
  correct_index: 1
  explanation: "Lift increases with angle of attack only up to a point. Beyond it the air can no longer follow the upper surface, and lift is lost."
  choice_explanations: ["Less thrust than drag slows the airplane but is not itself a stall.", null, "Low pressure on the upper surface is what produces lift."]
  source_id: am-i-j-airfoils-and-forces
  difficulty: 1

- id: am-i-j-033
  acs_code: AM.I.J.R2
  stem: "A repair leaves a rough surface on a wing's leading edge. What aerodynamic effect is likely?"
  choices: ["The wing stalls at a higher angle of attack", "The wing has less skin friction in cruise", "The wing stalls at a lower angle of attack"]
  correct_index: 2
  explanation: "Roughness thickens the boundary layer and makes it more turbulent. The airflow separates sooner than it would on a smooth wing."
  choice_explanations: ["A smooth, clean surface is what delays the stall.", "Roughness increases friction between the air and the skin.", null]
  source_id: am-i-j-boundary-layer-and-vortices
  difficulty: 2

- id: am-i-j-034
  acs_code: AM.I.J.K8
  stem: "What creates a wingtip vortex?"
  choices: ["Air flowing around the tip from the lower surface to the upper", "Air flowing around the tip from the upper surface to the lower", "Propeller slipstream spreading outward along the span"]
  correct_index: 0
  explanation: "A lifting wing has higher pressure below than above. Air spills around the tip toward the low pressure and trails behind as a spiral."
  choice_explanations: [null, "Air moves from high pressure to low, and the high pressure is underneath.", "Vortices form on any wing that makes lift, including a glider's."]
  source_id: am-i-j-boundary-layer-and-vortices
  difficulty: 2

- id: am-i-j-035
  acs_code: AM.I.J.K10
  stem: "Which control surface rotates an airplane about its lateral axis?"
  choices: ["The ailerons", "The rudder", "The elevator"]
  correct_index: 2
  explanation: "The lateral axis runs from wingtip to wingtip, and rotation about it is pitch. The elevator controls pitch."
  choice_explanations: ["Ailerons roll the airplane about its longitudinal axis.", "The rudder yaws the airplane about its vertical axis.", null]
  source_id: am-i-j-primary-flight-controls
  difficulty: 1

- id: am-i-j-036
  acs_code: AM.I.J.K10
  stem: "During a control check, the wheel is turned to the right. How should the ailerons move?"
  choices: ["Right aileron down, left aileron up", "Right aileron up, left aileron down", "Both ailerons up, the right one farther"]
  correct_index: 1
  explanation: "The raised aileron reduces lift on the right wing while the lowered one adds lift on the left. The airplane banks to the right."
  choice_explanations: ["That movement banks the airplane left and would indicate reversed controls.", null, "Ailerons move in opposite directions to create a difference in lift."]
  source_id: am-i-j-primary-flight-controls
  difficulty: 2

- id: am-i-j-037
  acs_code: AM.I.J.K10
  stem: "The trailing edge of a stabilator is moved up during a rigging check. What should its anti-servo tab do?"
  choices: ["Deflect upward in relation to the stabilator", "Deflect downward relative to the stabilator", "Stay in line with the stabilator"]
  correct_index: 0
  explanation: "An anti-servo tab deflects the same way as the trailing edge. Its air load resists the movement and makes the stabilator less sensitive."
  choice_explanations: [null, "Opposite movement is the action of a balance or servo tab.", "A tab that stayed in line would add no resisting force."]
  source_id: am-i-j-tabs-and-high-lift-devices
  difficulty: 2

- id: am-i-j-038
  acs_code: AM.I.J.K10
  stem: "Which type of flap moves aft on tracks to increase wing area as well as camber?"
  choices: ["Split flap", "Fowler flap", "Plain hinged flap"]
  correct_index: 1
  explanation: "A Fowler flap rolls rearward while it deflects downward. The added area makes it the most effective of the four basic types."
  choice_explanations: ["A split flap hinges down from the lower surface without moving aft.", null, "A plain flap pivots downward and changes camber without adding area."]
  source_id: am-i-j-tabs-and-high-lift-devices
  difficulty: 1

- id: am-i-j-039
  acs_code: AM.I.J.K11
  stem: "What is the purpose of the vortex generators on a wing's upper surface?"
  choices: ["To weaken the vortices at the wingtips", "To spoil lift after touchdown", "To keep the boundary layer attached to the wing"]
  correct_index: 2
  explanation: "Each small airfoil sheds a vortex that swirls faster air down toward the skin. That helps the flow stay attached over the wing and controls."
  choice_explanations: ["Reducing the drag of tip vortices is the job of winglets.", "Lift is dumped by spoilers, which are movable panels.", null]
  source_id: am-i-j-wing-airflow-devices
  difficulty: 1

- id: am-i-j-040
  acs_code: AM.I.J.K11
  stem: "A swept wing has a fixed chordwise plate standing on its upper surface. What does the plate do?"
  choices: ["It stops air from leaking through the aileron hinge gap", "It ducts high-pressure air from below the wing to the upper surface", "It blocks spanwise airflow to delay a stall"]
  correct_index: 2
  explanation: "The plate is a stall fence. Air on a swept wing tends to drift along the span, and the fence keeps it flowing along the chord at low speed."
  choice_explanations: ["Hinge gaps are closed by gap seals.", "Ducting air to the upper surface is the function of a slot.", null]
  source_id: am-i-j-wing-airflow-devices
  difficulty: 2
