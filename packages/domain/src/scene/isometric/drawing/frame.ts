import {
  type Axis,
  type Box,
  type CompassDirection,
  type Point,
  UNIT_VECTORS,
} from "../../../geometry"
import { createBoxBetween } from "./projection"

export type Sign = 1 | -1

/** A local coordinate system whose axes are parallel to the house's. */
export interface Frame {
  readonly origin: Point
  readonly elevationM: number
  readonly xAxis: Point
  readonly yAxis: Point
}

/**
 * Local x is the house coordinate along `axis`. Local y is the distance from the line at `offsetM`,
 * positive toward `side`.
 */
export function createAxisFrame(axis: Axis, offsetM = 0, side: Sign = 1, elevationM = 0): Frame {
  return axis === "x"
    ? {
        origin: { x: 0, y: offsetM },
        elevationM,
        xAxis: UNIT_VECTORS.east,
        yAxis: { x: 0, y: side },
      }
    : {
        origin: { x: offsetM, y: 0 },
        elevationM,
        xAxis: UNIT_VECTORS.south,
        yAxis: { x: side, y: 0 },
      }
}

export const HOUSE_FRAME = createAxisFrame("x")

/** Local y points toward `facing`, and local x to the right of someone who looks at the front. */
export function createFacingFrame(
  origin: Point,
  facing: CompassDirection,
  elevationM: number,
): Frame {
  const yAxis = UNIT_VECTORS[facing]
  return { origin, elevationM, xAxis: { x: yAxis.y, y: -yAxis.x }, yAxis }
}

function transformPoint({ origin, xAxis, yAxis }: Frame, x: number, y: number): Point {
  return { x: origin.x + x * xAxis.x + y * yAxis.x, y: origin.y + x * xAxis.y + y * yAxis.y }
}

/** Converts a box from `frame` to house coordinates. */
export function transformBox(frame: Frame, box: Box): Box {
  return createBoxBetween(
    transformPoint(frame, box.minX, box.minY),
    transformPoint(frame, box.maxX, box.maxY),
    box.minZ + frame.elevationM,
    box.maxZ + frame.elevationM,
  )
}
