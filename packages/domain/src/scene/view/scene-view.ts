import { TOUCH_REACH_PT } from "../../editing"
import { getArea, type Point, type Rectangle } from "../../geometry"
import { type ComponentDraft, isOnStorey, type PlacedComponent } from "../../project"
import { roundUpToMultiple } from "../../units"
import { isItemDimmed, isItemVisible, SCENE_PALETTES } from "../common"
import {
  buildIsometricHighlight,
  buildIsometricScene,
  findIsometricComponentsAt,
  getIsometricBounds,
} from "../isometric"
import { buildPlanHighlight, buildPlanScene, findPlanComponentsAt, getPlanBounds } from "../plan"
import type { IsometricOptions, PlanOptions, Scene } from "../types"

/** What the canvas shows. The functions here give both projections one interface. */
export type SceneView =
  | (PlanOptions & { readonly viewMode: "plan" })
  | (IsometricOptions & { readonly viewMode: "isometric" })

/** Larger than any scene. */
const UNBOUNDED_REGION: Rectangle = { x: -500, y: -500, w: 1000, h: 1000 }
const CULLING_TILE_M = 2
/** Culling starts when the drawn region is below this share of the fitted view's area. */
const MAX_CULLED_AREA_RATIO = 0.5

/**
 * The region that a scene must cover to fill `drawnRegion`. It is constant until the 3D view is
 * zoomed well in, and then moves in whole tiles, so that most camera moves reuse the scene.
 */
export function getCullingRegion(view: SceneView, drawnRegion: Rectangle): Rectangle {
  const areaRatio = getArea(drawnRegion) / getArea(getViewBounds(view))
  if (view.viewMode === "plan" || areaRatio > MAX_CULLED_AREA_RATIO) return UNBOUNDED_REGION
  const x = Math.floor(drawnRegion.x / CULLING_TILE_M) * CULLING_TILE_M
  const y = Math.floor(drawnRegion.y / CULLING_TILE_M) * CULLING_TILE_M
  return {
    x,
    y,
    w: roundUpToMultiple(drawnRegion.x + drawnRegion.w - x, CULLING_TILE_M),
    h: roundUpToMultiple(drawnRegion.y + drawnRegion.h - y, CULLING_TILE_M),
  }
}

export function buildViewScene(
  view: SceneView,
  textScale: number,
  cullingRegion?: Rectangle,
): Scene {
  return view.viewMode === "plan"
    ? buildPlanScene(view, textScale)
    : buildIsometricScene(view, cullingRegion)
}

/** The region that "fit" frames. It does not depend on `view.scale`. */
export function getViewBounds(view: SceneView): Rectangle {
  return view.viewMode === "plan" ? getPlanBounds(view.settings) : getIsometricBounds(view)
}

export function buildViewHighlight(
  view: SceneView,
  drafts: readonly ComponentDraft[],
  color: string,
): Scene {
  return view.viewMode === "plan"
    ? buildPlanHighlight(view, drafts, color)
    : buildIsometricHighlight(view, drafts, color)
}

/** The scene region that `component` is drawn in. */
export function getComponentBounds(view: SceneView, component: ComponentDraft): Rectangle {
  return buildViewHighlight(view, [component], SCENE_PALETTES[view.theme].foreground).bounds
}

export function isInView(view: SceneView, component: ComponentDraft): boolean {
  if (!isItemVisible(component.itemId, view)) return false
  if (view.viewMode === "plan") return isOnStorey(component, view.storey)
  return view.storey === "all" || component.storey <= view.storey
}

/** The components that a tap may mean, most likely first. Dimmed disciplines take no taps. */
export function findComponentsAt(view: SceneView, point: Point): PlacedComponent[] {
  if (view.viewMode === "plan") return findPlanComponentsAt(view, point)
  const components = findIsometricComponentsAt(view, point, TOUCH_REACH_PT / view.scale)
  const activeComponents = components.filter(({ itemId }) => !isItemDimmed(itemId, view))
  return view.isXray ? activeComponents : activeComponents.slice(0, 1)
}
