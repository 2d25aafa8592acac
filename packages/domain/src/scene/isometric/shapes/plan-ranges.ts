import {
  type Axis,
  EPSILON_M,
  getArea,
  intersectRectangles,
  type Interval,
  type Rectangle,
} from "../../../geometry"
import type { Range } from "../drawing"

const MINIMUM_PIECE_AREA_M2 = 0.001

export interface PlanRanges {
  readonly x: Range
  readonly y: Range
}

export function getIntervalRange({ startM, endM }: Interval): Range {
  return [startM, endM]
}

export function expandRange(range: Range, margin: number): Range {
  return [range[0] - margin, range[1] + margin]
}

export function interpolateRange(range: Range, ratio: number): number {
  return range[0] + (range[1] - range[0]) * ratio
}

/** `rectangle` in the coordinates of `createAxisFrame(axis, offsetM)`. */
export function getPlanRanges(
  { x, y, w, h }: Rectangle,
  axis: Axis = "x",
  offsetM = 0,
): PlanRanges {
  return axis === "x"
    ? { x: [x, x + w], y: [y - offsetM, y + h - offsetM] }
    : { x: [y, y + h], y: [x - offsetM, x + w - offsetM] }
}

function subtractRectangle(outer: Rectangle, hole: Rectangle): Rectangle[] {
  const cut = intersectRectangles(outer, hole)
  if (!cut) return [outer]
  return [
    { x: outer.x, y: outer.y, w: outer.w, h: cut.y - outer.y },
    { x: outer.x, y: cut.y, w: cut.x - outer.x, h: cut.h },
    { x: cut.x + cut.w, y: cut.y, w: outer.x + outer.w - cut.x - cut.w, h: cut.h },
    { x: outer.x, y: cut.y + cut.h, w: outer.w, h: outer.y + outer.h - cut.y - cut.h },
  ].filter((piece) => getArea(piece) > MINIMUM_PIECE_AREA_M2)
}

/** Rectangles that together cover `outer` except for `holes`. */
export function subtractRectangles(outer: Rectangle, holes: readonly Rectangle[]): Rectangle[] {
  return holes.reduce(
    (pieces, hole) => pieces.flatMap((piece) => subtractRectangle(piece, hole)),
    [outer],
  )
}

/** The positions `origin + n * step` that lie strictly inside `range`. */
export function listMultiples(range: Range, step: number, origin = 0): number[] {
  const positions: number[] = []
  const firstIndex = Math.floor((range[0] + EPSILON_M - origin) / step) + 1
  for (let index = firstIndex; origin + index * step < range[1] - EPSILON_M; index++) {
    positions.push(origin + index * step)
  }
  return positions
}
