am-ii-e-shock-struts:
  how does an oleo shock strut absorb a landing:
    [A shock strut, The strut has, "On landing, fluid"]
  what does the metering pin do: ["On landing, fluid"]
  what do torque links or scissors do: [Torque links join]
  what is a shock strut filled with: [The strut has]
  how do I keep a strut piston clean and what does the wiper do:
    [A packing gland, Cleaning the exposed]
  what does a shock strut do: [A shock strut]
  what does the metering pin do in a strut: ["On landing, fluid"]
  what are the scissors on a strut for: [Torque links join]
  what is inside an oleo strut: [The strut has]
am-ii-e-strut-servicing:
  how do I service a shock strut: [The gas is, When all pressure, The strut is then inflated]
  how do I know a strut is inflated correctly:
    [Some manufacturers specify, The strut is then inflated]
  what gas goes in a shock strut: [The strut is then inflated]
  how do I know a strut has the right amount of air or nitrogen: [Some manufacturers specify]
  how do I bleed air out of a shock strut: [To bleed trapped, The strut is then compressed]
  how do I add fluid to a strut: [The gas is, When all pressure]
am-ii-e-wheel-alignment:
  toe in vs camber: [A wheel has, Camber is the]
  how is toe in adjusted: [On oleo gear, Spring steel gear]
  what is a drag brace: [A hinged drag]
  what is wheel camber: [Camber is the, Camber is positive]
  how do I adjust toe in: [Spring steel gear, On oleo gear]
am-ii-e-extension-and-safety-devices:
  what keeps the gear from retracting on the ground:
    [A squat switch, In a common, Ground locks are]
  what is a squat switch: [A squat switch, In a common]
  how does emergency gear extension work: [An emergency extension, Many systems release]
  what are ground locks: [Ground locks are]
  how does the gear come down if hydraulics fail: [An emergency extension, Many systems release]
  how does a gear proximity sensor work: [High-performance aircraft often]
am-ii-e-position-indicators:
  when does the gear warning horn sound: [The gear warning, Retractable-gear aircraft have]
  what do the green and red gear lights mean: [A green light, All lights out, A gear in]
  what does three green mean: [A green light]
  when does the gear horn go off: [The gear warning, Retractable-gear aircraft have]
  what does a red gear light mean: [A gear in, All lights out]
am-ii-e-retraction-test:
  when is a gear retraction test needed: [The test is, A retraction test]
  what do I check during a gear swing: [The mechanic checks, The emergency extension]
  when do I have to do a gear swing: [The test is, A retraction test]
am-ii-e-steering-and-shimmy:
  how is the nose wheel steered on large and small aircraft:
    [Most small aircraft, Large aircraft steer]
  how is the nose wheel steered on a big jet: [Large aircraft steer, Most small aircraft]
am-ii-e-wheel-construction:
  what are fusible plugs in wheels for: [A thermal plug, The inboard half of]
  what do I do if a fuse plug melts: [When a thermal]
  why are wheels made in two halves: [A two-piece aircraft]
  why are aircraft wheels split in two halves: [A two-piece aircraft]
  a fuse plug melted, what now: [When a thermal]
am-ii-e-wheel-removal-and-bearings:
  why deflate the tire before removing a wheel: [Aircraft wheel removal]
  how do I clean wheel bearings and can I spin them with air: [Wheel bearings are, A bearing must]
  what does a blue discolored wheel bearing mean: [A bluish tint]
  how do I approach a hot brake or tire: [Hot tires need]
  what do I look for when inspecting wheel bearings:
    [Galling is torn, A bluish tint, Brinelling is denting, Grayish black streaks]
  why let the air out before pulling a wheel: [Aircraft wheel removal]
  which direction do I approach hot brakes or tires from: [Hot tires need]
  wheel bearing is discolored blue: [A bluish tint]
  can I spin a bearing dry with an air gun: [A bearing must, Wheel bearings are]
am-ii-e-wheel-half-inspection:
  how do I inspect wheel halves and the bead seat for cracks: [The bead seat, Bead seat cracks]
  how do I inspect a wheel bead seat for cracks: [Bead seat cracks, The bead seat]
  how are wheel tie bolts inspected: [Tie bolts tend]
am-ii-e-single-disc-brakes:
  floating disc vs fixed disc brake: [In a floating-disc, In a fixed-disc]
  what does a brake automatic adjuster do: [A self-adjusting brake, The adjuster keeps]
am-ii-e-carbon-brakes:
  advantages of carbon brakes: [A carbon brake weighs, Carbon brakes tolerate, Carbon brakes also]
  why carbon brakes instead of steel:
    [A carbon brake weighs, Carbon brakes tolerate, Carbon brakes also]
am-ii-e-master-cylinders:
  what does the compensating port in a master cylinder do: [A compensating port, Without that path]
  how does a brake master cylinder work: [An independent brake, Pressing the top]
  what happens if the compensating port is blocked: [Without that path, A compensating port]
am-ii-e-power-brakes:
  why do large aircraft use power brakes: [A power brake, Pedal movement operates]
  what does a brake metering valve do: [Pedal movement operates]
am-ii-e-deboosters:
  what does a debooster do: [A brake debooster, Deboosters are used]
am-ii-e-anti-skid:
  how does anti skid work: [An anti-skid system, The control unit, When that happens]
  parts of an anti skid system: [The three main]
  how does anti skid know a wheel is about to lock up:
    [Each braked wheel, The control unit, When that happens]
  does anti skid work at taxi speed: [Below roughly 20]
am-ii-e-touchdown-protection:
  what is touchdown protection: [Touchdown protection is, While the aircraft]
  what is locked wheel protection: [Locked wheel protection]
  what stops the pilot landing with the brakes on:
    [Touchdown protection is, While the aircraft, Braking becomes available]
am-ii-e-brake-wear-and-bleeding:
  what causes spongy brakes: [Air in the, Brakes are bled]
  how do I bleed brakes, gravity vs pressure: [In pressure bleeding, In gravity bleeding]
  how do I check brake lining wear: [Many brakes have, Other brakes are]
  brake pedal feels soft: [Air in the, Brakes are bled]
  how do I know when brake pads are worn out: [Many brakes have, Other brakes are]
  how do I bleed brakes: [In pressure bleeding, In gravity bleeding]
am-ii-e-brake-malfunctions:
  what causes brakes to drag: [Causes of drag, Air in the]
  what causes brake chatter or squeal: [Chatter or squeal]
  brakes overheated after an aborted takeoff: [A brake that, The overheat inspection]
  brake will not release and stays hot: [A dragging brake, Causes of drag]
  why do the brakes squeal or chatter: [Chatter or squeal]
  what do I do with brakes after a rejected takeoff: [A brake that, The overheat inspection]
am-ii-e-tire-construction:
  what does ply rating mean: [The ply rating]
  bias vs radial tire: [In a bias, In a radial]
  what is a chine on a tire: [A chine is]
  what are the green dots or vent holes on a tire sidewall: [Vent holes in, Gas trapped in]
  what are the green dots or little holes in a tire sidewall: [Vent holes in]
  bias ply vs radial tire: [In a bias, In a radial]
am-ii-e-tire-inflation:
  what does an underinflated tire do, worn on the shoulders or edges:
    [Underinflation also wears, An underinflated tire]
  tire worn in the center, overinflated: [An overinflated tire]
  how long after landing do I wait to check tire pressure: [The tire must, Pressure is checked]
  where do I find the correct tire pressure: [Aircraft tire inflation]
  how often is tire pressure checked: [Pressure is checked]
  how long after landing before I check tire pressure: [The tire must]
  tire is worn in the middle: [An overinflated tire]
  tire is worn on both edges or shoulders: [Underinflation also wears]
  is underinflation or overinflation worse:
    [An underinflated tire, Underinflation also wears, An overinflated tire]
  where do I find the right tire pressure: [Aircraft tire inflation]
  how does temperature change tire pressure: [Tire pressure changes]
am-ii-e-tread-condition:
  when does a tire need replacing: [Without manufacturer's limits, A cut across, A bulge or]
  tire worn on one side: [Wear on one]
  is a flat spot on a tire ok: [A flat spot]
  how do I clean oil or hydraulic fluid off a tire: ["Oil, hydraulic fluid"]
  tire is wearing on one side only: [Wear on one]
  cord is showing on a tire: [A cut across]
  tire has a bulge in it: [A bulge or]
  is a tire with a flat spot still ok: [A flat spot]
am-ii-e-tire-storage:
  how should tires be stored:
    [Aircraft tires are, Horizontal stacking distorts, "Electric motors, generators"]
  why keep stored tires away from electric motors:
    ["Electric motors, generators", Ozone and ultraviolet]
  can I stack tires flat: [Horizontal stacking distorts, If stacking cannot, Aircraft tires are]
am-ii-e-fixed-gear-inspection:
  when do I replace bungee shock cords: [Replacement is advisable, Rubber shock cord]
  why is a strut flat or collapsed: [An air-oil strut]
  what do I do before taking a strut apart: [All gas pressure]
  strut is flat or collapsed: [An air-oil strut]
  what do I look for on bungee cords: [Rubber shock cord, Replacement is advisable]
am-ii-e-floats-and-skis:
  how do I leak check a float: [A repaired float]
  what do the bungee and cables on a ski do: [A shock cord]
  how do I check a seaplane float for leaks: [A repaired float]
