import { sumValues } from "../collections"
import { clampValue } from "../units"
import { getPointDistance } from "./points"
import { getBoundingRectangle, getCorners } from "./rectangles"
import type { Axis, PathVertex, Point, Rectangle, Segment } from "./types"

export function getSegments(path: readonly PathVertex[]): Segment[] {
  const segments: Segment[] = []
  let start: PathVertex | undefined
  for (const end of path) {
    if (start) segments.push({ start, end })
    start = end
  }
  return segments
}

/** Clockwise from the north edge. */
export function getEdges(rectangle: Rectangle): Segment[] {
  const corners = getCorners(rectangle)
  return getSegments([...corners, corners[0]])
}

/** The plan axis that a segment runs along. */
export function getSegmentAxis({ start, end }: Segment): Axis {
  return Math.abs(end.x - start.x) >= Math.abs(end.y - start.y) ? "x" : "y"
}

export function getCrossAxis(axis: Axis): Axis {
  return axis === "x" ? "y" : "x"
}

/** Includes any change of elevation. */
export function getSegmentLength({ start, end }: Segment): number {
  return Math.hypot(getPointDistance(start, end), (end.elevationM ?? 0) - (start.elevationM ?? 0))
}

export function getPathLength(path: readonly PathVertex[]): number {
  return sumValues(getSegments(path), getSegmentLength)
}

/** The nearest point of an orthogonal segment. */
export function findNearestPoint(point: Point, { start, end }: Segment): Point {
  return {
    x: clampValue(point.x, Math.min(start.x, end.x), Math.max(start.x, end.x)),
    y: clampValue(point.y, Math.min(start.y, end.y), Math.max(start.y, end.y)),
  }
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  return getPointDistance(point, findNearestPoint(point, segment))
}

/** The plan outline of an orthogonal segment. A vertical drop gives a square. */
export function getSegmentRectangle({ start, end }: Segment, widthM: number): Rectangle {
  const { x, y, w, h } = getBoundingRectangle([start, end])
  return {
    x: w === 0 ? x - widthM / 2 : x,
    y: h === 0 ? y - widthM / 2 : y,
    w: w === 0 ? widthM : w,
    h: h === 0 ? widthM : h,
  }
}
