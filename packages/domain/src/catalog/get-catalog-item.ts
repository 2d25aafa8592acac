import { appendToGroup } from "../collections"
import { catalogItems } from "./catalog-items"
import type { ItemId } from "./item-ids"
import type { ItemTrait } from "./item-trait"
import type { CatalogItem, InputDefinition, OptionDefinition } from "./types"

const itemsById = new Map<string, CatalogItem>(catalogItems.map((item) => [item.id, item]))

const itemIdsByTrait = new Map<ItemTrait, ItemId[]>()
for (const item of catalogItems) {
  for (const trait of item.traits) appendToGroup(itemIdsByTrait, trait, item.id)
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

export function findInputDefinition(itemId: ItemId, name: string): InputDefinition | undefined {
  return getCatalogItem(itemId).inputSchema.find((input) => input.name === name)
}

export function findOptionDefinition(itemId: ItemId, name: string): OptionDefinition | undefined {
  return getCatalogItem(itemId).optionSchema.find((option) => option.name === name)
}
