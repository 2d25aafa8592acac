import type { ItemId } from "../src/catalog"
import {
  applyCommand,
  type Command,
  createDocument,
  type NewDocumentOptions,
} from "../src/commands"
import type { ComponentDraft, PlacedComponent } from "../src/project"
import { addDesignLoads } from "../src/tutorial"
import { formatMessage } from "../src/units"
import { createTestComponent, TEST_SETTINGS } from "./create-test-component"
import { createTestContext } from "./create-test-context"

/** Holds a document and applies commands to it, as the app's store does. */
export function createTestEditor(options: Partial<NewDocumentOptions> = {}) {
  const context = createTestContext()
  let document = createDocument(
    { name: "Test", mode: "free", units: "metric", ...TEST_SETTINGS, ...options },
    context,
  )

  function runCommand(command: Command) {
    const result = applyCommand(document, command, context, addDesignLoads)
    document = result.document
    return result.outcome
  }

  function getComponent(componentId: string) {
    return document.analysis.index.componentsById.get(componentId)!
  }

  return {
    context,
    get document() {
      return document
    },
    runCommand,
    getComponent,
    /** Returns the new component's id. */
    placeItem(itemId: ItemId, fields?: Parameters<typeof createTestComponent>[1]) {
      const outcome = runCommand({ type: "place", drafts: [createTestComponent(itemId, fields)] })
      if (outcome.status !== "applied") {
        throw new Error(`placing "${itemId}" gave ${JSON.stringify(outcome)}`)
      }
      return outcome.componentIds[0]!
    },
    editComponent(componentId: string, createDraft: (current: PlacedComponent) => ComponentDraft) {
      const draft = createDraft(getComponent(componentId))
      return runCommand({ type: "edit", edits: [{ componentId, draft }] })
    },
  }
}

/** The message of a rejected command, or its status when it was not rejected. */
export function getRejectionText(outcome: ReturnType<typeof applyCommand>["outcome"]) {
  return outcome.status === "rejected" ? formatMessage(outcome.message, "metric") : outcome.status
}
