import { getCatalogItem, type ItemId, type ItemTrait, type ShapeKind } from "../../catalog"
import { expandRectangle, uniteRectangles } from "../../geometry"
import { getFootprint, type HouseSettings, type PlacedComponent } from "../../project"
import { getLongestSideM } from "../isometric/drawing"
import { getShapeKind } from "../isometric/layout"
import { createViewPart, paintParts, type ViewPart } from "../isometric/rendering"
import { createSitePart } from "../isometric/shapes"
import type { Scene } from "../types"
import { createHouseView } from "./create-house-view"
import { getPictureBounds } from "./get-picture-bounds"
import { listWholeHouseParts } from "./list-whole-house-parts"

/** Limits the stored size of a thumbnail. */
const MAX_JSON_LENGTH = 11_500
/** Just wide enough for the entry steps. */
const YARD_WIDTH_M = 1.8
const NOMINAL_WIDTH_PT = 130
const RESOLUTION_PT = 2.6
/** A project with at most this many components shows all of them. */
const MAX_UNFILTERED_COUNT = 40
/** Each further attempt to fit `MAX_JSON_LENGTH` is this much coarser. */
const COARSENING_RATIO = 1.5
/** Beyond this many attempts, the smaller half of the parts is also dropped at each one. */
const COMPLETE_ATTEMPT_COUNT = 3

/** The kinds that give a house its outline. */
const OUTLINE_KINDS: ReadonlySet<ShapeKind> = new Set<ShapeKind>([
  "backfill",
  "deck",
  "excavation",
  "rafters",
  "shingles",
  "siding",
  "slab",
  "solarArray",
  "truss",
  "window",
])

const UNDERFLOOR_TRAITS: readonly ItemTrait[] = ["beam", "footing", "sill"]

function isOutlineItem(itemId: ItemId, hasFloor: boolean): boolean {
  const { appearance, traits } = getCatalogItem(itemId)
  switch (appearance.kind) {
    case "block":
      return !hasFloor || !traits.some((trait) => UNDERFLOOR_TRAITS.includes(trait))
    case "joists":
    case "post":
    case "trench":
      return !hasFloor
    case "studWall":
      return traits.includes("exteriorWall")
    case "door":
      return traits.includes("exteriorDoor")

    default:
      return OUTLINE_KINDS.has(appearance.kind)
  }
}

function selectLargest(parts: readonly ViewPart[], ratio: number): ViewPart[] {
  return [...parts]
    .sort((first, second) => getLongestSideM(second.box) - getLongestSideM(first.box))
    .slice(0, Math.floor(parts.length * ratio))
}

/** A simplified picture of a project for the project list. It suits both themes. */
export function buildProjectThumbnail(
  settings: HouseSettings,
  components: readonly PlacedComponent[],
): Scene {
  const hasFloor = components.some((component) => getShapeKind(component) === "deck")
  const isIncluded = (itemId: ItemId): boolean =>
    components.length <= MAX_UNFILTERED_COUNT || isOutlineItem(itemId, hasFloor)
  const siteRectangle = uniteRectangles([
    expandRectangle(getFootprint(settings), YARD_WIDTH_M),
    ...components.filter(({ itemId }) => isIncluded(itemId)),
  ])

  for (let attemptIndex = 0; ; attemptIndex++) {
    const view = createHouseView(settings, siteRectangle, "dark", {
      widthPt: NOMINAL_WIDTH_PT,
      resolutionPt: RESOLUTION_PT * COARSENING_RATIO ** attemptIndex,
    })
    const parts = listWholeHouseParts(settings, components, view, isIncluded)
    const halvingCount = Math.max(0, attemptIndex + 1 - COMPLETE_ATTEMPT_COUNT)
    const viewParts = [
      createViewPart(createSitePart(siteRectangle), view),
      ...selectLargest(parts, 0.5 ** halvingCount),
    ]
    const paths = paintParts(viewParts)
    if (JSON.stringify(paths).length <= MAX_JSON_LENGTH)
      return { paths, labels: [], bounds: getPictureBounds(viewParts) }
  }
}
