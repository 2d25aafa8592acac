import { KPA_PER_MPA } from "../units"
import { assertNonNegative, assertPositive } from "./assert-arguments"
import { createVerdict, requireAtMost } from "./criteria"
import type { BeamEvaluation, BeamInputs } from "./types"

export const SPAN_PER_DEFLECTION = 360

/** Bending, deflection and shear of a simply supported member under a uniform load. */
export function checkBeam(inputs: BeamInputs): BeamEvaluation {
  const { spanM, loadKnPerM, deflectionLoadKnPerM } = inputs
  const { sectionModulusM3, momentOfInertiaM4, shearAreaM2 } = inputs
  const { elasticModulusMpa, allowableBendingMpa, allowableShearMpa } = inputs
  assertPositive({ spanM, sectionModulusM3, momentOfInertiaM4, shearAreaM2 })
  assertPositive({ elasticModulusMpa, allowableBendingMpa, allowableShearMpa })
  assertNonNegative({ loadKnPerM, deflectionLoadKnPerM })

  const momentKnM = (loadKnPerM * spanM ** 2) / 8
  const bendingStressMpa = momentKnM / sectionModulusM3 / KPA_PER_MPA
  const stiffnessKnM2 = elasticModulusMpa * KPA_PER_MPA * momentOfInertiaM4
  const deflectionM = (5 * deflectionLoadKnPerM * spanM ** 4) / (384 * stiffnessKnM2)
  const deflectionLimitM = spanM / SPAN_PER_DEFLECTION
  const shearKn = (loadKnPerM * spanM) / 2
  const shearStressMpa = shearKn / shearAreaM2 / KPA_PER_MPA
  return {
    checkType: "beam",
    inputs,
    computed: {
      momentKnM,
      momentCapacityKnM: allowableBendingMpa * KPA_PER_MPA * sectionModulusM3,
      bendingStressMpa,
      deflectionM,
      deflectionLimitM,
      shearKn,
      shearStressMpa,
    },
    ...createVerdict([
      requireAtMost("bending", "stress", bendingStressMpa, allowableBendingMpa),
      requireAtMost("deflection", "thickness", deflectionM, deflectionLimitM),
      requireAtMost("shear", "stress", shearStressMpa, allowableShearMpa),
    ]),
  }
}
