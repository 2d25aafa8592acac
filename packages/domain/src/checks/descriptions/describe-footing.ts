import { createMessage, createQuantity } from "../../units"
import type { FootingEvaluation } from "../types"
import { describeInput } from "./describe-input"
import type { CheckWorking } from "./types"

const PRACTICE =
  "A real footing is also designed for settlement, frost depth, off-centre loads and the strength of its concrete, and a soil investigation sets the allowable pressure. Here the load includes the footing’s own weight."

export function describeFooting({ inputs, computed, outcome }: FootingEvaluation): CheckWorking {
  const width = createQuantity(inputs.widthM, "decimalLength")
  const wallLoad = createQuantity(inputs.wallLoadKnPerM, "lineLoad")
  const postLoad = createQuantity(inputs.wallLoadKnPerM * inputs.widthM, "force")
  const allowablePressure = createQuantity(inputs.allowablePressureKpa, "pressure")
  const variant = inputs.isSquarePad
    ? {
        loadInput: describeInput("columnLoadKn", "Post load", postLoad),
        quotient: "Post load divided by the area of the pad",
        pressure: { method: ["q = P ÷ B²"], arithmetic: createMessage`${postLoad} ÷ (${width})²` },
        width: {
          method: ["B = √(P ÷ allowable q)"],
          arithmetic: createMessage`√(${postLoad} ÷ ${allowablePressure})`,
        },
      }
    : {
        loadInput: describeInput("wallLoadKnPerM", "Wall load", wallLoad),
        quotient: "Wall load divided by footing width",
        pressure: { method: ["q = w ÷ B"], arithmetic: createMessage`${wallLoad} ÷ ${width}` },
        width: {
          method: ["B = w ÷ allowable q"],
          arithmetic: createMessage`${wallLoad} ÷ ${allowablePressure}`,
        },
      }
  return {
    inputs: [
      variant.loadInput,
      describeInput("widthM", "Footing width", createQuantity(inputs.widthM, "length")),
      describeInput("allowablePressureKpa", "Allowable soil pressure", allowablePressure),
    ],
    formula: [`${variant.quotient} must not exceed the allowable soil pressure.`],
    steps: [
      {
        label: "Pressure on the soil",
        ...variant.pressure,
        result: createQuantity(computed.bearingPressureKpa, "pressure"),
      },
      {
        label: "Width needed",
        ...variant.width,
        result: createQuantity(computed.requiredWidthM, "decimalLength"),
      },
    ],
    interpretation: [
      outcome === "pass"
        ? "The footing spreads its load over enough soil."
        : "This footing is too narrow for the soil, so it would settle and crack what stands on it.",
    ],
    practice: [PRACTICE],
  }
}
