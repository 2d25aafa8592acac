import { type DisciplineId, getCatalogItem, hasTrait, type ItemId } from "../catalog"
import { groupValues } from "../collections"
import { containsPoint, getCenter, getPointDistance, isAreaCovered } from "../geometry"
import {
  type ComponentIndex,
  getEndStorey,
  getPlanRectangles,
  getVerticalZone,
  type PlacedComponent,
  positionAt,
  selectByItemIds,
  selectByTrait,
  withPath,
  withRectangle,
} from "../project"
import { SUPPORT_TOLERANCE_M } from "../systems"

/** A component of the reference house, and the project's component that does its job. */
export interface Equivalent {
  readonly reference: PlacedComponent
  readonly component: PlacedComponent
}

const SHELL_DISCIPLINE_IDS: ReadonlySet<DisciplineId> = new Set<DisciplineId>([
  "site",
  "structural",
  "architectural",
  "envelope",
])

/** False when other components rest on the item or close around it, so that its position matters. */
function isRelocatable(itemId: ItemId, referenceIndex: ComponentIndex): boolean {
  const { disciplineId, placementKind } = getCatalogItem(itemId)
  if (disciplineId === "structural" || hasTrait(itemId, "opening")) return false
  if (!SHELL_DISCIPLINE_IDS.has(disciplineId)) return true
  const isUnique = selectByItemIds(referenceIndex, [itemId]).length === 1
  return isUnique && (disciplineId === "site" || placementKind === "point")
}

export function isCoveredBy(
  reference: PlacedComponent,
  components: readonly PlacedComponent[],
): boolean {
  const covers = components.flatMap(getPlanRectangles)
  return getPlanRectangles(reference).every((area) =>
    isAreaCovered(area, covers, SUPPORT_TOLERANCE_M),
  )
}

export function isCenteredOn(component: PlacedComponent, reference: PlacedComponent): boolean {
  return getPlanRectangles(reference).some((area) =>
    containsPoint(area, getCenter(component), SUPPORT_TOLERANCE_M),
  )
}

function alignWithReference(
  component: PlacedComponent,
  reference: PlacedComponent,
): PlacedComponent {
  if (reference.path) return withPath(component, reference.path)
  return getCatalogItem(reference.itemId).placementKind === "area"
    ? withRectangle(component, reference)
    : positionAt(component, getCenter(reference))
}

/** Matches what lies where a reference belongs. A piece that covers only part of it is extended. */
function matchByPosition(
  references: readonly PlacedComponent[],
  components: readonly PlacedComponent[],
): Equivalent[] {
  const unmatched = new Set(components.filter(({ generatorKey }) => !generatorKey))
  return references.flatMap((reference) => {
    const levelComponents = components.filter(
      (component) =>
        component.storey === reference.storey &&
        getVerticalZone(component) === getVerticalZone(reference),
    )
    const pieces = levelComponents.filter(
      (piece) => unmatched.has(piece) && isCenteredOn(piece, reference),
    )
    const match = levelComponents.find((cover) => isCoveredBy(reference, [cover])) ?? pieces[0]
    if (!match) return []
    unmatched.delete(match)
    const aligned = isCoveredBy(reference, [match, ...pieces])
      ? match
      : alignWithReference(match, reference)
    const isTooShort = getEndStorey(aligned) < getEndStorey(reference)
    return {
      reference,
      component: isTooShort ? { ...aligned, endStorey: reference.endStorey } : aligned,
    }
  })
}

/** A smoke alarm protects only its own room. Other components can serve from anywhere on a storey. */
function canSubstitute(
  { reference, component }: Equivalent,
  referenceIndex: ComponentIndex,
): boolean {
  if (component.storey !== reference.storey) return false
  if (!hasTrait(reference.itemId, "smokeAlarm")) return true
  return selectByTrait(referenceIndex, "room").some(
    (room) =>
      room.storey === reference.storey &&
      containsPoint(room, getCenter(reference)) &&
      containsPoint(room, getCenter(component)),
  )
}

function getOffsetM({ reference, component }: Equivalent): number {
  return getPointDistance(getCenter(reference), getCenter(component))
}

/** Matches one to one, the nearest pair first, and moves nothing. */
function matchByDistance(
  references: readonly PlacedComponent[],
  components: readonly PlacedComponent[],
  referenceIndex: ComponentIndex,
): Equivalent[] {
  const pairs = components
    .filter(({ generatorKey }) => !generatorKey)
    .flatMap((component) => references.map((reference) => ({ reference, component })))
    .filter((pair) => canSubstitute(pair, referenceIndex))
    .sort((first, second) => getOffsetM(first) - getOffsetM(second))
  const matched = new Set<PlacedComponent>()
  const equivalents: Equivalent[] = []
  for (const pair of pairs) {
    if (matched.has(pair.reference) || matched.has(pair.component)) continue
    matched.add(pair.reference).add(pair.component)
    equivalents.push(pair)
  }
  return equivalents
}

/** Finds the components in `projectIndex` that the learner placed instead of `references`. */
export function findEquivalents(
  references: readonly PlacedComponent[],
  referenceIndex: ComponentIndex,
  projectIndex: ComponentIndex,
): Equivalent[] {
  return [...groupValues(references, ({ itemId }) => itemId)].flatMap(
    ([itemId, itemReferences]) => {
      const components = selectByItemIds(projectIndex, [itemId])
      return isRelocatable(itemId, referenceIndex)
        ? matchByDistance(itemReferences, components, referenceIndex)
        : matchByPosition(itemReferences, components)
    },
  )
}
