am-iii-b-engine-types:
  four types of turbine engines: [Aircraft gas turbine]
  what is bypass ratio: [Bypass ratio is]
  what is a spool: [A spool is, In a two-spool]
  turbofan vs turboprop: [Bypass ratio is, A turboprop turns]
  what is a high bypass engine: [Bypass ratio is, Turbofans are described]
am-iii-b-compressor-and-bleed-air:
  two types of compressors: [The two main]
  parts of a centrifugal compressor: [The parts of, The impeller picks, The diffuser slows]
  what does the turbine compressor do: [The compressor of, The compressor also]
  how does a centrifugal compressor work: [The impeller picks, The diffuser slows]
am-iii-b-axial-flow-compressor:
  axial vs centrifugal compressor advantages:
    [Axial compressors offer, Centrifugal compressors offer]
  what are n1 and n2: [The first turbine, In a dual-spool]
  how are compressor blades attached: [Blades attach to]
  what is an axial flow compressor: [An axial-flow compressor, The two main]
  what is a dual or split spool compressor: [In a dual-spool]
  axial vs centrifugal compressor: [Axial compressors offer, Centrifugal compressors offer]
  what are squealer or profile tips: [Blade tips are]
am-iii-b-combustion-section:
  what does the diffuser do: [The diffuser is]
  types of combustion chambers: [The four combustor, Modern engines usually]
  what are interconnector tubes for: [In an engine]
  primary vs secondary air in the combustor: [Primary air enters, Secondary air flows]
  what does the combustion section do: [The combustion section]
  how many igniters does a turbine have: [Engines normally have]
  what is secondary air for in a combustor: [Secondary air flows, Primary air enters]
  how do the cans without igniters get lit: [In an engine]
am-iii-b-turbine-section:
  what does the turbine section do: [The turbine changes]
  what does the turbine nozzle diaphragm or guide vanes do: [The nozzle speeds, The stationary row]
  how are turbine blades attached to the disc: [Blades usually attach]
  why are turbine blades shrouded: [Shrouded blades form]
  why are turbine blades loose when cold: [Blades usually attach]
  what do turbine nozzle guide vanes do: [The nozzle speeds, The stationary row]
  why are turbine blades loose or rattling when cold: [Blades usually attach]
am-iii-b-bearings-and-seals:
  what main bearings are in a turbine engine: [The main bearings, Each shaft needs]
  what kind of bearings are in a turbine engine: [The main bearings, Each shaft needs]
am-iii-b-turboprop-turboshaft-turbofan:
  what is a free turbine: [In a free-turbine, In a fixed-turbine]
  turboprop vs turboshaft: [A turboprop engine, A turboshaft engine]
  what is a turboprop: [A turboprop engine]
  what is a turboshaft: [A turboshaft engine]
  what is a turbofan and how much thrust comes from the fan: [A turbofan uses]
  free turbine vs fixed shaft: [In a free-turbine, In a fixed-turbine]
am-iii-b-thrust-and-brayton-cycle:
  what is the brayton cycle: [A gas turbine, During combustion the]
  how does a jet engine make thrust: [Thrust is the, Newton's second law]
  what cycle does a turbine engine run on: [A gas turbine]
am-iii-b-performance:
  how do temperature and altitude affect thrust: [Cold air is, Thrust falls with]
  why is thrust lower on a hot day: [Cold air is]
  why does a jet make less thrust on a hot day: [Cold air is]
  what happens to thrust as altitude increases: [Thrust falls with]
am-iii-b-trimming:
  what is trimming a turbine engine and when is it done: [Trimming is the, An engine with]
  best wind and weather for trimming: [Trimming is most, If there is, An engine is]
  what has to be done after changing a fuel control: [An engine with]
  what wind is ok for trimming an engine: [Trimming is most, If there is]
am-iii-b-compressor-maintenance:
  what does a dirty compressor cause, why do a compressor wash: [Dirt that coats]
  how do I blend a nicked compressor blade: [Minor blade damage, Blending is done, The purpose of]
  are cracks allowed in compressor blades: [Damage on the]
  what does a dirty compressor do to performance: [Dirt that coats]
  why do a compressor wash: [Dirt that coats]
  found a nick in a compressor or fan blade: [Minor blade damage, Blending is done, Damage on the]
am-iii-b-turbine-blade-inspection:
  what are stress rupture cracks on turbine blades and what causes them:
    [Stress rupture cracks are, Stress rupture cracks or]
  why do turbine blades go back in the same slot: [Blades are numbered, Turbine blades are]
  hairline cracks on the leading edge of turbine blades:
    [Stress rupture cracks are, Stress rupture cracks or]
am-iii-b-epr-and-egt:
  what is epr: [Engine pressure ratio, EPR is turbine]
  what is the most critical turbine engine limit: [Gas temperature at]
  egt vs tit vs itt: [Turbine inlet temperature, Depending on the]
  what is a flat rated engine: [The flat rating]
  which two pressures does epr compare: [EPR is turbine]
  what is the most critical limit on a turbine engine: [Gas temperature at]
am-iii-b-ground-operation:
  why let a turbine cool at idle before shutdown: [After prolonged high, Without that cooling]
  turbine engine fire during start: [If a fire, If the fire]
  why let a turbine idle before shutting down: [After prolonged high, Without that cooling]
am-iii-b-troubleshooting:
  high egt and fuel flow with low rpm: [High EGT and, Turbine damage is]
  high egt and fuel flow with low rpm on a turbine: [High EGT and, Turbine damage is]
  turbine oil temperature is high but everything else is normal: [High oil temperature]
am-iii-b-apu-and-abnormal-starts:
  what does an apu do: [An auxiliary power, APU air heats]
  what do I do for a hung start: [A hung start, After any failed]
  what do I do for a hot start: [A hot start, After any failed]
  what does an apu supply: [An auxiliary power, APU air heats]
am-iii-b-hot-section-inspection:
  what do I look for in a hot section inspection:
    ["Inside, the combustion", The nozzle guide, Cracking is among]
am-iii-b-preservation:
  how is a turbine engine preserved for storage: [The fuel system, The lubrication system]
