- id: am-iii-k-internal-cooling
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Turbine Engine Cooling (p. 6-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=284"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine engine cooling relies mainly on air passing through the inside of the engine, because
    combustion is continuous. With only enough air for an ideal 15:1 mixture, internal temperature
    would exceed 4,000 °F. The engine therefore takes in a large surplus of air, which holds the hot
    section to about 1,500 to 2,100 °F. Secondary air forms a thin, fast film over the inner and
    outer surfaces of the combustion liners. More cool air mixes with the burned gas behind the
    burners, just ahead of the turbine. Air bled from the compressor is led to the bearings and
    other internal parts and is then discharged into the exhaust stream. The outside of the engine
    is hottest around the turbine, where the metal case conducts heat outward. On a turbofan, fan
    air cools the engine exterior and nacelle. The compartment is often divided into a forward cold
    section and an aft hot section, and case drains carry leaking fluid overboard so that it cannot
    collect.

- id: am-iii-k-nacelle-zone-cooling
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Accessory Zone Cooling (pp. 6-38 to 6-40)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=284"
  last_reviewed_at: 2027-01-09
  text: >-
    Nacelle zone cooling divides a turbofan installation into compartments that are separated by
    fireproof bulkheads and seals. Each zone receives a calibrated airflow that keeps its
    temperature acceptable and sweeps out harmful vapors. In a typical installation, zone 1
    surrounds the fan case and houses the electronic engine control (EEC) and the accessory case.
    Zone 1 is ventilated by ram air from an inlet in the nose cowl, and the air leaves through
    louvers in the fan cowling. A pressure relief door opens if compartment pressure becomes too
    high. Zone 2 surrounds the intermediate compressor case and is cooled by fan air that enters at
    the top and returns to the fan stream at the bottom. Zone 3 covers the core from the
    high-pressure compressor to the turbine and receives air from the precooler exhaust and other
    sources. Zones 2 and 3 contain fuel and oil lines, so removing vapor from them is important.

- id: am-iii-k-insulation-blankets
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Turbine Engine Insulation Blankets (p. 6-40)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=286"
  last_reviewed_at: 2027-01-09
  text: >-
    An insulation blanket is a covering placed around the exhaust duct or afterburner of a gas
    turbine, where the surface temperature is very high. The blanket lowers the temperature of the
    nearby aircraft structure. The blanket also keeps leaking fuel or oil from touching hot engine
    parts, where the fluid could ignite. A typical blanket combines two materials that do different
    jobs. Fiberglass is the low-conductance layer, which slows the passage of heat through the
    blanket. Aluminum foil is the radiation shield, which reflects radiant heat. An outer covering
    protects those layers so that the blanket does not soak up oil. Insulation blankets have been
    widely used in installations that need a long exhaust duct. Some auxiliary power units (APUs) in
    the tail cones of transport aircraft use another method, in which air flowing around the
    tailpipe cools it and protects the surrounding structure.

- id: am-iii-k-exhaust-cone-and-shrouds
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Exhaust Section (pp. 1-51 to 1-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=72"
  last_reviewed_at: 2027-01-09
  text: >-
    The exhaust section of a turbine engine leads hot gas rearward through the exhaust cone, a
    tailpipe if needed, and the exhaust nozzle. Radial struts support the inner cone and straighten
    the swirling gas that leaves the turbine. Some inner cones have a small hole at the tip. Gas
    enters that hole, where the pressure is relatively high, and flows forward inside the cone to
    cool the rear face of the turbine wheel. The tailpipe is usually semiflexible and may have a
    bellows to allow for thermal expansion. Heat radiated from the cone and tailpipe could damage
    the surrounding airframe, and the two most common protections are insulation blankets and
    shrouds. An exhaust blanket is built from layers of aluminum foil separated by fiberglass or a
    similar material. Besides shielding the fuselage, the blanket reduces heat loss from the exhaust
    system, which improves engine performance.

- id: am-iii-k-bearing-and-turbine-cooling-air
  title: "FAA-H-8083-32B, Chapter 6"
  section: "Turbine Engine Lubrication Systems: Air Cooling (pp. 6-20 to 6-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=266"
  last_reviewed_at: 2027-01-09
  text: >-
    Internal cooling air, also called secondary airflow, is compressor bleed air that is routed
    inside a turbine engine to cool its hottest parts. The air cools turbine discs, vanes, and
    blades. Air flowing over a turbine disc also reduces the heat that radiates from the disc to the
    nearby bearing. Some engines send compressor air to the bearing cavity as well, because the
    turbine bearing at the exhaust end is the hottest and most critical lubrication point.
    Compression heats air, so bearing cooling air is tapped from a stage where the pressure is high
    enough to make it flow but the air is not yet too warm. Cooling the bearings is also one of the
    main jobs of the oil, and the use of cooling air greatly reduces how much oil is needed for that
    job. The heat that the oil does pick up is removed in air-cooled or fuel-cooled oil coolers.

- id: am-iii-k-turbine-blade-cooling
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Turbine Section (pp. 1-47 to 1-49)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=68"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine cooling protects the discs, blades, and nozzle vanes, which lose strength as they get
    hotter while carrying severe loads. The rim of a turbine disc is heated by the gas and by
    conduction from the blades, so it runs much hotter than the center. That temperature difference
    adds thermal stress to the stress of rotation. Directing cooling air against the face of the
    disc relieves part of the thermal stress. The notches that hold the blade roots also give the
    rim room to expand, so blades that are slightly loose when cold become tight in operation.
    Blades and inlet nozzle vanes may be cooled by air that flows through them and leaves by small
    holes, and they may have a ceramic heat barrier coating. Many blades are cast as a single
    crystal for better strength when hot. Air cooling and coatings allow a higher gas temperature,
    which makes the engine more efficient.

- id: am-iii-k-bearing-seals
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Gas Turbine Engine Bearings & Seals (pp. 1-52 to 1-53)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=73"
  last_reviewed_at: 2027-01-09
  text: >-
    Bearing seals in a gas turbine close the bearing cavities so that oil cannot follow the shaft
    and reach the turbine or the compressor airflow. Three kinds are in use: labyrinth, helical, and
    carbon seals. A labyrinth seal is usually pressurized, and the air pressure opposes any oil that
    tries to leak out. A helical, or thread, seal looks much like a labyrinth seal but is not
    pressurized and depends on a reverse thread to turn the oil back. A carbon seal is normally
    spring loaded, much like a brush in an electric motor, and rests against a mating surface to
    seal the cavity. The machined areas of the rotor shaft that match the seals are called lands,
    and they fit closely to the seals. The seals are carried in the bearing housing, which also
    delivers oil to the bearing through spray nozzles.

- id: am-iii-k-inlet-ducts
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Turbine Engine Inlet Systems (pp. 3-16 to 3-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=144"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbine engine inlet duct delivers the required quantity of air to the compressor with as
    little distortion, turbulence, and pressure loss as possible. Uneven airflow can cause
    compressor stall, in which the flow tends to stop or reverse, and can overheat the turbine. Many
    engines have inlet guide vanes that straighten the air and direct it into the first compressor
    stage. The duct is normally regarded as part of the airframe. A subsonic inlet is divergent, so
    it acts as a diffuser that slows the air and raises its static pressure. Ram recovery is the
    gain in inlet pressure with forward speed that makes up for the thrust otherwise lost as
    airspeed rises. Air must reach the compressor at less than Mach 1. A supersonic inlet therefore
    narrows first, to slow the air to Mach 1, and then widens as a subsonic diffuser. Movable ramps,
    bypass doors, and shock waves are also used to slow supersonic inlet air.

- id: am-iii-k-screens-and-bellmouths
  title: "FAA-H-8083-32B, Chapter 3"
  section: "Compressor Inlet Screens; Bellmouth, Turboprop, and Turbofan Inlets (pp. 3-18 to 3-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=146"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine engine inlets are matched to the type of engine and its risk of ice and foreign object
    damage. Inlet screens protect many turboprops and auxiliary power units, but screens add
    pressure loss, ice up readily, and can fail from fatigue, so large turbofans generally do
    without them. A bellmouth inlet is a rounded funnel with almost no duct loss, used in test cells
    and on helicopters. Many turboprop inlets are anti-iced by electric elements in the intake lip,
    and deflector doors may turn ice and dirt away from the engine. On a turbofan, warm bleed air
    circulates inside the inlet lip for anti-icing. The spinner is either heated with warm air or
    given a conical shape that keeps ice from building up. The fan throws much ingested material
    outward, so that it leaves with the fan air and misses the core. An abradable rub strip lets the
    fan tips touch briefly, and the inlet lining absorbs fan noise.

- id: am-iii-k-bleed-air-and-inlet-anti-ice
  title: "FAA-H-8083-32B, Chapter 1"
  section: "Air Entrance; Compressor Section (pp. 1-37 to 1-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=58"
  last_reviewed_at: 2027-01-09
  text: >-
    Bleed air is compressed air taken from ports in a turbine engine's compressor case for use in
    the engine and the aircraft. The stage at which a port is placed determines the pressure and
    temperature of the air, and the last stage gives the most of both. Bleed air serves cabin
    pressurization, heating, and cooling, along with deicing, anti-icing, pneumatic starting, and
    auxiliary drive units. Air bound for the cabin is too hot to use directly and first goes through
    an air conditioning unit. Engine anti-icing ducts warm compressor air through the inlet, and
    through the inlet guide vanes if the engine has them. Anti-icing keeps chunks of ice from
    forming on the inlet lip, breaking off, and damaging the fan. Turboprops and turboshafts may use
    a heated lip, a deflector vane, and a screen. A vortex dissipater blows a fast jet of bleed air
    near a low-mounted inlet to break up vortices that would lift debris from the ground.

- id: am-iii-k-bleed-air-ducts
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Thermal Pneumatic Anti-icing (pp. 15-4 to 15-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=884"
  last_reviewed_at: 2027-01-09
  text: >-
    A thermal pneumatic anti-ice system carries hot compressor bleed air through ducts and valves to
    surfaces such as engine inlets and wing leading edges. The ducts are made of titanium, stainless
    steel, aluminum alloy, or fiberglass and are joined by bolted flanges or V-band clamps.
    Fire-resistant insulation, called lagging, covers the ducting. Thin stainless steel bellows
    absorb the expansion and distortion that come with temperature changes. Sealing rings fit in
    recesses in the joint faces, and each seal must be evenly seated and compressed by the mating
    flange at installation. Where specified, ducts are pressure tested, and the leak rate must be
    within the maintenance manual's limit. A bleed air leak can often be heard, or it may show as a
    hole in the lagging. Soap and water will reveal a leak that is hard to locate. Lagging and
    insulating blankets must be secure and must not contain oil, hydraulic fluid, or other flammable
    liquids.
