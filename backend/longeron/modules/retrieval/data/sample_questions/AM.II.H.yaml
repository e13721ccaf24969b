am-ii-h-pressure-sensing:
  what is a bourdon tube and which gauges use it: [A Bourdon tube is, Bourdon tubes suit]
  what is an aneroid: [An aneroid is, A diaphragm is]
  which gauges use a bourdon tube: [Bourdon tubes suit, A Bourdon tube is]
am-ii-h-pitot-static-system:
  which instruments use the pitot static system: [Static pressure goes, "Pitot, or ram"]
  which instrument uses pitot pressure: ["Pitot, or ram"]
  what is the alternate static source: [An alternate static, An unpressurized aircraft]
  what does the pitot tube do: ["Pitot, or ram", A pitot tube]
  what does the static port do: [Static pressure goes, Static vents are]
  which instrument is affected by a blocked pitot tube: ["Pitot, or ram"]
  what do you use if the static port is blocked: [An alternate static, An unpressurized aircraft]
  why are there static ports on both sides: [Static vents are]
am-ii-h-altimeter:
  how does an altimeter work: [A pressure altimeter, The barometric scale]
  what is pressure altitude: [Pressure altitude is]
  what is the kollsman window: [The barometric scale]
  what is altimeter hysteresis: [Hysteresis is a, An altimeter affected]
  what is the little window on an altimeter for: [The barometric scale]
  what do I get with 29.92 set in the altimeter: [Pressure altitude is]
am-ii-h-vertical-speed-indicator:
  how does a vsi work: [A vertical speed, Static pressure reaches, In a climb]
  vsi does not read zero on the ground: [A zeroing screw]
  what is an ivsi: [An instantaneous vertical]
am-ii-h-synchro-systems:
  what is a synchro system: [A synchro system, Synchros commonly show]
  autosyn vs magnesyn: [A magnesyn uses, An autosyn uses]
  how is flap position sent to the cockpit: [Synchros commonly show, A synchro system]
am-ii-h-stall-warning:
  how does a stall warning work:
    [Angle of attack, A reed-type stall, An electric stall, Airflow holds the]
  how does a stall warning horn work: [A reed-type stall, An electric stall, Airflow holds the]
  what is a stick shaker: [A stick shaker]
  how does an aoa vane or probe work: [A true AOA]
am-ii-h-magnetic-compass:
  compass deviation vs variation: [Deviation is compass, Variation is the]
  what is the fluid in a compass for: [A kerosene-like liquid]
  maximum compass deviation allowed: [Deviation is reduced]
  variation vs deviation: [Deviation is compass, Variation is the]
  how much compass deviation is allowed: [Deviation is reduced]
  what is the bellows in a compass for: [A bellows or]
am-ii-h-compass-maintenance:
  what is a compass swing and when is it needed: [Swinging a compass, A swing is]
  how do I swing a compass:
    [For the swing, "Heading north, the", "Heading south, the", Readings are then]
  compass has bubbles or low fluid, can I refill it: [A compass inspection, An airframe mechanic]
  what is a compass correction card: [Readings are then]
  how do I correct compass deviation: [Swinging a compass, Readings are then]
  compass is low on fluid or has bubbles, can I refill it:
    [An airframe mechanic, A compass inspection]
  when does a compass need to be swung: [A swing is]
  what screwdriver for adjusting a compass: [The compensators are]
  what is the compass correction card: [Readings are then]
am-ii-h-vacuum-system:
  what does the vacuum relief valve do: [The vacuum regulator]
  what happens when the vacuum filter is dirty: [A master filter]
am-ii-h-dry-air-pumps:
  wet vs dry vacuum pump: [A wet vacuum, A dry air]
  how much suction do gyros need: [Attitude gyros typically]
am-ii-h-gyroscopic-principles:
  two properties of a gyro, rigidity and precession:
    [A mechanical gyroscope, Rigidity in space, Precession makes a]
  what is gyroscopic precession: [Precession makes a]
  which instruments use gyros: [Attitude indicators and, The turn needle]
  what two principles do gyro instruments work on: [A mechanical gyroscope]
  how does a ring laser gyro work: [An RLG sends, A ring laser]
  what is rigidity in space: [Rigidity in space]
am-ii-h-instrument-handling:
  why are instrument panels shock mounted: [An instrument panel]
  why does an instrument panel have bonding straps: [Bonding straps keep]
  why is an instrument panel shock mounted: [An instrument panel]
  how is a flangeless instrument held in: [A flangeless instrument, A flanged instrument]
am-ii-h-range-markings:
  what do the colored arcs and red line on a gauge mean: [Red marks a]
  what is the white arc on the airspeed indicator: [On an airspeed]
  what is the blue line on the airspeed indicator: [A blue radial]
  what is the white slippage mark on the glass for: [A white slippage]
  where do I find the correct range markings: [Range markings must]
  what is the white line on the gauge glass for: [A white slippage]
  where do I find the right range markings for a gauge: [Range markings must]
  what does a yellow arc mean: [Red marks a]
am-ii-h-display-care:
  why is a vacuum gyro or attitude indicator slow or sluggish:
    [A vacuum gyro, Insufficient vacuum can, A horizon bar]
  how do I clean glass cockpit screens: [An LCD lens, Skin oils and]
  what causes low suction: [Insufficient vacuum can]
  vacuum gauge reads too high: [An excessive vacuum]
am-ii-h-efis:
  what is efis: [An electronic flight, "Symbol generators, also"]
  what does a symbol generator do: ["Symbol generators, also"]
  what do the eadi and ehsi show: [The electronic attitude, The electronic horizontal]
am-ii-h-eicas-and-bite:
  what is bite: [Built-in test equipment]
am-ii-h-annunciators:
  what does the master caution light do: [A master caution]
am-ii-h-aural-warnings:
  what triggers the takeoff warning horn: [A takeoff configuration, Takeoff warning triggers]
  what sets off the takeoff warning horn: [A takeoff configuration, Takeoff warning triggers]
  what is the overspeed clacker: [A clacker warns]
  what does a bell mean in the cockpit: [A continuous bell]
am-ii-h-altimeter-system-tests:
  how often is the altimeter and static system tested: [Every static pressure, The static system]
  who can do the altimeter or static check: [The aircraft manufacturer, A certificated mechanic]
  when is a pitot static check due: [Every static pressure, The static system]
  is a leak check needed after opening a static line: [The static system]
  can an a&p do the pitot static check: [A certificated mechanic, The aircraft manufacturer]
  how often is the pitot static or altimeter check due: [Every static pressure]
  I opened a static line, what test is needed: [The static system]
am-ii-h-static-leak-check:
  how much leakage is allowed on a static system leak check: [The static system, In the basic]
  how do I clear water from pitot static lines: [Water in pitot, Lines without drains]
  how much leakage is allowed on a static check: [The static system, In the basic]
  how do I blow out pitot static lines: [Lines without drains]
am-ii-h-pitot-test-precautions:
  how do I leak test the pitot system: [Without such a, With the pressure]
am-ii-h-turn-indicators:
  turn coordinator vs turn and slip indicator:
    [A turn coordinator, A turn-and-slip indicator, The turn needle]
  what is a standard rate turn: [A standard-rate turn]
  why does the heading indicator need resetting: [An unslaved DG]
  what do the needle and ball show on a turn and bank:
    [A turn-and-slip indicator, The turn needle, The ball responds]
am-ii-h-flux-gate-compass:
  what does a flux valve or flux gate do: [The magnetic sensor, A slaved gyro]
am-ii-h-head-up-display:
  what is a heads up display: [A head-up display]
am-ii-h-ratiometer:
  what is a ratiometer: [A ratiometer is, Ratiometers measure engine]
