import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { openPlan } from "./open-plan"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(openPlan)
})

function placeBeam() {
  return attempt.placeLine("beam", [0, 3.5], [8, 3.5], 2)
}

test("starts with only the upper joists failing", () => {
  expect(attempt.listFlagIds()).toEqual(["failed-check:floor-joist/2"])
})

test("a beam on a post solves it once the pad is widened", () => {
  const beamId = placeBeam()
  attempt.placePoint("post", [4, 3.5], 2)
  attempt.applyHint(beamId)
  expect(attempt.getStatus()).toContain("The pad footing fails")
  attempt.applyHint("pad-footing/middle")
  expect(attempt.listUnmetIds()).toEqual([])
})

test("a beam and post drawn up to the ceiling of storey 1 also solve it", () => {
  attempt.editComponent("post/middle", (post) => ({ ...post, verticalZone: "ceilingCavity" }))
  const beamId = attempt.placeLine("beam", [0, 3.5], [8, 3.5])
  attempt.editComponent(beamId, (beam) => ({ ...beam, verticalZone: "ceilingCavity" }))
  attempt.applyHint(beamId)
  attempt.applyHint("pad-footing/middle")
  expect(attempt.listUnmetIds()).toEqual([])
})

test("two posts on new pads solve it", () => {
  const beamId = placeBeam()
  for (const x of [2.5, 5.5]) {
    attempt.setInputs(attempt.placePoint("pad-footing", [x, 3.5]), { widthM: 0.9 })
    attempt.editComponent(attempt.placePoint("post", [x, 3.5]), (post) => ({
      ...post,
      endStorey: 2,
    }))
  }
  attempt.setOptions(beamId, { section: "lvl-2-9.5" })
  expect(attempt.listUnmetIds()).toEqual([])
})

test("a clear span solves it once the footings under its ends are widened", () => {
  attempt.setOptions(placeBeam(), { section: "glulam-6.75-24" })
  expect(attempt.listUnmetIds()).toContain("load-path")
  attempt.applyHint("strip-footing/1-west")
  attempt.applyHint("strip-footing/1-east")
  expect(attempt.listUnmetIds()).toEqual([])
})

test.each(["bearing-wall", "exterior-stud-wall"] as const)(
  "rebuilding the wall as %s does not win",
  (itemId) => {
    attempt.placeLine(itemId, [0, 3.5], [8, 3.5])
    expect(attempt.getStatus()).toContain("Remove the new wall")
  },
)

test("a post that stands on the bare floor does not win", () => {
  const beamId = attempt.placeLine("beam", [0, 3], [8, 3], 2)
  attempt.placePoint("post", [4, 3], 2)
  attempt.applyHint(beamId)
  expect(attempt.getStatus()).toContain("stops short of the ground")
})

test("shortening the upper floor does not win", () => {
  attempt.editComponent("floor-joist/2", (joists) => ({ ...joists, h: 3 }))
  expect(attempt.getStatus()).toContain("You moved or resized the floor joist")
})
