import { findFlaggedIds, findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

const airHandler = createTestComponent("air-handler")
const trunk = createTestComponent("supply-trunk-duct")
const branch = createTestComponent("supply-branch-duct", { connectedTo: [trunk.id] })

test("a loose trunk is flagged instead of its branches", () => {
  expect(findFlaggedIds("duct-without-air-handler", [airHandler, trunk, branch])).toEqual([
    trunk.id,
  ])
})

test("connecting the air handler clears it", () => {
  const components = [airHandler, { ...trunk, connectedTo: [airHandler.id] }, branch]
  expect(findFlags("duct-without-air-handler", components)).toEqual([])
})

test("a loop of trunks has one flag", () => {
  const otherTrunk = createTestComponent("supply-trunk-duct", { connectedTo: [trunk.id] })
  const components = [airHandler, { ...trunk, connectedTo: [otherTrunk.id] }, otherTrunk, branch]
  expect(findFlags("duct-without-air-handler", components)).toHaveLength(1)
})
