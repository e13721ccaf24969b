am-i-l-definitions:
  list the dirty dozen: [The Dirty Dozen, Six are shortages, The other six]
  what is human factors: [Human factors is]
  what is an sms: [A Safety Management]
  what is safety culture: [Safety culture is]
am-i-l-pear-model:
  what is the pear model: [The PEAR model]
am-i-l-meda:
  what is meda: [The Maintenance Error, The five MEDA]
am-i-l-shel-and-swiss-cheese:
  what is the shel or shell model: [The SHEL model]
  what is the swiss cheese model: [James Reason's Swiss]
am-i-l-error-types:
  active vs latent error: [An active error, A latent error]
  slip vs mistake vs violation: [A slip is, A mistake is, A violation is]
am-i-l-shift-turnover:
  how should a shift change handover be done: [A proper turnover, The two mechanics, Each step is]
  what is lack of communication: [Shift turnover is, A proper turnover]
am-i-l-complacency:
  what is complacency and how do I avoid it: [Complacency is the, The defense is]
  what is lack of knowledge: [Lack of knowledge, The defenses against]
am-i-l-distraction-and-teamwork:
  what should I do after being distracted or interrupted in a job:
    [After an interruption, Signing each step, Unfinished work is]
am-i-l-fatigue:
  how does being tired affect a mechanic: [Fatigue is a, Symptoms include poor]
  how do I fight fatigue and how much sleep do I need: [The real remedy, A tired mechanic]
  what is circadian rhythm: [Circadian rhythm is, Night shifts put]
am-i-l-pressure-and-assertiveness:
  my boss is rushing or pressuring me to finish: [The defenses are, Quality and safety]
  what is lack of assertiveness: [Assertiveness is stating, Failing to speak]
am-i-l-stress:
  types of stressors:
    [Physical stressors come, Psychological stressors are, Physiological stressors come]
am-i-l-norms:
  what are norms: [Norms are a, Some norms are]
  what is lack of awareness: [Lack of awareness, Awareness fades when]
  everyone in the shop takes a shortcut, which dirty dozen is that: [Norms are a, Some norms are]
am-i-l-common-errors:
  what percent of accidents are caused by human error: ["Historically, human factors"]
  most common maintenance errors: [The list begins, Other frequent errors]
