import type { ItemText } from "../types"

export const electricalTestText: ItemText = {
  synonyms: [
    "electrical final",
    "outlet tester",
    "socket test",
    "arc fault",
    "ground fault",
    "hot check",
    "commissioning",
  ],
  prerequisiteReasons: [
    "The system must be grounded before it is switched on.",
    "Polarity is read at the finished outlets.",
    "Shock protection can only be tripped once it is installed.",
    "Switches are proved by the lights that they control.",
  ],
  card: {
    whatItIs:
      "This is a live check of every outlet, switch and protective device. Polarity means that hot and neutral are on the correct terminals.",
    purpose:
      "Miswired outlets often work normally while being dangerous. The test also proves the ground-fault devices (GFCIs) that prevent shocks and the arc-fault breakers (AFCIs) that prevent fires.",
    whereUsed:
      "It starts at the panel and goes room by room. Outdoor, attic and crawlspace outlets are included.",
    inputs: "Place the marker at the service panel. A healthy outlet reads between 114 and 126 V.",
    installation:
      "Turn on one circuit at a time and try a plug-in tester in both halves of each outlet. Press the Test button on every GFCI and AFCI, confirm that the power goes off, and reset it.",
    dependencies:
      "All devices and cover plates are on and the grounding is connected. The results are needed for the final inspection.",
    connectedSystems:
      "It often reveals a cable pierced by a drywall screw or cabinet fixing. Heating and alarm tests rely on the circuits that it proves.",
    commonMistakes: [
      "Trusting a three-light tester to find every fault, when it misses a neutral joined to ground.",
      "Replacing a tripping AFCI with a plain breaker instead of finding the cause.",
    ].join("\n"),
    inspectionPoints: [
      "No outlet shows reversed polarity or an open ground.",
      "Each breaker turns off exactly what its label says.",
    ].join("\n"),
  },
}
