import { getCatalogItem } from "../../../../catalog"
import {
  type Box,
  containsPoint,
  getCenter,
  getCrossAxis,
  getFloorLevelM,
  type Point,
  UNIT_VECTORS,
} from "../../../../geometry"
import { type ComponentDraft, getElevationRange, getFacing, hasFacing } from "../../../../project"
import { createCenteredRange, expandRange, type Range } from "../../../common"
import {
  createFacingFrame,
  createPart,
  createRangeBox,
  drawBoxes,
  type Frame,
  getItemColor,
  getLongestSideM,
  LAYERS,
  type Painter,
  type Part,
} from "../../drawing"
import {
  findWall,
  getWallFaceM,
  type HouseLayout,
  isOutdoorEquipment,
  WALL_REACH_M,
} from "../../layout"
import { drawModel, getModelBox, type Model, MODELS_BY_NAME } from "../../models"
import { defineContextualShape } from "../define-shape"

/** A model is drawn in full once this share of its longest side is resolved. */
const FULL_DETAIL_RATIO = 0.29
const CORE_INSET_RATIO = 0.1
const MARKER_SIZE_PT = 1.7

function getModel(draft: ComponentDraft): Model {
  const { model } = getCatalogItem(draft.itemId).appearance
  if (!model) throw new RangeError(`appearance.model must be set for item "${draft.itemId}"`)
  return MODELS_BY_NAME[model]
}

/** The model's origin: the item's centre, moved out of the wall behind it onto that wall's face. */
function readOrigin(draft: ComponentDraft, layout: HouseLayout): Point {
  const center = getCenter(draft)
  if (!hasFacing(draft.itemId)) return center
  const front = UNIT_VECTORS[getFacing(draft)]
  const axis = front.x === 0 ? "y" : "x"
  const backDepthM = -getModelBox(getModel(draft)).minY
  const walls = isOutdoorEquipment(draft) ? layout.foundationWalls : layout.getWalls(draft.storey)
  const wall = findWall(walls, center, getCrossAxis(axis), Math.max(WALL_REACH_M, backDepthM))
  if (!wall) return center
  const isWallInFront = (wall.offsetM - center[axis]) * front[axis] > wall.widthM / 2
  if (isWallInFront) return center
  return {
    ...center,
    [axis]: wall.offsetM + front[axis] * (getWallFaceM(wall, front[axis]) + backDepthM),
  }
}

/** An item that stands on the first floor is lowered to grade when it is outside the house. */
function readFrame(draft: ComponentDraft, layout: HouseLayout): Frame {
  const { minZ } = getElevationRange(draft)
  const origin = readOrigin(draft, layout)
  const isInYard = minZ === getFloorLevelM(1) && !containsPoint(layout.outline, origin)
  return createFacingFrame(origin, getFacing(draft), isInYard ? 0 : minZ)
}

/** A plain block in place of a model that is too small to read. The smallest become cubes. */
function drawMarker(painter: Painter, box: Box, color: string): void {
  const markerSizeM = painter.getLineWidth(0, MARKER_SIZE_PT)
  const isEnlarged = getLongestSideM(box) < 2 * markerSizeM
  const getSize = (min: number, max: number): number => (isEnlarged ? markerSizeM : max - min)
  const marker = createRangeBox(
    createCenteredRange(0, getSize(box.minX, box.maxX)),
    [box.minY, box.minY + getSize(box.minY, box.maxY)],
    [box.minZ, box.minZ + getSize(box.minZ, box.maxZ)],
  )
  drawBoxes(painter, [marker], color)
}

export function createModelPart(frame: Frame, model: Model, layer: number, color: string): Part {
  const box = getModelBox(model)
  // Handles and hoses may reach into an adjacent wall, so the model sorts by its core.
  const getCore = (min: number, max: number): Range =>
    expandRange([min, max], -(max - min) * CORE_INSET_RATIO)
  const core = createRangeBox(getCore(box.minX, box.maxX), getCore(box.minY, box.maxY), [
    box.minZ,
    box.maxZ,
  ])
  const sizeM = getLongestSideM(box)
  return createPart(frame, core, layer, (painter) => {
    if (painter.canResolve(sizeM * FULL_DETAIL_RATIO)) drawModel(painter, model, color)
    else drawMarker(painter, box, color)
  })
}

/** Equipment, fixtures and devices. */
export const modelShape = defineContextualShape(readFrame, (draft, frame) => {
  const model = getModel(draft)
  const color = getItemColor(draft.itemId)

  const recessedSolids = model.filter((solid) => solid.isRecessed)
  if (recessedSolids.length === 0) return [createModelPart(frame, model, LAYERS.object, color)]
  return [
    createModelPart(frame, recessedSolids, LAYERS.service, color),
    createModelPart(
      frame,
      model.filter((solid) => !solid.isRecessed),
      LAYERS.object,
      color,
    ),
  ]
})
