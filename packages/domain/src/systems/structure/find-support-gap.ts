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
import type { PlacedComponent } from "../../project"
import { MAX_OVERHANG_M, SUPPORT_TOLERANCE_M } from "./assumptions"
import { hasBearingNear } from "./bearings"
import type { Bearing, Member, MemberKind, SupportedMember } from "./types"

/** The positions at which a component lacks the support that it needs. */
export interface UnsupportedComponent {
  readonly kind: MemberKind
  readonly component: PlacedComponent
  readonly points: readonly Point[]
  readonly segments: readonly Segment[]
}

function listLooseEndsM(
  { run }: Member,
  bearings: readonly Bearing[],
  toleranceM: number,
): number[] {
  return [run.startM, run.endM].filter(
    (positionM) => !hasBearingNear(bearings, positionM, toleranceM),
  )
}

function listUnsupportedPoints({ member, bearings }: SupportedMember): Point[] {
  const { kind, run } = member
  if (kind === "beam") {
    return listLooseEndsM(member, bearings, SUPPORT_TOLERANCE_M).map((endM) =>
      getRunPoint(run, endM),
    )
  }
  return (kind === "post" || kind === "header") && bearings.length === 0
    ? [getCenter(member.bounds)]
    : []
}

function listUnsupportedSegments({ member, bearings, strips }: SupportedMember): Segment[] {
  const { kind, run } = member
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

/** `members` are those of one component. Null when all of them are supported. */
export function findSupportGap(members: readonly SupportedMember[]): UnsupportedComponent | null {
  const points = members.flatMap(listUnsupportedPoints)
  const segments = members.flatMap(listUnsupportedSegments)
  const member = members[0]?.member
  if (!member || points.length + segments.length === 0) return null
  return { kind: member.kind, component: member.component, points, segments }
}
