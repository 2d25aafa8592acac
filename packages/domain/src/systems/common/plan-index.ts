import RBush, { type BBox } from "rbush"

import { EPSILON_M, type Rectangle } from "../../geometry"

/** Returns the values whose bounds are within `marginM` of `region`, in their original order. */
export type SearchPlan<Value> = (region: Rectangle, marginM: number) => Value[]

interface Entry<Value> extends BBox {
  readonly value: Value
  readonly order: number
}

export function createPlanIndex<Value>(
  values: readonly Value[],
  getBounds: (value: Value) => Rectangle,
): SearchPlan<Value> {
  const tree = new RBush<Entry<Value>>().load(
    values.map((value, order) => {
      const { x, y, w, h } = getBounds(value)
      return { minX: x, minY: y, maxX: x + w, maxY: y + h, value, order }
    }),
  )
  return ({ x, y, w, h }, marginM) => {
    const reachM = marginM + EPSILON_M
    return tree
      .search({ minX: x - reachM, minY: y - reachM, maxX: x + w + reachM, maxY: y + h + reachM })
      .sort((first, second) => first.order - second.order)
      .map((entry) => entry.value)
  }
}
