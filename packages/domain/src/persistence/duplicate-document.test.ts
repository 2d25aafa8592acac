import { createTestEditor } from "../../test/create-test-editor"
import { duplicateDocument } from "./duplicate-document"

test("a duplicate is the same house under a new id, with no history", () => {
  const editor = createTestEditor()
  editor.placeItem("strip-footing")
  const copy = duplicateDocument(editor.document, editor.context)
  expect(copy.project.id).not.toBe(editor.document.project.id)
  expect(copy).toMatchObject({
    project: { name: "Test copy" },
    components: editor.document.components,
    history: { entries: [] },
  })
})

test("a name at the limit is shortened to make room for the suffix", () => {
  const { document, context } = createTestEditor({ name: "🏠".repeat(60) })
  expect(duplicateDocument(document, context).project.name).toBe(`${"🏠".repeat(55)} copy`)
})
