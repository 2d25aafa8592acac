import type { DerivedInputs, PlacedComponent } from "../../project"
import type { DerivedInputsById } from "../common/derived-input"
import { groupValues } from "../common/group-values"
import { assignSupports } from "./assign-supports"
import { createMembers } from "./create-members"
import { deriveStructuralInputs } from "./derive-structural-inputs"
import { findSupportGap, type SupportGap } from "./find-support-gap"
import { transferLoads } from "./transfer-loads"
import type { Member, MemberKind } from "./types"

export interface UnsupportedComponent extends SupportGap {
  readonly kind: MemberKind
  readonly component: PlacedComponent
}

export interface Structure {
  readonly membersById: ReadonlyMap<string, readonly Member[]>
  readonly unsupportedById: ReadonlyMap<string, UnsupportedComponent>
  readonly derivedInputsById: DerivedInputsById
}

function findUnsupportedComponents(members: readonly Member[]): Map<string, UnsupportedComponent> {
  const unsupportedById = new Map<string, UnsupportedComponent>()
  for (const member of members) {
    const gap = findSupportGap(member)
    if (!gap) continue
    const { kind, component } = member
    const earlierGap = unsupportedById.get(component.id)
    unsupportedById.set(component.id, {
      kind,
      component,
      points: [...(earlierGap?.points ?? []), ...gap.points],
      segments: [...(earlierGap?.segments ?? []), ...gap.segments],
    })
  }
  return unsupportedById
}

/** Finds the gravity load path. `components` are ordered as `structuralItemIds` is. */
export function analyzeStructure(components: readonly PlacedComponent[]): Structure {
  const members = createMembers(components)
  assignSupports(members)
  transferLoads(members)
  const membersById = groupValues(members, (member) => member.component.id)
  const derivedInputsById = new Map<string, DerivedInputs>()
  membersById.forEach((componentMembers, componentId) => {
    const inputs = deriveStructuralInputs(componentMembers)
    if (inputs) derivedInputsById.set(componentId, inputs)
  })
  return { membersById, unsupportedById: findUnsupportedComponents(members), derivedInputsById }
}
