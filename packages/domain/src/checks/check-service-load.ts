import { SERVICE_VOLTAGE_V } from "../reference"
import { assertInteger, assertNonNegative, assertPositive } from "./assert-arguments"
import { createVerdict, requireAtMost } from "./criteria"
import type { ServiceLoadEvaluation, ServiceLoadInputs } from "./types"

export const LIGHTING_VA_PER_M2 = 33
export const SMALL_APPLIANCE_CIRCUIT_VA = 1500
export const LAUNDRY_VA = 1500
export const FULL_DEMAND_LIMIT_VA = 10_000
export const REMAINDER_DEMAND_FACTOR = 0.4
export const MIN_SMALL_APPLIANCE_CIRCUIT_COUNT = 2

/** The part of the general load that is likely to be on at one time. */
export function applyDemandFactor(generalLoadVa: number): number {
  const fullDemandVa = Math.min(generalLoadVa, FULL_DEMAND_LIMIT_VA)
  return fullDemandVa + (generalLoadVa - fullDemandVa) * REMAINDER_DEMAND_FACTOR
}

/** The optional dwelling calculation of NEC 220.82 against the panel rating. */
export function checkServiceLoad(inputs: ServiceLoadInputs): ServiceLoadEvaluation {
  const { floorAreaM2, smallApplianceCircuitCount, fixedApplianceVa } = inputs
  const { heatingVa, coolingVa, panelRatingA } = inputs
  assertPositive({ panelRatingA })
  assertNonNegative({ floorAreaM2, smallApplianceCircuitCount })
  assertNonNegative({ fixedApplianceVa, heatingVa, coolingVa })
  assertInteger({ smallApplianceCircuitCount })

  const lightingVa = floorAreaM2 * LIGHTING_VA_PER_M2
  const circuitCount = Math.max(smallApplianceCircuitCount, MIN_SMALL_APPLIANCE_CIRCUIT_COUNT)
  const smallApplianceVa = circuitCount * SMALL_APPLIANCE_CIRCUIT_VA
  const generalLoadVa = lightingVa + smallApplianceVa + LAUNDRY_VA + fixedApplianceVa
  const generalDemandVa = applyDemandFactor(generalLoadVa)
  const climateControlVa = Math.max(heatingVa, coolingVa)
  const demandVa = generalDemandVa + climateControlVa
  const currentA = demandVa / SERVICE_VOLTAGE_V
  return {
    checkType: "serviceLoad",
    inputs,
    computed: {
      lightingVa,
      smallApplianceVa,
      generalLoadVa,
      generalDemandVa,
      climateControlVa,
      demandVa,
      currentA,
    },
    ...createVerdict([requireAtMost("serviceCurrent", "current", currentA, panelRatingA)]),
  }
}
