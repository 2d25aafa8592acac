import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { getLengthM, withPath } from "../project"
import { applyEditDrag, getResizeHandles } from "./resize-draft"

const beam = createTestComponent("beam", {
  line: [
    [1, 3],
    [6.1, 3],
  ],
})
const room = createTestComponent("room", { area: [2, 2, 4, 3] })

function dragComponent(component, [startX, startY], [x, y]) {
  const context = { settings: TEST_SETTINGS, neighbors: [], scale: 30 }
  return applyEditDrag(component, { x: startX, y: startY }, { x, y }, context)
}

test("a move keeps a typed length of 5.10 m", () => {
  const movedBeam = dragComponent(beam, [3.5, 3], [4.57, 6.04])
  expect(movedBeam.path).toEqual([
    { x: 2, y: 6 },
    { x: 7.1, y: 6 },
  ])
})

test("a move stops at the edge of the canvas", () => {
  expect(dragComponent(room, [4, 3.5], [90, 3.5])).toMatchObject({ x: 12, y: 2, w: 4, h: 3 })
})

test("the middle of a line that is shorter than two handles still moves it", () => {
  const header = createTestComponent("header", {
    line: [
      [1, 3],
      [2, 3],
    ],
  })
  expect(dragComponent(header, [1.5, 3], [3.5, 3])).toMatchObject({ x: 3, w: 1 })
})

test("an end handle changes the length and leaves the other end", () => {
  expect(dragComponent(beam, [6.2, 3.2], [8.1, 3.4]).path).toEqual([
    { x: 1, y: 3 },
    { x: 8, y: 3 },
  ])
})

test("an end handle turns a straight line about its other end", () => {
  expect(dragComponent(beam, [6.1, 3], [1.5, 8]).path).toEqual([
    { x: 1, y: 3 },
    { x: 1, y: 8 },
  ])
})

test("an end handle that reaches the other end leaves one grid step", () => {
  expect(getLengthM(dragComponent(beam, [6.1, 3], [1, 3]))).toBe(0.25)
})

test("an end handle carries a vertical drop along and keeps the bends", () => {
  const duct = withPath(createTestComponent("supply-branch-duct"), [
    { x: 1, y: 1 },
    { x: 4, y: 1 },
    { x: 4, y: 5 },
    { x: 4, y: 5, elevationM: -0.3 },
  ])
  expect(dragComponent(duct, [4, 5], [5, 7]).path).toEqual([
    { x: 1, y: 1 },
    { x: 4, y: 1 },
    { x: 4, y: 7 },
    { x: 4, y: 7, elevationM: -0.3 },
  ])
})

test("a corner handle that passes the opposite corner gives a positive extent", () => {
  expect(dragComponent(room, [2, 2], [8, 9])).toMatchObject({ x: 6, y: 5, w: 2, h: 4 })
})

test("a point item and a closed loop have no handles", () => {
  const loop = createTestComponent("silt-fence", {
    line: [
      [0, 0],
      [4, 0],
      [4, 4],
      [0, 4],
      [0, 0],
    ],
  })
  expect([createTestComponent("toilet"), loop].flatMap(getResizeHandles)).toEqual([])
})
