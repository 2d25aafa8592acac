import {
  containsRectangle,
  getBoundingRectangle,
  getRectangleDistance,
  intersectRectangles,
} from "./rectangles"

const square = { x: 0, y: 0, w: 2, h: 2 }

test("overlapping rectangles give their common part", () => {
  expect(intersectRectangles(square, { x: 1, y: -1, w: 4, h: 2 })).toEqual({
    x: 1,
    y: 0,
    w: 1,
    h: 1,
  })
})

test("rectangles whose faces touch do not intersect", () => {
  expect(intersectRectangles({ ...square, x: 0.1, w: 0.2 }, { ...square, x: 0.3 })).toBeNull()
})

test("the distance between rectangles is measured from their nearest corners", () => {
  expect(getRectangleDistance(square, { ...square, x: 5, y: 6 })).toBe(5)
})

test("containment allows the given tolerance", () => {
  const inner = { ...square, x: 0.1 }
  expect([containsRectangle(square, inner), containsRectangle(square, inner, 0.15)]).toEqual([
    false,
    true,
  ])
})

test("no points have no bounding rectangle", () => {
  expect(() => getBoundingRectangle([])).toThrow("points must hold at least 1 point")
})
