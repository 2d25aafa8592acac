export { buildConflictScene } from "./build-conflict-scene"
export { buildItemPicture } from "./build-item-picture"
export { buildProjectThumbnail } from "./build-project-thumbnail"
export { buildHousePicture } from "./build-house-picture"
