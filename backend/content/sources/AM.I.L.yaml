- id: am-i-l-definitions
  title: "AC 120-72A"
  section: "Par. 5 Definitions"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_120-72A_Ed_Update_(1-31-23).pdf#page=2"
  last_reviewed_at: 2027-01-09
  text: >-
    Human factors is the field that studies human abilities and limits and applies that knowledge to
    equipment, procedures, jobs and organizations. Ergonomics is the science of fitting the work,
    the conditions and the equipment to the worker. Safety culture is an attitude, shared across a
    whole organization, that puts safety first in how people do their work. A Safety Management
    System (SMS) is a formal, top-down way of managing safety risk, with defined structures,
    accountabilities, policies and procedures. Leadership is the ability to direct and coordinate a
    group and get its members working as a team. Maintenance Resource Management (MRM) is an older
    term for keeping communication and safety effective in maintenance. The Dirty Dozen are the
    twelve most common causes of maintenance error. Six are shortages: of communication, knowledge,
    teamwork, resources, assertiveness and awareness. The other six are complacency, distraction,
    fatigue, pressure, stress and norms.

- id: am-i-l-organizational-culture
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Evolution of Maintenance Human Factors (pp. 14-7 to 14-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=630"
  last_reviewed_at: 2027-01-09
  text: >-
    An organization's response to error shapes whether its mechanics report problems. Early
    crackdown programs tried to control behavior through fear and punishment, with communication
    running one way from management. Crackdowns drive errors into hiding, and the hidden errors
    surface later, often at a worse moment. Positive motivation and better morale have proved more
    effective at improving maintenance safety. In the 1990s, U.S. airlines began training
    maintenance staff in communication, teamwork and shared decision making, and quality improved.
    Safe companies encourage cooperation among workers, managers and owners, and reward people who
    find ways to improve the system. A good human factors program also designs jobs around human
    limits. Such a program matches tasks to each person's size, strength and eyesight, plans rest
    breaks, provides proper lighting, and offers yearly vision and hearing tests.

- id: am-i-l-pear-model
  title: "FAA-H-8083-30B, Chapter 14"
  section: "The PEAR Model (pp. 14-9 to 14-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=632"
  last_reviewed_at: 2027-01-09
  text: >-
    The PEAR model sums up maintenance human factors as People, Environment, Actions and Resources.
    People covers the physical, physiological, psychological and social traits of those who do the
    job. Environment has two parts. The physical environment includes temperature, humidity,
    lighting, noise, cleanliness and workplace design. The organizational environment includes
    cooperation, communication, shared values, mutual respect and company culture. Actions are the
    steps that a job requires, and a job task analysis identifies the knowledge, skills and
    attitudes needed for each. Resources are anything needed to get the job done. Tangible resources
    include tools, lifts, test equipment, manuals and protective clothing. Less tangible resources
    include the number and qualifications of staff and the time allowed. In a safe culture, each
    person understands how their own role adds to the safety of the whole operation.

- id: am-i-l-meda
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Maintenance Error Decision Aid (pp. 14-10 to 14-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=633"
  last_reviewed_at: 2027-01-09
  text: >-
    The Maintenance Error Decision Aid (MEDA) is a process, developed by Boeing, for finding the
    root causes of maintenance errors instead of assigning blame. Blaming and retraining one
    employee leaves the contributing factors in place, so the error tends to recur. MEDA rests on
    three principles: mechanics want to do good work, an error usually has several contributing
    factors, and most of those factors can be managed. The five MEDA steps are event, decision,
    investigation, prevention strategies and feedback. The organization picks an event, decides
    whether maintenance was involved, and records the error and its contributing factors. The
    organization then ranks, carries out and tracks improvements. Finally, feedback tells the
    workforce what has changed. MEDA is a long-term commitment, and a highly visible event may be a
    poor place to start, because the attention can intimidate the people involved.

- id: am-i-l-shel-and-swiss-cheese
  title: "FAA-H-8083-30B, Chapter 14"
  section: "The SHEL Model and Reason's Model of Accident Causation (pp. 14-11 to 14-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=634"
  last_reviewed_at: 2027-01-09
  text: >-
    The SHEL model examines how a person interacts with Software, Hardware, Environment and
    Liveware. Software in SHEL means procedures and information, such as the layout of manuals and
    checklists, symbols and language, as well as computer programs. Hardware covers tooling and the
    location and accessibility of components. Environment covers time of day, lighting, noise,
    temperature and humidity. Liveware means other people, including managers, coworkers and family.
    James Reason's Swiss cheese model pictures a system's defenses as slices with holes in them, and
    an accident happens only when the holes in all of the slices line up. An active failure has an
    immediate effect, as when an aircraft slips off a badly placed jack. A latent failure comes from
    a much earlier decision and lies dormant, as when a company declines to buy the proper jacks.

- id: am-i-l-error-types
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Human Error; Types of Errors (p. 14-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=636"
  last_reviewed_at: 2027-01-09
  text: >-
    Human error is an action whose consequences the person did not intend. Error cannot be
    eliminated, but it can be managed, so training and inspections aim to expose errors before they
    do harm as well as to prevent them. An unintentional error may be a slip or a mistake. A slip is
    an error in carrying out an action, such as transposing the digits of a torque value. A mistake
    is an error of judgment that comes from faulty reasoning, carelessness or too little knowledge.
    A violation is different from both: the person knowingly departs from a procedure, standard,
    regulation or safe practice. An active error is the individual act that is plain to see in an
    event. A latent error is an organizational problem that led up to the event, such as a broken
    ladder that nobody replaced.

- id: am-i-l-shift-turnover
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Lack of Communication (pp. 14-13 to 14-14)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=636"
  last_reviewed_at: 2027-01-09
  text: >-
    Shift turnover is the handing of an unfinished job from one mechanic to another, and is where a
    lack of communication is most dangerous. Finished steps are often hidden by parts installed
    later, so the incoming mechanic cannot simply look and see what was done. A proper turnover is
    both written and oral. The two mechanics meet face to face, review the paperwork, discuss the
    completed work and any difficulties, and identify the next step. When a meeting is impossible, a
    phone call can supply the oral turnover. Work should not continue until both forms of turnover
    have taken place, and the absence of either is a warning that an error may follow. Each step is
    signed off, as it is performed, by the mechanic who did the work. Facts must be kept distinct
    from guesses, so that the job is completed as if one person had done it all.

- id: am-i-l-complacency
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Complacency; Lack of Knowledge (pp. 14-14 to 14-15)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=637"
  last_reviewed_at: 2027-01-09
  text: >-
    Complacency is the false confidence that grows with experience and repetition. A mechanic who
    has inspected an item many times without finding a fault may begin to skim it or skip it. Doing
    work without recording it, or recording work that was not done, is a sign of complacency. The
    defense is to expect to find a fault every time, to stay mentally engaged, and to follow the
    written procedure. A mechanic should read each item before signing and never sign for work that
    was not performed. Lack of knowledge is a separate hazard, because aircraft differ and
    procedures change. The defenses against lack of knowledge are current data, training on the
    type, and advice from an experienced mechanic or the manufacturer's technical representative.
    Delaying a job is better than doing the job wrong.

- id: am-i-l-distraction-and-teamwork
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Distraction; Lack of Teamwork (pp. 14-15 to 14-16)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=638"
  last_reviewed_at: 2027-01-09
  text: >-
    A distraction is anything, from a phone call to a family worry, that takes a mechanic's mind off
    the task. Distractions cause an estimated 15 percent of maintenance errors, because a detail is
    easily skipped when work resumes. After an interruption, a good practice is to restart three
    steps before the point where the work stopped. Signing each step only when it is finished also
    helps. Unfinished work is marked or tagged. A connector on an incomplete installation is left
    visibly disconnected, since people assume that a connected component is finished. Fasteners are
    torqued and safetied as soon as their step is complete. Teamwork means that everyone understands
    and agrees on what is to be done. During a job such as a landing gear swing, team members
    communicate, watch out for one another, and reach a shared decision about airworthiness.

- id: am-i-l-fatigue
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Fatigue (pp. 14-16 to 14-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=639"
  last_reviewed_at: 2027-01-09
  text: >-
    Fatigue is a mental, physical or emotional state that impairs thinking, judgment, reaction time,
    coordination and alertness. The main cause of fatigue is too little sleep, and stress and
    overwork add to it. Symptoms include poor short-term memory, fixation on minor matters, mood
    swings and lowered standards. A fatigued person may feel wide awake, so coworkers often notice
    fatigue first. Circadian rhythm is the daily rise and fall of body temperature, alertness and
    other functions. Night shifts put work at the low point of that rhythm and make sleep harder.
    The real remedy for fatigue is regular sleep, with eight to nine hours a day recommended.
    Caffeine and other stimulants help only briefly, leave the fatigue in place and can spoil later
    sleep. A tired mechanic should avoid working alone, have the work checked by someone else, and
    keep complex tasks away from the circadian low.

- id: am-i-l-pressure-and-assertiveness
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Pressure; Lack of Assertiveness (pp. 14-22 to 14-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=645"
  last_reviewed_at: 2027-01-09
  text: >-
    Pressure is the demand to finish work quickly, and may come from the schedule, from management
    or from the mechanic's own mind. Self-induced pressure arises when a mechanic takes ownership of
    a problem that someone else created. The defenses are to ask for help, have the work checked,
    and tell management when a deadline is unrealistic or unsafe. Quality and safety are never
    traded for time. Assertiveness is stating opinions, concerns and needs in a positive,
    constructive way, and is not the same as aggression. An assertive mechanic states the problem
    directly, explains the consequences, proposes a solution and asks for the other person's view.
    Raising one issue at a time, backed by facts and documents, works best. Failing to speak up when
    something seems wrong has led to many fatal accidents.

- id: am-i-l-stress
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Stress (pp. 14-24 to 14-25)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=647"
  last_reviewed_at: 2027-01-09
  text: >-
    Stress is a person's response to the demands placed on them, and its causes are called
    stressors. People differ, so a deadline that stresses one mechanic may be routine for another.
    Physical stressors come from the workplace and include heat, cold, noise, poor lighting and
    confined spaces. Poor lighting makes manuals hard to read and defects easy to miss, and noise
    makes concentration difficult. Psychological stressors are emotional, such as illness or death
    in the family, money worries, marital trouble, conflict with coworkers and anxiety about a job.
    Physiological stressors come from the state of the body and include illness, hunger, poor
    nutrition, lack of sleep and changing shift schedules. Working while sick leaves less energy for
    the task, and missed meals can bring headaches and shaking. Every kind of stressor can lower the
    quality of maintenance.

- id: am-i-l-norms
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Lack of Awareness; Norms (p. 14-26)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=649"
  last_reviewed_at: 2027-01-09
  text: >-
    Norms are a group's unwritten rules, the way things are normally done. Norms form when people
    facing an unclear situation copy one another, and newcomers gain acceptance by going along. Some
    norms are harmless, but unsafe norms include taking shortcuts, working from memory and signing
    off unfinished tasks. Newcomers spot unsafe norms more easily than long-time members do,
    although newcomers rarely have the standing to change them. A shop should therefore listen to
    its new people. Supervisors must hold everyone to the same standard, and a professional mechanic
    follows the written procedure even when the group does not. Lack of awareness is a failure to
    foresee all of the consequences of an action. Awareness fades when a task is repeated many
    times, so each repetition should be treated like the first.

- id: am-i-l-common-errors
  title: "FAA-H-8083-30B, Chapter 14"
  section: "Example of Common Maintenance Errors (pp. 14-28 to 14-29)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=651"
  last_reviewed_at: 2027-01-09
  text: >-
    Common maintenance errors were identified in studies by the United Kingdom Civil Aviation
    Authority. The list begins with components installed incorrectly, wrong parts fitted, and wiring
    discrepancies such as crossed connections. Other frequent errors are tools and parts left
    behind, missed lubrication, unsecured panels and cowlings, unsecured fuel or oil caps, and lock
    pins left in place. Following the job card prevents each of these errors, and a mechanic should
    treat the card as new every time. Historically, human factors account for about 80 percent of
    aviation accidents and machine failures for about 20 percent. An accident usually follows a
    chain of events, a series of human errors that was allowed to build. Breaking any link of that
    chain during maintenance greatly lowers the chance of the accident.
