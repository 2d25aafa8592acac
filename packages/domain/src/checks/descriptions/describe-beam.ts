import { getBeamSection } from "../../reference"
import { createMessage, createQuantity, type UnitText } from "../../units"
import { SPAN_PER_DEFLECTION } from "../check-beam"
import type { BeamEvaluation, BeamInputs } from "../types"
import { describeInput } from "./describe-input"
import type { CalculationStep, CheckWorking, DescribedInput } from "./types"

const BENDING_UNIT_FACTOR: UnitText = { metric: "1,000", imperial: "12" }
const DEFLECTION_UNIT_FACTOR: UnitText = { metric: "100,000,000", imperial: "1,728" }
const SHEAR_UNIT_TERM: UnitText = { metric: " × 1,000", imperial: "" }
const SHEAR_UNIT_NOTE: UnitText = { metric: ", and 1,000 converts the units", imperial: "" }

const BEAM_PRACTICE = `An engineer also checks bearing at the supports, sideways buckling, point loads, creep and the connections. Codes apply span ÷ ${SPAN_PER_DEFLECTION} to the live load alone, so using the whole load here is stricter.`
const FRAMING_PRACTICE = `Builders read these spans from code tables made with the same formulas, and also mind bearing, notches, holes and vibration. Rafters and ceiling joists may sag more than span ÷ ${SPAN_PER_DEFLECTION}, and snow and wind loads depend on the site.`

function listLoadInputs({ framing, loadKnPerM }: BeamInputs): DescribedInput[] {
  if (!framing)
    return [describeInput("loadKnPerM", "Load, w", createQuantity(loadKnPerM, "lineLoad"))]
  return [
    describeInput("spacingM", "Spacing", createQuantity(framing.spacingM, "thickness")),
    describeInput("liveLoadKpa", "Live load", createQuantity(framing.liveLoadKpa, "pressure")),
    describeInput("deadLoadKpa", "Dead load", createQuantity(framing.deadLoadKpa, "pressure")),
  ]
}

function listSectionInputs(inputs: BeamInputs): DescribedInput[] {
  const properties = [
    ["sectionModulusM3", "Section modulus, S", "sectionModulus"],
    ["momentOfInertiaM4", "Moment of inertia, I", "momentOfInertia"],
    ["shearAreaM2", "Shear area, Av", "sectionArea"],
    ["elasticModulusMpa", "Modulus of elasticity, E", "stress"],
    ["allowableBendingMpa", "Allowable bending, Fb", "stress"],
    ["allowableShearMpa", "Allowable shear, Fv", "stress"],
  ] as const
  const { sectionId } = inputs
  return [
    ...(sectionId ? [describeInput("section", "Section", getBeamSection(sectionId).name)] : []),
    ...properties.map(([name, label, kind]) =>
      describeInput(name, label, createQuantity(inputs[name], kind)),
    ),
  ]
}

function listFramingSteps({
  framing,
  loadKnPerM,
  deflectionLoadKnPerM,
}: BeamInputs): CalculationStep[] {
  if (!framing) return []
  const spacing = createQuantity(framing.spacingM, "decimalLength")
  const liveLoad = createQuantity(framing.liveLoadKpa, "pressure")
  const deadLoad = createQuantity(framing.deadLoadKpa, "pressure")
  return [
    {
      label: "Load on one member",
      method: ["w = (live + dead) × spacing"],
      arithmetic: createMessage`(${liveLoad} + ${deadLoad}) × ${spacing}`,
      result: createQuantity(loadKnPerM, "lineLoad"),
    },
    {
      label: "Live load on one member",
      method: ["Only the live load counts toward sag"],
      arithmetic: createMessage`${liveLoad} × ${spacing}`,
      result: createQuantity(deflectionLoadKnPerM, "lineLoad"),
    },
  ]
}

function listSectionSteps({
  sectionId,
  allowableBendingMpa,
  framing,
}: BeamInputs): CalculationStep[] {
  if (sectionId === undefined) return []
  const { referenceBendingMpa } = getBeamSection(sectionId)
  if (referenceBendingMpa === allowableBendingMpa) return []
  const factor = createQuantity(allowableBendingMpa / referenceBendingMpa, "ratio")
  return [
    {
      label: "Bending stress allowed",
      method: [`Fb = table value × a factor for size${framing ? " and for sharing the load" : ""}`],
      arithmetic: createMessage`${createQuantity(referenceBendingMpa, "stress")} × ${factor}`,
      result: createQuantity(allowableBendingMpa, "stress"),
    },
  ]
}

function listMemberSteps({ inputs, computed }: BeamEvaluation): CalculationStep[] {
  const span = createQuantity(inputs.spanM, "decimalLength")
  const load = createQuantity(inputs.loadKnPerM, "lineLoad")
  const deflectionLoad = createQuantity(inputs.deflectionLoadKnPerM, "lineLoad")
  const sectionModulus = createQuantity(inputs.sectionModulusM3, "sectionModulus")
  const inertia = createQuantity(inputs.momentOfInertiaM4, "momentOfInertia")
  const elasticModulus = createQuantity(inputs.elasticModulusMpa, "stress")
  const shearArea = createQuantity(inputs.shearAreaM2, "sectionArea")
  const moment = createQuantity(computed.momentKnM, "moment")
  const shear = createQuantity(computed.shearKn, "force")
  return [
    {
      label: "Moment at midspan",
      method: ["M = wL² ÷ 8"],
      arithmetic: createMessage`${load} × (${span})² ÷ 8`,
      result: moment,
    },
    {
      label: "Stress from bending",
      method: createMessage`fb = M ÷ S, and ${BENDING_UNIT_FACTOR} converts the units`,
      arithmetic: createMessage`${moment} ÷ ${sectionModulus} × ${BENDING_UNIT_FACTOR}`,
      result: createQuantity(computed.bendingStressMpa, "stress"),
    },
    {
      label: "Sag at midspan",
      method: createMessage`Δ = 5wL⁴ ÷ (384EI), and ${DEFLECTION_UNIT_FACTOR} converts the units`,
      arithmetic: createMessage`5 × ${deflectionLoad} × (${span})⁴ ÷ (384 × ${elasticModulus} × ${inertia}) × ${DEFLECTION_UNIT_FACTOR}`,
      result: createQuantity(computed.deflectionM, "thickness"),
    },
    {
      label: "Sag allowed",
      method: [`L ÷ ${SPAN_PER_DEFLECTION}`],
      arithmetic: [createQuantity(inputs.spanM, "thickness"), ` ÷ ${SPAN_PER_DEFLECTION}`],
      result: createQuantity(computed.deflectionLimitM, "thickness"),
    },
    {
      label: "Shear at each support",
      method: ["V = wL ÷ 2"],
      arithmetic: createMessage`${load} × ${span} ÷ 2`,
      result: shear,
    },
    {
      label: "Stress from shear",
      method: ["fv = V ÷ Av", SHEAR_UNIT_NOTE],
      arithmetic: createMessage`${shear} ÷ ${shearArea}${SHEAR_UNIT_TERM}`,
      result: createQuantity(computed.shearStressMpa, "stress"),
    },
  ]
}

function interpretBeam({ governingCriterionId }: BeamEvaluation): string {
  if (governingCriterionId === "deflection") {
    return "Deflection governs. Doubling the span makes the sag 16 times as large, and doubling the depth cuts it to an eighth."
  }
  if (governingCriterionId === "shear") {
    return "Shear governs, as it does on short, heavily loaded spans. It peaks at the supports, and only more cross-section or less load reduces it."
  }
  return "Bending governs. Doubling the span makes the stress four times as large, and doubling the depth cuts it to a quarter."
}

export function describeBeam(evaluation: BeamEvaluation): CheckWorking {
  const { inputs } = evaluation
  return {
    inputs: [
      describeInput("spanM", "Span, L", createQuantity(inputs.spanM, "length")),
      ...listLoadInputs(inputs),
      ...listSectionInputs(inputs),
    ],
    formula: [
      `The bending moment divided by the section modulus must not exceed the allowable stress, the sag must not exceed the span divided by ${SPAN_PER_DEFLECTION}, and the ends must carry the shear. All three must pass.`,
    ],
    steps: [
      ...listSectionSteps(inputs),
      ...listFramingSteps(inputs),
      ...listMemberSteps(evaluation),
    ],
    interpretation: [interpretBeam(evaluation)],
    practice: [inputs.framing ? FRAMING_PRACTICE : BEAM_PRACTICE],
  }
}
