am-ii-h-pressure-sensing:
  what is a bourdon tube and which gauges use it: [A Bourdon tube is, Bourdon tubes suit]
  what is an aneroid: [An aneroid is, A diaphragm is]
am-ii-h-pitot-static-system:
  which instruments use the pitot static system: [Static pressure goes, "Pitot, or ram"]
  which instrument uses pitot pressure: ["Pitot, or ram"]
  what is the alternate static source: [An alternate static, An unpressurized aircraft]
  what does the pitot tube do: ["Pitot, or ram", A pitot tube]
  what does the static port do: [Static pressure goes, Static vents are]
am-ii-h-altimeter:
  how does an altimeter work: [A pressure altimeter, The barometric scale]
  what is pressure altitude: [Pressure altitude is]
  what is the kollsman window: [The barometric scale]
  what is altimeter hysteresis: [Hysteresis is a, An altimeter affected]
am-ii-h-vertical-speed-indicator:
  how does a vsi work: [A vertical speed, Static pressure reaches, In a climb]
am-ii-h-synchro-systems:
  what is a synchro system: [A synchro system, Synchros commonly show]
  autosyn vs magnesyn: [A magnesyn uses, An autosyn uses]
am-ii-h-stall-warning:
  how does a stall warning work:
    [Angle of attack, A reed-type stall, An electric stall, Airflow holds the]
am-ii-h-magnetic-compass:
  compass deviation vs variation: [Deviation is compass, Variation is the]
  what is the fluid in a compass for: [A kerosene-like liquid]
  maximum compass deviation allowed: [Deviation is reduced]
am-ii-h-compass-maintenance:
  what is a compass swing and when is it needed: [Swinging a compass, A swing is]
  how do I swing a compass:
    [For the swing, "Heading north, the", "Heading south, the", Readings are then]
  compass has bubbles or low fluid, can I refill it: [A compass inspection, An airframe mechanic]
  what is a compass correction card: [Readings are then]
  how do I correct compass deviation: [Swinging a compass, Readings are then]
am-ii-h-vacuum-system:
  what does the vacuum relief valve do: [The vacuum regulator]
am-ii-h-dry-air-pumps:
  wet vs dry vacuum pump: [A wet vacuum, A dry air]
  how much suction do gyros need: [Attitude gyros typically]
am-ii-h-gyroscopic-principles:
  two properties of a gyro, rigidity and precession:
    [A mechanical gyroscope, Rigidity in space, Precession makes a]
  what is gyroscopic precession: [Precession makes a]
  which instruments use gyros: [Attitude indicators and, The turn needle]
am-ii-h-instrument-handling:
  why are instrument panels shock mounted: [An instrument panel]
am-ii-h-range-markings:
  what do the colored arcs and red line on a gauge mean: [Red marks a]
  what is the white arc on the airspeed indicator: [On an airspeed]
  what is the blue line on the airspeed indicator: [A blue radial]
  what is the white slippage mark on the glass for: [A white slippage]
  where do I find the correct range markings: [Range markings must]
am-ii-h-display-care:
  why is a vacuum gyro or attitude indicator slow or sluggish:
    [A vacuum gyro, Insufficient vacuum can, A horizon bar]
am-ii-h-efis:
  what is efis: [An electronic flight, "Symbol generators, also"]
am-ii-h-eicas-and-bite:
  what is bite: [Built-in test equipment]
am-ii-h-annunciators:
  what does the master caution light do: [A master caution]
am-ii-h-aural-warnings:
  what triggers the takeoff warning horn: [A takeoff configuration, Takeoff warning triggers]
am-ii-h-altimeter-system-tests:
  how often is the altimeter and static system tested: [Every static pressure, The static system]
  who can do the altimeter or static check: [The aircraft manufacturer, A certificated mechanic]
  when is a pitot static check due: [Every static pressure, The static system]
  is a leak check needed after opening a static line: [The static system]
am-ii-h-static-leak-check:
  how much leakage is allowed on a static system leak check: [The static system, In the basic]
  how do I clear water from pitot static lines: [Water in pitot, Lines without drains]
am-ii-h-pitot-test-precautions:
  how do I leak test the pitot system: [Without such a, With the pressure]
am-ii-h-turn-indicators:
  turn coordinator vs turn and slip indicator:
    [A turn coordinator, A turn-and-slip indicator, The turn needle]
  what is a standard rate turn: [A standard-rate turn]
