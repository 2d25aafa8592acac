export { isSeeThrough, listVisibleParts } from "./list-visible-parts"
export type { ScenePart } from "./scene-part"
export { ROLES_BY_KIND } from "./shape-roles"
