am-ii-g-oxygen-forms:
  how does a chemical oxygen generator work: [A chemical oxygen, A firing pin, "Once lit, a"]
  how long does an oxygen generator last: ["Once lit, a"]
  what kind of oxygen is used in aircraft: [Aviator's breathing oxygen, Cylinders for aircraft]
  can a chemical oxygen generator be shut off: ["Once lit, a"]
  what chemical is in an oxygen generator: [A chemical oxygen, A firing pin]
am-ii-g-oxygen-cylinders:
  why never let an oxygen bottle go empty: [Residual pressure keeps, An oxygen cylinder]
  pressure and color of an oxygen cylinder: [Aircraft oxygen cylinders, Cylinders may be]
  how are oxygen bottles hydrostatically tested: [In a hydrostatic, Each cylinder must]
  why never let an oxygen bottle go completely empty: [Residual pressure keeps, An oxygen cylinder]
  what color are oxygen bottles: [Cylinders may be]
  what pressure is a full oxygen bottle: [Aircraft oxygen cylinders]
am-ii-g-oxygen-delivery:
  continuous flow vs demand oxygen system: [A demand-flow oxygen, Demand systems use]
  how does a diluter demand regulator work: [A diluter-demand regulator, With the regulator]
  diluter demand vs pressure demand: [A diluter-demand regulator, A pressure-demand regulator]
  continuous flow vs demand oxygen: [A demand-flow oxygen]
am-ii-g-oxygen-servicing:
  how do I check an oxygen system for leaks: [Leaks are located]
  when does an oxygen system need purging: [A system that, Nitrogen or dry]
  how do I find an oxygen leak: [Leaks are located]
  why fill oxygen slowly: [Valves are opened]
am-ii-g-oxygen-safety:
  what lubricant or tape can be used on oxygen fittings:
    ["Only lubricants, sealers", Open lines and]
  safety precautions working on oxygen systems:
    ["Hands, clothing and", Smoking and open, "Only lubricants, sealers"]
  how far must oxygen lines be from wiring: [Oxygen lines should]
am-ii-g-pressurization-terms:
  what is cabin altitude: [Cabin altitude is]
  what is cabin differential pressure: [Cabin differential pressure]
am-ii-g-pressurization-modes:
  isobaric vs constant differential mode: [The isobaric mode, The constant differential]
  what is a normal cabin rate of climb: [The system also]
am-ii-g-outflow-and-safety-valves:
  what controls cabin pressure: [The outflow valve, Moving the outflow, Outflow valves may]
  what does the outflow valve do: [The outflow valve, Moving the outflow]
  what does the cabin safety or positive pressure relief valve do: [A cabin safety]
  what is the negative pressure relief valve for: [A negative pressure]
  what does the cabin dump valve do: [A dump valve]
  what happens to cabin pressure when the outflow valve opens or closes: [Moving the outflow]
  what keeps the cabin from overpressurizing: [A cabin safety]
  what keeps outside pressure from exceeding cabin pressure: [A negative pressure]
am-ii-g-air-cycle-machine:
  how does an air cycle machine cool the air: [An air cycle, The air passes, The air then]
  what does the expansion turbine do: [The air then, Turbine discharge air]
  what does the pack valve do: [The pack valve]
  what does the mixing valve do: [A mixing valve]
  what do the primary and secondary heat exchangers do:
    [An air cycle, The air passes, Compression raises the]
  what actually cools the air in an air cycle machine: [The air then, The air passes]
  how is cabin temperature controlled in a pack: [A mixing valve]
  what is a pack: [An air cycle]
  what path does air take through a pack: [The air passes]
am-ii-g-water-separator:
  what does the water separator do:
    [The water separator, Foggy air passes, The separator's internal]
am-ii-g-vapor-cycle:
  how does vapor cycle air conditioning work:
    [A vapor cycle, The compressor sends, The liquid passes, In the evaporator]
  what does the condenser do in air conditioning: [The compressor sends]
  what does the evaporator do: [In the evaporator]
  what does the receiver dryer do: [The receiver-dryer stores]
  bubbles in the sight glass: [Bubbles in the]
  what refrigerant is used, can r12 and r134a be mixed: [R134a has largely]
  what does the air conditioning compressor do: [The compressor sends]
  what does the ac condenser do: [The compressor sends]
  can I mix r12 and r134a: [R134a has largely]
  what if freon gets on my skin or in my eyes: [Liquid refrigerant freezes]
am-ii-g-expansion-valve:
  what does the expansion valve do: [The thermostatic expansion, The valve should]
  why can liquid refrigerant not reach the compressor: [Too much refrigerant]
am-ii-g-vapor-cycle-servicing:
  why evacuate an air conditioning system with a vacuum pump: [The vacuum pump, Even a few]
  can I vent refrigerant to the air: [Before a system]
  why pull a vacuum on an air conditioning system: [The vacuum pump, Even a few]
  can I vent freon to the air: [Before a system]
am-ii-g-bleed-air-and-exhaust-heat:
  how does cabin heat work on a small plane:
    [Most light single-engine, Outside air flows, The main hazard]
  how do I inspect an exhaust shroud heater: [Exhaust heat exchangers, Some must be]
  how does cabin heat work in a small plane: [Most light single-engine, Outside air flows]
  why is a cracked muffler or heat muff dangerous: [The main hazard]
  how does a jet heat the cabin: [A turbine aircraft's]
  how do I leak check an exhaust heater: [Exhaust heat exchangers]
am-ii-g-combustion-heaters:
  how does a combustion heater work:
    [A combustion heater, "Ventilating air, which", The thermostat regulates]
  how is a combustion heater's temperature controlled: [The thermostat regulates]
  what keeps a combustion heater from overheating: [A duct limit, An overheat switch]
  where does a combustion heater get ventilating air: ["Ventilating air, which", Ram air provides]
am-ii-g-oxygen-blowout-disc:
  green oxygen blowout disc is missing: [A missing disc, An oxygen blowout]
  how are passenger oxygen masks activated: [A loss of, Pulling a mask]
  green disc on the fuselage is blown out: [A missing disc, An oxygen blowout]
  what starts the oxygen when passenger masks drop: [Pulling a mask, A loss of]
am-ii-g-air-distribution:
  what is gasper air: [The gasper system]
  how is the avionics bay cooled: [On most aircraft]
