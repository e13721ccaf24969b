- id: am-i-i-definitions
  title: "14 CFR Part 1"
  section: "§ 1.1 General definitions: maintenance terms"
  url: "https://www.ecfr.gov/current/title-14/section-1.1"
  last_reviewed_at: 2027-01-09
  text: >-
    Maintenance is defined in 14 CFR part 1 as inspection, overhaul, repair, preservation and parts
    replacement, and the term does not include preventive maintenance. Preventive maintenance
    consists of simple or minor preservation and of replacing small standard parts without complex
    assembly. A major repair is a repair that could have an appreciable effect on airworthiness if
    done improperly, for example on weight, balance, strength, performance, engine operation or
    flight characteristics. A repair is also major if it departs from accepted practices or needs
    more than elementary operations. A major alteration is a change that the product's
    specifications do not list and that could appreciably affect those same qualities, departs from
    accepted practices or needs more than elementary operations. Every other repair or alteration is
    minor. Time in service, for maintenance records, runs from liftoff to touchdown at the next
    landing, so taxi and run-up time do not count. An appliance is equipment that is installed to
    operate or control an aircraft in flight but belongs to neither the airframe, the engine nor the
    propeller.

- id: am-i-i-regulatory-framework
  title: "FAA-H-8083-30B, Chapter 2"
  section: "14 CFR Parts 33, 35, 39, 43 and 45 (p. 2-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=57"
  last_reviewed_at: 2027-01-09
  text: >-
    Title 14, the aviation title of the Code of Federal Regulations (CFR), divides the rules for
    aircraft into numbered parts. Part 33 contains the airworthiness standards that piston and
    turbine engines must meet for type certification, and part 35 contains the standards for
    propellers. Part 39 is the legal basis for airworthiness directives (ADs). Part 43 sets the
    standards for maintaining, rebuilding and altering aircraft, and works closely with the
    operating rules in part 91. Part 45 covers identification plates, part markings, and nationality
    and registration marks. An aircraft generally has to meet only the design standards that applied
    when it was certificated and built, but later ADs are still mandatory. A type-certificated
    product carries a fireproof data plate showing the builder's name, the model, the builder's
    serial number, and any type certificate and production certificate numbers. An engine data plate
    also shows the engine's rating. Registration marks, or N-numbers, are most commonly at least 12
    inches high.

- id: am-i-i-advisory-circulars
  title: "FAA-H-8083-30B, Chapter 2"
  section: "Advisory Circulars (p. 2-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=73"
  last_reviewed_at: 2027-01-09
  text: >-
    An advisory circular (AC) is an FAA publication that gives guidance on meeting the regulations.
    An AC may describe acceptable methods and practices, explain a rule, or share other useful
    information. An AC neither creates nor changes a regulatory requirement. An AC is not mandatory
    unless a regulation incorporates it by reference. The FAA began the advisory circular system in
    1962. The first part of an AC number gives the subject area, which matches the related part of
    14 CFR, so circulars in the 43 series concern maintenance and those in the 65 series concern
    mechanics and other airmen who are not flight crew. The number after the dash is a sequence
    number in that subject area. A final letter shows the revision: the original AC has no letter,
    the first revision is A, and the third revision is C.

- id: am-i-i-airworthiness-directives
  title: "FAA-H-8083-30B, Chapter 2"
  section: "Airworthiness Directives: types, numbering and applicability (p. 2-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=75"
  last_reviewed_at: 2027-01-09
  text: >-
    An airworthiness directive (AD) number has three parts: the year of issue, the two-week period
    of that year, and the AD's sequence within that period. Most ADs start as a Notice of Proposed
    Rulemaking (NPRM), collect public comments, and then become a final rule. An urgent AD may be
    adopted at once as a final rule that invites comments afterward. An Emergency AD calls for
    immediate action and goes directly to all known owners and operators. An Emergency AD binds only
    those who actually receive it until an identical final rule appears in the Federal Register,
    normally within 30 days. A complete AD search covers the aircraft, each engine, each propeller
    and every installed appliance, by both model and series. Deciding whether an AD applies requires
    reading its applicability section and examining the logbooks. A Special Airworthiness
    Information Bulletin (SAIB) is a non-regulatory FAA alert that recommends action on a concern
    that is not serious enough for an AD.

- id: am-i-i-type-certificate-data-sheets
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Type Certificate Data Sheets (p. 10-4)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=380"
  last_reviewed_at: 2027-01-09
  text: >-
    A type certificate data sheet (TCDS) is the FAA document that describes an approved type design
    and its limitations. The TCDS number, printed at the top right of every page, matches the type
    certificate number. An aircraft TCDS lists the engine models and propellers approved for that
    aircraft, their limits, and the minimum fuel grade. The aircraft TCDS also gives airspeed
    limits, maximum weights, the center of gravity range, the datum location and the leveling means.
    Seats and their arms, fuel and oil capacities, control surface movements, required equipment and
    required placards appear in the TCDS as well. One TCDS can cover several models, each in its own
    section headed by a Roman numeral. A conformity check, made during a required inspection,
    confirms that the aircraft and its major items match the TCDS. An alteration that the TCDS does
    not authorize can be covered by a supplemental type certificate (STC), which becomes part of the
    aircraft's permanent records.

- id: am-i-i-supplemental-type-certificates
  title: "FAA-H-8083-30B, Chapter 2"
  section: "Aircraft Specifications and Supplemental Type Certificates (p. 2-27)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=76"
  last_reviewed_at: 2027-01-09
  text: >-
    A supplemental type certificate (STC) is the FAA's approval of a modification to a
    type-certificated aircraft, engine or propeller. An STC adds to the original type certificate
    and does not replace it. An STC describes the design change, explains its effect on the original
    type design, and identifies the certification basis. An STC also lists its serial number
    effectivity, meaning the serial numbers of the products that the change is approved for. The STC
    and its drawings and instructions belong to the STC holder. Having a copy of an STC gives no
    right to install the modification; that right must be obtained from the holder. Aircraft
    Specifications are the older FAA documents that came before type certificate data sheets, dating
    from the Air Commerce Act of 1926. The FAA no longer issues Aircraft Specifications, but
    existing ones stay in effect, and a type certificate holder may choose to convert one to a data
    sheet.

- id: am-i-i-manufacturer-manuals
  title: "FAA-H-8083-30B, Chapter 10"
  section: "Publications: manufacturers' bulletins and manuals (p. 10-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=379"
  last_reviewed_at: 2027-01-09
  text: >-
    Manufacturer publications are the manuals and bulletins that tell a mechanic how to maintain a
    particular product. The aircraft maintenance manual covers work on systems and components that
    remain installed, including system descriptions, lubrication, adjustments, jacking, towing and
    inspection intervals. An overhaul manual gives step-by-step bench instructions for a unit that
    is off the aircraft. The structural repair manual (SRM) explains how to repair primary and
    secondary structure, with typical repairs for skins, frames, ribs and stringers. The SRM also
    lists permitted substitutions for materials and fasteners. The illustrated parts catalog (IPC)
    breaks assemblies down in the order of disassembly and shows the parts in exploded or cutaway
    views. The wiring diagram manual collects the diagrams and lists that define the aircraft's
    wiring. A service bulletin typically states why it was issued, which product it affects, how to
    do the work, where to get parts, and how many labor hours to expect.

- id: am-i-i-service-bulletins
  title: "FAA-H-8083-30B, Chapter 2"
  section: "Manufacturers' Published Data: ICA and service bulletins (p. 2-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=79"
  last_reviewed_at: 2027-01-09
  text: >-
    A service bulletin (SB) is a manufacturer's notice to operators about a manufacturing defect, a
    service change or a design improvement. A service bulletin is not legally required unless an
    airworthiness directive (AD) refers to it or the aircraft's authorized inspection program calls
    for it. Owners should still give service bulletins serious consideration. Instructions for
    Continued Airworthiness (ICA) are the maintenance instructions that the holder of a type
    certificate or supplemental type certificate must supply with its product under 14 CFR 21.50.
    The ICA take the form of one or more manuals in English. The ICA describe the aircraft and its
    systems, and give servicing information such as capacities, fluids, pressures and lubrication
    points. The ICA also include a recommended schedule of cleaning, inspection, adjustment, testing
    and lubrication. A component maintenance manual (CMM) covers one item, such as a pump or
    generator, and usually serves as its overhaul manual.

- id: am-i-i-form-337
  title: "FAA-H-8083-30B, Chapter 2"
  section: "FAA Form 337, Major Repair and Alteration (p. 2-38)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=87"
  last_reviewed_at: 2027-01-09
  text: >-
    FAA Form 337 documents a major repair or major alteration to an airframe, engine, propeller or
    appliance. Item 1 of Form 337 identifies the aircraft, using the make, model and serial number
    from the data plate. Item 2 gives the owner's name and address as they appear on the
    registration certificate. Item 3 is where an FAA inspector signs to grant a field approval when
    no approved data exist for the job. Item 3 stays blank when the work uses data that the FAA has
    already approved. Items 4 and 5 show whether the work was a repair or an alteration and identify
    the unit worked on. Item 6 is the conformity statement, signed by the person who did the work.
    Item 7 is the approval for return to service, completed by an inspection authorization holder or
    a repair station's authorized person. Item 8, on the back of the form, describes the work and
    must cite the approved data that were used.

- id: am-i-i-form-8130-3
  title: "AC 43-9D"
  section: "Par. 23 Overview of FAA Form 8130-3"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43-9D_Ed_Upd.pdf#page=12"
  last_reviewed_at: 2027-01-09
  text: >-
    FAA Form 8130-3, the Authorized Release Certificate, can document the approval for return to
    service of an engine, propeller or article after maintenance. Form 8130-3 is never used to
    return a complete aircraft to service, and is not a shipping document. A return-to-service Form
    8130-3 does not by itself approve installing the part on any particular aircraft, engine or
    propeller, so the installer must still confirm that the part is eligible. Blocks 14a to 14e
    carry the return-to-service approval, together with the details in blocks 1 to 12. Only persons
    and organizations that the FAA authorizes may issue Form 8130-3, and only for articles that have
    a design approval. Use of the form is recommended and not compulsory, but when it serves as a
    maintenance record its content must satisfy §§ 43.9 and 91.417. A unique tracking number in
    block 3 helps make the part traceable.

- id: am-i-i-malfunction-or-defect-report
  title: "FAA-H-8083-30B, Glossary"
  section: "Malfunction or Defect Report (p. G-6)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=661"
  last_reviewed_at: 2027-01-09
  text: >-
    A Malfunction or Defect Report, FAA Form 8010-4, tells the FAA about a mechanical difficulty
    that was found in aircraft operation. Malfunction or Defect Reports give the FAA and the
    aviation industry a record of how products are behaving in service. The purpose of the reports
    is to help correct conditions that would otherwise keep costing money or keep harming
    airworthiness. A mechanic who finds an unexpected failure or a repeating defect, such as the
    same bracket cracking on several aircraft of one model, can report it on Form 8010-4. A
    Malfunction or Defect Report shares service information and is not the record of the repair. A
    major repair is a different matter: it is one that could appreciably affect airworthiness if
    done improperly, or that goes beyond accepted practices or elementary operations.

- id: am-i-i-approved-and-acceptable-data
  title: "AC 43-210A"
  section: "Par. 2.2 Classification of technical data: approved and acceptable data"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_43-210A_CHG_2.pdf#page=7"
  last_reviewed_at: 2027-01-09
  text: >-
    Approved data are technical data that have been formally approved by the FAA, by someone with
    delegated FAA authority, or under a bilateral agreement with another country. Every piece of
    data that supports a major repair or major alteration must be approved before it is used,
    whatever its source. An approval is given by an official act, such as a letter, a stamp or
    operations specifications. Acceptable data are data that meet the regulatory standards but need
    not have been reviewed by the FAA in advance. Acceptable data are enough for minor repairs and
    minor alterations. A mechanic who relies on acceptable data should be able to show that the data
    satisfy the applicable regulations. Data that were approved earlier for another purpose can be
    reused only after the differences between the two uses have been considered. Descriptive data
    define the design of a repair or alteration, while substantiating data, such as test results and
    calculations, show that the design meets the regulations.

- id: am-i-i-part-marking
  title: "14 CFR Part 45"
  section: "§§ 45.15 and 45.16 Marking of PMA, TSO and critical parts"
  url: "https://www.ecfr.gov/current/title-14/section-45.15"
  last_reviewed_at: 2027-01-09
  text: >-
    A part made under a Parts Manufacturer Approval (PMA) must be permanently marked with the
    letters "FAA-PMA," the part number, and the PMA holder's name, trademark or symbol. An article
    made under a Technical Standard Order (TSO) is permanently marked with the maker's
    identification and the part number. A TSO article normally also shows the TSO number and letter,
    any markings that the TSO requires, and a serial number, a manufacturing date or both. A
    critical part is a part whose replacement time, inspection interval or related procedure appears
    in the Airworthiness Limitations section. Each critical part, including a life-limited part,
    must carry its own permanent serial number or the equivalent. When the FAA finds a part too
    small or impractical to mark, the information is attached to the part or to its container. On
    request, the design approval holder must explain how to mark a life-limited part, or state that
    marking would harm it.

- id: am-i-i-warning-and-caution-colors
  title: "FAA-H-8083-31B, Chapter 10"
  section: "Warnings and Cautions: Annunciator Panels (p. 10-73)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=592"
  last_reviewed_at: 2027-01-09
  text: >-
    An annunciator panel is a group of labeled warning lights placed where the pilot can easily see
    them. Annunciator lights have two jobs: showing present conditions and drawing attention to
    unsatisfactory ones. Standard colors tell the crew how urgent each message is. A red light is a
    warning of an unsatisfactory condition that calls for immediate attention or action. A yellow,
    or amber, light is a caution about a serious condition that needs to be monitored. A green light
    shows that a condition is satisfactory. The same color meanings are used on instrument faces and
    in visual warning systems. Each annunciator light is labeled with words that identify the system
    or the problem. Annunciator lights may sit beside the related instrument, but complex aircraft
    usually gather them in one centralized warning panel.

- id: am-i-i-suspected-unapproved-parts
  title: "FAA-H-8083-30B, Chapter 2"
  section: "Suspected Unapproved Parts (p. 2-24)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=73"
  last_reviewed_at: 2027-01-09
  text: >-
    A suspected unapproved part (SUP) is a part whose physical condition or paperwork raises doubt
    that it is approved. A sound part with bad paperwork is a suspected unapproved part, and so is a
    bad part with convincing but false paperwork. Only a good part with good paperwork, properly
    installed, supports returning the aircraft to service. A bad part with bad paperwork is plainly
    unapproved and must never be installed. A suspected unapproved part should be separated from
    usable stock and quarantined until its status is settled. A mechanic with doubts about a part
    should raise them with a supervisor or the quality staff. Contacting the part's manufacturer is
    a good first step in gathering facts. AC 21-29 explains how to detect suspected unapproved parts
    and how to report them to the FAA.
