import { findFlaggedIds, findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

const circuit = createTestComponent("branch-circuit")
const outlet = createTestComponent("receptacle")

test("an unconnected outlet is flagged", () => {
  expect(findFlags("unpowered-device", [circuit, outlet])).toMatchObject([
    { componentId: outlet.id, action: { type: "connect", connectionKind: "power" } },
  ])
})

test("connecting a circuit clears it", () => {
  expect(
    findFlags("unpowered-device", [circuit, { ...outlet, connectedTo: [circuit.id] }]),
  ).toEqual([])
})

test("an unfed alarm cable is flagged instead of its alarms", () => {
  const cable = createTestComponent("alarm-cable")
  const alarm = createTestComponent("smoke-alarm", { connectedTo: [cable.id] })
  expect(findFlaggedIds("unpowered-device", [circuit, cable, alarm])).toEqual([cable.id])
})

test("an air handler's power is due in the electrical step", () => {
  const components = [createTestComponent("air-handler"), createTestComponent("roof-underlayment")]
  expect(findFlags("unpowered-device", components)).toMatchObject([{ dueStep: 10 }])
})
