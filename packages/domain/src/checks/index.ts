export { checkBeam } from "./check-beam"
export { BREAKER_LOAD_FACTOR, checkBranchCircuit } from "./check-branch-circuit"
export { checkDrainPipe } from "./check-drain-pipe"
export { checkDuct, OVERSIZED_DUCT_UTILIZATION } from "./check-duct"
export { checkFooting } from "./check-footing"
export { checkRValue } from "./check-r-value"
export {
  applyDemandFactor,
  checkServiceLoad,
  MIN_SMALL_APPLIANCE_CIRCUIT_COUNT,
} from "./check-service-load"
export { checkSolar, DC_AC_RATIO_RANGE } from "./check-solar"
export { computeLayerTemperatures } from "./compute-layer-temperatures"
export { computeSolarOutputKw } from "./compute-solar-output"
export { getCriterion } from "./criteria"
export * from "./descriptions/describe-check"
export { describeCriterion, formatPercentUsed } from "./descriptions/describe-criterion"
export { AIRFLOW_RATE_TEXT } from "./descriptions/describe-duct"
export type * from "./descriptions/types"
export type * from "./types"
