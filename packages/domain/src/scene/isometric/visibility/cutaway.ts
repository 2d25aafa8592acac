import { getCatalogItem, type ShapeKind } from "../../../catalog"
import { createBox, getFloorLevelM } from "../../../geometry"
import type { ElevationRange, PlacedComponent } from "../../../project"
import { LAYERS, type Part, rotateBox, rotatePoint, uniteBoxes, type View } from "../drawing"
import { getShapeKind } from "../layout"
import { NO_CLIP } from "../rendering"
import { ROLES_BY_KIND } from "./shape-roles"

/** Height above the floor at which closed walls are cut, to show the rooms behind them. */
const SECTION_HEIGHT_M = 1.15
/** Anything this close to the two far walls hides no room, so it keeps its full height. */
const BACKDROP_DEPTH_M = 0.45

/** The elevations to draw of a part, or null when it is cut away entirely. */
export type ClipPart = (part: Part, kind: ShapeKind) => ElevationRange | null

/** True for a component on a higher storey, or in the roof or attic. */
export function isAboveStorey(component: PlacedComponent, storey: number): boolean {
  const { verticalZone, appearance } = getCatalogItem(component.itemId)
  const isAtticWork =
    verticalZone === "ceilingCavity" && ROLES_BY_KIND[appearance.kind] !== "service"
  return component.storey > storey || verticalZone === "roof" || isAtticWork
}

function clipElevations({ box }: Part, minZ: number, maxZ: number): ElevationRange | null {
  if (box.maxZ <= minZ || box.minZ >= maxZ) return null
  return box.minZ >= minZ && box.maxZ <= maxZ ? NO_CLIP : { minZ, maxZ }
}

/**
 * Cuts everything below `minZ` and above `storey`. On that storey, closed walls are cut down to show
 * the rooms; while the walls are open, half of the subfloor is lifted to show the joists.
 */
export function createCutaway(
  solidComponents: readonly PlacedComponent[],
  storey: number | "all",
  minZ: number,
  view: View,
): ClipPart {
  if (storey === "all") return (part) => clipElevations(part, minZ, Infinity)

  const closedWalls = solidComponents
    .filter(
      (component) =>
        component.storey === storey && ["siding", "lining"].includes(getShapeKind(component)),
    )
    .map((component) => rotateBox(createBox(component, 0, 0), view, view.rotation))
  const outline = closedWalls.length > 0 ? uniteBoxes(closedWalls) : null
  const hasJoists = solidComponents.some(
    (component) => component.storey === storey && getShapeKind(component) === "joists",
  )
  const center = rotatePoint({ x: view.widthM / 2, y: view.depthM / 2 }, view, view.rotation)
  const sectionLevelM = getFloorLevelM(storey) + SECTION_HEIGHT_M

  const isSectioned = (part: Part): boolean => {
    if (!outline || part.box.maxZ <= sectionLevelM) return false
    if (part.layer === LAYERS.object && part.box.minZ < sectionLevelM) return false
    const { maxX, maxY } = rotateBox(part.box, view, view.rotation)
    return maxX > outline.minX + BACKDROP_DEPTH_M && maxY > outline.minY + BACKDROP_DEPTH_M
  }
  const isLiftedDeck = (part: Part): boolean => {
    const { minX, maxX, minZ: levelM } = rotateBox(part.box, view, view.rotation)
    return !outline && levelM === getFloorLevelM(storey) && (minX + maxX) / 2 > center.x
  }
  return (part, kind) => {
    if (part.layer >= LAYERS.roofFraming) return null
    if (kind === "deck" && hasJoists && isLiftedDeck(part)) return null
    return clipElevations(
      part,
      minZ,
      isSectioned(part) ? sectionLevelM : getFloorLevelM(storey + 1),
    )
  }
}
