import { createMessage, createQuantity } from "../../units"
import { DAYS_PER_YEAR, DC_AC_RATIO_RANGE, SYSTEM_EFFICIENCY } from "../check-solar"
import type { SolarEvaluation } from "../types"
import { describeInput } from "./describe-input"
import type { CheckWorking } from "./types"

function interpretSolar({ outcome, governingCriterionId }: SolarEvaluation): string {
  if (outcome === "pass")
    return "The array and inverter are well matched. Panels seldom reach their rating, so a slightly smaller inverter loses almost nothing."
  return governingCriterionId === "minDcAcRatio"
    ? "The inverter is larger than the array could ever use, so part of its cost is wasted."
    : "The inverter is too small. On clear days it would clip the array’s output for hours around noon."
}

export function describeSolar(evaluation: SolarEvaluation): CheckWorking {
  const { inputs, computed } = evaluation
  const arraySize = createQuantity(inputs.arrayKwDc, "power")
  const inverterSize = createQuantity(inputs.inverterKwAc, "power")
  const sunHours = createQuantity(inputs.peakSunHours, "hours")
  const { min, max } = DC_AC_RATIO_RANGE
  return {
    inputs: [
      describeInput("arrayKwDc", "Array size (DC)", arraySize),
      describeInput("inverterKwAc", "Inverter (AC)", inverterSize),
      describeInput("peakSunHours", "Peak sun hours", sunHours),
    ],
    formula: [
      `The array’s DC size divided by the inverter’s AC size must be from ${min.toFixed(1)} to ${max}. The yearly energy is for information and does not affect the result.`,
    ],
    steps: [
      {
        label: "Array to inverter",
        method: ["kW DC ÷ kW AC"],
        arithmetic: createMessage`${arraySize} ÷ ${inverterSize}`,
        result: createQuantity(computed.dcAcRatio, "ratio"),
      },
      {
        label: "Energy in a year",
        method: [`Size × sun hours × days, and ${SYSTEM_EFFICIENCY} allows for losses`],
        arithmetic: [arraySize, " × ", sunHours, ` × ${DAYS_PER_YEAR} × ${SYSTEM_EFFICIENCY}`],
        result: createQuantity(computed.annualEnergyKwh, "energy"),
      },
    ],
    interpretation: [interpretSolar(evaluation)],
    practice: [
      "An installer models the roof’s direction, tilt, shade and temperature hour by hour, and matches the voltage of each string to the inverter. Many inverters accept a ratio of 1.5, and the service panel and the utility also limit the size.",
    ],
  }
}
