- id: am-ii-g-oxygen-forms
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Gaseous Oxygen; Chemical or Solid Oxygen (pp. 16-3 to 16-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=914"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft carry breathing oxygen mainly as a compressed gas or in solid chemical generators.
    Oxygen does not burn, but it reacts violently with oil, grease and fuel. Aviator's breathing
    oxygen is tested for water content, because moisture could freeze in the small passages of
    valves and regulators and stop the flow. Cylinders for aircraft use must be marked as aviator's
    breathing oxygen and are usually green. A chemical oxygen generator, or oxygen candle, holds
    sodium chlorate in an insulated stainless steel case and gives off oxygen and heat as it burns.
    A firing pin or an electrically heated wire starts the reaction. Once lit, a generator cannot be
    stopped, and typically supplies oxygen for 10 to 20 minutes. Generators weigh about a third as
    much as an equivalent gaseous system and need little maintenance until they expire. A used
    generator must be replaced. Generators are shipped as hazardous material, properly packed and
    with their igniters deactivated.

- id: am-ii-g-oxygen-cylinders
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Oxygen Storage Cylinders (pp. 16-6 to 16-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=917"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft oxygen cylinders store gaseous oxygen at high pressure, traditionally 1,800 to 1,850
    psi. Cylinders may be steel, heavy-walled aluminum, or a light aluminum shell wrapped with
    Kevlar, and most are painted green. The common steel types are the 3AA and the 3HT. Each
    cylinder must meet a Department of Transportation (DOT) specification and pass periodic
    hydrostatic tests. In a hydrostatic test, the cylinder is filled with water and pressurized to
    five-thirds of its rating, and must not leak, rupture or deform beyond limits. Most cylinders
    also have a life limit in years or filling cycles. Manufacture and test dates are stamped near
    the neck, or shown on an epoxy-coated placard on a composite cylinder. An oxygen cylinder is
    considered empty below 50 psi. Residual pressure keeps out moist air, which could corrode the
    cylinder or form ice in the system, so an installed cylinder that has dropped below 50 psi
    should be removed from service.

- id: am-ii-g-oxygen-delivery
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Demand-Flow or Pressure-Demand Systems (pp. 16-9 to 16-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=920"
  last_reviewed_at: 2027-01-09
  text: >-
    A demand-flow oxygen system delivers oxygen only while the user inhales, so the supply lasts
    longer than in a continuous-flow system. Demand systems use close-fitting masks and are typical
    for the crews of high-performance and transport aircraft. A reducer lowers cylinder pressure to
    roughly 60 to 85 psi for the individual regulators. A diluter-demand regulator mixes cabin air
    with the oxygen on each breath. With the regulator set to normal, an aneroid admits more oxygen
    and less air as cabin altitude rises, reaching pure oxygen at about 34,000 feet. The user can
    select 100 percent oxygen at any altitude. The emergency setting bypasses the demand function
    and gives a continuous flow of pure oxygen. A pressure-demand regulator forces oxygen into the
    lungs under pressure, and suits routine flight at 40,000 feet or higher. Both regulator types
    are made in panel-mounted and mask-mounted versions.

- id: am-ii-g-oxygen-servicing
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Servicing Gaseous Oxygen (pp. 16-16 to 16-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=927"
  last_reviewed_at: 2027-01-09
  text: >-
    Gaseous oxygen servicing includes leak testing, filling and purging, all with equipment that is
    free of oil and grease. Leaks are located with an oxygen-safe leak check fluid, and the system
    is depressurized before a leaking fitting is tightened or opened. Before filling, hydrostatic
    test dates are checked, the cart is grounded to the aircraft, and air is purged from the hose.
    Valves are opened slowly and filling proceeds slowly to avoid overheating. Filling starts from
    the cart cylinder whose pressure is the least above that of the aircraft cylinder, then moves to
    successively higher cylinders. The final pressure comes from a temperature chart, and is higher
    on a hot day and lower on a cold day. A system that has been open or depleted for over 2 hours,
    or may be contaminated, must be purged. Moisture is the main contaminant. Nitrogen or dry air
    may be blown through the lines, but the final purge must be made with pure oxygen.

- id: am-ii-g-oxygen-safety
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Prevention of Oxygen Fires or Explosions (pp. 16-20 to 16-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=931"
  last_reviewed_at: 2027-01-09
  text: >-
    Oxygen fire prevention depends on keeping oxygen away from petroleum products and ignition
    sources. Hands, clothing and tools must be clean and free of grease, and a dedicated set of
    tools is good practice. Work is done outdoors where possible, with an extinguisher at hand, the
    area roped off, and aircraft electrical power unused. Smoking and open flames are banned within
    at least 50 feet. The cylinder valve is closed and pressure is released before maintenance, and
    fittings are loosened slowly. Open lines and components are closed with proper protective caps
    and plugs, never with adhesive tape. Oxygen lines should clear moving parts, electrical wiring
    and fluid lines by at least 2 inches, and must be kept away from hot ducts. Only lubricants,
    sealers and cleaners approved for oxygen may be used. Every opening of the system is followed by
    a pressure and leak check. Cylinders are stored in a cool, ventilated area away from heat and
    petroleum.

- id: am-ii-g-pressurization-terms
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Pressurization Terms (pp. 16-22 to 16-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=933"
  last_reviewed_at: 2027-01-09
  text: >-
    Cabin altitude, cabin differential pressure and cabin rate of climb are the three basic terms of
    aircraft pressurization. Cabin altitude is the standard-day altitude at which the atmosphere has
    the same pressure as the air in the cabin. A cabin held at 10.92 psi, for example, has a cabin
    altitude of 8,000 feet. A lower cabin pressure therefore means a higher cabin altitude. Cabin
    differential pressure is the pressure inside the cabin minus the ambient pressure outside, and
    is stated in pounds per square inch differential (psid). With cabin pressure held constant, the
    differential grows as the aircraft climbs into thinner air. Cabin rate of climb is the speed at
    which cabin pressure is changing, stated as feet per minute of cabin altitude.

- id: am-ii-g-pressurization-modes
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Pressurization Modes (p. 16-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=938"
  last_reviewed_at: 2027-01-09
  text: >-
    Cabin pressurization is controlled in either the isobaric mode or the constant differential
    mode. The isobaric mode holds the cabin at the altitude that the crew has selected, even as the
    aircraft climbs or descends, and is the normal operating condition. The constant differential
    mode holds a fixed difference between cabin pressure and outside pressure. If the aircraft
    climbs so high that the selected cabin altitude would overstress the fuselage, the system
    changes automatically from isobaric to constant differential control. The change occurs before
    the structural limit is reached, and the cabin altitude then rises with any further climb
    regardless of the selection. The system also controls how fast cabin pressure changes, typically
    at 300 to 500 feet per minute, either automatically or by crew selection. The word mode may also
    refer to automatic, standby or manual operation of the pressurization controls.

- id: am-ii-g-outflow-and-safety-valves
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Cabin Air Pressure Regulator & Outflow Valve; Cabin Air Pressure Safety Valve Operation (pp. 16-30 to 16-32)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=941"
  last_reviewed_at: 2027-01-09
  text: >-
    The outflow valve controls cabin pressure by regulating how much air leaves the cabin. Moving
    the outflow valve toward closed raises cabin pressure, and opening it lowers the pressure.
    Outflow valves may be pneumatic, or may be driven by electric motors on signals from a cabin
    pressure controller. A cabin safety valve is a relief valve that opens at a preset differential,
    between 8 and 10 psid on many aircraft, to protect the structure if normal control fails. A
    cabin altitude limiter closes the outflow valves if cabin pressure drops well below normal. A
    negative pressure relief valve opens inward to keep outside pressure from exceeding cabin
    pressure, a load for which the pressure vessel is not designed. A dump valve, operated
    automatically or from the flight deck, removes cabin pressure quickly in an emergency or for
    maintenance. Some aircraft have an emergency mode that feeds mixed bleed and ram air to the
    cabin if the packs fail.

- id: am-ii-g-air-distribution
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Air Distribution (pp. 16-33 to 16-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=944"
  last_reviewed_at: 2027-01-09
  text: >-
    The cabin air distribution system is the ducting that carries conditioned air from its source
    through a pressurized aircraft. Air typically enters at ceiling vents, leaves at floor vents,
    and flows aft under the floor to the outflow valve. Temperature is set by mixing conditioned air
    with hot bleed air, and large aircraft have several zones with their own selectors and mixing
    valves. On most aircraft, the distribution system also ducts and circulates cooling air to the
    electronics equipment bays. The gasper system takes air from the cold air manifold and uses a
    fan to deliver it to adjustable nozzles above the passengers. Other common components include
    inline fans, check valves, jet pumps, overheat switches and temperature sensors. A ground
    receptacle lets an external source heat or cool the cabin without running the engines or the
    auxiliary power unit. A check valve stops that ground air from backing up into the packs.

- id: am-ii-g-air-cycle-machine
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Air Cycle Air Conditioning: Component Operation (pp. 16-36 to 16-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=947"
  last_reviewed_at: 2027-01-09
  text: >-
    An air cycle air conditioning pack cools engine bleed air with ram air heat exchangers and an
    air cycle machine (ACM). The pack valve admits bleed air from the pneumatic manifold and closes
    if the pack overheats. The air passes through the primary heat exchanger, the ACM compressor,
    the secondary heat exchanger, and finally the ACM turbine. Compression raises the air's
    temperature, which helps the secondary heat exchanger to pass heat to the ram air. The air then
    gives up energy by driving the turbine, which turns the compressor on a common shaft, and by
    expanding at the outlet. Turbine discharge air is near freezing. In flight, ram air doors
    regulate the cooling flow over the heat exchangers. On the ground, a fan supplies the cooling
    flow instead. A mixing valve, or temperature control valve, blends warm air that has bypassed
    the cooling components with the cold pack air to give the selected cabin temperature.

- id: am-ii-g-water-separator
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Water Separator (pp. 16-39 to 16-40)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=950"
  last_reviewed_at: 2027-01-09
  text: >-
    The water separator in an air cycle system removes the moisture that condenses when air is
    chilled in the expansion turbine. Foggy air passes through a fiberglass sock, which gathers the
    mist into larger drops. The separator's internal shape then swirls the air so that the water
    collects on the walls and drains away while dry air continues to the cabin. The separation needs
    no moving parts, and a bypass valve opens if the unit becomes blocked. Turbine discharge air can
    be cold enough to freeze the water in the separator and restrict the airflow. A temperature
    sensor therefore controls a refrigeration bypass valve, also called the anti-ice valve or
    35-degree valve. The refrigeration bypass valve routes a little warm air around the air cycle
    machine and adds it just upstream of the separator to keep the flow above freezing. Some systems
    spray the collected water into the ram air to improve heat exchanger cooling.

- id: am-ii-g-vapor-cycle
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Theory of Refrigeration; Vapor Cycle Air Conditioning System Components (pp. 16-43 to 16-45)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=954"
  last_reviewed_at: 2027-01-09
  text: >-
    A vapor cycle air conditioner moves cabin heat outside by evaporating and condensing a
    refrigerant in a closed loop. The compressor sends hot, high-pressure vapor to the condenser,
    where outside air cools it into a high-pressure liquid. The liquid passes through the
    receiver-dryer to the expansion valve, which sprays it at low pressure into the evaporator. In
    the evaporator, the refrigerant absorbs cabin heat and boils into a low-pressure vapor that
    returns to the compressor. The compressor and the expansion valve divide the high side from the
    low side. The receiver-dryer stores and filters the liquid, and its desiccant captures water
    that would otherwise form acid or freeze in the expansion valve. Bubbles in the receiver-dryer's
    sight glass indicate a low charge. R134a has largely replaced ozone-depleting R12, and the two
    refrigerants must not be mixed or substituted. Liquid refrigerant freezes skin and eyes on
    contact, so gloves and goggles are required.

- id: am-ii-g-expansion-valve
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Expansion Valve; Evaporator (pp. 16-45 to 16-47)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=956"
  last_reviewed_at: 2027-01-09
  text: >-
    The thermostatic expansion valve meters refrigerant into the evaporator of a vapor cycle system
    and drops it from high to low pressure. The valve should admit only as much refrigerant as can
    boil away completely in the evaporator. A sensing bulb on the evaporator outlet opens the valve
    farther when the leaving vapor is too warm, and a superheat spring moves the valve toward closed
    when the outlet is cold. Too little refrigerant gives poor cooling. Too much refrigerant lets
    liquid leave the evaporator and reach the compressor, which can break because liquid does not
    compress. Large evaporators use an externally equalized valve, recognized by an extra small line
    from the evaporator outlet. The evaporator is a finned coil over which a fan blows cabin air.
    Water that condenses on the coil is collected and drained overboard. Bent fins or ice on the
    evaporator restrict the airflow and reduce cooling.

- id: am-ii-g-vapor-cycle-servicing
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Leak Test; Purging the System; Evacuating the System; Charging the System (pp. 16-55 to 16-57)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=966"
  last_reviewed_at: 2027-01-09
  text: >-
    Vapor cycle servicing consists of leak testing, recovering the refrigerant, evacuating and
    recharging. An empty system is given a partial charge of about 50 psi so that a detector can
    find the leak. Before a system is opened, its refrigerant must be captured with recovery
    equipment. Any system that has been opened or has lost its charge is evacuated before
    recharging. The vacuum pump lowers the pressure until water in the system boils, and then draws
    out the vapor. Even a few drops of water can freeze in the expansion valve and block it. The
    charge is measured by weight. Refrigerant first enters the high side with the compressor off.
    The high side valve is then closed, and the running compressor draws the rest into the low side
    as vapor, since liquid would damage it. In a healthy system, outlet air is about 40 to 50 °F,
    high side lines feel warm, and both receiver-dryer lines are equally warm.

- id: am-ii-g-bleed-air-and-exhaust-heat
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Bleed Air Systems; Exhaust Shroud Heaters (pp. 16-57 to 16-59)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=968"
  last_reviewed_at: 2027-01-09
  text: >-
    Bleed air heaters and exhaust shroud heaters warm the cabin with heat from the engine. A turbine
    aircraft's bleed air heater mixes hot compressor air with ambient or recirculated cabin air and
    distributes it through ducts. Most light single-engine airplanes use an exhaust shroud heater
    instead. Outside air flows through a metal jacket around part of the exhaust system and enters
    the cabin through a firewall valve. The main hazard of an exhaust shroud heater is carbon
    monoxide, since even a tiny crack can admit a fatal amount to the cabin. Exhaust heat exchangers
    are checked, often every 100 hours, by pressurizing the exhaust system with air and applying a
    soap solution. Some must be removed and pressurized under water. Studs welded to a muffler
    improve heat transfer, but each weld is a possible leak. An aircraft with a shroud heater should
    carry a carbon monoxide detector.

- id: am-ii-g-combustion-heaters
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Combustion Heaters (pp. 16-59 to 16-61)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=970"
  last_reviewed_at: 2027-01-09
  text: >-
    A combustion heater burns aircraft fuel in a sealed chamber to warm the cabin independently of
    the engines. Combustion air is supplied by a blower and exhausted overboard. Ventilating air,
    which is kept completely separate, flows between the chamber and an outer shroud and then into
    the cabin. Ram air provides ventilating flow in flight, and a fan controlled by the squat switch
    provides it on the ground. Ignition is continuous while the heater is on. The thermostat
    regulates temperature by opening and closing a fuel solenoid valve. A pressure switch prevents
    fuel flow unless combustion air is present. A duct limit switch cuts off fuel when the duct gets
    too hot, usually from lack of ventilating air. An overheat switch, set higher, shuts off the
    fuel and locks the heater out until maintenance finds the cause. Inspection covers inlets and
    outlets, filters, the spark plug, controls, fuel leaks, and cracks in the chamber or shroud.

- id: am-ii-g-oxygen-blowout-disc
  title: "FAA-H-8083-31B, Chapter 16"
  section: "Chemical Oxygen Systems; Gaseous Oxygen Systems (relief valve) (pp. 16-15 to 16-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=926"
  last_reviewed_at: 2027-01-09
  text: >-
    An oxygen blowout disc is an external indicator, usually green, that shows whether a gaseous
    oxygen system has relieved excess pressure. The cylinder's relief valve is plumbed to the disc,
    which is mounted in the fuselage skin for easy viewing on a walk-around. A missing disc shows an
    overpressure discharge, which needs investigation before flight. Chemical oxygen systems avoid
    high-pressure cylinders, regulators and long tubing runs, because they make oxygen only when it
    is needed. On airliners, each group of seats has its own generator in the overhead passenger
    service unit (PSU). A loss of cabin pressure, or a crew switch, opens the compartment and lets
    the masks fall. Pulling a mask down then fires the generator through an ignition hammer or an
    electric current. The flow is continuous, is metered by orifices at the hose fittings, and lasts
    10 to 20 minutes, which allows a descent to a safe altitude.
