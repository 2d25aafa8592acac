import { formatCompletion, formatStepList } from "./describe-progress"

test.each([
  [[2], "step 2"],
  [[2, 3], "steps 2 and 3"],
  [[2, 3, 4], "steps 2 to 4"],
  [[2, 3, 5], "steps 2, 3 and 5"],
])("steps %j read as %s", (stepNumbers, expectedText) => {
  expect(formatStepList(stepNumbers)).toBe(expectedText)
})

test("completion names the open issues", () => {
  expect([0, 1, 2].map(formatCompletion)).toEqual([
    "Complete",
    "Complete, 1 open issue",
    "Complete, 2 open issues",
  ])
})
