import type { ItemId } from "../../catalog"
import {
  type CompassDirection,
  expandRectangle,
  getIntervalCenter,
  getRunEnds,
  getRunPoint,
  isNearInterval,
  type StraightRun,
} from "../../geometry"
import {
  addAgainstWall,
  type HouseBuilder,
  INSIDE_FACE_OFFSET_M,
  reserveStandingSpace,
} from "../building"
import {
  type FloorPlan,
  getEdge,
  getKitchen,
  isExteriorSide,
  MIN_SINK_OFFSET_M,
  type Room,
} from "../layout"

const COUNTER_DEPTH_M = 0.6
const RANGE_TO_SINK_M = 1.1
const SINK_TO_CORNER_M = 0.55
const MAX_COUNTER_PAST_SINK_M = 1.5
/** A kitchen at least this wide has a second counter along its east wall. */
const MIN_CORNER_KITCHEN_WIDTH_M = 2.8
const MAX_SIDE_COUNTER_END_M = 3
const SIDE_COUNTER_CLEARANCE_M = 0.5

/** An exterior wall, for the window over the sink and the duct of the range hood. */
function chooseCounterSide(plan: FloorPlan, kitchen: Room): CompassDirection {
  if (isExteriorSide(plan, kitchen, "north")) return "north"
  if (isExteriorSide(plan, kitchen, "west")) return "west"
  return kitchen.band === "service" ? "east" : plan.equipmentSide
}

function chooseSinkPositionM(plan: FloorPlan, kitchen: Room, side: CompassDirection): number {
  const wall = getEdge(kitchen, side)
  const range = { startM: wall.startM + MIN_SINK_OFFSET_M, endM: wall.endM - SINK_TO_CORNER_M }
  const windowCentersM = plan.facadeBaysBySide[side].map(getIntervalCenter)
  return windowCentersM.find((centerM) => isNearInterval(centerM, range, 0)) ?? range.startM
}

/** The centre lines of the counter and, in a wide kitchen, of its return along the east wall. */
function planCounters(kitchen: Room, side: CompassDirection, sinkM: number): StraightRun[] {
  const floor = expandRectangle(kitchen, -INSIDE_FACE_OFFSET_M)
  const getCenterLine = (wallSide: CompassDirection): StraightRun => ({
    ...getEdge(floor, wallSide),
    offsetM: getEdge(expandRectangle(floor, -COUNTER_DEPTH_M / 2), wallSide).offsetM,
  })
  const counter = getCenterLine(side)
  const isInCorner = side === "north" && kitchen.wing.style !== "sideHall"
  if (!isInCorner || kitchen.w < MIN_CORNER_KITCHEN_WIDTH_M) {
    return [{ ...counter, endM: Math.min(counter.endM, sinkM + MAX_COUNTER_PAST_SINK_M) }]
  }
  const endM = kitchen.y + Math.min(kitchen.h - SIDE_COUNTER_CLEARANCE_M, MAX_SIDE_COUNTER_END_M)
  return [counter, { ...getCenterLine("east"), startM: floor.y + COUNTER_DEPTH_M, endM }]
}

/** A counter with the sink under a window and the range beside it. */
export function addKitchen(house: HouseBuilder): void {
  const { plan } = house
  const kitchen = getKitchen(plan)
  const side = chooseCounterSide(plan, kitchen)
  const sinkM = chooseSinkPositionM(plan, kitchen, side)
  const addAppliance = (itemId: ItemId, positionM: number): void => {
    const target = getRunPoint(getEdge(kitchen, side), positionM)
    reserveStandingSpace(
      house,
      addAgainstWall(house, itemId, [kitchen], () => ({ sides: [side], target })),
    )
  }
  addAppliance("kitchen-sink", sinkM)
  addAppliance("electric-range", sinkM - RANGE_TO_SINK_M)
  addAppliance("range-hood", sinkM - RANGE_TO_SINK_M)
  for (const counter of planCounters(kitchen, side, sinkM)) {
    house.reserveDraft(house.addLine("cabinet", kitchen, getRunEnds(counter)))
  }
}
