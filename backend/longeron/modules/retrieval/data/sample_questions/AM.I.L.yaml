am-i-l-definitions:
  list the dirty dozen: [The Dirty Dozen, Six are shortages, The other six]
  what is human factors: [Human factors is]
  what is an sms: [A Safety Management]
  what is safety culture: [Safety culture is]
  what is ergonomics: [Ergonomics is the]
  what is a good safety culture: [Safety culture is]
am-i-l-pear-model:
  what is the pear model: [The PEAR model]
  physical vs organizational environment: [The physical environment, The organizational environment]
am-i-l-meda:
  what is meda: [The Maintenance Error, The five MEDA]
  how are maintenance errors investigated: [The Maintenance Error, MEDA rests on]
am-i-l-shel-and-swiss-cheese:
  what is the shel or shell model: [The SHEL model]
  what is the swiss cheese model: [James Reason's Swiss]
  what is liveware in the shell model: [Liveware means other, The SHEL model]
am-i-l-error-types:
  active vs latent error: [An active error, A latent error]
  slip vs mistake vs violation: [A slip is, A mistake is, A violation is]
  error vs violation: [A violation is, Human error is]
  what is a latent error: [A latent error, An active error]
  slip vs mistake: [A slip is, A mistake is]
am-i-l-shift-turnover:
  how should a shift change handover be done: [A proper turnover, The two mechanics, Each step is]
  what is lack of communication: [Shift turnover is, A proper turnover]
  how do I hand off an unfinished job to the next shift: [A proper turnover, The two mechanics]
  why is lack of communication dangerous at shift change: [Shift turnover is, Finished steps are]
am-i-l-complacency:
  what is complacency and how do I avoid it: [Complacency is the, The defense is]
  what is lack of knowledge: [Lack of knowledge, The defenses against]
  done this inspection a hundred times and never found anything, which factor is that:
    [Complacency is the, A mechanic who, The defense is]
  how do I avoid complacency: [The defense is, A mechanic should]
am-i-l-distraction-and-teamwork:
  what should I do after being distracted or interrupted in a job:
    [After an interruption, Signing each step, Unfinished work is]
  got interrupted or called away in the middle of a job, what should I do:
    [After an interruption, Unfinished work is]
  what is distraction in the dirty dozen: [A distraction is, Distractions cause an]
  what is lack of teamwork: [Teamwork means that, During a job]
am-i-l-fatigue:
  how does being tired affect a mechanic: [Fatigue is a, Symptoms include poor]
  how do I fight fatigue and how much sleep do I need: [The real remedy, A tired mechanic]
  what is circadian rhythm: [Circadian rhythm is, Night shifts put]
  does coffee fix being tired: [The real remedy, Caffeine and other]
  why is night shift or graveyard more error prone: [Night shifts put, Circadian rhythm is]
  signs that a mechanic is too tired: [Symptoms include poor]
  how much sleep should a mechanic get: [The real remedy]
am-i-l-pressure-and-assertiveness:
  my boss is rushing or pressuring me to finish: [The defenses are, Quality and safety]
  what is lack of assertiveness: [Assertiveness is stating, Failing to speak]
  boss is rushing me to sign it off, what do I do: [The defenses are, Quality and safety]
  afraid to speak up about a problem:
    [Assertiveness is stating, An assertive mechanic, Failing to speak]
am-i-l-stress:
  types of stressors:
    [Physical stressors come, Psychological stressors are, Physiological stressors come]
  what are the kinds of stressors:
    [Physical stressors come, Psychological stressors are, Physiological stressors come]
  how do bad lighting and noise affect a mechanic: [Poor lighting makes]
am-i-l-norms:
  what are norms: [Norms are a, Some norms are]
  what is lack of awareness: [Lack of awareness, Awareness fades when]
  everyone in the shop takes a shortcut, which dirty dozen is that: [Norms are a, Some norms are]
  what are norms in human factors: [Norms are a, Some norms are]
  everyone in the shop skips a step because we have always done it that way:
    [Supervisors must hold, Some norms are, Norms are a]
am-i-l-common-errors:
  what percent of accidents are caused by human error: ["Historically, human factors"]
  most common maintenance errors: [The list begins, Other frequent errors]
  what percent of accidents come from human error: ["Historically, human factors"]
  what is the error chain: [An accident usually, Breaking any link]
am-i-l-organizational-culture:
  why not punish mechanics who report their mistakes:
    [Crackdowns drive errors, Positive motivation and]
