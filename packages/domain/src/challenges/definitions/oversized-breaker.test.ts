import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { oversizedBreaker } from "./oversized-breaker"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(oversizedBreaker)
})

const CIRCUIT_ID = "small-appliance-circuit"
const KETTLE_ID = "gfci-receptacle/west"

function placeCircuit() {
  return attempt.placeLine("small-appliance-circuit", [9.5, 4.25], [9.5, 2])
}

test("starts with 3,300 VA on 40 A and 14 AWG", () => {
  expect(attempt.listFlagIds()).toEqual([`failed-check:${CIRCUIT_ID}`])
  expect(attempt.getResult(CIRCUIT_ID).inputs).toMatchObject({
    loadVa: 3300,
    breakerRatingA: 40,
    wireGaugeAwg: 14,
  })
})

test("two 20 A circuits solve it", () => {
  attempt.setInputs(CIRCUIT_ID, { breakerRatingA: 20, wireGaugeAwg: 12 })
  attempt.connectComponent(KETTLE_ID, placeCircuit())
  expect(attempt.listUnmetIds()).toEqual([])
})

test("replacing the old circuit with two new ones solves it", () => {
  attempt.deleteComponent(CIRCUIT_ID)
  const sharedCircuitId = placeCircuit()
  attempt.connectComponent("gfci-receptacle/middle", sharedCircuitId)
  attempt.connectComponent("gfci-receptacle/east", sharedCircuitId)
  attempt.connectComponent(KETTLE_ID, placeCircuit())
  expect(attempt.listUnmetIds()).toEqual([])
})

test("thicker wire on the 40 A breaker does not win, even with a second circuit", () => {
  attempt.setInputs(CIRCUIT_ID, { wireGaugeAwg: 8 })
  attempt.connectComponent(KETTLE_ID, placeCircuit())
  expect(attempt.listUnmetIds()).toEqual(["protection", "no-issues"])
})

test("an empty second circuit and a disconnected outlet do not win", () => {
  attempt.setInputs(CIRCUIT_ID, { breakerRatingA: 20, wireGaugeAwg: 12 })
  placeCircuit()
  attempt.disconnectComponent(KETTLE_ID, CIRCUIT_ID)
  expect(attempt.listUnmetIds()).toContain("sharing")
})

test("replacing the kettle's outlet with an unloaded one does not win", () => {
  attempt.setInputs(CIRCUIT_ID, { breakerRatingA: 20, wireGaugeAwg: 12 })
  attempt.deleteComponent(KETTLE_ID)
  attempt.connectComponent(attempt.placePoint("gfci-receptacle", [7.75, 0.1]), placeCircuit())
  expect(attempt.listUnmetIds()).toContain("restore")
})
