import type { ScenePath } from "../../types"
import { isGroundLayer } from "../drawing"
import { PathBatcher } from "./path-batcher"
import { type DepthNode, sortParts } from "./sort-parts"
import { getStyledPaths, type StyledPath } from "./styled-paths"
import type { ViewPart } from "./view-part"

type GetPaths = (viewPart: ViewPart) => readonly StyledPath[]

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
  const batchersByLayer = new Map<number, PathBatcher>()
  for (const viewPart of selectGround(viewParts)) {
    const batcher = batchersByLayer.get(viewPart.layer) ?? new PathBatcher()
    batchersByLayer.set(viewPart.layer, batcher)
    batcher.addPaths(getPaths(viewPart), 0)
  }
  return [...batchersByLayer.values()].flatMap((batcher) => batcher.getScenePaths())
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
  const batcher = new PathBatcher()
  const lastIndexesByNode = new Map<DepthNode, number>()
  for (const node of sortAboveGround(viewParts)) {
    const minIndex = node.occlusions.reduce(
      (index, { behind }) => Math.max(index, lastIndexesByNode.get(behind) ?? 0),
      0,
    )
    lastIndexesByNode.set(node, batcher.addPaths(getPaths(node.viewPart), minIndex))
  }
  return [...paintGround(viewParts, getPaths), ...batcher.getScenePaths()]
}
