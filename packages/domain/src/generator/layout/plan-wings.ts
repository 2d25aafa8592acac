import {
  getIntervalLength,
  type Interval,
  type Rectangle,
  roundToMillimeters,
} from "../../geometry"
import { divideIntervalByLength, getEdge } from "./edges"
import type { Wing, WingStyle } from "./types"

const MAX_TRUSS_SPAN_M = 12
const MAX_JOIST_SPAN_M = 4
/** A side of about 4 m is one joist bay with no girder. */
const MAX_SINGLE_BAY_M = 4.2

const HALL_WIDTH_M = 1.05
const MIN_STAIR_HALL_WIDTH_M = 2
/** Fits a bathtub, a toilet and a lavatory one behind the other. */
export const STANDARD_SERVICE_DEPTH_M = 2.25
const SHALLOW_SERVICE_DEPTH_M = 1.8
const MIN_FRONT_DEPTH_M = 2.3
const MIN_STUDIO_ROOM_DEPTH_M = 2.6
/** A shorter wing cannot hold all of its rooms in one row. */
const MIN_SIDE_HALL_LENGTH_M = 9.6

interface CrossSection {
  readonly style: WingStyle
  readonly serviceDepthM: number
  readonly frontDepthM: number
}

function planCrossSection(breadthM: number, lengthM: number): CrossSection {
  if (breadthM > 2 * MAX_JOIST_SPAN_M) {
    const depthM = Math.min(MAX_JOIST_SPAN_M, (breadthM - HALL_WIDTH_M) / 2)
    return { style: "centerHall", serviceDepthM: depthM, frontDepthM: depthM }
  }
  if (breadthM >= STANDARD_SERVICE_DEPTH_M + HALL_WIDTH_M + MIN_FRONT_DEPTH_M) {
    // The hall and the front band share one joist bay.
    const serviceDepthM = Math.max(STANDARD_SERVICE_DEPTH_M, breadthM - MAX_JOIST_SPAN_M)
    const frontDepthM = breadthM - serviceDepthM - HALL_WIDTH_M
    return { style: "centerHall", serviceDepthM, frontDepthM }
  }
  if (lengthM >= MIN_SIDE_HALL_LENGTH_M) {
    const serviceDepthM = Math.min(MAX_JOIST_SPAN_M, breadthM - HALL_WIDTH_M)
    return { style: "sideHall", serviceDepthM, frontDepthM: 0 }
  }
  const isShallow = breadthM < STANDARD_SERVICE_DEPTH_M + MIN_STUDIO_ROOM_DEPTH_M
  const serviceDepthM = isShallow ? SHALLOW_SERVICE_DEPTH_M : STANDARD_SERVICE_DEPTH_M
  return { style: "studio", serviceDepthM, frontDepthM: 0 }
}

interface WingOptions {
  readonly lengthM: number
  readonly isMain: boolean
  readonly isInner: boolean
  readonly hasStair: boolean
  readonly serviceSide: Wing["serviceSide"]
}

function planWing(
  extent: Interval,
  { lengthM, isMain, isInner, hasStair, serviceSide }: WingOptions,
): Wing {
  const breadthM = roundToMillimeters(getIntervalLength(extent))
  const { style, serviceDepthM, frontDepthM } = planCrossSection(breadthM, lengthM)
  const hallEndM = breadthM - frontDepthM

  // Offsets are measured from the wing's edge on the service side.
  const getLineM = (offsetM: number): number =>
    roundToMillimeters(serviceSide === "north" ? extent.startM + offsetM : extent.endM - offsetM)
  const createBand = (startOffsetM: number, endOffsetM: number): Interval => ({
    startM: Math.min(getLineM(startOffsetM), getLineM(endOffsetM)),
    endM: Math.max(getLineM(startOffsetM), getLineM(endOffsetM)),
  })

  const girderLinesM: number[] = []
  if (breadthM > MAX_SINGLE_BAY_M) girderLinesM.push(getLineM(serviceDepthM))
  if (breadthM > 2 * MAX_JOIST_SPAN_M) girderLinesM.push(getLineM(hallEndM))
  const hasWideHall = style === "centerHall" && hallEndM - serviceDepthM >= MIN_STAIR_HALL_WIDTH_M
  const stairLocation = hasWideHall ? "hall" : "serviceBand"

  return {
    style,
    isMain,
    isInner,
    extent,
    serviceBand: createBand(0, serviceDepthM),
    hallBand: createBand(serviceDepthM, hallEndM),
    frontBand: frontDepthM > 0 ? createBand(hallEndM, breadthM) : null,
    serviceSide,
    stairLocation: hasStair ? stairLocation : null,
    girderLinesM,
  }
}

/** Divides the footprint into wings, from north to south. Most houses have one. */
export function planWings(footprint: Rectangle, storeyCount: number): Wing[] {
  const extents = divideIntervalByLength(getEdge(footprint, "west"), MAX_TRUSS_SPAN_M)
  return extents.map((extent, index) => {
    const isMain = index === extents.length - 1
    return planWing(extent, {
      lengthM: footprint.w,
      isMain,
      isInner: index > 0 && !isMain,
      hasStair: isMain && storeyCount > 1,
      // The first of several wings is mirrored, so that its bedrooms are on the exterior wall.
      serviceSide: index === 0 && !isMain ? "south" : "north",
    })
  })
}
