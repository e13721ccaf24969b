am-ii-d-hard-landing:
  what do I inspect after a hard or overweight landing:
    [The easiest sign, Fuel leaking along, Damage may also]
  what do wrinkles in the wing skin mean: [The easiest sign, A hard or]
am-ii-d-severe-turbulence:
  what do I inspect after severe turbulence:
    [The inspection concentrates, Every spar web, Diagonal wrinkles in]
am-ii-d-lightning-fire-and-flood:
  what do I inspect after a lightning strike: [A lightning strike, Lightning usually does]
  what do I inspect after a bird strike: [After a bird]
  how do I check aluminum for heat damage after a fire: [Aluminum that may, Fire can weaken]
  what to do with an airplane that was flooded: [Parts that were, All water and]
am-ii-d-surface-filiform-and-pitting-corrosion:
  what is concentration cell or crevice corrosion: [Concentration cell corrosion]
am-ii-d-sources-of-approved-data:
  can I use ac 43.13 as approved data: [AC 43.13-1 may, The AC 43.13-1]
  what counts as approved data: [Sources of approved, Data approved by, The FAA-approved portions]
am-ii-d-recurring-ads:
  one time vs recurring ad: [A recurring airworthiness, A one-time AD]
  how do I know an ad applies to my model and serial number: [An AD identifies]
am-ii-d-safety-belts:
  how do I inspect seat belts and know they are approved:
    [A TSO belt is, Every safety belt, Frayed webbing shows]
  seat belt webbing is frayed: [Frayed webbing shows, A TSO belt that]
