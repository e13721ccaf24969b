am-ii-c-primary-controls:
  what are the primary flight controls:
    [The primary flight, "Ailerons, on the", "The elevator, hinged", "The rudder, hinged"]
  what axis do ailerons control: ["Ailerons, on the"]
  why are outboard ailerons locked out at high speed: [At high speed]
  what do ailerons do: ["Ailerons, on the", Ailerons move in, The lowered aileron]
  which way do ailerons move: [Ailerons move in, The lowered aileron]
am-ii-c-dual-purpose-and-flaps:
  what is a fowler flap: [A Fowler flap]
  what is a stabilator: [A stabilator is]
  what is a ruddervator: ["Ruddervators, on a"]
  what are elevons and flaperons: [Elevons act as, Flaperons are ailerons]
  plain vs split flap: [A plain flap, A split flap]
  what is a flaperon: [Flaperons are ailerons]
  what is a split flap: [A split flap]
  what is a krueger flap: [Leading edge flaps]
am-ii-c-slats-and-spoilers:
  what do slats and slots do: [A slat extends, Air passing through]
  what do spoilers do: [A spoiler is, For roll control, Spoilers raised on]
  what do speed brakes do: [Spoilers raised on, Dedicated speed brake]
  how do spoilers help roll: [For roll control]
am-ii-c-tabs:
  which way does a trim tab move: [A trim tab]
  how does a servo tab work: [A servo tab]
  what does an antiservo tab do: [An antiservo tab]
  what is a balance tab: [A balance tab]
  what is a spring tab: [A spring tab]
  what does a trim tab do: [A trim tab, A tab is]
  which way does the elevator trim tab move for nose up: [A trim tab]
  what is a ground adjustable tab: [A ground-adjustable tab]
  what is a balance panel: [An aileron balance]
am-ii-c-static-balance:
  underbalance vs overbalance: [On a balance, A trailing edge, "An underbalanced, tail-heavy"]
  how do I check the static balance of a control surface:
    [For a balance, On a balance, A trailing edge]
  control surface is tail heavy on the balance stand: [On a balance, "An underbalanced, tail-heavy"]
  when does a control surface need rebalancing: [A surface must]
am-ii-c-flutter:
  what causes flutter: [Flutter is a, Extra coats of, A loose trim]
  what is flutter and how is it prevented: [Flutter is a, Repairs should leave]
  what causes control surface flutter: [Flutter is a, Extra coats of, A loose trim]
  how much play can a trim tab have: [For a tab, For a longer]
am-ii-c-rigging-specifications:
  where do I find control surface travel limits: [An aircraft's TCDS, A mechanic rigging]
  what is rigging: [Aircraft rigging is]
am-ii-c-cables-and-terminals:
  how strong is a swaged cable terminal: [A Nicopress copper]
  how do I check a swaged terminal: ["After swaging, the", The assembly is]
  what are control cables made of: [Aircraft control cable]
  how strong is a swaged or nicopress terminal: [A Nicopress copper]
  how do I check a swaged cable end: ["After swaging, the", The assembly is]
am-ii-c-cable-inspection:
  how do I check a control cable for broken wires: [A cloth drawn, One broken wire]
  when must a control cable be replaced: [One broken wire, A cable is, A cable with]
  where do control cables usually break or wear: [A critical fatigue]
  why run a rag along a control cable: [A cloth drawn]
  found a broken strand on a control cable: [One broken wire, A critical fatigue]
  where do control cables usually fray: [A critical fatigue]
  how do I clean rust off a control cable: [Light external corrosion, Metallic wool embeds]
  when does a control cable have to be replaced: [A cable is]
am-ii-c-pulley-inspection:
  what do I inspect on pulleys and what do wear patterns show:
    [Pulleys are checked, Pulley wear patterns]
  why are the flight controls stiff: [With the locks, Stiffness after maintenance]
  flight controls feel stiff: [With the locks, Stiffness after maintenance]
  what does the wear pattern on a pulley tell me: [Pulley wear patterns, A misaligned pulley]
am-ii-c-cable-guides:
  what is a fairlead and how much can it deflect a cable: [A fairlead is, Fairleads are meant]
  what are pulley guards for: [Close-fitting guards keep]
  what do pulleys do in a cable system: [A pulley guides]
  how much can a fairlead bend a cable: [Fairleads are meant]
  how does a control cable pass through a pressure bulkhead: [A pressure seal]
am-ii-c-turnbuckles-and-connectors:
  how many threads can show on a turnbuckle: [Both terminals are]
  what is a turnbuckle for: [A turnbuckle is]
  what does the groove on a turnbuckle barrel mean: [One terminal has]
  how do I safety a turnbuckle: [An adjusted turnbuckle]
  what does a cable tension regulator do: [Some large aircraft]
  what is the groove on a turnbuckle barrel: [One terminal has]
  which control stop should hit first: [In a correctly, Spring-back is the]
am-ii-c-push-rods-and-torque-tubes:
  what is a torque tube: [A torque tube]
  what is a push pull rod: ["A push rod, also", The tube carries]
  what is a push pull tube: ["A push rod, also", The tube carries]
  what does a torque tube do: [A torque tube]
am-ii-c-cable-tension:
  what tool measures cable tension: [Control cable tension, The dial reading]
  how does temperature affect cable tension rigging: [The correct tension, To use a]
  what tool checks cable tension: [Control cable tension]
  why does temperature matter when rigging cables: [The correct tension, To use a]
am-ii-c-surface-travel-and-stops:
  how do I measure control surface travel: [Travel is measured]
  steps for rigging a flight control: [Rigging has three]
  what are rig pins for: [Rig pins hold, In a correctly]
  what tool measures control surface deflection: [Travel is measured]
  rig pin is hard to pull out: [In a correctly, Rig pins hold]
  what are control stops for:
    [Each primary control, The stops at the surface, The stops at the flight]
