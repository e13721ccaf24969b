- id: am-iii-g-oil-functions-and-viscosity
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Functions of Engine Oil; Viscosity; Viscosity Index (pp. 6-1 to 6-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=247"
  last_reviewed_at: 2027-01-09
  text: >-
    Engine oil reduces friction by keeping moving surfaces apart, and it also cushions, cools,
    seals, cleans, and protects against corrosion. Viscosity is an oil's resistance to flow and is
    its most important property. Aircraft piston engines need fairly viscous oil because they have
    large clearances, high operating temperatures, and high bearing pressures. The viscosity index
    shows how much viscosity changes with temperature, and an oil with a high index changes little.
    An SAE number states viscosity grade only and says nothing about quality. A W after the SAE
    number, as in 20W, marks an oil suited to winter use. A W before an aviation grade, as in W100,
    marks an ashless dispersant oil. Flash point is the temperature at which oil first gives off
    vapor that can ignite, and fire point is where the vapor will keep burning. Cloud point is the
    temperature at which wax crystals make the oil hazy. Pour point is the coldest temperature at
    which the oil still flows.

- id: am-iii-g-piston-engine-oil-types
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Requirements & Characteristics of Reciprocating Engine Lubricants (p. 6-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=249"
  last_reviewed_at: 2027-01-09
  text: >-
    Piston engine oils are of three main kinds: straight mineral, ashless dispersant, and
    semisynthetic multigrade. Straight mineral oils, in grades 65, 80, 100, and 120, have almost no
    additives and are used to break in new or overhauled engines. Ashless dispersant (AD) oils, such
    as W80, W100, and W120, use nonmetallic additives that leave no ash in the combustion chamber.
    The dispersant keeps particles suspended so that the filter traps them or they leave with the
    drained oil. The dispersant is not a detergent. Multigrade oil lubricates over a wider
    temperature range and gives better cold-start protection than single-grade oil. Additives in
    some AD oils can delay the seating of new rings and cause high oil consumption. Mineral oil is
    therefore commonly used after an overhaul or cylinder change until consumption stabilizes,
    subject to the manufacturer's instructions. Factory preservative oil is drained after the first
    25 hours. Below 20 °F, engine preheating is normally needed with any oil.

- id: am-iii-g-dry-sump-system
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Dry Sump Oil Systems; Oil Tanks (pp. 6-4 to 6-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=250"
  last_reviewed_at: 2027-01-09
  text: >-
    A dry-sump lubrication system carries its oil supply in a separate tank instead of in the
    crankcase. A pressure pump sends oil through the engine, and a scavenge pump returns it from the
    sumps to the tank as fast as it collects. The system also has an oil cooler with a control
    valve, a tank vent, and pressure and temperature indicators. Each engine of a multiengine
    aircraft has an independent oil system. A reciprocating engine's oil tank needs an expansion
    space of 10 percent of its capacity or half a gallon, whichever is more, to hold heated oil and
    foam. The tank vent normally leads to the crankcase, so the tank breathes through the engine
    breather without losing oil. A hopper, or temperature accelerating well, speeds warm-up by
    circulating only part of the oil. A standpipe at the main outlet keeps a reserve of oil for
    propeller feathering. A sump under the tank traps water and sediment.

- id: am-iii-g-pump-filters-and-regulation
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Oil Pump; Oil Filters; Oil Pressure Regulating Valve (pp. 6-6 to 6-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=252"
  last_reviewed_at: 2027-01-09
  text: >-
    The oil pressure pump of a reciprocating engine is usually a positive-displacement gear pump,
    which carries oil around the outside of two meshed gears. Oil filters are of the screen, Cuno,
    canister, or spin-on type. A full-flow filter sits between the pump and the bearings and
    normally passes all of the oil. If the filter is clogged or the oil is congealed, a bypass valve
    opens and sends unfiltered oil to the engine, since dirty oil is better than none. On dry-sump
    radial engines, a check valve loaded to 1 to 3 psi closes at shutdown so tank oil cannot drain
    into the engine and lower cylinders. The pressure regulating, or relief, valve holds oil
    pressure at a set value. On most engines, turning the adjusting screw clockwise adds spring
    tension and raises the pressure. Pressure is adjusted only with oil of the correct viscosity at
    operating temperature. A small restriction at the oil pressure gauge damps pump pulsations.

- id: am-iii-g-cooler-and-temperature
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Oil Temperature Indicator; Oil Cooler; Flow Control and Surge Protection Valves (pp. 6-9 to 6-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=255"
  last_reviewed_at: 2027-01-09
  text: >-
    An oil cooler is a heat exchanger that keeps the oil entering an engine within a narrow
    temperature range, so that its viscosity stays correct. A typical cooler has a core of tubes
    inside a double-walled shell. Cooling air passes through the tubes while oil flows around them,
    and the space between the shell walls is the bypass jacket. A thermostatic flow control valve
    chooses the path that the oil takes. When the oil is cold, the valve's bellows contracts and
    opens the bypass, so oil goes around the core and warms quickly. As the oil reaches operating
    temperature, the bellows expands and closes the bypass, which forces oil through the core. The
    oil temperature bulb measures oil just before it enters the engine's hot parts. In a dry-sump
    system the bulb is in the inlet line from the tank, and in a wet-sump system the bulb is
    downstream of the cooler. A cooling fault therefore shows as an abnormal gauge reading.
    Congealed oil can make the scavenge pump build enough pressure to burst the cooler, so some
    systems have a surge protection valve that opens and sends the oil directly to the tank.

- id: am-iii-g-wet-sump-system
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Wet-Sump Lubrication System Operation (p. 6-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=259"
  last_reviewed_at: 2027-01-09
  text: >-
    A wet-sump lubrication system stores its whole oil supply in a sump, or pan, at the bottom of
    the engine. The amount of oil is limited by the size of the sump and is measured with a
    dipstick. A suction screen in the sump strains the oil before it reaches the engine-driven gear
    pump. Drilled passages carry pump pressure to the crankshaft bearings, and oil thrown from those
    parts sprays the cylinders and pistons. The oil then drains back into the sump by gravity, so no
    separate tank is needed. The pump can produce more pressure than the engine requires, which
    allows for bearing wear and thin oil, and the relief valve evens out changes in pump speed and
    viscosity. On some engines the intake tubes run through the sump, where the hot oil preheats the
    air-fuel mixture. A basic wet sump is poorly suited to inverted flight because the oil supply
    floods the engine.

- id: am-iii-g-oil-change-and-filter-inspection
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Recommendations for Changing Oil (pp. 6-17 to 6-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=263"
  last_reviewed_at: 2027-01-09
  text: >-
    An oil change removes the gasoline, moisture, acids, dirt, and metal that build up in piston
    engine oil. A typical interval is 25 hours for an engine with a pressure screen and 50 hours for
    one with a full-flow filter, with no more than 4 months between changes. The filter or screen is
    examined at each change for metal that would indicate wear. A spin-on filter is opened with a
    special cutter, and its element is unfolded and rinsed in clean solvent. A magnet finds ferrous
    particles, and the solvent is then strained and checked under bright light for nonferrous metal.
    An engine that has run several hundred hours on straight mineral oil is changed to ashless
    dispersant oil with caution, because loosened sludge can plug passages. Drain the mineral oil
    rather than adding to it, make the first change within 5 hours, and check the screens for
    sludge. If the engine is known to be very dirty, wait until after overhaul to switch.

- id: am-iii-g-troubleshooting
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Troubleshooting Oil Systems (pp. 6-18 to 6-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=264"
  last_reviewed_at: 2027-01-09
  text: >-
    Oil system troubleshooting on a reciprocating engine starts from one of four symptoms: excessive
    consumption, abnormal pressure, abnormal temperature, or foaming. Excessive oil consumption may
    come from a leaking oil line, a leaking accessory seal, too low a grade of oil, or a failing
    bearing. Accessory seals are best checked right after the engine has run. A failing bearing is
    confirmed by metal in the sump and pressure screens. Abnormal oil pressure may come from a
    faulty gauge, too little oil, diluted or contaminated oil, the wrong viscosity, a clogged
    screen, or a misadjusted relief valve. Erratic pressure that swings too high or too low calls
    for removing, cleaning, and inspecting the relief valve. Abnormal oil temperature may come from
    a faulty gauge, too little oil, contaminated oil, a clogged screen, or blocked cooler passages.
    Oil foaming is caused by diluted or contaminated oil or by a tank that has been filled too high.

- id: am-iii-g-turbine-oils
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Requirements for Turbine Engine Lubricants; Turbine Oil Health & Safety Precautions (pp. 6-18 to 6-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=264"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine engine oil is a synthetic lubricant that is thinner than piston engine oil, because a
    turbine has no reciprocating parts and runs on ball and roller bearings. Turbine oil needs low
    volatility so that it does not evaporate at altitude, and it must resist foaming and be harmless
    to seals. Synthetic oil forms less lacquer and coke at high temperature than petroleum oil does.
    Type I turbine oil meets MIL-L-7808. Type II oil meets MIL-PRF-23699 and is the most common.
    Oils that meet the same specification are mostly compatible, but most engine manufacturers
    advise against mixing brands indiscriminately. Repeated or prolonged skin contact with turbine
    oil can cause dermatitis, so wear gloves, eye protection, and protective clothing. Wash oil off
    the skin with soap and warm water, remove soaked clothing, and flush the eyes with fresh water
    after a splash. Spilled turbine oil can blister or discolor paint and should be wiped off with a
    petroleum solvent.

- id: am-iii-g-oil-analysis
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Spectrometric Oil Analysis Program; Typical Wear Metals & Additives (p. 6-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=266"
  last_reviewed_at: 2027-01-09
  text: >-
    A Spectrometric Oil Analysis Program (SOAP) identifies the microscopic wear metals suspended in
    used oil and measures them in parts per million (ppm). Every engine puts some wear metal into
    its oil, so results are recorded and compared from one sample to the next. A rise beyond the
    normal rate warns of wear or an approaching failure, often early enough for a smaller repair.
    Oil analysis is used on both reciprocating and turbine engines. The kind of metal helps locate
    the source. Iron comes from rings, cylinder walls, shafts, gears, and the valve train. Chromium
    comes mainly from plated rings and cylinders. Aluminum comes from pistons, rod bearings, and
    some bushings. Copper comes from bearings, thrust washers, and bronze bushings such as those at
    the rocker arms and piston pins. Tin and silver come from bearings. Nickel can point to
    bearings, valves, or guides. Lead is mostly contamination from leaded fuel.

- id: am-iii-g-turbine-tank-and-pumps
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Turbine Engine Lubrication Systems; Oil Tank; Oil Pump (pp. 6-20 to 6-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=266"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbine engine lubrication system cools the bearings as well as lubricating them, and may be
    of the wet-sump or dry-sump type. A pressure relief system holds oil pressure nearly constant,
    while in a full-flow system the pressure varies with engine speed. The turbine bearing at the
    exhaust end is the most critical point to lubricate because it runs hottest. The oil tank has
    expansion space for heated and foaming oil. A deaerator in the tank separates air from the
    returning scavenge oil. Most tanks are slightly pressurized to give a positive flow to the pump
    inlet. Oil pumps are usually of the gear or gerotor type, and one housing often holds both
    pressure and scavenge elements. The scavenge elements have more capacity than the pressure
    element, because returning oil is mixed with air and must not collect in the bearing sumps. A
    regulating valve limits pressure by bypassing oil to the pump inlet. A shear section in the
    drive shaft breaks if the pump seizes.

- id: am-iii-g-turbine-filters-and-jets
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Turbine Oil Filters; Oil Jets (pp. 6-23 to 6-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=269"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine oil filters protect high-speed ball and roller bearings and small oil passages from
    contamination. The main filter, near the pressure pump, uses a replaceable paper element or a
    stainless steel mesh rated at about 25 to 35 microns. A micron is a millionth of a meter. If the
    element clogs, a bypass valve opens and unfiltered oil goes to the bearings. Many engines have a
    pop-out indicator on the filter that shows bypassing and can be seen only by looking at the
    engine. An antidrain check valve, which opens at 4 to 6 psi, keeps tank oil from running into
    the sumps after shutdown. Coarse finger screens strain scavenge oil. Last-chance filters are
    fine screens at each bearing, just ahead of the oil jets, that catch anything able to plug a
    jet. Oil jets spray the bearings and shaft couplings through very small orifices. A clogged
    last-chance filter usually leads to bearing failure, so the main filter is checked often.

- id: am-iii-g-breathers-and-fuel-oil-coolers
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Lubrication System Breather Systems; Fuel-Oil Coolers (pp. 6-25 to 6-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=271"
  last_reviewed_at: 2027-01-09
  text: >-
    The breather system of a turbine engine removes excess air from the bearing cavities and vents
    it overboard once the oil has been separated out. Bearing compartments, the oil tank, and the
    accessory case are vented together so that their pressures stay equal. The tank vent may pass
    through a check relief valve that holds about 4 psi to help feed the oil pump. Air enters the
    accessory case with the scavenged oil. If that air cannot escape, the pressure stops oil from
    draining away from the bearings and forces it past the seals into the compressor. A fuel-oil
    cooler is a heat exchanger in which the fuel cools the oil and the oil warms the fuel. All fuel
    bound for the engine passes through the tubes of the exchanger, and the oil flows around those
    tubes. A thermostatic valve lets the oil bypass the cooler when it needs no cooling.

- id: am-iii-g-chip-detectors
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Deoiler; Magnetic Chip Detectors (p. 6-28)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=274"
  last_reviewed_at: 2027-01-09
  text: >-
    A magnetic chip detector is a magnet placed in the oil flow to attract and hold ferrous
    particles, giving evidence of wear or damage inside the engine. Chip detectors are generally
    installed where scavenge oil passes them: in the scavenge line for each scavenge pump, in the
    oil sumps, and in the oil tank. An engine may have a single detector or several. Because a
    detector works by magnetism, it catches iron and steel particles and does not attract nonferrous
    material. During maintenance, each detector is removed and examined for metal. A detector that
    has no metal on it is cleaned, reinstalled, and safety wired. Metal on a detector calls for an
    investigation to learn where it came from. The deoiler is a separate unit that recovers oil from
    breather air. A spinning impeller in the deoiler throws the oil outward to drain to a sump or
    tank, while the lighter air passes through the center and goes overboard.

- id: am-iii-g-metal-in-the-oil
  title: "FAA-H-8083-32B, Chapter 8"
  section: "Metal Particles in the Oil (p. 8-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=329"
  last_reviewed_at: 2027-01-09
  text: >-
    Metal particles on an oil screen or magnetic chip detector generally indicate a partial internal
    failure of the engine. Carbon can break loose inside an engine in hard pieces that look like
    metal, so the material must be identified before an engine is removed. A magnet shows whether
    the particles are ferrous, and any ferrous metal in the screens is a reason for concern. A very
    small amount of nonferrous metal can be normal, particularly after major engine work. Once the
    particles are known to be metal, the probable extent of the damage is judged from what was
    found. If there are only small particles like filings, the usual step is to drain and refill the
    oil, run the engine on the ground, and inspect the screens and chip detectors again. An engine
    that shows no more material may stay in service, subject to the manufacturer's instructions, and
    is watched closely for any sign of trouble.

- id: am-iii-g-turbine-oil-servicing
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Turbine Engine Oil System Maintenance (pp. 6-31 to 6-32)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=277"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine oil system maintenance is mostly a matter of checking quantity, cleaning or replacing
    filters, and adjusting pressure. Oil level is read from a dipstick or sight gauge, and on a
    turbine engine the check is made just after shutdown. Oil and filter change intervals differ
    widely among engines because oil temperatures differ among installations, so the manufacturer's
    instructions apply. The oil filter is removed at each regular inspection. A cleanable element is
    soaked briefly in an approved carbon remover, rinsed in solvent, and blown dry. The filter is
    reinstalled with a new seal, torqued, and lockwired. Oil pressure is set with the relief valve
    screw, clockwise to raise it and counterclockwise to lower it. The screw is turned with the
    engine at idle, and the pressure is then checked at the specified power. Regular inspections
    also cover leaks and security in the scavenge and breather systems, the chip detectors, and the
    last-chance filters.
