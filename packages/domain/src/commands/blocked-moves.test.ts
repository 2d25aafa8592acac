import { createTestComponent } from "../../test/create-test-component"
import { createTestEditor } from "../../test/create-test-editor"
import { findBlockedMove, isItemLocked } from "./blocked-moves"

function advanceTutorial(editor, tutorialStep: number, itemIds = []) {
  const stepStatuses = editor.document.project.stepStatuses.map((status, index) =>
    index < tutorialStep - 1 ? "reviewed" : status,
  )
  editor.runCommand({
    type: "applyBatch",
    components: itemIds.map((itemId) => createTestComponent(itemId)),
    deletedIds: [],
    projectChanges: { tutorialStep, stepStatuses },
  })
}

function createTutorial(tutorialStep: number, itemIds = []) {
  const editor = createTestEditor({ mode: "tutorial" })
  advanceTutorial(editor, tutorialStep, itemIds)
  return editor
}

test("a missing prerequisite is reported before the step lock", () => {
  const editor = createTutorial(4)
  expect(
    editor.runCommand({ type: "place", drafts: [createTestComponent("floor-joist")] }),
  ).toEqual({
    status: "blocked",
    blockedMove: {
      cause: "prerequisite",
      itemId: "floor-joist",
      missingPrerequisites: [
        {
          alternatives: ["foundation-wall", "sill-plate"],
          reason: expect.stringMatching(/rest on/),
        },
      ],
    },
  })
  expect(editor.document.components).toEqual([])
})

test("a later step's item is locked once its prerequisites exist", () => {
  const { document } = createTutorial(4, ["foundation-wall"])
  expect(findBlockedMove(document, "floor-joist")?.cause).toBe("laterStep")
})

test("the current step's item can be placed", () => {
  expect(
    findBlockedMove(createTutorial(4, ["footing-trench"]).document, "strip-footing"),
  ).toBeNull()
})

test("free build never blocks", () => {
  expect(findBlockedMove(createTestEditor().document, "floor-joist")).toBeNull()
})

test("an earlier step's item is open only until its deleted component is replaced", () => {
  const editor = createTutorial(5, ["footing-trench", "strip-footing", "strip-footing"])
  expect(findBlockedMove(editor.document, "strip-footing")?.cause).toBe("earlierStep")

  editor.runCommand({ type: "delete", componentId: editor.document.components[1]!.id })
  advanceTutorial(editor, 6)
  expect(isItemLocked(editor.document, "strip-footing")).toBe(false)

  editor.placeItem("strip-footing")
  expect(isItemLocked(editor.document, "strip-footing")).toBe(true)
})

test("the items of a skipped step are open", () => {
  const editor = createTestEditor({ mode: "tutorial" })
  editor.runCommand({ type: "updateProject", changes: { tutorialStep: 4 } })
  expect(findBlockedMove(editor.document, "lot-boundary")).toBeNull()
})
