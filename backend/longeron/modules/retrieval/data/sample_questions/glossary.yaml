glossary-stop-drilling:
  how do I stop a crack from growing: [Stop drilling is]
  why drill a hole at the end of a crack: [Stop drilling is]
glossary-compressor-stall:
  what causes a compressor stall: [A compressor stall]
glossary-dual-ignition:
  why two magnetos and two spark plugs per cylinder: [Dual ignition is, Lighting the mixture]
  why two mags and two plugs per cylinder: [Dual ignition is, Lighting the mixture]
glossary-creep:
  what is turbine blade creep: [Creep is the]
glossary-flashing-the-field:
  how and why do I flash a generator field: [Flashing the field]
  generator lost its residual magnetism: [Flashing the field]
glossary-hot-tank-system:
  hot tank vs cold tank oil system: [A hot-tank oil]
glossary-shimmy:
  what causes nose wheel shimmy: [Shimmy is a]
  nose wheel shakes or wobbles on rollout: [Shimmy is a]
glossary-adverse-yaw:
  what is adverse yaw: [Adverse yaw is]
glossary-heli-coil-insert:
  how do I fix stripped threads: [A Heli-Coil is]
