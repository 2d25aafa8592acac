import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

const RULE_ID = "typed-demand-below-model"

function findStackFlags(fixtureUnits) {
  const stack = createTestComponent("drain-stack", { inputs: { fixtureUnits } })
  return findFlags(RULE_ID, [stack, createTestComponent("toilet", { connectedTo: [stack.id] })])
}

test("a typed demand below the model's is an error that names both values", () => {
  expect(findStackFlags(2)).toMatchObject([
    { severity: "error", text: expect.stringMatching(/2 DFU.*3 DFU/) },
  ])
})

test.each([3, 4])("typing %i, which is at least the model's value, clears it", (fixtureUnits) => {
  expect(findStackFlags(fixtureUnits)).toEqual([])
})

test("a typed demand below the catalog default is not flagged", () => {
  expect(
    findFlags(RULE_ID, [createTestComponent("strip-footing", { inputs: { wallLoadKnPerM: 2 } })]),
  ).toEqual([])
})
