am-i-g-corrosion-theory:
  four things needed for corrosion: [Electrochemical corrosion works, Removing any one]
  what is corrosion: [Corrosion is the]
  does the anode or the cathode corrode: [The anode is]
  two types of corrosion, chemical vs electrochemical:
    [Corrosion is the, Direct chemical attack, Electrochemical corrosion works]
  paint is bubbling or blistering, what is under it: [Paint can hide]
am-i-g-filiform-and-pitting:
  what is filiform corrosion, like worms under the paint:
    [Filiform corrosion is an, Polyurethane finishes are]
  what does pitting corrosion on aluminum look like: [Pitting first appears, Pitting corrosion is]
  white or gray powder on aluminum: [Pitting first appears, Pitting corrosion is]
  how is filiform corrosion removed: [Filiform corrosion is removed]
  worm like tracks under the paint: [Filiform corrosion is an]
am-i-g-intergranular-stress-fretting:
  what is intergranular corrosion and what causes it:
    [Intergranular corrosion attacks, High-strength aluminum alloys]
  what is exfoliation: [Exfoliation is advanced, Exfoliation is most]
  what causes stress corrosion cracking: [Stress corrosion cracking]
  what is fretting corrosion: [Fretting corrosion occurs, A smoking rivet]
  what does shot peening do: [Shot peening resists]
  which corrosion makes aluminum flake or peel in layers:
    [Exfoliation is advanced, Exfoliation is most]
  aluminum is flaking apart in layers: [Exfoliation is advanced, Exfoliation is most]
  what causes intergranular corrosion:
    [High-strength aluminum alloys, Intergranular corrosion attacks]
  corrosion from two parts rubbing together: [Fretting corrosion occurs]
am-i-g-prevention-program:
  how do I prevent corrosion:
    [A Corrosion Prevention, A sound CPCP, Drain holes and, Damaged protective coatings]
  how do I prevent corrosion on an aircraft:
    [A sound CPCP, Drain holes and, Damaged protective coatings]
  does an airplane near the coast need more corrosion treatment:
    ["Salt air, industrial", The aircraft's operating]
am-i-g-corrosion-prone-areas:
  which areas of an aircraft are prone to corrosion:
    [Exhaust trails leave, Battery compartments and, Bilges collect water, Floors around lavatories, Wheel wells and]
  why do piano hinges corrode: [Piano hinges corrode]
  where does corrosion usually show up on an airplane:
    [Exhaust trails leave, Battery compartments and, Bilges collect water, Floors around lavatories, Wheel wells and]
  why do wheel wells corrode so much: [Wheel wells and, Trouble spots there]
am-i-g-blending:
  how do I blend out corrosion: [All corrosion products, A blended area]
am-i-g-stressed-steel:
  how do I remove corrosion from highly stressed steel:
    [Suitable methods are, Chemical rust removers]
  what color is aluminum corrosion: [Aluminum corrodes differently]
  how do I remove rust from landing gear or other highly stressed steel:
    [Suitable methods are, Chemical rust removers]
  what does corrosion look like on aluminum: [Aluminum corrodes differently]
am-i-g-unpainted-aluminum:
  how do I treat corrosion on bare alclad:
    [Cleaning and polishing, Treatment starts by, Corroded spots are, Remaining superficial corrosion]
  why be careful polishing alclad: [Cleaning and polishing, Unpainted Alclad skin]
  can I use household cleaner on aluminum skin: [Many household cleaners, Treatment starts by]
am-i-g-dissimilar-metals:
  how do I prevent galvanic corrosion between dissimilar metals: [The cure is, A joint with]
  what causes galvanic or dissimilar metal corrosion:
    [Dissimilar metal corrosion, Salt water speeds]
  how do I keep steel and aluminum from corroding where they touch: [The cure is, A joint with]
am-i-g-anodizing-and-alodizing:
  what is anodizing: [Anodizing is an, The anodic film]
  what does alodine do: [Alodizing is a, Alodizing needs no]
  anodizing vs alodine: [Anodizing is an, Alodizing is a, Alodizing needs no]
  can I use steel wool or a wire brush on aluminum: ["Steel wool, steel", Anodized surfaces are]
  what tools remove corrosion from aluminum: [Anodized surfaces are, "Steel wool, steel"]
  can I use steel wool on aluminum: ["Steel wool, steel", Anodized surfaces are]
  anodize vs alodine: [Anodizing is an, Alodizing is a, Alodizing needs no]
  I scratched through the anodizing: [The anodic film]
  what is a chemical conversion coating for: [Alodizing is a]
am-i-g-exterior-cleaning:
  how do I clean oil off tires: ["Oil, fuel and"]
  ways to clean the outside of an aircraft:
    [Aircraft exterior cleaning, A wet wash, A dry wash, Polishing restores luster]
  why not use window cleaner or solvent on plastic windows: ["Acetone, lacquer thinner"]
  why not wash an airplane in the sun: [An aircraft is]
  what do I cover before washing a plane: ["Pitot tubes, static"]
  how do I get oil off a tire: ["Oil, fuel and"]
  why grease after a wash: [After a wash]
am-i-g-washing-procedure:
  what do I cover before washing an aircraft: ["Before washing, electrical"]
  what neutralizes spilled lead acid battery acid: [Spilled electrolyte from a lead-acid]
  what do I do after washing an aircraft: ["Afterward, every cover"]
  spilled battery acid, how do I neutralize it: [Spilled electrolyte from a lead-acid]
  can I steam clean an airplane: [Routine steam cleaning]
am-i-g-preventive-compounds:
  what do corrosion preventive compounds do: [A corrosion preventive, Many CPCs also]
  thick vs thin corrosion preventive compounds: [Thick compounds protect, Thin compounds give]
  what is a water displacing compound: [Many CPCs also, A corrosion preventive]
  what is a conversion coating: [A conversion coating]
am-i-g-propeller-cleaning:
  how do I clean a propeller:
    [Propeller cleaning calls, A high-pressure washer, "Alkaline solutions, acids"]
  can I use a pressure washer on a propeller: [A high-pressure washer, The pressure can]
  grease streaks on the prop blades: [Oil or grease]
am-i-g-chemical-stripping:
  what do I protect when using paint stripper: ["Before stripping, composite", Any place from]
  what do I mask before using paint stripper: ["Before stripping, composite", Any place from]
  why no acid stripper on high strength steel: [Strippers that contain]
  how do I strip paint off an airplane: [The remover goes, Loosened paint and]
  can I use chemical stripper on composites: [Chemical paint remover, "Before stripping, composite"]
am-i-g-primers-and-topcoats:
  what is primer for: [A primer protects]
  what is wash primer: [Wash primer is, Wash primer passivates]
  why prime before painting: [A primer protects]
  what is epoxy primer good for: [Epoxy primer is, Epoxy primer contains]
  which topcoat is the most durable: ["Among topcoats, polyurethane", Polyurethane also withstands]
  what is a wash primer: [Wash primer is, Wash primer passivates]
am-i-g-surface-preparation:
  how do I prepare aluminum for paint:
    [Aluminum is first, "Next, an acid", A conversion coating, Primer goes on]
  what is a water break test: [Aluminum is first]
  what is acid etch for before painting: ["Next, an acid", Etch left in]
  how do I prep bare aluminum for paint:
    [Aluminum is first, "Next, an acid", A conversion coating, Primer goes on]
  can polyurethane go over zinc chromate: [Two-part epoxy primer]
am-i-g-spray-technique:
  how far from the surface do I hold a spray gun: [The gun is]
  how far do I hold the spray gun from the surface: [The gun is]
  how much do I overlap each pass when spraying: [Each pass overlaps]
  what air pressure for a paint gun: [A conventional gun]
am-i-g-paint-defects:
  what causes blushing or milky paint: [Blushing is a, A slow-drying reducer]
  what causes runs and sags: [Runs and sags]
  what causes orange peel: [Orange peel is]
  what causes fisheyes: [Fisheyes are small]
  what causes pinholes in paint: [Pinholes come from]
  why is paint running or sagging: [Runs and sags]
  paint or dope dried cloudy and milky: [Blushing is a, A slow-drying reducer]
  why is my paint running and dripping: [Runs and sags]
  little craters in fresh paint: [Fisheyes are small]
  tiny holes in the paint finish: [Pinholes come from]
  why is the paint peeling off: [Poor adhesion follows]
  can I paint on a humid day: [Blushing is a]
  what happens if the surface is not clean before painting: [Poor adhesion follows]
am-i-g-identifying-finishes:
  how do I tell what kind of paint is on an aircraft:
    [The first test, An old nitrocellulose, If the oil, MEK lifts pigment]
  how do I find out what kind of paint is on an airplane:
    [The first test, An old nitrocellulose, If the oil, MEK lifts pigment]
am-i-g-paint-shop-safety:
  what respirator do I need for spraying polyurethane:
    ["Spraying polyurethane, or", A charcoal cartridge]
  where do oily solvent rags go: [Suitable fire extinguishers]
  what respirator do I need to spray polyurethane:
    ["Spraying polyurethane, or", A charcoal cartridge]
  what do I do with oily or solvent soaked rags: [Suitable fire extinguishers]
  how should paint and thinner be stored: [Finishing materials are]
am-i-g-registration-mark-size:
  how tall must n numbers be: [Nationality and registration, Character width is]
  how tall do n numbers have to be: [Nationality and registration]
  how wide and far apart are tail number characters:
    [Character width is, Strokes are solid, Characters are spaced]
am-i-g-identification-plates:
  what is on a data plate: [The required data, An engine's plate]
  can I remove or swap a data plate: ["In general, nobody", An exception covers, A data plate]
  can I take the data plate off to paint: ["In general, nobody", An exception covers, A data plate]
am-i-g-control-surface-balance:
  why rebalance control surfaces after painting or repair:
    [Balance must be, A control surface, In severe cases]
  why do ailerons and elevators have to be balanced: [Balance must be, In severe cases]
