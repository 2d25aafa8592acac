import { getCenter } from "../../geometry"
import {
  addAgainstWall,
  generateWallCandidates,
  getOutsideFace,
  type HouseBuilder,
  type WallPreference,
} from "../building"
import { getEdge, type Room, selectEquipmentRooms, sortSidesByDistance } from "../layout"

function getOuterCorner(room: Room, side: "west" | "east"): WallPreference {
  const target = { x: getEdge(room, side).lineM, y: getEdge(room, room.outerSide).lineM }
  return { sides: [room.outerSide, side], target }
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
    [...equipmentRooms, ...plan.rooms.filter(({ cellKind }) => cellKind !== "stair")],
    (room) => getOuterCorner(room, "east"),
  )

  const dryerCenter = getCenter(dryer)
  const faces = sortSidesByDistance(plan.footprint, dryerCenter).map((side) => ({
    ...getOutsideFace(plan, side),
    offsetM: null,
  }))
  const candidates = generateWallCandidates(
    house.createDraft("dryer-vent", dryer.storey),
    faces,
    dryerCenter,
  )
  house.connectComponents([dryer], house.addFirstClear(candidates, "laundry"))
}
