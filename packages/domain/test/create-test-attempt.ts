import type { ItemId } from "../src/catalog"
import { type Challenge, createChallengeDocument, evaluateChallenge } from "../src/challenges"
import type { Command } from "../src/commands"
import { createFootprintDraft, createPerimeterDrafts } from "../src/editing"
import {
  type ComponentDraft,
  createDraft,
  positionAt,
  translateComponent,
  withInputs,
  withOptions,
  withPath,
} from "../src/project"
import { formatMessage } from "../src/units"
import { createTestContext } from "./create-test-context"
import { createTestEditor } from "./create-test-editor"
import { findTestHint } from "./find-test-hint"

type Coordinates = [x: number, y: number]

function createPath(vertices: Coordinates[]) {
  return vertices.map(([x, y]) => ({ x, y }))
}

/** Plays a challenge with the commands that the screens send. A command that is not applied throws. */
export function createTestAttempt(challenge: Challenge) {
  const { project, components } = createChallengeDocument(challenge, "metric", createTestContext())
  const editor = createTestEditor({ ...project, challenge: project.challenge!, components })

  function runCommand(command: Exclude<Command, { type: "applyBatch" }>) {
    const outcome = editor.runCommand(command)
    if (outcome.status !== "applied")
      throw new Error(`"${command.type}" gave ${JSON.stringify(outcome)}`)
    return outcome.componentIds[0]!
  }

  function editComponent(
    componentId: string,
    createEdit: (current: ComponentDraft) => ComponentDraft,
  ) {
    runCommand({
      type: "edit",
      edits: [{ componentId, draft: createEdit(editor.getComponent(componentId)) }],
    })
  }

  const placeDrafts = (...drafts: ComponentDraft[]) => runCommand({ type: "place", drafts })
  const listUnmetGoals = () =>
    evaluateChallenge(editor.document)!.goals.filter((goal) => !goal.isMet)

  return {
    editor,
    runCommand,
    editComponent,
    listUnmetIds: () => listUnmetGoals().map((goal) => goal.id),
    /** The status of the first unmet goal. */
    getStatus: () => formatMessage(listUnmetGoals()[0]?.status ?? [], "metric"),
    getResult: (componentId: string) => editor.document.resultsByComponentId.get(componentId)!,
    listFlagIds: () => editor.document.analysis.flags.map((flag) => flag.id).sort(),
    setInputs: (componentId: string, inputs: Record<string, number>) =>
      editComponent(componentId, (current) => withInputs(current, inputs)),
    setOptions: (componentId: string, options: Record<string, string>) =>
      editComponent(componentId, (current) => withOptions(current, options)),
    setPath: (componentId: string, ...vertices: Coordinates[]) =>
      editComponent(componentId, (current) => withPath(current, createPath(vertices))),
    moveComponent: (componentId: string, [x, y]: Coordinates) =>
      editComponent(componentId, (current) => translateComponent(current, { x, y })),
    applyHint: (componentId: string) =>
      editComponent(
        componentId,
        (current) =>
          findTestHint(current, editor.document.analysis.getDerivedInputs(componentId), project)!
            .draft!,
      ),
    deleteComponent: (componentId: string) => runCommand({ type: "delete", componentId }),
    connectComponent: (componentId: string, targetId: string) =>
      runCommand({ type: "connect", componentId, targetId }),
    disconnectComponent: (componentId: string, targetId: string) =>
      runCommand({ type: "disconnect", componentId, targetId }),
    resolveConflict: (resolution: "reroute" | "accept") =>
      runCommand({
        type: "resolveConflict",
        conflictId: editor.document.conflicts.find(({ status }) => status === "open")!.id,
        resolution,
      }),
    placePoint: (itemId: ItemId, [x, y]: Coordinates, storey = 1) =>
      placeDrafts(positionAt(createDraft(itemId, project, storey), { x, y })),
    placeLine: (itemId: ItemId, start: Coordinates, end: Coordinates, storey = 1) =>
      placeDrafts(withPath(createDraft(itemId, project, storey), createPath([start, end]))),
    fillFootprint: (itemId: ItemId) =>
      placeDrafts(createFootprintDraft(createDraft(itemId, project), project)),
    placeAroundPerimeter: (itemId: ItemId) =>
      placeDrafts(...createPerimeterDrafts(createDraft(itemId, project), project)),
  }
}

export type TestAttempt = ReturnType<typeof createTestAttempt>
