import {
  type CatalogItem,
  getCatalogItem,
  getItemNoun,
  getPrerequisiteReason,
  type ItemId,
  listUnmetPrerequisites,
} from "../catalog"
import {
  findMissingPrerequisiteGroups,
  type PlacedComponent,
  type RuleFlag,
  selectByItemIds,
} from "../project"
import { joinPhrases } from "../units"
import { createFlag, suggestFirstItem } from "./create-flag"
import type { RuleContext } from "./types"

function flagInstances(
  item: CatalogItem,
  instances: readonly PlacedComponent[],
  missingGroups: readonly (readonly ItemId[])[],
): RuleFlag[] {
  const phrases = missingGroups.map((group) => joinPhrases(group.map(getItemNoun), "or"))
  const reasons = missingGroups.map((group) => getPrerequisiteReason(item, group))
  const { action } = suggestFirstItem(missingGroups.flat())
  return instances.map((component) =>
    createFlag("missing-prerequisite", component, {
      severity: "error",
      message: [`Missing what must come first: ${phrases.join("; ")}.`],
      remedy: [[...reasons, "Place what is missing."].join(" ")],
      action,
      dueStep: null,
    }),
  )
}

function listItemsLackingPrerequisites(placedItemIds: readonly ItemId[]): CatalogItem[] {
  const placedIds = new Set(placedItemIds)
  return placedItemIds
    .map(getCatalogItem)
    .filter((item) => listUnmetPrerequisites(item, placedIds).length > 0)
}

export function flagMissingPrerequisites({ index, callMemoized }: RuleContext): RuleFlag[] {
  const items = callMemoized(listItemsLackingPrerequisites, [...index.componentsByItemId.keys()])
  return items.flatMap((item) =>
    callMemoized(
      flagInstances,
      item,
      selectByItemIds(index, [item.id]),
      findMissingPrerequisiteGroups(item, index),
    ),
  )
}
