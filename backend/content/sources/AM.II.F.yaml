- id: am-ii-f-fluid-types
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Types of Hydraulic Fluids (pp. 12-2 to 12-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=681"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft hydraulic fluids fall into three families: mineral, polyalphaolefin and phosphate
    ester. The correct fluid for a system is named in the maintenance manual and on the reservoir's
    instruction plate. Mineral-based MIL-H-5606 is refined from petroleum, is dyed red, smells like
    penetrating oil, and is the usual fluid in small aircraft. MIL-H-6083 is the same fluid with a
    rust inhibitor, and components are commonly shipped in it. Polyalphaolefin MIL-H-83282 resists
    fire much better than MIL-H-5606 and works with the same seals and hoses, but it thickens in the
    cold and is generally limited to −40 °F. Adding MIL-H-5606 to MIL-H-83282 can destroy that fire
    resistance. Phosphate ester fluids, such as Skydrol and HyJet, serve most transport aircraft.
    Phosphate esters are highly fire resistant, though not fireproof, and are easily contaminated by
    atmospheric water. Petroleum and phosphate ester fluids do not mix, and neither tolerates the
    other's seals. A system serviced with the wrong fluid must be drained and flushed at once, and
    its seals treated as the manufacturer directs.

- id: am-ii-f-phosphate-ester-compatibility
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Compatibility with Aircraft Materials; Health & Handling (pp. 12-3 to 12-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=682"
  last_reviewed_at: 2027-01-09
  text: >-
    Phosphate ester hydraulic fluid, such as Skydrol, is a strong solvent that needs its own seals,
    finishes and handling precautions. Seals for phosphate ester systems are butyl rubber or
    ethylene-propylene. Neoprene and Buna-N seals belong in petroleum-based systems and cannot be
    used with phosphate ester. Clean phosphate ester has little effect on the usual aircraft metals.
    The fluid can soften vinyl, nitrocellulose lacquer, oil-based paint, linoleum and asphalt,
    although a spill that is promptly wiped away using soap and water seldom does harm. Epoxy and
    polyurethane paints resist the fluid. Every replacement seal, gasket and hose must be positively
    identified as suitable for the fluid in the system. On skin, phosphate ester strips natural
    fats, and repeated contact can cause dryness and dermatitis. Suitable gloves and eye protection
    are worn with every kind of hydraulic fluid. Where phosphate ester mist or vapor may be present,
    the technician also needs a respirator rated for organic vapors and mists.

- id: am-ii-f-contamination
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Hydraulic Fluid Contamination; Hydraulic System Flushing (pp. 12-3 to 12-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=682"
  last_reviewed_at: 2027-01-09
  text: >-
    Hydraulic fluid contamination is particulate or chemical foreign matter that shortens component
    life and causes malfunctions. Fluid that looks clean may still be unfit for use, because the eye
    detects particles only down to roughly 40 microns while particles of 5 microns matter. Routine
    samples are taken at least yearly, every 3,000 flight hours, or as the airframe manufacturer
    advises. Before sampling, the system is run for 10 to 15 minutes to mix the fluid and is then
    depressurized. The sampling port is wiped with a lint-free cloth, and the first fluid drained is
    discarded before a precleaned bottle is filled. Large particles point to a component that is
    wearing badly. During maintenance, the area is cleaned before a fitting is opened, and every
    open line is capped or plugged right away. Seals and gaskets are renewed at reassembly. A
    contaminated system is flushed with a ground test stand, or mule, that holds clean fluid of the
    aircraft's type, after the filters are changed.

- id: am-ii-f-open-and-closed-center
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Open Center Hydraulic Systems; Closed-Center Hydraulic Systems (pp. 12-5 to 12-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=684"
  last_reviewed_at: 2027-01-09
  text: >-
    Open-center and closed-center systems are the two basic hydraulic system layouts. An open-center
    system has flow but essentially no pressure while its actuators are idle, because the pump
    simply circulates fluid in a loop from the reservoir through each neutral selector. Open-center
    selector valves are connected in series. Moving an open-center selector blocks the free path, so
    pressure builds gradually and moves the actuator smoothly. A closed-center system stays
    pressurized whenever its pump runs, and its selector valves are connected in parallel. A
    closed-center system with a constant-delivery pump uses a pressure regulator, with a relief
    valve as backup. A closed-center system with a variable-displacement pump relies on a
    compensator inside the pump, which cuts output to nearly zero flow once normal pressure is
    reached. A little fluid still circulates inside a fully compensated pump to cool and lubricate
    it. Closed-center systems are the more common type in aircraft because pressure is available the
    instant a selector moves.

- id: am-ii-f-reservoirs
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Reservoirs (pp. 12-7 to 12-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=686"
  last_reviewed_at: 2027-01-09
  text: >-
    A hydraulic reservoir stores the system's fluid, makes up for leakage, and accepts the excess
    produced by thermal expansion and by accumulator and piston displacement. The reservoir also
    gives air bubbles a place to escape. Baffles or fins stop the swirling and surging that would
    make the fluid foam and carry air into the pump. The finger strainer in the filler neck must not
    be removed or punctured to speed up filling. Where main and emergency pumps share a reservoir,
    the main pump draws from a standpipe and the emergency pump draws from the bottom, so a main
    system leak leaves an emergency reserve. Reservoirs on high-altitude aircraft are pressurized,
    by engine bleed air or by hydraulic pressure, because thin air cannot push enough fluid to the
    pump inlet. A manual bleed valve releases reservoir air pressure before the filler cap, a line
    or a component is removed. A rag held around the bleed valve catches fluid spray, which can
    cause injury.

- id: am-ii-f-reservoir-servicing
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Reservoir Servicing (pp. 12-11 to 12-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=690"
  last_reviewed_at: 2027-01-09
  text: >-
    Hydraulic reservoir servicing is the checking and replenishing of fluid with the aircraft in the
    configuration that its maintenance manual specifies. A level read in the wrong configuration is
    misleading and can lead to overservicing. One large transport, for example, is checked with the
    spoilers retracted, the landing gear down, the gear doors closed, and at least 2,500 psi in the
    parking brake accumulator. A nonpressurized reservoir can be filled by pouring through the
    finger strainer in its filler well. Connecting a filler unit to a quick-disconnect service port
    lowers the risk of contamination. Aircraft with pressurized reservoirs often have one ground
    service station for all reservoirs, with a built-in hand pump, a pressure fill port for a cart,
    and a filter. A fluid-pressurized reservoir shows its quantity by how far its pressurizing
    piston protrudes, and has separate full marks for a pressurized and an unpressurized system. A
    fluid-pressurized reservoir is filled until air-free fluid comes from its bleed port.

- id: am-ii-f-filters
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Filters (pp. 12-12 to 12-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=691"
  last_reviewed_at: 2027-01-09
  text: >-
    A hydraulic filter removes wear particles and other solids that would damage closely fitted
    parts. An inline filter has a head, a bowl and an element. A micron element is treated paper,
    typically stops solids larger than 10 microns, and is discarded when removed. Porous metal and
    magnetic elements can be cleaned and reused. If an element clogs, a bypass valve in the head
    opens, typically at a 50 psi differential, and unfiltered fluid keeps the system working. A
    differential pressure indicator, often a red pop-out button, warns of a loaded element and stays
    out until reset by hand. Shock, vibration or cold, thick fluid can trip the button falsely, and
    some indicators have a thermal lockout against cold starts. An indication is verified by
    resetting the button and running the system at maximum flow with the fluid near operating
    temperature. The bowl must be free of pressure before removal, and the system is pressure tested
    afterward. After a pump failure, replacement of the filter elements must be considered as well.

- id: am-ii-f-power-pumps
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Constant-Displacement Pumps; Piston Pump (pp. 12-16 to 12-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=695"
  last_reviewed_at: 2027-01-09
  text: >-
    A constant-displacement hydraulic pump, also called a constant-delivery or constant-volume pump,
    moves the same amount of fluid on every revolution whatever the pressure demand. The flow per
    minute of a constant-displacement pump therefore depends on its rpm, and a pressure regulator is
    needed where system pressure must be held steady. The gear pump is a constant-displacement type
    in which two meshed gears carry fluid around the inside of the housing from inlet to outlet.
    Wear that enlarges a gear pump's clearances lowers its output pressure. Piston pumps may have
    constant or variable displacement, and consist basically of a cylinder block with several bores,
    a piston in each bore, and a slotted valve plate. Aircraft axial-piston pumps use an odd number
    of pistons. A splined drive coupling connects the pump to the engine accessory drive. The
    coupling has a narrow shear section that breaks if the pump jams or becomes very hard to turn,
    which protects the pump and the driving unit from further damage.

- id: am-ii-f-selector-and-check-valves
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Flow Control Valves (pp. 12-22 to 12-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=701"
  last_reviewed_at: 2027-01-09
  text: >-
    Flow control valves set the direction or speed of hydraulic fluid flow. A selector valve
    controls which way an actuator moves by sending pressure to one actuator port while connecting
    the other port to return. The most common selector is the closed-center four-way valve, with a
    pressure port, a return port and two actuator ports. A closed-center selector blocks flow in
    neutral, while an open-center selector lets flow pass through. A check valve passes fluid freely
    in one direction and stops it in the other, usually with a spring-loaded ball, cone or flapper.
    The arrow on a check valve housing shows the direction of permitted flow. An orifice check
    valve, or damping valve, has a calibrated hole at its seat, so it gives full flow one way and
    restricted flow the other way. In a landing gear system, an orifice check valve allows full flow
    to raise the gear and restricts the fluid leaving the actuator during extension, so that the
    heavy gear does not drop violently.

- id: am-ii-f-sequence-priority-fuses
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Sequence Valves; Priority Valves; Quick Disconnect Valves; Hydraulic Fuses (pp. 12-24 to 12-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=703"
  last_reviewed_at: 2027-01-09
  text: >-
    A sequence valve makes one hydraulic unit finish its movement before a second unit starts, as
    when landing gear doors must open before the gear extends. Sequence valves may be operated by
    pressure, by a mechanical plunger or by electric switches. A priority valve protects critical
    subsystems when pressure is low, by closing off the noncritical subsystems below a set value.
    With a priority valve set at 2,200 psi, every subsystem is supplied above that pressure and only
    the critical ones below it. Quick-disconnect valves on both sides of a power pump have
    spring-loaded poppets that close when the halves are separated, so a pump can be removed or a
    test stand connected without losing fluid. A hydraulic fuse senses excessive flow, such as that
    from a burst line downstream, and shuts the line to save the remaining fluid. Fuses are found in
    brake, leading edge flap, nose gear and thrust reverser lines. An automatic resetting fuse
    reopens once pressure is taken off its supply side.

- id: am-ii-f-pressure-control-valves
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Pressure Control Valves (pp. 12-27 to 12-28)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=706"
  last_reviewed_at: 2027-01-09
  text: >-
    Pressure control valves limit, regulate or reduce hydraulic pressure. A relief valve is a
    spring-loaded safety valve that passes fluid from the pressure line to return when pressure
    exceeds its setting, which is adjusted by changing spring tension. The system relief valve
    protects against failure of the pump compensator or the pressure regulator. A relief valve
    cannot serve as the regulator of a large engine-driven system, because the pump would stay
    loaded and the wasted energy would heat the fluid and ruin the packings. A thermal relief valve
    is a smaller valve that vents pressure caused by expansion of fluid trapped behind a check valve
    or selector valve. A pressure regulator is used with a constant-delivery pump, and all pump
    output passes through it. The regulator keeps system pressure within a set range and unloads the
    pump, by routing its output to return, while pressure is in that range. A pressure reducer
    supplies a steady lower pressure to a subsystem despite changes in supply pressure.

- id: am-ii-f-shuttle-valves
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Shuttle Valves (p. 12-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=708"
  last_reviewed_at: 2027-01-09
  text: >-
    A shuttle valve lets one hydraulic unit be supplied from either of two sources while keeping the
    normal system isolated from the alternate or emergency system. The valve housing has a normal
    inlet, an alternate inlet and an outlet to the actuating unit. A sliding shuttle inside seals
    whichever inlet is not in use. In normal operation, system pressure and a spring hold the
    shuttle against the alternate inlet. When the emergency system is activated, its pressure drives
    the shuttle across to seal the normal inlet, so emergency fluid reaches the actuator and cannot
    escape into the failed system. The shuttle can be a sliding plunger or a spring-loaded piston,
    ball or poppet. An emergency system usually powers only the essential components. A shutoff
    valve is a different unit, generally electrically powered, that stops flow to a particular
    subsystem or component. Shutoff valves controlled by pressure switches can also give one
    subsystem priority over another.

- id: am-ii-f-accumulators
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Accumulators (pp. 12-29 to 12-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=708"
  last_reviewed_at: 2027-01-09
  text: >-
    A hydraulic accumulator stores fluid under pressure against a cushion of compressed nitrogen or
    air. An accumulator damps pressure surges, helps the pump when several units operate together,
    gives limited operation with the pump off, and makes up for small leaks that would otherwise
    keep the system cycling. A spherical accumulator separates gas from fluid with a diaphragm or
    bladder, and a cylindrical accumulator uses a sealed piston. A screen or a rigid button keeps a
    bladder from being forced out through the fluid port. The initial gas charge is the preload,
    which is lower than system pressure and is put in with hydraulic pressure at zero. With a 1,300
    psi preload in a 3,000 psi system, no fluid enters until pump pressure passes 1,300 psi. Fluid
    then moves the piston and compresses the gas until the gas balances the full 3,000 psi. All of
    the gas preload must be released before an accumulator is taken apart, because the trapped
    charge can cause serious injury.

- id: am-ii-f-actuators-and-backup-power
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Heat Exchangers; Actuators; Ram Air Turbine (RAT); Power Transfer Unit (PTU) (pp. 12-31 to 12-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=710"
  last_reviewed_at: 2027-01-09
  text: >-
    A hydraulic actuating cylinder turns fluid pressure into straight-line force and motion by means
    of a piston and rod in a polished bore. A single-action cylinder has one port, is powered in one
    direction, returns by spring, and is normally controlled by a three-way valve. A double-action
    cylinder has two ports, is powered both ways, and usually takes a four-way selector valve.
    Transport aircraft cool their hydraulic fluid in finned heat exchangers inside the fuel tanks,
    so those tanks must hold a specified amount of fuel for the cooling to work. A ram air turbine
    (RAT) swings into the airstream to drive a hydraulic pump and generator when the primary power
    sources are lost. A power transfer unit (PTU) is a hydraulic motor and a pump on a common shaft.
    The PTU passes power from one hydraulic system to another without passing any fluid between
    them. Some PTUs work in one direction and others in both.

- id: am-ii-f-seals
  title: "FAA-H-8083-31B, Chapter 12"
  section: "V-Ring Packings; O-Rings; Backup Rings; O-Ring Installation (pp. 12-35 to 12-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=714"
  last_reviewed_at: 2027-01-09
  text: >-
    Hydraulic seals include O-rings, V-rings, backup rings and gaskets. An O-ring seals in both
    directions through the distortion of its elastic material. A V-ring seals one way only, so its
    open end must face the pressure, and it is held by male and female adapters. A gasket is a
    static seal between stationary surfaces. A Teflon backup ring keeps an O-ring from extruding
    into the clearance gap and goes on the downstream side, away from the pressure. Teflon backup
    rings do not deteriorate with age and are unaffected by system fluids. Color marks on O-rings
    are unreliable, because they may be missing and do not show size, age or temperature limits. The
    part number on the sealed envelope is the most dependable identification. A new O-ring is
    inspected for flaws, dipped in clean hydraulic fluid, and guided over threads and sharp edges
    with a protective sleeve. Pointed or sharp tools can scratch the part or cut the seal. After
    installation, the ring is rolled gently with the fingers to remove any twist.

- id: am-ii-f-lines-and-hoses
  title: "AC 43.13-1B, Chapter 9"
  section: "Par. 9-30 Hydraulic lines and fittings (pp. 9-22 to 9-24)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=511"
  last_reviewed_at: 2027-01-09
  text: >-
    Hydraulic lines and fittings are inspected regularly for leaks, chafing, loose supports, kinks,
    scratches and cracks. Replacement tubing must match the original in size and material, and must
    line up without being pulled into place by its nuts. Aviation flares are 37 degrees, and a
    45-degree automotive flaring tool must not be used. Soft aluminum tubing of 3/8 inch outside
    diameter or smaller takes a double flare. A scratch or nick in aluminum alloy tubing may be
    burnished out if it is within 10 percent of the wall thickness and is outside the heel of a
    bend. A dent under 20 percent of tube diameter is acceptable, again outside the heel of a bend.
    A cracked or deformed flare is rejected. A replacement flexible hose must match the original's
    type, size, part number and length. Wire-braided hose is taped tightly and cut through the tape
    to prevent fraying, and a mandrel keeps the end fitting from cutting the inner tube as it goes
    in. Hose is installed without twist and with roughly 5 to 8 percent slack, since a hose pulled
    tight is overstressed and eventually fails.

- id: am-ii-f-pneumatic-components
  title: "FAA-H-8083-31B, Chapter 12"
  section: "High-Pressure Systems; Pneumatic System Components (pp. 12-47 to 12-49)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=726"
  last_reviewed_at: 2027-01-09
  text: >-
    A high-pressure pneumatic system stores air in bottles at 1,000 to 3,000 psi to operate units
    such as brakes and landing gear. A bottle with no onboard compressor cannot be recharged in
    flight, so it is reserved for emergency use. Used air is vented to the atmosphere instead of
    being returned to a reservoir. Relief valves keep excessive pressure from bursting lines or
    blowing seals, and check valves allow flow in one direction. A restrictor is a small orifice
    that reduces airflow to slow an actuator, and a variable restrictor does so with an adjustable
    needle valve. A micronic filter has a replaceable cartridge and a relief valve that passes
    unfiltered air if the cartridge clogs. The moisture separator is installed downstream of the
    compressor and has a dump valve that purges the collected water. A chemical drier absorbs the
    moisture that remains in the system. A serviceable drier cartridge is blue, and a cartridge of
    any other color is treated as moisture-contaminated and replaced.

- id: am-ii-f-pneumatic-sources-and-maintenance
  title: "FAA-H-8083-31B, Chapter 12"
  section: "Emergency Backup Systems; Medium-Pressure Systems; Pneumatic Power System Maintenance (pp. 12-49 to 12-51)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=728"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft pneumatic systems are classed as high, medium or low pressure according to their
    source. High-pressure nitrogen bottles provide emergency gear extension or braking; one business
    jet's bottles hold about 3,100 psi at 70 °F, which is good for a single extension, and must then
    be recharged on the ground. A medium-pressure system, 50 to 150 psi, normally takes bleed air
    from a turbine engine's compressor for engine starting, ice protection and hydraulic reservoir
    pressurization. A low-pressure system, 1 to 10 psi, uses a vane pump on a reciprocating-engine
    aircraft. Pneumatic system maintenance includes a daily check of the compressor's oil level. The
    system is purged periodically by pressurizing it and opening the plumbing at various components,
    so that fast-moving air carries out dirt, moisture and oil. Lines and components that discharge
    much oil are removed for cleaning or replacement. After purging, the bottles are drained and
    refilled with nitrogen or clean, dry air, and the system is checked for operation and leaks.
