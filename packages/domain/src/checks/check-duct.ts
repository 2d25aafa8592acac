import { MAX_DUCT_VELOCITY_M_PER_S } from "../reference"
import { assertNonNegative, assertOneOf, assertPositive } from "./assert-arguments"
import { createVerdict, requireAtMost } from "./criteria"
import type { DuctEvaluation, DuctInputs } from "./types"

/** A duct below this utilization passes, with a note that it is oversized. */
export const OVERSIZED_DUCT_UTILIZATION = 0.5

/** Air velocity V = Q / A against the limit for the duct's role. */
export function checkDuct(inputs: DuctInputs): DuctEvaluation {
  const { airflowM3PerS, areaM2, ductRole } = inputs
  assertPositive({ areaM2 })
  assertNonNegative({ airflowM3PerS })
  assertOneOf("ductRole", ductRole, Object.keys(MAX_DUCT_VELOCITY_M_PER_S))

  const maxVelocityMPerS = MAX_DUCT_VELOCITY_M_PER_S[ductRole]
  const velocityMPerS = airflowM3PerS / areaM2
  return {
    checkType: "duct",
    inputs,
    computed: { velocityMPerS, requiredAreaM2: airflowM3PerS / maxVelocityMPerS },
    ...createVerdict([requireAtMost("velocity", "velocity", velocityMPerS, maxVelocityMPerS)]),
  }
}
