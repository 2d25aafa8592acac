import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { catalogItems } from "../catalog"
import { containsRectangle, STOREY_HEIGHT_M } from "../geometry"
import {
  getComponentBoxes,
  getDistanceBetween,
  getElevationRange,
  getLengthM,
} from "./component-geometry"
import { translateComponent, withInputs, withOptions, withoutInput } from "./component-transforms"
import { createDraft } from "./create-draft"
import { getCanvasBounds } from "./house-bounds"

test("every item's default draft has a positive size and fits the smallest canvas", () => {
  const settings = { ...TEST_SETTINGS, widthM: 4, depthM: 4 }
  const invalidDrafts = catalogItems
    .map(({ id }) => createDraft(id, settings))
    .filter(
      (draft) =>
        draft.w <= 0 || draft.h <= 0 || !containsRectangle(getCanvasBounds(settings), draft),
    )

  expect(invalidDrafts).toEqual([])
})

test.each([
  ["strip-footing", 1],
  ["roof-truss", 3],
  ["toilet", 2],
] as const)("a %s drafted on storey 2 of 3 belongs to storey %i", (itemId, expectedStorey) => {
  expect(createDraft(itemId, { ...TEST_SETTINGS, storeys: 3 }, 2).storey).toBe(expectedStorey)
})

test("a wider footing keeps its centre line", () => {
  const footing = createTestComponent("strip-footing", {
    line: [
      [0, 2],
      [4, 2],
    ],
  })

  expect(withInputs(footing, { widthM: 0.6 })).toMatchObject({ x: 0, y: 1.7, w: 4, h: 0.6 })
})

test("dropping a typed width restores the default bounds", () => {
  const pad = createTestComponent("pad-footing")

  expect(withoutInput(withInputs(pad, { widthM: 2 }), "widthM")).toEqual(pad)
})

test("facing east swaps a fixture's width and depth", () => {
  const bathtub = createTestComponent("bathtub")

  expect(withOptions(bathtub, { facing: "east" })).toMatchObject({ w: bathtub.h, h: bathtub.w })
})

test("a move keeps a length that is off the grid", () => {
  const beam = createTestComponent("beam", {
    line: [
      [0, 0],
      [5.1, 0],
    ],
  })

  expect(getLengthM(translateComponent(beam, { x: 0.75, y: 1.25 }))).toBeCloseTo(5.1, 9)
})

test("the distance to an L-shaped run ignores the empty part of its bounding box", () => {
  const duct = createTestComponent("supply-branch-duct", {
    line: [
      [0, 0],
      [6, 0],
      [6, 6],
    ],
  })

  expect(getDistanceBetween(duct, createTestComponent("post", { center: [1, 5] }))).toBeGreaterThan(
    4,
  )
})

test("a riser grows by one storey height per storey", () => {
  const stack = createTestComponent("drain-stack")

  expect(getElevationRange({ ...stack, endStorey: 3 }).maxZ).toBeCloseTo(
    getElevationRange(stack).maxZ + 2 * STOREY_HEIGHT_M,
  )
})

test("a vertex elevation lowers its segment's box", () => {
  const duct = createTestComponent("supply-branch-duct", {
    line: [
      [0, 0],
      [2, 0],
    ],
  })
  const loweredDuct = {
    ...duct,
    path: duct.path?.map((vertex) => ({ ...vertex, elevationM: -0.3 })),
  }

  expect(getComponentBoxes(loweredDuct)[0]?.maxZ).toBeCloseTo(getElevationRange(duct).maxZ - 0.3)
})
