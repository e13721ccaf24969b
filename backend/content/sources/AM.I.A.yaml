- id: am-i-a-current-and-voltage
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Conventional Flow & Electron Flow; Electromotive Force; Current (pp. 12-14 to 12-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=455"
  last_reviewed_at: 2027-01-09
  text: >-
    Electric current is the movement of free electrons through a conductor, and voltage is the
    electrical pressure that moves them. Current has the symbol I and is measured in amperes. One
    ampere is a flow of one coulomb of charge per second. Voltage is also called electromotive force
    (emf) or potential difference, has the symbol E, and is always measured between two points. No
    current flows in a conductor until a source such as a battery, generator or ground power unit
    applies a voltage. Electron theory describes current as leaving the negative terminal of the
    source and traveling through the circuit to the positive terminal. Conventional flow, the older
    idea credited to Benjamin Franklin, describes current as traveling from positive to negative.
    The FAA uses electron theory. Either convention works for troubleshooting as long as the
    technician keeps to one throughout the analysis. Direct current (DC) is current that flows in
    one direction only.

- id: am-i-a-magnetism
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Magnetism (pp. 12-6 to 12-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=447"
  last_reviewed_at: 2027-01-09
  text: >-
    Magnetism is the ability of an object to attract iron, its alloys and a few other metals such as
    nickel and cobalt. The field around a magnet is made of lines of force, or magnetic flux, which
    are most concentrated at the poles and never cross one another. Like magnetic poles repel and
    unlike poles attract. Permeability is the ease with which a material carries magnetic flux.
    Reluctance is the opposition of a material to magnetic flux, comparable to resistance in an
    electrical circuit. Iron and its alloys are called ferromagnetic and have much higher
    permeability than other materials. Diamagnetic materials such as bismuth have a permeability
    below one and are repelled by either pole. A magnetic material is saturated when added
    magnetizing force produces no more flux. Heat, hammering or dropping weakens a magnet by
    disturbing its molecular alignment. Keeper bars preserve a stored magnet by giving its flux an
    easy route between the poles.

- id: am-i-a-ohms-law
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Ohm's Law (Resistance); Factors Affecting Resistance (pp. 12-17 to 12-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=458"
  last_reviewed_at: 2027-01-09
  text: >-
    Ohm's law states that current is directly proportional to voltage and inversely proportional to
    resistance. The three forms of Ohm's law are I = E ÷ R, E = I × R and R = E ÷ I, with I in
    amperes, E in volts and R in ohms. Doubling the voltage across a fixed resistance doubles the
    current, while doubling the resistance at a fixed voltage halves the current. Four things set
    the resistance of a conductor: its material, length, cross-sectional area and temperature. A
    wire twice as long has twice the resistance. A wire with twice the cross-sectional area has half
    the resistance. Copper has less resistance than aluminum of equal diameter, but aluminum is
    lighter and is chosen where weight matters. Most metal conductors gain resistance as they get
    hotter. Carbon loses resistance as it warms, and alloys such as constantan change very little
    with temperature.

- id: am-i-a-electrical-power
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Power in an Electrical Circuit (pp. 12-20 to 12-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=461"
  last_reviewed_at: 2027-01-09
  text: >-
    Electrical power is the rate at which a circuit converts energy, and its unit is the watt, equal
    to one joule per second. The power formula, often called Watt's law, is P = I × E, or watts
    equal amperes times volts. Combining the power formula with Ohm's law gives P = I² × R when
    current and resistance are known, and P = E² ÷ R when voltage and resistance are known. The
    current drawn by a load is its wattage divided by its voltage. Power dissipated in a resistance
    appears as heat, and doubling the current through a fixed resistance produces four times the
    heat. The total power of a circuit is found by adding the power used by every load, whether the
    loads are in series or in parallel. One horsepower equals 746 watts, or 33,000 foot-pounds of
    work per minute.

- id: am-i-a-resistor-color-code
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Color Code; Color Band Decoding (pp. 12-24 to 12-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=465"
  last_reviewed_at: 2027-01-09
  text: >-
    The resistor color code shows resistance and tolerance with bands that are read from the end of
    the resistor toward its center. The digit colors are black 0, brown 1, red 2, orange 3, yellow
    4, green 5, blue 6, violet 7, gray 8 and white 9. The first two bands give the first two digits,
    and the third band tells how many zeros follow them. A gold third band multiplies the two digits
    by 0.1, and a silver third band multiplies them by 0.01. Gold and silver never appear as the
    first or second band. The fourth band gives the tolerance, which is how far the true resistance
    may differ from the marked value. A gold fourth band means 5 percent tolerance, silver means 10
    percent, and a missing fourth band means 20 percent. The body color of a resistor carries no
    information about its value.

- id: am-i-a-variable-resistors
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Rheostat; Potentiometer (pp. 12-26 to 12-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=467"
  last_reviewed_at: 2027-01-09
  text: >-
    Rheostats and potentiometers are variable resistors in which a sliding contact moves along a
    resistance element. A rheostat is wired in series with a load and controls the current in the
    circuit. Moving the slider of a rheostat to put more resistance in the circuit lowers the
    current, and moving it the other way raises the current. A potentiometer has three terminals:
    one at each end of the element and one for the moving contact, called the wiper. A potentiometer
    controls voltage, and it can supply a load with any value from zero to the full source voltage.
    The resistance between the two end terminals of a potentiometer is the full value of the
    element, while the resistance from the wiper to either end changes with the setting.
    Potentiometers serve as audio panel volume controls and as inputs to flight data recorders.
    Current through a potentiometer is lost as heat, so its resistance is made as high as practical.

- id: am-i-a-circuit-protection
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Fuse; Current Limiter; Circuit Breaker (pp. 12-28 to 12-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=469"
  last_reviewed_at: 2027-01-09
  text: >-
    Fuses, current limiters and circuit breakers are protective devices that open a circuit when its
    current becomes excessive. A fuse carries the whole circuit current through a metal strip,
    usually a tin and bismuth alloy, that melts above the rated current. A replacement fuse must be
    the type and capacity that the manufacturer specifies. A current limiter has a copper link that
    tolerates a large overload briefly, and its main use is to sectionalize buses and heavy circuits
    of about 30 amperes or more. On a schematic, a current limiter is drawn as two triangles that
    meet point to point. A blown fuse or current limiter must be replaced, while a circuit breaker
    can be reset. A magnetic breaker is tripped by an electromagnet, and a thermal breaker by a
    bimetallic strip that bends when heated. A breaker that trips again after a reset calls for
    troubleshooting, because repeated resetting can cause damage or fire. Breakers that reset
    automatically are not used for aircraft circuit protection.

- id: am-i-a-switches
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Toggle Switch (pp. 12-30 to 12-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=471"
  last_reviewed_at: 2027-01-09
  text: >-
    A toggle switch is a manual control device that is classified by its poles, throws and
    positions. A single-pole, single-throw (SPST) switch opens or closes one path between two
    contacts. A double-pole, double-throw (DPDT) switch connects one pair of contacts to either of
    two other pairs. A two-position switch rests in either of two settings, and a three-position
    switch rests in any of three. A momentary switch is spring-loaded and has to be held against its
    spring. A normally open (NO) switch completes its circuit only while it is held. A normally
    closed (NC) switch carries current until it is held open. Both normally open and normally closed
    switches spring back to the normal state on release. A locking toggle must be pulled outward
    before it will move to another position, which guards against accidental operation.

- id: am-i-a-relays
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Relays (p. 12-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=474"
  last_reviewed_at: 2027-01-09
  text: >-
    A relay is an electromechanical switch that lets a small control current turn a much larger load
    current on and off. A relay consists of a coil, a movable arm called the common, a return spring
    and fixed contacts. With the relay coil de-energized, the spring holds the common against the
    normally closed (NC) contact. Applying voltage to the relay coil creates a magnetic field that
    pulls the arm across, which opens the normally closed path and connects the common to the
    normally open (NO) contact. When coil voltage is removed, the magnetic field disappears and the
    spring moves the arm back to its resting position. A load wired through the normally open
    contact of a relay therefore receives power only while the coil is energized. The positive coil
    terminal of a relay is usually marked X1, and the ground terminal is marked X2.

- id: am-i-a-series-dc-circuits
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Series DC Circuits (pp. 12-33 to 12-35)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=474"
  last_reviewed_at: 2027-01-09
  text: >-
    A series circuit connects its components end to end so that current has a single path. The
    current in a series circuit has the same value at every point. Total series resistance is found
    by adding the individual resistances: RT = R1 + R2 + R3. Circuit current is the source voltage
    divided by that total resistance. For example, resistors of 10 ohms and 30 ohms in series total
    40 ohms and draw 0.3 ampere from a 12-volt source. The voltage drop across any one series
    resistor equals the circuit current times the value of that resistor, so the largest resistor
    drops the most voltage. Adding a resistor in series raises the total resistance and lowers the
    current. Doubling the total resistance of a series circuit halves the current when the source
    voltage stays the same.

- id: am-i-a-kirchhoffs-voltage-law
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Kirchhoff's Voltage Law (p. 12-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=477"
  last_reviewed_at: 2027-01-09
  text: >-
    Kirchhoff's voltage law says that the voltage drops around any closed loop add up to the source
    voltage. Stated with signs, the source voltage and all of the drops in a loop total zero,
    because each drop has a polarity opposite to that of the source. For three resistors in series,
    Kirchhoff's voltage law is written ES = E1 + E2 + E3. An unknown voltage drop is found by
    subtracting the known drops from the source voltage. An unknown source voltage is found by
    adding the drops, so two series resistors that drop 14 volts and 10 volts must be fed by 24
    volts. The direction of current through a resistor sets the polarity of its voltage drop. When
    only current and resistance are given, each drop is first worked out with Ohm's law, E = I × R,
    and the results are then added.

- id: am-i-a-parallel-dc-circuits
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Parallel DC Circuits; Kirchhoff's Current Law (pp. 12-40 to 12-41)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=481"
  last_reviewed_at: 2027-01-09
  text: >-
    A parallel circuit connects two or more loads across one voltage source so that current has more
    than one path. Each path is called a branch, and every branch receives the same voltage. The
    current in a parallel branch equals that voltage divided by the branch resistance, so the lowest
    resistance carries the most current. Kirchhoff's current law says that the current entering a
    junction equals the current leaving it. The source current of a parallel circuit is therefore
    the sum of the branch currents. Total parallel resistance is found from 1/RT = 1/R1 + 1/R2 +
    1/R3 and is always lower than the smallest branch resistance. For just two parallel resistors,
    total resistance is their product divided by their sum. Adding a parallel branch lowers total
    resistance and raises total current. Removing a branch raises total resistance and lowers total
    current, while the other branches carry the same current as before.

- id: am-i-a-series-parallel-circuits
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Series-Parallel DC Circuits (pp. 12-42 to 12-43)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=483"
  last_reviewed_at: 2027-01-09
  text: >-
    A series-parallel circuit, also called a combination circuit, has some components in series and
    others in parallel. Most circuits that a technician meets are of the series-parallel kind. A
    series-parallel circuit is solved by reducing it in steps, using the ordinary series and
    parallel rules. Each parallel group is first replaced by one equivalent resistor, which for two
    resistors is their product divided by their sum. The equivalent resistance is then added to the
    series resistances to give the total resistance. Dividing source voltage by total resistance
    gives the total current, and all of that current passes through each series resistor. The
    voltage across a parallel group is what remains of the source voltage after the series drops.
    Each branch current follows from that voltage and the branch resistance. By Kirchhoff's current
    law, the branch currents must add up to the total current.

- id: am-i-a-ac-frequency
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Frequency Defined (pp. 12-46 to 12-47)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=487"
  last_reviewed_at: 2027-01-09
  text: >-
    Frequency is the number of complete cycles that an alternating current (AC) goes through each
    second, and its unit is the hertz (Hz). A generator produces one cycle each time a conductor
    passes one north pole and one south pole. Each revolution of a generator therefore yields as
    many cycles as the machine has pairs of poles. Generator frequency is calculated as F = (poles ÷
    2) × (rpm ÷ 60), which is the same as poles times rpm divided by 120. A two-pole generator at
    3,600 rpm produces 60 Hz, and so does a four-pole generator at 1,800 rpm. The frequency of an AC
    generator depends on just two things, its number of poles and its speed of rotation. Because the
    number of poles is fixed when the machine is built, holding the frequency constant requires
    holding the speed constant.

- id: am-i-a-ac-effective-value
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Effective Value (p. 12-49)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=490"
  last_reviewed_at: 2027-01-09
  text: >-
    The effective value of an alternating current (AC) sine wave is the direct current (DC) value
    that would heat a resistor equally. The effective value is also called the root mean square
    (RMS) value. For a sine wave, the effective value is 0.707 times the peak value, and the peak
    value is 1.414 times the effective value. The same two factors apply to both voltage and
    current. A 110-volt AC supply, for example, reaches about 155 volts at each peak. A sine wave
    always has an effective value below its peak, because the wave is at its maximum for only an
    instant in each half cycle. A stated AC voltage or current is understood to be the effective
    value unless it is labeled otherwise. Ordinary AC voltmeters and ammeters indicate effective
    values, not peak values.

- id: am-i-a-capacitance
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Capacitance; RC Time Constant; Voltage Rating (pp. 12-50 to 12-51)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=491"
  last_reviewed_at: 2027-01-09
  text: >-
    Capacitance is the ability to store an electrical charge, and a capacitor provides it with two
    conductive plates separated by an insulator called the dielectric. Capacitance is measured in
    farads. Capacitance rises with larger plate area, falls with wider plate spacing, and depends on
    the dielectric material. A good capacitor blocks steady direct current (DC) but passes the
    effect of alternating current (AC). The time constant of a resistor and capacitor in series, in
    seconds, equals ohms times farads. A capacitor charges to 63 percent of the source voltage in
    one time constant and to about 99 percent in five. The working voltage of a capacitor is the
    highest DC voltage that it can safely withstand. Excess voltage punctures the dielectric and
    shorts the capacitor. A capacitor should have a working voltage 50 percent or more above the
    highest voltage that it will see. On AC, a capacitor must withstand the peak voltage, which
    exceeds the effective value.

- id: am-i-a-capacitors-in-circuits
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Capacitors in Series and in Parallel; Capacitive Reactance; Phase (pp. 12-53 to 12-55)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=494"
  last_reviewed_at: 2027-01-09
  text: >-
    Capacitors combine by rules opposite to those for resistors. Capacitors in parallel add
    directly, CT = C1 + C2 + C3, because the connection enlarges the effective plate area.
    Capacitors in series follow the reciprocal formula, and their total is lower than the smallest
    one because the effective plate spacing grows. A series string of capacitors withstands more
    voltage than any one of its members. Capacitive reactance (XC) is the opposition that a
    capacitor offers to alternating current, measured in ohms and equal to 1 ÷ (2π × f × C).
    Capacitive reactance falls when either frequency or capacitance rises. Current leads voltage by
    90 degrees in a purely capacitive circuit. Current lags voltage by 90 degrees in a purely
    inductive circuit. Current and voltage are in phase in a purely resistive circuit, which means
    that they cross zero and reach their peaks together.

- id: am-i-a-electromagnetic-induction
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Characteristics of Inductance; Self-Inductance; Inductive Reactance (pp. 12-56 to 12-58)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=497"
  last_reviewed_at: 2027-01-09
  text: >-
    Inductance is the property by which a coil opposes a change in its current, and its unit is the
    henry. Faraday's law says that the voltage induced in a coil depends directly on how fast the
    magnetic flux through the coil changes. Lenz's law says that an induced current sets up a
    magnetic field opposing the flux change that caused it. The counter electromotive force of a
    coil delays the rise of current and disappears once the current is steady. Inductance grows
    roughly with the square of the turns count, with core area and with core permeability, and it
    falls when the same turns are spread over a longer coil. Inductors in series add, while
    inductors in parallel total less than the smallest one. Inductive reactance (XL) is the
    opposition of a coil to alternating current, measured in ohms and equal to 2π × f × L. Inductive
    reactance rises in direct proportion to both frequency and inductance.

- id: am-i-a-impedance
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Ohm's Law for AC Circuits; Series AC Circuits (pp. 12-59 to 12-61)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=500"
  last_reviewed_at: 2027-01-09
  text: >-
    Impedance is the combined opposition that resistance, inductive reactance and capacitive
    reactance offer to alternating current (AC). Impedance has the symbol Z and is measured in ohms.
    Ohm's law for AC is I = E ÷ Z. Impedance equals resistance in a circuit that holds only
    resistive loads such as lamps and heaters. Resistance and reactance act at right angles to each
    other, so they combine like the sides of a right triangle rather than by simple addition.
    Inductive reactance (XL) and capacitive reactance (XC) have opposite effects, and the net
    reactance of a series circuit is the larger minus the smaller. Series impedance is Z = √(R² +
    (XL − XC)²). For example, 4 ohms of resistance with 10 ohms of inductive and 7 ohms of
    capacitive reactance gives 5 ohms of impedance. The separate voltage drops in a reactive series
    circuit add up to more than the source voltage because they are out of phase.

- id: am-i-a-ac-power
  title: "FAA-H-8083-30B, Chapter 12"
  section: "True Power Defined; Apparent Power Defined (pp. 12-64 to 12-65)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=505"
  last_reviewed_at: 2027-01-09
  text: >-
    True power is the working power that is actually used in the resistance of an alternating
    current (AC) circuit, and it is measured in watts with a wattmeter. Apparent power is effective
    voltage times effective current, and it is expressed in volt-amperes (VA). Power factor is true
    power divided by apparent power, usually stated as a percentage. True power equals apparent
    power in a purely resistive circuit, where the power factor is 100 percent. Inductance or
    capacitance shifts the current out of phase with the voltage, which makes true power lower than
    apparent power. For example, a motor that draws 50 amperes at 220 volts has an apparent power of
    11,000 volt-amperes. If a wattmeter shows that the same motor uses 9,350 watts, its power factor
    is 85 percent. Multiplying voltmeter and ammeter readings in a reactive AC circuit gives
    apparent power rather than true power.

- id: am-i-a-transformers
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Transformers; Power in Transformers (pp. 12-65 to 12-67)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=506"
  last_reviewed_at: 2027-01-09
  text: >-
    A transformer uses mutual induction to change an alternating voltage to a higher or lower level.
    A basic transformer has an iron core, a primary winding connected to the source and a secondary
    winding connected to the load. A transformer works on alternating current or pulsating direct
    current, but not on steady direct current, because induction needs a changing magnetic field.
    The turns ratio compares primary turns with secondary turns, and in an ideal transformer the
    voltages have that same ratio. A step-down transformer has fewer secondary turns than primary
    turns, and a step-up transformer has more. A transformer cannot add power, so stepping the
    voltage up steps the current down in the same proportion. No real transformer is 100 percent
    efficient, partly because some leakage flux misses the secondary. The primary of a voltage
    transformer is connected across the supply, while the primary of a current transformer is in
    series with the line.

- id: am-i-a-ammeters-and-voltmeters
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Multirange Ammeter; Precautions; The Voltmeter (pp. 12-69 to 12-71)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=510"
  last_reviewed_at: 2027-01-09
  text: >-
    An ammeter measures current and is connected in series with the load, while a voltmeter measures
    potential difference and is connected in parallel with the component under test. An ammeter has
    very low resistance, so placing it across a battery or generator causes a damaging surge of
    current. A shunt resistor extends the range of an ammeter by carrying most of the current around
    the meter movement. A multiplier resistor in series with the movement extends the range of a
    voltmeter by dropping the excess voltage. When the value to be measured is unknown, the
    technician starts on the highest range and steps down to one that gives a useful reading. An
    analog ammeter is best read near the middle of its scale. Polarity must be observed with analog
    direct current meters, because reversed leads drive the pointer backward and can bend it.

- id: am-i-a-resistance-and-continuity-checks
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Checking Resistance; Continuity Checks; Tracing Opens (pp. 12-80 to 12-82)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=521"
  last_reviewed_at: 2027-01-09
  text: >-
    A continuity check uses an ohmmeter to confirm that an unbroken path exists between two points.
    A sound wire or connection reads close to zero ohms, and an open or very poor connection reads
    infinite or very high resistance. An ohmmeter has its own battery, so circuit power must be off
    before it is connected. A component is disconnected before its resistance is measured, because
    parallel paths through the rest of the circuit lower the reading. Touching the probe tips adds a
    parallel path through the body and can also mislead. An analog ohmmeter is zeroed with its leads
    shorted together before each use. An open in a powered series circuit can be found with a
    voltmeter. A voltmeter across the open component reads the full source voltage, while a
    voltmeter across any good component reads zero because no current is flowing.

- id: am-i-a-lead-acid-batteries
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Lead-Acid Battery Testing and Charging Methods (pp. 12-90 to 12-91)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=531"
  last_reviewed_at: 2027-01-09
  text: >-
    A hydrometer shows the state of charge of a lead-acid battery by measuring the specific gravity
    of its sulfuric acid electrolyte. Specific gravity falls as a lead-acid battery discharges. A
    reading of 1.275 to 1.300 shows a high charge, 1.240 to 1.275 a medium charge, and 1.200 to
    1.240 a low charge that calls for prompt recharging. Hydrometer readings need a temperature
    correction when the electrolyte is below 70 °F or above 90 °F. Hydrometer readings are taken
    before distilled water is added, since unmixed water gives a false sample. At full charge, a
    lead-acid battery of 12 cells shows about 26.4 volts on open circuit and needs about 28 volts to
    charge. In constant-voltage charging, the method used by an aircraft generator, current starts
    high and tapers as the battery fills. Constant-current charging takes longer and risks an
    overcharge near the end. A charging battery gives off hydrogen and oxygen, which form an
    explosive mixture.

- id: am-i-a-nickel-cadmium-and-lithium-batteries
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Nickel-Cadmium Batteries; Lithium-Ion Batteries (pp. 12-91 to 12-93)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=532"
  last_reviewed_at: 2027-01-09
  text: >-
    A nickel-cadmium (NiCd) battery is a rechargeable battery whose electrolyte is an alkaline
    solution of potassium hydroxide in distilled water. Each NiCd cell shows about 1.25 volts on
    open circuit. NiCd plates soak up electrolyte during discharge and release it during charge, so
    the level is highest at full charge and water is added only then. White deposits around NiCd
    vent caps are potassium carbonate and are cleaned off with distilled water. Potassium hydroxide
    is caustic and must be washed off skin at once. Vinegar or dilute boric acid neutralizes a NiCd
    electrolyte spill, which is then rinsed with water. Goggles, gloves and an apron are worn when
    handling NiCd electrolyte. An overcharged NiCd cell vents hydrogen and oxygen, so the charging
    area needs ventilation. A lithium-ion battery is lighter and more powerful than a comparable
    NiCd battery. Lithium-ion cells hold a flammable electrolyte under pressure and can catch fire
    if they overheat.

- id: am-i-a-diode-bias
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Forward Biased Diode; Reverse Biased Diode (pp. 12-98 to 12-99)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=539"
  last_reviewed_at: 2027-01-09
  text: >-
    A semiconductor diode is a junction of P-type and N-type material that conducts easily in one
    direction and blocks current in the other. An external voltage applied across the junction is
    called bias. A diode is forward biased when its P-type side is connected to the positive side of
    the source and its N-type side to the negative. Forward bias lowers the junction barrier, so the
    diode offers very little resistance. In a forward-biased diode, electrons enter the N-type
    material, cross the junction and leave the P-type material toward the positive terminal. A diode
    is reverse biased when its P-type side is negative and its N-type side is positive. Reverse bias
    draws holes and electrons away from the junction and widens the depletion zone. A reverse-biased
    diode has very high resistance and acts much like an open switch.

- id: am-i-a-rectifiers-and-zener-diodes
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Half-Wave Rectifier; Full-Wave Rectifier; Zener Diodes (pp. 12-101 to 12-103)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=542"
  last_reviewed_at: 2027-01-09
  text: >-
    A rectifier uses diodes to turn alternating current (AC) into pulsating direct current (DC). A
    half-wave rectifier has one diode that conducts on one alternation and blocks the other, which
    leaves a gap between output pulses. A full-wave bridge rectifier has four diodes that conduct in
    alternate pairs. A bridge rectifier sends current through the load in one direction on both
    alternations, so its output is an unbroken series of pulses. A zener diode, also called a
    breakdown diode, is built to conduct in reverse once a specific voltage is reached. Below its
    breakdown voltage, a reverse-biased zener blocks current like an ordinary diode. At breakdown, a
    zener holds a nearly constant voltage across itself, which makes it useful for regulating
    voltage and clipping waveforms. Zener diodes are commonly made with breakdown values between 2
    and 200 volts.

- id: am-i-a-transistors
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Introduction to Transistors; Transistor Theory (pp. 12-105 to 12-107)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=546"
  last_reviewed_at: 2027-01-09
  text: >-
    A transistor is a three-terminal semiconductor device that amplifies signals and controls
    current. The three regions of a junction transistor are the emitter, the base and the collector.
    The base is the thin, lightly doped layer between the other two. An NPN transistor has a P-type
    base between two N-type regions, and a PNP transistor has an N-type base between two P-type
    regions. In a transistor symbol, the lead that carries the arrow is the emitter. The emitter
    arrow points outward, away from the base, on an NPN transistor and inward, toward the base, on a
    PNP transistor. For a transistor to amplify, its emitter-base junction is forward biased and its
    collector-base junction is reverse biased. A conducting NPN transistor therefore has a base that
    is positive relative to its emitter. Both electrons and holes carry current inside a junction
    transistor.

- id: am-i-a-logic-gates
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Basic Logic Circuits; The Integrated Circuit (pp. 12-121 to 12-123)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=562"
  last_reviewed_at: 2027-01-09
  text: >-
    A logic gate is a digital circuit whose output, 1 (high) or 0 (low), is set by the states of its
    inputs. An inverter, or NOT gate, outputs the opposite of its single input. An AND gate outputs
    1 only when every input is 1, like switches wired in series. An OR gate outputs 1 when any input
    is 1, like switches wired in parallel. A NAND gate is an inverted AND and outputs 0 only when
    every input is 1. A NOR gate is an inverted OR and outputs 1 only when every input is 0. A
    two-input exclusive OR gate outputs 1 when exactly one input is 1. A small circle on the output
    of a gate symbol shows inversion. A truth table lists the output of a gate for each combination
    of inputs. An integrated circuit (IC) builds many gates and components on one semiconductor
    chip, which saves space and power.

- id: am-i-a-binary-numbers
  title: "FAA-H-8083-30B, Chapter 3"
  section: "The Binary Number System (p. 3-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=122"
  last_reviewed_at: 2027-01-09
  text: >-
    The binary, or base-2, number system writes every value with the digits 0 and 1. Binary suits
    digital electronics because a circuit has two basic states, with 1 standing for on and 0 for
    off. Each binary place is worth twice the place to its right. From right to left, the places of
    an eight-bit binary number are worth 1, 2, 4, 8, 16, 32, 64 and 128. A binary number is
    converted to decimal by adding the values of the places that hold a 1. Binary 1011, for example,
    is 8 + 2 + 1, or decimal 11. A decimal number is converted to binary by subtracting the largest
    place value that fits, writing a 1 in that place, and repeating with the remainder. Any binary
    place whose value does not fit into the remainder receives a 0.

- id: am-i-a-electrostatic-discharge
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Electrostatic Discharge (ESD) Considerations (p. 12-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=446"
  last_reviewed_at: 2027-01-09
  text: >-
    Electrostatic discharge (ESD) is the sudden release of a static charge, and discharge from a
    technician's body is a leading cause of damage to solid-state parts and integrated circuits.
    Touching the connector pins of a circuit card or line replaceable unit (LRU) can be enough to
    cause ESD damage. A carpeted toolbox top is another source of static charge. ESD damage is
    prevented by wearing a grounded wrist strap and by touching the chassis of a unit before
    handling it. Open connectors are covered with protective caps, and ESD-sensitive parts travel in
    special protective bags. Test equipment is grounded to a circuit before any signal is injected
    or monitored. Power is switched off before an electronic component is replaced. Transistors
    should not be tested on an ohmmeter range that drives more than one milliampere. Low-wattage
    irons and heat sinks limit the heat that reaches a diode or transistor during soldering.

- id: am-i-a-motor-principles
  title: "FAA-H-8083-30B, Chapter 12"
  section: "DC Motors; Developing Torque (pp. 12-137 to 12-138)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=578"
  last_reviewed_at: 2027-01-09
  text: >-
    A direct current (DC) motor turns electrical energy into mechanical energy through the
    interaction of two magnetic fields. The two main parts of a DC motor are the field assembly and
    the rotating armature. A wire that carries current in a magnetic field feels a force at right
    angles to both the wire and the field. The wire moves from the side where the two fields
    reinforce each other toward the side where they cancel. The right-hand motor rule predicts that
    motion when current is taken as electron flow. In the right-hand motor rule, the index finger
    points along the field from north to south, the second finger points along the current, and the
    thumb shows which way the conductor moves. Opposite forces on the two sides of an armature coil
    produce torque. Motor torque depends on field strength, on how many turns the coil has, and on
    where the coil sits in the field.

- id: am-i-a-dc-motor-types
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Series DC Motor; Shunt DC Motor (pp. 12-141 to 12-142)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=582"
  last_reviewed_at: 2027-01-09
  text: >-
    Direct current (DC) motors are classified by how the field winding is connected to the armature.
    A series motor has a field of a few turns of heavy wire that carries the full armature current.
    The low resistance of a series motor allows a large starting current, which gives it high
    starting torque. Series motors drive engine starters, landing gear, cowl flaps and wing flaps.
    The speed of a series motor changes greatly with load, and an unloaded series motor can
    overspeed until its armature comes apart. A shunt motor has a high-resistance field connected in
    parallel with the armature, so its field current stays constant. A shunt motor holds nearly the
    same speed as the load changes, but it starts with less torque than a series motor of the same
    size. Shunt motors suit jobs that need steady speed rather than a strong start.

- id: am-i-a-reversing-dc-motors
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Reversing Motor Direction (p. 12-144)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=585"
  last_reviewed_at: 2027-01-09
  text: >-
    A wound-field direct current (DC) motor is reversed by reversing the current in either its
    armature or its field, but not in both. Swapping the two supply leads of a wound-field motor
    reverses both magnetic fields together, so the torque and the rotation keep their original
    direction. A split field motor carries two field windings that are wound in opposite directions.
    A single-pole, double-throw switch selects one winding or the other of a split field motor,
    which sets the polarity of the field and the direction of rotation. Some split field motors
    place the two windings on alternate poles instead of on the same pole. The switch method of
    reversing needs only one field winding. In the switch method, a double-pole, double-throw switch
    reverses the connections to the field or to the armature while the other winding is left
    unchanged.

- id: am-i-a-induction-motors
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Induction Motor Slip; Direction of Rotation (pp. 12-149 to 12-150)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=590"
  last_reviewed_at: 2027-01-09
  text: >-
    An induction motor is an alternating current motor in which the rotating magnetic field of the
    stator induces current in the rotor bars. The rotor of an induction motor must turn more slowly
    than the field, because at equal speed no flux would cut the bars and no torque would result.
    The speed difference is called slip and is stated as a percentage of synchronous speed. A rotor
    that turns at 1,750 rpm in an 1,800 rpm field has a slip of about 2.8 percent. A three-phase
    induction motor is reversed by interchanging any two of its supply leads. A single-phase
    induction motor is reversed by swapping the connections of its starting winding, but a shaded
    pole motor cannot be reversed by rewiring. A three-phase motor that loses one lead while running
    keeps turning at much reduced power. A three-phase motor with one lead open will not start.

- id: am-i-a-generator-voltage-regulation
  title: "FAA-H-8083-30B, Chapter 12"
  section: "Regulation of Generator Voltage (p. 12-159)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=600"
  last_reviewed_at: 2027-01-09
  text: >-
    Voltage regulation keeps the output of a generator constant so that the electrical equipment of
    the aircraft works properly. Field current is the one factor in generator output that is
    convenient to control, so voltage regulators act on the field circuit. Adding resistance to the
    field circuit lowers the field current, weakens the magnetic field and reduces the generator
    voltage. Removing resistance from the field circuit raises the field current, strengthens the
    magnetic field and increases the generator voltage. A rheostat in series with the field winding
    is the simplest way to make that adjustment by hand. An automatic voltage regulator makes the
    same adjustment continuously. When generator voltage climbs above the set value, the regulator
    reduces the field current. When generator voltage sags below the set value, the regulator allows
    more field current to flow.
