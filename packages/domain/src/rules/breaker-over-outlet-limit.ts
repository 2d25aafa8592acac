import { hasTrait } from "../catalog"
import { getStoredInput, type PlacedComponent, type RuleFlag, selectByTrait } from "../project"
import { MAX_OUTLET_BREAKER_A } from "../reference"
import { createMessage, createQuantity } from "../units"
import { createFlag } from "./create-flag"
import type { RuleContext } from "./types"

function flagCircuits(circuits: readonly PlacedComponent[]): RuleFlag[] {
  const limit = createQuantity(MAX_OUTLET_BREAKER_A, "current")
  return circuits.flatMap((circuit) => {
    const rating = createQuantity(getStoredInput(circuit, "breakerRatingA"), "current")
    if (rating.value <= limit.value || hasTrait(circuit.itemId, "doublePoleCircuit")) return []
    return createFlag("breaker-over-outlet-limit", circuit, {
      severity: "error",
      message: createMessage`A ${rating} breaker does not protect household outlets, lights and cords, however thick the wire.`,
      remedy: createMessage`Use a breaker of at most ${limit}, and move the extra load to another circuit.`,
      action: { type: "openCard" },
      dueStep: null,
    })
  })
}

export function flagBreakersOverOutletLimit({ index, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(flagCircuits, selectByTrait(index, "circuit"))
}
