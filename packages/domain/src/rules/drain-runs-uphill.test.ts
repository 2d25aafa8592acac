import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

test.each([
  [2, 1],
  [1, 0],
])(
  "a storey 1 toilet on a stack that starts on storey %i raises %i flags",
  (storey, expectedCount) => {
    const stack = createTestComponent("drain-stack", { storey, endStorey: 2 })
    const toilet = createTestComponent("toilet", { connectedTo: [stack.id] })
    expect(findFlags("drain-runs-uphill", [stack, toilet])).toHaveLength(expectedCount)
  },
)
