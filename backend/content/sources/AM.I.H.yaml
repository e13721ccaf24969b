- id: am-i-h-fractions
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Fractions; Mixed Numbers (pp. 3-2 to 3-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=97"
  last_reviewed_at: 2027-01-09
  text: >-
    A fraction shows a division, with the numerator above the bar and the denominator below it.
    Fractions can be added or subtracted only after they are rewritten with a common denominator,
    and then only the numerators are combined. For example, 3/32 inch plus 1/64 inch is 6/64 plus
    1/64, or 7/64 inch. The least common denominator is the smallest number that every denominator
    divides evenly. Fractions are multiplied by multiplying the numerators together and the
    denominators together. To divide by a fraction, invert the divisor and multiply. A mixed number
    combines a whole number with a fraction and is changed to an improper fraction before it is
    multiplied or divided. Subtracting mixed numbers may require borrowing 1 from the whole number.
    The grip length of a bolt, for instance, is its shank length minus its threaded length.

- id: am-i-h-decimals-and-rounding
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Rounding Off Decimal Numbers; Converting Decimals and Fractions (pp. 3-6 to 3-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=101"
  last_reviewed_at: 2027-01-09
  text: >-
    Rounding shortens a decimal number to the number of places that a job requires. The last digit
    kept goes up by one when the next digit is 5 or more, and it stays the same when the next digit
    is 4 or less. Only the digit immediately after the last kept place decides the rounding, so
    2.5349 rounds to 2.53 at two places. The first three decimal places are tenths, hundredths and
    thousandths. A fraction is converted to a decimal by dividing its numerator by its denominator,
    so 3/8 equals 0.375. A decimal is converted to the nearest sixty-fourth by multiplying it by 64,
    rounding to a whole number, writing that number over 64 and reducing. A bolt head that measures
    0.3123 inch is about 20/64 and takes a 5/16-inch socket. A hole that will be reamed is first
    drilled about 1/64 inch under its final size.

- id: am-i-h-ratios
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Ratio; Aviation Applications (pp. 3-7 to 3-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=102"
  last_reviewed_at: 2027-01-09
  text: >-
    A ratio compares two quantities and can be written in forms such as 3/4, 3:4 or 3 to 4. The
    compression ratio of a piston engine is the cylinder volume at the bottom of the stroke divided
    by the volume at the top of the stroke. The aspect ratio of a wing compares its span with its
    chord. The air-fuel ratio compares the weight of air with the weight of fuel in the mixture. The
    glide ratio compares forward distance with altitude lost in unpowered flight. A gear ratio
    compares the tooth counts of two meshed gears. Inverting the gear ratio gives the speed ratio,
    so the gear with fewer teeth turns faster. A ratio is simplified like a fraction, and dividing
    the first term by the second expresses it as a ratio to 1.

- id: am-i-h-proportions-and-percentages
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Proportion; Percentage (pp. 3-8 to 3-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=103"
  last_reviewed_at: 2027-01-09
  text: >-
    A proportion states that two ratios are equal, and a percentage expresses a quantity as parts
    per hundred. In a proportion, the outer terms are the extremes and the inner terms are the
    means, and multiplying either pair gives the same product. An unknown term of a proportion is
    found by cross-multiplying and dividing by the remaining term. An airplane that uses 24 gallons
    in 300 miles, for example, needs 60 gallons for 750 miles. A decimal becomes a percentage when
    it is multiplied by 100. A percentage of a number is found by multiplying the number by the
    percentage written as a decimal. The percentage that one number is of another is the part
    divided by the whole, times 100. When a part and its percentage are known, the whole is the part
    divided by the percentage written as a decimal.

- id: am-i-h-signed-numbers
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Positive & Negative Numbers (p. 3-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=106"
  last_reviewed_at: 2027-01-09
  text: >-
    Signed numbers are values above zero, called positive, and values below zero, called negative.
    Adding two numbers of the same sign gives a sum with that sign. Adding numbers of opposite sign
    gives their difference, with the sign of the one that is farther from zero. To subtract a signed
    number, change its sign and add, so subtracting a negative number increases the result.
    Multiplying or dividing two numbers of the same sign gives a positive answer. Multiplying or
    dividing two numbers of opposite sign gives a negative answer. Signed numbers appear in weight
    and balance work, where installed weight is positive and removed weight is negative. Signed
    numbers also appear in temperature problems, where a reading 20 degrees colder than −6 degrees
    is −6 + (−20), or −26 degrees.

- id: am-i-h-powers-and-roots
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Powers; Roots (pp. 3-11 to 3-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=106"
  last_reviewed_at: 2027-01-09
  text: >-
    A power, or exponent, tells how many times a base number is used as a factor. A number to the
    second power is squared, and a number to the third power is cubed. Any number other than zero
    equals 1 when raised to the power of zero. A negative exponent means the reciprocal of the same
    positive power, so 2 to the power of −3 is 1/8. Powers of the same base are multiplied by adding
    the exponents and divided by subtracting them. A root reverses a power: the square root of 25 is
    5, and the cube root of 125 is 5. A perfect square is a number whose square root is a whole
    number. A root can also be written as a fractional exponent, with 1/2 for a square root and 1/3
    for a cube root.

- id: am-i-h-scientific-notation
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Scientific Notation (pp. 3-13 to 3-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=108"
  last_reviewed_at: 2027-01-09
  text: >-
    Scientific notation is a compact way to write very large or very small values as a number from 1
    up to, but not including, 10 multiplied by a power of ten. To write a value in scientific
    notation, move the decimal point until one nonzero digit stands to its left, and use the number
    of places moved as the exponent. Large numbers have positive exponents, so 2,350,000 is 2.35 ×
    10⁶. Numbers smaller than one have negative exponents, so 0.000000457 is 4.57 × 10⁻⁷. To return
    to standard notation, move the decimal point to the right for a positive exponent and to the
    left for a negative exponent. Values in scientific notation can be added, subtracted, multiplied
    or divided by converting them to standard notation, doing the arithmetic and converting the
    answer back.

- id: am-i-h-algebra
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Algebraic Rules; Order of Operation (pp. 3-16 to 3-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=111"
  last_reviewed_at: 2027-01-09
  text: >-
    An algebraic equation states that two expressions are equal and uses letters to stand for
    quantities. An equation is solved by doing the same addition, subtraction, multiplication or
    division to both sides until the unknown stands alone. The equation 3N = 21, for example, is
    solved by dividing both sides by 3 to get N = 7. The order of operations is remembered as
    PEMDAS: parentheses, exponents, multiplication and division, then addition and subtraction. Work
    inside parentheses and brackets comes first, beginning with the innermost pair. Roots are
    evaluated along with exponents. Multiplication and division have equal rank and are done
    together from left to right. Addition and subtraction come last and are also done from left to
    right. The numerator and the denominator of a fraction are each treated as though enclosed in
    parentheses.

- id: am-i-h-plane-areas
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Computing Area of Two-Dimensional Solids (pp. 3-18 to 3-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=113"
  last_reviewed_at: 2027-01-09
  text: >-
    Area is the amount of surface inside a shape, expressed in square units. The area of a rectangle
    is length times width, and the area of a square is its side squared. The area of a triangle is
    half its base times its height. The three angles of any triangle total 180 degrees. An
    equilateral triangle has three equal sides, an isosceles triangle has two, and a scalene
    triangle has none. A parallelogram has two pairs of parallel sides, and its area is length times
    height. A trapezoid has one pair of parallel sides, and its area is the average of those two
    sides times the height. The radius of a circle runs from the center to the edge and is half the
    diameter. Pi (π), about 3.1416, is the circumference of a circle divided by its diameter.
    Multiplying π by the squared radius gives the area of a circle.

- id: am-i-h-wing-area
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Wing Area; Units of Area (p. 3-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=115"
  last_reviewed_at: 2027-01-09
  text: >-
    Wing area equals the wingspan multiplied by the mean chord. The span of a wing is the distance
    from one wingtip to the other. The chord of a wing is its width between the leading and trailing
    edges. A tapered wing changes width along its span, so its average width, called the mean chord,
    is used to find the area. Span and chord must be in the same unit before they are multiplied,
    and inches are changed to feet by dividing by 12. A chord of 6 feet 8 inches, for example, is
    about 6.67 feet. One square foot contains 144 square inches, so square inches are changed to
    square feet by dividing by 144. One square yard contains 9 square feet, so square feet are
    changed to square yards by dividing by 9.

- id: am-i-h-volumes
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Computing Volume of Three-Dimensional Solids (pp. 3-20 to 3-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=115"
  last_reviewed_at: 2027-01-09
  text: >-
    Volume is the space inside a solid, expressed in cubic units. Multiplying length, width and
    height gives the volume of a rectangular solid, and the volume of a cube is its side cubed. The
    volume of a cylinder is π times the radius squared times the height. Piston displacement is a
    cylinder volume in which the radius is half the bore and the height is the stroke. Total engine
    displacement is the displacement of one cylinder times the number of cylinders. A sphere has a
    volume of 4/3 times π times the radius cubed. A cone has one third the volume of a cylinder with
    the same base and height. All dimensions must be in the same unit before a volume is calculated.
    One U.S. gallon is 231 cubic inches. One cubic foot is 1,728 cubic inches and holds about 7.5
    gallons.

- id: am-i-h-right-triangles
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Trigonometric Functions; Pythagorean Theorem (pp. 3-24 to 3-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=119"
  last_reviewed_at: 2027-01-09
  text: >-
    A right triangle has one 90-degree angle, and the side across from that angle is the hypotenuse.
    The hypotenuse is always the longest side of a right triangle. The Pythagorean theorem, a² + b²
    = c², gives the third side of a right triangle when two sides are known, with c as the
    hypotenuse. The diagonal of a rectangular opening is a hypotenuse, so the Pythagorean theorem
    shows whether a wide panel will pass through a door when tilted. Trigonometry relates the angles
    of a triangle to the lengths of its sides. The sine of an angle is the opposite side divided by
    the hypotenuse. The cosine of an angle is the adjacent side divided by the hypotenuse. The
    tangent of an angle is the opposite side divided by the adjacent side.

- id: am-i-h-measurement-systems
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Conventional System; Metric System; Conversions (p. 3-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=121"
  last_reviewed_at: 2027-01-09
  text: >-
    Aviation maintenance in the United States uses two measurement systems, the conventional, or
    English, system and the metric system, or International System of Units (SI). Conventional units
    include inches, feet, gallons and pounds, and their conversion factors are irregular, such as 12
    inches to the foot and 5,280 feet to the mile. The metric system is decimal and uses the meter
    for length, the liter for volume and the gram for mass. Metric prefixes scale a unit by powers
    of ten: mega is one million, kilo is one thousand, centi is one hundredth, milli is one
    thousandth and micro is one millionth. Conversion is necessary whenever data is given in one
    system and the tools or materials use the other. Inches are converted to millimeters by
    multiplying by 25.4, and millimeters to inches by dividing by 25.4. Ounces are converted to
    grams by multiplying by 28.35.

- id: am-i-h-decimal-to-binary
  title: "FAA-H-8083-30B, Chapter 3"
  section: "Converting Decimal Numbers to Binary Numbers (p. 3-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=122"
  last_reviewed_at: 2027-01-09
  text: >-
    Converting a decimal number to binary means writing the number as a sum of powers of two. The
    binary place values, starting at the right, are 1, 2, 4, 8, 16, 32, 64 and 128. A
    decimal-to-binary conversion begins with the largest place value that does not exceed the
    number. That place receives a 1, its value is subtracted, and the remainder is compared with the
    next smaller place. Each place that fits the remainder receives a 1, and each place that is too
    large receives a 0, down to the ones place. Decimal 233, for example, is 128 + 64 + 32 + 8 + 1,
    which is written 11101001 in binary. A conversion is checked by adding the place values of all
    the 1 digits, which must return the original decimal number.
