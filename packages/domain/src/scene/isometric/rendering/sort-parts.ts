import { appendToGroup } from "../../../collections"
import type { Box } from "../../../geometry"
import { CONTACT_TOLERANCE_M, OVERLAP_TOLERANCE_M } from "../drawing"
import type { ViewPart } from "./view-part"

/** The order of two intersecting parts is a guess, so a cycle is broken there first. */
const INTERSECTION_WEIGHT_RATIO = 0.05
const STRIP_WIDTH_M = 4

interface Occlusion {
  readonly behind: DepthNode
  /** Roughly the screen area that is painted wrongly if this order is ignored. */
  readonly weight: number
}

/** A box projects to a hexagon, which is bounded on three screen axes: x - z, y - z and x - y. */
export interface DepthNode {
  readonly viewPart: ViewPart
  readonly minXz: number
  readonly maxXz: number
  readonly minYz: number
  readonly maxYz: number
  readonly minXy: number
  readonly maxXy: number
  readonly occlusions: Occlusion[]
  /** Number of `occlusions` whose rear part is already sorted. */
  sortedCount: number
  state: "pending" | "visiting" | "sorted"
  /** Length of the longest chain of parts behind this one. */
  depth: number
}

function createNode(viewPart: ViewPart): DepthNode {
  const { minX, minY, minZ, maxX, maxY, maxZ } = viewPart.extent
  return {
    viewPart,
    minXz: minX - maxZ,
    maxXz: maxX - minZ,
    minYz: minY - maxZ,
    maxYz: maxY - minZ,
    minXy: minX - maxY,
    maxXy: maxX - minY,
    occlusions: [],
    sortedCount: 0,
    state: "pending",
    depth: 0,
  }
}

/** How far `rear` must move away from the camera for an axis to separate it from `front`. */
function getPenetrationM(rear: Box, front: Box): number {
  return Math.min(rear.maxX - front.minX, rear.maxY - front.minY, rear.maxZ - front.minZ)
}

/** Orders two parts that overlap on screen: by separating axis, else by layer, else by penetration. */
function linkNodes(first: DepthNode, second: DepthNode): void {
  const firstPenetrationM = getPenetrationM(first.viewPart.box, second.viewPart.box)
  const secondPenetrationM = getPenetrationM(second.viewPart.box, first.viewPart.box)
  const penetrationDifferenceM = firstPenetrationM - secondPenetrationM
  // False when each box is behind the other on some axis, as a roof and the siding under its eaves are.
  const isSeparated =
    Math.min(firstPenetrationM, secondPenetrationM) < OVERLAP_TOLERANCE_M &&
    Math.max(firstPenetrationM, secondPenetrationM) > CONTACT_TOLERANCE_M &&
    Math.abs(penetrationDifferenceM) > CONTACT_TOLERANCE_M
  const layerDifference = first.viewPart.layer - second.viewPart.layer
  const order = isSeparated || layerDifference === 0 ? penetrationDifferenceM : layerDifference
  if (order === 0) return
  const area =
    (Math.min(first.maxXz, second.maxXz) - second.minXz) *
    (Math.min(first.maxYz, second.maxYz) - Math.max(first.minYz, second.minYz))
  const weight = isSeparated ? area : area * INTERSECTION_WEIGHT_RATIO
  if (order < 0) second.occlusions.push({ behind: first, weight })
  else first.occlusions.push({ behind: second, weight })
}

/** Sweeps a strip along x - z. A pair that shares several strips is linked in the first of them. */
function linkStrip(nodes: readonly DepthNode[], stripMinYz: number): void {
  nodes.forEach((node, nodeIndex) => {
    const { maxXz, minYz, maxYz, minXy, maxXy } = node
    for (let index = nodeIndex + 1; ; index++) {
      const other = nodes[index]
      if (!other || other.minXz >= maxXz) break
      if (minYz < stripMinYz && other.minYz < stripMinYz) continue
      if (other.minYz < maxYz && other.maxYz > minYz && other.minXy < maxXy && other.maxXy > minXy)
        linkNodes(node, other)
    }
  })
}

/** Divides the screen into strips along y - z, so that only nearby parts are compared. */
function linkOverlappingNodes(nodes: DepthNode[]): void {
  nodes.sort((first, second) => first.minXz - second.minXz)
  const nodesByStripIndex = new Map<number, DepthNode[]>()
  for (const node of nodes) {
    const lastIndex = Math.floor(node.maxYz / STRIP_WIDTH_M)
    for (let index = Math.floor(node.minYz / STRIP_WIDTH_M); index <= lastIndex; index++) {
      appendToGroup(nodesByStripIndex, index, node)
    }
  }
  nodesByStripIndex.forEach((stripNodes, index) => linkStrip(stripNodes, index * STRIP_WIDTH_M))
}

function getCurrentWeight(node: DepthNode): number {
  return node.occlusions[node.sortedCount]?.weight ?? Infinity
}

/** Drops the lightest occlusion of the cycle from `start` to the top of `stack`, and unwinds to it. */
function breakCycle(stack: DepthNode[], start: DepthNode): void {
  const weakest = stack
    .slice(stack.lastIndexOf(start))
    .reduce((lightest, node) =>
      getCurrentWeight(node) < getCurrentWeight(lightest) ? node : lightest,
    )
  weakest.occlusions.splice(weakest.sortedCount, 1)
  for (const node of stack.splice(stack.lastIndexOf(weakest) + 1)) node.state = "pending"
}

/** Depth-first search that sets `depth` on `root` and on every part behind it. */
function assignDepths(root: DepthNode): void {
  const stack = [root]
  for (let node = stack.at(-1); node; node = stack[stack.length - 1]) {
    node.state = "visiting"
    const behind = node.occlusions[node.sortedCount]?.behind
    if (!behind) {
      node.state = "sorted"
      stack.pop()
    } else if (behind.state === "sorted") {
      if (behind.depth >= node.depth) node.depth = behind.depth + 1
      node.sortedCount++
    } else if (behind.state === "pending") {
      stack.push(behind)
    } else {
      breakCycle(stack, behind)
    }
  }
}

/** Sorts parts topologically from back to front. */
export function sortParts(viewParts: readonly ViewPart[]): DepthNode[] {
  const nodes = viewParts.map(createNode)
  linkOverlappingNodes(nodes)
  for (const node of nodes) if (node.state === "pending") assignDepths(node)
  return nodes.sort((first, second) => first.depth - second.depth)
}
