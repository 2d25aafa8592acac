import type { StartingComponent } from "../types"
import { createCircuit } from "./bungalow-wiring"
import { type Coordinates, createLine, createPoint } from "./create-component"

const AIR_HANDLER_CENTER: Coordinates = [6.75, 2]

/** The elevation at which a duct passes under the girder. */
export const UNDER_GIRDER_ELEVATION_M = -0.35

interface Branch {
  readonly label: string
  readonly takeoff: Coordinates
  readonly register: Coordinates
}

const BRANCHES: readonly Branch[] = [
  { label: "kitchen", takeoff: [6.75, 4], register: [9, 2.5] },
  { label: "living-east", takeoff: [6.75, 4.5], register: [8, 6.5] },
  { label: "living-west", takeoff: [6, 4.5], register: [6, 6.5] },
  { label: "bathroom", takeoff: [4.5, 4.5], register: [4.5, 2.25] },
  { label: "south-bedroom", takeoff: [2.5, 4.5], register: [2.5, 6.5] },
  { label: "north-bedroom", takeoff: [2, 4.5], register: [2, 2.5] },
]

export const REGISTER_IDS: readonly string[] = BRANCHES.map(
  ({ label }) => `supply-register/${label}`,
)

function createBranch(
  { label, takeoff, register }: Branch,
  inputs: StartingComponent["inputs"],
): StartingComponent[] {
  const id = `supply-branch-duct/${label}`
  const corners: Coordinates[] = takeoff[0] === register[0] ? [] : [[register[0], takeoff[1]]]
  const run = [takeoff, ...corners, register].map(([x, y]): Coordinates => [
    x,
    y,
    UNDER_GIRDER_ELEVATION_M,
  ])
  return [
    createLine("supply-branch-duct", run, {
      id,
      inputs,
      selectedOptions: { ductSize: "round-7" },
      connectedTo: ["supply-trunk-duct"],
    }),
    createPoint("supply-register", register, { id: `supply-register/${label}`, connectedTo: [id] }),
  ]
}

export function createAirHandler(): StartingComponent[] {
  return [
    createCircuit("appliance-circuit-240v", AIR_HANDLER_CENTER, { id: "circuit/air-handler" }),
    createPoint("air-handler", AIR_HANDLER_CENTER, { connectedTo: ["circuit/air-handler"] }),
  ]
}

interface DuctworkOptions {
  readonly trunkSizeId: string
  readonly trunkElevationM: number
  readonly branchInputs?: StartingComponent["inputs"]
}

/** The air handler, a trunk that crosses the girder's line, and six branches with registers. */
export function createDuctwork({
  trunkSizeId,
  trunkElevationM,
  branchInputs = {},
}: DuctworkOptions): StartingComponent[] {
  const trunkPlan: Coordinates[] = [AIR_HANDLER_CENTER, [6.75, 4.5], [2, 4.5]]
  return [
    ...createAirHandler(),
    createLine(
      "supply-trunk-duct",
      trunkPlan.map(([x, y]) => [x, y, trunkElevationM]),
      { selectedOptions: { ductSize: trunkSizeId }, connectedTo: ["air-handler"] },
    ),
    ...BRANCHES.flatMap((branch) => createBranch(branch, branchInputs)),
  ]
}
