- id: am-i-b-drawing-types
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Care & Use of Drawings; Types of Drawings (p. 4-2)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=125"
  last_reviewed_at: 2027-01-09
  text: >-
    Aircraft working drawings fall into three classes: detail, assembly and installation. A detail
    drawing describes one part and gives the size, shape, material and manufacturing method needed
    to make it. An assembly drawing shows an object built from two or more parts, and its main
    purpose is to show how those parts relate to each other. An installation drawing shows a part or
    assembly in its final position in the aircraft, with the dimensions that locate it relative to
    the surrounding parts. Prints are opened slowly, handled with clean hands and kept off floors
    and cluttered benches. A technician does not write notes or marks on a print, because they can
    mislead the next user. Changes to a print are made only by an authorized person, who signs and
    dates each change. A print is refolded on its original creases and returned to its file after
    use.

- id: am-i-b-sectional-views
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Sectional View Drawings (pp. 4-2 to 4-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=125"
  last_reviewed_at: 2027-01-09
  text: >-
    A sectional view shows the inner shape and construction of an object as though part of it had
    been cut away along a cutting plane. Crosshatching marks the material that the cutting plane
    passes through. A full section cuts all the way across an object and is used when outside views
    cannot make the interior clear. A half section carries the cut only to the middle of the object
    and leaves the rest as an outside view. Half sections suit symmetrical objects because one view
    then shows both inside and outside. A revolved section is drawn right on the outside view to
    show the cross-sectional shape at that spot, as on a wheel spoke. A removed section is similar
    to a revolved section but is set off to one side, often enlarged to bring out detail. Letters
    such as A-A match a section to its cutting plane line.

- id: am-i-b-title-blocks
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Title Blocks; Reference and Dash Numbers (p. 4-3)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=126"
  last_reviewed_at: 2027-01-09
  text: >-
    A title block identifies a drawing and is usually found in the lower right corner of the print.
    A title block gives the drawing number, the part or assembly name, the scale, the date and the
    company name. A title block also names the people who drew, checked and approved the drawing.
    The drawing number identifies a print for filing and may be repeated elsewhere so that it stays
    visible on a folded or rolled print. A drawing of several sheets shows the sheet number and the
    total number of sheets. Reference numbers in a title block point to other prints. Dash numbers
    distinguish separate details that share one drawing number, and they also separate left-hand
    from right-hand parts. For a mirror-image pair, the drawing pictures the left-hand part and
    calls out the right-hand part as its opposite. Some manufacturers give left-hand parts odd dash
    numbers and right-hand parts even ones.

- id: am-i-b-bill-of-material-and-revisions
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Bill of Material; Revision Block; Notes; Zone Numbers (pp. 4-7 to 4-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=130"
  last_reviewed_at: 2027-01-09
  text: >-
    A bill of material is the list on a drawing of everything needed to make or assemble the item. A
    bill of material gives each part's number, name, material, quantity and source. On an assembly
    drawing, a number in a circle or square ties each item to its entry in the bill of material. A
    revision block records changes in dimensions, design or materials. Each revision entry has an
    identifying letter or number, a date, a description of the change, the authority for it and the
    name of the drafter. Drawing notes carry information that lines and dimensions cannot show well,
    such as attachment methods or alternatives. Zone numbers and letters along the borders of a
    drawing work like the grid on a map. A part, section or view on a large drawing is found where
    imaginary lines from its zone letter and zone number cross. Zone numbers run from right to left.

- id: am-i-b-station-numbers
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Station Numbers & Location Identification on Aircraft (p. 4-8)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=131"
  last_reviewed_at: 2027-01-09
  text: >-
    Station numbers identify locations on an aircraft by their distance in inches from fixed
    references. A fuselage station (FS) gives a fore-and-aft position measured from the datum, so FS
    185 lies 185 inches from the datum. The manufacturer chooses the zero station, which is often
    the nose but may be the firewall or another point. A buttock line (BL), or butt station, gives a
    position to the left or right of the longitudinal axis and is written LBL for left and RBL for
    right. A waterline (WL) gives a vertical position. Wing and stabilizer stations are measured
    outward from the aircraft centerline. A fuselage station, a buttock line and a waterline
    together fix one point in three dimensions. The distance between two fuselage frames is found by
    subtracting the lower station number from the higher one.

- id: am-i-b-tolerances-and-scale
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Allowances & Tolerances; Finish Marks; Scale (p. 4-9)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=132"
  last_reviewed_at: 2027-01-09
  text: >-
    Tolerance is the total amount by which a dimension may vary, found by adding the plus allowance
    and the minus allowance. The largest acceptable size is the stated dimension with the plus
    allowance added, and the smallest is the stated dimension less the minus allowance. A dimension
    of 0.750 +0.003 −0.001 inch accepts parts from 0.749 to 0.753 inch and has a tolerance of 0.004
    inch. Equal allowances are written with a plus-or-minus sign, and the tolerance is then twice
    the figure shown. Decimal allowances are used for precise work and fractional allowances for
    less exact work. A standard tolerance in the title block applies to the whole drawing. Finish
    marks identify surfaces that must be machined, and they do not refer to paint or plating. Sizes
    are taken from the written dimensions and not by measuring the print, because copying and
    printing can change the scale.

- id: am-i-b-orthographic-and-pictorial-views
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Orthographic Projection Drawings; Pictorial Drawings (pp. 4-9 to 4-11)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=132"
  last_reviewed_at: 2027-01-09
  text: >-
    Orthographic projection shows the exact size and shape of an object through separate views, each
    looking straight at one side. Six orthographic views are possible: front, rear, top, bottom,
    left side and right side. Only the needed views are drawn, most often one, two or three, with
    the front as the principal view. A single view with a thickness note is enough for a flat part
    such as a shim or gasket. A detail view enlarges one portion of an object. Pictorial drawings
    show general appearance and include perspective, isometric, oblique and exploded views. A
    perspective view has converging lines like a photograph, so its angles and dimensions are not
    true. An isometric view tilts the object to show three sides while keeping parallel edges
    parallel. An oblique view keeps two of its three axes at right angles. An exploded view spreads
    out the parts of an assembly in their relative positions and is common in illustrated parts
    catalogs.

- id: am-i-b-diagrams-and-flowcharts
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Diagrams; Flowcharts (pp. 4-11 to 4-13)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=134"
  last_reviewed_at: 2027-01-09
  text: >-
    A diagram is a drawing that identifies the parts of a system and shows how the system works or
    is arranged. An installation diagram names each component and shows where it is located in the
    aircraft. A schematic diagram shows how components relate to one another and how the system
    operates, but not their true size, shape or location. Schematic diagrams are used mainly for
    troubleshooting and training. A block diagram simplifies a complex system by drawing each unit
    as a rectangle with lines to the units that it works with. A wiring diagram shows the wires and
    circuits of the electrical equipment, coded for identification. A troubleshooting flowchart
    leads to a faulty component through a series of yes-or-no questions, with each answer selecting
    the next step. A logic flowchart uses standard gate symbols to show how the inputs of a digital
    system determine its outputs.

- id: am-i-b-line-types
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Lines and Their Meanings (pp. 4-16 to 4-19)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=139"
  last_reviewed_at: 2027-01-09
  text: >-
    Each type of line on an aircraft drawing has a standard meaning. A visible line, or outline, is
    a solid medium-to-wide line for an edge that can be seen. A hidden line is a row of short, even
    dashes for an edge that cannot be seen in that view. A centerline alternates long and short
    dashes and marks the center of an object or feature. A phantom line repeats one long dash and
    two short dashes to show another position of a moving part or the place of a missing part. A
    break line, drawn freehand for short breaks or ruled with zigzags for long ones, shows that part
    of the object is left out. A leader has one arrowhead and ties a note to a feature. Thin
    sectioning lines mark cut surfaces. A cutting plane line shows where a sectional view is taken.
    A stitch line is a row of very short dashes that marks sewing.

- id: am-i-b-dimensioning
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Dimension Lines; Extension Lines (p. 4-17)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=140"
  last_reviewed_at: 2027-01-09
  text: >-
    A dimension line is a thin solid line with an arrowhead at each end that shows where a
    measurement starts and stops. Extension lines carry the edges of a feature out from the object
    so that the dimension can be placed clear of the outline. Where several dimensions run parallel,
    the shortest sits nearest the object and the longest sits farthest away. A circle is dimensioned
    by its diameter, marked D or DIA, while an arc is dimensioned by its radius, marked R. Holes are
    normally located by the distance between their centers, not between their edges. A hole size
    appears on a leader together with any machining notes. A counterbore callout gives diameter and
    depth, and a countersink callout gives the angle and the diameters. A positive allowance leaves
    clearance so that one part can slide or turn on another. A negative allowance produces a force
    fit.

- id: am-i-b-reading-drawings
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Reading and Interpreting Drawings (pp. 4-19 to 4-20)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=142"
  last_reviewed_at: 2027-01-09
  text: >-
    Reading a drawing starts with confirming that it is the right drawing for the job. The
    technician first reads the drawing number and the description, then checks the aircraft model
    affected, the most recent change letter and the next assembly. The views are studied only after
    those checks. A multiview drawing is scanned as a whole for the general shape, and then one view
    is examined closely and compared with the views next to it. Every line in a view marks a place
    where a surface changes direction, but a second view is needed to tell what kind of change it
    is. A circle in one view, for example, may be a hole or a raised boss. Technicians use drawings
    for construction, assembly, modification and repair, and they need to read drawings accurately
    even if they never produce finished ones.

- id: am-i-b-sketches
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Drawing Sketches; Repair Sketches (p. 4-22)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=145"
  last_reviewed_at: 2027-01-09
  text: >-
    A sketch is a quick, rough drawing that a technician uses to present a design idea, a
    modification or a repair method. A sketch can be anything from a simple picture to an
    orthographic projection with several views. Sketching does not require artistic skill, but it
    does follow the conventions of mechanical drawing. A good sketch shows every view needed to
    describe the object, places those views in their proper relationship, and uses the standard line
    types and dimensioning rules. The intended use of a sketch decides how complete it has to be. A
    sketch that only illustrates the appearance of an object can omit dimensions. A repair sketch
    has to give the person doing the work all of the information needed to make the repair. A sketch
    for manufacturing a replacement part has to include every construction detail.

- id: am-i-b-graphs-and-nomograms
  title: "FAA-H-8083-30B, Chapter 4"
  section: "Graphs & Charts; Nomograms (p. 4-23)"
  url: "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/amtg_handbook.pdf#page=146"
  last_reviewed_at: 2027-01-09
  text: >-
    Graphs and charts present data so that a result can be read for a given set of conditions. On a
    typical graph, the reader finds a known value on one axis, projects a line to the proper curve,
    and then projects to the other axis to read the answer. The notes and legend of a chart must be
    read first, because overlooking them leads to wrong results. A nomogram is a graph that relates
    three sets of data, so that any two known values give the third. One kind of nomogram has three
    parallel scales, and a straightedge laid across two known values crosses the third scale at the
    answer. Another kind of nomogram plots two variables on the axes and shows the third as a family
    of lines. A chart that relates fuel type, temperature and weight per gallon is an example of a
    nomogram.
