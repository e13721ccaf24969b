am-ii-m-classes-of-fire:
  what is a fire zone: [A fire zone]
  which areas of an aircraft have fire protection: [Fixed fire protection]
am-ii-m-thermal-switch-system:
  how does a thermal switch spot detector work and how is it wired:
    [A thermal switch, The thermal switches, Any one thermal]
  are thermal switches wired in series or parallel: [The thermal switches, Any one thermal]
am-ii-m-pneumatic-detectors:
  how does a pneumatic fire detector work:
    [A pneumatic continuous-loop, The averaging function, The discrete function]
am-ii-m-smoke-detectors:
  how does a photoelectric smoke detector work: [A light refraction, Smoke particles deflect]
  types of smoke detectors: [The two common, A light refraction, An ionization detector]
  where are smoke detectors used: [A smoke detection, Smoke detection is]
  how does an ionization smoke detector work: [An ionization detector]
am-ii-m-carbon-monoxide-detectors:
  how does a carbon monoxide detector show co, what color: [A chemical button, CO detectors may]
  co detector spot turned dark: [A chemical button]
  why have a carbon monoxide detector: [A carbon monoxide, CO detectors are]
am-ii-m-extinguishing-agents:
  how does co2 put out a fire: [Carbon dioxide (CO2)]
  halon 1211 vs 1301: [Halon 1301 is, Halons work on]
  why is halon no longer made: [Halon production has]
  why is halon being phased out: [Halon production has]
am-ii-m-portable-extinguishers:
  what extinguisher is used in the cabin or cockpit:
    [The most common, Halon and halocarbon, Dry chemical is]
  why not use dry chemical in the cockpit: [Dry chemical is]
  why no dry chemical extinguisher in the cockpit: [Dry chemical is]
  which handheld extinguisher goes in the cabin: [The most common, Halon and halocarbon]
am-ii-m-cargo-compartments:
  classes of cargo compartments: [In a Class, A Class B, A Class C compartment has, A Class E]
  what is a class c cargo compartment: [A Class C compartment has, A Class C compartment also]
am-ii-m-lavatory-protection:
  how does a lavatory fire extinguisher work: [The lavatory extinguisher, The solder melts]
  how does the lav trash bin extinguisher go off: [The lavatory extinguisher, The solder melts]
  how do I tell if a lavatory fire bottle is full: [Weighing is often]
am-ii-m-sensing-element-inspection:
  can I straighten a dented or kinked fire loop: [An acceptable dent, Dents and kinks]
  what do I inspect on a fire loop: [Typical damage includes, Dents and kinks, Clamps on a]
  fire loop has a kink or dent, do I straighten it: [An acceptable dent, Dents and kinks]
  how far apart are fire loop clamps: [Clamps on a]
am-ii-m-zones-by-airflow:
  how are fire zones classed by airflow: [Fire zone classes, A Class A, A Class D]
