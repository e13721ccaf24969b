- id: am-ii-h-001
  acs_code: AM.II.H.K4
  stem: "Which sensing element is best suited to a direct-reading gauge for a 3,000 psi hydraulic system?"
  choices: ["A Bourdon tube", "An evacuated aneroid", "A corrugated diaphragm"]
  correct_index: 0
  explanation: "A Bourdon tube is a curved, sealed metal tube that straightens as pressure rises. It is the usual element for high pressures, including hydraulic, engine oil and oxygen pressure."
  choice_explanations: [null, "An aneroid is a sealed, thin-walled capsule that senses low pressures such as that of the atmosphere.", "A thin diaphragm is used for relatively low pressures."]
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
  choices: ["Position error", "Precession error", "Hysteresis error"]
  correct_index: 2
  explanation: "A diaphragm is not perfectly elastic, so it takes a set when held at one pressure for a long time. The temporary lag that follows a rapid altitude change is hysteresis."
  choice_explanations: ["Position error comes from the airflow at the pitot and static pickups, not from the diaphragm material.", "Precession affects gyroscopic instruments, and an altimeter has no gyro.", null]
  source_id: am-ii-h-altimeter
  difficulty: 2
- id: am-ii-h-005
  acs_code: AM.II.H.K10
  stem: "What creates the pressure difference that moves the pointer of a vertical speed indicator during a climb?"
  choices: ["A calibrated orifice makes case pressure lag diaphragm pressure", "Ram air in the diaphragm opposes static air in the instrument case", "An evacuated capsule expands as the case pressure falls"]
  correct_index: 0
  explanation: "Static pressure enters the diaphragm freely but enters the case through a calibrated restriction. While altitude is changing, the case pressure lags, and the difference shows the rate of climb or descent."
  choice_explanations: [null, "Comparing ram air with static air is how an airspeed indicator works.", "An evacuated aneroid measures altitude itself, not its rate of change."]
  source_id: am-ii-h-vertical-speed-indicator
  difficulty: 2
- id: am-ii-h-006
  acs_code: AM.II.H.K6
  stem: "How does an autosyn position indicating system differ from a magnesyn system?"
  choices: ["Its rotors are permanent magnets", "Its coils are powered by direct current", "Its rotors are electromagnets"]
  correct_index: 2
  explanation: "Autosyn and magnesyn systems are both AC synchros in which the indicator rotor follows the transmitter rotor. The autosyn has electromagnet rotors, while the magnesyn has permanent magnets."
  choice_explanations: ["Permanent-magnet rotors identify the magnesyn.", "Both systems use alternating current; the selsyn is the DC system.", null]
  source_id: am-ii-h-synchro-systems
  difficulty: 1
- id: am-ii-h-007
  acs_code: AM.II.H.K21
  stem: "What closes the switch of a leading-edge, tab-type stall warning sensor as the wing nears a stall?"
  choices: ["The stagnation point moves up, and air presses the tab down", "Pitot pressure falls below a preset value and releases the tab", "The stagnation point moves down, and air flowing upward lifts the tab"]
  correct_index: 2
  explanation: "As angle of attack increases, the point where the air divides moves below the tab. Air going up and over the leading edge then lifts the tab and completes the horn circuit."
  choice_explanations: ["The stagnation point moves down as angle of attack rises, and a tab held down keeps the switch open.", "The tab responds to local airflow direction and has no pitot connection.", null]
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
  choices: ["Deviation caused by the aircraft's own magnetic fields", "Variation between true north and magnetic north", "Dip caused by the slope of the earth's field"]
  correct_index: 0
  explanation: "The N-S and E-W screws move small magnets inside the compass case. They counteract deviation, the error produced by the aircraft's ferrous parts and electrical equipment."
  choice_explanations: [null, "Variation depends on geographic location and is applied from a chart.", "Dip is partly offset by weighting the float, not by the compensating screws."]
  source_id: am-ii-h-magnetic-compass
  difficulty: 1
- id: am-ii-h-011
  acs_code: AM.II.H.K2
  stem: "During an inspection, an airframe mechanic finds a large air bubble and discolored liquid in the magnetic compass. What should the mechanic do?"
  choices: ["Drain the compass and refill it with clean compass fluid", "Remove the compass for replacement or shop repair", "Swing the compass and make a new card"]
  correct_index: 1
  explanation: "The bowl must be full of clear liquid with no bubbles. Refilling is instrument repair, which an airframe mechanic may not do, so the compass is replaced or sent to a qualified facility."
  choice_explanations: ["An airframe mechanic is not permitted to refill a compass.", null, "A swing corrects deviation but does nothing about low or contaminated liquid."]
  source_id: am-ii-h-compass-maintenance
  difficulty: 2
- id: am-ii-h-012
  acs_code: AM.II.H.K3
  stem: "During a compass swing, the errors on north and east have been adjusted to zero. With the aircraft aligned to magnetic south, the compass reads 186°. What adjustment is correct?"
  choices: ["Turn the N-S screw until the compass reads 180°", "Turn the N-S screw until the compass reads 183°", "Turn the E-W screw until the compass reads 183°"]
  correct_index: 1
  explanation: "On south, half of the error is removed with the N-S screw. The error is 186 − 180 = 6°, half is 3°, and the compass is set to 183°, which shares the error between north and south."
  choice_explanations: ["Removing the whole error on south would move all 6° of it to north.", null, "The E-W screw is adjusted on east and west headings."]
  source_id: am-ii-h-compass-maintenance
  difficulty: 3
- id: am-ii-h-013
  acs_code: AM.II.H.K3
  stem: "How should a tailwheel airplane be set up on the compass rose for a compass swing?"
  choices: ["Tail raised to level attitude, engine running and radios on", "Tail on the ground, engine running and radios on", "Tail raised to level attitude, engine and radios off"]
  correct_index: 0
  explanation: "A swing has to reproduce the magnetic conditions of flight. The tail is supported on a nonferrous stand, the engine is running and the normal equipment is switched on."
  choice_explanations: [null, "The compass must be compensated in level flight attitude, so the tail has to be raised.", "The engine and electrical equipment produce fields that are present in flight and must be included."]
  source_id: am-ii-h-compass-maintenance
  difficulty: 2
- id: am-ii-h-014
  acs_code: AM.II.H.K8
  stem: "What does the flux valve do in a slaved gyro compass system?"
  choices: ["It meters the air that spins the rotor of the directional gyro", "It senses the direction of the earth's magnetic field", "It senses the aircraft's rate of turn about the yaw axis"]
  correct_index: 1
  explanation: "The earth's field induces a different set of voltages in the flux valve's three pickup coils on every heading. Those signals give the directional gyro its magnetic reference."
  choice_explanations: ["Despite its name, the flux valve is an electromagnetic sensor and carries no air.", null, "Rate of turn is sensed by a rate gyro, not by a magnetic sensor."]
  source_id: am-ii-h-flux-gate-compass
  difficulty: 1
- id: am-ii-h-015
  acs_code: AM.II.H.K9
  stem: "During a run-up, an accurate suction gauge reads well above the limit for the gyro instruments. Which fault is the most likely cause?"
  choices: ["The vacuum pump vanes are badly worn", "A hose is leaking between the pump and gyros", "The suction relief valve is set to open too late"]
  correct_index: 2
  explanation: "The pump can produce more vacuum than the gyros need, and the suction relief valve limits it by admitting outside air. A valve that opens too late lets the suction rise above the limit."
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
  choices: ["Rotor bearings that are beginning to wear", "A dithering motor that prevents lock-in", "An erection motor that levels the gimbals"]
  correct_index: 1
  explanation: "A piezoelectric dithering motor vibrates the unit so that its output does not lock in at low rates of rotation. The hum is a normal sign of operation."
  choice_explanations: ["A ring laser gyro has no spinning rotor or rotor bearings.", null, "A ring laser gyro senses rotation with light and has no gimbaled rotor to erect."]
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
  stem: "Why is a bonding strap installed across the shock mounts of an instrument panel?"
  choices: ["To limit the panel's travel during a hard landing", "To shield the compass from the panel's magnetism", "To give the panel electrical continuity with the airframe"]
  correct_index: 2
  explanation: "Shock mounts separate the panel from the aircraft structure. The bonding strap bridges them, so that the panel stays electrically connected to the airframe."
  choice_explanations: ["The strap is not a mechanical stop, and the panel must remain free to move.", "A bonding strap conducts current but does not block a magnetic field.", null]
  source_id: am-ii-h-instrument-handling
  difficulty: 1
- id: am-ii-h-021
  acs_code: AM.II.H.K24
  stem: "How is a flangeless instrument released from the panel once its connections are removed?"
  choices: ["Loosen the clamp screw from the front and slide the case out", "Remove four corner screws and withdraw the case from the rear", "Unscrew the bezel ring and push the case through the panel"]
  correct_index: 0
  explanation: "A flangeless instrument is gripped by a clamp that is permanently fixed behind the panel. The clamp screw is reached from the front, and the instrument slides in and out from the front."
  choice_explanations: [null, "Corner screws hold a flanged instrument; a flangeless case has no corners to fasten.", "The bezel is part of the instrument and is not used to mount it."]
  source_id: am-ii-h-instrument-handling
  difficulty: 2
- id: am-ii-h-022
  acs_code: AM.II.H.K24
  stem: "A shock-mounted instrument panel has begun to strike the structure beneath it during taxi. What should be checked first?"
  choices: ["The bonding straps, for too much slack", "The shock mounts, for cracks, deterioration or loose hardware", "The instrument screws, for the wrong material"]
  correct_index: 1
  explanation: "A shock-mounted panel should move in every direction without touching the structure. Lost clearance points to mounts that are loose, cracked or deteriorated."
  choice_explanations: ["Bonding straps provide electrical continuity and are not meant to hold the panel.", null, "Screw material affects magnetic interference, not panel clearance."]
  source_id: am-ii-h-instrument-handling
  difficulty: 2
- id: am-ii-h-023
  acs_code: AM.II.H.K11
  stem: "What changes in a capacitance-type fuel probe as the tank is filled?"
  choices: ["The spacing between its two plates", "The dielectric between its plates", "The position of its float-driven wiper"]
  correct_index: 1
  explanation: "The area and spacing of the probe's plates are fixed. Rising fuel replaces the air between them, which changes the dielectric constant and therefore the capacitance."
  choice_explanations: ["The concentric plates are a fixed distance apart.", null, "A float and wiper belong to a resistance-type sender; a capacitance probe has no moving parts."]
  source_id: am-ii-h-capacitance-fuel-quantity
  difficulty: 2
- id: am-ii-h-024
  acs_code: AM.II.H.K11
  stem: "Why does a large wing tank have several capacitance probes wired in parallel?"
  choices: ["To correct the reading for changes in fuel temperature", "To keep the reading steady as the aircraft's attitude changes", "To let a standby probe take over if the main one fails"]
  correct_index: 1
  explanation: "When the aircraft pitches or banks, fuel rises on some probes and falls on others. Parallel capacitances add, so the total, and with it the indication, stays the same."
  choice_explanations: ["Temperature correction is the job of the compensator unit.", null, "All of the probes contribute to the reading at the same time."]
  source_id: am-ii-h-capacitance-fuel-quantity
  difficulty: 2
- id: am-ii-h-025
  acs_code: AM.II.H.K12
  stem: "According to the markings on this airspeed indicator, what is the highest speed permitted with the flaps fully extended?"
  choices: ["100 knots", "120 knots", "160 knots"]
  correct_index: 1
  explanation: "The white arc is the flap operating range. It begins at the flaps-down stall speed, 60 knots, and ends at the maximum flaps-down speed, 120 knots."
  choice_explanations: ["The radial line at 100 knots marks a climb speed, not a flap limit.", null, "The top of the green arc ends the normal operating range with the flaps up."]
  source_id: am-ii-h-range-markings
  difficulty: 2
  figure: am-ii-h-airspeed-indicator.svg
  figure_description: "An airspeed dial in knots. A white arc runs from 60 to 120, a green arc from 70 to 160 and a yellow arc from 160 to 200. A blue radial line is at 100 and a red radial line is at 200."
- id: am-ii-h-026
  acs_code: AM.II.H.K12
  stem: "This airspeed indicator is from a twin-engine airplane. What does the radial line at 100 knots mark?"
  choices: ["Maximum speed for extending the landing gear", "Best single-engine rate-of-climb speed", "Stall speed with the flaps retracted"]
  correct_index: 1
  explanation: "A blue radial line on an airspeed indicator marks the speed for the best rate of climb on one engine. Red lines mark limits, and arcs mark operating ranges."
  choice_explanations: ["The blue line is a performance speed, not a landing gear limit.", null, "The flaps-up stall speed is the low end of the green arc, 70 knots."]
  source_id: am-ii-h-range-markings
  difficulty: 1
  figure: am-ii-h-airspeed-indicator.svg
  figure_description: "An airspeed dial in knots. A white arc runs from 60 to 120, a green arc from 70 to 160 and a yellow arc from 160 to 200. A blue radial line is at 100 and a red radial line is at 200."
- id: am-ii-h-027
  acs_code: AM.II.H.K12
  stem: "The white line painted across an instrument's cover glass and case is now in two offset pieces. What does this indicate?"
  choices: ["The range markings on the glass may no longer match the dial", "The instrument has been operated beyond its red line", "The pointer has slipped on its shaft inside the case"]
  correct_index: 0
  explanation: "The white line is a slippage mark, applied when the cover glass carries the range markings. A broken mark shows that the glass has rotated and carried the markings away from their correct values."
  choice_explanations: [null, "The mark is outside the mechanism and does not record an exceedance.", "The mark compares the glass with the case and shows nothing about the pointer."]
  source_id: am-ii-h-range-markings
  difficulty: 2
- id: am-ii-h-028
  acs_code: AM.II.H.K13
  stem: "What should be used to remove fingerprints from a coated LCD flight display?"
  choices: ["A lint-free cloth and an ammonia-based cleaner intended for window glass", "A paper shop towel and a mild abrasive plastic polish", "A lint-free cloth and a cleaner rated for antireflective coatings"]
  correct_index: 2
  explanation: "Many displays have an antireflective coating that is harmed by skin oils and by cleaners containing ammonia. Use a clean, lint-free cloth with a cleaner specified as safe for the coating."
  choice_explanations: ["Ammonia degrades the antireflective coating.", "An abrasive would wear away the coating that reduces glare.", null]
  source_id: am-ii-h-display-care
  difficulty: 1
- id: am-ii-h-029
  acs_code: AM.II.H.K14
  stem: "A mechanic must handle a display unit circuit card that is labeled electrostatic sensitive. Which precaution protects the card?"
  choices: ["Standing on an insulating rubber mat", "Wiping the contacts with a dry cloth", "Wearing a wrist strap connected to ground"]
  correct_index: 2
  explanation: "Static charge on the body can damage semiconductors when it discharges through them. A grounding bracelet drains the charge continuously while the card is handled."
  choice_explanations: ["Insulation lets the body keep its charge until it discharges through the card.", "Rubbing can generate static charge and does nothing to drain it.", null]
  source_id: am-ii-h-electrostatic-handling
  difficulty: 2
- id: am-ii-h-030
  acs_code: AM.II.H.K16
  stem: "Which EFIS component receives attitude and navigation data and produces the images on the screens?"
  choices: ["The symbol generator", "The display controller", "The air data computer"]
  correct_index: 0
  explanation: "Symbol generators take in sensor data and drive the EADI and EHSI. The pilot uses the display controller to choose what they present."
  choice_explanations: [null, "The display controller is the panel on which the pilot selects modes and features.", "An air data computer processes pitot, static and temperature inputs and does not draw the displays."]
  source_id: am-ii-h-efis
  difficulty: 1
- id: am-ii-h-031
  acs_code: AM.II.H.K16
  stem: "Both of the captain's EFIS screens go blank while the copilot's remain normal. Both recover when the backup symbol generator is selected. Which unit most likely failed?"
  choices: ["The captain's symbol generator", "The captain's attitude display unit", "The captain's attitude gyro"]
  correct_index: 0
  explanation: "Each pilot's pair of screens is driven by its own symbol generator, with a third as a backup. Two screens that fail together and recover on the backup point to the generator that they share."
  choice_explanations: [null, "Both screens work on the backup generator, so the display units are serviceable.", "A failed attitude source would remove attitude data, not blank both screens."]
  source_id: am-ii-h-efis
  difficulty: 3
- id: am-ii-h-032
  acs_code: AM.II.H.K15
  stem: "What does built-in test equipment (BITE) provide to a mechanic who is troubleshooting a flight management system?"
  choices: ["Automatic recalibration of any unit that is out of tolerance", "Stored fault messages that point to a line replaceable unit", "A record that approves the system for return to service"]
  correct_index: 1
  explanation: "BITE monitors the system and its inputs during operation. Its maintenance pages list the faults and the line replaceable units to which they have been traced."
  choice_explanations: ["BITE detects and reports faults but does not repair or recalibrate units.", null, "Approval for return to service is given by an authorized person, not by a self-test."]
  source_id: am-ii-h-eicas-and-bite
  difficulty: 1
- id: am-ii-h-033
  acs_code: AM.II.H.K17
  stem: "A pilot saw hydraulic pressure fluctuate and pressed the EICAS event record button. How does the mechanic review the data after landing?"
  choices: ["Read it from the standby engine indicator", "Replay it by holding the master caution light", "Call it up on the lower screen with the maintenance panel"]
  correct_index: 2
  explanation: "The event record button stores system parameters for later study. On the ground, the maintenance panel displays the recorded data on the lower EICAS screen."
  choice_explanations: ["The standby indicator shows current engine values if EICAS fails.", "Pressing the master caution light resets it and does not display recorded data.", null]
  source_id: am-ii-h-eicas-and-bite
  difficulty: 2
- id: am-ii-h-034
  acs_code: AM.II.H.K18
  stem: "What distinguishes a head-up display (HUD) from other electronic flight displays?"
  choices: ["The pilot reads it on the overhead panel, above the windshield", "It replaces the view through the windshield with a sensor image", "The pilot reads it while looking ahead along the flight path"]
  correct_index: 2
  explanation: "A HUD places flight information and symbols in the pilot's forward line of vision. The pilot can monitor attitude, speed and guidance while still seeing the outside scene."
  choice_explanations: ["A HUD is in the forward line of sight, not on the overhead panel.", "A HUD must not adversely obscure the pilot's outside view.", null]
  source_id: am-ii-h-head-up-display
  difficulty: 1
- id: am-ii-h-035
  acs_code: AM.II.H.K1
  stem: "What does a yellow annunciator light tell the flight crew?"
  choices: ["An unsafe condition needs immediate action", "A selected system is operating satisfactorily", "A serious condition needs to be monitored"]
  correct_index: 2
  explanation: "Annunciator colors are standardized. Yellow is a caution that calls for further monitoring, red demands immediate attention and green shows a satisfactory condition."
  choice_explanations: ["A condition that needs immediate action is shown in red.", "A satisfactory condition is shown in green.", null]
  source_id: am-ii-h-annunciators
  difficulty: 1
- id: am-ii-h-036
  acs_code: AM.II.H.K1
  stem: "During a ground run, the master caution and a GEN annunciator both light. The mechanic cancels the master caution, but the fault remains. What should the lights do?"
  choices: ["The GEN light goes out and the master caution stays on", "Both lights stay on until the fault is corrected", "The master caution goes out and the GEN light stays on"]
  correct_index: 2
  explanation: "Canceling resets the master caution so that it can call attention to a later fault. The system annunciator stays lit until its own fault is corrected."
  choice_explanations: ["Canceling acts on the master caution, not on the system annunciator.", "The master caution must go out so that it can announce another fault.", null]
  source_id: am-ii-h-annunciators
  difficulty: 2
- id: am-ii-h-037
  acs_code: AM.II.H.K22
  stem: "An intermittent horn sounds as the throttles of a transport airplane are advanced on the ground. Which condition would cause it?"
  choices: ["The speed brake lever is in the down position", "A wheel well detector senses an overheat", "The stabilizer trim is outside its takeoff range"]
  correct_index: 2
  explanation: "An intermittent horn with the throttles advanced on the ground is the takeoff configuration warning. It sounds if the stabilizer or flaps are not set for takeoff or the speed brakes are not down."
  choice_explanations: ["Speed brakes down is the correct takeoff configuration.", "A fire or overheat sounds a continuous bell regardless of throttle position.", null]
  source_id: am-ii-h-aural-warnings
  difficulty: 3
- id: am-ii-h-038
  acs_code: AM.II.H.K22
  stem: "A retractable-gear airplane is on jacks for a check of the landing gear aural warning. Which combination should make it sound?"
  choices: ["Gear retracted and throttle fully open", "Gear locked down and throttle at idle", "Gear retracted and throttle at idle"]
  correct_index: 2
  explanation: "The warning is meant to prevent a gear-up landing. It sounds when the throttle is retarded while the gear is not down and locked."
  choice_explanations: ["High power with the gear up is a normal climb or cruise condition.", "With the gear down and locked, the airplane is correctly set up to land.", null]
  source_id: am-ii-h-aural-warnings
  difficulty: 2
- id: am-ii-h-039
  acs_code: AM.II.H.K19
  stem: "Which of the tests required by 14 CFR 91.411 may a mechanic with an airframe rating perform?"
  choices: ["The altimeter scale error test", "The static pressure system test", "The altitude reporting system test"]
  correct_index: 1
  explanation: "Section 91.411 lets an airframe mechanic test and inspect the static pressure system. The altimeter and altitude reporting tests are outside that privilege."
  choice_explanations: ["Altimeter tests are reserved for the aircraft manufacturer or a suitably rated repair station.", null, "Altitude reporting equipment must be tested by the aircraft manufacturer or a suitably rated repair station."]
  source_id: am-ii-h-altimeter-system-tests
  difficulty: 1
- id: am-ii-h-040
  acs_code: AM.II.H.K19
  stem: "An airplane flown under IFR in controlled airspace passed its static system test six months ago. Which action makes a new test necessary?"
  choices: ["Opening and closing the static drain valve", "Replacing the vertical speed indicator", "Operating the alternate static source valve"]
  correct_index: 1
  explanation: "The static system must be retested after any opening and closing, apart from use of its drain and alternate static valves. Replacing an instrument that is connected to the static line opens the system."
  choice_explanations: ["Use of a system drain is specifically excepted from the retest rule.", null, "Use of the alternate static valve is specifically excepted from the retest rule."]
  source_id: am-ii-h-altimeter-system-tests
  difficulty: 2
- id: am-ii-h-041
  acs_code: AM.II.H.K19
  stem: "For a static leak check on an unpressurized airplane, suction raises the altimeter from 650 feet to 1,650 feet and the system is sealed. One minute later it reads 1,520 feet. What is the result?"
  choices: ["It passes, because the loss is less than 165 feet", "It fails, because the loss is more than 100 feet", "It fails, because no loss at all is permitted"]
  correct_index: 1
  explanation: "With suction equal to 1,000 feet applied, the loss may not exceed 100 feet in one minute. Here the loss is 1,650 − 1,520 = 130 feet, so the leak must be found and repaired."
  choice_explanations: ["The limit is a fixed 100 feet, not 10 percent of the altimeter reading.", null, "A loss of up to 100 feet in one minute is acceptable."]
  source_id: am-ii-h-static-leak-check
  difficulty: 3
- id: am-ii-h-042
  acs_code: AM.II.H.R1
  stem: "Water must be blown out of a static line that has no drain. What is the correct method?"
  choices: ["Disconnect the instruments and blow from the port toward the panel", "Leave the instruments connected and blow gently into the port", "Disconnect the instruments and blow from their end toward the port"]
  correct_index: 2
  explanation: "Disconnect every pitot-static instrument, then blow dry air or nitrogen outward from the instrument end. A leak check is required after the lines are reconnected."
  choice_explanations: ["Blowing inward drives water and debris toward the instrument connections.", "Air pressure applied to connected instruments can ruin their mechanisms.", null]
  source_id: am-ii-h-static-leak-check
  difficulty: 2
- id: am-ii-h-043
  acs_code: AM.II.H.R5
  stem: "Which condition must be maintained throughout a pitot-static test to protect the airspeed indicator?"
  choices: ["Static pressure stays at or above pitot pressure", "Pitot pressure stays at or above static pressure", "Suction is applied to the pitot line before the static line"]
  correct_index: 1
  explanation: "An airspeed indicator is built for pitot pressure that equals or exceeds static pressure. A negative differential drives the mechanism backward and can damage it."
  choice_explanations: ["Higher static pressure loads the diaphragm backward and can damage it.", null, "Suction on the pitot line alone creates the reversed differential that must be avoided."]
  source_id: am-ii-h-pitot-test-precautions
  difficulty: 3
- id: am-ii-h-044
  acs_code: AM.II.H.K7
  stem: "Why is the gyro in a turn coordinator canted about 30°?"
  choices: ["So that it senses roll as well as yaw", "So that it senses pitch as well as yaw", "So that it shows the bank angle"]
  correct_index: 0
  explanation: "Canting the gyro makes it respond to motion about the longitudinal axis as well as the vertical axis. An airplane rolls before it turns, so the instrument gives an earlier indication than a turn needle."
  choice_explanations: [null, "A turn coordinator gives no pitch information.", "The instrument senses rates of roll and turn; bank angle is read from the attitude indicator."]
  source_id: am-ii-h-turn-indicators
  difficulty: 2
- id: am-ii-h-045
  acs_code: AM.II.H.K8
  stem: "A pilot reports that a vacuum-driven, unslaved directional gyro needs a small correction from time to time to agree with the compass. Suction is within limits. What is the likely explanation?"
  choices: ["Some drift is normal, because the gyro has no magnetic reference", "The flux valve has failed and no longer corrects the gyro", "The gyro's compensating magnets need to be adjusted"]
  correct_index: 0
  explanation: "An unslaved directional gyro holds whatever direction it was set to and does not seek north. Periodic manual realignment with the magnetic compass is part of its normal use."
  choice_explanations: [null, "An unslaved directional gyro has no flux valve.", "Compensating magnets are part of the magnetic compass, not the directional gyro."]
  source_id: am-ii-h-turn-indicators
  difficulty: 3
