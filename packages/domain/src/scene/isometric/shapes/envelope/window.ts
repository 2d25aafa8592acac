import { hasTrait } from "../../../../catalog"
import { createCenteredRange, divideRange, expandRange, interpolateRange } from "../../../common"
import {
  createPanel,
  createRangeBox,
  drawBoxes,
  getItemColor,
  getShade,
  MATERIAL_COLORS,
  type Painter,
} from "../../drawing"
import { defineContextualShape } from "../define-shape"
import type { FacadePlane } from "./facades"
import { CASING_WIDTH_M, createOpeningParts, readOpeningPlacement } from "./opening-placement"

export const GLASS_COLOR = "#4d759c"
const SASH_WIDTH_M = 0.65
const MULLION_WIDTH_M = 0.05
const SILL = { depthM: 0.12, thicknessM: 0.05 }

export function getCasingColor(painter: Painter): string {
  return getShade(painter.getFaceColor(MATERIAL_COLORS.trim, "y"), 0.55)
}

function drawReflection(painter: Painter, { x, y, z }: FacadePlane, glassColor: string): void {
  const getVertex = (across: number, up: number) =>
    [interpolateRange(x, across), y, interpolateRange(z, up)] as const
  painter.fillPolygon(
    [getVertex(0, 0), getVertex(0.3, 0), getVertex(0.85, 1), getVertex(0.3, 1), getVertex(0, 0.45)],
    getShade(glassColor, 0.16),
  )
}

function drawWindow(painter: Painter, plane: FacadePlane): void {
  const { x, y, z } = plane
  const casingColor = getCasingColor(painter)
  const glassColor = painter.getFaceColor(GLASS_COLOR, "y")
  const casingX = expandRange(x, CASING_WIDTH_M)
  painter.fillPolygon(createPanel(casingX, y, expandRange(z, CASING_WIDTH_M)), casingColor)
  painter.fillPolygon(createPanel(x, y, z), glassColor)
  if (!painter.canResolve(SASH_WIDTH_M / 2)) return

  drawReflection(painter, plane, glassColor)
  for (const sash of divideRange(x, SASH_WIDTH_M).slice(1)) {
    painter.fillPolygon(
      createPanel(createCenteredRange(sash[0], MULLION_WIDTH_M), y, z),
      casingColor,
    )
  }
  painter.fillPolygon(
    createPanel(x, y, createCenteredRange(interpolateRange(z, 0.5), MULLION_WIDTH_M / 2)),
    casingColor,
  )
  if (!painter.canResolve(SILL.depthM)) return

  const sillZ = createCenteredRange(z[0] - CASING_WIDTH_M, SILL.thicknessM)
  const sillY = createCenteredRange(y + (painter.toCamera.y * SILL.depthM) / 4, SILL.depthM / 2)
  drawBoxes(painter, [createRangeBox(casingX, sillY, sillZ)], MATERIAL_COLORS.trim)
}

/** The drafting symbol for a sash that swings open, which marks an escape window. */
function drawSwingSymbol(painter: Painter, { x, y, z }: FacadePlane, color: string): void {
  const inner = expandRange(z, -MULLION_WIDTH_M)
  const [latchX, hingeX] = expandRange(x, -MULLION_WIDTH_M)
  painter.strokeLine(
    [
      [latchX, y, inner[0]],
      [hingeX, y, interpolateRange(z, 0.5)],
      [latchX, y, inner[1]],
    ],
    getShade(color, 0.3),
    MULLION_WIDTH_M,
  )
}

export const windowShape = defineContextualShape(readOpeningPlacement, (draft, placement) =>
  createOpeningParts(draft, placement, (painter, plane) => {
    drawWindow(painter, plane)
    if (hasTrait(draft.itemId, "escapeWindow") && painter.view.isCloseUp) {
      drawSwingSymbol(painter, plane, getItemColor(draft.itemId))
    }
  }),
)
