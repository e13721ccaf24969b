am-ii-i-radio-waves:
  what frequency range is vhf com: [Aircraft VHF communication]
  hf vs vhf radio: [High frequency (HF), Very high frequency]
  am vs fm: [Amplitude modulation (AM), Frequency modulation (FM)]
  why is hf radio used over the ocean: [High frequency (HF)]
am-ii-i-transmitters-and-receivers:
  what is a transceiver: [A transceiver combines]
am-ii-i-antenna-principles:
  why is coax cable used for antennas: ["Coaxial cable, or", The braided shield]
  what determines antenna length: [An antenna half]
am-ii-i-vor:
  what is a vor and how does it work: [The very high, A VOR station, The receiver finds]
  vor frequency range: [VOR stations transmit]
  what does a vor antenna look like: [The VOR antenna]
am-ii-i-adf:
  what does an adf point to: [An automatic direction]
  adf loop and sense antennas: [The ADF loop, A loop alone, An omnidirectional sense]
am-ii-i-ils:
  parts of an ils: [An instrument landing, The localizer gives, The glideslope gives]
  localizer vs glideslope: [The localizer gives, The glideslope gives]
  marker beacon light colors: [The outer marker]
  what does the localizer do: [The localizer gives]
  what does the glideslope do: [The glideslope gives]
am-ii-i-dme:
  how does distance measuring equipment work: [Distance measuring equipment, The airborne DME]
  where is the dme antenna mounted: [The DME antenna]
am-ii-i-transponders:
  what does a transponder do: [A transponder is]
  mode a vs mode c vs mode s: [Mode A replies, Mode C adds, Mode S gives]
  how often is a transponder tested: [A transponder must]
  what do squawk codes 7500, 7600 and 7700 mean: [Code 7500 signals]
am-ii-i-tcas:
  what is tcas: [A traffic collision, TCAS I issues, TCAS II also]
am-ii-i-ads-b:
  what is ads-b out vs in:
    [Automatic Dependent Surveillance-Broadcast, ADS-B Out combines, ADS-B In receives]
am-ii-i-radio-altimeter:
  what does a radio altimeter measure: ["A radio altimeter, also", The radio altimeter]
  what does gpws do: [The GPWS gives]
am-ii-i-weather-radar:
  weather radar safety precautions on the ground: [Radar energy can, Weather radar must]
  can I paint a radome: [The nonmetallic radome]
  how does weather radar work: [Airborne weather radar, Light returns appear]
am-ii-i-elt-rules:
  when does an elt battery need replacing: [ELT batteries must be, ELT batteries must also]
  how often is an elt inspected: [An ELT must be inspected, The ELT inspection]
  where is the elt mounted: [An ELT must be attached]
  where is the elt battery expiration date: [The new battery]
am-ii-i-elt-testing:
  what frequency does an elt transmit on: [A 406 MHz ELT sends]
  what sets off an elt: [An emergency locator]
  how do I test an elt: [A 406 MHz ELT is, Satellites detect even]
am-ii-i-gps:
  how many satellites does gps need: [Three satellites give, The basic GPS]
  what is waas: [The wide area, A WAAS-enabled receiver]
  what is acars: [The Aircraft Communication, ACARS sends data]
am-ii-i-static-dischargers:
  what are static wicks for: ["Static dischargers, or", Precipitation static leaves]
  maximum resistance of a bonding jumper: [The resistance of]
am-ii-i-antenna-installation:
  why use a doubler when installing an antenna: [A doubler is, An aircraft antenna]
  minimum bend radius for coax: [A bend radius]
am-ii-i-autopilot-components:
  parts of an autopilot: [An autopilot controls, The sensing elements, The output elements]
  what do autopilot servos do: [The output elements]
  what does an autopilot do: [An autopilot controls]
am-ii-i-autothrottle:
  what does a yaw damper do: [A yaw damper suppresses, The yaw damper]
