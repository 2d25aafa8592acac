import { checkDrainPipe, type DrainPipeEvaluation } from "../../checks"
import { type ComponentDraft, withInputs } from "../../project"
import { DRAIN_DIAMETERS_MM } from "../../reference"
import { createMessage, createQuantity } from "../../units"
import type { Hint } from "./types"

export function findDrainHint(draft: ComponentDraft, { inputs }: DrainPipeEvaluation): Hint {
  const nominalDiameterMm = DRAIN_DIAMETERS_MM.find(
    (diameterMm) => checkDrainPipe({ ...inputs, nominalDiameterMm: diameterMm }).outcome === "pass",
  )
  if (nominalDiameterMm === undefined) {
    return {
      message: [
        "No listed pipe drains this much. Add a second drain and move some fixtures to it.",
      ],
      draft: null,
    }
  }
  return {
    message: createMessage`Increase the pipe size to ${createQuantity(nominalDiameterMm, "pipeSize")}.`,
    draft: withInputs(draft, { nominalDiameterMm }),
  }
}
