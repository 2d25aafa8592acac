import {
  createBox,
  createCenteredRectangle,
  expandRectangle,
  getCenter,
  getCorners,
  type Point,
  type Rectangle,
} from "../../../../geometry"
import { getBodySize } from "../../../../project"
import {
  distributePositions,
  divideRange,
  getIntervalRange,
  interpolateRange,
} from "../../../common"
import {
  createAxisFrame,
  createPanel,
  createPart,
  createRangeBox,
  getItemColor,
  getShade,
  GRASS_COLORS,
  HOUSE_FRAME,
  LAYERS,
  MATERIAL_COLORS,
  type Painter,
  type Part,
} from "../../drawing"
import { getRuns } from "../../layout"
import { defineShape } from "../define-shape"
import { getPlanRanges } from "../plan-ranges"
import { createGroundPart } from "./ground"

const DASH = { pitchM: 0.7, gapM: 0.3 }
const FLAG = { poleHeightM: 0.6, widthM: 0.26, heightM: 0.2 }
const BOUNDARY_INSET_M = 0.15
const BOUNDARY_COLOR = "#eef3d8"
const SURVEY_COLOR = "#ff8a3d"
/** The locator's colours for electricity, water and sewer. */
const UTILITY_COLORS = ["#f0504a", "#4b93ff", "#4fdc86"]
const STAKE_WIDTH_M = 0.05
const BATTER_BOARD = { setbackM: 1.2, lengthM: 1.6, widthM: 0.1 }
const FENCE_STAKE_SPACING_M = 1.5
const FENCE_FABRIC_RATIO = 0.7

function getPaintWidth(painter: Painter): number {
  return painter.getLineWidth(0.05, 0.7)
}

function drawDashedRectangle(painter: Painter, rectangle: Rectangle, color: string): void {
  const { x, y } = getPlanRanges(rectangle)
  const width = getPaintWidth(painter)
  for (const dash of divideRange(x, DASH.pitchM, DASH.gapM)) {
    for (const edgeY of y)
      painter.strokeLine(
        [
          [dash[0], edgeY, 0],
          [dash[1], edgeY, 0],
        ],
        color,
        width,
      )
  }
  for (const dash of divideRange(y, DASH.pitchM, DASH.gapM)) {
    for (const edgeX of x)
      painter.strokeLine(
        [
          [edgeX, dash[0], 0],
          [edgeX, dash[1], 0],
        ],
        color,
        width,
      )
  }
}

function drawStake(painter: Painter, { x, y }: Point, heightM: number): void {
  painter.strokeLine(
    [
      [x, y, 0],
      [x, y, heightM],
    ],
    MATERIAL_COLORS.paleLumber,
    painter.getLineWidth(STAKE_WIDTH_M, 0.7),
  )
}

function createFlagPart(position: Point, color: string): Part {
  const { x, y } = position
  const { poleHeightM, widthM, heightM } = FLAG
  const box = createBox({ x, y, w: widthM, h: STAKE_WIDTH_M }, 0, poleHeightM)
  return createPart(HOUSE_FRAME, box, LAYERS.object, (painter) => {
    drawStake(painter, position, poleHeightM)
    painter.fillPolygon(
      [
        [x, y, poleHeightM],
        [x + widthM, y, poleHeightM],
        [x, y, poleHeightM - heightM],
      ],
      color,
    )
  })
}

/** The planned outline of the house, which gives an empty site its scale. */
export function createFootprintPart(footprint: Rectangle): Part {
  return createGroundPart(footprint, LAYERS.grading, (painter) =>
    drawDashedRectangle(painter, footprint, getShade(GRASS_COLORS[painter.view.theme], 0.35)),
  )
}

export const lotShape = defineShape((draft) => {
  const boundary = expandRectangle(draft, -BOUNDARY_INSET_M)
  return [
    createGroundPart(draft, LAYERS.marking, (painter) =>
      drawDashedRectangle(painter, boundary, BOUNDARY_COLOR),
    ),
    ...getCorners(boundary).map((corner) => createFlagPart(corner, SURVEY_COLOR)),
  ]
})

export const markingShape = defineShape((draft) => {
  const { x, y } = getPlanRanges(draft)
  return UTILITY_COLORS.flatMap((color, index) => {
    const lineX = interpolateRange(x, (index + 0.5) / UTILITY_COLORS.length)
    const drawDashes = (painter: Painter): void => {
      for (const dash of divideRange(y, DASH.pitchM, DASH.gapM)) {
        painter.strokeLine(
          [
            [lineX, dash[0], 0],
            [lineX, dash[1], 0],
          ],
          color,
          2 * getPaintWidth(painter),
        )
      }
    }
    return [
      createGroundPart(draft, LAYERS.marking, drawDashes),
      createFlagPart({ x: lineX, y: y[1] - DASH.pitchM }, color),
    ]
  })
})

function createBatterBoardPart(corner: Point, center: Point, heightM: number): Part {
  const endX = { x: corner.x + Math.sign(center.x - corner.x) * BATTER_BOARD.lengthM, y: corner.y }
  const endY = { x: corner.x, y: corner.y + Math.sign(center.y - corner.y) * BATTER_BOARD.lengthM }
  const stakes = [endX, corner, endY]
  const box = createBox(
    createCenteredRectangle(corner, BATTER_BOARD.setbackM, BATTER_BOARD.setbackM),
    0,
    heightM,
  )
  return createPart(HOUSE_FRAME, box, LAYERS.object, (painter) => {
    for (const stake of stakes) drawStake(painter, stake, heightM)
    painter.strokeLine(
      stakes.map(({ x, y }) => [x, y, heightM]),
      MATERIAL_COLORS.paleLumber,
      painter.getLineWidth(BATTER_BOARD.widthM, 1.2),
    )
  })
}

export const stakeoutShape = defineShape((draft) => {
  const { heightM } = getBodySize(draft)
  const setbackM = Math.min(BATTER_BOARD.setbackM, draft.w / 4, draft.h / 4)
  const inner = getPlanRanges(expandRectangle(draft, -setbackM))
  const outer = getPlanRanges(draft)
  const drawStrings = (painter: Painter): void => {
    const width = painter.getLineWidth(0.02, 0.6)
    for (const x of inner.x)
      painter.strokeLine(
        [
          [x, outer.y[0], heightM],
          [x, outer.y[1], heightM],
        ],
        SURVEY_COLOR,
        width,
      )
    for (const y of inner.y)
      painter.strokeLine(
        [
          [outer.x[0], y, heightM],
          [outer.x[1], y, heightM],
        ],
        SURVEY_COLOR,
        width,
      )
  }
  return [
    ...getCorners(draft).map((corner) => createBatterBoardPart(corner, getCenter(draft), heightM)),
    createGroundPart(draft, LAYERS.object, drawStrings, heightM),
  ]
})

export const fenceShape = defineShape((draft) => {
  const { heightM } = getBodySize(draft)
  const fabricColor = getShade(getItemColor(draft.itemId), -0.42)
  return getRuns(draft).map((run) => {
    const x = getIntervalRange(run)
    const box = createRangeBox(x, [0, 0], [0, heightM])
    return createPart(createAxisFrame(run.axis, run.offsetM), box, LAYERS.object, (painter) => {
      painter.fillPolygon(
        createPanel(x, 0, [0, heightM * FENCE_FABRIC_RATIO]),
        painter.getFaceColor(fabricColor, "y"),
      )
      for (const stakeX of distributePositions(x, FENCE_STAKE_SPACING_M))
        drawStake(painter, { x: stakeX, y: 0 }, heightM)
    })
  })
})
