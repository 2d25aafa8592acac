import { hasTrait } from "../../../../catalog"
import { getFloorLevelM } from "../../../../geometry"
import { divideRange, expandRange, getIntervalRange, type Range } from "../../../common"
import {
  createPanel,
  createPart,
  createRangeBox,
  drawSphere,
  type Frame,
  getItemColor,
  getShade,
  LAYERS,
  MATERIAL_COLORS,
  type Painter,
  type Part,
} from "../../drawing"
import { defineContextualShape } from "../define-shape"
import { drawFlight } from "../interior/flight"
import type { FacadePlane } from "./facades"
import {
  CASING_WIDTH_M,
  createOpeningParts,
  getOpeningFrame,
  type OpeningPlacement,
  readOpeningPlacement,
} from "./opening-placement"
import { getCasingColor, GLASS_COLOR } from "./window"

const STILE_WIDTH_M = 0.12
const LOWER_PANEL_Z: Range = [0.22, 0.88]
const UPPER_PANEL_Z: Range = [1.12, 1.88]
const KNOB = { heightM: 1, diameterM: 0.06, color: "#e6c56b" }
const ENTRY = { sideMarginM: 0.25, landingDepthM: 0.6, treadDepthM: 0.3, stepCount: 4 }

function drawDoor(
  painter: Painter,
  { x, y, z }: FacadePlane,
  color: string,
  isGlazed: boolean,
): void {
  const leafColor = painter.getFaceColor(color, "y")
  painter.fillPolygon(
    createPanel(expandRange(x, CASING_WIDTH_M), y, [z[0], z[1] + CASING_WIDTH_M]),
    getCasingColor(painter),
  )
  painter.fillPolygon(createPanel(x, y, z), leafColor)
  if (!painter.canResolve(2 * STILE_WIDTH_M)) return

  const columns = divideRange(expandRange(x, -STILE_WIDTH_M / 2), (x[1] - x[0]) / 2, STILE_WIDTH_M)
  const panelColor = getShade(leafColor, -0.14)
  const upperColor = isGlazed ? painter.getFaceColor(GLASS_COLOR, "y") : panelColor
  for (const column of columns)
    painter.fillPolygon(createPanel(column, y, LOWER_PANEL_Z), panelColor)
  for (const column of columns)
    painter.fillPolygon(createPanel(column, y, UPPER_PANEL_Z), upperColor)
  if (painter.canResolve(2 * KNOB.diameterM)) {
    drawSphere(painter, [x[1] - STILE_WIDTH_M / 1.5, y, KNOB.heightM], KNOB.diameterM, KNOB.color)
  }
}

/** A concrete landing with steps down to grade. */
function createEntrySteps(frame: Frame, placement: OpeningPlacement): Part {
  const x = expandRange(getIntervalRange(placement), ENTRY.sideMarginM)
  const wallY = placement.faces[1]
  const bottomY = wallY + ENTRY.landingDepthM + ENTRY.stepCount * ENTRY.treadDepthM
  const z: Range = [-getFloorLevelM(1), 0]
  return createPart(frame, createRangeBox(x, [wallY, bottomY], z), LAYERS.object, (painter) =>
    drawFlight(
      painter,
      {
        x,
        bottomY,
        topY: wallY + ENTRY.landingDepthM,
        landingY: wallY,
        z,
        stepCount: ENTRY.stepCount,
        isSolid: true,
      },
      MATERIAL_COLORS.concrete,
    ),
  )
}

export const doorShape = defineContextualShape(readOpeningPlacement, (draft, placement) => {
  const isExterior = hasTrait(draft.itemId, "exteriorDoor")
  const parts = createOpeningParts(draft, placement, (painter, plane) =>
    drawDoor(painter, plane, getItemColor(draft.itemId), isExterior),
  )
  return isExterior && draft.storey === 1
    ? [...parts, createEntrySteps(getOpeningFrame(draft, placement), placement)]
    : parts
})
