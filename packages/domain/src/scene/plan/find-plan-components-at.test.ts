import { createTestComponent } from "../../../test/create-test-component"
import { createTestPlanOptions } from "../../../test/create-test-plan-options"
import { findPlanComponentsAt } from "./find-plan-components-at"

/** Every item is at its default position, which is centred on (5, 6). */
function findItemIdsAt(itemIds, [x, y], overrides) {
  const components = itemIds.map((itemId) => createTestComponent(itemId))
  return findPlanComponentsAt(createTestPlanOptions(components, overrides), { x, y }).map(
    ({ itemId }) => itemId,
  )
}

test.each([8, 32, 200])("a cable has a 44 pt target at %d points per metre", (scale) => {
  expect(findItemIdsAt(["data-cable"], [5, 6 + 21.9 / scale], { scale })).toEqual(["data-cable"])
  expect(findItemIdsAt(["data-cable"], [5, 6 + 24 / scale], { scale })).toEqual([])
})

test("surfaces take no tap from a part in reach", () => {
  expect(findItemIdsAt(["lot-boundary", "room", "receptacle"], [5.5, 6])).toEqual(["receptacle"])
})

test("surfaces are listed smallest first when no part is in reach", () => {
  expect(findItemIdsAt(["lot-boundary", "room", "receptacle"], [6.2, 7])).toEqual([
    "room",
    "lot-boundary",
  ])
})

test("a symbol under the finger wins over the line through it", () => {
  expect(findItemIdsAt(["partition-wall", "receptacle"], [5, 6])).toEqual(["receptacle"])
})

test("overlapping lines are all listed, with covered work last", () => {
  expect(findItemIdsAt(["beam", "subfloor", "supply-trunk-duct"], [5, 6])).toEqual([
    "supply-trunk-duct",
    "beam",
  ])
})

test.each([
  ["hidden by the timeline", { lastStage: "frame" }],
  ["outside the isolated discipline", { activeDisciplineId: "hvac" }],
])("a component that is %s takes no tap", (_name, overrides) => {
  expect(findItemIdsAt(["toilet"], [5, 6], overrides)).toEqual([])
})
