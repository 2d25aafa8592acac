import fc from "fast-check"

import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { containsPoint, getCenter, getPointDistance, getSegments } from "../geometry"
import { getDistanceBetween, getFootprint } from "../project"
import { formatMessage } from "../units"
import { findConflicts } from "./find-conflicts"
import { planReroute } from "./plan-reroute"

const NORTH_SOUTH = {
  line: [
    [5, 3],
    [5, 9],
  ],
} as const

const shortBeam = createTestComponent("beam", {
  line: [
    [3, 6],
    [5.5, 6],
  ],
})
const girder = createTestComponent("beam", {
  line: [
    [0, 6],
    [10, 6],
  ],
})
const duct = createTestComponent("supply-trunk-duct", NORTH_SOUTH)

function planPair(componentA, componentB, ...others) {
  const components = [componentB, componentA, ...others]
  const plan = planReroute(TEST_SETTINGS, components, { componentA, componentB })
  return {
    ...plan,
    text: formatMessage(plan.isAvailable ? plan.description : plan.reason, "metric"),
  }
}

test("a run takes the shortest way around a short beam", () => {
  const { preview, text } = planPair(duct, shortBeam)
  expect(preview.path.map(({ x, y }) => `${x},${y}`).join(" ")).toBe(
    "5,3 5,5.5 5.75,5.5 5.75,6.5 5,6.5 5,9",
  )
  expect(text).toBe("Take the supply trunk duct around the beam · adds 1.50 m")
})

test("a detour avoids a third component", () => {
  const post = createTestComponent("post", { center: [5.75, 6] })
  const { preview } = planPair(duct, shortBeam, post)
  expect(findConflicts(TEST_SETTINGS, [preview, shortBeam, post])).toEqual([])
})

test("a duct dips under a wall-to-wall girder and rises again", () => {
  const { preview, text } = planPair(duct, girder)
  expect(preview.path.map((vertex) => vertex.elevationM ?? 0)).toEqual([0, 0, -0.25, -0.25, 0, 0])
  expect(text).toBe("Drop the supply trunk duct 0.25 m to pass under the beam · adds 0.50 m")
})

test("a drain is lowered as a whole", () => {
  const { preview } = planPair(createTestComponent("branch-drain", NORTH_SOUTH), girder)
  expect(preview.path.map((vertex) => vertex.elevationM)).toEqual([-0.2, -0.2])
})

test.each([
  ["round-12", true],
  ["round-14", false],
])("a %s duct can pass under a girder: %s", (ductSize, isAvailable) => {
  const sizedDuct = createTestComponent("supply-trunk-duct", {
    ...NORTH_SOUTH,
    selectedOptions: { ductSize },
  })
  const plan = planPair(sizedDuct, girder)
  expect(plan.isAvailable).toBe(isAvailable)
  expect(plan.text.includes("too deep to pass under")).toBe(!isAvailable)
})

test("a run whose corner lies in the girder is cleared", () => {
  const bentDuct = createTestComponent("supply-trunk-duct", {
    line: [
      [5, 3],
      [5, 6],
      [8, 6],
    ],
  })
  expect(findConflicts(TEST_SETTINGS, [girder, planPair(bentDuct, girder).preview])).toEqual([])
})

test("a duct passes under two close girders in turn", () => {
  const secondGirder = createTestComponent("beam", {
    line: [
      [0, 6.75],
      [10, 6.75],
    ],
  })
  const { preview } = planPair(planPair(duct, girder, secondGirder).preview, secondGirder, girder)
  expect(findConflicts(TEST_SETTINGS, [girder, secondGirder, preview])).toEqual([])
})

test("the existing run is rerouted when the beam is the new item", () => {
  expect(planPair(girder, duct).preview.id).toBe(duct.id)
})

test("a point item moves to the nearest free cell", () => {
  const heater = createTestComponent("water-heater", { center: [5.25, 6] })
  const { preview, text } = planPair(heater, createTestComponent("air-handler", { center: [5, 6] }))
  expect(getPointDistance(getCenter(preview), { x: 5.75, y: 6 })).toBeCloseTo(0)
  expect(text).toBe("Move the water heater 0.50 m east")
})

test("a wall-mounted item stays on its wall", () => {
  const wall = createTestComponent("exterior-stud-wall", {
    line: [
      [0, 0],
      [10, 0],
    ],
  })
  const window = createTestComponent("window", { center: [5, 0], hostId: wall.id })
  const panel = createTestComponent("service-panel", { center: [5, 0], hostId: wall.id })
  expect(getDistanceBetween(planPair(panel, window, wall).preview, wall)).toBe(0)
})

test("a beam is never bent around other structure", () => {
  expect(planPair(girder, createTestComponent("stair")).text).toMatch(/never bent/)
})

test("any reroute keeps its ends, stays orthogonal and indoors, and makes no new conflict", () => {
  const coordinate = fc.integer({ min: 8, max: 32 }).map((stepCount) => stepCount / 4)
  const line = fc
    .tuple(
      coordinate,
      coordinate,
      coordinate,
      coordinate,
      fc.constantFrom([0, 2], [1, 3], [0, 3], [0, 4]),
    )
    .filter(([x1, y1, x2, y2]) => x1 !== x2 && y1 !== y2)
    .map(([x1, y1, x2, y2, range]) =>
      [
        [x1, y1],
        [x2, y1],
        [x2, y2],
        [x1, y2],
      ].slice(...range),
    )
  const createLines = (...itemIds) =>
    fc.array(
      fc
        .tuple(fc.constantFrom(...itemIds), line)
        .map(([itemId, line]) => createTestComponent(itemId, { line })),
      { minLength: 2, maxLength: 4 },
    )
  const listPairKeys = (components) =>
    findConflicts(TEST_SETTINGS, components).map(
      (pair) => `${pair.componentAId} ${pair.componentBId}`,
    )
  const getEnds = ({ path }) => [path[0], path.at(-1)].map(({ x, y }) => ({ x, y }))
  let rerouteCount = 0

  const runs = createLines("supply-trunk-duct", "supply-branch-duct", "branch-drain")
  const property = fc.property(createLines("beam"), runs, (beams, services) => {
    const components = [...beams, ...services]
    const pairKeys = listPairKeys(components)
    for (const pairKey of pairKeys.slice(0, 3)) {
      const [componentA, componentB] = pairKey
        .split(" ")
        .map((id) => components.find((component) => component.id === id))
      const plan = planReroute(TEST_SETTINGS, components, { componentA, componentB })
      if (!plan.isAvailable) continue
      rerouteCount += 1

      const { preview } = plan
      const original = components.find(({ id }) => id === preview.id)
      const remainingKeys = listPairKeys(
        components.map((component) => (component === original ? preview : component)),
      )
      expect(getEnds(preview)).toEqual(getEnds(original))
      expect(
        getSegments(preview.path).every(({ start, end }) => start.x === end.x || start.y === end.y),
      ).toBe(true)
      expect(
        preview.path.every((vertex) => containsPoint(getFootprint(TEST_SETTINGS), vertex)),
      ).toBe(true)
      expect(pairKeys.filter((key) => key !== pairKey)).toEqual(
        expect.arrayContaining(remainingKeys),
      )
    }
  })
  fc.assert(property, { seed: 18, numRuns: 100 })
  expect(rerouteCount).toBeGreaterThan(100)
})
