import { createMessage, type Message } from "../../units"
import { getCriterion } from "../criteria"
import type { CheckEvaluation, CheckType } from "../types"
import { describeBeam } from "./describe-beam"
import { describeBranchCircuit } from "./describe-branch-circuit"
import { countExtraDigits, describeCriterion } from "./describe-criterion"
import { describeDrainPipe } from "./describe-drain-pipe"
import { describeDuct } from "./describe-duct"
import { describeFooting } from "./describe-footing"
import { describeRValue } from "./describe-r-value"
import { describeServiceLoad } from "./describe-service-load"
import { describeSolar } from "./describe-solar"
import type { CheckDescription, CheckWorking, DescribedCriterion } from "./types"

export const CHECK_NAMES: Readonly<Record<CheckType, string>> = {
  footing: "Footing bearing capacity",
  beam: "Beam span and load",
  serviceLoad: "Electrical service load",
  branchCircuit: "Branch circuit load",
  duct: "Duct sizing and airflow",
  plumbing: "Fixture units and pipe size",
  rValue: "Envelope R-value",
  solar: "Solar output and inverter size",
}

export const CHECK_DISCLAIMER = "Simplified for teaching. Not for construction."

function describeWorking(evaluation: CheckEvaluation): CheckWorking {
  switch (evaluation.checkType) {
    case "footing":
      return describeFooting(evaluation)
    case "beam":
      return describeBeam(evaluation)
    case "serviceLoad":
      return describeServiceLoad(evaluation)
    case "branchCircuit":
      return describeBranchCircuit(evaluation)
    case "duct":
      return describeDuct(evaluation)
    case "plumbing":
      return describeDrainPipe(evaluation)
    case "rValue":
      return describeRValue(evaluation)
    case "solar":
      return describeSolar(evaluation)
  }
}

function addDigits(message: Message, extraDigits: number): Message {
  return message.map((part) =>
    typeof part !== "string" && "kind" in part ? { ...part, extraDigits } : part,
  )
}

function describeGoverningCriterion(evaluation: CheckEvaluation): DescribedCriterion {
  return describeCriterion(getCriterion(evaluation, evaluation.governingCriterionId))
}

/** Everything that a result shows. A narrow failure gets extra digits throughout its working. */
export function describeCheck(evaluation: CheckEvaluation): CheckDescription {
  const working = describeWorking(evaluation)
  const extraDigits = Math.max(...evaluation.criteria.map(countExtraDigits))
  return {
    ...working,
    name: CHECK_NAMES[evaluation.checkType],
    inputs: working.inputs.map((input) => ({
      ...input,
      value: addDigits(input.value, extraDigits),
    })),
    steps: working.steps.map((step) => ({
      ...step,
      arithmetic: step.arithmetic && addDigits(step.arithmetic, extraDigits),
      result: { ...step.result, extraDigits },
    })),
    criteria: evaluation.criteria.map(describeCriterion),
    governingCriterion: describeGoverningCriterion(evaluation),
  }
}

/** One line without a full stop: "Bearing pressure 100 kPa, limit 75 kPa". */
export function summarizeCheck(evaluation: CheckEvaluation): Message {
  const { label, value, limitLabel, limit } = describeGoverningCriterion(evaluation)
  return createMessage`${label} ${value}, ${limitLabel} ${limit}`
}
