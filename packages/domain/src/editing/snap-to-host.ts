import { type CatalogItem, getCatalogItem, hasTrait } from "../catalog"
import {
  type Axis,
  type CompassDirection,
  getCenter,
  getCrossAxis,
  getDistanceToSegment,
  getPointDistance,
  getSegmentAxis,
  type Point,
  type Segment,
  snapToGrid,
} from "../geometry"
import {
  type ComponentDraft,
  getBodySize,
  getComponentSegments,
  getFootprint,
  getLengthM,
  hasFacing,
  positionAt,
  withOptions,
  withPath,
} from "../project"
import { clampValue } from "../units"
import { getSnapDistanceM } from "./snap-point"
import type { EditingContext } from "./types"

interface HostSegment {
  readonly segment: Segment
  readonly widthM: number
}

const MIN_HOST_DISTANCE_M = 0.4
const MAX_OPENING_OFFSET_M = 0.6

const FACINGS_BY_AXIS: Readonly<Record<Axis, Readonly<Record<1 | -1, CompassDirection>>>> = {
  x: { [-1]: "west", 1: "east" },
  y: { [-1]: "north", 1: "south" },
}

/** True for a part that passes through a wall or stands inside it. Others sit on its face. */
function isEmbedded(item: CatalogItem): boolean {
  if (item.traits.includes("opening")) return true
  return item.verticalZone !== "room" && (item.shape === "grille" || !hasFacing(item.id))
}

function canSnapTo(item: CatalogItem, neighbor: ComponentDraft): boolean {
  const isFreeStanding = item.hosts.length === 0 && hasFacing(item.id)
  return isFreeStanding ? hasTrait(neighbor.itemId, "wall") : item.hosts.includes(neighbor.itemId)
}

function findHostSegment(
  item: CatalogItem,
  point: Point,
  extraDistanceM: number,
  context: EditingContext,
): HostSegment | null {
  let nearestHost: HostSegment | null = null
  let nearestDistanceM = Math.max(getSnapDistanceM(context), MIN_HOST_DISTANCE_M) + extraDistanceM
  for (const neighbor of context.neighbors) {
    if (!canSnapTo(item, neighbor)) continue
    for (const segment of getComponentSegments(neighbor)) {
      const distanceM = getDistanceToSegment(point, segment)
      if (distanceM >= nearestDistanceM) continue
      nearestHost = { segment, widthM: getBodySize(neighbor).widthM }
      nearestDistanceM = distanceM
    }
  }
  return nearestHost
}

/** The point of `segment` near `point` at which a centred `extentM` overhangs neither end. */
function findCenterOnSegment(segment: Segment, point: Point, extentM: number): Point {
  const { start, end } = segment
  const axis = getSegmentAxis(segment)
  const midpointM = (start[axis] + end[axis]) / 2
  const rangeM = Math.max(0, Math.abs(end[axis] - start[axis]) - extentM) / 2
  const positionM = clampValue(snapToGrid(point[axis]), midpointM - rangeM, midpointM + rangeM)
  return { x: start.x, y: start.y, [axis]: positionM }
}

/** A header is centred on the opening at `point`, and an opening on the header there. */
function alignWithOpening(item: CatalogItem, point: Point, { neighbors }: EditingContext): Point {
  const isHeader = item.traits.includes("header")
  if (!isHeader && !item.traits.includes("opening")) return point
  const counterpart = neighbors.find(
    (neighbor) =>
      hasTrait(neighbor.itemId, isHeader ? "opening" : "header") &&
      getPointDistance(point, getCenter(neighbor)) <= MAX_OPENING_OFFSET_M,
  )
  return counterpart ? getCenter(counterpart) : point
}

/** Puts a point item on the nearest wall, facing the side that `point` is on. */
export function snapPointToHost(
  draft: ComponentDraft,
  point: Point,
  context: EditingContext,
): ComponentDraft | null {
  const item = getCatalogItem(draft.itemId)
  const { widthM, depthM } = getBodySize(draft)
  const host = findHostSegment(item, point, depthM / 2, context)
  if (!host) return null

  const center = findCenterOnSegment(
    host.segment,
    alignWithOpening(item, point, context),
    hasFacing(item.id) ? widthM : 0,
  )
  const crossAxis = getCrossAxis(getSegmentAxis(host.segment))
  const isOnCenterLine = Math.abs(point[crossAxis] - center[crossAxis]) <= host.widthM / 2
  const sidePoint = isOnCenterLine ? getCenter(getFootprint(context.settings)) : point
  const side = sidePoint[crossAxis] < center[crossAxis] ? -1 : 1
  const offsetM = isEmbedded(item) ? 0 : (side * (host.widthM + depthM)) / 2
  const orientedDraft = hasFacing(item.id)
    ? withOptions(draft, { facing: FACINGS_BY_AXIS[crossAxis][side] })
    : draft
  return positionAt(orientedDraft, { ...center, [crossAxis]: center[crossAxis] + offsetM })
}

/** Lays a line along the nearest line that hosts it, at the length that it has. */
export function snapLineToHost(
  draft: ComponentDraft,
  point: Point,
  context: EditingContext,
): ComponentDraft | null {
  const item = getCatalogItem(draft.itemId)
  // A beam spans between its hosts and a cabinet stands beside its host.
  if (item.traits.includes("beam") || item.verticalZone === "room") return null
  const host = findHostSegment(item, point, 0, context)
  if (!host) return null
  const lengthM = getLengthM(draft)
  const axis = getSegmentAxis(host.segment)
  const center = findCenterOnSegment(host.segment, alignWithOpening(item, point, context), lengthM)
  return withPath(draft, [
    { ...center, [axis]: center[axis] - lengthM / 2 },
    { ...center, [axis]: center[axis] + lengthM / 2 },
  ])
}
