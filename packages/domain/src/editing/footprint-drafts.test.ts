import { TEST_SETTINGS } from "../../test/create-test-component"
import { createDraft, getLengthM, withInputs } from "../project"
import { canFollowPerimeter, createFootprintDraft, createPerimeterDrafts } from "./footprint-drafts"

const settings = { ...TEST_SETTINGS, widthM: 8.4, depthM: 6.6 }

test("perimeter drafts form a closed loop on the footprint", () => {
  const drafts = createPerimeterDrafts(createDraft("exterior-stud-wall", settings), settings)
  expect(drafts.map(getLengthM)).toEqual([8.4, 6.6, 8.4, 6.6])
  expect(drafts[3].path[1]).toEqual(drafts[0].path[0])
})

test("perimeter drafts keep the typed inputs", () => {
  const footing = withInputs(createDraft("strip-footing", settings), { widthM: 0.61 })
  const widths = createPerimeterDrafts(footing, settings).map(({ inputs }) => inputs.widthM)
  expect(widths).toEqual([0.61, 0.61, 0.61, 0.61])
})

test("a silt fence surrounds the house at a distance", () => {
  const [northFence] = createPerimeterDrafts(createDraft("silt-fence", settings), settings)
  expect(northFence.path[0]).toEqual({ x: -2.5, y: -2.5 })
})

test("a footprint draft covers the footprint exactly", () => {
  const subfloor = createFootprintDraft(createDraft("subfloor", settings), settings)
  expect(subfloor).toMatchObject({ x: 0, y: 0, w: 8.4, h: 6.6 })
})

test.each([
  ["strip-footing", true],
  ["exterior-stud-wall", true],
  ["partition-wall", false],
  ["beam", false],
  ["supply-trunk-duct", false],
  ["toilet", false],
])("canFollowPerimeter(%s) is %s", (itemId, expected) => {
  expect(canFollowPerimeter(itemId)).toBe(expected)
})
