import { groupValues } from "@housewright/domain/collections"
import type { ComponentIndex, RuleFlag } from "@housewright/domain/project"

export interface ListedFlag extends RuleFlag {
  readonly componentCount: number
}

/** A prerequisite is missing for every component of an item at once, so those flags share a row. */
export function groupFlags(flags: readonly RuleFlag[], index: ComponentIndex): ListedFlag[] {
  const groups = groupValues(flags, ({ id, ruleId, componentId }) =>
    ruleId === "missing-prerequisite" ? index.componentsById.get(componentId)?.itemId : id,
  )
  return [...groups.values()].flatMap((group) =>
    group.slice(0, 1).map((flag) => ({ ...flag, componentCount: group.length })),
  )
}
