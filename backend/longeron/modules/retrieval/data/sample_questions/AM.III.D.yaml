am-iii-d-range-markings:
  what does a red arc on the tach mean: [A red arc, An engine may]
  where is carburetor air temperature measured: [The carburetor air]
  what do engine gauge red, yellow and green markings mean: [A red radial, A yellow arc]
  what do green and yellow arcs mean on engine gauges: [A yellow arc]
  where is carb air temperature measured: [The carburetor air]
am-iii-d-manifold-pressure:
  what does manifold pressure read with the engine off: [With the engine]
  what does the manifold pressure gauge measure: [A manifold pressure, The gauge is]
  what should manifold pressure read with the engine off: [With the engine]
am-iii-d-oil-and-fuel-flow-indicators:
  why does the oil pressure needle fluctuate: [An oil pressure]
  how is fuel flow measured: [A light aircraft, A turbine aircraft]
  where is oil pressure measured: [Main oil pressure]
  what do I do if there is no oil pressure: [An engine must]
  oil pressure needle is bouncing: [An oil pressure]
  where is oil temperature measured: [The aircraft's oil]
  how is fuel flow measured on a turbine: [A turbine aircraft, A turbine-type flow]
am-iii-d-tachometers:
  what does a tachometer read on a piston vs a turbine: [A reciprocating engine]
  how does an electric tachometer work: [A common electric, The tachometer generator]
  does a turbine tach read rpm or percent: [A reciprocating engine]
  how does an electric tach generator work: [A common electric, The tachometer generator]
am-iii-d-tachometer-maintenance:
  why does the tachometer needle fluctuate: [A mechanical tachometer, An electric tachometer]
  tach needle is jumping around: [A mechanical tachometer]
am-iii-d-resistance-thermometers:
  how does an oil temperature bulb work: [An electrical resistance, The resistance of]
am-iii-d-thermocouple-indicators:
  what metals are egt and cht thermocouple probes made of: [CHT thermocouples commonly]
  can I shorten or cut thermocouple leads: [Changing the length, Thermocouple output is]
  where is cht measured: [A gasket-type CHT, A single CHT]
  how does a thermocouple work, does it need power: [A thermocouple is, Thermocouples measure high]
  can I shorten thermocouple leads: [Changing the length, Thermocouple output is]
  which cylinder gets the cht probe: [A single CHT, A gasket-type CHT]
  what does a cht gauge read when disconnected: [With its leads]
  does a thermocouple gauge need aircraft power: [A thermocouple is]
am-iii-d-turbine-instruments:
  what do n1 and n2 measure: [Each spool has, Turbine tachometers read]
  why is turbine fuel flow in pounds per hour: [Turbine fuel flow]
  where is egt measured on a turbine and why several probes:
    [Exhaust gas temperature, Several thermocouples are]
  which instrument shows turbine thrust: [Engine pressure ratio]
  what are n1 and n2: [Each spool has]
am-iii-d-torquemeters:
  what does a torquemeter measure: [A torquemeter indicates, Most torquemeter systems]
am-iii-d-turboprop-power-indication:
  how is turboprop power measured: [Turboprop power is, Engine pressure ratio]
am-iii-d-egt-system-checks:
  what is a jetcal analyzer for: [An exhaust gas, The analyzer also]
am-iii-d-eicas:
  what is eicas: ["EICAS, the engine", The upper EICAS]
am-iii-d-ecam:
  what is ecam: [The electronic centralized]
am-iii-d-pressure-switches:
  what turns on the low oil pressure light: [When oil pressure, When the engine]
