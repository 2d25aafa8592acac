import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { moveItNorth } from "./move-it-north"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(moveItNorth)
})

function upgradeAssemblies() {
  for (const assemblyId of ["wall-assembly", "roof-assembly", "floor-assembly"])
    attempt.applyHint(assemblyId)
}

test("starts with three failing assemblies and a gap", () => {
  expect(attempt.listFlagIds()).toEqual([
    "failed-check:floor-assembly",
    "failed-check:roof-assembly",
    "failed-check:wall-assembly",
    expect.stringContaining("open-perimeter"),
  ])
})

test("more insulation and a wall across the gap solve it", () => {
  upgradeAssemblies()
  attempt.placeLine("wall-assembly", [8, 4], [8, 6])
  expect(attempt.listUnmetIds()).toEqual([])
})

test("replacing every assembly solves it", () => {
  for (const assemblyId of ["wall-assembly", "roof-assembly", "floor-assembly"])
    attempt.deleteComponent(assemblyId)
  attempt.placeLine("exterior-stud-wall", [8, 4], [8, 6])
  attempt.placeAroundPerimeter("wall-assembly")
  attempt.fillFootprint("roof-assembly")
  attempt.fillFootprint("floor-assembly")
  expect(attempt.listUnmetIds()).toEqual([])
})

test("bare studs across the gap do not win", () => {
  upgradeAssemblies()
  attempt.placeLine("exterior-stud-wall", [8, 4], [8, 6])
  expect(attempt.listUnmetIds()).toEqual(["walls"])
})

test("a small patch in place of the floor assembly does not win", () => {
  attempt.deleteComponent("floor-assembly")
  attempt.editComponent(attempt.fillFootprint("floor-assembly"), (floor) => ({ ...floor, w: 2 }))
  expect(attempt.listUnmetIds()).toContain("floor")
})
