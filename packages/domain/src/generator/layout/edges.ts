import {
  areRunsInLine,
  compareIntervals,
  type CompassDirection,
  EPSILON_M,
  getCrossAxis,
  getIntervalLength,
  type Interval,
  mergeRuns,
  type Point,
  type Rectangle,
  roundToMillimeters,
  type StraightRun,
} from "../../geometry"

export const SIDES: readonly CompassDirection[] = ["north", "east", "south", "west"]

export const OPPOSITE_SIDES: Readonly<Record<CompassDirection, CompassDirection>> = {
  north: "south",
  east: "west",
  south: "north",
  west: "east",
}

export function getEdge({ x, y, w, h }: Rectangle, side: CompassDirection): StraightRun {
  return side === "north" || side === "south"
    ? { axis: "x", offsetM: side === "north" ? y : y + h, startM: x, endM: x + w }
    : { axis: "y", offsetM: side === "west" ? x : x + w, startM: y, endM: y + h }
}

/** The sides of `rectangle`, from the nearest to `point`. */
export function sortSidesByDistance(rectangle: Rectangle, point: Point): CompassDirection[] {
  const getDistanceM = (side: CompassDirection): number => {
    const { axis, offsetM } = getEdge(rectangle, side)
    return Math.abs(point[getCrossAxis(axis)] - offsetM)
  }
  return [...SIDES].sort((first, second) => getDistanceM(first) - getDistanceM(second))
}

export function isSamePosition(firstM: number, secondM: number): boolean {
  return Math.abs(firstM - secondM) < EPSILON_M
}

export function isCollinear(first: StraightRun, second: StraightRun): boolean {
  return areRunsInLine(first, second, 0)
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

/** Joins the collinear edges that touch or overlap, and sorts them by axis and position. */
export function mergeEdges(edges: readonly StraightRun[]): StraightRun[] {
  const roundedEdges = edges.map((edge) => ({ ...edge, offsetM: roundToMillimeters(edge.offsetM) }))
  return mergeRuns(roundedEdges, 0).sort(
    (first, second) =>
      Number(first.axis === "y") - Number(second.axis === "y") ||
      first.offsetM - second.offsetM ||
      compareIntervals(first, second),
  )
}
