import { getRunEnds } from "../../geometry"
import {
  getOutlinePath,
  getStoreyLocation,
  type HouseBuilder,
  listExteriorSides,
} from "../building"

/** The floor platform, the walls and the rooms of each storey. */
export function addFraming(house: HouseBuilder): void {
  const { plan } = house
  for (const storey of plan.storeys) {
    const floor = getStoreyLocation(storey)
    house.addArea("floor-joist", floor, plan.footprint, { selectedOptions: { spanDirection: "y" } })
    house.addLine("rim-joist", floor, getOutlinePath(plan.footprint))
    house.addArea("subfloor", floor, plan.footprint)
    for (const wall of listExteriorSides(plan, storey)) {
      house.addLine("exterior-stud-wall", wall, getRunEnds(wall))
      house.addLine("wall-sheathing", wall, getRunEnds(wall))
    }
  }
  for (const wall of plan.interiorWalls) {
    const itemId = wall.isBearing ? "bearing-wall" : "partition-wall"
    house.addLine(itemId, getStoreyLocation(wall.storey), getRunEnds(wall))
  }
  for (const room of plan.rooms) {
    house.addArea("room", room, room, { selectedOptions: { use: room.use } })
  }
}
