import { memoizeByReference } from "../../../collections"
import {
  doRunsCross,
  getCrossAxis,
  getIntervalCenter,
  type Interval,
  type Point,
  splitIntoRuns,
  type StraightRun,
  subtractIntervals,
} from "../../../geometry"
import { type ComponentDraft, getBodySize } from "../../../project"
import type { Sign } from "../drawing"

/** Centre lines that come this close form a junction. */
export const JUNCTION_TOLERANCE_M = 0.15

/** One straight stretch of a line item. */
export interface Run extends StraightRun {
  readonly widthM: number
}

export const getRuns = memoizeByReference((draft: ComponentDraft): readonly Run[] => {
  const { widthM } = getBodySize(draft)
  return splitIntoRuns(draft.path ?? []).map((run) => ({ ...run, widthM }))
})

function hasEndAt(run: Run, positionM: number): boolean {
  const distanceM = Math.min(Math.abs(run.startM - positionM), Math.abs(run.endM - positionM))
  return distanceM <= JUNCTION_TOLERANCE_M
}

/**
 * The stretches that `run` occupies once it is butt-jointed to `peers`. At each junction the run
 * that passes through keeps the shared square; at a corner or crossing, the run along x keeps it.
 */
export function joinRun(run: Run, peers: readonly Run[]): Interval[] {
  let { startM, endM } = run
  const gaps: Interval[] = []
  for (const peer of peers) {
    if (!doRunsCross(run, peer, JUNCTION_TOLERANCE_M)) continue
    const junction = {
      startM: peer.offsetM - peer.widthM / 2,
      endM: peer.offsetM + peer.widthM / 2,
    }
    const isRunEnd = hasEndAt(run, peer.offsetM)
    const isPeerEnd = hasEndAt(peer, run.offsetM)
    const keepsJunction = isRunEnd === isPeerEnd ? run.axis === "x" : isPeerEnd
    if (keepsJunction) {
      startM = Math.min(startM, junction.startM)
      endM = Math.max(endM, junction.endM)
    } else {
      gaps.push(junction)
    }
  }
  return subtractIntervals({ startM, endM }, gaps)
}

/**
 * The side of `run` that is outdoors: the one with an even number of `perimeter` runs beyond it.
 * When the perimeter is open, it is the side away from `center`.
 */
export function findOutwardSide(
  run: StraightRun,
  perimeter: readonly StraightRun[],
  center: Point,
): Sign {
  const positionM = getIntervalCenter(run)
  const distancesM = perimeter
    .filter(
      (other) => other.axis === run.axis && other.startM <= positionM && positionM < other.endM,
    )
    .map((other) => other.offsetM - run.offsetM)
  const isPositiveInside =
    distancesM.filter((distanceM) => distanceM > JUNCTION_TOLERANCE_M).length % 2 === 1
  const isNegativeInside =
    distancesM.filter((distanceM) => distanceM < -JUNCTION_TOLERANCE_M).length % 2 === 1
  if (isPositiveInside !== isNegativeInside) return isPositiveInside ? -1 : 1
  return run.offsetM >= center[getCrossAxis(run.axis)] ? 1 : -1
}
