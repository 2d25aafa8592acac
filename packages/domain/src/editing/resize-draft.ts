import { findMinimum } from "../collections"
import {
  type Axis,
  EPSILON_M,
  getBoundingRectangle,
  getCorners,
  getPointDistance,
  getSegmentAxis,
  GRID_STEP_M,
  type PathVertex,
  type Point,
} from "../geometry"
import { type ComponentDraft, withPath, withRectangle } from "../project"
import { hasExtent, moveDraft } from "./move-draft"
import { constrainToCanvas, snapPoint } from "./snap-point"
import type { EditingContext } from "./types"

/** Half of a 44 pt target. */
export const TOUCH_REACH_PT = 22
/** Leaves the middle of a short component free for moving it. */
const MAX_HANDLE_REACH_RATIO = 1 / 3

interface ResizeHandle {
  readonly position: Point
  /** The point that stays fixed: the opposite corner, or the other end of the last segment. */
  readonly anchor: Point
}

function isSamePosition(first: Point, second: Point): boolean {
  return getPointDistance(first, second) < EPSILON_M
}

function getStartHandles(path: readonly PathVertex[]): ResizeHandle[] {
  const [position] = path
  if (!position) return []
  const anchorIndex = path.findIndex((vertex) => !isSamePosition(vertex, position))
  const anchor = path[anchorIndex]
  const isLoop = path.slice(anchorIndex).some((vertex) => isSamePosition(vertex, position))
  return anchor && !isLoop ? [{ position, anchor }] : []
}

/** The two ends of a line or the four corners of an area. */
export function getResizeHandles(draft: ComponentDraft): ResizeHandle[] {
  const { path, x, y, w, h } = draft
  if (path) return [path, [...path].reverse()].flatMap(getStartHandles)
  if (!hasExtent(draft)) return []
  return getCorners(draft).map((position) => ({
    position,
    anchor: { x: 2 * x + w - position.x, y: 2 * y + h - position.y },
  }))
}

/** Returns `target[axis]`, or one grid step from the anchor when that would collapse the extent. */
function limitCoordinate({ position, anchor }: ResizeHandle, target: Point, axis: Axis): number {
  if (Math.abs(target[axis] - anchor[axis]) >= GRID_STEP_M) return target[axis]
  return anchor[axis] + (position[axis] < anchor[axis] ? -GRID_STEP_M : GRID_STEP_M)
}

function resizePath(
  path: readonly PathVertex[],
  handle: ResizeHandle,
  target: Point,
): PathVertex[] {
  const { position, anchor } = handle
  // A straight line may also turn a quarter about its other end.
  const canTurn = path.length === 2 && !isSamePosition(target, anchor)
  const axis = getSegmentAxis({ start: anchor, end: canTurn ? target : position })
  const end = { x: anchor.x, y: anchor.y, [axis]: limitCoordinate(handle, target, axis) }
  return path.map((vertex) => (isSamePosition(vertex, position) ? { ...vertex, ...end } : vertex))
}

function resizeDraft(draft: ComponentDraft, handle: ResizeHandle, target: Point): ComponentDraft {
  if (draft.path) return withPath(draft, resizePath(draft.path, handle, target))
  const corner = {
    x: limitCoordinate(handle, target, "x"),
    y: limitCoordinate(handle, target, "y"),
  }
  return withRectangle(draft, getBoundingRectangle([handle.anchor, corner]))
}

/** Resizes `draft` when the drag starts on a handle, and moves it otherwise. */
export function applyEditDrag(
  draft: ComponentDraft,
  startPoint: Point,
  endPoint: Point,
  context: EditingContext,
): ComponentDraft {
  const offset = { x: endPoint.x - startPoint.x, y: endPoint.y - startPoint.y }
  const reachM = Math.min(
    TOUCH_REACH_PT / context.scale,
    Math.max(draft.w, draft.h) * MAX_HANDLE_REACH_RATIO,
  )
  const getHandleDistance = ({ position }: ResizeHandle): number =>
    getPointDistance(position, startPoint)
  const handle = findMinimum(getResizeHandles(draft), getHandleDistance)
  if (!handle || getHandleDistance(handle) > reachM) return moveDraft(draft, offset, context)

  const target = { x: handle.position.x + offset.x, y: handle.position.y + offset.y }
  const resizedDraft = resizeDraft(draft, handle, snapPoint(target, draft.itemId, context))
  return constrainToCanvas(resizedDraft, context)
}
