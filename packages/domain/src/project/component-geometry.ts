import { getCatalogItem, hasTrait } from "../catalog"
import { memoizeByReference } from "../collections"
import {
  type Box,
  createBox,
  EXCAVATION_LEVEL_M,
  FLOOR_DEPTH_M,
  getCenter,
  getCorners,
  getDistanceToRectangle,
  getFloorLevelM,
  getPathLength,
  getRectangleDistance,
  getSegmentRectangle,
  getSegments,
  getZoneDatumM,
  type Point,
  type Rectangle,
  type Segment,
  STOREY_HEIGHT_M,
  type VerticalZone,
} from "../geometry"
import { getBodySize } from "./component-size"
import type { ComponentDraft } from "./types"

/** Gap between a zone's datum and a component that was moved into that zone. */
const ZONE_CLEARANCE_M = 0.04
/** How far a post rises into the floor cavity, so that it meets a beam of any depth. */
const POST_OVERLAP_M = FLOOR_DEPTH_M / 2

export interface ElevationRange {
  readonly minZ: number
  readonly maxZ: number
}

export function getVerticalZone(component: ComponentDraft): VerticalZone {
  return component.verticalZone ?? getCatalogItem(component.itemId).verticalZone
}

export function getEndStorey(component: ComponentDraft): number {
  return component.endStorey ?? component.storey
}

export function isOnStorey(component: ComponentDraft, storey: number): boolean {
  return storey >= component.storey && storey <= getEndStorey(component)
}

/** The length of a line, or the longer side of any other component. */
export function getLengthM(component: ComponentDraft): number {
  return component.path ? getPathLength(component.path) : Math.max(component.w, component.h)
}

/** Empty for a component that is not a line. */
export const getComponentSegments = memoizeByReference(
  (component: ComponentDraft): readonly Segment[] => getSegments(component.path ?? []),
)

/** One rectangle per segment of a line, or the bounding box of any other component. */
export const getPlanRectangles = memoizeByReference(
  (component: ComponentDraft): readonly Rectangle[] => {
    if (!component.path) return [component]
    const { widthM } = getBodySize(component)
    return getComponentSegments(component).map((segment) => getSegmentRectangle(segment, widthM))
  },
)

/** The vertices of a line, the corners of an area, or the centre of any other component. */
export function getControlPoints(component: ComponentDraft): readonly Point[] {
  if (component.path) return component.path
  const isArea = getCatalogItem(component.itemId).placementKind === "area"
  return isArea ? getCorners(component) : [getCenter(component)]
}

export function getDistanceToComponent(point: Point, component: ComponentDraft): number {
  return Math.min(
    ...getPlanRectangles(component).map((rectangle) => getDistanceToRectangle(point, rectangle)),
  )
}

/** The smallest plan gap between two components, whatever their storeys. */
export function getDistanceBetween(first: ComponentDraft, second: ComponentDraft): number {
  let distanceM = Infinity
  for (const firstRectangle of getPlanRectangles(first)) {
    for (const secondRectangle of getPlanRectangles(second)) {
      distanceM = Math.min(distanceM, getRectangleDistance(firstRectangle, secondRectangle))
    }
  }
  return distanceM
}

/** A post ends under the floor of its last storey or, in the ceiling zone, under that ceiling. */
function getPostElevationRange(post: ComponentDraft): ElevationRange {
  const endStorey = getEndStorey(post)
  return {
    minZ: post.storey === 1 ? EXCAVATION_LEVEL_M : getFloorLevelM(post.storey - 1),
    maxZ:
      getVerticalZone(post) === "ceilingCavity"
        ? getZoneDatumM("ceilingCavity", endStorey)
        : getFloorLevelM(endStorey) - FLOOR_DEPTH_M + POST_OVERLAP_M,
  }
}

function getUndersideM(component: ComponentDraft, heightM: number): number {
  const item = getCatalogItem(component.itemId)
  const zone = getVerticalZone(component)
  const datumM = getZoneDatumM(zone, component.storey)
  if (zone === item.verticalZone) {
    return datumM + item.body.offsetM - (item.body.isHung ? heightM : 0)
  }
  // A run that was moved into a room hangs from its ceiling, in a soffit.
  if (zone === "room") return getZoneDatumM("ceilingCavity", component.storey) - heightM
  const isBelowDatum = zone === "floorCavity" || zone === "underground"
  return isBelowDatum ? datumM - ZONE_CLEARANCE_M - heightM : datumM
}

/** Heights above grade, before any path vertex's `elevationM`. */
export const getElevationRange = memoizeByReference((component: ComponentDraft): ElevationRange => {
  if (hasTrait(component.itemId, "post")) return getPostElevationRange(component)
  const { heightM } = getBodySize(component)
  const minZ = getUndersideM(component, heightM)
  const riseM = (getEndStorey(component) - component.storey) * STOREY_HEIGHT_M
  return { minZ, maxZ: minZ + heightM + riseM }
})

/** One box per segment of a line, or one box for any other component. */
export const getComponentBoxes = memoizeByReference((component: ComponentDraft): readonly Box[] => {
  const { minZ, maxZ } = getElevationRange(component)
  const segments = getComponentSegments(component)
  return getPlanRectangles(component).map((rectangle, index) => {
    const startOffsetM = segments[index]?.start.elevationM ?? 0
    const endOffsetM = segments[index]?.end.elevationM ?? 0
    return createBox(
      rectangle,
      minZ + Math.min(startOffsetM, endOffsetM),
      maxZ + Math.max(startOffsetM, endOffsetM),
    )
  })
})
