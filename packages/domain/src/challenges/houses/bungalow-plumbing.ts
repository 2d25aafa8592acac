import type { StartingComponent } from "../types"
import { createCircuit } from "./bungalow-wiring"
import { createLine, createPoint } from "./create-component"

export const BATHROOM_FIXTURE_IDS: readonly string[] = ["toilet", "bathtub", "lavatory"]

/** The water service and heater, with hot and cold pipes to the bathroom. */
export function createWaterSupply(): StartingComponent[] {
  return [
    createLine("water-service", [
      [7, -2.5],
      [7, 1],
      [7, 1, 1.8],
    ]),
    createPoint("main-shutoff-valve", [7, 1], { connectedTo: ["water-service"] }),
    createLine(
      "cold-water-pipe",
      [
        [7, 1],
        [3.75, 1],
        [3.75, 2],
      ],
      { connectedTo: ["main-shutoff-valve"] },
    ),
    createCircuit("appliance-circuit-240v", [6.85, 0.5], { id: "circuit/water-heater" }),
    createPoint("water-heater", [6.85, 0.5], {
      connectedTo: ["cold-water-pipe", "circuit/water-heater"],
    }),
    createLine(
      "hot-water-pipe",
      [
        [6.85, 0.75],
        [3.6, 0.75],
        [3.6, 2],
      ],
      { connectedTo: ["water-heater"] },
    ),
  ]
}

/** Three fixtures on one branch drain, a vented stack and the building drain. */
export function createBathroom(): StartingComponent[] {
  const selectedOptions = { facing: "east" }
  const connectedTo = ["branch-drain", "cold-water-pipe", "hot-water-pipe"]
  return [
    ...createWaterSupply(),
    createLine("sewer-lateral", [
      [0.75, 1.25],
      [0.75, -2.5],
    ]),
    createLine(
      "building-drain",
      [
        [5.5, 1.25, -0.25],
        [0.75, 1.25, -0.25],
        [0.75, 1.25, -1.55],
      ],
      { connectedTo: ["sewer-lateral"] },
    ),
    createPoint("drain-stack", [5.5, 1.25], { connectedTo: ["building-drain"] }),
    createPoint("stack-vent", [5.5, 1.25], { connectedTo: ["drain-stack"] }),
    createLine(
      "branch-drain",
      [
        [4, 2],
        [4, 0.5],
        [5.5, 0.5],
        [5.5, 1.25],
      ],
      { inputs: { nominalDiameterMm: 75 }, connectedTo: ["drain-stack"] },
    ),
    createPoint("bathtub", [4.35, 0.5], { connectedTo }),
    createPoint("toilet", [3.95, 1.3], {
      selectedOptions,
      connectedTo: ["branch-drain", "cold-water-pipe"],
    }),
    createPoint("lavatory", [3.8, 2], { selectedOptions, connectedTo }),
  ]
}
