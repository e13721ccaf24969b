- id: am-i-c-001
  acs_code: AM.I.C.K6
  stem: "What is the primary reason for determining where an aircraft's center of gravity lies?"
  choices: ["To obtain the lowest fuel consumption", "To be sure that it is safe to fly", "To establish its maximum certificated weight"]
  correct_index: 1
  explanation: "An aircraft that balances outside its limits can be difficult or impossible to control. Safety comes first, and efficiency is a secondary benefit."
  choice_explanations: ["Good balance does save fuel, but efficiency is the secondary reason.", null, "Maximum weight is set at certification and is not changed by finding the CG."]
  source_id: am-i-c-purpose
  difficulty: 1

- id: am-i-c-002
  acs_code: AM.I.C.R4
  stem: "How does a very nose-heavy loading affect an airplane in level cruise?"
  choices: ["The tail force decreases, reducing drag", "Drag is unchanged at the same weight", "The tail force increases, which adds drag"]
  correct_index: 2
  explanation: "The tail has to work harder to hold the nose up. The extra drag requires more power and fuel for the same airspeed."
  choice_explanations: ["Tail force is least when the CG is near the center of lift, not far ahead of it.", "Balance affects drag even when total weight is unchanged.", null]
  source_id: am-i-c-purpose
  difficulty: 2

- id: am-i-c-003
  acs_code: AM.I.C.K2
  stem: "The weight and balance report for a privately operated airplane is lost, and no copy exists. What must be done?"
  choices: ["Weigh the airplane and prepare a new report", "Copy the report of another airplane of the same model", "Take the empty weight from the data sheet"]
  correct_index: 0
  explanation: "An airplane must have a current, accurate report of its own. With no record to calculate from, weighing is the way to establish empty weight and CG."
  choice_explanations: [null, "Equipment and repairs differ from one airplane to the next.", "The type certificate data sheet gives limits, not an individual airplane's empty weight."]
  source_id: am-i-c-weighing-requirements
  difficulty: 2

- id: am-i-c-004
  acs_code: AM.I.C.K2
  stem: "How often does the FAA require a small airplane in private use to be reweighed?"
  choices: ["At each annual inspection", "Every three years", "At no set interval"]
  correct_index: 2
  explanation: "Such an airplane needs its weight and balance report kept up to date, but no periodic reweighing. Occasional weighing is still wise because aircraft gain weight with age."
  choice_explanations: ["The weight and balance data must be correct, but an annual does not require weighing.", "The three-year interval applies to certain aircraft under parts 125 and 135.", null]
  source_id: am-i-c-weighing-requirements
  difficulty: 1

- id: am-i-c-005
  acs_code: AM.I.C.K1
  stem: "In weight and balance work, what is the datum?"
  choices: ["The point about which all of the moments balance", "The vertical plane from which horizontal distances are measured", "The horizontal surface on which a spirit level is placed"]
  correct_index: 1
  explanation: "The manufacturer selects the datum as the zero point for all arms. Its location is listed in the type certificate data sheet."
  choice_explanations: ["The point of equal moments is the center of gravity.", null, "The place for the level is the leveling means."]
  source_id: am-i-c-datum-and-arm
  difficulty: 1

- id: am-i-c-006
  acs_code: AM.I.C.K1
  stem: "An equipment list shows a battery as 24 lb (−18). What does the number in parentheses mean?"
  choices: ["The battery is 18 inches forward of the datum", "The battery is 18 inches forward of the CG", "The battery has a moment of −18 inch-pounds"]
  correct_index: 0
  explanation: "The figure in parentheses is the arm in inches. A minus sign places the item ahead of the datum."
  choice_explanations: [null, "Arms are measured from the datum, not from the aircraft's CG.", "The moment is weight times arm, or −432 inch-pounds."]
  source_id: am-i-c-datum-and-arm
  difficulty: 2

- id: am-i-c-007
  acs_code: AM.I.C.K4
  stem: "A 12-pound unit is removed from a location 25 inches forward of the datum. What moment is entered for the change?"
  choices: ["+300 inch-pounds", "−300 inch-pounds", "−37 inch-pounds"]
  correct_index: 0
  explanation: "Removed weight is negative, and so is an arm forward of the datum. The product is (−12) × (−25) = +300 inch-pounds."
  choice_explanations: [null, "A negative moment would result from installing the unit there, not removing it.", "−37 adds the weight and the arm, but a moment is their product."]
  source_id: am-i-c-moment-and-center-of-gravity
  difficulty: 2

- id: am-i-c-008
  acs_code: AM.I.C.K1
  stem: "What does an aircraft's maximum zero fuel weight limit?"
  choices: ["Its empty weight after the tanks are drained", "Its weight at the moment of touchdown", "Its weight when loaded, not counting usable fuel"]
  correct_index: 2
  explanation: "Zero fuel weight covers the aircraft plus its occupants and cargo. Any weight added above the limit must be fuel."
  choice_explanations: ["Empty weight excludes occupants and cargo, which zero fuel weight includes.", "Weight at touchdown is limited by the maximum landing weight.", null]
  source_id: am-i-c-maximum-weights
  difficulty: 1

- id: am-i-c-009
  acs_code: AM.I.C.K5
  stem: "An airplane's maximum ramp weight is 40 pounds more than its maximum takeoff weight. What is the difference for?"
  choices: ["Unusable fuel trapped in the system", "Fuel burned before the takeoff roll", "Chocks and ground locks used on the ramp"]
  correct_index: 1
  explanation: "An airplane may be loaded above takeoff weight by the fuel that it will use on the ground. It must be down to takeoff weight when the roll begins."
  choice_explanations: ["Unusable fuel is part of empty weight and is still aboard at takeoff.", null, "Chocks and ground locks are tare during weighing, not a loading allowance."]
  source_id: am-i-c-maximum-weights
  difficulty: 2

- id: am-i-c-010
  acs_code: AM.I.C.K8
  stem: "Which item is part of an aircraft's empty weight?"
  choices: ["Hydraulic fluid", "Usable fuel", "The required flight crew"]
  correct_index: 0
  explanation: "Empty weight includes hydraulic fluid, installed equipment, permanent ballast and trapped fuel and oil. Items that vary from flight to flight belong to the useful load."
  choice_explanations: [null, "Usable fuel is useful load; only residual fuel counts in empty weight.", "Crew members are useful load even when they are required."]
  source_id: am-i-c-empty-weight-and-useful-load
  difficulty: 1

- id: am-i-c-011
  acs_code: AM.I.C.K1
  stem: "An airplane has a maximum weight of 3,400 pounds and an empty weight of 2,150 pounds. Its tanks hold 420 pounds of usable fuel. What is its useful load?"
  choices: ["830 pounds", "1,670 pounds", "1,250 pounds"]
  correct_index: 2
  explanation: "Useful load is maximum weight minus empty weight: 3,400 − 2,150 = 1,250 pounds. The fuel is carried as part of that amount."
  choice_explanations: ["830 pounds is what remains of the useful load after the tanks are filled.", "1,670 adds the fuel on top of the useful load, which would exceed maximum weight.", null]
  source_id: am-i-c-empty-weight-and-useful-load
  difficulty: 2

- id: am-i-c-012
  acs_code: AM.I.C.K2
  stem: "Which two values is an aircraft weighed to find?"
  choices: ["Maximum weight and CG range", "Empty weight and empty weight CG", "Datum location and mean aerodynamic chord"]
  correct_index: 1
  explanation: "Weighing establishes what the empty aircraft weighs and where it balances. Every later loading or alteration calculation starts from those two values."
  choice_explanations: ["Maximum weight and CG range are certification limits, not measured values.", null, "The manufacturer defines the datum and the chord."]
  source_id: am-i-c-empty-weight-and-useful-load
  difficulty: 1

- id: am-i-c-013
  acs_code: AM.I.C.S10
  stem: "The two main scales read 742 and 748 pounds, each including 6 pounds of chocks. The tail scale reads 115 pounds, including a 35-pound stand. What does the airplane weigh?"
  choices: ["1,605 pounds", "1,652 pounds", "1,558 pounds"]
  correct_index: 2
  explanation: "The readings total 742 + 748 + 115 = 1,605 pounds. Subtracting the tare of 6 + 6 + 35 = 47 pounds leaves 1,558 pounds."
  choice_explanations: ["1,605 pounds still includes the chocks and the stand.", "1,652 adds the tare instead of subtracting it.", null]
  source_id: am-i-c-tare-and-cg-calculation
  difficulty: 2

- id: am-i-c-014
  acs_code: AM.I.C.S8
  stem: "Where is the CG of the airplane as weighed?"
  choices: ["72.0 inches aft of the datum", "82.5 inches aft of the datum", "65.0 inches aft of the datum"]
  correct_index: 1
  explanation: "The moments are 400 × 30 = 12,000 and 1,200 × 100 = 120,000 inch-pounds. The CG is 132,000 ÷ 1,600 = 82.5 inches."
  choice_explanations: ["72.0 counts only one of the two main wheels.", null, "65.0 averages the two arms and ignores the weight at each."]
  source_id: am-i-c-tare-and-cg-calculation
  difficulty: 3
  figure: am-i-c-airplane-on-scales.svg
  figure_description: "A level tricycle-gear airplane stands on scales with the datum at its nose. The nosewheel is 30 inches aft of the datum and carries a net 400 pounds. The two main wheels are 100 inches aft of the datum and carry a net 600 pounds each."

- id: am-i-c-015
  acs_code: AM.I.C.K4
  stem: "What moment about the datum do the two main wheels contribute together?"
  choices: ["+120,000 inch-pounds", "+84,000 inch-pounds", "+132,000 inch-pounds"]
  correct_index: 0
  explanation: "The main wheels carry 2 × 600 = 1,200 pounds at an arm of +100 inches. Their moment is 1,200 × 100 = +120,000 inch-pounds."
  choice_explanations: [null, "84,000 uses the 70-inch wheelbase instead of the distance from the datum.", "132,000 is the moment of the whole airplane, nosewheel included."]
  source_id: am-i-c-tare-and-cg-calculation
  difficulty: 2
  figure: am-i-c-airplane-on-scales.svg
  figure_description: "A level tricycle-gear airplane stands on scales with the datum at its nose. The nosewheel is 30 inches aft of the datum and carries a net 400 pounds. The two main wheels are 100 inches aft of the datum and carry a net 600 pounds each."

- id: am-i-c-016
  acs_code: AM.I.C.K3
  stem: "Why is an aircraft weighed inside a closed hangar?"
  choices: ["Portable scales work only at room temperature", "Moving air can cause false scale readings", "Fuel warmed by the sun becomes heavier"]
  correct_index: 1
  explanation: "Wind over the wings and tail creates forces that add to or subtract from the load on the scales. A closed building removes that error."
  choice_explanations: ["Scales work over a range of temperatures, and a hangar does not have to be heated.", null, "Warm fuel expands, but its total weight stays the same."]
  source_id: am-i-c-weighing-procedures
  difficulty: 1

- id: am-i-c-017
  acs_code: AM.I.C.S4
  stem: "What should be verified about the scales before an aircraft is placed on them?"
  choices: ["They are in current calibration and have been zeroed", "They are preset to the last recorded empty weight", "They are equally distant from the datum"]
  correct_index: 0
  explanation: "An error at any scale carries into both the empty weight and the CG. Scales need a current calibration and are zeroed as their maker directs."
  choice_explanations: [null, "Scales start from zero so that the new measurement is independent.", "Scales go under the weighing points, each of which has its own arm."]
  source_id: am-i-c-weighing-procedures
  difficulty: 1

- id: am-i-c-018
  acs_code: AM.I.C.K8
  stem: "An airplane weighs a net 1,900 pounds with full tanks. The tanks hold 50 gallons of avgas at 6 pounds per gallon, of which 2 gallons are unusable. What is the empty weight?"
  choices: ["1,600 pounds", "1,888 pounds", "1,612 pounds"]
  correct_index: 2
  explanation: "Only the usable fuel is subtracted: 48 × 6 = 288 pounds. The empty weight is 1,900 − 288 = 1,612 pounds, with the unusable fuel included."
  choice_explanations: ["1,600 also removes the unusable fuel, which belongs in empty weight.", "1,888 subtracts the unusable fuel and leaves the usable fuel aboard.", null]
  source_id: am-i-c-fluids-for-weighing
  difficulty: 3

- id: am-i-c-019
  acs_code: AM.I.C.K3
  stem: "An airplane arrives for weighing with its fuel gauges showing about half. What should be done about the fuel?"
  choices: ["Subtract the weight that the gauges indicate", "Either drain the tanks or fill them completely", "Record half the tank capacity as tare"]
  correct_index: 1
  explanation: "The amount of fuel must be known exactly so that it can be accounted for. That is possible with drained or full tanks, but not with partly filled ones."
  choice_explanations: ["Gauge readings are not exact enough for weighing.", null, "Half capacity is just an estimate of the fuel aboard."]
  source_id: am-i-c-fluids-for-weighing
  difficulty: 2

- id: am-i-c-020
  acs_code: AM.I.C.K8
  stem: "An airplane whose empty weight excludes drainable oil weighs a net 1,240 pounds with fuel drained and 8 quarts of drainable oil aboard. At 7.5 pounds per gallon of oil, what is its empty weight?"
  choices: ["1,180 pounds", "1,255 pounds", "1,225 pounds"]
  correct_index: 2
  explanation: "Eight quarts make 2 gallons, which weigh 2 × 7.5 = 15 pounds. The empty weight is 1,240 − 15 = 1,225 pounds."
  choice_explanations: ["1,180 applies 7.5 pounds to each quart rather than each gallon.", "The oil was already on the scales, so it is subtracted rather than added.", null]
  source_id: am-i-c-fluids-for-weighing
  difficulty: 3

- id: am-i-c-021
  acs_code: AM.I.C.K3
  stem: "Why are the brakes released when an airplane is weighed with its wheels on platform scales?"
  choices: ["To keep side loads off the scales", "To return brake fluid to the reservoir", "To put equal weight on all three wheels"]
  correct_index: 0
  explanation: "Locked wheels can push sideways on the platforms as the airplane settles. Those side loads cause incorrect readings."
  choice_explanations: [null, "Hydraulic fluid is in the empty weight wherever it sits in the system.", "The share on each wheel depends on the CG, not on the brakes."]
  source_id: am-i-c-leveling-and-weighing-points
  difficulty: 2

- id: am-i-c-022
  acs_code: AM.I.C.K3
  stem: "Where does a mechanic find the leveling means to use when weighing an aircraft?"
  choices: ["In the type certificate data sheet", "On the standard airworthiness certificate", "In the scale maker's instructions"]
  correct_index: 0
  explanation: "The data sheet identifies how level flight attitude is established, such as with leveling lugs or a plumb bob. The aircraft must be level for the arms to be correct."
  choice_explanations: [null, "The airworthiness certificate carries no weighing data.", "Scale instructions cover the scales, not a particular aircraft."]
  source_id: am-i-c-leveling-and-weighing-points
  difficulty: 1

- id: am-i-c-023
  acs_code: AM.I.C.K10
  stem: "Why are the safety collars kept screwed down against the jack cylinders while an aircraft is raised?"
  choices: ["To make all of the jacks rise at the same rate", "To spread the load over the jack pads", "To hold the load if a jack loses hydraulic pressure"]
  correct_index: 2
  explanation: "A collar is a mechanical stop on the ram. If hydraulic pressure is lost, it keeps that jack from dropping and tilting the aircraft."
  choice_explanations: ["The operators keep the jacks even; the collars do not control the rate.", "Spreading the load is the job of stress plates.", null]
  source_id: am-i-c-jacking
  difficulty: 2

- id: am-i-c-024
  acs_code: AM.I.C.K10
  stem: "An airplane with spring steel main gear is jacked at one wheel. What movement should the mechanic expect as the tire unloads?"
  choices: ["The gear slides outward and may tip the jack", "The gear slides inward and may tip the jack", "The gear extends straight down from the fuselage"]
  correct_index: 1
  explanation: "The airplane's weight spreads a spring steel leg outward. As the load comes off the tire the leg springs inward and can pull the jack over."
  choice_explanations: ["The leg spreads outward when weight is applied, not when it is removed.", null, "Straight extension is typical of an oleo strut, not a spring leg."]
  source_id: am-i-c-jacking
  difficulty: 2

- id: am-i-c-025
  acs_code: AM.I.C.R1
  stem: "How should two wing jacks be operated when an airplane is raised?"
  choices: ["One to full height, then the other", "Both together, at an even rate", "The heavier side first, then the lighter"]
  correct_index: 1
  explanation: "Raising the jacks together keeps the airplane level and the jacks square under their pads. Uneven lifting can make the airplane slip off."
  choice_explanations: ["Lifting one side first tilts the airplane and can push it off a jack.", null, "Neither side goes first, because any tilt side-loads the jacks."]
  source_id: am-i-c-jacking
  difficulty: 1

- id: am-i-c-026
  acs_code: AM.I.C.K5
  stem: "What is the forward CG limit when this airplane weighs 2,400 pounds?"
  choices: ["84 inches", "82 inches", "86 inches"]
  correct_index: 0
  explanation: "The forward limit moves in a straight line from 82 inches at 2,000 pounds to 86 inches at 2,800 pounds. At 2,400 pounds it is halfway, or 84 inches."
  choice_explanations: [null, "82 inches applies only at 2,000 pounds and below.", "86 inches is the forward limit at the maximum weight."]
  source_id: am-i-c-cg-range
  difficulty: 2
  figure: am-i-c-cg-envelope.svg
  figure_description: "A graph of weight against CG. The forward limit is 82 inches up to 2,000 pounds, then slopes in a straight line to 86 inches at the maximum weight of 2,800 pounds. The aft limit is 92 inches at all weights."

- id: am-i-c-027
  acs_code: AM.I.C.K5
  stem: "The airplane is loaded to 2,600 pounds with a total moment of 215,800 inch-pounds. How does the loading compare with the envelope?"
  choices: ["The weight and CG are both within limits", "The CG is behind the aft limit", "The CG is ahead of the forward limit"]
  correct_index: 2
  explanation: "The CG is 215,800 ÷ 2,600 = 83 inches. At 2,600 pounds the forward limit is 85 inches, so the CG is 2 inches too far forward."
  choice_explanations: ["A CG of 83 inches is acceptable only at 2,200 pounds or less.", "The aft limit is 92 inches, well behind this CG.", null]
  source_id: am-i-c-cg-range
  difficulty: 3
  figure: am-i-c-cg-envelope.svg
  figure_description: "A graph of weight against CG. The forward limit is 82 inches up to 2,000 pounds, then slopes in a straight line to 86 inches at the maximum weight of 2,800 pounds. The aft limit is 92 inches at all weights."

- id: am-i-c-028
  acs_code: AM.I.C.K7
  stem: "After an alteration, an aircraft's empty weight CG falls inside the empty weight CG range in its data sheet. Which adverse-loading checks are needed?"
  choices: ["Both a forward and an aft check", "A check toward the nearer of the two limits", "Neither a forward nor an aft check"]
  correct_index: 2
  explanation: "A published empty weight CG range is set so that no legal loading can exceed the operating limits. Staying inside it makes the checks unnecessary."
  choice_explanations: ["Both checks are needed when the data sheet lists the range as None.", "Any position inside the published range satisfies both limits.", null]
  source_id: am-i-c-cg-range
  difficulty: 2

- id: am-i-c-029
  acs_code: AM.I.C.K7
  stem: "What minimum fuel is used in an adverse-loading check on an airplane with one piston engine of 260 METO horsepower?"
  choices: ["130 pounds", "21.7 pounds", "260 pounds"]
  correct_index: 0
  explanation: "Minimum fuel is 1/12 gallon per METO horsepower at 6 pounds per gallon. That equals horsepower divided by 2: 260 ÷ 2 = 130 pounds."
  choice_explanations: [null, "260 ÷ 12 = 21.7 is the quantity in gallons, not pounds.", "One pound per horsepower represents a full hour rather than half an hour."]
  source_id: am-i-c-minimum-fuel
  difficulty: 2

- id: am-i-c-030
  acs_code: AM.I.C.K7
  stem: "An airplane's forward CG limit is +35. Its front seats are at +33, fuel at +48 and baggage at +95. How are fuel and baggage entered in a forward adverse-loading check?"
  choices: ["Full fuel and no baggage", "Minimum fuel and no baggage", "Minimum fuel and maximum baggage"]
  correct_index: 1
  explanation: "Both items lie behind the forward limit, so adding either would move the CG aft. Baggage is left out, and fuel is cut to the minimum needed for flight."
  choice_explanations: ["Full fuel at +48 pulls the CG aft and hides the worst forward case.", null, "Baggage at +95 moves the CG aft and belongs in the aft check."]
  source_id: am-i-c-adverse-loading
  difficulty: 3

- id: am-i-c-031
  acs_code: AM.I.C.K7
  stem: "The two front seats of an airplane lie ahead of the aft CG limit. How are they loaded for an aft adverse-loading check?"
  choices: ["With two 170-pound occupants", "With one 170-pound pilot", "With both seats empty"]
  correct_index: 1
  explanation: "Load ahead of the aft limit is left out to get the most rearward CG. The airplane cannot fly without a pilot, so that one seat stays occupied."
  choice_explanations: ["A front passenger would move the CG forward and hide the worst case.", null, "The check represents a flight condition, which requires a pilot."]
  source_id: am-i-c-adverse-loading
  difficulty: 2

- id: am-i-c-032
  acs_code: AM.I.C.S5
  stem: "An airplane has an empty weight of 1,500 pounds at +40.0 inches. A 20-pound unit is installed at +116 inches. What is the new empty weight CG?"
  choices: ["+41.5 inches", "+39.0 inches", "+41.0 inches"]
  correct_index: 2
  explanation: "The moment becomes 60,000 + 2,320 = 62,320 inch-pounds and the weight becomes 1,520 pounds. The CG is 62,320 ÷ 1,520 = +41.0 inches."
  choice_explanations: ["41.5 divides the new moment by the old weight.", "39.0 treats the unit as removed rather than installed.", null]
  source_id: am-i-c-equipment-changes
  difficulty: 3

- id: am-i-c-033
  acs_code: AM.I.C.K4
  stem: "A 25-pound battery is moved from an arm of −20 inches to an arm of +100 inches in a 2,000-pound airplane. How far aft does the CG move?"
  choices: ["1.50 inches", "1.00 inch", "1.25 inches"]
  correct_index: 0
  explanation: "The battery travels 120 inches, so the moment grows by 25 × 120 = 3,000 inch-pounds. The weight is unchanged, and the CG moves 3,000 ÷ 2,000 = 1.50 inches."
  choice_explanations: [null, "1.00 uses 100 − 20 = 80 inches and misses that the old arm is negative.", "1.25 counts the installation at +100 but not the removal at −20."]
  source_id: am-i-c-equipment-changes
  difficulty: 3

- id: am-i-c-034
  acs_code: AM.I.C.S14
  stem: "A mechanic replaces a radio with a lighter model. Who must enter the change on the equipment list?"
  choices: ["The inspector at the next annual inspection", "The pilot who next flies the aircraft", "The mechanic who made the change"]
  correct_index: 2
  explanation: "The person who adds, removes or relocates equipment records the change and its date. That person's name and certificate number go in the aircraft records."
  choice_explanations: ["The entry belongs with the change and cannot wait for an inspection.", "The pilot uses the records but is not the one obligated to revise them.", null]
  source_id: am-i-c-equipment-list
  difficulty: 1

- id: am-i-c-035
  acs_code: AM.I.C.K9
  stem: "An alteration leaves an airplane's CG ahead of the forward limit. Which structurally suitable location corrects it with the least ballast?"
  choices: ["The floor at the aft CG limit", "The rearmost bulkhead in the tail cone", "The forward face of the firewall"]
  correct_index: 1
  explanation: "The correcting moment is ballast weight times its distance from the desired CG. The location farthest aft therefore needs the least weight."
  choice_explanations: ["The aft limit is only inches away, so a very large weight would be needed.", null, "Weight on the firewall would move the CG even farther forward."]
  source_id: am-i-c-ballast
  difficulty: 2

- id: am-i-c-036
  acs_code: AM.I.C.S3
  stem: "A 1,800-pound airplane balances at +34.0 inches, and its forward limit is +35.0. How much ballast at +185 inches brings the CG just to the limit?"
  choices: ["12 pounds", "10 pounds", "52 pounds"]
  correct_index: 0
  explanation: "The CG must move 1.0 inch, and the ballast sits 185 − 35 = 150 inches from the limit. The ballast is (1,800 × 1.0) ÷ 150 = 12 pounds."
  choice_explanations: [null, "About 10 pounds comes from dividing by the 185-inch arm instead of the distance to the limit.", "About 52 pounds comes from dividing by the 35-inch arm of the limit."]
  source_id: am-i-c-ballast
  difficulty: 3

- id: am-i-c-037
  acs_code: AM.I.C.K9
  stem: "How does installing permanent ballast affect an aircraft's weights?"
  choices: ["Empty weight and maximum weight both rise", "Empty weight rises and useful load falls", "Empty weight and useful load are unchanged"]
  correct_index: 1
  explanation: "Permanent ballast is fixed equipment, so it becomes part of empty weight. Maximum weight does not change, which leaves less for useful load."
  choice_explanations: ["Maximum weight is a certification limit that ballast cannot raise.", null, "Permanent ballast stays in the aircraft and must be counted in empty weight."]
  source_id: am-i-c-ballast
  difficulty: 1

- id: am-i-c-038
  acs_code: AM.I.C.K4
  stem: "A loaded airplane weighs 2,200 pounds and has a total moment index of 96.8, where the index is moment ÷ 1,000. Where is its CG?"
  choices: ["96.8 inches aft of the datum", "22.7 inches aft of the datum", "44.0 inches aft of the datum"]
  correct_index: 2
  explanation: "The index stands for a moment of 96.8 × 1,000 = 96,800 inch-pounds. The CG is 96,800 ÷ 2,200 = 44.0 inches."
  choice_explanations: ["The index is a scaled moment, not an arm.", "22.7 divides the weight by the index, which inverts the formula.", null]
  source_id: am-i-c-loading-graphs
  difficulty: 3

- id: am-i-c-039
  acs_code: AM.I.C.K4
  stem: "A jet's CG is at station 545. The leading edge of its mean aerodynamic chord (MAC) is at station 500 and the trailing edge is at station 680. What is the CG in percent of MAC?"
  choices: ["25.0 percent", "75.0 percent", "6.6 percent"]
  correct_index: 0
  explanation: "The MAC is 680 − 500 = 180 inches long, and the CG is 45 inches behind its leading edge. The result is 45 ÷ 180 × 100 = 25 percent."
  choice_explanations: [null, "75 percent measures from the trailing edge instead of the leading edge.", "6.6 divides by the trailing edge station rather than the chord length."]
  source_id: am-i-c-mean-aerodynamic-chord
  difficulty: 3
