import { intersectRectangles } from "../../../../geometry"
import type { ComponentDraft } from "../../../../project"
import {
  divideRange,
  interpolateRange,
  listDividers,
  listSolarModules,
  SOLAR_RAIL_SPACING_M,
} from "../../../common"
import { closeOutline, getItemColor, getShade, LAYERS, type Painter } from "../../drawing"
import type { Gable } from "../../layout"
import { defineContextualShape } from "../define-shape"
import { getPlanRanges, type PlanRanges } from "../plan-ranges"
import {
  createRoofPart,
  createSlope,
  getRoofCourse,
  getRoofProfile,
  getRoofVertex,
  readRoofPatches,
  type RoofPatch,
  splitAtRidge,
} from "./roof-parts"

const MODULE = { liftM: 0.14, cellM: 0.26, shadowOpacity: 0.3 }
const RAIL = { liftM: 0.1, widthM: 0.06, mountSpacingM: 1.2 }

/** The modules of `array` on one roof. A module that crosses the ridge is drawn in two pieces. */
function listModules(array: ComponentDraft, gable: Gable): PlanRanges[] {
  return listSolarModules(array)
    .flatMap((module) => intersectRectangles(module, gable.rectangle) ?? [])
    .map((module) => getPlanRanges(module, gable.ridgeAxis, gable.ridgeOffsetM))
    .flatMap(({ x, y }) => splitAtRidge(y).map((slope) => ({ x, y: slope })))
}

function drawModules(painter: Painter, array: ComponentDraft, gable: Gable): void {
  const color = getItemColor(array.itemId)
  const modules = listModules(array, gable)
  const outlines = modules.map(({ x, y }) => createSlope(gable, x, y, MODULE.liftM))
  for (const { x, y } of modules)
    painter.fillPolygon(createSlope(gable, x, y), "#000000", MODULE.shadowOpacity)
  for (const outline of outlines) painter.fillPolygon(outline, getShade(color, -0.7))
  for (const { x, y } of painter.canResolve(MODULE.cellM) ? modules : []) {
    const cellLines = [
      ...listDividers(x, MODULE.cellM).map((cellX) =>
        getRoofProfile(gable, cellX, y, MODULE.liftM),
      ),
      ...listDividers(y, MODULE.cellM).map((cellY) => getRoofCourse(gable, x, cellY, MODULE.liftM)),
    ]
    for (const line of cellLines) painter.strokeLine(line, getShade(color, -0.52))
  }
  for (const outline of outlines)
    painter.strokeLine(
      closeOutline(outline),
      getShade(color, -0.1),
      painter.getLineWidth(0.03, 0.6),
    )
}

export const solarArrayShape = defineContextualShape(readRoofPatches, (draft, patches) =>
  patches.map((patch) =>
    createRoofPart(patch.gable, LAYERS.roofEquipment, (painter) =>
      drawModules(painter, draft, patch.gable),
    ),
  ),
)

function drawRails(painter: Painter, { gable, x, y }: RoofPatch, color: string): void {
  const width = painter.getLineWidth(RAIL.widthM, 0.7)
  const railPositions = divideRange(y, SOLAR_RAIL_SPACING_M).map((row) =>
    interpolateRange(row, 0.5),
  )
  const mountPositions = divideRange(x, RAIL.mountSpacingM).map((cell) =>
    interpolateRange(cell, 0.5),
  )
  for (const railY of railPositions) {
    for (const mountX of mountPositions) {
      const mount = [
        getRoofVertex(gable, mountX, railY),
        getRoofVertex(gable, mountX, railY, RAIL.liftM),
      ]
      painter.strokeLine(mount, getShade(color, -0.4), 1.5 * width)
    }
  }
  for (const railY of railPositions)
    painter.strokeLine(getRoofCourse(gable, x, railY, RAIL.liftM), color, width)
}

export const railsShape = defineContextualShape(readRoofPatches, (draft, patches) =>
  patches.map((patch) =>
    createRoofPart(patch.gable, LAYERS.roofTrim, (painter) =>
      drawRails(painter, patch, getItemColor(draft.itemId)),
    ),
  ),
)
