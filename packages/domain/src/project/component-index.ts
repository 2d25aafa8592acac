import {
  type CatalogItem,
  getItemIdsWithTrait,
  type ItemId,
  type ItemTrait,
  listUnmetPrerequisites,
} from "../catalog"
import { appendToGroup, memoizeByReference } from "../collections"
import type { PlacedComponent } from "./types"

export interface ComponentIndex {
  readonly components: readonly PlacedComponent[]
  readonly componentsById: ReadonlyMap<string, PlacedComponent>
  /** Holds placed items only, so no list is empty. */
  readonly componentsByItemId: ReadonlyMap<ItemId, readonly PlacedComponent[]>
}

export const getComponentIndex = memoizeByReference(
  (components: readonly PlacedComponent[]): ComponentIndex => {
    const componentsById = new Map<string, PlacedComponent>()
    const componentsByItemId = new Map<ItemId, PlacedComponent[]>()
    for (const component of components) {
      componentsById.set(component.id, component)
      appendToGroup(componentsByItemId, component.itemId, component)
    }
    return { components, componentsById, componentsByItemId }
  },
)

export function selectByItemIds(
  index: ComponentIndex,
  itemIds: readonly ItemId[],
): PlacedComponent[] {
  const components: PlacedComponent[] = []
  for (const itemId of itemIds) {
    const instances = index.componentsByItemId.get(itemId)
    if (instances) components.push(...instances)
  }
  return components
}

export function selectByTrait(index: ComponentIndex, trait: ItemTrait): PlacedComponent[] {
  return selectByItemIds(index, getItemIdsWithTrait(trait))
}

export function hasPlacedTrait(index: ComponentIndex, trait: ItemTrait): boolean {
  return getItemIdsWithTrait(trait).some((itemId) => index.componentsByItemId.has(itemId))
}

/** The groups of `item.prerequisites` that have no placed member. */
export function findMissingPrerequisiteGroups(
  item: CatalogItem,
  index: ComponentIndex,
): (readonly ItemId[])[] {
  return listUnmetPrerequisites(item, index.componentsByItemId)
}
