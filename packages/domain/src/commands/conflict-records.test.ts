import { createTestComponent } from "../../test/create-test-component"
import { createTestEditor, getRejectionText } from "../../test/create-test-editor"
import { translateComponent } from "../project"
import { listIssues } from "./list-issues"
import { findConflictDetails } from "./plan-conflict-resolution"

const GIRDER = {
  line: [
    [0, 6],
    [10, 6],
  ],
} as const
const ACROSS_GIRDER = {
  line: [
    [5, 4],
    [5, 8],
  ],
} as const

function createConflict(ductFields = {}, options = {}) {
  const editor = createTestEditor(options)
  const beamId = editor.placeItem("beam", GIRDER)
  const ductId = editor.placeItem("supply-trunk-duct", { ...ACROSS_GIRDER, ...ductFields })
  const conflictId = editor.document.conflicts[0]!.id
  return {
    editor,
    beamId,
    ductId,
    conflictId,
    listStatuses: () => editor.document.conflicts.map(({ status }) => status),
    resolveConflict: (resolution) =>
      editor.runCommand({ type: "resolveConflict", conflictId, resolution }),
    moveSouth: (componentId, y) =>
      editor.editComponent(componentId, (moved) => translateComponent(moved, { x: 0, y })),
  }
}

test("a placement reports only the conflicts that it opened", () => {
  const { editor } = createConflict()
  const drafts = [
    createTestComponent("beam", {
      line: [
        [0, 7],
        [10, 7],
      ],
    }),
  ]
  const outcome = editor.runCommand({ type: "place", drafts })
  expect(outcome.openedConflictIds).toEqual([editor.document.conflicts[1]!.id])
})

test("Undo removes the duct and keeps the record as undone", () => {
  const { editor, beamId, resolveConflict } = createConflict()
  resolveConflict("undo")
  expect(editor.document.components.map(({ id }) => id)).toEqual([beamId])
  expect(listIssues(editor.document).resolvedConflicts).toMatchObject([
    { status: "undone", itemAId: "supply-trunk-duct", itemBId: "beam" },
  ])
})

test("Undo after other work removes the duct and keeps that work", () => {
  const { editor, beamId, resolveConflict, listStatuses } = createConflict()
  const roomId = editor.placeItem("room")
  resolveConflict("undo")
  expect(editor.document.components.map(({ id }) => id)).toEqual([beamId, roomId])
  expect(listStatuses()).toEqual(["undone"])
})

test("a second Undo of the same conflict changes nothing", () => {
  const { resolveConflict } = createConflict()
  resolveConflict("undo")
  expect(resolveConflict("undo").status).toBe("unchanged")
})

test("Undo of a conflict that a move opened reverts the move", () => {
  const { editor, ductId, conflictId, moveSouth, resolveConflict, listStatuses } = createConflict()
  moveSouth(ductId, 3)
  const clearDuct = editor.getComponent(ductId)
  expect(moveSouth(ductId, -3).openedConflictIds).toEqual([conflictId])
  expect(findConflictDetails(editor.document, conflictId)?.undoDescription).toMatch(/^Put the/)

  resolveConflict("undo")
  expect(editor.getComponent(ductId)).toBe(clearDuct)
  expect(listStatuses()).toEqual(["rerouted"])
})

test("toolbar undo marks the record undone, and redo reopens it", () => {
  const { editor, listStatuses } = createConflict()
  editor.runCommand({ type: "undo" })
  expect(listStatuses()).toEqual(["undone"])
  editor.runCommand({ type: "redo" })
  expect(listStatuses()).toEqual(["open"])
})

test("deleting the obstacle marks the record undone", () => {
  const { editor, beamId, listStatuses } = createConflict()
  editor.runCommand({ type: "delete", componentId: beamId })
  expect(listStatuses()).toEqual(["undone"])
})

test("Reroute applies its preview and can be undone", () => {
  const { editor, ductId, conflictId, resolveConflict, listStatuses } = createConflict()
  const { reroute } = findConflictDetails(editor.document, conflictId)!
  resolveConflict("reroute")
  expect(editor.getComponent(ductId)).toEqual(reroute.preview)
  expect(listStatuses()).toEqual(["rerouted"])

  editor.runCommand({ type: "undo" })
  expect(listStatuses()).toEqual(["open"])
})

test("a Resize that still overlaps stays open and makes Reroute possible", () => {
  const { resolveConflict, listStatuses } = createConflict({
    selectedOptions: { ductSize: "round-14" },
  })
  expect(getRejectionText(resolveConflict("reroute"))).toMatch(/too deep/)
  resolveConflict("resize")
  expect(listStatuses()).toEqual(["open"])
  resolveConflict("reroute")
  expect(listStatuses()).toEqual(["rerouted"])
})

test("a Resize that clears the overlap records resized", () => {
  const { resolveConflict, listStatuses } = createConflict({
    line: [
      [3, 6.25],
      [7, 6.25],
    ],
  })
  resolveConflict("resize")
  expect(listStatuses()).toEqual(["resized"])
})

test("Resize cannot change a locked size", () => {
  const { resolveConflict } = createConflict({}, { lockedInputs: ["ductSize"] })
  expect(getRejectionText(resolveConflict("resize"))).toBe("Duct size is fixed in this challenge.")
})

test("an accepted conflict survives a new connection and reopens when a component moves", () => {
  const { editor, beamId, ductId, moveSouth, resolveConflict, listStatuses } = createConflict()
  resolveConflict("accept")
  const airHandlerId = editor.placeItem("air-handler", { center: [5, 4] })
  expect(editor.getComponent(ductId).connectedTo).toEqual([airHandlerId])
  expect(listStatuses()).toEqual(["reviewed"])

  moveSouth(beamId, 0.25)
  expect(listStatuses()).toEqual(["open"])
})

test("editing the obstacle of an open conflict keeps the duct as the one to remove", () => {
  const { editor, beamId, ductId, moveSouth } = createConflict()
  moveSouth(beamId, 0.25)
  expect(editor.document.conflicts).toMatchObject([{ componentAId: ductId, region: { y: 6.175 } }])
})

test("a new document records the conflicts of its starting components", () => {
  const components = [
    createTestComponent("beam", GIRDER),
    createTestComponent("return-duct", ACROSS_GIRDER),
  ]
  expect(listIssues(createTestEditor({ components }).document).openConflicts).toHaveLength(1)
})

test("only the latest 100 cleared records are kept", () => {
  const { editor } = createConflict()
  for (let count = 0; count < 105; count++) {
    editor.runCommand({
      type: "delete",
      componentId: editor.placeItem("return-duct", ACROSS_GIRDER),
    })
  }
  const { openConflicts, resolvedConflicts } = listIssues(editor.document)
  expect([openConflicts.length, resolvedConflicts.length]).toEqual([1, 100])
})
