import { containsPoint, getPointDistance, type Point } from "../../geometry"
import type { PlacedComponent } from "../../project"
import { clampValue } from "../../units"
import type { IsometricOptions } from "../types"
import { type Mark, projectViewBox } from "./drawing"
import { getCanvasView } from "./get-canvas-view"
import { drawMarks, listBackToFront } from "./rendering"
import { listVisibleParts, ROLES_BY_KIND, type ScenePart } from "./visibility"

interface Hit {
  readonly component: PlacedComponent
  readonly isTranslucent: boolean
  /** True when an opaque face lies exactly under the point, and so hides what is behind it. */
  readonly isOccluding: boolean
}

function getDistanceToEdge(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x
  const deltaY = end.y - start.y
  const lengthSquared = deltaX * deltaX + deltaY * deltaY
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY
  const ratio = lengthSquared === 0 ? 0 : clampValue(projection / lengthSquared, 0, 1)
  return getPointDistance(point, { x: start.x + ratio * deltaX, y: start.y + ratio * deltaY })
}

/** 0 inside a closed outline. */
function getDistanceToOutline(point: Point, outline: readonly Point[], isClosed: boolean): number {
  let distance = Infinity
  let isInside = false
  let start = isClosed ? outline.at(-1) : undefined
  for (const end of outline) {
    if (start) {
      distance = Math.min(distance, getDistanceToEdge(point, start, end))
      const crossesRow = start.y > point.y !== end.y > point.y
      const crossingX = start.x + ((point.y - start.y) * (end.x - start.x)) / (end.y - start.y)
      if (crossesRow && point.x < crossingX) isInside = !isInside
    }
    start = end
  }
  return isClosed && isInside ? 0 : distance
}

function isMarkWithin(point: Point, { outlines, strokeWidth }: Mark, toleranceM: number): boolean {
  return outlines.some(
    (outline) =>
      getDistanceToOutline(point, outline, strokeWidth === 0) <= toleranceM + strokeWidth / 2,
  )
}

function findHit(scenePart: ScenePart, point: Point, toleranceM: number): Hit | null {
  const role = ROLES_BY_KIND[scenePart.kind]
  const reachM = role === "surface" || role === "infill" ? 0 : toleranceM
  const marks = drawMarks(scenePart).filter((mark) => isMarkWithin(point, mark, reachM))
  if (marks.length === 0) return null
  const opaqueMarks = marks.filter((mark) => mark.opacity === 1)
  return {
    component: scenePart.component,
    isTranslucent: opaqueMarks.length === 0,
    isOccluding: opaqueMarks.some((mark) => mark.strokeWidth === 0 && isMarkWithin(point, mark, 0)),
  }
}

/** Hits from front to back, up to the first opaque face. */
function listHits(parts: readonly ScenePart[], point: Point, toleranceM: number): Hit[] {
  const candidates = parts.filter(({ extent }) =>
    containsPoint(projectViewBox(extent), point, toleranceM),
  )
  const hits: Hit[] = []
  for (const scenePart of listBackToFront(candidates).reverse()) {
    const hit = findHit(scenePart, point, toleranceM)
    if (hit) hits.push(hit)
    if (hit?.isOccluding) break
  }
  return hits
}

/** The components visible within `toleranceM` of `scenePoint`: opaque ones first, from the front. */
export function findIsometricComponentsAt(
  options: IsometricOptions,
  scenePoint: Point,
  toleranceM: number,
): PlacedComponent[] {
  const { solidParts, fadedParts } = listVisibleParts(options, getCanvasView(options))
  const solidHits = listHits(solidParts, scenePoint, toleranceM)
  const hits = solidHits.length > 0 ? solidHits : listHits(fadedParts, scenePoint, toleranceM)
  const orderedHits = [
    ...hits.filter((hit) => !hit.isTranslucent),
    ...hits.filter((hit) => hit.isTranslucent),
  ]
  return [...new Set(orderedHits.map((hit) => hit.component))]
}
