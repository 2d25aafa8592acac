export { buildHouseModel, type HouseModel } from "./build-house-model"
export * from "./common/call-cache"
export { type DerivedInputsById, NO_DERIVED_INPUTS } from "./common/derived-input"
export { filterByTrait } from "./common/filter-by-trait"
export {
  findBreaks,
  findLoops,
  getTargetItemIds,
  listPath,
  listServedComponents,
  type Network,
} from "./common/network"
export { findPanel } from "./electrical/find-panel"
export { findPerimeterGaps } from "./envelope/find-perimeter-gaps"
export { reconcileSolarInputs } from "./solar/reconcile-solar-inputs"
export type { Structure } from "./structure/analyze-structure"
export type { UnsupportedComponent } from "./structure/find-support-gap"
export { MAX_OVERHANG_M, SUPPORT_TOLERANCE_M } from "./structure/assumptions"
export { listLoadPathMembers } from "./structure/find-supports"
export { computeLineLoadKnPerM } from "./structure/derive-structural-inputs"
export type { Bearing, LoadedMember, MemberKind } from "./structure/types"
export { findSolarGroups } from "./solar/solar-groups"
