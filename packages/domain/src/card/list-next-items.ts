import { type CatalogItem, catalogItems, getAlternativeItemIds, getCatalogItem } from "../catalog"
import type { ProjectDocument } from "../commands"
import { findMissingPrerequisiteGroups, hasPlacedTrait } from "../project"
import { listPrerequisiteChain } from "./list-prerequisite-chain"

const NEXT_ITEM_COUNT = 3

const itemsInBuildOrder = [...catalogItems].sort(
  (first, second) => first.sequenceOrder - second.sequenceOrder,
)

/**
 * Unplaced items whose prerequisites exist: what the latest placement still lacks, then what follows
 * it in build order. Skipped items come last, and the other kind of foundation or roof is left out.
 */
export function listNextItems({ components, analysis: { index } }: ProjectDocument): CatalogItem[] {
  // After the lot, an item without prerequisites is rough-in work, which is due once walls stand.
  const readyItems = itemsInBuildOrder.filter(
    (item, itemIndex) =>
      (itemIndex === 0 || item.prerequisites.length > 0 || hasPlacedTrait(index, "wall")) &&
      ![item.id, ...getAlternativeItemIds(item.id)].some((id) =>
        index.componentsByItemId.has(id),
      ) &&
      findMissingPrerequisiteGroups(item, index).length === 0,
  )
  const latestComponent = components.at(-1)
  if (!latestComponent) return readyItems

  const latestItem = getCatalogItem(latestComponent.itemId)
  const nextItems = new Set([
    ...listPrerequisiteChain(latestItem, index).slice(-1),
    ...readyItems.filter((item) => item.sequenceOrder > latestItem.sequenceOrder),
    ...readyItems,
  ])
  return [...nextItems].slice(0, NEXT_ITEM_COUNT)
}
