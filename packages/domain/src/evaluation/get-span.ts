import { getCatalogItem, hasTrait } from "../catalog"
import { type ComponentDraft, type DerivedInputs, getLengthM, getSpanAxis } from "../project"

/** Keeps `spanM` positive for a member that is drawn with almost no length. */
const MIN_CHECKED_SPAN_M = 0.05

function getDrawnSpanM(draft: ComponentDraft): number {
  if (getCatalogItem(draft.itemId).placementKind !== "area") return getLengthM(draft)
  const extentM = getSpanAxis(draft) === "x" ? draft.w : draft.h
  // Each rafter runs from a wall to the ridge, and its span is measured horizontally.
  return hasTrait(draft.itemId, "rafter") ? extentM / 2 : extentM
}

/** The largest gap between supports when the model knows it, or else the drawn length. */
export function getSpanM(draft: ComponentDraft, derivedInputs: DerivedInputs): number {
  return Math.max(derivedInputs.spanM?.value ?? getDrawnSpanM(draft), MIN_CHECKED_SPAN_M)
}
