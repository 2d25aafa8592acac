import { createTestEditor } from "../../test/create-test-editor"
import { listNextItems } from "./list-next-items"

function listNextItemIds(...placedItemIds) {
  const editor = createTestEditor()
  for (const itemId of placedItemIds) editor.placeItem(itemId)
  return listNextItems(editor.document).map((item) => item.id)
}

test("an empty project starts with the lot", () => {
  expect(listNextItemIds()).toEqual(["lot-boundary"])
})

test("it lists what the placed items make possible, in build order", () => {
  expect(listNextItemIds("lot-boundary", "utility-locate")).toEqual(["soil-test-pit", "silt-fence"])
})

test("after an out-of-order placement, the first item leads to its prerequisite", () => {
  expect(listNextItemIds("lot-boundary", "strip-footing")[0]).toBe("utility-locate")
})

test("following it builds one kind of house to the end, with no missing prerequisite", () => {
  const editor = createTestEditor()
  const ruleIds = new Set()
  while (listNextItems(editor.document).length > 0) {
    editor.placeItem(listNextItems(editor.document)[0].id)
    for (const flag of editor.document.analysis.flags) ruleIds.add(flag.ruleId)
  }
  const itemIds = editor.document.components.map(({ itemId }) => itemId)
  expect(itemIds.at(-1)).toBe("final-inspection")
  expect(itemIds.filter((itemId) => /slab|rafter/.test(itemId))).toEqual([])
  expect(ruleIds).not.toContain("missing-prerequisite")
})
