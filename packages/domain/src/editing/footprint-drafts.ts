import { getCatalogItem, type ItemId, type ItemShape, type ItemTrait } from "../catalog"
import { expandRectangle, getEdges, type Rectangle } from "../geometry"
import {
  type ComponentDraft,
  getFootprint,
  getGridCenter,
  type HouseSettings,
  positionAt,
  withPath,
  withRectangle,
} from "../project"

/** How far outside the footprint the work that surrounds a house lies. */
type OffsetsByShape = Readonly<Partial<Record<ItemShape, number>>>

const AREA_OFFSETS_M: OffsetsByShape = { boundary: 3, lawn: 3, ground: 2, stakeout: 1, pit: 0.5 }
const LINE_OFFSETS_M: OffsetsByShape = { fence: 2.5, pipe: 0.5, fill: 0.4 }

const NON_PERIMETER_TRAITS: readonly ItemTrait[] = ["beam", "header", "sewer", "waterService"]
const NON_PERIMETER_SHAPES: readonly ItemShape[] = ["cabinet", "ridgeVent"]

/** True for a line that can run around the whole house. */
export function canFollowPerimeter(itemId: ItemId): boolean {
  const { placementKind, connections, traits, shape } = getCatalogItem(itemId)
  if (traits.includes("wall")) return traits.includes("exteriorWall")
  return (
    placementKind === "line" &&
    connections.length === 0 &&
    !traits.some((trait) => NON_PERIMETER_TRAITS.includes(trait)) &&
    !NON_PERIMETER_SHAPES.includes(shape)
  )
}

function getOutline(draft: ComponentDraft, settings: HouseSettings): Rectangle {
  const offsetsM = draft.path ? LINE_OFFSETS_M : AREA_OFFSETS_M
  const offsetM = offsetsM[getCatalogItem(draft.itemId).shape] ?? 0
  return expandRectangle(getFootprint(settings), offsetM)
}

/** One copy of a line for each side of the footprint, clockwise from the north side. */
export function createPerimeterDrafts(
  draft: ComponentDraft,
  settings: HouseSettings,
): ComponentDraft[] {
  return getEdges(getOutline(draft, settings)).map(({ start, end }) =>
    withPath(draft, [start, end]),
  )
}

export function createFootprintDraft(
  draft: ComponentDraft,
  settings: HouseSettings,
): ComponentDraft {
  return withRectangle(draft, getOutline(draft, settings))
}

export function createCenteredDraft(
  draft: ComponentDraft,
  settings: HouseSettings,
): ComponentDraft {
  return positionAt(draft, getGridCenter(settings))
}
