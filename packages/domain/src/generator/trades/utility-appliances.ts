import { getCenter, getRunPoint } from "../../geometry"
import type { PlacedComponent } from "../../project"
import { addAgainstWall, type HouseBuilder, type WallPreference } from "../building"
import {
  getEdge,
  getFirst,
  getPassage,
  type Room,
  selectEquipmentRooms,
  sortSidesByDistance,
} from "../layout"

function getOuterCorner(room: Room, side: "west" | "east"): WallPreference {
  const target = { x: getEdge(room, side).offsetM, y: getEdge(room, room.outerSide).offsetM }
  return { sides: [room.outerSide, side], target }
}

/** Through the exterior wall that is nearest to the dryer. */
function addDryerVent(house: HouseBuilder, dryer: PlacedComponent): void {
  const { footprint } = house.plan
  const center = getCenter(dryer)
  const facing = getFirst(sortSidesByDistance(footprint, center), "sides")
  const wall = getEdge(footprint, facing)
  const location = { storey: dryer.storey, label: "laundry" }
  const vent = house.addPoint("dryer-vent", location, getRunPoint(wall, center[wall.axis]), {
    selectedOptions: { facing },
  })
  house.connectComponents([dryer], vent)
}

/** The washer, the dryer with its vent, and the water heater. */
export function addUtilityAppliances(house: HouseBuilder): void {
  const { plan } = house
  const equipmentRooms = selectEquipmentRooms(plan)
  // The laundry is on the highest storey that has a utility room, near the bedrooms.
  const upperRooms = plan.rooms.filter(
    ({ wing, use, storey }) => wing.isMain && use === "utility" && storey > 1,
  )
  const laundryRooms = [...upperRooms.reverse(), ...equipmentRooms]
  addAgainstWall(house, "washer-standpipe", laundryRooms, (room) => getOuterCorner(room, "west"))
  const dryer = addAgainstWall(house, "clothes-dryer", laundryRooms, (room) =>
    getOuterCorner(room, "west"),
  )
  addAgainstWall(
    house,
    "water-heater",
    [...equipmentRooms, getPassage(plan, plan.mainWing, plan.topStorey)],
    (room) => getOuterCorner(room, "east"),
  )

  addDryerVent(house, dryer)
}
