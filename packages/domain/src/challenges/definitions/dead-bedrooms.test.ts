import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { deadBedrooms } from "./dead-bedrooms"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(deadBedrooms)
})

const CIRCUIT_IDS = ["branch-circuit/north", "branch-circuit/south"] as const

test("starts with two circuits in a loop and unpowered alarms", () => {
  expect(attempt.listFlagIds()).toEqual([
    ...CIRCUIT_IDS.map((id) => `circuit-without-panel:${id}`),
    ...CIRCUIT_IDS.map((id) => `failed-check:${id}`),
    "unpowered-device:alarm-cable",
  ])
})

test("two home runs and a feed for the alarms solve it", () => {
  for (const circuitId of CIRCUIT_IDS) attempt.connectComponent(circuitId, "service-panel")
  attempt.connectComponent("alarm-cable", CIRCUIT_IDS[0])
  expect(attempt.listUnmetIds()).toEqual([])
})

test("a new circuit from the panel to each junction box solves it", () => {
  attempt.connectComponent(
    "junction-box/south",
    attempt.placeLine("branch-circuit", [9.85, 4.25], [4.25, 4.25]),
  )
  attempt.connectComponent(
    "junction-box/north",
    attempt.placeLine("branch-circuit", [9.75, 4], [5, 4]),
  )
  attempt.connectComponent("alarm-cable", CIRCUIT_IDS[1])
  expect(attempt.listUnmetIds()).toEqual([])
})

test("one home run for both rooms overloads its breaker", () => {
  attempt.connectComponent(CIRCUIT_IDS[0], "service-panel")
  expect(attempt.getStatus()).toContain("1,560 VA")
})

test("deleting an outlet to fit on one breaker does not win", () => {
  attempt.connectComponent(CIRCUIT_IDS[0], "service-panel")
  attempt.connectComponent("alarm-cable", CIRCUIT_IDS[0])
  attempt.deleteComponent("receptacle/south-east")
  expect(attempt.listUnmetIds()).toEqual(["restore"])
})

test("calling a bedroom a storage room does not remove its need for an alarm", () => {
  attempt.setOptions("room/1", { use: "storage" })
  expect(attempt.listUnmetIds()).toContain("restore")
})
