import { getRectangleDistance, type Rectangle } from "../../geometry"
import { getFootprint } from "../../project"
import { clampValue } from "../../units"
import type { IsometricOptions, Scene, ScenePath, SceneTheme } from "../types"
import { projectViewBox, type View } from "./drawing"
import { getCanvasView, getCoarserView } from "./get-canvas-view"
import { getIsometricBounds, getSiteRectangle } from "./get-isometric-bounds"
import { createViewPart, getStyledPaths, paintParts, PathBatcher, type ViewPart } from "./rendering"
import { createFootprintPart, createSitePart } from "./shapes"
import { isSeeThrough, listVisibleParts, ROLES_BY_KIND } from "./visibility"

/** Each path is a native view on a phone. The budget is one per component, within these limits. */
const PATH_BUDGET = { min: 570, max: 1470 }
const COARSEST_RESOLUTION_M = 0.8
/** Trim and line widths reach this far beyond a part's box. */
const CULLING_MARGIN_M = 0.5

/** Several faded layers overlap, so each is fainter than the result should be. */
const FADED_OPACITIES: Readonly<
  Record<SceneTheme, { site: number; surface: number; frame: number }>
> = {
  dark: { site: 0.3, surface: 0.045, frame: 0.11 },
  light: { site: 0.3, surface: 0.03, frame: 0.09 },
}

/** Faded parts hide nothing, so they need no sorting and each style becomes one path. */
function paintFadedParts(viewParts: readonly ViewPart[], opacity: number): ScenePath[] {
  const batcher = new PathBatcher()
  for (const viewPart of viewParts) batcher.addUnorderedPaths(getStyledPaths(viewPart))
  return batcher
    .getScenePaths()
    .map((path) =>
      path.fill
        ? { ...path, fillOpacity: opacity * (path.fillOpacity ?? 1) }
        : { ...path, strokeOpacity: opacity * (path.strokeOpacity ?? 1) },
    )
}

function paintHouse(options: IsometricOptions, view: View, region?: Rectangle): ScenePath[] {
  const isInRegion = ({ extent }: ViewPart): boolean =>
    !region || getRectangleDistance(projectViewBox(extent), region) <= CULLING_MARGIN_M
  const visibleParts = listVisibleParts(options, view)
  const solidParts = visibleParts.solidParts.filter(isInRegion)
  const fadedParts = visibleParts.fadedParts.filter(isInRegion)
  const siteRectangle = getSiteRectangle(options.settings, options.components)
  const site = [
    createSitePart(siteRectangle),
    createFootprintPart(getFootprint(options.settings)),
  ].map((part) => createViewPart(part, view))
  const opacities = FADED_OPACITIES[options.theme]
  const fadedSurfaces = fadedParts.filter(({ kind }) => ROLES_BY_KIND[kind] !== "frame")
  const fadedFrame = fadedParts.filter(({ kind }) => ROLES_BY_KIND[kind] === "frame")
  return [
    ...(isSeeThrough(options) ? paintFadedParts(site, opacities.site) : paintParts(site)),
    ...paintFadedParts(fadedSurfaces, opacities.surface),
    ...paintFadedParts(fadedFrame, opacities.frame),
    ...paintParts(solidParts),
  ]
}

/**
 * Draws the house, or only the parts that reach `region`, and halves the detail of a view that would
 * exceed its budget of SVG nodes.
 */
export function buildIsometricScene(options: IsometricOptions, region?: Rectangle): Scene {
  const maxPathCount = clampValue(options.components.length, PATH_BUDGET.min, PATH_BUDGET.max)
  let view = getCanvasView(options)
  let paths = paintHouse(options, view, region)
  while (paths.length > maxPathCount && view.resolutionM < COARSEST_RESOLUTION_M) {
    view = getCoarserView(view)
    paths = paintHouse(options, view, region)
  }
  return { paths, labels: [], bounds: getIsometricBounds(options) }
}
