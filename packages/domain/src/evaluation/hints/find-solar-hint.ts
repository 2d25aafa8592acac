import { checkSolar, type SolarEvaluation, type SolarInputs } from "../../checks"
import { type ComponentDraft, withInputs } from "../../project"
import { INVERTER_SIZES_KW, SOLAR_MODULE_KW } from "../../reference"
import { createMessage, createQuantity, roundUpToMultiple } from "../../units"
import type { Hint } from "./types"

const MIN_INVERTER_KW = Math.min(...INVERTER_SIZES_KW)
const MIN_ARRAY_KW = roundUpToMultiple(MIN_INVERTER_KW, SOLAR_MODULE_KW)

/** The passing size that is nearest to the current one. */
function findInverterSize(inputs: SolarInputs): number | undefined {
  const sizesKw = INVERTER_SIZES_KW.filter(
    (inverterKwAc) => checkSolar({ ...inputs, inverterKwAc }).outcome === "pass",
  )
  return sizesKw.at(inputs.inverterKwAc > inputs.arrayKwDc ? -1 : 0)
}

export function findSolarHint(draft: ComponentDraft, { inputs }: SolarEvaluation): Hint {
  const inverterKwAc = findInverterSize(inputs)
  if (inverterKwAc !== undefined) {
    return {
      message: createMessage`Change the inverter to ${createQuantity(inverterKwAc, "power")}.`,
      draft: withInputs(draft, { inverterKwAc }),
    }
  }
  if (inputs.arrayKwDc < MIN_ARRAY_KW) {
    const arraySize = createQuantity(MIN_ARRAY_KW, "power")
    const inverterSize = createQuantity(MIN_INVERTER_KW, "power")
    return {
      message: createMessage`No inverter is this small. Use a ${arraySize} array with a ${inverterSize} inverter.`,
      draft: withInputs(draft, { arrayKwDc: MIN_ARRAY_KW, inverterKwAc: MIN_INVERTER_KW }),
    }
  }
  return {
    message: [
      "No listed inverter is large enough. Divide the array in two, each with its own inverter.",
    ],
    draft: null,
  }
}
