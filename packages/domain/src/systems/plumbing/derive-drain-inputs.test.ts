import { findDerivedInput } from "../../../test/analyze-test-house"
import { createTestComponent } from "../../../test/create-test-component"

const buildingDrain = createTestComponent("building-drain")
const stack = createTestComponent("drain-stack", { connectedTo: [buildingDrain.id] })
const branch = createTestComponent("branch-drain", { connectedTo: [stack.id] })
const sink = createTestComponent("kitchen-sink", { connectedTo: [branch.id] })
const toilet = createTestComponent("toilet", { storey: 2, connectedTo: [stack.id] })
const components = [buildingDrain, stack, branch, sink, toilet]

test("fixture units accumulate downstream", () => {
  expect(findDerivedInput(branch, "fixtureUnits", components).value).toBe(2)
  expect(findDerivedInput(buildingDrain, "fixtureUnits", components)).toEqual({
    value: 5,
    source: "From 1 toilet and 1 kitchen sink",
  })
})

test("only the pipes downstream of a toilet serve it", () => {
  expect(findDerivedInput(buildingDrain, "servesToilet", components).value).toBe(1)
  expect(findDerivedInput(branch, "servesToilet", components)).toBeUndefined()
})

test("a fixture that names two drains is counted once", () => {
  const tub = createTestComponent("bathtub", { connectedTo: [branch.id, stack.id] })
  expect(findDerivedInput(stack, "fixtureUnits", [branch, tub]).value).toBe(2)
})
