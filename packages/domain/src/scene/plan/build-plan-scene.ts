import { getCatalogItem } from "../../catalog"
import { mergePaths } from "../common"
import type { PlanOptions, Scene, ScenePath } from "../types"
import { createRoomLabels } from "./create-room-labels"
import { drawComponent } from "./draw-component"
import { drawConnections } from "./draw-connections"
import {
  drawDimensions,
  drawFootprint,
  drawPostsFromAbove,
  drawStoreyBelow,
  getPlanBounds,
} from "./draw-footprint"
import { listPlanEntries, type PlanEntry } from "./list-plan-entries"
import { getPlanRenderer, planLayers } from "./plan-renderers"
import type { Prominence } from "./plan-style"

/** Each pass paints all layers, so that faint work never lies over prominent work. */
const PAINTING_PASSES: readonly (readonly Prominence[])[] = [
  ["covered"],
  ["dimmed"],
  ["concealed", "full"],
]

function drawLayers(entries: readonly PlanEntry[], options: PlanOptions): ScenePath[] {
  const pathsByLayer = new Map(planLayers.map((layer): [string, ScenePath[]] => [layer, []]))
  for (const { component, prominence } of entries) {
    const { layer } = getPlanRenderer(getCatalogItem(component.itemId))
    pathsByLayer.get(layer)?.push(...drawComponent(component, options, prominence))
  }
  pathsByLayer.get("cable")?.push(...drawConnections(entries, options))
  return [...pathsByLayer.values()].flatMap(mergePaths)
}

/** `textScale` is the size of the labels relative to standard text. */
export function buildPlanScene(options: PlanOptions, textScale = 1): Scene {
  const entries = listPlanEntries(options)
  const dimensions = drawDimensions(options)
  const componentPaths = PAINTING_PASSES.flatMap((prominences) => {
    const passEntries = entries.filter(({ prominence }) => prominences.includes(prominence))
    return drawLayers(passEntries, options)
  })
  return {
    paths: [
      drawFootprint(options),
      ...mergePaths(drawStoreyBelow(options)),
      dimensions.path,
      ...componentPaths,
      ...mergePaths(drawPostsFromAbove(options)),
    ],
    labels: [...dimensions.labels, ...createRoomLabels(entries, options.scale, textScale)],
    bounds: getPlanBounds(options.settings),
  }
}
