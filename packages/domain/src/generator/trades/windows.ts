import {
  type CompassDirection,
  getIntervalCenter,
  getIntervalLength,
  getRunPoint,
  type Interval,
  isNearInterval,
} from "../../geometry"
import type { ComponentDraft } from "../../project"
import { type HouseBuilder, withRoundedCenter } from "../building"
import { getEdge, isExteriorSide, type Room, type RoomUse, SIDES } from "../layout"
import { addHeader, reserveAroundOpening } from "./openings"

const WINDOW_WIDTHS_M = [1.5, 1.2, 0.9, 0.6]
const MIN_ESCAPE_WIDTH_M = 0.9
const STANDARD_HEIGHT_M = 1.2
/** Puts the sill above a kitchen sink. */
const SHORT_HEIGHT_M = 1
const MAX_GLAZED_FRACTION = 0.62
const CORNER_CLEARANCE_M = 0.2
/** No tall equipment stands this close to either side of the glass. */
const DAYLIGHT_DEPTH_M = 0.4

/** Rooms that need privacy or wall space have small, high windows. */
const SMALL_WINDOW_WIDTHS_M: Readonly<Partial<Record<RoomUse, number>>> = {
  bathroom: 0.6,
  utility: 0.6,
}

/** The windows that fit at the centre of `bay`, from the largest to the smallest. */
function* generateWindows(
  house: HouseBuilder,
  room: Room,
  side: CompassDirection,
  bay: Interval,
  needsEscape: boolean,
): Generator<ComponentDraft> {
  const wall = getEdge(room, side)
  const centerM = getIntervalCenter(bay)
  const smallWidthM = SMALL_WINDOW_WIDTHS_M[room.use]
  const maxWidthM = Math.min(
    smallWidthM ?? Infinity,
    getIntervalLength(bay) * MAX_GLAZED_FRACTION,
    2 * (Math.min(centerM - wall.startM, wall.endM - centerM) - CORNER_CLEARANCE_M),
  )
  const heightsM = smallWidthM ? [SHORT_HEIGHT_M] : [STANDARD_HEIGHT_M, SHORT_HEIGHT_M]
  for (const widthM of WINDOW_WIDTHS_M.filter((candidateM) => candidateM <= maxWidthM)) {
    const itemId = needsEscape && widthM >= MIN_ESCAPE_WIDTH_M ? "egress-window" : "window"
    for (const heightM of heightsM) {
      const fields = { inputs: { widthM, heightM }, selectedOptions: { facing: side } }
      yield withRoundedCenter(
        house.createDraft(itemId, room.storey, fields),
        getRunPoint(wall, centerM),
      )
    }
  }
}

function addRoomWindows(house: HouseBuilder, room: Room, isSleepingRoom: boolean): void {
  const { plan } = house
  const sides = SMALL_WINDOW_WIDTHS_M[room.use] ? [room.outerSide] : SIDES
  let needsEscape = isSleepingRoom
  for (const side of sides.filter((candidate) => isExteriorSide(plan, room, candidate))) {
    for (const bay of plan.facadeBaysBySide[side]) {
      if (!isNearInterval(getIntervalCenter(bay), getEdge(room, side), 0)) continue
      const opening = house.addIfClear(
        generateWindows(house, room, side, bay, needsEscape),
        room.label,
      )
      if (!opening) continue
      if (opening.itemId === "egress-window") needsEscape = false
      reserveAroundOpening(house, opening, DAYLIGHT_DEPTH_M, DAYLIGHT_DEPTH_M)
      addHeader(house, opening, room.label)
    }
  }
}

/** One window in each facade bay. The first in each sleeping room is its escape window. */
export function addWindows(house: HouseBuilder): void {
  const { rooms } = house.plan
  const sleepingUse = rooms.some(({ use }) => use === "bedroom") ? "bedroom" : "living"
  for (const room of rooms) addRoomWindows(house, room, room.use === sleepingUse)
}
