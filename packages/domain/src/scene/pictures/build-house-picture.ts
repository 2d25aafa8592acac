import { getCatalogItem, type ShapeKind } from "../../catalog"
import { expandRectangle } from "../../geometry"
import { getFootprint, type HouseSettings, type PlacedComponent } from "../../project"
import { createViewPart, paintParts } from "../isometric/rendering"
import { createSitePart } from "../isometric/shapes"
import type { Scene, SceneTheme } from "../types"
import { createHouseView } from "./create-house-view"
import { getPictureBounds } from "./get-picture-bounds"
import { listWholeHouseParts } from "./list-whole-house-parts"

const YARD_WIDTH_M = 2.1
const GROUND_DEPTH_M = 0.55
const PICTURE_SIZE = { widthPt: 340, resolutionPt: 4 }
/** Site work that lies beyond the narrow yard, and translucent layers that would veil the frame. */
const OMITTED_KINDS: ReadonlySet<ShapeKind> = new Set<ShapeKind>([
  "fence",
  "lawn",
  "lot",
  "marking",
  "paving",
  "roofSkin",
  "testPit",
  "wallSkin",
  "groundCover",
])
const ABOVE_GRADE = { minZ: 0, maxZ: Infinity }

/** An illustration of a house above grade, on a small block of turf. */
export function buildHousePicture(
  settings: HouseSettings,
  components: readonly PlacedComponent[],
  theme: SceneTheme,
): Scene {
  const yard = expandRectangle(getFootprint(settings), YARD_WIDTH_M)
  const view = createHouseView(settings, yard, theme, PICTURE_SIZE)
  const viewParts = [
    createViewPart(createSitePart(yard, GROUND_DEPTH_M), view),
    ...listWholeHouseParts(
      settings,
      components,
      view,
      (itemId) => !OMITTED_KINDS.has(getCatalogItem(itemId).appearance.kind),
    )
      .filter(({ box }) => box.maxZ > 0)
      .map(({ part }) => createViewPart(part, view, ABOVE_GRADE)),
  ]
  return { paths: paintParts(viewParts), labels: [], bounds: getPictureBounds(viewParts) }
}
