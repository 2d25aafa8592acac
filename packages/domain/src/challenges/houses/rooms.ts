import type { Rectangle } from "../../geometry"
import type { StartingComponent } from "../types"
import { createArea, createLine } from "./create-component"

export interface Room extends Rectangle {
  readonly use: string
}

export type Partition = readonly [startX: number, startY: number, endX: number, endY: number]

/** Room areas and the partitions between them. A gap between two partitions is a doorway. */
export function createRooms(
  rooms: readonly Room[],
  partitions: readonly Partition[],
): StartingComponent[] {
  return [
    ...rooms.map(({ use, ...rectangle }, index) =>
      createArea("room", rectangle, { id: `room/${index + 1}`, selectedOptions: { use } }),
    ),
    ...partitions.map(([startX, startY, endX, endY], index) =>
      createLine(
        "partition-wall",
        [
          [startX, startY],
          [endX, endY],
        ],
        { id: `partition-wall/${index + 1}` },
      ),
    ),
  ]
}
