am-ii-g-oxygen-forms:
  how does a chemical oxygen generator work: [A chemical oxygen, A firing pin, "Once lit, a"]
  how long does an oxygen generator last: ["Once lit, a"]
  what kind of oxygen is used in aircraft: [Aviator's breathing oxygen, Cylinders for aircraft]
am-ii-g-oxygen-cylinders:
  why never let an oxygen bottle go empty: [Residual pressure keeps, An oxygen cylinder]
  pressure and color of an oxygen cylinder: [Aircraft oxygen cylinders, Cylinders may be]
  how are oxygen bottles hydrostatically tested: [In a hydrostatic, Each cylinder must]
am-ii-g-oxygen-delivery:
  continuous flow vs demand oxygen system: [A demand-flow oxygen, Demand systems use]
  how does a diluter demand regulator work: [A diluter-demand regulator, With the regulator]
am-ii-g-oxygen-servicing:
  how do I check an oxygen system for leaks: [Leaks are located]
  when does an oxygen system need purging: [A system that, Nitrogen or dry]
am-ii-g-oxygen-safety:
  what lubricant or tape can be used on oxygen fittings:
    ["Only lubricants, sealers", Open lines and]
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
am-ii-g-air-cycle-machine:
  how does an air cycle machine cool the air: [An air cycle, The air passes, The air then]
  what does the expansion turbine do: [The air then, Turbine discharge air]
  what does the pack valve do: [The pack valve]
  what does the mixing valve do: [A mixing valve]
  what do the primary and secondary heat exchangers do:
    [An air cycle, The air passes, Compression raises the]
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
am-ii-g-expansion-valve:
  what does the expansion valve do: [The thermostatic expansion, The valve should]
am-ii-g-vapor-cycle-servicing:
  why evacuate an air conditioning system with a vacuum pump: [The vacuum pump, Even a few]
  can I vent refrigerant to the air: [Before a system]
am-ii-g-bleed-air-and-exhaust-heat:
  how does cabin heat work on a small plane:
    [Most light single-engine, Outside air flows, The main hazard]
  how do I inspect an exhaust shroud heater: [Exhaust heat exchangers, Some must be]
am-ii-g-combustion-heaters:
  how does a combustion heater work:
    [A combustion heater, "Ventilating air, which", The thermostat regulates]
am-ii-g-oxygen-blowout-disc:
  green oxygen blowout disc is missing: [A missing disc, An oxygen blowout]
  how are passenger oxygen masks activated: [A loss of, Pulling a mask]
