import { EPSILON_M, expandRectangle, intersectRectangles, type Rectangle } from "../../geometry"

function subtractRectangle(area: Rectangle, cover: Rectangle): Rectangle[] {
  const overlap = intersectRectangles(area, cover)
  if (!overlap) return [area]
  const overlapEastM = overlap.x + overlap.w
  const overlapSouthM = overlap.y + overlap.h
  return [
    { x: area.x, y: area.y, w: area.w, h: overlap.y - area.y },
    { x: area.x, y: overlapSouthM, w: area.w, h: area.y + area.h - overlapSouthM },
    { x: area.x, y: overlap.y, w: overlap.x - area.x, h: overlap.h },
    { x: overlapEastM, y: overlap.y, w: area.x + area.w - overlapEastM, h: overlap.h },
  ].filter(({ w, h }) => w > EPSILON_M && h > EPSILON_M)
}

/** True when every point of `area` is within `toleranceM` of one of `covers`. */
export function isAreaCovered(
  area: Rectangle,
  covers: readonly Rectangle[],
  toleranceM: number,
): boolean {
  let uncoveredParts = [area]
  for (const cover of covers) {
    const reach = expandRectangle(cover, toleranceM)
    uncoveredParts = uncoveredParts.flatMap((part) => subtractRectangle(part, reach))
  }
  return uncoveredParts.length === 0
}
