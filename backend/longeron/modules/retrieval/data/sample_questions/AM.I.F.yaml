am-i-f-hazardous-materials:
  what is on an sds: [A Safety Data]
  what do the colors and numbers on the hazard diamond mean: [Red stands for, "The red, blue"]
  what does blue or red mean on the risk diamond: [Red stands for]
am-i-f-compressed-gases:
  compressed air safety: [Compressed air must, Compressed air is]
  why inflate a tire in a cage: [Many compressed gas, A newly mounted]
am-i-f-foreign-object-damage:
  what is fod: [Foreign object damage, Bits of pavement]
  how do I prevent fod: [FOD control has, Tools and other]
  how do I approach a running helicopter: [A helicopter with]
am-i-f-fire-classes:
  what are the classes of fire: [Class A covers, Class B covers, Class C covers, Class D covers]
  what puts out a magnesium metal or brake fire: [Dry powder is, Water and CO2, Class D covers]
  what class is a fuel fire and what extinguisher works:
    [Class B covers, Carbon dioxide (CO2), Halon 1211 and]
  what extinguisher for an electrical fire:
    [Class C covers, Carbon dioxide (CO2), Halon 1211 and, Water is best]
  can I use water on a fuel or electrical fire: [Water is best]
  what is a class d fire: [Class D covers, Dry powder is]
  what is a class b fire: [Class B covers]
  what is a class c fire: [Class C covers]
  what is a class a fire: [Class A covers]
am-i-f-using-extinguishers:
  how do I use a fire extinguisher: [The user pulls, The user then]
  how far from the fire do I stand with an extinguisher: [The user pulls]
am-i-f-tie-down:
  how do I tie down an airplane: [The aircraft is, On a light, Manila rope shrinks]
  what knot for a tie down: [A nonslip knot]
  why leave slack in manila rope: [Manila rope shrinks]
  which way should a parked aircraft face: [The aircraft is]
am-i-f-helicopter-tie-down:
  how do I tie down a helicopter: [The helicopter is, The main rotor, Mooring ropes or]
am-i-f-reciprocating-engine-start:
  why pull the prop through by hand before starting a radial: [A radial engine, Forcing a locked]
  how do I clear a hydraulic lock: [Hydraulic lock is, Turning the propeller]
  where does the fire guard stand: [A fireguard with]
  how long can I crank the starter: [Cranking is typically]
am-i-f-ground-running:
  engine catches fire in the induction while starting: [If an induction, If no start]
  what gauge do I check first after start and how soon should oil pressure show: [Oil pressure is]
  how do I clear a flooded engine: [A flooded engine]
  cowl flap and prop position for a ground run: [The engine is]
am-i-f-turbine-engine-start:
  turbine engine start sequence: [A turbine engine, A rise in, The starter drops]
  how do I know a turbine has lit off: [A rise in]
am-i-f-unsatisfactory-turbine-starts:
  what is a hot start and what causes it: [In a hot, The usual cause]
  what is a hung start and what causes it: [In a hung, A hung start]
  hot start vs hung start: [In a hot, In a hung]
  what do I do after a failed turbine start: [After any unsatisfactory, An engine that]
  the turbine does not light off: [A failure to, After any unsatisfactory]
am-i-f-towing-equipment:
  who is needed to tow an aircraft: [A qualified person, A wing walker]
  does someone have to be in the cockpit on the brakes when towing: [A qualified person]
  what does a wing walker do: [A wing walker]
  where does the tow bar attach: [A tricycle-gear aircraft, A tailwheel aircraft]
am-i-f-towing-procedure:
  how fast can I tow an aircraft: [Towing speed is]
  precautions before towing: [A typical towing, A steerable nosewheel]
  can a mechanic taxi an aircraft: ["Starting, run-up and"]
am-i-f-light-signals:
  tower light gun signals for taxiing:
    [A flashing green, A steady red, A flashing red, A flashing white, A light that]
  flashing red light from the tower: [A flashing red]
  flashing white light from the tower: [A flashing white]
  flashing green light from the tower: [A flashing green]
  steady red light from the tower: [A steady red]
  alternating red and green light: [A light that]
am-i-f-fluid-servicing:
  when do I check turbine engine oil level: [A reciprocating engine's, In a dry]
am-i-f-ground-power-units:
  what is a hydraulic mule: [A hydraulic power]
  where do I park a gpu: [A GPU is placed, The unit is]
am-i-f-deicing:
  what is holdover time: [Holdover time (HOT), Holdover time is]
  what color are the deicing fluid types: [Type I fluid]
am-i-f-oxygen-servicing:
  safety precautions when servicing oxygen:
    [Oxygen servicing refills, Oxygen is serviced, Only cylinders marked, Oil or grease]
  why not use medical or welding oxygen: [Industrial oxygen can, Only cylinders marked]
  why keep oil and grease away from oxygen: [Oil or grease]
am-i-f-fuel-identification:
  what color is 100ll: ["Grade 100LL, the"]
  avgas grade colors: ["Grade 100LL, the", "Grade 100, or", The discontinued 80/87]
  what color is jet fuel: [Jet fuel of]
am-i-f-fuel-types-and-contamination:
  what happens if jet fuel is put in a piston engine: [Jet fuel in]
  can a turbine burn avgas: [Avgas in jet]
  what do the two numbers in 100/130 mean: [In a two-number]
  types of fuel contamination: [The main fuel]
  jet a vs jet b: [Jet A and]
  what does cloudy fuel mean: [Entrained water is]
am-i-f-icing-inhibitors:
  what does the prist anti icing fuel additive do: [A fuel system, DiEGME dissolves in]
am-i-f-fueling-and-defueling:
  why ground and bond an aircraft when fueling: [The main fueling, The aircraft and]
  precautions for refueling: ["Before fueling, electrical", Fueling is not, The aircraft and]
  advantage of single point pressure fueling: [Aircraft fueling is]
  how close can lightning or radar be when fueling: [Fueling is not]
