am-i-d-tubing-materials:
  what tubing is used for high pressure hydraulic lines:
    [Corrosion-resistant steel (CRES), Titanium 3AL-2.5V is]
  can titanium tubing be used for oxygen: [Titanium must be]
  what are rigid fluid lines made of:
    ["Alloys 2024-T3, 5052-O", Corrosion-resistant steel (CRES), Titanium 3AL-2.5V is]
  what tubing is used for 3000 psi hydraulic lines: [Corrosion-resistant steel (CRES)]
  why no titanium in oxygen lines: [Titanium must be]
am-i-d-tubing-sizes:
  how is rigid tubing size measured: [Rigid tubing size, A number 6]
  what size is a number 6 or 8 tube: [A number 6, Rigid tubing size]
  what size is dash 8 tubing: [A number 6, Rigid tubing size]
  is tubing measured by inside or outside diameter: [Rigid tubing size]
  how do I tell what alloy a tube is:
    [Large aluminum tubing, Small aluminum tubing, Positive identification comes]
am-i-d-cutting-and-bending:
  how much flattening is allowed in a tube bend: [Slight flattening in]
  how do I cut tubing: [New tubing is, The cut must, A tube cutter]
  tube went a little oval in the bend, is it ok: [Slight flattening in, More flattening than]
  tube wrinkled or kinked when I bent it: ["Wrinkled, kinked or"]
  what size tubing can be bent by hand: [Soft tubing smaller]
  why deburr a tube after cutting: [Deburring must not, The cut must]
  how much longer do I cut a replacement tube: [New tubing is]
am-i-d-tube-flaring:
  what angle is an aircraft flare, can I use an automotive flaring tool: [Aircraft flaring tools]
  when and why is a double flare used: [Soft aluminum alloy, The double flare]
  what happens if a flare is too big or too small:
    [A flare that is too large, A flare that is too small]
  can I use a car flaring tool on aircraft tubing: [Aircraft flaring tools]
  why use a double flare instead of a single flare: [The double flare, Soft aluminum alloy]
  why did my flare come out lopsided: [A crooked flare]
  do the nut and sleeve go on before flaring: [The nut and]
am-i-d-line-identification:
  how are fluid lines identified or marked: [Fluid line markers, Most markers are, Markers go at]
  what does phdan mean: [PHDAN stands for]
  how do I tell what a fluid line carries: [Fluid line markers, Most markers are]
  what is the colored tape on fluid lines for: [Fluid line markers, Most markers are]
  what does flam mean on a line: [FLAM marks a]
  why paint instead of tape on lines in the engine compartment: [In an engine]
am-i-d-flared-fittings:
  what color are aluminum and steel an fittings: [AN aluminum fittings]
  what does the sleeve on a flared fitting do: [The sleeve backs]
  where can beaded tubing be used: [A bead-and-clamp connection]
  what does a blue or black an fitting mean: [AN aluminum fittings]
  can I mix an flared and ms flareless fittings: [AN flared and]
am-i-d-connection-and-torque:
  what happens if I overtighten a flare nut: [Too much torque]
  can I put sealant on a flare fitting: [A flared tube, Sealing compound must]
  can I pull a tube into line with the nut: [Drawing a misaligned, A line is]
  can I put sealant or teflon tape on a flare fitting: [Sealing compound must, A flared tube]
  can I pull a line into place by tightening the nut: [Drawing a misaligned]
  what happens if I overtighten a b-nut: [Too much torque]
  why use a torque wrench on line fittings: [Flare nuts are, Too much torque, Too little torque]
  what happens if a b-nut is undertorqued: [Too little torque]
am-i-d-flareless-installation:
  how do I tighten a flareless fitting: [To install a, From that point, A leaking flareless]
  what happens if a flareless fitting is overtightened: [Overtightening forces the]
  how tight does a flareless fitting go: [To install a, From that point, A leaking flareless]
  flareless fitting leaks, can I tighten it more: [A leaking flareless, A joint that]
  how does a flareless fitting seal: [A flareless tube]
am-i-d-tubing-damage-limits:
  how deep can a scratch or nick be in tubing: [On aluminum alloy, Neither allowance applies]
  how big a dent is allowed in a tube: [A dent shallower, Neither allowance applies]
  why do rigid lines need a bend instead of a straight run: [Every rigid line, Bends also absorb]
  how do I repair a damaged section of tubing: [A damaged length]
  is damage allowed in the heel of a bend:
    [Neither allowance applies, On aluminum alloy, A dent shallower]
  how deep can a scratch be in aluminum tubing: [On aluminum alloy, Neither allowance applies]
  found a dent in a hydraulic line, is it ok: [A dent shallower, Neither allowance applies]
  why not run a rigid line perfectly straight: [Every rigid line, Bends also absorb]
am-i-d-hose-materials:
  what hose material is used with skydrol: [Butyl suits phosphate, Neither Buna-N nor]
  why not straighten a teflon hose that has taken a set: [A preformed Teflon]
  what do the markings on a hose tell: [Hose markings give]
  advantages of teflon hose: ["Teflon hose, a"]
  which hose material works with skydrol: [Butyl suits phosphate, Neither Buna-N nor]
  what is buna-n hose used for: [Buna-N resists petroleum, Neither Buna-N nor]
  can I straighten a teflon hose that took a set: [A preformed Teflon]
  what is printed on a hose: [Hose markings give]
am-i-d-hose-inspection-and-testing:
  what is cold flow: [Cold flow means]
  when should a flexible hose be replaced: [A hose is]
  what pressure is a hose proof tested to: [Every hose assembly, A hose rebuilt]
  how is hose size measured, what does the dash number mean: [A hose's dash]
  what pressure do I proof test a hose at: [A hose rebuilt, Every hose assembly]
  deep clamp marks in a hose: [Cold flow means]
  can I reuse hose end fittings: [A failed hose, A hose with]
am-i-d-hose-installation:
  how much slack does a flexible hose need: [A pressurized hose]
  what is the lay line stripe on a hose for: [The lay line]
  how far apart are hose supports: [Supports are placed]
  why not install a hose stretched tight: [A pressurized hose, A hose is]
  how can I tell a hose is twisted: [The lay line, Pressure in a]
  what is the stripe down a hose for: [The lay line]
  how can I tell if a hose is twisted: [The lay line, Pressure in a]
  why not install a hose tight with no slack: [A pressurized hose, A hose is]
am-i-d-support-clamps:
  why use bonded clamps on metal lines: ["Metal fuel, oil"]
  rubber vs teflon cushion clamps: [A rubber-cushioned clamp, A Teflon-cushioned clamp]
  when do I use a bonded clamp on a line: ["Metal fuel, oil"]
  which clamp cushion holds up to skydrol: [A Teflon-cushioned clamp]
am-i-d-fuel-line-routing:
  should a fuel line run above or below wiring: [Where a fuel, Wiring must never]
  does a fuel line run above or below wiring: [Where a fuel]
  how far apart are clamps on rigid fuel tubing: [Clamps are spaced]
am-i-d-flare-nut-torque:
  what lubricates hydraulic fitting threads: [Hydraulic fluid is]
am-i-d-opening-hydraulic-lines:
  what do I do with a hydraulic line after disconnecting it: [Each line and]
  what protection do I need handling skydrol:
    [Suitable gloves and, Phosphate ester fluid, Where phosphate ester]
  why cap hydraulic lines after disconnecting them: [Each line and]
