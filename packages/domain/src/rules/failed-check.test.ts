import { findFlaggedIds, findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

function createFooting(widthM) {
  return createTestComponent("strip-footing", { inputs: { widthM, wallLoadKnPerM: 30 } })
}

test("a FAIL is an error that states the value and its limit", () => {
  expect(findFlags("failed-check", [createFooting(0.3)])).toMatchObject([
    {
      severity: "error",
      text: expect.stringMatching(/100 kPa.*75 kPa/),
      action: { type: "showResult" },
    },
  ])
})

test("a PASS clears it", () => {
  expect(findFlags("failed-check", [createFooting(0.45)])).toEqual([])
})

test("the shared FAIL of an array and its inverter is flagged once", () => {
  const inverter = createTestComponent("solar-inverter", { inputs: { inverterKwAc: 4 } })
  const array = createTestComponent("solar-array", { connectedTo: [inverter.id] })
  expect(findFlaggedIds("failed-check", [array, inverter])).toEqual([inverter.id])
})
