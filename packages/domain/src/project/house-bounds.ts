import { expandRectangle, type Point, type Rectangle, snapToGrid } from "../geometry"
import type { HouseSettings } from "./types"

const CANVAS_MARGIN_M = 6

export function getFootprint({
  widthM,
  depthM,
}: Pick<HouseSettings, "widthM" | "depthM">): Rectangle {
  return { x: 0, y: 0, w: widthM, h: depthM }
}

/** The grid point nearest to the middle of the footprint. */
export function getGridCenter({ widthM, depthM }: HouseSettings): Point {
  return { x: snapToGrid(widthM / 2), y: snapToGrid(depthM / 2) }
}

/** The region in which components can be placed. */
export function getCanvasBounds(settings: HouseSettings): Rectangle {
  return expandRectangle(getFootprint(settings), CANVAS_MARGIN_M)
}
