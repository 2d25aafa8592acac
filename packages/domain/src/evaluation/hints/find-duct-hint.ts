import { checkDuct, type DuctEvaluation } from "../../checks"
import { type ComponentDraft, getSelectedOption, withOptions } from "../../project"
import { ductSizes, getDuctSize } from "../../reference"
import { createMessage, createQuantity } from "../../units"
import type { Hint } from "./types"

const MAX_AREA_M2 = Math.max(...ductSizes.map((size) => size.areaM2))

export function findDuctHint(draft: ComponentDraft, { inputs, computed }: DuctEvaluation): Hint {
  const { shape } = getDuctSize(getSelectedOption(draft, "ductSize"))
  const largerSizes = ductSizes.filter(({ areaM2 }) => areaM2 > inputs.areaM2)
  const sameShapeSizes = largerSizes.filter((size) => size.shape === shape)
  const size = [...sameShapeSizes, ...largerSizes].find(
    ({ areaM2 }) => checkDuct({ ...inputs, areaM2 }).outcome === "pass",
  )
  if (!size) {
    const runCount = createQuantity(Math.ceil(computed.requiredAreaM2 / MAX_AREA_M2), "count")
    return {
      message: createMessage`No listed duct is large enough. Split the air among at least ${runCount} separate runs.`,
      draft: null,
    }
  }
  return {
    message: createMessage`Increase the duct to ${size.name}.`,
    draft: withOptions(draft, { ductSize: size.id }),
  }
}
