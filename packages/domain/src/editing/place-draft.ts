import { getCatalogItem } from "../catalog"
import {
  getBoundingRectangle,
  getCenter,
  getCrossAxis,
  getPointDistance,
  getSegmentAxis,
  GRID_STEP_M,
  type Point,
} from "../geometry"
import {
  type ComponentDraft,
  findFixedStorey,
  type HouseSettings,
  isOnStorey,
  withPath,
  withRectangle,
} from "../project"
import { hasExtent, moveDraft } from "./move-draft"
import { constrainToCanvas, snapPoint } from "./snap-point"
import { snapLineToHost } from "./snap-to-host"
import type { EditingContext } from "./types"

/** A smaller sideways movement is treated as an imprecise straight drag. */
const MIN_BEND_PT = 32

/** Positions `draft` at `point` with the size that it already has. */
export function createTapDraft(
  draft: ComponentDraft,
  point: Point,
  context: EditingContext,
): ComponentDraft {
  const hostedLine = draft.path ? snapLineToHost(draft, point, context) : null
  if (hostedLine) return constrainToCanvas(hostedLine, context)
  const center = getCenter(draft)
  return moveDraft(draft, { x: point.x - center.x, y: point.y - center.y }, context)
}

/** A straight line along the longer axis. A run that connects may turn once to reach `end`. */
function createDragPath(draft: ComponentDraft, start: Point, end: Point, scale: number): Point[] {
  const axis = getSegmentAxis({ start, end })
  const crossAxis = getCrossAxis(axis)
  const corner = { ...start, [axis]: end[axis] }
  const hasBend =
    getCatalogItem(draft.itemId).connections.length > 0 &&
    Math.abs(end[crossAxis] - start[crossAxis]) * scale >= MIN_BEND_PT
  return hasBend ? [start, corner, end] : [start, corner]
}

/** Draws a line or an area between two points. A point item follows the finger. */
export function createDragDraft(
  draft: ComponentDraft,
  startPoint: Point,
  endPoint: Point,
  context: EditingContext,
): ComponentDraft {
  if (!hasExtent(draft)) return createTapDraft(draft, endPoint, context)
  const start = snapPoint(startPoint, draft.itemId, context)
  const end = snapPoint(endPoint, draft.itemId, context)
  const { x, y, w, h } = getBoundingRectangle([start, end])
  if (Math.min(getPointDistance(startPoint, endPoint), Math.max(w, h)) < GRID_STEP_M) {
    return createTapDraft(draft, startPoint, context)
  }
  const drawnDraft = draft.path
    ? withPath(draft, createDragPath(draft, start, end, context.scale))
    : withRectangle(draft, { x, y, w: Math.max(w, GRID_STEP_M), h: Math.max(h, GRID_STEP_M) })
  return constrainToCanvas(drawnDraft, context)
}

/** Moves `draft` to `storey`, unless its item belongs on a fixed one. */
export function moveDraftToStorey(
  draft: ComponentDraft,
  storey: number,
  settings: HouseSettings,
): ComponentDraft {
  const isFixed = findFixedStorey(getCatalogItem(draft.itemId), settings) !== null
  if (isFixed || isOnStorey(draft, storey)) return draft
  return { ...draft, storey, ...(draft.endStorey !== undefined && { endStorey: storey }) }
}
