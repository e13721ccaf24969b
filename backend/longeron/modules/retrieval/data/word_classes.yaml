# Conversational words, removed from a question.
ignored: >-
  actually again anyway anyways appreciate asked asking basically bro btw buddy confused
  confusing curious define definition describe dude dumb eli5 exactly explain forget forgot gonna
  gotta guess guy guys heck hell hello help hey hi hmm honestly huh idk instructor's kinda know like
  lol maybe mean meaning means meant oh plain please pls plz really remember remind said say says
  simply sorry stuff stupid supposed sure teacher tell thank thanks thing things think tho though
  thx u um understand ur versus vs wanna want wat wht wondering wtf wut y yeah yo
  difference differences diff compare stand stands deal quick study studying homework teach learn blanked totally
  abt bc cuz coworker classmate friend dad uncle brother husband wife yesterday tonight rn
  tbh imo ya yall alot lemme dunno wonder heard told saw seen nvm omg ugh whatever
  havent hasnt wasnt werent wouldnt couldnt aint ill youd theyd itll whys whatre uncles dads buddys
  besides except whenever wherever although however therefore otherwise regarding concerning
  generally mostly mainly perhaps somehow anyhow nowadays etc
  helping helps knowing supposedly apparently literally obviously seriously probably

# Words that say little about the topic. They keep a fraction of their weight.
generic: >-
  able after aircraft airplane allowed already always apart area around aviation away back bad basic
  before best better between big both bring call called care case cause check come common consider
  correct count day determine different done down during easy end engine enough example faa far find
  first get getting give go goes going gone good got happen hard high idea important instead
  job keep kind last later legal legally let list little long look lot made main make matter method
  more most name need needed never new next normal normally now number off often ok okay once one
  only other out over own part people per person pick place plane point possible problem proper
  properly purpose put question quick real reason regular require right rule run same see set short
  show simple soon sort start step system take taken term time today together try turn type typical
  under until up use used usually wait way well within without word work wrong yet affect anymore
  automatically book carry catch caught choose correctly due fine finish
  frequently handle hook inside kept leave likely mess messed safe pretty quite sense skip someday
  sometimes somewhere til till went whole write
  two three four five six through act acting putting using ask came coming sit sitting
  everybody everyone everything nobody feel seem middle stay tried bunch ago away
  twice weird funny crazy awhile
  strange tiny huge super bit worse worst rest found notice noticed suddenly constantly worry
  worried afraid accidentally fresh trick rid shove yank grab toss gotten

# Words of the trade. One of them makes a weak match more likely to be on topic.
trade: >-
  accessory accumulator acetylene acrylic actuator adf aileron airfoil airframe airspeed
  airworthiness airworthy alclad alloy alodine alternator altimeter altitude aluminum ammeter
  aneroid anneal annual annunciator anode anodize antenna antiskid apu armature autopilot
  autorotation avgas avionics baffle ballast bearing bleed blueprint bolt bonding borescope bulkhead
  bungee bushing cabin camber camshaft capacitance capacitor carb carburetor cathode ceconite cg
  chafe chock cleco coax cockpit combustion combustor commutator compass complacency composite
  compression compressor conductor continuity corrode corrosion cotter countersink cowl cowling
  crankcase crankshaft cyclic cylinder datum deburr deice delamination detonation dielectric
  diffuser dihedral dimple diode dme dope drawing dzus egt electrolyte elevator elt empennage epoxy
  epr evaporator exhaust extinguisher faa fabric fadec fairlead fastener feathering fiberglass
  firewall fitting flameout flap flare flareless flutter flyweight fsdo fuel fuselage galvanic
  gascolator gear generator glideslope governor gpws grommet gyro gyroscope halon hangar helicopter
  honeycomb hydraulic hydrometer hypotenuse ia idg igniter ignition ils impedance impeller
  inductance inductor inspection inspector inverter jet joggle kevlar laminate landing lavatory
  localizer locknut logbook longeron mag magnesium magneto mandrel manifold micrometer mixture
  monocoque mos muffler multimeter nacelle ndi ndt nicad nozzle o&p ohm ohmmeter ojt oleo oral
  orifice overhaul overinflation oxygen penetrant piston pitot plexiglass pneumatic polyurethane
  potentiometer powerplant preignition prepreg pressurize primer prop propeller pulley radial radome
  ramp reactance recip rectifier refrigerant relay repairman reservoir resin resistor retest
  reverser rheostat rigging rivet rotor rpm rudder scavenge schematic sealant servo setback shimmy
  skydrol solder solenoid spar spinner spoiler stabilizer stator stc stringer strut sump
  supercharger swash tach tachometer tappet taxi tcas tcds tensiometer thermocouple throttle thrust
  titanium topcoat torque transformer transistor transponder tubing turbine turbo turbocharger
  turbofan turbojet turboprop turboshaft turnbuckle underinflation valve venturi viscosity voltage
  voltmeter vor vsi wastegate weld wing winglet wingtip yaw zener

# Words of daily life, careers and piloting. One of them makes a match less likely to be on topic.
off_topic: >-
  allergy android apartment app atv badge bake baseball basketball bathroom bathtub bedroom beer
  birthday bitcoin blood bmw bonus boyfriend bread browser caa cake camry cat chandelle chevy
  chicken civic cook corolla couch crosswind crypto debt diet dinner dishwasher doctor dodge dog
  doorbell drywall easa egg election email essay faucet fireplace flour flu football ford furniture
  garage garden gf girlfriend golf grill guitar gutter gym harley headache honda hotel ibuprofen
  insurance interview invest ipad iphone java javascript jeans jeep keyboard kitchen laundry lawn
  loan lunch mattress medicine metar microwave mortgage movie muscle music mustang nba nfl nissan
  notam oven pain passport password pasta piano pizza planet playstation poem president printer
  protein puppy python recipe rent resume rice roof router scholarship sectional shower silverado
  soccer song spreadsheet sql steak stomach stove subaru sweater tacoma taf tax tesla tomorrow tooth
  toyota tsa tuition tv vacation website wedding weekend wifi wine workout xbox yard youtube

# Makes and models. A question that names one is about a specific aircraft, engine or part.
products: >-
  aeronca agusta airbus allison atr baron beech beechcraft bellanca boeing bombardier bonanza
  caravan cessna cfm cfm56 challenger cherokee cirrus citabria citation comanche crj dassault
  dehavilland dreamliner embraer erj eurocopter falcon garmin garrett ge90 genx grumman gulfstream
  hartzell hawker honeywell jabiru learjet lycoming continental maule mccauley mooney pilatus piper
  pratt robinson rolls rotax seminole seneca sensenich sikorsky skyhawk skylane socata tecnam
  textron trent whitney royce
