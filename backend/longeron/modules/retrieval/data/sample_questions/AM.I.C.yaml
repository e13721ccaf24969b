am-i-c-purpose:
  why is weight and balance important: [Safety is the, Efficiency is the]
  what happens if an aircraft is overloaded: [Efficiency is the, A heavier airplane]
  what happens when an airplane is nose heavy: [A very nose-heavy]
  what does overloading do to an airplane: [Efficiency is the, A heavier airplane]
  why does weight and balance matter: [Safety is the]
am-i-c-weighing-requirements:
  when does an aircraft need to be reweighed:
    ["A small, privately", An aircraft whose, A new report, Multiengine airplanes under]
  weight and balance records are lost: [An aircraft whose]
  weight and balance paperwork is missing, what now: [An aircraft whose]
  why do airplanes gain weight over time: [Aircraft tend to]
  how often does a part 135 aircraft get reweighed:
    [Multiengine airplanes under, "A small, privately"]
am-i-c-datum-and-arm:
  what is the datum and who picks it: [The datum is, The manufacturer chooses]
  where do I find the datum location: [The manufacturer chooses, Common datum locations]
  what is an arm: [An arm is the, An arm is positive]
  is an arm ahead of the datum positive or negative: [An arm is positive]
  what does arm mean in weight and balance: [An arm is the, An arm is positive]
  what does datum mean in weight and balance: [The datum is, The manufacturer chooses]
  who decides where the datum is: [The manufacturer chooses, Common datum locations]
am-i-c-moment-and-center-of-gravity:
  what is a moment and how do I calculate it: [A moment is, Moments are expressed]
  sign of the moment when adding or removing weight forward or aft of the datum:
    [Adding weight aft, Removing weight aft]
  what is center of gravity: [The center of, An aircraft hung]
  what does moment mean in weight and balance: [A moment is, Moments are expressed]
  removing weight forward of the datum gives what sign of moment: [Removing weight aft]
  weight times arm equals what: [A moment is]
am-i-c-maximum-weights:
  what is zero fuel weight: [Maximum zero fuel, Everything loaded beyond]
  ramp weight vs takeoff weight: [Maximum ramp weight, Maximum takeoff weight, Ramp weight exceeds]
  where do I find maximum gross weight: [Maximum weight is]
  why is ramp weight higher than takeoff weight: [Ramp weight exceeds, Maximum ramp weight]
  what is maximum landing weight: [Maximum landing weight]
am-i-c-empty-weight-and-useful-load:
  what is included in empty weight: [Empty weight is, Empty weight includes, Basic empty weight]
  what is useful load: [Useful load is]
  basic vs licensed empty weight: [Basic empty weight, Licensed empty weight]
  is oil part of empty weight: [Basic empty weight, Licensed empty weight]
  what is residual fuel: [Empty weight includes]
  how do I figure useful load: [Useful load is]
  is fuel part of payload: [Payload does not, Useful load is]
  why do we weigh an aircraft: [Empty weight and]
am-i-c-tare-and-cg-calculation:
  how do I calculate cg: [The center of, The net weight]
  what is tare weight: [Tare weight is the, Tare weight is subtracted]
  what do I do with the weight of chocks on the scales:
    [Tare weight is the, Tare weight is subtracted]
  do I subtract the chocks from the scale reading: [Tare weight is the, Tare weight is subtracted]
am-i-c-weighing-procedures:
  how do I prepare an aircraft for weighing:
    [Accurate aircraft weighing, "Excess dirt, grease", All equipment counted, Unless the type]
  why weigh inside a closed hangar: [A closed building]
  what equipment must be installed when weighing: [All equipment counted]
  how do I prep an airplane for weighing:
    [Accurate aircraft weighing, "Excess dirt, grease", All equipment counted]
am-i-c-fluids-for-weighing:
  how much does a gallon of avgas, jet fuel or oil weigh: [Standard weights per]
  is oil drained for weighing or included in empty weight: [The empty weight]
  is unusable fuel part of empty weight: [An empty weight]
  can I weigh an aircraft with full fuel tanks: [An aircraft may, Unusable fuel is, An aircraft is]
  how much does a gallon of avgas weigh: [Standard weights per]
  can I weigh an aircraft with full tanks: [An aircraft may, Unusable fuel is]
  what is residual or unusable fuel: [An empty weight]
  why can I not weigh with partly full tanks: [An aircraft is]
am-i-c-leveling-and-weighing-points:
  how do I level an aircraft for weighing: [The Type Certificate, An aircraft on]
  why must the aircraft be level when weighed: [An aircraft is]
  should the brakes be set on the scales: [Brakes are released]
  how do I level an airplane for weighing: [The Type Certificate, An aircraft on]
  should the parking brake be set on the scales: [Brakes are released]
am-i-c-jacking:
  precautions for jacking an aircraft:
    [Stress panels or, Each jack must, All jacks are, Safety collars are]
  how do I jack an airplane safely: [All jacks are, Each jack must, Safety collars are]
  what are the locking collars on jacks for: [Safety collars are]
  what are stress panels for when jacking: [Stress panels or]
am-i-c-cg-range:
  what is cg range and where are the limits listed: [The center of, The Type Certificate]
  where do I find the cg limits: [The Type Certificate, The center of]
  when can I skip the adverse loading checks: [When the EWCG lies, When the EWCG range]
am-i-c-minimum-fuel:
  how do I calculate minimum fuel for weight and balance: [For a piston, Because aviation gasoline]
am-i-c-adverse-loading:
  what is an adverse loading or extreme condition check:
    [An adverse-loaded center, In a forward, In an aft]
  standard weight of a pilot or passenger: [The pilot is]
  how do I load for a forward extreme condition check: [In a forward]
  how do I load for an aft adverse check: [In an aft]
  what standard weight is used for the pilot and passengers: [The pilot is]
am-i-c-equipment-changes:
  how do I get the new cg after installing or removing equipment:
    [An equipment change calculation, Each installed item, The new EWCG]
  installed a new radio, do I have to reweigh the plane: [The new values, An equipment change or]
  how do I find the new cg after adding or removing equipment:
    [An equipment change calculation, Each installed item, The new EWCG]
am-i-c-equipment-list:
  what is the equipment list and who updates it: [An equipment list, The person who]
  who updates the equipment list after a change: [The person who]
am-i-c-ballast:
  what is ballast for: [Ballast is weight, Ballast is placed]
  how do I calculate how much ballast is needed: [Required ballast equals]
  how is permanent vs temporary ballast marked:
    [Permanent ballast is usually, "Temporary ballast, such"]
  where should ballast go to use the least weight: [Ballast is placed]
  how is permanent ballast marked: [Permanent ballast is usually]
  what is temporary ballast: ["Temporary ballast, such", Temporary ballast has]
  how do I figure how much ballast to add: [Required ballast equals]
am-i-c-loading-graphs:
  what is a cg envelope: [Total weight and, The sides of]
  what is a moment index: [A moment index]
  why divide the moment by 1000: [A moment index]
am-i-c-mean-aerodynamic-chord:
  what is mac: [The mean aerodynamic, Large airplanes state]
  how do I get cg in percent of mac: [To find the, A CG that]
  what is lemac: [LEMAC is the]
  how do I convert percent mac to inches: [To convert percent]
