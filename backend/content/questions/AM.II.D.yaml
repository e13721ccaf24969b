- id: am-ii-d-001
  acs_code: AM.II.D.K1
  stem: "An annual inspection is completed and approved on March 8, 2026. What is the last day that the airplane may be flown on that inspection?"
  choices: ["March 8, 2027", "March 31, 2027", "February 28, 2027"]
  correct_index: 1
  explanation: "An annual inspection is good for 12 calendar months. That period ends on the last day of the same month in the following year."
  choice_explanations: ["Calendar months run to the end of the month, not to the anniversary date.", null, "The twelfth calendar month after March 2026 is March 2027."]
  source_id: cfr-91-409
  difficulty: 2

- id: am-ii-d-002
  acs_code: AM.II.D.K1
  stem: "A 100-hour inspection is due at 1,450 hours. The airplane is flown to a shop for the inspection, which is done at 1,456 hours. When is the next one due?"
  choices: ["1,550 hours", "1,556 hours", "1,560 hours"]
  correct_index: 0
  explanation: "The 6 excess hours are charged to the next interval, leaving 100 − 6 = 94 hours. The next inspection is due at 1,456 + 94 = 1,550 hours."
  choice_explanations: [null, "This ignores the rule that overflown time counts toward the next interval.", "The 10-hour allowance is for reaching a shop and does not move the due time."]
  source_id: cfr-91-409
  difficulty: 3

- id: am-ii-d-003
  acs_code: AM.II.D.K1
  stem: "Which use of a small airplane requires 100-hour inspections?"
  choices: ["Paid flight instruction in an airplane that the instructor provides", "Paid flight instruction in an airplane that the student owns", "Personal flying by the owner for more than 100 hours a year"]
  correct_index: 0
  explanation: "The 100-hour rule covers carrying people for hire and giving paid instruction in an aircraft supplied by the person who instructs. Other flying needs just the annual inspection."
  choice_explanations: [null, "The rule applies to instruction only when the person giving it provides the aircraft.", "The number of hours flown does not trigger the requirement."]
  source_id: cfr-91-409
  difficulty: 2

- id: am-ii-d-004
  acs_code: AM.II.D.K1
  stem: "Within what period must a progressive inspection schedule cover the complete aircraft?"
  choices: ["Every 24 calendar months", "Every 12 calendar months", "Every 100 hours in service"]
  correct_index: 1
  explanation: "A progressive inspection spreads the work over routine and detailed segments. Together they must cover the whole aircraft in each 12 calendar months."
  choice_explanations: ["Twenty-four months is the interval for altimeter and transponder tests.", null, "A progressive program replaces the 100-hour inspection with its own schedule."]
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
  stem: "Which finding is the most easily detected sign that a landing overloaded an airplane's structure?"
  choices: ["Flat spots on the tires", "Wrinkled wing skin", "Discolored brake discs"]
  correct_index: 1
  explanation: "Wrinkles in the wing skin are the most visible evidence of an excessive landing load. Fuel seeping from riveted seams is another sign that is easy to see."
  choice_explanations: ["Flat spots come from skidding and do not show structural overload.", null, "Discoloration shows brake heat, not an excessive landing load."]
  source_id: am-ii-d-hard-landing
  difficulty: 1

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
  stem: "Aluminum structure near a brake fire looks undamaged, but overheating is suspected. Which check can show whether it has lost strength?"
  choices: ["A fluorescent dye penetrant inspection", "A magnetic particle inspection", "An eddy current conductivity test"]
  correct_index: 2
  explanation: "Heat can ruin an alloy's heat treatment without leaving a visible mark. A conductivity tester detects that change in aluminum."
  choice_explanations: ["Penetrant finds surface cracks, not a change in heat treatment.", "Aluminum cannot be magnetized.", null]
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
  stem: "A mechanic wants to use a checklist of her own design for a 100-hour inspection of an airplane. Is this permitted?"
  choices: ["Yes, if it covers the scope and detail of part 43, appendix D", "Yes, if the Flight Standards office has approved it in advance", "No, the airplane manufacturer's checklist has to be used"]
  correct_index: 0
  explanation: "A checklist is required for annual and 100-hour inspections, but it may come from any source. It must include everything that appendix D lists."
  choice_explanations: [null, "A checklist needs no FAA approval.", "The manufacturer's checklist is just one of the permitted sources."]
  source_id: cfr-43-15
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
  stem: "An inspection finds worm-like tracks spreading under the polyurethane paint on an aluminum skin. Which form of corrosion is this?"
  choices: ["Filiform", "Fretting", "Exfoliation"]
  correct_index: 0
  explanation: "Filiform corrosion grows in thread-like trails beneath an organic coating. Polyurethane finishes in humid conditions are especially prone to it."
  choice_explanations: [null, "Fretting comes from slight movement between mating surfaces and leaves dark debris.", "Exfoliation lifts layers of the metal itself."]
  source_id: am-ii-d-surface-filiform-and-pitting-corrosion
  difficulty: 2

- id: am-ii-d-027
  acs_code: AM.II.D.K9
  stem: "The surface of an extruded aluminum spar cap is swollen and lifting in flaky layers. What does this indicate?"
  choices: ["Uniform surface corrosion", "Early filiform corrosion", "Advanced intergranular corrosion"]
  correct_index: 2
  explanation: "This is exfoliation, an advanced form of intergranular corrosion. Corrosion products expand along the grain boundaries and push the surface grains up, most often in extrusions."
  choice_explanations: ["Surface corrosion roughens or etches the metal without lifting it in layers.", "Filiform corrosion makes narrow tracks under paint.", null]
  source_id: am-ii-d-intergranular-and-stress-corrosion
  difficulty: 2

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
  acs_code: AM.II.D.R3
  stem: "Which precaution is essential while a wing is being X-rayed?"
  choices: ["Keeping everyone out of the primary beam", "Airing out the wing before anyone touches it", "Wearing tinted goggles to work in the beam"]
  correct_index: 0
  explanation: "X-rays destroy living tissue and can cause cancer years later. Personnel must remain outside the primary beam and have adequate protection."
  choice_explanations: [null, "Ventilation does nothing against radiation, which is a hazard during the exposure.", "Goggles do not protect the body from penetrating radiation."]
  source_id: am-ii-d-radiation-hazards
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
