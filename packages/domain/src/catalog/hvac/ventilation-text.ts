import type { ItemText } from "../types"

export const bathExhaustFanText: ItemText = {
  synonyms: [
    "bathroom fan",
    "extractor fan",
    "vent fan",
    "mechanical ventilation",
    "fresh air",
    "ventilator",
    "humidity",
  ],
  prerequisiteReasons: [
    "Its motor needs a dry roof overhead, and its outlet is flashed into the roofing.",
  ],
  card: {
    whatItIs:
      "This is a quiet ceiling fan unit ducted to the outdoors. It runs slowly all day and speeds up when someone showers.",
    purpose:
      "It removes steam before mould can grow. Running continuously, it also draws fresh air through a house that is too tight to air itself.",
    whereUsed:
      "It goes in the ceiling of each bathroom, near the shower. A bathroom needs 24 L/s (50 CFM) on demand or 9.4 L/s (20 CFM) continuously.",
    inputs:
      "Place it in the bathroom ceiling and enter its motor load, typically 50 VA. For whole-house duty, a three-bedroom home of 140 m² (1,500 ft²) needs about 21 L/s (45 CFM).",
    installation:
      "Screw the housing to the framing with its outlet pointing toward the roof or wall cap. Keep the duct short, and insulate it in the attic so that moisture does not condense and drip back.",
    dependencies:
      "Housing and duct are fitted after the roof is dried in and before the ceiling is boarded. The grille snaps on at the end.",
    connectedSystems:
      "It is powered from a lighting or bathroom circuit. The blower door result shows how much the house depends on it for fresh air.",
    commonMistakes: [
      "Ending the duct in the attic or at a soffit vent.",
      "Leaving the shipping tape on the backdraft flap.",
    ].join("\n"),
    inspectionPoints: [
      "Airflow measured at the grille meets the required rate.",
      "The whole-house switch is labelled so that people leave it on.",
    ].join("\n"),
  },
}

export const dryerVentText: ItemText = {
  synonyms: [
    "dryer duct",
    "dryer exhaust",
    "lint vent",
    "laundry vent",
    "tumble dryer vent",
    "wall cap",
  ],
  prerequisiteReasons: ["Its hood is fixed through the outside wall."],
  card: {
    whatItIs:
      "A dryer vent is a smooth metal duct, 100 mm (4 in) across, that ends in an outdoor hood. A flap in the hood closes when the dryer stops.",
    purpose:
      "It takes hot, wet air and lint out of the building. Lint that collects in a poor duct is a common cause of house fires.",
    whereUsed:
      "It runs from behind the dryer through the nearest outside wall. The hood stays at least 914 mm (3 ft) from windows and doors.",
    inputs:
      "Put it on an exterior wall near the laundry, facing out. A real duct may be 10.7 m (35 ft) long, less 1.5 m (5 ft) for each standard right-angle elbow.",
    installation:
      "Point the crimped end of each section in the direction of flow and seal the joints with foil tape. No fastener may stick more than 3 mm (⅛ in) into the duct, where it would snag lint.",
    dependencies:
      "The hole is cut once the wall is sheathed, and the hood is flashed before siding. The dryer cannot be used without it.",
    connectedSystems:
      "It never shares a duct with a bath fan or range hood. Keep its outlet away from the heat pump, whose coil would clog with lint.",
    commonMistakes: [
      "Fitting an insect screen over the outlet.",
      "Hiding ribbed plastic or foil hose inside the wall.",
    ].join("\n"),
    inspectionPoints: [
      "The flap swings fully open while the dryer runs.",
      "The duct is round all the way, with no flattened lengths.",
    ].join("\n"),
  },
}

export const rangeHoodText: ItemText = {
  synonyms: [
    "cooker hood",
    "extractor hood",
    "kitchen fan",
    "kitchen exhaust",
    "stove vent",
    "exhaust hood",
  ],
  prerequisiteReasons: ["Its duct leaves through a cap in the outside wall."],
  card: {
    whatItIs:
      "A range hood is a canopy with a fan and a washable grease filter. A vented one sends its air outdoors instead of back into the kitchen.",
    purpose:
      "It captures steam, grease and fine smoke particles where they are made. Cooking is a major source of indoor air pollution, even on an electric range.",
    whereUsed:
      "It hangs about 610 to 760 mm (24 to 30 in) above the cooktop. It should be at least as wide as the range and reach over the front burners.",
    inputs:
      "Centre it over the range, facing the kitchen, and enter its motor load. A kitchen needs at least 47 L/s (100 CFM) of on-demand exhaust.",
    installation:
      "Screw it to solid backing and run smooth steel duct of the size that the maker specifies. Finish outside with a cap that has a backdraft flap.",
    dependencies:
      "Its duct is cut through the sheathed wall at rough-in. The hood is hung with the wall cabinets.",
    connectedSystems:
      "It takes power from a general circuit, not from the countertop circuits. Above 189 L/s (400 CFM) it can pull fumes back down a chimney, so houses that have one need replacement air.",
    commonMistakes: [
      "Using ribbed flexible duct, which collects grease.",
      "Forgetting to remove the knockout plate over the hood's outlet.",
    ].join("\n"),
    inspectionPoints: [
      "Air can be felt leaving the outside cap.",
      "The filter comes out easily for cleaning.",
    ].join("\n"),
  },
}
