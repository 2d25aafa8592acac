import { catalogItems } from "./catalog-items"
import type { ItemId } from "./item-ids"
import type { ItemTrait } from "./item-trait"
import type { CatalogItem } from "./types"

const itemsById = new Map<string, CatalogItem>(catalogItems.map((item) => [item.id, item]))

const itemIdsByTrait = new Map<ItemTrait, readonly ItemId[]>()
for (const item of catalogItems) {
  for (const trait of item.traits) {
    itemIdsByTrait.set(trait, [...getItemIdsWithTrait(trait), item.id])
  }
}

export function getCatalogItem(itemId: ItemId): CatalogItem {
  const item = itemsById.get(itemId)
  if (!item) throw new RangeError(`itemId must name a catalog item, received "${itemId}"`)
  return item
}

export function hasTrait(itemId: ItemId, trait: ItemTrait): boolean {
  return getCatalogItem(itemId).traits.includes(trait)
}

export function getItemIdsWithTrait(trait: ItemTrait): readonly ItemId[] {
  return itemIdsByTrait.get(trait) ?? []
}
