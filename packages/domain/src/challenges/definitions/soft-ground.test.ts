import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { softGround } from "./soft-ground"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(softGround)
})

const FOOTING_ID = "strip-footing/1-south"

test("starts with one failing footing, under 36 kN/m on 60 kPa", () => {
  expect(attempt.listFlagIds()).toEqual([`failed-check:${FOOTING_ID}`])
  expect(attempt.getResult(FOOTING_ID).inputs).toMatchObject({
    wallLoadKnPerM: 36,
    allowablePressureKpa: 60,
  })
})

test.each([0.6, 0.6096, 0.65])("a width of %d m solves it", (widthM) => {
  attempt.setInputs(FOOTING_ID, { widthM })
  expect(attempt.listUnmetIds()).toEqual([])
})

test("a footing wider than the trench does not win", () => {
  attempt.setInputs(FOOTING_ID, { widthM: 0.66 })
  expect(attempt.listUnmetIds()).toEqual(["width"])
})

test("the soil and the load cannot be typed over", () => {
  expect(() => attempt.setInputs(FOOTING_ID, { allowablePressureKpa: 100 })).toThrow("is fixed")
  expect(() => attempt.setInputs(FOOTING_ID, { wallLoadKnPerM: 20 })).toThrow("is fixed")
})

test("a new footing on the default soil does not win", () => {
  attempt.deleteComponent(FOOTING_ID)
  attempt.placeLine("strip-footing", [0, 6], [8, 6])
  expect(attempt.listFlagIds()).toEqual([])
  expect(attempt.getStatus()).toContain("You deleted the strip footing")
})
