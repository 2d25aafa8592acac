import { type CatalogItem, catalogItems, getCatalogItem, type ItemId } from "../catalog"
import { appendToGroup, findMinimum, memoizeByReference } from "../collections"
import { createPlanIndex, getCenter, getRectangleDistance } from "../geometry"
import {
  getDistanceBetween,
  getDistanceToComponent,
  getElevationRange,
  getEndStorey,
  isOnStorey,
  type PlacedComponent,
} from "../project"
import type { ComponentOverlay } from "./component-overlay"

const HOST_TOLERANCE_M = 0.3
const MAX_VERTICAL_GAP_M = 0.2

const getHostedItemIds = memoizeByReference((host: CatalogItem): readonly ItemId[] =>
  catalogItems.filter((item) => item.hosts.includes(host.id)).map((item) => item.id),
)

/**
 * A host on another storey must meet the component, as a wall meets the beam that it carries.
 * An item that stacks, such as a post, stands only on one that ends on the storey below.
 */
function isAtLevelOf(component: PlacedComponent, host: PlacedComponent): boolean {
  if (host.itemId === component.itemId) return getEndStorey(host) === component.storey - 1
  if (isOnStorey(host, component.storey)) return true
  const range = getElevationRange(component)
  const hostRange = getElevationRange(host)
  const gapM = Math.max(range.minZ - hostRange.maxZ, hostRange.minZ - range.maxZ)
  return gapM <= MAX_VERTICAL_GAP_M
}

function isNear(first: PlacedComponent, second: PlacedComponent): boolean {
  return (
    getRectangleDistance(first, second) <= HOST_TOLERANCE_M &&
    getDistanceBetween(first, second) <= HOST_TOLERANCE_M
  )
}

/** Of the possible hosts that the component touches, the one nearest its centre. */
function findHostId(
  component: PlacedComponent,
  possibleHosts: readonly PlacedComponent[],
): string | undefined {
  const center = getCenter(component)
  const touchedHosts = possibleHosts.filter(
    (host) => isNear(component, host) && isAtLevelOf(component, host),
  )
  return findMinimum(touchedHosts, (host) => getDistanceToComponent(center, host))?.id
}

export function assignHost(overlay: ComponentOverlay, component: PlacedComponent): void {
  const current = overlay.getCurrent(component)
  const { hostId: previousHostId, ...fields } = current
  const hostId = findHostId(current, overlay.selectByItemIds(getCatalogItem(current.itemId).hosts))
  if (hostId !== previousHostId) overlay.setComponent(hostId ? { ...fields, hostId } : fields)
}

/** After `host` was placed, moved or deleted, updates what it carried and what it now reaches. */
export function reassignHostedComponents(overlay: ComponentOverlay, host: PlacedComponent): void {
  for (const component of overlay.selectByItemIds(getHostedItemIds(getCatalogItem(host.itemId)))) {
    const isAffected = component.hostId ? component.hostId === host.id : isNear(component, host)
    if (isAffected) assignHost(overlay, component)
  }
}

/** Finds the host of every component of a whole house. */
export function assignHosts(components: readonly PlacedComponent[]): PlacedComponent[] {
  const hostsByHostedItemId = new Map<ItemId, PlacedComponent[]>()
  for (const host of components) {
    for (const itemId of getHostedItemIds(getCatalogItem(host.itemId))) {
      appendToGroup(hostsByHostedItemId, itemId, host)
    }
  }
  const searchesByItemId = new Map(
    [...hostsByHostedItemId].map(([itemId, hosts]) => [
      itemId,
      createPlanIndex(hosts, (host) => host),
    ]),
  )
  return components.map((component) => {
    const searchHosts = searchesByItemId.get(component.itemId)
    const hostId = searchHosts && findHostId(component, searchHosts(component, HOST_TOLERANCE_M))
    return hostId ? { ...component, hostId } : component
  })
}
