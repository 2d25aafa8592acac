import { createTestComponent, TEST_SETTINGS } from "../../../test/create-test-component"
import { catalogItems } from "../../catalog"
import { buildConflictScene } from "./build-conflict-scene"

const beam = createTestComponent("beam", {
  line: [
    [0, 6],
    [10, 6],
  ],
})
const duct = createTestComponent("supply-trunk-duct", {
  line: [
    [5, 0],
    [5, 12],
  ],
})

function buildScene(overrides) {
  return buildConflictScene({
    settings: TEST_SETTINGS,
    componentA: duct,
    componentB: beam,
    preview: null,
    theme: "dark",
    ...overrides,
  })
}

function hasOverlapMarker(scene) {
  return scene.paths.some((path) => path.fillOpacity !== undefined)
}

test("frames the crossing instead of both whole runs", () => {
  expect(buildScene({}).bounds.w).toBeLessThan(4)
})

test("marks the overlap only while there is one", () => {
  const clearDuct = createTestComponent("supply-trunk-duct", {
    line: [
      [0, 8],
      [10, 8],
    ],
  })
  expect([buildScene({}), buildScene({ componentA: clearDuct })].map(hasOverlapMarker)).toEqual([
    true,
    false,
  ])
})

test("draws a detour as a dashed line and widens the picture to include it", () => {
  const preview = createTestComponent("supply-trunk-duct", {
    line: [
      [5, 0],
      [5, 5],
      [11, 5],
      [11, 7],
      [5, 7],
      [5, 12],
    ],
  })
  const { paths, bounds } = buildScene({ preview })
  expect(paths.at(-1).strokeDasharray).toBeDefined()
  expect(bounds.w).toBeGreaterThan(6)
})

test("draws finite paths for every item that can conflict", () => {
  const scenes = catalogItems
    .filter((item) => item.conflictClass)
    .map((item) => buildScene({ componentA: createTestComponent(item.id) }))
  expect(JSON.stringify(scenes)).not.toMatch(/NaN|Infinity|null/)
})
