am-iii-i-vapor-lock-and-basic-system:
  what causes vapor lock: [Vapor lock is a, The three general]
  how is vapor lock prevented: [Boost pumps are, Fuel lines are]
am-iii-i-air-fuel-mixtures:
  what is the stoichiometric ideal air fuel ratio: ["The stoichiometric, or"]
  best power vs best economy mixture: [Maximum power comes]
  why run rich at high power: [Engines run rich]
  what does the carburetor venturi do: [A carburetor measures]
  what is a rich vs lean mixture: [Gasoline burns in]
  why run rich at takeoff power: [Engines run rich]
am-iii-i-float-and-main-metering:
  what does the carburetor float do: [A float carburetor, The level is]
  carburetor drips fuel with the engine off: [Fuel dripping from]
  what does the air bleed do: [An air bleed]
  how does a float carburetor meter fuel: [The discharge nozzle, The main metering jet]
  what does the main metering jet do: [The main metering jet]
  what does the throttle valve do: [The throttle valve]
  carb drips fuel after shutdown: [Fuel dripping from]
  what does the float do in a carb: [A float carburetor]
am-iii-i-idle-and-mixture-control:
  why does the mixture get richer with altitude: [Venturi suction depends, The mixture control]
  what does the mixture control do:
    [The mixture control, Venturi suction depends, A needle-type mixture]
  why does a carburetor need an idle system: [The idling system of, Idle fuel leaves]
  what is idle cutoff: [The idle cutoff]
  why lean the mixture as you climb to altitude: [Venturi suction depends, The mixture control]
  why does the mixture get richer as you climb: [Venturi suction depends, The mixture control]
  how does a back suction mixture control work: [A back-suction mixture]
am-iii-i-accelerating-and-economizer:
  what does the accelerator pump do: [The accelerating system, Airflow rises at]
  engine stumbles or hesitates when the throttle opens quickly:
    [Airflow rises at, The accelerating system]
  what does the economizer do: [The economizer is, The economizer valve]
  engine hesitates or stumbles when I shove the throttle in:
    [Airflow rises at, The accelerating system]
am-iii-i-pressure-carburetor:
  how does a pressure carburetor work:
    [A pressure injection, The venturi does, The difference across]
  what is in chambers a and b of a pressure carb: [In the regulator, The difference across]
am-iii-i-automatic-mixture-control:
  what does an automatic mixture control do: [An automatic mixture, The unit is]
am-iii-i-rsa-fuel-injection:
  advantages of fuel injection over a carburetor: [Injection lowers the, Injection also improves]
  how does rsa fuel injection meter fuel: [The Bendix/Precision RSA, Impact pressure and]
  why is fuel injection better than a carb: [Injection lowers the, Injection also improves]
am-iii-i-flow-divider-and-nozzles:
  what does the flow divider do: [The flow divider]
  what does a clogged injector nozzle do to the fuel flow gauge: [The gauge works, The fuel flow]
  what does the spider or flow divider do: [The flow divider]
am-iii-i-continental-fuel-injection:
  what does the manifold valve do on continental injection: [The manifold valve]
  how does continental fuel injection meter fuel:
    ["Instead, the fuel", The Continental continuous-flow]
am-iii-i-rigging-and-idle-adjustment:
  how do I check idle mixture and what rpm rise is right:
    [To check the, A correct setting, A drop with]
  how is idle speed adjusted: [The engine is]
  no rpm rise at idle cutoff: [A drop with]
  how much rpm rise should I see at idle cutoff: [To check the, A correct setting, A drop with]
  no rpm rise when I pull the mixture: [A drop with]
  how do I set idle speed: [The engine is]
am-iii-i-hydromechanical-fuel-control:
  what inputs does a turbine fuel control sense: [Typical inputs are]
  types of turbine fuel controls: [The three basic]
  what does a turbine fuel control unit do: [A turbine fuel]
  what does a fuel control sense: [Typical inputs are]
  how does a hydromechanical fuel control work: [A hydromechanical control, The computing section]
am-iii-i-fadec:
  what is fadec: [A full authority, The electronic engine]
  what does the eec do and what powers it: [The electronic engine, The EEC can]
  what powers the eec: [The EEC can]
  what happens if one fadec channel fails: [The EEC on, Cross-talk logic compares]
am-iii-i-fuel-control-maintenance:
  what can be adjusted on a turbine fuel control in the field: [Field maintenance of]
  what can I adjust on a turbine fuel control in the field: [Field maintenance of]
am-iii-i-turbine-fuel-pumps:
  what type of fuel pump does a turbine use: [A typical pump, The first is, The second stage]
  what kind of main fuel pump does a turbine use: [A typical pump, The first is, The second stage]
am-iii-i-fuel-heaters-and-filters:
  why do turbines have fuel heaters: [A fuel heater, Water in the, An air-to-liquid heater]
  where does a fuel heater get its heat: [An air-to-liquid heater]
am-iii-i-turbine-fuel-nozzles:
  simplex vs duplex fuel nozzle: [A simplex nozzle, A duplex nozzle]
  what causes hot spots or streaks in the combustor: [The spray must]
  simplex vs duplex nozzle: [A simplex nozzle, A duplex nozzle]
  what does a bad fuel nozzle spray pattern cause: [The spray must]
am-iii-i-combustion-drain-valves:
  what does the combustion drain valve do: [The combustion chamber, A light spring]
  why does fuel drain from a turbine after shutdown: [The combustion chamber, A drain valve]
am-iii-i-fuel-system-inspection:
  bits of rubber in the fuel strainer: [The main strainer]
