import { type ConnectionDefinition, getCatalogItem, type ItemId } from "../catalog"
import { STOREY_HEIGHT_M } from "../geometry"
import { getDistanceBetween, getEndStorey, type PlacedComponent, selectByItemIds } from "../project"
import type { ProjectDocument } from "./types"

export interface ConnectionCandidate {
  readonly component: PlacedComponent
  /** The plan gap plus the height of any storeys in between. */
  readonly distanceM: number
}

export interface ComponentConnection {
  readonly definition: ConnectionDefinition
  readonly connectedTarget: PlacedComponent | null
  /** Every compatible component, the connected one included, nearest first. */
  readonly candidates: readonly ConnectionCandidate[]
}

/** The connection of `itemId` that `targetItemId` can satisfy. */
export function findConnectionDefinition(
  itemId: ItemId,
  targetItemId: ItemId,
): ConnectionDefinition | undefined {
  return getCatalogItem(itemId).connections.find(({ targets }) => targets.includes(targetItemId))
}

export function findConnectedTarget(
  component: PlacedComponent,
  definition: ConnectionDefinition,
  findComponent: (componentId: string) => PlacedComponent | undefined,
): PlacedComponent | undefined {
  return component.connectedTo
    .map((targetId) => findComponent(targetId))
    .find((target) => target && definition.targets.includes(target.itemId))
}

function getRouteDistance(first: PlacedComponent, second: PlacedComponent): number {
  const storeyGap = Math.max(
    first.storey - getEndStorey(second),
    second.storey - getEndStorey(first),
    0,
  )
  return getDistanceBetween(first, second) + storeyGap * STOREY_HEIGHT_M
}

/** One entry for each connection that the component's catalog item needs. */
export function listConnections(
  document: ProjectDocument,
  component: PlacedComponent,
): ComponentConnection[] {
  const { index } = document.analysis
  return getCatalogItem(component.itemId).connections.map((definition) => ({
    definition,
    connectedTarget:
      findConnectedTarget(component, definition, (id) => index.componentsById.get(id)) ?? null,
    candidates: selectByItemIds(index, definition.targets)
      .filter((target) => target.id !== component.id)
      .map((target) => ({ component: target, distanceM: getRouteDistance(component, target) }))
      .sort((first, second) => first.distanceM - second.distanceM),
  }))
}
