import { hasTrait } from "../../../../catalog"
import {
  containsPoint,
  createBox,
  createCenteredRectangle,
  expandRectangle,
  getCenter,
  getDistanceToRectangle,
  intersectRectangles,
  type Point,
  type Rectangle,
  subtractRectangles,
} from "../../../../geometry"
import type { ComponentDraft } from "../../../../project"
import { divideRange, interpolateRange } from "../../../common"
import {
  createPart,
  drawSphere,
  getShade,
  GRASS_COLORS,
  HOUSE_FRAME,
  LAYERS,
  type Painter,
  type Part,
} from "../../drawing"
import { getShapeKind, type HouseLayout, isOutdoorEquipment, WALL_REACH_M } from "../../layout"
import { defineContextualShape } from "../define-shape"
import { getPlanRanges } from "../plan-ranges"
import { createGroundPart, drawPaving, fillGround } from "./ground"

const MOWING_STRIPE_WIDTH_M = 1.1
const WALKWAY = { widthM: 1.2, thicknessM: 0.03 }
const SHRUB = { diameterM: 0.8, spacingM: 1.15, wallDistanceM: 0.85, clearanceM: 0.95 }
/** Spheres from the shaded body of a shrub to its highlight, as shares of its diameter. */
const SHRUB_SPHERES = [
  { color: "#46602a", size: 1, height: 0.45 },
  { color: "#5f7f35", size: 0.8, height: 0.56 },
  { color: "#7d9c47", size: 0.42, height: 0.74 },
]

interface Landscaping {
  readonly turf: readonly Rectangle[]
  readonly shrubs: readonly Point[]
  readonly walkways: readonly Rectangle[]
}

/** Shrubs along the front and back walls, and a walkway from each front door to the street. */
function readLandscaping(
  lawn: ComponentDraft,
  { outline: house, sources }: HouseLayout,
): Landscaping {
  const doors = sources.filter(
    (source) => source.storey === 1 && hasTrait(source.itemId, "exteriorDoor"),
  )
  const obstacles = [
    ...doors.map((door) => expandRectangle(door, WALL_REACH_M)),
    ...sources.filter(
      (source) =>
        getShapeKind(source) === "paving" ||
        (isOutdoorEquipment(source) && !intersectRectangles(source, house)),
    ),
  ]
  const { x, y } = getPlanRanges(house)
  const shrubs = [y[0] - SHRUB.wallDistanceM, y[1] + SHRUB.wallDistanceM]
    .flatMap((rowY) =>
      divideRange(x, SHRUB.spacingM).map((cell) => ({ x: interpolateRange(cell, 0.5), y: rowY })),
    )
    .filter(
      (shrub) =>
        containsPoint(lawn, shrub) &&
        obstacles.every((obstacle) => getDistanceToRectangle(shrub, obstacle) > SHRUB.clearanceM),
    )
  const walkways = doors
    .map(getCenter)
    .filter((door) => Math.abs(door.y - y[1]) <= WALL_REACH_M)
    .flatMap(
      (door) =>
        intersectRectangles(lawn, {
          x: door.x - WALKWAY.widthM / 2,
          y: door.y,
          w: WALKWAY.widthM,
          h: lawn.h,
        }) ?? [],
    )
  const turf = subtractRectangles({ x: lawn.x, y: lawn.y, w: lawn.w, h: lawn.h }, [house])
  return { turf, shrubs, walkways }
}

function createShrubPart(position: Point): Part {
  const { diameterM } = SHRUB
  const box = createBox(createCenteredRectangle(position, diameterM, diameterM), 0, diameterM)
  return createPart(HOUSE_FRAME, box, LAYERS.object, (painter) => {
    for (const { color, size, height } of SHRUB_SPHERES) {
      drawSphere(painter, [position.x, position.y, height * diameterM], size * diameterM, color)
    }
  })
}

function drawTurf(painter: Painter, lawn: Rectangle, pieces: readonly Rectangle[]): void {
  const grassColor = GRASS_COLORS[painter.view.theme]
  const stripes = divideRange(getPlanRanges(lawn).x, MOWING_STRIPE_WIDTH_M)
    .filter((_, index) => index % 2 === 0)
    .map(([startX, endX]) => ({ x: startX, y: lawn.y, w: endX - startX, h: lawn.h }))
    .flatMap((stripe) => pieces.flatMap((piece) => intersectRectangles(piece, stripe) ?? []))
  for (const piece of pieces) fillGround(painter, piece, grassColor)
  for (const stripe of stripes) fillGround(painter, stripe, getShade(grassColor, 0.05))
}

export const lawnShape = defineContextualShape(
  readLandscaping,
  (draft, { turf, shrubs, walkways }) => [
    createGroundPart(draft, LAYERS.lawn, (painter) => drawTurf(painter, draft, turf)),
    ...walkways.map((walkway) =>
      createGroundPart(walkway, LAYERS.paving, (painter) =>
        drawPaving(painter, walkway, WALKWAY.thicknessM),
      ),
    ),
    ...shrubs.map(createShrubPart),
  ],
)
