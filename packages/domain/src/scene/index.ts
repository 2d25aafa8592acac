export { getDisciplineColor, isItemVisible, SCENE_PALETTES } from "./common"
export { formatViewBox, renderSceneSvg } from "./render-scene-svg"
export { sceneSchema } from "./scene-schema"
export type * from "./types"
