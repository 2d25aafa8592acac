import { findInputDefinition } from "../../catalog"
import type { FootingEvaluation } from "../../checks"
import { type ComponentDraft, withInputs } from "../../project"
import { createMessage, isAtMost, roundUpToMultiple, type UnitSystem } from "../../units"
import { roundLength } from "./round-length"
import type { Hint } from "./types"

export function findFootingHint(
  draft: ComponentDraft,
  { inputs, computed }: FootingEvaluation,
  unitSystem: UnitSystem,
): Hint {
  const { lengthsM, text } = roundLength(computed.requiredWidthM, roundUpToMultiple)
  const widthM = lengthsM[unitSystem]
  if (isAtMost(widthM, findInputDefinition(draft.itemId, "widthM")?.max ?? 0)) {
    return {
      message: createMessage`Increase footing width to at least ${text}.`,
      draft: withInputs(draft, { widthM }),
    }
  }
  const support = inputs.isSquarePad
    ? "another post on its own pad"
    : "a bearing wall or a line of posts"
  return {
    message: createMessage`This footing would have to be ${text} wide. Add ${support} to share the load.`,
    draft: null,
  }
}
