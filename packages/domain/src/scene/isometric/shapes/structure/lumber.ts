import { expandRange, listMultiples, type Range, splitRange } from "../../../common"
import type { Painter } from "../../drawing"

export const LUMBER_THICKNESS_M = 0.04
export const SHEET_WIDTH_M = 1.22
const STANDARD_SPACING_M = 0.4064
const MIN_THICKNESS_PT = 0.75

/** The thickness of a stud or joist, exaggerated when it would be too thin to see. */
export function getDrawnThickness(painter: Painter, thicknessM = LUMBER_THICKNESS_M): number {
  return painter.getLineWidth(thicknessM, MIN_THICKNESS_PT)
}

/** The cavities of `range` between studs at the standard spacing. */
export function listStudBays(painter: Painter, range: Range): Range[] {
  return splitRange(range, listMultiples(range, painter.getDrawnSpacing(STANDARD_SPACING_M)))
    .map((bay) => expandRange(bay, -getDrawnThickness(painter) / 2))
    .filter((bay) => bay[1] > bay[0])
}
