import { getDrainCapacity, MIN_TOILET_DRAIN_DIAMETER_MM } from "../reference"
import { assertNonNegative } from "./assert-arguments"
import { createVerdict, requireAtLeast, requireAtMost } from "./criteria"
import type { DrainPipeEvaluation, DrainPipeInputs } from "./types"

/** Drainage fixture units against the pipe's capacity, and the minimum size for a toilet. */
export function checkDrainPipe(inputs: DrainPipeInputs): DrainPipeEvaluation {
  const { fixtureUnits, nominalDiameterMm, servesToilet } = inputs
  assertNonNegative({ fixtureUnits })

  const capacityFixtureUnits = getDrainCapacity(nominalDiameterMm)
  const toiletCriterion = requireAtLeast(
    "toiletDrainSize",
    "pipeSize",
    nominalDiameterMm,
    MIN_TOILET_DRAIN_DIAMETER_MM,
  )
  return {
    checkType: "plumbing",
    inputs,
    computed: { capacityFixtureUnits },
    ...createVerdict(
      [requireAtMost("drainLoad", "fixtureUnits", fixtureUnits, capacityFixtureUnits)],
      servesToilet ? [toiletCriterion] : [],
    ),
  }
}
