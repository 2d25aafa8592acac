import { getItemIdsWithTrait, type ItemTrait } from "../../catalog"
import type { PlacedComponent } from "../../project"

export function filterByTrait(
  components: readonly PlacedComponent[],
  trait: ItemTrait,
): PlacedComponent[] {
  const itemIds = getItemIdsWithTrait(trait)
  return components.filter((component) => itemIds.includes(component.itemId))
}
