import { getClimateZone, getLayerMaterial } from "../../reference"
import { createMessage, createQuantity, type Message, type Quantity } from "../../units"
import type { RValueEvaluation, ThermalLayer } from "../types"
import { describeInput } from "./describe-input"
import type { CheckWorking, DescribedInput } from "./types"

function createResistance(rsi: number): Quantity {
  return createQuantity(rsi, "thermalResistance")
}

function describeLayer(
  { materialId, thicknessM, rsi }: ThermalLayer,
  index: number,
): DescribedInput {
  const label = materialId ? getLayerMaterial(materialId).name : `Layer ${index + 1}`
  const thickness = thicknessM === undefined ? [] : [createQuantity(thicknessM, "thickness"), " · "]
  return describeInput(`layers[${index}]`, label, ...thickness, createResistance(rsi))
}

function describeRequirement({ inputs, computed }: RValueEvaluation): Message {
  const tableRow = `From the table, for a ${inputs.assembly} in zone ${inputs.climateZone}`
  if (inputs.assembly !== "wall") return [tableRow]
  return computed.continuousRsi > 0
    ? createMessage`${tableRow} with ${createResistance(computed.continuousRsi)} of continuous insulation`
    : [`${tableRow} with no continuous insulation`]
}

function interpretAssembly({ inputs, outcome }: RValueEvaluation): string {
  const finding =
    outcome === "pass"
      ? `This ${inputs.assembly} slows heat enough for its climate.`
      : `This ${inputs.assembly} lets too much heat through for its climate.`
  return inputs.assembly === "wall"
    ? `${finding} Rigid foam also covers the studs, so a wall with enough of it needs a lower total.`
    : finding
}

export function describeRValue(evaluation: RValueEvaluation): CheckWorking {
  const { inputs, computed } = evaluation
  const { city } = getClimateZone(inputs.climateZone)
  const terms = inputs.layers.flatMap((layer) => [" + ", createResistance(layer.rsi)]).slice(1)
  return {
    inputs: [
      describeInput("climateZone", "Climate zone", `${inputs.climateZone}, like ${city}`),
      ...inputs.layers.map(describeLayer),
    ],
    formula: [
      `The R-values of the layers must add up to at least the minimum for a ${inputs.assembly} in this climate zone.`,
    ],
    steps: [
      {
        label: "Sum of the layers",
        method: ["Heat crosses each layer in turn, so their resistances add"],
        arithmetic: inputs.layers.length > 1 ? terms : null,
        result: createResistance(computed.totalRsi),
      },
      {
        label: "Minimum required",
        method: describeRequirement(evaluation),
        arithmetic: null,
        result: createResistance(computed.requiredRsi),
      },
    ],
    interpretation: [interpretAssembly(evaluation)],
    practice: [
      "Heat also flows through studs and joists and rides on leaking air, and this sum ignores both, along with the air films. The energy code counts only the insulation’s labelled R-value, or the U-factor of the whole assembly, and a designer also checks for condensation.",
    ],
  }
}
