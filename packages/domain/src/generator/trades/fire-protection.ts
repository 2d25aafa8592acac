import { getBoundingRectangle, getCenter, getIntervalCenter, type Point } from "../../geometry"
import type { PlacedComponent } from "../../project"
import {
  addAgainstWall,
  getOutlinePath,
  getStoreyLocation,
  type HouseBuilder,
  routeThroughPoints,
} from "../building"
import {
  divideIntervalByLength,
  type FloorPlan,
  getCeilingLineM,
  getEdge,
  getFirst,
  getKitchen,
  getPassageLineM,
  listCeilingRows,
  listInteriorSides,
  type Room,
  selectEquipmentRooms,
} from "../layout"

/** An extended-coverage residential head protects about 6 m of a room's length. */
const MAX_HEAD_SPACING_M = 6.4
/** Puts the pipe on the ceiling, below the ducts and drains between the joists. */
const PIPE_ELEVATION_M = -0.1
/** Keeps the heads beside the lights. */
const LINE_OFFSET_M = -0.28
const MIN_PIPE_LENGTH_M = 0.1

interface HeadPosition extends Point {
  readonly room: Room
}

function listHeadPositions(plan: FloorPlan, room: Room): HeadPosition[] {
  return divideIntervalByLength(
    getEdge(room, "north"),
    MAX_HEAD_SPACING_M * plan.coverageFactor,
  ).map((part) => ({
    room,
    x: getIntervalCenter(part),
    y: getCeilingLineM(room) + LINE_OFFSET_M,
  }))
}

/** The straight line that covers collinear `points`. */
function getSpanningPath(points: readonly Point[]): Point[] {
  const { x, y, w, h } = getBoundingRectangle(points)
  return [{ x, y }, w >= h ? { x: x + Math.max(w, MIN_PIPE_LENGTH_M), y } : { x, y: y + h }]
}

function addPipe(
  house: HouseBuilder,
  storey: number,
  source: PlacedComponent,
  points: readonly Point[],
  heads: readonly HeadPosition[],
): PlacedComponent {
  const path = routeThroughPoints(points, "y").map(({ x, y }) => ({
    x,
    y,
    elevationM: PIPE_ELEVATION_M,
  }))
  const pipe = house.addLine("sprinkler-pipe", getStoreyLocation(storey), path, {
    connectedTo: [source.id],
  })
  for (const head of heads) {
    house.addPoint("sprinkler-head", head.room, head, { connectedTo: [pipe.id] })
  }
  return pipe
}

/** True when the stair lies between the cross main and a row that starts with `room`. */
function isBehindStair(plan: FloorPlan, room: Room): boolean {
  if (room.wing.stairLocation === "hall") return room.band === "front"
  const stairwell = plan.rooms.find(
    ({ wing, cellKind }) => wing === room.wing && cellKind === "stair",
  )
  return stairwell !== undefined && room.band === "service" && room.x > stairwell.x
}

/** A cross main through the riser, and from it one straight line over each row of rooms. */
function addStoreySprinklers(house: HouseBuilder, riser: PlacedComponent, storey: number): void {
  const { plan } = house
  const origin = getCenter(riser)
  const rows = listCeilingRows(plan, storey).map((rooms) => {
    const heads = rooms.flatMap((room) => listHeadPositions(plan, room))
    return { heads, firstHead: getFirst(heads, "heads") }
  })
  const indirectRows = rows.filter(({ firstHead }) => isBehindStair(plan, firstHead.room))
  const directRows = rows.filter((row) => !indirectRows.includes(row))

  const junctions = directRows.map(({ firstHead }) => ({ x: origin.x, y: firstHead.y }))
  const crossMain = addPipe(house, storey, riser, getSpanningPath([origin, ...junctions]), [])
  // The first line south of the main wing's service band also feeds the rows behind the stair.
  const feederRow = directRows.find(({ firstHead }) => firstHead.y > plan.mainWing.serviceBand.endM)
  for (const row of directRows) {
    const { y } = row.firstHead
    const fedRows = row === feederRow ? indirectRows : []
    const tees = fedRows.map(({ firstHead }) => ({ x: firstHead.x, y }))
    const path = getSpanningPath([{ x: origin.x, y }, ...row.heads, ...tees])
    const line = addPipe(house, storey, crossMain, path, row.heads)
    for (const { heads, firstHead } of fedRows) {
      addPipe(house, storey, line, [{ x: firstHead.x, y }, ...heads], heads)
    }
  }
}

/** Sprinklers in every room, fireblocking, seals around the main stack, and a kitchen extinguisher. */
export function addFireProtection(house: HouseBuilder): void {
  const { plan } = house
  const valve = house.getComponent("main-shutoff-valve")
  const riser = addAgainstWall(
    house,
    "sprinkler-riser",
    selectEquipmentRooms(plan),
    (room) => ({ sides: listInteriorSides(plan, room), target: getCenter(valve) }),
    { endStorey: plan.topStorey, connectedTo: [valve.id] },
  )
  for (const storey of plan.storeys) {
    const location = getStoreyLocation(storey)
    addStoreySprinklers(house, riser, storey)
    house.addLine("fireblocking", location, getOutlinePath(plan.footprint))
    house.addPoint("penetration-seal", location, getCenter(house.getComponent("drain-stack")))
  }
  addAgainstWall(house, "fire-extinguisher", [getKitchen(plan)], (room) => ({
    sides: listInteriorSides(plan, room),
    target: { x: room.x + room.w, y: getPassageLineM(room.wing) },
  }))
}
