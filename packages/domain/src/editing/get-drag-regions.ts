import {
  containsRectangle,
  expandRectangle,
  getEdges,
  getSegmentRectangle,
  type Rectangle,
} from "../geometry"
import { type ComponentDraft, getFootprint, getPlanRectangles } from "../project"
import { TOUCH_REACH_PT } from "./resize-draft"
import type { EditingContext } from "./types"

/**
 * Where a drag edits the selected `draft`. An area that covers the whole house is dragged by its
 * edges, so that one finger can still pan.
 */
export function getDragRegions(
  draft: ComponentDraft,
  { settings, scale }: Pick<EditingContext, "settings" | "scale">,
): Rectangle[] {
  const coversHouse = !draft.path && containsRectangle(draft, getFootprint(settings))
  const rectangles = coversHouse
    ? getEdges(draft).map((edge) => getSegmentRectangle(edge, 0))
    : getPlanRectangles(draft)
  return rectangles.map((rectangle) => expandRectangle(rectangle, TOUCH_REACH_PT / scale))
}
