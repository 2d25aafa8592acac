import { type CatalogItem, catalogItems, getCatalogItem, type ItemId } from "../catalog"
import { memoizeByReference } from "../collections"
import { sharesStorey } from "../conflicts"
import { EPSILON_M, getRectangleDistance } from "../geometry"
import {
  getDistanceBetween,
  getDistanceToComponent,
  type HouseSettings,
  type PlacedComponent,
} from "../project"
import type { ComponentOverlay } from "./component-overlay"
import { findConnectedTarget, findConnectionDefinition } from "./connections"
import type { Connection } from "./types"

const MAX_DISTANCE_M = 0.6 + EPSILON_M

const getServedItemIds = memoizeByReference((target: CatalogItem): readonly ItemId[] =>
  catalogItems.filter(({ id }) => findConnectionDefinition(id, target.id)).map(({ id }) => id),
)

/** The gap from the nearer end of a line, or from the outline of any other component. */
function getEndDistance(component: PlacedComponent, other: PlacedComponent): number {
  if (!component.path) return getDistanceBetween(component, other)
  const ends = [...component.path.slice(0, 1), ...component.path.slice(-1)]
  return Math.min(...ends.map((end) => getDistanceToComponent(end, other)))
}

function selectNeighbors(
  overlay: ComponentOverlay,
  settings: HouseSettings,
  component: PlacedComponent,
  itemIds: readonly ItemId[],
): PlacedComponent[] {
  return overlay
    .selectByItemIds(itemIds)
    .filter(
      (other) =>
        getRectangleDistance(component, other) <= MAX_DISTANCE_M &&
        sharesStorey(settings, component, other),
    )
}

/** True when `target` is `served`, or already leads to it. Tolerates loops and missing ids. */
function wouldCloseLoop(
  overlay: ComponentOverlay,
  served: PlacedComponent,
  target: PlacedComponent,
): boolean {
  const reachedIds = new Set([target.id])
  // A Set's iterator also visits the ids that are added during iteration.
  for (const componentId of reachedIds) {
    for (const nextId of overlay.findComponent(componentId)?.connectedTo ?? []) {
      reachedIds.add(nextId)
    }
  }
  return reachedIds.has(served.id)
}

/** True when `target` could satisfy a connection of `served` that is not made yet. */
function needsTarget(
  overlay: ComponentOverlay,
  served: PlacedComponent,
  target: PlacedComponent,
): boolean {
  const definition = findConnectionDefinition(served.itemId, target.itemId)
  return (
    definition !== undefined &&
    !findConnectedTarget(overlay.getCurrent(served), definition, (id) => overlay.findComponent(id))
  )
}

function addConnection(
  overlay: ComponentOverlay,
  served: PlacedComponent,
  target: PlacedComponent,
): Connection {
  const current = overlay.getCurrent(served)
  overlay.setComponent({ ...current, connectedTo: [...current.connectedTo, target.id] })
  return { componentId: served.id, targetId: target.id }
}

/**
 * A neighbour that itself needs the component comes last. A circuit drawn from a panel to a loose
 * junction box then joins the panel and feeds the box, and not the other way round.
 */
function connectToTargets(
  overlay: ComponentOverlay,
  settings: HouseSettings,
  served: PlacedComponent,
): Connection[] {
  return getCatalogItem(served.itemId).connections.flatMap(({ targets }) => {
    const best = selectNeighbors(overlay, settings, served, targets)
      .filter((target) => needsTarget(overlay, served, target))

      .map((target) => ({
        target,
        rank: needsTarget(overlay, target, served) ? 1 : 0,
        distanceM: getEndDistance(served, target),
      }))
      .filter(({ distanceM }) => distanceM <= MAX_DISTANCE_M)
      .sort((first, second) => first.rank - second.rank || first.distanceM - second.distanceM)
      .find(({ target }) => !wouldCloseLoop(overlay, served, target))
    return best ? [addConnection(overlay, served, best.target)] : []
  })
}

function connectServedNeighbors(
  overlay: ComponentOverlay,
  settings: HouseSettings,
  target: PlacedComponent,
): Connection[] {
  return selectNeighbors(overlay, settings, target, getServedItemIds(getCatalogItem(target.itemId)))
    .filter(
      (served) =>
        needsTarget(overlay, served, target) &&
        Math.min(getEndDistance(served, target), getEndDistance(target, served)) <=
          MAX_DISTANCE_M &&
        !wouldCloseLoop(overlay, served, target),
    )
    .map((served) => addConnection(overlay, served, target))
}

/**
 * Connects `component` to what it needs nearby, and nearby components to it where they need it.
 * It never replaces a connection and never closes a loop.
 */
export function connectAutomatically(
  overlay: ComponentOverlay,
  settings: HouseSettings,
  component: PlacedComponent,
): Connection[] {
  return [
    ...connectToTargets(overlay, settings, component),
    ...connectServedNeighbors(overlay, settings, component),
  ]
}
