- id: am-i-i-001
  acs_code: AM.I.I.K1
  stem: "An owner asks an A&P mechanic to open an airspeed indicator and free its sticking pointer. What does the mechanic certificate allow?"
  choices: ["Repairing the indicator if the repair is minor", "Repairing the indicator if an IA holder inspects it", "Replacing the indicator, but not repairing it"]
  correct_index: 2
  explanation: "A mechanic's privileges exclude any repair or alteration of an instrument. The mechanic may remove the indicator and install a serviceable one, but the repair itself must go to a facility that is authorized for it."
  choice_explanations: ["The exclusion covers every instrument repair, minor ones included.", "An inspection authorization adds no instrument repair privilege.", null]
  source_id: cfr-65-81
  difficulty: 2

- id: am-i-i-002
  acs_code: AM.I.I.K1
  stem: "Which propeller work is within the privileges of a mechanic who holds a powerplant rating?"
  choices: ["Minor repairs and minor alterations", "Major repairs made with approved data", "Major alterations recorded on Form 337"]
  correct_index: 0
  explanation: "Propellers fall under the powerplant rating, but § 65.81 excludes their major repairs and major alterations. A powerplant mechanic may perform and approve minor propeller work."
  choice_explanations: [null, "Approved data do not remove the exclusion of major propeller repairs.", "Recording the work does not give a mechanic the privilege to perform it."]
  source_id: cfr-65-81
  difficulty: 1

- id: am-i-i-003
  acs_code: AM.I.I.K1
  stem: "A mechanic holds an airframe rating and no other rating or authorization. Which work may this mechanic perform and approve for return to service?"
  choices: ["The airframe portion of a 100-hour inspection", "The airframe portion of an annual inspection", "A 100-hour inspection of the propeller"]
  correct_index: 0
  explanation: "An airframe rating carries the privilege of doing the 100-hour inspection on the airframe and its related parts. The engine and propeller need a powerplant rating."
  choice_explanations: [null, "A mechanic needs an inspection authorization to perform an annual.", "The propeller belongs to the powerplant rating."]
  source_id: cfr-65-85
  difficulty: 2

- id: am-i-i-004
  acs_code: AM.I.I.K1
  stem: "A newly certificated A&P has never replaced a fuel cell. What qualifies this mechanic to approve that job for return to service in the future?"
  choices: ["Studying the current maintenance manual procedure until it is fully understood", "Working for 6 months under the new certificate on any kind of airframe maintenance", "Doing it once under the direct supervision of a rated mechanic experienced in it"]
  correct_index: 2
  explanation: "A mechanic may supervise or approve only work that he or she has already done satisfactorily. The first performance can be under the direct supervision of an appropriately rated mechanic with experience in the task, or can be demonstrated to the FAA."
  choice_explanations: ["Understanding the manual is required too, but does not replace having done the work.", "Six months is the recent experience rule, which does not qualify anyone for a specific task.", null]
  source_id: cfr-65-81
  difficulty: 3

- id: am-i-i-005
  acs_code: AM.I.I.K1
  stem: "How long does a mechanic certificate remain in effect?"
  choices: ["Until it is surrendered, suspended or revoked", "Until March 31 of the next odd-numbered year", "Until its holder has been inactive for 24 months"]
  correct_index: 0
  explanation: "A mechanic certificate has no expiration date. Using its privileges does depend on recent experience, which is a separate rule."
  choice_explanations: [null, "That is the expiration date of an inspection authorization.", "Inactivity bars use of the privileges, but the certificate stays in effect."]
  source_id: cfr-65-15
  difficulty: 1

- id: am-i-i-006
  acs_code: AM.I.I.K2
  stem: "In the past 24 months, a mechanic worked 4 months under her certificate and later spent 3 months technically supervising other mechanics. Does she meet the recent experience requirement?"
  choices: ["No, because time spent supervising others does not count", "No, because 12 months of activity are needed in that period", "Yes, because the two periods combine to exceed 6 months"]
  correct_index: 2
  explanation: "Recent experience takes 6 months of qualifying activity within the preceding 24 months. Hands-on work and supervision may be combined, and 4 + 3 = 7 months."
  choice_explanations: ["Technical supervision of other mechanics is a qualifying activity.", "The requirement is 6 months within the preceding 24.", null]
  source_id: cfr-65-83
  difficulty: 2

- id: am-i-i-007
  acs_code: AM.I.I.K2
  stem: "An A&P returns to aviation after 5 years in an unrelated job. Under 14 CFR 65.83, what allows this mechanic to exercise the certificate's privileges again?"
  choices: ["An endorsement from the holder of an inspection authorization", "An application for a replacement certificate with the required fee", "An FAA finding that the mechanic is able to do the work"]
  correct_index: 2
  explanation: "A mechanic without 6 months of activity in the preceding 24 months is not current. The rule's other path is a finding by the FAA that the mechanic can do the work."
  choice_explanations: ["An IA holder has no authority to restore another mechanic's currency.", "The certificate is still valid, and a duplicate does nothing for recent experience.", null]
  source_id: cfr-65-83
  difficulty: 2

- id: am-i-i-008
  acs_code: AM.I.I.K3
  stem: "A logbook entry for a tire change gives a description of the work, the completion date, and the mechanic's signature and certificate number. Which required item is missing?"
  choices: ["The aircraft's total time in service", "The kind of certificate held", "A statement that the aircraft is airworthy"]
  correct_index: 1
  explanation: "A maintenance entry needs the description, the completion date, and the approver's signature, certificate number and kind of certificate. Adding \"A&P\" would complete this entry."
  choice_explanations: ["Total time is required in an inspection entry, not in a § 43.9 maintenance entry.", null, "The airworthiness statement belongs in an inspection entry."]
  source_id: cfr-43-9
  difficulty: 2

- id: am-i-i-009
  acs_code: AM.I.I.K3
  stem: "A mechanic replaces an alternator and signs the maintenance record entry. What does the signature mean?"
  choices: ["The whole aircraft has been found to be airworthy", "The work described is approved for return to service", "The engine complies with all airworthiness directives"]
  correct_index: 1
  explanation: "Under § 43.9, the signature is the approval for return to service. The approval is limited to the work that the entry describes."
  choice_explanations: ["A maintenance signature does not vouch for anything beyond the work performed.", null, "A part replacement entry is not a certification of AD status."]
  source_id: cfr-43-9
  difficulty: 2

- id: am-i-i-010
  acs_code: AM.I.I.K3
  stem: "An uncertificated apprentice replaces brake linings while an A&P supervises. How must the work be recorded?"
  choices: ["The entry names the apprentice, and the A&P signs it", "The apprentice signs, using the A&P's certificate number", "The A&P signs, and the apprentice is left out of it"]
  correct_index: 0
  explanation: "When one person does the work and another approves it, the entry includes the worker's name. The approving mechanic adds a signature, certificate number and kind of certificate."
  choice_explanations: [null, "The approving person must sign personally with his or her own certificate details.", "The entry must name the worker when that is not the approving person."]
  source_id: cfr-43-9
  difficulty: 2

- id: am-i-i-011
  acs_code: AM.I.I.K4
  stem: "Which item is required in the record of a 100-hour inspection but not in the record of a routine repair?"
  choices: ["The aircraft's total time in service", "The signer's certificate number", "The date of the work"]
  correct_index: 0
  explanation: "An inspection entry under § 43.11 must state the aircraft's total time in service. A maintenance entry under § 43.9 has no such requirement."
  choice_explanations: [null, "Both kinds of entry require the certificate number.", "Both kinds of entry require a date."]
  source_id: cfr-43-11
  difficulty: 1

- id: am-i-i-012
  acs_code: AM.I.I.K4
  stem: "An airplane passes its 100-hour inspection. What must the mechanic certify in the record entry?"
  choices: ["That it received that inspection and was found airworthy", "That it will remain airworthy for the next 100 hours in service", "That it complies with every manufacturer's service bulletin"]
  correct_index: 0
  explanation: "The entry must include a statement naming the type of inspection and declaring that the aircraft was determined to be airworthy. Wording similar to the statement in § 43.11 is acceptable."
  choice_explanations: [null, "The entry describes the condition at the inspection and makes no promise about the future.", "The required statement says nothing about service bulletins."]
  source_id: cfr-43-11
  difficulty: 2

- id: am-i-i-013
  acs_code: AM.I.I.K5
  stem: "A major repair has been approved for return to service. How soon must a copy of FAA Form 337 be forwarded to the FAA?"
  choices: ["Within 10 days", "Within 48 hours", "Within 30 days"]
  correct_index: 1
  explanation: "One signed Form 337 goes to the owner. A copy must be sent to the FAA in Oklahoma City no more than 48 hours after the approval."
  choice_explanations: ["Appendix B allows just 48 hours, not 10 days.", null, "Thirty days is the limit for reporting a change of address."]
  source_id: cfr-43-appendix-b
  difficulty: 1

- id: am-i-i-014
  acs_code: AM.I.I.K5
  stem: "An extended-range fuel tank is installed in an airplane's baggage compartment. Where must the copies of FAA Form 337 go?"
  choices: ["To the owner, to the FAA, and to the airframe manufacturer", "To the owner, to the FAA, and aboard the aircraft", "To the owner and to the FAA, with no third copy"]
  correct_index: 1
  explanation: "A fuel tank in the cabin or a baggage compartment requires at least three copies of Form 337. The additional copy must be carried in the aircraft."
  choice_explanations: ["The manufacturer does not receive Form 337.", null, "Two copies are enough for most major work, but not for this installation."]
  source_id: cfr-43-appendix-b
  difficulty: 3

- id: am-i-i-015
  acs_code: AM.I.I.K5
  stem: "An overhauled starter arrives with an FAA Form 8130-3 signed for return to service. What must the installer still determine?"
  choices: ["That an FAA inspector has countersigned the release form", "That the starter is eligible for that particular engine", "That a Form 8010-4 has been filed for the overhaul"]
  correct_index: 1
  explanation: "Form 8130-3 shows that the work on the article was approved. It does not approve installation on any specific product, so the installer checks eligibility."
  choice_explanations: ["The authorized issuer's signature is the approval, and no FAA countersignature is needed.", null, "Form 8010-4 reports malfunctions and defects, not overhauls."]
  source_id: am-i-i-form-8130-3
  difficulty: 2

- id: am-i-i-016
  acs_code: AM.I.I.K5
  stem: "A mechanic finds the same hinge bracket cracked on three airplanes of one model and wants to alert the FAA to the problem. Which form is meant for this?"
  choices: ["FAA Form 8130-3", "FAA Form 8010-4", "FAA Form 8100-2"]
  correct_index: 1
  explanation: "Form 8010-4 is the Malfunction or Defect Report. It gives the FAA and industry a record of service difficulties so that recurring problems can be corrected."
  choice_explanations: ["Form 8130-3 is the Authorized Release Certificate for engines, propellers and articles.", null, "Form 8100-2 is the Standard Airworthiness Certificate."]
  source_id: am-i-i-malfunction-or-defect-report
  difficulty: 2

- id: am-i-i-017
  acs_code: AM.I.I.S1
  stem: "Where on FAA Form 337 does the mechanic cite the approved data used for a major repair?"
  choices: ["Item 3, the block reserved for the FAA", "Item 7, the approval for return to service", "Item 8, the description of work accomplished"]
  correct_index: 2
  explanation: "Item 8, on the back of the form, describes what was done. That description must refer to the approved data that the repair followed."
  choice_explanations: ["Item 3 is where an FAA inspector records a field approval.", "Item 7 identifies who approved the work, not the data behind it.", null]
  source_id: am-i-i-form-337
  difficulty: 2

- id: am-i-i-018
  acs_code: AM.I.I.K6
  stem: "An airplane's engine starts at 0900. The airplane takes off at 0912, lands at 1042 and shuts down at 1048. How much time in service does the flight add?"
  choices: ["1.6 hours", "1.8 hours", "1.5 hours"]
  correct_index: 2
  explanation: "Time in service runs from liftoff to touchdown. From 0912 to 1042 is 90 minutes, and 90 ÷ 60 = 1.5 hours."
  choice_explanations: ["This includes the 6 minutes of taxiing after landing.", "This is engine running time from start to shutdown.", null]
  source_id: am-i-i-definitions
  difficulty: 3

- id: am-i-i-019
  acs_code: AM.I.I.K6
  stem: "Which activity does 14 CFR part 1 exclude from its definition of \"maintenance\"?"
  choices: ["Preventive maintenance", "Inspection", "Preservation"]
  correct_index: 0
  explanation: "Maintenance covers inspection, overhaul, repair, preservation and replacing parts. Preventive maintenance is defined separately and is expressly left out."
  choice_explanations: [null, "Inspection is the first activity that the definition includes.", "Preservation is named in the definition of maintenance."]
  source_id: am-i-i-definitions
  difficulty: 1

- id: am-i-i-020
  acs_code: AM.I.I.K6
  stem: "A magneto is disassembled, cleaned, inspected, repaired, reassembled and tested to its manual. Some reused parts meet service limits but not new-part limits. How may the record describe it?"
  choices: ["Overhauled", "Rebuilt", "Zero-timed"]
  correct_index: 0
  explanation: "The work includes every step of an overhaul. It cannot be called a rebuild, because some of the parts do not meet the limits for new parts."
  choice_explanations: [null, "Rebuilt requires new-part tolerances or approved oversize or undersize dimensions.", "Zero time is granted to an engine rebuilt by its manufacturer or an agency that the manufacturer approves."]
  source_id: cfr-43-2
  difficulty: 2

- id: am-i-i-021
  acs_code: AM.I.I.K6
  stem: "A private pilot owns an airplane that is flown under part 91. Which job may the pilot do as preventive maintenance?"
  choices: ["Replacing a leaking hydraulic hose connection", "Repainting the balanced control surfaces", "Cleaning and greasing the wheel bearings"]
  correct_index: 2
  explanation: "Preventive maintenance is limited to the tasks in part 43, appendix A. Servicing wheel bearings is on that list."
  choice_explanations: ["Hydraulic connections are excluded from the hose replacement item.", "Balanced control surfaces are excluded from the refinishing item.", null]
  source_id: cfr-43-appendix-a-preventive-maintenance
  difficulty: 2

- id: am-i-i-022
  acs_code: AM.I.I.K7
  stem: "A damaged area of stressed metal wing skin measures 3 inches by 8 inches. How is a riveted patch over this area classified?"
  choices: ["A minor repair, because the damage is less than 6 inches in one direction", "A major repair, because the damage exceeds 6 inches in one direction", "A major alteration, because the patch adds material to the wing structure"]
  correct_index: 1
  explanation: "Part 43, appendix A lists the repair of stressed skin as major when the damage is over 6 inches in any direction. The 8-inch dimension meets that test."
  choice_explanations: ["Exceeding 6 inches in any one direction is enough to make the repair major.", null, "Restoring damaged structure is a repair, not a design change."]
  source_id: cfr-43-appendix-a-major-repairs
  difficulty: 3

- id: am-i-i-023
  acs_code: AM.I.I.K7
  stem: "An engine is converted to run on a grade of fuel that is not listed in its specifications. How is this work classified?"
  choices: ["A powerplant major repair", "An appliance minor alteration", "A powerplant major alteration"]
  correct_index: 2
  explanation: "Any conversion to a fuel rating or grade outside the engine specifications is a powerplant major alteration. Part 43, appendix A is the place to check such classifications."
  choice_explanations: ["The work changes the approved design instead of restoring it.", "The change affects the engine itself, and appendix A lists it as major.", null]
  source_id: cfr-43-appendix-a-major-alterations
  difficulty: 2

- id: am-i-i-024
  acs_code: AM.I.I.K7
  stem: "Which consideration makes a repair a major repair?"
  choices: ["It could appreciably affect airworthiness if done improperly", "It requires a replacement part from the original manufacturer", "It keeps the aircraft out of service for more than 48 hours"]
  correct_index: 0
  explanation: "A repair is major if doing it wrong could appreciably affect strength, balance, performance or another airworthiness quality. It is also major if it needs more than accepted practices and elementary operations."
  choice_explanations: [null, "The source of a part does not decide the classification.", "Downtime is not part of the definition."]
  source_id: am-i-i-definitions
  difficulty: 1

- id: am-i-i-025
  acs_code: AM.I.I.K8
  stem: "Which part of 14 CFR sets the requirements for aircraft data plates and registration marks?"
  choices: ["Part 39", "Part 43", "Part 45"]
  correct_index: 2
  explanation: "Part 45 covers identification and registration marking. It specifies data plate contents, part markings and N-numbers."
  choice_explanations: ["Part 39 is the framework for airworthiness directives.", "Part 43 sets the rules for maintenance and alteration.", null]
  source_id: am-i-i-regulatory-framework
  difficulty: 1

- id: am-i-i-026
  acs_code: AM.I.I.K8
  stem: "Which part of 14 CFR prescribes how maintenance, rebuilding and alterations must be performed on an aircraft with a standard airworthiness certificate?"
  choices: ["Part 65", "Part 21", "Part 43"]
  correct_index: 2
  explanation: "Part 43 governs the work itself, on the aircraft and on its engines, propellers, appliances and parts. It includes performance standards and record entries."
  choice_explanations: ["Part 65 covers the certification and privileges of mechanics and other airmen.", "Part 21 covers the certification of products and articles.", null]
  source_id: cfr-43-1
  difficulty: 1

- id: am-i-i-027
  acs_code: AM.I.I.R1
  stem: "A mechanic knowingly signs off an inspection that was never performed. What action may the FAA take under 14 CFR 3.403?"
  choices: ["Suspend the one rating used, while other certificates are protected", "Issue a warning, with certificate action reserved for an accident", "Suspend or revoke any FAA certificate that the mechanic holds"]
  correct_index: 2
  explanation: "An intentionally false statement in a required record is falsification. It is grounds for action against any FAA certificate that the person holds, or for a civil penalty."
  choice_explanations: ["The sanction can reach any certificate, rating or authorization that the person holds.", "The false entry is itself the violation, whether or not harm follows.", null]
  source_id: cfr-3-403
  difficulty: 2

- id: am-i-i-028
  acs_code: AM.I.I.K9
  stem: "When is the content of an advisory circular binding?"
  choices: ["When a regulation incorporates it by reference", "When its number matches a part of 14 CFR", "When it has been reissued with a revision letter"]
  correct_index: 0
  explanation: "Advisory circulars give guidance and show acceptable ways to comply with the rules. They create no requirement unless a regulation incorporates them."
  choice_explanations: [null, "The number just identifies the subject area.", "A revision letter shows the edition and has no legal effect."]
  source_id: am-i-i-advisory-circulars
  difficulty: 1

- id: am-i-i-029
  acs_code: AM.I.I.K9
  stem: "In the airworthiness directive number 2022-14-06, what does 14 identify?"
  choices: ["The two-week period of the year in which it was assigned", "The title of the Code of Federal Regulations that contains it", "Its position among the directives of the same period"]
  correct_index: 0
  explanation: "An AD number gives the year, the biweekly period and a sequence number. This is the sixth AD in the fourteenth biweekly period of 2022."
  choice_explanations: [null, "The middle number changes through the year and does not refer to Title 14.", "The sequence within the period is the last number, 06."]
  source_id: am-i-i-airworthiness-directives
  difficulty: 2

- id: am-i-i-030
  acs_code: AM.I.I.K9
  stem: "An owner who flies under part 91 receives a Special Airworthiness Information Bulletin (SAIB) for her airplane. What is its legal status?"
  choices: ["It is mandatory before further flight", "It is a recommendation", "It is mandatory at the next annual"]
  correct_index: 1
  explanation: "The FAA uses an SAIB to alert and advise about a concern that falls short of requiring an AD. Following it is voluntary."
  choice_explanations: ["Immediate mandatory action comes from an Emergency AD.", null, "An SAIB is non-regulatory and sets no enforceable deadline."]
  source_id: am-i-i-airworthiness-directives
  difficulty: 2

- id: am-i-i-031
  acs_code: AM.I.I.K9
  stem: "The FAA finds an unsafe condition in one engine. What else must it find before issuing an airworthiness directive?"
  choices: ["The condition has already caused an accident", "The condition is likely in other engines of that type design", "The manufacturer has published a service bulletin"]
  correct_index: 1
  explanation: "An AD rests on two findings: an unsafe condition exists, and it probably exists or will develop in other products with the same design. A problem unique to one engine does not call for an AD."
  choice_explanations: ["An AD can be issued before any accident occurs.", null, "An AD does not depend on a manufacturer's bulletin."]
  source_id: cfr-39-3
  difficulty: 1

- id: am-i-i-032
  acs_code: AM.I.I.K10
  stem: "A shop wants to use an eddy current inspection in place of the dye penetrant inspection that an AD specifies. Whose approval is needed first?"
  choices: ["The manager of the FAA office that the AD names", "The engineering department of the aircraft manufacturer", "A mechanic who holds an inspection authorization"]
  correct_index: 0
  explanation: "A different method is an alternative method of compliance (AMOC). Anyone may propose one, but it may be used only after approval by the manager of the office that the AD names."
  choice_explanations: [null, "A manufacturer's agreement does not change an FAA rule.", "An IA holder cannot approve a departure from an AD."]
  source_id: cfr-39-19
  difficulty: 2

- id: am-i-i-033
  acs_code: AM.I.I.K10
  stem: "An AD requires inspection of a spar area, but a doubler from an earlier approved repair covers the area and prevents the inspection. What is required?"
  choices: ["Request an alternative method of compliance", "Record the AD as not applicable because of the repair", "Inspect the doubler instead and record compliance"]
  correct_index: 0
  explanation: "An AD applies even when the product has been changed in the area concerned. If the change affects the ability to do what the AD requires, FAA approval of an AMOC must be requested."
  choice_explanations: [null, "An AD still applies to a product that was repaired in the affected area.", "Substituting a different inspection needs FAA approval."]
  source_id: cfr-39-19
  difficulty: 3

- id: am-i-i-034
  acs_code: AM.I.I.K11
  stem: "A mechanic needs a typical stringer repair and a list of permitted fastener substitutions. Which publication contains both?"
  choices: ["The illustrated parts catalog", "The component overhaul manual", "The structural repair manual"]
  correct_index: 2
  explanation: "The structural repair manual gives the manufacturer's repairs for primary and secondary structure. It also lists material and fastener substitutions."
  choice_explanations: ["The parts catalog identifies parts but gives no repair designs.", "An overhaul manual covers bench work on removed units.", null]
  source_id: am-i-i-manufacturer-manuals
  difficulty: 2

- id: am-i-i-035
  acs_code: AM.I.I.K11
  stem: "Which manufacturer's publication is written mainly for work on systems and components while they are installed in the aircraft?"
  choices: ["The overhaul manual", "The maintenance manual", "The parts catalog"]
  correct_index: 1
  explanation: "The maintenance manual serves the mechanic working on the aircraft. It covers system descriptions, servicing, adjustments and inspections."
  choice_explanations: ["The overhaul manual covers units that have been removed from the aircraft.", null, "The parts catalog shows breakdowns of assemblies, not work instructions."]
  source_id: am-i-i-manufacturer-manuals
  difficulty: 1

- id: am-i-i-036
  acs_code: AM.I.I.K12
  stem: "Which FAA document gives a particular airplane model's datum location, leveling means and control surface movements?"
  choices: ["The standard airworthiness certificate", "Advisory Circular 43.13-1B", "The type certificate data sheet"]
  correct_index: 2
  explanation: "The type certificate data sheet describes the approved design and its limits. It includes the datum, leveling means, control travel, weights and approved engines."
  choice_explanations: ["The certificate identifies the aircraft and its category but lists no design data.", "The circular gives general methods, not figures for a specific model.", null]
  source_id: am-i-i-type-certificate-data-sheets
  difficulty: 2

- id: am-i-i-037
  acs_code: AM.I.I.K12
  stem: "An owner finds a suitable supplemental type certificate (STC) in the FAA's online database. It is held by another company. What is needed before the aircraft is altered under it?"
  choices: ["Written permission from the aircraft manufacturer", "Written permission from the STC holder", "A printed copy of the FAA's database listing"]
  correct_index: 1
  explanation: "An STC is its holder's property. An aircraft may be altered under it only when the owner or operator holds the STC or has the holder's permission in writing."
  choice_explanations: ["The rights belong to the STC holder, not to the original manufacturer.", null, "Having a copy of an STC gives no right to use it."]
  source_id: cfr-91-403
  difficulty: 2

- id: am-i-i-038
  acs_code: AM.I.I.K13
  stem: "A maintenance manual recommends a special test fixture that the shop does not own. What does 14 CFR 43.13 require?"
  choices: ["Buying that exact fixture, since no substitute is allowed", "Skipping the test and noting the omission in the record entry", "Using that fixture or an equivalent acceptable to the FAA"]
  correct_index: 2
  explanation: "When a manufacturer recommends special equipment, the mechanic must use it or an equivalent that is acceptable to the FAA. The recommendation cannot simply be ignored."
  choice_explanations: ["The rule expressly permits an acceptable equivalent.", "A note in the record does not satisfy the performance rule.", null]
  source_id: cfr-43-13
  difficulty: 2

- id: am-i-i-039
  acs_code: AM.I.I.K13
  stem: "What standard must the workmanship and materials of a repair meet?"
  choices: ["No worse than the product's original or properly altered state", "At least 10 percent stronger than the original structure", "Adequate for safe flight until the next required inspection"]
  correct_index: 0
  explanation: "Section 43.13 requires the product to be at least as good as it was originally or as properly altered. This applies to strength, aerodynamic function, and resistance to vibration and deterioration."
  choice_explanations: [null, "The rule requires equality, not a set margin of extra strength.", "A repair must restore the product, not just last until an inspection."]
  source_id: cfr-43-13
  difficulty: 1

- id: am-i-i-040
  acs_code: AM.I.I.K14
  stem: "A piston airplane is flown privately under part 91 with annual inspections. Which manufacturer's replacement interval is mandatory even without an AD?"
  choices: ["One in the Airworthiness Limitations section", "One in a service letter sent to registered owners", "One in the recommended overhaul schedule"]
  correct_index: 0
  explanation: "Section 91.403 prohibits operation unless the replacement times and inspection intervals in the Airworthiness Limitations section have been met. That rule does not extend to a manufacturer's other recommended intervals."
  choice_explanations: [null, "A service letter is advice unless a rule makes it mandatory.", "A recommended overhaul time is not an airworthiness limitation."]
  source_id: cfr-91-403
  difficulty: 2

- id: am-i-i-041
  acs_code: AM.I.I.K15
  stem: "Under 14 CFR 43.13, which methods may be used for a maintenance task that is not an airworthiness limitation or an AD?"
  choices: ["Those in the current manual, or others acceptable to the FAA", "Those in the current manual, with no alternative of any kind", "Those that the aircraft's owner has accepted in a signed work order"]
  correct_index: 0
  explanation: "The manufacturer's current manual or Instructions for Continued Airworthiness are the usual source. Other methods, techniques and practices may be used if they are acceptable to the FAA."
  choice_explanations: [null, "The rule also allows other methods that are acceptable to the FAA.", "An owner's consent does not make a method acceptable."]
  source_id: cfr-43-13
  difficulty: 1

- id: am-i-i-042
  acs_code: AM.I.I.K16
  stem: "For which work must the technical data be FAA-approved, and not merely acceptable?"
  choices: ["All alterations, whether major or minor", "Major repairs and major alterations", "All repairs that need a logbook entry"]
  correct_index: 1
  explanation: "Data that support a major repair or major alteration must be approved before use. Minor work may rely on acceptable data, which need no advance FAA review."
  choice_explanations: ["A minor alteration may be made with acceptable data.", null, "Minor repairs need an entry too, but acceptable data are enough for them."]
  source_id: am-i-i-approved-and-acceptable-data
  difficulty: 1

- id: am-i-i-043
  acs_code: AM.I.I.K16
  stem: "A mechanic designs a major repair for which no approved data exist. Which step can make the mechanic's data approved?"
  choices: ["Having an IA holder sign the return-to-service block of Form 337", "Obtaining an FAA inspector's field approval on Form 337", "Mailing the completed Form 337 to the FAA within 48 hours"]
  correct_index: 1
  explanation: "When approved data are not available, the mechanic can ask an FAA inspector to review the proposed data. The inspector grants a field approval by signing item 3 of Form 337."
  choice_explanations: ["An IA holder checks conformity to approved data but cannot approve the data.", null, "Filing the form records the work and approves nothing."]
  source_id: am-i-i-form-337
  difficulty: 3

- id: am-i-i-044
  acs_code: AM.I.I.K17
  stem: "An Airworthiness Limitations section specifies an ultrasonic inspection of a wing fitting. No alternative has FAA approval. How must the fitting be inspected?"
  choices: ["By any suitable method found in AC 43.13-1B", "By the ultrasonic procedure as specified", "By any method that an IA holder judges equal"]
  correct_index: 1
  explanation: "Section 43.16 requires airworthiness limitation tasks to be done as written. The only alternatives are FAA-approved operations specifications or an approved inspection program."
  choice_explanations: ["The freedom to use other acceptable methods does not apply to airworthiness limitations.", null, "An IA holder cannot change an airworthiness limitation."]
  source_id: cfr-43-16
  difficulty: 2

- id: am-i-i-045
  acs_code: AM.I.I.K18
  stem: "What does a yellow light on an annunciator panel indicate?"
  choices: ["A warning that calls for immediate action", "A caution about a condition that needs monitoring", "A system that is operating satisfactorily"]
  correct_index: 1
  explanation: "Annunciator colors are standardized by urgency. Red is a warning, yellow is a caution, and green is satisfactory."
  choice_explanations: ["A condition that needs immediate action is shown in red.", null, "A satisfactory condition is shown in green."]
  source_id: am-i-i-warning-and-caution-colors
  difficulty: 1

- id: am-i-i-046
  acs_code: AM.I.I.K19
  stem: "A small piston airplane with no minimum equipment list has a failed autopilot. The autopilot is not required equipment and creates no hazard. What allows flight with it still installed?"
  choices: ["Deactivating it and placarding it \"Inoperative\"", "Listing it on an FAA Form 337 carried in the aircraft", "Telling each pilot about it before the flight"]
  correct_index: 0
  explanation: "Under § 91.213(d), a nonrequired item that stays in the aircraft must be deactivated and placarded. Any maintenance involved is done and recorded under part 43."
  choice_explanations: [null, "Form 337 records major repairs and alterations, not deferred items.", "A spoken warning does not replace deactivation and a placard."]
  source_id: cfr-91-213
  difficulty: 2

- id: am-i-i-047
  acs_code: AM.I.I.K19
  stem: "Under 14 CFR 91.213, an approved minimum equipment list and its letter of authorization together constitute what?"
  choices: ["A supplemental type certificate", "A special flight permit", "An alternative method of compliance"]
  correct_index: 0
  explanation: "The list and the letter together count as a supplemental type certificate for that aircraft. They approve flight with the listed items inoperative, under stated conditions."
  choice_explanations: [null, "A special flight permit is a separate authorization for an aircraft that does not meet requirements.", "An alternative method of compliance applies to an AD."]
  source_id: cfr-91-213
  difficulty: 1

- id: am-i-i-048
  acs_code: AM.I.I.K20
  stem: "An annual inspection finds unairworthy items that the owner does not want repaired yet. What must the inspector do in addition to making the record entry?"
  choices: ["Send the airworthiness certificate to the Flight Standards office", "Send a list of the discrepancies to the FAA within 48 hours", "Give the owner a signed and dated list of the discrepancies"]
  correct_index: 2
  explanation: "When an aircraft fails an inspection, the entry states that a discrepancy list was provided. The inspector signs and dates that list and gives it to the owner or lessee."
  choice_explanations: ["An inspector has no authority to take the airworthiness certificate.", "The list goes to the owner or lessee, not to the FAA.", null]
  source_id: cfr-43-11
  difficulty: 2

- id: am-i-i-049
  acs_code: AM.I.I.K22
  stem: "An STC gives its effectivity for one airplane model as \"1200 through 1850.\" What should the mechanic compare with that range?"
  choices: ["The production certificate number on the data plate", "The N-number on the registration certificate", "The serial number on the data plate"]
  correct_index: 2
  explanation: "Effectivity lists the serial numbers of the products that a design change is approved for. An airplane of the right model is not covered if its serial number is outside the range."
  choice_explanations: ["That number identifies the manufacturer's production approval, not an individual airplane.", "A registration number can change and says nothing about how the airplane was built.", null]
  source_id: am-i-i-supplemental-type-certificates
  difficulty: 2

- id: am-i-i-050
  acs_code: AM.I.I.K23
  stem: "How long does a certificated mechanic have to notify the FAA of a change in permanent mailing address?"
  choices: ["60 days", "30 days", "120 days"]
  correct_index: 1
  explanation: "A certificate holder must report a new permanent mailing address within 30 days. The notice goes in writing to the Airman Certification Branch in Oklahoma City."
  choice_explanations: ["Sixty days is the life of the temporary document for a lost certificate.", null, "That is the maximum life of a temporary certificate."]
  source_id: cfr-65-21
  difficulty: 1

- id: am-i-i-051
  acs_code: AM.I.I.S9
  stem: "Besides the maker's identification and the part number, which marking must appear on a part made under a Parts Manufacturer Approval?"
  choices: ["The applicable TSO number", "The letters \"FAA-PMA\"", "The date of manufacture"]
  correct_index: 1
  explanation: "A PMA part is permanently marked \"FAA-PMA,\" along with the holder's name or symbol and the part number. If the part is too small, the information is attached to it or its container."
  choice_explanations: ["A TSO number marks an article made under a Technical Standard Order.", null, "A manufacturing date is not among the required PMA markings."]
  source_id: am-i-i-part-marking
  difficulty: 1

- id: am-i-i-052
  acs_code: AM.I.I.S13
  stem: "A replacement fuel pump looks new, but the serial number on its paperwork appears to have been altered. What should the mechanic do?"
  choices: ["Install the pump if it passes an operational check", "Correct the paperwork to match the pump's data plate", "Quarantine the pump until its status has been determined"]
  correct_index: 2
  explanation: "Doubtful paperwork makes a part a suspected unapproved part even if it looks sound. It should be kept apart from usable stock while the facts are gathered."
  choice_explanations: ["A working part with false paperwork can still be unapproved.", "Changing the document hides the problem and proves nothing about the part.", null]
  source_id: am-i-i-suspected-unapproved-parts
  difficulty: 2
