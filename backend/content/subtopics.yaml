# Subjects and element codes: Aviation Mechanic ACS, FAA-S-ACS-1.
# Percent ranges: ACS companion guide, FAA-G-ACS-1 (September 2024).

- code: AM.I.A
  area: G
  title: "Electricity & electronics"
  short_title: "Electricity"
  question_label: "electricity"
  min_test_percent: 5
  max_test_percent: 15
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K7a, K7b, K7c, K7d, K7e, K7f, K8, K9, K9a, K10, K11, K11a,
    K11b, K11c, K11d, K12, K13, K14, K15, K16, K17, K18, K19, K20, K21, K22, K23, K24, K25,
    K26, K27, R1, R2, R3, R4, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12, S13, S14
  ]

- code: AM.I.B
  area: G
  title: "Aircraft drawings"
  short_title: "Drawings"
  question_label: "aircraft drawing"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, R1, R2, R3, R4, S1, S2, S3, S4, S5, S6
  ]

- code: AM.I.C
  area: G
  title: "Weight & balance"
  short_title: "Weight & balance"
  question_label: "weight and balance"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, R1, R2, R3, R4, R5, S1, S2, S3, S4, S5, S6, S7,
    S8, S9, S10, S11, S12, S13, S14, S15, S16, S17
  ]

- code: AM.I.D
  area: G
  title: "Fluid lines & fittings"
  short_title: "Fluid lines"
  question_label: "fluid line"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, R1, R2, R3, R4, R5, R6, R7, S1, S2, S3, S4, S5, S6, S7, S8
  ]

- code: AM.I.E
  area: G
  title: "Materials, hardware & processes"
  short_title: "Materials & hardware"
  question_label: "materials and hardware"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, K14, R1, R2, R3, R4, S1, S2, S3,
    S4, S5, S6, S7, S8, S9, S10, S11, S12, S13, S14
  ]

- code: AM.I.F
  area: G
  title: "Ground operations & servicing"
  short_title: "Ground operations"
  question_label: "ground operations"
  min_test_percent: 5
  max_test_percent: 15
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, K14, K15, K16, R1, R2, R3, R4, R5,
    R6, R7, R8, R9, R10, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12
  ]

- code: AM.I.G
  area: G
  title: "Cleaning & corrosion control"
  short_title: "Corrosion control"
  question_label: "corrosion control"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, K14, K15, K16, K17, K18, K19, K20,
    K21, K22, K23, K24, R1, R2, R3, R4, R5, R6, R7, R8, S1, S2, S3, S4, S5, S6, S7, S8, S9,
    S10, S11, S12, S13, S14
  ]

- code: AM.I.H
  area: G
  title: "Mathematics"
  short_title: "Math"
  question_label: "math"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, R1, R2, R3, S1, S2, S3, S4, S5,
    S6, S7, S8
  ]

- code: AM.I.I
  area: G
  title: "Regulations, forms & records"
  short_title: "Regulations & records"
  question_label: "regulations"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, K14, K15, K16, K17, K18, K19, K20,
    K21, K22, K23, R1, R2, R3, R4, R5, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12, S13,
    S14, S15, S16, S17, S18
  ]

- code: AM.I.J
  area: G
  title: "Physics for aviation"
  short_title: "Physics"
  question_label: "physics"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, R1, R2, R3, R4, S1, S2, S3, S4,
    S5, S6, S7, S8
  ]

- code: AM.I.K
  area: G
  title: "Inspection concepts & techniques"
  short_title: "Inspection techniques"
  question_label: "inspection technique"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, R1, R2, R3, R4, R5, S1, S2, S3, S4, S5, S6, S7, S8
  ]

- code: AM.I.L
  area: G
  title: "Human factors"
  short_title: "Human factors"
  question_label: "human factors"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, R1, R2, R3, S1, S2, S3
  ]

- code: AM.II.A
  area: A
  title: "Metallic structures"
  short_title: "Metallic structures"
  question_label: "metallic structures"
  min_test_percent: 5
  max_test_percent: 15
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, K14, K15, K16, K17, R1, R2, R3,
    R4, R5, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12, S13, S14
  ]

- code: AM.II.B
  area: A
  title: "Non-metallic structures"
  short_title: "Non-metallic structures"
  question_label: "non-metallic structures"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, K14, K15, K16, K17, K18, K19, K20,
    K21, K22, K23, K24, K25, K26, K27, K28, K29, R1, R2, R3, R4, R5, R6, R7, S1, S2, S3, S4,
    S5, S6, S7, S8, S9, S10, S11, S12
  ]

- code: AM.II.C
  area: A
  title: "Flight controls"
  short_title: "Flight controls"
  question_label: "flight control"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, R1, R2, R3, R4, R5, S1, S2, S3,
    S4, S5, S6, S7, S8, S9, S10, S11, S12, S13
  ]

- code: AM.II.D
  area: A
  title: "Airframe inspection"
  short_title: "Airframe inspection"
  question_label: "airframe inspection"
  min_test_percent: 5
  max_test_percent: 15
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, R1, R2, R3, R4, R5, S1, S2, S3, S4, S5, S6, S7
  ]

- code: AM.II.E
  area: A
  title: "Landing gear systems"
  short_title: "Landing gear"
  question_label: "landing gear"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, R1, R2, R3, R4, R5, R6, S1, S2,
    S3, S4, S5, S6, S7, S8, S9, S10, S11, S12, S13, S14, S15, S16, S17, S18, S19, S20, S21,
    S22, S23, S24, S25, S26, S27, S28, S29
  ]

- code: AM.II.F
  area: A
  title: "Hydraulic & pneumatic systems"
  short_title: "Hydraulic & pneumatic"
  question_label: "hydraulics"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, R1, R2, R3, R4, R5, S1, S2, S3, S4, S5, S6,
    S7, S8, S9, S10, S11, S12, S13, S14, S15, S16
  ]

- code: AM.II.G
  area: A
  title: "Environmental systems"
  short_title: "Environmental"
  question_label: "environmental system"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, R1, R2, R3, R4, R5, R6, S1, S2, S3, S4, S5, S6,
    S7, S8, S9, S10, S11, S12, S13, S14, S15
  ]

- code: AM.II.H
  area: A
  title: "Aircraft instrument systems"
  short_title: "Instruments"
  question_label: "instrument"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, K14, K15, K16, K17, K18, K19, K20,
    K21, K22, K23, K24, R1, R2, R3, R4, R5, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12,
    S13, S14
  ]

- code: AM.II.I
  area: A
  title: "Communication & navigation systems"
  short_title: "Comm & navigation"
  question_label: "comm and navigation"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, K14, K15, K16, K17, K18, K19, K20,
    K21, R1, R2, R3, R4, R5, R6, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12, S13
  ]

- code: AM.II.J
  area: A
  title: "Aircraft fuel systems"
  short_title: "Fuel systems"
  question_label: "fuel system"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, R1, R2, R3, R4, R5, S1, S2, S3, S4, S5, S6, S7, S8,
    S9, S10, S11, S12, S13, S14, S15, S16, S17, S18
  ]

- code: AM.II.K
  area: A
  title: "Aircraft electrical systems"
  short_title: "Electrical systems"
  question_label: "electrical system"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, K14, K15, K16, K17, R1, R2, R3,
    R4, R5, R6, R7, R8, R9, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12, S13, S14, S15,
    S16, S17, S18, S19, S20
  ]

- code: AM.II.L
  area: A
  title: "Ice & rain control systems"
  short_title: "Ice & rain control"
  question_label: "ice and rain control"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, R1, R2, R3, S1, S2, S3, S4, S5, S6, S7, S8, S9
  ]

- code: AM.II.M
  area: A
  title: "Airframe fire protection systems"
  short_title: "Fire protection"
  question_label: "airframe fire protection"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, R1, R2, R3, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12
  ]

- code: AM.II.N
  area: A
  title: "Rotorcraft fundamentals"
  short_title: "Rotorcraft"
  question_label: "rotorcraft"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, R1, R2, R3, R4, S1, S2, S3, S4
  ]

- code: AM.II.O
  area: A
  title: "Water & waste systems"
  short_title: "Water & waste"
  question_label: "water and waste"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, R1, S1, S2
  ]

- code: AM.III.A
  area: P
  title: "Reciprocating engines"
  short_title: "Reciprocating engines"
  question_label: "reciprocating engine"
  min_test_percent: 5
  max_test_percent: 15
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, R1, R2, R3, R4, S1, S2, S3, S4, S5, S6, S7, S8,
    S9
  ]

- code: AM.III.B
  area: P
  title: "Turbine engines"
  short_title: "Turbine engines"
  question_label: "turbine engine"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, R1, R2, R3, R4, S1, S2, S3, S4, S5, S6, S7,
    S8, S9, S10, S11, S12, S13
  ]

- code: AM.III.C
  area: P
  title: "Engine inspection"
  short_title: "Engine inspection"
  question_label: "engine inspection"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, R1, R2, R3, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11,
    S12, S13, S14
  ]

- code: AM.III.D
  area: P
  title: "Engine instrument systems"
  short_title: "Engine instruments"
  question_label: "engine instrument"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, R1, R2, S1, S2, S3, S4, S5, S6, S7, S8, S9,
    S10, S11, S12, S13, S14, S15, S16, S17, S18, S19
  ]

- code: AM.III.E
  area: P
  title: "Engine fire protection systems"
  short_title: "Engine fire protection"
  question_label: "engine fire protection"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, R1, R2, R3, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12, S13,
    S14
  ]

- code: AM.III.F
  area: P
  title: "Engine electrical systems"
  short_title: "Engine electrical"
  question_label: "engine electrical"
  min_test_percent: 5
  max_test_percent: 15
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, R1, R2, R3, R4, S1, S2, S3, S4, S5, S6, S7, S8,
    S9, S10, S11, S12, S13, S14, S15
  ]

- code: AM.III.G
  area: P
  title: "Engine lubrication systems"
  short_title: "Lubrication"
  question_label: "lubrication"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, R1, R2, R3, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12,
    S13, S14
  ]

- code: AM.III.H
  area: P
  title: "Ignition & starting systems"
  short_title: "Ignition & starting"
  question_label: "ignition and starting"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, R1, R2, R3, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10,
    S11, S12, S13, S14, S15, S16, S17
  ]

- code: AM.III.I
  area: P
  title: "Engine fuel & fuel metering systems"
  short_title: "Fuel metering"
  question_label: "fuel metering"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, K11, K12, K13, K14, K15, K16, R1, R2, R3, R4, R5,
    S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12, S13, S14, S15, S16, S17, S18, S19, S20,
    S21, S22, S23, S24, S25, S26, S27, S28, S29, S30
  ]

- code: AM.III.J
  area: P
  title: "Reciprocating engine induction & cooling"
  short_title: "Induction & cooling"
  question_label: "induction and cooling"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, R1, R2, R3, R4, S1, S2, S3, S4, S5, S6, S7, S8,
    S9, S10, S11, S12, S13, S14, S15, S16, S17, S18, S19
  ]

- code: AM.III.K
  area: P
  title: "Turbine engine air systems"
  short_title: "Turbine air systems"
  question_label: "turbine air system"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, R1, R2, S1, S2, S3, S4, S5, S6, S7, S8
  ]

- code: AM.III.L
  area: P
  title: "Engine exhaust & reverser systems"
  short_title: "Exhaust & reversers"
  question_label: "exhaust and reverser"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, R1, R2, R3, R4, R5, S1, S2, S3, S4, S5, S6, S7
  ]

- code: AM.III.M
  area: P
  title: "Propellers"
  short_title: "Propellers"
  question_label: "propeller"
  min_test_percent: 5
  max_test_percent: 10
  acs_elements: [
    K1, K2, K3, K4, K5, K6, K7, K8, K9, K10, R1, R2, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10,
    S11, S12
  ]
