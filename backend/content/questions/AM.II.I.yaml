- id: am-ii-i-001
  acs_code: AM.II.I.K5
  stem: "Why can an HF radio reach a station far beyond the horizon when a VHF radio cannot?"
  choices: ["HF waves are refracted back to earth by the ionosphere", "HF waves are relayed by geostationary satellites", "HF waves are shorter and pass through the terrain"]
  correct_index: 0
  explanation: "HF signals travel as sky waves that bounce from the ionosphere, so they are used on ocean crossings. VHF signals are space waves and are limited to line of sight."
  choice_explanations: [null, "HF communication needs no satellite; that relay describes SATCOM.", "HF waves are longer than VHF waves and do not pass through the earth."]
  source_id: am-ii-i-radio-waves
  difficulty: 2
- id: am-ii-i-002
  acs_code: AM.II.I.K5
  stem: "Which frequency is in the band used by aircraft VHF communication transceivers?"
  choices: ["110.30 MHz", "332.60 MHz", "124.35 MHz"]
  correct_index: 2
  explanation: "Aircraft VHF communication radios tune from 118.0 to 136.975 MHz. The band immediately below it is used for navigation."
  choice_explanations: ["Frequencies from 108 to 117.95 MHz belong to VHF navigation aids.", "This frequency is in the UHF band, above the 300 MHz upper limit of VHF.", null]
  source_id: am-ii-i-radio-waves
  difficulty: 1
- id: am-ii-i-003
  acs_code: AM.II.I.K1
  stem: "How does an aircraft VHF communication transmitter place a voice signal on its carrier wave?"
  choices: ["By varying the carrier's frequency", "By keying the carrier in coded pulses", "By varying the carrier's amplitude"]
  correct_index: 2
  explanation: "Aircraft VHF communication uses amplitude modulation. The voice signal changes the strength of the carrier while the carrier's frequency stays constant."
  choice_explanations: ["That is frequency modulation, which aircraft VHF communication radios do not use.", "Coded pulses are used by transponders and DME, not for VHF voice.", null]
  source_id: am-ii-i-radio-waves
  difficulty: 1
- id: am-ii-i-004
  acs_code: AM.II.I.K2
  stem: "Which stage of a superheterodyne receiver separates the audio from the carrier wave?"
  choices: ["The detector", "The mixer", "The local oscillator"]
  correct_index: 0
  explanation: "The mixer converts the incoming signal to an intermediate frequency, which is amplified. The detector, or demodulator, then recovers the information from the carrier."
  choice_explanations: [null, "The mixer combines the incoming signal with the local oscillator to make the intermediate frequency.", "The local oscillator supplies a frequency for mixing and carries no audio."]
  source_id: am-ii-i-transmitters-and-receivers
  difficulty: 1
- id: am-ii-i-005
  acs_code: AM.II.I.K2
  stem: "A VHF transceiver receives nothing, and a nearby handheld radio picks up a continuous carrier whenever the transceiver is on. What is the most likely fault?"
  choices: ["The antenna cable has an open conductor", "A push-to-talk switch is stuck closed", "The squelch threshold is adjusted too high"]
  correct_index: 1
  explanation: "The push-to-talk switch turns on the transmitter and blocks the receiver. A stuck switch explains both the continuous carrier and the loss of reception."
  choice_explanations: ["An open cable would weaken reception but would not key the transmitter.", null, "Squelch can silence a receiver but cannot make the radio transmit."]
  source_id: am-ii-i-transmitters-and-receivers
  difficulty: 3
- id: am-ii-i-006
  acs_code: AM.II.I.K1
  stem: "An antenna is physically too short for the frequency in use. How can a tuning circuit make it electrically longer?"
  choices: ["By adding an inductor", "By adding a series capacitor", "By adding a resistor"]
  correct_index: 0
  explanation: "An inductor lengthens an antenna electrically, and a series capacitor shortens it. This lets one antenna serve a range of frequencies."
  choice_explanations: [null, "A series capacitor makes an antenna electrically shorter.", "Resistance wastes signal power without tuning the antenna to resonance."]
  source_id: am-ii-i-antenna-principles
  difficulty: 2
- id: am-ii-i-007
  acs_code: AM.II.I.K9
  stem: "How does a VOR receiver determine the aircraft's bearing from the station?"
  choices: ["It compares the phase of a reference signal and a variable signal", "It times the station's reply to a pair of interrogation pulses", "It finds the null position of a directional loop antenna"]
  correct_index: 0
  explanation: "The reference and variable signals are in phase at magnetic north and differ in phase everywhere else around the station. The receiver converts that phase difference into a bearing."
  choice_explanations: [null, "Timing a reply is how DME measures distance.", "Seeking a null is how an ADF finds a station."]
  source_id: am-ii-i-vor
  difficulty: 1
- id: am-ii-i-008
  acs_code: AM.II.I.K9
  stem: "During a ramp test, a VOR needle centers with the OBS at 070° and a FROM indication. With the test signal unchanged, where else should the needle center?"
  choices: ["At 250°, with a FROM indication", "At 250°, with a TO indication", "At 160°, with a TO indication"]
  correct_index: 1
  explanation: "The needle centers at two settings that are 180° apart, one FROM and one TO. The reciprocal is 070 + 180 = 250°, and it shows TO."
  choice_explanations: ["Selecting the reciprocal course must reverse the TO/FROM indication.", null, "A course 90° from the radial deflects the needle fully instead of centering it."]
  source_id: am-ii-i-vor
  difficulty: 3
- id: am-ii-i-009
  acs_code: AM.II.I.K8
  stem: "What is the purpose of the sense antenna in an ADF system?"
  choices: ["It measures the distance to the beacon", "It resolves the loop's 180° ambiguity", "It sends an interrogation to the beacon"]
  correct_index: 1
  explanation: "A loop antenna has two nulls, so it cannot distinguish a station ahead from one behind. Adding the omnidirectional sense signal leaves a single null."
  choice_explanations: ["An ADF gives direction and has no way to measure distance.", null, "An ADF is a receiver and transmits nothing."]
  source_id: am-ii-i-adf
  difficulty: 1
- id: am-ii-i-010
  acs_code: AM.II.I.K8
  stem: "An ADF plays a nearby beacon's identifier clearly, but its pointer does not seek the station. The mode selector is at ANT. What explains this?"
  choices: ["The sense antenna is switched out in this mode", "The beat frequency oscillator has failed", "The loop antenna is switched out in this mode"]
  correct_index: 2
  explanation: "ANT mode uses the omnidirectional sense antenna alone for better listening. With the directional loop cut out, the receiver has no bearing information, so nothing is faulty."
  choice_explanations: ["The sense antenna is the one that stays active in ANT and supplies the audio.", "The BFO makes an unmodulated signal audible and does not drive the pointer.", null]
  source_id: am-ii-i-adf
  difficulty: 3
- id: am-ii-i-011
  acs_code: AM.II.I.K11
  stem: "This indication appears while an aircraft is inbound on a normal ILS approach. Where is the aircraft?"
  choices: ["Left of the centerline and above the glideslope", "Right of the centerline and above the glideslope", "Right of the centerline and below the glideslope"]
  correct_index: 2
  explanation: "The center of the dial represents the aircraft, and each needle moves toward the correct path. The path is to the left and above, so the aircraft is right of course and low."
  choice_explanations: ["The needles show where the path is, not where the aircraft is.", "An aircraft above the glideslope would see the horizontal needle below center.", null]
  source_id: am-ii-i-ils
  difficulty: 2
  figure: am-ii-i-ils-indicator.svg
  figure_description: "A round ILS indicator with a center ring and rows of dots across and down. The vertical needle is two dots to the left of the center ring. The horizontal needle is two dots above the center ring. The vertical needle is labeled 1 and the horizontal needle is labeled 2."
- id: am-ii-i-012
  acs_code: AM.II.I.K11
  stem: "During a ramp test with valid ILS signals, needle 1 follows the test set but needle 2 does not respond. Which equipment should be checked?"
  choices: ["The VHF localizer receiver and its antenna", "The 75 MHz marker receiver and its antenna", "The UHF glideslope receiver and its antenna lead"]
  correct_index: 2
  explanation: "Needle 1 moves left and right with the VHF localizer. Needle 2 moves up and down with the glideslope, which has its own UHF receiver, so the fault is in that path."
  choice_explanations: ["The localizer drives needle 1, which is working.", "The marker beacon receiver operates lights and tones, not a needle.", null]
  source_id: am-ii-i-ils
  difficulty: 3
  figure: am-ii-i-ils-indicator.svg
  figure_description: "A round ILS indicator with a center ring and rows of dots across and down. The vertical needle is two dots to the left of the center ring. The horizontal needle is two dots above the center ring. The vertical needle is labeled 1 and the horizontal needle is labeled 2."
- id: am-ii-i-013
  acs_code: AM.II.I.K11
  stem: "A test set transmits a 75 MHz carrier modulated with 400 Hz dashes. Which marker beacon light should come on?"
  choices: ["The amber middle marker light", "The white inner marker light", "The blue outer marker light"]
  correct_index: 2
  explanation: "Every marker beacon uses a 75 MHz carrier, and the audio tone identifies the marker. A 400 Hz tone in dashes is the outer marker, which lights the blue lamp."
  choice_explanations: ["The middle marker is modulated at 1,300 Hz with dots and dashes.", "The inner marker is modulated at 3,000 Hz with dots.", null]
  source_id: am-ii-i-ils
  difficulty: 2
- id: am-ii-i-014
  acs_code: AM.II.I.K10
  stem: "An airplane passes directly over a VOR/DME station, about 12,000 feet (2 nautical miles) above it. The DME never reads less than 2.0. What should the mechanic conclude?"
  choices: ["The unit is faulty, because it should read zero overhead", "The antenna cable is too long and delays the reply", "The reading is normal, because DME shows slant distance"]
  correct_index: 2
  explanation: "DME times pulses along the straight line between the aircraft and the station. Directly overhead, that slant distance equals the aircraft's height, here about 2 nautical miles."
  choice_explanations: ["DME would read zero overhead if it measured ground distance, but it measures the direct line.", "The 2 miles are fully explained by the airplane's height above the station.", null]
  source_id: am-ii-i-dme
  difficulty: 3
- id: am-ii-i-015
  acs_code: AM.II.I.K10
  stem: "Which antenna is typically used for DME?"
  choices: ["A V-shaped dipole on the vertical fin", "A ferrite loop in a low, flat housing", "A small blade on the underside of the fuselage"]
  correct_index: 2
  explanation: "DME works at UHF, where the wavelength and therefore the antenna are short. The blade is normally on the bottom centerline, with a clear path to ground stations."
  choice_explanations: ["A horizontal V-shaped dipole is the usual VOR and localizer antenna.", "A loop antenna is used by the ADF.", null]
  source_id: am-ii-i-dme
  difficulty: 1
- id: am-ii-i-016
  acs_code: AM.II.I.K21
  stem: "ATC receives an airplane's assigned transponder code but no altitude, although the selector is at ALT. Which component is the most likely cause?"
  choices: ["The altitude encoder or its wiring harness", "The transponder antenna or its cable", "The radio altimeter or its antenna"]
  correct_index: 0
  explanation: "A received code shows that the transponder and antenna can answer an interrogation. Pressure altitude for Mode C comes from the altitude encoder, so the encoder and its connections are checked first."
  choice_explanations: [null, "The code reply uses the same antenna and cable, and it is being received.", "Mode C reports pressure altitude and takes nothing from the radio altimeter."]
  source_id: am-ii-i-transponders
  difficulty: 3
- id: am-ii-i-017
  acs_code: AM.II.I.K21
  stem: "Why should a transponder be in STANDBY while its code is changed during ground maintenance?"
  choices: ["To keep the Mode S address from being erased", "To let the altitude encoder reset to field elevation", "To avoid briefly transmitting an emergency code to ATC"]
  correct_index: 2
  explanation: "A transponder can be interrogated and can reply even from a ramp or hangar. Passing through 7500, 7600 or 7700 while it is active can alert ATC to an emergency that does not exist."
  choice_explanations: ["The preassigned Mode S identity is not affected by the code selector.", "The encoder senses pressure altitude regardless of the selected code.", null]
  source_id: am-ii-i-transponders
  difficulty: 2
- id: am-ii-i-018
  acs_code: AM.II.I.K13
  stem: "What does TCAS II provide that TCAS I does not?"
  choices: ["Advisories that command a climb or a descent maneuver", "Advisories that command a left or right turn", "Advisories that point out nearby traffic"]
  correct_index: 0
  explanation: "TCAS I issues traffic advisories that help the pilot see an intruder. TCAS II adds resolution advisories, which command a vertical evasive maneuver."
  choice_explanations: [null, "Resolution advisories are limited to vertical maneuvers.", "Both classes of TCAS issue traffic advisories."]
  source_id: am-ii-i-tcas
  difficulty: 1
- id: am-ii-i-019
  acs_code: AM.II.I.K13
  stem: "A crew reports that TCAS displayed other traffic normally but never showed one light airplane that passed close by. What is the most likely reason?"
  choices: ["The light airplane had no TCAS of its own", "The light airplane had no operating transponder", "The light airplane was below ground radar coverage"]
  correct_index: 1
  explanation: "TCAS interrogates the transponders of nearby aircraft and plots their replies. An aircraft that does not reply cannot be displayed."
  choice_explanations: ["A target needs a transponder to be displayed, not its own TCAS.", null, "TCAS works air to air and does not depend on ground radar."]
  source_id: am-ii-i-tcas
  difficulty: 3
- id: am-ii-i-020
  acs_code: AM.II.I.K20
  stem: "A ramp test shows that an ADS-B Out system broadcasts its identity and pressure altitude but no position. Which input should be checked?"
  choices: ["The altitude encoder", "The GPS receiver", "The VOR/DME receivers"]
  correct_index: 1
  explanation: "ADS-B Out depends on a GPS receiver for the position that it broadcasts. The transmitter is evidently working, so the GPS source, its antenna and its wiring are suspect."
  choice_explanations: ["The encoder supplies pressure altitude, which is being broadcast correctly.", null, "ADS-B position comes from satellite navigation, not ground navigation aids."]
  source_id: am-ii-i-ads-b
  difficulty: 3
- id: am-ii-i-021
  acs_code: AM.II.I.K20
  stem: "On which two frequencies are ADS-B Out broadcasts made?"
  choices: ["1030 MHz and 1090 MHz", "978 MHz and 1090 MHz", "121.5 MHz and 406 MHz"]
  correct_index: 1
  explanation: "ADS-B uses either the 1090 MHz extension of the Mode S transponder protocol or a 978 MHz universal access transceiver. The 978 MHz link mainly serves general aviation."
  choice_explanations: ["1030 MHz carries interrogations to transponders, not ADS-B broadcasts.", null, "These are emergency locator transmitter frequencies."]
  source_id: am-ii-i-ads-b
  difficulty: 1
- id: am-ii-i-022
  acs_code: AM.II.I.K19
  stem: "An airplane flies at 3,200 feet above sea level over flat terrain whose elevation is 1,400 feet. What should its radio altimeter read?"
  choices: ["1,800 feet", "3,200 feet", "4,600 feet"]
  correct_index: 0
  explanation: "A radio altimeter measures height above the ground directly below by reflecting a signal from it. The height is 3,200 − 1,400 = 1,800 feet."
  choice_explanations: [null, "Altitude above sea level is what the pressure altimeter shows.", "This adds the terrain elevation instead of subtracting it."]
  source_id: am-ii-i-radio-altimeter
  difficulty: 2
- id: am-ii-i-023
  acs_code: AM.II.I.K15
  stem: "Which failure deprives a ground proximity warning system of its measurement of height above the terrain?"
  choices: ["A failed radio altimeter transceiver", "A failed blind altitude encoder", "A failed DME transceiver"]
  correct_index: 0
  explanation: "The GPWS warns of dangerous closeness to the terrain beneath the aircraft. It gets that height from the radio altimeter."
  choice_explanations: [null, "An encoder reports pressure altitude, which says nothing about terrain clearance.", "DME measures slant distance to a ground station, not to the terrain below."]
  source_id: am-ii-i-radio-altimeter
  difficulty: 2
- id: am-ii-i-024
  acs_code: AM.II.I.K14
  stem: "Which condition produces a return on airborne weather radar?"
  choices: ["Heavy rain in a thunderstorm", "Severe turbulence in clear, dry air", "A thin layer of cloud"]
  correct_index: 0
  explanation: "Weather radar displays energy reflected by precipitation, and denser precipitation gives a stronger echo. Turbulence can be inferred only from the movement of precipitation."
  choice_explanations: [null, "Dry air holds nothing that reflects the pulses.", "Cloud without precipitation does not create a return."]
  source_id: am-ii-i-weather-radar
  difficulty: 1
- id: am-ii-i-025
  acs_code: AM.II.I.K14
  stem: "A weather radar shows weak returns just after the airplane was repainted. The transceiver and antenna test normal. What is the most likely cause?"
  choices: ["The radome was finished with an unapproved paint", "The static wicks were painted at their tips", "The static ports were left masked with tape"]
  correct_index: 0
  explanation: "Radar pulses and their echoes both pass through the radome. Unapproved paint can obstruct them, so the radome may be finished only with an approved coating."
  choice_explanations: [null, "Faulty wicks cause radio noise in precipitation but do not block the radar beam.", "Covered static ports affect the air data instruments, not radar signal strength."]
  source_id: am-ii-i-weather-radar
  difficulty: 3
- id: am-ii-i-026
  acs_code: AM.II.I.R2
  stem: "A weather radar needs a transmitting check while the airplane is being refueled on the ramp. What should the mechanic do?"
  choices: ["Tilt the antenna fully up and proceed", "Postpone the check until refueling is complete", "Select the shortest range and proceed"]
  correct_index: 1
  explanation: "Weather radar emits high-energy radiation and must not be operated during refueling. It also must not be aimed at people or buildings."
  choice_explanations: ["Radar must not transmit during refueling, whatever the antenna tilt.", null, "The radar still radiates high-energy pulses on a short range setting."]
  source_id: am-ii-i-weather-radar
  difficulty: 2
- id: am-ii-i-027
  acs_code: AM.II.I.K7
  stem: "An ELT battery has used 30 percent of its useful life. Records show accidental activations of 40 minutes and 35 minutes. What does 14 CFR 91.207 require?"
  choices: ["Keep it until it reaches 50 percent of its useful life", "Keep it, because neither activation lasted 1 hour", "Replace it now, because total use is over 1 hour"]
  correct_index: 2
  explanation: "An ELT battery must be replaced or recharged after more than 1 cumulative hour of use or at 50 percent of its useful life. Here the use is 40 + 35 = 75 minutes."
  choice_explanations: ["The useful-life limit and the use limit apply separately, and the use limit has been passed.", "The 1-hour limit is cumulative, not per activation.", null]
  source_id: am-ii-i-elt-rules
  difficulty: 2
- id: am-ii-i-028
  acs_code: AM.II.I.K7
  stem: "After an ELT battery is replaced, where must the new expiration date appear?"
  choices: ["On an instrument panel placard and in the flight manual", "On the outside of the ELT and in the maintenance record", "On the battery itself and in the equipment list"]
  correct_index: 1
  explanation: "The date must be legibly marked on the exterior of the transmitter. It must also be entered in the aircraft's maintenance record."
  choice_explanations: ["The regulation calls for neither a panel placard nor a flight manual entry.", null, "A date on the battery is hidden inside the unit, and the equipment list is not the required record."]
  source_id: am-ii-i-elt-rules
  difficulty: 1
- id: am-ii-i-029
  acs_code: AM.II.I.R1
  stem: "How should the G-switch of a 406 MHz ELT be checked without starting a search and rescue response?"
  choices: ["Connect the ELT output to a 50-ohm dummy load", "Close the doors of a metal hangar around the aircraft", "Transmit in the first 5 minutes after the hour"]
  correct_index: 0
  explanation: "Cospas-Sarsat treats any radiated 406 MHz distress signal as real. A dummy load, an antenna boot or a direct connection to a test set keeps the signal from reaching the satellites."
  choice_explanations: [null, "A metal hangar does not guarantee that satellites will miss the signal.", "That window is for 121.5 MHz tests; a live 406 MHz signal raises an alert at any time."]
  source_id: am-ii-i-elt-testing
  difficulty: 2
- id: am-ii-i-030
  acs_code: AM.II.I.K12
  stem: "What is the minimum number of satellites that a GPS receiver needs for a three-dimensional fix?"
  choices: ["Three", "Four", "Six"]
  correct_index: 1
  explanation: "The receiver converts signal travel times into distances from the satellites. Three give latitude and longitude, and a fourth adds altitude."
  choice_explanations: ["Three satellites give a two-dimensional position without altitude.", null, "Additional satellites refine a fix but are not needed to obtain one."]
  source_id: am-ii-i-gps
  difficulty: 1
- id: am-ii-i-031
  acs_code: AM.II.I.K12
  stem: "How do WAAS corrections reach a GPS receiver in flight?"
  choices: ["They are broadcast by satellites in geostationary orbit", "They are sent by a VHF transmitter at each airport", "They are loaded with each navigation database update"]
  correct_index: 0
  explanation: "Surveyed ground stations measure GPS errors, and master stations send corrections up to geostationary satellites. Those satellites broadcast GPS-like signals that a WAAS-enabled receiver uses."
  choice_explanations: [null, "WAAS needs no approach equipment on the ground at the airport.", "GPS errors change continuously, so stored data cannot correct them."]
  source_id: am-ii-i-gps
  difficulty: 2
- id: am-ii-i-032
  acs_code: AM.II.I.K6
  stem: "What is the function of ACARS?"
  choices: ["It coordinates evasive maneuvers between two converging aircraft", "It exchanges data between an airliner and its airline's ground facilities", "It stores flight data in a crash-protected unit for investigators"]
  correct_index: 1
  explanation: "ACARS is a two-way link that sends data from the aircraft's sensors to the airline on the ground. Replies can be printed on the flight deck."
  choice_explanations: ["That is the function of TCAS, known internationally as ACAS.", null, "That is the function of the flight data recorder."]
  source_id: am-ii-i-gps
  difficulty: 1
- id: am-ii-i-033
  acs_code: AM.II.I.K3
  stem: "A pilot reports loud noise in the radios when flying through rain or snow, but clear reception in dry air. What should be inspected first?"
  choices: ["The shielding on the ignition harness", "The noise filter on the alternator output", "The static dischargers and their bonding"]
  correct_index: 2
  explanation: "Flight through precipitation charges the airframe, and the resulting corona discharge creates radio noise. Static wicks release the charge away from the antennas, so missing or poorly bonded wicks are the first suspects."
  choice_explanations: ["Ignition noise would be present in dry air too.", "Alternator noise does not depend on precipitation.", null]
  source_id: am-ii-i-static-dischargers
  difficulty: 3
- id: am-ii-i-034
  acs_code: AM.II.I.R4
  stem: "Why is a doubler installed inside the skin where a mast antenna is mounted?"
  choices: ["To insulate the antenna base from the skin", "To reinforce the skin against air loads", "To match the antenna's impedance to the cable"]
  correct_index: 1
  explanation: "An antenna in the airstream puts significant loads on thin skin. The doubler reinforces the skin around the mounting holes."
  choice_explanations: ["The doubler is structural and is not meant to insulate the base.", null, "Impedance matching is done by a balun, not by a structural plate."]
  source_id: am-ii-i-antenna-installation
  difficulty: 1
- id: am-ii-i-035
  acs_code: AM.II.I.R3
  stem: "A new coaxial cable will run from a radio to an antenna in the aft fuselage. How should it be routed?"
  choices: ["Tied into the nearest wire bundle about every 2 feet", "Apart from other wiring and secured just at its ends", "Apart from other wiring and secured about every 2 feet"]
  correct_index: 2
  explanation: "Coaxial cable is kept out of other wire bundles to limit interference. It is supported along its whole length, at intervals of about 2 feet."
  choice_explanations: ["Coaxial cable should not be routed with or tied to other wire bundles.", "A long unsupported cable can vibrate, chafe and strain its connectors.", null]
  source_id: am-ii-i-antenna-installation
  difficulty: 2
- id: am-ii-i-036
  acs_code: AM.II.I.K3
  stem: "Bonding from mounting base to skin measures 0.02 ohm on the VHF antenna, 0.08 ohm on the DME antenna and 0.6 ohm on the transponder antenna. Under AC 43.13-1B's antenna inspection limit, which need rework?"
  choices: ["The transponder antenna alone", "The DME and transponder antennas", "None of the three antennas"]
  correct_index: 0
  explanation: "The inspection limit from an antenna's mounting base to the aircraft skin is 0.1 ohm. Readings of 0.02 and 0.08 ohm pass, and 0.6 ohm fails."
  choice_explanations: [null, "The DME antenna's 0.08 ohm is below the 0.1-ohm limit.", "The transponder antenna's 0.6 ohm is six times the limit."]
  source_id: am-ii-i-avionics-inspection
  difficulty: 2
- id: am-ii-i-037
  acs_code: AM.II.I.K4
  stem: "In an interphone check, the copilot hears the pilot, but the pilot cannot hear the copilot. After the headsets are swapped, speech from the copilot's seat is still not heard. What should be inspected next?"
  choices: ["The microphone in the headset that the copilot wore first", "The microphone jack and wiring at the copilot's seat", "The communication antenna and its coaxial cable"]
  correct_index: 1
  explanation: "An interphone check includes the microphone and headset plugs, connectors and switches. A fault that stays with the seat after the headsets are swapped is in the aircraft's jack or wiring, not in a headset."
  choice_explanations: ["A faulty headset would have carried the fault to the other seat.", null, "Interphone audio stays inside the aircraft and does not use an antenna."]
  source_id: am-ii-i-avionics-inspection
  difficulty: 3
- id: am-ii-i-038
  acs_code: AM.II.I.K16
  stem: "Which components are the output elements of an autopilot?"
  choices: ["The gyros that detect attitude changes", "The mode buttons on the flight controller", "The servos that move the flight controls"]
  correct_index: 2
  explanation: "Sensors detect motion, the computer works out a correction and the servos carry it out. The servos are the output elements because they move the control surfaces."
  choice_explanations: ["Gyros are sensing elements.", "The flight controller is the command element.", null]
  source_id: am-ii-i-autopilot-components
  difficulty: 1
- id: am-ii-i-039
  acs_code: AM.II.I.K16
  stem: "An autopilot responds promptly to a roll disturbance but overshoots wings level and keeps correcting back and forth. Loss of which signal would cause this?"
  choices: ["The roll signal from the attitude gyro", "The pressure signal from the altitude sensor", "The follow-up signal from the aileron servo"]
  correct_index: 2
  explanation: "Follow-up, or feedback, progressively cancels the error signal as the correction takes effect. Without it, the surface stays deflected too long and the autopilot overcorrects continuously."
  choice_explanations: ["Without the roll signal, the autopilot would not respond promptly to the disturbance.", "The altitude sensor feeds the pitch channel, not the roll channel.", null]
  source_id: am-ii-i-autopilot-components
  difficulty: 3
- id: am-ii-i-040
  acs_code: AM.II.I.K17
  stem: "An autopilot and flight director can already track a localizer and glideslope. Which system must be integrated with them to make an automatic landing possible?"
  choices: ["The yaw damper system", "The autothrottle system", "The engine indicating system"]
  correct_index: 1
  explanation: "The autopilot moves the flight controls, while the autothrottle controls engine thrust. Integrating both with the flight director in an automatic flight control system makes automatic landings possible."
  choice_explanations: ["A yaw damper moves the rudder to stop oscillation and has no effect on thrust.", null, "An indicating system displays engine parameters but does not set them."]
  source_id: am-ii-i-autothrottle
  difficulty: 2
- id: am-ii-i-041
  acs_code: AM.II.I.K18
  stem: "How does an advanced helicopter stability augmentation system counter a disturbance from a gust?"
  choices: ["A governor senses rotor speed and adjusts the engine's fuel flow", "A computer senses attitude and drives actuators that move the servos", "A clutch locks the cyclic so that the pilot cannot move it"]
  correct_index: 1
  explanation: "The SAS computer senses changes in the helicopter's attitude. It commands electric actuators that operate the hydraulic servos, which reduces the pilot's workload."
  choice_explanations: ["A governor holds rotor rpm and does not stabilize attitude.", null, "The pilot can override or disconnect a SAS at any time."]
  source_id: am-ii-i-stability-augmentation
  difficulty: 2
