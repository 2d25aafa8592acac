import { createTestComponent, TEST_SETTINGS } from "../../../test/create-test-component"
import { generateTestHouse } from "../../../test/isometric-fixtures"
import { getCatalogItem } from "../../catalog"
import { sceneSchema } from "../scene-schema"
import { buildProjectThumbnail } from "./build-project-thumbnail"

const MAX_JSON_LENGTH = 12_000

test.each([
  [4, 4, 1],
  [10, 12, 2],
  [30, 30, 3],
])(
  "a %d × %d m house of %d storeys stays under 12 kB as it is built",
  (widthM, depthM, storeys) => {
    const { settings, components } = generateTestHouse(widthM, depthM, storeys)
    const lengths = [3, 4, 5, 6, 7, 14].map((step) => {
      const placed = components.filter(({ itemId }) => getCatalogItem(itemId).tutorialStep <= step)
      return JSON.stringify(buildProjectThumbnail(settings, placed)).length
    })
    expect(Math.max(...lengths)).toBeLessThan(MAX_JSON_LENGTH)
  },
)

test("hundreds of loose parts stay under 12 kB", () => {
  const pads = Array.from({ length: 400 }, (_, index) =>
    createTestComponent("pad-footing", { center: [(index % 20) - 5, Math.floor(index / 20) - 5] }),
  )
  expect(JSON.stringify(buildProjectThumbnail(TEST_SETTINGS, pads)).length).toBeLessThan(
    MAX_JSON_LENGTH,
  )
})

test("a project with only a duct shows that duct", () => {
  const { paths } = buildProjectThumbnail(TEST_SETTINGS, [createTestComponent("supply-trunk-duct")])
  expect(paths.length).toBeGreaterThan(buildProjectThumbnail(TEST_SETTINGS, []).paths.length)
})

test("a thumbnail survives storage as JSON", () => {
  const thumbnail = buildProjectThumbnail(TEST_SETTINGS, [createTestComponent("roof-truss")])
  expect(sceneSchema.parse(JSON.parse(JSON.stringify(thumbnail)))).toEqual(thumbnail)
})

test("a finished house fills most of the thumbnail's width", () => {
  const { settings, components } = generateTestHouse(10, 12, 2)
  const houseWidthM = (settings.widthM + settings.depthM) * Math.cos(Math.PI / 6)
  expect(houseWidthM / buildProjectThumbnail(settings, components).bounds.w).toBeGreaterThan(0.7)
})
