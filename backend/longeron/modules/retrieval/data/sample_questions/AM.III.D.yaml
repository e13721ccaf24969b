am-iii-d-range-markings:
  what does a red arc on the tach mean: [A red arc, An engine may]
  where is carburetor air temperature measured: [The carburetor air]
  what do engine gauge red, yellow and green markings mean: [A red radial, A yellow arc]
am-iii-d-manifold-pressure:
  what does manifold pressure read with the engine off: [With the engine]
  what does the manifold pressure gauge measure: [A manifold pressure, The gauge is]
am-iii-d-oil-and-fuel-flow-indicators:
  why does the oil pressure needle fluctuate: [An oil pressure]
  how is fuel flow measured: [A light aircraft, A turbine aircraft]
  where is oil pressure measured: [Main oil pressure]
  what do I do if there is no oil pressure: [An engine must]
am-iii-d-tachometers:
  what does a tachometer read on a piston vs a turbine: [A reciprocating engine]
  how does an electric tachometer work: [A common electric, The tachometer generator]
am-iii-d-tachometer-maintenance:
  why does the tachometer needle fluctuate: [A mechanical tachometer, An electric tachometer]
am-iii-d-resistance-thermometers:
  how does an oil temperature bulb work: [An electrical resistance, The resistance of]
am-iii-d-thermocouple-indicators:
  what metals are egt and cht thermocouple probes made of: [CHT thermocouples commonly]
  can I shorten or cut thermocouple leads: [Changing the length, Thermocouple output is]
  where is cht measured: [A gasket-type CHT, A single CHT]
  how does a thermocouple work, does it need power: [A thermocouple is, Thermocouples measure high]
am-iii-d-turbine-instruments:
  what do n1 and n2 measure: [Each spool has, Turbine tachometers read]
  why is turbine fuel flow in pounds per hour: [Turbine fuel flow]
  where is egt measured on a turbine and why several probes:
    [Exhaust gas temperature, Several thermocouples are]
  which instrument shows turbine thrust: [Engine pressure ratio]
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
