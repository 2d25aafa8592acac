import { assertNonNegative, assertPositive } from "./assert-arguments"
import { createVerdict, requireAtLeast, requireAtMost } from "./criteria"
import type { SolarEvaluation, SolarInputs } from "./types"

export const DC_AC_RATIO_RANGE = { min: 1, max: 1.3 } as const
export const DAYS_PER_YEAR = 365
export const SYSTEM_EFFICIENCY = 0.8

/** The DC/AC ratio against its inclusive range. The annual energy is informational. */
export function checkSolar(inputs: SolarInputs): SolarEvaluation {
  const { arrayKwDc, inverterKwAc, peakSunHours } = inputs
  assertPositive({ arrayKwDc, inverterKwAc })
  assertNonNegative({ peakSunHours })

  const annualEnergyKwh = arrayKwDc * peakSunHours * DAYS_PER_YEAR * SYSTEM_EFFICIENCY
  const dcAcRatio = arrayKwDc / inverterKwAc
  return {
    checkType: "solar",
    inputs,
    computed: { annualEnergyKwh, dcAcRatio },
    ...createVerdict(
      [requireAtMost("maxDcAcRatio", "ratio", dcAcRatio, DC_AC_RATIO_RANGE.max)],
      [requireAtLeast("minDcAcRatio", "ratio", dcAcRatio, DC_AC_RATIO_RANGE.min)],
    ),
  }
}
