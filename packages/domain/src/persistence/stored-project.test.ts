import { randomUUID } from "node:crypto"

import fc from "fast-check"

import { commandFactoryArbitrary } from "../../test/command-factory-arbitrary"
import { createTestComponent } from "../../test/create-test-component"
import { createTestContext } from "../../test/create-test-context"
import { createTestEditor } from "../../test/create-test-editor"
import storedProjectV1 from "../../test/fixtures/stored-project-v1.json"
import undoEntriesV1 from "../../test/fixtures/undo-entries-v1.json"
import { catalogItems } from "../catalog"
import { applyCommand, MAX_COMPONENT_COUNT } from "../commands"
import {
  parseStoredProject,
  restoreDocument,
  serializeProject,
  serializeUndoEntry,
} from "./stored-project"

const STORED_TEXT = JSON.stringify(storedProjectV1)
const ENTRY_TEXTS = undoEntriesV1.map((entry) => JSON.stringify(entry))

function openDocument(text: string, undoEntryTexts: (string | null)[]) {
  const { storedProject } = parseStoredProject(text)
  return restoreDocument(storedProject, undoEntryTexts, createTestContext("restored"))
}

test("a version 1 project opens with its results and their times", () => {
  const { project, resultsByComponentId, conflicts } = openDocument(STORED_TEXT, ENTRY_TEXTS)
  expect(project.name).toBe("Lake cabin")
  expect(resultsByComponentId.get("strip-footing-1")).toMatchObject({
    outcome: "fail",
    viewedAt: null,
  })
  expect(resultsByComponentId.get(conflicts[0]!.componentAId)?.viewedAt).toMatch(/^2026/)
})

test("a version 1 history can be undone and redone", () => {
  const document = openDocument(STORED_TEXT, ENTRY_TEXTS)
  const applyToDocument = (type) => applyCommand(document, { type }, createTestContext()).document
  expect(applyToDocument("undo").conflicts).toMatchObject([{ status: "open" }])
  expect(applyToDocument("redo").project.climateZone).toBe(6)
})

test("any document is the same after saving and opening", () => {
  const property = fc.property(
    fc.array(commandFactoryArbitrary, { minLength: 25 }),
    (factories) => {
      const editor = createTestEditor({ storeys: 2 })
      for (const createCommand of factories) editor.runCommand(createCommand(editor.document))
      const { analysis, ...saved } = editor.document
      const entryTexts = saved.history.entries.map(serializeUndoEntry)
      const opened = openDocument(serializeProject(editor.document), entryTexts)
      expect(opened).toEqual({
        ...saved,
        analysis: expect.objectContaining({ flags: analysis.flags }),
      })
    },
  )
  fc.assert(property, { seed: 11, numRuns: 20 })
})

test.each([
  ["missing", null],
  ["cut off", ENTRY_TEXTS[1]!.slice(0, 40)],
  ["from another revision", ENTRY_TEXTS[0]!],
])("a history with an entry that is %s is dropped, and the house is kept", (_name, entryText) => {
  const document = openDocument(STORED_TEXT, [ENTRY_TEXTS[0]!, entryText, ENTRY_TEXTS[2]!])
  expect(document.history).toEqual({ entries: [], cursor: 0 })
  expect(document.components).toEqual(storedProjectV1.components)
})

test.each([
  ["is empty", ""],
  ["is cut off", STORED_TEXT.slice(0, -20)],
  ["is not a project", '{"schemaVersion":1}'],
  ["has an unknown item", STORED_TEXT.replace('"itemId":"beam"', '"itemId":"moat"')],
  ["has an unknown section", STORED_TEXT.replace("lvl-3-18", "lvl-9-99")],
  ["has an unknown climate zone", STORED_TEXT.replace('"climateZone":4', '"climateZone":9')],
])("a value that %s is unreadable", (_name, text) => {
  expect(parseStoredProject(text)).toEqual({ status: "unreadable" })
})

test("a later version is reported as newer, whatever its fields", () => {
  expect(parseStoredProject('{"schemaVersion":2,"house":{}}')).toEqual({ status: "newer" })
})

test("a full project of the largest checked component stays under 1.8 MB", () => {
  const [largest] = catalogItems
    .filter((item) => item.checkType !== null)
    .map((item) =>
      createTestComponent(item.id, {
        center: [10.123456, 10.123456],
        inputs: Object.fromEntries(item.inputSchema.map((input) => [input.name, input.max])),
        selectedOptions: Object.fromEntries(
          item.optionSchema.map((option) => [option.name, option.default]),
        ),
        connectedTo: item.connections.map(() => randomUUID()),
        hostId: item.hosts.length > 0 ? randomUUID() : undefined,
      }),
    )
    .sort((first, second) => JSON.stringify(second).length - JSON.stringify(first).length)
  const components = Array.from({ length: MAX_COMPONENT_COUNT }, () => ({
    ...largest,
    id: randomUUID(),
  }))
  const editor = createTestEditor({ components })
  editor.runCommand({ type: "markResultsViewed", componentIds: components.map(({ id }) => id) })

  expect(editor.document.resultsByComponentId.size).toBe(MAX_COMPONENT_COUNT)
  expect(serializeProject(editor.document).length).toBeLessThan(1_800_000)
})
