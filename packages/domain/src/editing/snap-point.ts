import { getCatalogItem, hasTrait, type ItemId } from "../catalog"
import { getPointDistance, type Point, snapToGrid } from "../geometry"
import {
  type ComponentDraft,
  getCanvasBounds,
  getControlPoints,
  translateComponent,
} from "../project"
import { clampValue } from "../units"
import type { EditingContext } from "./types"

const SNAP_DISTANCE_PT = 10
const MAX_SNAP_DISTANCE_M = 0.75

export function getSnapDistanceM({ scale }: EditingContext): number {
  return Math.min(SNAP_DISTANCE_PT / scale, MAX_SNAP_DISTANCE_M)
}

/** Unrelated ends are ignored, because a finished house has one near every point. */
function isSnapTarget(itemId: ItemId, neighborItemId: ItemId): boolean {
  const { disciplineId, hosts, connections } = getCatalogItem(itemId)
  return (
    getCatalogItem(neighborItemId).disciplineId === disciplineId ||
    hasTrait(neighborItemId, "wall") ||
    hosts.includes(neighborItemId) ||
    connections.some(({ targets }) => targets.includes(neighborItemId))
  )
}

function findNearestEnd(point: Point, itemId: ItemId, context: EditingContext): Point | null {
  let nearestEnd: Point | null = null
  let nearestDistanceM = getSnapDistanceM(context)
  for (const neighbor of context.neighbors) {
    if (!isSnapTarget(itemId, neighbor.itemId)) continue
    for (const end of getControlPoints(neighbor)) {
      const distanceM = getPointDistance(point, end)
      if (distanceM >= nearestDistanceM) continue
      nearestEnd = { x: end.x, y: end.y }
      nearestDistanceM = distanceM
    }
  }
  return nearestEnd
}

function snapCoordinate(valueM: number, footprintExtentM: number, snapDistanceM: number): number {
  const edgeM = valueM < footprintExtentM / 2 ? 0 : footprintExtentM
  return Math.abs(valueM - edgeM) <= snapDistanceM ? edgeM : snapToGrid(valueM)
}

/** Snaps to an existing end, else to the footprint, else to the grid, and stays on the canvas. */
export function snapPoint(point: Point, itemId: ItemId, context: EditingContext): Point {
  const nearestEnd = findNearestEnd(point, itemId, context)
  if (nearestEnd) return nearestEnd
  const { widthM, depthM } = context.settings
  const { x, y, w, h } = getCanvasBounds(context.settings)
  const snapDistanceM = getSnapDistanceM(context)
  return {
    x: clampValue(snapCoordinate(point.x, widthM, snapDistanceM), x, x + w),
    y: clampValue(snapCoordinate(point.y, depthM, snapDistanceM), y, y + h),
  }
}

/** Translates `draft` by the shortest offset that puts all of it on the canvas. */
export function constrainToCanvas(
  draft: ComponentDraft,
  { settings }: EditingContext,
): ComponentDraft {
  const { x, y, w, h } = getCanvasBounds(settings)
  return translateComponent(draft, {
    x: clampValue(draft.x, x, x + w - draft.w) - draft.x,
    y: clampValue(draft.y, y, y + h - draft.h) - draft.y,
  })
}
