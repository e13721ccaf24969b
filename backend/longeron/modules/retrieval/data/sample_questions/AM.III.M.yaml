am-iii-m-pitch-and-blade-terms:
  geometric vs effective pitch, what is prop slip: [Geometric pitch is, Slip is geometric]
  what is blade angle vs pitch: [Blade angle is, Geometric pitch is]
  blade face vs blade back: [The blade back]
  what are blade stations: [Blade stations are]
  what does a propeller do: [A propeller is]
  what is propeller slip: [Slip is geometric, Geometric pitch is]
  which side of a prop blade is the face: [The blade back]
  what is blade angle measured from: [Blade angle is]
am-iii-m-forces-and-blade-twist:
  forces acting on a propeller:
    [Centrifugal force pulls, Thrust bending force, Torque bending force, Aerodynamic twisting force]
  which force on a prop is greatest: [Centrifugal force pulls]
  why is a propeller blade twisted: [Pitch distribution is]
  what pitch is used for takeoff: [Takeoff uses a]
  centrifugal vs aerodynamic twisting force: [Aerodynamic twisting force]
  what is the strongest force on a prop: [Centrifugal force pulls]
  which force twists the blades to low pitch: [Aerodynamic twisting force]
  why are prop blades twisted: [Pitch distribution is]
  what prop pitch for takeoff: [Takeoff uses a]
  which force bends the prop tips forward: [Thrust bending force]
am-iii-m-propeller-types:
  what is feathering a propeller and why do it: [A feathering propeller]
  how does a constant speed prop work: [A constant-speed propeller]
  what is a test club: [A test club]
  types of propellers:
    [A fixed-pitch propeller, A ground-adjustable propeller, A controllable-pitch propeller, A constant-speed propeller, A feathering propeller, A reverse-pitch propeller]
  fixed pitch vs constant speed propeller: [A fixed-pitch propeller, A constant-speed propeller]
  what is a ground adjustable propeller: [A ground-adjustable propeller]
  why feather a propeller: [A feathering propeller]
  how does a constant speed prop hold rpm: [A constant-speed propeller]
am-iii-m-governor:
  what does the prop governor do: [A propeller governor, The governor contains]
  what does the governor do in an overspeed: [In an overspeed]
  what does the governor do in an underspeed: [In an underspeed]
  what does the speeder spring do: [The flight deck]
  what do propeller counterweights do: [On a propeller]
  what does on speed mean: [In an on-speed]
  what do prop counterweights do: [On a propeller]
am-iii-m-feathering-propellers:
  what happens to a feathering prop if oil pressure is lost:
    [If governor oil, A constant-speed feathering]
  why does the prop not feather at shutdown: [Spring-loaded latches prevent, Above about 600]
  how is a prop unfeathered: [A propeller may, Some aircraft have]
  what happens to a feathering prop if it loses oil pressure:
    [If governor oil, A constant-speed feathering]
  what drives a prop into feather: [A constant-speed feathering]
  what does an unfeathering accumulator do: [Some aircraft have]
am-iii-m-ice-control:
  how are propellers deiced or anti iced:
    [A fluid anti-icing, An electric deicing, Current passes from]
  what fluid is used for prop anti ice: [A fluid anti-icing]
  how do I check that electric prop deice works: [An ammeter or]
am-iii-m-synchronization-and-autofeather:
  what does a prop synchronizer or synchrophaser do:
    [A propeller synchronization, A synchrophasing system]
  what is autofeather: [An autofeather system, Torque switches sense]
  what is a synchrophaser: [A synchrophasing system]
  what is negative torque sensing: [A negative torque]
  why sync the props on a twin: [A propeller synchronization]
am-iii-m-blade-inspection:
  why are nicks in a propeller dangerous: [Metal blades fail]
  how do I inspect a wood propeller: [Wood propellers are]
  is a crack in a propeller blade repairable: [On an aluminum]
  why are prop nicks such a big deal: [Metal blades fail]
  how do I inspect a composite prop blade: [Composite blades are]
  who can do major prop repairs: [Major propeller repairs]
am-iii-m-vibration-and-tracking:
  how do I check propeller track and what is the limit: [To check track, Blades should typically]
  what causes propeller vibration: [Propeller vibration usually]
  how far out of track can a prop be: [Blades should typically]
  how do I check prop track: [To check track, Blade tracking compares]
am-iii-m-blade-angle-measurement:
  what tool measures blade angle: [A blade angle, A bench protractor]
  what tool measures prop blade angle: [A blade angle, A bench protractor]
am-iii-m-balancing:
  static vs dynamic propeller balance:
    [Static unbalance exists, Dynamic unbalance exists, Static balance is, Dynamic balancing uses]
  how do I static balance a prop: [Static balance is, A balanced propeller, A two-blade propeller]
  how is a prop dynamically balanced: [Dynamic balancing uses]
am-iii-m-servicing:
  how is a propeller greased: [Regular greasing protects, To grease a]
  what do I clean a metal prop with: [Metal blades are, "Acids, caustics, steel"]
  prop got salt water on it: [After contact with]
  how do I grease a prop hub: [To grease a]
am-iii-m-turboprop-beta-range:
  what is beta range vs alpha range: [The beta range, "In beta, the", In the flight]
  alpha vs beta range: [In the flight, The beta range, "In beta, the"]
am-iii-m-aluminum-blade-repair:
  how do I dress out a nick in an aluminum prop:
    [Aluminum propeller blades, Metal is removed, Edge damage is]
  can an a&p shorten a propeller blade: [Shortening blades is]
  how do I dress out a nick in a prop blade:
    [Metal is removed, Edge damage is, Aluminum propeller blades]
  why etch a prop after a repair: [The repair is]
am-iii-m-governor-adjustment:
  how do I adjust maximum rpm on a governor: [The governor's adjustable, If the reading]
  prop does not make takeoff rpm, what do I adjust: [If the reading, The governor's adjustable]
am-iii-m-removal-and-installation:
  how do I install a prop on a flanged shaft:
    ["For installation, clean", The mounting hardware, Tighten the nuts]
am-iii-m-type-certificate-limits:
  where do I find the rpm limits of a propeller: [A mechanic who, A propeller type]
