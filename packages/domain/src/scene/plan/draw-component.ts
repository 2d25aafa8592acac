import { getCatalogItem, type ItemId } from "../../catalog"
import type { ComponentDraft } from "../../project"
import type { PlanOptions, ScenePath } from "../types"
import { drawOutline } from "./draw-lines"
import { getPlanRenderer } from "./plan-renderers"
import { getDisciplineStyle, type PlanStyle, type Prominence } from "./plan-style"

const CONCRETE_GREY_RATIO = 0.6

export function getItemStyle(
  itemId: ItemId,
  { theme, scale }: PlanOptions,
  prominence: Prominence,
): PlanStyle {
  const { disciplineId, traits } = getCatalogItem(itemId)
  const greyRatio = traits.includes("concrete") ? CONCRETE_GREY_RATIO : 0
  return getDisciplineStyle(disciplineId, greyRatio, theme, scale, prominence)
}

function drawUncachedComponent(draft: ComponentDraft, style: PlanStyle): readonly ScenePath[] {
  const item = getCatalogItem(draft.itemId)
  const isOutlineOnly = style.prominence === "covered" && item.connections.length === 0
  return isOutlineOnly ? drawOutline(draft, style) : getPlanRenderer(item).drawPaths(draft, style)
}

/** Keeps each component's latest drawing, so memory does not grow with the zoom levels visited. */
const drawingsByDraft = new WeakMap<
  ComponentDraft,
  { style: PlanStyle; paths: readonly ScenePath[] }
>()

export function drawComponent(
  draft: ComponentDraft,
  options: PlanOptions,
  prominence: Prominence,
): readonly ScenePath[] {
  const style = getItemStyle(draft.itemId, options, prominence)
  const cachedDrawing = drawingsByDraft.get(draft)
  if (cachedDrawing?.style === style) return cachedDrawing.paths
  const paths = drawUncachedComponent(draft, style)
  drawingsByDraft.set(draft, { style, paths })
  return paths
}
