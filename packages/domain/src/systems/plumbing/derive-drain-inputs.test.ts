import { findDerivedInput } from "../../../test/analyze-test-house"
import { createTestComponent, TEST_SETTINGS } from "../../../test/create-test-component"
import { analyzeHouse } from "../../analysis"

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

test("every pipe of a loop carries each of its fixtures once", () => {
  const returnBranch = createTestComponent("branch-drain", { connectedTo: [branch.id] })
  const loop = [{ ...branch, connectedTo: [returnBranch.id] }, returnBranch]
  const tub = createTestComponent("bathtub", { connectedTo: [returnBranch.id] })
  const { getDerivedInputs } = analyzeHouse(TEST_SETTINGS, [...loop, sink, tub])
  expect(loop.map(({ id }) => getDerivedInputs(id).fixtureUnits.value)).toEqual([4, 4])
})
