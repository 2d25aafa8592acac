import { getCatalogItem, getItemNoun } from "../catalog"
import type { CheckEvaluation } from "../checks"
import { evaluateComponent } from "../evaluation"
import type { DerivedInputs, HouseSettings } from "../project"
import { createQuantity, type Message } from "../units"
import { findConflictRegion } from "./conflict-region"
import { reduceSize } from "./standard-sizes"
import type { ConflictPair, ResolutionPlan } from "./types"

/** The criterion that governs afterwards, such as "842 fpm → 1,146 fpm, FAIL". */
function describeConsequence(before: CheckEvaluation, after: CheckEvaluation): Message {
  const outcome = after.outcome.toUpperCase()
  const criterion = after.criteria.find(({ utilization }) => utilization === after.utilization)
  const previous = before.criteria.find(({ id }) => id === criterion?.id)
  if (!criterion || !previous) return [outcome]

  const value = createQuantity(criterion.value, criterion.kind)
  const comparison =
    previous.limit === criterion.limit
      ? [createQuantity(previous.value, criterion.kind), " → ", value]
      : [value, " against a limit of ", createQuantity(criterion.limit, criterion.kind)]
  return [...comparison, `, ${outcome}`]
}

/** Takes component A down one standard size. `derivedInputs` are the model's values for it. */
export function planResize(
  settings: HouseSettings,
  { componentA, componentB }: ConflictPair,
  derivedInputs: DerivedInputs,
): ResolutionPlan {
  const reduction = reduceSize(componentA)
  if (!reduction) {
    const noun = getItemNoun(componentA.itemId)
    const reason = getCatalogItem(componentA.itemId).body.sizedBy
      ? `The ${noun} is already the smallest standard size.`
      : `The ${noun} has no smaller standard size.`
    return { isAvailable: false, reason: [reason] }
  }

  const { preview, sizeChange } = reduction
  const before = evaluateComponent(componentA, derivedInputs, settings)
  const after = evaluateComponent(preview, derivedInputs, settings)
  return {
    isAvailable: true,
    preview,
    description:
      before && after ? [...sizeChange, "\n", ...describeConsequence(before, after)] : sizeChange,
    clearsOverlap: findConflictRegion(settings, preview, componentB) === null,
  }
}
