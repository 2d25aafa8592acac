export { ensureContrast, mixColors, shadeColor } from "./color"
export { getDisciplineColor, MINIMUM_LINE_CONTRAST } from "./get-discipline-color"
export { getStairLayout } from "./get-stair-layout"
export { memoizeByKey } from "./memoize-by-key"
export { mergePaths } from "./merge-paths"
export {
  formatEllipse,
  formatPoint,
  formatPolygon,
  formatPolyline,
  formatRectangle,
  roundCoordinate,
} from "./path-data"
export { SCENE_PALETTES } from "./scene-palettes"
export { isItemDimmed, isItemVisible } from "./visibility"
