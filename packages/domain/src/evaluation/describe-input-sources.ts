import { getCatalogItem, type InputDefinition } from "../catalog"
import type { ComponentDraft, DerivedInputs, HouseSettings } from "../project"
import { createMessage, createQuantity, isAtLeast, isAtMost, type Message } from "../units"
import { type ResolvedInput, resolveInputs } from "./resolve-inputs"

export interface InputSource {
  readonly message: Message
  /** True when the learner has changed the problem itself, such as the soil or a load. */
  readonly isChangedGiven: boolean
}

function describeSource(definition: InputDefinition, input: ResolvedInput): InputSource | null {
  if (input.source) return { message: input.source, isChangedGiven: false }
  const baseline = input.modelValue ?? definition.default
  const isUnchanged = isAtMost(input.value, baseline) && isAtLeast(input.value, baseline)
  if (definition.role !== "given" || isUnchanged) return null
  const baselineName = input.modelValue === null ? "the default of" : "the model’s"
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
    const source = input && describeSource(definition, input)
    if (source) sourcesByName[definition.name] = source
  }
  return sourcesByName
}
