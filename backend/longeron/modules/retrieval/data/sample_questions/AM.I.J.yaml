am-i-j-matter-mass-and-weight:
  mass vs weight: [Mass is the, Weight is the]
  what is matter: [Matter is anything]
am-i-j-density-and-specific-gravity:
  what is specific gravity: [Specific gravity compares, A hydrometer measures]
  what is density: [Density is weight]
  what happens to density when temperature goes up: [A liquid that, A temperature change]
am-i-j-energy:
  potential vs kinetic energy: [Potential energy is, Kinetic energy is]
  kinetic energy formula: [Kinetic energy equals]
am-i-j-work-and-power:
  formula for work: [Work is done, Work is measured]
  work vs power: [Work is done, Power is the]
  how many foot pounds in one horsepower: [One horsepower is]
  what is horsepower: [One horsepower is, Power is the]
am-i-j-levers:
  three classes of levers: [A first class, A second class, A third class]
  what is mechanical advantage: [Mechanical advantage is, A machine that]
  what class of lever is a wheelbarrow: [A second class]
  what is a third class lever: [A third class, A retractable landing]
  how much effort to lift a load with a lever: [A lever balances]
am-i-j-pulleys-gears-and-ramps:
  mechanical advantage of a pulley or block and tackle:
    [A single fixed, A single movable, A block and]
  mechanical advantage of a ramp: [The mechanical advantage]
  how do I find the mechanical advantage of a block and tackle: [A block and]
  small gear driving a big gear does what to speed and torque: [A small gear]
am-i-j-newtons-laws:
  newtons three laws: [Newton's first law, Newton's second law, Newton's third law]
  newtons first law: [Newton's first law]
  newtons second law: [Newton's second law]
  newtons third law: [Newton's third law, A propeller that]
  what is inertia: [Newton's first law]
  which law is action and reaction: [Newton's third law]
  which law is f = ma: [Newton's second law]
am-i-j-heat-transfer:
  three ways heat is transferred:
    [Heat moves from, Conduction passes heat, Convection carries heat, Radiation transfers energy]
  conduction vs convection: [Conduction passes heat, Convection carries heat]
  which heat transfer works through a vacuum: [Radiation is the, Radiation transfers energy]
am-i-j-temperature-and-expansion:
  convert celsius to fahrenheit: [To convert Celsius, To convert Fahrenheit]
  convert fahrenheit to celsius: [To convert Fahrenheit, To convert Celsius]
  convert to kelvin or rankine: [Kelvin equals Celsius]
  why does metal grow when heated: [Thermal expansion is, The change in]
am-i-j-pressure:
  gauge vs absolute pressure: [Gauge pressure (psig), Absolute pressure (psia)]
  what is differential pressure: [Differential pressure (psid)]
  psig vs psia: [Gauge pressure (psig), Absolute pressure (psia)]
am-i-j-gas-laws:
  what is boyles law: [Boyle's law says, Halving the volume]
  what is charles law: [Charles' law says]
  what happens to gas pressure when temperature rises: [In a rigid]
  if I compress a gas to half the volume what happens to pressure:
    [Halving the volume, Boyle's law says]
  why does bottle pressure go up when it gets hot: [In a rigid]
am-i-j-buoyancy:
  what is archimedes principle: [Archimedes' principle says, Buoyancy is the]
  why do things float: [An object floats, Archimedes' principle says]
am-i-j-pascals-law:
  what is pascals law: [Pascal's law says]
  formula for force, pressure and piston area: ["Force, pressure and", Pressure is force]
  how much force does a piston make from psi and area: ["Force, pressure and", A 5-pound push]
  how does hydraulics multiply force: [In a simple, A hydraulic system]
am-i-j-bernoullis-principle:
  what is bernoullis principle: [Bernoulli's principle says, In subsonic flow]
  what happens to pressure and velocity in a venturi: [In subsonic flow, A venturi is]
  what happens to air in a convergent or divergent duct:
    [The narrowing part, In subsonic flow, In the diverging]
  what happens to pressure when air speeds up: [Bernoulli's principle says]
  what happens to air in a diverging duct: [In the diverging, In subsonic flow]
am-i-j-atmosphere:
  standard day temperature and pressure at sea level: [Standard sea level]
  what is density altitude: [Density altitude is, Higher temperature or]
  is humid air more or less dense than dry air: [Humid air has, Humidity reduces piston]
  how do altitude and temperature affect air density:
    [Air density decreases, Higher temperature or]
  what happens to air density and lift on a hot day: [Higher temperature or, Air density decreases]
  is humid air lighter or heavier than dry air: [Humid air has]
  what is a standard day: [Standard sea level]
  what does a hot day do to density altitude: [Higher temperature or, Density altitude is]
  why does humidity cut engine power: [Humidity reduces piston]
am-i-j-airfoils-and-forces:
  four forces of flight: [The four forces, In level flight]
  how does a wing make lift: [Camber is the, Lift grows with]
  what is angle of attack vs incidence: [Angle of attack]
  what causes a wing to stall: [Lift grows with]
  what is washout: [Washout gives the]
  what is camber: [Camber is the]
  what makes a wing stall: [Lift grows with]
  what is relative wind: [Relative wind is]
  angle of attack vs angle of incidence: [Angle of attack]
am-i-j-boundary-layer-and-vortices:
  what is the boundary layer: [The boundary layer]
  what causes wingtip vortices: [A wingtip vortex]
  why do bugs or dirt on the leading edge matter: ["Ice, dirt and", Surface roughness adds]
  what is wake turbulence: ["Wingtip vortices, also", A wingtip vortex]
am-i-j-primary-flight-controls:
  three axes of an airplane and which control moves each:
    [The elevator controls, The ailerons control, The rudder controls]
  what does the rudder control: [The rudder controls]
  what does the elevator control: [The elevator controls, Pulling the control]
  which way do the ailerons move in a turn: [Turning the control, The ailerons control]
  which axis do the ailerons move the plane around: [The ailerons control]
  which control makes the plane yaw: [The rudder controls]
am-i-j-tabs-and-high-lift-devices:
  types of flaps: [The four flap, A Fowler flap]
  what do flaps do: [Flaps increase wing]
  which way does a servo tab move: [A servo tab]
  slot vs slat: [A slot is]
  which flap increases wing area: [A Fowler flap]
am-i-j-wing-airflow-devices:
  what do winglets do: [A winglet is]
  what do vortex generators do: [Vortex generators are small]
  what is a stall fence: [A stall fence, Stall fences keep]
  what does a wing fence do: [A stall fence]
