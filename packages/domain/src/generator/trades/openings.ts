import {
  createBox,
  getCenter,
  getLongerAxis,
  type Rectangle,
  UNIT_VECTORS,
  uniteRectangles,
} from "../../geometry"
import { type ComponentDraft, getBodySize, getElevationRange, getFacing } from "../../project"
import type { HouseBuilder } from "../building"

/** A header rests on one jack stud at each end. */
const HEADER_BEARING_M = 0.04

export function addHeader(house: HouseBuilder, opening: ComponentDraft, label: string): void {
  const center = getCenter(opening)
  const reachM = getBodySize(opening).widthM / 2 + HEADER_BEARING_M
  const axis = getLongerAxis(opening)
  const path = [-reachM, reachM].map((offsetM) => ({ ...center, [axis]: center[axis] + offsetM }))
  house.addLine("header", { storey: opening.storey, label }, path)
}

/** Keeps the space clear for `frontM` on the side that an opening faces, and `backM` behind it. */
export function reserveAroundOpening(
  house: HouseBuilder,
  opening: ComponentDraft,
  frontM: number,
  backM: number,
): void {
  const { x, y, w, h } = opening
  const normal = UNIT_VECTORS[getFacing(opening)]
  const limits = [frontM, -backM].map((distanceM): Rectangle => ({
    x: x + normal.x * distanceM,
    y: y + normal.y * distanceM,
    w,
    h,
  }))
  const { minZ, maxZ } = getElevationRange(opening)
  house.reserveBox(createBox(uniteRectangles(limits), minZ, maxZ))
}
