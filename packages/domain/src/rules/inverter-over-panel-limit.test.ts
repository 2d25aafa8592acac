import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

function findLimitFlags(panelRatingA, inverterSizesKw) {
  const panel = createTestComponent("service-panel", { inputs: { panelRatingA } })
  const disconnect = createTestComponent("solar-disconnect", { connectedTo: [panel.id] })
  const inverters = inverterSizesKw.map((inverterKwAc) =>
    createTestComponent("solar-inverter", {
      connectedTo: [disconnect.id],
      inputs: { inverterKwAc },
    }),
  )
  return findFlags("inverter-over-panel-limit", [panel, disconnect, ...inverters])
}

test("4 kW on a 100 A panel is an error", () => {
  expect(findLimitFlags(100, [4])).toMatchObject([
    { severity: "error", text: expect.stringContaining("120%") },
  ])
})

test.each([
  [100, 3.8],
  [200, 7.6],
])("a %i A panel accepts %d kW", (panelRatingA, inverterKwAc) => {
  expect(findLimitFlags(panelRatingA, [inverterKwAc])).toEqual([])
})

test("inverters on one panel are summed into one flag", () => {
  expect(findLimitFlags(200, [4, 4])).toHaveLength(1)
})
