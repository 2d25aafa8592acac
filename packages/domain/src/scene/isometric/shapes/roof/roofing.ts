import { getCatalogItem } from "../../../../catalog"
import {
  distributePositions,
  divideRange,
  getRangeEnd,
  listMultiples,
  type Range,
  splitRange,
} from "../../../common"
import {
  closeOutline,
  getItemColor,
  getShade,
  LAYERS,
  MATERIAL_COLORS,
  type Painter,
} from "../../drawing"
import type { Gable } from "../../layout"
import { defineContextualShape } from "../define-shape"
import {
  addOverhang,
  createRoofPart,
  createSkirt,
  createSlope,
  getRoofCourse,
  getRoofProfile,
  readRoofPatches,
  type RoofPatch,
  splitAtRidge,
} from "./roof-parts"

const FAR_SLOPE_SHADE = -0.24
const SKIN_OPACITY = 0.04
const SKIN_EDGE_OPACITY = 0.55
const SKIN_COURSE_WIDTH_M = 1
const SHINGLE_COURSE_M = 0.26
const SHINGLE_TAB_WIDTH_M = 0.55
const FASCIA_DEPTH_M = 0.17

function getSlopeColor(painter: Painter, color: string, slope: Range): string {
  return (slope[0] + slope[1]) * painter.toCamera.y > 0 ? color : getShade(color, FAR_SLOPE_SHADE)
}

function drawRoofSkin(painter: Painter, { gable, x, y }: RoofPatch, color: string): void {
  for (const slope of splitAtRidge(y)) {
    const outline = createSlope(gable, x, slope)
    if (painter.view.isCloseUp) {
      painter.fillPolygon(outline, getSlopeColor(painter, color, slope))
      for (const courseY of distributePositions(slope, SKIN_COURSE_WIDTH_M)) {
        painter.strokeLine(getRoofCourse(gable, x, courseY), getShade(color, -0.4))
      }
    } else {
      painter.fillPolygon(outline, color, SKIN_OPACITY)
      painter.strokeLine(closeOutline(outline), color, painter.hairlineWidth, SKIN_EDGE_OPACITY)
    }
  }
}

/** Sheathing or underlayment. The item's height above the framing orders it among the others. */
export const roofSkinShape = defineContextualShape(readRoofPatches, (draft, patches) =>
  patches.map((patch) =>
    createRoofPart(
      patch.gable,
      LAYERS.roofSkin + getCatalogItem(draft.itemId).body.offsetM,
      (painter) => drawRoofSkin(painter, addOverhang(patch), getItemColor(draft.itemId)),
    ),
  ),
)

/** A quadratic hash that scatters lighter tabs over the roof, with no visible rows or diagonals. */
function isLightTab(row: number, column: number): boolean {
  const hash = (column * column + 3 * row * row + column * row) % 11
  return hash % 4 === 1
}

function drawShingledSlope(
  painter: Painter,
  gable: Gable,
  x: Range,
  slope: Range,
  color: string,
): void {
  painter.fillPolygon(createSlope(gable, x, slope), color)
  const courseM = painter.getDrawnSpacing(SHINGLE_COURSE_M)
  const courses = divideRange(slope, courseM)
  if (painter.canResolve(SHINGLE_COURSE_M)) {
    const tabColor = getShade(color, 0.045)
    courses.forEach((course, row) => {
      const tabs = splitRange(
        x,
        listMultiples(x, SHINGLE_TAB_WIDTH_M, (row * SHINGLE_TAB_WIDTH_M) / 2),
      )
      const lightTabs = tabs.filter((_, column) => isLightTab(row, column))
      for (const tab of lightTabs) painter.fillPolygon(createSlope(gable, tab, course), tabColor)
    })
  }
  const lineColor = getShade(color, -0.2)
  for (const course of courses.slice(1))
    painter.strokeLine(getRoofCourse(gable, x, course[0]), lineColor)
}

function drawShingles(painter: Painter, { gable, x, y }: RoofPatch, color: string): void {
  const eave = getRoofCourse(gable, x, getRangeEnd(y, painter.toCamera.y))
  const rake = getRoofProfile(gable, getRangeEnd(x, painter.toCamera.x), y)
  painter.fillPolygon(createSkirt(eave, FASCIA_DEPTH_M), getShade(MATERIAL_COLORS.trim, -0.04))
  painter.fillPolygon(createSkirt(rake, FASCIA_DEPTH_M), getShade(MATERIAL_COLORS.trim, -0.04))
  for (const slope of splitAtRidge(y))
    drawShingledSlope(painter, gable, x, slope, getSlopeColor(painter, color, slope))
}

export const shinglesShape = defineContextualShape(readRoofPatches, (draft, patches) =>
  patches.map((patch) =>
    createRoofPart(patch.gable, LAYERS.roofing, (painter) =>
      drawShingles(painter, addOverhang(patch), getItemColor(draft.itemId)),
    ),
  ),
)
