import { getRunEnds } from "../../geometry"
import { getExteriorSide, getRoofLocation, type HouseBuilder } from "../building"
import { createRectangle, getEdge } from "../layout"

const ROOF_LAYER_ITEM_IDS = [
  "roof-sheathing",
  "roof-underlayment",
  "asphalt-shingle",
  "roof-assembly",
  "attic-insulation",
] as const

/** One gable, with its ridge along the longer side and a row of trusses over each wing. */
export function addRoof(house: HouseBuilder): void {
  const { plan } = house
  const { footprint } = plan
  const roof = getRoofLocation(plan)
  const ridge = { ...getEdge(footprint, "north"), offsetM: footprint.h / 2 }
  for (const { extent } of plan.wings) {
    house.addArea("roof-truss", roof, createRectangle(ridge, extent), {
      selectedOptions: { spanDirection: "y" },
    })
  }
  for (const itemId of ROOF_LAYER_ITEM_IDS) house.addArea(itemId, roof, footprint)
  house.addLine("attic-vent", roof, getRunEnds(ridge))
  for (const side of ["north", "south"] as const) {
    const eave = getExteriorSide(plan, side, plan.topStorey)
    house.addLine("hurricane-tie", eave, getRunEnds(eave))
    house.addLine("gutter", eave, getRunEnds(eave))
  }
}
