import fc from "fast-check"

import { createIsometricOptions, ROTATIONS, sampleFills } from "../../../../test/isometric-fixtures"
import {
  createPart,
  createRangeBox,
  getVisibleFace,
  HOUSE_FRAME,
  intersectBoxes,
  LAYERS,
  projectViewPoint,
  rotateBox,
} from "../drawing"
import { getCanvasView } from "../get-canvas-view"
import { paintParts } from "./paint-parts"
import { createViewPart } from "./view-part"

/** An unlit box, so that a fill identifies the box that was painted. */
function createFlatBox(box, color, { rotation = 0, layer = LAYERS.framing } = {}) {
  const part = createPart(HOUSE_FRAME, box, layer, (painter) => {
    for (const axis of ["x", "y", "z"])
      painter.fillPolygon(getVisibleFace(painter, box, axis), color)
  })
  return createViewPart(part, getCanvasView(createIsometricOptions({ rotation })))
}

/** Index of the box that the line of sight through `groundPoint` meets nearest to the camera. */
function castRay(viewBoxes, { x, y }) {
  const exits = viewBoxes.map((box) => {
    const entry = Math.max(box.minX - x, box.minY - y, box.minZ)
    const exit = Math.min(box.maxX - x, box.maxY - y, box.maxZ)
    return exit > entry ? exit : -Infinity
  })
  return exits.indexOf(Math.max(...exits))
}

const rangeArbitrary = fc
  .tuple(fc.nat(5), fc.integer({ min: 1, max: 6 }))
  .map(([start, length]) => [start, start + length])
const boxArbitrary = fc
  .tuple(rangeArbitrary, rangeArbitrary, rangeArbitrary)
  .map((ranges) => createRangeBox(...ranges))

test.each(ROTATIONS)(
  "two separate boxes are painted as a ray cast sees them at rotation %d",
  (rotation) => {
    const property = fc.property(boxArbitrary, boxArbitrary, (first, second) => {
      fc.pre(!intersectBoxes(first, second))
      const parts = [first, second].map((box, index) =>
        createFlatBox(box, String(index), { rotation }),
      )
      const viewBoxes = [first, second].map((box) => rotateBox(box, parts[0].view, rotation))
      // The offsets keep each sample off the boxes' edges, which lie on whole metres.
      const groundPoints = viewBoxes.flatMap(({ minX, maxX, minY, maxY, maxZ }) =>
        [minX + 0.3, maxX - 0.3].flatMap((x) =>
          [minY + 0.1, maxY - 0.1].map((y) => ({ x: x - maxZ, y: y - maxZ })),
        ),
      )
      const fills = sampleFills(
        paintParts(parts),
        groundPoints.map((point) => projectViewPoint(point, 0)),
      )
      expect(fills).toEqual(groundPoints.map((point) => String(castRay(viewBoxes, point))))
    })
    fc.assert(property, { seed: 1, numRuns: 200 })
  },
)

test("a long wall is painted before a post in front of its far end", () => {
  const post = createFlatBox(createRangeBox([1, 1.1], [0.2, 0.3], [0, 2]), "post")
  const wall = createFlatBox(createRangeBox([0, 20], [0, 0.1], [0, 2]), "wall")
  expect(paintParts([post, wall]).map((path) => path.fill)).toEqual(["wall", "post"])
})

test("intersecting parts are painted in the order of their layers", () => {
  const cable = createFlatBox(createRangeBox([0, 4], [0.05, 0.07], [1, 1.02]), "cable", {
    layer: LAYERS.service,
  })
  const wall = createFlatBox(createRangeBox([0, 4], [0, 0.2], [0, 2]), "wall")
  expect(paintParts([cable, wall]).map((path) => path.fill)).toEqual(["wall", "cable"])
})

test("three members that hide each other in a cycle are each painted once", () => {
  const parts = [
    createFlatBox(createRangeBox([0, 4], [0, 1], [1, 2]), "x"),
    createFlatBox(createRangeBox([1, 2], [0, 4], [0, 1]), "y"),
    createFlatBox(createRangeBox([0, 1], [1, 2], [0, 4]), "z"),
  ]
  expect(paintParts(parts)).toHaveLength(3)
})

test("parts of one style merge unless another part lies between them", () => {
  const fills = ["wood", "wood", "steel", "wood"]
  const parts = fills.map((fill, index) =>
    createFlatBox(createRangeBox([0, 9], [index, index + 0.1], [0, 9]), fill),
  )
  expect(paintParts(parts).map((path) => path.fill)).toEqual(["wood", "steel", "wood"])
})
