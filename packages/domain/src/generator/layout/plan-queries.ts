import { type CompassDirection, getIntervalCenter } from "../../geometry"
import { getEdge, isCollinear, SIDES } from "./edges"
import type { BandName, FloorPlan, Room, RoomUse, Wing } from "./types"

const BAND_NAMES: readonly BandName[] = ["service", "hall", "front"]

/** The part of a stair hall's width that the stair takes. */
export const HALL_STAIR_WIDTH_M = 1

/** The first of `values`, which the layout guarantees to exist. */
export function getFirst<Value>(values: readonly Value[], description: string): Value {
  const [value] = values
  if (value === undefined) {
    throw new RangeError(`${description} must have at least 1 element, received 0`)
  }
  return value
}

export function isExteriorSide(plan: FloorPlan, room: Room, side: CompassDirection): boolean {
  return isCollinear(getEdge(room, side), getEdge(plan.footprint, side))
}

export function listInteriorSides(plan: FloorPlan, room: Room): CompassDirection[] {
  return SIDES.filter((side) => !isExteriorSide(plan, room, side))
}

/** The rooms of the main wing on storey 1 in the order of `uses`, each use from east to west. */
export function selectMainRooms(plan: FloorPlan, uses: readonly RoomUse[]): Room[] {
  const rooms = plan.rooms.filter(({ wing, storey }) => wing.isMain && storey === 1).reverse()
  return uses.flatMap((use) => rooms.filter((room) => room.use === use))
}

export function getLivingRoom(plan: FloorPlan): Room {
  return getFirst(selectMainRooms(plan, ["living"]), "living rooms")
}

/** A small house has its kitchen in the living room. */
export function getKitchen(plan: FloorPlan): Room {
  return getFirst(selectMainRooms(plan, ["kitchen", "living"]), "kitchens")
}

/** The rooms of each band of one wing and storey, from west to east. No list is empty. */
export function listRoomsByBand(plan: FloorPlan, wing: Wing, storey: number): Room[][] {
  const rooms = selectWingRooms(plan, wing, storey)
  return BAND_NAMES.map((band) => rooms.filter((room) => room.band === band)).filter(
    (bandRooms) => bandRooms.length > 0,
  )
}

/** y of the centre of the hall, or of the passage beside a stair in it. */
export function getPassageLineM({ hallBand, stairLocation }: Wing): number {
  return getIntervalCenter(hallBand) - (stairLocation === "hall" ? HALL_STAIR_WIDTH_M / 2 : 0)
}

/** The rooms on storey 1 that may hold equipment, from the most suitable. */
export function selectEquipmentRooms(plan: FloorPlan): Room[] {
  return selectMainRooms(plan, ["utility", "bathroom", "kitchen", "living"])
}

/** y of the line that the ceiling fixtures of a room's band are arranged along. */
export function getCeilingLineM({ wing, band }: Room): number {
  if (band === "hall") return getPassageLineM(wing)
  return getIntervalCenter(band === "front" && wing.frontBand ? wing.frontBand : wing.serviceBand)
}

export function selectWingRooms(plan: FloorPlan, wing: Wing, storey: number): Room[] {
  return plan.rooms.filter((room) => room.wing === wing && room.storey === storey)
}

/** The room that the others open to: the hall or, where there is none, the living room. */
export function getPassage(plan: FloorPlan, wing: Wing, storey: number): Room {
  const hall = selectWingRooms(plan, wing, storey).find(({ band }) => band === "hall")
  return hall ?? getLivingRoom(plan)
}
