am-iii-h-magnetic-circuit:
  how does a magneto work, does it need the battery: [A magneto is an]
  three circuits of a magneto: [A high-tension magneto]
  what is full register and neutral position: [In the full, In the neutral]
  does a magneto need the battery: [A magneto is an]
am-iii-h-primary-circuit:
  what is e-gap: ["The E-gap, or", Opening the points]
  what does the condenser in a magneto do: [The capacitor prevents, The capacitor is]
  what happens when the breaker points open: [Opening the points]
  what does the condenser do in a mag: [The capacitor prevents]
am-iii-h-secondary-circuit:
  how fast does the distributor turn: [On every four-stroke]
  what do the numbers on a distributor block mean: [The numbers on, Distributor terminal 1]
  why are ignition leads shielded: [A metal braid]
  what does the distributor do: [The distributor rotor]
  how many volts does a magneto make: [The secondary winding]
am-iii-h-ignition-switch:
  what is a p-lead and what happens if it breaks: [A break in, A magneto ignition]
  how does the ignition switch shut off a magneto: [A magneto ignition, The ignition switch]
  what happens if a p-lead breaks: [A break in, A magneto ignition]
  is the mag grounded when the switch is off: [A magneto ignition, The ignition switch]
  what does the p-lead do: [One switch terminal, A magneto ignition]
am-iii-h-impulse-coupling:
  what does an impulse coupling do: [An impulse coupling is, At cranking speed, Near top dead]
  why does a magneto click when the prop is turned: [A working impulse, An impulse coupling is]
  what is the click when I turn the prop by hand: [A working impulse]
am-iii-h-shower-of-sparks:
  what is shower of sparks: [A shower of, The starting vibrator, The retard breaker]
  what are retard breaker points, why two sets of points: [The retard breaker, A shower of]
am-iii-h-spark-plugs:
  hot vs cold spark plug, what is heat range:
    [Heat range describes, A hot plug, High-compression engines tend]
  what is spark plug reach: [Reach is the, With too long]
  hot plug vs cold plug: [A hot plug, Heat range describes]
  what happens with the wrong reach plug: [With too long, Reach is the]
  fine wire vs massive plugs: [Fine wire electrodes]
am-iii-h-spark-plug-fouling:
  what causes spark plug fouling: [Carbon fouling is, Oil fouling comes, Lead fouling comes]
  black sooty spark plug: [Carbon fouling is]
  oily wet spark plug: [Oil fouling comes]
  what causes lead fouling: [Lead fouling comes, Lead deposits conduct]
  what happens if the plug gap is too wide: [A wider gap, A wide gap]
  plugs are black and sooty: [Carbon fouling is]
  spark plugs are wet and oily: [Oil fouling comes]
  hard gray beads or deposits in the spark plugs: [Lead fouling comes, Lead deposits conduct]
  what if the plug gap is too wide: [A wider gap, A wide gap]
am-iii-h-magneto-timing:
  how do I time a magneto to the engine: [For timing to, The magneto is, A timing light]
  what is internal magneto timing: [Internal timing makes]
  what does a timing light show: [A timing light]
  how do I time a mag to the engine: [For timing to, The magneto is, A timing light]
  what is a buzz box for: [A timing light]
am-iii-h-ignition-checks:
  how is a mag check done and what rpm drop is normal:
    [A magneto check, At the specified, The drop is]
  engine keeps running with the switch off: [An engine that, An ignition switch]
  why does rpm drop on one magneto: [A small rpm]
  what does a large mag drop mean: [An excessive drop, The drop is]
  no rpm drop, how do I check p-lead grounding: [An ignition switch, At about 700, An engine that]
  engine keeps running with the key off: [An engine that]
  how much mag drop is normal: [A small rpm, The drop is]
  engine runs rough on one mag: [An excessive drop, A magneto check]
am-iii-h-turbine-ignition:
  what type of ignition does a turbine use:
    [Most turbine engines, An exciter steps, The capacitor releases]
  when is continuous ignition used: ["Continuous ignition, at"]
  does turbine ignition stay on after start: [A turbine engine, "Continuous ignition, at"]
  what does the ignition exciter do: [An exciter steps, The capacitor releases]
  do the igniters stay on all the time in a jet: [A turbine engine]
am-iii-h-igniter-plugs:
  how do I safely remove an igniter: [Before an igniter, The mechanic then]
  igniter vs spark plug: [An igniter has, High-energy sparks erode, The heat of]
  why do igniters not foul: [The heat of, High-energy sparks erode]
  why is a turbine ignition system dangerous to work on: [The mechanic then, Before an igniter]
  how do I safely remove a turbine igniter: [Before an igniter, The mechanic then]
am-iii-h-reciprocating-starters:
  when are starter brushes replaced: [Starter brushes are]
  what does the starter overrunning clutch do: [An overrunning clutch]
  how do I clean a commutator: [A dirty or]
  when do starter brushes need replacing: [Starter brushes are]
am-iii-h-air-turbine-starters:
  how does an air turbine starter work: [An air turbine starter uses, A sprag clutch]
  where does the air for a pneumatic starter come from: [The air comes]
  where does the air for an air starter come from: [The air comes]
  why use an air starter instead of electric: [An air turbine starter weighs]
  what does the sprag clutch do in a starter: [A sprag clutch]
am-iii-h-electronic-ignition:
  does a fadec piston engine have magnetos: [A full authority, The FADEC varies]
