import { getArea, roundToMillimeters } from "../../geometry"
import type { HouseSettings } from "../../project"
import { clampValue } from "../../units"
import { planCells } from "./plan-cells"
import { planFacades } from "./plan-facades"
import { getCyclicElement, getFirst } from "./plan-queries"
import { planRooms, type UnlabeledRoom } from "./plan-rooms"
import { planWalls } from "./plan-walls"
import { planWings } from "./plan-wings"
import type { FloorPlan, Room, RoomUse } from "./types"

/** A large house has large rooms, which limits its component count. */
const ROOM_WIDTH_RANGE_M = { min: 3.9, max: 10 }
const ROOM_WIDTH_PER_MEAN_SIDE = 0.34
const MAX_STANDARD_COVERAGE_AREA_M2 = 1300
const MAX_COVERAGE_FACTOR = 1.58

/** A room without a window cannot be a bedroom, so such rooms take these uses in turn. */
const WINDOWLESS_USES: readonly RoomUse[] = [
  "storage",
  "gym",
  "games",
  "media",
  "storage",
  "library",
]

function assignWindowlessUses(rooms: readonly UnlabeledRoom[]): UnlabeledRoom[] {
  const windowlessRooms = rooms.filter(({ use }) => use === "storage")
  return rooms.map((room) => {
    const index = windowlessRooms.indexOf(room)
    if (index < 0) return room
    return { ...room, use: getCyclicElement(WINDOWLESS_USES, index) }
  })
}

function labelRooms(rooms: readonly UnlabeledRoom[]): Room[] {
  const countsByPrefix = new Map<string, number>()
  return rooms.map((room) => {
    const prefix = `storey-${room.storey}-${room.use}`
    const count = (countsByPrefix.get(prefix) ?? 0) + 1
    countsByPrefix.set(prefix, count)
    return { ...room, label: `${prefix}-${count}` }
  })
}

/** Divides the footprint into wings, the wings into bands, and the bands into rooms. */
export function createFloorPlan({ widthM, depthM, storeys: topStorey }: HouseSettings): FloorPlan {
  const isTransposed = depthM > widthM
  const streetSide = isTransposed ? "east" : "south"
  const footprint = {
    x: 0,
    y: 0,
    w: roundToMillimeters(Math.max(widthM, depthM)),
    h: roundToMillimeters(Math.min(widthM, depthM)),
  }
  const roomWidthM = clampValue(
    Math.sqrt(getArea(footprint)) * ROOM_WIDTH_PER_MEAN_SIDE,
    ROOM_WIDTH_RANGE_M.min,
    ROOM_WIDTH_RANGE_M.max,
  )
  const options = { lengthM: footprint.w, storeyCount: topStorey, roomWidthM }
  const storeys = Array.from({ length: topStorey }, (_, index) => index + 1)

  const wings = planWings(footprint, topStorey)
  const cellsByWing = wings.map((wing) => planCells(wing, options))
  const plannedRooms = storeys.flatMap((storey) =>
    cellsByWing.flatMap((cells) => planRooms({ ...cells, footprint, options, storey })),
  )
  const rooms = labelRooms(assignWindowlessUses(plannedRooms))

  const trussBearingLinesM = wings.slice(1).map(({ extent }) => extent.startM)
  const girderLinesM = [...trussBearingLinesM, ...wings.flatMap((wing) => wing.girderLinesM)]
  const interiorWalls = storeys.flatMap((storey) => {
    const storeyRooms = rooms.filter((room) => room.storey === storey)
    const carriesRoofOnly = storey === topStorey && storey > 1
    const bearingLinesM = carriesRoofOnly ? trussBearingLinesM : girderLinesM
    return planWalls(footprint, storey, storeyRooms, bearingLinesM)
  })

  return {
    footprint,
    isTransposed,
    streetSide,
    equipmentSide: isTransposed ? "south" : "east",
    topStorey,
    storeys,
    coverageFactor: clampValue(
      (getArea(footprint) * topStorey) / MAX_STANDARD_COVERAGE_AREA_M2,
      1,
      MAX_COVERAGE_FACTOR,
    ),
    wings,
    mainWing: getFirst(wings.slice(-1), "wings"),
    girderLinesM,
    rooms,
    interiorWalls,
    facadeBaysBySide: planFacades(footprint, cellsByWing, streetSide),
  }
}
