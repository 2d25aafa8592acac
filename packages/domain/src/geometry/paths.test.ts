import { getDistanceToSegment, getPathLength, getSegmentRectangle } from "./paths"

const westwardSegment = { start: { x: 4, y: 1 }, end: { x: 0, y: 1 } }

test("a path's length includes its changes of elevation", () => {
  expect(
    getPathLength([
      { x: 0, y: 0 },
      { x: 3, y: 0 },
      { x: 3, y: 0, elevationM: -2 },
    ]),
  ).toBe(5)
})

test("the distance to a segment beyond its end is measured from that end", () => {
  expect(getDistanceToSegment({ x: 7, y: 5 }, westwardSegment)).toBe(5)
})

test("a segment's outline is centred on it, whichever way it was drawn", () => {
  expect(getSegmentRectangle(westwardSegment, 0.5)).toEqual({ x: 0, y: 0.75, w: 4, h: 0.5 })
})
