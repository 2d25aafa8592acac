import fc from "fast-check"

import { findFlaggedIds, findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"
import { createEastWestLine, createPerimeter } from "../../test/create-test-frame"

function createWalls(corners, itemId = "exterior-stud-wall") {
  return corners
    .slice(1)
    .map((corner, index) => createTestComponent(itemId, { line: [corners[index], corner] }))
}

const THREE_SIDES = [
  [0, 12],
  [0, 0],
  [10, 0],
  [10, 12],
]

test("there is no flag before the first exterior wall", () => {
  expect(findFlags("open-perimeter", [createTestComponent("partition-wall")])).toEqual([])
})

test("one wall on the footprint leaves the rest of the footprint open", () => {
  expect(
    findFlags("open-perimeter", [createEastWestLine("exterior-stud-wall", 0, [0, 10])]),
  ).toMatchObject([
    { severity: "warning", text: expect.stringMatching(/^Walls are open along 34(\.0+)? m/) },
  ])
})

test("the warning becomes an error under roof framing", () => {
  const components = [...createWalls(THREE_SIDES), createTestComponent("roof-truss")]
  expect(findFlags("open-perimeter", components)).toMatchObject([{ severity: "error" }])
})

test("an assembly on top of each stud wall does not close a loop", () => {
  const walls = [...createWalls(THREE_SIDES), ...createWalls(THREE_SIDES, "wall-assembly")]
  expect(findFlags("open-perimeter", walls)).toMatchObject([
    { segments: [{ start: { x: 0, y: 12 }, end: { x: 10, y: 12 } }] },
  ])
})

test.each([
  [9.85, 0],
  [9.8, 1],
])("a closing assembly that ends at x = %d leaves %i flags", (endX, flagCount) => {
  const walls = [...createWalls(THREE_SIDES), createEastWestLine("wall-assembly", 12, [0, endX])]
  expect(findFlags("open-perimeter", walls)).toHaveLength(flagCount)
})

test("each storey is closed on its own", () => {
  const upperWall = createEastWestLine("exterior-stud-wall", 0, [0, 10], { storey: 2 })
  const walls = [createPerimeter("exterior-stud-wall", 10, 12), upperWall]
  expect(findFlaggedIds("open-perimeter", walls)).toEqual([upperWall.id])
})

describe("24 segments in random order: an L-shaped loop, a T-junction and a stub", () => {
  const STEPS_BY_DIRECTION = { E: [2, 0], S: [0, 2], W: [-2, 0], N: [0, -2] }
  const corners = [[0, 0]]
  for (const direction of "EEEEESSSWWSSSWWWNNNNNN") {
    const [x, y] = corners.at(-1)
    const [stepX, stepY] = STEPS_BY_DIRECTION[direction]
    corners.push([x + stepX, y + stepY])
  }
  const loop = createWalls(corners)
  const walls = [
    ...loop,
    createEastWestLine("exterior-stud-wall", 3, [0, 3]),
    createEastWestLine("exterior-stud-wall", 0, [10, 11]),
  ]
  const orderArbitrary = fc.shuffledSubarray(walls, { minLength: 24, maxLength: 24 })

  test("are closed", () => {
    fc.assert(
      fc.property(orderArbitrary, (shuffledWalls) => {
        expect(findFlags("open-perimeter", shuffledWalls)).toEqual([])
      }),
      { seed: 24, numRuns: 30 },
    )
  })

  test.each(loop.map((wall, index) => [index, wall]))(
    "are open exactly at a missing segment %i",
    (seed, missingWall) => {
      const [shuffledWalls] = fc.sample(orderArbitrary, { seed, numRuns: 1 })
      const [start, end] = [...missingWall.path].sort(
        (first, second) => first.x - second.x || first.y - second.y,
      )
      expect(
        findFlags(
          "open-perimeter",
          shuffledWalls.filter((wall) => wall !== missingWall),
        ),
      ).toMatchObject([{ segments: [{ start, end }] }])
    },
  )
})
