import type { ItemText } from "../types"

export const fireExtinguisherText: ItemText = {
  synonyms: [
    "ABC extinguisher",
    "dry chemical",
    "dry powder",
    "portable extinguisher",
    "kitchen fire",
  ],
  prerequisiteReasons: ["Its bracket is screwed to a wall stud."],
  card: {
    whatItIs:
      "An extinguisher is a hand-held pressurized cylinder of fire-smothering powder. Type ABC works on wood and paper, flammable liquids and live electrical equipment.",
    purpose:
      "It can put out a fire that is still no bigger than a wastebasket. It empties in about 15 seconds, so anything larger means leaving and calling for help.",
    whereUsed:
      "Keep one on each storey and one near the kitchen's exit. No point should be more than 12 m (40 ft) of walking from one.",
    inputs:
      "Place it on a wall along the way out. A good household size is rated 2-A:10-B:C and holds about 2.3 kg (5 lb) of powder.",
    installation:
      "Hang it in plain view with its top no higher than 1.5 m (5 ft). Teach everyone to pull the pin, aim at the base, squeeze and sweep.",
    dependencies:
      "It goes up when the walls are finished. Most house codes do not demand one, but fire services recommend it.",
    connectedSystems:
      "It backs up the smoke alarms and sprinklers and replaces neither. For burning oil in a pan, a lid is safer, since the blast can scatter the oil.",
    commonMistakes: [
      "Mounting it right beside the range, where flames would block it.",
      "Putting it back after a short squirt, when it will leak its pressure.",
    ].join("\n"),
    inspectionPoints: [
      "The gauge needle is in the green band.",
      "The pin and its seal are intact and the nozzle is clear.",
    ].join("\n"),
  },
}
