import { type CatalogItem, getCatalogItem, type ItemId } from "../catalog"
import { findMissingPrerequisiteGroups, type PlacedComponent, type RuleFlag } from "../project"
import { getItemNoun, joinPhrases } from "../systems"
import { createFlag, suggestFirstItem } from "./create-flag"
import type { RuleContext } from "./types"

function flagInstances(
  item: CatalogItem,
  instances: readonly PlacedComponent[],
  missingGroups: readonly (readonly ItemId[])[],
): RuleFlag[] {
  const phrases = missingGroups.map((group) => joinPhrases(group.map(getItemNoun), "or"))
  const reasons = missingGroups.flatMap(
    (group) => item.prerequisiteReasons[item.prerequisites.indexOf(group)] ?? [],
  )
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

export function flagMissingPrerequisites({ index, callMemoized }: RuleContext): RuleFlag[] {
  const flags: RuleFlag[] = []
  index.componentsByItemId.forEach((instances, itemId) => {
    const item = getCatalogItem(itemId)
    const missingGroups = findMissingPrerequisiteGroups(item, index)
    if (missingGroups.length > 0)
      flags.push(...callMemoized(flagInstances, item, instances, missingGroups))
  })
  return flags
}
