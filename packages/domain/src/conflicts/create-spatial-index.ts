import RBush, { type BBox } from "rbush"

import type { Rectangle } from "../geometry"
import type { PlacedComponent } from "../project"

interface SpatialEntry extends BBox {
  readonly component: PlacedComponent
  readonly index: number
}

/** Returns a search for the components whose bounds touch a rectangle, in their original order. */
export function createSpatialIndex(
  components: readonly PlacedComponent[],
): (bounds: Rectangle) => PlacedComponent[] {
  const tree = new RBush<SpatialEntry>().load(
    components.map((component, index) => {
      const { x, y, w, h } = component
      return { minX: x, minY: y, maxX: x + w, maxY: y + h, component, index }
    }),
  )
  return ({ x, y, w, h }) =>
    tree
      .search({ minX: x, minY: y, maxX: x + w, maxY: y + h })
      .sort((first, second) => first.index - second.index)
      .map((entry) => entry.component)
}
