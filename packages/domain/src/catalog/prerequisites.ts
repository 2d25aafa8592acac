import type { ItemId } from "./item-ids"
import type { CatalogItem } from "./types"

type PrerequisiteGroup = CatalogItem["prerequisites"][number]

/** The groups of `item.prerequisites` that have no member in `itemIds`. */
export function listUnmetPrerequisites(
  item: CatalogItem,
  itemIds: Pick<ReadonlySet<ItemId>, "has">,
): PrerequisiteGroup[] {
  return item.prerequisites.filter((group) => !group.some((itemId) => itemIds.has(itemId)))
}

export function getPrerequisiteReason(item: CatalogItem, group: PrerequisiteGroup): string {
  return item.prerequisiteReasons[item.prerequisites.indexOf(group)] ?? ""
}
