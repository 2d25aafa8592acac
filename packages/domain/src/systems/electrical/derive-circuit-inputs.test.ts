import { findDerivedInput } from "../../../test/analyze-test-house"
import { createTestComponent } from "../../../test/create-test-component"

const circuit = createTestComponent("branch-circuit")

function createDevices(itemId, count, target) {
  return Array.from({ length: count }, () =>
    createTestComponent(itemId, { connectedTo: [target.id] }),
  )
}

test("a circuit sums its devices and names them", () => {
  const devices = [
    ...createDevices("receptacle", 6, circuit),
    ...createDevices("light-fixture", 2, circuit),
  ]
  expect(findDerivedInput(circuit, "connectedLoadVa", devices)).toEqual({
    value: 6 * 180 + 2 * 60,
    source: "From 6 receptacle outlets and 2 lights",
  })
})

test("a circuit carries what it feeds through a junction box", () => {
  const junction = createTestComponent("junction-box", { connectedTo: [circuit.id] })
  const extension = createTestComponent("branch-circuit", {
    connectedTo: [junction.id],
    inputs: { otherLoadVa: 500 },
  })
  const others = [junction, extension, ...createDevices("receptacle", 1, extension)]
  expect(findDerivedInput(circuit, "connectedLoadVa", others).value).toBe(680)
})

test("a loop counts each device once", () => {
  const junction = createTestComponent("junction-box", { connectedTo: [circuit.id] })
  const loopedCircuit = { ...circuit, connectedTo: [junction.id] }
  const others = [junction, ...createDevices("receptacle", 2, circuit)]
  expect(findDerivedInput(loopedCircuit, "connectedLoadVa", others).value).toBe(360)
})

test("a missing id before a valid one is skipped", () => {
  const outlet = createTestComponent("receptacle", { connectedTo: ["deleted", circuit.id] })
  expect(findDerivedInput(circuit, "connectedLoadVa", [outlet]).value).toBe(180)
})
