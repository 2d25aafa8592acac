import {
  type BranchCircuitEvaluation,
  type BranchCircuitInputs,
  checkBranchCircuit,
} from "../../checks"
import { type ComponentDraft, withInputs, withoutInput } from "../../project"
import {
  BREAKER_RATINGS_A,
  exceedsOutletLimit,
  getWireGaugeForBreaker,
  MAX_OUTLET_BREAKER_A,
} from "../../reference"
import { createMessage, createQuantity, isAtMost, roundUpToMultiple } from "../../units"
import type { Hint } from "./types"

/** Keeps a wire that is already thick enough. A lower gauge number is a thicker wire. */
function selectWireGauge(inputs: BranchCircuitInputs, breakerRatingA: number): number {
  return Math.min(inputs.wireGaugeAwg, getWireGaugeForBreaker(breakerRatingA))
}

function findPassingBreaker(inputs: BranchCircuitInputs): number | undefined {
  return BREAKER_RATINGS_A.find((breakerRatingA) => {
    const wireGaugeAwg = selectWireGauge(inputs, breakerRatingA)
    const { outcome } = checkBranchCircuit({ ...inputs, breakerRatingA, wireGaugeAwg })
    return outcome === "pass" && !exceedsOutletLimit(breakerRatingA, inputs.voltageV)
  })
}

function createWireHint(draft: ComponentDraft, { breakerRatingA }: BranchCircuitInputs): Hint {
  const wire = createQuantity(getWireGaugeForBreaker(breakerRatingA), "wireGauge")
  return {
    message: createMessage`Use ${wire} wire, which a ${createQuantity(breakerRatingA, "current")} breaker protects.`,
    draft: withoutInput(draft, "wireGaugeAwg"),
  }
}

/** Thicker wire would pass the check and leave the outlets unprotected, so the breaker comes down. */
function createSmallerBreakerHint(draft: ComponentDraft, inputs: BranchCircuitInputs): Hint {
  const breakerRatingA = findPassingBreaker(inputs)
  const breaker = createQuantity(breakerRatingA ?? MAX_OUTLET_BREAKER_A, "current")
  const wire = createQuantity(getWireGaugeForBreaker(breaker.value), "wireGauge")
  if (breakerRatingA === undefined) {
    return {
      message: createMessage`Split this load among several circuits, each with a breaker of at most ${breaker} on ${wire} wire.`,
      draft: null,
    }
  }
  return {
    message: createMessage`Use a ${breaker} breaker with ${wire} wire.`,
    draft: withInputs(withoutInput(draft, "wireGaugeAwg"), { breakerRatingA }),
  }
}

export function findCircuitHint(
  draft: ComponentDraft,
  { inputs, computed }: BranchCircuitEvaluation,
): Hint {
  if (exceedsOutletLimit(inputs.breakerRatingA, inputs.voltageV)) {
    return createSmallerBreakerHint(draft, inputs)
  }
  if (isAtMost(inputs.loadVa, computed.capacityVa)) return createWireHint(draft, inputs)

  const breakerRatingA = findPassingBreaker(inputs)
  if (breakerRatingA === undefined) {
    const circuitCount = createQuantity(Math.ceil(inputs.loadVa / computed.capacityVa), "count")
    const wire = createQuantity(selectWireGauge(inputs, inputs.breakerRatingA), "wireGauge")
    return {
      message: createMessage`Split this load among ${circuitCount} circuits of this rating, each on ${wire} wire.`,
      draft: null,
    }
  }

  const excessLoad = createQuantity(
    roundUpToMultiple(inputs.loadVa - computed.capacityVa, 1),
    "apparentPower",
  )
  const breaker = createQuantity(breakerRatingA, "current")
  const wire = createQuantity(selectWireGauge(inputs, breakerRatingA), "wireGauge")
  // Without a typed gauge, the wire follows the breaker.
  const rewiredDraft =
    wire.value === inputs.wireGaugeAwg ? draft : withoutInput(draft, "wireGaugeAwg")
  return {
    message: createMessage`Move at least ${excessLoad} to another circuit, or use a ${breaker} breaker with ${wire} wire.`,
    draft: withInputs(rewiredDraft, { breakerRatingA }),
  }
}
