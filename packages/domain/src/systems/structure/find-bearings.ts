import {
  areRunsInLine,
  compareIntervals,
  containsPoint,
  getAreaRun,
  getCenter,
  getCrossAxis,
  isNearInterval,
} from "../../geometry"
import { SUPPORT_TOLERANCE_M } from "./assumptions"
import { addContinuousBearings, addNearestBearing, isWithinReach } from "./bearings"
import { findFramingStrips } from "./framing"
import type { Bearing, Member, SupportedMember } from "./types"

/** The stretches of a run that lie on a floor or slab, or on a member in line with it. */
function findContinuousBearings({ run }: Member, supports: readonly Member[]): Bearing[] {
  const bearings: Bearing[] = []
  for (const support of supports) {
    if (support.kind === "framing" || support.kind === "slab") {
      const across = getAreaRun(support.bounds, getCrossAxis(run.axis))
      if (isNearInterval(run.offsetM, across, SUPPORT_TOLERANCE_M)) {
        addContinuousBearings(bearings, support, run, getAreaRun(support.bounds, run.axis))
      }
    } else if (areRunsInLine(run, support.run, SUPPORT_TOLERANCE_M)) {
      addContinuousBearings(bearings, support, run, support.run)
    }
  }
  return bearings
}

function findRunBearings(member: Member, supports: readonly Member[]): Bearing[] {
  const bearings = findContinuousBearings(member, supports)
  if (member.kind === "beam") {
    for (const support of supports) addNearestBearing(bearings, support, member.run)
  }
  return bearings.sort(compareIntervals)
}

function findPostBearings(post: Member, supports: readonly Member[]): Bearing[] {
  const center = getCenter(post.bounds)
  const supportsBelow = supports.filter(
    (other) =>
      isWithinReach(center, other) ||
      (other.kind === "padFooting" && containsPoint(other.component, center)),
  )
  // A pad is placed for the post above it, so it takes precedence over a wall or beam that passes by.
  const support =
    supportsBelow.find(({ kind }) => kind === "post" || kind === "padFooting") ?? supportsBelow[0]
  return support ? [{ startM: post.run.startM, endM: post.run.endM, support }] : []
}

/** `supports` are the nearby members that can carry `member`, in order of preference. */
export function findBearings(member: Member, supports: readonly Member[]): SupportedMember {
  switch (member.kind) {
    case "framing": {
      const strips = findFramingStrips(member, supports)
      const bearings = strips.flatMap((strip) => strip.bearings).sort(compareIntervals)
      return { member, bearings, strips }
    }
    case "post":
      return { member, bearings: findPostBearings(member, supports), strips: [] }
    default:
      return { member, bearings: findRunBearings(member, supports), strips: [] }
  }
}
