import { createTestComponent } from "../../test/create-test-component"
import { createTestEditor } from "../../test/create-test-editor"
import { translateComponent, withInputs } from "../project"

function createViewedFooting() {
  const editor = createTestEditor()
  const footingId = editor.placeItem("strip-footing")
  editor.runCommand({ type: "markResultsViewed", componentIds: [footingId] })
  return {
    editor,
    footingId,
    getResult: () => editor.document.resultsByComponentId.get(footingId)!,
  }
}

test("viewing a result records the time once and makes no undo entry", () => {
  const { editor, footingId, getResult } = createViewedFooting()
  expect(getResult().viewedAt).not.toBeNull()
  expect(editor.document.history.entries).toHaveLength(1)
  expect(editor.runCommand({ type: "markResultsViewed", componentIds: [footingId] }).status).toBe(
    "unchanged",
  )
})

test("a result is kept while its inputs stay the same", () => {
  const { editor, footingId, getResult } = createViewedFooting()
  const result = getResult()
  editor.editComponent(footingId, (footing) => translateComponent(footing, { x: 1, y: 0 }))
  expect(getResult()).toBe(result)
})

test("a result with new inputs keeps its id, gets a new time and is unviewed", () => {
  const { editor, footingId, getResult } = createViewedFooting()
  const { id, ranAt } = getResult()
  editor.editComponent(footingId, (footing) => withInputs(footing, { widthM: 0.6 }))
  expect(getResult()).toMatchObject({ id, viewedAt: null })
  expect(getResult().ranAt).not.toBe(ranAt)
})

test("a placement reports another component's changed outcome", () => {
  const editor = createTestEditor()
  const componentId = editor.placeItem("branch-drain")
  const outcome = editor.runCommand({ type: "place", drafts: [createTestComponent("toilet")] })
  expect(outcome.flippedResults).toMatchObject([{ componentId, outcome: "fail" }])
})
