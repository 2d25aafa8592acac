import { sumValues } from "../collections"
import { ASSEMBLY_KINDS, getRequiredRsi } from "../reference"
import { assertNonNegative, assertOneOf } from "./assert-arguments"
import { createVerdict, requireAtLeast } from "./criteria"
import type { RValueEvaluation, RValueInputs, ThermalLayer } from "./types"

function sumRsi(layers: readonly ThermalLayer[]): number {
  return sumValues(layers, (layer) => layer.rsi)
}

/** The sum of the layers against the minimum for the assembly and climate zone. */
export function checkRValue(inputs: RValueInputs): RValueEvaluation {
  const { assembly, climateZone, layers } = inputs
  assertOneOf("assembly", assembly, ASSEMBLY_KINDS)
  layers.forEach(({ rsi }, index) => assertNonNegative({ [`layers[${index}].rsi`]: rsi }))

  const totalRsi = sumRsi(layers)
  const continuousRsi = sumRsi(layers.filter((layer) => layer.isContinuous))
  const requiredRsi = getRequiredRsi(assembly, climateZone, continuousRsi)
  return {
    checkType: "rValue",
    inputs,
    computed: { totalRsi, continuousRsi, requiredRsi },
    ...createVerdict([
      requireAtLeast("thermalResistance", "thermalResistance", totalRsi, requiredRsi),
    ]),
  }
}
