import {
  type CompassDirection,
  getCenter,
  getIntervalCenter,
  intersectIntervals,
  type Point,
} from "../../geometry"
import { generateWallCandidates, type HouseBuilder, type WallFace } from "../building"
import {
  type FloorPlan,
  getEdge,
  getFirst,
  getLivingRoom,
  isCollinear,
  isExteriorSide,
  isSamePosition,
  mergeEdges,
  OPPOSITE_SIDES,
  type Room,
  selectWingRooms,
} from "../layout"
import { addHeader, reserveAroundOpening } from "./openings"

const FRONT_DOOR_WIDTH_M = 0.95
const ROOM_DOOR_WIDTH_M = 0.8
const BATHROOM_DOOR_WIDTH_M = 0.7
const APPROACH_DEPTH_M = 0.6
const DOOR_CORNER_OFFSET_M = 0.6
/** Leaves space for an air handler between the door and the west wall. */
const UTILITY_DOOR_OFFSET_M = 1.1
const ENTRANCE_CORNER_CLEARANCE_M = 0.2
/** A shallower bathroom has no space for a side door beside its fixtures. */
const MIN_EN_SUITE_DEPTH_M = 3.2

function getEntranceTarget(plan: FloorPlan): Point {
  const livingRoom = getLivingRoom(plan)
  const bayCentersM = plan.facadeBaysBySide.south
    .map(getIntervalCenter)
    .filter((centerM) => centerM > livingRoom.x)
  // The west end of a studio is its kitchen.
  if (plan.mainWing.style === "studio") bayCentersM.reverse()
  return {
    x: getFirst(bayCentersM, "living room bays"),
    y: getIntervalCenter(plan.mainWing.hallBand),
  }
}

function addFrontDoor(house: HouseBuilder): void {
  const { plan } = house
  const wall = getEdge(plan.footprint, plan.streetSide)
  const face: WallFace = {
    ...wall,
    endM: wall.endM - ENTRANCE_CORNER_CLEARANCE_M,
    facing: OPPOSITE_SIDES[plan.streetSide],
    setbackM: null,
  }
  const draft = house.createDraft("exterior-door", 1, { inputs: { widthM: FRONT_DOOR_WIDTH_M } })
  const candidates = generateWallCandidates(draft, [face], getEntranceTarget(plan))
  const door = house.addFirstClear(candidates, "entrance")
  reserveAroundOpening(house, door, FRONT_DOOR_WIDTH_M, FRONT_DOOR_WIDTH_M)
  addHeader(house, door, "entrance")
}

/** The walls that `room` shares with `neighbors`, facing into `room`. */
function listSharedFaces(
  room: Room,
  sides: readonly CompassDirection[],
  neighbors: readonly Room[],
): WallFace[] {
  return sides.flatMap((side) => {
    const edge = getEdge(room, side)
    const facing = OPPOSITE_SIDES[side]
    const neighborEdges = neighbors
      .map((neighbor) => getEdge(neighbor, facing))
      .filter((neighborEdge) => isCollinear(neighborEdge, edge))
    return mergeEdges(neighborEdges)
      .map((neighborEdge) => intersectIntervals(neighborEdge, edge))
      .filter((interval) => interval !== null)
      .map((interval) => ({ ...edge, ...interval, facing, setbackM: null }))
  })
}

/** One bathroom of a wing opens to the hall. Each other one opens to a bedroom beside it. */
function listEnSuiteFaces(room: Room, wingRooms: readonly Room[]): WallFace[] {
  if (room.use !== "bathroom" || room.h < MIN_EN_SUITE_DEPTH_M) return []
  const sharedBathroom = wingRooms.filter(({ cellKind }) => cellKind === "bathroom").at(-1)
  if (room === sharedBathroom) return []
  const bedrooms = wingRooms.filter(({ use }) => use === "bedroom")
  return listSharedFaces(room, ["west", "east"], bedrooms)
}

function listHallFaces(room: Room, wingRooms: readonly Room[]): WallFace[] {
  const passages = wingRooms.filter(
    (other) => other.isOpen && intersectIntervals(getEdge(other, "west"), room.wing.hallBand),
  )
  return listSharedFaces(room, [OPPOSITE_SIDES[room.outerSide], "east", "west"], passages)
}

/** A door near a corner leaves the room its long walls. A utility room has equipment on both sides. */
function getDoorTarget(plan: FloorPlan, room: Room): Point {
  const y = getIntervalCenter(room.wing.hallBand)
  if (room.use === "bathroom") return { x: room.x + room.w, y }
  if (room.use === "utility")
    return { x: Math.max(getCenter(room).x, room.x + UTILITY_DOOR_OFFSET_M), y }
  const isInWestHalf = getCenter(room).x < plan.footprint.w / 2
  return { x: room.x + (isInWestHalf ? room.w - DOOR_CORNER_OFFSET_M : DOOR_CORNER_OFFSET_M), y }
}

function addRoomDoor(house: HouseBuilder, room: Room): void {
  const { plan } = house
  const wingRooms = selectWingRooms(plan, room.wing, room.storey)
  const faces = [...listEnSuiteFaces(room, wingRooms), ...listHallFaces(room, wingRooms)]
  addInteriorDoor(house, room, faces, getDoorTarget(plan, room))
}

function addInteriorDoor(
  house: HouseBuilder,
  room: Room,
  faces: readonly WallFace[],
  target: Point,
): void {
  const widthM = room.use === "bathroom" ? BATHROOM_DOOR_WIDTH_M : ROOM_DOOR_WIDTH_M
  const draft = house.createDraft("interior-door", room.storey, { inputs: { widthM } })
  const door = house.addFirstClear(generateWallCandidates(draft, faces, target), room.label)
  reserveAroundOpening(house, door, widthM, APPROACH_DEPTH_M)

  const { y } = getCenter(door)
  const isInBearingWall = house.plan.interiorWalls.some(
    (wall) => wall.isBearing && wall.storey === room.storey && isSamePosition(wall.offsetM, y),
  )
  if (isInBearingWall) addHeader(house, door, room.label)
}

/** The open rooms at the east ends of two wings have a door between them. */
function addWingDoors(house: HouseBuilder): void {
  const { plan } = house
  const eastRooms = plan.rooms.filter((room) => room.isOpen && isExteriorSide(plan, room, "east"))
  for (const room of eastRooms) {
    const neighbors = eastRooms.filter(
      ({ wing, storey }) => wing !== room.wing && storey === room.storey,
    )
    const faces = listSharedFaces(room, ["north"], neighbors)
    if (faces.length > 0) addInteriorDoor(house, room, faces, room)
  }
}

export function addDoors(house: HouseBuilder): void {
  addFrontDoor(house)
  for (const room of house.plan.rooms) if (!room.isOpen) addRoomDoor(house, room)
  addWingDoors(house)
}
