import {
  getCenter,
  getCrossAxis,
  getIntervalLength,
  getRunPoint,
  getRunSegment,
  type Point,
  type Segment,
  subtractIntervals,
} from "../../geometry"
import { MAX_OVERHANG_M, SUPPORT_TOLERANCE_M } from "./assumptions"
import { hasBearingNear } from "./bearings"
import type { Member } from "./types"

/** The places at which a member lacks the support that it needs. */
export interface SupportGap {
  readonly points: readonly Point[]
  readonly segments: readonly Segment[]
}

function listLooseEndsM(
  { run }: Member,
  bearings: Member["bearings"],
  toleranceM: number,
): number[] {
  return [run.startM, run.endM].filter(
    (positionM) => !hasBearingNear(bearings, positionM, toleranceM),
  )
}

function listUnsupportedPoints(member: Member): Point[] {
  const { kind, run, bearings } = member
  if (kind === "beam") {
    return listLooseEndsM(member, bearings, SUPPORT_TOLERANCE_M).map((endM) =>
      getRunPoint(run, endM),
    )
  }
  return (kind === "post" || kind === "header") && bearings.length === 0
    ? [getCenter(member.bounds)]
    : []
}

function listUnsupportedSegments(member: Member): Segment[] {
  const { kind, run, bearings, strips } = member
  if (kind === "wall" || kind === "foundationWall") {
    return subtractIntervals(run, bearings)
      .filter((part) => bearings.length === 0 || getIntervalLength(part) > MAX_OVERHANG_M)
      .map((part) => getRunSegment({ ...run, ...part }))
  }
  return strips.flatMap((strip) =>
    listLooseEndsM(member, strip.bearings, MAX_OVERHANG_M).map((offsetM) =>
      getRunSegment({
        axis: getCrossAxis(run.axis),
        offsetM,
        startM: strip.startM,
        endM: strip.endM,
      }),
    ),
  )
}

export function findSupportGap(member: Member): SupportGap | null {
  const points = listUnsupportedPoints(member)
  const segments = listUnsupportedSegments(member)
  return points.length + segments.length > 0 ? { points, segments } : null
}
