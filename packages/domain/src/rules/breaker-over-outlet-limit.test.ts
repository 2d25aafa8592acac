import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

test.each([
  ["branch-circuit", { breakerRatingA: 30 }, 1],
  ["branch-circuit", { breakerRatingA: 20 }, 0],
  ["appliance-circuit-240v", { breakerRatingA: 30 }, 0],
])("%s with %j raises %i flags", (itemId, inputs, expectedCount) => {
  const circuit = createTestComponent(itemId, { inputs })
  expect(findFlags("breaker-over-outlet-limit", [circuit])).toHaveLength(expectedCount)
})

test("a breaker that already fails its check is not flagged twice", () => {
  const inputs = { breakerRatingA: 30, wireGaugeAwg: 14 }
  const circuit = createTestComponent("branch-circuit", { inputs })
  expect(findFlags("breaker-over-outlet-limit", [circuit])).toEqual([])
})
