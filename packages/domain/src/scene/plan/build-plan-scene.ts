import { getCatalogItem } from "../../catalog"
import { expandRectangle } from "../../geometry"
import { formatRectangle, mergePaths } from "../common"
import type { PlanOptions, Scene, ScenePath } from "../types"
import { createRoomLabels, type RoomLabel } from "./create-room-labels"
import { drawComponent } from "./draw-component"
import { drawConnections } from "./draw-connections"
import { drawDimensions, getPlanBounds } from "./draw-dimensions"
import {
  drawEmptyDoorways,
  drawFootprint,
  drawPostsFromAbove,
  drawRoomFloors,
  drawStoreyBelow,
} from "./draw-surroundings"
import { listPlanEntries, type PlanEntry } from "./list-plan-entries"
import { getPlanRenderer, planLayers } from "./plan-renderers"
import { FLOOR_COLORS, type Prominence } from "./plan-style"

/** Each pass paints all layers, so that faint work never lies over prominent work. */
const PAINTING_PASSES: readonly (readonly Prominence[])[] = [
  ["covered"],
  ["dimmed"],
  ["concealed", "full"],
]

const LABEL_MASK_MARGIN_PT = 1.5

/** Patches of floor that interrupt the runs under the room names. Walls and symbols lie over them. */
function drawLabelMasks(labels: readonly RoomLabel[], { theme, scale }: PlanOptions): ScenePath[] {
  return labels.map(({ bounds }) => ({
    d: formatRectangle(expandRectangle(bounds, LABEL_MASK_MARGIN_PT / scale)),
    fill: FLOOR_COLORS[theme],
  }))
}

function drawLayers(
  entries: readonly PlanEntry[],
  labels: readonly RoomLabel[],
  options: PlanOptions,
): ScenePath[] {
  const pathsByLayer = new Map(planLayers.map((layer): [string, ScenePath[]] => [layer, []]))
  for (const { component, prominence } of entries) {
    const { layer } = getPlanRenderer(getCatalogItem(component.itemId))
    pathsByLayer.get(layer)?.push(...drawComponent(component, options, prominence))
  }
  pathsByLayer.get("cable")?.push(...drawConnections(entries, options))
  pathsByLayer.get("labelMask")?.push(...drawLabelMasks(labels, options))
  return [...pathsByLayer.values()].flatMap(mergePaths)
}

/** `textScale` is the size of the labels relative to standard text. */
export function buildPlanScene(options: PlanOptions, textScale = 1): Scene {
  const entries = listPlanEntries(options)
  const dimensions = drawDimensions(options)
  const roomLabels = createRoomLabels(entries, options.scale, textScale)
  const componentPaths = PAINTING_PASSES.flatMap((prominences) => {
    const passEntries = entries.filter(({ prominence }) => prominences.includes(prominence))
    return drawLayers(passEntries, prominences.includes("full") ? roomLabels : [], options)
  })
  return {
    paths: [
      drawFootprint(options),
      ...mergePaths(drawRoomFloors(entries, options)),
      ...mergePaths(drawStoreyBelow(options)),
      dimensions.path,
      ...componentPaths,
      ...mergePaths(drawEmptyDoorways(options)),
      ...mergePaths(drawPostsFromAbove(options)),
    ],
    labels: [...dimensions.labels, ...roomLabels],
    bounds: getPlanBounds(options.settings),
  }
}
