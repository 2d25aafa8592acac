import fc from "fast-check"

import { createTestComponent } from "../../test/create-test-component"
import { groupByStage, sortByBuildOrder } from "./sort-by-build-order"

const orderedComponents = [
  createTestComponent("strip-footing", { placedAt: "2026-03-01T00:00:00.000Z" }),
  createTestComponent("strip-footing", { placedAt: "2026-03-02T00:00:00.000Z" }),
  createTestComponent("foundation-wall"),
  createTestComponent("floor-joist", { storey: 1, placedAt: "2026-02-01T00:00:00.000Z" }),
  createTestComponent("floor-joist", { storey: 2 }),
  createTestComponent("toilet"),
]

test("any order sorts by stage, sequence order, storey and time", () => {
  const permutations = fc.shuffledSubarray(orderedComponents, {
    minLength: orderedComponents.length,
  })
  fc.assert(
    fc.property(permutations, (components) => {
      expect(sortByBuildOrder(components)).toEqual(orderedComponents)
    }),
    { seed: 1 },
  )
})

test("groups skip empty stages and continue the numbering", () => {
  expect(groupByStage(orderedComponents)).toMatchObject([
    { stage: "foundation", startIndex: 0 },
    { stage: "frame", startIndex: 3 },
    { stage: "finish", startIndex: 5 },
  ])
})
