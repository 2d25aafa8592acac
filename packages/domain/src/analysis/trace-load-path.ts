import { getItemNoun } from "../catalog"
import { findMinimum, sumValues } from "../collections"
import type { PlacedComponent } from "../project"
import {
  type Bearing,
  computeLineLoadKnPerM,
  listLoadPathMembers,
  type LoadedMember,
  type Structure,
} from "../systems"
import { createQuantity, type Message } from "../units"
import type { Trace, TraceStep } from "./types"

function describeLoad(loaded: LoadedMember, structure: Structure): Message {
  if (loaded.totalKn === 0) return ["No load yet"]
  const { component } = loaded.member
  if (!component.path) return [createQuantity(loaded.totalKn, "force")]
  const loadKnPerM =
    component.inputs.loadKnPerM ??
    structure.derivedInputsById.get(component.id)?.loadKnPerM?.value ??
    computeLineLoadKnPerM(loaded)
  return [createQuantity(loadKnPerM, "lineLoad")]
}

function sumReactionsKn({ outgoingReactions }: LoadedMember, bearing: Bearing): number {
  const reactions = outgoingReactions.filter((reaction) => reaction.bearing === bearing)
  return sumValues(reactions, ({ load }) => load.totalKn)
}

/** A support that leads to a break comes first, so that a sound path never hides a broken one. */
function chooseSupport(
  loaded: LoadedMember,
  { loadPath, unsupportedById }: Structure,
): LoadedMember | undefined {
  const supports = loaded.bearings
    .map((bearing) => ({ support: bearing.support, reactionKn: sumReactionsKn(loaded, bearing) }))
    .sort((first, second) => second.reactionKn - first.reactionKn)
    .map((bearing) => bearing.support)
  const brokenSupport = supports.find((support) =>
    listLoadPathMembers(loadPath, support).some(({ component }) =>
      unsupportedById.has(component.id),
    ),
  )
  const chosenSupport = brokenSupport ?? supports[0]
  return chosenSupport && loadPath.get(chosenSupport)
}

/** Follows the load to a missing support if there is one, or by the largest reactions to the soil. */
export function traceLoadPath(structure: Structure, component: PlacedComponent): Trace | null {
  const members = structure.membersById.get(component.id) ?? []
  const heaviestMember = findMinimum(members, ({ totalKn }) => -totalKn)
  if (!heaviestMember) return null
  const steps: TraceStep[] = []
  let loaded: LoadedMember | undefined = heaviestMember
  while (loaded) {
    const { id, itemId } = loaded.member.component
    steps.push({ componentId: id, value: describeLoad(loaded, structure) })
    if (structure.unsupportedById.has(id)) {
      const breakMessage = [`A support is missing under the ${getItemNoun(itemId)}.`]
      return { destination: "soil", steps, breakMessage }
    }
    loaded = chooseSupport(loaded, structure)
  }
  return { destination: "soil", steps, breakMessage: null }
}
