import { createTestComponent } from "../../test/create-test-component"
import { createTestEditor } from "../../test/create-test-editor"

const UNDO = { type: "undo" } as const
const REDO = { type: "redo" } as const
const EMPTY_BATCH = {
  type: "applyBatch",
  components: [],
  deletedIds: [],
  projectChanges: {},
} as const

test("undo and redo with no entry are unchanged", () => {
  const editor = createTestEditor()
  expect([UNDO, REDO].map((command) => editor.runCommand(command).status)).toEqual([
    "unchanged",
    "unchanged",
  ])
})

test("undoing a deletion restores the component at its index", () => {
  const editor = createTestEditor()
  const componentIds = [
    editor.placeItem("room"),
    editor.placeItem("room"),
    editor.placeItem("room"),
  ]
  editor.runCommand({ type: "delete", componentId: componentIds[1]! })
  editor.runCommand(UNDO)
  expect(editor.document.components.map(({ id }) => id)).toEqual(componentIds)
})

test("a new action clears redo", () => {
  const editor = createTestEditor()
  editor.placeItem("room")
  editor.runCommand(UNDO)
  editor.placeItem("stair")
  expect(editor.runCommand(REDO).status).toBe("unchanged")
})

test("only the last 50 actions can be undone", () => {
  const editor = createTestEditor()
  for (let count = 0; count < 53; count++) editor.placeItem("soil-test-pit")
  for (let count = 0; count < 53; count++) editor.runCommand(UNDO)
  expect(editor.document.components).toHaveLength(3)
})

test("an entry holds only what changed", () => {
  const editor = createTestEditor({ components: [createTestComponent("room")] })
  const componentId = editor.placeItem("toilet")
  expect(editor.document.history.entries[0]?.before).toEqual({
    componentsById: { [componentId]: null },
    componentIndexesById: {},
    conflictsById: {},
    project: {},
  })
})

test("an amended batch is one entry with a new seq, which undo and redo apply whole", () => {
  const editor = createTestEditor({ mode: "tutorial" })
  const components = [createTestComponent("lot-boundary"), createTestComponent("silt-fence")]
  editor.runCommand({ ...EMPTY_BATCH, components })
  editor.runCommand({ ...EMPTY_BATCH, projectChanges: { tutorialStep: 2 }, amendsLastEntry: true })
  expect(editor.document.history.entries.map(({ seq }) => seq)).toEqual([2])

  editor.runCommand(UNDO)
  expect(editor.document).toMatchObject({ components: [], project: { tutorialStep: 1 } })
  editor.runCommand(REDO)
  expect(editor.document).toMatchObject({ components, project: { tutorialStep: 2 } })
})
