am-iii-e-engine-fire-zones:
  what agent is used in engine fire bottles: [Halon 1301 is]
  what is an hrd system: [A high rate]
  what are the engine fire zones: [The designated zones, On a turbine, "The combustor, turbine"]
am-iii-e-thermocouple-detection:
  how does thermocouple fire detection work:
    [A thermocouple fire, Each thermocouple has, A fire heats]
  does a thermocouple detector warn of a slow overheat: [Gradual heating warms]
am-iii-e-continuous-loop-detection:
  kidde vs fenwal loop: [A Kidde element, A Fenwal element is]
  how does a continuous loop fire detector work:
    [A continuous-loop fire, Heat at any, Kidde core resistance]
  how does a fenwal system work: [A Fenwal element is, Heat at any]
  how does a kidde system work: [A Kidde element, Kidde core resistance]
  kidde vs fenwal: [A Fenwal element is, A Kidde element]
  will a fire loop still work if it is broken: [A Fenwal element wired]
am-iii-e-dual-loop-systems:
  why use dual fire loops: [A dual-loop fire, The dual-loop arrangement]
  what does the fire test switch check: [The flight deck, A successful test]
am-iii-e-detection-troubleshooting:
  what causes false fire warnings: [An intermittent alarm, A kink or, If the alarm]
  fire warning light comes on intermittently: [An intermittent alarm]
  fire warning does not come on when tested: [No alarm on]
am-iii-e-ground-fires:
  how do I put out a tailpipe fire: [The first remedy, Extinguishing agent is]
  why not spray co2 into a hot turbine: [Too much carbon]
am-iii-e-containers-and-indicators:
  red vs yellow discharge disc missing: [A missing red, A missing yellow]
  how is a fire bottle discharged, what is a squib: [The discharge valve]
  what pressurizes a fire bottle: [An engine fire]
  red disc vs yellow disc on a fire bottle: [A missing red, A missing yellow]
  yellow disc is missing: [A missing yellow]
  how is a fire bottle discharged: [The discharge valve]
  how do I know a fire bottle discharged from overheating: [A missing red]
am-iii-e-extinguisher-maintenance:
  how do I check that a fire bottle is charged:
    [A fire bottle, Bottle pressure changes, A container whose]
  how is squib cartridge life determined: [Cartridge life is, A discharge cartridge]
  how is squib life figured: [Cartridge life is, A discharge cartridge]
am-iii-e-fire-switches:
  what happens when the fire handle is pulled:
    [An engine fire, Pulling the fire switch closes, Pulling the fire switch also, No agent is]
  what happens when you pull the fire handle:
    [Pulling the fire switch closes, Pulling the fire switch also, No agent is]
am-iii-e-apu-fire-protection:
  what happens in an apu fire: [On the Boeing, In unattended mode]
  what happens if the apu catches fire with nobody on board: [On the Boeing, In unattended mode]
am-iii-e-optical-detection:
  how does an infrared or optical flame detector work: [An optical fire, Optical detectors come]
