import { groupValues } from "../../../collections"
import type { ScenePath } from "../../types"
import { isGroundLayer } from "../drawing"
import { batchSortedParts } from "./batch-sorted-parts"
import { PathBatcher } from "./path-batcher"
import { type DepthNode, sortParts } from "./sort-parts"
import { type GetPaths, getStyledPaths } from "./styled-paths"
import type { ViewPart } from "./view-part"

function selectGround(viewParts: readonly ViewPart[]): ViewPart[] {
  return viewParts
    .filter(({ layer }) => isGroundLayer(layer))
    .sort((first, second) => first.layer - second.layer)
}

function sortAboveGround(viewParts: readonly ViewPart[]): DepthNode[] {
  return sortParts(viewParts.filter(({ layer }) => !isGroundLayer(layer)))
}

/** Parts on one ground layer share their batches, so that adjoining trenches join without a seam. */
function paintGround(viewParts: readonly ViewPart[], getPaths: GetPaths): ScenePath[] {
  const partsByLayer = groupValues(selectGround(viewParts), ({ layer }) => layer)
  return [...partsByLayer.values()].flatMap((layerParts) => {
    const batcher = new PathBatcher()
    for (const viewPart of layerParts) batcher.addPaths(getPaths(viewPart))
    return batcher.getScenePaths()
  })
}

export function listBackToFront<Item extends ViewPart>(viewParts: readonly Item[]): Item[] {
  const order = [
    ...selectGround(viewParts),
    ...sortAboveGround(viewParts).map((node) => node.viewPart),
  ]
  return [...viewParts].sort((first, second) => order.indexOf(first) - order.indexOf(second))
}

/** Paints each part after the parts that it hides, in as few paths as that order allows. */
export function paintParts(
  viewParts: readonly ViewPart[],
  getPaths: GetPaths = getStyledPaths,
): ScenePath[] {
  return [
    ...paintGround(viewParts, getPaths),
    ...batchSortedParts(sortAboveGround(viewParts), getPaths),
  ]
}
