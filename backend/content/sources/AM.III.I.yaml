- id: am-iii-i-vapor-lock-and-basic-system
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Vapor Lock; Basic Fuel System (pp. 2-1 to 2-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=83"
  last_reviewed_at: 2027-01-09
  text: >-
    Vapor lock is a partial or complete interruption of fuel flow caused by fuel turning to vapor in
    the lines or pumps. The three general causes are low pressure on the fuel, high fuel
    temperature, and excessive turbulence. Vapor lock is most likely in a fast climb on a hot day,
    when the fuel stays warm while the pressure falls. Fuel lines are routed away from heat and
    without sharp bends or steep rises to reduce the risk. Boost pumps are the most effective
    protection because they keep the fuel under pressure on its way to the engine-driven pump. A
    basic fuel system has tanks, boost pumps, lines, a selector valve, a strainer, an engine-driven
    pump, and a pressure gauge. The main strainer sits at the lowest point, where it collects water
    and dirt. For starting, the boost pump sends fuel to the metering device by way of a bypass in
    the engine-driven pump, which takes over once it turns fast enough.

- id: am-iii-i-air-fuel-mixtures
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Air-Fuel Mixtures; Venturi Principles (pp. 2-3 to 2-5)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=85"
  last_reviewed_at: 2027-01-09
  text: >-
    The air-fuel ratio is the proportion of air to fuel by weight, since the volume of air varies
    with temperature and pressure. A 12:1 mixture has 12 pounds of air for each pound of fuel and
    can also be written as a fuel-air ratio of 0.083. Gasoline burns in a cylinder at ratios from
    about 8:1 (rich) to 16:1 (lean). The stoichiometric, or chemically correct, mixture is about
    15:1, or 0.067, and it uses all the fuel and oxygen and gives the highest combustion
    temperature. Maximum power comes at roughly 12:1, and best economy at about 0.060 to 0.065.
    Engines run rich at idle to offset dilution during valve overlap, lean in cruise to save fuel,
    and rich at high power to prevent overheating and detonation. A very lean mixture burns slowly
    and can backfire. A carburetor measures airflow with a venturi, in whose narrow throat the air
    speeds up and its pressure falls.

- id: am-iii-i-float-and-main-metering
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Float Chamber Mechanism System; Main Metering System (pp. 2-10 to 2-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=92"
  last_reviewed_at: 2027-01-09
  text: >-
    A float carburetor keeps a nearly constant fuel level in a vented chamber with a float that
    moves a needle valve on and off its seat. The level is held about 1/8 inch under the discharge
    nozzle outlet, which gives the correct flow and stops fuel from running out when the engine is
    off. Fuel dripping from the nozzle of a stopped engine most likely means a leaking needle valve
    and seat. The main metering system feeds the engine at all speeds above idle. The discharge
    nozzle opens into the venturi throat, and the difference between float chamber pressure and
    throat pressure is the metering force that moves the fuel. The main metering jet, between the
    chamber and the nozzle, limits fuel flow at wide-open throttle, while the venturi limits
    airflow. An air bleed admits air to the nozzle just under the fuel level, lowering fuel density
    and breaking surface tension so that the fuel vaporizes better. The throttle valve controls
    power by regulating airflow.

- id: am-iii-i-idle-and-mixture-control
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Idling System; Mixture Control System (pp. 2-12 to 2-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=94"
  last_reviewed_at: 2027-01-09
  text: >-
    The idling system of a float carburetor supplies fuel when airflow through the venturi is too
    slow to draw it from the main nozzle. Idle fuel leaves through an idling jet at the edge of the
    nearly closed throttle valve, where suction is strong. The idling system has its own air bleed
    and mixture adjustment, and it stops flowing once the main nozzle takes over. The mixture
    control corrects for altitude. Venturi suction depends on air velocity, so in thinner air the
    carburetor delivers about the same fuel with less weight of air and the mixture becomes richer.
    A needle-type mixture control leans by restricting the fuel passage out of the float chamber. A
    back-suction mixture control leans by applying some venturi suction to the float chamber, which
    reduces the pressure difference across the nozzle. The idle cutoff position stops fuel flow and
    is used to shut the engine down.

- id: am-iii-i-accelerating-and-economizer
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Accelerating System; Economizer System (pp. 2-13 to 2-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=95"
  last_reviewed_at: 2027-01-09
  text: >-
    The accelerating system of a carburetor supplies a brief extra shot of fuel when the throttle is
    opened quickly. Airflow rises at once but the main metering system lags, so without the extra
    fuel the mixture goes lean and the engine stumbles. A typical accelerating pump is a piston
    linked to the throttle. Slow throttle movement lets fuel seep past the piston, while fast
    movement sprays fuel into the venturi. The economizer is a power enrichment system that adds
    fuel at high power to cool the combustion chambers and prevent detonation. The economizer valve
    stays closed below about 60 to 70 percent of rated power, which permits a lean cruise mixture. A
    needle-type economizer is opened by the throttle linkage near the wide-open position. A
    pressure-operated economizer uses a bellows that responds to manifold pressure. A back-suction
    economizer leans the cruise mixture by applying suction to the float chamber.

- id: am-iii-i-pressure-carburetor
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Pressure Injection Carburetors (pp. 2-14 to 2-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=96"
  last_reviewed_at: 2027-01-09
  text: >-
    A pressure injection carburetor has a closed fuel system, under pressure from the engine pump to
    the discharge nozzle, and has no vented float chamber. The venturi does not draw fuel but only
    creates a pressure signal that represents airflow. The main units are the throttle body, the
    regulator, the fuel control unit, and the automatic mixture control. In the regulator, chamber A
    receives impact air pressure and chamber B receives boost venturi suction. The difference across
    the air diaphragm is the air metering force, and more airflow makes that force open the fuel
    poppet valve farther. Chamber C holds metered fuel, chamber D holds unmetered fuel, and chamber
    E holds fuel at pump pressure. The fuel pressure difference between chambers D and C balances
    the air metering force and equals the drop across the metering jets. At idle the air metering
    force is too weak for regulation, so an idle spring holds the poppet open and the idle valve
    meters the fuel.

- id: am-iii-i-automatic-mixture-control
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Automatic Mixture Control (p. 2-18)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=100"
  last_reviewed_at: 2027-01-09
  text: >-
    An automatic mixture control (AMC) adjusts a pressure carburetor's fuel flow for the changes in
    air density that come with altitude and temperature. The unit is made up of a sealed metal
    bellows, a tapered needle, and a seat. The bellows is sealed at an absolute pressure of 28
    inches of mercury and responds to both pressure and temperature. Sea level pressure compresses
    the bellows and keeps the needle clear of the impact air passage. In a climb the bellows expands
    and pushes the needle into the passage, which restricts the air going to regulator chamber A.
    Air keeps leaking from chamber A to chamber B through a small bleed, so the air metering force
    falls. The poppet valve then moves toward its seat and reduces fuel flow to match the thinner
    air, which keeps the mixture from becoming rich. The AMC may be removed for cleaning as long as
    the lead seal on its adjustment stays intact.

- id: am-iii-i-rsa-fuel-injection
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Fuel-Injection Systems; Bendix/Precision Fuel-Injection System (pp. 2-21 to 2-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=103"
  last_reviewed_at: 2027-01-09
  text: >-
    A continuous-flow fuel injection system delivers fuel steadily to each cylinder instead of
    mixing it with air in a carburetor. Injection lowers the risk of induction icing, because the
    fuel vaporizes in or near the cylinder. Injection also improves acceleration, fuel distribution,
    and economy. The Bendix/Precision RSA system has an injector, a flow divider, and air bleed
    nozzles, and it meters fuel by measuring the engine's air consumption. Impact pressure and
    venturi suction act on an air diaphragm to create the air metering force, which opens a ball
    valve. Inlet and metered fuel pressures act on a fuel diaphragm to create the opposing fuel
    metering force. A constant-head idle spring maintains fuel flow when airflow is too low to give
    a dependable signal. The fuel metering section holds the inlet strainer, manual mixture valve,
    idle valve, and main metering jet. An adjustable link joins the idle valve to the throttle, and
    idle speed and idle mixture are both set externally.

- id: am-iii-i-flow-divider-and-nozzles
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Flow Divider; Fuel Discharge Nozzles (pp. 2-23 to 2-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=105"
  last_reviewed_at: 2027-01-09
  text: >-
    The flow divider of an RSA fuel injection system holds metered fuel under pressure, shares it
    among the cylinders, and closes the nozzle lines at idle cutoff. At idle the spring-loaded
    divider valve is barely open and itself divides the fuel. Above idle the valve opens fully, and
    the nozzles determine the distribution. Each cylinder has one air bleed nozzle aimed into its
    intake port. A calibrated jet in the nozzle discharges into a small chamber where air mixes with
    the fuel to help atomize it. The fuel flow indicator can be a pressure gauge connected to the
    flow divider and marked in gallons or pounds per hour. The gauge works because the pressure
    ahead of the fixed nozzle jets rises with flow, which means that a restricted nozzle also raises
    the reading. A turbocharged engine needs shrouded nozzles, whose air bleeds are supplied with
    injector inlet air pressure instead of ambient air.

- id: am-iii-i-continental-fuel-injection
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Continental/TCM Fuel-Injection System (pp. 2-24 to 2-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=106"
  last_reviewed_at: 2027-01-09
  text: >-
    The Continental continuous-flow injection system has an engine-driven pump, an air-fuel control
    unit, a manifold valve, and a nozzle at each intake port. The rotary vane pump has positive
    displacement, and a calibrated orifice and relief valve make its delivery pressure follow engine
    speed. A swirl chamber in the pump separates vapor and returns it to the tank. A check valve
    lets boost pump fuel bypass the pump for starting or after a pump failure. The air throttle has
    no venturi. Instead, the fuel metering valve is linked to the throttle so that fuel flow matches
    airflow, and the mixture valve sets how much fuel returns to the pump. The manifold valve
    divides fuel among the cylinders, and its spring-loaded diaphragm opens or closes all the ports
    together. Each nozzle draws air through a screen and mixes it with the fuel. All nozzles on one
    engine are of the same calibration range, shown by a letter stamped on the hex.

- id: am-iii-i-rigging-and-idle-adjustment
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Rigging Carburetor Controls; Adjusting Idle Mixtures (pp. 2-29 to 2-31)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=111"
  last_reviewed_at: 2027-01-09
  text: >-
    Idle mixture adjustment tailors a carburetor or injection system to its engine at low speed and
    is done with oil and cylinder head temperatures normal. To check the idle mixture, move the
    mixture control slowly toward idle cutoff and watch the tachometer. A correct setting gives a
    brief rise of about 10 to 50 rpm before the engine starts to quit, or 25 to 50 rpm with RSA
    injection. A drop with no rise means that the mixture is too lean, and a larger rise means that
    it is too rich. A rich idle is the leading cause of spark plug fouling, while a lean idle causes
    poor acceleration. The engine is cleared at higher rpm after each change, and idle speed is set
    last with the throttle stop. On Continental injection, pump pressure is set before any idle
    adjustment. Throttle and mixture controls are rigged to reach both stops on the fuel metering
    unit, with equal springback at each end of the flight deck quadrant.

- id: am-iii-i-fuel-system-inspection
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Fuel System Inspection & Maintenance (p. 2-32)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=114"
  last_reviewed_at: 2027-01-09
  text: >-
    An engine fuel system inspection covers the lines, selector valves, pumps, and strainers. Lines
    must be properly supported, and hose clamps are tightened to a specified torque. If a clamp will
    not seal at that torque, replace the clamp, the hose, or both. Replace a hose that is hard,
    collapsed, or separated between plies, or that shows excessive cold flow, seen as permanent
    clamp impressions and cracks. A blistered hose is removed and the blister is pricked with a pin.
    Fluid from the blister means rejection, while air alone calls for a pressure test at 1.5 times
    working pressure. Fine surface cracks are acceptable if they do not reach the first braid.
    Selector valves are checked for free movement, accurate pointer indication, and backlash, which
    points to worn joints, loose pins, or broken drive lugs. Pump vent and drain lines must be
    clear. The main strainer is drained at each preflight, and rubber particles in it are an early
    sign of deteriorating hose.

- id: am-iii-i-hydromechanical-fuel-control
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Turbine Fuel Controls; Hydromechanical Fuel Control (pp. 2-33 to 2-35)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=115"
  last_reviewed_at: 2027-01-09
  text: >-
    A turbine fuel control schedules fuel flow to give the power that the pilot selects. The three
    basic kinds are hydromechanical, hydromechanical/electronic, and full authority digital engine
    control (FADEC). Typical inputs are power lever position, spool speeds, compressor inlet
    temperature and pressure, and compressor discharge or burner pressure. A hydromechanical control
    uses no electronics and is driven by the engine's gear train, through which it senses speed. The
    computing section of the control determines how much fuel is needed, and the metering section
    delivers that fuel through cams and servo valves. A hydromechanical/electronic control adds an
    electronic unit that sets thrust, governs speed, and limits acceleration and deceleration more
    accurately. If the electronic unit or its power fails, the control reverts to manual mode and
    the engine keeps running at reduced power on the hydromechanical part. In such a system, a pin
    extends from the fuel filter bowl to flag a high pressure drop before the filter bypasses.

- id: am-iii-i-fadec
  title: "FAA-H-8083-32B, Chapter 2"
  section: "FADEC Fuel Control Systems (pp. 2-36 to 2-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=118"
  last_reviewed_at: 2027-01-09
  text: >-
    A full authority digital engine control (FADEC) gives a computer complete control of fuel flow,
    and a true FADEC has no hydromechanical backup. The electronic engine control (EEC) reads
    sensors and the thrust lever signal, computes the fuel needed, and positions the metering valve
    through a torque motor. The EEC on a large turbofan contains two independent channels, either of
    which can run the engine alone. Cross-talk logic compares the channels and gives control of each
    output to the better one. The EEC can use aircraft electrical power, but a permanent magnet
    alternator (PMA) powers it directly once the engine is running. On a typical engine, thrust is
    set by engine pressure ratio in the normal mode and by N1 in the alternate mode. Fault data is
    stored in nonvolatile memory. The EEC also operates bleed valves, variable stator vanes, oil
    coolers, and turbine case cooling. The unit is shock mounted in a cool area such as the fan
    case.

- id: am-iii-i-fuel-control-maintenance
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Fuel Control Maintenance (pp. 2-40 to 2-41)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=122"
  last_reviewed_at: 2027-01-09
  text: >-
    Field maintenance of a turbine fuel control is limited to replacing the unit and then adjusting
    idle rpm and maximum speed, which is called trimming the engine. Just before a trim, the
    mechanic obtains the true temperature of the inlet air and the actual field pressure,
    uncorrected to sea level. Charts in the maintenance manual convert those readings to a target
    engine pressure ratio (EPR) or turbine discharge pressure. The engine is stabilized for about
    five minutes with the throttle fully open or against the part-power trim stop. Compressor bleed
    valves must be fully closed, and any air bleed that the trim chart does not allow for must be
    off. The control is adjusted to the target, and rpm, fuel flow, and exhaust gas temperature are
    recorded. Trimming is done facing into the wind and never in icing conditions. Most electronic
    controls need no trimming, and a FADEC is changed by loading software or replacing the
    electronic engine control.

- id: am-iii-i-turbine-fuel-pumps
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Main Fuel Pumps (Engine Driven) (pp. 2-41 to 2-42)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=123"
  last_reviewed_at: 2027-01-09
  text: >-
    The engine-driven main fuel pump of a turbine engine supplies a continuous flow at the pressure
    needed for good nozzle spray and accurate metering. A typical pump has two stages. The first is
    a centrifugal boost impeller, a nonpositive-displacement element that feeds the second stage.
    The second stage is a positive-displacement gear element, which moves a fixed amount of fuel on
    every revolution. If the outlet of a centrifugal pump is blocked, its flow simply stops, but the
    pressure of a blocked gear pump climbs at once until a relief valve opens. A gear pump that is
    large enough for the greatest demand delivers too much fuel most of the time. The relief valve
    returns that excess to the inlet of the gear stage and can pass the entire flow. The pump is
    lubricated by the fuel going through it, so it must never be turned dry and needs a fuel supply
    until the engine stops.

- id: am-iii-i-fuel-heaters-and-filters
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Fuel Heater; Fuel Filters (pp. 2-42 to 2-43)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=124"
  last_reviewed_at: 2027-01-09
  text: >-
    A fuel heater is a heat exchanger that keeps ice from blocking a turbine engine's fuel filter.
    Water in the fuel forms ice crystals at 32 °F and below. An air-to-liquid heater uses engine
    bleed air, and a liquid-to-liquid heater uses engine oil. The heater can also thaw ice that has
    already collected. A pressure-drop switch on the filter lights a flight deck warning when the
    element becomes restricted. Fuel deicing is meant for intermittent use and is controlled either
    by a flight deck switch or automatically, by a thermostatic element in the heater that operates
    the air or oil shutoff valve. A low-pressure filter protects the engine-driven pump, and a
    high-pressure filter protects the fuel control. Common filter types are the micron, wafer
    screen, and plain screen mesh. A cellulose micron filter removes particles of 10 to 25 microns
    and clogs easily, so it must have a bypass valve. Water quickly damages pumps and controls,
    which rely on fuel for lubrication, so sumps and low-pressure filters are drained daily.

- id: am-iii-i-turbine-fuel-nozzles
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Fuel Spray Nozzles & Fuel Manifolds; Flow Divider (pp. 2-43 to 2-45)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=125"
  last_reviewed_at: 2027-01-09
  text: >-
    Turbine fuel nozzles spray finely atomized fuel into the combustor in a precise pattern. The
    spray must be even and centered in the liner, or hot spots and hot streaks can form and burn
    through it. Nozzles in one engine are matched to flow equal amounts. A simplex nozzle has one
    spray pattern and needs a single manifold. A duplex nozzle has primary and secondary flows,
    atomizes better at starting and idle, and usually needs two manifolds with a flow divider or
    pressurizing valve. During starting, fuel goes to the primary side only. At a set pressure the
    flow divider opens the secondary side, which carries about 90 percent of the fuel at maximum
    flow. A pressurizing valve also gives a positive cutoff at shutdown, so fuel does not dribble
    from the nozzles and cause afterfires or carbon. An airblast nozzle mixes swirling air into the
    spray, works at lower fuel pressure, and resists carbon buildup.

- id: am-iii-i-combustion-drain-valves
  title: "FAA-H-8083-32B, Chapter 2"
  section: "Combustion Drain Valves (p. 2-46)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amt_powerplant_handbook.pdf#page=128"
  last_reviewed_at: 2027-01-09
  text: >-
    Engine fuel drains remove fuel from places in a turbine engine where it could start a fire or
    leave gum as it evaporates. A drip, or dump, valve drains the fuel manifolds and may be operated
    by a pressure difference or by a solenoid. The combustion chamber drain valve releases fuel that
    collects after a shutdown or a false start. In can-type combustors, fuel runs down through the
    interconnector tubes to the lowest cans, which have drain lines. In an annular combustor, fuel
    runs through the liner holes to a trap at the bottom of the case. A light spring holds the drain
    valve open whenever combustor pressure is near atmospheric. Pressure in the running engine
    overcomes the spring and keeps the valve closed. A drain valve that fails to open leaves fuel in
    the engine, which is likely to cause an afterfire following shutdown or a hot start on the next
    attempt.
