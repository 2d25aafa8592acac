import { hasTrait, type ShapeKind } from "../../../catalog"
import { containsRectangle, expandRectangle, type VerticalZone } from "../../../geometry"
import { getVerticalZone, type PlacedComponent } from "../../../project"
import { CONTACT_TOLERANCE_M } from "../drawing"
import { CLADDING_FACE_M, getShapeKind, WALL_REACH_M } from "../layout"
import { ENCLOSING_KINDS, findEnclosure } from "./find-enclosure"
import type { ScenePart } from "./scene-part"

const OUTDOOR_ZONES: readonly VerticalZone[] = ["underground", "foundation", "roof"]
/** Within reach of an exterior wall, these are drawn on its outer face. */
const WALL_MOUNTED_KINDS: readonly ShapeKind[] = ["door", "model", "window"]

function isShell(component: PlacedComponent): boolean {
  return (
    ENCLOSING_KINDS.includes(getShapeKind(component)) ||
    hasTrait(component.itemId, "foundationWall")
  )
}

/**
 * Drops the components inside a house that is closed from its foundation to its roof, so that their
 * parts are never built. `removeHiddenParts` would drop the same parts.
 */
export function removeEnclosedComponents(
  components: readonly PlacedComponent[],
  listParts: (components: readonly PlacedComponent[]) => ScenePart[],
): readonly PlacedComponent[] {
  const enclosure = findEnclosure(listParts(components.filter(isShell)))
  if (enclosure?.box.minZ !== -Infinity || enclosure.box.maxZ !== Infinity) return components
  const insideSiding = expandRectangle(enclosure.sidingOutline, -CONTACT_TOLERANCE_M)
  const clearOfWalls = expandRectangle(insideSiding, -CLADDING_FACE_M - WALL_REACH_M)
  return components.filter((component) => {
    if (isShell(component) || OUTDOOR_ZONES.includes(getVerticalZone(component))) return true
    const isWallMounted = WALL_MOUNTED_KINDS.includes(getShapeKind(component))
    return !containsRectangle(isWallMounted ? clearOfWalls : insideSiding, component)
  })
}
