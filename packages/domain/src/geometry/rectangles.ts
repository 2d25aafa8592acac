import { EPSILON_M, roundCoordinate } from "./points"
import type { Axis, Point, Rectangle } from "./types"

export function getCenter(rectangle: Rectangle): Point {
  return { x: rectangle.x + rectangle.w / 2, y: rectangle.y + rectangle.h / 2 }
}

export function getArea(rectangle: Rectangle): number {
  return rectangle.w * rectangle.h
}

/** x for a square. */
export function getLongerAxis({ w, h }: Rectangle): Axis {
  return w >= h ? "x" : "y"
}

/** Clockwise from the north-west corner. */
export function getCorners({ x, y, w, h }: Rectangle): [Point, Point, Point, Point] {
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ]
}

export function createCenteredRectangle(center: Point, w: number, h: number): Rectangle {
  return { x: center.x - w / 2, y: center.y - h / 2, w, h }
}

export function getBoundingRectangle(points: readonly Point[]): Rectangle {
  if (points.length === 0) throw new RangeError("points must hold at least 1 point, received 0")
  let minX = Infinity
  let minY = Infinity
  let maxX = -Infinity
  let maxY = -Infinity
  for (const { x, y } of points) {
    if (x < minX) minX = x
    if (x > maxX) maxX = x
    if (y < minY) minY = y
    if (y > maxY) maxY = y
  }
  return { x: minX, y: minY, w: maxX - minX, h: maxY - minY }
}

export function uniteRectangles(rectangles: readonly Rectangle[]): Rectangle {
  return getBoundingRectangle(rectangles.flatMap(getCorners))
}

export function expandRectangle({ x, y, w, h }: Rectangle, marginM: number): Rectangle {
  return { x: x - marginM, y: y - marginM, w: w + 2 * marginM, h: h + 2 * marginM }
}

export function roundRectangle({ x, y, w, h }: Rectangle): Rectangle {
  return {
    x: roundCoordinate(x),
    y: roundCoordinate(y),
    w: roundCoordinate(w),
    h: roundCoordinate(h),
  }
}

/** Returns null for rectangles that are apart or only touch. */
export function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle | null {
  const x = Math.max(first.x, second.x)
  const y = Math.max(first.y, second.y)
  const w = Math.min(first.x + first.w, second.x + second.w) - x
  const h = Math.min(first.y + first.h, second.y + second.h) - y
  return w > EPSILON_M && h > EPSILON_M ? { x, y, w, h } : null
}

export function containsPoint(rectangle: Rectangle, point: Point, toleranceM = EPSILON_M): boolean {
  return (
    point.x >= rectangle.x - toleranceM &&
    point.x <= rectangle.x + rectangle.w + toleranceM &&
    point.y >= rectangle.y - toleranceM &&
    point.y <= rectangle.y + rectangle.h + toleranceM
  )
}

export function containsRectangle(
  outer: Rectangle,
  inner: Rectangle,
  toleranceM = EPSILON_M,
): boolean {
  const farCorner = { x: inner.x + inner.w, y: inner.y + inner.h }
  return containsPoint(outer, inner, toleranceM) && containsPoint(outer, farCorner, toleranceM)
}

/** True when the gap along each axis is at most `marginM`. */
export function areRectanglesNear(first: Rectangle, second: Rectangle, marginM: number): boolean {
  const reachM = marginM + EPSILON_M
  return (
    first.x <= second.x + second.w + reachM &&
    first.y <= second.y + second.h + reachM &&
    first.x + first.w >= second.x - reachM &&
    first.y + first.h >= second.y - reachM
  )
}

/** The gap between two rectangles, or 0 when they touch or overlap. */
export function getRectangleDistance(first: Rectangle, second: Rectangle): number {
  const gapX = Math.max(first.x - second.x - second.w, second.x - first.x - first.w, 0)
  const gapY = Math.max(first.y - second.y - second.h, second.y - first.y - first.h, 0)
  return Math.hypot(gapX, gapY)
}

export function getDistanceToRectangle(point: Point, rectangle: Rectangle): number {
  return getRectangleDistance({ x: point.x, y: point.y, w: 0, h: 0 }, rectangle)
}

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

/** Returns the parts of `area` outside every cover, as disjoint rectangles. */
export function subtractRectangles(area: Rectangle, covers: readonly Rectangle[]): Rectangle[] {
  let parts = [area]
  for (const cover of covers) parts = parts.flatMap((part) => subtractRectangle(part, cover))
  return parts
}

/** True when every point of `area` is within `toleranceM` of one of `covers`. */
export function isAreaCovered(
  area: Rectangle,
  covers: readonly Rectangle[],
  toleranceM: number,
): boolean {
  const expandedCovers = covers.map((cover) => expandRectangle(cover, toleranceM))
  return subtractRectangles(area, expandedCovers).length === 0
}
