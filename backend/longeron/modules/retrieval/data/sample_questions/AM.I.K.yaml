am-i-k-reading-a-micrometer:
  how do I read a micrometer: [To read a, Each numbered line, The thimble has]
  how precise is a vernier micrometer: [A vernier micrometer]
  how far does one turn of a micrometer thimble move: [One full turn]
  how do I read ten thousandths on a micrometer: [A vernier micrometer, The vernier reading]
  what is each line on a micrometer barrel worth: [Each numbered line, The thimble has]
am-i-k-measuring-tool-care:
  what happens if I drop a micrometer: [A micrometer that]
  what can I measure with a dial or vernier caliper:
    [A slide caliper is more, A slide caliper is read]
  how do I check that a micrometer is accurate: [A micrometer is]
am-i-k-calibration-requirements:
  do tools have to be calibrated: [Tool calibration is, Any test equipment]
  do repair station tools have to be calibrated: [Any test equipment, Tool calibration is]
am-i-k-progressive-inspection:
  what is a progressive inspection: [A progressive inspection, The schedule must]
am-i-k-inspection-performance-rules:
  do I have to use a checklist on an annual or 100 hour:
    [A checklist must, The inspector may, Whatever its source]
am-i-k-visual-inspection:
  what is a borescope used for: [A borescope gives, Borescopes are used]
  how do I look for cracks with a flashlight: [To look for, A suspected crack]
  how do I hold a flashlight to look for cracks: [To look for]
  how do I look inside an engine without taking it apart: [A borescope gives]
  what power magnifying glass for cracks: [A suspected crack]
am-i-k-liquid-penetrant:
  what defects can dye penetrant find: [Liquid penetrant inspection, Penetrant cannot find]
  steps of a dye penetrant inspection: [The steps are]
  what determines penetrant dwell time: [Finer cracks need]
  why clean the part before penetrant: [Thorough cleaning is]
  what does the penetrant developer do and what does a crack look like:
    [The steps are, Visible dye shows, Deep cracks give]
  can dye penetrant find subsurface cracks: [Penetrant cannot find, Liquid penetrant inspection]
  can dye penetrant be used on aluminum or plastic: [Liquid penetrant inspection]
  how long do I leave penetrant on: [Finer cracks need, The steps are]
  what are the steps of a dye penetrant inspection: [The steps are]
  will dye penetrant find a crack below the surface:
    [Penetrant cannot find, Liquid penetrant inspection]
  what does a crack look like with dye penetrant: [Visible dye shows]
  which ndt finds surface cracks in aluminum or nonmagnetic parts: [Liquid penetrant inspection]
am-i-k-eddy-current:
  how does eddy current inspection work: [Eddy current inspection uses, "A crack, corrosion"]
  what is eddy current used to find: [Eddy current inspection finds, "Paint, primer and"]
  does paint have to be removed for eddy current: ["Paint, primer and"]
  which ndt method uses a probe coil: [Eddy current inspection uses]
  how does eddy current work: [Eddy current inspection uses, "A crack, corrosion"]
  do I have to strip paint for eddy current: ["Paint, primer and"]
  does eddy current work on nonmetal parts: [Eddy current inspection uses]
am-i-k-ultrasonic-pulse-echo:
  how does ultrasonic inspection work: [Pulse-echo ultrasonic inspection, Sound reflects from]
  which ndt method uses sound waves: [Pulse-echo ultrasonic inspection]
  how does ultrasonic testing find a flaw: [Pulse-echo ultrasonic inspection, Sound reflects from]
am-i-k-magnetic-particle:
  what metals can be magnetic particle inspected, does it work on aluminum:
    [Magnetic particle inspection]
  how does magnetic particle inspection work: [Magnetic particle inspection, The part is]
  circular vs longitudinal magnetization:
    [Circular magnetization comes, Longitudinal magnetization comes]
  continuous vs residual method: [In the continuous, The continuous method, In the residual]
  which direction must a crack lie to the magnetic field: [A defect shows]
  can I magnaflux aluminum: [Magnetic particle inspection]
  continuous vs residual magnetic particle method:
    [In the continuous, In the residual, The continuous method]
  which ndt finds cracks in steel parts like bolts: [Magnetic particle inspection]
am-i-k-demagnetizing:
  why demagnetize a part after magnetic particle inspection:
    [Demagnetizing removes the, A magnetized working, A magnetized airframe]
  how do I demagnetize a part: [Demagnetizing needs a, The usual method]
  why degauss a part after magnaflux:
    [Demagnetizing removes the, A magnetized working, A magnetized airframe]
am-i-k-radiography:
  how does x-ray inspection work: [Radiographic inspection passes, Radiography works on]
  x-ray safety hazards: [Radiation from X-ray]
