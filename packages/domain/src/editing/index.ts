export * from "./camera"
export { describeExtent } from "./describe-extent"
export {
  canFollowPerimeter,
  createCenteredDraft,
  createFootprintDraft,
  createPerimeterDrafts,
} from "./footprint-drafts"
export { getDragRegions } from "./get-drag-regions"
export { hasExtent } from "./move-draft"
export { createDragDraft, createTapDraft, moveDraftToStorey } from "./place-draft"
export { applyEditDrag, getResizeHandles, TOUCH_REACH_PT } from "./resize-draft"
export type { EditingContext } from "./types"
