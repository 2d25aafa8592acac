import {
  catalogItems,
  type ConnectionDefinition,
  type ConnectionKind,
  type ItemId,
} from "../../catalog"
import { appendToGroup } from "../../collections"
import { type ComponentIndex, type PlacedComponent, selectByItemIds } from "../../project"

/** The connections of one kind. Each component has at most one target, and may be part of a loop. */
export interface Network {
  readonly kind: ConnectionKind
  readonly components: readonly PlacedComponent[]
  readonly targetsByComponent: ReadonlyMap<PlacedComponent, PlacedComponent>
  readonly servedByComponent: ReadonlyMap<PlacedComponent, readonly PlacedComponent[]>
  /** Components that need a target of this kind and have none. */
  readonly unconnectedComponents: readonly PlacedComponent[]
}

interface NetworkSchema {
  readonly definitionsByItemId: ReadonlyMap<ItemId, ConnectionDefinition>
  /** The items at either end of a connection. */
  readonly itemIds: readonly ItemId[]
}

const schemasByKind = new Map<ConnectionKind, NetworkSchema>()

function createSchema(kind: ConnectionKind): NetworkSchema {
  const entries = catalogItems.flatMap((item) =>
    item.connections
      .filter((definition) => definition.kind === kind)
      .map((definition) => [item.id, definition] as const),
  )
  const itemIds = entries.flatMap(([itemId, definition]) => [itemId, ...definition.targets])
  return { definitionsByItemId: new Map(entries), itemIds: [...new Set(itemIds)] }
}

function getSchema(kind: ConnectionKind): NetworkSchema {
  const schema = schemasByKind.get(kind) ?? createSchema(kind)
  schemasByKind.set(kind, schema)
  return schema
}

export function getTargetItemIds(itemId: ItemId, kind: ConnectionKind): readonly ItemId[] {
  return getSchema(kind).definitionsByItemId.get(itemId)?.targets ?? []
}

export function selectNetworkComponents(
  index: ComponentIndex,
  kind: ConnectionKind,
): PlacedComponent[] {
  return selectByItemIds(index, getSchema(kind).itemIds)
}

/** Ignores every id in `connectedTo` that is missing or that names an incompatible item. */
export function buildNetwork(
  kind: ConnectionKind,
  components: readonly PlacedComponent[],
): Network {
  const { definitionsByItemId } = getSchema(kind)
  const componentsById = new Map<string, PlacedComponent>()
  for (const component of components) componentsById.set(component.id, component)

  function findTarget(
    component: PlacedComponent,
    definition: ConnectionDefinition,
  ): PlacedComponent | null {
    for (const targetId of component.connectedTo) {
      const target = componentsById.get(targetId)
      if (target && target !== component && definition.targets.includes(target.itemId))
        return target
    }
    return null
  }

  const targetsByComponent = new Map<PlacedComponent, PlacedComponent>()
  const servedByComponent = new Map<PlacedComponent, PlacedComponent[]>()
  const unconnectedComponents: PlacedComponent[] = []
  for (const component of components) {
    const definition = definitionsByItemId.get(component.itemId)
    if (!definition) continue
    const target = findTarget(component, definition)
    if (target) {
      targetsByComponent.set(component, target)
      appendToGroup(servedByComponent, target, component)
    } else {
      unconnectedComponents.push(component)
    }
  }
  return { kind, components, targetsByComponent, servedByComponent, unconnectedComponents }
}

/** Lists `start` and its successive targets, up to a dead end or the first repetition. */
export function listPath(network: Network, start: PlacedComponent): PlacedComponent[] {
  const path = new Set<PlacedComponent>()
  let current: PlacedComponent | undefined = start
  while (current && !path.has(current)) {
    path.add(current)
    current = network.targetsByComponent.get(current)
  }
  return [...path]
}

/** Lists every component whose path passes through `target`, once each. */
export function listServedComponents(network: Network, target: PlacedComponent): PlacedComponent[] {
  const queue = [target]
  for (const component of queue) {
    const served = network.servedByComponent.get(component)
    // With one target per component, a loop can only return to the start of the search.
    if (served) queue.push(...served.filter((other) => other !== target))
  }
  return queue.slice(1)
}

/** Lists the members of each loop. */
export function findLoops(network: Network): PlacedComponent[][] {
  const loops: PlacedComponent[][] = []
  const startsByVisited = new Map<PlacedComponent, PlacedComponent>()
  for (const start of network.servedByComponent.keys()) {
    let current: PlacedComponent | undefined = start
    while (current && !startsByVisited.has(current)) {
      startsByVisited.set(current, start)
      current = network.targetsByComponent.get(current)
    }
    if (current && startsByVisited.get(current) === start) loops.push(listPath(network, current))
  }
  return loops
}

/** Lists one component per cause of a broken path: each dead end, and one member of each loop. */
export function findBreaks(network: Network): PlacedComponent[] {
  return [
    ...network.unconnectedComponents,
    ...findLoops(network).flatMap((loop) => loop.slice(0, 1)),
  ]
}
