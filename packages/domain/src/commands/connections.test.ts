import { createTestEditor, getRejectionText } from "../../test/create-test-editor"
import { getCatalogItem } from "../catalog"
import { listConnections } from "./connections"
import { createTargetDraft } from "./create-target-draft"
import { listIssues } from "./list-issues"

function createSinkWithStacks() {
  const editor = createTestEditor()
  const farId = editor.placeItem("drain-stack", { center: [9, 9] })
  const nearId = editor.placeItem("drain-stack", { center: [4, 2] })
  return {
    editor,
    farId,
    nearId,
    componentId: editor.placeItem("kitchen-sink", { center: [2, 2] }),
  }
}

function createFirstTargetDraft(editor, componentId) {
  const component = editor.getComponent(componentId)
  return createTargetDraft(
    editor.document,
    component,
    getCatalogItem(component.itemId).connections[0]!,
  )!
}

test("candidates are listed nearest first", () => {
  const { editor, farId, nearId, componentId } = createSinkWithStacks()
  const [drain] = listConnections(editor.document, editor.getComponent(componentId))
  expect(drain?.connectedTarget).toBeNull()
  expect(drain?.candidates.map(({ component }) => component.id)).toEqual([nearId, farId])
})

test("connecting replaces the connection of the same kind and keeps the others", () => {
  const { editor, farId, nearId, componentId } = createSinkWithStacks()
  const pipeId = editor.placeItem("cold-water-pipe")
  for (const targetId of [farId, pipeId, nearId])
    editor.runCommand({ type: "connect", componentId, targetId })
  expect(editor.getComponent(componentId).connectedTo).toEqual([pipeId, nearId])
})

test("an incompatible target is rejected", () => {
  const { editor, nearId, componentId } = createSinkWithStacks()
  const outcome = editor.runCommand({ type: "connect", componentId: nearId, targetId: componentId })
  expect(getRejectionText(outcome)).toBe("The drain stack cannot connect to the kitchen sink.")
})

test.each([
  ["kitchen-sink", "drain-stack"],
  ["branch-circuit", "service-panel"],
  ["supply-trunk-duct", "air-handler"],
] as const)("the target offered to a lone %s is a %s", (itemId, expectedItemId) => {
  const editor = createTestEditor()
  expect(createFirstTargetDraft(editor, editor.placeItem(itemId)).itemId).toBe(expectedItemId)
})

test("placing a distant stack for a sink connects it and clears the flag in one undo entry", () => {
  const editor = createTestEditor()
  const servedComponentId = editor.placeItem("kitchen-sink")
  const draft = { ...createFirstTargetDraft(editor, servedComponentId), x: 0 }
  editor.runCommand({ type: "place", drafts: [draft], servedComponentId })
  expect(listIssues(editor.document).issueCount).toBe(0)

  editor.runCommand({ type: "undo" })
  expect(editor.document.components).toMatchObject([{ id: servedComponentId, connectedTo: [] }])
})
