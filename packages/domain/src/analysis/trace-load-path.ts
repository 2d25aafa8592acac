import type { PlacedComponent } from "../project"
import { computeLineLoadKnPerM, getItemNoun, type Member, type Structure } from "../systems"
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

/** Follows the largest reaction of each member down to the soil, or to the first missing support. */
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
    member = member.largestReaction?.support ?? member.bearings[0]?.support
  }
  return { destination: "soil", steps, breakMessage: null }
}
