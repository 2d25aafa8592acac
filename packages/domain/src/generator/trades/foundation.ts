import { expandRectangle, getRunEnds, getRunPoint } from "../../geometry"
import { getOutlinePath, HOUSE_LOCATION, type HouseBuilder, listExteriorSides } from "../building"

const MIN_STRIP_WIDTH_M = 0.4
const BACKFILL_OFFSET_M = 0.4
const FOUNDATION_DRAIN_OFFSET_M = 0.55
const VENT_CORNER_DISTANCE_M = 0.45

/** Footings and stem walls around a vented crawlspace. Pad footings come with their posts. */
export function addFoundation(house: HouseBuilder): void {
  const { plan } = house
  const { footprint } = plan
  for (const wall of listExteriorSides(plan)) {
    const path = getRunEnds(wall)
    house.addLine("footing-trench", wall, path)
    house.addLine("strip-footing", wall, path, { inputs: { widthM: MIN_STRIP_WIDTH_M } })
    house.addLine("foundation-wall", wall, path)
    house.addLine("anchor-bolt", wall, path)
    house.addLine("sill-plate", wall, path)

    // Opposite walls have their vents at opposite ends, for cross-ventilation.
    const isAtStart = wall.side === "south" || wall.side === "east"
    const ventM = isAtStart
      ? wall.startM + VENT_CORNER_DISTANCE_M
      : wall.endM - VENT_CORNER_DISTANCE_M
    house.addPoint("crawlspace-vent", wall, getRunPoint(wall, ventM), {
      selectedOptions: { facing: wall.side },
    })
  }
  house.addArea("ground-vapor-retarder", HOUSE_LOCATION, footprint)
  const drainOutline = getOutlinePath(expandRectangle(footprint, FOUNDATION_DRAIN_OFFSET_M))
  house.addLine("foundation-drain", HOUSE_LOCATION, drainOutline)
  const backfillOutline = getOutlinePath(expandRectangle(footprint, BACKFILL_OFFSET_M))
  house.addLine("backfill", HOUSE_LOCATION, backfillOutline)
}
