import { AIRFLOW_M3_PER_S_PER_M2, getDuctSize, MAX_DUCT_VELOCITY_M_PER_S } from "../../reference"
import { createMessage, createQuantity, formatQuantity, type UnitText } from "../../units"
import { OVERSIZED_DUCT_UTILIZATION } from "../check-duct"
import type { DuctEvaluation, DuctInputs } from "../types"
import { describeInput } from "./describe-input"
import type { CalculationStep, CheckWorking } from "./types"

const AREA_UNIT_FACTOR: UnitText = { metric: "1,000,000", imperial: "144" }
const VELOCITY_UNIT_TERM: UnitText = { metric: " ÷ 1,000", imperial: "" }
const VELOCITY_UNIT_NOTE: UnitText = { metric: ", and 1,000 converts litres to m³", imperial: "" }

export const AIRFLOW_RATE_TEXT: UnitText = {
  metric: `${formatQuantity(AIRFLOW_M3_PER_S_PER_M2, "airflow", "metric")} per m²`,
  imperial: "1 CFM per ft²",
}

function listAirflowSteps({ areaServedM2, airflowM3PerS }: DuctInputs): CalculationStep[] {
  if (areaServedM2 === undefined) return []
  return [
    {
      label: "Air for the room",
      method: ["A rule of thumb for the floor area served"],
      arithmetic: createMessage`${createQuantity(areaServedM2, "area")} × ${AIRFLOW_RATE_TEXT}`,
      result: createQuantity(airflowM3PerS, "airflow"),
    },
  ]
}

function listAreaSteps({ ductSizeId, areaM2 }: DuctInputs): CalculationStep[] {
  if (ductSizeId === undefined) return []
  const { shape, widthM, heightM } = getDuctSize(ductSizeId)
  const width = createQuantity(widthM, "thickness")
  const height = createQuantity(heightM, "thickness")
  const formula = shape === "round" ? "A = πd² ÷ 4" : "A = width × height"
  const product =
    shape === "round" ? createMessage`π × (${width})² ÷ 4` : createMessage`${width} × ${height}`
  return [
    {
      label: "Cross-section",
      method: createMessage`${formula}, and ${AREA_UNIT_FACTOR} converts the units`,
      arithmetic: createMessage`${product} ÷ ${AREA_UNIT_FACTOR}`,
      result: createQuantity(areaM2, "area"),
    },
  ]
}

function interpretDuct({ outcome, utilization }: DuctEvaluation): string {
  if (outcome === "fail")
    return "The air moves too fast. This duct would be noisy, and its friction would starve the rooms it serves."
  return utilization < OVERSIZED_DUCT_UTILIZATION
    ? "The air moves at under half the limit, so this duct is oversized. A smaller one would cost less and fit more easily."
    : "The air moves slowly enough to stay quiet."
}

export function describeDuct(evaluation: DuctEvaluation): CheckWorking {
  const { inputs, computed } = evaluation
  const { areaServedM2, ductSizeId } = inputs
  const airflow = createQuantity(inputs.airflowM3PerS, "airflow")
  const area = createQuantity(inputs.areaM2, "area")
  const trunkLimit = createQuantity(MAX_DUCT_VELOCITY_M_PER_S.trunk, "velocity")
  const branchLimit = createQuantity(MAX_DUCT_VELOCITY_M_PER_S.branch, "velocity")
  return {
    inputs: [
      ...(areaServedM2 === undefined
        ? []
        : [describeInput("areaServedM2", "Area served", createQuantity(areaServedM2, "area"))]),
      describeInput("airflowM3PerS", "Airflow", airflow),
      describeInput("ductSize", "Duct size", ductSizeId ? getDuctSize(ductSizeId).name : area),
      describeInput("ductRole", "Checked as", inputs.ductRole === "trunk" ? "Trunk" : "Branch"),
    ],
    formula: createMessage`Airflow divided by the duct’s cross-section is the air velocity. It must not exceed ${trunkLimit} in a trunk or ${branchLimit} in a branch.`,
    steps: [
      ...listAirflowSteps(inputs),
      ...listAreaSteps(inputs),
      {
        label: "Speed of the air",
        method: ["V = Q ÷ A", VELOCITY_UNIT_NOTE],
        arithmetic: createMessage`${airflow} ÷ ${area}${VELOCITY_UNIT_TERM}`,
        result: createQuantity(computed.velocityMPerS, "velocity"),
      },
    ],
    interpretation: [interpretDuct(evaluation)],
    practice: createMessage`${AIRFLOW_RATE_TEXT} is only a rule of thumb. A designer works out each room’s heating and cooling load, sizes ducts by the friction of their length and fittings, and uses velocity as a noise check. Returns usually run slower than the trunk limit used here.`,
  }
}
