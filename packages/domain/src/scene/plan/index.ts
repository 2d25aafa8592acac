export { buildPlanHighlight } from "./build-plan-highlight"
export { buildPlanScene } from "./build-plan-scene"
export { getPlanBounds } from "./draw-dimensions"
export { findPlanComponentsAt } from "./find-plan-components-at"
