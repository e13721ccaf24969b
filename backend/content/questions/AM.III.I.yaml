- id: am-iii-i-001
  acs_code: AM.III.I.K10
  stem: "Which feature of an engine fuel system does the most to prevent vapor lock?"
  choices: ["A boost pump that pressurizes the line to the engine-driven pump", "An engine-driven pump that draws fuel from the tank by suction", "A main strainer that is mounted at the lowest point of the fuel system"]
  correct_index: 0
  explanation: "Fuel boils more easily when the pressure on it is low. A boost pump keeps the supply line under pressure, which suppresses vapor and pushes any vapor pockets along."
  choice_explanations: [null, "Suction lowers the pressure on the fuel, which encourages vapor to form.", "The strainer collects water and dirt and does not keep the fuel from boiling."]
  source_id: am-iii-i-vapor-lock-and-basic-system
  difficulty: 2

- id: am-iii-i-002
  acs_code: AM.III.I.K13
  stem: "During a start, how does fuel from the boost pump get past an engine-driven pump that is barely turning?"
  choices: ["Through a bypass valve built into the engine-driven pump", "Through the vapor return line to the fuel tank", "By spinning the pump like a motor"]
  correct_index: 0
  explanation: "The engine-driven pump contains a bypass that lets boost pump fuel flow on to the metering device. The engine-driven pump takes over when it reaches sufficient speed."
  choice_explanations: [null, "That line carries vapor away from the engine, back to the tank.", "The pump is geared to the engine and cannot freewheel."]
  source_id: am-iii-i-vapor-lock-and-basic-system
  difficulty: 2

- id: am-iii-i-003
  acs_code: AM.III.I.K1
  stem: "An engine takes in 900 pounds of air and 60 pounds of gasoline per hour. How is this mixture best described?"
  choices: ["Rich, for best power", "Chemically correct", "Too lean to burn"]
  correct_index: 1
  explanation: "The ratio by weight is 900 ÷ 60 = 15:1. That is the stoichiometric mixture, which uses all of the fuel and oxygen and burns hottest."
  choice_explanations: ["Best power is near 12:1, which would take about 75 pounds of fuel per hour.", null, "Mixtures as lean as about 16:1 will burn in a cylinder."]
  source_id: am-iii-i-air-fuel-mixtures
  difficulty: 3

- id: am-iii-i-004
  acs_code: AM.III.I.K1
  stem: "How does the mixture required by a reciprocating engine vary across its power range?"
  choices: ["Lean at idle, richer in cruise, and lean at full power", "Lean at idle and steadily richer up to full power", "Rich at idle, leaner in cruise, and rich at full power"]
  correct_index: 2
  explanation: "A rich idle makes up for gas drawn back through the exhaust port, and a lean cruise saves fuel. At high power, extra fuel cools the charge and prevents detonation."
  choice_explanations: ["A lean mixture at full power causes overheating and detonation.", "Idle needs a rich mixture to offset dilution during valve overlap.", null]
  source_id: am-iii-i-air-fuel-mixtures
  difficulty: 2

- id: am-iii-i-005
  acs_code: AM.III.I.K1
  stem: "Why is an engine's air-fuel ratio stated by weight instead of by volume?"
  choices: ["The volume of air changes greatly with temperature and pressure", "The percentage of oxygen in the air decreases as altitude increases", "The venturi measures the weight of the air that passes through it"]
  correct_index: 0
  explanation: "A cubic foot of air holds very different amounts of oxygen as its temperature and pressure change. A pound of air holds the same amount in any of those conditions, so a ratio by weight describes how the mixture will burn."
  choice_explanations: [null, "Air stays about 21 percent oxygen at altitude, and it is the density that falls.", "A venturi responds to air velocity, which is why a mixture control is needed at altitude."]
  source_id: am-iii-i-air-fuel-mixtures
  difficulty: 2

- id: am-iii-i-006
  acs_code: AM.III.I.K2
  stem: "Fuel drips from the discharge nozzle of this carburetor while the engine is stopped and the fuel supply is on. Which numbered part is most likely at fault?"
  choices: ["Part 1", "Part 2", "Part 4"]
  correct_index: 0
  explanation: "Part 1 is the float needle valve. If it leaks at its seat, the fuel level rises above the nozzle outlet and fuel overflows."
  choice_explanations: [null, "The main metering jet limits flow rate but does not set the fuel level.", "The throttle valve controls air and has no effect on the fuel level."]
  source_id: am-iii-i-float-and-main-metering
  difficulty: 3
  figure: am-iii-i-float-carburetor.svg
  figure_description: "Section of an updraft float carburetor. Fuel enters a vented chamber past a pointed valve (1) that rests on the float arm. A passage from the bottom of the chamber leads through a small fixed restriction (2) to a nozzle in the narrowed part of the barrel (3). A pivoting plate (4) is above it, toward the engine."

- id: am-iii-i-007
  acs_code: AM.III.I.K2
  stem: "In the carburetor shown, what is the purpose of the part marked 2?"
  choices: ["To hold the fuel level below the nozzle outlet", "To add fuel during sudden acceleration", "To limit fuel flow at wide-open throttle"]
  correct_index: 2
  explanation: "Part 2 is the main metering jet, a calibrated orifice between the float chamber and the nozzle. Its size sets the greatest flow that the metering force can produce."
  choice_explanations: ["The float and its needle valve control the level.", "That takes an accelerating pump, which is not shown.", null]
  source_id: am-iii-i-float-and-main-metering
  difficulty: 2
  figure: am-iii-i-float-carburetor.svg
  figure_description: "Section of an updraft float carburetor. Fuel enters a vented chamber past a pointed valve (1) that rests on the float arm. A passage from the bottom of the chamber leads through a small fixed restriction (2) to a nozzle in the narrowed part of the barrel (3). A pivoting plate (4) is above it, toward the engine."

- id: am-iii-i-008
  acs_code: AM.III.I.K2
  stem: "What is the purpose of the main air bleed in a float carburetor?"
  choices: ["To keep the float chamber at atmospheric pressure", "To mix air into the fuel so that it vaporizes better", "To supply the air that the engine uses at idle"]
  correct_index: 1
  explanation: "Air bled into the nozzle lowers the density of the fuel and breaks its surface tension. The fuel leaves as a fine spray instead of in large drops, especially at low speed."
  choice_explanations: ["A separate chamber vent does that.", null, "Idle air passes the edge of the nearly closed throttle."]
  source_id: am-iii-i-float-and-main-metering
  difficulty: 1

- id: am-iii-i-009
  acs_code: AM.III.I.K2
  stem: "An engine with a float carburetor runs well at cruise and full power but quits whenever the throttle is closed. The idle speed stop is set correctly. What is the likely fault?"
  choices: ["A clogged main air bleed", "An economizer valve stuck closed", "A clogged idling jet"]
  correct_index: 2
  explanation: "With the throttle closed, the venturi cannot draw fuel from the main nozzle. The engine then depends on the idling jet, so a blockage there affects idle alone."
  choice_explanations: ["The main air bleed affects running above idle, which is normal here.", "The economizer is supposed to be closed at idle.", null]
  source_id: am-iii-i-idle-and-mixture-control
  difficulty: 3

- id: am-iii-i-010
  acs_code: AM.III.I.K1
  stem: "An aircraft with a float carburetor climbs with the mixture control left in one position. What happens to the mixture?"
  choices: ["It gets leaner, because the air is less dense", "It gets richer, because the air is less dense", "It stays the same, because the venturi senses air weight"]
  correct_index: 1
  explanation: "The venturi draws nearly the same fuel for a given air velocity at any altitude. The air weighs less as the aircraft climbs, so the mixture richens unless it is leaned."
  choice_explanations: ["Less weight of air with about the same fuel is a richer mixture.", null, "The venturi responds to air velocity and does not correct for density."]
  source_id: am-iii-i-idle-and-mixture-control
  difficulty: 2

- id: am-iii-i-011
  acs_code: AM.III.I.K2
  stem: "How does a back-suction mixture control lean the mixture?"
  choices: ["By lowering the air pressure in the float chamber", "By raising the air pressure in the float chamber", "By moving a needle into the main fuel passage"]
  correct_index: 0
  explanation: "Venturi suction is applied above the fuel, where it opposes the suction at the nozzle. The smaller pressure difference moves less fuel."
  choice_explanations: [null, "More pressure on the fuel would increase flow and enrich the mixture.", "That is how a needle-type mixture control works."]
  source_id: am-iii-i-idle-and-mixture-control
  difficulty: 2

- id: am-iii-i-012
  acs_code: AM.III.I.K2
  stem: "A carbureted engine idles correctly and makes full power, but it stumbles when the throttle is opened quickly. What should be checked first?"
  choices: ["The economizer valve", "The main metering jet", "The accelerating pump"]
  correct_index: 2
  explanation: "A sudden throttle opening admits air faster than the main system can add fuel. The accelerating pump covers that gap, so a weak pump causes a brief lean stumble."
  choice_explanations: ["The economizer affects steady high power, which is normal here.", "A restricted main jet would reduce full power as well.", null]
  source_id: am-iii-i-accelerating-and-economizer
  difficulty: 3

- id: am-iii-i-013
  acs_code: AM.III.I.K2
  stem: "What does the economizer system of a float carburetor do?"
  choices: ["Enriches the mixture at high power", "Leans the mixture as altitude increases", "Cuts off fuel flow at closed throttle"]
  correct_index: 0
  explanation: "The economizer valve opens at high throttle settings and adds fuel for cooling and detonation protection. It saves fuel by staying closed in cruise."
  choice_explanations: [null, "Altitude is corrected by the mixture control.", "The idling system keeps fuel flowing with the throttle closed."]
  source_id: am-iii-i-accelerating-and-economizer
  difficulty: 1

- id: am-iii-i-014
  acs_code: AM.III.I.K3
  stem: "What produces the air metering force in a pressure injection carburetor?"
  choices: ["The difference between metered and unmetered fuel pressure", "The difference between impact pressure and venturi suction", "The difference between manifold and float chamber pressure"]
  correct_index: 1
  explanation: "Impact air acts on one side of the air diaphragm and venturi suction on the other. The difference grows with airflow and opens the fuel poppet valve."
  choice_explanations: ["That is the opposing fuel force.", null, "A pressure carburetor has no float chamber."]
  source_id: am-iii-i-pressure-carburetor
  difficulty: 1

- id: am-iii-i-015
  acs_code: AM.III.I.K3
  stem: "Why does the regulator of a pressure injection carburetor need an idle spring?"
  choices: ["Airflow at idle is too low to hold the poppet valve open", "Fuel pressure at idle is high enough to damage the diaphragm", "Suction at idle would pull the throttle fully closed"]
  correct_index: 0
  explanation: "At idle the venturi makes too little pressure difference for steady regulation. The spring holds the poppet off its seat, and the idle valve trims the flow to the right amount."
  choice_explanations: [null, "The spring deals with a weak air signal, not with high fuel pressure.", "The throttle stop sets the closed position of the throttle."]
  source_id: am-iii-i-pressure-carburetor
  difficulty: 2

- id: am-iii-i-016
  acs_code: AM.III.I.K3
  stem: "The automatic mixture control needle of a pressure carburetor sticks in its sea level position. What is the effect at high altitude?"
  choices: ["The mixture is too rich", "The mixture is too lean", "The fuel flow stops"]
  correct_index: 0
  explanation: "The bellows normally moves the needle in during a climb to reduce the air metering force and fuel flow. Without that correction, there is too much fuel for the thin air."
  choice_explanations: [null, "Leanness would result at low altitude from a needle stuck in the high-altitude position.", "The air passage stays open, so the poppet valve keeps passing fuel."]
  source_id: am-iii-i-automatic-mixture-control
  difficulty: 3

- id: am-iii-i-017
  acs_code: AM.III.I.K4
  stem: "Why is a fuel-injected engine less prone to induction icing than one with a float carburetor?"
  choices: ["Its fuel vaporizes in or near the cylinders", "Its fuel is warmed by the engine-driven pump", "Its intake air passes through a heater first"]
  correct_index: 0
  explanation: "Evaporating fuel chills the air around it. With injection, that cooling happens at the hot cylinder instead of at the venturi and throttle."
  choice_explanations: [null, "Pump heating is slight and is not what prevents the ice.", "Injected engines normally take in unheated air."]
  source_id: am-iii-i-rsa-fuel-injection
  difficulty: 2

- id: am-iii-i-018
  acs_code: AM.III.I.K4
  stem: "An injected engine uses a pressure-type fuel flow gauge connected to the flow divider. One cylinder runs lean and the gauge reads higher than normal. What is the likely cause?"
  choices: ["A broken nozzle line", "A weak engine-driven pump", "A partly clogged nozzle"]
  correct_index: 2
  explanation: "The gauge actually measures the pressure applied to the nozzles. A restriction raises that pressure and shows as more flow, even though the affected cylinder is getting less fuel."
  choice_explanations: ["An open line would lower the pressure at the divider and the gauge reading.", "Low pump output would lower the reading and affect every cylinder.", null]
  source_id: am-iii-i-flow-divider-and-nozzles
  difficulty: 3

- id: am-iii-i-019
  acs_code: AM.III.I.K7
  stem: "On a turbocharged, fuel-injected engine, where do the air bleeds of the injector nozzles get their air?"
  choices: ["From the pressurized air at the injector inlet", "From the ambient air inside the engine cowling", "From the crankcase breather line"]
  correct_index: 0
  explanation: "Bleed air has to be at a higher pressure than the intake port to flow in and atomize the fuel. Turbocharged engines therefore use shrouded nozzles vented to injector inlet pressure."
  choice_explanations: [null, "Under boost, manifold pressure exceeds ambient and would blow fuel out of the bleeds.", "Breather air is oily and is not pressurized enough to enter a boosted intake port."]
  source_id: am-iii-i-flow-divider-and-nozzles
  difficulty: 2

- id: am-iii-i-020
  acs_code: AM.III.I.K4
  stem: "The Continental continuous-flow injection system has no venturi. At a given mixture setting, what determines its fuel flow?"
  choices: ["Engine speed and the position of the air throttle", "Impact pressure on an air diaphragm", "Pump strokes timed to the intake valves"]
  correct_index: 0
  explanation: "Pump pressure rises in proportion to engine speed. A metering valve linked to the throttle then matches the fuel to the air admitted."
  choice_explanations: [null, "An air diaphragm is used in the RSA system and in pressure carburetors.", "The flow is continuous, and the vane pump is not timed to the engine."]
  source_id: am-iii-i-continental-fuel-injection
  difficulty: 2

- id: am-iii-i-021
  acs_code: AM.III.I.K7
  stem: "What does the letter stamped on the hex of a Continental fuel injection nozzle identify?"
  choices: ["The cylinder in which it belongs", "Its installation torque", "The flow calibration range of the nozzle"]
  correct_index: 2
  explanation: "Nozzles are calibrated in several flow ranges. Those on one engine must be of the same range so that the cylinders receive equal fuel."
  choice_explanations: ["Nozzles supplied as a set for one engine carry the same letter.", "Torque values come from the maintenance manual.", null]
  source_id: am-iii-i-continental-fuel-injection
  difficulty: 1

- id: am-iii-i-022
  acs_code: AM.III.I.S10
  stem: "With a warm engine idling, the mixture control is eased toward idle cutoff. The speed rises 150 rpm before it falls. What does this show?"
  choices: ["The idle mixture is too lean", "The idle mixture is correct", "The idle mixture is too rich"]
  correct_index: 2
  explanation: "Leaning a rich mixture moves it through best power, so the rpm rises. A rise far above 50 rpm means that the idle setting is much richer than it should be."
  choice_explanations: ["A lean idle gives a drop in speed with no rise.", "A correct setting gives a rise of about 10 to 50 rpm.", null]
  source_id: am-iii-i-rigging-and-idle-adjustment
  difficulty: 3

- id: am-iii-i-023
  acs_code: AM.III.I.K4
  stem: "An engine with Continental continuous-flow injection needs its idle mixture adjusted. What must be verified first?"
  choices: ["That the float level is within its limits", "That the fuel pump pressure is set correctly", "That the pump is timed to the crankshaft"]
  correct_index: 1
  explanation: "The calibration of this system rests on correct pump pressure. An idle adjustment made with the wrong pressure would merely hide the error."
  choice_explanations: ["A fuel injection system has no float chamber.", null, "A continuous-flow vane pump needs no timing."]
  source_id: am-iii-i-rigging-and-idle-adjustment
  difficulty: 3

- id: am-iii-i-024
  acs_code: AM.III.I.S12
  stem: "How can a mechanic tell that a throttle control is rigged correctly?"
  choices: ["The flight deck lever reaches both of its stops before the carburetor lever does", "The linkage has free play at each end of its travel", "The carburetor lever reaches both stops, with equal springback at the quadrant"]
  correct_index: 2
  explanation: "The stops on the carburetor must be reached first. Springback at both ends of the quadrant proves that the throttle valve has full travel."
  choice_explanations: ["The throttle valve might then never reach full open or idle.", "Play and looseness are faults to be corrected.", null]
  source_id: am-iii-i-rigging-and-idle-adjustment
  difficulty: 2

- id: am-iii-i-025
  acs_code: AM.III.I.K12
  stem: "A fuel hose with a blister in its outer cover is removed, and the blister is pricked with a pin. Fuel comes out. What should be done with the hose?"
  choices: ["Proof test it at 1.5 times working pressure", "Reject it", "Seal the pinhole and reinstall it"]
  correct_index: 1
  explanation: "Fuel under the cover proves that the inner tube is leaking. The hose is unserviceable and must be replaced."
  choice_explanations: ["That test applies when nothing but air comes from the blister.", null, "Sealing the cover does nothing about the leak in the inner tube."]
  source_id: am-iii-i-fuel-system-inspection
  difficulty: 3

- id: am-iii-i-026
  acs_code: AM.III.I.K12
  stem: "A clamped fuel hose connection still seeps after the clamp is tightened to its specified torque. What should the mechanic do?"
  choices: ["Tighten the clamp further until the seepage stops", "Wait for cold flow to seat the hose, and recheck it", "Replace the clamp, the hose, or both"]
  correct_index: 2
  explanation: "A sound hose and clamp seal at the specified torque. If the joint still leaks, one or both parts are defective and must be replaced."
  choice_explanations: ["Extra torque crushes the hose and does not correct the defective part.", "Cold flow relaxes the clamp's grip and makes a leak worse.", null]
  source_id: am-iii-i-fuel-system-inspection
  difficulty: 2

- id: am-iii-i-027
  acs_code: AM.III.I.K9
  stem: "Small particles of rubber are found in the sediment from a main fuel strainer. What do they most likely indicate?"
  choices: ["The engine-driven pump is wearing out", "Water is collecting in the fuel tanks", "A fuel hose upstream of the strainer is deteriorating"]
  correct_index: 2
  explanation: "The strainer catches whatever comes from the tanks and lines ahead of it. Rubber particles are an early warning that a hose is breaking down inside."
  choice_explanations: ["That pump is downstream of the strainer, so its debris would not collect there.", "Water appears as a separate liquid, not as rubber particles.", null]
  source_id: am-iii-i-fuel-system-inspection
  difficulty: 2

- id: am-iii-i-028
  acs_code: AM.III.I.K14
  stem: "A fuel selector handle turns through a noticeable angle before the valve starts to move. What should the mechanic look for?"
  choices: ["A restricted screen in the main fuel strainer", "Worn joints, loose pins, or broken drive lugs", "A blocked vent in the selected tank"]
  correct_index: 1
  explanation: "Lost motion between handle and valve is backlash. It comes from wear or damage in the operating mechanism, and the defective parts must be replaced."
  choice_explanations: ["A dirty screen limits flow but does not cause lost motion.", null, "Tank venting has no effect on play in the handle."]
  source_id: am-iii-i-fuel-system-inspection
  difficulty: 2

- id: am-iii-i-029
  acs_code: AM.III.I.K6
  stem: "What are the two functional sections of a hydromechanical turbine fuel control?"
  choices: ["Pressurizing and dump", "Computing and metering", "Primary and secondary"]
  correct_index: 1
  explanation: "The computing section works out the required flow from the variables that it senses. The metering section delivers that flow through cams and servo valves."
  choice_explanations: ["Those name a valve between the control and the manifolds.", null, "Those are the two fuel flows of a duplex nozzle."]
  source_id: am-iii-i-hydromechanical-fuel-control
  difficulty: 1

- id: am-iii-i-030
  acs_code: AM.III.I.K6
  stem: "The electronic unit of a hydromechanical/electronic fuel control loses electrical power. How does the engine respond?"
  choices: ["It flames out as the metering valve springs closed", "It keeps running at reduced power under hydromechanical control", "It goes to full power until it is shut down"]
  correct_index: 1
  explanation: "This hybrid control reverts to manual mode when the electronics fail. The hydromechanical portion then meters the fuel, although at reduced power."
  choice_explanations: ["The hydromechanical part can meter fuel with no electrical power.", null, "The mechanical governor still follows the power lever."]
  source_id: am-iii-i-hydromechanical-fuel-control
  difficulty: 3

- id: am-iii-i-031
  acs_code: AM.III.I.K8
  stem: "Which variables does a typical turbine fuel control sense in order to schedule fuel?"
  choices: ["Mixture lever position, rpm, manifold pressure, and oil temperature", "Power lever position, humidity, oil pressure, and fuel quantity", "Power lever position, rpm, inlet temperature, and burner pressure"]
  correct_index: 2
  explanation: "The control compares the power requested with the engine's speed, pressures, and inlet conditions. Those variables determine the thrust produced by a given fuel flow."
  choice_explanations: ["A turbine engine has no mixture lever or manifold pressure.", "Humidity, oil pressure, and tank quantity play no part in scheduling.", null]
  source_id: am-iii-i-hydromechanical-fuel-control
  difficulty: 1

- id: am-iii-i-032
  acs_code: AM.III.I.K5
  stem: "One channel of the electronic engine control in a true FADEC system fails. What controls the engine?"
  choices: ["The other channel", "A hydromechanical backup", "A cable from the thrust lever"]
  correct_index: 0
  explanation: "The EEC contains two independent computers. Either channel can control the whole engine, which provides the redundancy."
  choice_explanations: [null, "A true FADEC has no hydromechanical backup control.", "The thrust lever sends an electrical signal and has no cable to the metering valve."]
  source_id: am-iii-i-fadec
  difficulty: 2

- id: am-iii-i-033
  acs_code: AM.III.I.K5
  stem: "What normally powers the electronic engine control of a large FADEC turbofan while the engine is running?"
  choices: ["The aircraft's main battery bus", "The capacitors of the ignition exciter", "A permanent magnet alternator on the engine"]
  correct_index: 2
  explanation: "The EEC can draw on aircraft power or on its own permanent magnet alternator. With the engine running, the alternator supplies it directly."
  choice_explanations: ["Aircraft power is available to the EEC but is not its normal source with the engine running.", "The exciter supplies the igniters alone.", null]
  source_id: am-iii-i-fadec
  difficulty: 1

- id: am-iii-i-034
  acs_code: AM.III.I.K6
  stem: "Which adjustments are normally made in the field on a hydromechanical turbine fuel control?"
  choices: ["Idle mixture and idle rpm", "Acceleration cam profile and servo valve travel", "Idle rpm and maximum speed"]
  correct_index: 2
  explanation: "Field work is limited to replacing the control and trimming the engine. Trimming sets the idle rpm and the maximum speed."
  choice_explanations: ["Idle mixture is an adjustment on piston engine fuel systems.", "Internal calibration is not field work.", null]
  source_id: am-iii-i-fuel-control-maintenance
  difficulty: 1

- id: am-iii-i-035
  acs_code: AM.III.I.K13
  stem: "Why must fuel be available at the inlet of a turbine engine's main fuel pump whenever the engine is motored?"
  choices: ["The fuel lubricates the pump", "The fuel drives the boost impeller", "The fuel holds the combustor drain closed"]
  correct_index: 0
  explanation: "The pump has no lubricant other than the fuel that passes through it. Turning it dry can damage the gears and bearings."
  choice_explanations: [null, "The impeller is driven mechanically by the engine.", "Combustion chamber air pressure closes that drain."]
  source_id: am-iii-i-turbine-fuel-pumps
  difficulty: 2

- id: am-iii-i-036
  acs_code: AM.III.I.K13
  stem: "Where does fuel go when the relief valve of a turbine engine's gear-type fuel pump opens?"
  choices: ["Overboard through the drain mast", "Back to the inlet of the gear stage", "Into the secondary fuel manifold"]
  correct_index: 1
  explanation: "A positive-displacement pump moves more fuel than the engine needs at most speeds. The relief valve recirculates the excess to the inlet side."
  choice_explanations: ["Dumping the excess would waste fuel and create a fire hazard.", null, "The manifolds receive nothing but metered fuel."]
  source_id: am-iii-i-turbine-fuel-pumps
  difficulty: 1

- id: am-iii-i-037
  acs_code: AM.III.I.K11
  stem: "Which heat sources are used by turbine engine fuel heaters?"
  choices: ["Compressor bleed air or engine oil", "Exhaust gas or electric heating elements", "Cabin air or engine coolant"]
  correct_index: 0
  explanation: "A fuel heater is a heat exchanger. The air-to-liquid type uses bleed air, and the liquid-to-liquid type uses lubricating oil."
  choice_explanations: [null, "Fuel heaters are heat exchangers that use neither of these.", "A turbine has no liquid coolant, and cabin air is not used."]
  source_id: am-iii-i-fuel-heaters-and-filters
  difficulty: 1

- id: am-iii-i-038
  acs_code: AM.III.I.K11
  stem: "What turns an automatic bleed air fuel heater on and off?"
  choices: ["An aneroid that senses the aircraft's altitude", "An ice detector probe in the engine air inlet", "A thermostatic element in the heater"]
  correct_index: 2
  explanation: "Water in the fuel forms ice crystals at 32 °F and below. In an automatic system, a thermostatic element senses the temperature and opens or closes the hot air shutoff valve."
  choice_explanations: ["Fuel ice depends on the temperature of the fuel, not on altitude.", "Inlet ice comes from moisture in the air and says nothing about the fuel.", null]
  source_id: am-iii-i-fuel-heaters-and-filters
  difficulty: 1

- id: am-iii-i-039
  acs_code: AM.III.I.K15
  stem: "Why must a micron fuel filter have a bypass valve?"
  choices: ["Its tiny openings clog easily and could stop the fuel flow", "Its element cannot pass enough fuel for takeoff even when clean", "Its trapped water must be returned to the tank"]
  correct_index: 0
  explanation: "The fine pores that make a micron filter effective also make it easy to block. The bypass keeps the engine supplied if that happens."
  choice_explanations: [null, "A clean element passes the full flow, and the bypass stays closed.", "Water is removed by draining and servicing the filter."]
  source_id: am-iii-i-fuel-heaters-and-filters
  difficulty: 2

- id: am-iii-i-040
  acs_code: AM.III.I.K7
  stem: "An inspection finds a hot streak burned along one side of a single combustion liner. What is the most likely cause?"
  choices: ["A fuel control that has been trimmed too high", "An igniter with a weak spark", "A fuel nozzle that has a distorted spray pattern"]
  correct_index: 2
  explanation: "The spray must stay centered so that the flame does not touch the liner. A dirty or damaged nozzle sends fuel to one side and causes local burning."
  choice_explanations: ["Excess total fuel would overheat all of the liners, not one side of one.", "An igniter affects starting and does not shape the flame.", null]
  source_id: am-iii-i-turbine-fuel-nozzles
  difficulty: 3

- id: am-iii-i-041
  acs_code: AM.III.I.K8
  stem: "What does the flow divider do in a turbine engine with duplex fuel nozzles?"
  choices: ["Opens the secondary manifold as fuel pressure rises", "Closes the primary manifold once the engine has started", "Returns excess pump output to the tank"]
  correct_index: 0
  explanation: "At low flow, all fuel goes through the primary orifices for good atomization. At a set pressure, the divider opens the secondary passage to supply higher power."
  choice_explanations: [null, "Primary flow continues, and the secondary flow is added to it.", "Excess pump flow is bypassed upstream, before the fuel is metered."]
  source_id: am-iii-i-turbine-fuel-nozzles
  difficulty: 2

- id: am-iii-i-042
  acs_code: AM.III.I.K16
  stem: "What closes the combustion chamber drain valve of a turbine engine?"
  choices: ["Spring force, when the engine has stopped", "Combustor pressure, when the engine is running", "Oil pressure, when the starter is engaged"]
  correct_index: 1
  explanation: "A light spring holds the valve open so that fuel can drain from a stopped engine. Rising combustor pressure overcomes the spring and seats the valve."
  choice_explanations: ["The spring opens the valve when the pressure falls.", null, "The valve has no connection to the oil system."]
  source_id: am-iii-i-combustion-drain-valves
  difficulty: 2

- id: am-iii-i-043
  acs_code: AM.III.I.K16
  stem: "A turbine engine's combustion chamber drain valve is stuck closed. What is likely after an aborted start?"
  choices: ["A lean flameout on the next attempt", "A steady air leak from the drain line", "A hot start on the next attempt"]
  correct_index: 2
  explanation: "Unburned fuel from the aborted start stays in the combustor. It ignites along with the scheduled fuel on the next start and drives the temperature over the limit."
  choice_explanations: ["Trapped fuel makes the next start rich, not lean.", "An air leak would come from a valve that is stuck open.", null]
  source_id: am-iii-i-combustion-drain-valves
  difficulty: 3
