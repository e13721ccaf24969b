am-i-h-fractions:
  how do I add or subtract fractions: [Fractions can be, "For example, 3/32"]
  how do I multiply fractions: [Fractions are multiplied]
  how do I divide fractions: [To divide by]
  how do I add fractions with different bottoms: [Fractions can be, "For example, 3/32"]
  what is a mixed number: [A mixed number]
am-i-h-decimals-and-rounding:
  how do I turn a fraction into a decimal: [A fraction is]
  how do I turn a decimal into a fraction: [A decimal is]
  how do I round a decimal: [The last digit, Only the digit]
  how do I turn 5/8 into a decimal: [A fraction is]
  when do I round up or down: [The last digit]
am-i-h-ratios:
  how do I figure compression ratio: [The compression ratio]
  how do I figure gear ratio: [A gear ratio, Inverting the gear]
  what is a ratio: [A ratio compares]
  how do I find the speed of a driven gear from the teeth: [A gear ratio, Inverting the gear]
am-i-h-proportions-and-percentages:
  how do I solve a proportion: [An unknown term, An airplane that]
  how do I find a percentage: [The percentage that, A percentage of]
  how do I change a decimal to a percent: [A decimal becomes]
  how do I find 15 percent of a number: [A percentage of]
am-i-h-signed-numbers:
  multiplying a negative by a negative number:
    [Multiplying or dividing two numbers of the, Multiplying or dividing two numbers of opposite]
  how do I add and subtract negative numbers:
    [Adding two numbers, Adding numbers of, To subtract a]
  what is a negative times a negative: [Multiplying or dividing two numbers of the]
  how do I subtract a negative number: [To subtract a]
am-i-h-powers-and-roots:
  what is a square root: [A root reverses]
  what is a number to the zero power: [Any number other]
  what does a negative exponent mean: [A negative exponent]
  what does squared or cubed mean: [A number to, "A power, or"]
  how do I multiply numbers with exponents: [Powers of the]
am-i-h-scientific-notation:
  how do I write a number in scientific notation:
    [To write a, Large numbers have, Numbers smaller than]
  which way do I move the decimal for a negative power of ten: [To return to, Numbers smaller than]
am-i-h-algebra:
  what is the order of operations:
    [The order of, Multiplication and division, Addition and subtraction]
  how do I solve for x: [An equation is, The equation 3N]
am-i-h-plane-areas:
  area of a circle: [Multiplying π by]
  area of a triangle: [The area of a triangle]
  area of a rectangle: [The area of a rectangle]
  area of a trapezoid: [A trapezoid has]
  circumference of a circle: ["Pi (π), about"]
  how do I find the circumference of a circle: ["Pi (π), about"]
  what do the angles of a triangle add up to: [The three angles]
  how do I find the area of a piston head: [Multiplying π by]
am-i-h-wing-area:
  how do I calculate wing area: [Wing area equals, A tapered wing]
  square inches in a square foot: [One square foot]
am-i-h-volumes:
  volume of a cylinder: [The volume of]
  how do I calculate piston displacement:
    [The volume of, Piston displacement is, Total engine displacement]
  cubic inches in a gallon: [One U.S. gallon]
  volume of a rectangular tank: ["Multiplying length, width", One U.S. gallon]
  how many cubic inches in a gallon: [One U.S. gallon]
  how many gallons in a cubic foot: [One cubic foot]
  how do I find the volume of a rectangular tank: ["Multiplying length, width"]
  volume of a sphere: [A sphere has]
am-i-h-right-triangles:
  how do I find the hypotenuse: [The Pythagorean theorem]
am-i-h-measurement-systems:
  convert inches to millimeters: [Inches are converted]
  what do metric prefixes like kilo and milli mean: [Metric prefixes scale]
  what do kilo, milli and micro mean: [Metric prefixes scale]
am-i-h-decimal-to-binary:
  how do I convert decimal to binary:
    [A decimal-to-binary conversion, That place receives, Each place that, "Decimal 233, for"]
