import { findFlaggedIds, findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

const foundation = createTestComponent("foundation-wall")
const stack = createTestComponent("drain-stack")

test("an unvented stack is flagged once there is a foundation", () => {
  expect(findFlags("drain-without-vent", [stack])).toEqual([])
  expect(findFlaggedIds("drain-without-vent", [foundation, stack])).toEqual([stack.id])
})

test("a connected vent clears it", () => {
  const vent = createTestComponent("stack-vent", { connectedTo: [stack.id] })
  expect(findFlags("drain-without-vent", [foundation, stack, vent])).toEqual([])
})

test("a building drain with fixtures and no stack is flagged", () => {
  const sewer = createTestComponent("sewer-lateral")
  const drain = createTestComponent("building-drain", { connectedTo: [sewer.id] })
  const toilet = createTestComponent("toilet", { connectedTo: [drain.id] })
  expect(findFlaggedIds("drain-without-vent", [foundation, sewer, drain, toilet])).toEqual([
    drain.id,
  ])
})
