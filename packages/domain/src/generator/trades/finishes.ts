import { expandRectangle, getCenter } from "../../geometry"
import {
  generateWallCandidates,
  getOutsideFace,
  getStoreyLocation,
  type HouseBuilder,
} from "../building"

const SURFACE_ITEM_IDS = ["gypsum-board", "interior-paint", "finish-flooring"] as const
const ENTRANCE_ITEM_IDS = ["video-doorbell", "address-sign", "final-inspection"] as const
const DOOR_TRIM_CLEARANCE_M = 0.14

/** The interior surfaces of each storey, and the fittings and certificate beside the front door. */
export function addFinishes(house: HouseBuilder): void {
  const { plan } = house
  for (const storey of plan.storeys) {
    for (const itemId of SURFACE_ITEM_IDS)
      house.addArea(itemId, getStoreyLocation(storey), plan.footprint)
  }
  const faces = [getOutsideFace(plan, plan.streetSide)]
  const door = house.getComponent("exterior-door")
  const doorCenter = getCenter(door)
  house.reserveDraft({ ...door, ...expandRectangle(door, DOOR_TRIM_CLEARANCE_M) })
  for (const itemId of ENTRANCE_ITEM_IDS) {
    house.addFirstClear(
      generateWallCandidates(house.createDraft(itemId, 1), faces, doorCenter),
      "entrance",
    )
  }
}
