import RBush, { type BBox } from "rbush"

import { EPSILON_M } from "./points"
import { areRectanglesNear } from "./rectangles"
import type { Rectangle } from "./types"

/** Building the tree takes about as long as this many linear scans. */
const MAX_SCAN_COUNT = 24

/** Returns the values whose bounds are within `marginM` of `region`, in their original order. */
export type SearchPlan<Value> = (region: Rectangle, marginM: number) => Value[]

interface Entry<Value> extends BBox {
  readonly value: Value
  readonly order: number
}

function buildTree<Value>(
  values: readonly Value[],
  getBounds: (value: Value) => Rectangle,
): RBush<Entry<Value>> {
  return new RBush<Entry<Value>>().load(
    values.map((value, order) => {
      const { x, y, w, h } = getBounds(value)
      return { minX: x, minY: y, maxX: x + w, maxY: y + h, value, order }
    }),
  )
}

/** One edit needs only a few searches, so the first ones scan `values` and later ones use a tree. */
export function createPlanIndex<Value>(
  values: readonly Value[],
  getBounds: (value: Value) => Rectangle,
): SearchPlan<Value> {
  let searchCount = 0
  let tree: RBush<Entry<Value>> | undefined
  return (region, marginM) => {
    searchCount++
    if (searchCount <= MAX_SCAN_COUNT) {
      return values.filter((value) => areRectanglesNear(getBounds(value), region, marginM))
    }
    tree ??= buildTree(values, getBounds)
    const { x, y, w, h } = region
    const reachM = marginM + EPSILON_M
    return tree
      .search({ minX: x - reachM, minY: y - reachM, maxX: x + w + reachM, maxY: y + h + reachM })
      .sort((first, second) => first.order - second.order)
      .map((entry) => entry.value)
  }
}
