# One-sentence definitions of terms in the handbooks' glossaries, for the assistant.

- id: glossary-absolute-temperature
  title: "FAA-H-8083-30B, Glossary"
  section: "Absolute temperature (p. G-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=656"
  last_reviewed_at: 2027-01-09
  text: >-
    Absolute temperature is temperature counted from absolute zero, on the Kelvin or Rankine scale.

- id: glossary-airfoil
  title: "FAA-H-8083-30B, Glossary"
  section: "Airfoil (p. G-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=656"
  last_reviewed_at: 2027-01-09
  text: >-
    An airfoil is any shape, such as a wing, that produces lift when air flows over it.

- id: glossary-armature
  title: "FAA-H-8083-30B, Glossary"
  section: "Armature (p. G-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=657"
  last_reviewed_at: 2027-01-09
  text: >-
    The armature is the part of a generator or motor that rotates.

- id: glossary-aspect-ratio
  title: "FAA-H-8083-30B, Glossary"
  section: "Aspect ratio (p. G-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=657"
  last_reviewed_at: 2027-01-09
  text: >-
    Aspect ratio is the span of a wing compared with its chord.

- id: glossary-daltons-law
  title: "FAA-H-8083-30B, Glossary"
  section: "Dalton’s Law (p. G-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=658"
  last_reviewed_at: 2027-01-09
  text: >-
    Dalton's law says that the pressure of a gas mixture equals the sum of the pressures that its
    gases would each exert alone.

- id: glossary-exploded-view-drawing
  title: "FAA-H-8083-30B, Glossary"
  section: "Exploded view drawing (p. G-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=660"
  last_reviewed_at: 2027-01-09
  text: >-
    An exploded view is a pictorial drawing that shows the parts of an assembly spread apart in
    their relative positions.

- id: glossary-ferrous-metals
  title: "FAA-H-8083-30B, Glossary"
  section: "Ferrous metals (p. G-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=660"
  last_reviewed_at: 2027-01-09
  text: >-
    A ferrous metal is a metal whose main ingredient is iron.

- id: glossary-potential-energy
  title: "FAA-H-8083-30B, Glossary"
  section: "Potential energy (p. G-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=663"
  last_reviewed_at: 2027-01-09
  text: >-
    Potential energy is stored energy.

- id: glossary-retentivity
  title: "FAA-H-8083-30B, Glossary"
  section: "Retentivity (p. G-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=664"
  last_reviewed_at: 2027-01-09
  text: >-
    Retentivity is a material's ability to stay magnetized once the magnetizing field is gone.

- id: glossary-solenoid
  title: "FAA-H-8083-30B, Glossary"
  section: "Solenoid (p. G-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=665"
  last_reviewed_at: 2027-01-09
  text: >-
    A solenoid is a coil of wire, often around a metal core, that becomes a magnet when current
    flows in it.

- id: glossary-autoclave
  title: "FAA-H-8083-31B, Glossary"
  section: "Autoclave (p. G-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=995"
  last_reviewed_at: 2027-01-09
  text: >-
    An autoclave is a heated pressure vessel that cures composite parts.

- id: glossary-automatic-adjuster
  title: "FAA-H-8083-31B, Glossary"
  section: "Automatic adjuster (p. G-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=995"
  last_reviewed_at: 2027-01-09
  text: >-
    An automatic adjuster keeps a disc brake's running clearance constant as the discs and linings
    wear.

- id: glossary-calendar-month
  title: "FAA-H-8083-31B, Glossary"
  section: "Calendar month (p. G-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=998"
  last_reviewed_at: 2027-01-09
  text: >-
    A calendar month is an FAA period that runs to midnight on the month's final day.

- id: glossary-bulkhead
  title: "FAA-H-8083-31B, Glossary"
  section: "Bulkhead (p. G-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=998"
  last_reviewed_at: 2027-01-09
  text: >-
    A bulkhead is a structural wall that divides a fuselage into bays.

- id: glossary-canard
  title: "FAA-H-8083-31B, Glossary"
  section: "Canard (p. G-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=998"
  last_reviewed_at: 2027-01-09
  text: >-
    A canard is a horizontal surface ahead of the wing that gives pitch stability and control.

- id: glossary-compass-rose
  title: "FAA-H-8083-31B, Glossary"
  section: "Compass rose (p. G-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1000"
  last_reviewed_at: 2027-01-09
  text: >-
    A compass rose is an airport marking, with a line at every 30° of magnetic heading, where
    compasses are swung.

- id: glossary-compensator-port
  title: "FAA-H-8083-31B, Glossary"
  section: "Compensator port (p. G-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1000"
  last_reviewed_at: 2027-01-09
  text: >-
    The compensator port vents a brake master cylinder to its reservoir when the brake is released,
    and the piston covers it when the brake is applied.

- id: glossary-compression-wood
  title: "FAA-H-8083-31B, Glossary"
  section: "Compression wood (p. G-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1001"
  last_reviewed_at: 2027-01-09
  text: >-
    Compression wood is a dense wood defect that looks like excess summerwood and makes the wood
    unfit for aircraft structure.

- id: glossary-conventional-current
  title: "FAA-H-8083-31B, Glossary"
  section: "Conventional current (p. G-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1002"
  last_reviewed_at: 2027-01-09
  text: >-
    Conventional current is an imagined flow from positive to negative, which is the direction of
    the arrows in semiconductor symbols.

- id: glossary-coriolis-effect
  title: "FAA-H-8083-31B, Glossary"
  section: "Coriolis effect (p. G-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1002"
  last_reviewed_at: 2027-01-09
  text: >-
    Coriolis effect is the speeding up or slowing of a rotor blade as flapping moves its center of
    mass toward or away from the axis of rotation.

- id: glossary-crazing
  title: "FAA-H-8083-31B, Glossary"
  section: "Crazing (p. G-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1002"
  last_reviewed_at: 2027-01-09
  text: >-
    Crazing is a network of fine cracks that stress causes just under the surface of a transparent
    plastic.

- id: glossary-doubler
  title: "FAA-H-8083-31B, Glossary"
  section: "Doubler (p. G-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1005"
  last_reviewed_at: 2027-01-09
  text: >-
    A doubler is an extra piece of sheet metal that strengthens and stiffens a repair.

- id: glossary-drag-wire
  title: "FAA-H-8083-31B, Glossary"
  section: "Drag wire (p. G-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1005"
  last_reviewed_at: 2027-01-09
  text: >-
    A drag wire is a diagonal wire between the spars of a truss wing that resists the forces pulling
    the wing aft.

- id: glossary-dry-rot
  title: "FAA-H-8083-31B, Glossary"
  section: "Dry rot (p. G-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1005"
  last_reviewed_at: 2027-01-09
  text: >-
    Dry rot is fungal decay that destroys the strength of wood.

- id: glossary-former
  title: "FAA-H-8083-31B, Glossary"
  section: "Former (p. G-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1008"
  last_reviewed_at: 2027-01-09
  text: >-
    A former is a structural member that shapes the fuselage.

- id: glossary-gerotor-pump
  title: "FAA-H-8083-31B, Glossary"
  section: "Gerotor pump (p. G-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1009"
  last_reviewed_at: 2027-01-09
  text: >-
    A gerotor pump is a constant-displacement pump in which a spur gear drives an internal-tooth
    gear that surrounds it.

- id: glossary-hydraulic-actuator
  title: "FAA-H-8083-31B, Glossary"
  section: "Hydraulic actuator (p. G-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1010"
  last_reviewed_at: 2027-01-09
  text: >-
    A hydraulic actuator changes fluid pressure into mechanical force, and is either linear, a
    cylinder, or rotary, a motor.

- id: glossary-hydraulic-power-pack
  title: "FAA-H-8083-31B, Glossary"
  section: "Hydraulic power pack (p. G-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1011"
  last_reviewed_at: 2027-01-09
  text: >-
    A hydraulic power pack is a compact, removable unit that combines the reservoir and pump with
    the selector and relief valves.

- id: glossary-induced-drag
  title: "FAA-H-8083-31B, Glossary"
  section: "Induced drag (p. G-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1011"
  last_reviewed_at: 2027-01-09
  text: >-
    Induced drag is the drag that results from making lift.

- id: glossary-k-factor
  title: "FAA-H-8083-31B, Glossary"
  section: "K-factor (p. G-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1012"
  last_reviewed_at: 2027-01-09
  text: >-
    The K-factor is the multiplier that gives setback for a bend other than 90°: setback equals K
    times the sum of bend radius and metal thickness.

- id: glossary-laminar-flow
  title: "FAA-H-8083-31B, Glossary"
  section: "Laminar flow (p. G-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1013"
  last_reviewed_at: 2027-01-09
  text: >-
    Laminar flow is air moving over a surface in smooth layers with little turbulence.

- id: glossary-latent-heat
  title: "FAA-H-8083-31B, Glossary"
  section: "Latent heat (p. G-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1013"
  last_reviewed_at: 2027-01-09
  text: >-
    Latent heat is heat that changes a material's state while its temperature stays the same.

- id: glossary-lateral-axis
  title: "FAA-H-8083-31B, Glossary"
  section: "Lateral axis (p. G-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1013"
  last_reviewed_at: 2027-01-09
  text: >-
    The lateral axis is the line through the center of gravity that runs from wingtip to wingtip.

- id: glossary-longitudinal-axis
  title: "FAA-H-8083-31B, Glossary"
  section: "Longitudinal axis (p. G-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1013"
  last_reviewed_at: 2027-01-09
  text: >-
    The longitudinal axis is the line through the center of gravity that runs from nose to tail.

- id: glossary-lubber-line
  title: "FAA-H-8083-31B, Glossary"
  section: "Lubber line (p. G-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1013"
  last_reviewed_at: 2027-01-09
  text: >-
    The lubber line is the fixed mark on a compass that represents the aircraft's nose and against
    which the heading is read.

- id: glossary-matrix
  title: "FAA-H-8083-31B, Glossary"
  section: "Matrix (p. G-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1014"
  last_reviewed_at: 2027-01-09
  text: >-
    The matrix is the part of a composite, usually a resin, that binds the fibers and passes loads
    to them.

- id: glossary-monel
  title: "FAA-H-8083-31B, Glossary"
  section: "Monel (p. G-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1015"
  last_reviewed_at: 2027-01-09
  text: >-
    Monel is an alloy made mainly of nickel and copper.

- id: glossary-oscilloscope
  title: "FAA-H-8083-31B, Glossary"
  section: "Oscilloscope (p. G-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1016"
  last_reviewed_at: 2027-01-09
  text: >-
    An oscilloscope is a test instrument that shows the waveform of an electrical signal.

- id: glossary-parasite-drag
  title: "FAA-H-8083-31B, Glossary"
  section: "Parasite drag (p. G-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1017"
  last_reviewed_at: 2027-01-09
  text: >-
    Parasite drag is the drag caused by air rubbing on the aircraft's surfaces.

- id: glossary-pot-life
  title: "FAA-H-8083-31B, Glossary"
  section: "Pot life (p. G-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1018"
  last_reviewed_at: 2027-01-09
  text: >-
    Pot life is the time that a resin stays workable once its catalyst is mixed in, after which the
    batch is thrown away.

- id: glossary-rosette-weld
  title: "FAA-H-8083-31B, Glossary"
  section: "Rosette weld (p. G-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1021"
  last_reviewed_at: 2027-01-09
  text: >-
    A rosette weld is a weld made through small holes in an outer tube to secure a tube inside it.

- id: glossary-scarf-joint
  title: "FAA-H-8083-31B, Glossary"
  section: "Scarf joint (p. G-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1021"
  last_reviewed_at: 2027-01-09
  text: >-
    A scarf joint is a glued wood splice whose ends are cut to a long taper, so that the glue joins
    the sides of the fibers.

- id: glossary-scupper
  title: "FAA-H-8083-31B, Glossary"
  section: "Scupper (p. G-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1022"
  last_reviewed_at: 2027-01-09
  text: >-
    A scupper is a recess around a fuel filler neck that catches spilled fuel and drains it
    overboard.

- id: glossary-shelf-life
  title: "FAA-H-8083-31B, Glossary"
  section: "Shelf life (p. G-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1023"
  last_reviewed_at: 2027-01-09
  text: >-
    Shelf life is the time that a product stays usable in its unopened container.

- id: glossary-shop-head
  title: "FAA-H-8083-31B, Glossary"
  section: "Shop head (p. G-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1023"
  last_reviewed_at: 2027-01-09
  text: >-
    The shop head is the rivet head that is formed by upsetting the shank.

- id: glossary-silicon-controlled-rectifier
  title: "FAA-H-8083-31B, Glossary"
  section: "Silicon controlled rectifier (p. G-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1023"
  last_reviewed_at: 2027-01-09
  text: >-
    A silicon controlled rectifier (SCR) is a semiconductor that blocks current until a positive
    pulse on its gate lets it conduct in the forward direction.

- id: glossary-snubber
  title: "FAA-H-8083-31B, Glossary"
  section: "Snubber (p. G-32)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1024"
  last_reviewed_at: 2027-01-09
  text: >-
    A snubber absorbs shocks in a fluid line, and keeps the pointer of a hydraulic pressure gauge
    steady.

- id: glossary-standpipe
  title: "FAA-H-8083-31B, Glossary"
  section: "Standpipe (p. G-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1025"
  last_reviewed_at: 2027-01-09
  text: >-
    A standpipe is an outlet raised above the bottom of a reservoir, so that the fluid below it is
    kept as a reserve.

- id: glossary-stop-drilling
  title: "FAA-H-8083-31B, Glossary"
  section: "Stop drilling (p. G-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1026"
  last_reviewed_at: 2027-01-09
  text: >-
    Stop drilling is drilling a small hole at a crack's end to spread the stress and keep the crack
    from growing.

- id: glossary-stress-riser
  title: "FAA-H-8083-31B, Glossary"
  section: "Stress riser (p. G-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1026"
  last_reviewed_at: 2027-01-09
  text: >-
    A stress riser is a scratch, gouge or sudden change of section where stress concentrates and
    failure is likely to start.

- id: glossary-superheat
  title: "FAA-H-8083-31B, Glossary"
  section: "Superheat (p. G-34)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1026"
  last_reviewed_at: 2027-01-09
  text: >-
    Superheat is the heat that a refrigerant gains after it has all become vapor.

- id: glossary-symmetry-check
  title: "FAA-H-8083-31B, Glossary"
  section: "Symmetry check (p. G-35)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1027"
  last_reviewed_at: 2027-01-09
  text: >-
    A symmetry check confirms that an aircraft's wings and tail are even on both sides of its
    longitudinal axis.

- id: glossary-tack-weld
  title: "FAA-H-8083-31B, Glossary"
  section: "Tack weld (p. G-35)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1027"
  last_reviewed_at: 2027-01-09
  text: >-
    A tack weld is a small spot of weld that holds parts in position until they are fully welded.

- id: glossary-thermistor
  title: "FAA-H-8083-31B, Glossary"
  section: "Thermistor (p. G-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1028"
  last_reviewed_at: 2027-01-09
  text: >-
    A thermistor is a resistor whose value changes with temperature.

- id: glossary-toe-in
  title: "FAA-H-8083-31B, Glossary"
  section: "Toe-in (p. G-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1028"
  last_reviewed_at: 2027-01-09
  text: >-
    Toe-in is a wheel alignment in which the tires are closer together at the front than at the
    back.

- id: glossary-tr-unit
  title: "FAA-H-8083-31B, Glossary"
  section: "TR unit (p. G-36)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1028"
  last_reviewed_at: 2027-01-09
  text: >-
    A transformer-rectifier (TR) unit lowers the voltage of alternating current and converts it to
    direct current.

- id: glossary-true-airspeed
  title: "FAA-H-8083-31B, Glossary"
  section: "True airspeed (p. G-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1029"
  last_reviewed_at: 2027-01-09
  text: >-
    True airspeed is indicated airspeed after correction for position error, air temperature and
    pressure.

- id: glossary-trunnion
  title: "FAA-H-8083-31B, Glossary"
  section: "Trunnion (p. G-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1029"
  last_reviewed_at: 2027-01-09
  text: >-
    A trunnion is the pivot on which a landing gear strut swings to retract.

- id: glossary-variable-displacement-pump
  title: "FAA-H-8083-31B, Glossary"
  section: "Variable displacement pump (p. G-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1030"
  last_reviewed_at: 2027-01-09
  text: >-
    A variable displacement pump is a pump that matches its output to the system's demand, and it
    normally has its own pressure regulator.

- id: glossary-back
  title: "FAA-H-8083-32B, Glossary"
  section: "Back (p. G-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=461"
  last_reviewed_at: 2027-01-09
  text: >-
    The back of a propeller blade is its curved side, like the top of a wing.

- id: glossary-bore
  title: "FAA-H-8083-32B, Glossary"
  section: "Bore (p. G-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=462"
  last_reviewed_at: 2027-01-09
  text: >-
    Bore is the diameter of an engine cylinder.

- id: glossary-carbon-track
  title: "FAA-H-8083-32B, Glossary"
  section: "Carbon track (p. G-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=464"
  last_reviewed_at: 2027-01-09
  text: >-
    A carbon track is a conductive trail that an arc leaves across a part such as a distributor
    block, and it can cause misfiring.

- id: glossary-cold-section
  title: "FAA-H-8083-32B, Glossary"
  section: "Cold section (p. G-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=465"
  last_reviewed_at: 2027-01-09
  text: >-
    The cold section is the part of a turbine engine ahead of the combustor: the inlet, compressor
    and diffuser.

- id: glossary-compressor-stall
  title: "FAA-H-8083-32B, Glossary"
  section: "Compressor stall (p. G-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=465"
  last_reviewed_at: 2027-01-09
  text: >-
    A compressor stall is a breakdown of smooth airflow in an axial compressor, caused by too high
    an angle of attack on its blades.

- id: glossary-convergent-duct
  title: "FAA-H-8083-32B, Glossary"
  section: "Convergent duct (p. G-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=466"
  last_reviewed_at: 2027-01-09
  text: >-
    A convergent duct is a passage that narrows in the direction of flow.

- id: glossary-divergent-duct
  title: "FAA-H-8083-32B, Glossary"
  section: "Divergent duct (p. G-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=467"
  last_reviewed_at: 2027-01-09
  text: >-
    A divergent duct is a passage that widens in the direction of flow.

- id: glossary-dual-ignition
  title: "FAA-H-8083-32B, Glossary"
  section: "Dual ignition (p. G-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=468"
  last_reviewed_at: 2027-01-09
  text: >-
    Dual ignition is the use of two magnetos and two spark plugs for each cylinder, so the engine
    keeps running if one system fails. Lighting the mixture at two points also burns it more
    efficiently.

- id: glossary-electromagnet
  title: "FAA-H-8083-32B, Glossary"
  section: "Electromagnet (p. G-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=469"
  last_reviewed_at: 2027-01-09
  text: >-
    An electromagnet is a current-carrying coil around a soft iron core, which loses its magnetism
    when the current stops.

- id: glossary-face
  title: "FAA-H-8083-32B, Glossary"
  section: "Face (p. G-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=470"
  last_reviewed_at: 2027-01-09
  text: >-
    The face of a propeller blade is its flat side, like the bottom of a wing.

- id: glossary-flashover
  title: "FAA-H-8083-32B, Glossary"
  section: "Flashover (p. G-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=470"
  last_reviewed_at: 2027-01-09
  text: >-
    Flashover is high voltage jumping to the wrong terminal of a magneto distributor, which fires
    the wrong spark plug.

- id: glossary-gas-generator
  title: "FAA-H-8083-32B, Glossary"
  section: "Gas generator (p. G-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=471"
  last_reviewed_at: 2027-01-09
  text: >-
    The gas generator, or core engine, is the compressor, diffuser, combustor and turbine of a
    turbine engine.

- id: glossary-heli-coil-insert
  title: "FAA-H-8083-32B, Glossary"
  section: "Heli-Coil insert (p. G-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=472"
  last_reviewed_at: 2027-01-09
  text: >-
    A Heli-Coil is a stainless steel wire insert that repairs stripped threads after the hole is
    drilled and tapped oversize.

- id: glossary-inlet-guide-vanes
  title: "FAA-H-8083-32B, Glossary"
  section: "Inlet guide vanes (p. G-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=473"
  last_reviewed_at: 2027-01-09
  text: >-
    Inlet guide vanes turn the air to the best angle before it enters the first compressor stage.

- id: glossary-interference-fit
  title: "FAA-H-8083-32B, Glossary"
  section: "Interference fit (p. G-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=473"
  last_reviewed_at: 2027-01-09
  text: >-
    An interference fit is a fit in which the hole is smaller than the part, so the hole is heated
    and the part chilled for assembly.

- id: glossary-labyrinth-seal
  title: "FAA-H-8083-32B, Glossary"
  section: "Labyrinth seal (p. G-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=474"
  last_reviewed_at: 2027-01-09
  text: >-
    A labyrinth seal is a row of rotating edges that nearly touch a land, where a small flow of air
    keeps oil inside a turbine bearing.

- id: glossary-last-chance-oil-filter
  title: "FAA-H-8083-32B, Glossary"
  section: "Last-chance oil filter (p. G-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=474"
  last_reviewed_at: 2027-01-09
  text: >-
    A last-chance filter is a small screen just ahead of a turbine bearing's oil jet that catches
    what the main filter missed, and is cleaned at overhaul.

- id: glossary-naturally-aspirated-engine
  title: "FAA-H-8083-32B, Glossary"
  section: "Naturally aspirated engine (p. G-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=476"
  last_reviewed_at: 2027-01-09
  text: >-
    A naturally aspirated engine is an engine with no supercharger or turbocharger, which fills its
    cylinders by atmospheric pressure.

- id: glossary-nitriding
  title: "FAA-H-8083-32B, Glossary"
  section: "Nitriding (p. G-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=477"
  last_reviewed_at: 2027-01-09
  text: >-
    Nitriding is case hardening steel by heating it in ammonia gas.

- id: glossary-on-speed-condition
  title: "FAA-H-8083-32B, Glossary"
  section: "On-speed condition (p. G-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=477"
  last_reviewed_at: 2027-01-09
  text: >-
    On-speed is the propeller governor condition in which engine rpm equals the governor setting.

- id: glossary-overspeed-condition
  title: "FAA-H-8083-32B, Glossary"
  section: "Overspeed condition (p. G-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=478"
  last_reviewed_at: 2027-01-09
  text: >-
    Overspeed is the propeller governor condition in which engine rpm is above the governor setting.

- id: glossary-positive-displacement-pump
  title: "FAA-H-8083-32B, Glossary"
  section: "Positive-displacement pump (p. G-21)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=479"
  last_reviewed_at: 2027-01-09
  text: >-
    A positive-displacement pump is a pump, such as a gear, gerotor or vane pump, that moves a fixed
    volume with each turn.

- id: glossary-radial-engine
  title: "FAA-H-8083-32B, Glossary"
  section: "Radial engine (p. G-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=480"
  last_reviewed_at: 2027-01-09
  text: >-
    A radial engine is a piston engine whose cylinders are arranged around a central crankcase.

- id: glossary-rich-blowout
  title: "FAA-H-8083-32B, Glossary"
  section: "Rich blowout (p. G-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=481"
  last_reviewed_at: 2027-01-09
  text: >-
    A rich blowout is a turbine engine flameout caused by a mixture that is too rich to burn.

- id: glossary-self-accelerating-speed
  title: "FAA-H-8083-32B, Glossary"
  section: "Self-accelerating speed (p. G-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=483"
  last_reviewed_at: 2027-01-09
  text: >-
    Self-accelerating speed is the speed from which a starting turbine engine can reach idle without
    the starter.

- id: glossary-short-circuit
  title: "FAA-H-8083-32B, Glossary"
  section: "Short circuit (p. G-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=483"
  last_reviewed_at: 2027-01-09
  text: >-
    A short circuit is a path of very low resistance between two points of a circuit.

- id: glossary-slip-ring
  title: "FAA-H-8083-32B, Glossary"
  section: "Slip ring (p. G-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=483"
  last_reviewed_at: 2027-01-09
  text: >-
    A slip ring is a smooth ring on an alternator's rotor shaft through which brushes pass current
    to the rotor coil.

- id: glossary-sludge
  title: "FAA-H-8083-32B, Glossary"
  section: "Sludge (p. G-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=483"
  last_reviewed_at: 2027-01-09
  text: >-
    Sludge is a heavy deposit that forms as engine oil oxidizes and breaks down.

- id: glossary-springback
  title: "FAA-H-8083-32B, Glossary"
  section: "Springback (p. G-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=484"
  last_reviewed_at: 2027-01-09
  text: >-
    Springback is the slight rebound of a flight deck engine control, which shows that the stop on
    the engine was reached first.

- id: glossary-thermal-shock
  title: "FAA-H-8083-32B, Glossary"
  section: "Thermal shock (p. G-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=485"
  last_reviewed_at: 2027-01-09
  text: >-
    Thermal shock is the sudden cooling of an engine when power is cut while airspeed rises, as in a
    fast descent.

- id: glossary-turbofan-engine
  title: "FAA-H-8083-32B, Glossary"
  section: "Turbofan engine (p. G-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=487"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbofan is a turbine engine with a fan whose air bypasses the core and gives 30 to 75 percent
    of the thrust.

- id: glossary-turbojet-engine
  title: "FAA-H-8083-32B, Glossary"
  section: "Turbojet engine (p. G-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=487"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbojet is a turbine engine that makes all of its thrust by accelerating the air that passes
    through it.

- id: glossary-underspeed-condition
  title: "FAA-H-8083-32B, Glossary"
  section: "Underspeed condition (p. G-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=487"
  last_reviewed_at: 2027-01-09
  text: >-
    Underspeed is the propeller governor condition in which engine rpm is below the governor
    setting.

- id: glossary-creep
  title: "FAA-H-8083-32B, Glossary"
  section: "Creep (p. G-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=466"
  last_reviewed_at: 2027-01-09
  text: >-
    Creep is the permanent stretching of a metal part, such as a turbine blade, under continued high
    heat and centrifugal load.

- id: glossary-flashing-the-field
  title: "FAA-H-8083-32B, Glossary"
  section: "Flashing the field (p. G-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=470"
  last_reviewed_at: 2027-01-09
  text: >-
    Flashing the field restores a DC generator's residual magnetism by sending a brief pulse of
    battery current through its field coils in the normal direction.

- id: glossary-compressor-surge
  title: "FAA-H-8083-32B, Glossary"
  section: "Compressor surge (p. G-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=465"
  last_reviewed_at: 2027-01-09
  text: >-
    A compressor surge is a stall of the whole compressor that badly restricts airflow through the
    engine.

- id: glossary-hot-tank-system
  title: "FAA-H-8083-32B, Glossary"
  section: "Hot-tank lubricating system (p. G-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=472"
  last_reviewed_at: 2027-01-09
  text: >-
    A hot-tank oil system has its cooler in the pressure line, so oil returns to the tank uncooled,
    while a cold-tank system has its cooler in the scavenge line.

- id: glossary-adverse-yaw
  title: "FAA-H-8083-31B, Glossary"
  section: "Adverse yaw (p. G-1)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=993"
  last_reviewed_at: 2027-01-09
  text: >-
    Adverse yaw is the brief swing of an airplane's nose away from a turn as the turn begins.

- id: glossary-oil-dilution
  title: "FAA-H-8083-32B, Glossary"
  section: "Oil dilution (p. G-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=477"
  last_reviewed_at: 2027-01-09
  text: >-
    Oil dilution is thinning a piston engine's oil with gasoline before shutdown, so that the engine
    can be cranked in very cold weather.

- id: glossary-coning-angle
  title: "FAA-H-8083-31B, Glossary"
  section: "Coning angle (p. G-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1001"
  last_reviewed_at: 2027-01-09
  text: >-
    Coning is the upward angle of helicopter rotor blades in flight, set by the balance between
    their lift and centrifugal force.

- id: glossary-differential-aileron-travel
  title: "FAA-H-8083-31B, Glossary"
  section: "Differential aileron travel (p. G-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1004"
  last_reviewed_at: 2027-01-09
  text: >-
    Differential ailerons move farther up than down, so that the drag of the raised aileron counters
    adverse yaw.

- id: glossary-center-of-pressure
  title: "FAA-H-8083-32B, Glossary"
  section: "Center of pressure (p. G-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=464"
  last_reviewed_at: 2027-01-09
  text: >-
    The center of pressure is the point on an airfoil's chord where its aerodynamic forces can be
    taken to act.

- id: glossary-wash-in
  title: "FAA-H-8083-31B, Glossary"
  section: "Wash in; Wash out (p. G-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1031"
  last_reviewed_at: 2027-01-09
  text: >-
    Wash-in is a wing twist that raises the angle of incidence toward the tip, and washout is a
    twist that lowers it.

- id: glossary-antidrag-wire
  title: "FAA-H-8083-31B, Glossary"
  section: "Antidrag wire (p. G-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=995"
  last_reviewed_at: 2027-01-09
  text: >-
    An antidrag wire is a diagonal wire between the spars of a truss wing that resists the forces
    pulling the wing forward.

- id: glossary-rivet-set
  title: "FAA-H-8083-31B, Glossary"
  section: "Rivet set (p. G-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1021"
  last_reviewed_at: 2027-01-09
  text: >-
    A rivet set is the hardened steel tool that fits in a rivet gun and has a recess shaped like the
    rivet head.

- id: glossary-hot-section
  title: "FAA-H-8083-32B, Glossary"
  section: "Hot section (p. G-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=472"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbine engine's hot section consists of its combustion, turbine and exhaust sections.

- id: glossary-stroke
  title: "FAA-H-8083-32B, Glossary"
  section: "Stroke (p. G-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=485"
  last_reviewed_at: 2027-01-09
  text: >-
    Stroke is the distance that a piston travels in its cylinder.

- id: glossary-windmilling-propeller
  title: "FAA-H-8083-32B, Glossary"
  section: "Windmilling propeller (p. G-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=489"
  last_reviewed_at: 2027-01-09
  text: >-
    A windmilling propeller is one that the airflow turns instead of the engine.

- id: glossary-frise-aileron
  title: "FAA-H-8083-31B, Glossary"
  section: "Frise aileron (p. G-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1008"
  last_reviewed_at: 2027-01-09
  text: >-
    A Frise aileron has a set-back hinge, so its nose drops below the wing when the aileron rises
    and adds drag against adverse yaw.

- id: glossary-cavitation
  title: "FAA-H-8083-31B, Glossary"
  section: "Cavitation (p. G-7)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=999"
  last_reviewed_at: 2027-01-09
  text: >-
    Cavitation is a hydraulic pump drawing air instead of fluid, because reservoir pressure is too
    low to feed its inlet.

- id: glossary-sensible-heat
  title: "FAA-H-8083-31B, Glossary"
  section: "Sensible heat (p. G-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1022"
  last_reviewed_at: 2027-01-09
  text: >-
    Sensible heat is heat that changes a material's temperature without changing its state.

- id: glossary-shimmy
  title: "FAA-H-8083-31B, Glossary"
  section: "Shimmy (p. G-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=1023"
  last_reviewed_at: 2027-01-09
  text: >-
    Shimmy is a violent vibration of the nose wheel, usually caused by loose nose gear parts or an
    unbalanced wheel.

- id: glossary-gross-thrust
  title: "FAA-H-8083-32B, Glossary"
  section: "Gross thrust (p. G-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=471"
  last_reviewed_at: 2027-01-09
  text: >-
    Gross thrust is the thrust of a jet engine that is standing still, while net thrust allows for
    the velocity of the air entering the engine.
