import { EPSILON_M, getIntervalCenter, getIntervalLength, type Interval } from "../../geometry"

/** A downward force spread evenly over an interval, or a point load when the interval is a point. */
export interface Load extends Interval {
  readonly totalKn: number
}

interface LoadShare<Bearing> {
  readonly bearing: Bearing
  readonly load: Load
}

/** A point load this close to a support passes straight into it and does not bend the member. */
const DIRECT_BEARING_DISTANCE_M = 0.15

export function createPointLoad(positionM: number, totalKn: number): Load {
  return { startM: positionM, endM: positionM, totalKn }
}

export function createUniformLoad({ startM, endM }: Interval, loadKnPerM: number): Load {
  return { startM, endM, totalKn: loadKnPerM * (endM - startM) }
}

export function sumLoads(loads: readonly Load[]): number {
  let totalKn = 0
  for (const load of loads) totalKn += load.totalKn
  return totalKn
}

/** Adds `load` to `loads`, combined with a load of the same extent so that the list stays short. */
export function addLoad(loads: Load[], load: Load): void {
  const { startM, endM } = load
  const matchIndex = loads.findIndex((other) => other.startM === startM && other.endM === endM)
  if (matchIndex < 0) loads.push(load)
  else
    loads[matchIndex] = { startM, endM, totalKn: load.totalKn + (loads[matchIndex]?.totalKn ?? 0) }
}

function isPointLoad(load: Load): boolean {
  return load.endM - load.startM < EPSILON_M
}

/** Returns the parts of `loads` in the half-open range from `fromM` to `toM`. */
export function clipLoads(loads: readonly Load[], fromM: number, toM: number): Load[] {
  const clippedLoads: Load[] = []
  for (const load of loads) {
    if (load.startM >= toM || load.endM < fromM) continue
    if (isPointLoad(load)) {
      if (load.startM >= fromM) clippedLoads.push(load)
      continue
    }
    const startM = Math.max(load.startM, fromM)
    const endM = Math.min(load.endM, toM)
    const totalKn = (load.totalKn * (endM - startM)) / (load.endM - load.startM)
    if (endM > startM) clippedLoads.push({ startM, endM, totalKn })
  }
  return clippedLoads
}

function sumMomentsAbout(loads: readonly Load[], positionM: number): number {
  let momentKnM = 0
  for (const load of loads) momentKnM += load.totalKn * (positionM - getIntervalCenter(load))
  return momentKnM
}

function computeStartReactionKn(loads: readonly Load[], span: Interval): number {
  return sumMomentsAbout(loads, span.endM) / getIntervalLength(span)
}

/** The spans on both sides of a point bearing give it one share. */
function addPointShare<Bearing extends Interval>(
  shares: LoadShare<Bearing>[],
  bearing: Bearing,
  positionM: number,
  totalKn: number,
): void {
  const hasShare = bearing.startM === bearing.endM && shares.at(-1)?.bearing === bearing
  const earlierKn = hasShare ? (shares.pop()?.load.totalKn ?? 0) : 0
  shares.push({ bearing, load: createPointLoad(positionM, earlierKn + totalKn) })
}

/**
 * Shares `loads` among sorted, disjoint `bearings`, conserving the total. Load over a bearing passes
 * straight through, each gap is a simple span, and an overhang goes to the nearest bearing.
 */
export function distributeLoads<Bearing extends Interval>(
  loads: readonly Load[],
  bearings: readonly Bearing[],
): LoadShare<Bearing>[] {
  const shares: LoadShare<Bearing>[] = []
  if (bearings.length === 0) return shares
  for (let gapIndex = 0; gapIndex <= bearings.length; gapIndex++) {
    const before = gapIndex > 0 ? bearings[gapIndex - 1] : undefined
    const after = bearings[gapIndex]
    const gap = { startM: before?.endM ?? -Infinity, endM: after?.startM ?? Infinity }
    const gapLoads = clipLoads(loads, gap.startM, gap.endM)
    const totalKn = sumLoads(gapLoads)
    let beforeKn = 0
    if (before && totalKn > 0) {
      beforeKn = after ? computeStartReactionKn(gapLoads, gap) : totalKn
      addPointShare(shares, before, gap.startM, beforeKn)
    }
    if (!after) continue
    if (totalKn > beforeKn) addPointShare(shares, after, gap.endM, totalKn - beforeKn)
    if (after.endM === after.startM) continue
    for (const load of clipLoads(loads, after.startM, after.endM)) {
      shares.push({ bearing: after, load })
    }
  }
  return shares
}

/** The moment of a simple span peaks where the shear, linear between load edges, reaches zero. */
function findZeroShearPositionM(
  loads: readonly Load[],
  span: Interval,
  startReactionKn: number,
): number {
  let shearKn = startReactionKn
  let fromM = span.startM
  while (fromM < span.endM) {
    let nextEdgeM = span.endM
    let loadKnPerM = 0
    for (const load of loads) {
      if (load.startM > fromM) {
        nextEdgeM = Math.min(nextEdgeM, load.startM)
      } else if (isPointLoad(load)) {
        if (load.startM === fromM) shearKn -= load.totalKn
      } else if (load.endM > fromM) {
        nextEdgeM = Math.min(nextEdgeM, load.endM)
        loadKnPerM += load.totalKn / getIntervalLength(load)
      }
    }
    if (shearKn <= 0) return fromM
    const spreadKn = loadKnPerM * (nextEdgeM - fromM)
    if (shearKn <= spreadKn) return fromM + shearKn / loadKnPerM
    shearKn -= spreadKn
    fromM = nextEdgeM
  }
  return fromM
}

/**
 * Returns the uniform load on a simple span of `checkedSpanM` whose peak moment and peak shear are
 * at least those that `loads` cause on `span`. A uniform load on the checked span maps to itself.
 */
export function computeEquivalentLoadKnPerM(
  loads: readonly Load[],
  span: Interval,
  checkedSpanM: number,
): number {
  const spanLoads = clipLoads(loads, span.startM, span.endM).filter(
    (load) =>
      !isPointLoad(load) ||
      Math.min(load.startM - span.startM, span.endM - load.endM) > DIRECT_BEARING_DISTANCE_M,
  )
  const startReactionKn = computeStartReactionKn(spanLoads, span)
  const shearKn = Math.max(startReactionKn, sumLoads(spanLoads) - startReactionKn)
  const peakM = findZeroShearPositionM(spanLoads, span, startReactionKn)
  const momentKnM =
    startReactionKn * (peakM - span.startM) -
    sumMomentsAbout(clipLoads(spanLoads, span.startM, peakM), peakM)
  return Math.max((8 * momentKnM) / checkedSpanM ** 2, (2 * shearKn) / checkedSpanM)
}

/** Returns the highest mean line load over any stretch of `extent` that is `windowM` long. */
export function computePeakMeanLoadKnPerM(
  loads: readonly Load[],
  extent: Interval,
  windowM: number,
): number {
  if (getIntervalLength(extent) <= windowM) return sumLoads(loads) / getIntervalLength(extent)
  const windowStarts = new Set<number>()
  for (const load of loads) {
    // The offset keeps a point load at the far end inside the half-open window.
    windowStarts.add(load.startM).add(load.endM - windowM + EPSILON_M)
  }
  let peakKn = 0
  for (const startM of windowStarts) {
    peakKn = Math.max(peakKn, sumLoads(clipLoads(loads, startM, startM + windowM)))
  }
  return peakKn / windowM
}
