import type { ItemText } from "../types"

export const plumbingLeakTestText: ItemText = {
  synonyms: [
    "pressure test",
    "water test",
    "head test",
    "DWV test",
    "hydrostatic test",
    "top-out",
    "plumbing inspection",
  ],
  prerequisiteReasons: [
    "The drains are plugged and filled from their lowest pipe.",
    "The system must be complete up to its open top.",
    "The supply pipes, hot as well as cold, are tested under pressure.",
  ],
  card: {
    whatItIs:
      "This test fills the new pipes before any are hidden. Drains are tested with standing water and supply pipes with pressure.",
    purpose:
      "It finds unglued joints and missed crimps while they are easy to fix. A slow drip inside a closed wall can rot framing for years.",
    whereUsed:
      "It covers every drain, vent and supply pipe in the house. A tall house may be tested one section at a time.",
    inputs:
      "Set the marker at the drain stack. Drains commonly have to hold a 3 m (10 ft) column of water for 15 minutes, although some codes accept half that height.",
    installation:
      "Cap the fixture outlets, plug the main drain and fill the stack from above. Hold the supply pipes at no less than their working pressure, such as 552 kPa (80 psi), and watch the gauge.",
    dependencies:
      "All rough piping is finished and its solvent cement has cured. The framing and rough-in inspection cannot pass without this result.",
    connectedSystems:
      "Other trades keep drilling and nailing after the plumber leaves. Keeping the supply pipes pressurized makes any puncture show at once.",
    commonMistakes: [
      "Testing rigid plastic pipe with compressed air, which can shatter it.",
      "Leaving test water in the pipes on a freezing night.",
    ].join("\n"),
    inspectionPoints: [
      "Neither the water level nor the gauge drops.",
      "Every joint feels dry to the hand.",
    ].join("\n"),
  },
}
