import { checkSolar } from "../../checks"
import {
  createCenteredRectangle,
  getArea,
  getCenter,
  getIntervalCenter,
  getIntervalLength,
  type Rectangle,
} from "../../geometry"
import {
  getClimateZone,
  INVERTER_SIZES_KW,
  SOLAR_MODULE_KW,
  SOLAR_MODULE_PLAN_SIZE_M,
} from "../../reference"
import { addOutsideWall, getRoofLocation, type HouseBuilder } from "../building"
import { type FloorPlan, getFirst } from "../layout"

const FOOTPRINT_PER_MODULE_M2 = 5
const MAX_MODULE_COUNT = 20
const MAX_COLUMN_COUNT = 10
const { width: MODULE_WIDTH_M, length: MODULE_PLAN_LENGTH_M } = SOLAR_MODULE_PLAN_SIZE_M
const RAKE_CLEARANCE_M = 0.3
const RIDGE_CLEARANCE_M = 0.15
/** The plumbing vents pass through the roof within this distance of a wing's north edge. */
const VENT_STRIP_WIDTH_M = 1

export interface SolarDesign {
  readonly area: Rectangle
  readonly arrayKwDc: number
  readonly inverterKwAc: number
}

/** A grid of modules centred on the sunny roof plane, and the smallest inverter that suits it. */
export function designSolar({ footprint, mainWing }: FloorPlan, climateZone: number): SolarDesign {
  const slope = {
    startM: Math.max(
      footprint.h / 2 + RIDGE_CLEARANCE_M,
      mainWing.extent.startM + VENT_STRIP_WIDTH_M,
    ),
    endM: footprint.h,
  }
  const targetCount = Math.min(
    MAX_MODULE_COUNT,
    Math.floor(getArea(footprint) / FOOTPRINT_PER_MODULE_M2),
  )
  const maxColumnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor((footprint.w - 2 * RAKE_CLEARANCE_M) / MODULE_WIDTH_M),
  )
  const maxRowCount = Math.floor(getIntervalLength(slope) / MODULE_PLAN_LENGTH_M)
  const rowCount = Math.min(maxRowCount, Math.ceil(targetCount / maxColumnCount))
  const columnCount = Math.min(maxColumnCount, Math.floor(targetCount / rowCount))

  const arrayKwDc = Number((rowCount * columnCount * SOLAR_MODULE_KW).toFixed(1))
  const { peakSunHours } = getClimateZone(climateZone)
  const passingSizesKw = INVERTER_SIZES_KW.filter(
    (inverterKwAc) => checkSolar({ arrayKwDc, inverterKwAc, peakSunHours }).outcome === "pass",
  )
  const center = { x: footprint.w / 2, y: getIntervalCenter(slope) }
  return {
    area: createCenteredRectangle(
      center,
      columnCount * MODULE_WIDTH_M,
      rowCount * MODULE_PLAN_LENGTH_M,
    ),
    arrayKwDc,
    inverterKwAc: getFirst(passingSizesKw, `inverter sizes for arrayKwDc ${arrayKwDc}`),
  }
}

/** The array, and its inverter, disconnect and battery beside the main meter. */
export function addSolar(
  house: HouseBuilder,
  { area, arrayKwDc, inverterKwAc }: SolarDesign,
): void {
  const { plan } = house
  const panel = house.getComponent("service-panel")
  const target = getCenter(house.getComponent("meter-base"))
  const inverter = addOutsideWall(house, "solar-inverter", target, { inputs: { inverterKwAc } })
  const connectedTo = [inverter.id]
  const inverterCenter = getCenter(inverter)
  const conduit = addOutsideWall(house, "solar-conduit", inverterCenter, {
    endStorey: plan.topStorey,
    connectedTo,
  })
  const disconnect = addOutsideWall(house, "solar-disconnect", inverterCenter, {
    connectedTo: [panel.id],
  })
  house.connectComponents([inverter], disconnect)
  addOutsideWall(house, "battery-storage", inverterCenter, { connectedTo })

  house.addArea("solar-racking", getRoofLocation(plan), area)
  house.addArea("solar-array", getRoofLocation(plan), area, {
    inputs: { arrayKwDc },
    connectedTo: [conduit.id],
  })
}
