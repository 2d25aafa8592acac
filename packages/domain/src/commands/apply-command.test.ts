import fc from "fast-check"

import { commandFactoryArbitrary } from "../../test/command-factory-arbitrary"
import { createTestEditor } from "../../test/create-test-editor"
import { analyzeHouse } from "../analysis"
import { findConflicts, type Overlap } from "../conflicts"

const commandFactories = fc.array(commandFactoryArbitrary, { minLength: 25, maxLength: 45 })

function runSequence(factories) {
  const editor = createTestEditor({ storeys: 2 })
  const componentsByCursor = [editor.document.components]
  for (const createCommand of factories) {
    editor.runCommand(createCommand(editor.document))
    componentsByCursor[editor.document.history.cursor] = editor.document.components
  }
  return { editor, componentsByCursor }
}

function expectForAnySequence(checkSequence) {
  const property = fc.property(commandFactories, (factories) =>
    checkSequence(runSequence(factories)),
  )
  fc.assert(property, { seed: 50, numRuns: 30 })
}

function listPairKeys(pairs: readonly Overlap[]) {
  return pairs.map((pair) => [pair.componentAId, pair.componentBId].sort().join()).sort()
}

test("the analysis equals a fresh one", () => {
  expectForAnySequence(({ editor: { document } }) => {
    const freshAnalysis = analyzeHouse(
      document.project,
      JSON.parse(JSON.stringify(document.components)),
    )
    expect(document.analysis.flags).toEqual(freshAnalysis.flags)
    expect([...document.resultsByComponentId.values()]).toMatchObject(freshAnalysis.results)
  })
})

test("the open and accepted records are exactly the overlaps", () => {
  expectForAnySequence(({ editor: { document } }) => {
    const records = document.conflicts.filter(
      ({ status }) => status === "open" || status === "reviewed",
    )
    expect(listPairKeys(records)).toEqual(
      listPairKeys(findConflicts(document.project, document.components)),
    )
  })
})

test("no connection or host refers to a missing component", () => {
  expectForAnySequence(({ editor }) => {
    const referencedIds = editor.document.components.flatMap(({ connectedTo, hostId }) =>
      connectedTo.concat(hostId ?? []),
    )
    expect(referencedIds.filter((id) => !editor.getComponent(id))).toEqual([])
  })
})

test("each undo and each redo restores the components in order", () => {
  expectForAnySequence(({ editor, componentsByCursor }) => {
    for (const type of ["undo", "redo"]) {
      while (editor.runCommand({ type }).status === "applied") {
        expect(editor.document.components).toEqual(
          componentsByCursor[editor.document.history.cursor],
        )
      }
    }
  })
})
