import { getCatalogItem, hasTrait } from "../../catalog"
import { getComponentIndex, getFootprint, selectByTrait } from "../../project"
import { formatRectangle, isItemDimmed, isItemVisible } from "../common"
import type { PlanOptions, ScenePath } from "../types"
import { drawComponent, getItemStyle } from "./draw-component"
import { drawWall } from "./draw-lines"
import { drawStair } from "./draw-stair"
import { drawWallOpening } from "./draw-symbol"
import { listVisibleComponents, type PlanEntry } from "./list-plan-entries"
import { createNeutralStyle, DASHED, FLOOR_COLORS, strokePath } from "./plan-style"

const FLOOR_OPACITY = 0.4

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
