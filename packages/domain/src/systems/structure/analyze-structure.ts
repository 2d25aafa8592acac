import { appendToGroup, haveSameElements } from "../../collections"
import { createPlanIndex } from "../../geometry"
import type { DerivedInputs } from "../../project"
import type { DerivedInputsById } from "../common/derived-input"
import { deriveStructuralInputs } from "./derive-structural-inputs"
import { findSupportGap, type UnsupportedComponent } from "./find-support-gap"
import { attachLooseBeamEnds, findDirectSupports, type SupportGraph } from "./find-supports"
import { transferLoads } from "./transfer-loads"
import type { LoadedMember, LoadPath, Member } from "./types"

export interface Structure {
  readonly members: readonly Member[]
  readonly directSupports: SupportGraph
  readonly loadPath: LoadPath
  readonly membersById: ReadonlyMap<string, readonly LoadedMember[]>
  readonly unsupportedById: ReadonlyMap<string, UnsupportedComponent>
  readonly derivedInputsById: DerivedInputsById
}

function groupByComponentId(
  members: readonly Member[],
  loadPath: LoadPath,
): Structure["membersById"] {
  const membersById = new Map<string, LoadedMember[]>()
  for (const member of members) {
    const loaded = loadPath.get(member)
    if (loaded) appendToGroup(membersById, member.component.id, loaded)
  }
  return membersById
}

/**
 * Finds the gravity load path. The values depend on `members` alone: each stage takes from
 * `previous` the entries whose inputs are unchanged.
 */
export function analyzeStructure(
  members: readonly Member[],
  previous: Structure | undefined,
): Structure {
  if (previous?.members === members) return previous
  const searchMembers = createPlanIndex(
    members.filter((member) => member.kind !== "header"),
    (member) => member.bounds,
  )
  const directSupports = findDirectSupports(members, searchMembers, previous?.directSupports)
  const loadPath = transferLoads(
    attachLooseBeamEnds(directSupports, searchMembers),
    previous?.loadPath,
  )
  const membersById = groupByComponentId(members, loadPath)

  const unsupportedById = new Map<string, UnsupportedComponent>()
  const derivedInputsById = new Map<string, DerivedInputs>()
  membersById.forEach((loadedMembers, id) => {
    const isUnchanged =
      previous && haveSameElements(previous.membersById.get(id) ?? [], loadedMembers)
    const gap = isUnchanged ? previous.unsupportedById.get(id) : findSupportGap(loadedMembers)
    const inputs = isUnchanged
      ? previous.derivedInputsById.get(id)
      : deriveStructuralInputs(loadedMembers)
    if (gap) unsupportedById.set(id, gap)
    if (inputs) derivedInputsById.set(id, inputs)
  })
  return { members, directSupports, loadPath, membersById, unsupportedById, derivedInputsById }
}
