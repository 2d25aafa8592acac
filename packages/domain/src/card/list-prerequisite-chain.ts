import { type CatalogItem, getCatalogItem } from "../catalog"
import { type ComponentIndex, findMissingPrerequisiteGroups } from "../project"

/**
 * The first missing prerequisite of `item`, then that item's, and so on. The last one has all of
 * its own prerequisites. The catalog has no prerequisite cycle, so the chain ends.
 */
export function listPrerequisiteChain(item: CatalogItem, index: ComponentIndex): CatalogItem[] {
  const prerequisiteId = findMissingPrerequisiteGroups(item, index)[0]?.[0]
  if (!prerequisiteId) return []
  const prerequisite = getCatalogItem(prerequisiteId)
  return [prerequisite, ...listPrerequisiteChain(prerequisite, index)]
}
