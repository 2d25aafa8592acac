import { expandRectangle, getCorners, type Rectangle } from "../../geometry"
import { type HouseBuilder, orientPoint, orientRectangle, SITE_LOCATION } from "../building"

export const FRONT_YARD_DEPTH_M = 4
const SIDE_YARD_WIDTH_M = 3
const GRADING_INSET_M = 0.3
const SILT_FENCE_INSET_M = 0.15
const STAKEOUT_MARGIN_M = 1.2
const EXCAVATION_MARGIN_M = 0.7
const UTILITY_CORRIDOR_WIDTH_M = 4.5
const TEST_PIT_DISTANCE_M = 2
const DRIVEWAY_WIDTH_M = 2.5
/** The driveway continues this far beside the house, to the EV charger. */
export const DRIVEWAY_OVERLAP_M = 1.3

/** Survey, earthwork and paving. Positions here are in site coordinates, with the street south. */
export function addSite(house: HouseBuilder): void {
  const { plan } = house
  const footprint = orientRectangle(plan, plan.footprint)
  const yard = expandRectangle(footprint, SIDE_YARD_WIDTH_M)
  const lot = { ...yard, h: SIDE_YARD_WIDTH_M + footprint.h + FRONT_YARD_DEPTH_M }
  const gradedArea = expandRectangle(lot, -GRADING_INSET_M)
  const utilityCorridor: Rectangle = {
    x: -SIDE_YARD_WIDTH_M / 2,
    y: footprint.h + STAKEOUT_MARGIN_M,
    w: UTILITY_CORRIDOR_WIDTH_M,
    h: FRONT_YARD_DEPTH_M - STAKEOUT_MARGIN_M,
  }
  const driveway: Rectangle = {
    x: footprint.w + (SIDE_YARD_WIDTH_M - DRIVEWAY_WIDTH_M) / 2,
    y: footprint.h - DRIVEWAY_OVERLAP_M,
    w: DRIVEWAY_WIDTH_M,
    h: DRIVEWAY_OVERLAP_M + FRONT_YARD_DEPTH_M,
  }
  const areas = [
    ["lot-boundary", lot],
    ["utility-locate", utilityCorridor],
    ["rough-grading", gradedArea],
    ["building-stakeout", expandRectangle(footprint, STAKEOUT_MARGIN_M)],
    ["foundation-excavation", expandRectangle(footprint, EXCAVATION_MARGIN_M)],
    ["final-grading", lot],
    ["driveway", driveway],
  ] as const
  for (const [itemId, area] of areas)
    house.addArea(itemId, SITE_LOCATION, orientRectangle(plan, area))

  const testPit = { x: footprint.w + TEST_PIT_DISTANCE_M, y: footprint.h / 3 }
  house.addPoint("soil-test-pit", SITE_LOCATION, orientPoint(plan, testPit))

  // The fence leaves the future driveway open as the site entrance.
  const [northWest, northEast, southEast, southWest] = getCorners(
    expandRectangle(lot, -SILT_FENCE_INSET_M),
  )
  const fence = [{ x: footprint.w, y: southWest.y }, southWest, northWest, northEast, southEast]
  house.addLine(
    "silt-fence",
    SITE_LOCATION,
    fence.map((point) => orientPoint(plan, point)),
  )
}
