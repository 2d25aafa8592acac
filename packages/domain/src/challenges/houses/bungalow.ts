import type { HouseSettings } from "../../project"
import type { StartingComponent } from "../types"
import { createBasicWiring } from "./bungalow-wiring"
import { createLine } from "./create-component"
import { createOpening, type Opening } from "./openings"
import { createRooms, type Partition, type Room } from "./rooms"
import { createExterior, createFrame, createPier } from "./shell"

export const BUNGALOW_SETTINGS: HouseSettings = {
  widthM: 10,
  depthM: 7,
  storeys: 1,
  climateZone: 4,
}

const ROOMS: readonly Room[] = [
  { use: "bedroom", x: 0, y: 0, w: 3.5, h: 3.5 },
  { use: "bedroom", x: 0, y: 3.5, w: 3.5, h: 3.5 },
  { use: "bathroom", x: 3.5, y: 0, w: 2, h: 2.5 },
  { use: "utility", x: 5.5, y: 0, w: 1.75, h: 2.5 },
  { use: "kitchen", x: 7.25, y: 0, w: 2.75, h: 3.5 },
  { use: "hall", x: 3.5, y: 2.5, w: 3.75, h: 1 },
  { use: "living", x: 3.5, y: 3.5, w: 6.5, h: 3.5 },
]

const PARTITIONS: readonly Partition[] = [
  [0, 3.5, 3.5, 3.5],
  [3.5, 0, 3.5, 2.5],
  [3.5, 4.5, 3.5, 7],
  [3.5, 2.5, 4.7, 2.5],
  [5.5, 0, 5.5, 2.5],
  [6.3, 2.5, 7.25, 2.5],
  [7.25, 0, 7.25, 2.5],
]

const OPENINGS: readonly Opening[] = [
  { label: "entrance", itemId: "exterior-door", center: [5, 7], facing: "north", widthM: 0.95 },
  { label: "living", itemId: "window", center: [7.75, 7], facing: "south", widthM: 1.8 },
  { label: "kitchen", itemId: "window", center: [10, 1.25], facing: "east", widthM: 1.2 },
  { label: "bathroom", itemId: "window", center: [4.5, 0], facing: "north", widthM: 0.6 },
  { label: "north", itemId: "egress-window", center: [1.75, 0], facing: "north", widthM: 1.2 },
  { label: "south", itemId: "egress-window", center: [1.75, 7], facing: "south", widthM: 1.2 },
]

/** A weathertight two-bedroom house without drywall. It has no open issue. */
export function createBungalow(): StartingComponent[] {
  return [
    ...createFrame(BUNGALOW_SETTINGS),
    ...createPier("west", [2.5, 3.5], 0.7),
    ...createPier("middle", [5, 3.5], 0.7),
    ...createPier("east", [7.75, 3.5], 0.7),
    createLine(
      "beam",
      [
        [0, 3.5],
        [10, 3.5],
      ],
      { selectedOptions: { section: "glulam-6.75-9" } },
    ),
    ...createRooms(ROOMS, PARTITIONS),
    ...createExterior(BUNGALOW_SETTINGS),
    ...OPENINGS.flatMap(createOpening),
    ...createBasicWiring(),
  ]
}
