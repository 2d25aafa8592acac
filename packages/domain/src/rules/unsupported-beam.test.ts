import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"
import { createEastWestLine } from "../../test/create-test-frame"
import { formatMessage } from "../units"

const beam = createEastWestLine("beam", 2, [1, 5])
const westPost = createTestComponent("post", { center: [1, 2] })

function createEastWall(itemId, storey = 1) {
  return createTestComponent(itemId, {
    storey,
    line: [
      [5, 0],
      [5, 4],
    ],
  })
}

test("the unsupported end is marked", () => {
  expect(findFlags("unsupported-beam", [beam, westPost])).toMatchObject([
    {
      severity: "error",
      text: "This beam has no support under one end.",
      points: [{ x: 5, y: 2 }],
    },
  ])
})

test.each([
  [5.3, 0],
  [5.31, 1],
])("a post at x = %d leaves %i flags", (x, flagCount) => {
  const eastPost = createTestComponent("post", { center: [x, 2] })
  expect(findFlags("unsupported-beam", [beam, westPost, eastPost])).toHaveLength(flagCount)
})

test.each(["foundation-wall", "bearing-wall", "exterior-stud-wall"])(
  "%s at the end clears it",
  (itemId) => {
    expect(findFlags("unsupported-beam", [beam, westPost, createEastWall(itemId)])).toEqual([])
  },
)

test("a partition is no support", () => {
  expect(
    findFlags("unsupported-beam", [beam, westPost, createEastWall("partition-wall")]),
  ).toHaveLength(1)
})

test("a wall on the storey above is no support", () => {
  expect(
    findFlags("unsupported-beam", [beam, westPost, createEastWall("bearing-wall", 2)]),
  ).toHaveLength(1)
})

test("a wall that stands on the beam is no support", () => {
  const wall = createEastWestLine("bearing-wall", 2, [1, 5])
  expect(findFlags("unsupported-beam", [beam, westPost, wall])).toHaveLength(1)
})

test.each([
  [2, 0],
  [3, 1],
])("supports on storey 1 leave a storey %i beam %i flags", (storey, flagCount) => {
  const components = [
    { ...beam, storey },
    { ...westPost, endStorey: 2 },
    createEastWall("bearing-wall"),
  ]
  expect(findFlags("unsupported-beam", components)).toHaveLength(flagCount)
})

test("a crawlspace post and a foundation wall do not reach a storey 2 beam", () => {
  const components = [{ ...beam, storey: 2 }, westPost, createEastWall("foundation-wall")]
  const [flag] = findFlags("unsupported-beam", components)
  expect(flag.text).toBe("This beam has no support under either end.")
  expect(formatMessage(flag.remedy, "metric")).toMatch(/The post there does not reach this beam/)
})
