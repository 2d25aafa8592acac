import { createTestComponent } from "../../../test/create-test-component"
import {
  createIsometricOptions,
  generateTestHouse,
  ROTATIONS,
  sampleFills,
} from "../../../test/isometric-fixtures"
import { catalogItems, stages } from "../../catalog"
import { getZoneDatumM } from "../../geometry"
import { buildIsometricScene } from "./build-isometric-scene"
import { projectPoint } from "./drawing"

const usualHouse = generateTestHouse(10, 12, 2)
const largestHouse = generateTestHouse(30, 30, 3)
/** The app adds its own nodes for the grid, the selection and issue marks. */
const APP_NODE_COUNT = 30

const VIEWS = [
  {},
  { isXray: true },
  { storey: 1 },
  { storey: 2 },
  { lastStage: "roughIn" },
  { activeDisciplineId: "plumbing" },
  { hiddenDisciplineIds: ["architectural"] },
  { hiddenDisciplineIds: ["structural"], storey: 2 },
]

function buildPaths(overrides) {
  return buildIsometricScene(createIsometricOptions(overrides)).paths
}

function measurePathData(paths) {
  return paths.reduce((length, path) => length + path.d.length, 0)
}

function isOpaque(path) {
  return (path.fillOpacity ?? path.strokeOpacity) === undefined
}

describe("node budget", () => {
  test.each(VIEWS)("the usual house needs at most 600 nodes with %j", (view) => {
    const counts = [
      { rotation: 0, scale: 13 },
      { rotation: 1, scale: 200 },
    ].map((camera) => buildPaths({ ...usualHouse, ...view, ...camera }).length)
    expect(Math.max(...counts) + APP_NODE_COUNT).toBeLessThanOrEqual(600)
  })

  test.each(VIEWS.slice(0, 3))("the largest house needs at most 1,500 nodes with %j", (view) => {
    const paths = buildPaths({ ...largestHouse, ...view, scale: 200 })
    expect(paths.length + APP_NODE_COUNT).toBeLessThanOrEqual(1500)
  })

  test("zooming out draws less detail", () => {
    const frame = { ...largestHouse, lastStage: "frame" }
    expect(measurePathData(buildPaths({ ...frame, scale: 6 }))).toBeLessThan(
      measurePathData(buildPaths({ ...frame, scale: 40 })) / 2,
    )
  })
})

test("every catalog item adds finite paths to an empty site, from every corner", () => {
  const undrawnItemIds = ROTATIONS.flatMap((rotation) => {
    const emptyLength = measurePathData(buildPaths({ rotation }))
    return catalogItems
      .map((item) => item.id)
      .filter((itemId) => {
        const paths = buildPaths({ rotation, components: [createTestComponent(itemId)] })
        return (
          measurePathData(paths) <= emptyLength || /NaN|Infinity|null/.test(JSON.stringify(paths))
        )
      })
  })
  expect(undrawnItemIds).toEqual([])
})

test("each stage changes the picture", () => {
  const pictures = stages.map((lastStage) =>
    JSON.stringify(buildPaths({ ...usualHouse, lastStage })),
  )
  expect(new Set(pictures).size).toBe(stages.length)
})

test.each([{ lastStage: "frame" }, { hiddenDisciplineIds: ["plumbing"] }])(
  "%j hides a toilet",
  (view) => {
    expect(buildPaths({ ...view, components: [createTestComponent("toilet")] })).toEqual(
      buildPaths({}),
    )
  },
)

test("a storey's view omits the roof", () => {
  const components = [createTestComponent("roof-truss"), createTestComponent("asphalt-shingle")]
  expect(buildPaths({ components, storey: 1 })).toEqual(buildPaths({ storey: 1 }))
})

test.each([{ isXray: true }, { activeDisciplineId: "hvac" }])(
  "%j fades a wall and keeps a duct solid",
  (view) => {
    const duct = createTestComponent("supply-trunk-duct")
    const ductPaths = buildPaths({ ...view, components: [duct] })
    const paths = buildPaths({
      ...view,
      components: [duct, createTestComponent("exterior-stud-wall")],
    })
    expect(paths.length).toBeGreaterThan(ductPaths.length)
    expect(paths.filter(isOpaque)).toEqual(ductPaths.slice(-3))
  },
)

test.each(["wall-sheathing", "water-resistive-barrier", "roof-sheathing", "roof-underlayment"])(
  "%s does not hide the frame",
  (itemId) => {
    expect(buildPaths({ components: [createTestComponent(itemId)] }).filter(isOpaque)).toEqual(
      buildPaths({}),
    )
  },
)

test("the bounds close in on the house at its first wall, and then stay", () => {
  const getBounds = (components) =>
    buildIsometricScene(createIsometricOptions({ ...usualHouse, components })).bounds
  const houseBounds = getBounds(usualHouse.components)
  expect(houseBounds.w).toBeLessThan(getBounds([]).w)
  expect(getBounds([createTestComponent("exterior-stud-wall")])).toEqual(houseBounds)
})

test("a small region of the largest house takes under 300 kB of path data in X-ray", () => {
  const options = createIsometricOptions({ ...largestHouse, isXray: true, scale: 96 })
  const culledPaths = buildIsometricScene(options, { x: -4, y: 4, w: 8, h: 12 }).paths
  expect(measurePathData(culledPaths)).toBeLessThan(300_000)
})

test.each(ROTATIONS)("the eaves cover the top of the siding at rotation %d", (rotation) => {
  const { settings } = usualHouse
  const wallTops = [0, 10].map((x) =>
    projectPoint({ x, y: 6, z: getZoneDatumM("roof", 2) - 0.3 }, settings, rotation),
  )
  const sampleWallTops = (itemIds) => {
    const components = usualHouse.components.filter(({ itemId }) => itemIds.includes(itemId))
    return sampleFills(buildPaths({ settings, components, rotation }), wallTops)
  }
  expect(sampleWallTops(["asphalt-shingle", "lap-siding"])).toEqual(
    sampleWallTops(["asphalt-shingle"]),
  )
})

test.each([
  ["foundation-drain", false],
  ["under-slab-drain", true],
])("a %s stays solid in X-ray: %s", (itemId, expectedIsSolid) => {
  const paths = buildPaths({ components: [createTestComponent(itemId)], isXray: true })
  expect(paths.some(isOpaque)).toBe(expectedIsSolid)
})
