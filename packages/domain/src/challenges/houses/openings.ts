import type { ItemId } from "../../catalog"
import type { CompassDirection } from "../../geometry"
import type { StartingComponent } from "../types"
import { type Coordinates, createLine, createPoint } from "./create-component"

/** Not shared with the generator, because a starting house must not change with it. */
const HEADER_BEARING_M = 0.04

export interface Opening {
  readonly label: string
  readonly itemId: ItemId
  readonly center: Coordinates
  readonly facing: CompassDirection
  readonly widthM: number
}

/** The header over an opening, with the id "header/<label>". */
export function createHeader({
  label,
  center: [x, y],
  facing,
  widthM,
}: Opening): StartingComponent {
  const reachM = widthM / 2 + HEADER_BEARING_M
  const isEastWest = facing === "north" || facing === "south"
  const vertices = [-reachM, reachM].map((offsetM): Coordinates =>
    isEastWest ? [x + offsetM, y] : [x, y + offsetM],
  )
  return createLine("header", vertices, {
    id: `header/${label}`,
    selectedOptions: { section: "spf-2-2x10" },
  })
}

/** A window or door with the id "opening/<label>", and its header. */
export function createOpening(opening: Opening): StartingComponent[] {
  const { label, itemId, center, facing, widthM } = opening
  return [
    createHeader(opening),
    createPoint(itemId, center, {
      id: `opening/${label}`,
      inputs: { widthM },
      selectedOptions: { facing },
    }),
  ]
}
