am-i-b-drawing-types:
  types of working drawings, detail vs assembly vs installation:
    [Aircraft working drawings, A detail drawing, An assembly drawing, An installation drawing]
  can I write notes on a print: [A technician does, Changes to a]
am-i-b-sectional-views:
  what does a sectional view show: [A sectional view, Crosshatching marks the]
  types of sectional views: [A full section, A half section, A revolved section, A removed section]
  what is a half section: [A half section, Half sections suit]
  which drawing view shows the inside of a part: [A sectional view]
am-i-b-title-blocks:
  what information is in the title block: [A title block gives, A title block also]
  where is the title block: [A title block identifies]
  what do dash numbers on a drawing mean: [Dash numbers distinguish, Some manufacturers give]
am-i-b-bill-of-material-and-revisions:
  what is a bill of materials: [A bill of material is, A bill of material gives]
  where are changes to a drawing recorded: [A revision block, Each revision entry]
  what are zone numbers for: [Zone numbers and, "A part, section"]
  what are the circled numbers on a drawing: [On an assembly]
am-i-b-station-numbers:
  what is a fuselage station number: [A fuselage station (FS), The manufacturer chooses]
  what are butt lines and water lines: [A buttock line, A waterline (WL)]
am-i-b-tolerances-and-scale:
  what is tolerance on a drawing: [Tolerance is the, A dimension of]
  can I measure or scale a dimension off the print: [Sizes are taken]
am-i-b-orthographic-and-pictorial-views:
  how many views in an orthographic projection: [Six orthographic views, Only the needed]
  what is an isometric drawing: [An isometric view]
  what is a pictorial drawing: [Pictorial drawings show, A perspective view]
  what is orthographic projection: [Orthographic projection shows, Six orthographic views]
am-i-b-diagrams-and-flowcharts:
  what is a schematic diagram used for: [A schematic diagram, Schematic diagrams are]
  what is a block diagram: [A block diagram]
  schematic vs wiring diagram: [A schematic diagram, A wiring diagram]
  which diagram is best for troubleshooting: [Schematic diagrams are, A schematic diagram]
am-i-b-line-types:
  what does a dashed hidden line mean: [A hidden line]
  what does a center line look like: [A centerline alternates]
  what does a phantom line show: [A phantom line]
  types of lines on a drawing:
    [A visible line, A hidden line, A centerline alternates, A phantom line, A break line]
  what is a zigzag break line: [A break line]
  what is a cutting plane line: [A cutting plane]
am-i-b-dimensioning:
  dimension line vs extension line: [A dimension line, Extension lines carry]
  how are holes dimensioned: [Holes are normally, A hole size]
am-i-b-reading-drawings:
  what do I check first when reading a drawing: [Reading a drawing, The technician first]
am-i-b-sketches:
  what does a repair sketch need to include: [A repair sketch, A good sketch]
am-i-b-graphs-and-nomograms:
  what is a nomogram: [A nomogram is, One kind of]
