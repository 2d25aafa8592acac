import {
  createBox,
  expandRectangle,
  getSegmentRectangle,
  intersectRectangles,
  type Rectangle,
} from "../../../../geometry"
import {
  type ComponentDraft,
  type ElevationRange,
  getBodySize,
  getComponentSegments,
  getElevationRange,
} from "../../../../project"
import {
  createPart,
  drawCylinder,
  getItemColor,
  getShade,
  HOUSE_FRAME,
  LAYERS,
  MATERIAL_COLORS,
  type Painter,
  type Part,
} from "../../drawing"
import { defineContextualShape, defineShape } from "../define-shape"
import { createGroundPart, fillGround } from "./ground"

const EXCAVATION_FLOOR_COLOR = getShade(MATERIAL_COLORS.soil, -0.2)
const DEEP_FLOOR_COLOR = getShade(MATERIAL_COLORS.soil, -0.58)
const BANK_COLOR = getShade(MATERIAL_COLORS.soil, -0.28)
/** Backfill spreads beyond its nominal width, over the sloped bank of the excavation. */
const BACKFILL_SPREAD_M = 0.45
const SPOIL_HEAP = { gapM: 0.1, heightM: 0.5, topRatio: 0.12 }

/** Draws what is visible through the opening `rim`: the two far banks and part of the floor. */
function drawPit(
  painter: Painter,
  rim: Rectangle,
  { minZ, maxZ }: ElevationRange,
  floorColor: string,
): void {
  const { toCamera } = painter
  const depthM = maxZ - minZ
  const cornerM = Math.min(depthM, rim.w, rim.h)
  const farX = toCamera.x > 0 ? rim.x : rim.x + rim.w
  const farY = toCamera.y > 0 ? rim.y : rim.y + rim.h
  const nearY = farY + toCamera.y * rim.h
  const footX = farX + toCamera.x * cornerM
  fillGround(painter, rim, painter.getFaceColor(BANK_COLOR, "y"), maxZ)
  painter.fillPolygon(
    [
      [farX, farY, maxZ],
      [footX, farY + toCamera.y * cornerM, maxZ],
      [footX, nearY, maxZ],
      [farX, nearY, maxZ],
    ],
    painter.getFaceColor(BANK_COLOR, "x"),
  )
  const projectedFloor = { ...rim, x: rim.x + toCamera.x * depthM, y: rim.y + toCamera.y * depthM }
  const visibleFloor = intersectRectangles(rim, projectedFloor)
  if (visibleFloor) fillGround(painter, visibleFloor, floorColor, maxZ)
}

function createPitPart(
  draft: ComponentDraft,
  rim: Rectangle,
  layer: number,
  floorColor: string,
): Part {
  const elevations = getElevationRange(draft)
  return createPart(
    HOUSE_FRAME,
    createBox(rim, elevations.minZ, elevations.maxZ),
    layer,
    (painter) => drawPit(painter, rim, elevations, floorColor),
  )
}

/** One rectangle per segment, extended at both ends so that corners are filled. */
function listStrips(draft: ComponentDraft, marginM: number): Rectangle[] {
  const halfWidthM = getBodySize(draft).widthM / 2 + marginM
  return getComponentSegments(draft).map((segment) =>
    expandRectangle(getSegmentRectangle(segment, 0), halfWidthM),
  )
}

/** The rim is wider by the depth, so that the near banks never hide what stands on the floor. */
export const excavationShape = defineContextualShape(
  (draft, layout) => intersectRectangles(draft, layout.outline),
  (draft, crawlspace) => {
    const rim = expandRectangle(draft, getBodySize(draft).heightM)
    const pit = createPitPart(draft, rim, LAYERS.excavation, EXCAVATION_FLOOR_COLOR)
    if (!crawlspace) return [pit]
    // Once the pit is cut off at grade, bare soil remains under the house.
    return [
      pit,
      createGroundPart(crawlspace, LAYERS.marking, (painter) =>
        fillGround(painter, crawlspace, EXCAVATION_FLOOR_COLOR),
      ),
    ]
  },
)

export const trenchShape = defineShape((draft) =>
  listStrips(draft, 0).map((strip) => createPitPart(draft, strip, LAYERS.trench, DEEP_FLOOR_COLOR)),
)

export const testPitShape = defineShape((draft) => {
  const heap = createBox(
    { ...draft, y: draft.y - draft.h - SPOIL_HEAP.gapM },
    0,
    SPOIL_HEAP.heightM,
  )
  return [
    createPitPart(draft, draft, LAYERS.marking, DEEP_FLOOR_COLOR),
    createPart(HOUSE_FRAME, heap, LAYERS.object, (painter) =>
      drawCylinder(painter, heap, "z", getShade(MATERIAL_COLORS.soil, 0.25), [
        1,
        SPOIL_HEAP.topRatio,
      ]),
    ),
  ]
})

/** Painted under the foundation, which therefore stays in view. */
export const backfillShape = defineShape((draft) => {
  const color = getShade(getItemColor(draft.itemId), -0.3)
  return listStrips(draft, BACKFILL_SPREAD_M).map((strip) =>
    createGroundPart(strip, LAYERS.backfill, (painter) => fillGround(painter, strip, color)),
  )
})
