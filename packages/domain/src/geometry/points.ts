import type { CompassDirection, Point } from "./types"

export const GRID_STEP_M = 0.25

/** Lengths below this are floating-point noise. */
export const EPSILON_M = 1e-6

export const UNIT_VECTORS: Readonly<Record<CompassDirection, Point>> = {
  north: { x: 0, y: -1 },
  east: { x: 1, y: 0 },
  south: { x: 0, y: 1 },
  west: { x: -1, y: 0 },
}

/** Rounds to micrometres, which removes floating-point noise and keeps typed values. */
export function roundCoordinate(valueM: number): number {
  // Adding 0 turns -0 into 0, so that a value is equal to its JSON round trip.
  return Math.round(valueM * 1e6) / 1e6 + 0
}

export function roundToMillimeters(valueM: number): number {
  return Math.round(valueM * 1000) / 1000 + 0
}

export function snapToGrid(valueM: number): number {
  return roundCoordinate(Math.round(valueM / GRID_STEP_M) * GRID_STEP_M)
}

export function getPointDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y)
}
