import { createTestEditor, getRejectionText } from "../../test/create-test-editor"

const CHALLENGE = {
  challengeId: "cottage",
  revealedHintCount: 1,
  hidesIssues: false,
  solvedAt: null,
}

test.each([{ name: "Cabin" }, { units: "imperial" }, { challenge: CHALLENGE }] as const)(
  "%j makes no undo entry and survives an undo",
  (changes) => {
    const editor = createTestEditor()
    editor.placeItem("room")
    editor.runCommand({ type: "updateProject", changes })
    editor.runCommand({ type: "undo" })
    expect(editor.document).toMatchObject({ project: changes, components: [] })
  },
)

test("switching units changes no component and no result", () => {
  const editor = createTestEditor()
  editor.placeItem("strip-footing", { inputs: { widthM: 0.3 } })
  const { components, resultsByComponentId } = editor.document
  editor.runCommand({ type: "updateProject", changes: { units: "imperial" } })
  expect(editor.document.components).toBe(components)
  expect(editor.document.resultsByComponentId).toEqual(resultsByComponentId)
})

test("a colder climate zone re-runs the checks and can be undone", () => {
  const editor = createTestEditor({ climateZone: 1 })
  const componentId = editor.placeItem("wall-assembly", {
    layers: [{ materialId: "fiberglass-batt", thicknessM: 0.1397 }],
  })
  const outcome = editor.runCommand({ type: "updateProject", changes: { climateZone: 8 } })
  expect(outcome.flippedResults).toMatchObject([{ componentId, outcome: "fail" }])

  editor.runCommand({ type: "undo" })
  expect(editor.document.project.climateZone).toBe(1)
})

test("the lot keeps its setbacks when the footprint changes", () => {
  const editor = createTestEditor()
  const lotId = editor.placeItem("lot-boundary", { area: [-3, -3, 16, 18] })
  editor.runCommand({ type: "updateProject", changes: { widthM: 5 } })
  expect(editor.getComponent(lotId)).toMatchObject({ x: -3, w: 11, h: 18 })
})

test.each([
  [{ storeys: 2 }, /fixed once something beyond the lot/],
  [{ climateZone: 2 }, /fixed in this challenge/],
  [{ name: "  " }, /Enter a name/],
  [{ mode: "tutorial" }, /began as a free build/],
  [{ name: " Test ", widthM: 10 }, /^unchanged$/],
] as const)("%j is not applied", (changes, expectedText) => {
  const editor = createTestEditor({ lockedInputs: ["climateZone"] })
  editor.placeItem("room")
  expect(getRejectionText(editor.runCommand({ type: "updateProject", changes }))).toMatch(
    expectedText,
  )
})

test.each([{ widthM: 3.9 }, { depthM: 30.1 }, { storeys: 4 }, { climateZone: 4.5 }])(
  "%j is out of range",
  (changes) => {
    expect(createTestEditor().runCommand({ type: "updateProject", changes }).status).toBe(
      "rejected",
    )
  },
)
