import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { getCriterion } from "../../checks"
import { saggingFloor } from "./sagging-floor"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(saggingFloor)
})

test("starts with a beam that passes stress and fails deflection, over 4.8 m under 4 kN/m", () => {
  const result = attempt.getResult("beam")
  expect(attempt.listFlagIds()).toEqual(["failed-check:beam"])
  expect(result.inputs).toMatchObject({ spanM: expect.closeTo(4.8), loadKnPerM: expect.closeTo(4) })
  expect(getCriterion(result, "bending").outcome).toBe("pass")
  expect(getCriterion(result, "deflection").outcome).toBe("fail")
})

test.each(["lvl-2-11.25", "lvl-2-11.875", "lvl-1-14", "steel-W8x10"])(
  "the section %s solves it",
  (section) => {
    attempt.setOptions("beam", { section })
    expect(attempt.listUnmetIds()).toEqual([])
  },
)

test("replacing the beam with a better one solves it", () => {
  attempt.deleteComponent("beam")
  attempt.setOptions(attempt.placeLine("beam", [4.8, 2], [0, 2]), { section: "lvl-2-11.875" })
  expect(attempt.listUnmetIds()).toEqual([])
})

test("a third ply passes the check but exceeds the area", () => {
  attempt.setOptions("beam", { section: "lvl-3-9.5" })
  expect(attempt.listUnmetIds()).toEqual(["section-area"])
})

test("a post does not win", () => {
  attempt.placePoint("pad-footing", [2.5, 2])
  attempt.placePoint("post", [2.5, 2])
  expect(attempt.listFlagIds()).toEqual([])
  expect(attempt.getStatus()).toContain("Remove the post")
})

test("a foundation wall in place of a post does not win", () => {
  attempt.placeLine("strip-footing", [2.5, 0], [2.5, 4])
  attempt.placeLine("foundation-wall", [2.5, 0], [2.5, 4])
  expect(attempt.listUnmetIds()).toContain("stiffness")
})

test("a second beam that takes part of the load does not win", () => {
  attempt.runCommand({ type: "duplicate", componentId: "beam" })
  expect(attempt.listUnmetIds()).toContain("stiffness")
})

test("a stiff beam that carries nothing does not win", () => {
  attempt.setOptions("beam", { section: "steel-W12x26" })
  attempt.moveComponent("beam", [0, -2])
  expect(attempt.listUnmetIds()).toContain("stiffness")
})

test("deleting the floor does not win", () => {
  attempt.deleteComponent("floor-joist/1")
  expect(attempt.listUnmetIds()).toContain("restore")
})
