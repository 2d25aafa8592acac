import { getCatalogItem, type InputDefinition } from "../catalog"
import type { ComponentDraft, DerivedInputs, HouseSettings } from "../project"
import { getClimateZone } from "../reference"
import { createMessage, createQuantity, isAtLeast, isAtMost, type Message } from "../units"
import { type ResolvedInput, resolveInputs } from "./resolve-inputs"

export interface InputSource {
  readonly message: Message
  /** True when the learner has changed the problem itself, such as the soil or a load. */
  readonly isChangedGiven: boolean
}

function describeSource(
  definition: InputDefinition,
  input: ResolvedInput,
  modelValue: number | null,
): InputSource | null {
  const baseline = modelValue ?? definition.default
  const isAtBaseline = isAtMost(input.value, baseline) && isAtLeast(input.value, baseline)
  if (definition.role !== "given" || input.origin === "design" || isAtBaseline) {
    return input.source && { message: input.source, isChangedGiven: false }
  }
  const baselineName = modelValue === null ? "the default of" : "the model’s"
  return {
    message: createMessage`Changed from ${baselineName} ${createQuantity(baseline, definition.unit)}`,
    isChangedGiven: true,
  }
}

/** By input name: where a value comes from, or that a given differs from its default. */
export function describeInputSources(
  draft: ComponentDraft,
  derivedInputs: DerivedInputs,
  settings: HouseSettings,
): Readonly<Record<string, InputSource>> {
  const inputsByName = resolveInputs(draft, derivedInputs, settings)
  const sourcesByName: Record<string, InputSource> = {}
  if (derivedInputs.spanM) {
    sourcesByName.spanM = { message: derivedInputs.spanM.source, isChangedGiven: false }
  }
  for (const definition of getCatalogItem(draft.itemId).inputSchema) {
    const input = inputsByName[definition.name]
    // Derived sun hours are a value typed on a connected component, so they are no baseline.
    const modelValue =
      definition.name === "peakSunHours"
        ? getClimateZone(settings.climateZone).peakSunHours
        : input?.modelValue
    const source = input && describeSource(definition, input, modelValue ?? null)
    if (source) sourcesByName[definition.name] = source
  }
  return sourcesByName
}
