glossary-stop-drilling:
  how do I stop a crack from growing: [Stop drilling is]
glossary-compressor-stall:
  what causes a compressor stall: [A compressor stall]
glossary-dual-ignition:
  why two magnetos and two spark plugs per cylinder: [Dual ignition is, Lighting the mixture]
glossary-creep:
  what is turbine blade creep: [Creep is the]
glossary-flashing-the-field:
  how and why do I flash a generator field: [Flashing the field]
glossary-hot-tank-system:
  hot tank vs cold tank oil system: [A hot-tank oil]
glossary-shimmy:
  what causes nose wheel shimmy: [Shimmy is a]
