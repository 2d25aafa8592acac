import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { M3_PER_S_PER_CFM } from "../../units"
import { whistlingTrunk } from "./whistling-trunk"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(whistlingTrunk)
})

const TRUNK_ID = "supply-trunk-duct"

test("starts with 900 CFM in a trunk that fails and crosses the girder", () => {
  expect(attempt.listFlagIds()).toEqual([`failed-check:${TRUNK_ID}`])
  expect(attempt.getResult(TRUNK_ID).inputs).toMatchObject({
    airflowM3PerS: expect.closeTo(900 * M3_PER_S_PER_CFM, 6),
  })
  expect(attempt.editor.document.conflicts).toMatchObject([
    { componentAId: TRUNK_ID, componentBId: "beam" },
  ])
})

test.each(["rect-18x8", "rect-20x8", "rect-20x10", "rect-24x12"])(
  "a %s trunk that is then rerouted solves it",
  (ductSize) => {
    attempt.setOptions(TRUNK_ID, { ductSize })
    attempt.resolveConflict("reroute")
    expect(attempt.listUnmetIds()).toEqual([])
  },
)

test("rerouting before resizing also solves it", () => {
  attempt.resolveConflict("reroute")
  attempt.setOptions(TRUNK_ID, { ductSize: "rect-24x8" })
  expect(attempt.listUnmetIds()).toEqual([])
})

test("a round trunk that is large enough cannot be rerouted", () => {
  attempt.setOptions(TRUNK_ID, { ductSize: "round-14" })
  expect(() => attempt.resolveConflict("reroute")).toThrow("rejected")
})

test("a round trunk that is enlarged after rerouting is told that it is too deep", () => {
  attempt.resolveConflict("reroute")
  attempt.setOptions(TRUNK_ID, { ductSize: "round-14" })
  expect(attempt.getStatus()).toContain("305 mm deep at most")
})

test("accepting the overlap does not win", () => {
  attempt.setOptions(TRUNK_ID, { ductSize: "round-14" })
  attempt.resolveConflict("accept")
  expect(attempt.listUnmetIds()).toEqual(["clearance", "no-issues"])
})

test("a trunk that stops short of the girder does not win", () => {
  attempt.setOptions(TRUNK_ID, { ductSize: "round-14" })
  attempt.setPath(TRUNK_ID, [6.75, 2], [6.75, 3])
  expect(attempt.listFlagIds()).toEqual([])
  expect(attempt.getStatus()).toContain("Bring them together")
})

test("a trunk in the attic, away from its branches, does not win", () => {
  attempt.setOptions(TRUNK_ID, { ductSize: "round-14" })
  attempt.editComponent(TRUNK_ID, (trunk) => ({ ...trunk, verticalZone: "ceilingCavity" }))
  expect(attempt.listUnmetIds()).toEqual(["clearance"])
})

test("disconnecting branches to lower the airflow does not win", () => {
  attempt.resolveConflict("reroute")
  for (const label of ["kitchen", "bathroom", "living-east"])
    attempt.disconnectComponent(`supply-branch-duct/${label}`, TRUNK_ID)
  expect(attempt.getResult(TRUNK_ID).outcome).toBe("pass")
  expect(attempt.listUnmetIds()).toContain("delivery")
})

test("shortening the girder does not win", () => {
  attempt.setOptions(TRUNK_ID, { ductSize: "round-14" })
  attempt.setPath("beam", [0, 3.5], [5, 3.5])
  expect(attempt.getStatus()).toContain("You moved or resized the beam")
})
