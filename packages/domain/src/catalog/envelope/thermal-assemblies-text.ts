import type { ItemText } from "../types"

export const wallAssemblyText: ItemText = {
  synonyms: [
    "R-value",
    "RSI",
    "U-value",
    "wall layers",
    "wall build-up",
    "wall section",
    "thermal envelope",
    "external wall",
  ],
  prerequisiteReasons: ["Its layers are built on both sides of the sheathed frame."],
  card: {
    whatItIs:
      "The wall assembly is the whole sandwich of layers from siding to gypsum board. Each layer has an R-value, its resistance to heat flow, called RSI in metric.",
    purpose:
      "Planning the layers together makes sure that rain, air, vapour and heat are each controlled. Doubling the total R-value halves the heat passing through.",
    whereUsed:
      "It applies to every wall between heated rooms and the outdoors. Miami, in zone 1, needs RSI 2.3 (R-13) between the studs, while Chicago, in zone 5, needs far more.",
    inputs:
      "Draw it on the exterior walls and edit each layer's material and thickness. Zone 5 requires RSI 5.3 (R-30) with no continuous insulation, RSI 4.4 (R-25) if RSI 0.9 (R-5) of it is continuous, or RSI 4.05 (R-23) if RSI 1.8 (R-10) is. The check adds up the listed layers and ignores surface air films and heat flow through the studs.",
    installation:
      "Build the outer layers first so that the wall sheds rain. The cavities stay empty until the rough-in inspection, and the inner layers follow it.",
    dependencies:
      "It is designed around the sheathed stud wall. The wall batts and exterior rigid insulation edit these same layers, so nothing is counted twice.",
    connectedSystems:
      "Its total thickness sets the depth of window and door frames. Its heat loss helps decide the size of the heat pump.",
    commonMistakes: [
      "Putting vapour-tight layers on both faces, so that the wall cannot dry.",
      "Counting siding and gypsum board toward a real code minimum, which is for insulation alone.",
    ].join("\n"),
    inspectionPoints: [
      "The layers on site match the wall section on the plans.",
      "Insulation meets that of the floor and ceiling with no break.",
    ].join("\n"),
  },
}

export const floorAssemblyText: ItemText = {
  synonyms: [
    "R-value",
    "RSI",
    "U-value",
    "floor layers",
    "floor build-up",
    "suspended floor",
    "raised floor",
    "thermal envelope",
  ],
  prerequisiteReasons: ["Its layers are arranged above and below the floor deck."],
  card: {
    whatItIs:
      "The floor assembly is the stack of flooring, subfloor and insulation over a vented crawlspace. It forms the bottom of the heated part of the house.",
    purpose:
      "It slows heat loss to the cold air underneath. A warm floor surface also makes a room comfortable at a lower thermostat setting.",
    whereUsed:
      "It lies under the lowest storey, and under any room that overhangs open air. Floors between two heated storeys need no thermal insulation.",
    inputs:
      "Draw it over the crawlspace and adjust its layers. Zones 1 and 2 need RSI 2.3 (R-13), zones 3 and 4 RSI 3.3 (R-19), zones 5 and 6 RSI 5.3 (R-30), and zones 7 and 8 RSI 6.7 (R-38). The total leaves out air films and the heat that bypasses the insulation through the joists.",
    installation:
      "Treat the glued subfloor as the air barrier and seal each hole in it. Fill the joist spaces from below once the pipes and wires are finished.",
    dependencies:
      "The subfloor must exist, and the joist depth limits how much insulation fits. The floor batts item later installs the layer chosen here.",
    connectedSystems:
      "Water pipes should lie above the insulation, close to the warm subfloor. Ducts hanging below it are outdoors as far as heat is concerned.",
    commonMistakes: [
      "Choosing insulation deeper than the joists that must hold it.",
      "Insulating the foundation walls instead while leaving the vents open.",
    ].join("\n"),
    inspectionPoints: [
      "The specified R-value suits the project's climate zone.",
      "The layers continue under bay windows and other overhangs.",
    ].join("\n"),
  },
}

export const roofAssemblyText: ItemText = {
  synonyms: [
    "R-value",
    "RSI",
    "U-value",
    "ceiling layers",
    "roof build-up",
    "cold roof",
    "attic",
    "loft",
    "thermal envelope",
  ],
  prerequisiteReasons: ["The roof must be decked before the space under it can be insulated."],
  card: {
    whatItIs:
      "This assembly is the lid of the heated space: ceiling board with deep insulation above it, under a vented roof. The ceiling holds the heat in while the roof keeps the rain off.",
    purpose:
      "It limits winter heat loss and shields rooms from an attic that can pass 55 °C (131 °F) in summer. Depth is cheap here, so it has the highest R-value in the house.",
    whereUsed:
      "It covers the entire ceiling of the top storey. A sloping ceiling has to fit the same job into the depth of its rafters.",
    inputs:
      "Draw it under the whole roof and set its layers. The 2021 energy code asks for RSI 5.3 (R-30) in zone 1, RSI 8.6 (R-49) in zones 2 and 3, and RSI 10.6 (R-60) from zone 4, such as Baltimore, northward. Layers are simply added, with no allowance for air films or for heat flow through the framing.",
    installation:
      "Order raised-heel trusses, which are taller at the eaves, so that full depth reaches over the walls. Make the ceiling airtight before anything is laid on it.",
    dependencies:
      "It is designed once the roof is sheathed. The blown attic insulation, placed much later, shares these stored layers.",
    connectedSystems:
      "The soffit and ridge vents keep its cold side dry. Every light, fan and pipe through the ceiling is a weak point in it.",
    commonMistakes: [
      "Counting the shingles and deck, which lie beyond the vented air.",
      "Letting the insulation taper to nothing at the eaves.",
    ].join("\n"),
    inspectionPoints: [
      "The attic hatch is gasketed and insulated like the ceiling around it.",
      "No part of the top storey's ceiling is left uncovered.",
    ].join("\n"),
  },
}
