import { createTestComponent } from "../../test/create-test-component"
import { createTestEditor, getRejectionText } from "../../test/create-test-editor"
import { withInputs, withOptions, withoutInput } from "../project"
import { formatMessage } from "../units"

function hasSanitaryFlag({ analysis }) {
  return analysis.flags.some((flag) =>
    /no sanitary connection/i.test(formatMessage(flag.message, "metric")),
  )
}

test("an edit re-runs the check on the same component", () => {
  const editor = createTestEditor()
  const footingId = editor.placeItem("strip-footing", { inputs: { widthM: 0.3 } })
  editor.editComponent(footingId, (footing) => ({ ...footing, inputs: { widthM: 0.45 } }))
  expect(editor.document.components).toMatchObject([{ id: footingId, h: 0.45 }])
  expect(editor.document.resultsByComponentId.get(footingId)?.outcome).toBe("pass")
})

test("saving an untouched draft is unchanged", () => {
  const editor = createTestEditor()
  const footingId = editor.placeItem("strip-footing")
  const outcome = editor.editComponent(footingId, (footing) => withOptions(footing, {}))
  expect(outcome.status).toBe("unchanged")
  expect(editor.document.history.entries).toHaveLength(1)
})

test("a draft copied before a connection was made does not remove it", () => {
  const editor = createTestEditor()
  const sinkId = editor.placeItem("kitchen-sink")
  const staleDraft = editor.getComponent(sinkId)
  const stackId = editor.placeItem("drain-stack")
  editor.editComponent(sinkId, () => withInputs(staleDraft, { fixtureUnits: 3 }))
  expect(editor.getComponent(sinkId).connectedTo).toEqual([stackId])
})

test.each([
  ["changed", (beam) => withInputs(beam, { loadKnPerM: 1 }), "Load is fixed in this challenge."],
  ["cleared", (beam) => withoutInput(beam, "loadKnPerM"), "Load is fixed in this challenge."],
  ["left alone", (beam) => withOptions(beam, { section: "lvl-2-14" }), "applied"],
])("an edit with the locked input %s", (_name, createDraft, expectedText) => {
  const beam = createTestComponent("beam", { inputs: { loadKnPerM: 4 } })
  const editor = createTestEditor({ components: [beam], lockedInputs: ["loadKnPerM"] })
  expect(getRejectionText(editor.editComponent(beam.id, createDraft))).toBe(expectedText)
})

test("a command on a deleted component is rejected", () => {
  const outcome = createTestEditor().runCommand({ type: "delete", componentId: "missing" })
  expect(getRejectionText(outcome)).toBe("That component is no longer in the project.")
})

test("a deletion removes the component's result and flags", () => {
  const editor = createTestEditor()
  const componentId = editor.placeItem("strip-footing", { inputs: { widthM: 0.3 } })
  editor.runCommand({ type: "delete", componentId })
  expect(editor.document.resultsByComponentId.size).toBe(0)
  expect(editor.document.analysis.flags).toEqual([])
})

test("a sink's connection and flag follow a delete, an undo and a second delete of its drain", () => {
  const editor = createTestEditor()
  const stackId = editor.placeItem("drain-stack")
  const sinkId = editor.placeItem("kitchen-sink")
  const deletion = { type: "delete", componentId: stackId } as const
  const states = [deletion, { type: "undo" } as const, deletion].map((command) => {
    editor.runCommand(command)
    return [editor.getComponent(sinkId).connectedTo, hasSanitaryFlag(editor.document)]
  })
  expect(states).toEqual([
    [[], true],
    [[stackId], false],
    [[], true],
  ])
})

test("an inverter size typed on the array overrules the one on its inverter", () => {
  const editor = createTestEditor()
  editor.placeItem("solar-inverter", { inputs: { inverterKwAc: 4 } })
  const arrayId = editor.placeItem("solar-array")
  editor.editComponent(arrayId, (array) => withInputs(array, { inverterKwAc: 5 }))
  expect(editor.document.analysis.results.map(({ outcome }) => outcome)).toEqual(["pass", "pass"])
})
