import { getCatalogItem, type InputDefinition } from "../catalog"
import { AIRFLOW_RATE_TEXT } from "../checks"
import type { ComponentDraft, DerivedInput, DerivedInputs, HouseSettings } from "../project"
import { AIRFLOW_M3_PER_S_PER_M2, getClimateZone, getWireGaugeForBreaker } from "../reference"
import { createMessage, createQuantity, isAtLeast, type Message } from "../units"

export interface ResolvedInput {
  readonly value: number
  readonly origin: "typed" | "model" | "design" | "default"
  /** Where `value` comes from. Null for a typed value or a default. */
  readonly source: Message | null
  /** The model's value, even when a typed or design value overrides it. */
  readonly modelValue: number | null
}

export type ResolvedInputs = Readonly<Record<string, ResolvedInput>>

const DESIGN_SOURCE: Message = ["Sized for the finished house"]

/** Model values that need no other component. Each depends only on inputs listed before it. */
function deriveOwnInput(
  name: string,
  draft: ComponentDraft,
  { breakerRatingA, areaServedM2 }: ResolvedInputs,
  settings: HouseSettings,
): DerivedInput | undefined {
  if (name === "peakSunHours") {
    const { peakSunHours, city } = getClimateZone(settings.climateZone)
    return { value: peakSunHours, source: [`Zone ${settings.climateZone}, like ${city}`] }
  }
  if (name === "wireGaugeAwg" && breakerRatingA) {
    return {
      value: getWireGaugeForBreaker(breakerRatingA.value),
      source: createMessage`Follows the ${createQuantity(breakerRatingA.value, "current")} breaker`,
    }
  }
  if (name === "airflowM3PerS" && areaServedM2) {
    // A default area says nothing about the house, so a typed airflow is not compared with it.
    if (areaServedM2.origin === "default" && draft.inputs[name] !== undefined) return undefined
    return {
      value: areaServedM2.value * AIRFLOW_M3_PER_S_PER_M2,
      source: createMessage`${AIRFLOW_RATE_TEXT} of the area served`,
    }
  }
  return undefined
}

function resolveInput(
  definition: InputDefinition,
  draft: ComponentDraft,
  modelInput: DerivedInput | undefined,
): ResolvedInput {
  const modelValue = modelInput?.value ?? null
  const typedValue = draft.inputs[definition.name]
  if (typedValue !== undefined)
    return { value: typedValue, origin: "typed", source: null, modelValue }

  const designValue = draft.designInputs?.[definition.name]
  if (designValue !== undefined && !(modelInput && isAtLeast(modelInput.value, designValue))) {
    return { value: designValue, origin: "design", source: DESIGN_SOURCE, modelValue }
  }
  if (modelInput)
    return { value: modelInput.value, origin: "model", source: modelInput.source, modelValue }
  return { value: definition.default, origin: "default", source: null, modelValue }
}

/**
 * The value in force for each input of the item's schema: the typed value, else the larger of the
 * design and model values, else the catalog default.
 */
export function resolveInputs(
  draft: ComponentDraft,
  derivedInputs: DerivedInputs,
  settings: HouseSettings,
): ResolvedInputs {
  const inputsByName: Record<string, ResolvedInput> = {}
  for (const definition of getCatalogItem(draft.itemId).inputSchema) {
    const { name } = definition
    const modelInput = derivedInputs[name] ?? deriveOwnInput(name, draft, inputsByName, settings)
    inputsByName[name] = resolveInput(definition, draft, modelInput)
  }
  return inputsByName
}

export function getResolvedValue(inputsByName: ResolvedInputs, name: string): number {
  const input = inputsByName[name]
  if (!input) {
    const names = Object.keys(inputsByName).join(", ")
    throw new RangeError(`name must be one of ${names}, received "${name}"`)
  }
  return input.value
}
