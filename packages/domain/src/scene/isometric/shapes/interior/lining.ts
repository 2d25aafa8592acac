import { getCatalogItem } from "../../../../catalog"
import {
  expandRectangle,
  getFloorLevelM,
  intersectIntervals,
  WALL_HEIGHT_M,
} from "../../../../geometry"
import type { ComponentDraft } from "../../../../project"
import { createCenteredRange, getIntervalRange, type Range } from "../../../common"
import {
  createAxisFrame,
  createPart,
  createRangeBox,
  drawFaces,
  getItemColor,
  getShade,
  LAYERS,
} from "../../drawing"
import {
  findHoles,
  type HouseLayout,
  joinRun,
  JUNCTION_TOLERANCE_M,
  LINING_THICKNESS_M,
  type Opening,
  type Wall,
} from "../../layout"
import { defineContextualShape } from "../define-shape"
import { cutHoles } from "../envelope/facades"
import { getPlanRanges } from "../plan-ranges"
import { createAreaOutline } from "./room"

/** The top of a wall is dark, as the cut surfaces of a section drawing are. */
const WALL_TOP_SHADE = -0.72
/** Turns `sequenceOrder` into a fraction of a layer, so that a later finish covers an earlier one. */
const LAYER_PER_SEQUENCE_ORDER = 1e-4

interface LinedWall extends Wall {
  readonly holes: readonly Opening[]
}

function readLinedWalls(draft: ComponentDraft, layout: HouseLayout): LinedWall[] {
  const area = expandRectangle(draft, JUNCTION_TOLERANCE_M)
  const walls = layout
    .getWalls(draft.storey)
    .map((wall) => ({ ...wall, widthM: wall.widthM + 2 * LINING_THICKNESS_M }))
  return walls.flatMap((wall) => {
    const { x, y } = getPlanRanges(area, wall.axis)
    if (wall.offsetM < y[0] || wall.offsetM > y[1]) return []
    return joinRun(wall, walls)
      .flatMap((interval) => intersectIntervals(interval, { startM: x[0], endM: x[1] }) ?? [])
      .map((interval) => {
        const piece = { ...wall, ...interval }
        return {
          ...piece,
          holes: findHoles(piece, layout.getOpenings(draft.storey), wall.isExterior),
        }
      })
  })
}

/** Gypsum board or paint on the walls in an area. The ceiling is left out, to show the rooms. */
export const liningShape = defineContextualShape(readLinedWalls, (draft, walls) => {
  if (walls.length === 0) return [createAreaOutline(draft)]
  const color = getItemColor(draft.itemId)
  const layer =
    LAYERS.finish + getCatalogItem(draft.itemId).sequenceOrder * LAYER_PER_SEQUENCE_ORDER
  return walls.map((wall) => {
    const frame = createAxisFrame(
      wall.axis,
      wall.offsetM,
      wall.outwardSide,
      getFloorLevelM(draft.storey),
    )
    const innerY = -wall.widthM / 2
    const y: Range = wall.isExterior
      ? [innerY, innerY + LINING_THICKNESS_M]
      : createCenteredRange(0, wall.widthM)
    const panel = { x: getIntervalRange(wall), z: [0, WALL_HEIGHT_M] as const }
    const boxes = cutHoles(panel, wall.holes).map(({ x, z }) => createRangeBox(x, y, z))
    return createPart(frame, createRangeBox(panel.x, y, panel.z), layer, (painter) => {
      const topZ = Math.min(WALL_HEIGHT_M, painter.clip.maxZ)
      drawFaces(painter, boxes, "x", color)
      drawFaces(painter, boxes, "y", color)
      drawFaces(
        painter,
        boxes.filter((box) => box.maxZ >= topZ),
        "z",
        getShade(color, WALL_TOP_SHADE),
      )
    })
  })
})
