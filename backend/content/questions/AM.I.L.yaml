- id: am-i-l-001
  acs_code: AM.I.L.K1
  stem: "Which statement describes a safety culture?"
  choices: ["A safety department takes over all responsibility for safety", "Management disciplines each mechanic who makes an error", "People at every level treat safety as the first priority in their work"]
  correct_index: 2
  explanation: "Safety culture is an attitude that runs through an entire organization. It shows in how everyone actually works, not in a department or a penalty."
  choice_explanations: ["A safety culture is shared by the whole organization and cannot be handed to one office.", "Punishing honest errors teaches people to hide them.", null]
  source_id: am-i-l-definitions
  difficulty: 1

- id: am-i-l-002
  acs_code: AM.I.L.K6
  stem: "A shop begins suspending any mechanic who reports making an error. What is the most likely long-term result?"
  choices: ["Errors are eliminated through extra care", "Errors are reported sooner and more fully", "Errors are concealed and come to light later"]
  correct_index: 2
  explanation: "Control through fear and punishment drives errors into hiding. The shop loses the chance to correct them before they matter."
  choice_explanations: ["Fear cannot stop unintentional errors.", "People avoid reporting what they will be punished for.", null]
  source_id: am-i-l-organizational-culture
  difficulty: 2

- id: am-i-l-003
  acs_code: AM.I.L.K5
  stem: "What does the human factors model PEAR stand for?"
  choices: ["People, Environment, Actions, Resources", "Pressure, Errors, Awareness, Reporting", "Procedures, Equipment, Aircraft, Records"]
  correct_index: 0
  explanation: "PEAR covers the people who do the job, the environment that they work in, the actions that they perform and the resources that they need. It is a memory aid for examining any maintenance situation."
  choice_explanations: [null, "These are human factors topics but not the model's four parts.", "This list leaves out the people, who are the center of the model."]
  source_id: am-i-l-pear-model
  difficulty: 1

- id: am-i-l-004
  acs_code: AM.I.L.K5
  stem: "Which problem belongs to a shop's organizational environment rather than its physical environment?"
  choices: ["Distrust between the mechanics and the inspectors", "Glare from the hangar's overhead lighting", "Noise from the adjoining sheet metal shop"]
  correct_index: 0
  explanation: "The organizational environment is made of cooperation, communication, respect and shared values. The physical environment is made of conditions such as light, noise and temperature."
  choice_explanations: [null, "Lighting is part of the physical environment.", "Noise is part of the physical environment."]
  source_id: am-i-l-pear-model
  difficulty: 2

- id: am-i-l-005
  acs_code: AM.I.L.K3
  stem: "What is the goal of a Maintenance Error Decision Aid (MEDA) investigation?"
  choices: ["To find the factors that contributed to an error", "To identify the employee who needs retraining", "To decide whether a rule was violated"]
  correct_index: 0
  explanation: "MEDA assumes that mechanics intend to do good work and that errors have several causes. Finding and fixing those causes prevents a repeat."
  choice_explanations: [null, "That is the blame-and-train cycle that MEDA is meant to break.", "MEDA is a prevention tool, not an enforcement process."]
  source_id: am-i-l-meda
  difficulty: 1

- id: am-i-l-006
  acs_code: AM.I.L.K3
  stem: "Three mechanics have installed the same seal backward in one year, and each was retrained afterward. What should the shop do next?"
  choices: ["Look for common causes, such as an unclear work card", "Repeat the training with a stricter test", "Issue a written warning to the latest of the three"]
  correct_index: 0
  explanation: "When different people make the same error, something in the task or the system is contributing. The error will keep recurring until that factor is found and fixed."
  choice_explanations: [null, "Retraining has already failed because it leaves the cause in place.", "Blaming one person does not explain why three made the same error."]
  source_id: am-i-l-meda
  difficulty: 3

- id: am-i-l-007
  acs_code: AM.I.L.K3
  stem: "A shop has investigated an event with MEDA and put prevention strategies in place. What is the remaining step?"
  choices: ["Deciding whether maintenance was involved", "Telling the workforce what has changed", "Recording who was at fault"]
  correct_index: 1
  explanation: "The last MEDA step is feedback. Mechanics need to know that the investigation led to changes in the maintenance system."
  choice_explanations: ["That decision comes before the investigation.", null, "MEDA looks for contributing factors and has no step for assigning fault."]
  source_id: am-i-l-meda
  difficulty: 2

- id: am-i-l-008
  acs_code: AM.I.L.K2
  stem: "What does the Swiss cheese model say about how accidents happen?"
  choices: ["One careless person defeats an otherwise perfect system", "Defenses wear away steadily as an aircraft grows older", "Weaknesses in several defenses line up at the same time"]
  correct_index: 2
  explanation: "Each defense has gaps, but another layer usually catches what slips through. An accident occurs when the gaps in all of the layers align."
  choice_explanations: ["The model assumes that every layer of defense has holes.", "The holes stand for human and organizational failures, not aircraft age.", null]
  source_id: am-i-l-shel-and-swiss-cheese
  difficulty: 2

- id: am-i-l-009
  acs_code: AM.I.L.K10
  stem: "A confusing checklist layout leads a mechanic to skip a step. Which element of the SHEL model is the checklist?"
  choices: ["Software", "Hardware", "Liveware"]
  correct_index: 0
  explanation: "In the SHEL model, software means procedures and information as well as computer programs. Manuals, checklists and symbols all belong to it."
  choice_explanations: [null, "Hardware means tools, equipment and components.", "Liveware means people."]
  source_id: am-i-l-shel-and-swiss-cheese
  difficulty: 2

- id: am-i-l-010
  acs_code: AM.I.L.K10
  stem: "Management declined to buy proper jacks last year. Today a mechanic misplaces a makeshift jack, and the airplane falls. Which is the latent failure?"
  choices: ["The mechanic's placement of the jack", "The damage done to the airplane's wing", "The decision not to buy proper jacks"]
  correct_index: 2
  explanation: "A latent failure is a decision or condition that lies dormant long before an event. It sets the stage for the active failure that triggers the accident."
  choice_explanations: ["That action had an immediate effect, which makes it the active failure.", "The damage is the outcome, not one of the failures that caused it.", null]
  source_id: am-i-l-shel-and-swiss-cheese
  difficulty: 3

- id: am-i-l-011
  acs_code: AM.I.L.K11
  stem: "A mechanic means to set a torque wrench to the specified 45 inch-pounds but dials in 54 without noticing. What kind of error is this?"
  choices: ["A violation", "A slip", "A latent error"]
  correct_index: 1
  explanation: "The mechanic had the right intention and carried it out wrongly. An unintentional error of action is a slip."
  choice_explanations: ["A violation is a knowing departure from the procedure.", null, "A latent error is an organizational condition that exists before the event."]
  source_id: am-i-l-error-types
  difficulty: 2

- id: am-i-l-012
  acs_code: AM.I.L.K11
  stem: "To save time, a mechanic knowingly skips a required leak check. How is this classified?"
  choices: ["As a slip", "As a violation", "As an honest mistake"]
  correct_index: 1
  explanation: "Intent is what separates a violation from an error. Choosing to depart from a required procedure is a violation even if no harm was meant."
  choice_explanations: ["A slip is an unintended error in carrying out an action.", null, "A mistake is unintentional, and this mechanic knew that the check was required."]
  source_id: am-i-l-error-types
  difficulty: 2

- id: am-i-l-013
  acs_code: AM.I.L.K2
  stem: "Which principle underlies the human factors approach to maintenance error?"
  choices: ["Error can be eliminated by enough training", "Error is confined to inexperienced mechanics", "Error is unavoidable, but it can be managed"]
  correct_index: 2
  explanation: "Everyone makes errors. A good system tries to prevent them and also to make them visible before they cause harm."
  choice_explanations: ["Training reduces error, but well-trained people still make errors.", "Experience brings its own risks, such as complacency.", null]
  source_id: am-i-l-error-types
  difficulty: 1

- id: am-i-l-014
  acs_code: AM.I.L.K9
  stem: "What does a proper turnover of an unfinished job include?"
  choices: ["Both up-to-date paperwork and an oral briefing", "Signed paperwork, with a briefing if problems arose", "An oral briefing, with the paperwork signed at the end"]
  correct_index: 0
  explanation: "The paperwork records which steps are complete, and the conversation passes on difficulties and the next step. If either is missing, an error becomes more likely."
  choice_explanations: [null, "The oral turnover is needed every time, not just after trouble.", "Steps must be signed as they are done, by the person who did them."]
  source_id: am-i-l-shift-turnover
  difficulty: 1

- id: am-i-l-015
  acs_code: AM.I.L.K9
  stem: "At shift change, the outgoing mechanic believes, but did not see, that a coworker torqued a fitting. The step is unsigned. How should it be handed over?"
  choices: ["Report the torque as unverified", "Sign the step on the coworker's behalf", "Report it as done but not yet signed"]
  correct_index: 0
  explanation: "A turnover has to separate what is known from what is assumed. Calling the torque unverified tells the incoming mechanic to confirm it before later work hides the fitting."
  choice_explanations: [null, "A step is signed by the mechanic who performed it, never on someone else's assumption.", "This passes on a guess as a fact, so the fitting may never be torqued."]
  source_id: am-i-l-shift-turnover
  difficulty: 2

- id: am-i-l-016
  acs_code: AM.I.L.K9
  stem: "On a job that will span several shifts, when should each step on the work card be signed?"
  choices: ["At the end of each shift, by the lead mechanic", "As it is completed, by the mechanic who did it", "At the end of the job, by the mechanic who finishes"]
  correct_index: 1
  explanation: "Signing each step as it is done keeps the card an accurate record. The next mechanic can then see exactly where the job stands."
  choice_explanations: ["Signing later relies on memory and on someone who did not do the work.", null, "That mechanic cannot vouch for hidden work done by others."]
  source_id: am-i-l-shift-turnover
  difficulty: 2

- id: am-i-l-017
  acs_code: AM.I.L.K10
  stem: "A mechanic has checked the same fitting on dozens of inspections without finding a crack and now barely glances at it. Which human factor is at work?"
  choices: ["Distraction", "Lack of knowledge", "Complacency"]
  correct_index: 2
  explanation: "Repetition without findings breeds false confidence. The defense is to approach every inspection expecting to find the fault."
  choice_explanations: ["Nothing has drawn the mechanic's attention away from the task.", "The mechanic knows the task well, and that familiarity is the problem.", null]
  source_id: am-i-l-complacency
  difficulty: 2

- id: am-i-l-018
  acs_code: AM.I.L.K8
  stem: "While closing out an inspection, a mechanic finds one unsigned item and cannot remember doing it. What should the mechanic do?"
  choices: ["Sign it, since it has passed on every earlier inspection", "Perform the item, and then sign for it", "Mark it as not applicable and close out"]
  correct_index: 1
  explanation: "A signature states that the work was done. An item is never assumed to be acceptable, so any doubt is settled by doing it."
  choice_explanations: ["Past results say nothing about the item's condition today.", null, "Marking a required item as not applicable makes the record false."]
  source_id: am-i-l-complacency
  difficulty: 2

- id: am-i-l-019
  acs_code: AM.I.L.K4
  stem: "A mechanic is called away in the middle of a procedure. Where should the work be resumed?"
  choices: ["At the step after the last one remembered", "Three steps before the point of interruption", "At the next step that needs an inspector"]
  correct_index: 1
  explanation: "Memory of the last moments before an interruption is unreliable. Going back three steps catches anything that was left partly done."
  choice_explanations: ["After a distraction, people often think that they were further along than they were.", null, "Jumping ahead skips the steps in between."]
  source_id: am-i-l-distraction-and-teamwork
  difficulty: 2

- id: am-i-l-020
  acs_code: AM.I.L.K6
  stem: "A mechanic must leave a component half installed. What best warns others that the job is incomplete?"
  choices: ["Plugging in its connector and leaving the bolts finger-tight", "Tagging it and leaving its connector visibly unplugged", "Closing its access panel and leaving the tools beside it"]
  correct_index: 1
  explanation: "People assume that a connected component is ready for use. A tag and an obviously open connection make the hazard plain to anyone who comes along."
  choice_explanations: ["A component that is hooked up looks finished.", null, "A closed panel hides the unfinished work."]
  source_id: am-i-l-distraction-and-teamwork
  difficulty: 2

- id: am-i-l-021
  acs_code: AM.I.L.K7
  stem: "Several mechanics are about to perform a landing gear retraction test. Which practice shows good teamwork?"
  choices: ["Relying on each person's experience instead of a briefing", "Agreeing on each person's actions before the gear moves", "Keeping silent so that the person at the controls can focus"]
  correct_index: 1
  explanation: "Teamwork means that everyone understands and agrees on what will be done. During the test, the members communicate and look out for each other."
  choice_explanations: ["Experienced people can still hold different ideas of what happens next.", null, "Team members need to communicate and warn one another."]
  source_id: am-i-l-distraction-and-teamwork
  difficulty: 2

- id: am-i-l-022
  acs_code: AM.I.L.K4
  stem: "What is circadian rhythm?"
  choices: ["The steady work pace that develops on a repetitive task", "The buildup of lost sleep over a long week of work", "The body's daily cycle of alertness and other functions"]
  correct_index: 2
  explanation: "Body temperature, alertness and attention follow a daily cycle. Errors are more likely during the low part of the cycle, when night shifts work."
  choice_explanations: ["Circadian rhythm follows the time of day, whatever the task.", "That is accumulated fatigue, not a daily cycle.", null]
  source_id: am-i-l-fatigue
  difficulty: 1

- id: am-i-l-023
  acs_code: AM.I.L.R2
  stem: "At 4 a.m., a tired mechanic still has a complex rigging job and some simple cleanup to do. Which plan best manages the risk?"
  choices: ["Drink strong coffee and finish the rigging while it lasts", "Do the cleanup and leave the rigging for someone rested", "Do the rigging alone, where nobody will be a distraction"]
  correct_index: 1
  explanation: "Complex tasks should be kept away from the low point of the circadian rhythm. Sleep is the real remedy for fatigue, and stimulants do not replace it."
  choice_explanations: ["Caffeine masks fatigue briefly and leaves the impairment in place.", null, "Working alone while fatigued removes the chance that someone catches an error."]
  source_id: am-i-l-fatigue
  difficulty: 3

- id: am-i-l-024
  acs_code: AM.I.L.K4
  stem: "Why should a crew watch one another for fatigue instead of relying on each person to speak up?"
  choices: ["Fatigue affects physical strength but leaves judgment intact", "Fatigue sets in suddenly and gives no earlier symptoms", "Fatigued people are often unaware of their own impairment"]
  correct_index: 2
  explanation: "A fatigued person can feel wide awake until the condition is extreme. It is more easily recognized by someone else or in the quality of the work."
  choice_explanations: ["Fatigue impairs judgment, memory and decision making.", "Symptoms such as forgetfulness and mood swings do appear, and others can see them.", null]
  source_id: am-i-l-fatigue
  difficulty: 2

- id: am-i-l-025
  acs_code: AM.I.L.K8
  stem: "A supervisor allows two hours for a repair that the mechanic knows takes four to do properly. What should the mechanic do?"
  choices: ["Meet the deadline by skipping minor steps", "Say nothing and work as quickly as possible", "Raise the conflict and discuss more help or more time"]
  correct_index: 2
  explanation: "An unrealistic time limit should be brought to management openly. The mechanic is responsible for the quality of the repair, whatever the schedule."
  choice_explanations: ["Omitting required steps trades safety for time.", "Silently accepting the deadline invites rushed errors.", null]
  source_id: am-i-l-pressure-and-assertiveness
  difficulty: 3

- id: am-i-l-026
  acs_code: AM.I.L.K6
  stem: "Which is the most effective way for a mechanic to report a safety concern to a supervisor?"
  choices: ["Save up several concerns and present them together", "Hint at the problem so that the supervisor is not offended", "State the problem and its consequences, and propose a solution"]
  correct_index: 2
  explanation: "Assertive communication is direct, factual and constructive. It names one problem, explains what could follow, offers a remedy and invites the other person's view."
  choice_explanations: ["Concerns are best raised promptly and one at a time.", "A hint is easily missed, and the hazard remains.", null]
  source_id: am-i-l-pressure-and-assertiveness
  difficulty: 2

- id: am-i-l-027
  acs_code: AM.I.L.K7
  stem: "A junior mechanic sees the crew lead install the wrong washer but stays quiet to avoid seeming disrespectful. Which of the Dirty Dozen does the silence show?"
  choices: ["Lack of assertiveness", "Lack of awareness", "Lack of knowledge"]
  correct_index: 0
  explanation: "The mechanic saw and understood the error but did not speak up. A team catches errors when every member is willing to voice a concern."
  choice_explanations: [null, "The junior mechanic noticed the problem.", "The junior mechanic knew that the washer was wrong."]
  source_id: am-i-l-pressure-and-assertiveness
  difficulty: 2

- id: am-i-l-028
  acs_code: AM.I.L.K5
  stem: "Stressors are classed as physical, psychological or physiological. Which of these is a physical stressor?"
  choices: ["Working in a hot, cramped tail cone", "Working after skipping two meals", "Working while worried about a large debt"]
  correct_index: 0
  explanation: "Physical stressors come from the work environment, such as temperature, noise, lighting and confined spaces. They add to the workload and make errors more likely."
  choice_explanations: [null, "Hunger is a state of the body, which makes it physiological.", "Financial worry is a psychological stressor."]
  source_id: am-i-l-stress
  difficulty: 1

- id: am-i-l-029
  acs_code: AM.I.L.K1
  stem: "A new hire is told, “Nobody here uses the manual for that job. We all do it from memory.” Which of the Dirty Dozen is this?"
  choices: ["Norms", "Pressure", "Stress"]
  correct_index: 0
  explanation: "Norms are unwritten rules that a group follows or tolerates. Working from memory is an unsafe norm, however long it has been accepted."
  choice_explanations: [null, "No deadline or demand is driving the shortcut.", "The shortcut is a shared habit, not a response to a stressor."]
  source_id: am-i-l-norms
  difficulty: 2

- id: am-i-l-030
  acs_code: AM.I.L.K2
  stem: "Historically, about what share of aviation accidents is attributed to human factors?"
  choices: ["50 percent", "80 percent", "20 percent"]
  correct_index: 1
  explanation: "About 80 percent of accidents involve human factors, usually as a chain of errors. Breaking one link in that chain can prevent the accident."
  choice_explanations: ["Human factors outweigh machine failures by about four to one.", null, "20 percent is the share attributed to machine failure."]
  source_id: am-i-l-common-errors
  difficulty: 1
