import { getCenter, getPointDistance, type Point } from "../../geometry"
import type { PlacedComponent } from "../../project"
import type { HouseBuilder } from "../building"
import type { Room, Wing } from "../layout"

/** Passes under the middle of a bathtub that stands against the outer wall. */
const PLUMBING_LINE_OFFSET_M = 0.455

export interface WetRoom {
  readonly room: Room
  /** Where pipes pass from storey to storey: on the plumbing line, in the room's east wall. */
  readonly chase: Point
  /** From the nearest to `chase` to the farthest. */
  readonly fixtures: readonly PlacedComponent[]
}

/** y of the line that a wing's building drain, stacks and water pipes follow. */
export function getPlumbingLineM({ serviceBand, serviceSide }: Wing): number {
  return serviceSide === "north"
    ? serviceBand.startM + PLUMBING_LINE_OFFSET_M
    : serviceBand.endM - PLUMBING_LINE_OFFSET_M
}

/** The rooms that have fixtures, from the lowest storey up. */
export function listWetRooms(house: HouseBuilder): WetRoom[] {
  return house.plan.rooms.flatMap((room) => {
    const chase = { x: room.x + room.w, y: getPlumbingLineM(room.wing) }
    const getDistanceM = (fixture: PlacedComponent): number =>
      getPointDistance(getCenter(fixture), chase)
    const fixtures = house
      .selectInRoom(room, "bathtub", "toilet", "lavatory", "washer-standpipe", "kitchen-sink")
      .sort((first, second) => getDistanceM(first) - getDistanceM(second))
    return fixtures.length > 0 ? [{ room, chase, fixtures }] : []
  })
}
