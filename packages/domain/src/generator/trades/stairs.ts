import { createBox, expandRectangle, getFloorLevelM, type Rectangle } from "../../geometry"
import { getStoreyLocation, type HouseBuilder } from "../building"
import { type FloorPlan, HALL_STAIR_WIDTH_M } from "../layout"

/** From the centre line of a wall or beam to the stair. */
const WALL_CLEARANCE_M = 0.08
const STRAIGHT_RUN_M = 3.5
const ENTRANCE_DEPTH_M = 1.8
const MAX_WINDER_DEPTH_M = 2.6
const LANDING_DEPTH_M = 0.8
const HEADROOM_M = 2

interface StairLayout {
  readonly area: Rectangle
  /** The direction in which the first flight rises. */
  readonly facing: "north" | "west"
  /** The floor that stays clear at the bottom and the top. */
  readonly landing: Rectangle
}

/** A winder in its own cell or, in a wide hall, a straight flight that faces the entrance. */
function planStair({ footprint, mainWing, rooms }: FloorPlan): StairLayout {
  const stairwell = rooms.find(({ cellKind }) => cellKind === "stair")
  if (stairwell) {
    const interior = expandRectangle(stairwell, -WALL_CLEARANCE_M)
    const area = { ...interior, h: Math.min(interior.h, MAX_WINDER_DEPTH_M) }
    return { area, facing: "north", landing: { ...area, y: area.y + area.h, h: LANDING_DEPTH_M } }
  }
  const area = {
    x: footprint.w - ENTRANCE_DEPTH_M - STRAIGHT_RUN_M,
    y: mainWing.hallBand.endM - HALL_STAIR_WIDTH_M,
    w: STRAIGHT_RUN_M,
    h: HALL_STAIR_WIDTH_M - WALL_CLEARANCE_M,
  }
  const landing = { ...area, x: area.x - LANDING_DEPTH_M, w: area.w + 2 * LANDING_DEPTH_M }
  return { area, facing: "west", landing }
}

export function addStairs(house: HouseBuilder): void {
  const { plan } = house
  if (plan.topStorey === 1) return
  const { area, facing, landing } = planStair(plan)
  for (const storey of plan.storeys) {
    const floorZ = getFloorLevelM(storey)
    house.reserveBox(createBox(landing, floorZ, floorZ + HEADROOM_M))
    if (storey === plan.topStorey) continue
    house.addArea("stair", getStoreyLocation(storey), area, { selectedOptions: { facing } })
  }
}
