am-ii-i-radio-waves:
  what frequency range is vhf com: [Aircraft VHF communication]
  hf vs vhf radio: [High frequency (HF), Very high frequency]
  am vs fm: [Amplitude modulation (AM), Frequency modulation (FM)]
  why is hf radio used over the ocean: [High frequency (HF)]
  which radio is used over the ocean for long range: [High frequency (HF)]
  is vhf line of sight: [Very high frequency]
am-ii-i-transmitters-and-receivers:
  what is a transceiver: [A transceiver combines]
  how does a superheterodyne receiver work:
    [A superheterodyne receiver, The difference between, "The detector, or"]
  what is modulation of a carrier wave: [The modulator alters, The transmitter's oscillator]
am-ii-i-antenna-principles:
  why is coax cable used for antennas: ["Coaxial cable, or", The braided shield]
  what determines antenna length: [An antenna half]
  why use coax for antennas: [The braided shield, "Coaxial cable, or"]
am-ii-i-vor:
  what is a vor and how does it work: [The very high, A VOR station, The receiver finds]
  vor frequency range: [VOR stations transmit]
  what does a vor antenna look like: [The VOR antenna]
  how does a vor receiver know what radial it is on: [A VOR station, The receiver finds]
am-ii-i-adf:
  what does an adf point to: [An automatic direction]
  adf loop and sense antennas: [The ADF loop, A loop alone, An omnidirectional sense]
  why does adf need a loop and a sense antenna: [The ADF loop, An omnidirectional sense]
am-ii-i-ils:
  parts of an ils: [An instrument landing, The localizer gives, The glideslope gives]
  localizer vs glideslope: [The localizer gives, The glideslope gives]
  marker beacon light colors: [The outer marker]
  what does the localizer do: [The localizer gives]
  what does the glideslope do: [The glideslope gives]
  what are marker beacons: [Marker beacons transmit, The outer marker]
am-ii-i-dme:
  how does distance measuring equipment work: [Distance measuring equipment, The airborne DME]
  where is the dme antenna mounted: [The DME antenna]
  what is slant range: [A traditional DME]
  what band does dme use: [DME works in]
am-ii-i-transponders:
  what does a transponder do: [A transponder is]
  mode a vs mode c vs mode s: [Mode A replies, Mode C adds, Mode S gives]
  how often is a transponder tested: [A transponder must]
  what do squawk codes 7500, 7600 and 7700 mean: [Code 7500 signals]
  mode c vs mode s: [Mode C adds, Mode S gives]
  how often is the transponder check due: [A transponder must]
  what does an altitude encoder do: [Mode C adds, An altitude encoder]
am-ii-i-tcas:
  what is tcas: [A traffic collision, TCAS I issues, TCAS II also]
  traffic advisory vs resolution advisory: [TCAS II also, An RA is, TCAS I issues]
  can tcas see a plane with no transponder: [TCAS interrogates on]
am-ii-i-ads-b:
  what is ads-b out vs in:
    [Automatic Dependent Surveillance-Broadcast, ADS-B Out combines, ADS-B In receives]
  ads-b in vs ads-b out: [ADS-B Out combines, ADS-B In receives]
  what frequencies does ads-b use: [ADS-B uses two]
am-ii-i-radio-altimeter:
  what does a radio altimeter measure: ["A radio altimeter, also", The radio altimeter]
  what does gpws do: [The GPWS gives]
  where does gpws get its height from: [On large aircraft, The GPWS gives]
  up to what height does a radio altimeter work: [A radio altimeter is]
am-ii-i-weather-radar:
  weather radar safety precautions on the ground: [Radar energy can, Weather radar must]
  can I paint a radome: [The nonmetallic radome]
  how does weather radar work: [Airborne weather radar, Light returns appear]
  what precautions running weather radar on the ground: [Radar energy can, Weather radar must]
  what do the colors on weather radar mean: [Light returns appear]
am-ii-i-elt-rules:
  when does an elt battery need replacing: [ELT batteries must be, ELT batteries must also]
  how often is an elt inspected: [An ELT must be inspected, The ELT inspection]
  where is the elt mounted: [An ELT must be attached]
  where is the elt battery expiration date: [The new battery]
  when does an elt battery have to be replaced: [ELT batteries must be, ELT batteries must also]
am-ii-i-elt-testing:
  what frequency does an elt transmit on: [A 406 MHz ELT sends]
  what sets off an elt: [An emergency locator]
  how do I test an elt: [A 406 MHz ELT is, Satellites detect even]
  what frequency does a modern elt transmit on: [A 406 MHz ELT sends]
am-ii-i-gps:
  how many satellites does gps need: [Three satellites give, The basic GPS]
  what is waas: [The wide area, A WAAS-enabled receiver]
  what is acars: [The Aircraft Communication, ACARS sends data]
  how many satellites does gps need for a fix: [Three satellites give]
  what are the three segments of gps: [The global positioning]
  how does waas improve gps: [The wide area]
am-ii-i-static-dischargers:
  what are static wicks for: ["Static dischargers, or", Precipitation static leaves]
  maximum resistance of a bonding jumper: [The resistance of]
  what are the little wicks on the trailing edge for:
    ["Static dischargers, or", Precipitation static leaves]
am-ii-i-antenna-installation:
  why use a doubler when installing an antenna: [A doubler is, An aircraft antenna]
  minimum bend radius for coax: [A bend radius]
  why put a doubler under an antenna: [A doubler is]
  how tight can I bend coax: [A bend radius]
am-ii-i-autopilot-components:
  parts of an autopilot: [An autopilot controls, The sensing elements, The output elements]
  what do autopilot servos do: [The output elements]
  what does an autopilot do: [An autopilot controls]
  what moves the controls when the autopilot is on: [The output elements]
  what are the sensing elements of an autopilot: [The sensing elements]
  what does autopilot feedback or follow up do: ["The feedback, or", Follow-up keeps the]
  how does the pilot disconnect the autopilot: [A disconnect switch]
am-ii-i-autothrottle:
  what does a yaw damper do: [A yaw damper suppresses, The yaw damper]
  what does an autothrottle control: [An autothrottle controls]
am-ii-i-avionics-inspection:
  what do I look for inspecting an antenna: [Antennas are inspected, Bonding resistance from]
  how do I check the intercom and comm radio: [A communication system, Microphone and headset]
am-ii-i-stability-augmentation:
  what does sas do on a helicopter: [A stability augmentation, A SAS lowers]
