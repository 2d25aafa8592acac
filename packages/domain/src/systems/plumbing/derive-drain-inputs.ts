import type { DerivedInputs } from "../../project"
import { createDerivedInput, type DerivedInputsById, deriveSum } from "../common/derived-input"
import { filterByTrait } from "../common/filter-by-trait"
import { listServedComponents, type Network } from "../common/network"

const SERVES_TOILET = createDerivedInput(1, "A toilet drains through this pipe")

/** A drain carries every fixture upstream of it, once each. */
export function deriveDrainInputs(drainage: Network): DerivedInputsById {
  const derivedInputsById = new Map<string, DerivedInputs>()
  for (const drain of filterByTrait(drainage.components, "drain")) {
    const fixtures = filterByTrait(listServedComponents(drainage, drain), "fixture")
    if (fixtures.length === 0) continue
    const fixtureUnits = deriveSum(fixtures, "fixtureUnits")
    const servesToilet = filterByTrait(fixtures, "toilet").length > 0
    derivedInputsById.set(
      drain.id,
      servesToilet ? { fixtureUnits, servesToilet: SERVES_TOILET } : { fixtureUnits },
    )
  }
  return derivedInputsById
}
