- id: am-ii-c-primary-controls
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Primary Flight Control Surfaces; Ailerons (pp. 1-23 to 1-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=49"
  last_reviewed_at: 2027-01-09
  text: >-
    The primary flight controls of an airplane are the ailerons, the elevator and the rudder.
    Ailerons, on the outboard trailing edges of the wings, roll the airplane about its longitudinal
    axis. The elevator, hinged to the horizontal stabilizer, pitches the airplane about its lateral
    axis. The rudder, hinged to the vertical stabilizer, yaws the airplane about its vertical axis.
    Ailerons move in opposite directions. The lowered aileron adds camber and lift, so its wing
    rises, while the raised aileron reduces lift, so its wing drops. Pilot input reaches the
    surfaces through cables, rods, hydraulics, electric signals or a combination. Large aircraft may
    have both inboard and outboard ailerons. At high speed the inboard ailerons alone are enough to
    roll the aircraft, and the outboard ailerons are locked out or stay still. A split rudder has
    upper and lower sections that deflect the same way at low speed, while one section is enough at
    high speed. A typical light-aircraft control surface has ribs and a riveted aluminum skin built
    on one spar or torque tube, and composite surfaces are also common.

- id: am-ii-c-dual-purpose-and-flaps
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Dual Purpose Flight Control Surfaces; Flaps (pp. 1-26 to 1-28)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=52"
  last_reviewed_at: 2027-01-09
  text: >-
    Dual-purpose flight controls combine two functions in one surface, and flaps are secondary
    surfaces that add lift at low speed. Elevons act as both ailerons and elevator. Ruddervators, on
    a V-tail, act as both rudder and elevator. A stabilator is an all-moving horizontal tail that
    replaces the stabilizer and elevator. Flaperons are ailerons that also serve as flaps. Lowering
    flaps increases wing camber, which permits slower landings and shorter ground runs. A plain flap
    is a hinged section of the trailing edge. A split flap is a plate that lowers from beneath the
    trailing edge while the upper surface stays in place. A Fowler flap slides aft on tracks as it
    lowers, adding wing area as well as camber. A triple-slotted flap has fore, mid and aft
    sections, with slots that feed air from below the wing over each section. Leading edge flaps,
    such as the Krueger flap, deploy along with the trailing edge flaps to add still more camber.

- id: am-ii-c-slats-and-spoilers
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Slats; Spoilers & Speed Brakes (pp. 1-29 to 1-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=55"
  last_reviewed_at: 2027-01-09
  text: >-
    Slats and spoilers are secondary flight controls that respectively add and destroy lift. A slat
    extends from the wing's leading edge, increases camber, and usually opens a slot between itself
    and the wing. Air passing through the slot keeps the flow attached to a higher angle of attack,
    which lowers the stall speed. A spoiler is a panel that lies flush with the upper wing surface
    and rises into the airstream to reduce lift. For roll control, the spoilers rise on the wing
    whose aileron goes up and stay stowed on the wing whose aileron goes down. The spoiler
    interconnect may disengage at higher speeds, where the ailerons are more effective. Spoilers
    raised on both wings together act as speed brakes. Dedicated speed brake panels add drag and do
    not move differentially with the ailerons. On many aircraft, spoilers and speed brakes also
    deploy automatically on the ground when reverse thrust is selected.

- id: am-ii-c-tabs
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Tabs (pp. 1-30 to 1-32)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=56"
  last_reviewed_at: 2027-01-09
  text: >-
    A tab is a small surface, hinged at the rear of a primary flight control, that changes the force
    needed to move or hold that control. A trim tab is set from the flight deck and deflects
    opposite to the direction in which it holds the surface, so a tab moved down holds an elevator
    up. A ground-adjustable tab is a fixed plate that is bent slightly and then checked in flight. A
    balance tab is linked so that it moves automatically opposite to the control surface and
    lightens the pilot's effort. A servo tab is driven by the pilot's control, and its air load
    moves the main surface, often as a backup to hydraulic power. A spring tab helps only when
    control forces become high. An antiservo tab deflects the same way as its surface, which adds
    control force and makes a stabilator less sensitive. An aileron balance panel uses differential
    air pressure in a sealed hinge bay to assist aileron movement.

- id: am-ii-c-wing-features
  title: "FAA-H-8083-31B, Chapter 1"
  section: "Other Wing Features (pp. 1-32 to 1-33)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=58"
  last_reviewed_at: 2027-01-09
  text: >-
    Fixed wing features that improve airflow include winglets, stall fences, vortex generators and
    gap seals. A winglet is an upturned wingtip that cuts the drag caused by tip vortices. Vortex
    generators are small airfoils, usually mounted in a spanwise row on the upper wing surface. The
    small vortices that they shed swirl down into the boundary layer and help keep the air flowing
    over the wing and control surfaces. Vortex generators are also used on the fuselage and
    empennage. A stall fence is a chordwise barrier on top of the wing that stops air from flowing
    spanwise, which reduces the tendency to stall at low speed. Stall fences are most common on
    swept wings, where the boundary layer naturally drifts along the span. A gap seal closes the
    opening between a fixed surface and its control surface, where leaking air would add drag and
    reduce lift and control response. Gap seals may be aluminum, impregnated fabric, foam or
    plastic.

- id: am-ii-c-static-balance
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Rebalancing of Control Surfaces; Rebalancing Procedures (pp. 2-36 to 2-37)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=107"
  last_reviewed_at: 2027-01-09
  text: >-
    Control surface balance is the distribution of weight about the hinge line that keeps a surface
    stable and free from flutter. A surface must be rebalanced after any repair that adds weight
    ahead of or behind the hinge line, and its balance must be checked after repainting. On a
    balance stand, a trailing edge that drops below horizontal shows underbalance, which some
    manufacturers mark with a plus sign. A trailing edge that rises shows overbalance, marked with a
    minus sign. An underbalanced, tail-heavy surface is usually not allowed, and most manufacturers
    prefer a nose-heavy surface. Repairs usually add weight aft of the hinge, and balance weights
    usually go forward of it. Dynamic balance concerns where those weights sit along the span. For a
    balance check, the surface is supported at its hinge points on a level stand away from drafts,
    and must swing without binding. Trim tabs stay installed and are secured in neutral. The
    manufacturer's balancing instructions must be followed closely.

- id: am-ii-c-rebalancing-methods
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Rebalancing Methods (pp. 2-37 to 2-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=108"
  last_reviewed_at: 2027-01-09
  text: >-
    The common methods of rebalancing a control surface are calculation, weighing on a scale, and
    use of a balance beam. The calculation method has the advantage that the surface can stay on the
    aircraft. In the calculation method, the weight of material removed is subtracted from the
    weight added, and the net weight is multiplied by the distance from the hinge line to the middle
    of the repair, measured to 0.01 inch. The resulting moment, in inch-pounds, is compared with the
    manufacturer's tolerance. The scale method requires removing the surface and uses a support
    stand, jigs, and a scale that reads hundredths of a pound. The balance beam method, used by
    Cessna and Piper, employs a locally made beam with a sliding weight. When a surface is out of
    tolerance, the maintenance manual states how much weight to add and where. Balance weights are
    usually lead or steel. Some large aircraft use depleted uranium weights, which are radioactive
    and need special handling.

- id: am-ii-c-flutter
  title: "AC 43.13-1B, Chapter 4"
  section: "Par. 4-36 Flutter and vibration precautions (pp. 4-12 to 4-13)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=163"
  last_reviewed_at: 2027-01-09
  text: >-
    Flutter is a severe vibration of a flight control surface that can follow a loss of balance or
    rigidity. Repairs should leave the surface's weight distribution unchanged, and balance weights
    are added or removed only as the manufacturer directs. Light surfaces are affected
    proportionally more by a weight change than heavy ones. Extra coats of paint can unbalance a
    surface, and so can water or ice trapped inside, so drain and vent holes must be kept open. A
    loose trim tab wears its hinges and actuator and can start flutter. Tab free play is measured at
    the trailing edge with the main surface locked. For a tab spanning less than 35 percent of its
    control surface, total free play should stay within 2 percent of the tab chord. For a longer
    tab, the limit is 1 percent of the distance from hinge line to trailing edge. After any report
    of suspected flutter, the whole flight control system is inspected, with its hinges, bearings,
    rod ends and bellcranks.

- id: am-ii-c-rigging-specifications
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Aircraft Rigging; Rigging Specifications (pp. 2-38 to 2-39)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=109"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft rigging is the adjustment of the movable flight controls, which includes setting cable
    tension, travel limits and stops. Rigging also covers safetying the attaching hardware with
    cotter pins, locknuts or safety wire. Retractable landing gear and engine controls are rigged
    too. The Type Certificate Data Sheet (TCDS) is the FAA's formal description of a certificated
    aircraft, engine or propeller. An aircraft's TCDS lists its control surface movements, along
    with items such as airspeed and weight limits, engine model and fuel type. The manufacturer's
    maintenance manual gives the procedures for doing the rigging and other maintenance. The
    limitations section of the maintenance manual lists the life limits that must be observed for
    the product and its components. A mechanic rigging a flight control therefore takes the approved
    travel from the TCDS and follows the maintenance manual for the method of obtaining it.

- id: am-ii-c-cables-and-terminals
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Cable Systems (pp. 2-39 to 2-41)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=110"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft control cable is made of carbon steel or corrosion-resistant steel wires formed into
    strands, and is designated by strand count and wires per strand. The very flexible 7 × 19 cable,
    with seven strands of 19 wires, serves primary controls and runs that often pass over pulleys.
    The moderately flexible 7 × 7 cable serves trim, engine and indicator controls. A hand-woven
    five-tuck splice develops about 75 percent of cable strength. A Nicopress copper sleeve around a
    thimble, or a correctly swaged terminal, develops the cable's full rated strength. Before
    swaging, the insertion depth is marked on the cable with tape to reveal slippage. A cable end
    must not be soldered, because solder makes it more likely to pull out. After swaging, the shank
    is checked with a go/no-go gauge or micrometer and inspected for splits and die marks. The
    assembly is then proof loaded, behind a guard, to 60 percent of rated breaking strength for at
    least 3 minutes.

- id: am-ii-c-cable-inspection
  title: "AC 43.13-1B, Chapter 7"
  section: "Par. 7-149 Cable system inspection (pp. 7-39 to 7-42)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=394"
  last_reviewed_at: 2027-01-09
  text: >-
    Control cable inspection looks for broken wires, wear, corrosion and distortion, and is required
    at each annual or 100-hour inspection. A critical fatigue area is any place where a cable passes
    a pulley, sleeve or fairlead, is flexed or rubbed, or lies within 1 foot of a swaged fitting.
    One broken wire in a critical fatigue area requires replacement of the cable. A cloth drawn
    along the cable snags on broken wires, but a careful visual check is also needed because a
    broken wire can lie flat. A cable is also replaced for a kink, a popped core, loose strands, a
    cracked nylon jacket, or outer wires worn 40 to 50 percent so that they seem to blend. Battery
    compartments, lavatories and wheel wells promote corrosion. A cable with surface corrosion is
    slackened and twisted open, and internal corrosion means replacement. Light external corrosion
    is removed with a dry coarse rag or fiber brush. Metallic wool embeds dissimilar metal, and
    solvent washes out the internal lubricant.

- id: am-ii-c-pulley-inspection
  title: "AC 43.13-1B, Chapter 7"
  section: "Par. 7-149 Cable system inspection: pulleys (pp. 7-43 to 7-44)"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-1B_CHG_1_Ed_Upd_FAA.pdf#page=398"
  last_reviewed_at: 2027-01-09
  text: >-
    Pulley and cable-run inspection checks that control cables move freely along their intended
    path. Cable runs are examined for wrong routing, twisting, fraying, and interference with
    structure, wiring or plumbing. Slack is detected by trying to move the flight deck controls
    while gust locks hold the surfaces. With the locks removed, friction or hard movement suggests
    excessive cable tension. Stiffness after maintenance can also mean that parallel cables are
    twisted around each other or connected in reverse. Pulleys are checked for rough or sharp edges
    and embedded debris, and their bearings for smooth rotation, flat spots, dirt and paint. A
    pulley that turns through only a small arc is rotated at inspection to give the cable a fresh
    bearing surface. Pulley wear patterns reveal excessive tension, misalignment, bearing trouble,
    or a mismatch between cable and pulley size. A misaligned pulley lets the cable ride on a flange
    and chafe. Reference marks at swaged terminals are checked for slippage.

- id: am-ii-c-cable-guides
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Cable System Installation: Cable Guides (pp. 2-41 to 2-42)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=112"
  last_reviewed_at: 2027-01-09
  text: >-
    Cable guides are the pulleys, fairleads and pressure seals that route control cables through an
    aircraft. A pulley guides a cable and changes its direction, and is carried in a bracket
    fastened to the structure. Pulley bearings are sealed and lubricated at the factory.
    Close-fitting guards keep a cable from jamming or slipping off its pulley when it slackens with
    a change in temperature. A fairlead is a guide of phenolic or soft aluminum that surrounds a
    cable where it passes through a bulkhead or other metal part. Fairleads are meant for straight
    runs and must not deflect a cable by more than 3 degrees. A pressure seal is used where a cable
    or rod crosses a pressure bulkhead, and grips just enough to limit air loss without hindering
    movement. The retaining rings of pressure seals are inspected regularly, because a loose ring
    can travel along the cable and jam a pulley.

- id: am-ii-c-turnbuckles-and-connectors
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Tension Regulators; Turnbuckles; Cable Connectors; Spring-Back (p. 2-44)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=115"
  last_reviewed_at: 2027-01-09
  text: >-
    A turnbuckle is a threaded barrel with two terminals that makes small changes in control cable
    length and tension. One terminal has a right-hand thread and the other a left-hand thread, and a
    groove or knurl usually marks the left-hand end of the barrel. Both terminals are screwed in by
    the same number of turns, leaving no more than three threads showing at either end. An adjusted
    turnbuckle must be safetied, preferably by the double-wrap wire method or with locking clips
    where it is designed for them. A cable connector lets a length of cable be attached or detached
    quickly. Some large aircraft have cable tension regulators, which hold tension automatically
    because the aluminum airframe and the steel cables expand at very different rates. In a
    correctly rigged system, the control surface reaches its stop before the flight deck control
    reaches its own. Spring-back is the small additional push that then brings the flight deck
    control to its stop.

- id: am-ii-c-push-rods-and-torque-tubes
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Push Rods (Control Rods); Torque Tubes; Cable Drums (pp. 2-44 to 2-46)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=115"
  last_reviewed_at: 2027-01-09
  text: >-
    A push rod, also called a control rod or push-pull tube, is a rigid flight control link that
    transmits motion in both directions. The tube carries a threaded rod end or clevis at each end,
    and one or both ends adjust its length. A checknut locks each adjustable end against loosening.
    A push rod must be straight unless it was designed with a bend, and is checked for alignment and
    free movement after installation. A rod can come off its bolt if the peening that holds the ball
    race in the rod end fails. One safeguard is to orient the rod end so that its flange separates
    the ball race from the bolt's anchored end. Another safeguard is a washer beneath the retaining
    nut that is too large to pass through the flange. A torque tube transmits angular or twisting
    motion in a control system. Cable drums, found mainly in trim systems, wind and unwind the tab
    cables as the trim wheel turns.

- id: am-ii-c-cable-tension
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Rigging Checks: Cable Tension (pp. 2-50 to 2-51)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=121"
  last_reviewed_at: 2027-01-09
  text: >-
    Control cable tension is measured with a tensiometer, which senses the force needed to push the
    cable out of line between two anvils with a riser. A well-maintained, calibrated tensiometer is
    about 98 percent accurate. The numbered riser must match the cable diameter. The dial reading is
    not the tension itself, and is converted to pounds with the chart supplied with that instrument.
    A pointer lock holds the reading where the dial cannot be seen in place. The correct tension
    depends on the temperature of the cable and the aircraft, so it is taken from a cable rigging
    chart. To use a rigging chart, follow the ambient temperature line up to the curve for the cable
    size, then read across to the rigging load in pounds. Cable tension and control surface travel
    are checked after the aircraft's symmetry and structural alignment have been found within
    specifications.

- id: am-ii-c-surface-travel-and-stops
  title: "FAA-H-8083-31B, Chapter 2"
  section: "Control Surface Travel (pp. 2-50 to 2-52)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=121"
  last_reviewed_at: 2027-01-09
  text: >-
    Control surface travel is the arc through which a rigged surface moves, in step with its flight
    deck control. Rigging has three general steps: lock the control, bellcranks and surface in
    neutral; set cable tension while holding neutral; then set the stops for the specified travel.
    Rig pins hold pulleys, levers and bellcranks in their neutral positions. In a correctly adjusted
    system the rig pins slide out easily, and a tight pin shows wrong tension or misalignment.
    Travel is measured both ways from neutral with a protractor, rigging fixture, contour template
    or ruler. Range of movement is checked by operating the flight deck controls, not by moving the
    surfaces by hand. Each primary control usually has two sets of stops. The stops at the surface
    normally limit travel. The stops at the flight deck control are set to a small clearance and act
    as override stops, which keep the cables from stretching and the system from damage in violent
    maneuvers. Dual controls must be synchronized.
