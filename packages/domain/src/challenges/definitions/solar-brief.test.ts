import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { solarBrief } from "./solar-brief"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(solarBrief)
})

test("starts with a passing array that is too small, at 4.5 sun hours", () => {
  expect(attempt.listFlagIds()).toEqual([])
  expect(attempt.getResult("solar-array").inputs).toMatchObject({ peakSunHours: 4.5 })
  expect(attempt.getStatus()).toBe("The roof makes 5,256 kWh a year.")
})

test.each(["solar-array", "solar-inverter"])(
  "18 modules on 6 kW, entered on the %s, solve it",
  (componentId) => {
    attempt.setInputs(componentId, { arrayKwDc: 7.2, inverterKwAc: 6 })
    expect(attempt.listUnmetIds()).toEqual([])
  },
)

test("18 modules in two arrays solve it", () => {
  const arrayId = attempt.runCommand({ type: "duplicate", componentId: "solar-array" })
  attempt.editComponent(arrayId, (array) => ({ ...array, x: 6, y: 3.75, w: 3.5 }))
  attempt.setInputs(arrayId, { arrayKwDc: 3.2, inverterKwAc: 6 })
  expect(attempt.listUnmetIds()).toEqual([])
})

test.each([
  [6.8, "8,935 kWh"],
  [6.9, "Modules only come whole"],
  [7.6, "Fewer will do"],
])("an array of %d kW does not win", (arrayKwDc, expectedStatus) => {
  attempt.setInputs("solar-array", { arrayKwDc, inverterKwAc: 6 })
  expect(attempt.getStatus()).toContain(expectedStatus)
})

test("keeping the small inverter does not win", () => {
  attempt.setInputs("solar-array", { arrayKwDc: 7.2 })
  expect(attempt.listUnmetIds()).toContain("inverter")
})

test("the sun hours cannot be typed over", () => {
  expect(() => attempt.setInputs("solar-array", { peakSunHours: 8 })).toThrow("is fixed")
})

test("an inverter with a typed array size and no array does not win", () => {
  attempt.deleteComponent("solar-array")
  attempt.setInputs("solar-inverter", { arrayKwDc: 7.2, inverterKwAc: 6 })
  expect(attempt.listUnmetIds()).toContain("energy")
})
