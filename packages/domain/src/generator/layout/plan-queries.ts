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

/** The element at `index`, counting on from the first of `values` after the last. */
export function getCyclicElement<Value>(values: readonly Value[], index: number): Value {
  return getFirst(values.slice(index % values.length), "values")
}

export function isExteriorSide(plan: FloorPlan, room: Room, side: CompassDirection): boolean {
  return isCollinear(getEdge(room, side), getEdge(plan.footprint, side))
}

export function listInteriorSides(plan: FloorPlan, room: Room): CompassDirection[] {
  return SIDES.filter((side) => !isExteriorSide(plan, room, side))
}

/** The rooms of the main wing on storey 1 in the order of `uses`, each use from east to west. */
function selectMainRooms(plan: FloorPlan, uses: readonly RoomUse[]): Room[] {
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

/**
 * The rows of rooms, each from west to east, that a straight run in the ceiling can serve. A row is
 * a band, or the part of one on either side of the opening for a stair. No row is empty.
 */
export function listCeilingRows(plan: FloorPlan, storey: number): Room[][] {
  return plan.wings
    .map((wing) => selectWingRooms(plan, wing, storey))
    .flatMap((rooms) => BAND_NAMES.map((band) => rooms.filter((room) => room.band === band)))
    .flatMap((rooms) => {
      const index = rooms.findIndex(
        ({ cellKind }) => cellKind === "stair" && storey < plan.topStorey,
      )
      return index < 0 ? [rooms] : [rooms.slice(0, index), rooms.slice(index + 1)]
    })
    .filter((row) => row.length > 0)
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
