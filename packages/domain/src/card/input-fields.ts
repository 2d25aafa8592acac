import { getCatalogItem, type InputDefinition } from "../catalog"
import { type ResolvedInput, resolveInputs } from "../evaluation"
import { withInputs, withoutInput } from "../project"
import { createQuantity, formatRange, type Message } from "../units"
import type { CardField, FieldContext } from "./types"

/** The first unit of "50 kPa to 300 kPa". */
const REPEATED_UNIT_PATTERN = / (\S+)(?= to \S+ \1$)/

function describeSource(
  definition: InputDefinition,
  { origin, source }: ResolvedInput,
  { draft, project }: FieldContext,
): Message {
  if (source) return source
  // The generator stores its sizes as typed values, and they cannot be told from the learner's.
  if (origin === "typed" && draft.generatorKey) return ["Specified"]
  if (origin === "typed") return [definition.options ? "Chosen by you" : "Entered by you"]
  if (definition.options) return ["Default"]
  const range = formatRange(definition, definition.unit, project.units)
  return [`Default · ${range.replace(REPEATED_UNIT_PATTERN, "")}`]
}

function createInputField(
  definition: InputDefinition,
  input: ResolvedInput,
  context: FieldContext,
): CardField {
  const { draft, project } = context
  const { name, label, unit, min, max, step, options, presets, isDemand } = definition
  const isLocked = project.lockedInputs.includes(name)
  const source = isDemand || input.modelValue !== null ? "model" : "default"
  const base = {
    id: name,
    label,
    isLocked,
    hint: describeSource(definition, input, context),
    reset:
      input.origin === "typed" && !isLocked
        ? ({ source, draft: withoutInput(draft, name) } as const)
        : undefined,
  }
  const applyValue = (value: number): typeof draft => withInputs(draft, { [name]: value })

  if (!options) {
    return {
      ...base,
      type: "numeric",
      value: input.value,
      unit,
      min,
      max,
      step,
      presets,
      applyValue,
    }
  }
  return {
    ...base,
    type: "choice",
    choices: options.map((value) => ({ id: String(value), label: [createQuantity(value, unit)] })),
    selectedId: String(input.value),
    applyChoice: (choiceId) => applyValue(Number(choiceId)),
  }
}

/** One field for each input of the item's schema that has `role`. */
export function listInputFields(context: FieldContext, role: InputDefinition["role"]): CardField[] {
  const { draft, derivedInputs, project } = context
  const inputsByName = resolveInputs(draft, derivedInputs, project)
  return getCatalogItem(draft.itemId).inputSchema.flatMap((definition) => {
    const input = inputsByName[definition.name]
    return input && definition.role === role ? [createInputField(definition, input, context)] : []
  })
}
