cfr-65-11:
  can I get an a&p with a drug conviction or criminal record: [A federal or, A drug conviction]
  how long after my certificate is revoked can I reapply: [A person who]
  will a dui, felony or drug charge stop me from getting my a&p: [A federal or, A drug conviction]
  will a drug charge keep me from getting my a&p: [A federal or, A drug conviction]
  certificate got revoked, when can I reapply: [A person who]
cfr-65-15:
  does an a&p certificate expire or need renewing: [A mechanic certificate]
  how long is a temporary certificate good for: [A temporary mechanic, The FAA issues]
  do I have to renew my a&p every year: [A mechanic certificate]
  how long is an a&p good for: [A mechanic certificate]
  I passed, what do I use until my permanent card arrives: [A temporary mechanic, The FAA issues]
cfr-65-16:
  I lost my certificate, how do I get a replacement: [A lost or, While waiting for]
  how do I change the name on my certificate after getting married: [To change the]
  my a&p card was stolen or destroyed: [A lost or, While waiting for]
  lost my a&p card, how do I get another: [A lost or, While waiting for]
  got married, how do I change the name on my certificate: [To change the]
cfr-65-17:
  what is the passing score: [The minimum passing, The 70 percent]
  I failed a test, how soon can I retake it: [An applicant who, An applicant may]
  who can sign me off to retest: [The retest statement, In the statement]
  what grade do I need, did I pass: [The minimum passing]
  I failed the oral or practical, what now: [An applicant who, An applicant may]
  can I retest sooner than 30 days: [An applicant may, The retest statement]
  I failed my general, airframe or powerplant written: [An applicant who, An applicant may]
  how long do I have to wait after failing airframe or powerplant again:
    [An applicant who, An applicant may]
  failed my practical, when can I try again: [An applicant who, An applicant may]
cfr-65-18:
  what happens if I get caught cheating on the written: [Cheating on an, Cheating also allows]
cfr-65-21:
  I moved, how long do I have to tell the faa my new address: [A change of, The notice of]
  do I have to report a change of address: [A change of, The address change]
  I moved to a new place, do I have to tell the faa: [A change of]
cfr-65-71:
  how old do I have to be to get an a&p: [Eligibility for a]
  requirements to get an a&p: [Eligibility for a, An applicant must]
  do I need to speak english: [The English requirement, An applicant who]
  do I need a high school diploma, ged or medical: [The eligibility rule]
  how long do I have to finish all my tests: [Eligibility for a]
  what ratings can a mechanic get: [A mechanic certificate]
  how do I add a second rating: [A certificated mechanic]
  can I get just the airframe or powerplant rating or do I need both: [A mechanic certificate]
  minimum age for a mechanic certificate: [Eligibility for a]
  time limit to pass all the written, oral and practical tests: [Eligibility for a]
  do all three writtens have to be passed within 2 years: [Eligibility for a]
  do I need a ged or a medical for an a&p: [The eligibility rule]
  can I get only the airframe rating: [A mechanic certificate]
  do I have to speak english: [The English requirement]
  how long do I have to finish all the tests: [Eligibility for a]
cfr-65-75:
  can I take the general test early, before I graduate: [The general written, The document for]
  do I have to pass the writtens before the oral and practical: [Every section of]
  can I take the written before I have the experience: [An applicant normally, The general written]
  what order do I take the tests in: [Every section of]
  do I have to pass the writtens before the o&p: [Every section of]
cfr-65-77:
  how many months of experience do I need for one rating:
    ["One rating, airframe", Both ratings together]
  how many months of experience do I need for both ratings:
    [Both ratings together, "One rating, airframe"]
  can I get my a&p without going to school:
    [The experience requirement, "One rating, airframe", Both ratings together]
  I have worked in a shop for years, is that enough to test:
    ["One rating, airframe", Both ratings together, An applicant who qualifies through work]
  do I have to go to a part 147 school: [Attending a school, The experience requirement]
  does a school graduate need work experience too: [An applicant who qualifies through a]
  how long does ojt take for just airframe or powerplant: ["One rating, airframe"]
  how long does ojt take for an a&p: [Both ratings together, "One rating, airframe"]
  what are the ways to qualify for an a&p:
    [The experience requirement, "One rating, airframe", Both ratings together]
cfr-65-79:
  can I take the oral and practical before graduating: [Section 65.80 lets, For early oral]
cfr-65-81:
  what can an a&p do and not do:
    [The general privileges, A mechanic may not make major, A mechanic may not make any]
  can an a&p repair instruments: [A mechanic may not make any]
  can an a&p do major repairs on a propeller: [A mechanic may not make major]
  can I supervise or sign off a job I have never done before:
    [Before supervising a, A mechanic who, A mechanic can]
  do I need the manual to do a job: [A mechanic may use]
  can an a&p repair an altimeter or airspeed indicator: [A mechanic may not make any]
  can I open up and fix a gauge or instrument: [A mechanic may not make any]
  can I sign off a job I have never done before: [Before supervising a, A mechanic can]
  can an a&p straighten a bent prop: [A mechanic may not make major]
cfr-65-83:
  how do I stay current as a mechanic: [The recent experience, Qualifying activity includes]
  I have not worked as a mechanic in years, can I still sign off work:
    [The recent experience, A mechanic who, A lapse in]
  what is the recent experience rule: [The recent experience, Qualifying activity includes]
  do I lose my a&p if I do not use it: [A lapse in, The recent experience]
  how do I get current again after a break: [A mechanic who, The recent experience]
  how many months or hours must I work to stay current:
    [The recent experience, Qualifying activity includes]
  have not worked on planes in years, can I still sign off work:
    [The recent experience, A mechanic who]
  how do I stay current as an a&p: [The recent experience]
cfr-65-85:
  what can I sign off with only an airframe rating:
    [The airframe rating lets, An airframe-rated mechanic, The airframe rating gives]
  can I work on or sign off an engine with only an airframe rating: [The airframe rating gives]
  can an a&p sign off a major repair or 337: [The airframe mechanic's, The airframe rating lets]
  can an a&p sign off a major repair: [The airframe mechanic's]
  can I do a 100 hour with only an airframe rating: [An airframe-rated mechanic]
cfr-65-87:
  what can I sign off with only a powerplant rating:
    [The powerplant rating lets, A powerplant-rated mechanic, The powerplant rating gives]
  which rating covers propellers: [Propellers belong to]
  can a powerplant mechanic do a 100 hour: [A powerplant-rated mechanic]
cfr-65-89:
  do I have to carry or display my certificate at work: [The display rule requires, The rule does]
  who can ask to see my certificate:
    [A mechanic must show, A mechanic must also, Law enforcement officers]
  do I have to show my certificate to an faa inspector or police:
    [A mechanic must show, Law enforcement officers]
  where do I keep my certificate: [The display rule requires]
  do I have to carry my a&p certificate at work: [The display rule requires, The rule does]
cfr-65-91:
  requirements to get an ia:
    [To qualify for, The IA applicant must, The IA applicant needs, The applicant also, "Finally, the applicant"]
  how long must I hold my a&p before an ia: [To qualify for, The IA applicant must]
  I failed the ia test: [An applicant who]
  what is an ia: [An inspection authorization, To qualify for]
cfr-65-93:
  when does an ia expire and how is it renewed:
    [An inspection authorization, To renew an, The qualifying activities]
cfr-65-95:
  what can an ia do that an a&p cannot: [The privileges of]
  who can sign off an annual inspection: [The privileges of, An IA holder must]
  who approves a major repair for return to service: [The privileges of, An IA holder may]
  can an ia supervise someone else doing the annual: [An IA holder must]
cfr-65-101:
  repairman vs mechanic certificate: [A repairman certificate, Unlike a mechanic]
  requirements for a repairman certificate: [A repairman applicant, The repairman applicant]
  can a repairman take the certificate to another employer:
    [A repairman certificate, Unlike a mechanic]
  repairman vs a&p mechanic: [Unlike a mechanic, A repairman certificate]
cfr-43-1:
  what does part 43 cover: [Part 43 is, The rules of]
cfr-43-2:
  overhauled vs rebuilt: [An overhauled item, A rebuilt item goes, The difference between]
cfr-43-3:
  can a student or apprentice work on aircraft without a certificate:
    [An uncertificated person, The supervisor must]
  can I supervise someone doing a 100 hour inspection: [A supervised person]
  can a pilot or owner work on his own plane: [A certificated pilot]
  who is allowed to perform maintenance: [The persons authorized, An uncertificated person]
  can I work on planes before I am certified: [An uncertificated person, The supervisor must]
  who can do preventive maintenance: [A certificated pilot, The persons authorized]
  can I work on planes before I have my a&p: [An uncertificated person, The supervisor must]
  can an apprentice do a 100 hour under supervision: [A supervised person]
  can an owner change their own oil or tires: [A certificated pilot]
cfr-43-7:
  who can approve an aircraft for return to service: [Mechanics and inspection, A pilot with]
cfr-43-9:
  what has to be in a maintenance logbook entry under 43.9:
    [A maintenance entry must describe, A maintenance entry must carry, If somebody other]
  is total time required in a maintenance entry: [Total time in]
  what does my signature in the logbook mean: [The signature is]
  what do I write in the logbook after a repair:
    [A maintenance entry must describe, A maintenance entry must carry, If somebody other]
cfr-43-10:
  what do I do with a removed life limited part: [Whoever removes a, Accepted controls are]
  what do I do with a timed out life limited part: [Whoever removes a, Accepted controls are]
cfr-43-11:
  what goes in an annual or 100 hour inspection entry under 43.11:
    [An inspection entry, The entry carries, For an aircraft that passes]
  what happens if an aircraft fails its annual: [For an aircraft that fails, The inspector signs]
  plane fails its annual, what goes in the logbook:
    [For an aircraft that fails, The inspector signs]
  what goes in a 100 hour or annual sign off:
    [An inspection entry, The entry carries, For an aircraft that passes]
cfr-43-13:
  do I have to follow the maintenance manual, what does 43.13 say:
    [A mechanic must follow, Workmanship and materials]
  do I have to use the special tool the manual calls for: [When the manufacturer]
  do I have to follow the manufacturer's manual: [A mechanic must follow]
cfr-43-15:
  is an engine runup required after an annual or 100 hour: [Before approving a, The piston engine]
  do I need a checklist for a 100 hour: [A checklist must, The checklist may]
cfr-43-16:
  what is in the airworthiness limitations section: [Airworthiness limitations are]
  are airworthiness limitations mandatory: [Airworthiness limitations are, Anyone who performs]
cfr-43-appendix-a-major-alterations:
  examples of major alterations:
    [Major alterations are, Airframe major alterations, Changing the basic]
cfr-43-appendix-a-major-repairs:
  where is the list of major repairs, with examples:
    [Major repairs are, Airframe major repairs, Repairing damage larger]
  can an a&p straighten a bent propeller blade: [Propeller major repairs]
cfr-43-appendix-a-preventive-maintenance:
  examples of preventive maintenance and where it is listed:
    [Preventive maintenance is, Landing gear preventive, Engine preventive maintenance, Replacing safety wire]
  can an owner change his own oil filter, tires or spark plugs:
    [Engine preventive maintenance, Landing gear preventive]
cfr-43-appendix-b:
  how many copies of a 337, who gets them and how soon:
    [FAA Form 337, One signed copy, The other copy]
  where do the copies of a 337 go: [One signed copy, The other copy, FAA Form 337]
  how long do I have to send a 337 to the faa: [The other copy]
cfr-43-appendix-d:
  where is the scope of an annual or 100 hour inspection listed:
    ["Part 43, appendix", Appendix D covers]
  what is done first before starting an annual or 100 hour: [Before either inspection]
cfr-39-3:
  what is an ad and is it mandatory: [An airworthiness directive, Compliance with an]
  who issues ads and why: [The FAA issues, An airworthiness directive]
  can I fly with an ad not complied with: [Compliance with an, Every flight or]
  do I legally have to comply with an ad: [Compliance with an, An airworthiness directive]
cfr-39-19:
  what is an amoc: [An alternative method]
cfr-39-27:
  who issues a special flight permit: [The local Flight]
  the ad and the service bulletin disagree, which wins: [Where an AD]
cfr-91-403:
  who is responsible for keeping an aircraft airworthy and complying with ads:
    [Primary responsibility for]
  who is responsible for ad compliance, owner or mechanic: [Primary responsibility for]
cfr-91-407:
  when is a test flight required after maintenance: [An operational check, No check flight]
cfr-91-409:
  when is a 100 hour inspection required: [A 100-hour inspection is]
  can I fly over the 100 hour and by how much: [The 100-hour limit, Any overflown time]
  how long is an annual good for, when is it due: [An annual inspection is]
  can an annual count as a 100 hour: [An annual inspection satisfies, A 100-hour inspection counts]
  can you go past a 100 hour inspection: [The 100-hour limit, Any overflown time]
  annual was signed in march, when is it due: [An annual inspection is]
cfr-91-417:
  how long must maintenance records be kept:
    [Records of maintenance, Permanent records must, The permanent records show]
  which records transfer when an aircraft is sold:
    [Permanent records must, The permanent records show, The permanent records also]
  how is ad compliance recorded: [An AD record]
  who keeps the maintenance records: [Aircraft maintenance records]
  how long does an owner keep annual and 100 hour inspection records: [Records of maintenance]
  how long do maintenance records have to be kept: [Records of maintenance, Permanent records must]
  what do I record for ad compliance: [An AD record]
cfr-91-421:
  who can zero time an engine: [A zero-time engine, An overhaul by]
cfr-91-213:
  what is an mel: [A minimum equipment]
  can an aircraft fly with inoperative equipment: [Without an MEL, A deferred item]
  something is inoperative and there is no mel: [Without an MEL, A deferred item]
cfr-147-17:
  how many hours is a part 147 school: [Part 147 sets]
cfr-3-403:
  what happens if I falsify or pencil whip a logbook entry:
    [The penalty for, Falsification is making]
  what happens if I pencil whip a logbook entry: [The penalty for, Falsification is making]
ac-65-30b-civilian-experience:
  how do I document or prove my ojt experience:
    [The applicant takes, Acceptable evidence includes, A personal maintenance]
  how many hours is 18 or 30 months of experience: [The FAA counts]
  who signs off my work hours so I can test: [The applicant takes, Acceptable evidence includes]
  does part time work count, how many hours make a month: [The FAA counts]
  how do I document my ojt hours for the faa: [Acceptable evidence includes, A personal maintenance]
  does my ojt have to cover every acs subject: [The experience does]
ac-65-30b-military-experience:
  does my military time as a crew chief count toward an a&p:
    [Military aviation maintenance, Appendix A of, A service member]
  what paperwork proves military experience: [A service member, A veteran may, An applicant may]
  I was a navy, army or air force mechanic, what do I bring to the fsdo:
    [Other military applicants, A veteran may, An applicant may]
  does my mos qualify: [Military aviation maintenance, Appendix A of]
  does military tech school training time count: [Time in training]
  what is jsamtcc: [A service member]
  I was a marine corps or coast guard mechanic, can I test for my a&p:
    [Military aviation maintenance, A service member, Other military applicants]
  I was a crew chief, does that count toward an a&p:
    [Military aviation maintenance, Other military applicants, A veteran may]
  what paperwork does a veteran bring to the fsdo: [A veteran may, An applicant may]
ac-65-30b-applying-to-test:
  what form do I fill out to apply for the tests: [FAA Form 8610-2, A part 147, An applicant who]
  do I retake general when adding a second rating: [The general written]
  what tests do I have to take for an a&p: [Each mechanic rating, Knowledge testing centers]
  what is form 8610-2: [FAA Form 8610-2]
  do I need an faa inspector to sign me off to test: [An applicant who, A part 147]
  which form do I fill out to apply for my a&p: [FAA Form 8610-2, A part 147, An applicant who]
  who gives the written and who gives the o&p: [Knowledge testing centers]
  do I have to visit the fsdo if I graduated from a 147 school: [A part 147]
faa-knowledge-test-format:
  how many questions are on the written tests and what is the time limit:
    [The General knowledge, The Airframe knowledge, The Powerplant knowledge]
  what do I bring to be admitted to the written test: [To be admitted]
  how long is the general test: [The General knowledge]
  how long is the airframe test: [The Airframe knowledge]
  how long is the powerplant test: [The Powerplant knowledge]
  how many questions can I miss and still pass: [The passing score]
  how old do I have to be to take the written tests: [No minimum age]
  what are the three written tests: [The FAA mechanic]
  how many questions are on the general test: [The General knowledge]
faa-knowledge-test-registration:
  how do I sign up and schedule the written test: [Registration for an, The applicant then]
  can I use a calculator on the test: [On test day, "Notes, dictionaries, other"]
  what is an ftn: [Registration for an]
  can I bring a calculator to the written: [On test day, "Notes, dictionaries, other"]
faa-knowledge-test-report:
  how long are my written test results good for: [A written test, An applicant whose]
  what are the codes on my test report: [The test report, The examiner retests]
  I lost my test report: [A lost report]
  I passed my written years ago, has it expired: [A written test, An applicant whose]
  how long after the written do I have to take the o&p: [A written test, An applicant whose]
  how long are my written results good for: [A written test]
faa-oral-and-practical-test:
  who gives the oral and practical: [The oral and]
  what do I bring to the oral and practical: [The applicant brings]
  what happens in the oral and practical: [The oral test, The practical test]
  can I use references or books in the oral: [No reference material, The practical test]
  what do I bring to my dme: [The applicant brings]
  do I need my own tools for the practical: [The examiner supplies]
  what is a designated mechanic examiner: [The oral and]
  do I bring my own tools to the practical: [The examiner supplies]
  is the oral open book: [No reference material, The practical test]
  do I need photo identification for the o&p: [The applicant brings]
