import type { ItemId } from "../../catalog"
import { getCenter } from "../../geometry"
import type { HouseBuilder } from "../building"

/** A marker stands indoors beside its subject, so that both can be seen and tapped. */
const MARKER_OFFSET_M = 0.3

/** Each inspection or test, with the item that it is carried out at. */
const INSPECTIONS: readonly (readonly [ItemId, ItemId])[] = [
  ["plumbing-leak-test", "drain-stack"],
  ["rough-in-inspection", "thermostat"],
  ["electrical-test", "service-panel"],
  ["air-balance-test", "air-handler"],
  ["sprinkler-flow-test", "sprinkler-riser"],
  ["alarm-test", "smoke-alarm"],
  ["blower-door-test", "exterior-door"],
]

export function addInspections(house: HouseBuilder): void {
  const houseCenter = getCenter(house.plan.footprint)
  for (const [itemId, subjectItemId] of INSPECTIONS) {
    const subject = house.getComponent(subjectItemId)
    const { x, y } = getCenter(subject)
    const center = {
      x: x + (x > houseCenter.x ? -MARKER_OFFSET_M : MARKER_OFFSET_M),
      y: y + (y > houseCenter.y ? -MARKER_OFFSET_M : MARKER_OFFSET_M),
    }
    house.addPoint(itemId, { storey: subject.storey, label: "house" }, center)
  }
}
