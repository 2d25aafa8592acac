import { getMaxBreakerForWire } from "../reference"
import { assertNonNegative, assertPositive } from "./assert-arguments"
import { createVerdict, requireAtMost } from "./criteria"
import type { BranchCircuitEvaluation, BranchCircuitInputs } from "./types"

export const BREAKER_LOAD_FACTOR = 0.8

/** The connected load against 80% of the breaker, and the breaker against its wire. */
export function checkBranchCircuit(inputs: BranchCircuitInputs): BranchCircuitEvaluation {
  const { loadVa, breakerRatingA, voltageV, wireGaugeAwg } = inputs
  assertPositive({ breakerRatingA, voltageV })
  assertNonNegative({ loadVa })

  const capacityVa = BREAKER_LOAD_FACTOR * breakerRatingA * voltageV
  const maxBreakerA = getMaxBreakerForWire(wireGaugeAwg)
  return {
    checkType: "branchCircuit",
    inputs,
    computed: { capacityVa, currentA: loadVa / voltageV, maxBreakerA },
    ...createVerdict(
      [requireAtMost("circuitLoad", "apparentPower", loadVa, capacityVa)],
      [requireAtMost("wireProtection", "current", breakerRatingA, maxBreakerA)],
    ),
  }
}
