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

/** The region that "fit" frames. It ignores the components, so an edit never moves the camera. */
export function getIsometricBounds({
  settings,
  rotation,
  storey,
}: Pick<IsometricOptions, "settings" | "rotation" | "storey">): Rectangle {
  const footprint = getFootprint(settings)
  const roofRiseM = getRoofRiseM(Math.min(footprint.w, footprint.h))
  const topM =
    storey === "all"
      ? getZoneDatumM("roof", settings.storeys) + roofRiseM / 2
      : getZoneDatumM("roof", storey)
  const boxes = [
    createBox(getDefaultYard(footprint), -SITE_DEPTH_M, 0),
    createBox(footprint, 0, topM),
  ]
  return uniteRectangles(boxes.map((box) => projectViewBox(rotateBox(box, settings, rotation))))
}
