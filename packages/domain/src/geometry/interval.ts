import { clampValue } from "../units"
import { EPSILON_M } from "./points"

/** A stretch along one plan axis, with `startM` at most `endM`. Equal values describe a point. */
export interface Interval {
  readonly startM: number
  readonly endM: number
}

export function getIntervalLength(interval: Interval): number {
  return interval.endM - interval.startM
}

export function getIntervalCenter(interval: Interval): number {
  return (interval.startM + interval.endM) / 2
}

export function compareIntervals(first: Interval, second: Interval): number {
  return first.startM - second.startM || first.endM - second.endM
}

export function clampToInterval(positionM: number, interval: Interval): number {
  return clampValue(positionM, interval.startM, interval.endM)
}

export function isNearInterval(positionM: number, interval: Interval, toleranceM: number): boolean {
  const reachM = toleranceM + EPSILON_M
  return positionM >= interval.startM - reachM && positionM <= interval.endM + reachM
}

/** Returns the common stretch, or null when it has no length. */
export function intersectIntervals(first: Interval, second: Interval): Interval | null {
  const startM = Math.max(first.startM, second.startM)
  const endM = Math.min(first.endM, second.endM)
  return endM - startM > EPSILON_M ? { startM, endM } : null
}

/** Returns the parts of `interval` outside every cover, in order. A point cover splits a part. */
export function subtractIntervals(interval: Interval, covers: readonly Interval[]): Interval[] {
  const parts: Interval[] = []
  let startM = interval.startM
  for (const cover of [...covers].sort(compareIntervals)) {
    const endM = Math.min(cover.startM, interval.endM)
    if (endM - startM > EPSILON_M) parts.push({ startM, endM })
    startM = Math.max(startM, cover.endM)
  }
  if (interval.endM - startM > EPSILON_M) parts.push({ startM, endM: interval.endM })
  return parts
}

export function createPointInterval(positionM: number): Interval {
  return { startM: positionM, endM: positionM }
}
