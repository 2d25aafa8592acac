import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { containsPoint } from "../geometry"
import { getDragRegions } from "./get-drag-regions"

test.each([
  ["room", { x: 5, y: 6 }, true],
  ["beam", { x: 5, y: 6.7 }, true],
  ["beam", { x: 5, y: 7 }, false],
  ["lot-boundary", { x: 5, y: 6 }, false],
  ["lot-boundary", { x: -3, y: 6 }, true],
])("a selected %s takes a drag from %j: %s", (itemId, point, expected) => {
  const regions = getDragRegions(createTestComponent(itemId), {
    settings: TEST_SETTINGS,
    scale: 30,
  })
  expect(regions.some((region) => containsPoint(region, point))).toBe(expected)
})
