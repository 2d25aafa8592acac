import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { GRID_STEP_M } from "../geometry"
import { translateComponent, withPath, withRectangle } from "../project"
import { beamSections, ductSizes } from "../reference"
import { findConflicts, findConflictsOf } from "./find-conflicts"

const EAST_WEST = {
  line: [
    [2, 6],
    [8, 6],
  ],
} as const
const NORTH_SOUTH = {
  line: [
    [5, 3],
    [5, 9],
  ],
} as const
const CENTER = { center: [5, 6] } as const
const TWO_STOREYS = { ...TEST_SETTINGS, storeys: 2 }

const beam = createTestComponent("beam", EAST_WEST)
const duct = createTestComponent("supply-trunk-duct", NORTH_SOUTH)

function countConflicts(...components) {
  return findConflicts(TWO_STOREYS, components).length
}

function createCornerOverlap(x: number, y: number, sideM: number) {
  const heater = createTestComponent("water-heater")
  const airHandler = createTestComponent("air-handler")
  return [
    withRectangle(heater, { ...heater, x, y }),
    withRectangle(airHandler, { ...airHandler, x: x + heater.w - sideM, y: y + heater.h - sideM }),
  ]
}

test("a duct through a beam conflicts once, with the later component as A", () => {
  expect(findConflicts(TEST_SETTINGS, [beam, duct])).toEqual([
    {
      componentAId: duct.id,
      componentBId: beam.id,
      itemAId: "supply-trunk-duct",
      itemBId: "beam",
      region: { x: 4.7968, y: 5.925, w: 0.4064, h: 0.15 },
    },
  ])
})

test("the changed component is A, whatever its index", () => {
  expect(findConflictsOf(TEST_SETTINGS, [beam, duct], [beam])).toMatchObject([
    { componentAId: beam.id, componentBId: duct.id },
  ])
})

test.each(["supply-trunk-duct", "supply-branch-duct", "return-duct"] as const)(
  "every size of %s conflicts with every beam section",
  (itemId) => {
    const beams = beamSections.map(({ id }) =>
      createTestComponent("beam", { ...EAST_WEST, selectedOptions: { section: id } }),
    )
    const ducts = ductSizes.map(({ id }) =>
      createTestComponent(itemId, { ...NORTH_SOUTH, selectedOptions: { ductSize: id } }),
    )
    expect(countConflicts(...beams, ...ducts)).toBe(beams.length * ducts.length)
  },
)

test("an overlap of exactly 0.1 × 0.1 m conflicts at every grid position", () => {
  for (let x = -6; x <= 36; x += GRID_STEP_M) {
    expect(countConflicts(...createCornerOverlap(x, 30 - x, 0.1))).toBe(1)
  }
})

test("an overlap under 0.01 m² is ignored", () => {
  expect(countConflicts(...createCornerOverlap(2, 2, 0.099))).toBe(0)
})

test("a duct beside a beam with faces touching does not conflict", () => {
  const parallelDuct = createTestComponent("supply-trunk-duct", EAST_WEST)
  const offset = { x: 0, y: (beam.h + parallelDuct.h) / 2 }
  expect(countConflicts(beam, translateComponent(parallelDuct, offset))).toBe(0)
})

test.each([
  ["a sink on a slab", "kitchen-sink", CENTER, "slab-on-grade", CENTER],
  ["an outlet in a wall", "receptacle", CENTER, "bearing-wall", EAST_WEST],
  ["a cable across a beam", "appliance-circuit-240v", NORTH_SOUTH, "beam", EAST_WEST],
  ["a crawlspace duct under a range", "supply-trunk-duct", NORTH_SOUTH, "electric-range", CENTER],
  ["two ducts, being one discipline", "supply-trunk-duct", NORTH_SOUTH, "return-duct", EAST_WEST],
  [
    "a drain through a foundation wall",
    "under-slab-drain",
    NORTH_SOUTH,
    "foundation-wall",
    EAST_WEST,
  ],
  ["a window at a header", "window", CENTER, "header", EAST_WEST],
] as const)("no conflict for %s", (_name, firstId, firstFields, secondId, secondFields) => {
  const first = createTestComponent(firstId, firstFields)
  expect(countConflicts(first, createTestComponent(secondId, secondFields))).toBe(0)
})

test("a duct conflicts with a bearing wall", () => {
  const wall = createTestComponent("bearing-wall", EAST_WEST)
  expect(countConflicts(wall, createTestComponent("duct-riser", CENTER))).toBe(1)
})

test("a duct that passes under the beam does not conflict", () => {
  const loweredPath = duct.path!.map((vertex) => ({ ...vertex, elevationM: -0.3 }))
  expect(countConflicts(beam, withPath(duct, loweredPath))).toBe(0)
})

test("the empty corner of an L-shaped run does not conflict", () => {
  const bentDuct = createTestComponent("supply-trunk-duct", {
    line: [
      [1, 9],
      [1, 3],
      [9, 3],
    ],
  })
  expect(countConflicts(beam, bentDuct)).toBe(0)
})

test("components on different storeys do not conflict", () => {
  expect(countConflicts(beam, { ...duct, storey: 2 })).toBe(0)
})

test("a ceiling run shares the floor cavity of the storey above", () => {
  expect(countConflicts({ ...beam, storey: 2 }, { ...duct, verticalZone: "ceilingCavity" })).toBe(1)
})

test("a riser conflicts on each storey that it reaches", () => {
  const stack = createTestComponent("drain-stack", { ...CENTER, endStorey: 2 })
  expect(countConflicts(stack, beam, { ...beam, id: "upper-beam", storey: 2 })).toBe(2)
})

test("a component does not conflict with its host or its connection target", () => {
  expect(countConflicts(beam, { ...duct, hostId: beam.id })).toBe(0)
  expect(countConflicts(beam, { ...duct, connectedTo: [beam.id] })).toBe(0)
})
