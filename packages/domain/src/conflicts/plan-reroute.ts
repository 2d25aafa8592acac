import { getCatalogItem, getItemNoun } from "../catalog"
import {
  containsPoint,
  EPSILON_M,
  expandRectangle,
  getCenter,
  intersectsBox,
  type Point,
} from "../geometry"
import {
  getCanvasBounds,
  getComponentBoxes,
  getDistanceBetween,
  getFootprint,
  type HouseSettings,
  type PlacedComponent,
} from "../project"
import { createQuantity, type Message } from "../units"
import { findConflictRegion } from "./conflict-region"
import { selectObstacles } from "./find-conflicts"
import {
  hasSpaceBelow,
  isShallowRun,
  listRouteCandidates,
  MAX_LOWERED_RUN_HEIGHT_M,
  MAX_OFFSET_M,
  type RouteCandidate,
} from "./route-candidates"
import type { ConflictPair, ResolutionPlan } from "./types"

/** Covers the largest offset plus half the width of the widest run. */
const SEARCH_MARGIN_M = MAX_OFFSET_M + 1

interface RouteRequest {
  readonly component: PlacedComponent
  readonly obstacle: PlacedComponent
}

function isService({ itemId }: PlacedComponent): boolean {
  const { conflictClass } = getCatalogItem(itemId)
  return conflictClass === "rigidRun" || conflictClass === "equipment"
}

/** Services give way first. Structure is never bent, and it moves only when it is the new item. */
function listRouteRequests({ componentA, componentB }: ConflictPair): RouteRequest[] {
  const requestForA = { component: componentA, obstacle: componentB }
  const requestForB = { component: componentB, obstacle: componentA }
  const requests = [requestForA, requestForB].filter(({ component }) => isService(component))
  return isService(componentA) || componentA.path ? requests : [...requests, requestForA]
}

function getAnchorPoints(component: PlacedComponent): readonly Point[] {
  return component.path ?? [getCenter(component)]
}

function intersectsComponent(first: PlacedComponent, second: PlacedComponent): boolean {
  return getComponentBoxes(first).some((firstBox) =>
    getComponentBoxes(second).some((secondBox) => intersectsBox(firstBox, secondBox)),
  )
}

/** An indoor route stays inside the footprint, and an outdoor one inside the canvas. */
function staysInBounds(
  settings: HouseSettings,
  { component, obstacle }: RouteRequest,
  preview: PlacedComponent,
): boolean {
  const footprint = getFootprint(settings)
  const region = findConflictRegion(settings, component, obstacle) ?? component
  const bounds = containsPoint(footprint, getCenter(region)) ? footprint : getCanvasBounds(settings)
  const originalPoints = getAnchorPoints(component)
  return getAnchorPoints(preview).every(
    (point) =>
      containsPoint(bounds, point) ||
      originalPoints.some(({ x, y }) => x === point.x && y === point.y),
  )
}

function findRoute(
  settings: HouseSettings,
  components: readonly PlacedComponent[],
  request: RouteRequest,
): RouteCandidate | undefined {
  const { component, obstacle } = request
  const clearNeighbors = selectObstacles(
    components,
    expandRectangle(component, SEARCH_MARGIN_M),
  ).filter((neighbor) => !findConflictRegion(settings, component, neighbor))
  const host = components.find(({ id }) => id === component.hostId)
  const staysOnHost = (preview: PlacedComponent): boolean =>
    !host || getDistanceBetween(preview, host) <= getDistanceBetween(component, host) + EPSILON_M

  return listRouteCandidates(component, obstacle).find(
    ({ preview }) =>
      !intersectsComponent(preview, obstacle) &&
      staysInBounds(settings, request, preview) &&
      staysOnHost(preview) &&
      !clearNeighbors.some((neighbor) => findConflictRegion(settings, preview, neighbor)),
  )
}

function explainMissingRoute(request: RouteRequest | undefined): Message {
  if (!request) return ["Structure is never bent around an obstacle. Move one of them on the plan."]
  const { component, obstacle } = request
  const noun = getItemNoun(component.itemId)
  const maxOffset = createQuantity(MAX_OFFSET_M, "length")
  if (!component.path) return [`There is no free spot for the ${noun} within `, maxOffset, "."]
  if (hasSpaceBelow(obstacle) && !isShallowRun(component)) {
    return [
      `There is no way around, and the ${noun} is too deep to pass under. Resize it to `,
      createQuantity(MAX_LOWERED_RUN_HEIGHT_M, "thickness"),
      " or less first.",
    ]
  }
  return [
    `There is no clear way around or under the ${getItemNoun(obstacle.itemId)} within `,
    maxOffset,
    ".",
  ]
}

/** A route that keeps its ends and connections, clears the overlap and makes no new conflict. */
export function planReroute(
  settings: HouseSettings,
  components: readonly PlacedComponent[],
  pair: ConflictPair,
): ResolutionPlan {
  const requests = listRouteRequests(pair)
  for (const request of requests) {
    const route = findRoute(settings, components, request)
    if (route) return { isAvailable: true, ...route, clearsOverlap: true }
  }
  return { isAvailable: false, reason: explainMissingRoute(requests[0]) }
}
