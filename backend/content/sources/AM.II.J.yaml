- id: am-ii-j-fuel-jettison
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Storage System (pp. 14-2 to 14-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=825"
  last_reviewed_at: 2027-01-09
  text: >-
    A fuel jettison system, also called a fuel dump system, lets the crew of a large aircraft
    discharge fuel in flight to bring gross weight down to the allowable landing weight. The tank
    boost pumps feed a manifold, from which the fuel leaves through dump chutes at the wingtips so
    that it flows clear of the aircraft. A jettison system must be designed and built so that it
    creates no fire hazard. More generally, a fuel storage system must hold enough fuel for at least
    half an hour at maximum continuous power or thrust, and must be able to jettison fuel safely
    where landing requires it. Every tank has to withstand its likely operating loads and be
    isolated from compartments that people occupy. Tanks must also be protected from hazardous
    temperatures, and must not lose significant fuel through the vents during transfer or normal
    operation.

- id: am-ii-j-vapor-lock
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Vapor Lock (pp. 14-3 to 14-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=826"
  last_reviewed_at: 2027-01-09
  text: >-
    Vapor lock is a blockage of fuel flow that occurs when gasoline turns to vapor in the lines or
    components between the tank and the carburetor. The causes are hot fuel, low pressure on the
    fuel, and excessive turbulence in the flow. Vapor lock is most likely on a warm day in an
    aircraft whose engine-driven pump sucks fuel from the tanks. Sharp bends in the tubing swirl the
    fuel and encourage vapor to form. A rapid climb adds to the risk, because pressure in the tank
    falls while the fuel is still warm. Aviation gasoline is refined to a vapor pressure of 5.5 to
    7.0 psi at 100 °F, but temperatures under the cowling can be higher than that. The usual
    prevention is a boost pump in the tank, which pushes the fuel toward the engine under pressure
    so that it stays liquid.

- id: am-ii-j-fuel-identification
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Identification; Turbine Engine Fuels (pp. 14-6 to 14-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=829"
  last_reviewed_at: 2027-01-09
  text: >-
    Aviation fuels are identified by grade and color, and only the fuels that the manufacturer
    specifies may be used. Aviation gasoline (AVGAS) is dyed: 100LL is blue, grade 100 or 100/130 is
    green, the discontinued 80/87 was red, and 82UL and 115/145 are purple. Jet fuel is colorless or
    straw colored. An unrecognizable color may mean mixed or contaminated fuel and must be
    investigated before flight. Turbine fuel is more viscous and far less volatile than gasoline,
    and must never be put in a gasoline engine's fuel system. Jet A and Jet A-1 are kerosene fuels.
    Jet A, the usual fuel in the continental United States, has a freezing point of −40 °F, compared
    with about −53 °F for Jet A-1. Jet B is a wide-cut blend of kerosene and gasoline that freezes
    at about −58 °F. Its higher volatility and low freezing point suit Jet B to cold regions such as
    Alaska and Canada.

- id: am-ii-j-gravity-and-pump-feed
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Gravity Feed Systems; Pump Feed Systems (pp. 14-9 to 14-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=832"
  last_reviewed_at: 2027-01-09
  text: >-
    Small single-engine airplanes use either a gravity-feed or a pump-feed fuel system. A
    gravity-feed system needs no pump, because the tanks in a high wing are above the engine. The
    tanks are vented to the atmosphere, and are also vented to each other so that their pressures
    stay equal when both feed together. The selector offers left, right, both and off positions, and
    fuel then passes through the main strainer to the carburetor. Low-wing and mid-wing airplanes
    need pumps, since their tanks are not above the engine. A typical pump-feed selector offers only
    left, right and off, so the tank vent spaces need not be connected. An engine-driven pump is the
    primary source of pressure, and an electric pump is typically plumbed in parallel with it. The
    electric pump supplies pressure for starting, takes over if the engine-driven pump fails, and
    prevents vapor lock at high altitude.

- id: am-ii-j-transport-fuel-systems
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Jet Transport Aircraft Fuel Systems (pp. 14-13 to 14-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=836"
  last_reviewed_at: 2027-01-09
  text: >-
    A jet transport fuel system consists of storage, vent, distribution, feed and indicating
    subsystems. Most fuel is held in integral wing tanks. Surge tanks outboard of the main tanks are
    normally empty, and serve to vent the system and catch overflow, which drains back through a
    check valve. A single-point station allows pressure fueling and defueling, and automatic
    shutoffs close the fueling valves before the tanks overfill. In-tank boost pumps, usually two
    per tank, send fuel to each engine through that engine's shutoff valve, which must be open for
    the engine to receive fuel. Crossfeed valves and a manifold let any tank supply any engine,
    which is one way to manage fuel balance. A transfer system, where fitted, moves fuel from tank
    to tank, and its pumps and manifold may also be used for jettison. Boost pump bypasses keep fuel
    flowing if a pump fails. A low-pressure light for each boost pump senses pressure at the pump
    outlet.

- id: am-ii-j-bladder-and-integral-tanks
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Bladder Fuel Tanks; Integral Fuel Tanks (pp. 14-21 to 14-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=844"
  last_reviewed_at: 2027-01-09
  text: >-
    A bladder tank is a flexible fuel cell, and an integral tank is a sealed part of the aircraft
    structure. A bladder can be rolled up, inserted through a small opening, and clipped into its
    bay. The bladder must lie smooth, especially on the bottom, because wrinkles keep water and
    sediment from reaching the sump. Bladders need to stay wet, so one that will be stored empty for
    long is commonly wiped inside with clean engine oil. An integral tank, or wet wing, is formed by
    sealing skin and structure with a two-part, fuel-resistant sealant, and gives the most volume
    for the least weight. Ribs act as baffles against sloshing. Baffle check valves let fuel flow
    inboard toward the boost pumps but not outboard, so the pumps stay supplied during maneuvers.
    Integral tanks have sealed access panels for inspection and repair. Entering a tank requires
    draining, vapor purging, respiratory equipment and a full-time spotter outside.

- id: am-ii-j-fuel-lines
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Lines & Fittings (pp. 14-23 to 14-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=846"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft fuel lines are rigid tubes or flexible hoses sized for the system's required flow.
    Rigid lines are usually aluminum alloy, with stainless steel in engine compartments, wheel wells
    and other exposed areas. Approved flexible hose is used where parts vibrate relative to each
    other, and its printed lay line reveals any twist. A fire sleeve, held by steel clamps at the
    end fittings, protects a line from fire and abrasion. A leaking fitting must not be
    overtightened. If correct torque does not stop the leak, the line is depressurized and the
    fitting is opened and inspected. Fuel lines are kept apart from electrical wiring, and wires are
    never clamped to them. Where separation is impossible, the fuel line goes below the wiring so
    that a leak cannot drip on it. Metal lines and components are bonded to the structure to drain
    the static charge made by flowing fuel. Fittings must align without being drawn together by
    their threads. A rigid line between two fixed points needs a bend to absorb vibration and
    thermal expansion.

- id: am-ii-j-boost-and-ejector-pumps
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Centrifugal Boost Pumps; Ejector Pumps (pp. 14-28 to 14-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=851"
  last_reviewed_at: 2027-01-09
  text: >-
    A centrifugal boost pump is an electrically driven impeller pump, in or on the bottom of a fuel
    tank, that keeps the feed system under positive pressure. Screened fuel enters at the impeller's
    center and is thrown outward. The boost pump supplies and backs up the engine-driven pump,
    prevents vapor lock, and may transfer fuel between tanks. An outlet check valve prevents reverse
    flow. A bypass valve lets the engine-driven pump draw fuel when the boost pump is off. A pump
    removal valve allows an externally mounted pump to be changed without draining the tank. An
    ejector pump sends part of the boost pump's output through a venturi. The low pressure in the
    venturi draws in fuel from elsewhere in the tank and delivers it to the boost pump's
    compartment. Ejectors and flapper valves together keep the pump inlet submerged, which prevents
    cavitation and cools the pump.

- id: am-ii-j-strainers-and-filters
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Filters (pp. 14-32 to 14-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=855"
  last_reviewed_at: 2027-01-09
  text: >-
    Fuel strainers are coarse screens that stop large debris, and fuel filters are finer elements
    that trap sediment and help to hold back water. A tank's outlet sits above its sump, so that
    water and dirt collect below it for draining. A finger screen at the outlet provides enough area
    to catch debris while still passing fuel. The main strainer lies between the tank outlet and the
    metering device, normally at the system's low point, and has a drain. A gascolator is a main
    strainer with a sediment bowl, in which water settles because it is heavier than fuel. Turbine
    aircraft use micronic filters that capture particles of about 10 to 25 microns. Because such a
    fine element can be blocked by debris or ice, the filter has a relief valve that bypasses fuel
    around it. A high differential pressure across the filter indicates blockage, and a pressure
    switch or a switch on the bypass valve lights a flight deck warning.

- id: am-ii-j-fuel-heaters
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Heaters & Ice Prevention (pp. 14-35 to 14-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=858"
  last_reviewed_at: 2027-01-09
  text: >-
    A fuel heater is a heat exchanger that keeps ice from blocking the fuel filter of a turbine
    aircraft. At high altitude, water in the cold fuel freezes into crystals that can collect on the
    filter element. When the element is blocked, a valve bypasses unfiltered fuel to the engine.
    Warming the fuel prevents new ice and melts any that has formed. An air-to-fuel heater uses
    compressor bleed air. An oil-to-fuel heater, often called a fuel-cooled oil cooler (FCOC), uses
    hot engine oil. Fuel heat is often applied only as needed, and the crew decides from the filter
    bypass lights and the fuel temperature gauge. Other heaters are automatic, with a thermostatic
    valve that admits the hot air or oil. A hydraulic fluid cooler inside a tank also warms the fuel
    continuously on some aircraft.

- id: am-ii-j-quantity-indication
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Quantity Indicating Systems (pp. 14-36 to 14-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=859"
  last_reviewed_at: 2027-01-09
  text: >-
    A fuel quantity indicating system may be direct-reading, mechanical, electric or electronic.
    Sight glasses and float rods need no power but must be near the flight deck. In the common
    direct current electric system, a float moves the wiper of a variable resistor, which changes
    the current in a ratiometer indicator. Large aircraft use capacitance systems, whose tank probes
    have no moving parts. Each probe has two concentric plates, and its capacitance changes as fuel
    replaces air as the dielectric between them. Several probes wired in parallel keep the total
    steady as the aircraft's attitude changes. A bridge circuit compares the probes with a reference
    capacitor, and the quantity is shown by weight. A compensator, mounted low so that it is always
    submerged, corrects for the effect of temperature on the fuel. A totalizer adds up all tanks.
    Drip sticks give a manual check without electrical power: a stick is lowered until fuel drips
    from it, and its reading is converted with a chart.

- id: am-ii-j-fuel-leaks
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Location of Leaks & Defects; Fuel Leak Classification (pp. 14-45 to 14-46)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=868"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft fuel leaks are classified as a stain, a seep, a heavy seep or a running leak, by the
    size of the wet area that forms in 30 minutes. A stain is under 3/4 inch across. A seep is 3/4
    inch to 1 1/2 inches across, and a heavy seep is 1 1/2 to 4 inches. A running leak pools and
    drips, and may travel a long way along the skin. Any leak into a space where vapor can collect
    must be repaired before flight because of the risk of fire or explosion. Repair of an external
    leak that cannot be ignited may sometimes be deferred under the manufacturer's instructions,
    provided that its source is found and watched. Leaks often start at line connections. Gasoline
    leaves a dye mark or an unusually clean area. Jet fuel evaporates slowly and becomes visible as
    dirt sticks to it.

- id: am-ii-j-tank-repair
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fuel Tank Repair (pp. 14-46 to 14-48)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=869"
  last_reviewed_at: 2027-01-09
  text: >-
    Fuel tank repair follows the manufacturer's instructions and generally matches the tank's
    original construction. A welded tank is removed and purged of fuel vapor with steam, hot water
    or inert gas before any welding, to prevent an explosion. Flux and debris are cleaned out
    afterward. The repair is leak checked with soap solution and very low air pressure, commonly 0.5
    to 3.5 psi, with the tank supported as it is in the aircraft. A bladder that is punctured
    through is patched both inside and outside. Before anyone enters an integral tank, it is
    drained, dried, ventilated and tested with a combustible-gas indicator. The technician wears a
    respirator and clothing that does not generate static, ventilation runs continuously, and an
    observer stays outside. Failed integral tank sealant is removed with a nonmetallic scraper, and
    the last traces with aluminum wool. New sealant must cure and be leak checked before the tank is
    refilled.

- id: am-ii-j-fuel-contamination
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Water; Surfactants; Microorganisms; Foreign Fuel Contamination (pp. 14-50 to 14-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=873"
  last_reviewed_at: 2027-01-09
  text: >-
    Common aircraft fuel contaminants include water, microorganisms and the wrong type of fuel.
    Entrained water makes fuel look cloudy, mainly toward the bottom, and needs time after fueling
    to settle into the sumps. Water also condenses in the air space of a partly filled tank, so
    tanks are best filled after flight. Microorganisms in turbine fuel live in free water and feed
    on the fuel. Microbial growth forms a brown, gray, red or black slime that clogs filters, upsets
    quantity indicators and corrodes the tank. The best control is to keep water from accumulating
    by draining the sumps, helped by biocides. Surfactants are soaplike chemicals that keep water
    and dirt suspended in the fuel and leave a sudsy residue in filters and sumps. Misfueling must
    be corrected before flight. If no pump or engine has been run, the tanks are drained, flushed
    with the correct fuel and refilled. If an engine has run, the entire system is drained and
    flushed, and the engine gets a compression test, a borescope inspection, an oil and filter
    check, and a full run-up.

- id: am-ii-j-fueling-and-defueling
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Fueling & Defueling Procedures (pp. 14-55 to 14-57)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=878"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft are fueled either over the wing or by pressure through a single point, and both fueling
    and defueling are done outdoors, where vapor cannot build up. The required fuel is placarded at
    the filler or fueling station. The truck is bonded to the aircraft, and an over-the-wing
    nozzle's bonding wire is attached before the cap is opened. The nozzle is kept touching the
    filler neck, is not pushed to the tank bottom, and is never left unattended. For pressure
    fueling, the truck's delivery pressure must be correct for the aircraft, and an automatic
    shutoff may close the fueling valves when the tanks are full. Defueling takes the same
    precautions, including bonding and fire extinguishers, and tanks may have to be emptied in a set
    sequence to avoid structural damage. Pressure-fueled aircraft are normally defueled through the
    fueling port, using the boost pumps or the truck's pump. Fuel suspected of contamination is kept
    apart from good fuel.

- id: am-ii-j-caps-and-selector-valves
  title: "AC 43.13-1B, Chapter 8"
  section: "Par. 8-33 Fuel tank caps, vents, and overflow lines; Par. 8-34 Selector valves (pp. 8-25 to 8-26)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=463"
  last_reviewed_at: 2027-01-09
  text: >-
    Fuel caps, vents and selector valves are inspected because a fault in any of them can starve the
    engine. A cap must be the correct type and size and have a sound O-ring. An unvented cap fitted
    in place of a vented one lets tank pressure fall as fuel is used, until the flow stops or the
    tank collapses. That failure comes sooner with a full tank. Vents and overflow lines are checked
    for obstruction and correct position. To check a selector or shutoff valve for internal leakage,
    turn it off, drain the strainer bowl, and see whether fuel keeps flowing in. Valves downstream
    of a boost pump are checked with the pump running. A selector handle must move smoothly, have
    positive detents and stops, and agree with the valve's true position. Worn detents or linkage
    can leave the valve partly closed and restrict fuel flow. Required placards and filler markings
    must be complete and legible.

- id: am-ii-j-pressure-warning
  title: "FAA-H-8083-31B, Chapter 14"
  section: "Pressure Warning Signal; Valve-In-Transit Indicator Lights (pp. 14-44 to 14-45)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=867"
  last_reviewed_at: 2027-01-09
  text: >-
    A fuel pressure warning signal alerts the crew when fuel pressure leaves its normal range. In a
    simple low-pressure switch, fuel pressure on a diaphragm holds the contacts open. When the
    pressure drops too far, the contacts close and complete the circuit to a warning light. Most
    turbine aircraft have such a switch at each boost pump outlet, with the light next to that
    pump's switch on the fuel panel. A valve-in-transit light shows that a fuel valve is moving
    between positions. Contacts in the valve turn the light off when the valve is either fully open
    or fully closed, so a light that stays on shows incomplete travel. Some aircraft use lights
    marked OPEN and CLOSED instead, and digital displays draw the valve positions on a screen. These
    indications matter because valves route fuel to the engines, between tanks, and overboard during
    jettison.
