import type { ItemId, ItemTrait } from "../../catalog"
import type { CheckType } from "../../checks"
import {
  type CheckResult,
  type PlacedComponent,
  selectByItemIds,
  selectByTrait,
} from "../../project"
import type { Attempt } from "../types"

type ResultOfType<Type extends CheckType> = Extract<CheckResult, { checkType: Type }>

export function selectPlaced({ analysis }: Attempt, ...itemIds: ItemId[]): PlacedComponent[] {
  return selectByItemIds(analysis.index, itemIds)
}

/** The starting components with these ids, leaving out any that are no longer as given. */
export function selectRetained(
  { retainedById }: Attempt,
  startingIds: readonly string[],
): PlacedComponent[] {
  return startingIds.flatMap((startingId) => retainedById.get(startingId) ?? [])
}

/** The components with `trait` that the learner added, or that the challenge lets them replace. */
export function selectAdded(
  { analysis, retainedById }: Attempt,
  trait: ItemTrait,
): PlacedComponent[] {
  const retainedComponents = new Set(retainedById.values())
  return selectByTrait(analysis.index, trait).filter(
    (component) => !retainedComponents.has(component),
  )
}

export function selectResults<Type extends CheckType>(
  { resultsByComponentId }: Attempt,
  components: readonly PlacedComponent[],
  checkType: Type,
): ResultOfType<Type>[] {
  return components
    .map(({ id }) => resultsByComponentId.get(id))
    .filter((result): result is ResultOfType<Type> => result?.checkType === checkType)
}
