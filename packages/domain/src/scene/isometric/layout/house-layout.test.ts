import { createTestComponent, TEST_SETTINGS } from "../../../../test/create-test-component"
import { createHouseLayout } from "./house-layout"
import { findHoles } from "./openings"
import { joinRun } from "./runs"

function createRun(axis, offsetM, startM, endM) {
  return { axis, offsetM, startM, endM, widthM: 0.2 }
}

function createTruss(area, spanDirection) {
  return createTestComponent("roof-truss", { area, selectedOptions: { spanDirection } })
}

test("at a corner one run extends and the other stops at its face", () => {
  const runs = [createRun("x", 0, 0, 4), createRun("y", 4, 0, 3)]
  expect(runs.map((run) => joinRun(run, runs))).toEqual([
    [{ startM: 0, endM: 4.1 }],
    [{ startM: 0.1, endM: 3 }],
  ])
})

test("at a crossing one run is split", () => {
  const runs = [createRun("x", 1, 0, 4), createRun("y", 2, 0, 3)]
  expect(runs.map((run) => joinRun(run, runs).length)).toEqual([1, 2])
})

test("the walls in the notch of an L-shaped house face outdoors", () => {
  const line = [
    [0, 0],
    [10, 0],
    [10, 3],
    [3, 3],
    [3, 12],
    [0, 12],
    [0, 0],
  ]
  const layout = createHouseLayout(TEST_SETTINGS, [
    createTestComponent("exterior-stud-wall", { line }),
  ])
  const notchWalls = layout.getWalls(1).filter((wall) => wall.offsetM === 3)
  expect(notchWalls.map((wall) => wall.outwardSide)).toEqual([1, 1])
})

test("a window makes a hole in its wall whichever way it faces", () => {
  const wall = createTestComponent("exterior-stud-wall", {
    line: [
      [10, 0],
      [10, 12],
    ],
  })
  const layout = createHouseLayout(TEST_SETTINGS, [
    wall,
    createTestComponent("window", { center: [10, 5] }),
  ])
  expect(findHoles(layout.getWalls(1)[0], layout.getOpenings(1), true)).toMatchObject([
    { axis: "y", startM: expect.closeTo(4.4), endM: expect.closeTo(5.6) },
  ])
})

test.each([
  ["y", 1],
  ["x", 2],
])(
  "trusses that span y, beside trusses that span %s, form %d roofs",
  (spanDirection, gableCount) => {
    const trusses = [createTruss([0, 0, 10, 6], "y"), createTruss([0, 6, 10, 6], spanDirection)]
    expect(createHouseLayout(TEST_SETTINGS, trusses).gables).toHaveLength(gableCount)
  },
)
