import { findDerivedInput } from "../../../test/analyze-test-house"
import { createTestComponent, TEST_SETTINGS } from "../../../test/create-test-component"

const nearPanel = createTestComponent("service-panel", { center: [4, 6] })
const farPanel = createTestComponent("service-panel", { center: [0, 0] })

test("the floor area of all storeys is shared among the panels", () => {
  expect(
    findDerivedInput(nearPanel, "floorAreaM2", [farPanel], { ...TEST_SETTINGS, storeys: 3 }),
  ).toEqual({
    value: 180,
    source: "From 3 storeys of 120 m², shared among 2 panels",
  })
})

test("a wired appliance counts only on the panel that feeds it", () => {
  const circuit = createTestComponent("appliance-circuit-240v", { connectedTo: [farPanel.id] })
  const components = [
    nearPanel,
    farPanel,
    circuit,
    createTestComponent("electric-range", { connectedTo: [circuit.id] }),
  ]
  expect(findDerivedInput(farPanel, "fixedApplianceVa", components).value).toBe(8000)
  expect(findDerivedInput(nearPanel, "fixedApplianceVa", components)).toBeUndefined()
})

test("an unwired appliance counts on the nearest panel", () => {
  const others = [farPanel, createTestComponent("electric-range")]
  expect(findDerivedInput(nearPanel, "fixedApplianceVa", others).value).toBe(8000)
})

test("heating is the compressor plus 65% of the backup heat, and cooling the compressor", () => {
  const equipment = [createTestComponent("heat-pump"), createTestComponent("air-handler")]
  expect(findDerivedInput(nearPanel, "heatingVa", equipment).value).toBe(3600 + 0.65 * 4800)
  expect(findDerivedInput(nearPanel, "coolingVa", equipment).value).toBe(3600)
})

test.each([
  [1, undefined],
  [3, 3],
])("%i small-appliance circuits derive a count of %s", (count, expected) => {
  const circuits = Array.from({ length: count }, () =>
    createTestComponent("small-appliance-circuit", { connectedTo: [nearPanel.id] }),
  )
  expect(findDerivedInput(nearPanel, "smallApplianceCircuitCount", circuits)?.value).toBe(expected)
})
