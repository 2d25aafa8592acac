export { listBackToFront, paintParts } from "./paint-parts"
export { PathBatcher } from "./path-batcher"
export { formatMark, getStyledPaths, styleMark } from "./styled-paths"
export { createViewPart, drawMarks, NO_CLIP, type ViewPart } from "./view-part"
