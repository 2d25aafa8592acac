import type { ItemId } from "../src/catalog"
import { createTestComponent } from "./create-test-component"

/** One polyline around a footprint. */
export function createPerimeter(itemId: ItemId, widthM: number, depthM: number, storey = 1) {
  return createTestComponent(itemId, {
    storey,
    line: [
      [0, 0],
      [widthM, 0],
      [widthM, depthM],
      [0, depthM],
      [0, 0],
    ],
  })
}

/** A straight line item that runs east at `y`. */
export function createEastWestLine(
  itemId: ItemId,
  y: number,
  [fromX, toX]: readonly [number, number],
  options: Parameters<typeof createTestComponent>[1] = {},
) {
  return createTestComponent(itemId, {
    ...options,
    line: [
      [fromX, y],
      [toX, y],
    ],
  })
}

/** A 6 × 8 m crawlspace floor: north–south joists over one girder, which rests on two posts. */
export function createTestFloor() {
  return {
    footing: createPerimeter("strip-footing", 6, 8),
    foundationWall: createPerimeter("foundation-wall", 6, 8),
    westPad: createTestComponent("pad-footing", { center: [2, 4] }),
    eastPad: createTestComponent("pad-footing", { center: [4, 4] }),
    westPost: createTestComponent("post", { center: [2, 4] }),
    eastPost: createTestComponent("post", { center: [4, 4] }),
    girder: createEastWestLine("beam", 4, [0, 6]),
    joists: createTestComponent("floor-joist", { area: [0, 0, 6, 8] }),
  }
}
