- id: am-i-c-purpose
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Introduction (p. 6-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=212"
  last_reviewed_at: 2027-01-09
  text: >-
    Weight and balance control keeps an aircraft within the maximum weight and the center of gravity
    (CG) limits set at certification. Safety is the main reason for weight and balance control,
    because a badly balanced aircraft can be hard or impossible to control. Efficiency is the second
    reason, since poor loading lowers the ceiling, climb rate, speed and maneuverability and raises
    fuel consumption. A weight and balance system has three equally important parts: weighing the
    aircraft, keeping its records current and loading it properly. The maximum weight of an aircraft
    reflects how much lift its wings or rotors can produce in the conditions for which it was
    designed. A heavier airplane needs more speed to make enough lift for takeoff and landing. A
    very nose-heavy airplane needs extra force from the tail to fly level, which adds drag and calls
    for more power and fuel.

- id: am-i-c-weighing-requirements
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Requirements for Aircraft Weighing (p. 6-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=212"
  last_reviewed_at: 2027-01-09
  text: >-
    A weight and balance report states the empty weight of an aircraft and its empty weight center
    of gravity (EWCG), and it includes an equipment list with weights and arms. Every
    type-certificated aircraft leaves the factory with a weight and balance report. A small,
    privately operated airplane has no FAA requirement for periodic reweighing, but its report must
    stay current and accurate. An aircraft whose weight and balance report has been lost must be
    weighed so that a new report can be prepared. A new report is also needed after extensive
    repair, major alteration or an equipment installation, and it may be calculated when exact
    weights and locations are known. Aircraft tend to grow heavier with age from added paint,
    trapped dirt and unrecorded wire and hardware, so occasional reweighing is good practice.
    Multiengine airplanes under 14 CFR part 135 and large airplanes under part 125 must be reweighed
    periodically, typically every three years.

- id: am-i-c-datum-and-arm
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Datum; Arm (p. 6-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=213"
  last_reviewed_at: 2027-01-09
  text: >-
    The datum is an imaginary vertical plane that serves as the zero point for horizontal weight and
    balance measurements while the aircraft is level. The manufacturer chooses the datum, and its
    location is given in the Type Certificate Data Sheet (TCDS) or Aircraft Specifications. Common
    datum locations are the nose, the wing leading edge, a helicopter mast or a point some distance
    ahead of the nose. An arm is the horizontal distance in inches between the datum and an item,
    measured to the item's own center of gravity. An arm is positive aft of the datum and negative
    forward of it. A datum at or ahead of the nose makes every arm positive. A TCDS or equipment
    list shows an arm in parentheses after the item, so a baggage limit written as 100 lb (−22.5)
    lies 22.5 inches ahead of the datum.

- id: am-i-c-moment-and-center-of-gravity
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Moment; Center of Gravity (pp. 6-2 to 6-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=213"
  last_reviewed_at: 2027-01-09
  text: >-
    A moment is the turning effect of a weight about the datum, found by multiplying the weight in
    pounds by its arm in inches. Moments are expressed in inch-pounds, so a 5-pound radio at an arm
    of 80 inches has a moment of 400 inch-pounds. Installed weight counts as positive and removed
    weight counts as negative. Adding weight aft of the datum gives a positive moment, and adding
    weight forward of the datum gives a negative moment. Removing weight aft of the datum gives a
    negative moment, and removing weight forward of the datum gives a positive moment. The center of
    gravity (CG) is the balance point of an aircraft, where the nose-heavy moments exactly match the
    tail-heavy moments. An aircraft hung from its CG would tip neither nose up nor nose down.
    Unequal weights balance on a lever when their moments about the fulcrum are equal.

- id: am-i-c-maximum-weights
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Maximum Weight (p. 6-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=214"
  last_reviewed_at: 2027-01-09
  text: >-
    Maximum weight is the greatest authorized weight of an aircraft together with everything in it,
    and the Type Certificate Data Sheet (TCDS) or Aircraft Specifications state its value. One
    aircraft may have a higher maximum weight in the normal category than in the utility category,
    which permits limited aerobatics. Maximum ramp weight, also called maximum taxi weight, is the
    most that an aircraft may weigh on the ground. Maximum takeoff weight is the most that an
    aircraft may weigh at the start of its takeoff roll. Ramp weight exceeds takeoff weight by the
    fuel expected to be burned before takeoff. Maximum landing weight is the most that an aircraft
    may weigh at touchdown, and on large airliners it is far below the takeoff weight. Maximum zero
    fuel weight is the most that a loaded aircraft may weigh with no usable fuel aboard. Everything
    loaded beyond the maximum zero fuel weight has to be fuel.

- id: am-i-c-empty-weight-and-useful-load
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Empty Weight; Empty Weight Center of Gravity; Useful Load (p. 6-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=215"
  last_reviewed_at: 2027-01-09
  text: >-
    Empty weight is the weight of the airframe, powerplant and all equipment that is installed in a
    fixed location. Empty weight includes hydraulic fluid, permanent ballast and residual fuel and
    oil, which are the amounts trapped in lines and tanks after draining. Basic empty weight
    includes full engine oil and applies to most aircraft certificated after 1978. Licensed empty
    weight includes only residual oil and applies to older aircraft. Standard empty weight is a
    manufacturer's figure that leaves out optional equipment. The balance point of the empty
    aircraft is its empty weight center of gravity (EWCG). Empty weight and EWCG are the starting
    values for every loading, equipment change and adverse-loading calculation, and finding them is
    the purpose of weighing. Useful load is maximum weight minus empty weight, and it covers crew,
    passengers, baggage, usable fuel and any other fluids outside the empty weight. Payload does not
    include fuel.

- id: am-i-c-tare-and-cg-calculation
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Tare Weight; General Concepts (pp. 6-5 to 6-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=216"
  last_reviewed_at: 2027-01-09
  text: >-
    The center of gravity (CG) of an aircraft is calculated by dividing its total moment by its
    total weight. The usual worksheet has four columns: item, weight, arm and moment. The net weight
    at each scale is multiplied by the arm of that weighing point, and then the weights and the
    moments are totaled. Arms are never added together. Choosing a different datum changes the
    number that describes the CG but not the physical balance point. Tare weight is the weight of
    anything on the scales that is not part of the aircraft, such as chocks, jacks or landing gear
    ground locks. Tare weight is subtracted from the reading of the scale that carries it before
    moments are figured. A CG calculation can be checked by confirming that the moments on the two
    sides of the result are equal.

- id: am-i-c-weighing-procedures
  title: "AC 43.13-1B, Chapter 10"
  section: "Par. 10-15 Procedures (p. 10-10)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=556"
  last_reviewed_at: 2027-01-09
  text: >-
    Accurate aircraft weighing requires a clean aircraft, a closed building, calibrated scales and a
    level flight attitude. A closed building keeps wind from acting on the aircraft and distorting
    the scale readings. Excess dirt, grease and moisture are removed before weighing. All equipment
    counted in the certificated empty weight must be installed when the aircraft is weighed.
    Weighing scales need a current calibration and are zeroed and operated as their maker directs.
    Scales may be placed under wheels, floats, skis or jack pads, and the points used are identified
    in the weight and balance report. Unless the type certificate data says otherwise, fuel is
    drained with the aircraft level, and whatever remains is residual fuel that belongs to the empty
    weight. The weight and balance report states whether the oil was full or drained. Brakes are
    left off while the scales are read, and any tare is noted once the aircraft is off the scales.

- id: am-i-c-fluids-for-weighing
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Hydrometer; Fuel System; Oil System; Miscellaneous Fluids (pp. 6-12 to 6-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=223"
  last_reviewed_at: 2027-01-09
  text: >-
    An empty weight configuration includes only the unusable, or residual, fuel. An aircraft may be
    weighed with the fuel system dry, drained to the unusable level, or completely full. Unusable
    fuel is added by calculation after a dry weighing, and usable fuel is subtracted after a
    full-tank weighing. An aircraft is not weighed with partly filled tanks, because the amount of
    fuel cannot be known exactly. Standard weights per gallon are 6.0 pounds for aviation gasoline,
    6.7 pounds for jet fuel and 7.5 pounds for oil. Fuel weight varies with temperature, so a
    hydrometer is used to find the actual pounds per gallon. The empty weight of an aircraft
    certificated under Civil Air Regulations (CAR) part 3 includes only undrainable oil, while
    aircraft certificated since 1978 typically include full oil. Hydraulic and other operating
    reservoirs are filled for weighing. Drinking water, lavatory precharge water and engine
    injection water are left out of empty weight.

- id: am-i-c-leveling-and-weighing-points
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Other Considerations; Weighing Points; Leveling the Aircraft (p. 6-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=225"
  last_reviewed_at: 2027-01-09
  text: >-
    An aircraft is weighed in its level flight attitude so that every part lies at its correct
    distance from the datum. The Type Certificate Data Sheet (TCDS) gives the leveling means, such
    as a spirit level on leveling lugs or a plumb bob over a marked point. Longitudinal leveling is
    critical for every aircraft, and a helicopter must be leveled laterally as well. An aircraft on
    load cells is leveled with the jacks, while one on its wheels is usually leveled by changing the
    nose strut pressure. Brakes are released when the wheels rest on scales, to avoid side loads
    that distort the readings. Baggage and loose items are removed, cowlings and panels are
    reinstalled, and doors and canopies are set as in flight. A weighing point is the center of an
    axle or jack pad through which weight reaches a scale. The arm of a weighing point is measured
    between plumb bob marks on the floor.

- id: am-i-c-jacking
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Jacking the Aircraft; Safety Considerations (pp. 6-14 to 6-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=225"
  last_reviewed_at: 2027-01-09
  text: >-
    Jacking raises an aircraft so that it can be lowered onto scales or supported on load cells, and
    it must follow the aircraft manufacturer's instructions. Stress panels or plates are installed
    before jacking whenever the manufacturer calls for them. Each jack must stand straight beneath
    its jack pad before lifting begins. All jacks are raised together so that the aircraft cannot
    tilt and slip off. Safety collars are kept screwed down against the jack cylinders during the
    lift, so that a jack cannot drop if it loses hydraulic pressure. Some jacks use drop pins or
    friction locks in place of collars. Anyone who has to be aboard during jacking must remain
    still. Spring steel landing gear slides inward as the weight comes off the tire, which can tip
    over a jack placed at the wheel. Rolling an aircraft onto platform scales avoids the hazards of
    jacking.

- id: am-i-c-cg-range
  title: "FAA-H-8083-30B, Chapter 6"
  section: "CG Range; Empty Weight Center of Gravity Range (p. 6-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=226"
  last_reviewed_at: 2027-01-09
  text: >-
    The center of gravity (CG) range is the span between the forward and aft limits within which a
    loaded aircraft must balance. The Type Certificate Data Sheet (TCDS) gives the CG limits,
    usually in inches from the datum. On many airplanes the forward limit moves aft as weight
    increases, so the range narrows at high weight. The phrase straight-line variation means that a
    limit between two listed weights is found by interpolation. For retractable gear, the TCDS gives
    the moment change caused by retraction, and dividing that moment by the loaded weight gives the
    CG shift. Some aircraft, especially helicopters, also have published limits for their empty
    weight CG (EWCG). When the EWCG lies within a published EWCG range, no legal loading can exceed
    the limits and adverse-loading checks are unnecessary. When the EWCG range in the TCDS reads
    None, forward and aft adverse-loading checks are required after a repair or alteration.

- id: am-i-c-minimum-fuel
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Minimum Fuel (pp. 6-4 to 6-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=215"
  last_reviewed_at: 2027-01-09
  text: >-
    Minimum fuel is the fuel quantity used in an adverse-loading check when the tank would otherwise
    be treated as empty, since an aircraft cannot fly without fuel. Minimum fuel represents about
    half an hour of engine operation. For a piston engine, minimum fuel is one-twelfth of a gallon
    per maximum except takeoff (METO) horsepower. Because aviation gasoline weighs 6 pounds a
    gallon, minimum fuel in pounds is simply METO horsepower divided by 2. A 200-horsepower engine,
    for example, has a minimum fuel of 100 pounds. Minimum fuel for a turbine aircraft is not
    figured from horsepower and must come from the manufacturer. An adverse-loading check
    deliberately calculates the worst legal loading to see whether the center of gravity can leave
    its limits. Flight with the center of gravity out of limits can leave an aircraft with too
    little stability and make it hard to control.

- id: am-i-c-adverse-loading
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Adverse-Loaded CG Checks (p. 6-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=231"
  last_reviewed_at: 2027-01-09
  text: >-
    An adverse-loaded center of gravity (CG) check is a calculation that shows whether any legal
    loading can push the CG past its limits. A mechanic makes adverse-loaded checks after a repair
    or alteration that changes weight and balance and records the results on the revision sheet. In
    a forward check, every useful load item ahead of the forward CG limit is at its maximum, and
    seats and baggage areas behind that limit are empty. In an aft check, every useful load item
    behind the aft CG limit is at its maximum, and those ahead of that limit are empty. The pilot is
    always included, wherever the seat lies, and each occupant is figured at 170 pounds. A fuel tank
    that would otherwise be left empty is figured with minimum fuel. Minimum fuel in pounds for a
    piston engine is half of its maximum except takeoff horsepower.

- id: am-i-c-equipment-changes
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Equipment Change & Aircraft Alteration (p. 6-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=232"
  last_reviewed_at: 2027-01-09
  text: >-
    An equipment change or alteration requires new values for empty weight and for the empty weight
    center of gravity (EWCG). The new values may come from weighing the aircraft, or from
    calculation when the exact weight and arm of every change are known. An equipment change
    calculation starts with the previous empty weight and its moment. Each installed item is entered
    as a positive weight and each removed item as a negative weight. Multiplying each weight by its
    arm gives a moment whose sign follows the rules of algebra, so removing an item with a negative
    arm produces a positive moment. The new EWCG is the new total moment divided by the new total
    weight. Relocating an item is treated as a removal at the old arm and an installation at the new
    arm, which changes the moment but not the weight.

- id: am-i-c-equipment-list
  title: "AC 43.13-1B, Chapter 10"
  section: "Par. 10-21 Equipment List; Par. 10-22 Equipment Change (pp. 10-19 to 10-20)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=565"
  last_reviewed_at: 2027-01-09
  text: >-
    An equipment list identifies the items that make up the certificated empty weight of an
    aircraft. The equipment list is kept in the approved flight manual or in the weight and balance
    report. Required equipment and optional equipment are both named in the Aircraft Specifications,
    and optional items are installed at the owner's choice. Special equipment is any item that does
    not exactly match a description in the specifications, such as an added radio or light. A
    special item is listed by name, make, model, weight and arm, and an arm that is not published is
    found by measurement. The person who adds, removes or relocates equipment must enter the change
    and its date on the equipment list. The person making an equipment change is also identified in
    the aircraft records by name and certificate number.

- id: am-i-c-ballast
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Use of Ballast (pp. 6-22 to 6-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=233"
  last_reviewed_at: 2027-01-09
  text: >-
    Ballast is weight added to an aircraft to bring its center of gravity (CG) within limits.
    Ballast is placed as far forward or aft as practical, because a longer distance from the CG
    limit needs less weight. Required ballast equals aircraft weight times the distance that the CG
    must move, divided by the distance from the ballast location to the desired CG. The result is
    rounded up and then checked with a new CG calculation. Temporary ballast, such as bags of sand
    or lead shot, is labeled with its weight and a warning that removal requires a weight and
    balance check. Temporary ballast has to be tied down, must respect compartment load limits, and
    is taken out before weighing. Permanent ballast is usually lead, painted red and labeled
    "Permanent Ballast–Do Not Remove." Permanent ballast is fastened rigidly to structure clear of
    the controls, and it raises empty weight and lowers useful load.

- id: am-i-c-loading-graphs
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Loading Graphs & CG Envelopes (p. 6-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=235"
  last_reviewed_at: 2027-01-09
  text: >-
    A loading graph and a center of gravity (CG) envelope give a quick way to check the loading of
    an aircraft without multiplying each weight by its arm. The manufacturer prepares both graphs,
    which usually appear in the flight manual or pilot's operating handbook. A moment index is a
    moment divided by a fixed number, such as 1,000, to keep the figures small. On a loading graph,
    the user moves across from the weight of an item to the line for its station and then down to
    read the moment index. The weights and moment indexes of the empty aircraft and all load items
    are then totaled. Total weight and total moment are plotted on the CG envelope, and a point
    inside the envelope means that the loading is within limits. The sides of a CG envelope are the
    forward and aft limits, and the normal and utility categories may have separate envelopes.

- id: am-i-c-mean-aerodynamic-chord
  title: "FAA-H-8083-30B, Chapter 6"
  section: "Mean Aerodynamic Chord (p. 6-28)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=239"
  last_reviewed_at: 2027-01-09
  text: >-
    The mean aerodynamic chord (MAC) is the aerodynamic average of the chord, or width, of a tapered
    or swept wing. Large airplanes state the center of gravity (CG) and its limits as a percentage
    of MAC, while small airplanes and helicopters use inches from the datum. LEMAC is the leading
    edge of the MAC, given as a distance from the datum. To find the CG in percent of MAC, subtract
    LEMAC from the CG arm, divide by the MAC length and multiply by 100. A CG that lies 20 inches
    behind LEMAC on a 100-inch MAC is at 20 percent of MAC. To convert percent of MAC back to inches
    from the datum, multiply the MAC length by the percentage written as a decimal and then add
    LEMAC. A higher percentage of MAC means a CG that is farther aft.
