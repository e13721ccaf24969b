- id: am-ii-o-water-and-waste-systems
  title: "AC 25.1455-1"
  section: "Par. 3 Background"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_25_1455-1.pdf#page=1"
  last_reviewed_at: 2027-01-09
  text: >-
    The potable water system of a transport airplane supplies water for drinking, washing and
    rinsing. Used water from sinks, galleys, coffeemakers and floor drains either leaves the
    airplane through drain masts or runs into the lavatory holding tanks. A lavatory waste system is
    either closed or open. A closed system reuses filtered waste water that contains disinfectant.
    An open system rinses with potable water. Both kinds must be drained and rinsed periodically,
    and a closed system must then be recharged with water and disinfectant. Seepage from charge
    lines, waste drain lines or drain masts can freeze on the outside of the airplane. That ice can
    break away and strike the airplane, or fall and endanger people and property. Proper drain
    maintenance keeps hazardous ice from forming, and drains must be designed so that discharged
    water does not strike the airframe.

- id: am-ii-o-drain-mast-testing
  title: "AC 25.1455-1"
  section: "Pars. 4 and 5 Tests; System installation and failure conditions"
  url: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_25_1455-1.pdf#page=2"
  last_reviewed_at: 2027-01-09
  text: >-
    A drain mast impingement test shows whether water drained in flight strikes the airplane, where
    the water could build into hazardous ice. The mast and the skin within reach of the water are
    coated with a white, water-soluble compound. In flight, about two to three gallons of water with
    a nontoxic dye are poured down each drain as fast as the drain will take it. Different colors
    distinguish the drains and the flight conditions, which include holding and cruise. The test is
    flown in dry air, since clouds or precipitation would blur the traces. After landing, the
    pattern is photographed and assessed. Light misting is acceptable where the surface has no
    discontinuity on which ice could collect. Drain lines can also burst, plug, freeze or overflow,
    and their heaters can fail. Leakage, freezing, arcing and overheating must all be considered as
    failure effects.

- id: am-ii-o-freeze-protection
  title: "FAA-H-8083-31B, Chapter 15"
  section: "Water & Waste Tank Ice Prevention (p. 15-30)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf#page=910"
  last_reviewed_at: 2027-01-09
  text: >-
    Water and waste system freeze protection on transport aircraft is usually electric. Supply lines
    carry drinking water from the potable tanks to the galleys and lavatories. Waste water tanks
    collect gray water, the used water that comes back from those galleys and lavatories. Heater
    blankets, inline heaters and heater boots keep ice from forming in the plumbing. The heated
    items include water supply lines, the drain hoses of water tanks, waste drain lines, the rinse
    fittings of waste tanks, and drain masts. Line-mounted thermostats report temperature to a
    control unit, and the control unit switches the heaters. The heaters come on when a line is cold
    enough to risk freezing and stay on until the line has warmed to a safe temperature. Cycling on
    and off is therefore normal for a water line heater.

- id: am-ii-o-lavatory-and-galley-corrosion
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Lavatories, Buffets, & Galleys; Bilge Areas (p. 8-12)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=336"
  last_reviewed_at: 2027-01-09
  text: >-
    Lavatory and galley areas are among the most corrosion-prone parts of an aircraft. Spilled food
    and waste collect on the deck behind lavatories, sinks and ranges unless those places are kept
    clean. Even a spill that is not corrosive in itself draws and holds moisture, which then attacks
    the structure. The bilge areas beneath galleys and lavatories need particular attention during
    inspection. A bilge is a natural low point that gathers water, dirt, debris and waste fluids,
    and oil lying there can hide water underneath. Prevention consists of cleaning these areas often
    and keeping their protective sealant and paint in good condition. Drains are provided wherever
    water can collect. Low-point drains are inspected daily, because debris, grease or sealant can
    block them and leave water standing against the structure.

- id: am-ii-o-waste-corrosion
  title: "FAA-H-8083-30B, Chapter 8"
  section: "Common Corrosive Agents (p. 8-10)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=334"
  last_reviewed_at: 2027-01-09
  text: >-
    Lavatory waste is corrosive because human waste contains organic acids, which rank among the
    acids most destructive to airframe alloys. Animal waste contains such acids too. The most common
    corrosive agents in general are acids, alkalies and salts, carried by water or the atmosphere.
    Even moderately strong acids severely corrode most structural alloys. Alkalies are less
    corrosive as a group, but many alkaline solutions readily attack aluminum and magnesium unless
    the solution includes a corrosion inhibitor. Washing soda, potash and lime are especially
    harmful to aluminum. Most salt solutions are good electrolytes and so promote corrosion.
    Preventive maintenance against these agents includes keeping drain holes clear, replacing
    damaged gaskets and sealants so that liquid cannot get in and become trapped, touching up
    damaged paint, and treating any corrosion promptly.
