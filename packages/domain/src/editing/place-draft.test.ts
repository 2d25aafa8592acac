import fc from "fast-check"

import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { itemIds } from "../catalog"
import { containsRectangle, getCenter } from "../geometry"
import { createDraft, getCanvasBounds, getFacing, getLengthM } from "../project"
import { createDragDraft, createTapDraft, moveDraftToStorey } from "./place-draft"

const westWall = createTestComponent("exterior-stud-wall", {
  line: [
    [0, 0],
    [0, 12],
  ],
})

function createContext(overrides = {}) {
  return { settings: TEST_SETTINGS, neighbors: [], scale: 30, ...overrides }
}

function tapItem(itemId, [x, y], overrides) {
  return createTapDraft(createDraft(itemId, TEST_SETTINGS), { x, y }, createContext(overrides))
}

function dragItem(itemId, [startX, startY], [x, y], overrides) {
  const draft = createDraft(itemId, TEST_SETTINGS)
  return createDragDraft(draft, { x: startX, y: startY }, { x, y }, createContext(overrides))
}

describe("a tap", () => {
  test("centres a point item on the nearest grid point", () => {
    expect(getCenter(tapItem("pad-footing", [3.1, 4.4]))).toEqual({
      x: expect.closeTo(3),
      y: expect.closeTo(4.5),
    })
  })

  test("places a line at its default length", () => {
    expect(tapItem("strip-footing", [5.05, 3]).path).toEqual([
      { x: 3, y: 3 },
      { x: 7, y: 3 },
    ])
  })

  test("centres a window in the nearest wall and turns it along the wall", () => {
    const window = tapItem("window", [0.3, 5], { neighbors: [westWall] })
    expect(getCenter(window)).toEqual({ x: 0, y: 5 })
    expect(window.h).toBe(1.2)
  })

  test("keeps a door within the ends of its wall", () => {
    expect(tapItem("exterior-door", [0, 0.1], { neighbors: [westWall] }).y).toBeCloseTo(0)
  })

  test.each([
    [0.3, "east"],
    [-0.3, "west"],
    [0, "east"],
  ])("at x = %d puts an outlet on the %s face of a wall", (x, expectedFacing) => {
    const outlet = tapItem("receptacle", [x, 5], { neighbors: [westWall] })
    expect(getFacing(outlet)).toBe(expectedFacing)
    expect(Math.abs(getCenter(outlet).x)).toBeCloseTo((westWall.w + outlet.w) / 2)
  })

  test("leaves a wall-hosted item where it is when no wall is near", () => {
    expect(getCenter(tapItem("window", [4, 5], { neighbors: [westWall] }))).toEqual({ x: 4, y: 5 })
  })

  test("lays a header along the wall that hosts it", () => {
    const header = tapItem("header", [0.2, 5], { neighbors: [westWall] })
    expect(header.path.map(({ x }) => x)).toEqual([0, 0])
  })
})

describe("a drag", () => {
  test("of 1 mm places the default size, even across a grid boundary", () => {
    expect(getLengthM(dragItem("strip-footing", [3.1245, 3], [3.1255, 3]))).toBe(4)
  })

  test("up and to the left gives a positive extent", () => {
    expect(dragItem("room", [6, 7], [2, 4])).toMatchObject({ x: 2, y: 4, w: 4, h: 3 })
  })

  test("draws a member straight along the longer axis", () => {
    expect(dragItem("beam", [2, 2], [4, 8]).path).toEqual([
      { x: 2, y: 2 },
      { x: 2, y: 8 },
    ])
  })

  test("turns a run once so that it reaches the finger", () => {
    expect(dragItem("branch-circuit", [2, 2], [4, 8]).path).toEqual([
      { x: 2, y: 2 },
      { x: 2, y: 8 },
      { x: 4, y: 8 },
    ])
  })

  test("snaps to a footprint edge that is off the grid", () => {
    const settings = { ...TEST_SETTINGS, widthM: 8.4 }
    expect(getLengthM(dragItem("beam", [0.2, 3], [8.55, 3], { settings }))).toBe(8.4)
  })

  test("snaps to an existing end that is off the grid", () => {
    const neighbors = [
      createTestComponent("beam", {
        line: [
          [1, 3.1],
          [5.1, 3.1],
        ],
      }),
    ]
    expect(dragItem("beam", [5, 3], [8, 3], { neighbors }).path[0]).toEqual({ x: 5.1, y: 3.1 })
  })

  test("always gives a positive extent on the canvas", () => {
    const coordinate = fc.double({ min: -20, max: 30, noNaN: true })
    const position = fc.tuple(coordinate, coordinate)
    fc.assert(
      fc.property(fc.constantFrom(...itemIds), position, position, (itemId, start, end) => {
        const draft = dragItem(itemId, start, end, { neighbors: [westWall] })
        expect(Math.min(draft.w, draft.h)).toBeGreaterThan(0)
        expect(containsRectangle(getCanvasBounds(TEST_SETTINGS), draft)).toBe(true)
      }),
      { seed: 46, numRuns: 500 },
    )
  })
})

describe("a change of storey while placing", () => {
  const settings = { ...TEST_SETTINGS, storeys: 2 }

  test.each([
    ["partition-wall", 2],
    ["strip-footing", 1],
  ])("puts a %s on storey %d", (itemId, expectedStorey) => {
    expect(moveDraftToStorey(createDraft(itemId, settings), 2, settings).storey).toBe(
      expectedStorey,
    )
  })
})

test.each([
  ["header", "window"],
  ["window", "header"],
])("a %s that is tapped near a %s is centred on it", (itemId, placedItemId) => {
  const placedDraft = tapItem(placedItemId, [0, 5], { neighbors: [westWall] })
  const draft = tapItem(itemId, [0.1, 5.45], { neighbors: [westWall, placedDraft] })
  expect(getCenter(draft).y).toBeCloseTo(5)
})
