import {
  clampToInterval,
  EPSILON_M,
  getCenter,
  getDistanceToRun,
  getIntervalLength,
  getRunPoint,
  intersectIntervals,
  type Interval,
  isNearInterval,
  type Point,
  type StraightRun,
  subtractIntervals,
} from "../../geometry"
import { SUPPORT_TOLERANCE_M } from "./assumptions"
import type { Bearing, Member } from "./types"

export function isWithinReach(point: Point, support: Member): boolean {
  return getDistanceToRun(point, support.run) <= SUPPORT_TOLERANCE_M + EPSILON_M
}

export function hasBearingNear(
  bearings: readonly Bearing[],
  positionM: number,
  toleranceM: number,
): boolean {
  return bearings.some((bearing) => isNearInterval(positionM, bearing, toleranceM))
}

/** Adds a bearing at `positionM`, unless an earlier bearing is there. */
export function addPointBearing(bearings: Bearing[], support: Member, positionM: number): void {
  if (hasBearingNear(bearings, positionM, 0)) return
  bearings.push({ startM: positionM, endM: positionM, support })
}

/** Adds a point bearing where `run` comes closest to `support`, if that is within reach. */
export function addNearestBearing(bearings: Bearing[], support: Member, run: StraightRun): void {
  const positionM = clampToInterval(getCenter(support.bounds)[run.axis], run)
  if (isWithinReach(getRunPoint(run, positionM), support))
    addPointBearing(bearings, support, positionM)
}

/** Adds the parts of `run` within `extent` that have no bearing yet. Short remainders are bridged. */
export function addContinuousBearings(
  bearings: Bearing[],
  support: Member,
  run: StraightRun,
  extent: Interval,
): void {
  const overlap = intersectIntervals(run, extent)
  if (!overlap) return
  const minLengthM = Math.min(SUPPORT_TOLERANCE_M, getIntervalLength(run) / 2)
  for (const part of subtractIntervals(overlap, bearings)) {
    if (getIntervalLength(part) > minLengthM)
      bearings.push({ startM: part.startM, endM: part.endM, support })
  }
}
