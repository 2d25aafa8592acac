import { areRectanglesNear, compareIntervals, getRunPoint, type SearchPlan } from "../../geometry"
import { SUPPORT_TOLERANCE_M } from "./assumptions"
import { hasBearingNear, isWithinReach } from "./bearings"
import { canCarry, canHoldBeamEnd, restsOnSoil } from "./can-carry"
import { findBearings } from "./find-bearings"
import type { Member, SupportedMember } from "./types"

export type SupportGraph = ReadonlyMap<Member, SupportedMember>

/** Lists `member` and every member that it rests on, directly or not. */
export function listLoadPathMembers(graph: SupportGraph, member: Member): Member[] {
  const reachedMembers = new Set([member])
  for (const reached of reachedMembers) {
    for (const bearing of graph.get(reached)?.bearings ?? []) reachedMembers.add(bearing.support)
  }
  return [...reachedMembers]
}

function isPossibleSupport(support: Member, member: Member): boolean {
  return (
    canCarry(support, member) &&
    areRectanglesNear(support.bounds, member.supportRegion, SUPPORT_TOLERANCE_M)
  )
}

function listAddedAndRemoved(members: readonly Member[], previousGraph: SupportGraph): Member[] {
  const removedMembers = new Set(previousGraph.keys())
  const addedMembers = members.filter((member) => !removedMembers.delete(member))
  return [...addedMembers, ...removedMembers]
}

/**
 * Finds what lies directly under each member. A member keeps its entry of `previousGraph` unless
 * a possible support of it was added or removed. The result has no cycle.
 */
export function findDirectSupports(
  members: readonly Member[],
  searchMembers: SearchPlan<Member>,
  previousGraph: SupportGraph = new Map(),
): SupportGraph {
  const changedMembers = listAddedAndRemoved(members, previousGraph)
  const graph = new Map<Member, SupportedMember>()
  for (const member of members) {
    const previous = previousGraph.get(member)
    if (restsOnSoil(member)) {
      graph.set(member, previous ?? { member, bearings: [], strips: [] })
    } else if (previous && !changedMembers.some((changed) => isPossibleSupport(changed, member))) {
      graph.set(member, previous)
    } else {
      const neighbors = searchMembers(member.supportRegion, SUPPORT_TOLERANCE_M)
      const supports = neighbors.filter((neighbor) => canCarry(neighbor, member))
      graph.set(member, findBearings(member, supports))
    }
  }
  return graph
}

/** Frames each beam end that has nothing under it into a post or wall that does not rest on it. */
export function attachLooseBeamEnds(
  directGraph: SupportGraph,
  searchMembers: SearchPlan<Member>,
): SupportGraph {
  const graph = new Map(directGraph)
  directGraph.forEach((supported, beam) => {
    if (beam.kind !== "beam") return
    let { bearings } = supported
    for (const positionM of [beam.run.startM, beam.run.endM]) {
      if (hasBearingNear(bearings, positionM, SUPPORT_TOLERANCE_M)) continue
      const support = searchMembers(beam.bounds, SUPPORT_TOLERANCE_M).find(
        (other) =>
          canHoldBeamEnd(other, beam) &&
          isWithinReach(getRunPoint(beam.run, positionM), other) &&
          !listLoadPathMembers(graph, other).includes(beam),
      )
      if (!support) continue
      bearings = [...bearings, { startM: positionM, endM: positionM, support }].sort(
        compareIntervals,
      )
      graph.set(beam, { ...supported, bearings })
    }
  })
  return graph
}
