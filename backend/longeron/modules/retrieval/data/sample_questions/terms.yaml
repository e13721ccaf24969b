term-fire-triangle:
  three things a fire needs: [A fire needs, Taking away any]
term-operating-parts:
  part 121 vs 135 vs 145: [Part 121 is, Part 135 is, Part 145 is]
  do I need an a&p to work at a repair station: [A person does]
term-friction:
  types of friction:
    [Friction is the, "Static friction, or", Sliding friction acts, "Rolling friction, which"]
term-motion:
  speed vs velocity: [Speed is how]
term-sound:
  what is the speed of sound and what affects it: [The speed of, The density and]
  what is mach number: [Mach number is]
  what does the speed of sound depend on: [The density and, The speed of]
term-stability:
  what is dihedral for: [Dihedral is the, Lateral stability is]
  static vs dynamic stability: [Static stability is, Dynamic stability is]
  what is dutch roll: [Dutch roll is, A yaw damper]
  longitudinal, lateral and directional stability axes:
    [Longitudinal stability is, Lateral stability is, Directional stability is]
  what does dihedral do: [Lateral stability is, Dihedral is the]
  what gives directional stability: [Directional stability is]
term-metal-properties:
  ductility vs malleability: [Ductility is the, Malleability is the]
term-quenching:
  what is quenching and which medium is fastest: [Quenching is the, Brine quenches fastest]
term-hardness-testing:
  how is metal hardness tested, brinell vs rockwell:
    [Hardness testing checks, The Brinell tester, The Rockwell tester]
term-composite-advantages:
  advantages and disadvantages of composites: [The advantages of, The disadvantages of]
  what are the disadvantages of composites: [The disadvantages of]
term-plain-nuts:
  how is a castle nut safetied: [The slots of, The AN310 castle]
term-magnesium-corrosion:
  what does magnesium corrosion look like: [Magnesium corrosion first]
  how do I remove corrosion from magnesium: [Magnesium corrosion is, Steel tools and]
term-rust-removal:
  how do I remove rust from steel: [Rust is removed, The protective coating]
term-rigid-and-flexible-lines:
  when is flexible hose used instead of rigid tubing: [Flexible hose is, Rigid tubing is]
term-pliers-and-punches:
  why center punch before drilling: [A center punch]
term-snips-and-hacksaws:
  which way do hacksaw teeth point: [A hacksaw blade]
  which way do hacksaw teeth face: [A hacksaw blade]
term-drills-and-reamers:
  standard drill point angle: [The standard drill]
  how is a reamer used: [A reamer smooths, A hole to, A reamer is]
  can I turn a reamer backwards: [A reamer is]
term-taps-and-dies:
  tap vs die: [A tap cuts]
term-atoms-and-conductors:
  conductor vs insulator: [A conductor is, An insulator has]
  what charge does an electron have: [A proton has]
term-capacitor-types:
  what affects capacitance: [Three factors affect]
term-megger:
  what is a megger used for: ["A megger, or"]
term-cells:
  how many cells in a 12 or 24 volt lead acid battery: [A 12-volt lead-acid, A lead-acid cell]
  how is battery capacity rated: [Battery capacity is]
  what does the amp hour rating mean: [Battery capacity is]
  primary vs secondary cell: [A primary cell]
term-generator-construction:
  what do interpoles do: [Interpoles are small, Armature reaction is]
  parts of a dc generator: [The three main]
  what is armature reaction: [Armature reaction is, Interpoles are small]
term-wing-structure:
  main parts of a wing, spars vs ribs: [The main structural, A spar is, Ribs give a]
  what is a cantilever wing: [A full cantilever]
  what do wing ribs and spars do: [Ribs give a, A spar is]
term-autorotation:
  what happens when a helicopter engine quits, what is autorotation:
    [Autorotation is flight, Autorotation lets a]
term-clecos:
  what are clecos for: [A Cleco is]
term-riveting-tools:
  what is a bucking bar for: [A bucking bar]
term-lightening-holes:
  why are there lightening holes and why are they flanged: [Lightening holes are, The edge of]
term-brazing:
  brazing vs welding: [Brazing joins metals, Brazing needs less, A brazed joint]
term-fiber-orientation:
  why does ply orientation matter: [Fiber orientation sets, Each repair ply]
  why does ply direction matter in a composite repair: [Each repair ply, Fiber orientation sets]
  what is a warp clock: [A warp clock]
term-wire-identification:
  how far apart are wire identification marks: [Wire identification marks]
term-conduit:
  how big should conduit be for a wire bundle: [The inside diameter]
term-airspeed-indicator:
  how does an airspeed indicator work: [An airspeed indicator, Pitot pressure fills]
  indicated vs calibrated airspeed: [Indicated airspeed (IAS), Calibrated airspeed (CAS)]
term-attitude-indicator:
  how does an attitude indicator work: [An attitude indicator]
term-gear-arrangements:
  advantages of tricycle gear: [The advantages of]
  what is a taildragger or conventional gear: ["Conventional, or tail"]
term-octane:
  what does octane rating mean: [The octane rating]
  why is there lead in avgas: [Tetraethyl lead (TEL)]
term-camshaft:
  how fast does the camshaft turn: [The camshaft of]
term-reduction-gearing:
  why use propeller reduction gears: [Propeller reduction gearing, A propeller loses]
  why do some engines gear down the prop: [Propeller reduction gearing, A propeller loses]
term-water-injection:
  why use water injection in a turbine: [Water injection restores]
term-overhaul:
  top overhaul vs major overhaul: [A top overhaul, A major overhaul]
term-cold-cylinder-check:
  how do I find a dead cylinder: [A cold cylinder, The engine is]
  how do I find which cylinder is not firing: [A cold cylinder, The cold cylinder]
cfr-3-5:
  what makes an aircraft airworthy: [An aircraft is]
cfr-21-181:
  does an airworthiness certificate expire:
    [A standard airworthiness, The airworthiness certificate]
cfr-21-197:
  how can I fly to a shop with an expired or overdue annual: [A special flight, With a ferry]
  what is a ferry permit: [A special flight, With a ferry]
  plane is out of annual, how do I fly it to the shop: [With a ferry, A special flight]
cfr-91-203:
  what documents must be on board and where is the airworthiness certificate displayed:
    [An aircraft must, The airworthiness certificate]
  what documents must be on board the aircraft: [An aircraft must, The airworthiness certificate]
term-safety-wire-twists:
  how many twists per inch of safety wire: [Safety wire is]
  how many twists per inch for safety wire: [Safety wire is]
term-clevis-bolts:
  what loads is a clevis bolt for: [A clevis bolt]
term-minimum-bend-radius:
  what is minimum bend radius: [The minimum bend radius of, The minimum bend radius depends]
term-tire-balance-mark:
  what is the red dot on a tire: [The red dot]
  where does the red dot on a tire go: [The red dot]
term-wire-gauge:
  which wire gauge number is bigger or thicker: [In the American]
  is 10 gauge or 20 gauge wire thicker: [In the American]
term-valve-clearance:
  what does too much or too little valve clearance do: [Too much valve, Too little valve]
  what happens if valve clearance is too big or too small: [Too much valve, Too little valve]
term-turbine-sections:
  main sections of a turbine engine: [The main sections]
term-stator-vanes:
  what do stator vanes do: [Stator vanes slow]
term-dump-valve:
  what does the pressurizing and dump valve do: [The pressurizing and]
term-dropped-plug:
  I dropped a spark plug, can I still use it: [A spark plug]
term-wrench-calibration:
  how often is a torque wrench calibrated: [A torque wrench]
term-vacuum-bagging:
  why vacuum bag a composite repair: [Vacuum bagging uses]
term-gyro-power:
  what powers gyro instruments: [Gyroscopic instruments are, A stream of]
term-tank-vents:
  why are fuel tanks vented: [A fuel tank]
term-anti-ice:
  anti ice vs deice: [Anti-icing equipment prevents, Deicing equipment removes]
cfr-65-3:
  do I have to be a us citizen to get an a&p: [U.S. citizenship is, Outside the United]
  can I get an a&p on a green card or visa: [U.S. citizenship is]
term-reducing-fractions:
  how do I simplify or reduce a fraction: [A fraction is, Dividing both parts]
term-rivet-head-markings:
  how do I identify a rivet by its head marking: [Rivet head markings]
  which rivet has a dimple, how do I identify an ad rivet: [Rivet head markings]
  what does a dimple on a rivet head mean: [Rivet head markings]
term-chrome-molybdenum:
  what is 4130 chromoly steel: ["Chrome-molybdenum steel, or", The molybdenum adds]
  what are exhaust systems made of: [Inconel is an]
term-diffuser:
  where is pressure highest in a turbine engine: [The diffuser slows, The diffuser is]
  where is pressure highest in a jet engine: [The diffuser slows]
term-spark-plug-installation:
  how do I install a spark plug, do I use anti seize:
    [Before a spark, The compound must, The plug is]
term-spark-plug-gap:
  how do I check spark plug gap: [Spark plug gap]
  what do I gap spark plugs with: [Spark plug gap]
term-air-data-computer:
  what does the air data computer do: [An air data, The flight controls]
term-rib-lacing-spacing:
  what determines rib stitch spacing: [The maximum spacing]
term-oxygen-cylinder-tests:
  how often do oxygen bottles need a hydrostatic test: [A DOT 3AA, A 3HT cylinder]
term-analog-elt-test:
  when can I test an elt and for how long: [An analog 121.5, Calling the tower]
term-annual-and-100-hour:
  can an a&p sign off a 100 hour: [An airframe and]
  annual vs 100 hour inspection: [Annual and 100-hour, An airframe and, The other difference]
  who can do a 100 hour inspection: [An airframe and]
  can an a&p do an annual: [An airframe and]
  can an a&p without an ia do an annual: [An airframe and]
term-fuel-tank-types:
  types of fuel tanks: [The three types]
term-internal-flaws:
  which ndt methods find internal or subsurface cracks:
    [Radiography and ultrasonic, Ultrasonic inspection is]
term-fitting-types:
  when is a bulkhead fitting used: [A bulkhead fitting]
  types of tube fittings: [The four types]
term-float-carburetor-systems:
  what are the systems of a float carburetor: [The six systems]
term-carburetor-types:
  disadvantages of a float carburetor: [The main disadvantage, Abrupt maneuvers also]
  types of carburetors: [Aircraft carburetors are]
term-pre-oiling:
  why pre-oil an engine: [Pre-oiling forces oil, Dry bearings would]
term-low-tension-ignition:
  high tension vs low tension magneto: [A low-tension magneto, The low-tension system]
term-pressurized-magnetos:
  why are magnetos pressurized: [Magnetos on high-altitude]
term-breaker-point-inspection:
  what do good breaker points look like: [Healthy magneto breaker]
  what causes burned or pitted points, signs of a bad condenser:
    ["Coarse, sooty points", Pitted points generally]
  mag points are burned or pitted: ["Coarse, sooty points", Pitted points generally]
term-mixture-effects:
  what happens if the mixture is too lean: [A mixture that is too lean, A very lean]
  what happens if the mixture is too rich: [A mixture that is too rich]
  what happens if you run too lean: [A mixture that is too lean, A very lean]
term-black-smoke:
  what does black exhaust smoke mean: [Black smoke or]
  black smoke out the exhaust: [Black smoke or]
term-valve-stretch:
  how do I check a valve for stretch: [Valve stretch is, A stretched valve]
term-cylinder-barrel-inspection:
  how do I measure cylinder wear, taper and out of round: [A cylinder barrel, The tool is]
term-chrome-cylinder-marking:
  how do I identify a chrome cylinder, what color: [A chrome-plated cylinder]
  what does orange paint on a cylinder mean: [A chrome-plated cylinder]
term-engine-run-in:
  why break in an engine after overhaul: ["Engine run-in, or"]
term-flameout:
  what causes a flameout: [A turbine engine, A rich blowout, A lean flameout]
term-wood-propeller-tipping:
  why are there holes in the tips of a wood propeller: [Small holes in]
term-temper-designations:
  what does the t3 or t6 in 2024-t3 mean: [The temper designation, T3 means cold]
term-weld-joints:
  types of weld joints: [The basic types]
term-drilling-stainless:
  how do I drill stainless steel, what speed and angle: [Stainless steel is, Steady pressure keeps]
term-scribes:
  can I use a scribe for layout on aluminum: [A scribe may]
  can I mark aluminum with a scribe: [A scribe may]
term-dope-types:
  nitrate vs butyrate dope: [Nitrate dope sticks, Butyrate may be]
  can I put nitrate over butyrate: [Butyrate may be]
term-fabric-shrinking:
  how is polyester fabric shrunk tight, at what temperature:
    [Polyester fabric is, Shrinking is done]
  how do I shrink ceconite fabric: [Polyester fabric is, Shrinking is done]
term-wet-layup:
  wet layup vs prepreg: [A wet layup, Many wet layup, Unlike heat-cured prepreg]
term-hand-pumps:
  what is a hydraulic hand pump for: [A hydraulic hand]
  single vs double action hand pump: [A single-action hand]
term-hydraulic-advantages:
  why do aircraft use hydraulics, what are the advantages: [The advantages of]
term-segmented-rotor-brakes:
  what type of brakes do large aircraft use: [A segmented rotor, Slots or gaps]
term-emergency-brakes:
  how do brakes work if hydraulic pressure fails: [A brake accumulator, Its air or]
term-tire-nitrogen:
  why use nitrogen in tires: [Tires are inflated]
  how much pressure can a tire lose in a day: ["After reinflation, a", The new tire]
  why nitrogen in tires instead of air: [Tires are inflated]
  new tire lost pressure overnight: [The new tire, "After reinflation, a"]
term-shimmy-damper:
  what does a shimmy damper do: [A shimmy damper, The damper is]
term-pressurization-sources:
  where does the air for cabin pressurization come from: [Air for cabin, Turbine aircraft use]
term-pressurization-purpose:
  why pressurize the cabin: [A cabin is, The system must]
  what is the maximum cabin altitude: [The system must]
term-vane-fuel-pump:
  what type is the engine driven fuel pump: [The engine-driven fuel]
  why does a fuel pump have a bypass valve: [A relief valve]
term-water-in-fuel-test:
  how do I check fuel for water: [Water in fuel, One field test]
term-nicad-state-of-charge:
  how do I check the charge of a nicad, can I use a hydrometer: [The state of, A hydrometer is]
  can I check a nicad with a hydrometer: [A hydrometer is, The state of]
term-battery-connections:
  batteries in series vs parallel: [Batteries connected in series, Batteries connected in parallel]
  two 12 volt batteries in series vs parallel:
    [Batteries connected in series, Batteries connected in parallel]
term-ac-advantages:
  why use ac instead of dc, what are the advantages: [Large aircraft use, AC motors are]
term-relays-and-solenoids:
  relay vs solenoid: [A relay has, Relays only switch]
term-wire-stripping:
  how many nicked or broken strands are allowed when stripping wire:
    [Copper wire of, Aluminum wire may]
  I nicked some strands stripping a wire: [Copper wire of, Aluminum wire may]
term-aluminum-wire:
  aluminum vs copper wire: [Aluminum wire is, Aluminum wire takes]
term-shorts:
  what happens in a short circuit and how do I find one: [A short circuit, A short is]
term-commutator:
  what does the commutator do: [The commutator of, It is a]
term-compound-motor:
  types of dc motors: [The three types, A compound motor]
term-halon-action:
  how does halon put out a fire: [Halon puts out]
term-fire-detector-types:
  types of fire detection systems: [The two common, Spot detectors include, Continuous loops cover]
term-secondary-controls:
  what are the secondary flight controls: ["The secondary, or"]
term-drag-types:
  types of drag, parasite vs induced: [Three types of, Parasite drag comes, Induced drag is]
term-hand-propping:
  how do I hand prop an engine safely:
    [Hand propping is, The person at, The switch goes, A propeller is]
term-taxi-signalman:
  where do I stand when marshalling an aircraft: [A taxi signalman]
term-corrosion-forms:
  what are the types or forms of corrosion: [The common forms]
term-corrosion-climate:
  what climate or environment speeds up corrosion: [Corrosion is fastest]
term-cadmium-plating:
  why are bolts cadmium plated: [Cadmium plating protects]
term-torque:
  formula for torque: [Torque is a, A 10-pound push]
term-pins:
  which way is a clevis pin installed: [A clevis pin goes]
term-cotter-pin-reuse:
  can I reuse a cotter pin: [A cotter pin]
term-turbofan-advantages:
  turbofan vs turbojet: [A turbojet sends, Nearly all airliners]
  why do airliners use turbofans: [Nearly all airliners]
term-turbine-blade-types:
  impulse vs reaction turbine blades:
    [An impulse turbine, A reaction blade, A reaction-impulse blade]
term-starting-spark:
  why is the spark retarded for starting, what causes kickback: [The spark is]
term-clean-aircraft:
  why must frost be removed before flight: ["Frost, ice and", Such deposits disturb]
term-idle-cutoff:
  why shut down with the mixture instead of the mags: [A reciprocating engine, Cutting off the]
  why shut down with the mixture instead of the key: [A reciprocating engine, Cutting off the]
term-forward-cg:
  what happens if the cg is too far forward or nose heavy: [If the center]
  what happens if the cg is too far aft or tail heavy: [Longitudinal stability depends]
term-hydraulic-fluid-colors:
  what color is skydrol: [Synthetic hydraulic fluids]
term-strut-bottoming:
  why does a strut bottom out: [A shock strut]
  strut bottoms out on landing: [A shock strut]
term-wye-and-delta:
  wye vs delta: [In a three-phase, In a delta]
term-drilling-titanium:
  how do I drill titanium: [Titanium is drilled, A dull bit]
term-resin-injection:
  how do I repair a delamination: [A small delamination, Two holes are]
term-finishing-tape:
  where does finishing tape go and what is it for: ["Finishing tape, or"]
term-flammable-solvents:
  can I clean parts with avgas or gasoline: [Solvents with a]
term-weld-undercut:
  what causes undercut on a weld: [Weld undercut is]
  why did my weld crack: [Cracks in a]
term-resistor-types:
  what are the types of resistors: [The common types, A wire-wound resistor]
  which resistor is used for high current: [A wire-wound resistor]
term-enamel-and-lacquer:
  enamel vs lacquer: [Synthetic enamel is, Lacquer is a]
term-battery-circuit:
  ammeter shows a discharge with the engine running: [A negative ammeter]
  what does the master switch or battery contactor do: [The battery master]
term-wire-construction:
  why is aircraft wire stranded instead of solid: [Aircraft wire is]
  why is copper wire plated: [Copper wire is, Tin-plated wire serves]
term-drip-loop:
  what is a drip loop for: [A drip loop]
term-wire-lacing:
  single vs double cord lacing: [Wire lacing holds]
  what is a swamp area: [Tie straps may]
term-landing-and-taxi-lights:
  landing light vs taxi light: [Landing lights are, Taxi lights are]
  what are wing inspection or ice lights for: [Wing inspection lights]
term-spring-gear:
  does spring steel gear absorb landing shock: [Spring steel landing]
term-fuel-valves:
  what does the fuel selector valve do: [A fuel selector]
  motor operated vs solenoid operated fuel valve: [A motor-operated gate, A solenoid-operated fuel]
term-ata-codes:
  what are ata chapters or codes: [ATA Spec 100]
term-cold-working:
  what is work hardening: [Cold working is, Cold working raises]
term-copper-corrosion:
  green stuff on copper: [Corrosion on copper]
term-hypoxia:
  what is hypoxia: [Hypoxia is the, Hypoxia occurs at]
term-valve-blow-by:
  hissing when I pull the prop through: [Valve blow-by is leakage]
term-hole-duplicator:
  how do I match existing rivet holes on a new skin: [A hole duplicator, Its peg sits]
term-fiber-forms:
  unidirectional vs bidirectional composite:
    [Unidirectional composite tape, Bidirectional composite fabric]
term-registration-mark-location:
  where do the n numbers go on an airplane: [An airplane's registration, On the fuselage]
term-battery-sump-jar:
  what is the battery sump jar for: [The sump jar]
