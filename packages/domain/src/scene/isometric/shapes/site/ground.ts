import { createBox, type Rectangle } from "../../../../geometry"
import { getElevationRange } from "../../../../project"
import { listDividers, mixColors, PAVING_JOINT_SPACING_M } from "../../../common"
import {
  createPart,
  createSheet,
  drawBoxes,
  drawFaces,
  getItemColor,
  getShade,
  GRASS_COLORS,
  HOUSE_FRAME,
  LAYERS,
  MATERIAL_COLORS,
  type Painter,
  type Part,
} from "../../drawing"
import { defineShape } from "../define-shape"
import { getPlanRanges } from "../plan-ranges"

/** Deep enough for the buried utilities to end on the block's side. */
export const SITE_DEPTH_M = 1.05
const TURF_DEPTH_M = 0.1
const TOPSOIL_DEPTH_M = 0.45
const SURFACE_THICKNESS_M = 0.01
const SUBSOIL_COLOR = mixColors(MATERIAL_COLORS.soil, MATERIAL_COLORS.concrete, 0.14)
const PLASTIC_OPACITY = 0.22
const SOIL_OPACITY = 0.6
const COVER_STRIP_WIDTH_M = 1.2

/** A part that lies on the ground at `levelM`. */
export function createGroundPart(
  rectangle: Rectangle,
  layer: number,
  drawContent: (painter: Painter) => void,
  levelM = 0,
): Part {
  return createPart(
    HOUSE_FRAME,
    createBox(rectangle, levelM, levelM + SURFACE_THICKNESS_M),
    layer,
    drawContent,
  )
}

export function fillGround(
  painter: Painter,
  rectangle: Rectangle,
  color: string,
  levelM = 0,
): void {
  const { x, y } = getPlanRanges(rectangle)
  painter.fillPolygon(createSheet(x, y, levelM), color)
}

/** The block of turf and soil that the house stands on. */
export function createSitePart(rectangle: Rectangle, depthM = SITE_DEPTH_M): Part {
  return createPart(HOUSE_FRAME, createBox(rectangle, -depthM, 0), LAYERS.site, (painter) => {
    const grassColor = GRASS_COLORS[painter.view.theme]
    const strata = [
      {
        box: createBox(rectangle, -depthM, -TOPSOIL_DEPTH_M + SURFACE_THICKNESS_M),
        color: SUBSOIL_COLOR,
      },
      { box: createBox(rectangle, -TOPSOIL_DEPTH_M, 0), color: MATERIAL_COLORS.soil },
      { box: createBox(rectangle, -TURF_DEPTH_M, 0), color: grassColor },
    ]
    for (const { box, color } of strata) {
      drawFaces(painter, [box], "x", color)
      drawFaces(painter, [box], "y", color)
    }
    fillGround(painter, rectangle, grassColor)
  })
}

/** Graded soil or a plastic sheet, laid in strips. */
export const groundCoverShape = defineShape((draft) => {
  const levelM = getElevationRange(draft).maxZ
  const color = getItemColor(draft.itemId)
  const { x, y } = getPlanRanges(draft)
  const opacity = levelM < 0 ? PLASTIC_OPACITY : SOIL_OPACITY
  const drawCover = (painter: Painter): void => {
    painter.fillPolygon(createSheet(x, y, levelM), color, opacity)
    for (const seamY of listDividers(y, COVER_STRIP_WIDTH_M)) {
      painter.strokeLine(
        [
          [x[0], seamY, levelM],
          [x[1], seamY, levelM],
        ],
        getShade(color, 0.1),
        painter.hairlineWidth,
        opacity,
      )
    }
  }
  return [
    createGroundPart(draft, levelM < 0 ? LAYERS.groundSheet : LAYERS.grading, drawCover, levelM),
  ]
})

export function drawPaving(painter: Painter, rectangle: Rectangle, topM: number): void {
  const { x, y } = getPlanRanges(rectangle)
  const jointColor = getShade(MATERIAL_COLORS.concrete, -0.1)
  drawBoxes(painter, [createBox(rectangle, 0, topM)], MATERIAL_COLORS.concrete)
  for (const jointX of listDividers(x, PAVING_JOINT_SPACING_M)) {
    painter.strokeLine(
      [
        [jointX, y[0], topM],
        [jointX, y[1], topM],
      ],
      jointColor,
    )
  }
  for (const jointY of listDividers(y, PAVING_JOINT_SPACING_M)) {
    painter.strokeLine(
      [
        [x[0], jointY, topM],
        [x[1], jointY, topM],
      ],
      jointColor,
    )
  }
}

export const pavingShape = defineShape((draft) => [
  createGroundPart(draft, LAYERS.paving, (painter) =>
    drawPaving(painter, draft, getElevationRange(draft).maxZ),
  ),
])
