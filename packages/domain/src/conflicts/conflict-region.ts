import { type CatalogItem, getCatalogItem, hasTrait, type ItemTrait } from "../catalog"
import {
  type Box,
  createCenteredRectangle,
  getArea,
  getBoxRectangle,
  getCenter,
  intersectRectangles,
  intersectsBox,
  type Rectangle,
  roundRectangle,
} from "../geometry"
import {
  type ComponentDraft,
  getComponentBoxes,
  getEndStorey,
  getVerticalZone,
  type HouseSettings,
  type PlacedComponent,
} from "../project"
import { isAtLeast } from "../units"

const MIN_OVERLAP_AREA_M2 = 0.01

/** Installation clearance: these members count as at least this wide, however slim they are. */
const MIN_CLEARANCE_WIDTH_M = 0.15
const CLEARANCE_TRAITS: readonly ItemTrait[] = ["beam", "post", "duct", "drain"]

function isExemptFrom(item: CatalogItem, otherItem: CatalogItem): boolean {
  if (item.conflictClass === null) return true
  if (item.conflictClass === "ductBarrier") return !otherItem.traits.includes("duct")
  return item.traits.includes("header") && otherItem.traits.includes("opening")
}

function isAttachedTo(component: PlacedComponent, other: PlacedComponent): boolean {
  return component.hostId === other.id || component.connectedTo.includes(other.id)
}

/** The ceiling cavity of a lower storey is the floor cavity of the storey above it. */
function getHighestStorey(component: ComponentDraft, settings: HouseSettings): number {
  const cavityOffset = getVerticalZone(component) === "ceilingCavity" ? 1 : 0
  return Math.min(getEndStorey(component) + cavityOffset, settings.storeys)
}

export function sharesStorey(
  settings: HouseSettings,
  first: ComponentDraft,
  second: ComponentDraft,
): boolean {
  return (
    first.storey <= getHighestStorey(second, settings) &&
    second.storey <= getHighestStorey(first, settings)
  )
}

function canConflict(
  settings: HouseSettings,
  first: PlacedComponent,
  second: PlacedComponent,
): boolean {
  const firstItem = getCatalogItem(first.itemId)
  const secondItem = getCatalogItem(second.itemId)
  return (
    firstItem.disciplineId !== secondItem.disciplineId &&
    !isExemptFrom(firstItem, secondItem) &&
    !isExemptFrom(secondItem, firstItem) &&
    !isAttachedTo(first, second) &&
    !isAttachedTo(second, first) &&
    sharesStorey(settings, first, second)
  )
}

function getClearanceRectangle(component: ComponentDraft, box: Box): Rectangle {
  const rectangle = getBoxRectangle(box)
  if (!CLEARANCE_TRAITS.some((trait) => hasTrait(component.itemId, trait))) return rectangle
  return createCenteredRectangle(
    getCenter(rectangle),
    Math.max(rectangle.w, MIN_CLEARANCE_WIDTH_M),
    Math.max(rectangle.h, MIN_CLEARANCE_WIDTH_M),
  )
}

/**
 * The largest plan overlap between a segment of `first` and one of `second`, or null when the two
 * do not conflict. The bodies themselves must intersect. Clearance only widens the measured area,
 * so members that run side by side stay clear of each other.
 */
export function findConflictRegion(
  settings: HouseSettings,
  first: PlacedComponent,
  second: PlacedComponent,
): Rectangle | null {
  if (!canConflict(settings, first, second)) return null
  let largestRegion: Rectangle | null = null
  for (const firstBox of getComponentBoxes(first)) {
    for (const secondBox of getComponentBoxes(second)) {
      if (!intersectsBox(firstBox, secondBox)) continue
      const region = intersectRectangles(
        getClearanceRectangle(first, firstBox),
        getClearanceRectangle(second, secondBox),
      )
      const minAreaM2: number = largestRegion ? getArea(largestRegion) : MIN_OVERLAP_AREA_M2
      if (region && isAtLeast(getArea(region), minAreaM2)) largestRegion = region
    }
  }
  return largestRegion && roundRectangle(largestRegion)
}
