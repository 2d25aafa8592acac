import { getCatalogItem } from "../catalog"
import { resolveInputs } from "../evaluation"
import type { HouseSettings, RuleFlag } from "../project"
import { createQuantity, isAtLeast, type Message } from "../units"
import { createFlag } from "./create-flag"
import type { CheckedComponent, CheckGroup, RuleContext } from "./types"

function describeShortfalls(
  { component, derivedInputs }: CheckedComponent,
  settings: HouseSettings,
): Message {
  const typedDemands = getCatalogItem(component.itemId).inputSchema.filter(
    ({ name, isDemand }) => isDemand && component.inputs[name] !== undefined,
  )
  if (typedDemands.length === 0) return []
  const resolvedInputs = resolveInputs(component, derivedInputs, settings)
  return typedDemands.flatMap(({ name, label, unit }) => {
    const { value = 0, modelValue = null } = resolvedInputs[name] ?? {}
    if (modelValue === null || isAtLeast(value, modelValue)) return []
    return [
      `${label}: you typed `,
      createQuantity(value, unit),
      ", below the model’s ",
      createQuantity(modelValue, unit),
      ". ",
    ]
  })
}

function flagShortfalls({ checkedComponents }: CheckGroup, settings: HouseSettings): RuleFlag[] {
  return checkedComponents.flatMap((checked) => {
    const shortfalls = describeShortfalls(checked, settings)
    if (shortfalls.length === 0) return []
    return createFlag("typed-demand-below-model", checked.component, {
      severity: "error",
      message: [...shortfalls, "That can hide an overload."],
      remedy: ["Choose “Use model” on its card, or take some of the real load off it."],
      action: { type: "openCard" },
      dueStep: null,
    })
  })
}

export function flagTypedDemandsBelowModel({
  checkGroups,
  settings,
  callMemoized,
}: RuleContext): RuleFlag[] {
  return checkGroups.flatMap((group) => callMemoized(flagShortfalls, group, settings))
}
