import type { InputDefinition, OptionDefinition } from "../types"

type InputRange = Pick<InputDefinition, "default" | "min" | "max" | "step">
type InputIdentity = Pick<InputDefinition, "name" | "label" | "unit">

/** A dimension that the learner chooses, shown in m or ft. */
export function defineLength(name: string, label: string, range: InputRange): InputDefinition {
  return { name, label, unit: "length", role: "design", ...range }
}

/** A small dimension that the learner chooses, shown in mm or in. */
export function defineThickness(name: string, label: string, range: InputRange): InputDefinition {
  return { name, label, unit: "thickness", role: "design", ...range }
}

export function defineStandardSize(
  identity: InputIdentity,
  options: readonly number[],
  defaultValue: number,
): InputDefinition {
  return {
    ...identity,
    role: "design",
    default: defaultValue,
    min: Math.min(...options),
    max: Math.max(...options),
    step: 1,
    options,
  }
}

/** A load that the model derives from the rest of the house unless the learner types one. */
export function defineDemand(identity: InputIdentity, range: InputRange): InputDefinition {
  return { ...identity, ...range, role: "given", isDemand: true }
}

export function defineOption(
  name: string,
  label: string,
  labelsById: Readonly<Record<string, string>>,
  defaultId: string,
): OptionDefinition {
  const choices = Object.entries(labelsById).map(([id, text]) => ({
    id,
    label: { metric: text, imperial: text },
  }))
  return { name, label, default: defaultId, choices }
}

export const facingOption = defineOption(
  "facing",
  "Faces",
  { north: "North", east: "East", south: "South", west: "West" },
  "south",
)
