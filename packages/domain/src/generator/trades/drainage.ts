import { groupValues } from "../../collections"
import { getCenter } from "../../geometry"
import type { PlacedComponent } from "../../project"
import { MIN_TOILET_DRAIN_DIAMETER_MM } from "../../reference"
import {
  getRoofLocation,
  HOUSE_LOCATION,
  type HouseBuilder,
  routeThroughPoints,
  SITE_LOCATION,
} from "../building"
import { getFirst, type Wing } from "../layout"
import { findCrossingX } from "./girders"
import { FRONT_YARD_DEPTH_M } from "./site"
import { getPlumbingLineM, type WetRoom } from "./wet-rooms"

/** Puts a drain at the foot of the stacks, and below the deepest girder. */
const CRAWLSPACE_ELEVATION_M = -0.23
/** Puts a drain at the depth of the sewer lateral, below the footings. */
const SEWER_ELEVATION_M = -1.55
const OUTLET_WALL_DISTANCE_M = 0.6
const SIDE_YARD_LINE_M = -1.2
const POST_CLEARANCE_M = 0.2

/** Where a drain enters the building drain. */
interface DrainInlet {
  readonly x: number
  readonly drain: PlacedComponent
}

function addBranchDrain(house: HouseBuilder, { room, chase, fixtures }: WetRoom): PlacedComponent {
  const path = routeThroughPoints([chase, ...fixtures.map(getCenter)], "x")
  const drain = house.addLine("branch-drain", room, path)
  house.connectComponents(fixtures, drain)
  return drain
}

/** A vented stack for wet rooms that are one above the other. */
function addStack(house: HouseBuilder, wetRooms: readonly WetRoom[]): DrainInlet {
  const { plan } = house
  const { chase } = getFirst(wetRooms, "wetRooms")
  const stack = house.addPoint("drain-stack", HOUSE_LOCATION, chase, { endStorey: plan.topStorey })
  house.addPoint("stack-vent", getRoofLocation(plan), chase, { connectedTo: [stack.id] })
  house.connectComponents(
    wetRooms.map((wetRoom) => addBranchDrain(house, wetRoom)),
    stack,
  )
  return { x: chase.x, drain: stack }
}

/** A kitchen or laundry on storey 1 drains straight into the building drain. */
function addDirectDrain(house: HouseBuilder, { room, chase, fixtures }: WetRoom): DrainInlet {
  const fixtureCenters = fixtures.map(getCenter)
  const start = getFirst(fixtureCenters, "fixtures")
  const x =
    room.band === "service" ? start.x : findCrossingX(house, room.wing, start.x, POST_CLEARANCE_M)
  const crawlspacePath = routeThroughPoints([...fixtureCenters, { x, y: chase.y }], "x").map(
    (point) => ({ ...point, elevationM: CRAWLSPACE_ELEVATION_M }),
  )
  const drain = house.addLine("branch-drain", room, [start, ...crawlspacePath])
  house.connectComponents(fixtures, drain)
  return { x, drain }
}

function addBuildingDrain(house: HouseBuilder, wing: Wing, inlets: readonly DrainInlet[]): void {
  const { footprint, streetSide } = house.plan
  const y = getPlumbingLineM(wing)
  const positionsM = inlets.map(({ x }) => x)
  const endsAtStreet = streetSide === "east"
  const farX = endsAtStreet ? Math.min(...positionsM) : Math.max(...positionsM)
  const outletX = endsAtStreet
    ? Math.max(footprint.w - OUTLET_WALL_DISTANCE_M, ...positionsM)
    : Math.min(OUTLET_WALL_DISTANCE_M, ...positionsM)
  const street = endsAtStreet
    ? { x: footprint.w + FRONT_YARD_DEPTH_M, y }
    : { x: SIDE_YARD_LINE_M, y: footprint.h + FRONT_YARD_DEPTH_M }

  const lateral = house.addLine(
    "sewer-lateral",
    SITE_LOCATION,
    routeThroughPoints([{ x: outletX, y }, street], "x"),
  )
  const path = [
    { x: farX, y, elevationM: CRAWLSPACE_ELEVATION_M },
    { x: outletX, y, elevationM: CRAWLSPACE_ELEVATION_M },
    { x: outletX, y, elevationM: SEWER_ELEVATION_M },
  ]
  const buildingDrain = house.addLine("building-drain", HOUSE_LOCATION, path, {
    inputs: { nominalDiameterMm: MIN_TOILET_DRAIN_DIAMETER_MM },
    connectedTo: [lateral.id],
  })
  house.connectComponents(
    inlets.map(({ drain }) => drain),
    buildingDrain,
  )
}

/** Fixtures drain to branches, branches to stacks, and each wing's stacks to one building drain. */
export function addDrainage(house: HouseBuilder, wetRooms: readonly WetRoom[]): void {
  for (const [wing, wingRooms] of groupValues(wetRooms, ({ room }) => room.wing)) {
    const inlets = [...groupValues(wingRooms, ({ chase }) => chase.x).values()].flatMap(
      (column) => {
        const needsStack = column.some(({ room }) => room.use === "bathroom" || room.storey > 1)
        return needsStack
          ? [addStack(house, column)]
          : column.map((wetRoom) => addDirectDrain(house, wetRoom))
      },
    )
    addBuildingDrain(house, wing, inlets)
  }
}
