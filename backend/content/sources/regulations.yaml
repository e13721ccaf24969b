- id: cfr-65-11
  title: "14 CFR Part 65"
  section: "§§ 65.11 and 65.12 Application, revocation and drug offenses"
  url: "https://www.ecfr.gov/current/title-14/section-65.11"
  last_reviewed_at: 2027-01-09
  text: >-
    An application for a mechanic certificate or an added rating is made on the form that the FAA
    prescribes, and an applicant who satisfies part 65 has a right to the certificate. A mechanic
    whose certificate is under suspension cannot apply to add a rating while the suspension lasts,
    unless the FAA authorizes the application. A person who loses a mechanic or repairman
    certificate by revocation must wait 1 year from the revocation date before applying for either
    certificate, unless the revocation order says something different. A federal or state drug
    conviction, including one for possessing, growing, selling or transporting marijuana, narcotics,
    depressants or stimulants, allows the FAA to deny an application for as long as 1 year after the
    conviction becomes final. A drug conviction also allows the FAA to suspend or revoke a
    certificate or rating that the person already holds.

- id: cfr-65-15
  title: "14 CFR Part 65"
  section: "§§ 65.13 and 65.15 Temporary certificate and duration of certificates"
  url: "https://www.ecfr.gov/current/title-14/section-65.15"
  last_reviewed_at: 2027-01-09
  text: >-
    A mechanic certificate has no expiration date: the certificate and its ratings stay in effect
    unless the holder surrenders them or the FAA suspends or revokes them. A temporary mechanic
    certificate is valid for a maximum of 120 days. The FAA issues the temporary certificate to a
    qualified applicant while it reviews the application and prepares the permanent one. A repairman
    certificate that is tied to an employer ends when the repairman is released from the duties that
    the certificate was issued for. A person whose certificate has been suspended or revoked, or has
    otherwise stopped being effective, must send the certificate back to the FAA. An old paper
    certificate no longer allows its holder to use mechanic privileges; the temporary certificate is
    the one paper certificate that may still be used.

- id: cfr-65-16
  title: "14 CFR Part 65"
  section: "§ 65.16 Change of name and replacement of a lost certificate"
  url: "https://www.ecfr.gov/current/title-14/section-65.16"
  last_reviewed_at: 2027-01-09
  text: >-
    A lost or destroyed mechanic certificate is replaced by writing to the FAA Airman Certification
    Branch in Oklahoma City and paying a $2 fee by check or money order. The replacement request
    gives the name shown on the certificate, the holder's permanent mailing address, any social
    security number, and the holder's birth date and birthplace. The request also gives whatever the
    holder knows about the certificate's number, grade, issue date and ratings. While waiting for
    the duplicate, a mechanic may ask the FAA for a document of temporary authority, which serves in
    place of the lost certificate for up to 60 days. The temporary document cannot be used by
    someone who has been told of a suspension or revocation. To change the name on a certificate,
    the holder submits the current certificate with proof of the change, such as a marriage license
    or court order, and the FAA sends the documents back afterward.

- id: cfr-65-17
  title: "14 CFR Part 65"
  section: "§§ 65.17 and 65.19 Passing grade and retesting after failure"
  url: "https://www.ecfr.gov/current/title-14/section-65.17"
  last_reviewed_at: 2027-01-09
  text: >-
    The minimum passing grade on every FAA mechanic test is 70 percent. The 70 percent pass mark
    applies separately to each written, oral and practical test, and the FAA decides when, where and
    by whom the tests are given. An applicant who fails a written, oral or practical test may apply
    to retake it once 30 days have passed since the failure. An applicant may retest sooner, with no
    30-day waiting period, by presenting a signed statement of additional instruction. The retest
    statement must come from an airman who holds the same certificate and rating that the applicant
    is seeking, so a mechanic with only an airframe rating cannot sign for a powerplant retest. In
    the statement, the airman certifies having given further instruction in every failed subject and
    believing that the applicant is ready to test again.

- id: cfr-65-18
  title: "14 CFR Part 65"
  section: "§ 65.18 Cheating on written tests"
  url: "https://www.ecfr.gov/current/title-14/section-65.18"
  last_reviewed_at: 2027-01-09
  text: >-
    Cheating on an FAA written test makes a person ineligible for every airman and ground instructor
    certificate and rating for 1 year from the day of the act. Cheating also allows the FAA to
    suspend or revoke any such certificate or rating that the person already holds, not just the one
    being tested for. Unauthorized conduct includes copying a written test or deliberately taking it
    away, and passing along or accepting any part of a test or a copy of it. Giving or accepting
    help while the test is in progress is prohibited, as is sitting any part of a test for somebody
    else. Using notes, materials or aids during the test is prohibited unless the FAA has authorized
    them. A person who deliberately causes, helps with or joins in any of these acts faces the same
    penalty.

- id: cfr-65-21
  title: "14 CFR Part 65"
  section: "§ 65.21 Change of address"
  url: "https://www.ecfr.gov/current/title-14/section-65.21"
  last_reviewed_at: 2027-01-09
  text: >-
    A change of permanent mailing address must be reported to the FAA within 30 days by anyone who
    holds a mechanic certificate. The 30 days run from the date that the permanent mailing address
    changes. The notice of the new address must be in writing. The address change goes to the FAA
    Airman Certification Branch, whose mailing address is P.O. Box 25082 in Oklahoma City, Oklahoma
    73125; the rule does not name the local Flight Standards office as the recipient. The duty to
    report a move belongs to the certificate holder personally, not to an employer. The address rule
    covers every certificate issued under part 65, so repairmen, parachute riggers, dispatchers and
    control tower operators have the same 30-day deadline as airframe and powerplant (A&P)
    mechanics.

- id: cfr-65-71
  title: "14 CFR Part 65"
  section: "§§ 65.71 and 65.73 Eligibility requirements and ratings"
  url: "https://www.ecfr.gov/current/title-14/section-65.71"
  last_reviewed_at: 2027-01-09
  text: >-
    Eligibility for a mechanic certificate requires a minimum age of 18, command of English, and a
    pass in all the required tests within 24 months. The English requirement covers reading,
    writing, speaking and understanding the language. An applicant who lacks English but works
    abroad for a U.S. air carrier may receive a certificate endorsed as valid only outside the
    United States. An applicant must also meet the knowledge, experience and skill requirements for
    the rating being sought. A mechanic certificate has two possible ratings, airframe and
    powerplant, and a person may hold either one or both. A certificated mechanic who wants to add
    the second rating must have the experience for that rating and must pass its written, oral and
    practical tests within 24 calendar months. The eligibility rule lists no medical certificate and
    no high school diploma.

- id: cfr-65-75
  title: "14 CFR Part 65"
  section: "§ 65.75 Knowledge requirements"
  url: "https://www.ecfr.gov/current/title-14/section-65.75"
  last_reviewed_at: 2027-01-09
  text: >-
    The knowledge requirement for a mechanic certificate is a written test on the subject areas that
    the Aviation Mechanic Airman Certification Standards (ACS) list for the rating sought. An
    applicant normally must meet the experience requirement of § 65.77 before taking any written
    test. The general written test is the exception: a student may take it early by showing a part
    147 school's authenticated document. The document for early testing must show that the student
    satisfactorily finished the general part of the curriculum, and must give the completion date.
    Every section of the written test must be passed before the applicant applies to take the oral
    and practical tests, although § 65.80 makes an exception for some school students. The applicant
    receives a report of each written test.

- id: cfr-65-77
  title: "14 CFR Part 65"
  section: "§ 65.77 Experience requirements"
  url: "https://www.ecfr.gov/current/title-14/section-65.77"
  last_reviewed_at: 2027-01-09
  text: >-
    The experience requirement for a mechanic certificate is met either by graduating from a
    certificated aviation maintenance technician school or by documenting practical experience. One
    rating, airframe or powerplant, takes 18 months or more of practical experience. Both ratings
    together take a minimum of 30 months spent doing airframe and powerplant duties concurrently.
    The practical experience must involve the methods, materials, tools and equipment that are
    normally used to build, maintain or alter airframes or powerplants, matching the rating sought.
    An applicant who qualifies through work must present documentary evidence that satisfies the
    FAA. An applicant who qualifies through a part 147 school instead presents the school's
    authenticated graduation document, and needs no months of work experience in addition. Attending
    a school is therefore one route to an airframe and powerplant (A&P) certificate, not a
    requirement for it.

- id: cfr-65-79
  title: "14 CFR Part 65"
  section: "§§ 65.79 and 65.80 Skill requirements and early testing of school students"
  url: "https://www.ecfr.gov/current/title-14/section-65.79"
  last_reviewed_at: 2027-01-09
  text: >-
    The skill requirement for a mechanic certificate or rating is a pass in both an oral test and a
    practical test. In the oral and practical tests, the applicant shows a satisfactory grasp of
    knowledge, risk management and skills in every subject that the Airman Certification Standards
    (ACS) list for the rating. Section 65.80 lets a student at a part 147 aviation maintenance
    technician school take the oral and practical tests early, during the last subjects of the
    curriculum. For early oral and practical testing, the school must show the FAA that the student
    is progressing satisfactorily and is ready for the tests. A student who tests under § 65.80 may
    do so before meeting the experience requirement and before passing the written tests. Early
    testing changes only the order, so the student must still graduate and pass the written tests.

- id: cfr-65-81
  title: "14 CFR Part 65"
  section: "§ 65.81 General privileges and limitations"
  url: "https://www.ecfr.gov/current/title-14/section-65.81"
  last_reviewed_at: 2027-01-09
  text: >-
    The general privileges of a certificated mechanic are to perform or supervise maintenance,
    preventive maintenance and alterations within the ratings held. A mechanic may not make major
    repairs or major alterations to propellers. A mechanic may not make any repair or alteration to
    an instrument, whether major or minor. Before supervising a job or approving it for return to
    service, a mechanic must have done that same work satisfactorily at some earlier time. A
    mechanic who has never done the job can qualify by performing it to the FAA's satisfaction. A
    mechanic can also qualify by doing the job while directly supervised by an appropriately rated
    mechanic, or a certificated repairman, with prior experience in that operation. A mechanic may
    use the certificate's privileges for a task only when he or she understands the manufacturer's
    current instructions and the maintenance manuals for that task.

- id: cfr-65-83
  title: "14 CFR Part 65"
  section: "§ 65.83 Recent experience requirements"
  url: "https://www.ecfr.gov/current/title-14/section-65.83"
  last_reviewed_at: 2027-01-09
  text: >-
    The recent experience requirement allows a mechanic to use the certificate's privileges only
    after at least 6 months of qualifying activity during the preceding 24 months, or after an FAA
    finding of ability within that period. Qualifying activity includes doing a mechanic's work
    under the certificate and rating. Technical supervision of other mechanics also counts toward
    recent experience, as does executive supervision of aircraft maintenance or alteration. Any mix
    of these three activities may be added together to reach the 6 months. A mechanic who has lost
    currency can regain privileges when the FAA finds the mechanic able to do the work. A lapse in
    recent experience does not cancel the mechanic certificate and does not require a new
    application; the lapse only bars the holder from exercising the privileges until the requirement
    is met again.

- id: cfr-65-85
  title: "14 CFR Part 65"
  section: "§ 65.85 Airframe rating: additional privileges"
  url: "https://www.ecfr.gov/current/title-14/section-65.85"
  last_reviewed_at: 2027-01-09
  text: >-
    The airframe rating lets a mechanic approve an airframe and its related parts and appliances for
    return to service after performing, supervising or inspecting their maintenance or alteration.
    The airframe mechanic's approval privilege excludes major repairs and major alterations. An
    airframe-rated mechanic may also carry out the airframe portion of a 100-hour inspection and
    approve the airframe for return to service afterward. The airframe rating gives no authority
    over the engine or propeller, and does not include annual inspections. A special rule covers
    light-sport category aircraft: an airframe mechanic may approve a major repair or major
    alteration that the mechanic performed and inspected on a product not made under an FAA
    approval. The light-sport work must be authorized by the manufacturer, or by someone acceptable
    to the FAA, and must follow that party's instructions.

- id: cfr-65-87
  title: "14 CFR Part 65"
  section: "§ 65.87 Powerplant rating: additional privileges"
  url: "https://www.ecfr.gov/current/title-14/section-65.87"
  last_reviewed_at: 2027-01-09
  text: >-
    The powerplant rating lets a mechanic approve an engine, a propeller and their related parts and
    appliances for return to service after performing, supervising or inspecting their maintenance
    or alteration. The powerplant mechanic's approval privilege excludes major repairs and major
    alterations. A powerplant-rated mechanic may also carry out the 100-hour inspection of an engine
    and propeller and approve them for return to service afterward. Propellers belong to the
    powerplant rating, not the airframe rating. The powerplant rating gives no authority over the
    airframe, and does not include annual inspections. On light-sport category aircraft, a
    powerplant mechanic may approve a major repair or major alteration that the mechanic performed
    and inspected on a product not made under an FAA approval. The light-sport work must be
    authorized by the manufacturer, or by someone acceptable to the FAA, and must follow that
    party's instructions.

- id: cfr-65-89
  title: "14 CFR Part 65"
  section: "§ 65.89 Display of certificate"
  url: "https://www.ecfr.gov/current/title-14/section-65.89"
  last_reviewed_at: 2027-01-09
  text: >-
    The display rule requires a mechanic to keep the mechanic certificate close at hand, in the
    immediate area where the mechanic ordinarily uses its privileges. The rule does not require the
    certificate to be framed, posted on a wall or worn, but a certificate left at home is not in the
    work area. A mechanic must show the certificate for inspection whenever the FAA asks to see it.
    A mechanic must also show the certificate when asked by someone authorized to represent the
    National Transportation Safety Board (NTSB). Law enforcement officers at the federal, state and
    local levels have the same right to inspect a mechanic certificate on request. The display rule
    applies to every holder of a mechanic certificate, whether the rating is airframe, powerplant or
    both.

- id: cfr-65-91
  title: "14 CFR Part 65"
  section: "§ 65.91 Inspection authorization"
  url: "https://www.ecfr.gov/current/title-14/section-65.91"
  last_reviewed_at: 2027-01-09
  text: >-
    An inspection authorization (IA) is an added authority for experienced mechanics who hold both
    the airframe and powerplant ratings. To qualify for an IA, a mechanic must have had each rating
    in effect for 3 years or more in total, and both ratings must be currently effective. The IA
    applicant must have been actively maintaining certificated aircraft throughout the 2 years
    before applying. The IA applicant needs a fixed base of operations where he or she can be
    reached in person or by phone during the normal work week, although inspections may be done
    elsewhere. The applicant also needs access to the equipment, facilities and data that proper
    inspections require. Finally, the applicant must pass a written test covering major repairs,
    major alterations, and annual and progressive inspections. An applicant who fails the IA test
    must wait 90 days before applying to retest.

- id: cfr-65-93
  title: "14 CFR Part 65"
  section: "§§ 65.92 and 65.93 Inspection authorization: duration and renewal"
  url: "https://www.ecfr.gov/current/title-14/section-65.93"
  last_reviewed_at: 2027-01-09
  text: >-
    An inspection authorization (IA) expires every odd-numbered year on March 31, and is renewed
    during that March for another 2 years. To renew an IA, the holder must complete one qualifying
    activity in each year of the 2-year period. The qualifying activities are one annual inspection
    per 90 days held, two major repairs or major alterations per 90 days held, one progressive
    inspection, an acceptable refresher course of 8 hours or more, or an oral test given by an FAA
    inspector. An IA holder who has no qualifying activity by March 31 of the first year must stop
    using the privileges until he or she passes the FAA oral test. An IA stops being effective if it
    is surrendered, suspended or revoked, or if the holder loses the fixed base or the necessary
    equipment, facilities and data. IA privileges also depend on keeping both mechanic ratings
    effective.

- id: cfr-65-95
  title: "14 CFR Part 65"
  section: "§ 65.95 Inspection authorization: privileges and limitations"
  url: "https://www.ecfr.gov/current/title-14/section-65.95"
  last_reviewed_at: 2027-01-09
  text: >-
    The privileges of an inspection authorization (IA) are to perform annual inspections, to perform
    or supervise progressive inspections, and to approve major repairs and major alterations for
    return to service. An IA holder may approve a major repair or major alteration only if the work
    followed FAA-approved technical data. The IA approval privilege does not extend to aircraft on a
    part 121 continuous airworthiness program. An IA holder must personally perform an annual
    inspection, because the rule allows supervision only for progressive inspections. While using
    the authorization, the holder keeps it available for the aircraft owner and the submitting
    mechanic to see, and shows it on request to the FAA, the National Transportation Safety Board or
    a law enforcement officer. An IA holder who moves to a new fixed base cannot use the privileges
    until giving written notice to the FAA office responsible for the new area.

- id: cfr-65-101
  title: "14 CFR Part 65"
  section: "§§ 65.101 to 65.104 Repairman certificates"
  url: "https://www.ecfr.gov/current/title-14/section-65.101"
  last_reviewed_at: 2027-01-09
  text: >-
    A repairman certificate authorizes one specific maintenance job for one employer, such as a
    certificated repair station or an air carrier with a continuous airworthiness maintenance
    program. A repairman applicant must be 18 or older, be specially qualified for the job, be
    recommended by the employer, and normally have command of English. The repairman applicant also
    needs either 18 months of practical experience in that job or formal training for it that the
    FAA accepts. Unlike a mechanic, a repairman may perform or supervise work only as part of the
    duties for the employer who made the recommendation. A repairman must understand the current
    instructions of both the employer and the manufacturer for the task. A separate repairman
    certificate for the primary builder of an experimental aircraft allows that builder to perform
    condition inspections on the aircraft that he or she built.

- id: cfr-43-1
  title: "14 CFR Part 43"
  section: "§ 43.1 Applicability"
  url: "https://www.ecfr.gov/current/title-14/section-43.1"
  last_reviewed_at: 2027-01-09
  text: >-
    Part 43 is the regulation that governs maintenance, preventive maintenance, rebuilding and
    alteration. The rules of part 43 cover any aircraft that has a U.S. airworthiness certificate,
    along with its airframe, engines, propellers, appliances and component parts. Part 43 also
    covers foreign-registered civil aircraft that carry mail or operate as common carriers under
    part 121 or part 135. Life-limited parts remain subject to part 43 after they are taken off a
    type-certificated product. An experimental aircraft is outside part 43 if the aircraft has never
    held another kind of airworthiness certificate, and most small drones flown under part 107 are
    outside it as well. Light-sport category aircraft fall under part 43, but the major repair and
    alteration lists and Form 337 do not apply to their products that were made without an FAA
    approval.

- id: cfr-43-2
  title: "14 CFR Part 43"
  section: "§ 43.2 Records of overhaul and rebuilding"
  url: "https://www.ecfr.gov/current/title-14/section-43.2"
  last_reviewed_at: 2027-01-09
  text: >-
    Overhauled and rebuilt are regulated terms that a maintenance record may use only when the work
    meets their definitions. An overhauled item has been taken apart, cleaned, inspected, repaired
    where needed, put back together and tested. An overhaul uses methods acceptable to the FAA, and
    its test follows approved data or current acceptable data from the holder of the design
    approval. A rebuilt item goes through the same steps, but must pass its tests at the tolerances
    and limits that apply to a new item. A rebuilt item may contain used parts, provided that each
    one meets new-part tolerances or an approved oversize or undersize dimension. The difference
    between an overhaul and a rebuild is therefore the standard that is met, not the number of new
    parts installed. An item that was reassembled but never tested cannot be recorded as either
    overhauled or rebuilt.

- id: cfr-43-3
  title: "14 CFR Part 43"
  section: "§ 43.3 Persons authorized to perform maintenance"
  url: "https://www.ecfr.gov/current/title-14/section-43.3"
  last_reviewed_at: 2027-01-09
  text: >-
    The persons authorized to perform aircraft maintenance are certificated mechanics, repairmen,
    repair stations and air carriers, each within the limits of their certificates. An
    uncertificated person, such as a student or apprentice, may do any maintenance that a
    supervising mechanic or repairman is authorized to do. The supervisor must personally watch the
    work as much as is needed to be sure that it is right, and must be on hand in person to answer
    questions. A supervised person may not perform an inspection that part 91 or part 125 requires,
    including 100-hour and annual inspections, nor the inspection that follows a major repair or
    alteration. A certificated pilot may do preventive maintenance on an aircraft that the pilot
    owns or operates, unless the aircraft flies under part 121, 129 or 135; sport pilots are limited
    to light-sport category aircraft. A manufacturer may rebuild or alter its own products. An
    avionics database update made from the flight deck without tools or disassembly is not
    maintenance.

- id: cfr-43-7
  title: "14 CFR Part 43"
  section: "§§ 43.5 and 43.7 Approval for return to service"
  url: "https://www.ecfr.gov/current/title-14/section-43.7"
  last_reviewed_at: 2027-01-09
  text: >-
    Approval for return to service is the sign-off that an aircraft or part needs after it has been
    maintained, rebuilt or altered. Before the approval is given, the maintenance record entry must
    be made and any required repair or alteration form must be completed. If a repair or alteration
    changes the operating limitations or flight data in the approved flight manual, that information
    must be revised before the approval. Mechanics and inspection authorization holders approve work
    within the limits of part 65, repair stations under part 145, and air carriers under part 121 or
    part 135. A manufacturer may approve its own authorized work, which needs FAA-approved data
    except for minor alterations. A pilot with a private certificate or higher may approve the
    aircraft after doing preventive maintenance on it. A sport pilot has that privilege only for a
    light-sport category aircraft that the pilot owns or operates.

- id: cfr-43-9
  title: "14 CFR Part 43"
  section: "§ 43.9 Maintenance record entries"
  url: "https://www.ecfr.gov/current/title-14/section-43.9"
  last_reviewed_at: 2027-01-09
  text: >-
    A maintenance record entry, or logbook entry, is required from each person who performs
    maintenance, preventive maintenance, rebuilding or an alteration. A maintenance entry must
    describe the work, or refer to acceptable data for it, and give the date that the work was
    completed. A maintenance entry must carry the approving person's signature, certificate number
    and kind of certificate. If somebody other than the approving person did the work, the entry
    must also name that worker. The signature is the approval for return to service, and covers just
    the work described, not the whole aircraft. Total time in service is not a required item in a §
    43.9 maintenance entry. Required inspections, such as annual and 100-hour inspections, are
    recorded under § 43.11 instead. A major repair or major alteration needs both the record entry
    and the form that appendix B prescribes, prepared by the person who did the work.

- id: cfr-43-10
  title: "14 CFR Part 43"
  section: "§ 43.10 Disposition of life-limited aircraft parts"
  url: "https://www.ecfr.gov/current/title-14/section-43.10"
  last_reviewed_at: 2027-01-09
  text: >-
    A life-limited part is a part that has a mandatory replacement limit in its type design,
    maintenance manual or Instructions for Continued Airworthiness. Life status is the number of
    cycles, hours or other units that the part has accumulated toward that limit. Whoever removes a
    life-limited part must control it in a way that deters installation after the limit is reached.
    Accepted controls are a record system, an attached tag, permanent or non-permanent marking,
    segregation and mutilation. A tag or record shows the part number, the serial number and the
    current life status. Segregated parts are stored apart from parts that are eligible for
    installation. Mutilation must leave a part impossible to repair or to disguise as airworthy. No
    control is needed for a temporary removal if the life status is unchanged, the part returns to
    the same serial-numbered product, and that product gains no time in service meanwhile. The tag,
    mark or record travels with a part that is sold, unless the part is mutilated first.

- id: cfr-43-11
  title: "14 CFR Part 43"
  section: "§ 43.11 Inspection record entries"
  url: "https://www.ecfr.gov/current/title-14/section-43.11"
  last_reviewed_at: 2027-01-09
  text: >-
    An inspection record entry is made by the person who approves or disapproves an aircraft for
    return to service after a required inspection. An inspection entry states the kind of
    inspection, briefly describes its extent, and gives the date and the aircraft's total time in
    service. The entry carries the inspector's signature, certificate number and kind of
    certificate. For an aircraft that passes, the entry certifies that the aircraft was inspected
    and found airworthy. For an aircraft that fails, the entry certifies that the inspection was
    done and that the owner or operator received a dated list of discrepancies and unairworthy
    items. The inspector signs and dates the discrepancy list and gives it to the owner or lessee.
    Where equipment is allowed to remain inoperative under § 91.213(d), the inspector placards the
    instrument or cockpit control "Inoperative" and adds the item to the discrepancy list. An entry
    under an inspection program identifies the program and the part that was completed.

- id: cfr-43-13
  title: "14 CFR Part 43"
  section: "§ 43.13 Performance rules (general)"
  url: "https://www.ecfr.gov/current/title-14/section-43.13"
  last_reviewed_at: 2027-01-09
  text: >-
    The general performance rules set the standard for all maintenance, preventive maintenance and
    alterations. A mechanic must follow the manufacturer's current maintenance manual or its
    Instructions for Continued Airworthiness (ICA), or else use other methods that are acceptable to
    the FAA. Airworthiness limitations are the exception, because § 43.16 makes them mandatory. A
    mechanic must use whatever tools and test equipment are needed to finish the job to accepted
    industry practice. When the manufacturer recommends a special tool or test apparatus, the
    mechanic must use either that item or an equivalent acceptable to the FAA. Workmanship and
    materials must leave the product at least as good as its original or properly altered condition.
    That comparison covers structural strength, aerodynamic function, resistance to vibration and
    deterioration, and anything else that affects airworthiness. An air carrier's manual under a
    continuous airworthiness program is an acceptable way to meet these rules.

- id: cfr-43-15
  title: "14 CFR Part 43"
  section: "§ 43.15 Additional performance rules for inspections"
  url: "https://www.ecfr.gov/current/title-14/section-43.15"
  last_reviewed_at: 2027-01-09
  text: >-
    The additional performance rules for inspections require the inspector to determine whether the
    aircraft meets every airworthiness requirement that applies to it. A checklist must be used
    during each annual or 100-hour inspection. The checklist may come from the inspector, the
    manufacturer or any other source, provided that it covers the scope and detail of part 43,
    appendix D. Before approving a piston aircraft after an annual or 100-hour inspection, the
    approving person must run the engine. The piston engine run-up checks static and idle rpm, the
    magnetos, fuel and oil pressure, and cylinder and oil temperature against the manufacturer's
    recommendations. A turbine engine must also be run before approval following a progressive,
    annual or 100-hour inspection. A progressive inspection begins with a complete inspection of the
    aircraft, followed by scheduled routine and detailed inspections. A routine inspection is a
    visual check without disassembly as far as practical, while a detailed inspection is a thorough
    examination with any necessary disassembly.

- id: cfr-43-16
  title: "14 CFR Part 43"
  section: "§ 43.16 Airworthiness limitations"
  url: "https://www.ecfr.gov/current/title-14/section-43.16"
  last_reviewed_at: 2027-01-09
  text: >-
    Airworthiness limitations are the mandatory inspections and other maintenance listed in the
    Airworthiness Limitations section (ALS) of a maintenance manual or of the Instructions for
    Continued Airworthiness (ICA). Anyone who performs a task that the Airworthiness Limitations
    section specifies must do the task the way that section says. The usual freedom under § 43.13 to
    choose other acceptable methods does not apply to an airworthiness limitation. The rule allows
    just two alternatives to the Airworthiness Limitations section, and both need FAA approval. One
    alternative is a procedure in the operations specifications of an operator under part 121 or
    135. The other alternative is an inspection program that has been approved under § 91.409(e). A
    mechanic, an inspection authorization holder or an owner therefore cannot change an
    airworthiness limitation on personal judgment.

- id: cfr-43-appendix-a-major-alterations
  title: "14 CFR Part 43"
  section: "Appendix A(a) Major alterations"
  url: "https://www.ecfr.gov/current/title-14/part-43/appendix-Appendix%20A%20to%20Part%2043"
  last_reviewed_at: 2027-01-09
  text: >-
    Major alterations are listed by product in part 43, appendix A, and are changes that the FAA
    specifications for the product do not already include. Airframe major alterations include
    changes to the wings, tail surfaces, fuselage, landing gear, engine mounts, control system,
    floats and rotor blades. Changing the basic design of a fuel, oil, electrical, hydraulic,
    pressurization, deicing or exhaust system is a major alteration, as is a change that affects
    flutter and vibration. Powerplant major alterations include fitting an accessory that is not
    approved for the engine, and removing an accessory that is listed as required equipment.
    Converting an engine to burn a fuel grade that its specifications do not list is a major
    alteration. Converting an engine to another model with a different compression ratio or
    reduction gear is also a major alteration. Propeller major alterations include changes to blade,
    hub or governor design, and adding a governor, a feathering system or a deicing system.

- id: cfr-43-appendix-a-major-repairs
  title: "14 CFR Part 43"
  section: "Appendix A(b) Major repairs"
  url: "https://www.ecfr.gov/current/title-14/part-43/appendix-Appendix%20A%20to%20Part%2043"
  last_reviewed_at: 2027-01-09
  text: >-
    Major repairs are listed by product in part 43, appendix A. Airframe major repairs strengthen,
    reinforce, splice or manufacture primary structure, or replace it by riveting or welding;
    examples of such structure are spars, longerons and engine mounts. Repairing damage larger than
    6 inches in any direction in stressed metal or plywood skin is a major repair. Splicing skin
    sheets, substituting material, repairing three or more adjacent ribs, re-covering a part with
    fabric, and repairing a fuel or oil tank are also major repairs. Splitting the crankcase of a
    piston engine is a powerplant major repair when the engine has an integral supercharger or
    propeller reduction gearing that is not the spur type. Welding, plating or metalizing a
    structural engine part is also a major repair. Propeller major repairs include shortening
    blades, straightening metal blades, repairing governors and overhauling controllable-pitch
    propellers. Appliance major repairs include instrument calibration and repair, radio
    calibration, and the overhaul of pressure carburetors and pressure pumps.

- id: cfr-43-appendix-a-preventive-maintenance
  title: "14 CFR Part 43"
  section: "Appendix A(c) Preventive maintenance"
  url: "https://www.ecfr.gov/current/title-14/part-43/appendix-Appendix%20A%20to%20Part%2043"
  last_reviewed_at: 2027-01-09
  text: >-
    Preventive maintenance is confined to the tasks that paragraph (c) of appendix A to part 43
    lists, and only when they involve no complex assembly. Landing gear preventive maintenance
    includes changing tires, cleaning and greasing wheel bearings, replacing shock cords, and adding
    oil or air to shock struts. Engine preventive maintenance includes cleaning, gapping or
    replacing spark plugs, servicing fuel and oil filters, and checking magnetic chip detectors.
    Replacing safety wire, cotter pins, batteries, safety belts, side windows, prefabricated fuel
    lines, and position or landing light bulbs is preventive maintenance. Replacing a hose
    connection is preventive maintenance unless the connection is hydraulic, although topping up a
    hydraulic reservoir is on the list. A simple fabric patch qualifies if it needs no rib stitching
    and no removal of structure or control surfaces. Decorative refinishing qualifies, except on
    balanced control surfaces. Swapping a tray-mounted navigation or communication radio qualifies,
    but transponders, autopilots and distance measuring equipment are excluded.

- id: cfr-43-appendix-b
  title: "14 CFR Part 43"
  section: "Appendix B Recording of major repairs and major alterations"
  url: "https://www.ecfr.gov/current/title-14/part-43/appendix-Appendix%20B%20to%20Part%2043"
  last_reviewed_at: 2027-01-09
  text: >-
    FAA Form 337 is the record of a major repair or major alteration, and whoever does the work
    prepares at least two copies. One signed copy of Form 337 goes to the aircraft owner. The other
    copy goes to the FAA's Aircraft Registration Branch at Oklahoma City no later than 48 hours
    after the approval for return to service. An extended-range fuel tank in the cabin or a baggage
    compartment calls for at least three copies, because one copy must stay on board the aircraft.
    For a major repair made to an acceptable manual or specification, a certificated repair station
    may substitute the customer's work order and a signed maintenance release for Form 337. The
    repair station gives the owner a signed work order and keeps a duplicate for 2 years or more.
    The work order option covers major repairs only, so a repair station still uses Form 337 for a
    major alteration.

- id: cfr-43-appendix-d
  title: "14 CFR Part 43"
  section: "Appendix D Scope and detail of annual and 100-hour inspections"
  url: "https://www.ecfr.gov/current/title-14/part-43/appendix-Appendix%20D%20to%20Part%2043"
  last_reviewed_at: 2027-01-09
  text: >-
    Part 43, appendix D sets the minimum scope and detail for annual and 100-hour inspections, and
    the list is identical for both. Before either inspection begins, cowling, fairings, access doors
    and inspection plates are opened or removed as needed, and the aircraft and engine are
    thoroughly cleaned. Appendix D covers the fuselage, cabin and cockpit, engine and nacelle,
    landing gear, wings, empennage, propeller, radios and any other installed items. Cabin items
    include seats, safety belts, windows, instruments, controls and batteries. The internal engine
    check consists of testing cylinder compression and looking for metal or foreign matter on the
    screens and sump drain plugs. Weak compression calls for a further inspection of the engine's
    internal condition and tolerances. The engine mount is checked for cracks and looseness, and its
    flexible vibration dampeners for deterioration. Other engine items are leaks, stud and nut
    torque, control travel and safetying, hoses, exhaust stacks, accessories and cowling.

- id: cfr-39-3
  title: "14 CFR Part 39"
  section: "§§ 39.3 to 39.13 Airworthiness directives"
  url: "https://www.ecfr.gov/current/title-14/section-39.3"
  last_reviewed_at: 2027-01-09
  text: >-
    An airworthiness directive (AD) is a legally enforceable FAA rule that corrects an unsafe
    condition in an aircraft, engine, propeller or appliance. The FAA issues an AD after finding
    that a product has an unsafe condition and that other products sharing its type design probably
    have or will develop the same condition. An AD states the inspections, limitations and
    corrective actions that are required. Compliance with an applicable AD is mandatory, and
    operating a product that does not meet the AD violates § 39.7. Every flight or use of the
    product without compliance counts as a separate violation. ADs belong to the Code of Federal
    Regulations, although the annual edition does not print them. The full text of each AD appears
    in the Federal Register as an amendment to § 39.13.

- id: cfr-39-19
  title: "14 CFR Part 39"
  section: "§§ 39.15 to 39.21 Changed products and alternative methods of compliance"
  url: "https://www.ecfr.gov/current/title-14/section-39.19"
  last_reviewed_at: 2027-01-09
  text: >-
    An alternative method of compliance (AMOC) is an FAA-approved way to resolve the unsafe
    condition in an airworthiness directive (AD) by a different action or on a different schedule.
    Anyone may propose an AMOC, provided that the proposal gives an acceptable level of safety. The
    proposal goes to the applicant's principal inspector, who forwards it to the manager of the FAA
    office named in the AD; a person with no principal inspector writes to that manager directly. An
    AMOC may be used only after that manager approves it. The office named in the AD can also tell
    which alternatives are already approved. An AD still applies to a listed product even after a
    modification, alteration or repair of the area that the AD addresses. When such a change
    interferes in any way with doing what the AD requires, an AMOC must be requested.

- id: cfr-39-27
  title: "14 CFR Part 39"
  section: "§§ 39.23 to 39.27 Ferry flights and service documents in ADs"
  url: "https://www.ecfr.gov/current/title-14/section-39.27"
  last_reviewed_at: 2027-01-09
  text: >-
    A manufacturer's service document, such as a service bulletin, becomes part of an airworthiness
    directive (AD) when the AD incorporates it by reference. An AD may modify the directions in the
    service bulletin that it incorporates. Where an AD and a service bulletin conflict, the AD
    governs and its requirements must be followed. An aircraft with an overdue AD may be flown to a
    repair facility under a special flight permit, often called a ferry permit, unless the AD rules
    that out. The local Flight Standards District Office issues the special flight permit, and some
    operators already have ferry authority in their operations specifications. The FAA may attach
    special conditions to the ferry flight, and may refuse the permit when the aircraft cannot be
    moved safely.

- id: cfr-91-403
  title: "14 CFR Part 91"
  section: "§§ 91.401 to 91.405 Responsibility for airworthiness"
  url: "https://www.ecfr.gov/current/title-14/section-91.403"
  last_reviewed_at: 2027-01-09
  text: >-
    Primary responsibility for keeping an aircraft airworthy, including compliance with
    airworthiness directives (ADs), rests with its owner or operator. Part 91, subpart E applies to
    U.S.-registered civil aircraft wherever in the world they fly. The owner or operator must have
    the aircraft inspected on schedule, have discrepancies repaired between inspections, and make
    sure that mechanics record the approval for return to service. Equipment that is allowed to stay
    inoperative must be repaired, replaced, removed or inspected when the next required inspection
    comes due. An aircraft may not be flown unless the mandatory replacement times and inspection
    intervals in its airworthiness limitations section, or FAA-approved alternatives to them, have
    been met. An aircraft may be altered under a supplemental type certificate (STC) only if its
    owner or operator holds the STC or has the STC holder's written permission.

- id: cfr-91-407
  title: "14 CFR Part 91"
  section: "§ 91.407 Operation after maintenance"
  url: "https://www.ecfr.gov/current/title-14/section-91.407"
  last_reviewed_at: 2027-01-09
  text: >-
    Operation after maintenance is allowed only when an authorized person has approved the aircraft
    for return to service and the maintenance record entry has been made. An operational check
    flight is required when the work could have noticeably changed how the aircraft flies or had a
    substantial effect on its operation. Until the check flight is complete, nobody but crewmembers
    may be carried. The check flight is made by an appropriately rated pilot who holds a private
    pilot certificate or higher. The pilot checks the maintenance or alteration in operation and
    records the flight in the aircraft records. No check flight is needed if ground tests or
    inspections prove conclusively, before the aircraft flies, that the work has had no appreciable
    effect on flight characteristics or flight operation.

- id: cfr-91-409
  title: "14 CFR Part 91"
  section: "§ 91.409(a) to (c) Annual and 100-hour inspections"
  url: "https://www.ecfr.gov/current/title-14/section-91.409"
  last_reviewed_at: 2027-01-09
  text: >-
    An annual inspection is required within the preceding 12 calendar months for most civil
    aircraft, so an annual stays valid through the last day of the same month in the next year. A
    100-hour inspection is required in addition when an aircraft carries people for hire, or when a
    person gives paid flight instruction in an aircraft that the same person provides. The 100-hour
    limit may be overflown by up to 10 hours, but only en route to a place where the inspection can
    be performed. Any overflown time counts toward the next 100 hours, so the next inspection is not
    postponed. An annual inspection satisfies the 100-hour requirement. A 100-hour inspection counts
    as an annual only if someone authorized to do annuals performs it and records it as an annual.
    Aircraft on a progressive or other approved inspection program are exempt from both inspections,
    as are experimental and light-sport category aircraft and those flying on a special flight
    permit. Light-sport category aircraft instead follow § 91.327, which requires a condition
    inspection every 12 calendar months and a 100-hour inspection for paid towing or flight
    training.

- id: cfr-91-409-progressive
  title: "14 CFR Part 91"
  section: "§ 91.409(d) Progressive inspection"
  url: "https://www.ecfr.gov/current/title-14/section-91.409"
  last_reviewed_at: 2027-01-09
  text: >-
    A progressive inspection is a program of scheduled routine and detailed inspections that takes
    the place of annual and 100-hour inspections. The progressive schedule must cover the entire
    aircraft in every 12 calendar months. An owner or operator who wants a progressive inspection
    asks the responsible Flight Standards office in writing. The program must be supervised or
    conducted by a mechanic with an inspection authorization, an airframe repair station or the
    aircraft's manufacturer. The owner also provides a current inspection procedures manual,
    adequate housing and equipment, and current technical information. An owner who discontinues a
    progressive inspection must tell Flight Standards in writing at once. After the program ends,
    the next annual falls due 12 calendar months from the last complete inspection under the
    program, and any 100-hour inspection falls due 100 hours from that same inspection. A complete
    inspection means a detailed inspection of the whole aircraft and every component.

- id: cfr-91-409-inspection-programs
  title: "14 CFR Part 91"
  section: "§§ 91.409(e) to (h) and 91.415 Inspection programs for large and turbine aircraft"
  url: "https://www.ecfr.gov/current/title-14/section-91.409"
  last_reviewed_at: 2027-01-09
  text: >-
    An inspection program replaces the annual inspection for large airplanes and for multiengine
    turbojet and multiengine turboprop airplanes. The owner or operator selects one of four programs
    and identifies the choice in the maintenance records. The four choices are an air carrier's
    continuous airworthiness inspection program, an approved aircraft inspection program under part
    135, the manufacturer's current recommended program, and the owner's own program approved by the
    FAA. Replacement times for life-limited parts must be observed under every program. The operator
    of a turbine-powered rotorcraft may use one of these programs or may choose annual, 100-hour or
    progressive inspections instead. The selected program names the person who schedules the
    inspections. When an operator changes programs, the hours, cycles and calendar time already
    accumulated carry over to the new program. The FAA may order revisions to an owner's approved
    program, and the owner has 30 days to petition for reconsideration.

- id: cfr-91-411
  title: "14 CFR Part 91"
  section: "§§ 91.411 and 91.413 Altimeter, static system and transponder tests"
  url: "https://www.ecfr.gov/current/title-14/section-91.411"
  last_reviewed_at: 2027-01-09
  text: >-
    The altimeter, static pressure system and altitude reporting system must have been tested within
    the preceding 24 calendar months before an airplane or helicopter flies under instrument flight
    rules (IFR) in controlled airspace. The static system must be tested again whenever it has been
    opened and closed, except through its drain or alternate static valves. An airframe-rated
    mechanic may perform the static system test, but not the altimeter or altitude reporting tests.
    Altimeter tests are done by the aircraft manufacturer or a suitably rated repair station, using
    part 43, appendix E. An air traffic control transponder may be used only if it has passed the
    tests of part 43, appendix F within the preceding 24 calendar months, whether or not the flight
    is IFR. Transponder tests are done by a suitably rated repair station, an operator with a
    continuous airworthiness maintenance program, or the aircraft manufacturer that installed the
    unit.

- id: cfr-91-417
  title: "14 CFR Part 91"
  section: "§§ 91.417 and 91.419 Keeping and transferring maintenance records"
  url: "https://www.ecfr.gov/current/title-14/section-91.417"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft maintenance records are kept by the registered owner or operator. Records of
    maintenance, alterations and inspections must be kept for 1 year, unless later work repeats or
    supersedes them sooner. Permanent records must be kept and handed to the buyer when the aircraft
    is sold. The other required records also pass to the buyer, who may let the seller keep custody
    of them. The permanent records show total time in service for the airframe and for each engine,
    propeller and rotor, the status of life-limited parts, time since overhaul for items with
    required overhauls, and the current inspection status. The permanent records also include the
    status of airworthiness directives (ADs) and the Form 337 for each major alteration. An AD
    record gives the AD number, its revision date and the method of compliance, and for a recurring
    AD, the time and date that the next action is due. A discrepancy list is kept until the defects
    are fixed and the aircraft is approved for service. Records must be shown on request to FAA and
    National Transportation Safety Board representatives.

- id: cfr-91-421
  title: "14 CFR Part 91"
  section: "§ 91.421 Rebuilt engine maintenance records"
  url: "https://www.ecfr.gov/current/title-14/section-91.421"
  last_reviewed_at: 2027-01-09
  text: >-
    A zero-time engine is one that was rebuilt by its manufacturer, or by an agency that the
    manufacturer has approved, and given a new maintenance record with no earlier operating history.
    An overhaul by a mechanic or an ordinary repair station does not reset an engine's total time to
    zero. The new record of a zero-time engine contains a signed statement of the rebuild date and
    every change made to comply with airworthiness directives. The new record also lists each
    service bulletin change for which the bulletin specifically asks for an entry. A rebuilt engine
    is fully taken apart, inspected, repaired as needed, reassembled, and then tested and approved
    to the standards of a new engine. Used parts are allowed in a rebuilt engine if they meet
    new-part drawing tolerances or approved oversize or undersize dimensions.

- id: cfr-91-213
  title: "14 CFR Part 91"
  section: "§ 91.213 Inoperative instruments and equipment"
  url: "https://www.ecfr.gov/current/title-14/section-91.213"
  last_reviewed_at: 2027-01-09
  text: >-
    A minimum equipment list (MEL) is an FAA-approved list that lets a particular aircraft fly with
    certain items inoperative. The MEL and its letter of authorization, which is carried on board,
    together form a supplemental type certificate. Without an MEL, § 91.213(d) lets certain
    aircraft, such as small piston airplanes, fly with an inoperative item that is not required. An
    item cannot be deferred that way if it is required by day VFR type certification, by the
    equipment list, by an operating rule for the flight, or by an airworthiness directive. A
    deferred item is either deactivated and placarded "Inoperative," or removed, with its cockpit
    control placarded and the work recorded. Deactivation that involves maintenance is done and
    recorded under part 43. An appropriately rated pilot or mechanic must also determine that the
    inoperative item creates no hazard. An aircraft that cannot meet these conditions may still be
    moved under a special flight permit.

- id: cfr-147-17
  title: "14 CFR Part 147"
  section: "§§ 147.1 to 147.19 Aviation maintenance technician schools"
  url: "https://www.ecfr.gov/current/title-14/part-147"
  last_reviewed_at: 2027-01-09
  text: >-
    Part 147 is the regulation that governs the certification and operation of an aviation
    maintenance technician school (AMTS). A part 147 school needs an FAA certificate and operations
    specifications, and may hold an airframe rating, a powerplant rating, or a combined airframe and
    powerplant rating. The school's curriculum must stay aligned with the Aviation Mechanic Airman
    Certification Standards, FAA-S-ACS-1, and must prepare students to test for a mechanic
    certificate. Part 147 sets no minimum number of training hours. A school must have facilities,
    equipment and materials that suit its ratings and its enrollment. A school may teach at
    additional fixed locations that are listed in its operations specifications. Instructors must
    either hold a mechanic certificate with suitable ratings or be specifically qualified for the
    content that they teach. A shop class may have at most 25 students for each instructor.

- id: cfr-147-21
  title: "14 CFR Part 147"
  section: "§§ 147.21 to 147.31 Graduation documents, pass rates and early testing"
  url: "https://www.ecfr.gov/current/title-14/section-147.21"
  last_reviewed_at: 2027-01-09
  text: >-
    A certificate of completion is the authenticated document that a part 147 school must give each
    graduate, showing the graduation date and the curriculum completed. A school may also give an
    authenticated document to a student who has satisfactorily finished the general part of the
    curriculum, so that the student can take the general written test early. A part 147 school must
    either be accredited or run an FAA-approved quality control system covering records, assessment,
    credit, grades and attendance. A school must keep a pass rate of 70 percent or better over the
    latest 3 years. The school pass rate counts students who take an FAA written, oral or practical
    test in the 60 days after graduating. A failed test counts against the school unless the student
    passes it within the same 60 days. A school must allow FAA inspections and display its
    certificate to the public at each location.

- id: cfr-3-403
  title: "14 CFR Part 3"
  section: "§§ 3.403 and 3.405 Falsification, alteration or omission"
  url: "https://www.ecfr.gov/current/title-14/section-3.403"
  last_reviewed_at: 2027-01-09
  text: >-
    Falsification is making, or causing someone to make, a fraudulent or intentionally false
    statement in an FAA application or in a record that is kept to show compliance, such as a
    maintenance logbook. Section 3.403 now holds the falsification rule for mechanics, and the
    former §§ 43.12 and 65.20 are reserved. The rule also prohibits producing, copying or altering
    such a document for a fraudulent purpose. Knowingly leaving a material fact out of an
    application or record is prohibited as well. The rule covers paper and electronic documents, and
    also items such as data plates and marked parts. The penalty for falsification can be denial,
    suspension or revocation of any FAA certificate, rating or authorization that the person holds,
    or a civil penalty. Under § 3.405, even an incorrect statement or omission that was not
    deliberate can cost a certificate if it was material to issuing that certificate.

- id: ac-65-30b-civilian-experience
  title: "AC 65-30B"
  section: "Par. 11.3 to 11.5 Documenting civilian practical experience"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_65-30B_CHG_1.pdf#page=8"
  last_reviewed_at: 2027-01-09
  text: >-
    Civilian practical experience, often called on-the-job training, qualifies a person to test
    after 18 months for one mechanic rating or 30 months for both. The FAA counts a month of
    experience as 160 hours on average, which makes 18 months about 2,880 hours and 30 months about
    4,800 hours. The applicant takes the evidence to an FAA airworthiness inspector at a Flight
    Standards District Office (FSDO) or International Field Office. Acceptable evidence includes pay
    receipts and a work record signed by one or more certificated mechanics. A personal maintenance
    log or notarized letter from a certificated repairman can also serve for work at an air carrier
    or repair station, if it shows the hours, the type of work, and the supervisor's signature,
    certificate number and job. The experience does not have to match any set number or percentage
    of subjects in the Airman Certification Standards, although listing a broad range helps. The FAA
    verifies each applicant's documents case by case.

- id: ac-65-30b-military-experience
  title: "AC 65-30B"
  section: "Par. 11.6 Documenting U.S. military aviation experience"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_65-30B_CHG_1.pdf#page=9"
  last_reviewed_at: 2027-01-09
  text: >-
    Military aviation maintenance experience can count toward the 18 or 30 months needed for an
    airframe and powerplant (A&P) certificate when the occupation is one that the FAA credits.
    Appendix A of AC 65-30B lists the military occupational specialty (MOS) codes that may qualify.
    Time in training for the military job does not count as practical experience. A service member
    or veteran with a Certificate of Eligibility from the joint services certification program
    (JSAMTCC) has met the experience requirement and may test for the listed ratings. Other military
    applicants must meet an FAA airworthiness inspector, who verifies the experience and authorizes
    testing. A veteran may present a DD Form 214 that shows the maintenance occupation and the time
    served in it. An applicant may instead present a letter from an executive, maintenance or
    classification officer, a supervisor or an A&P mechanic. The letter states the length of
    service, the time in each occupation, the aircraft or engine models worked on, and where the
    work was done.

- id: ac-65-30b-applying-to-test
  title: "AC 65-30B"
  section: "Par. 11.8 to 13 Form 8610-2 and the mechanic tests"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_65-30B_CHG_1.pdf#page=11"
  last_reviewed_at: 2027-01-09
  text: >-
    FAA Form 8610-2 is the application for a mechanic certificate or rating, and each applicant
    completes two copies. A part 147 school graduate, or the holder of a joint services military
    Certificate of Eligibility, needs no FAA inspector's signature on Form 8610-2. An applicant who
    qualifies by other practical experience needs an inspector's signature on the form before
    testing. Each mechanic rating requires three tests: written, oral and practical. Knowledge
    testing centers give the written tests, and a Designated Mechanic Examiner (DME) gives the oral
    and practical tests. Fees vary, so the applicant asks each testing provider about cost. The
    general written test is passed only once, so a certificated mechanic who adds the second rating
    does not repeat it. An eligible applicant who passes every test within 24 months receives a
    temporary certificate, FAA Form 8060-4, which lasts 120 days or until the permanent certificate
    is issued.

- id: faa-knowledge-test-format
  title: "Airman Knowledge Testing Matrix"
  section: "Airframe, General and Powerplant tests (p. 6)"
  url: "https://www.faa.gov/training_testing/testing/testing_matrix#page=6"
  last_reviewed_at: 2027-01-09
  text: >-
    The FAA mechanic knowledge tests, also called the written tests, are General (AMG), Airframe
    (AMA) and Powerplant (AMP). The General knowledge test has 60 questions and a time limit of 2
    hours. The Airframe knowledge test has 100 questions and a time limit of 2 hours. The Powerplant
    knowledge test has 100 questions and a time limit of 2 hours. The passing score on each
    knowledge test is 70 percent, which equals 42 correct answers out of 60 or 70 out of 100. No
    minimum age is listed for taking the mechanic knowledge tests. To be admitted, an applicant
    presents an FAA-signed Form 8610-2, an authenticated document from a part 147 school, or a
    military Certificate of Eligibility. An applicant who retests after a failure hands in the
    failed test report, and waits 30 days unless a qualified airman has signed a statement of
    additional instruction. The testing supplement for all three tests is FAA-CT-8080-4G.

- id: faa-knowledge-test-registration
  title: "FAA-G-ACS-1"
  section: "Chapter 4 Registering for a knowledge test and allowed materials (p. 15)"
  url: "https://www.faa.gov/training_testing/testing/acs/amt_acs_companion_guide.pdf#page=15"
  last_reviewed_at: 2027-01-09
  text: >-
    Registration for an FAA mechanic knowledge test starts with an FAA Tracking Number (FTN), which
    the applicant gets by creating an account in the FAA's online IACRA system. The applicant then
    opens an account with PSI, the FAA's testing vendor, to choose a testing center, schedule the
    test and pay. The name on the test report matches the name entered in IACRA, so any correction
    is made there. On test day, an applicant may use the proctor's supplement book, a straightedge,
    a protractor and a simple calculator. Notes, dictionaries, other written materials, and
    calculators whose memory cannot be erased are not allowed in the test. The testing center may
    supply its own calculator and refuse a personal one, and the proctor has the last word on all
    aids. The test software lets an applicant mark a hard question and return to it later. Special
    accommodations are requested through PSI during registration and may require medical
    documentation.

- id: faa-knowledge-test-report
  title: "FAA-G-ACS-1"
  section: "Chapter 5 Airman Knowledge Test Report (p. 19)"
  url: "https://www.faa.gov/training_testing/testing/acs/amt_acs_companion_guide.pdf#page=19"
  last_reviewed_at: 2027-01-09
  text: >-
    The Airman Knowledge Test Report (AKTR) is the printed score report that an applicant receives
    after finishing a written test. A written test result is valid for 24 calendar months after the
    month in which the test was taken. An applicant whose test report expires before the practical
    test is finished must take and pass that written test again, unless the exception in § 65.75(d)
    applies. The test report lists an Airman Certification Standards (ACS) code for each missed
    question, and each code points to one element of one subject. The examiner retests the subjects
    behind those ACS codes during the oral test, so the codes make a good study list. The applicant
    keeps the original report and shows it to the examiner before the practical test. A lost report
    for a test taken since January 13, 2020 can be reprinted at no cost from the applicant's PSI
    account.

- id: faa-oral-and-practical-test
  title: "FAA-G-ACS-1"
  section: "Chapter 6 The oral and practical test process (p. 20)"
  url: "https://www.faa.gov/training_testing/testing/acs/amt_acs_companion_guide.pdf#page=20"
  last_reviewed_at: 2027-01-09
  text: >-
    The oral and practical (O&P) tests are normally the last tests for a mechanic certificate, and
    are usually given by a Designated Mechanic Examiner (DME) to one applicant at a time. The
    applicant brings two signed originals of FAA Form 8610-2, the passing written test reports,
    government photo identification and proof of eligibility. The oral test asks about the subjects
    missed on the written tests, and an applicant who scored 100 percent still answers a minimum
    number of random questions. No reference material may be used during the oral test. The
    practical test consists of hands-on projects with related questions, and reference material is
    allowed for that part. The examiner supplies all tools, equipment and references, and personal
    tools are allowed only if the examiner agrees. Projects must meet a return-to-service standard
    where one applies, or the applicant must explain why the standard cannot be met. Disregarding
    safety results in failure. The examiner's fee should be agreed before the test.
