import { createTestPlanOptions } from "../../../test/create-test-plan-options"
import { buildGrid } from "./build-grid"

test.each([
  [64, [82, 22]],
  [32, [22, 6]],
  [8, [6, 2]],
])(
  "at %d points per metre a 10 m square has %j minor and major lines",
  (scale, expectedLineCounts) => {
    const view = { ...createTestPlanOptions([], { scale }), viewMode: "plan" }
    const paths = buildGrid(view, { x: 0, y: 0, w: 10, h: 10 })
    expect(paths.map(({ d }) => d.match(/M/g).length)).toEqual(expectedLineCounts)
  },
)
