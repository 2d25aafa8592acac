import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { cottage } from "./cottage"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(cottage)
})

/** Follows the hints. Parts that are placed end to end connect by themselves. */
function completeCottage() {
  for (const itemId of [
    "roof-underlayment",
    "asphalt-shingle",
    "roof-assembly",
    "floor-assembly",
  ] as const)
    attempt.fillFootprint(itemId)
  attempt.placeAroundPerimeter("water-resistive-barrier")
  attempt.placeAroundPerimeter("wall-assembly")
  attempt.placePoint("exterior-door", [4.5, 8])
  attempt.placePoint("egress-window", [1.75, 0])
  attempt.placeAroundPerimeter("lap-siding")

  attempt.placeLine("building-drain", [4, 1], [5.5, 1])
  attempt.placePoint("drain-stack", [4, 1])
  attempt.placePoint("stack-vent", [4, 1])
  attempt.placePoint("main-shutoff-valve", [5.5, 2.5])
  attempt.placeLine("cold-water-pipe", [5.25, 2.5], [5.25, 0.5])
  const toiletId = attempt.placePoint("toilet", [4.5, 0.5])

  attempt.placePoint("air-handler", [4.5, 3])
  attempt.placeLine("supply-trunk-duct", [4.5, 3], [4.5, 6])
  attempt.placeLine("supply-branch-duct", [4.5, 6], [5.5, 6])
  attempt.placePoint("supply-register", [5.5, 6])

  attempt.placePoint("meter-base", [6.25, 3.5])
  attempt.placePoint("service-panel", [5.75, 3.5])
  attempt.placeLine("appliance-circuit-240v", [5.75, 3.25], [4.5, 3.25])
  attempt.placeLine("branch-circuit", [5.75, 3.5], [1.75, 3.5])
  attempt.placePoint("light-fixture", [1.75, 3])
  attempt.placeLine("alarm-cable", [2.5, 3.5], [2.5, 2])
  attempt.placePoint("smoke-alarm", [2.5, 2])

  attempt.placePoint("grounding-electrode", [6.75, 3.5])
  attempt.placePoint("network-demarcation", [6.25, 3.75])
  attempt.placeLine("ev-circuit", [6, 3.5], [6, 6])
  const extinguisherId = attempt.placePoint("fire-extinguisher", [5, 4.25])

  for (const { componentId, outcome } of attempt.editor.document.analysis.results) {
    if (outcome === "fail") attempt.applyHint(componentId)
  }
  return { toiletId, extinguisherId }
}

test("starts as a 6 × 8 m frame in zone 5, flagged only for the work to come", () => {
  expect(attempt.editor.document.project).toMatchObject({ widthM: 6, depthM: 8, climateZone: 5 })
  expect(attempt.listFlagIds()).toEqual([
    "bedroom-without-escape-window:room/1",
    "bedroom-without-smoke-alarm:room/1",
    "uninsulated-roof:roof-truss",
  ])
})

test("about 30 actions solve it", () => {
  completeCottage()
  expect(attempt.listFlagIds()).toEqual([])
  expect(attempt.listUnmetIds()).toEqual([])
  expect(attempt.editor.document.history.cursor).toBeLessThanOrEqual(32)
})

test("ten disciplines do not win", () => {
  attempt.deleteComponent(completeCottage().extinguisherId)
  expect(attempt.getStatus()).toBe("Nothing yet from Fire Protection.")
})

test("a toilet outside the house does not win", () => {
  attempt.moveComponent(completeCottage().toiletId, [4, 0])
  expect(attempt.listUnmetIds()).toEqual(["plumbing"])
})

test("deleting the bedroom to clear its issues does not win", () => {
  attempt.deleteComponent("room/1")
  expect(attempt.listUnmetIds()).toContain("restore")
})
