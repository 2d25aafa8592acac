import {
  clampToInterval,
  compareIntervals,
  getIntervalLength,
  type Interval,
  isNearInterval,
} from "./interval"
import { getCrossAxis, getSegmentAxis, getSegments } from "./paths"
import { EPSILON_M } from "./points"
import { getCenter } from "./rectangles"
import type { Axis, Point, Rectangle, Segment } from "./types"

/** A straight centre line. The interval lies along `axis` and `offsetM` is the other coordinate. */
export interface StraightRun extends Interval {
  readonly axis: Axis
  readonly offsetM: number
}

type ExtendableRun = Omit<StraightRun, "endM"> & { endM: number }

export function createRun(start: Point, end: Point): StraightRun {
  const axis = getSegmentAxis({ start, end })
  return {
    axis,
    offsetM: start[getCrossAxis(axis)],
    startM: Math.min(start[axis], end[axis]),
    endM: Math.max(start[axis], end[axis]),
  }
}

/** The centre line of an area along `axis`. */
export function getAreaRun(area: Rectangle, axis: Axis): StraightRun {
  return {
    axis,
    offsetM: getCenter(area)[getCrossAxis(axis)],
    startM: area[axis],
    endM: area[axis] + (axis === "x" ? area.w : area.h),
  }
}

export function getRunPoint(run: StraightRun, positionM: number): Point {
  return run.axis === "x" ? { x: positionM, y: run.offsetM } : { x: run.offsetM, y: positionM }
}

export function getRunEnds(run: StraightRun): Point[] {
  return [getRunPoint(run, run.startM), getRunPoint(run, run.endM)]
}

export function getRunBounds({ axis, offsetM, startM, endM }: StraightRun): Rectangle {
  return axis === "x"
    ? { x: startM, y: offsetM, w: endM - startM, h: 0 }
    : { x: offsetM, y: startM, w: 0, h: endM - startM }
}

export function getRunSegment(run: StraightRun): Segment {
  return { start: getRunPoint(run, run.startM), end: getRunPoint(run, run.endM) }
}

export function getDistanceToRun(point: Point, run: StraightRun): number {
  const alongM = point[run.axis] - clampToInterval(point[run.axis], run)
  return Math.hypot(alongM, point[getCrossAxis(run.axis)] - run.offsetM)
}

export function areRunsInLine(
  first: StraightRun,
  second: StraightRun,
  toleranceM: number,
): boolean {
  return (
    first.axis === second.axis && Math.abs(first.offsetM - second.offsetM) <= toleranceM + EPSILON_M
  )
}

export function doRunsCross(first: StraightRun, second: StraightRun, toleranceM: number): boolean {
  return (
    first.axis !== second.axis &&
    isNearInterval(first.offsetM, second, toleranceM) &&
    isNearInterval(second.offsetM, first, toleranceM)
  )
}

/** Joins runs that are in line and that overlap or touch within `toleranceM`. */
export function mergeRuns(runs: readonly StraightRun[], toleranceM: number): StraightRun[] {
  const mergedRuns: ExtendableRun[] = []
  let openRuns: ExtendableRun[] = []
  for (const run of [...runs].sort(compareIntervals)) {
    openRuns = openRuns.filter((openRun) => isNearInterval(run.startM, openRun, toleranceM))
    const match = openRuns.find((openRun) => areRunsInLine(openRun, run, toleranceM))
    if (match) {
      match.endM = Math.max(match.endM, run.endM)
    } else {
      const newRun = { ...run }
      mergedRuns.push(newRun)
      openRuns.push(newRun)
    }
  }
  return mergedRuns
}

/** Splits an orthogonal polyline at its corners. Vertical steps have no plan length and are omitted. */
export function splitIntoRuns(path: readonly Point[]): StraightRun[] {
  const runs = getSegments(path)
    .map(({ start, end }) => createRun(start, end))
    .filter((run) => getIntervalLength(run) > EPSILON_M)
  return mergeRuns(runs, 0)
}
