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

# Words of the trade. One of them makes a weak match more likely to be on topic.
trade: >-
  accumulator acetylene actuator aileron airfoil airframe airspeed airworthy airworthiness alclad
  alloy alodine alternator altimeter altitude aluminum ammeter annual anneal anodize antenna apu
  armature autopilot avgas avionics baffle ballast bearing bleed bonding borescope bulkhead cabin
  camshaft capacitor carb carburetor cg cockpit combustion combustor commutator compass composite
  compression compressor corrosion corrode cotter cowl cowling crankcase crankshaft cylinder datum
  deice delamination detonation diffuser diode dme dope drawing blueprint egt elevator elt exhaust
  extinguisher faa fabric fastener firewall fitting flap flare flutter fsdo fuel fuselage gear
  generator governor gyro halon hangar helicopter honeycomb hydraulic ia igniter ignition impedance
  inductor inspection inspector jet landing logbook mag magnesium magneto manifold micrometer
  mixture mos nacelle ndi ndt nicad nozzle ohm ohmmeter ojt oleo oral o&p overhaul oxygen penetrant
  piston pitot pneumatic powerplant pressurize prop propeller radial recip rectifier relay repairman
  reservoir resistor retest reverser rigging rivet rotor rpm rudder skydrol solder solenoid spar
  spoiler stator strut sump supercharger tach taxi tcds thermocouple throttle thrust titanium torque
  transistor transponder tubing turbine turbo turbocharger turbofan turboprop turnbuckle valve
  venturi viscosity voltage wastegate weld wing

# Makes and models. A question that names one is about a specific aircraft, engine or part.
products: >-
  aeronca agusta airbus allison atr baron beech beechcraft bellanca boeing bombardier bonanza
  caravan cessna cfm cfm56 challenger cherokee cirrus citabria citation comanche crj dassault
  dehavilland dreamliner embraer erj eurocopter falcon garmin garrett ge90 genx grumman gulfstream
  hartzell hawker honeywell jabiru learjet lycoming continental maule mccauley mooney pilatus piper
  pratt robinson rolls rotax seminole seneca sensenich sikorsky skyhawk skylane socata tecnam
  textron trent whitney royce
