import { getFloorLevelM } from "../../../../geometry"
import { listMultiples } from "../../../common"
import {
  createPanel,
  getItemColor,
  getShade,
  LAYERS,
  MATERIAL_COLORS,
  type Painter,
} from "../../drawing"
import { type Gable, getRoofHeightM } from "../../layout"
import { defineContextualShape } from "../define-shape"
import { SHEET_WIDTH_M } from "../structure/lumber"
import {
  createFacadePart,
  createGableParts,
  cutHoles,
  type FacadePlane,
  getGableOutline,
  readFacades,
} from "./facades"

const NEAR_SKIN_OPACITY = 0.03
const FAR_SKIN_OPACITY = 0.08
const LAP_EXPOSURE_M = 0.23
const CORNER_BOARD_WIDTH_M = 0.13
/** Each plane laps the one below, so that no background shows through their common edge. */
const SEAM_OVERLAP_M = 0.03

function getSkinOpacity(painter: Painter): number {
  if (painter.view.isCloseUp) return 1
  return painter.toCamera.y > 0 ? NEAR_SKIN_OPACITY : FAR_SKIN_OPACITY
}

/** Sheathing, house wrap or rigid insulation. */
export const wallSkinShape = defineContextualShape(readFacades, (draft, facades) => {
  const color = getItemColor(draft.itemId)
  return facades.flatMap((facade) => [
    createFacadePart(draft, facade, (painter, plane) => {
      const faceColor = painter.getFaceColor(color, "y")
      const panels = cutHoles(plane, facade.holes)
      for (const { x, z } of panels)
        painter.fillPolygon(createPanel(x, plane.y, z), faceColor, getSkinOpacity(painter))
      for (const { x, z } of painter.view.isCloseUp ? panels : []) {
        for (const jointX of listMultiples(x, SHEET_WIDTH_M)) {
          painter.strokeLine(
            [
              [jointX, plane.y, z[0]],
              [jointX, plane.y, z[1]],
            ],
            getShade(faceColor, -0.3),
          )
        }
      }
    }),
    ...createGableParts(draft, facade, LAYERS.gableSkin, (painter, plane, gable) =>
      painter.fillPolygon(
        getGableOutline(plane, gable),
        painter.getFaceColor(color, "y"),
        getSkinOpacity(painter),
      ),
    ),
  ])
})

/** Foam board on the outside of a foundation. */
export const edgeInsulationShape = defineContextualShape(readFacades, (draft, facades) =>
  facades.map((facade) =>
    createFacadePart(draft, facade, (painter, { x, y, z }) =>
      painter.fillPolygon(
        createPanel(x, y, z),
        painter.getFaceColor(getItemColor(draft.itemId), "y"),
      ),
    ),
  ),
)

function drawWallSiding(
  painter: Painter,
  { x, y, z }: FacadePlane,
  color: string,
  floorM: number,
): void {
  const faceColor = painter.getFaceColor(color, "y")
  const lappedZ = [z[0] - SEAM_OVERLAP_M, z[1]] as const
  painter.fillPolygon(createPanel(x, y, lappedZ), faceColor)
  if (painter.toCamera.y < 0 || !painter.canResolve(2 * LAP_EXPOSURE_M)) return
  for (const lapZ of listMultiples(lappedZ, painter.getDrawnSpacing(LAP_EXPOSURE_M), -floorM)) {
    painter.strokeLine(
      [
        [x[0], y, lapZ],
        [x[1], y, lapZ],
      ],
      getShade(faceColor, -0.13),
    )
  }
  const trimColor = painter.getFaceColor(MATERIAL_COLORS.trim, "y")
  painter.fillPolygon(createPanel([x[0], x[0] + CORNER_BOARD_WIDTH_M], y, lappedZ), trimColor)
  painter.fillPolygon(createPanel([x[1] - CORNER_BOARD_WIDTH_M, x[1]], y, lappedZ), trimColor)
}

function drawGableSiding(
  painter: Painter,
  wall: FacadePlane,
  gable: Gable,
  color: string,
  floorM: number,
): void {
  const { x, y } = wall
  const baseZ = wall.z[1] - SEAM_OVERLAP_M
  const faceColor = painter.getFaceColor(color, "y")
  painter.fillPolygon(getGableOutline({ x, y, z: [baseZ, baseZ] }, gable), faceColor)
  if (painter.toCamera.y < 0 || !painter.canResolve(2 * LAP_EXPOSURE_M)) return
  const apexZ = baseZ + getRoofHeightM(gable, 0)
  const risePerMeter = getRoofHeightM(gable, 0) - getRoofHeightM(gable, 1)
  for (const lapZ of listMultiples(
    [baseZ, apexZ],
    painter.getDrawnSpacing(LAP_EXPOSURE_M),
    -floorM,
  )) {
    const reachM = (apexZ - lapZ) / risePerMeter
    const startX = Math.max(x[0], gable.ridgeOffsetM - reachM)
    const endX = Math.min(x[1], gable.ridgeOffsetM + reachM)
    if (endX > startX)
      painter.strokeLine(
        [
          [startX, y, lapZ],
          [endX, y, lapZ],
        ],
        getShade(faceColor, -0.13),
      )
  }
}

export const sidingShape = defineContextualShape(readFacades, (draft, facades) => {
  const color = getItemColor(draft.itemId)
  const floorM = getFloorLevelM(draft.storey)
  return facades.flatMap((facade) => [
    createFacadePart(draft, facade, (painter, plane) =>
      drawWallSiding(painter, plane, color, floorM),
    ),
    ...createGableParts(draft, facade, LAYERS.gableSiding, (painter, plane, gable) =>
      drawGableSiding(painter, plane, gable, color, floorM),
    ),
  ])
})
