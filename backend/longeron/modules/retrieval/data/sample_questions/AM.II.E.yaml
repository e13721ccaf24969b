am-ii-e-shock-struts:
  how does an oleo shock strut absorb a landing:
    [A shock strut, The strut has, "On landing, fluid"]
  what does the metering pin do: ["On landing, fluid"]
  what do torque links or scissors do: [Torque links join]
  what is a shock strut filled with: [The strut has]
  how do I keep a strut piston clean and what does the wiper do:
    [A packing gland, Cleaning the exposed]
  what does a shock strut do: [A shock strut]
am-ii-e-strut-servicing:
  how do I service a shock strut: [The gas is, When all pressure, The strut is then inflated]
  how do I know a strut is inflated correctly:
    [Some manufacturers specify, The strut is then inflated]
  what gas goes in a shock strut: [The strut is then inflated]
am-ii-e-wheel-alignment:
  toe in vs camber: [A wheel has, Camber is the]
  how is toe in adjusted: [On oleo gear, Spring steel gear]
  what is a drag brace: [A hinged drag]
am-ii-e-extension-and-safety-devices:
  what keeps the gear from retracting on the ground:
    [A squat switch, In a common, Ground locks are]
  what is a squat switch: [A squat switch, In a common]
  how does emergency gear extension work: [An emergency extension, Many systems release]
  what are ground locks: [Ground locks are]
am-ii-e-position-indicators:
  when does the gear warning horn sound: [The gear warning, Retractable-gear aircraft have]
  what do the green and red gear lights mean: [A green light, All lights out, A gear in]
am-ii-e-retraction-test:
  when is a gear retraction test needed: [The test is, A retraction test]
  what do I check during a gear swing: [The mechanic checks, The emergency extension]
am-ii-e-steering-and-shimmy:
  how is the nose wheel steered on large and small aircraft:
    [Most small aircraft, Large aircraft steer]
am-ii-e-wheel-construction:
  what are fusible plugs in wheels for: [A thermal plug, The inboard half of]
  what do I do if a fuse plug melts: [When a thermal]
  why are wheels made in two halves: [A two-piece aircraft]
am-ii-e-wheel-removal-and-bearings:
  why deflate the tire before removing a wheel: [Aircraft wheel removal]
  how do I clean wheel bearings and can I spin them with air: [Wheel bearings are, A bearing must]
  what does a blue discolored wheel bearing mean: [A bluish tint]
  how do I approach a hot brake or tire: [Hot tires need]
  what do I look for when inspecting wheel bearings:
    [Galling is torn, A bluish tint, Brinelling is denting, Grayish black streaks]
am-ii-e-wheel-half-inspection:
  how do I inspect wheel halves and the bead seat for cracks: [The bead seat, Bead seat cracks]
am-ii-e-single-disc-brakes:
  floating disc vs fixed disc brake: [In a floating-disc, In a fixed-disc]
  what does a brake automatic adjuster do: [A self-adjusting brake, The adjuster keeps]
am-ii-e-carbon-brakes:
  advantages of carbon brakes: [A carbon brake weighs, Carbon brakes tolerate, Carbon brakes also]
am-ii-e-master-cylinders:
  what does the compensating port in a master cylinder do: [A compensating port, Without that path]
  how does a brake master cylinder work: [An independent brake, Pressing the top]
am-ii-e-power-brakes:
  why do large aircraft use power brakes: [A power brake, Pedal movement operates]
am-ii-e-deboosters:
  what does a debooster do: [A brake debooster, Deboosters are used]
am-ii-e-anti-skid:
  how does anti skid work: [An anti-skid system, The control unit, When that happens]
  parts of an anti skid system: [The three main]
am-ii-e-touchdown-protection:
  what is touchdown protection: [Touchdown protection is, While the aircraft]
am-ii-e-brake-wear-and-bleeding:
  what causes spongy brakes: [Air in the, Brakes are bled]
  how do I bleed brakes, gravity vs pressure: [In pressure bleeding, In gravity bleeding]
  how do I check brake lining wear: [Many brakes have, Other brakes are]
  brake pedal feels soft: [Air in the, Brakes are bled]
am-ii-e-brake-malfunctions:
  what causes brakes to drag: [Causes of drag, Air in the]
  what causes brake chatter or squeal: [Chatter or squeal]
  brakes overheated after an aborted takeoff: [A brake that, The overheat inspection]
am-ii-e-tire-construction:
  what does ply rating mean: [The ply rating]
  bias vs radial tire: [In a bias, In a radial]
  what is a chine on a tire: [A chine is]
  what are the green dots or vent holes on a tire sidewall: [Vent holes in, Gas trapped in]
am-ii-e-tire-inflation:
  what does an underinflated tire do, worn on the shoulders or edges:
    [Underinflation also wears, An underinflated tire]
  tire worn in the center, overinflated: [An overinflated tire]
  how long after landing do I wait to check tire pressure: [The tire must, Pressure is checked]
  where do I find the correct tire pressure: [Aircraft tire inflation]
  how often is tire pressure checked: [Pressure is checked]
am-ii-e-tread-condition:
  when does a tire need replacing: [Without manufacturer's limits, A cut across, A bulge or]
  tire worn on one side: [Wear on one]
  is a flat spot on a tire ok: [A flat spot]
  how do I clean oil or hydraulic fluid off a tire: ["Oil, hydraulic fluid"]
am-ii-e-tire-storage:
  how should tires be stored:
    [Aircraft tires are, Horizontal stacking distorts, "Electric motors, generators"]
am-ii-e-fixed-gear-inspection:
  when do I replace bungee shock cords: [Replacement is advisable, Rubber shock cord]
  why is a strut flat or collapsed: [An air-oil strut]
am-ii-e-floats-and-skis:
  how do I leak check a float: [A repaired float]
