import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { addedBathroom } from "./added-bathroom"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(addedBathroom)
})

function enlargeDrains() {
  attempt.setInputs("branch-drain", { nominalDiameterMm: 75 })
  attempt.setInputs("drain-stack", { nominalDiameterMm: 75 })
}

test("starts with an unvented 2 in drain", () => {
  expect(attempt.listFlagIds()).toEqual([
    "drain-without-vent:drain-stack",
    "failed-check:branch-drain",
    "failed-check:drain-stack",
  ])
  expect(attempt.getResult("branch-drain").inputs).toEqual({
    fixtureUnits: 6,
    nominalDiameterMm: 50,
    servesToilet: true,
  })
})

test("3 in pipe and a vent solve it", () => {
  enlargeDrains()
  attempt.placePoint("stack-vent", [5.5, 1.25])
  expect(attempt.listUnmetIds()).toEqual([])
})

test("a new branch and stack with a vent solve it", () => {
  attempt.deleteComponent("branch-drain")
  attempt.deleteComponent("drain-stack")
  attempt.placePoint("drain-stack", [3.5, 1.75])
  attempt.placePoint("stack-vent", [3.5, 1.75])
  attempt.placeLine("branch-drain", [3.75, 0.5], [3.75, 1.75])
  expect(attempt.getStatus()).toBe("")
  expect(attempt.listUnmetIds()).toEqual([])
})

test("a larger branch into the old stack does not win", () => {
  attempt.setInputs("branch-drain", { nominalDiameterMm: 75 })
  attempt.placePoint("stack-vent", [5.5, 1.25])
  expect(attempt.getStatus()).toContain("The drain stack fails")
})

test("deleting the toilet does not win", () => {
  attempt.deleteComponent("toilet")
  attempt.placePoint("stack-vent", [5.5, 1.25])
  expect(attempt.listUnmetIds()).toEqual(["restore"])
})

test("a new toilet in the same position stands in for a deleted one", () => {
  attempt.deleteComponent("toilet")
  attempt.placePoint("toilet", [4, 1.25])
  expect(attempt.listUnmetIds()).not.toContain("restore")
})

test("a vent that is connected from across the house does not win", () => {
  enlargeDrains()
  attempt.connectComponent(attempt.placePoint("stack-vent", [9, 6]), "drain-stack")
  expect(attempt.listUnmetIds()).toEqual(["venting"])
})
