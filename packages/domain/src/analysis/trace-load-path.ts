import type { PlacedComponent } from "../project"
import {
  computeLineLoadKnPerM,
  getItemNoun,
  listLoadPathMembers,
  type Member,
  type Structure,
} from "../systems"
import { createQuantity, type Message } from "../units"
import type { Trace, TraceStep } from "./types"

function describeLoad(member: Member, structure: Structure): Message {
  if (member.totalKn === 0) return ["No load yet"]
  const { component } = member
  if (!component.path) return [createQuantity(member.totalKn, "force")]
  const loadKnPerM =
    component.inputs.loadKnPerM ??
    structure.derivedInputsById.get(component.id)?.loadKnPerM?.value ??
    computeLineLoadKnPerM(member)
  return [createQuantity(loadKnPerM, "lineLoad")]
}

function findHeaviestMember(members: readonly Member[]): Member {
  return members.reduce((heaviest, member) =>
    member.totalKn > heaviest.totalKn ? member : heaviest,
  )
}

/** A support that leads to a break comes first, so that a sound path never hides a broken one. */
function chooseSupport(member: Member, { unsupportedById }: Structure): Member | undefined {
  const supports = [...member.bearings]
    .sort((first, second) => (second.reactionKn ?? 0) - (first.reactionKn ?? 0))
    .map((bearing) => bearing.support)
  const brokenSupport = supports.find((support) =>
    listLoadPathMembers(support).some(({ component }) => unsupportedById.has(component.id)),
  )
  return brokenSupport ?? supports[0]
}

/** Follows the load to a missing support if there is one, or by the largest reactions to the soil. */
export function traceLoadPath(structure: Structure, component: PlacedComponent): Trace | null {
  const members = structure.membersById.get(component.id)
  if (!members) return null
  const steps: TraceStep[] = []
  let member: Member | undefined = findHeaviestMember(members)
  while (member) {
    const { id, itemId } = member.component
    steps.push({ componentId: id, value: describeLoad(member, structure) })
    if (structure.unsupportedById.has(id)) {
      const breakMessage = [`A support is missing under the ${getItemNoun(itemId)}.`]
      return { destination: "soil", steps, breakMessage }
    }
    member = chooseSupport(member, structure)
  }
  return { destination: "soil", steps, breakMessage: null }
}
