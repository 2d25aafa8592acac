import type { ItemText } from "../types"

export const sewerLateralText: ItemText = {
  synonyms: [
    "building sewer",
    "sewer line",
    "side sewer",
    "sanitary sewer",
    "foul drain",
    "sewer connection",
    "sewage",
  ],
  prerequisiteReasons: ["Its depth and fall are measured from the shaped ground."],
  card: {
    whatItIs:
      "The sewer lateral is the buried pipe from the house to the public sewer. It is usually 4 in PVC, and codes call it the building sewer.",
    purpose:
      "It carries all the household's wastewater away by gravity. A steady fall keeps solids moving with the water.",
    whereUsed:
      "It starts about 760 mm (30 in) outside the foundation and runs to the main under the street. The owner usually maintains at least the part on the lot.",
    inputs:
      "Draw the straightest route from the house to the street side of the lot. A 4 in pipe must fall at least 10 mm per metre (⅛ in per foot), and twice that is common.",
    installation:
      "Lay the pipe uphill from the main on an even bed of sand or fine gravel. Bring a cleanout, a capped opening for clearing clogs, to the surface near the house and at least every 30 m (100 ft).",
    dependencies:
      "Rough grading fixes how much soil will cover the pipe. Confirm the depth of the street connection early, because every drain in the house must be able to fall to it.",
    connectedSystems:
      "The building drain or under-slab drain empties into its upper end. Roof water and groundwater go elsewhere, since they would overload the sanitary sewer.",
    commonMistakes: [
      "Propping the pipe on bricks, which leaves sags that collect solids.",
      "Routing it past a tree whose roots will find the joints.",
    ].join("\n"),
    inspectionPoints: [
      "The open trench shows continuous bedding and an even fall.",
      "The joints hold a water test before they are covered.",
      "Cleanouts can be reached at ground level.",
    ].join("\n"),
  },
}

export const waterServiceText: ItemText = {
  synonyms: [
    "water main",
    "water line",
    "supply line",
    "service pipe",
    "mains water",
    "curb stop",
    "water meter",
  ],
  prerequisiteReasons: ["Its cover against frost is measured from the shaped ground."],
  card: {
    whatItIs:
      "The water service is the buried pressure pipe from the public main to the house. It is usually one unbroken length of polyethylene or soft copper.",
    purpose:
      "It delivers all the water for drinking, washing and fire sprinklers. A pipe that is too small loses pressure whenever two taps run together.",
    whereUsed:
      "It runs from the utility's valve and meter near the street to the main shutoff indoors. It lies at least 300 mm (12 in) deep and 150 mm (6 in) below the frost line.",
    inputs:
      "Draw the run from the street to where water enters the house. The smallest size allowed is ¾ in pipe, and a house with sprinklers often needs 1 in pipe or larger.",
    installation:
      "Bed the pipe in sand and leave it slightly snaked so that it can shrink when cold. Sleeve it through the foundation, and bury a tracer wire with plastic pipe so that it can be found again.",
    dependencies:
      "The ground is graded first so that later cutting does not leave the pipe shallow. The main shutoff valve is the next part fitted to it.",
    connectedSystems:
      "It feeds the cold water piping and the sprinkler riser. Keep it 1.5 m (5 ft) from the sewer or on a ledge 300 mm (12 in) above it, unless the sewer pipe is a type approved to share a trench.",
    commonMistakes: [
      "Kinking the pipe or laying it on sharp stones.",
      "Sizing it for the taps and forgetting the sprinkler flow.",
    ].join("\n"),
    inspectionPoints: [
      "Burial depth is measured before the trench is filled.",
      "The pipe is marked for drinking water and stays dry at full street pressure.",
    ].join("\n"),
  },
}
