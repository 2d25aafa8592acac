import { getCatalogItem, hasTrait } from "../../catalog"
import { sumValues } from "../../collections"
import {
  type Box,
  createBox,
  doRunsCross,
  EPSILON_M,
  getArea,
  getBoxRectangle,
  getRunSegment,
  getSegmentRectangle,
  intersectRectangles,
  overlapsVertically,
  type Rectangle,
  splitIntoRuns,
  type StraightRun,
  subtractRectangles,
} from "../../geometry"
import {
  type ComponentIndex,
  getBodySize,
  getElevationRange,
  type PlacedComponent,
  selectByItemIds,
  selectByTrait,
} from "../../project"
import { sortByBuildOrder } from "../../sequence"
import { createMessage, createQuantity, type Message } from "../../units"
import type { MeasurementMethod } from "./types"

/** Extends `run` to the far face of each run of `siblings` that it meets, which fills a corner. */
function extendThroughJoints(run: StraightRun, siblings: readonly PlacedComponent[]): StraightRun {
  let { startM, endM } = run
  for (const sibling of siblings) {
    const halfWidthM = getBodySize(sibling).widthM / 2
    for (const crossingRun of splitIntoRuns(sibling.path ?? [])) {
      if (!doRunsCross(run, crossingRun, 0)) continue
      startM = Math.min(startM, crossingRun.offsetM - halfWidthM)
      endM = Math.max(endM, crossingRun.offsetM + halfWidthM)
    }
  }
  return { ...run, startM, endM }
}

function listOutlines(component: PlacedComponent, index: ComponentIndex): Rectangle[] {
  if (!component.path) return [component]
  const siblings = selectByItemIds(index, [component.itemId]).filter((sibling) =>
    intersectRectangles(sibling, component),
  )
  const { widthM } = getBodySize(component)
  return splitIntoRuns(component.path).map((run) =>
    getSegmentRectangle(getRunSegment(extendThroughJoints(run, siblings)), widthM),
  )
}

function listSolids(component: PlacedComponent, index: ComponentIndex): Box[] {
  const { minZ, maxZ } = getElevationRange(component)
  return listOutlines(component, index).map((outline) => createBox(outline, minZ, maxZ))
}

/** Slices `solid` at the top and bottom of each cover, and sums the uncovered part of each slice. */
function computeUncoveredVolumeM3(solid: Box, covers: readonly Box[]): number {
  const sliceTopsM = covers
    .flatMap(({ minZ, maxZ }) => [minZ, maxZ])
    .filter((levelM) => levelM < solid.maxZ)
    .sort((first, second) => first - second)
  let volumeM3 = 0
  let minZ = solid.minZ
  for (const maxZ of [...sliceTopsM, solid.maxZ]) {
    if (maxZ - minZ <= EPSILON_M) continue
    const slice = { ...solid, minZ, maxZ }
    const sliceCovers = covers.filter((cover) => overlapsVertically(cover, slice))
    const parts = subtractRectangles(getBoxRectangle(slice), sliceCovers.map(getBoxRectangle))
    volumeM3 += sumValues(parts, getArea) * (maxZ - minZ)
    minZ = maxZ
  }
  return volumeM3
}

/** The components of the same material that overlap `component` in plan and are built before it. */
function listEarlierOverlaps(component: PlacedComponent, index: ComponentIndex): PlacedComponent[] {
  const peers = hasTrait(component.itemId, "concrete")
    ? selectByTrait(index, "concrete")
    : selectByItemIds(index, [component.itemId])
  const overlaps = sortByBuildOrder(peers.filter((peer) => intersectRectangles(peer, component)))
  return overlaps.slice(0, overlaps.indexOf(component))
}

function describeSize(component: PlacedComponent): Message {
  const { widthM, heightM } = getBodySize(component)
  const { placementKind } = getCatalogItem(component.itemId)
  const depth = createMessage`${createQuantity(heightM, "length")} deep`
  if (placementKind === "area") return depth
  const widthTerm = placementKind === "line" ? "wide" : "square"
  return createMessage`${createQuantity(widthM, "length")} ${widthTerm}, ${depth}`
}

export const volumeMethod: MeasurementMethod = {
  name: "Concrete and earthwork",
  assumption:
    "Volume in place, with no swell or reinforcement. Where two pours overlap, the one built first takes the shared part.",
  measureComponent: (component, { index }) => {
    const covers = listEarlierOverlaps(component, index).flatMap((peer) => listSolids(peer, index))
    let volumeM3 = 0
    for (const solid of listSolids(component, index)) {
      volumeM3 += computeUncoveredVolumeM3(solid, covers)
      covers.push(solid)
    }
    const isConcrete = hasTrait(component.itemId, "concrete")
    const isPad = isConcrete && getCatalogItem(component.itemId).placementKind === "point"
    return [
      {
        amount: { kind: "volume", value: volumeM3 },
        size: describeSize(component),
        pieceCount: isPad ? 1 : undefined,
        material: isConcrete ? "Concrete" : undefined,
      },
    ]
  },
}
