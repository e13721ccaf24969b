am-i-d-tubing-materials:
  what tubing is used for high pressure hydraulic lines:
    [Corrosion-resistant steel (CRES), Titanium 3AL-2.5V is]
  can titanium tubing be used for oxygen: [Titanium must be]
  what are rigid fluid lines made of:
    ["Alloys 2024-T3, 5052-O", Corrosion-resistant steel (CRES), Titanium 3AL-2.5V is]
am-i-d-tubing-sizes:
  how is rigid tubing size measured: [Rigid tubing size, A number 6]
  what size is a number 6 or 8 tube: [A number 6, Rigid tubing size]
am-i-d-cutting-and-bending:
  how much flattening is allowed in a tube bend: [Slight flattening in]
  how do I cut tubing: [New tubing is, The cut must, A tube cutter]
am-i-d-tube-flaring:
  what angle is an aircraft flare, can I use an automotive flaring tool: [Aircraft flaring tools]
  when and why is a double flare used: [Soft aluminum alloy, The double flare]
  what happens if a flare is too big or too small:
    [A flare that is too large, A flare that is too small]
am-i-d-line-identification:
  how are fluid lines identified or marked: [Fluid line markers, Most markers are, Markers go at]
  what does phdan mean: [PHDAN stands for]
  how do I tell what a fluid line carries: [Fluid line markers, Most markers are]
am-i-d-flared-fittings:
  what color are aluminum and steel an fittings: [AN aluminum fittings]
  what does the sleeve on a flared fitting do: [The sleeve backs]
  where can beaded tubing be used: [A bead-and-clamp connection]
am-i-d-connection-and-torque:
  what happens if I overtighten a flare nut: [Too much torque]
  can I put sealant on a flare fitting: [A flared tube, Sealing compound must]
  can I pull a tube into line with the nut: [Drawing a misaligned, A line is]
am-i-d-flareless-installation:
  how do I tighten a flareless fitting: [To install a, From that point, A leaking flareless]
  what happens if a flareless fitting is overtightened: [Overtightening forces the]
am-i-d-tubing-damage-limits:
  how deep can a scratch or nick be in tubing: [On aluminum alloy, Neither allowance applies]
  how big a dent is allowed in a tube: [A dent shallower, Neither allowance applies]
  why do rigid lines need a bend instead of a straight run: [Every rigid line, Bends also absorb]
  how do I repair a damaged section of tubing: [A damaged length]
  is damage allowed in the heel of a bend:
    [Neither allowance applies, On aluminum alloy, A dent shallower]
am-i-d-hose-materials:
  what hose material is used with skydrol: [Butyl suits phosphate, Neither Buna-N nor]
  why not straighten a teflon hose that has taken a set: [A preformed Teflon]
  what do the markings on a hose tell: [Hose markings give]
  advantages of teflon hose: ["Teflon hose, a"]
am-i-d-hose-inspection-and-testing:
  what is cold flow: [Cold flow means]
  when should a flexible hose be replaced: [A hose is]
  what pressure is a hose proof tested to: [Every hose assembly, A hose rebuilt]
  how is hose size measured, what does the dash number mean: [A hose's dash]
am-i-d-hose-installation:
  how much slack does a flexible hose need: [A pressurized hose]
  what is the lay line stripe on a hose for: [The lay line]
  how far apart are hose supports: [Supports are placed]
  why not install a hose stretched tight: [A pressurized hose, A hose is]
  how can I tell a hose is twisted: [The lay line, Pressure in a]
am-i-d-support-clamps:
  why use bonded clamps on metal lines: ["Metal fuel, oil"]
  rubber vs teflon cushion clamps: [A rubber-cushioned clamp, A Teflon-cushioned clamp]
am-i-d-fuel-line-routing:
  should a fuel line run above or below wiring: [Where a fuel, Wiring must never]
am-i-d-flare-nut-torque:
  what lubricates hydraulic fitting threads: [Hydraulic fluid is]
am-i-d-opening-hydraulic-lines:
  what do I do with a hydraulic line after disconnecting it: [Each line and]
  what protection do I need handling skydrol:
    [Suitable gloves and, Phosphate ester fluid, Where phosphate ester]
