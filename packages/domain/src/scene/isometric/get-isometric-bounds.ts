import {
  containsRectangle,
  createBox,
  expandRectangle,
  getRoofRiseM,
  getZoneDatumM,
  type Rectangle,
  uniteRectangles,
} from "../../geometry"
import {
  getComponentIndex,
  getFootprint,
  type HouseSettings,
  type PlacedComponent,
  selectByTrait,
} from "../../project"
import type { IsometricOptions } from "../types"
import { projectViewBox, rotateBox } from "./drawing"
import { SITE_DEPTH_M } from "./shapes"

const YARD = { sideM: 3, frontM: 4 }
const HOUSE_MARGIN_M = 1.8
/** Room above the walls for the eaves of a narrow roof. */
const MIN_ROOF_CLEARANCE_M = 1

function getDefaultYard(footprint: Rectangle): Rectangle {
  return { ...expandRectangle(footprint, YARD.sideM), h: YARD.sideM + footprint.h + YARD.frontM }
}

/** The plan outline of the site block: the lot, or a usual yard, and anything placed beyond it. */
export function getSiteRectangle(
  settings: HouseSettings,
  components: readonly PlacedComponent[],
): Rectangle {
  const footprint = getFootprint(settings)

  const site = selectByTrait(getComponentIndex(components), "lot")[0] ?? getDefaultYard(footprint)
  return uniteRectangles([
    footprint,
    site,
    ...components.filter((component) => !containsRectangle(site, component)),
  ])
}

/**
 * The region that "fit" frames: the whole yard until a wall stands, and then the house with a narrow
 * margin. No other edit moves the camera.
 */
export function getIsometricBounds({
  settings,
  components,
  rotation,
  storey,
}: Pick<IsometricOptions, "settings" | "components" | "rotation" | "storey">): Rectangle {
  const footprint = getFootprint(settings)
  const hasWalls = selectByTrait(getComponentIndex(components), "exteriorWall").length > 0
  const yard = hasWalls ? expandRectangle(footprint, HOUSE_MARGIN_M) : getDefaultYard(footprint)
  const roofRiseM = getRoofRiseM(Math.min(footprint.w, footprint.h))
  const topM =
    storey === "all"
      ? getZoneDatumM("roof", settings.storeys) + Math.max(roofRiseM / 2, MIN_ROOF_CLEARANCE_M)
      : getZoneDatumM("roof", storey)
  const boxes = [createBox(yard, -SITE_DEPTH_M, 0), createBox(footprint, 0, topM)]
  return uniteRectangles(boxes.map((box) => projectViewBox(rotateBox(box, settings, rotation))))
}
