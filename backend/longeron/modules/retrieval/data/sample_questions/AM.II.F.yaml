am-ii-f-fluid-types:
  three types of hydraulic fluid:
    [Aircraft hydraulic fluids, Mineral-based MIL-H-5606 is, Polyalphaolefin MIL-H-83282 resists, Phosphate ester fluids]
  what color is 5606 mineral hydraulic fluid: [Mineral-based MIL-H-5606 is]
  can I mix hydraulic fluids like skydrol and 5606: [Petroleum and phosphate, A system serviced]
  how do I know which hydraulic fluid to use: [The correct fluid]
  wrong hydraulic fluid was added: [A system serviced]
  which hydraulic fluid is fire resistant and used in airliners:
    [Phosphate ester fluids, Phosphate esters are]
  what is skydrol: [Phosphate ester fluids, Phosphate esters are]
  what color is 5606: [Mineral-based MIL-H-5606 is]
  can I mix skydrol and 5606: [Petroleum and phosphate]
  why do airliners use skydrol: [Phosphate esters are, Phosphate ester fluids]
am-ii-f-phosphate-ester-compatibility:
  what seals are used with skydrol: [Seals for phosphate, Neoprene and Buna-N]
  what seals are used with mineral 5606 fluid: [Neoprene and Buna-N]
  how do I clean up a skydrol spill: [The fluid can]
  skydrol got on my skin or hands: ["On skin, phosphate", Suitable gloves and]
  got skydrol on my skin: ["On skin, phosphate", Suitable gloves and]
  which o-rings work with skydrol: [Seals for phosphate]
  does skydrol eat paint: [The fluid can, Epoxy and polyurethane]
  which seals go with 5606 or mineral fluid: [Neoprene and Buna-N]
am-ii-f-contamination:
  how do I prevent hydraulic contamination: ["During maintenance, the", Seals and gaskets]
  how do I flush a contaminated hydraulic system: [A contaminated system]
  how do I take a hydraulic fluid sample:
    [Routine samples are, "Before sampling, the", The sampling port]
am-ii-f-open-and-closed-center:
  open center vs closed center hydraulic system:
    [An open-center system, A closed-center system stays]
am-ii-f-reservoirs:
  why are hydraulic reservoirs pressurized: [Reservoirs on high-altitude]
  what is the standpipe in a hydraulic reservoir for: [Where main and]
  what does a hydraulic reservoir do: [A hydraulic reservoir, The reservoir also]
  why are there baffles in a reservoir: [Baffles or fins]
  what is the standpipe in a reservoir for: [Where main and]
  what do I do before opening a pressurized reservoir: [A manual bleed]
am-ii-f-reservoir-servicing:
  how do I check hydraulic fluid level: [Hydraulic reservoir servicing, A level read]
am-ii-f-filters:
  what happens when a hydraulic filter clogs: [If an element, A differential pressure]
  what does the red pop up button on a filter mean: [A differential pressure]
  what does a hydraulic filter do: [A hydraulic filter, A micron element]
  what happens if a hydraulic filter clogs: [If an element]
  red button is popped on the hydraulic filter: [A differential pressure, An indication is]
am-ii-f-power-pumps:
  what is a constant displacement pump: [A constant-displacement hydraulic, The flow per]
  why does a pump shaft have a shear section: [The coupling has]
  types of hydraulic pumps: [The gear pump, Piston pumps may]
  what does a hydraulic pump do: [A constant-displacement hydraulic, The gear pump]
  why does a hydraulic pump shaft have a shear section: [The coupling has]
am-ii-f-selector-and-check-valves:
  what does a selector valve do: [A selector valve]
  what does a check valve do: [A check valve]
  what is an orifice check valve: [An orifice check, In a landing]
  which valve lets fluid go one way only: [A check valve]
  what keeps the gear from slamming down: [In a landing, An orifice check]
am-ii-f-sequence-priority-fuses:
  what does a sequence valve do: [A sequence valve]
  what does a priority valve do: [A priority valve]
  what does a hydraulic fuse do: [A hydraulic fuse]
  what are quick disconnects for: [Quick-disconnect valves on]
  what makes the gear doors open before the gear moves: [A sequence valve]
  what stops all the fluid being lost if a line bursts: [A hydraulic fuse]
am-ii-f-pressure-control-valves:
  what does a hydraulic relief valve do: [A relief valve is, The system relief]
  what is a thermal relief valve for: [A thermal relief]
  what does a hydraulic pressure regulator or unloading valve do:
    [The regulator keeps, A pressure regulator]
  relief valve vs pressure regulator in a hydraulic system:
    [A relief valve is, The regulator keeps]
  what does an unloading valve or pressure regulator do: [The regulator keeps, A pressure regulator]
  what does a pressure reducing valve do: [A pressure reducer]
am-ii-f-shuttle-valves:
  what is a shuttle valve for: [A shuttle valve, When the emergency]
am-ii-f-accumulators:
  what does an accumulator do: [A hydraulic accumulator, An accumulator damps]
  types of accumulators: [A spherical accumulator]
  what is an accumulator preload charged with: [The initial gas, A hydraulic accumulator]
  what do I do before taking an accumulator apart: [All of the]
  what gas is an accumulator charged with: [A hydraulic accumulator]
  what do I do before disassembling an accumulator: [All of the]
  what gas goes in an accumulator: [A hydraulic accumulator, The initial gas]
  how is accumulator preload checked or set: [The initial gas]
am-ii-f-actuators-and-backup-power:
  single vs double acting actuator: [A single-action cylinder, A double-action cylinder]
  what is a ram air turbine for: [A ram air]
  what does a ptu do: [A power transfer, The PTU passes]
  how is hydraulic fluid cooled: [Transport aircraft cool]
  what does a hydraulic actuating cylinder do: [A hydraulic actuating]
  single acting vs double acting actuator: [A single-action cylinder, A double-action cylinder]
am-ii-f-seals:
  what is a backup ring for and which side does it go: [A Teflon backup]
  how do I install an o-ring: [A new O-ring, Pointed or sharp, "After installation, the"]
  how do I identify the right o-ring: [The part number, Color marks on]
  which way does a chevron v-ring seal face: [A V-ring seals]
  which side does the backup ring go on: [A Teflon backup]
  which way does a chevron or v-ring seal face: [A V-ring seals]
  how do I install an o-ring without cutting it: [A new O-ring, "After installation, the"]
  gasket vs packing: [A gasket is, An O-ring seals]
am-ii-f-pneumatic-components:
  how is moisture removed from a pneumatic system: [The moisture separator, A chemical drier]
  does a pneumatic system have return lines: [Used air is]
  what does a pneumatic restrictor do: [A restrictor is]
  what is a pneumatic system used for: [A high-pressure pneumatic, A bottle with]
  how is water removed from a pneumatic system: [The moisture separator, A chemical drier]
  why does a pneumatic system have no return lines: [Used air is]
  what does the desiccant or chemical drier do: [A chemical drier, A serviceable drier]
am-ii-f-pneumatic-sources-and-maintenance:
  sources of air for pneumatic systems:
    [High-pressure nitrogen bottles, A medium-pressure system, A low-pressure system]
  why purge a pneumatic system: [The system is]
  what is the nitrogen blow down bottle for: [High-pressure nitrogen bottles]
