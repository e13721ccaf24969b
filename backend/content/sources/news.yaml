# In a news row, `title` is the headline and `section` is the name of the source.
# An item that is dated by month only takes the first instant of that month, in UTC.
- id: news-2026-11-lost-certificates
  kind: news
  title: "FAA amends the rule on lost certificates"
  section: "14 CFR 65.16"
  url: "https://www.ecfr.gov/current/title-14/section-65.16"
  published_at: 2026-11-23T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    Amendment 65-68 revises the rule that covers a lost mechanic or repairman certificate. Under
    the current text, the FAA can give you a temporary document that confirms your certificate. You
    may carry that document for up to 60 days while you wait for the duplicate, unless you have been
    told of a suspension or revocation. The duplicate takes a letter and a $2 fee.

- id: news-2026-09-testing-matrix
  kind: news
  title: "Revised testing matrix: what to bring on test day"
  section: "FAA Airman Knowledge Testing Matrix"
  url: "https://www.faa.gov/training_testing/testing/testing_matrix"
  published_at: 2026-09-25T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    The FAA has reissued the matrix that lists what test centers accept. Mechanic applicants need an
    original Form 8610-2, an authenticated document from a certificated school, or a military
    Certificate of Eligibility. Your identification must show a photo, birth date, signature and
    home address. After a failure you wait 30 days, unless someone with that certificate and rating
    signs that they retrained you and you are ready.

- id: news-2026-09-test-assessment
  kind: news
  title: "Mechanic knowledge tests are under review for 2027"
  section: "FAA Airman Testing Community Advisory"
  url: "https://www.faa.gov/training_testing/testing/September_2026_Special_Edition.pdf#page=4"
  published_at: 2026-09-01T00:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    PSI, the FAA’s testing contractor, is checking the General, Airframe and Powerplant tests
    against current professional standards for exams. The FAA expects the resulting changes in 2027.
    The review leaves the content of the questions alone, and they stay tied to ACS codes. PSI has
    also opened a resource page for mechanic applicants.

- id: news-2026-09-practical-projects
  kind: news
  title: "Practical test questions now follow the project"
  section: "FAA Airman Testing Community Advisory"
  url: "https://www.faa.gov/training_testing/testing/September_2026_Special_Edition.pdf#page=2"
  published_at: 2026-09-01T00:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    The FAA has reworked the mechanic practical projects so that their questions match the task and
    its manuals. Examiners also have more room to judge which answers are acceptable. General
    switched on April 20, 2026, Airframe was scheduled for July 20, and Powerplant was still in
    final review. If your first attempt came before the switch, your retest uses the earlier
    content.

- id: news-2026-09-embedded-images
  kind: news
  title: "Test figures are moving from the booklet to the screen"
  section: "FAA Airman Testing Community Advisory"
  url: "https://www.faa.gov/training_testing/testing/September_2026_Special_Edition.pdf#page=5"
  published_at: 2026-09-01T00:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    All three mechanic knowledge tests now include questions with the figure built in. You cannot
    study those figures in advance, though PSI’s sample questions show the format. The FAA plans to
    retire the printed test supplements but has set no date. Test centers will keep providing the
    supplement until then.

- id: news-2026-07-ac-43-13-2c
  kind: news
  title: "AC 43.13-2C is the new guide to aircraft alterations"
  section: "FAA Advisory Circular 43.13-2C"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43.13-2C.pdf"
  published_at: 2026-07-29T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    The FAA has replaced AC 43.13-2B with revision C. The circular covers unpressurized areas of
    civil aircraft up to 12,500 pounds, with chapters from antennas to larger tires. Its data can
    count as approved for a major alteration if it suits the product, applies directly and does not
    contradict the manufacturer. You must then cite the chapter, page and paragraph in block 8 of
    Form 337.

- id: news-2025-12-a350-flight-control-software
  kind: news
  title: "A350 flight control computers need new software"
  section: "Federal Register"
  url: "https://www.federalregister.gov/documents/2025/12/29/2025-23858/airworthiness-directives-airbus-sas-airplanes"
  published_at: 2025-12-29T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    An airworthiness directive orders new software for the primary and secondary flight control
    computers of every Airbus A350-941 and -1041. Older software may no longer be installed. The
    directive supersedes AD 2025-13-12 and keeps its order to replace affected elevator remote
    modules. The effective date is January 13, 2026.

- id: news-2025-11-trent-1000-fan-blades
  kind: news
  title: "Badly dressed Trent 1000 fan blades can crack"
  section: "Federal Register"
  url: "https://www.federalregister.gov/documents/2025/11/21/2025-20598/airworthiness-directives-rolls-royce-deutschland-ltd-and-co-kg-engines"
  published_at: 2025-11-21T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    An airworthiness directive calls for fan blade inspections on 19 models of the Rolls-Royce Trent
    1000. An investigation found that incorrect dressing leaves some blades prone to cracks. The
    blades must be checked for signs of it and replaced where needed. The effective date is December
    8, 2025.

- id: news-2025-09-ac-43-9d
  kind: news
  title: "Maintenance records circular now covers Form 8130-3"
  section: "FAA Advisory Circular 43-9D"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43-9D_Ed_Upd.pdf"
  published_at: 2025-09-22T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    AC 43-9D replaces the FAA’s 1998 guidance on maintenance records. The instructions for using
    Form 8130-3 as an approval for return to service have moved into it from Order 8130.21. A form
    used that way must carry everything that § 43.9 asks of a record entry. The circular also warns
    that missing or inadequate records can invalidate an airworthiness certificate.

- id: news-2025-09-falsification
  kind: news
  title: "Look for the falsification rule in part 3"
  section: "14 CFR 3.403"
  url: "https://www.ecfr.gov/current/title-14/section-3.403"
  published_at: 2025-09-03T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    The FAA has amended 14 CFR part 3, which now holds the rule against falsifying records and
    applications. Sections 43.12 and 65.20, which older study books cite, are reserved. Section
    3.403 bans intentionally false entries, fraudulent alterations and knowingly leaving out a
    material fact, on paper, in software or on a data plate. A violation can bring a civil penalty
    or cost you your certificates.

- id: news-2025-07-light-sport-repairman
  kind: news
  title: "Light-sport repairman courses follow the mechanic ACS"
  section: "14 CFR 65.107"
  url: "https://www.ecfr.gov/current/title-14/section-65.107"
  published_at: 2025-07-24T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    Amendment 65-66 revises the training rules for the light-sport repairman certificate. A course
    for the maintenance rating must teach the parts of the mechanic ACS that fit the aircraft
    category. The inspection rating takes a 16-hour course, and both ratings need a written test.
    Earlier certificates that were valid on October 22, 2025 carry over with the same ratings.

- id: news-2025-05-a321-overwing-exits
  kind: news
  title: "A321 overwing exit latches get repeat inspections"
  section: "Federal Register"
  url: "https://www.federalregister.gov/documents/2025/05/28/2025-09505/airworthiness-directives-airbus-sas-airplanes"
  published_at: 2025-05-28T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    An airworthiness directive addresses the overwing emergency exits of five Airbus A321 NX models.
    An inspection of an airplane in service found two bushings out of position on a door’s latch
    shaft. Affected parts need repeated detailed inspections and a modification if they fail, and
    may no longer be installed. The effective date is July 2, 2025.

- id: news-2025-03-737-fan-cowls
  kind: news
  title: "737 fan cowls must be modified after blade failures"
  section: "Federal Register"
  url: "https://www.federalregister.gov/documents/2025/03/04/2025-03395/airworthiness-directives-the-boeing-company-airplanes"
  published_at: 2025-03-04T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    An airworthiness directive orders fan cowl changes on the Boeing 737-600 through -900ER. Cowl
    parts came off in two fan blade failures, and once they damaged the fuselage enough to
    depressurize it. Operators must modify the radial restraint, add a doubler at the starter vent
    and replace hinge fasteners on some airplanes, or else fit a serviceable cowl. New airworthiness
    limitations also apply. The effective date is April 8, 2025.

- id: news-2025-02-piper-rudder-posts
  kind: news
  title: "Piper rudders with carbon steel posts must be replaced"
  section: "Federal Register"
  url: "https://www.federalregister.gov/documents/2025/02/13/2025-02528/airworthiness-directives-fs-2001-corp-fs-2002-corporation-fs-2003-corporation-piper-and-piper"
  published_at: 2025-02-13T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    Reports of broken rudders have led to an airworthiness directive for certain Piper, FS 2001, FS
    2002 and FS 2003 airplanes. A rudder whose post is of the affected carbon steel has to come off.
    Its replacement must have a post of the specified low-alloy steel. The effective date is March
    20, 2025.

- id: news-2024-10-ac-65-30b
  kind: news
  title: "Career guide clarifies the path for military mechanics"
  section: "FAA Advisory Circular 65-30B"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_65-30B_CHG_1.pdf"
  published_at: 2024-10-30T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    The FAA has issued Change 1 to AC 65-30B, its introduction to a career in aviation maintenance.
    The change explains more clearly how military applicants qualify for a mechanic certificate. It
    also adds the rule on U.S. agents for service and brings the references up to date.

- id: news-2024-10-us-agent
  kind: news
  title: "Mechanics with only a foreign address need a U.S. agent"
  section: "14 CFR 3.303"
  url: "https://www.ecfr.gov/current/title-14/section-3.303"
  published_at: 2024-10-08T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    If the FAA has a foreign address for you and no U.S. physical address, you must name an agent in
    the United States to receive its legal notices. Without one, you can neither get a part 65
    certificate nor use its privileges. The designation gives the agent’s name, address and e-mail.
    You have 30 days to report a change.

- id: news-2024-06-erj-170-landing-gear
  kind: news
  title: "Unlocked gear warning prompts ERJ 170 hardware checks"
  section: "Federal Register"
  url: "https://www.federalregister.gov/documents/2024/06/26/2024-13938/airworthiness-directives-embraer-sa-type-certificate-previously-held-by-yabor-indstria-aeronutica-sa"
  published_at: 2024-06-26T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    An airworthiness directive covers the main landing gear of certain Embraer ERJ 170 airplanes. A
    crew declared an emergency when the gear showed as not locked on final approach. Mechanics must
    review the gear’s records, check the hardware on both locking-stay brackets and replace nuts
    with listed part numbers. The effective date is July 11, 2024.

- id: news-2024-03-ac-20-29c
  kind: news
  title: "Fuel icing inhibitor guidance replaces a 1972 edition"
  section: "FAA Advisory Circular 20-29C"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_20_29C.pdf"
  published_at: 2024-03-27T12:00:00Z
  last_reviewed_at: 2027-01-09
  text: >-
    AC 20-29C explains how fuel system icing inhibitors are approved and used. Traces of water in
    fuel can freeze and restrict flow, so a design usually relies on either a fuel-oil heat
    exchanger or an additive. Where the design relies on the additive, using it is mandatory. That
    requirement must appear in the flight manual and at the refueling points.
