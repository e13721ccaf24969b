am-i-g-corrosion-theory:
  four things needed for corrosion: [Electrochemical corrosion works, Removing any one]
  what is corrosion: [Corrosion is the]
  does the anode or the cathode corrode: [The anode is]
  two types of corrosion, chemical vs electrochemical:
    [Corrosion is the, Direct chemical attack, Electrochemical corrosion works]
am-i-g-filiform-and-pitting:
  what is filiform corrosion, like worms under the paint:
    [Filiform corrosion is an, Polyurethane finishes are]
  what does pitting corrosion on aluminum look like: [Pitting first appears, Pitting corrosion is]
  white or gray powder on aluminum: [Pitting first appears, Pitting corrosion is]
  how is filiform corrosion removed: [Filiform corrosion is removed]
am-i-g-intergranular-stress-fretting:
  what is intergranular corrosion and what causes it:
    [Intergranular corrosion attacks, High-strength aluminum alloys]
  what is exfoliation: [Exfoliation is advanced, Exfoliation is most]
  what causes stress corrosion cracking: [Stress corrosion cracking]
  what is fretting corrosion: [Fretting corrosion occurs, A smoking rivet]
  what does shot peening do: [Shot peening resists]
  which corrosion makes aluminum flake or peel in layers:
    [Exfoliation is advanced, Exfoliation is most]
am-i-g-prevention-program:
  how do I prevent corrosion:
    [A Corrosion Prevention, A sound CPCP, Drain holes and, Damaged protective coatings]
am-i-g-corrosion-prone-areas:
  which areas of an aircraft are prone to corrosion:
    [Exhaust trails leave, Battery compartments and, Bilges collect water, Floors around lavatories, Wheel wells and]
  why do piano hinges corrode: [Piano hinges corrode]
am-i-g-blending:
  how do I blend out corrosion: [All corrosion products, A blended area]
am-i-g-stressed-steel:
  how do I remove corrosion from highly stressed steel:
    [Suitable methods are, Chemical rust removers]
  what color is aluminum corrosion: [Aluminum corrodes differently]
am-i-g-unpainted-aluminum:
  how do I treat corrosion on bare alclad:
    [Cleaning and polishing, Treatment starts by, Corroded spots are, Remaining superficial corrosion]
am-i-g-dissimilar-metals:
  how do I prevent galvanic corrosion between dissimilar metals: [The cure is, A joint with]
  what causes galvanic or dissimilar metal corrosion:
    [Dissimilar metal corrosion, Salt water speeds]
am-i-g-anodizing-and-alodizing:
  what is anodizing: [Anodizing is an, The anodic film]
  what does alodine do: [Alodizing is a, Alodizing needs no]
  anodizing vs alodine: [Anodizing is an, Alodizing is a, Alodizing needs no]
  can I use steel wool or a wire brush on aluminum: ["Steel wool, steel", Anodized surfaces are]
  what tools remove corrosion from aluminum: [Anodized surfaces are, "Steel wool, steel"]
am-i-g-exterior-cleaning:
  how do I clean oil off tires: ["Oil, fuel and"]
  ways to clean the outside of an aircraft:
    [Aircraft exterior cleaning, A wet wash, A dry wash, Polishing restores luster]
  why not use window cleaner or solvent on plastic windows: ["Acetone, lacquer thinner"]
am-i-g-washing-procedure:
  what do I cover before washing an aircraft: ["Before washing, electrical"]
  what neutralizes spilled lead acid battery acid: [Spilled electrolyte from a lead-acid]
  what do I do after washing an aircraft: ["Afterward, every cover"]
am-i-g-preventive-compounds:
  what do corrosion preventive compounds do: [A corrosion preventive, Many CPCs also]
am-i-g-propeller-cleaning:
  how do I clean a propeller:
    [Propeller cleaning calls, A high-pressure washer, "Alkaline solutions, acids"]
am-i-g-chemical-stripping:
  what do I protect when using paint stripper: ["Before stripping, composite", Any place from]
am-i-g-primers-and-topcoats:
  what is primer for: [A primer protects]
  what is wash primer: [Wash primer is, Wash primer passivates]
am-i-g-surface-preparation:
  how do I prepare aluminum for paint:
    [Aluminum is first, "Next, an acid", A conversion coating, Primer goes on]
  what is a water break test: [Aluminum is first]
  what is acid etch for before painting: ["Next, an acid", Etch left in]
am-i-g-spray-technique:
  how far from the surface do I hold a spray gun: [The gun is]
am-i-g-paint-defects:
  what causes blushing or milky paint: [Blushing is a, A slow-drying reducer]
  what causes runs and sags: [Runs and sags]
  what causes orange peel: [Orange peel is]
  what causes fisheyes: [Fisheyes are small]
  what causes pinholes in paint: [Pinholes come from]
  why is paint running or sagging: [Runs and sags]
am-i-g-identifying-finishes:
  how do I tell what kind of paint is on an aircraft:
    [The first test, An old nitrocellulose, If the oil, MEK lifts pigment]
am-i-g-paint-shop-safety:
  what respirator do I need for spraying polyurethane:
    ["Spraying polyurethane, or", A charcoal cartridge]
  where do oily solvent rags go: [Suitable fire extinguishers]
am-i-g-registration-mark-size:
  how tall must n numbers be: [Nationality and registration, Character width is]
am-i-g-identification-plates:
  what is on a data plate: [The required data, An engine's plate]
  can I remove or swap a data plate: ["In general, nobody", An exception covers, A data plate]
am-i-g-control-surface-balance:
  why rebalance control surfaces after painting or repair:
    [Balance must be, A control surface, In severe cases]
