import { findFlaggedIds, findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"
import { createEastWestLine, createTestFloor } from "../../test/create-test-frame"

const { footing, foundationWall, joists } = createTestFloor()

test("the unsupported edge of a floor is marked", () => {
  const northWall = createEastWestLine("foundation-wall", 0, [0, 6])
  expect(findFlags("unsupported-framing", [footing, northWall, joists])).toMatchObject([
    { componentId: joists.id, segments: [{ start: { x: 0, y: 8 }, end: { x: 6, y: 8 } }] },
  ])
})

test("a wall under both edges clears it", () => {
  expect(findFlags("unsupported-framing", [footing, foundationWall, joists])).toEqual([])
})

test("the stretch of a foundation wall beyond its footing is marked", () => {
  const longWall = createEastWestLine("foundation-wall", 0, [0, 9])
  expect(findFlags("unsupported-framing", [footing, longWall])).toMatchObject([
    { componentId: longWall.id, segments: [{ start: { x: 6, y: 0 }, end: { x: 9, y: 0 } }] },
  ])
})

test("a bearing wall beside the slab and a header beside that wall are flagged", () => {
  const slab = createTestComponent("slab-on-grade", { area: [0, 0, 6, 8] })
  const wall = createEastWestLine("bearing-wall", 10, [0, 6])
  const header = createEastWestLine("header", 11, [0, 1])
  expect(findFlaggedIds("unsupported-framing", [slab, wall, header])).toEqual([wall.id, header.id])
})
