am-iii-m-pitch-and-blade-terms:
  geometric vs effective pitch, what is prop slip: [Geometric pitch is, Slip is geometric]
  what is blade angle vs pitch: [Blade angle is, Geometric pitch is]
  blade face vs blade back: [The blade back]
  what are blade stations: [Blade stations are]
  what does a propeller do: [A propeller is]
am-iii-m-forces-and-blade-twist:
  forces acting on a propeller:
    [Centrifugal force pulls, Thrust bending force, Torque bending force, Aerodynamic twisting force]
  which force on a prop is greatest: [Centrifugal force pulls]
  why is a propeller blade twisted: [Pitch distribution is]
  what pitch is used for takeoff: [Takeoff uses a]
  centrifugal vs aerodynamic twisting force: [Aerodynamic twisting force]
am-iii-m-propeller-types:
  what is feathering a propeller and why do it: [A feathering propeller]
  how does a constant speed prop work: [A constant-speed propeller]
  what is a test club: [A test club]
  types of propellers:
    [A fixed-pitch propeller, A ground-adjustable propeller, A controllable-pitch propeller, A constant-speed propeller, A feathering propeller, A reverse-pitch propeller]
  fixed pitch vs constant speed propeller: [A fixed-pitch propeller, A constant-speed propeller]
  what is a ground adjustable propeller: [A ground-adjustable propeller]
am-iii-m-governor:
  what does the prop governor do: [A propeller governor, The governor contains]
  what does the governor do in an overspeed: [In an overspeed]
  what does the governor do in an underspeed: [In an underspeed]
  what does the speeder spring do: [The flight deck]
  what do propeller counterweights do: [On a propeller]
  what does on speed mean: [In an on-speed]
am-iii-m-feathering-propellers:
  what happens to a feathering prop if oil pressure is lost:
    [If governor oil, A constant-speed feathering]
  why does the prop not feather at shutdown: [Spring-loaded latches prevent, Above about 600]
  how is a prop unfeathered: [A propeller may, Some aircraft have]
am-iii-m-ice-control:
  how are propellers deiced or anti iced:
    [A fluid anti-icing, An electric deicing, Current passes from]
  what fluid is used for prop anti ice: [A fluid anti-icing]
am-iii-m-synchronization-and-autofeather:
  what does a prop synchronizer or synchrophaser do:
    [A propeller synchronization, A synchrophasing system]
  what is autofeather: [An autofeather system, Torque switches sense]
am-iii-m-blade-inspection:
  why are nicks in a propeller dangerous: [Metal blades fail]
  how do I inspect a wood propeller: [Wood propellers are]
  is a crack in a propeller blade repairable: [On an aluminum]
am-iii-m-vibration-and-tracking:
  how do I check propeller track and what is the limit: [To check track, Blades should typically]
  what causes propeller vibration: [Propeller vibration usually]
am-iii-m-blade-angle-measurement:
  what tool measures blade angle: [A blade angle, A bench protractor]
am-iii-m-balancing:
  static vs dynamic propeller balance:
    [Static unbalance exists, Dynamic unbalance exists, Static balance is, Dynamic balancing uses]
am-iii-m-servicing:
  how is a propeller greased: [Regular greasing protects, To grease a]
am-iii-m-turboprop-beta-range:
  what is beta range vs alpha range: [The beta range, "In beta, the", In the flight]
am-iii-m-aluminum-blade-repair:
  how do I dress out a nick in an aluminum prop:
    [Aluminum propeller blades, Metal is removed, Edge damage is]
  can an a&p shorten a propeller blade: [Shortening blades is]
am-iii-m-governor-adjustment:
  how do I adjust maximum rpm on a governor: [The governor's adjustable, If the reading]
