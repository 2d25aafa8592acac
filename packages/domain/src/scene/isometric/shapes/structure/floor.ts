import { hasTrait } from "../../../../catalog"
import { createBox, EPSILON_M, getFloorLevelM, type Rectangle } from "../../../../geometry"
import {
  type ComponentDraft,
  getElevationRange,
  getSelectedOption,
  getSpanAxis,
  getStoredInput,
} from "../../../../project"
import { getBeamSection } from "../../../../reference"
import {
  createAxisFrame,
  createCenteredRange,
  createPart,
  createRangeBox,
  distributePositions,
  drawFaces,
  getItemColor,
  getShade,
  HOUSE_FRAME,
  LAYERS,
  type Painter,
} from "../../drawing"
import type { HouseLayout } from "../../layout"
import { defineContextualShape, type Shape } from "../define-shape"
import { expandRange, getPlanRanges, listMultiples, subtractRectangles } from "../plan-ranges"
import { getDrawnThickness, LUMBER_THICKNESS_M } from "./lumber"

interface Board {
  /** Darkens the floor in the house, so that the framing on it stands out. */
  readonly shade: number
  readonly widthM: number
  readonly lengthM: number
}

const SUBFLOOR_SHEET: Board = { widthM: 1.22, lengthM: 2.44, shade: -0.55 }
const FLOORING_PLANK: Board = { widthM: 0.22, lengthM: 1.6, shade: 0 }
/** End joints are drawn once this share of a board's width is resolved. */
const END_JOINT_RATIO = 0.25

/** The pieces of a floor that remain around the stairs from the storey below. */
export function readFloorPieces(draft: ComponentDraft, layout: HouseLayout): Rectangle[] {
  const { x, y, w, h } = draft
  const stairs = hasTrait(draft.itemId, "ceilingFraming")
    ? []
    : layout.getRectangles("stair", draft.storey - 1)
  return subtractRectangles({ x, y, w, h }, stairs)
}

export const joistsShape = defineContextualShape(readFloorPieces, (draft, pieces) => {
  const axis = getSpanAxis(draft)
  const section = getBeamSection(getSelectedOption(draft, "section"))
  const { minZ, maxZ } = getElevationRange(draft)
  const color = getItemColor(draft.itemId)
  const layoutRange = expandRange(getPlanRanges(draft, axis).y, -LUMBER_THICKNESS_M)
  return pieces.map((piece) => {
    const ranges = getPlanRanges(piece, axis)
    const x = expandRange(ranges.x, -LUMBER_THICKNESS_M / 2)
    const y = expandRange(ranges.y, -LUMBER_THICKNESS_M / 2)
    return createPart(
      createAxisFrame(axis),
      createRangeBox(x, y, [minZ, maxZ]),
      LAYERS.framing,
      (painter) => {
        const thicknessM = getDrawnThickness(painter, section.widthM)
        const joists = distributePositions(
          layoutRange,
          painter.getDrawnSpacing(getStoredInput(draft, "spacingM")),
        )
          .filter((positionM) => positionM >= y[0] && positionM <= y[1])
          .map((positionM) =>
            createRangeBox(x, createCenteredRange(positionM, thicknessM), [minZ, maxZ]),
          )
        drawFaces(painter, joists, "y", color)
        if (painter.canResolve(2 * thicknessM)) drawFaces(painter, joists, "x", color)
        drawFaces(painter, joists, "z", color)
      },
    )
  })
})

function drawJoints(
  painter: Painter,
  piece: Rectangle,
  levelM: number,
  board: Board,
  color: string,
): void {
  if (!painter.canResolve(board.widthM)) return
  const { x, y } = getPlanRanges(piece)
  const hasEndJoints = painter.canResolve(board.widthM * END_JOINT_RATIO)
  for (const rowY of listMultiples([y[0] - board.widthM, y[1]], board.widthM)) {
    if (rowY > y[0])
      painter.strokeLine(
        [
          [x[0], rowY, levelM],
          [x[1], rowY, levelM],
        ],
        color,
      )
    if (!hasEndJoints) continue
    const staggerM = ((rowY / board.widthM) * board.lengthM) / 2
    const startY = Math.max(rowY, y[0])
    const endY = Math.min(rowY + board.widthM, y[1])
    for (const jointX of listMultiples(x, board.lengthM, staggerM)) {
      painter.strokeLine(
        [
          [jointX, startY, levelM],
          [jointX, endY, levelM],
        ],
        color,
      )
    }
  }
}

function defineBoardedFloor(board: Board): Shape {
  return defineContextualShape(readFloorPieces, (draft, pieces) => {
    const { minZ, maxZ } = getElevationRange(draft)
    const floorM = getFloorLevelM(draft.storey)
    const layer = maxZ > floorM + EPSILON_M ? LAYERS.finish : LAYERS.skin
    // Both floors sort as a plane at floor level, under everything that stands on them.
    return [
      createPart(HOUSE_FRAME, createBox(draft, floorM, floorM), layer, (painter) => {
        const color = getShade(getItemColor(draft.itemId), painter.view.isCloseUp ? 0 : board.shade)
        const boxes = pieces.map((piece) => createBox(piece, minZ, maxZ))
        for (const axis of ["x", "y", "z"] as const) drawFaces(painter, boxes, axis, color)
        for (const piece of pieces) drawJoints(painter, piece, maxZ, board, getShade(color, -0.06))
      }),
    ]
  })
}

export const deckShape = defineBoardedFloor(SUBFLOOR_SHEET)
export const flooringShape = defineBoardedFloor(FLOORING_PLANK)
