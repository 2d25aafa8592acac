import type { ItemId } from "../src/catalog"
import { listIssues, type NewDocumentOptions } from "../src/commands"
import { selectByItemIds } from "../src/project"
import { createAdvanceCommand, createPlaceStepCommand, listStepResultGroups } from "../src/tutorial"
import { formatMessage } from "../src/units"
import { createTestContext } from "./create-test-context"
import { createTestEditor } from "./create-test-editor"

/** A test editor on a tutorial project, with the actions of the banner and the review. */
export function createTestTutorial(options: Partial<NewDocumentOptions> = {}) {
  const editor = createTestEditor({ mode: "tutorial", ...options })
  // The prefix keeps these ids apart from those that an app test creates later.
  const context = createTestContext("tutorial")

  function placeStep() {
    return editor.runCommand(createPlaceStepCommand(editor.document, context))
  }

  function finishStep() {
    placeStep()
    const componentIds = listStepResultGroups(editor.document).flatMap(({ components }) =>
      components.map(({ id }) => id),
    )
    editor.runCommand({ type: "markResultsViewed", componentIds })
    editor.runCommand(createAdvanceCommand(editor.document, context)!)
  }

  return Object.assign(editor, {
    placeStep,
    finishStep,
    /** Finishes every step from the current one to `lastStepNumber`. */
    finishThroughStep(lastStepNumber: number) {
      for (let step = editor.document.project.tutorialStep; step <= lastStepNumber; step++)
        finishStep()
    },
    listComponents(itemId: ItemId) {
      return selectByItemIds(editor.document.analysis.index, [itemId])
    },
    /** Open flags, open conflicts, failed checks and references to absent components, as text. */
    listFaults() {
      const { components, analysis } = editor.document
      const { flags, openConflicts } = listIssues(editor.document)
      return [
        ...flags.map(({ message }) => formatMessage(message, "metric")),
        ...openConflicts.map(({ itemAId, itemBId }) => `${itemAId} overlaps ${itemBId}`),
        ...analysis.results
          .filter(({ outcome }) => outcome === "fail")
          .map(({ componentId }) => `${editor.getComponent(componentId).itemId} fails`),
        ...components
          .flatMap(({ connectedTo, hostId }) => (hostId ? [...connectedTo, hostId] : connectedTo))
          .filter((id) => !analysis.index.componentsById.has(id))
          .map((id) => `${id} is dangling`),
      ]
    },
  })
}
