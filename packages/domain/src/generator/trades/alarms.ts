import { findMinimum } from "../../collections"
import { getCenter, getCorners, getPointDistance, getRunEnds, type Point } from "../../geometry"
import type { PlacedComponent } from "../../project"
import {
  addAgainstWall,
  addRun,
  findCircuitTap,
  getStoreyLocation,
  type HouseBuilder,
  sortFromNearerEnd,
} from "../building"
import {
  type FloorPlan,
  getCeilingLineM,
  getFirst,
  getPassage,
  type Room,
  selectEquipmentRooms,
  selectWingRooms,
  type Wing,
} from "../layout"

/** From a room's light to its alarms. */
const ALARM_OFFSET_M: Point = { x: 0.6, y: 0.3 }

function getAlarmCenter(room: Room, direction: 1 | -1): Point {
  return {
    x: getCenter(room).x + direction * Math.min(ALARM_OFFSET_M.x, room.w / 4),
    y: getCeilingLineM(room) + ALARM_OFFSET_M.y,
  }
}

/** A smoke alarm in each bedroom, and a smoke and a carbon monoxide alarm outside them. */
function addWingAlarms(house: HouseBuilder, wing: Wing, storey: number): PlacedComponent[] {
  const passage = getPassage(house.plan, wing, storey)
  const smokeAlarms = selectWingRooms(house.plan, wing, storey)
    .filter((room) => room.use === "bedroom" || room === passage)
    .map((room) => house.addPoint("smoke-alarm", room, getAlarmCenter(room, 1)))
  return [
    ...smokeAlarms,
    house.addPoint("carbon-monoxide-alarm", passage, getAlarmCenter(passage, -1)),
  ]
}

/** The end of a wall on `storey` that is nearest to `point`. A cable can rise there past any door. */
function findWallEnd(plan: FloorPlan, storey: number, point: Point): Point {
  const wallEnds = plan.interiorWalls
    .filter((wall) => wall.storey === storey)
    .flatMap((wall) => getRunEnds(wall))
  const candidates = [...getCorners(plan.footprint), ...wallEnds]
  return findMinimum(candidates, (wallEnd) => getPointDistance(wallEnd, point)) ?? point
}

/** Alarms on one chain of cables, which starts at a junction box on a lighting circuit. */
export function addAlarms(house: HouseBuilder): void {
  const { plan } = house
  const riser = house.getComponent("sprinkler-riser")
  const riserCenter = getCenter(riser)
  const waterflowAlarm = addAgainstWall(
    house,
    "waterflow-alarm",
    selectEquipmentRooms(plan),
    () => ({ sides: [], target: riserCenter }),
  )

  let { source, start } = findCircuitTap(house, riserCenter)
  house.addPoint("junction-box", { storey: 1, label: "alarms" }, start, {
    connectedTo: [source.id],
  })
  for (const storey of plan.storeys) {
    for (const wing of [...plan.wings].reverse()) {
      const alarms = sortFromNearerEnd(addWingAlarms(house, wing, storey), start)
      const devices = storey === 1 && wing.isMain ? [waterflowAlarm, ...alarms] : alarms
      const risePoint = source.storey === storey ? start : findWallEnd(plan, storey, start)
      source = addRun(house, "alarm-cable", getStoreyLocation(storey), {
        source,
        start,
        risePoint,
        devices,
      })
      start = getCenter(getFirst(alarms.slice(-1), "alarms"))
    }
  }
}
