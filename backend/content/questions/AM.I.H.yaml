- id: am-i-h-001
  acs_code: AM.I.H.K13
  stem: "A 3/32-inch doubler is placed on a 1/16-inch skin. What is the combined thickness?"
  choices: ["1/12 inch", "5/32 inch", "1/8 inch"]
  correct_index: 1
  explanation: "Fractions need a common denominator before they are added. Since 1/16 = 2/32, the total is 3/32 + 2/32 = 5/32 inch."
  choice_explanations: ["1/12, or 4/48, comes from adding the denominators as well as the numerators.", null, "1/8, or 4/32, adds the numerators without first converting 1/16 to 2/32."]
  source_id: am-i-h-fractions
  difficulty: 2

- id: am-i-h-002
  acs_code: AM.I.H.K13
  stem: "A bolt has a shank 2 1/4 inches long, of which 11/16 inch is threaded. What is its grip length?"
  choices: ["1 9/16 inches", "2 7/16 inches", "2 15/16 inches"]
  correct_index: 0
  explanation: "Grip is shank length minus threaded length. Since 2 1/4 = 36/16, the grip is 36/16 − 11/16 = 25/16, or 1 9/16 inches."
  choice_explanations: [null, "2 7/16 subtracts the fractions in the wrong order instead of borrowing.", "2 15/16 adds the threaded length instead of subtracting it."]
  source_id: am-i-h-fractions
  difficulty: 2

- id: am-i-h-003
  acs_code: AM.I.H.K9
  stem: "A bushing measures 1.2746 inches. What is this value rounded to the nearest hundredth?"
  choices: ["1.28 inches", "1.275 inches", "1.27 inches"]
  correct_index: 2
  explanation: "The hundredths digit is 7, and the digit just after it is 4. Because 4 is less than 5, the 7 stays unchanged."
  choice_explanations: ["1.28 comes from rounding twice, first to 1.275 and then again.", "1.275 is rounded to the nearest thousandth.", null]
  source_id: am-i-h-decimals-and-rounding
  difficulty: 1

- id: am-i-h-004
  acs_code: AM.I.H.S5
  stem: "What is the decimal equivalent of a 7/16-inch drill?"
  choices: ["0.7160 inch", "0.4375 inch", "0.2188 inch"]
  correct_index: 1
  explanation: "A fraction becomes a decimal when the numerator is divided by the denominator. Here 7 ÷ 16 = 0.4375."
  choice_explanations: ["0.716 just strings the digits together without dividing.", null, "0.2188 is the equivalent of 7/32."]
  source_id: am-i-h-decimals-and-rounding
  difficulty: 1

- id: am-i-h-005
  acs_code: AM.I.H.K8
  stem: "A hole will be reamed to 0.391 inch and must first be drilled 1/64 inch undersize. Which drill is needed?"
  choices: ["3/8 inch", "25/64 inch", "13/32 inch"]
  correct_index: 0
  explanation: "Multiplying 0.391 by 64 gives about 25, so the finished hole is 25/64 inch. One sixty-fourth less is 24/64, which reduces to 3/8."
  choice_explanations: [null, "25/64 is the finished size and leaves nothing to ream.", "13/32 is 1/64 inch over the finished size, not under it."]
  source_id: am-i-h-decimals-and-rounding
  difficulty: 3

- id: am-i-h-006
  acs_code: AM.I.H.K4
  stem: "A 12-tooth pinion turning at 1,800 rpm drives a 48-tooth gear. How fast does the large gear turn?"
  choices: ["7,200 rpm", "150 rpm", "450 rpm"]
  correct_index: 2
  explanation: "Speed varies inversely with the number of teeth. The large gear turns at 1,800 × 12 ÷ 48 = 450 rpm."
  choice_explanations: ["7,200 applies the ratio backward; the gear with more teeth turns more slowly.", "150 divides by the pinion's tooth count instead of by the 4-to-1 ratio.", null]
  source_id: am-i-h-ratios
  difficulty: 2

- id: am-i-h-007
  acs_code: AM.I.H.S7
  stem: "A piston sweeps 75 cubic inches, and 10 cubic inches remain above it at top center. What is the compression ratio?"
  choices: ["7.5 to 1", "6.5 to 1", "8.5 to 1"]
  correct_index: 2
  explanation: "The volume at bottom center is 75 + 10 = 85 cubic inches. Dividing by the volume at top center gives 85 ÷ 10 = 8.5."
  choice_explanations: ["7.5 uses the swept volume alone instead of the total volume.", "6.5 subtracts the clearance volume instead of adding it.", null]
  source_id: am-i-h-ratios
  difficulty: 3

- id: am-i-h-008
  acs_code: AM.I.H.K4
  stem: "Which two measurements does the aspect ratio of a wing compare?"
  choices: ["Thickness and chord", "Span and chord", "Lift and drag"]
  correct_index: 1
  explanation: "Aspect ratio is span divided by chord. A wing with a 35-foot span and a 5-foot chord has an aspect ratio of 7 to 1."
  choice_explanations: ["Thickness compared with chord describes the airfoil section, not the aspect ratio.", null, "Lift and drag are forces, while aspect ratio compares two lengths."]
  source_id: am-i-h-ratios
  difficulty: 1

- id: am-i-h-009
  acs_code: AM.I.H.K5
  stem: "An airplane uses 27 gallons of fuel to fly 360 miles. At the same rate, how much does it use in 600 miles?"
  choices: ["45 gallons", "16.2 gallons", "18 gallons"]
  correct_index: 0
  explanation: "Set up the proportion 27/360 = x/600. Cross-multiplying gives x = 27 × 600 ÷ 360 = 45 gallons."
  choice_explanations: [null, "16.2 inverts one ratio; a longer trip cannot take less fuel.", "18 gallons covers only the additional 240 miles."]
  source_id: am-i-h-proportions-and-percentages
  difficulty: 2

- id: am-i-h-010
  acs_code: AM.I.H.K5
  stem: "An engine develops 195 horsepower at 65 percent power. What does it develop at 75 percent power?"
  choices: ["225 horsepower", "215 horsepower", "146 horsepower"]
  correct_index: 0
  explanation: "Full power is 195 ÷ 0.65 = 300 horsepower. Seventy-five percent of that is 300 × 0.75 = 225 horsepower."
  choice_explanations: [null, "About 215 comes from adding 10 percent of 195 rather than 10 percent of full power.", "146 takes 75 percent of 195, treating it as full power."]
  source_id: am-i-h-proportions-and-percentages
  difficulty: 3

- id: am-i-h-011
  acs_code: AM.I.H.K5
  stem: "In a differential compression test, a cylinder holds 68 psi of the 80 psi applied. What percentage of the applied pressure is lost?"
  choices: ["12 percent", "15 percent", "85 percent"]
  correct_index: 1
  explanation: "The loss is 80 − 68 = 12 psi. As a share of the applied pressure, 12 ÷ 80 × 100 = 15 percent."
  choice_explanations: ["12 is the loss in psi, which still has to be divided by 80.", null, "85 percent is the share held, not the share lost."]
  source_id: am-i-h-proportions-and-percentages
  difficulty: 2

- id: am-i-h-012
  acs_code: AM.I.H.K12
  stem: "The temperature is +14 °C on the ramp and −23 °C at cruise altitude. How much colder is it at altitude?"
  choices: ["9 °C", "23 °C", "37 °C"]
  correct_index: 2
  explanation: "The difference is 14 − (−23). Subtracting a negative number is the same as adding its opposite, so 14 + 23 = 37."
  choice_explanations: ["9 comes from ignoring the minus sign and subtracting 14 from 23.", "23 counts only the part of the drop that lies below zero.", null]
  source_id: am-i-h-signed-numbers
  difficulty: 2

- id: am-i-h-013
  acs_code: AM.I.H.K12
  stem: "Which operation gives a positive result?"
  choices: ["Multiplying a negative number by a negative one", "Adding two negative numbers", "Dividing a negative number by a positive one"]
  correct_index: 0
  explanation: "In multiplication and division, like signs give a positive result. For example, (−3) × (−6) = +18."
  choice_explanations: [null, "The sum of two negative numbers is negative.", "Unlike signs give a negative quotient."]
  source_id: am-i-h-signed-numbers
  difficulty: 1

- id: am-i-h-014
  acs_code: AM.I.H.K10
  stem: "What is the value of 8 raised to the power of zero?"
  choices: ["0", "8", "1"]
  correct_index: 2
  explanation: "Any nonzero number to the zero power equals 1. Dividing a power by itself subtracts the exponents to give zero, and the quotient is 1."
  choice_explanations: ["Zero results from multiplying by zero, not from a zero exponent.", "A number equals itself when raised to the first power.", null]
  source_id: am-i-h-powers-and-roots
  difficulty: 1

- id: am-i-h-015
  acs_code: AM.I.H.K10
  stem: "What is the value of 4 raised to the power of −2?"
  choices: ["−16", "1/16", "−1/8"]
  correct_index: 1
  explanation: "A negative exponent calls for the reciprocal of the positive power. Since 4² = 16, the result is 1/16."
  choice_explanations: ["The minus sign in an exponent does not make the result negative.", null, "−1/8 multiplies the base by the exponent before taking the reciprocal."]
  source_id: am-i-h-powers-and-roots
  difficulty: 2

- id: am-i-h-016
  acs_code: AM.I.H.S1
  stem: "A square inspection plate has an area of 196 square inches. How long is each side?"
  choices: ["49 inches", "98 inches", "14 inches"]
  correct_index: 2
  explanation: "The area of a square is its side squared, so the side is the square root of the area. Since 14 × 14 = 196, each side is 14 inches."
  choice_explanations: ["Dividing by 4 finds a side from the perimeter, not from the area.", "Halving a number does not give its square root.", null]
  source_id: am-i-h-powers-and-roots
  difficulty: 2

- id: am-i-h-017
  acs_code: AM.I.H.K8
  stem: "How is a clearance of 0.00045 inch written in scientific notation?"
  choices: ["4.5 × 10⁻⁴ inch", "4.5 × 10⁻³ inch", "4.5 × 10⁴ inch"]
  correct_index: 0
  explanation: "The decimal point moves four places to the right to give 4.5. A number smaller than one takes a negative exponent, so the power is −4."
  choice_explanations: [null, "An exponent of −3 counts only the zeros after the point and equals 0.0045.", "A positive exponent makes a large number, 45,000."]
  source_id: am-i-h-scientific-notation
  difficulty: 1

- id: am-i-h-018
  acs_code: AM.I.H.R1
  stem: "What is the value of 8 + 24 ÷ 4 × (5 − 3)²?"
  choices: ["9.5", "32", "20"]
  correct_index: 1
  explanation: "The parentheses and exponent give 2² = 4. Division and multiplication then run left to right, 24 ÷ 4 × 4 = 24, and adding 8 gives 32."
  choice_explanations: ["9.5 multiplies 4 × 4 before dividing instead of working left to right.", null, "20 leaves out the exponent."]
  source_id: am-i-h-algebra
  difficulty: 3

- id: am-i-h-019
  acs_code: AM.I.H.K6
  stem: "Horsepower equals torque × rpm ÷ 5,252. Which expression gives torque?"
  choices: ["Horsepower × 5,252 ÷ rpm", "Horsepower × rpm ÷ 5,252", "Horsepower ÷ (rpm × 5,252)"]
  correct_index: 0
  explanation: "The same operations are applied to both sides to isolate torque. Multiply both sides by 5,252, then divide both sides by rpm."
  choice_explanations: [null, "This repeats the original operations instead of reversing them.", "The division by 5,252 must be undone by multiplying."]
  source_id: am-i-h-algebra
  difficulty: 2

- id: am-i-h-020
  acs_code: AM.I.H.K6
  stem: "A row of rivets is 13 inches long, including 0.5 inch of edge distance at each end. With 1.5-inch spacing, the rivet count N satisfies 1.5 × (N − 1) + 1 = 13. What is N?"
  choices: ["8", "9", "7"]
  correct_index: 1
  explanation: "Subtract 1 from both sides to get 1.5 × (N − 1) = 12. Dividing by 1.5 gives N − 1 = 8, so N is 9."
  choice_explanations: ["8 is the number of spaces, N − 1, rather than the number of rivets.", null, "7 comes from subtracting 1 in the last step instead of adding it."]
  source_id: am-i-h-algebra
  difficulty: 3

- id: am-i-h-021
  acs_code: AM.I.H.K1
  stem: "What was the area of this panel before the hole was cut?"
  choices: ["288 square inches", "480 square inches", "240 square inches"]
  correct_index: 2
  explanation: "The panel is a trapezoid, so its area is the average of the parallel sides times the height. That is ½ × (24 + 16) × 12 = 240 square inches."
  choice_explanations: ["24 × 12 treats the panel as a rectangle.", "480 omits the factor of one half.", null]
  source_id: am-i-h-plane-areas
  difficulty: 2
  figure: am-i-h-trapezoid-panel.svg
  figure_description: "A four-sided panel has parallel top and bottom edges, 16 inches and 24 inches long, that are 12 inches apart. A round hole 6 inches in diameter is cut in its middle."

- id: am-i-h-022
  acs_code: AM.I.H.K1
  stem: "About how much area does the hole remove from the panel?"
  choices: ["28.3 square inches", "113.1 square inches", "18.8 square inches"]
  correct_index: 0
  explanation: "The 6-inch diameter gives a 3-inch radius. The area is π × 3² ≈ 28.3 square inches."
  choice_explanations: [null, "113.1 squares the diameter instead of the radius.", "π × 6 = 18.8 is the circumference in inches, not the area."]
  source_id: am-i-h-plane-areas
  difficulty: 2
  figure: am-i-h-trapezoid-panel.svg
  figure_description: "A four-sided panel has parallel top and bottom edges, 16 inches and 24 inches long, that are 12 inches apart. A round hole 6 inches in diameter is cut in its middle."

- id: am-i-h-023
  acs_code: AM.I.H.K1
  stem: "What is the area of this gusset?"
  choices: ["108 square inches", "54 square inches", "36 square inches"]
  correct_index: 1
  explanation: "The area of a triangle is half the base times the height. Here ½ × 12 × 9 = 54 square inches."
  choice_explanations: ["108 is the area of the whole 12-by-9 rectangle.", null, "36 is the perimeter in inches, not the area."]
  source_id: am-i-h-plane-areas
  difficulty: 2
  figure: am-i-h-triangular-gusset.svg
  figure_description: "A triangular gusset has a 12-inch base and a 9-inch vertical side that meet at a right angle. Angle A lies between the base and the sloping edge."

- id: am-i-h-024
  acs_code: AM.I.H.K3
  stem: "Which ratio does pi (π) represent for any circle?"
  choices: ["Circumference to radius", "Enclosed area to diameter", "Circumference to diameter"]
  correct_index: 2
  explanation: "The distance around any circle is about 3.1416 times the distance across it. That is why circumference equals π times diameter."
  choice_explanations: ["Circumference divided by radius is 2π.", "Area divided by diameter changes with the size of the circle.", null]
  source_id: am-i-h-plane-areas
  difficulty: 1

- id: am-i-h-025
  acs_code: AM.I.H.S3
  stem: "A wing has a span of 36 feet and a mean chord of 5 feet 3 inches. What is its area?"
  choices: ["190.8 square feet", "189.0 square feet", "94.5 square feet"]
  correct_index: 1
  explanation: "Three inches is 3 ÷ 12 = 0.25 foot, so the chord is 5.25 feet. The area is 36 × 5.25 = 189 square feet."
  choice_explanations: ["190.8 treats 5 feet 3 inches as 5.3 feet.", null, "94.5 uses half the span, but span already runs from tip to tip."]
  source_id: am-i-h-wing-area
  difficulty: 3

- id: am-i-h-026
  acs_code: AM.I.H.K11
  stem: "A fabric repair covers 720 square inches. How many square feet is that?"
  choices: ["5 square feet", "60 square feet", "80 square feet"]
  correct_index: 0
  explanation: "A square foot is 12 inches by 12 inches, or 144 square inches. The repair covers 720 ÷ 144 = 5 square feet."
  choice_explanations: [null, "Dividing by 12 converts lengths, not areas.", "Dividing by 9 converts square feet to square yards."]
  source_id: am-i-h-wing-area
  difficulty: 1

- id: am-i-h-027
  acs_code: AM.I.H.K2
  stem: "A rectangular fuel tank measures 33 by 21 by 10 inches inside. At 231 cubic inches per gallon, how much does it hold?"
  choices: ["3 gallons", "48 gallons", "30 gallons"]
  correct_index: 2
  explanation: "The volume is 33 × 21 × 10 = 6,930 cubic inches. Dividing by 231 gives 30 gallons."
  choice_explanations: ["3 uses the area of the bottom and leaves out the depth.", "48 divides by 144, the number of square inches in a square foot.", null]
  source_id: am-i-h-volumes
  difficulty: 3

- id: am-i-h-028
  acs_code: AM.I.H.S2
  stem: "A four-cylinder engine has a 5-inch bore and a 4-inch stroke. About what is its total displacement?"
  choices: ["79 cubic inches", "314 cubic inches", "1,257 cubic inches"]
  correct_index: 1
  explanation: "Each cylinder displaces π × 2.5² × 4 ≈ 78.5 cubic inches. Four cylinders displace about 314 cubic inches."
  choice_explanations: ["79 cubic inches is the displacement of one cylinder.", null, "1,257 uses the bore as the radius."]
  source_id: am-i-h-volumes
  difficulty: 3

- id: am-i-h-029
  acs_code: AM.I.H.K2
  stem: "A spherical accumulator has an inside diameter of 6 inches. About what is its volume?"
  choices: ["113 cubic inches", "905 cubic inches", "38 cubic inches"]
  correct_index: 0
  explanation: "The volume of a sphere is 4/3 × π × radius³. With a 3-inch radius, 4/3 × 3.1416 × 27 ≈ 113 cubic inches."
  choice_explanations: [null, "905 cubes the diameter instead of the radius.", "38 squares the radius instead of cubing it."]
  source_id: am-i-h-volumes
  difficulty: 3

- id: am-i-h-030
  acs_code: AM.I.H.K3
  stem: "How long is the hypotenuse of this gusset?"
  choices: ["21 inches", "7.9 inches", "15 inches"]
  correct_index: 2
  explanation: "The hypotenuse is the side opposite the right angle. Its length is √(12² + 9²) = √225 = 15 inches."
  choice_explanations: ["21 adds the two sides without squaring them.", "7.9 subtracts the squares, but the hypotenuse must be the longest side.", null]
  source_id: am-i-h-right-triangles
  difficulty: 2
  figure: am-i-h-triangular-gusset.svg
  figure_description: "A triangular gusset has a 12-inch base and a 9-inch vertical side that meet at a right angle. Angle A lies between the base and the sloping edge."

- id: am-i-h-031
  acs_code: AM.I.H.K3
  stem: "What is the sine of angle A?"
  choices: ["0.75", "0.60", "0.80"]
  correct_index: 1
  explanation: "The hypotenuse is √(12² + 9²) = 15 inches. Sine is the opposite side over the hypotenuse: 9 ÷ 15 = 0.60."
  choice_explanations: ["9 ÷ 12, opposite over adjacent, is the tangent.", null, "12 ÷ 15, adjacent over hypotenuse, is the cosine."]
  source_id: am-i-h-right-triangles
  difficulty: 3
  figure: am-i-h-triangular-gusset.svg
  figure_description: "A triangular gusset has a 12-inch base and a 9-inch vertical side that meet at a right angle. Angle A lies between the base and the sloping edge."

- id: am-i-h-032
  acs_code: AM.I.H.K7
  stem: "A manual gives a control surface travel of 127 millimeters, but the shop's rule reads in inches. What travel should be measured?"
  choices: ["5.0 inches", "12.7 inches", "50 inches"]
  correct_index: 0
  explanation: "One inch equals 25.4 millimeters. The travel is 127 ÷ 25.4 = 5.0 inches."
  choice_explanations: [null, "12.7 is the travel in centimeters.", "50 divides by 2.54, the number of centimeters in an inch."]
  source_id: am-i-h-measurement-systems
  difficulty: 2

- id: am-i-h-033
  acs_code: AM.I.H.K7
  stem: "A repair calls for 6 ounces of resin by weight, and the shop scale reads in grams. About how much should be weighed out?"
  choices: ["152 grams", "96 grams", "170 grams"]
  correct_index: 2
  explanation: "One ounce equals 28.35 grams. Six ounces are 6 × 28.35 ≈ 170 grams."
  choice_explanations: ["152 uses 25.4, the factor for inches to millimeters.", "96 uses 16, the number of ounces in a pound.", null]
  source_id: am-i-h-measurement-systems
  difficulty: 2

- id: am-i-h-034
  acs_code: AM.I.H.K11
  stem: "Which metric prefix means one thousandth of a unit?"
  choices: ["Kilo", "Micro", "Milli"]
  correct_index: 2
  explanation: "Milli stands for 0.001. There are 1,000 millimeters in a meter and 1,000 milliamperes in an ampere."
  choice_explanations: ["Kilo means one thousand units, not one thousandth.", "Micro means one millionth.", null]
  source_id: am-i-h-measurement-systems
  difficulty: 1

- id: am-i-h-035
  acs_code: AM.I.H.S8
  stem: "A nut requires 300 inch-pounds of torque, and the wrench is marked in foot-pounds. What is the correct setting?"
  choices: ["30 foot-pounds", "25 foot-pounds", "3,600 foot-pounds"]
  correct_index: 1
  explanation: "A foot is 12 inches, so one foot-pound equals 12 inch-pounds. The setting is 300 ÷ 12 = 25 foot-pounds."
  choice_explanations: ["30 divides by 10 instead of by 12.", null, "Multiplying by 12 converts foot-pounds to inch-pounds, the opposite direction."]
  source_id: am-i-e-torque-wrenches
  difficulty: 1

- id: am-i-h-036
  acs_code: AM.I.H.K8
  stem: "A unit's address must be set to decimal 25 on five binary switches, most significant bit first. Which pattern is correct?"
  choices: ["11001", "10011", "11010"]
  correct_index: 0
  explanation: "The places are worth 16, 8, 4, 2 and 1. Since 25 = 16 + 8 + 1, those three places hold a 1 and the others hold a 0."
  choice_explanations: [null, "10011 has the bits in reverse order and equals 19.", "11010 is 16 + 8 + 2, or 26."]
  source_id: am-i-h-decimal-to-binary
  difficulty: 2
