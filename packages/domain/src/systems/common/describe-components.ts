import { getItemNoun, type ItemId } from "../../catalog"
import { groupValues } from "../../collections"
import type { PlacedComponent } from "../../project"
import { formatCount, joinPhrases } from "../../units"

export interface ItemCount {
  readonly itemId: ItemId
  readonly count: number
}

/** As in "2 toilets and 1 bathtub". */
export function describeItemCounts(itemCounts: readonly ItemCount[]): string {
  const phrases = itemCounts.map(({ itemId, count }) => formatCount(count, getItemNoun(itemId)))
  return joinPhrases(phrases, "and")
}

export function describeComponents(components: readonly PlacedComponent[]): string {
  const itemCounts: ItemCount[] = []
  groupValues(components, (component) => component.itemId).forEach((instances, itemId) => {
    itemCounts.push({ itemId, count: instances.length })
  })
  return describeItemCounts(itemCounts)
}
