import { createTestEditor } from "../../test/create-test-editor"
import { createDraft, withPath } from "../project"
import { previewDraft } from "./preview-draft"

test("the preview of a moved beam equals the result of saving it", () => {
  const editor = createTestEditor()
  for (const x of [1, 3, 7]) editor.placeItem("post", { center: [x, 2] })
  const componentId = editor.placeItem("beam", {
    line: [
      [1, 2],
      [3, 2],
    ],
  })
  const draft = withPath(editor.getComponent(componentId), [
    { x: 1, y: 2 },
    { x: 7, y: 2 },
  ])

  const { evaluation, derivedInputs } = previewDraft(editor.document, {
    draft,
    componentId,
    hasPosition: true,
  })
  editor.editComponent(componentId, () => draft)

  expect(derivedInputs.spanM.value).toBe(4)
  expect(evaluation.inputs).toEqual(editor.document.resultsByComponentId.get(componentId).inputs)
})

test("a new panel takes the floor area of the house before it has a position", () => {
  const { document } = createTestEditor({ storeys: 2 })
  const draft = createDraft("service-panel", document.project)
  expect(
    previewDraft(document, { draft, hasPosition: false }).derivedInputs.floorAreaM2.value,
  ).toBe(240)
})

test("an item that the tutorial blocks is still checked", () => {
  const { document } = createTestEditor({ mode: "tutorial" })
  const draft = createDraft("beam", document.project)
  expect(previewDraft(document, { draft, hasPosition: true }).evaluation.outcome).toBe("pass")
})
