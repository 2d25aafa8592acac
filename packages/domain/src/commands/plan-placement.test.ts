import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { createTestEditor, getRejectionText } from "../../test/create-test-editor"
import { catalogItems } from "../catalog"
import { intersectRectangles } from "../geometry"
import { createDraft } from "../project"
import { MAX_COMPONENT_COUNT } from "./validate-project"

test.each([4, 30])(
  "every catalog item is placed with its defaults on a %d m footprint",
  (sideM) => {
    const settings = { ...TEST_SETTINGS, widthM: sideM, depthM: sideM }
    const refusedItems = catalogItems.filter(({ id }) => {
      const command = { type: "place", drafts: [createDraft(id, settings)] } as const
      return createTestEditor(settings).runCommand(command).status !== "applied"
    })
    expect(refusedItems.map(({ id }) => id)).toEqual([])
  },
)

test("a failing component is saved at once with its unviewed result", () => {
  const editor = createTestEditor()
  const footingId = editor.placeItem("strip-footing", { inputs: { widthM: 0.3 } })
  expect(editor.document.resultsByComponentId.get(footingId)).toMatchObject({
    outcome: "fail",
    viewedAt: null,
  })
})

test.each([
  [
    "strip-footing",
    { inputs: { allowablePressureKpa: 49 } },
    "Soil pressure must be from 50 kPa to 300 kPa.",
  ],
  ["strip-footing", { inputs: { wallLoadKnPerM: Number.NaN } }, "Wall load must be from"],
  ["strip-footing", { inputs: { colour: 1 } }, "There is no input called “colour”."],
  ["branch-circuit", { inputs: { breakerRatingA: 17 } }, "Breaker must be a standard size."],
  ["toilet", { selectedOptions: { facing: "up" } }, "Faces cannot be “up”."],
  ["toilet", { storey: 2 }, "This house has no storey 2."],
  ["drain-stack", { endStorey: 3 }, "This house has no storey 3."],
  ["toilet", { center: [17, 5] }, "outside the site"],
  [
    "beam",
    {
      line: [
        [1, 1],
        [1, 1],
      ],
    },
    "It needs a length.",
  ],
  [
    "beam",
    {
      line: [
        [1, 1],
        [2, 2],
      ],
    },
    "north–south or east–west",
  ],
  ["room", { area: [1, 1, -2, 3] }, "It needs a width and a depth."],
  [
    "wall-assembly",
    { layers: [{ materialId: "straw", thicknessM: 0.1 }] },
    "no material called “straw”",
  ],
] as const)("rejects a %s with %j and changes nothing", (itemId, fields, expectedText) => {
  const editor = createTestEditor()
  const { document } = editor
  const outcome = editor.runCommand({
    type: "place",
    drafts: [createTestComponent(itemId, fields)],
  })
  expect(getRejectionText(outcome)).toContain(expectedText)
  expect(editor.document).toBe(document)
})

test("the component after the limit gets a message", () => {
  const components = Array.from({ length: MAX_COMPONENT_COUNT - 1 }, () =>
    createTestComponent("soil-test-pit"),
  )
  const editor = createTestEditor({ components })
  const componentId = editor.placeItem("soil-test-pit")
  expect(getRejectionText(editor.runCommand({ type: "duplicate", componentId }))).toMatch(
    /holds up to 2,500 components/,
  )
})

test("a locked input cannot be typed on a new component", () => {
  const editor = createTestEditor({ lockedInputs: ["allowablePressureKpa"] })
  const draft = createTestComponent("strip-footing", { inputs: { allowablePressureKpa: 300 } })
  expect(getRejectionText(editor.runCommand({ type: "place", drafts: [draft] }))).toBe(
    "Soil pressure is fixed in this challenge.",
  )
})

test("a duplicate lies beside its original, with its locked values and no generator key", () => {
  const inputs = { allowablePressureKpa: 60 }
  const original = createTestComponent("strip-footing", { inputs, generatorKey: "footing/north" })
  const editor = createTestEditor({ components: [original], lockedInputs: Object.keys(inputs) })
  editor.runCommand({ type: "duplicate", componentId: original.id })

  const copy = editor.document.components[1]!
  expect(copy.inputs).toEqual(inputs)
  expect(copy.generatorKey).toBeUndefined()
  expect(intersectRectangles(copy, original)).toBeNull()
})

test("a duplicate at the edge of the canvas goes to the other side", () => {
  const editor = createTestEditor()
  const componentId = editor.placeItem("heat-pump", { center: [16, 18] })
  expect(editor.runCommand({ type: "duplicate", componentId }).status).toBe("applied")
})
