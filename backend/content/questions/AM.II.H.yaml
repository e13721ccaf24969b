- id: am-ii-h-001
  acs_code: AM.II.H.K4
  stem: "Which sensing element is best suited to a direct-reading gauge for a 3,000 psi hydraulic system?"
  choices: ["An evacuated aneroid", "A corrugated diaphragm", "A Bourdon tube"]
  correct_index: 2
  explanation: "A Bourdon tube is a curved, sealed metal tube that straightens as pressure rises. It is the usual element for high pressures, including hydraulic, engine oil and oxygen pressure."
  choice_explanations: ["An aneroid is a sealed, thin-walled capsule that senses low pressures such as that of the atmosphere.", "A thin diaphragm is used for relatively low pressures.", null]
  source_id: am-ii-h-pressure-sensing
  difficulty: 1
- id: am-ii-h-002
  acs_code: AM.II.H.K10
  stem: "An insect nest blocks the line at point X. Which indications become unreliable?"
  choices: ["Airspeed, but not altitude or vertical speed", "Airspeed and vertical speed, but not altitude", "Airspeed, altitude and vertical speed"]
  correct_index: 0
  explanation: "Point X is in the pitot line, which carries ram pressure to the airspeed indicator alone. The altimeter and vertical speed indicator still receive correct static pressure."
  choice_explanations: [null, "The vertical speed indicator works from static pressure alone and has no pitot connection.", "A fault must be in the static line to reach all three instruments."]
  source_id: am-ii-h-pitot-static-system
  difficulty: 2
  figure: am-ii-h-pitot-static.svg
  figure_description: "A pitot tube is connected by one line to the airspeed indicator; point X is on that line. A static port is connected by a second line that branches to the airspeed indicator, the altimeter and the vertical speed indicator; point Y is between the static port and the first branch."
- id: am-ii-h-003
  acs_code: AM.II.H.K10
  stem: "The line comes apart at point Y, inside a pressurized cabin, during cruise at 25,000 feet. What does the altimeter show?"
  choices: ["A much lower altitude, near that of the cabin", "A much higher altitude than the aircraft's", "A reading frozen at 25,000 feet"]
  correct_index: 0
  explanation: "Point Y is in the static line, so the break lets cabin air reach the altimeter. Cabin pressure is well above the outside pressure, and the altimeter displays that pressure as a much lower altitude."
  choice_explanations: [null, "Cabin pressure is higher than outside pressure, and higher pressure reads as a lower altitude.", "A frozen reading comes from a blocked line that traps pressure, not from an open one."]
  source_id: am-ii-h-pitot-static-system
  difficulty: 3
  figure: am-ii-h-pitot-static.svg
  figure_description: "A pitot tube is connected by one line to the airspeed indicator; point X is on that line. A static port is connected by a second line that branches to the airspeed indicator, the altimeter and the vertical speed indicator; point Y is between the static port and the first branch."
- id: am-ii-h-004
  acs_code: AM.II.H.K20
  stem: "After several hours of level cruise, an analog altimeter briefly lags at the start of a rapid descent because its diaphragm has taken a set. What is this error called?"
  choices: ["Hysteresis error", "Position error", "Precession error"]
  correct_index: 0
  explanation: "A diaphragm is not perfectly elastic, so it takes a set when held at one pressure for a long time. The temporary lag that follows a rapid altitude change is hysteresis."
  choice_explanations: [null, "Position error comes from the airflow at the pitot and static pickups, not from the diaphragm material.", "Precession affects gyroscopic instruments, and an altimeter has no gyro."]
  source_id: am-ii-h-altimeter
  difficulty: 2
- id: am-ii-h-005
  acs_code: AM.II.H.K10
  stem: "What creates the pressure difference that moves the pointer of a vertical speed indicator during a climb?"
  choices: ["Ram air in the diaphragm opposes static air in the instrument case", "An evacuated capsule expands as the case pressure falls", "A calibrated orifice makes case pressure lag diaphragm pressure"]
  correct_index: 2
  explanation: "Static pressure enters the diaphragm freely but enters the case through a calibrated restriction. While altitude is changing, the case pressure lags, and the difference shows the rate of climb or descent."
  choice_explanations: ["Comparing ram air with static air is how an airspeed indicator works.", "An evacuated aneroid measures altitude itself, not its rate of change.", null]
  source_id: am-ii-h-vertical-speed-indicator
  difficulty: 2
- id: am-ii-h-006
  acs_code: AM.II.H.K6
  stem: "How does an autosyn position indicating system differ from a magnesyn system?"
  choices: ["Its rotors are permanent magnets", "Its rotors are electromagnets", "Its coils are powered by direct current"]
  correct_index: 1
  explanation: "Autosyn and magnesyn systems are both AC synchros in which the indicator rotor follows the transmitter rotor. The autosyn has electromagnet rotors, while the magnesyn has permanent magnets."
  choice_explanations: ["Permanent-magnet rotors identify the magnesyn.", null, "Both systems use alternating current; the selsyn is the DC system."]
  source_id: am-ii-h-synchro-systems
  difficulty: 1
- id: am-ii-h-007
  acs_code: AM.II.H.K21
  stem: "What closes the switch of a leading-edge, tab-type stall warning sensor as the wing nears a stall?"
  choices: ["The stagnation point moves down, and air flowing upward lifts the tab", "The stagnation point moves up, and air presses the tab down", "Pitot pressure falls below a preset value and releases the tab"]
  correct_index: 0
  explanation: "As angle of attack increases, the point where the air divides moves below the tab. Air going up and over the leading edge then lifts the tab and completes the horn circuit."
  choice_explanations: [null, "The stagnation point moves down as angle of attack rises, and a tab held down keeps the switch open.", "The tab responds to local airflow direction and has no pitot connection."]
  source_id: am-ii-h-stall-warning
  difficulty: 2
- id: am-ii-h-008
  acs_code: AM.II.H.K21
  stem: "An airplane with a reed-type stall warning loses all electrical power. How is the stall warning affected?"
  choices: ["It still works, because the engine-driven vacuum pump sounds the reed", "It is lost, because the reed switches current to a horn", "It still works, because suction at the leading edge sounds the reed"]
  correct_index: 2
  explanation: "At a high angle of attack, low pressure forms over the opening in the leading edge. Air drawn out through the reed vibrates it, so no electrical power is needed."
  choice_explanations: ["The reed is open to a point on the wing leading edge and is not plumbed to the vacuum pump.", "The reed makes the sound itself and is not an electrical switch.", null]
  source_id: am-ii-h-stall-warning
  difficulty: 2
- id: am-ii-h-009
  acs_code: AM.II.H.K5
  stem: "Why is a ratiometer often chosen instead of a Wheatstone bridge for an outside air temperature indicator?"
  choices: ["It is less affected by changes in supply voltage", "It generates its own current and needs no bus power", "It works without a resistance bulb in the air being measured"]
  correct_index: 0
  explanation: "A ratiometer responds to the ratio of the currents in two branches fed from one supply. A voltage change affects both branches alike, so the reading stays steady."
  choice_explanations: [null, "A thermocouple generates its own current; a ratiometer needs a power supply.", "A ratiometer uses essentially the same resistance bulb as a bridge circuit."]
  source_id: am-ii-h-ratiometer
  difficulty: 2
- id: am-ii-h-010
  acs_code: AM.II.H.K2
  stem: "Which error is reduced by turning the compensating screws of a magnetic compass?"
  choices: ["Variation between true north and magnetic north", "Deviation caused by the aircraft's own magnetic fields", "Dip caused by the slope of the earth's field"]
  correct_index: 1
  explanation: "The N-S and E-W screws move small magnets inside the compass case. They counteract deviation, the error produced by the aircraft's ferrous parts and electrical equipment."
  choice_explanations: ["Variation depends on geographic location and is applied from a chart.", null, "Dip is partly offset by weighting the float, not by the compensating screws."]
  source_id: am-ii-h-magnetic-compass
  difficulty: 1
- id: am-ii-h-011
  acs_code: AM.II.H.K2
  stem: "During an inspection, an airframe mechanic finds a large air bubble and discolored liquid in the magnetic compass. What should the mechanic do?"
  choices: ["Drain the compass and refill it with clean compass fluid", "Swing the compass and make a new card", "Remove the compass for replacement or shop repair"]
  correct_index: 2
  explanation: "The bowl must be full of clear liquid with no bubbles. Refilling is instrument repair, which an airframe mechanic may not do, so the compass is replaced or sent to a qualified facility."
  choice_explanations: ["An airframe mechanic is not permitted to refill a compass.", "A swing corrects deviation but does nothing about low or contaminated liquid.", null]
  source_id: am-ii-h-compass-maintenance
  difficulty: 2
- id: am-ii-h-012
  acs_code: AM.II.H.K3
  stem: "During a compass swing, the errors on north and east have been adjusted to zero. With the aircraft aligned to magnetic south, the compass reads 186°. What adjustment is correct?"
  choices: ["Turn the N-S screw until the compass reads 183°", "Turn the N-S screw until the compass reads 180°", "Turn the E-W screw until the compass reads 183°"]
  correct_index: 0
  explanation: "On south, half of the error is removed with the N-S screw. The error is 186 − 180 = 6°, half is 3°, and the compass is set to 183°, which shares the error between north and south."
  choice_explanations: [null, "Removing the whole error on south would move all 6° of it to north.", "The E-W screw is adjusted on east and west headings."]
  source_id: am-ii-h-compass-maintenance
  difficulty: 3
- id: am-ii-h-013
  acs_code: AM.II.H.K3
  stem: "How should a tailwheel airplane be set up on the compass rose for a compass swing?"
  choices: ["Tail on the ground, engine running and radios on", "Tail raised to level attitude, engine running and radios on", "Tail raised to level attitude, engine and radios off"]
  correct_index: 1
  explanation: "A swing has to reproduce the magnetic conditions of flight. The tail is supported on a nonferrous stand, the engine is running and the normal equipment is switched on."
  choice_explanations: ["The compass must be compensated in level flight attitude, so the tail has to be raised.", null, "The engine and electrical equipment produce fields that are present in flight and must be included."]
  source_id: am-ii-h-compass-maintenance
  difficulty: 2
- id: am-ii-h-014
  acs_code: AM.II.H.K8
  stem: "What does the flux valve do in a slaved gyro compass system?"
  choices: ["It senses the direction of the earth's magnetic field", "It meters the air that spins the rotor of the directional gyro", "It senses the aircraft's rate of turn about the yaw axis"]
  correct_index: 0
  explanation: "The earth's field induces a different set of voltages in the flux valve's three pickup coils on every heading. Those signals give the directional gyro its magnetic reference."
  choice_explanations: [null, "Despite its name, the flux valve is an electromagnetic sensor and carries no air.", "Rate of turn is sensed by a rate gyro, not by a magnetic sensor."]
  source_id: am-ii-h-flux-gate-compass
  difficulty: 1
- id: am-ii-h-015
  acs_code: AM.II.H.K9
  stem: "During a run-up, an accurate suction gauge reads well above the limit for the gyro instruments. Which fault is the most likely cause?"
  choices: ["The vacuum pump vanes are badly worn", "A hose is leaking between the pump and gyros", "The suction relief valve is set too high"]
  correct_index: 2
  explanation: "The pump can produce more vacuum than the gyros need, and the suction relief valve limits it by admitting outside air. A valve that is set too high stays closed until the suction is past the limit."
  choice_explanations: ["A worn pump moves less air and produces low suction.", "A leak admits extra air and lowers the suction.", null]
  source_id: am-ii-h-vacuum-system
  difficulty: 3
- id: am-ii-h-016
  acs_code: AM.II.H.K9
  stem: "The filter on the suction relief valve of a dry-pump vacuum system is found torn open. Which component is most directly at risk?"
  choices: ["The bearings of the attitude gyro", "The carbon vanes inside the vacuum pump", "The baffles of the air-oil separator"]
  correct_index: 1
  explanation: "Air entering the suction relief valve goes straight to the pump. One solid particle can chip a carbon vane, and the fragments can then destroy the remaining vanes."
  choice_explanations: ["Air admitted by the relief valve flows to the pump, not through the instruments.", null, "A dry-pump system has no air-oil separator."]
  source_id: am-ii-h-dry-air-pumps
  difficulty: 2
- id: am-ii-h-017
  acs_code: AM.II.H.K7
  stem: "Which instrument uses gyroscopic precession, rather than rigidity in space, to produce its indication?"
  choices: ["The needle of the turn-and-bank indicator", "The gyroscopic heading indicator", "The attitude indicator"]
  correct_index: 0
  explanation: "Yawing applies a force to the gyro of a turn-and-bank indicator, and the resulting precession moves the needle. Attitude and heading indicators depend on the gyro staying fixed in space."
  choice_explanations: [null, "The heading indicator uses a rigid gyro as a fixed directional reference.", "The attitude indicator uses a rigid gyro as a fixed horizon reference."]
  source_id: am-ii-h-gyroscopic-principles
  difficulty: 1
- id: am-ii-h-018
  acs_code: AM.II.H.K7
  stem: "A ring laser gyro unit hums steadily whenever it is powered, and it reports no faults. What is the source of the sound?"
  choices: ["A dithering motor that prevents lock-in", "Rotor bearings that are beginning to wear", "An erection motor that levels the gimbals"]
  correct_index: 0
  explanation: "A piezoelectric dithering motor vibrates the unit so that its output does not lock in at low rates of rotation. The hum is a normal sign of operation."
  choice_explanations: [null, "A ring laser gyro has no spinning rotor or rotor bearings.", "A ring laser gyro senses rotation with light and has no gimbaled rotor to erect."]
  source_id: am-ii-h-gyroscopic-principles
  difficulty: 2
- id: am-ii-h-019
  acs_code: AM.II.H.R4
  stem: "A replacement attitude gyro has a caging knob. How should it be carried from the stockroom to the aircraft?"
  choices: ["Caged, with its ports plugged", "Uncaged, with its ports plugged", "Caged, with its ports open"]
  correct_index: 0
  explanation: "A gyro instrument is delicate and stays caged until it is mounted in the panel. Its ports stay plugged until the lines are connected."
  choice_explanations: [null, "An uncaged gyro is free to swing against its stops while it is handled.", "Open ports admit dirt and moisture to the mechanism."]
  source_id: am-ii-h-instrument-handling
  difficulty: 2
- id: am-ii-h-020
  acs_code: AM.II.H.K23
  stem: "Instrument lights that are grounded to a shock-mounted panel all flicker whenever the panel moves. Their supply voltage, measured at the lights to the airframe, does not drop. What is the likely fault?"
  choices: ["A broken bonding strap on the panel", "A worn wiper in the dimming rheostat", "A loose terminal at the circuit breaker"]
  correct_index: 0
  explanation: "Shock mounts separate the panel from the structure, so a bonding strap provides the electrical path to the airframe. A broken strap makes that ground intermittent as the panel moves."
  choice_explanations: [null, "A bad dimmer contact would make the supply voltage at the lights drop out.", "A loose breaker terminal would interrupt the supply voltage."]
  source_id: am-ii-h-instrument-handling
  difficulty: 3
- id: am-ii-h-021
  acs_code: AM.II.H.K24
  stem: "A shock-mounted instrument panel has begun to strike the structure beneath it during taxi. What should be checked first?"
  choices: ["The bonding straps, for too much slack", "The shock mounts, for cracks, deterioration or loose hardware", "The instrument screws, for the wrong material"]
  correct_index: 1
  explanation: "A shock-mounted panel should move in every direction without touching the structure. Lost clearance points to mounts that are loose, cracked or deteriorated."
  choice_explanations: ["Bonding straps provide electrical continuity and are not meant to hold the panel.", null, "Screw material affects magnetic interference, not panel clearance."]
  source_id: am-ii-h-instrument-handling
  difficulty: 2
- id: am-ii-h-022
  acs_code: AM.II.H.K11
  stem: "What does the compensator unit in a capacitance-type fuel quantity system correct for?"
  choices: ["The pitch and bank attitude of the aircraft", "The effect of temperature on the fuel", "The unusable fuel left in the tank"]
  correct_index: 1
  explanation: "Temperature changes the fuel's density and dielectric constant, and with them the capacitance of the probes. The compensator stays submerged low in the tank and corrects the bridge circuit."
  choice_explanations: ["Attitude is handled by wiring several probes in parallel.", null, "The compensator senses a property of the fuel, not how much of it is usable."]
  source_id: am-ii-h-capacitance-fuel-quantity
  difficulty: 1
- id: am-ii-h-023
  acs_code: AM.II.H.K12
  stem: "According to the markings on this airspeed indicator, what is the highest speed permitted with the flaps fully extended?"
  choices: ["120 knots", "100 knots", "160 knots"]
  correct_index: 0
  explanation: "The white arc is the flap operating range. It begins at the flaps-down stall speed, 60 knots, and ends at the maximum flaps-down speed, 120 knots."
  choice_explanations: [null, "The radial line at 100 knots marks a climb speed, not a flap limit.", "The top of the green arc ends the normal operating range with the flaps up."]
  source_id: am-ii-h-range-markings
  difficulty: 2
  figure: am-ii-h-airspeed-indicator.svg
  figure_description: "An airspeed dial in knots. A white arc runs from 60 to 120, a green arc from 70 to 160 and a yellow arc from 160 to 200. A blue radial line is at 100 and a red radial line is at 200."
- id: am-ii-h-024
  acs_code: AM.II.H.K12
  stem: "This airspeed indicator is from a twin-engine airplane. What does the radial line at 100 knots mark?"
  choices: ["Maximum speed for extending the landing gear", "Stall speed with the flaps retracted", "Best single-engine rate-of-climb speed"]
  correct_index: 2
  explanation: "A blue radial line on an airspeed indicator marks the speed for the best rate of climb on one engine. Red lines mark limits, and arcs mark operating ranges."
  choice_explanations: ["The blue line is a performance speed, not a landing gear limit.", "The flaps-up stall speed is the low end of the green arc, 70 knots.", null]
  source_id: am-ii-h-range-markings
  difficulty: 1
  figure: am-ii-h-airspeed-indicator.svg
  figure_description: "An airspeed dial in knots. A white arc runs from 60 to 120, a green arc from 70 to 160 and a yellow arc from 160 to 200. A blue radial line is at 100 and a red radial line is at 200."
- id: am-ii-h-025
  acs_code: AM.II.H.K12
  stem: "The white line painted across an instrument's cover glass and case is now in two offset pieces. What does this indicate?"
  choices: ["The instrument has been operated beyond its red line", "The pointer has slipped on its shaft inside the case", "The range markings on the glass may no longer match the dial"]
  correct_index: 2
  explanation: "The white line is a slippage mark, applied when the cover glass carries the range markings. A broken mark shows that the glass has rotated and carried the markings away from their correct values."
  choice_explanations: ["The mark is outside the mechanism and does not record an exceedance.", "The mark compares the glass with the case and shows nothing about the pointer.", null]
  source_id: am-ii-h-range-markings
  difficulty: 2
- id: am-ii-h-026
  acs_code: AM.II.H.K13
  stem: "What should be used to remove fingerprints from a coated LCD flight display?"
  choices: ["A lint-free cloth and an ammonia-based cleaner intended for window glass", "A paper shop towel and a mild abrasive plastic polish", "A lint-free cloth and a cleaner rated for antireflective coatings"]
  correct_index: 2
  explanation: "Many displays have an antireflective coating that is harmed by skin oils and by cleaners containing ammonia. Use a clean, lint-free cloth with a cleaner specified as safe for the coating."
  choice_explanations: ["Ammonia degrades the antireflective coating.", "An abrasive would wear away the coating that reduces glare.", null]
  source_id: am-ii-h-display-care
  difficulty: 1
- id: am-ii-h-027
  acs_code: AM.II.H.K14
  stem: "A display's memory card tested good, was carried across a carpeted room in bare hands without being dropped, and then failed on installation. What most likely damaged it?"
  choices: ["Electrostatic discharge from the person who carried it", "Magnetism from steel structure in the building", "Corrosion from fingerprints on its contacts"]
  correct_index: 0
  explanation: "Most electronic devices can be damaged by a static discharge from the body. A grounding bracelet and the manufacturer's handling procedures prevent that damage."
  choice_explanations: [null, "Semiconductor memory is not harmed by the weak magnetism of a building.", "Corrosion takes time and would not cause an immediate failure."]
  source_id: am-ii-h-electrostatic-handling
  difficulty: 2
- id: am-ii-h-028
  acs_code: AM.II.H.K16
  stem: "Which EFIS component receives attitude and navigation data and produces the images on the screens?"
  choices: ["The display controller", "The symbol generator", "The air data computer"]
  correct_index: 1
  explanation: "Symbol generators take in sensor data and drive the EADI and EHSI. The pilot uses the display controller to choose what they present."
  choice_explanations: ["The display controller is the panel on which the pilot selects modes and features.", null, "An air data computer processes pitot, static and temperature inputs and does not draw the displays."]
  source_id: am-ii-h-efis
  difficulty: 1
- id: am-ii-h-029
  acs_code: AM.II.H.K16
  stem: "Both of the captain's EFIS screens go blank while the copilot's remain normal. Both recover when the backup symbol generator is selected. Which unit most likely failed?"
  choices: ["The captain's attitude display unit", "The captain's symbol generator", "The captain's attitude gyro"]
  correct_index: 1
  explanation: "Each pilot's pair of screens is driven by its own symbol generator, with a third as a backup. Two screens that fail together and recover on the backup point to the generator that they share."
  choice_explanations: ["Both screens work on the backup generator, so the display units are serviceable.", null, "A failed attitude source would remove attitude data, not blank both screens."]
  source_id: am-ii-h-efis
  difficulty: 3
- id: am-ii-h-030
  acs_code: AM.II.H.K15
  stem: "What does built-in test equipment (BITE) provide to a mechanic who is troubleshooting a flight management system?"
  choices: ["Automatic recalibration of any unit that is out of tolerance", "Stored fault messages that point to a line replaceable unit", "A record that approves the system for return to service"]
  correct_index: 1
  explanation: "BITE monitors the system and its inputs during operation. Its maintenance pages list the faults and the line replaceable units to which they have been traced."
  choice_explanations: ["BITE detects and reports faults but does not repair or recalibrate units.", null, "Approval for return to service is given by an authorized person, not by a self-test."]
  source_id: am-ii-h-eicas-and-bite
  difficulty: 1
- id: am-ii-h-031
  acs_code: AM.II.H.K17
  stem: "A pilot saw hydraulic pressure fluctuate and pressed the EICAS event record button. How does the mechanic review the data after landing?"
  choices: ["Read it from the standby engine indicator", "Replay it by holding the master caution light", "Call it up on the lower screen with the maintenance panel"]
  correct_index: 2
  explanation: "The event record button stores system parameters for later study. On the ground, the maintenance panel displays the recorded data on the lower EICAS screen."
  choice_explanations: ["The standby indicator shows current engine values if EICAS fails.", "Pressing the master caution light resets it and does not display recorded data.", null]
  source_id: am-ii-h-eicas-and-bite
  difficulty: 2
- id: am-ii-h-032
  acs_code: AM.II.H.K18
  stem: "What distinguishes a head-up display (HUD) from other electronic flight displays?"
  choices: ["The pilot reads it on the overhead panel, above the windshield", "It replaces the view through the windshield with a sensor image", "The pilot reads it while looking ahead along the flight path"]
  correct_index: 2
  explanation: "A HUD places flight information and symbols in the pilot's forward line of vision. The pilot can monitor attitude, speed and guidance while still seeing the outside scene."
  choice_explanations: ["A HUD is in the forward line of sight, not on the overhead panel.", "A HUD must not adversely obscure the pilot's outside view.", null]
  source_id: am-ii-h-head-up-display
  difficulty: 1
- id: am-ii-h-033
  acs_code: AM.II.H.K1
  stem: "What does a successful press-to-test of an annunciator panel confirm?"
  choices: ["That the monitored systems are all within limits", "That earlier faults have been cleared", "That the warning circuits and lamps are working"]
  correct_index: 2
  explanation: "Press-to-test energizes the warning circuitry and all of the lights. It commonly reveals a burned-out bulb that would otherwise hide a real warning."
  choice_explanations: ["The test lights the annunciators regardless of the condition of the systems.", "The test checks readiness and neither corrects nor erases faults.", null]
  source_id: am-ii-h-annunciators
  difficulty: 1
- id: am-ii-h-034
  acs_code: AM.II.H.K1
  stem: "During a ground run, the master caution and a GEN annunciator both light. The mechanic cancels the master caution, but the fault remains. What should the lights do?"
  choices: ["The GEN light goes out and the master caution stays on", "Both lights stay on until the fault is corrected", "The master caution goes out and the GEN light stays on"]
  correct_index: 2
  explanation: "Canceling resets the master caution so that it can call attention to a later fault. The system annunciator stays lit until its own fault is corrected."
  choice_explanations: ["Canceling acts on the master caution, not on the system annunciator.", "The master caution must go out so that it can announce another fault.", null]
  source_id: am-ii-h-annunciators
  difficulty: 2
- id: am-ii-h-035
  acs_code: AM.II.H.K22
  stem: "An intermittent horn sounds as the throttles of a transport airplane are advanced on the ground. Which condition would cause it?"
  choices: ["The speed brake lever is in the down position", "A wheel well detector senses an overheat", "The stabilizer trim is outside its takeoff range"]
  correct_index: 2
  explanation: "An intermittent horn with the throttles advanced on the ground is the takeoff configuration warning. It sounds if the stabilizer or flaps are not set for takeoff or the speed brakes are not down."
  choice_explanations: ["Speed brakes down is the correct takeoff configuration.", "A fire or overheat sounds a continuous bell regardless of throttle position.", null]
  source_id: am-ii-h-aural-warnings
  difficulty: 3
- id: am-ii-h-036
  acs_code: AM.II.H.K19
  stem: "An airplane's altimeter and static system passed the 14 CFR 91.411 tests on March 10, 2026. If nothing is disturbed, through what date do the tests remain valid for IFR flight?"
  choices: ["March 10, 2028", "March 31, 2028", "March 31, 2027"]
  correct_index: 1
  explanation: "The tests must have been done within the preceding 24 calendar months. Tests made at any time in March 2026 are valid through the last day of March 2028."
  choice_explanations: ["A period in calendar months runs to the end of the month, not to the anniversary date.", null, "Twelve calendar months is the annual inspection interval, not the interval for these tests."]
  source_id: am-ii-h-altimeter-system-tests
  difficulty: 1
- id: am-ii-h-037
  acs_code: AM.II.H.K19
  stem: "An airplane flown under IFR in controlled airspace passed its static system test six months ago. Which action makes a new test necessary?"
  choices: ["Opening and closing the static drain valve", "Replacing the vertical speed indicator", "Operating the alternate static source valve"]
  correct_index: 1
  explanation: "The static system must be retested after any opening and closing, apart from use of its drain and alternate static valves. Replacing an instrument that is connected to the static line opens the system."
  choice_explanations: ["Use of a system drain is specifically excepted from the retest rule.", null, "Use of the alternate static valve is specifically excepted from the retest rule."]
  source_id: am-ii-h-altimeter-system-tests
  difficulty: 2
- id: am-ii-h-038
  acs_code: AM.II.H.K19
  stem: "For a static leak check on an unpressurized airplane, suction raises the altimeter from 650 feet to 1,650 feet and the system is sealed. One minute later it reads 1,520 feet. What is the result?"
  choices: ["It passes, because the loss is less than 165 feet", "It fails, because the loss is more than 100 feet", "It fails, because no loss at all is permitted"]
  correct_index: 1
  explanation: "With suction equal to 1,000 feet applied, the loss may not exceed 100 feet in one minute. Here the loss is 1,650 − 1,520 = 130 feet, so the leak must be found and repaired."
  choice_explanations: ["The limit is a fixed 100 feet, not 10 percent of the altimeter reading.", null, "A loss of up to 100 feet in one minute is acceptable."]
  source_id: am-ii-h-static-leak-check
  difficulty: 3
- id: am-ii-h-039
  acs_code: AM.II.H.R1
  stem: "Water must be blown out of a static line that has no drain. What is the correct method?"
  choices: ["Disconnect the instruments and blow from the port toward the panel", "Leave the instruments connected and blow gently into the port", "Disconnect the instruments and blow from their end toward the port"]
  correct_index: 2
  explanation: "Disconnect every pitot-static instrument, then blow dry air or nitrogen outward from the instrument end. A leak check is required after the lines are reconnected."
  choice_explanations: ["Blowing inward drives water and debris toward the instrument connections.", "Air pressure applied to connected instruments can ruin their mechanisms.", null]
  source_id: am-ii-h-static-leak-check
  difficulty: 2
- id: am-ii-h-040
  acs_code: AM.II.H.R5
  stem: "Which condition must be maintained throughout a pitot-static test to protect the airspeed indicator?"
  choices: ["Static pressure stays at or above pitot pressure", "Pitot pressure stays at or above static pressure", "Suction is applied to the pitot line before the static line"]
  correct_index: 1
  explanation: "An airspeed indicator is built for pitot pressure that equals or exceeds static pressure. A negative differential drives the mechanism backward and can damage it."
  choice_explanations: ["Higher static pressure loads the diaphragm backward and can damage it.", null, "Suction on the pitot line alone creates the reversed differential that must be avoided."]
  source_id: am-ii-h-pitot-test-precautions
  difficulty: 3
- id: am-ii-h-041
  acs_code: AM.II.H.K7
  stem: "Why is the gyro in a turn coordinator canted about 30°?"
  choices: ["So that it senses roll as well as yaw", "So that it senses pitch as well as yaw", "So that it shows the bank angle"]
  correct_index: 0
  explanation: "Canting the gyro makes it respond to motion about the longitudinal axis as well as the vertical axis. An airplane rolls before it turns, so the instrument gives an earlier indication than a turn needle."
  choice_explanations: [null, "A turn coordinator gives no pitch information.", "The instrument senses rates of roll and turn; bank angle is read from the attitude indicator."]
  source_id: am-ii-h-turn-indicators
  difficulty: 2
- id: am-ii-h-042
  acs_code: AM.II.H.K8
  stem: "A pilot reports that a vacuum-driven, unslaved directional gyro needs a small correction from time to time to agree with the compass. Suction is within limits. What is the likely explanation?"
  choices: ["Some drift is normal, because the gyro has no magnetic reference", "The flux valve has failed and no longer corrects the gyro", "The gyro's compensating magnets need to be adjusted"]
  correct_index: 0
  explanation: "An unslaved directional gyro holds whatever direction it was set to and does not seek north. Periodic manual realignment with the magnetic compass is part of its normal use."
  choice_explanations: [null, "An unslaved directional gyro has no flux valve.", "Compensating magnets are part of the magnetic compass, not the directional gyro."]
  source_id: am-ii-h-turn-indicators
  difficulty: 3
