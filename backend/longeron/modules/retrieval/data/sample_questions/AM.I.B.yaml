am-i-b-drawing-types:
  types of working drawings, detail vs assembly vs installation:
    [Aircraft working drawings, A detail drawing, An assembly drawing, An installation drawing]
  can I write notes on a print: [A technician does, Changes to a]
  detail drawing vs assembly drawing: [A detail drawing, An assembly drawing]
  what does an installation drawing show: [An installation drawing]
  can I write on a blueprint: [A technician does, Changes to a]
am-i-b-sectional-views:
  what does a sectional view show: [A sectional view, Crosshatching marks the]
  types of sectional views: [A full section, A half section, A revolved section, A removed section]
  what is a half section: [A half section, Half sections suit]
  which drawing view shows the inside of a part: [A sectional view]
  what does the crosshatching on a drawing mean: [Crosshatching marks the]
  revolved section vs removed section: [A revolved section, A removed section]
am-i-b-title-blocks:
  what information is in the title block: [A title block gives, A title block also]
  where is the title block: [A title block identifies]
  what do dash numbers on a drawing mean: [Dash numbers distinguish, Some manufacturers give]
  where do I find the drawing number and scale: [A title block identifies, A title block gives]
  what do dash numbers mean on a drawing: [Dash numbers distinguish, Some manufacturers give]
am-i-b-bill-of-material-and-revisions:
  what is a bill of materials: [A bill of material is, A bill of material gives]
  where are changes to a drawing recorded: [A revision block, Each revision entry]
  what are zone numbers for: [Zone numbers and, "A part, section"]
  what are the circled numbers on a drawing: [On an assembly]
  where do I find what changed on a drawing: [A revision block, Each revision entry]
  what are the numbers and letters around the edge of a print for:
    [Zone numbers and, "A part, section"]
am-i-b-station-numbers:
  what is a fuselage station number: [A fuselage station (FS), The manufacturer chooses]
  what are butt lines and water lines: [A buttock line, A waterline (WL)]
  what is a waterline on an aircraft: [A waterline (WL)]
  what does fs 185 mean: [A fuselage station (FS)]
  what is a butt line: [A buttock line]
am-i-b-tolerances-and-scale:
  what is tolerance on a drawing: [Tolerance is the, A dimension of]
  can I measure or scale a dimension off the print: [Sizes are taken]
  can I measure off the print with a ruler: [Sizes are taken]
  how do I find the max and min size from a plus or minus dimension:
    [The largest acceptable, A dimension of]
  what are finish marks: [Finish marks identify]
am-i-b-orthographic-and-pictorial-views:
  how many views in an orthographic projection: [Six orthographic views, Only the needed]
  what is an isometric drawing: [An isometric view]
  what is a pictorial drawing: [Pictorial drawings show, A perspective view]
  what is orthographic projection: [Orthographic projection shows, Six orthographic views]
  how many views does an orthographic drawing have: [Six orthographic views, Only the needed]
  which drawing shows parts spread apart like in the ipc: [An exploded view]
  what is a detail view: [A detail view]
am-i-b-diagrams-and-flowcharts:
  what is a schematic diagram used for: [A schematic diagram, Schematic diagrams are]
  what is a block diagram: [A block diagram]
  schematic vs wiring diagram: [A schematic diagram, A wiring diagram]
  which diagram is best for troubleshooting: [Schematic diagrams are, A schematic diagram]
  what does an installation diagram show: [An installation diagram]
  what does a wiring diagram show: [A wiring diagram]
  how do I use a troubleshooting flowchart: [A troubleshooting flowchart]
  does a schematic show where parts are located: [A schematic diagram, An installation diagram]
am-i-b-line-types:
  what does a dashed hidden line mean: [A hidden line]
  what does a center line look like: [A centerline alternates]
  what does a phantom line show: [A phantom line]
  types of lines on a drawing:
    [A visible line, A hidden line, A centerline alternates, A phantom line, A break line]
  what is a zigzag break line: [A break line]
  what is a cutting plane line: [A cutting plane]
  what does a dashed or dotted line mean on a drawing: [A hidden line]
  line with long and short dashes on a print: [A centerline alternates]
  what does a zigzag line mean on a drawing: [A break line]
  what is a leader line: [A leader has]
am-i-b-dimensioning:
  dimension line vs extension line: [A dimension line, Extension lines carry]
  how are holes dimensioned: [Holes are normally, A hole size]
  what are extension lines: [Extension lines carry]
  what is allowance on a drawing: [A positive allowance, A negative allowance]
am-i-b-reading-drawings:
  what do I check first when reading a drawing: [Reading a drawing, The technician first]
  what do I check first on a drawing before using it: [The technician first]
am-i-b-sketches:
  what does a repair sketch need to include: [A repair sketch, A good sketch]
  what has to be on a sketch of a repair: [A repair sketch, A good sketch]
am-i-b-graphs-and-nomograms:
  what is a nomogram: [A nomogram is, One kind of]
  how do I read a performance chart or graph: [On a typical, The notes and]
