import { createTestEditor } from "../../test/create-test-editor"
import { getCatalogItem } from "../catalog"
import { createTargetDraft } from "./create-target-draft"

test("the stack for an upstairs toilet reaches the building drain below it", () => {
  const editor = createTestEditor({ storeys: 2 })
  const toiletId = editor.placeItem("toilet", { storey: 2, center: [3, 2] })
  const [drainConnection] = getCatalogItem("toilet").connections

  const draft = createTargetDraft(editor.document, editor.getComponent(toiletId), drainConnection)
  editor.runCommand({ type: "place", drafts: [draft], servedComponentId: toiletId })
  const drainId = editor.placeItem("building-drain", {
    line: [
      [3, 1.5],
      [3, 12],
    ],
  })

  expect(draft).toMatchObject({ itemId: "drain-stack", storey: 1, endStorey: 2 })
  expect(editor.document.resultsByComponentId.get(drainId).inputs).toMatchObject({
    fixtureUnits: 3,
    servesToilet: true,
  })
})
