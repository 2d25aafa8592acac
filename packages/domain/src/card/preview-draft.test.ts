import { createTestEditor } from "../../test/create-test-editor"
import { catalogItems } from "../catalog"
import { createDraft, withPath } from "../project"
import { listCardFields } from "./list-card-fields"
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

test("every check has a finite result at both ends of every numeric field", () => {
  const { document } = createTestEditor()
  const { project } = document
  const drafts = catalogItems
    .filter((item) => item.checkType)
    .flatMap((item) =>
      Object.values(
        listCardFields({ draft: createDraft(item.id, project), derivedInputs: {}, project }),
      ).flat(),
    )
    .filter((field) => field.type === "numeric")
    .flatMap((field) => [field.applyValue(field.min), field.applyValue(field.max)])
  const utilizations = drafts.map(
    (draft) => previewDraft(document, { draft, hasPosition: true }).evaluation.utilization,
  )
  expect(utilizations.filter((utilization) => !Number.isFinite(utilization))).toEqual([])
})
