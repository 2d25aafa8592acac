import { assertNonNegative, assertPositive } from "./assert-arguments"
import { createVerdict, requireAtMost } from "./criteria"
import type { FootingEvaluation, FootingInputs } from "./types"

/** Bearing pressure q = w / B against the allowable soil pressure. */
export function checkFooting(inputs: FootingInputs): FootingEvaluation {
  const { wallLoadKnPerM, widthM, allowablePressureKpa, isSquarePad } = inputs
  assertPositive({ widthM, allowablePressureKpa })
  assertNonNegative({ wallLoadKnPerM })

  const bearingPressureKpa = wallLoadKnPerM / widthM
  const requiredWidthM = isSquarePad
    ? Math.sqrt((wallLoadKnPerM * widthM) / allowablePressureKpa)
    : wallLoadKnPerM / allowablePressureKpa
  return {
    checkType: "footing",
    inputs,
    computed: { bearingPressureKpa, requiredWidthM },
    ...createVerdict([
      requireAtMost("bearingPressure", "pressure", bearingPressureKpa, allowablePressureKpa),
    ]),
  }
}
