export { drawModel } from "./draw-model"
export { getModelBox, type Model } from "./model-solids"
export { MODELS_BY_NAME } from "./models-by-name"
