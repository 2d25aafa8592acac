import { catalogItems } from "../catalog"
import { areRectanglesNear, createPlanIndex, type Rectangle, uniteRectangles } from "../geometry"
import type { HouseSettings, PlacedComponent } from "../project"
import { findConflictRegion } from "./conflict-region"
import type { Overlap } from "./types"

const conflictingItemIds = new Set(
  catalogItems.filter((item) => item.conflictClass !== null).map((item) => item.id),
)

/** The components that could conflict with something inside `bounds`. */
export function selectObstacles(
  components: readonly PlacedComponent[],
  bounds: Rectangle,
): PlacedComponent[] {
  return components.filter(
    (component) =>
      conflictingItemIds.has(component.itemId) && areRectanglesNear(component, bounds, 0),
  )
}

/**
 * The conflicts between `changedComponents` and `components`, each pair once. Component A is the
 * changed one or, when both changed, the later one.
 */
export function findConflictsOf(
  settings: HouseSettings,
  components: readonly PlacedComponent[],
  changedComponents: readonly PlacedComponent[],
): Overlap[] {
  const subjects = changedComponents.filter(({ itemId }) => conflictingItemIds.has(itemId))
  if (subjects.length === 0) return []

  const obstacles = selectObstacles(components, uniteRectangles(subjects))
  const searchObstacles = createPlanIndex(obstacles, (obstacle) => obstacle)
  const pendingIds = new Set(subjects.map((subject) => subject.id))
  const overlaps: Overlap[] = []
  for (const subject of subjects) {
    for (const component of searchObstacles(subject, 0)) {
      if (pendingIds.has(component.id)) continue
      const region = findConflictRegion(settings, subject, component)
      if (!region) continue
      overlaps.push({
        componentAId: subject.id,
        componentBId: component.id,
        itemAId: subject.itemId,
        itemBId: component.itemId,
        region,
      })
    }
    pendingIds.delete(subject.id)
  }
  return overlaps
}

export function findConflicts(
  settings: HouseSettings,
  components: readonly PlacedComponent[],
): Overlap[] {
  return findConflictsOf(settings, components, components)
}
