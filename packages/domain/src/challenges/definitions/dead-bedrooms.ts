import { GIVEN_INPUTS } from "../given-inputs"
import { NO_ISSUES_GOAL, requireSafeCircuits, requireSmokeAlarms, selectPlaced } from "../goals"
import {
  BUNGALOW_SETTINGS,
  createBungalow,
  createLine,
  createPoint,
  overrideFields,
} from "../houses"
import type { Challenge, StartingComponent } from "../types"

/** Each circuit starts at a junction box that the other one feeds. */
function createLoop(): StartingComponent[] {
  const verticalZone = "ceilingCavity"
  return [
    createLine(
      "branch-circuit",
      [
        [4.25, 4.25],
        [4.25, 1.75],
        [0.1, 1.75],
      ],
      { id: "branch-circuit/north", verticalZone, connectedTo: ["junction-box/south"] },
    ),
    createPoint("junction-box", [5, 3], {
      id: "junction-box/north",
      connectedTo: ["branch-circuit/north"],
    }),
    createLine(
      "branch-circuit",
      [
        [5, 3],
        [5, 5.25],
        [0.1, 5.25],
      ],
      { id: "branch-circuit/south", verticalZone, connectedTo: ["junction-box/north"] },
    ),
    createPoint("junction-box", [4.25, 4.25], {
      id: "junction-box/south",
      connectedTo: ["branch-circuit/south"],
    }),
  ]
}

export const deadBedrooms: Challenge = {
  id: "dead-bedrooms",
  title: "Dead bedrooms",
  summary: "Everything is wired, and nothing works.",
  difficulty: "intermediate",
  disciplineId: "electrical",
  pictureItemId: "smoke-alarm",
  brief: [
    "Every outlet and light in the two bedrooms is wired to a circuit, yet none of them works and no breaker has tripped. Worse, the smoke alarms have no power. Find out where each path goes, and bring it all to life.",
  ],
  settings: BUNGALOW_SETTINGS,
  createComponents: () => {
    const house = createBungalow().filter(({ itemId }) => itemId !== "branch-circuit")
    return [...overrideFields(house, { "alarm-cable": { connectedTo: [] } }), ...createLoop()]
  },
  focusId: "branch-circuit/north",
  isXray: true,
  lockedInputs: GIVEN_INPUTS,
  replaceableIds: [
    "branch-circuit/north",
    "branch-circuit/south",
    "junction-box/north",
    "junction-box/south",
    "alarm-cable",
  ],
  goals: [
    {
      id: "bedrooms",
      text: ["Power both bedrooms safely"],
      evaluateAttempt: (attempt) =>
        requireSafeCircuits(attempt, selectPlaced(attempt, "receptacle", "light-fixture")),
    },
    { id: "alarms", text: ["Power the smoke alarms"], evaluateAttempt: requireSmokeAlarms },
    NO_ISSUES_GOAL,
  ],
  hints: [
    ["Select an outlet and tap Trace. Where does its path end? Try a smoke alarm too."],
    [
      "The two circuits feed each other, and neither goes to the panel. Both rooms together are too much for one 15 A breaker.",
    ],
    [
      "Connect each bedroom circuit to the service panel. Then connect the alarm cable to one of them.",
    ],
  ],
  explanation: [
    "Being connected is not the same as being supplied. Every circuit needs its own unbroken path back to a breaker, called the home run, and a loop has none. Smoke alarms often share a circuit with lights on purpose: if it goes dead, somebody notices the same evening.",
  ],
}
