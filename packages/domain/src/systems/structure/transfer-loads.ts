import { appendToGroup, haveSameElements } from "../../collections"
import { computeMemberLoads } from "./compute-member-loads"
import type { SupportGraph } from "./find-supports"
import { clipLoads } from "./statics"
import type { LoadedMember, LoadPath, Member, Reaction, SupportedMember } from "./types"

/** Orders the members so that each one comes before all of its supports, and the headers last. */
function sortTopDown(graph: SupportGraph): SupportedMember[] {
  const sortedMembers = new Set<SupportedMember>()
  function visitMember(supported: SupportedMember | undefined): void {
    if (!supported || sortedMembers.has(supported)) return
    for (const bearing of supported.bearings) visitMember(graph.get(bearing.support))
    sortedMembers.add(supported)
  }
  const headers: SupportedMember[] = []
  graph.forEach((supported, { kind }) => {
    if (kind === "header") headers.push(supported)
    else visitMember(supported)
  })
  return [...sortedMembers].reverse().concat(headers)
}

/** A header carries its wall's load over the opening. */
function listHeaderReactions({ bearings }: SupportedMember, loadPath: LoadPath): Reaction[] {
  const reactions: Reaction[] = []
  for (const bearing of bearings) {
    const wall = loadPath.get(bearing.support)
    if (!wall) continue
    for (const load of clipLoads(wall.loads, bearing.startM, bearing.endM)) {
      reactions.push({ bearing, load, run: wall.member.run, origins: wall.origins })
    }
  }
  return reactions
}

function isSameReaction(first: Reaction, second: Reaction): boolean {
  return (
    first.run === second.run &&
    first.load.startM === second.load.startM &&
    first.load.endM === second.load.endM &&
    first.load.totalKn === second.load.totalKn &&
    haveSameElements(first.origins, second.origins)
  )
}

/** Returns `previous` when the member has the same bearings and the same loads from above. */
function loadMember(
  supported: SupportedMember,
  incomingReactions: readonly Reaction[],
  previous: LoadedMember | undefined,
): LoadedMember {
  const { member, bearings, strips } = supported
  const isUnchanged =
    previous?.bearings === bearings &&
    haveSameElements(previous.incomingReactions, incomingReactions, isSameReaction)
  if (isUnchanged) return previous
  return {
    member,
    bearings,
    strips,
    incomingReactions,
    ...computeMemberLoads(supported, incomingReactions),
  }
}

/** Carries every gravity load down through the bearings. */
export function transferLoads(
  graph: SupportGraph,
  previousLoadPath: LoadPath | undefined,
): LoadPath {
  const loadPath = new Map<Member, LoadedMember>()
  const reactionsBySupport = new Map<Member, Reaction[]>()
  for (const supported of sortTopDown(graph)) {
    const { member } = supported
    const incomingReactions =
      member.kind === "header"
        ? listHeaderReactions(supported, loadPath)
        : (reactionsBySupport.get(member) ?? [])
    const loaded = loadMember(supported, incomingReactions, previousLoadPath?.get(member))
    loadPath.set(member, loaded)
    for (const reaction of loaded.outgoingReactions) {
      appendToGroup(reactionsBySupport, reaction.bearing.support, reaction)
    }
  }
  return loadPath
}
