import { hasTrait } from "../../../../catalog"
import {
  createBox,
  getBoundingRectangle,
  getCenter,
  getCorners,
  getFloorLevelM,
  intersectRectangles,
  type Rectangle,
  subtractRectangles,
} from "../../../../geometry"
import {
  type ComponentDraft,
  getElevationRange,
  getSelectedOption,
  getSpanAxis,
  getStoredInput,
} from "../../../../project"
import { getBeamSection } from "../../../../reference"
import {
  createCenteredRange,
  distributePositions,
  expandRange,
  listMultiples,
} from "../../../common"
import {
  createAxisFrame,
  createPart,
  createRangeBox,
  drawBoxes,
  drawFaces,
  getItemColor,
  getShade,
  HOUSE_FRAME,
  LAYERS,
  type Painter,
  type Part,
} from "../../drawing"
import type { HouseLayout } from "../../layout"
import { defineContextualShape } from "../define-shape"
import { getPlanRanges } from "../plan-ranges"
import { getDrawnThickness, LUMBER_THICKNESS_M, SHEET_WIDTH_M } from "./lumber"

interface Board {
  /** Darkens the floor in the house, so that the framing on it stands out. */
  readonly shade: number
  readonly layer: number
  readonly widthM: number
  readonly lengthM: number
}

const SUBFLOOR_SHEET: Board = {
  widthM: SHEET_WIDTH_M,
  lengthM: 2 * SHEET_WIDTH_M,
  shade: -0.55,
  layer: LAYERS.skin,
}
const FLOORING_PLANK: Board = { widthM: 0.22, lengthM: 1.6, shade: 0, layer: LAYERS.finish }
/** End joints are drawn once this share of a board's width is resolved. */
const END_JOINT_RATIO = 0.25

/** The pieces of a floor that remain around the stairs from the storey below. */
function readFloorPieces(draft: ComponentDraft, layout: HouseLayout): Rectangle[] {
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

/** Sorts as a plane at floor level, under everything that stands on it. */
function createFloorPart(
  draft: ComponentDraft,
  area: Rectangle,
  allPieces: readonly Rectangle[],
  board: Board,
): Part {
  const { minZ, maxZ } = getElevationRange(draft)
  const floorM = getFloorLevelM(draft.storey)
  const pieces = allPieces.flatMap((piece) => intersectRectangles(piece, area) ?? [])
  return createPart(HOUSE_FRAME, createBox(area, floorM, floorM), board.layer, (painter) => {
    const color = getShade(getItemColor(draft.itemId), painter.view.isCloseUp ? 0 : board.shade)
    const boxes = pieces.map((piece) => createBox(piece, minZ, maxZ))
    if (painter.view.isCloseUp) drawBoxes(painter, boxes, color)
    else drawFaces(painter, boxes, "z", color)
    for (const piece of pieces) drawJoints(painter, piece, maxZ, board, getShade(color, -0.06))
  })
}

/** One part per quadrant, so that a cutaway can lift some of them off the joists. */
export const deckShape = defineContextualShape(readFloorPieces, (draft, pieces) =>
  getCorners(draft).map((corner) =>
    createFloorPart(
      draft,
      getBoundingRectangle([corner, getCenter(draft)]),
      pieces,
      SUBFLOOR_SHEET,
    ),
  ),
)

export const flooringShape = defineContextualShape(readFloorPieces, (draft, pieces) => [
  createFloorPart(draft, draft, pieces, FLOORING_PLANK),
])
