import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"
import { createEastWestLine } from "../../test/create-test-frame"

const wall = createEastWestLine("exterior-stud-wall", 0, [0, 10])
const house = [
  wall,
  createEastWestLine("water-resistive-barrier", 0, [0, 10]),
  createTestComponent("window", { center: [3, 0], hostId: wall.id }),
]

test.each([
  ["elsewhere in the wall", createEastWestLine("header", 0, [7, 8.5])],
  ["over half of it", createEastWestLine("header", 0, [3, 4.5])],
  ["on the storey above", { ...createEastWestLine("header", 0, [2.25, 3.75]), storey: 2 }],
])("a window is flagged when the only header is %s", (_position, header) => {
  expect(findFlags("opening-without-header", [...house, header])).toMatchObject([
    { severity: "warning", action: { type: "showItem", itemId: "header" } },
  ])
})

test("a header over the window clears it", () => {
  const header = createEastWestLine("header", 0, [2.25, 3.75])
  expect(findFlags("opening-without-header", [...house, header])).toEqual([])
})

test("a door in a partition needs no header", () => {
  const partition = createEastWestLine("partition-wall", 4, [0, 10])
  const door = createTestComponent("interior-door", { center: [3, 4], hostId: partition.id })
  const components = [partition, door, createTestComponent("gypsum-board")]
  expect(findFlags("opening-without-header", components)).toEqual([])
})
