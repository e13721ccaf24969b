- id: am-i-k-001
  acs_code: AM.I.K.K1
  stem: "What does this micrometer read?"
  choices: ["0.342 inch", "0.317 inch", "0.348 inch"]
  correct_index: 0
  explanation: "The barrel shows 0.300 inch plus one 0.025-inch division, and the thimble shows 17 thousandths. The total is 0.300 + 0.025 + 0.017 = 0.342 inch."
  choice_explanations: [null, "0.317 inch leaves out the 0.025-inch division showing after the 3.", "0.348 inch counts the thimble the wrong way from 20, reading 23 instead of 17."]
  source_id: am-i-k-reading-a-micrometer
  difficulty: 2
  figure: am-i-k-micrometer.svg
  figure_description: "The scales of a 0 to 1 inch micrometer. The barrel shows the numbers 0, 1, 2 and 3, with one more short graduation visible after the 3. The barrel's reference line meets the thimble two graduations past 15, toward 20."

- id: am-i-k-002
  acs_code: AM.I.K.S2
  stem: "Starting from the setting shown, the micrometer is opened by exactly two full turns of the thimble. What will it read?"
  choices: ["0.367 inch", "0.392 inch", "0.542 inch"]
  correct_index: 1
  explanation: "The setting shown is 0.300 + 0.025 + 0.017 = 0.342 inch. Each turn moves the spindle 0.025 inch, so two turns give 0.342 + 0.050 = 0.392 inch."
  choice_explanations: ["0.367 inch adds a single turn.", null, "0.542 inch treats each turn as 0.100 inch, which takes four turns."]
  source_id: am-i-k-reading-a-micrometer
  difficulty: 3
  figure: am-i-k-micrometer.svg
  figure_description: "The scales of a 0 to 1 inch micrometer. The barrel shows the numbers 0, 1, 2 and 3, with one more short graduation visible after the 3. The barrel's reference line meets the thimble two graduations past 15, toward 20."

- id: am-i-k-003
  acs_code: AM.I.K.K1
  stem: "A vernier micrometer's barrel shows 0.450 inch, its thimble is between 12 and 13, and vernier line 6 matches a thimble line. What is the reading?"
  choices: ["0.4636 inch", "0.4626 inch", "0.4680 inch"]
  correct_index: 1
  explanation: "Use the lower thimble number and add the vernier in ten-thousandths. The sum is 0.450 + 0.012 + 0.0006 = 0.4626 inch."
  choice_explanations: ["This uses 13, but the thimble has not yet reached that line.", null, "This adds the vernier 6 as thousandths instead of ten-thousandths."]
  source_id: am-i-k-reading-a-micrometer
  difficulty: 3

- id: am-i-k-004
  acs_code: AM.I.K.K2
  stem: "A micrometer falls onto the hangar floor but looks undamaged. What should be done before it is used again?"
  choices: ["Check its calibration against gauge blocks", "Compare it with a good steel rule", "Close it hard to reseat the anvil"]
  correct_index: 0
  explanation: "A drop can change a micrometer's accuracy without leaving a mark. It is checked against a precision standard by the manufacturer's procedure."
  choice_explanations: [null, "A rule is far too coarse to reveal an error of a few thousandths.", "Overtightening can spring the frame and add to the error."]
  source_id: am-i-k-measuring-tool-care
  difficulty: 2

- id: am-i-k-005
  acs_code: AM.I.K.K1
  stem: "Which single tool can measure a bushing's outside diameter, its inside diameter and the depth of a blind hole?"
  choices: ["A slide caliper", "An outside micrometer", "A feeler gauge"]
  correct_index: 0
  explanation: "A slide caliper has jaws for outside and inside dimensions. Many also have a depth gauge for blind holes."
  choice_explanations: [null, "An outside micrometer measures external dimensions and nothing else.", "A feeler gauge measures narrow gaps."]
  source_id: am-i-k-measuring-tool-care
  difficulty: 1

- id: am-i-k-006
  acs_code: AM.I.K.K2
  stem: "Which of a repair station's tools must be calibrated to a standard that the FAA accepts?"
  choices: ["Those owned by the company itself", "Those used to decide whether a part is airworthy", "Those in service for more than one year"]
  correct_index: 1
  explanation: "Section 145.109 requires calibration of every tool, gauge and tester used for airworthiness decisions. An inaccurate tool could pass a part that is out of limits."
  choice_explanations: ["The rule turns on how a tool is used, not on who owns it.", null, "A tool's age does not decide whether it needs calibration."]
  source_id: am-i-k-calibration-requirements
  difficulty: 1

- id: am-i-k-007
  acs_code: AM.I.K.K4
  stem: "A 100-hour inspection was due at 1,250 hours. The airplane was flown to the shop and inspected at 1,256 hours. When is the next one due?"
  choices: ["1,356 hours", "1,350 hours", "1,360 hours"]
  correct_index: 1
  explanation: "The limit may be exceeded by up to 10 hours to reach the place of inspection, but that time comes out of the next interval. The next inspection is due at 1,250 + 100 = 1,350 hours."
  choice_explanations: ["This restarts the count at the inspection, but the 6 excess hours count against the next interval.", null, "The 10-hour allowance is for reaching a shop and does not extend the interval."]
  source_id: am-i-k-annual-and-100-hour
  difficulty: 3

- id: am-i-k-008
  acs_code: AM.I.K.K4
  stem: "An annual inspection is signed off on March 10. What is the last day on which the airplane may be flown on that inspection?"
  choices: ["March 10 of the next year", "March 31 of the next year", "February 28 of the next year"]
  correct_index: 1
  explanation: "An annual is good for 12 calendar months. It runs through the last day of the same month in the following year."
  choice_explanations: ["The interval is in calendar months, so it does not end on the anniversary date.", null, "The twelfth calendar month after March is March, not February."]
  source_id: am-i-k-annual-and-100-hour
  difficulty: 2

- id: am-i-k-009
  acs_code: AM.I.K.K4
  stem: "Which use of a small airplane makes 100-hour inspections necessary?"
  choices: ["Paid flight instruction in an airplane that the student owns", "Paid flight instruction in an airplane that the instructor provides", "Personal flying by the owner of over 100 hours a year"]
  correct_index: 1
  explanation: "The 100-hour rule covers carrying people for hire and instructing for hire in an aircraft that the instructor supplies. Other operations need just the annual."
  choice_explanations: ["The rule applies when the person giving the instruction supplies the aircraft.", null, "Private flying needs an annual inspection, however many hours are flown."]
  source_id: am-i-k-annual-and-100-hour
  difficulty: 2

- id: am-i-k-010
  acs_code: AM.I.K.K4
  stem: "Within what period must a progressive inspection program cover the entire aircraft?"
  choices: ["24 calendar months", "12 calendar months", "100 hours in service"]
  correct_index: 1
  explanation: "A progressive program divides the work into smaller scheduled inspections. Together they must amount to a complete inspection every 12 calendar months."
  choice_explanations: ["A progressive program may not take longer than the annual interval that it replaces.", null, "Individual segments may be set in hours, but the full cycle is limited by the calendar."]
  source_id: am-i-k-progressive-inspection
  difficulty: 1

- id: am-i-k-011
  acs_code: AM.I.K.K4
  stem: "May a mechanic use a self-written checklist for a 100-hour inspection?"
  choices: ["Yes, if the FAA has approved it in writing", "No, the aircraft manufacturer's own checklist is required", "Yes, if it covers the scope and detail of Part 43, Appendix D"]
  correct_index: 2
  explanation: "A checklist is mandatory, but it can come from any source. What matters is that it includes everything in Appendix D of Part 43."
  choice_explanations: ["No FAA approval of the checklist is needed.", "The manufacturer's checklist is one option among several.", null]
  source_id: am-i-k-inspection-performance-rules
  difficulty: 2

- id: am-i-k-012
  acs_code: AM.I.K.K5
  stem: "After a reported hard landing, which finding most strongly suggests that the structure was overloaded?"
  choices: ["A flat spot worn into the tread of one of the main tires", "Heat discoloration on both of the main wheel brake discs", "Wrinkles in the wing skin, with fuel seeping from a riveted seam"]
  correct_index: 2
  explanation: "Wrinkled skin and leaking seams show that the wing structure has been distorted. They call for a more extensive inspection and possibly an alignment check."
  choice_explanations: ["A flat spot comes from a skid with a locked wheel, not from structural overload.", "Discolored discs show heavy braking, not impact loads.", null]
  source_id: am-i-k-hard-landing-inspection
  difficulty: 3

- id: am-i-k-013
  acs_code: AM.I.K.S4
  stem: "How should a flashlight be aimed to search a skin panel for surface cracks?"
  choices: ["At 5° to 45° to the surface, with the eyes above the reflected beam", "At 90° to the surface, with the eyes directly behind the flashlight", "At 5° to 45° to the surface, with the eyes in the reflected beam"]
  correct_index: 0
  explanation: "Light at a low angle makes a crack stand out from the surface. Keeping the eyes out of the reflection avoids glare, and a 10-power magnifier confirms the finding."
  choice_explanations: [null, "Light aimed straight down produces glare and little contrast at a crack.", "Reflected glare in the eyes hides fine detail."]
  source_id: am-i-k-visual-inspection
  difficulty: 2

- id: am-i-k-014
  acs_code: AM.I.K.K5
  stem: "Which tool lets a mechanic examine turbine blades without taking the engine apart?"
  choices: ["A dial indicator", "A borescope", "A tap hammer"]
  correct_index: 1
  explanation: "A borescope carries light and an image through a small access port. Turbine engines have ports made for this kind of visual inspection."
  choice_explanations: ["A dial indicator measures movement of a surface that it can touch.", null, "Tap testing is for accessible bonded and composite panels."]
  source_id: am-i-k-visual-inspection
  difficulty: 1

- id: am-i-k-015
  acs_code: AM.I.K.K3
  stem: "Which defects can a liquid penetrant inspection reveal?"
  choices: ["Those just beneath a steel surface", "Those at any depth in a nonmagnetic casting", "Those open to the surface of a nonporous part"]
  correct_index: 2
  explanation: "The dye has to seep into a defect and then be drawn back out by the developer. That works on nearly any nonporous material, provided that the defect reaches the surface."
  choice_explanations: ["Penetrant cannot enter a flaw that has no opening.", "Internal flaws need a method such as ultrasonics or radiography.", null]
  source_id: am-i-k-liquid-penetrant
  difficulty: 1

- id: am-i-k-016
  acs_code: AM.I.K.S5
  stem: "In a dye penetrant inspection, what is done right after the penetrant's dwell time ends?"
  choices: ["Developer is sprayed over the wet penetrant", "The part is examined under a bright light", "Excess penetrant is removed from the surface"]
  correct_index: 2
  explanation: "Surface penetrant is removed so that dye remains just in the defects. The part is then dried, and developer draws that dye out."
  choice_explanations: ["Developer on a wet surface turns the whole area red and hides any defect.", "Indications do not appear until the part has been cleaned and developed.", null]
  source_id: am-i-k-liquid-penetrant
  difficulty: 2

- id: am-i-k-017
  acs_code: AM.I.K.K3
  stem: "A mechanic suspects a very fine, tight crack. Which change makes a penetrant inspection more likely to reveal it?"
  choices: ["A longer dwell time", "A longer, harder rinse", "A thicker developer coat"]
  correct_index: 0
  explanation: "Penetrant enters a narrow opening slowly. The smaller the defect, the longer the penetrant needs to stay on the part."
  choice_explanations: [null, "Overwashing flushes the penetrant out of the crack.", "Heavy developer can mask the small amount of dye that a fine crack holds."]
  source_id: am-i-k-liquid-penetrant
  difficulty: 3

- id: am-i-k-018
  acs_code: AM.I.K.S5
  stem: "After developer is applied, broad pink smears with no sharp pattern cover much of a part. What should the mechanic do?"
  choices: ["Clean the part and repeat the whole process", "Reject the part for widespread surface cracking", "Add developer until the smears are covered"]
  correct_index: 0
  explanation: "Broad, diffuse color means that excess penetrant was left on the surface. The part must be degreased and completely reprocessed."
  choice_explanations: [null, "Real cracks give sharp patterns, not broad smears.", "More developer would hide real indications along with the smears."]
  source_id: am-i-k-liquid-penetrant
  difficulty: 3

- id: am-i-k-019
  acs_code: AM.I.K.R4
  stem: "A painted aluminum wheel must be checked for cracks without stripping its finish. Which method is suitable?"
  choices: ["Dye penetrant", "Magnetic particle", "Eddy current"]
  correct_index: 2
  explanation: "The probe's magnetic field passes through paint and induces currents in the conductive metal. A crack disturbs those currents and shows on the instrument."
  choice_explanations: ["Paint keeps penetrant out of cracks, so the finish would have to come off.", "Aluminum cannot be magnetized.", null]
  source_id: am-i-k-eddy-current
  difficulty: 3

- id: am-i-k-020
  acs_code: AM.I.K.K3
  stem: "Which method can show whether a fire has changed the heat-treat condition of an aluminum skin?"
  choices: ["Eddy current inspection", "X-ray radiography", "Fluorescent penetrant"]
  correct_index: 0
  explanation: "The same alloy gives different eddy current readings in different states of hardness. The suspect area is compared with identical material that was not heated."
  choice_explanations: [null, "A radiograph shows voids and thickness changes, not temper.", "Penetrant shows surface openings, and softened metal may have none."]
  source_id: am-i-k-eddy-current
  difficulty: 2

- id: am-i-k-021
  acs_code: AM.I.K.K3
  stem: "A pulse-echo ultrasonic test of a 2-inch-thick fitting shows an extra echo one-quarter of the way from the front-surface pulse to the back-surface pulse. What does it indicate?"
  choices: ["A flaw about 1.5 inches below the front surface", "A flaw about 0.25 inch below the front surface", "A flaw about 0.5 inch below the front surface"]
  correct_index: 2
  explanation: "An echo's position between the front and back pulses is proportional to the flaw's depth. One-quarter of 2 inches is 0.5 inch."
  choice_explanations: ["1.5 inches is the flaw's distance from the back surface.", "One-quarter is a fraction of the thickness, not a depth in inches.", null]
  source_id: am-i-k-ultrasonic-pulse-echo
  difficulty: 3

- id: am-i-k-022
  acs_code: AM.I.K.K3
  stem: "Which part can be checked by magnetic particle inspection?"
  choices: ["A titanium compressor blade", "An alloy steel crankshaft", "A magnesium wheel half"]
  correct_index: 1
  explanation: "The method depends on magnetizing the part. It is limited to ferromagnetic materials such as iron and steel."
  choice_explanations: ["Titanium is not ferromagnetic.", null, "Magnesium is not ferromagnetic."]
  source_id: am-i-k-magnetic-particle
  difficulty: 1

- id: am-i-k-023
  acs_code: AM.I.K.K3
  stem: "A steel shaft is magnetized by passing current through it from end to end. Which cracks will show most clearly?"
  choices: ["Cracks that run around the shaft", "Cracks that lie deep at the center of the shaft", "Cracks that run along the length of the shaft"]
  correct_index: 2
  explanation: "Current through the shaft sets up a circular field around its axis. That field crosses lengthwise cracks at right angles, which gives the strongest indication."
  choice_explanations: ["These lie parallel to a circular field and need longitudinal magnetization in a coil.", "The method finds defects at or near the surface.", null]
  source_id: am-i-k-magnetic-particle
  difficulty: 3

- id: am-i-k-024
  acs_code: AM.I.K.K3
  stem: "Which magnetic particle technique is most sensitive to flaws just below the surface?"
  choices: ["Applying particles after the magnetizing current is off", "Applying particles while the part is being demagnetized", "Applying particles while the magnetizing current is on"]
  correct_index: 2
  explanation: "Flux density is greatest while the magnetizing force is applied. This continuous method therefore shows subsurface flaws better than the residual method."
  choice_explanations: ["The residual field is weaker than the field with current flowing.", "Demagnetizing removes the field that forms indications.", null]
  source_id: am-i-k-magnetic-particle
  difficulty: 2

- id: am-i-k-025
  acs_code: AM.I.K.R1
  stem: "How is a part demagnetized with an alternating current coil?"
  choices: ["Draw it slowly away from the coil before switching off", "Hold it at the center of the coil while switching off", "Rest it in the energized coil for several minutes"]
  correct_index: 0
  explanation: "Demagnetizing needs a field that reverses and steadily decreases. Alternating current does the reversing, and moving the part 1 to 2 feet away provides the decrease."
  choice_explanations: [null, "Cutting the current with the part in the field can leave it magnetized.", "The field has to weaken gradually, and time alone does little."]
  source_id: am-i-k-demagnetizing
  difficulty: 2

- id: am-i-k-026
  acs_code: AM.I.K.R1
  stem: "Why must a steel engine gear be demagnetized after a magnetic particle inspection?"
  choices: ["It would gradually lose the hardness of its case", "It would set up galvanic corrosion with the gears that it meshes with", "It would collect steel particles that score working surfaces"]
  correct_index: 2
  explanation: "A magnetized part attracts chips and wear debris from the oil. Those particles can score bearings and other moving parts."
  choice_explanations: ["Magnetism does not alter heat treatment.", "Galvanic corrosion comes from dissimilar metals and an electrolyte, not magnetism.", null]
  source_id: am-i-k-demagnetizing
  difficulty: 2

- id: am-i-k-027
  acs_code: AM.I.K.K3
  stem: "Which inspection method requires people to be kept clear because it can destroy living tissue?"
  choices: ["Radiographic", "Ultrasonic", "Magnetic particle"]
  correct_index: 0
  explanation: "X-rays and gamma rays damage the cells that they pass through. Everyone must be protected and stay out of the primary beam."
  choice_explanations: [null, "Ultrasonic testing uses low-power sound waves.", "Magnetic particle testing uses a magnetic field and no ionizing radiation."]
  source_id: am-i-k-radiography
  difficulty: 1

- id: am-i-k-028
  acs_code: AM.I.K.S8
  stem: "During a tap test of a uniform honeycomb panel, one area sounds flat and dead while the rest rings. What does this suggest?"
  choices: ["The skin has debonded in that area", "The skin is bonded best in that area", "The far skin has a surface scratch"]
  correct_index: 0
  explanation: "A well-bonded skin rings when tapped. A delamination or debond deadens the sound, so the area needs further evaluation."
  choice_explanations: [null, "A sound bond gives a clear ring.", "A tap test responds to separations beneath the tapped skin, not to scratches."]
  source_id: am-i-k-tap-testing
  difficulty: 2
