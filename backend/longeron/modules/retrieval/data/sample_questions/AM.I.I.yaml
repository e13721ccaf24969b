am-i-i-definitions:
  major vs minor repair: [A major repair, A repair is, Every other repair]
  what is a major alteration vs a minor one: [A major alteration, Every other repair]
  what is time in service: [Time in service]
  what is preventive maintenance: [Preventive maintenance consists]
  major repair vs major alteration: [A major repair, A major alteration]
  what counts as maintenance: [Maintenance is defined]
  what is an appliance: [An appliance is]
  how do I know if a repair is major or minor: [A major repair, A repair is, Every other repair]
  does taxi time count as time in service: [Time in service]
am-i-i-regulatory-framework:
  which far parts cover ads, maintenance, markings and engines:
    [Part 33 contains, Part 39 is, Part 43 sets, Part 45 covers]
  which part of the regs covers airworthiness directives: [Part 39 is]
  which part covers registration marks and data plates: [Part 45 covers]
am-i-i-advisory-circulars:
  what is an advisory circular and is it mandatory to follow: [An advisory circular, An AC is]
  how are advisory circulars numbered: [The first part, The number after, A final letter]
  are advisory circulars mandatory: [An AC is, An AC neither]
  is an advisory circular law: [An AC is, An AC neither]
am-i-i-airworthiness-directives:
  how do I read an ad number: [An airworthiness directive]
  what is an emergency ad: [An Emergency AD calls, An Emergency AD binds]
  types of ads: [Most ADs start, An urgent AD, An Emergency AD calls]
  what is an saib: [A Special Airworthiness]
  how do I find which ads apply to an aircraft: [A complete AD, Deciding whether an]
  what do the numbers in an ad number mean: [An airworthiness directive]
  is an saib mandatory: [A Special Airworthiness]
  how do I find all the ads for an airplane: [Deciding whether an, A complete AD]
am-i-i-type-certificate-data-sheets:
  what is a tcds: [A type certificate, An aircraft TCDS]
  what information is in a tcds: [An aircraft TCDS, The aircraft TCDS, Seats and their]
  where do I find which engines and props are approved for an aircraft: [An aircraft TCDS]
  where do I look up the approved fuel grade, limits and weights for an aircraft:
    [An aircraft TCDS, The aircraft TCDS, Seats and their]
  where do I find which engines and props are approved for an airplane: [An aircraft TCDS]
am-i-i-supplemental-type-certificates:
  what is an stc and when is one needed: [A supplemental type, An STC adds]
  can I use someone else's stc: [Having a copy, The STC and]
  aircraft specifications vs tcds: [Aircraft Specifications are, The FAA no]
am-i-i-manufacturer-manuals:
  what is in the structural repair manual: [The structural repair, The SRM also]
  what is the ipc for: [The illustrated parts]
  maintenance manual vs overhaul manual: [The aircraft maintenance, An overhaul manual]
  where do I look up a part number: [The illustrated parts]
  which manual has skin repairs: [The structural repair]
am-i-i-service-bulletins:
  are service bulletins mandatory: [A service bulletin is, A service bulletin (SB)]
  what are instructions for continued airworthiness: [Instructions for Continued, The ICA describe]
  do I have to comply with a mandatory service bulletin under part 91: [A service bulletin is]
  what is a service bulletin: [A service bulletin (SB)]
  what is a cmm: [A component maintenance]
am-i-i-form-337:
  when do I need a form 337: [FAA Form 337]
  who signs the 337 for return to service: [Item 7 is, Item 6 is]
  what is a field approval: [Item 3 is]
  who signs a 337 for return to service: [Item 7 is, Item 6 is]
  what goes on the back of a 337: ["Item 8, on"]
am-i-i-form-8130-3:
  what is an 8130-3 tag for: [FAA Form 8130-3, Form 8130-3 is]
  what is a yellow tag or authorized release certificate: [FAA Form 8130-3]
  what is an 8130 tag: [FAA Form 8130-3]
  does an 8130-3 mean I can install the part: [A return-to-service Form]
am-i-i-malfunction-or-defect-report:
  how do I report a malfunction or defect: ["A Malfunction or Defect Report, FAA", A mechanic who]
  how do I tell the faa about a part that keeps failing:
    [A mechanic who, "A Malfunction or Defect Report, FAA"]
am-i-i-approved-and-acceptable-data:
  approved data vs acceptable data:
    [Approved data are, Every piece of, Acceptable data are data, Acceptable data are enough]
  what data is needed for a major repair: [Every piece of, Approved data are]
  what data do I need for a minor repair: [Acceptable data are enough]
am-i-i-part-marking:
  what is a pma part and how is it marked: [A part made]
  how do I tell a part is pma: [A part made]
am-i-i-warning-and-caution-colors:
  red vs amber annunciator lights: [A red light, "A yellow, or"]
  warning vs caution light colors: [A red light, "A yellow, or", A green light]
am-i-i-suspected-unapproved-parts:
  what do I do with a suspected unapproved part:
    [A suspected unapproved part should, A mechanic with, AC 21-29 explains]
  I think a part is counterfeit, what do I do with it:
    [A suspected unapproved part should, A mechanic with]
