am-i-i-definitions:
  major vs minor repair: [A major repair, A repair is, Every other repair]
  what is a major alteration vs a minor one: [A major alteration, Every other repair]
  what is time in service: [Time in service]
  what is preventive maintenance: [Preventive maintenance consists]
  major repair vs major alteration: [A major repair, A major alteration]
  what counts as maintenance: [Maintenance is defined]
  what is an appliance: [An appliance is]
am-i-i-regulatory-framework:
  which far parts cover ads, maintenance, markings and engines:
    [Part 33 contains, Part 39 is, Part 43 sets, Part 45 covers]
am-i-i-advisory-circulars:
  what is an advisory circular and is it mandatory to follow: [An advisory circular, An AC is]
  how are advisory circulars numbered: [The first part, The number after, A final letter]
am-i-i-airworthiness-directives:
  how do I read an ad number: [An airworthiness directive]
  what is an emergency ad: [An Emergency AD calls, An Emergency AD binds]
  types of ads: [Most ADs start, An urgent AD, An Emergency AD calls]
  what is an saib: [A Special Airworthiness]
  how do I find which ads apply to an aircraft: [A complete AD, Deciding whether an]
am-i-i-type-certificate-data-sheets:
  what is a tcds: [A type certificate, An aircraft TCDS]
  what information is in a tcds: [An aircraft TCDS, The aircraft TCDS, Seats and their]
  where do I find which engines and props are approved for an aircraft: [An aircraft TCDS]
  where do I look up the approved fuel grade, limits and weights for an aircraft:
    [An aircraft TCDS, The aircraft TCDS, Seats and their]
am-i-i-supplemental-type-certificates:
  what is an stc and when is one needed: [A supplemental type, An STC adds]
am-i-i-manufacturer-manuals:
  what is in the structural repair manual: [The structural repair, The SRM also]
  what is the ipc for: [The illustrated parts]
  maintenance manual vs overhaul manual: [The aircraft maintenance, An overhaul manual]
am-i-i-service-bulletins:
  are service bulletins mandatory: [A service bulletin is, A service bulletin (SB)]
  what are instructions for continued airworthiness: [Instructions for Continued, The ICA describe]
am-i-i-form-337:
  when do I need a form 337: [FAA Form 337]
  who signs the 337 for return to service: [Item 7 is, Item 6 is]
  what is a field approval: [Item 3 is]
am-i-i-form-8130-3:
  what is an 8130-3 tag for: [FAA Form 8130-3, Form 8130-3 is]
  what is a yellow tag or authorized release certificate: [FAA Form 8130-3]
am-i-i-malfunction-or-defect-report:
  how do I report a malfunction or defect: ["A Malfunction or Defect Report, FAA", A mechanic who]
am-i-i-approved-and-acceptable-data:
  approved data vs acceptable data:
    [Approved data are, Every piece of, Acceptable data are data, Acceptable data are enough]
  what data is needed for a major repair: [Every piece of, Approved data are]
am-i-i-part-marking:
  what is a pma part and how is it marked: [A part made]
am-i-i-warning-and-caution-colors:
  red vs amber annunciator lights: [A red light, "A yellow, or"]
am-i-i-suspected-unapproved-parts:
  what do I do with a suspected unapproved part:
    [A suspected unapproved part should, A mechanic with, AC 21-29 explains]
