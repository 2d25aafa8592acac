import { getCatalogItem } from "../catalog"
import { getCenter, type Point } from "../geometry"
import { type ComponentDraft, positionAt, translateComponent } from "../project"
import { constrainToCanvas, snapPoint } from "./snap-point"
import { snapPointToHost } from "./snap-to-host"
import type { EditingContext } from "./types"

/** True for an item whose size a drag can set. */
export function hasExtent(draft: ComponentDraft): boolean {
  const { placementKind } = getCatalogItem(draft.itemId)
  return placementKind === "line" || placementKind === "area"
}

/** Translates `draft` and snaps one anchor point, so that its size never changes. */
export function moveDraft(
  draft: ComponentDraft,
  offset: Point,
  context: EditingContext,
): ComponentDraft {
  const anchor = hasExtent(draft) ? (draft.path?.[0] ?? draft) : getCenter(draft)
  const target = { x: anchor.x + offset.x, y: anchor.y + offset.y }
  const snappedTarget = snapPoint(target, draft.itemId, context)
  const movedDraft = hasExtent(draft)
    ? translateComponent(draft, { x: snappedTarget.x - anchor.x, y: snappedTarget.y - anchor.y })
    : (snapPointToHost(draft, target, context) ?? positionAt(draft, snappedTarget))
  return constrainToCanvas(movedDraft, context)
}
