import type { IsometricOptions, Scene, ScenePath, SceneTheme } from "../types"
import { getCanvasView } from "./get-canvas-view"
import { getIsometricBounds, getSiteRectangle } from "./get-isometric-bounds"
import { createViewPart, getStyledPaths, paintParts, PathBatcher, type ViewPart } from "./rendering"
import { createSitePart } from "./shapes"
import { isSeeThrough, listVisibleParts, ROLES_BY_KIND } from "./visibility"

const FADED_OPACITIES: Readonly<
  Record<SceneTheme, { site: number; surface: number; frame: number }>
> = {
  dark: { site: 0.3, surface: 0.05, frame: 0.14 },
  light: { site: 0.3, surface: 0.06, frame: 0.17 },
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

export function buildIsometricScene(options: IsometricOptions): Scene {
  const view = getCanvasView(options)
  const { solidParts, fadedParts } = listVisibleParts(options, view)
  const site = [
    createViewPart(createSitePart(getSiteRectangle(options.settings, options.components)), view),
  ]
  const opacities = FADED_OPACITIES[options.theme]
  return {
    paths: [
      ...(isSeeThrough(options) ? paintFadedParts(site, opacities.site) : paintParts(site)),
      ...paintFadedParts(
        fadedParts.filter(({ kind }) => ROLES_BY_KIND[kind] === "surface"),
        opacities.surface,
      ),
      ...paintFadedParts(
        fadedParts.filter(({ kind }) => ROLES_BY_KIND[kind] !== "surface"),
        opacities.frame,
      ),
      ...paintParts(solidParts),
    ],
    labels: [],
    bounds: getIsometricBounds(options),
  }
}
