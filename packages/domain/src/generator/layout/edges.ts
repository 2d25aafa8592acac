import {
  compareIntervals,
  type CompassDirection,
  EPSILON_M,
  getCrossAxis,
  getIntervalLength,
  type Interval,
  type Point,
  type Rectangle,
} from "../../geometry"
import type { Edge } from "./types"

export const SIDES: readonly CompassDirection[] = ["north", "east", "south", "west"]

export const OPPOSITE_SIDES: Readonly<Record<CompassDirection, CompassDirection>> = {
  north: "south",
  east: "west",
  south: "north",
  west: "east",
}

export function roundToMillimeters(valueM: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(valueM * 1000) / 1000 + 0
}

export function getEdge({ x, y, w, h }: Rectangle, side: CompassDirection): Edge {
  return side === "north" || side === "south"
    ? { axis: "x", lineM: side === "north" ? y : y + h, startM: x, endM: x + w }
    : { axis: "y", lineM: side === "west" ? x : x + w, startM: y, endM: y + h }
}

/** The sides of `rectangle`, from the nearest to `point`. */
export function sortSidesByDistance(rectangle: Rectangle, point: Point): CompassDirection[] {
  const getDistanceM = (side: CompassDirection): number => {
    const { axis, lineM } = getEdge(rectangle, side)
    return Math.abs(point[getCrossAxis(axis)] - lineM)
  }
  return [...SIDES].sort((first, second) => getDistanceM(first) - getDistanceM(second))
}

export function getEdgePoint({ axis, lineM }: Edge, positionM: number): Point {
  return axis === "x" ? { x: positionM, y: lineM } : { x: lineM, y: positionM }
}

export function getEdgePath(edge: Edge): Point[] {
  return [getEdgePoint(edge, edge.startM), getEdgePoint(edge, edge.endM)]
}

export function isSamePosition(firstM: number, secondM: number): boolean {
  return Math.abs(firstM - secondM) < EPSILON_M
}

export function isCollinear(first: Edge, second: Edge): boolean {
  return first.axis === second.axis && isSamePosition(first.lineM, second.lineM)
}

export function createRectangle(xInterval: Interval, yInterval: Interval): Rectangle {
  return {
    x: xInterval.startM,
    y: yInterval.startM,
    w: getIntervalLength(xInterval),
    h: getIntervalLength(yInterval),
  }
}

export function divideInterval(interval: Interval, partCount: number): Interval[] {
  const partLengthM = getIntervalLength(interval) / partCount
  return Array.from({ length: partCount }, (_, index) => ({
    startM: roundToMillimeters(interval.startM + index * partLengthM),
    endM: roundToMillimeters(interval.startM + (index + 1) * partLengthM),
  }))
}

/** The fewest equal parts that are each at most `maxLengthM` long. */
export function divideIntervalByLength(interval: Interval, maxLengthM: number): Interval[] {
  return divideInterval(interval, Math.ceil((getIntervalLength(interval) - EPSILON_M) / maxLengthM))
}

/** Joins the collinear edges that touch or overlap. */
export function mergeEdges(edges: readonly Edge[]): Edge[] {
  const sortedEdges = edges
    .map((edge) => ({ ...edge, lineM: roundToMillimeters(edge.lineM) }))
    .sort(
      (first, second) =>
        Number(first.axis === "y") - Number(second.axis === "y") ||
        first.lineM - second.lineM ||
        compareIntervals(first, second),
    )
  const mergedEdges: typeof sortedEdges = []
  for (const edge of sortedEdges) {
    const previous = mergedEdges.at(-1)
    if (previous && isCollinear(previous, edge) && edge.startM <= previous.endM + EPSILON_M) {
      previous.endM = Math.max(previous.endM, edge.endM)
    } else {
      mergedEdges.push(edge)
    }
  }
  return mergedEdges
}
