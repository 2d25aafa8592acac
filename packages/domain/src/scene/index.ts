export {
  formatEllipse,
  formatPolyline,
  getDisciplineColor,
  isItemVisible,
  NO_FILTERS,
  SCENE_PALETTES,
} from "./common"
export { escapeText, formatViewBox, renderSceneSvg } from "./render-scene-svg"
export { sceneSchema } from "./scene-schema"
export type * from "./types"
export { buildPlanScene } from "./plan"
export * from "./view"
export { buildIsometricHighlight, buildIsometricScene } from "./isometric"
export * from "./pictures"
export { type Gable, isUnderGableEnd, listGables } from "./isometric/layout"
