import type { DisciplineId } from "./disciplines"
import { getBuildPosition } from "./item-ids"
import type { CatalogItem } from "./types"

const ITEM_DEFAULTS = {
  prerequisites: [],
  checkType: null,
  inputSchema: [],
  optionSchema: [],
  conflictClass: null,
  hosts: [],
  connections: [],
  traits: [],
  assembly: null,
} satisfies Partial<CatalogItem>

type OptionalField = keyof typeof ITEM_DEFAULTS
type InheritedField = "disciplineId" | "parentGroup" | "stage" | "sequenceOrder"
type ItemDefinition = Omit<CatalogItem, OptionalField | InheritedField> &
  Partial<Pick<CatalogItem, OptionalField>>

export function defineGroup(
  disciplineId: DisciplineId,
  parentGroup: string,
  definitions: readonly ItemDefinition[],
): CatalogItem[] {
  return definitions.map((definition) => ({
    ...ITEM_DEFAULTS,
    ...definition,
    ...getBuildPosition(definition.id),
    disciplineId,
    parentGroup,
  }))
}
