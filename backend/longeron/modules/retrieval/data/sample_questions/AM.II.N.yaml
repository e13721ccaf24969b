am-ii-n-rotor-systems:
  three types of rotor systems:
    [A helicopter's main, A rigid rotor, A semirigid rotor, A fully articulated]
  what is a fully articulated rotor: [A fully articulated]
  what is a semirigid rotor: [A semirigid rotor]
  what is lead and lag: [Lead and lag]
  what is a rigid rotor: [A rigid rotor]
  do elastomeric bearings need grease: [Elastomeric bearings deform]
am-ii-n-torque-and-precession:
  what does the tail rotor do: [A single-rotor helicopter, Torque effect is]
  gyroscopic precession on a helicopter rotor: [Gyroscopic precession makes, A blade whose]
  how is main rotor torque counteracted: [A single-rotor helicopter, A Fenestron does]
  why does a helicopter need a tail rotor: [A single-rotor helicopter, Torque effect is]
  what is a fenestron or notar: [A Fenestron does]
am-ii-n-hovering:
  what is translating tendency: [Translating tendency is, With a main]
  what is ground effect: [Ground effect is the, The ground turns]
  why does a helicopter drift sideways in a hover: [Translating tendency is, With a main]
  why does hovering near the ground take less power:
    [Ground effect is the, The ground turns, The same lift]
am-ii-n-forward-flight:
  what is dissymmetry of lift and how is it corrected:
    [Dissymmetry of lift, The helicopter's airspeed, Blade flapping and]
  what is retreating blade stall: [At high forward, Retreating blade stall]
  what is translational lift: [Translational lift is, Effective translational lift]
  why do rotor blades flap: [Blade flapping and, The advancing blade]
  what limits the top speed of a helicopter: [Retreating blade stall, At high forward]
  what limits a helicopter's top speed: [Retreating blade stall, At high forward]
am-ii-n-swash-plate-and-collective:
  what does the swash plate do: [The swash plate]
  what does the collective do: [The collective lever]
  what does a correlator do: [A correlator is]
am-ii-n-cyclic-and-pedals:
  what does the cyclic do: [The cyclic pitch]
  what do the antitorque pedals do: [The antitorque pedals, The pedals turn]
  how does a helicopter move forward: [The cyclic pitch, Total lift acts]
  what do the pedals do in a helicopter: [The antitorque pedals, The pedals turn]
  why does a tandem helicopter need no tail rotor: [A tandem-rotor helicopter]
am-ii-n-vibration:
  what causes low frequency helicopter vibration:
    [Low frequency vibration, A one-per-revolution vibration]
  what causes high frequency helicopter vibration: [High frequency vibration]
  what causes a low frequency or one per rev vibration:
    [Low frequency vibration, A one-per-revolution vibration]
  high frequency buzz in the helicopter pedals: [High frequency vibration]
am-ii-n-blade-tracking:
  what is rotor blade tracking and how is it done:
    [Rotor blade tracking, In the flag, An electronic tracker]
  how do I check rotor blade track: [In the flag, An electronic tracker]
am-ii-n-transmission:
  what does the freewheeling unit do: [The freewheeling unit, "In autorotation, the"]
  what does a helicopter transmission do: [A helicopter's transmission, The main rotor]
  why does a helicopter need a clutch: [A centrifugal or, A free turbine]
  what lets the rotor keep spinning if the engine quits:
    [The freewheeling unit, "In autorotation, the"]
  why does a piston helicopter need a clutch: [A centrifugal or]
  what does the main rotor transmission do: [The main rotor, A helicopter's transmission]
am-ii-n-blade-storage:
  how do I store or ship rotor blades:
    [Rotor blade preservation, The whole exterior, The bolt hole, The blade is]
am-ii-n-ground-safety:
  how do I walk up to a running helicopter: [Approach only where, A single-rotor helicopter]
