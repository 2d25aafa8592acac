import { expandRectangle, type Rectangle, subtractRectangles } from "../../geometry"

/** True when every point of `area` is within `toleranceM` of one of `covers`. */
export function isAreaCovered(
  area: Rectangle,
  covers: readonly Rectangle[],
  toleranceM: number,
): boolean {
  const expandedCovers = covers.map((cover) => expandRectangle(cover, toleranceM))
  return subtractRectangles(area, expandedCovers).length === 0
}
