- id: am-ii-f-001
  acs_code: AM.II.F.K1
  stem: "A light airplane's hydraulic reservoir holds a red fluid that smells like penetrating oil. Which fluid matches this description?"
  choices: ["Type IV phosphate ester", "High-temperature Type V Skydrol", "Mineral-based MIL-H-5606"]
  correct_index: 2
  explanation: "MIL-H-5606 is refined from petroleum and dyed red, and it is the usual fluid in small aircraft. Color is a clue, so confirm the type in the manual or on the reservoir plate before adding any."
  choice_explanations: ["Type IV phosphate ester is a synthetic transport-aircraft fluid, not a red petroleum product.", "Skydrol is a phosphate ester and is not the red, petroleum-smelling fluid of light airplanes.", null]
  source_id: am-ii-f-fluid-types
  difficulty: 1

- id: am-ii-f-002
  acs_code: AM.II.F.R4
  stem: "MIL-H-5606 has been added by mistake to a hydraulic system that uses Skydrol. What should be done?"
  choices: ["Let the fluids separate, then siphon off the mineral oil", "Change the filters and operate the system until the fluids blend", "Drain and flush the system, then treat the seals as the manufacturer directs"]
  correct_index: 2
  explanation: "Petroleum and phosphate ester fluids are incompatible, and each attacks seals made for the other. The wrong fluid must be drained and flushed out immediately and the seals maintained to the manufacturer's specifications."
  choice_explanations: ["Siphoning leaves mineral oil on the seals and in the lines.", "The two fluids do not mix, and filters catch particles, not foreign fluid.", null]
  source_id: am-ii-f-fluid-types
  difficulty: 2

- id: am-ii-f-003
  acs_code: AM.II.F.K1
  stem: "What is the main drawback of changing a system from MIL-H-5606 to MIL-H-83282 fluid?"
  choices: ["It is thicker at low temperature", "It ignites more easily near hot brakes", "It requires different seals and hoses"]
  correct_index: 0
  explanation: "MIL-H-83282 is a fire-resistant polyalphaolefin that suits the same seals as mineral fluid. Its viscosity is high in the cold, which generally limits it to −40 °F."
  choice_explanations: [null, "MIL-H-83282 was developed to resist fire better than MIL-H-5606.", "Both fluids work with the same seals, gaskets and hoses."]
  source_id: am-ii-f-fluid-types
  difficulty: 2

- id: am-ii-f-004
  acs_code: AM.II.F.K8
  stem: "Which seal material is compatible with phosphate ester hydraulic fluid?"
  choices: ["Ethylene-propylene", "Buna-N nitrile rubber", "Neoprene"]
  correct_index: 0
  explanation: "Phosphate ester systems use ethylene-propylene or butyl rubber seals. A seal made for mineral fluid deteriorates in them and leaks."
  choice_explanations: [null, "Buna-N is for petroleum-based fluid and is attacked by phosphate ester.", "Neoprene is for petroleum-based fluid and is attacked by phosphate ester."]
  source_id: am-ii-f-phosphate-ester-compatibility
  difficulty: 1

- id: am-ii-f-005
  acs_code: AM.II.F.R3
  stem: "Skydrol drips onto a painted panel during a filter change. How should the spill be handled?"
  choices: ["Wipe it up promptly with soap and water", "Leave it to evaporate, then polish the panel", "Rinse it off with clean mineral hydraulic fluid"]
  correct_index: 0
  explanation: "Phosphate ester can soften many paints and plastics, but the attack takes more than a moment. Prompt cleanup with soap and water, wearing gloves and eye protection, normally prevents damage."
  choice_explanations: [null, "Prolonged contact is what lets the fluid soften paints and plastics.", "Mineral fluid does not mix with phosphate ester and would add a second contaminant."]
  source_id: am-ii-f-phosphate-ester-compatibility
  difficulty: 2

- id: am-ii-f-006
  acs_code: AM.II.F.K4
  stem: "A hydraulic fluid sample looks clear and shows no visible particles. What can the mechanic conclude?"
  choices: ["It is serviceable, because damaging particles are visible", "The system filters are not being bypassed", "It may still hold harmful particles too small to see"]
  correct_index: 2
  explanation: "The eye sees particles down to about 40 microns, while hydraulic parts are affected by particles as small as 5 microns. Laboratory analysis is needed to establish the fluid's condition."
  choice_explanations: ["Particles near 5 microns can do harm, and the eye cannot see them.", "A clear appearance says nothing certain about the filters or the fine particles passing them.", null]
  source_id: am-ii-f-contamination
  difficulty: 2

- id: am-ii-f-007
  acs_code: AM.II.F.K4
  stem: "A contaminated hydraulic system is to be flushed with a ground test stand. What should the stand be filled with?"
  choices: ["Dry-cleaning solvent, such as Stoddard solvent", "Clean fluid of the type that the aircraft uses", "The aircraft's drained fluid, once it has settled"]
  correct_index: 1
  explanation: "Flushing pumps clean, filtered fluid of the aircraft's own type through every subsystem. The stand's fluid is checked first, because a dirty stand contaminates each aircraft that it is connected to."
  choice_explanations: ["Solvent is for washing removed parts and would contaminate the system.", null, "Harmful particles are too small to see, and reusing the fluid would put them back."]
  source_id: am-ii-f-contamination
  difficulty: 2

- id: am-ii-f-008
  acs_code: AM.II.F.K2
  stem: "An open-center hydraulic system shows almost no pressure with the pump running and all selectors in neutral. Pressure rises normally when the flaps are selected. What does this indicate?"
  choices: ["The system relief valve is stuck open", "The engine-driven pump is badly worn", "The system is operating normally"]
  correct_index: 2
  explanation: "With its selectors in neutral, an open-center system lets pump flow pass freely back to the reservoir. Pressure builds when a selector blocks that path and sends the fluid to an actuator."
  choice_explanations: ["A relief valve stuck open would also keep pressure from building when the flaps are selected.", "A badly worn pump could not build normal pressure under load.", null]
  source_id: am-ii-f-open-and-closed-center
  difficulty: 2

- id: am-ii-f-009
  acs_code: AM.II.F.K2
  stem: "What controls normal system pressure in a closed-center system that has a variable-displacement pump?"
  choices: ["A separate unloading regulator", "The main system relief valve", "A compensator built into the pump"]
  correct_index: 2
  explanation: "The compensator reduces pump output as pressure nears the set value. At normal pressure with no demand, flow is close to zero."
  choice_explanations: ["A separate regulator is used with a constant-delivery pump.", "The relief valve is a backup that opens if normal pressure control fails.", null]
  source_id: am-ii-f-open-and-closed-center
  difficulty: 2

- id: am-ii-f-010
  acs_code: AM.II.F.K2
  stem: "A leak empties a reservoir down to the top of its standpipe. The engine-driven main pump and the emergency pump share this reservoir. What is the result?"
  choices: ["The main pump loses its supply, but the emergency pump still has fluid", "The emergency pump loses its supply, but the main pump has fluid", "Both pumps lose their supply until the reservoir is refilled"]
  correct_index: 0
  explanation: "The main pump draws through the standpipe and the emergency pump from the bottom of the tank. The fluid below the standpipe opening is therefore reserved for emergency use."
  choice_explanations: [null, "This reverses the connections: the emergency outlet is the one at the bottom.", "Fluid remains below the standpipe opening and is available to the bottom outlet."]
  source_id: am-ii-f-reservoirs
  difficulty: 3

- id: am-ii-f-011
  acs_code: AM.II.F.K1
  stem: "Why is the hydraulic reservoir of a high-altitude aircraft pressurized?"
  choices: ["To operate the wheel brakes if the pump fails", "To keep the fluid from expanding as it warms", "To keep the pump inlet supplied with fluid"]
  correct_index: 2
  explanation: "At altitude, atmospheric pressure is too low to push fluid to the pump reliably. Bleed air or hydraulic pressure acting on the reservoir provides that push."
  choice_explanations: ["Stored pressure for emergency braking comes from an accumulator or gas bottle.", "The reservoir provides room for thermal expansion and does not prevent it.", null]
  source_id: am-ii-f-reservoirs
  difficulty: 1

- id: am-ii-f-012
  acs_code: AM.II.F.R1
  stem: "The pumps are off and the system gauge reads zero. What else must be done before opening the supply line from an air-pressurized reservoir?"
  choices: ["Discharge the nitrogen preload from each accumulator", "Release the reservoir air through the manual bleed valve", "Loosen the filler cap to let the air escape"]
  correct_index: 1
  explanation: "Reservoir air pressure stays trapped after system pressure is gone. It is vented through the manual bleed valve, with a rag to catch spray, before lines or components are removed."
  choice_explanations: ["Accumulator preload is sealed from the fluid and does not pressurize the reservoir.", null, "Loosening the cap of a pressurized reservoir can blow fluid out of the filler."]
  source_id: am-ii-f-reservoirs
  difficulty: 2

- id: am-ii-f-013
  acs_code: AM.II.F.K3
  stem: "The manual calls for a charged brake accumulator when the reservoir is serviced. A mechanic fills the reservoir to FULL with the accumulator discharged. What will the level do when the system is next pressurized?"
  choices: ["Rise above FULL as fluid leaves the accumulator", "Drop below FULL as fluid enters the accumulator", "Stay at FULL because liquid is incompressible"]
  correct_index: 1
  explanation: "Reservoir level depends on where the rest of the fluid is. Charging the accumulator moves fluid out of the reservoir, which is why the level is valid only in the configuration that the manual specifies."
  choice_explanations: ["Fluid leaves an accumulator when pressure is released, not when it is applied.", null, "The gas in the accumulator compresses, so the accumulator takes fluid from the reservoir."]
  source_id: am-ii-f-reservoir-servicing
  difficulty: 3

- id: am-ii-f-014
  acs_code: AM.II.F.K3
  stem: "Why is filling a reservoir through a quick-disconnect service port preferred to pouring fluid into the filler neck?"
  choices: ["It restores the accumulator preload as it fills", "It lowers the risk of contamination", "It allows servicing in any aircraft configuration"]
  correct_index: 1
  explanation: "A filler unit connected to the service port keeps the fluid enclosed. Pouring exposes the fluid and the open reservoir to dirt."
  choice_explanations: ["Preload is gas, serviced through the accumulator's own valve.", null, "The specified configuration is needed for a true level, whichever way the fluid is added."]
  source_id: am-ii-f-reservoir-servicing
  difficulty: 1

- id: am-ii-f-016
  acs_code: AM.II.F.K11
  stem: "A filter's differential pressure button is found extended after a very cold start. How is the indication verified?"
  choices: ["Reset it, then run the system at maximum flow with the fluid warm", "Reset it, then run the system at low flow with the fluid cold", "Reset it, then see that it stays in with the pumps off"]
  correct_index: 0
  explanation: "Cold, viscous fluid can trip the button on a good element. If it extends again at full flow and normal temperature, the element is loaded and must be replaced."
  choice_explanations: [null, "Low flow can hide a loaded element, and cold fluid can trip the button falsely.", "With no flow there is no pressure drop across the element, whatever its condition."]
  source_id: am-ii-f-filters
  difficulty: 3

- id: am-ii-f-017
  acs_code: AM.II.F.K11
  stem: "What is normally done with a treated-paper micron filter element when it is removed at its service interval?"
  choices: ["It is washed in solvent and reinstalled", "It is blown out with air and reinstalled", "It is discarded and replaced"]
  correct_index: 2
  explanation: "Paper micron elements are throwaway parts. The bowl is cleaned, a new element of the correct rating is fitted, and the assembly is pressure checked for leaks."
  choice_explanations: ["Cleaning and reuse apply to porous metal and magnetic elements.", "Air does not restore a paper element and may tear it.", null]
  source_id: am-ii-f-filters
  difficulty: 1

- id: am-ii-f-018
  acs_code: AM.II.F.K4
  stem: "An engine-driven hydraulic pump suddenly stops delivering pressure. Its drive coupling is found broken at the narrow section between the splines. What should be suspected?"
  choices: ["The system relief valve opened at too low a pressure", "The pump jammed or became hard to turn", "An actuator piston seal began leaking internally"]
  correct_index: 1
  explanation: "The narrow shear section is a deliberate weak point. It breaks when the pump binds, protecting the engine drive, so the pump must be investigated before a new coupling is fitted."
  choice_explanations: ["A low relief setting reduces the torque on the drive.", null, "Internal leakage lowers pressure and does not overload the coupling."]
  source_id: am-ii-f-power-pumps
  difficulty: 3

- id: am-ii-f-019
  acs_code: AM.II.F.K2
  stem: "A constant-displacement pump moves 0.5 cubic inch per revolution. Ignoring slippage, about how much does it deliver at 3,000 rpm? (1 gallon = 231 cubic inches)"
  choices: ["13 gallons per minute", "6.5 gallons per minute", "26.0 gallons per minute"]
  correct_index: 1
  explanation: "Output is displacement times speed: 0.5 × 3,000 = 1,500 cubic inches per minute. Dividing by 231 gives about 6.5 gallons per minute."
  choice_explanations: ["This divides 3,000 by 231 and leaves out the displacement.", null, "This divides the rpm by the displacement instead of multiplying."]
  source_id: am-ii-f-power-pumps
  difficulty: 3

- id: am-ii-f-020
  acs_code: AM.II.F.K10
  stem: "After an orifice check valve is replaced in a landing gear line, the gear retracts very slowly and drops violently on extension. What is the likely cause?"
  choices: ["The valve is installed backward", "The valve's orifice is completely plugged", "The valve's ball is stuck off its seat"]
  correct_index: 0
  explanation: "The valve should give free flow for retraction and restricted flow for extension. Both actions are reversed here, so its flow arrow points the wrong way."
  choice_explanations: [null, "A plugged orifice would stop extension and leave retraction at normal speed.", "A ball stuck open would let the gear drop quickly but would not slow retraction."]
  source_id: am-ii-f-selector-and-check-valves
  difficulty: 3

- id: am-ii-f-021
  acs_code: AM.II.F.K10
  stem: "Which valve sends pressure to one side of a double-acting cylinder while opening the other side to return?"
  choices: ["Four-way selector valve", "Spring-loaded shuttle valve", "Priority valve"]
  correct_index: 0
  explanation: "A four-way selector has pressure, return and two actuator ports. Moving it swaps the actuator connections and so reverses the direction of travel."
  choice_explanations: [null, "A shuttle valve chooses between two pressure sources for one outlet.", "A priority valve cuts off noncritical subsystems when pressure is low."]
  source_id: am-ii-f-selector-and-check-valves
  difficulty: 1

- id: am-ii-f-022
  acs_code: AM.II.F.K4
  stem: "During a retraction test, the landing gear starts to extend before its hydraulically operated doors are fully open. Which component is most likely at fault?"
  choices: ["Thermal relief valve", "Hydraulic fuse", "Sequence valve"]
  correct_index: 2
  explanation: "A sequence valve holds fluid back from the second actuator until the first has finished. If it leaks or is misadjusted, the gear moves too early."
  choice_explanations: ["A thermal relief valve vents pressure from expanding trapped fluid and has no timing function.", "A fuse stops excessive flow and does not set the order of movement.", null]
  source_id: am-ii-f-sequence-priority-fuses
  difficulty: 2

- id: am-ii-f-023
  acs_code: AM.II.F.K10
  stem: "A priority valve is set at 2,200 psi. What happens if system pressure falls to 1,900 psi?"
  choices: ["Flow to the noncritical subsystems is shut off", "All subsystems share the reduced flow", "Pump output is diverted to the reservoir"]
  correct_index: 0
  explanation: "Below its setting, a priority valve closes the path to noncritical units. The remaining pressure and flow are kept for the critical subsystems."
  choice_explanations: [null, "All subsystems are supplied while pressure is above the valve's setting, not below it.", "Diverting pump output is the job of a regulator or relief valve when pressure is high."]
  source_id: am-ii-f-sequence-priority-fuses
  difficulty: 2

- id: am-ii-f-024
  acs_code: AM.II.F.K1
  stem: "Which component keeps a burst brake line from emptying the whole hydraulic system?"
  choices: ["A hydraulic fuse", "A pressure reducer", "An orifice check valve"]
  correct_index: 0
  explanation: "A fuse detects the abnormal flow of a downstream rupture and closes. The rest of the system keeps its fluid."
  choice_explanations: [null, "A reducer lowers downstream pressure but keeps feeding a leak.", "An orifice slows the flow but does not stop it."]
  source_id: am-ii-f-sequence-priority-fuses
  difficulty: 1

- id: am-ii-f-025
  acs_code: AM.II.F.K10
  stem: "The system shown has reached normal pressure, and no actuator is moving. Which unit lets the pump turn with almost no load?"
  choices: ["Unit 2", "Unit 1", "Unit 3"]
  correct_index: 1
  explanation: "Unit 1, through which all pump output passes, is the pressure regulator. At normal pressure it routes that output to the reservoir while pressure stays trapped downstream."
  choice_explanations: ["Unit 2 is the accumulator, which stores fluid under pressure and has no path to return.", null, "Unit 3 is the relief valve, which keeps the pump fully loaded whenever it is passing the flow."]
  source_id: am-ii-f-pressure-control-valves
  difficulty: 2
  figure: am-ii-f-basic-system.svg
  figure_description: "A reservoir feeds a constant-displacement pump. Pump output passes through unit 1, which has a branch to the return line. Downstream, unit 2, a sphere with fluid on one side of a diaphragm and gas on the other, is teed into the pressure line. Spring-loaded unit 3 joins the pressure and return lines. A selector valve then feeds an actuator."

- id: am-ii-f-026
  acs_code: AM.II.F.K4
  stem: "In the system shown, unit 1 fails so that it cannot send fluid to the return line. What happens with the selector valve closed?"
  choices: ["Pressure falls to the preload of unit 2, and the pump runs unloaded", "Pressure rises until unit 3 opens, and the fluid heats up", "Pressure stays normal as the pump reduces its stroke"]
  correct_index: 1
  explanation: "With the regulator unable to unload the pump, pressure climbs to the setting of the relief valve, unit 3. The energy spent forcing fluid through that valve turns into heat."
  choice_explanations: ["The pump is unloaded when unit 1 does send fluid to return, the opposite of this failure.", null, "A constant-displacement pump cannot reduce its output per revolution."]
  source_id: am-ii-f-pressure-control-valves
  difficulty: 3
  figure: am-ii-f-basic-system.svg
  figure_description: "A reservoir feeds a constant-displacement pump. Pump output passes through unit 1, which has a branch to the return line. Downstream, unit 2, a sphere with fluid on one side of a diaphragm and gas on the other, is teed into the pressure line. Spring-loaded unit 3 joins the pressure and return lines. A selector valve then feeds an actuator."

- id: am-ii-f-027
  acs_code: AM.II.F.K10
  stem: "An airplane is moved from a cold hangar into hot sun. What protects a flap line in which fluid is trapped between the closed selector valve and the actuator?"
  choices: ["The main system relief valve", "A thermal relief valve", "The pressure regulator"]
  correct_index: 1
  explanation: "Trapped fluid expands as it warms, and its pressure rises sharply. A small thermal relief valve in the isolated line vents the excess to return."
  choice_explanations: ["The closed selector isolates the trapped fluid from the main relief valve.", null, "The regulator manages pump output and is also on the other side of the selector."]
  source_id: am-ii-f-pressure-control-valves
  difficulty: 2

- id: am-ii-f-028
  acs_code: AM.II.F.K10
  stem: "When emergency pressure is applied to a brake after a normal supply line ruptures, what keeps that pressure from escaping into the failed system?"
  choices: ["A sequence valve", "A shuttle valve", "A relief valve"]
  correct_index: 1
  explanation: "Emergency pressure pushes the shuttle across to seal the normal inlet. The emergency source is then connected to the brake and cut off from the leak."
  choice_explanations: ["A sequence valve sets the order in which two actuators move.", null, "A relief valve opens to limit pressure and does not isolate one source from another."]
  source_id: am-ii-f-shuttle-valves
  difficulty: 2

- id: am-ii-f-029
  acs_code: AM.II.F.K7
  stem: "Unit 2 has a 1,000 psi gas preload. What will a gauge on its gas side read when the pressure line is at 3,000 psi?"
  choices: ["1,000 psi", "3,000 psi", "4,000 psi"]
  correct_index: 1
  explanation: "Unit 2 is the accumulator. Once fluid pressure exceeds the preload, fluid enters and compresses the gas until both sides are at the same pressure, 3,000 psi."
  choice_explanations: ["The gauge shows the preload only while hydraulic pressure is at or below it.", null, "Gas and fluid pressures balance each other and do not add."]
  source_id: am-ii-f-accumulators
  difficulty: 3
  figure: am-ii-f-basic-system.svg
  figure_description: "A reservoir feeds a constant-displacement pump. Pump output passes through unit 1, which has a branch to the return line. Downstream, unit 2, a sphere with fluid on one side of a diaphragm and gas on the other, is teed into the pressure line. Spring-loaded unit 3 joins the pressure and return lines. A selector valve then feeds an actuator."

- id: am-ii-f-030
  acs_code: AM.II.F.K7
  stem: "An accumulator has been removed from the aircraft. What must be done before it is taken apart?"
  choices: ["Fill the fluid side to support the diaphragm", "Release all of the gas preload", "Reduce the preload to half of its normal value"]
  correct_index: 1
  explanation: "The gas charge remains in an accumulator after hydraulic pressure is gone. It must be fully discharged through the servicing valve to avoid serious injury."
  choice_explanations: ["Adding fluid does nothing to remove the energy stored in the gas.", null, "Half the preload can still throw parts with great force."]
  source_id: am-ii-f-accumulators
  difficulty: 2

- id: am-ii-f-031
  acs_code: AM.II.F.K7
  stem: "A steady stream of hydraulic fluid comes out when the gas valve core of a spherical accumulator is depressed. What does this indicate?"
  choices: ["The gas preload is too high", "The diaphragm or bladder has ruptured", "The reservoir has been overfilled"]
  correct_index: 1
  explanation: "A diaphragm or bladder keeps the fluid and gas chambers apart. Fluid can reach the gas valve in quantity only through a failed separator."
  choice_explanations: ["A high preload would release gas, not fluid.", null, "Reservoir level cannot put fluid on the gas side of an intact separator."]
  source_id: am-ii-f-accumulators
  difficulty: 3

- id: am-ii-f-032
  acs_code: AM.II.F.K7
  stem: "Under which condition does the gas gauge on an accumulator show its preload?"
  choices: ["With hydraulic system pressure bled to zero", "With the pump holding normal pressure", "With the system relief valve just opening"]
  correct_index: 0
  explanation: "Preload is the gas pressure with no fluid in the accumulator. Hydraulic pressure must be relieved before the charge is checked or serviced."
  choice_explanations: [null, "The fluid has then compressed the gas, and the gauge reads system pressure.", "The gauge would then show the relief valve's setting."]
  source_id: am-ii-f-accumulators
  difficulty: 2

- id: am-ii-f-033
  acs_code: AM.II.F.K2
  stem: "How does a power transfer unit let one hydraulic system assist another?"
  choices: ["A crossfeed valve sends fluid from one system to the other", "A motor in one system turns a pump in the other", "A turbine in the airstream drives a pump"]
  correct_index: 1
  explanation: "The unit is a hydraulic motor and a pump joined by a shaft. Power crosses mechanically, so a leak in one system cannot drain the other."
  choice_explanations: ["A power transfer unit moves power between systems without moving fluid.", null, "That describes the ram air turbine."]
  source_id: am-ii-f-actuators-and-backup-power
  difficulty: 1

- id: am-ii-f-034
  acs_code: AM.II.F.K4
  stem: "A transport airplane's hydraulic fluid overheats during a long ground test performed just after the airplane was defueled. What is the likely reason?"
  choices: ["The heat exchangers are no longer covered by fuel", "The ram air turbine was left stowed", "The thermal relief valves did not open"]
  correct_index: 0
  explanation: "Hydraulic heat exchangers sit in the fuel tanks and give their heat to the fuel. A specified minimum fuel quantity is needed for adequate cooling."
  choice_explanations: [null, "The ram air turbine is an emergency power source, not a cooler.", "Thermal relief valves limit the pressure of trapped fluid and do not cool the system."]
  source_id: am-ii-f-actuators-and-backup-power
  difficulty: 3

- id: am-ii-f-035
  acs_code: AM.II.F.K8
  stem: "An O-ring is pressurized from one side and uses a single backup ring. Where does the backup ring go?"
  choices: ["On the side of the O-ring away from the pressure", "On the side of the O-ring facing the pressure", "Under the O-ring, in the bottom of the groove"]
  correct_index: 0
  explanation: "Pressure pushes an O-ring toward the clearance gap on its downstream side. The backup ring is placed there to keep it from extruding."
  choice_explanations: [null, "Pressure would push the O-ring away from the backup ring and into the gap.", "There it would change the O-ring's squeeze and leave the gap unguarded."]
  source_id: am-ii-f-seals
  difficulty: 2

- id: am-ii-f-036
  acs_code: AM.II.F.K8
  stem: "What is the most reliable way to identify a replacement O-ring?"
  choices: ["The colored dots or stripe on the ring itself", "A careful size comparison with the old ring", "The part number on its sealed package"]
  correct_index: 2
  explanation: "O-rings of different compounds can look alike. The part number on the sealed envelope identifies the compound dependably, so the ring stays packaged until it is used."
  choice_explanations: ["Color codes may be missing or worn and do not show size or temperature limits.", "Rings of the same size can be made of incompatible compounds.", null]
  source_id: am-ii-f-seals
  difficulty: 1

- id: am-ii-f-037
  acs_code: AM.II.F.S3
  stem: "A new O-ring must pass over sharp threads to reach its groove. How should it be installed?"
  choices: ["Wet it with system fluid and slide it over a protective sleeve", "Keep it dry and roll it along the threads", "Coat it with grease and lift it over with a steel pick"]
  correct_index: 0
  explanation: "Clean system fluid lubricates the ring, and an entering sleeve shields it from the threads. Even a tiny cut or twist can make it leak."
  choice_explanations: [null, "Dry rolling twists the ring and lets the threads nick it.", "A sharp pick can cut the ring or scratch the part, and the grease may be incompatible."]
  source_id: am-ii-f-seals
  difficulty: 2

- id: am-ii-f-038
  acs_code: AM.II.F.K9
  stem: "Why is a mandrel used when a reusable end fitting is installed in a wire-braided hydraulic hose?"
  choices: ["To keep the fitting from cutting the inner tube", "To keep the wire braid from fraying at the cut end", "To swage the fitting permanently onto the hose"]
  correct_index: 0
  explanation: "The mandrel guides the fitting into the bore of the hose. Without it, the edge of the fitting can cut the inner tube."
  choice_explanations: [null, "Fraying is prevented by taping the hose tightly and cutting through the tape.", "A reusable fitting is threaded together, not swaged."]
  source_id: am-ii-f-lines-and-hoses
  difficulty: 2

- id: am-ii-f-039
  acs_code: AM.II.F.K9
  stem: "A seeping hydraulic line is disconnected, and a hairline crack is found in its flare. What is the correct action?"
  choices: ["Burnish it if it is within 10 percent of the wall", "Reject the flare and replace the line or its end", "Reconnect it at the top of the torque range"]
  correct_index: 1
  explanation: "No crack or deformity is acceptable in a flare, because the flare both seals and holds the joint. The line is replaced, or the damaged end is cut off and a new section is installed with a union."
  choice_explanations: ["That allowance is for scratches and nicks in the tube, not for cracks.", null, "More torque does not repair a crack and can open it further."]
  source_id: am-ii-f-lines-and-hoses
  difficulty: 2

- id: am-ii-f-040
  acs_code: AM.II.F.K5
  stem: "What happens to the compressed air in a pneumatic brake line when the control valve is returned to OFF?"
  choices: ["It is vented overboard", "It flows back into the storage bottle", "It returns to the compressor inlet"]
  correct_index: 0
  explanation: "Releasing the control valve closes the supply and opens a vent port. Unlike hydraulic fluid, used air is simply exhausted to the atmosphere."
  choice_explanations: [null, "The bottle is at a higher pressure, so used air cannot flow into it.", "A pneumatic system has no return circuit."]
  source_id: am-ii-f-pneumatic-components
  difficulty: 1

- id: am-ii-f-041
  acs_code: AM.II.F.K6
  stem: "The normally blue cartridge in a pneumatic system's chemical drier has changed color. What should be done?"
  choices: ["Leave it, because the change shows it is active", "Rinse it in solvent to remove compressor oil", "Replace it, because it is contaminated with moisture"]
  correct_index: 2
  explanation: "The drier absorbs moisture that collects in the system. Any color other than blue means that the cartridge has taken up water and needs replacement."
  choice_explanations: ["A serviceable cartridge stays blue.", "Rinsing does not restore a drying agent.", null]
  source_id: am-ii-f-pneumatic-components
  difficulty: 2

- id: am-ii-f-042
  acs_code: AM.II.F.K5
  stem: "What normally supplies the medium-pressure pneumatic system of a turbine-powered airplane?"
  choices: ["Ground-charged nitrogen bottles", "An engine-driven vane air pump", "Engine compressor bleed air"]
  correct_index: 2
  explanation: "Medium-pressure systems, about 50 to 150 psi, tap air from the engine compressor. The air is used for starting, ice protection and reservoir pressurization."
  choice_explanations: ["Bottles supply high-pressure emergency systems.", "Vane pumps supply low-pressure systems on reciprocating-engine aircraft.", null]
  source_id: am-ii-f-pneumatic-sources-and-maintenance
  difficulty: 1

- id: am-ii-f-043
  acs_code: AM.II.F.K6
  stem: "Why is a high-pressure pneumatic power system purged periodically?"
  choices: ["To proof test the storage bottles", "To spread lubricant through the valves", "To blow moisture, oil and dirt out of the lines"]
  correct_index: 2
  explanation: "Purging sends a high rate of airflow through the plumbing to carry out contamination. The bottles are then drained and recharged with nitrogen or clean, dry air."
  choice_explanations: ["Purging releases air and does not test bottle strength.", "Oil in the lines is a contaminant that purging is meant to remove.", null]
  source_id: am-ii-f-pneumatic-sources-and-maintenance
  difficulty: 1
