import { getRunEnds } from "../../geometry"
import {
  getOutlinePath,
  getStoreyLocation,
  type HouseBuilder,
  listExteriorSides,
} from "../building"

const WALL_LAYER_ITEM_IDS = [
  "water-resistive-barrier",
  "wall-assembly",
  "continuous-insulation",
  "lap-siding",
  "wall-insulation",
] as const

/** The walls and the floor over the crawlspace. Each assembly has its climate zone's layers. */
export function addEnvelope(house: HouseBuilder): void {
  const { plan } = house
  house.addArea("floor-assembly", getStoreyLocation(1), plan.footprint)
  house.addArea("floor-insulation", getStoreyLocation(1), plan.footprint)
  for (const storey of plan.storeys) {
    for (const wall of listExteriorSides(plan, storey)) {
      for (const itemId of WALL_LAYER_ITEM_IDS) house.addLine(itemId, wall, getRunEnds(wall))
    }
    house.addLine("air-sealing", getStoreyLocation(storey), getOutlinePath(plan.footprint))
  }
}
