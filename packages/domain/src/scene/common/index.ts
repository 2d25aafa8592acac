export { ensureContrast, mixColors, shadeColor } from "./color"
export { getDisciplineColor } from "./get-discipline-color"
export { getStairLayout } from "./get-stair-layout"
export { listSolarModules } from "./list-solar-modules"
export { mergePaths } from "./merge-paths"
export {
  formatEllipse,
  formatPoint,
  formatPolygon,
  formatPolyline,
  formatRectangle,
} from "./path-data"
export * from "./pattern-spacings"
export * from "./ranges"
export { SCENE_PALETTES } from "./scene-palettes"
export { isItemDimmed, isItemVisible, NO_FILTERS } from "./visibility"
