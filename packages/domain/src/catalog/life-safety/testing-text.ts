import type { ItemText } from "../types"

export const alarmTestText: ItemText = {
  synonyms: [
    "smoke detector test",
    "fire alarm test",
    "push button test",
    "interconnect test",
    "commissioning",
  ],
  prerequisiteReasons: ["There must be an alarm in place to set off."],
  card: {
    whatItIs:
      "This test sets off each alarm in turn while someone listens at the others. It is run once on house power and once on batteries.",
    purpose:
      "An alarm with a loose signal wire still beeps by itself and looks fine. Only this test shows that the warning reaches the entire house.",
    whereUsed:
      "It takes in every smoke and carbon monoxide alarm on every storey. Occupants should repeat the button test monthly.",
    inputs:
      "Place the marker at any smoke alarm. The usual goal for waking a sleeper is 75 decibels at the pillow.",
    installation:
      "Wear ear protection and hold each test button until the distant alarms join in. Then switch off the breaker and go around again.",
    dependencies:
      "All the alarms are mounted, uncovered and powered. The house cannot be approved for occupancy until they pass.",
    connectedSystems:
      "It confirms the electrician's interconnect splices. If the house is monitored, warn the company first so that no fire truck is sent.",
    commonMistakes: [
      "Testing from one alarm and assuming that the rest can send too.",
      "Using a flame instead of the button or canned test smoke.",
    ].join("\n"),
    inspectionPoints: [
      "Every unit sounds within seconds, whichever one is pressed.",
      "The breaker is back on and no unit chirps afterward.",
    ].join("\n"),
  },
}
