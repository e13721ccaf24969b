- id: am-ii-d-001
  acs_code: AM.II.D.K1
  stem: "An airplane is flown only under VFR, using its transponder and altimeter. Which of these must have been tested within the preceding 24 calendar months?"
  choices: ["The altimeter", "The transponder", "The static pressure system"]
  correct_index: 1
  explanation: "Section 91.413 prohibits using a transponder that has not been tested within 24 calendar months, under either VFR or IFR. The altimeter and static system tests of § 91.411 apply to IFR flight in controlled airspace."
  choice_explanations: ["The 24-month altimeter test is required for IFR flight in controlled airspace.", null, "The 24-month static system test is not required for VFR flight."]
  source_id: cfr-91-411
  difficulty: 2

- id: am-ii-d-002
  acs_code: AM.II.D.K1
  stem: "Under a progressive program, an airplane's last complete inspection ended in June 2026, and a routine inspection followed in August. The owner drops the program in October 2026. When is the first annual due?"
  choices: ["By the end of June 2027", "By the end of August 2027", "By the end of October 2027"]
  correct_index: 0
  explanation: "After a progressive program is discontinued, the annual is due within 12 calendar months of the last complete inspection. Counting from June 2026 gives the end of June 2027."
  choice_explanations: [null, "A routine inspection is not a complete inspection and does not restart the period.", "The period runs from the last complete inspection, not from the end of the program."]
  source_id: cfr-91-409-progressive
  difficulty: 3

- id: am-ii-d-003
  acs_code: AM.II.D.K1
  stem: "When may a 100-hour inspection take the place of an annual inspection?"
  choices: ["When someone authorized to do annuals performs it and records it as an annual", "When an A&P performs it and an IA holder reviews and countersigns the record entry", "When an A&P performs it with a checklist that covers all of part 43, appendix D"]
  correct_index: 0
  explanation: "The two inspections have the same scope, but not the same legal standing. The work counts as an annual only if a person with that authority performs it and enters it as an annual."
  choice_explanations: [null, "The person who is authorized to do annuals must perform the inspection, not just review it.", "Every 100-hour inspection covers appendix D, and that alone does not make it an annual."]
  source_id: cfr-91-409
  difficulty: 2

- id: am-ii-d-004
  acs_code: AM.II.D.K1
  stem: "An owner is applying for a progressive inspection program. Who may be named to supervise or conduct it?"
  choices: ["Any mechanic with airframe and powerplant ratings", "A mechanic with an inspection authorization", "The owner, if he or she is a commercial pilot"]
  correct_index: 1
  explanation: "A progressive inspection must be supervised or conducted by an IA holder, a certificated airframe repair station or the aircraft's manufacturer. The owner requests the program in writing from the Flight Standards office."
  choice_explanations: ["The two ratings are not enough without an inspection authorization.", null, "A pilot certificate allows preventive maintenance, not supervision of inspections."]
  source_id: cfr-91-409-progressive
  difficulty: 1

- id: am-ii-d-005
  acs_code: AM.II.D.K1
  stem: "An airplane flown under IFR is due for its 24-month tests. Which test may a mechanic perform on the authority of an airframe rating?"
  choices: ["The altimeter scale error test", "The transponder output test", "The static pressure system test"]
  correct_index: 2
  explanation: "Section 91.411 lets an airframe-rated mechanic test and inspect the static pressure system. It does not extend that privilege to the altimeter or the altitude reporting equipment."
  choice_explanations: ["Altimeter tests are reserved for the manufacturer or a rated repair station.", "Transponder tests are not among a mechanic's privileges.", null]
  source_id: cfr-91-411
  difficulty: 3

- id: am-ii-d-006
  acs_code: AM.II.D.K1
  stem: "How often must a required emergency locator transmitter be inspected?"
  choices: ["Every 24 calendar months", "Every 12 calendar months", "At half of its battery life"]
  correct_index: 1
  explanation: "The ELT inspection is due every 12 calendar months. It covers installation, battery corrosion, the controls and crash sensor, and the radiated signal."
  choice_explanations: ["That interval applies to transponders and altimeter systems.", null, "Half of the useful life is when the battery is replaced or recharged."]
  source_id: am-ii-d-elt-inspection
  difficulty: 1

- id: am-ii-d-007
  acs_code: AM.II.D.K2
  stem: "Who must make the maintenance record entry after a required inspection?"
  choices: ["The registered owner or operator who keeps the aircraft's records", "The pilot who makes the first flight after the inspection", "The person who approves or disapproves the return to service"]
  correct_index: 2
  explanation: "Section 43.11 places the duty on the person who approves or disapproves the aircraft after the inspection. An entry is required whether the aircraft passes or fails."
  choice_explanations: ["The owner keeps the records and sees that entries are made, but does not make this one.", "A pilot logs a required check flight, not the inspection.", null]
  source_id: cfr-43-11
  difficulty: 1

- id: am-ii-d-008
  acs_code: AM.II.D.K2
  stem: "An airplane fails its annual inspection because of a corroded spar. What belongs in the maintenance record?"
  choices: ["An entry stating that the inspection was done and a discrepancy list was provided", "An entry stating that the airworthiness certificate has been suspended", "No entry until the spar is repaired and the inspection is repeated"]
  correct_index: 0
  explanation: "The inspection is complete even though the aircraft is not approved. The entry certifies the inspection and says that the owner or operator received a dated list of the unairworthy items."
  choice_explanations: [null, "An inspector cannot suspend an airworthiness certificate.", "A failed inspection must be recorded just as a passed one is."]
  source_id: cfr-43-11
  difficulty: 2

- id: am-ii-d-009
  acs_code: AM.II.D.K2
  stem: "A mechanic who is not working for a repair station completes a major repair to a wing spar. Which records are required?"
  choices: ["FAA Form 337, which replaces the record entry", "A signed work order and a maintenance release", "Both a maintenance record entry and FAA Form 337"]
  correct_index: 2
  explanation: "All maintenance needs a § 43.9 record entry. A major repair must also be recorded on the form that part 43, appendix B prescribes, which is Form 337."
  choice_explanations: ["The form is required in addition to the entry.", "That alternative is open only to certificated repair stations.", null]
  source_id: cfr-43-9
  difficulty: 2

- id: am-ii-d-010
  acs_code: AM.II.D.K3
  stem: "Who is primarily responsible for seeing that an aircraft complies with airworthiness directives?"
  choices: ["The mechanic who last inspected it", "The owner or operator", "The type certificate holder"]
  correct_index: 1
  explanation: "Section 91.403 makes the owner or operator primarily responsible for airworthiness. That responsibility expressly includes AD compliance."
  choice_explanations: ["An inspector checks AD status at the inspection, but the continuing duty is the owner's.", null, "The manufacturer supplies service information but does not control the aircraft."]
  source_id: cfr-91-403
  difficulty: 1

- id: am-ii-d-011
  acs_code: AM.II.D.K3
  stem: "An AD requires a hinge inspection every 250 hours in service. It was last done at 3,180 hours, which was 20 hours early. The airplane now has 3,365 hours. How much time remains before it is due?"
  choices: ["85 hours", "185 hours", "65 hours"]
  correct_index: 2
  explanation: "A recurring interval runs from the last compliance: 3,180 + 250 = 3,430 hours. The time remaining is 3,430 − 3,365 = 65 hours."
  choice_explanations: ["This counts from the earlier due time of 3,200 hours instead of from the last compliance.", "This is the time flown since the last inspection.", null]
  source_id: am-ii-d-recurring-ads
  difficulty: 3

- id: am-ii-d-012
  acs_code: AM.II.D.K3
  stem: "The status record for a recurring AD shows the AD number, its revision date and the method of compliance. What else must it show?"
  choices: ["When the next action is required", "Which FAA office issued the AD", "How many labor hours were spent"]
  correct_index: 0
  explanation: "For an AD with recurring action, the record must give the time and date of the next required action. That lets the owner and later inspectors track continued compliance."
  choice_explanations: [null, "The issuing office is named in the AD but is not a required record item.", "Labor time is not part of the required record."]
  source_id: cfr-91-417
  difficulty: 2

- id: am-ii-d-013
  acs_code: AM.II.D.K3
  stem: "An AD's compliance time has passed, and the work cannot be done at the airplane's home field. The AD does not restrict ferry flights. How may the private owner have it flown to a shop?"
  choices: ["Under a special flight permit issued by the FAA", "Under the 10-hour allowance for reaching a place of inspection", "Under a logbook endorsement from an IA holder"]
  correct_index: 0
  explanation: "Flying with an overdue AD is a violation unless the FAA authorizes it. The FAA may grant a special flight permit for the trip unless the AD says otherwise."
  choice_explanations: [null, "That allowance belongs to the 100-hour inspection rule, not to ADs.", "A mechanic's endorsement alone cannot authorize flight with an overdue AD."]
  source_id: cfr-39-27
  difficulty: 3

- id: am-ii-d-014
  acs_code: AM.II.D.K4
  stem: "A life-limited landing gear part is removed for storage and controlled with a tag. Besides the part number, what must the tag show?"
  choices: ["Its serial number and current life status", "Its date of manufacture and its shelf life", "Its reason for removal and the aircraft's N-number"]
  correct_index: 0
  explanation: "The tag must identify the individual part and its accumulated hours or cycles. That information keeps it from being installed beyond its life limit."
  choice_explanations: [null, "Neither shows how much of the part's life has been used.", "These may be useful, but the rule does not require them."]
  source_id: cfr-43-10
  difficulty: 2

- id: am-ii-d-015
  acs_code: AM.II.D.K4
  stem: "A wing strut fitting has a 6,000-hour life limit. It had 1,500 hours when it was installed at an airframe time of 4,200 hours. At what airframe time must it be replaced?"
  choices: ["8,700 hours", "6,000 hours", "10,200 hours"]
  correct_index: 0
  explanation: "Life status stays with the part when it moves between aircraft. The fitting had 6,000 − 1,500 = 4,500 hours left, so it is due at 4,200 + 4,500 = 8,700 hours."
  choice_explanations: [null, "The limit applies to the part's own time, not to the airframe's.", "This ignores the 1,500 hours that the part had before installation."]
  source_id: cfr-43-10
  difficulty: 3

- id: am-ii-d-016
  acs_code: AM.II.D.K5
  stem: "An airplane returns soon after takeoff and touches down smoothly, above its maximum design landing weight but below its maximum takeoff weight. Is a special inspection needed?"
  choices: ["No, because it stayed below its maximum takeoff weight", "Yes, because it landed above its design landing weight", "No, because the crew did not report a hard touchdown"]
  correct_index: 1
  explanation: "Landing stress depends on weight as well as on the severity of the impact, which is hard to judge. An overweight landing inspection follows any landing above the maximum design landing weight."
  choice_explanations: ["The limit that applies to a landing is the design landing weight.", null, "Excess weight calls for the inspection even when the touchdown feels smooth."]
  source_id: am-ii-d-hard-landing
  difficulty: 2

- id: am-ii-d-017
  acs_code: AM.II.D.K5
  stem: "After flight through severe turbulence, an area of upper wing skin has permanent wrinkles. What should the inspection of that area include?"
  choices: ["Redriving the rivets to pull the skin flat again", "Removing a few rivets to check their shanks for shear", "Testing the skin's conductivity for a loss of temper"]
  correct_index: 1
  explanation: "Permanent wrinkles show that the structure was overloaded. Sample rivets are removed to see whether they have sheared or been heavily loaded in shear."
  choice_explanations: ["Redriving hides evidence and does not reveal whether the joint was overloaded.", null, "Conductivity testing looks for heat damage, not gust overload."]
  source_id: am-ii-d-severe-turbulence
  difficulty: 3

- id: am-ii-d-018
  acs_code: AM.II.D.K5
  stem: "Lightning current has passed through each of these parts. Which is most likely to have serious burn damage?"
  choices: ["An aluminum wing skin with riveted seams", "A steel engine mount with bonding straps", "A fiberglass fairing with no bonding"]
  correct_index: 2
  explanation: "Good conductors carry lightning current with little harm. A nonmetallic part without electrical bonding has no safe path for the current, so its resin can burn or erode."
  choice_explanations: ["Aluminum conducts well, so its damage is usually minor.", "Bonded steel gives the current a conductive path.", null]
  source_id: am-ii-d-lightning-fire-and-flood
  difficulty: 2

- id: am-ii-d-019
  acs_code: AM.II.D.K6
  stem: "In which case may a directly applicable repair from AC 43.13-1B be cited as approved data for a major repair?"
  choices: ["The area is pressurized and the manufacturer publishes no repair for it", "The area is unpressurized and the manufacturer prohibits that repair", "The area is unpressurized and the manufacturer's data do not conflict"]
  correct_index: 2
  explanation: "The circular may be approved data for nonpressurized areas if it suits the product, applies directly and does not contradict the manufacturer. Its chapter, page and paragraph are cited on Form 337."
  choice_explanations: ["The circular's repairs are approved data only for nonpressurized areas.", "The circular cannot be used against the manufacturer's instructions.", null]
  source_id: am-ii-d-sources-of-approved-data
  difficulty: 3

- id: am-ii-d-020
  acs_code: AM.II.D.K6
  stem: "An A&P completes a major repair on a standard category airplane. What must an IA holder confirm before approving it for return to service?"
  choices: ["The work was witnessed by an FAA inspector", "The work was done at a certificated repair station", "The work conforms to FAA-approved technical data"]
  correct_index: 2
  explanation: "An IA holder may approve a major repair only when it was done to approved data. The IA inspects the work for conformity with those data."
  choice_explanations: ["No FAA witness is needed when approved data are followed.", "A rated mechanic may perform a major airframe repair outside a repair station.", null]
  source_id: cfr-65-95
  difficulty: 2

- id: am-ii-d-021
  acs_code: AM.II.D.K7
  stem: "An AD incorporates a service bulletin. The bulletin calls for an inspection every 200 hours, but the AD says every 100 hours. Which interval applies?"
  choices: ["200 hours, because the AD adopted the bulletin", "Either one, because both documents are approved", "100 hours, because the AD governs in a conflict"]
  correct_index: 2
  explanation: "An incorporated bulletin becomes part of the AD, but the AD may change its directions. Where they conflict, the AD must be followed."
  choice_explanations: ["An AD can modify the bulletin that it incorporates.", "The operator has no choice when the two documents differ.", null]
  source_id: cfr-39-27
  difficulty: 2

- id: am-ii-d-022
  acs_code: AM.II.D.K7
  stem: "Who must supply the Instructions for Continued Airworthiness for a modification made under a supplemental type certificate?"
  choices: ["The original airframe manufacturer", "The holder of the STC", "The local Flight Standards office"]
  correct_index: 1
  explanation: "The holder of a design approval must provide its Instructions for Continued Airworthiness. For an STC modification, that is the STC holder."
  choice_explanations: ["The original manufacturer is responsible for its own design, not for another party's change.", null, "The FAA requires the instructions but does not write them."]
  source_id: am-i-i-service-bulletins
  difficulty: 1

- id: am-ii-d-023
  acs_code: AM.II.D.K8
  stem: "An approved repair may have appreciably changed an airplane's flight characteristics, and ground tests cannot rule that out. What is required before passengers are carried?"
  choices: ["A check flight, logged by a rated pilot with at least a private certificate", "A check flight, logged by a rated pilot with at least a commercial certificate", "A new annual inspection, recorded by the holder of an inspection authorization"]
  correct_index: 0
  explanation: "Section 91.407 allows only crewmembers aboard until the work has been checked in flight. An appropriately rated private pilot may make the flight, and must log it in the aircraft records."
  choice_explanations: [null, "The rule accepts a private pilot certificate, so a commercial certificate is not required.", "Another ground inspection cannot replace the flight when ground checks are inconclusive."]
  source_id: cfr-91-407
  difficulty: 2

- id: am-ii-d-024
  acs_code: AM.II.D.K8
  stem: "Which task may an A&P NOT delegate to an uncertificated apprentice, even with close supervision?"
  choices: ["Riveting a patch onto a wing skin", "Performing a 100-hour inspection", "Replacing a flight control cable"]
  correct_index: 1
  explanation: "Section 43.3 lets a supervised person perform maintenance and alterations. It does not let that person perform an inspection required by part 91."
  choice_explanations: ["A supervised person may do repairs that the supervisor is authorized to do.", null, "A supervised person may replace parts, including control cables."]
  source_id: cfr-43-3
  difficulty: 2

- id: am-ii-d-025
  acs_code: AM.II.D.K8
  stem: "How does the minimum scope and detail of an annual inspection compare with that of a 100-hour inspection?"
  choices: ["The annual adds a compression check", "They are the same", "The annual adds a gear retraction check"]
  correct_index: 1
  explanation: "Part 43, appendix D gives a single list for both inspections. They differ in when they are required and who may perform them."
  choice_explanations: ["Both inspections include a check of cylinder compression.", null, "Both inspections cover the retracting and locking mechanism."]
  source_id: cfr-43-appendix-d
  difficulty: 1

- id: am-ii-d-026
  acs_code: AM.II.D.K9
  stem: "An unpainted stainless steel panel has corroded only under a damp rubber gasket. The spot touches no other metal, and the joint does not move. Which form of corrosion is most likely?"
  choices: ["Concentration cell", "Dissimilar metal", "Fretting"]
  correct_index: 0
  explanation: "Moisture trapped under the gasket holds less oxygen than moisture on the open surface. The low-oxygen area becomes the anode and corrodes, which is also called crevice corrosion."
  choice_explanations: [null, "Dissimilar metal corrosion needs contact between two different metals.", "Fretting needs slight movement between the mating surfaces."]
  source_id: am-ii-d-surface-filiform-and-pitting-corrosion
  difficulty: 3

- id: am-ii-d-027
  acs_code: AM.II.D.K9
  stem: "Which form of corrosion can weaken a 7075 aluminum fitting while leaving no visible sign on its surface?"
  choices: ["Filiform corrosion", "Uniform surface corrosion", "Intergranular corrosion"]
  correct_index: 2
  explanation: "Intergranular corrosion follows the grain boundaries inside an alloy. It may stay hidden until it advances far enough to lift the surface as exfoliation."
  choice_explanations: ["Filiform corrosion shows as worm-like tracks in the paint.", "Surface corrosion roughens or etches the metal and often leaves powder or blisters.", null]
  source_id: am-ii-d-intergranular-and-stress-corrosion
  difficulty: 1

- id: am-ii-d-028
  acs_code: AM.II.D.K9
  stem: "Cleaning white powder from an aluminum fitting reveals several tiny holes. Why does this finding need careful evaluation?"
  choices: ["The holes show that the fitting was overheated in service", "The powder shows that the fitting has been moving in its joint", "The pits may go much deeper than their openings suggest"]
  correct_index: 2
  explanation: "White or gray powder over tiny holes is pitting corrosion. Pits can penetrate deeply and do damage far out of proportion to their appearance."
  choice_explanations: ["White powder over small holes is corrosion, not heat damage.", "Movement causes fretting, which leaves a dark residue on aluminum.", null]
  source_id: am-ii-d-surface-filiform-and-pitting-corrosion
  difficulty: 2

- id: am-ii-d-029
  acs_code: AM.II.D.S2
  stem: "Besides opening the necessary cowling and access panels, what does part 43, appendix D require before a 100-hour inspection begins?"
  choices: ["Thoroughly cleaning the aircraft and engine", "Running the engine to check the magnetos", "Placing the aircraft on jacks and leveling it"]
  correct_index: 0
  explanation: "Appendix D has two preparation steps: opening the aircraft and thoroughly cleaning it and its engine. Dirt and oil can hide cracks, corrosion and loose parts."
  choice_explanations: [null, "The required engine run comes under § 43.15 and precedes approval for return to service.", "Jacking may help with landing gear checks, but appendix D does not list it as preparation."]
  source_id: cfr-43-appendix-d
  difficulty: 1

- id: am-ii-d-030
  acs_code: AM.II.D.S7
  stem: "During an inspection, a seat belt has legible TSO markings and a working metal-to-metal latch, but its webbing is badly frayed. What should be done?"
  choices: ["Trim and heat-seal the frayed webbing", "Replace the belt with an approved one", "Accept the belt, since its markings are legible"]
  correct_index: 1
  explanation: "Frayed webbing may no longer hold the required load. A TSO belt that is unairworthy must be replaced with an approved belt."
  choice_explanations: ["Sealing the edge does not restore the lost strength.", null, "Markings show the original approval, not the present condition."]
  source_id: am-ii-d-safety-belts
  difficulty: 2
