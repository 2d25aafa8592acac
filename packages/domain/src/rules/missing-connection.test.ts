import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

describe.each([
  ["ground", "grounding-electrode", "meter-base"],
  ["solar", "battery-storage", "solar-inverter"],
  ["sprinkler", "sprinkler-head", "sprinkler-pipe"],
  ["exhaust", "clothes-dryer", "dryer-vent"],
  ["refrigerant", "refrigerant-line", "air-handler"],
  ["control", "thermostat", "air-handler"],
  ["data", "data-outlet", "data-cable"],
])("a %s connection", (connectionKind, itemId, targetItemId) => {
  const ruleId = `missing-${connectionKind}-connection`
  const component = createTestComponent(itemId)
  const target = createTestComponent(targetItemId)
  const prerequisites = [target, createTestComponent("appliance-circuit-240v")]

  test("is flagged while it is missing", () => {
    expect(findFlags(ruleId, [component, ...prerequisites])).toMatchObject([
      { componentId: component.id, action: { type: "connect", connectionKind } },
    ])
  })

  test("is cleared once it is made", () => {
    expect(
      findFlags(ruleId, [{ ...component, connectedTo: [target.id] }, ...prerequisites]),
    ).toEqual([])
  })
})
