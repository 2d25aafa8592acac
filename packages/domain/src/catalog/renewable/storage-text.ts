import type { ItemText } from "../types"

export const batteryStorageText: ItemText = {
  synonyms: [
    "home battery",
    "powerwall",
    "ESS",
    "energy storage",
    "backup power",
    "lithium",
    "solar battery",
  ],
  prerequisiteReasons: ["The inverter converts the power that it stores and releases."],
  card: {
    whatItIs:
      "A home battery is a weatherproof cabinet of lithium cells with its own safety controls. A typical unit stores 10 to 15 kWh.",
    purpose:
      "It saves midday solar energy for the evening. In an outage, 13.5 kWh could run 500 W of lights and refrigeration for about a day.",
    whereUsed:
      "Outdoors it stands at least 914 mm (3 ft) from doors and windows that open into the house. Batteries are never allowed in bedrooms or their closets.",
    inputs:
      "Choose a shaded outdoor spot close to the inverter. House codes limit each unit to 20 kWh, and an outdoor group to 80 kWh.",
    installation:
      "Set it on a pad above flood level and anchor it, since it weighs around 130 kg (290 lb). Add a steel post if a car could hit it.",
    dependencies:
      "It needs an inverter that is listed to work with it. Decide which circuits it will back up before the panel is wired.",
    connectedSystems:
      "An automatic switch separates the house from the grid while the battery supplies it. Heat strips or car charging would drain it in two or three hours.",
    commonMistakes: [
      "Sizing it by stored energy alone and ignoring the surge needed to start a compressor.",
      "Placing it where winter cold stops it from charging.",
    ].join("\n"),
    inspectionPoints: [
      "The system carries a UL 9540 listing.",
      "Opening the main disconnect transfers the chosen circuits to the battery.",
    ].join("\n"),
  },
}
