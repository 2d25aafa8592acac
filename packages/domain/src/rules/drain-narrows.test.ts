import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

function createDrains(outletDiameterMm) {
  const outlet = createTestComponent("building-drain", {
    inputs: { nominalDiameterMm: outletDiameterMm },
  })
  return [
    outlet,
    createTestComponent("drain-stack", {
      connectedTo: [outlet.id],
      inputs: { nominalDiameterMm: 100 },
    }),
  ]
}

test("the narrower pipe downstream is flagged", () => {
  const drains = createDrains(75)
  expect(findFlags("drain-narrows", drains)).toMatchObject([
    { componentId: drains[0].id, severity: "error" },
  ])
})

test("an equal size clears it", () => {
  expect(findFlags("drain-narrows", createDrains(100))).toEqual([])
})

test("a narrow pipe that also fails its check is flagged once", () => {
  expect(findFlags("drain-narrows", createDrains(40))).toHaveLength(1)
  expect(findFlags("failed-check", createDrains(40))).toEqual([])
})
