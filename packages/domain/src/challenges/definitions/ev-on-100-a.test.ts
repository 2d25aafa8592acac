import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { evOn100A } from "./ev-on-100-a"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(evOn100A)
})

test("starts with only the panel failing", () => {
  expect(attempt.listFlagIds()).toEqual(["failed-check:service-panel"])
})

test("a 24 A charger solves it", () => {
  attempt.setInputs("ev-charger", { loadVa: 24 * 240 })
  expect(attempt.listUnmetIds()).toEqual([])
  expect(attempt.getResult("service-panel").value).toBeCloseTo(98, 0)
})

test("replacing the charger with a 24 A one solves it", () => {
  attempt.deleteComponent("ev-charger")
  attempt.setInputs(attempt.placePoint("ev-charger", [10.25, 6]), { loadVa: 24 * 240 })
  expect(attempt.listUnmetIds()).toEqual([])
})

test("the next size up overloads the service", () => {
  attempt.setInputs("ev-charger", { loadVa: 32 * 240 })
  expect(attempt.getStatus()).toBe("Service current 101 A, limit 100 A.")
})

test("the slowest charger does not win", () => {
  attempt.setInputs("ev-charger", { loadVa: 16 * 240 })
  expect(attempt.listUnmetIds()).toEqual(["charger"])
})

test("deleting the charger does not win", () => {
  attempt.deleteComponent("ev-charger")
  expect(attempt.listUnmetIds()).toEqual(["charger"])
})

test("the panel's rating and loads cannot be typed over", () => {
  expect(() => attempt.setInputs("service-panel", { panelRatingA: 200 })).toThrow("is fixed")
  expect(() => attempt.setInputs("service-panel", { heatingVa: 0 })).toThrow("is fixed")
})

test("lowering an appliance's load does not win", () => {
  attempt.setInputs("electric-range", { loadVa: 1000 })
  expect(attempt.listUnmetIds()).toEqual(["restore"])
})

test("a second panel does not win", () => {
  attempt.connectComponent("ev-circuit", attempt.placePoint("service-panel", [9.75, 5]))
  expect(attempt.getStatus()).toContain("Remove the new panel")
})

test("replacing the panel with a 200 A one does not win", () => {
  attempt.deleteComponent("service-panel")
  attempt.placePoint("service-panel", [9.85, 4.25])
  expect(attempt.listUnmetIds()).toContain("restore")
})
