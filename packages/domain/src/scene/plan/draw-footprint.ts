import { getCatalogItem, hasTrait } from "../../catalog"
import { expandRectangle, type Point, type Rectangle } from "../../geometry"
import { getComponentIndex, getFootprint, type HouseSettings, selectByTrait } from "../../project"
import { createQuantity } from "../../units"
import {
  formatPolyline,
  formatRectangle,
  isItemDimmed,
  isItemVisible,
  SCENE_PALETTES,
} from "../common"
import type { PlanOptions, SceneLabel, ScenePath } from "../types"
import { drawComponent, getItemStyle } from "./draw-component"
import { drawWall } from "./draw-lines"
import { drawStair } from "./draw-stair"
import { drawWallOpening } from "./draw-symbol"
import { listVisibleComponents, type PlanEntry } from "./list-plan-entries"
import {
  createPlanStyle,
  DASHED,
  FLOOR_COLORS,
  type PlanStyle,
  type Prominence,
  strokePath,
} from "./plan-style"

/** The margin that holds the dimension lines, as a share of the footprint's longer side. */
const PLAN_MARGIN_RATIO = 0.13
const DIMENSION_OFFSET_RATIO = 0.07
/** Keeps the labels inside the usual lot line. */
const MAX_DIMENSION_OFFSET_M = 1.1
const TICK_LENGTH_PT = 4
const LABEL_OFFSET_PT = 10
const FLOOR_OPACITY = 0.4

function getLongerSideM({ widthM, depthM }: HouseSettings): number {
  return Math.max(widthM, depthM)
}

function createNeutralStyle({ theme, scale }: PlanOptions, prominence?: Prominence): PlanStyle {
  return createPlanStyle(SCENE_PALETTES[theme].mutedForeground, theme, scale, prominence)
}

export function getPlanBounds(settings: HouseSettings): Rectangle {
  return expandRectangle(getFootprint(settings), getLongerSideM(settings) * PLAN_MARGIN_RATIO)
}

export function drawFootprint(options: PlanOptions): ScenePath {
  const style = createNeutralStyle(options)
  const outline = strokePath(formatRectangle(getFootprint(options.settings)), style, {
    color: style.midColor,
    dashPattern: DASHED,
    fill: style.floorColor,
  })
  return { ...outline, fillOpacity: FLOOR_OPACITY }
}

/** Opaque floors, which keep the grid out of the rooms until a discipline is being worked on. */
export function drawRoomFloors(entries: readonly PlanEntry[], options: PlanOptions): ScenePath[] {
  if (options.activeDisciplineId !== null) return []
  return entries
    .filter(({ component }) => hasTrait(component.itemId, "room"))
    .map(({ component }) => ({ d: formatRectangle(component), fill: FLOOR_COLORS[options.theme] }))
}

/** The gap in a visible wall for each door that the timeline or a filter hides. */
export function drawEmptyDoorways(options: PlanOptions): ScenePath[] {
  const index = getComponentIndex(options.components)
  return selectByTrait(index, "opening")
    .filter(({ itemId, storey, hostId = "" }) => {
      if (storey !== options.storey || isItemVisible(itemId, options)) return false
      const wall = index.componentsById.get(hostId)
      return getCatalogItem(itemId).shape === "door" && wall && isItemVisible(wall.itemId, options)
    })
    .map((door) => drawWallOpening(door, createNeutralStyle(options)))
}

/** The walls of the storey below, faintly, and the stairs that arrive from it. */
export function drawStoreyBelow(options: PlanOptions): ScenePath[] {
  const wallStyle = createNeutralStyle(options, "covered")
  return listVisibleComponents({ ...options, storey: options.storey - 1 }).flatMap((component) => {
    const { id, shape, traits } = getCatalogItem(component.itemId)
    if (shape === "stair") return drawStair(component, getItemStyle(id, options, "concealed"))
    return traits.includes("wall") ? drawWall(component, wallStyle) : []
  })
}

/** A post belongs to the storey whose floor it carries, so it stands in the rooms below that. */
export function drawPostsFromAbove(options: PlanOptions): ScenePath[] {
  const storey = options.storey + 1
  return selectByTrait(getComponentIndex(options.components), "post")
    .filter((post) => post.storey === storey && isItemVisible(post.itemId, options))
    .flatMap((post) =>
      drawComponent(post, options, isItemDimmed(post.itemId, options) ? "dimmed" : "full"),
    )
}

/** The overall width above the plan and the overall depth to its left. */
export function drawDimensions(options: PlanOptions): { path: ScenePath; labels: SceneLabel[] } {
  const { widthM, depthM } = options.settings
  const style = createNeutralStyle(options)
  const lineM = -Math.min(
    getLongerSideM(options.settings) * DIMENSION_OFFSET_RATIO,
    MAX_DIMENSION_OFFSET_M,
  )
  const labelM = lineM - LABEL_OFFSET_PT * style.pointM
  const tickM = TICK_LENGTH_PT * style.pointM
  const formatDimension = (
    lengthM: number,
    createPoint: (alongM: number, acrossM: number) => Point,
  ): string =>
    [
      [createPoint(0, lineM), createPoint(lengthM, lineM)],
      [createPoint(0, lineM - tickM), createPoint(0, lineM + tickM)],
      [createPoint(lengthM, lineM - tickM), createPoint(lengthM, lineM + tickM)],
    ]
      .map((points) => formatPolyline(points))
      .join("")
  const d =
    formatDimension(widthM, (x, y) => ({ x, y })) + formatDimension(depthM, (y, x) => ({ x, y }))
  return {
    path: strokePath(d, style, { color: style.midColor }),
    labels: [
      { key: "width", x: widthM / 2, y: labelM, text: [createQuantity(widthM, "length")] },
      {
        key: "depth",
        x: labelM,
        y: depthM / 2,
        text: [createQuantity(depthM, "length")],
        isVertical: true,
      },
    ],
  }
}
