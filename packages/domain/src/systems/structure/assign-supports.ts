import { hasTrait } from "../../catalog"
import {
  areRunsInLine,
  compareIntervals,
  containsPoint,
  getCenter,
  getCrossAxis,
  getRunPoint,
  isNearInterval,
} from "../../geometry"
import { isOnStorey } from "../../project"
import { createPlanIndex } from "../common/plan-index"
import { SUPPORT_TOLERANCE_M } from "./assumptions"
import {
  addContinuousBearings,
  addNearestBearing,
  hasBearingNear,
  isLineSupport,
  isWallUnder,
  isWithinReach,
  listLoadPathMembers,
} from "./bearings"
import { getAreaRun } from "./create-members"
import { findFramingStrips } from "./framing"
import type { Bearing, Member } from "./types"

function findBeamBearings({ run, baseLevel }: Member, neighbors: readonly Member[]): Bearing[] {
  const bearings: Bearing[] = []
  const supports = neighbors.filter((other) =>
    other.kind === "post"
      ? other.baseLevel < baseLevel && baseLevel <= other.topLevel
      : isWallUnder(other, baseLevel),
  )
  for (const support of supports) {
    if (support.kind !== "post" && areRunsInLine(run, support.run, SUPPORT_TOLERANCE_M)) {
      addContinuousBearings(bearings, support, run, support.run)
    }
  }
  for (const support of supports) addNearestBearing(bearings, support, run)
  return bearings
}

function canCarryWall(support: Member, wall: Member): boolean {
  if (support.topLevel !== wall.baseLevel) return false
  if (support.kind === "stripFooting") return true
  if (wall.kind === "foundationWall") return false
  return (
    isLineSupport(support, wall.baseLevel) ||
    support.kind === "slab" ||
    hasTrait(support.component.itemId, "floorFraming")
  )
}

function findWallBearings(wall: Member, neighbors: readonly Member[]): Bearing[] {
  const { run } = wall
  const bearings: Bearing[] = []
  for (const support of neighbors.filter((other) => canCarryWall(other, wall))) {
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

function canCarryPost(support: Member, { baseLevel }: Member): boolean {
  if (support.kind === "post") return support.baseLevel < baseLevel && baseLevel <= support.topLevel
  if (support.kind === "beam" || support.kind === "wall") return support.topLevel === baseLevel
  return (
    baseLevel <= 1 &&
    (support.kind === "foundationWall" || hasTrait(support.component.itemId, "footing"))
  )
}

function findPostBearings(post: Member, neighbors: readonly Member[]): Bearing[] {
  const center = getCenter(post.bounds)
  const supports = neighbors.filter(
    (other) =>
      canCarryPost(other, post) &&
      (isWithinReach(center, other) ||
        (other.kind === "padFooting" && containsPoint(other.component, center))),
  )
  // A pad is placed for the post above it, so it takes precedence over a wall or beam that passes by.
  const support =
    supports.find((other) => other.kind === "post" || other.kind === "padFooting") ?? supports[0]
  return support ? [{ startM: post.run.startM, endM: post.run.endM, support }] : []
}

function findHeaderBearings({ run, baseLevel }: Member, neighbors: readonly Member[]): Bearing[] {
  const bearings: Bearing[] = []
  for (const wall of neighbors) {
    const isHost =
      wall.kind === "wall" &&
      wall.baseLevel === baseLevel &&
      areRunsInLine(run, wall.run, SUPPORT_TOLERANCE_M)
    if (isHost) addContinuousBearings(bearings, wall, run, wall.run)
  }
  return bearings
}

function findBearings(member: Member, findNeighbors: (member: Member) => Member[]): Bearing[] {
  switch (member.kind) {
    case "framing":
      return member.strips.flatMap((strip) => strip.bearings)
    case "header":
      return findHeaderBearings(member, findNeighbors(member))
    case "beam":
      return findBeamBearings(member, findNeighbors(member))
    case "post":
      return findPostBearings(member, findNeighbors(member))
    case "wall":
    case "foundationWall":
      return findWallBearings(member, findNeighbors(member))
    case "stripFooting":
    case "padFooting":
    case "slab":
      return []
  }
}

function canHoldBeamEnd(support: Member, beam: Member): boolean {
  const { kind, component } = support
  return (
    (kind === "post" || kind === "wall" || kind === "foundationWall") &&
    support.topLevel >= beam.baseLevel &&
    (isOnStorey(component, beam.baseLevel) || isOnStorey(component, beam.baseLevel - 1)) &&
    !listLoadPathMembers(support).includes(beam)
  )
}

/**
 * A beam end with nothing directly under it may be framed into a post or wall of its own storey or
 * the one below, provided that this member reaches the beam's level and does not rest on the beam.
 */
function attachLooseEnds(beam: Member, findNeighbors: (member: Member) => Member[]): void {
  for (const positionM of [beam.run.startM, beam.run.endM]) {
    if (hasBearingNear(beam.bearings, positionM, SUPPORT_TOLERANCE_M)) continue
    const end = getRunPoint(beam.run, positionM)
    const support = findNeighbors(beam).find(
      (other) => isWithinReach(end, other) && canHoldBeamEnd(other, beam),
    )
    if (!support) continue
    const bearing = { startM: positionM, endM: positionM, support }
    beam.bearings = [...beam.bearings, bearing].sort(compareIntervals)
  }
}

/** Sets the `bearings` and `strips` of every member from geometry alone. The result has no cycle. */
export function assignSupports(members: readonly Member[]): void {
  const searchSupports = createPlanIndex(
    members.filter((member) => member.kind !== "header"),
    (member) => member.bounds,
  )
  const findNeighbors = (member: Member): Member[] =>
    searchSupports(member.bounds, SUPPORT_TOLERANCE_M)
  for (const member of members) {
    if (member.kind === "framing") member.strips = findFramingStrips(member, searchSupports)
    member.bearings = findBearings(member, findNeighbors).sort(compareIntervals)
  }
  for (const member of members) {
    if (member.kind === "beam") attachLooseEnds(member, findNeighbors)
  }
}
