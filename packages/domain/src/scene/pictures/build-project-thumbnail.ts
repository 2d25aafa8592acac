import { getArea } from "../../geometry"
import type { HouseSettings, PlacedComponent } from "../../project"
import { getSiteRectangle } from "../isometric"
import { COS_30, getLongestSideM, type View } from "../isometric/drawing"
import { createViewPart, getStyledPaths, paintParts } from "../isometric/rendering"
import { createSitePart } from "../isometric/shapes"
import { listVisibleParts, ROLES_BY_KIND, type ScenePart } from "../isometric/visibility"
import type { Scene } from "../types"
import { getPictureBounds } from "./get-picture-bounds"

export function buildProjectThumbnail(
  settings: HouseSettings,
  components: readonly PlacedComponent[],
): Scene {
  const site = getSiteRectangle(settings, components)
  const scale = 130 / ((site.w + site.h) * COS_30)
  const view: View = {
    ...settings,
    rotation: 0,
    theme: "dark",
    scale,
    resolutionM: 3 / scale,
    hasOpaqueSkins: false,
  }
  const { solidParts } = listVisibleParts(
    {
      settings,
      components,
      theme: "dark",
      lastStage: "complete",
      hiddenDisciplineIds: [],
      activeDisciplineId: null,
      scale,
      storey: "all",
      rotation: 0,
      isXray: false,
    },
    view,
  )
  const viewParts = [
    createViewPart(createSitePart(site), view),
    ...solidParts.filter(({ kind }) => ROLES_BY_KIND[kind] !== "infill").slice(0, 200),
  ]
  return { paths: paintParts(viewParts), labels: [], bounds: getPictureBounds(viewParts) }
}
