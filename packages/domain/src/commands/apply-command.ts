import { analyzeHouse } from "../analysis"
import type { Conflict, DomainContext, PlacedComponent, Project, UndoHistory } from "../project"
import { reconcileSolarInputs } from "../systems"
import { findFlippedResults, mergeResults } from "./check-results"
import { retestChangedConflicts } from "./conflict-records"
import { UNCHANGED } from "./document-change"
import type { CommandPlan, DocumentChange, DocumentContent } from "./document-change"
import { applyPatch } from "./document-patch"
import { planBatch } from "./plan-batch"
import { isOpenedByLatestEntry, planConflictResolution } from "./plan-conflict-resolution"
import { planConnection, planDisconnection } from "./plan-connection"
import { planDeletion } from "./plan-deletion"
import { planEdits } from "./plan-edits"
import { planDuplication, planPlacement } from "./plan-placement"
import { planProjectUpdate } from "./plan-project-update"
import type { Command, CommandOutcome, CommandResult, ProjectDocument } from "./types"
import { getLatestEntry, recordChange } from "./undo-history"

/** Completes a component that the learner placed or edited, with data from a later layer. */
type PrepareComponent = (component: PlacedComponent, project: Project) => PlacedComponent

const APPLIED = {
  status: "applied",
  componentIds: [],
  openedConflictIds: [],
  automaticConnections: [],
  flippedResults: [],
} satisfies CommandOutcome

function changeComponents(
  { components, analysis }: ProjectDocument,
  change: DocumentChange,
): readonly PlacedComponent[] {
  if (change.components.length === 0 && change.deletedIds.length === 0) return components
  const { componentsById } = analysis.index
  const nextComponents = [...components]
  for (const component of change.components) {
    const original = componentsById.get(component.id)
    if (original) nextComponents[components.indexOf(original)] = component
    else nextComponents.push(component)
  }
  if (change.deletedIds.length === 0) return nextComponents
  const deletedIds = new Set(change.deletedIds)
  return nextComponents.filter((component) => !deletedIds.has(component.id))
}

function createNextRevision(
  document: ProjectDocument,
  { project, components, conflicts }: DocumentContent,
  history: UndoHistory,
  timestamp: string,
): ProjectDocument {
  const analysis = analyzeHouse(project, components, document.analysis)
  return {
    revision: document.revision + 1,
    project: { ...project, updatedAt: timestamp },
    components,
    conflicts,
    resultsByComponentId: mergeResults(document.resultsByComponentId, analysis.results, timestamp),
    history,
    analysis,
  }
}

function getOpenConflictIds(conflicts: readonly Conflict[]): string[] {
  return conflicts.filter(({ status }) => status === "open").map(({ id }) => id)
}

function preparePlan(
  { project }: ProjectDocument,
  plan: CommandPlan,
  prepareComponent: PrepareComponent,
): CommandPlan {
  if (plan.status !== "planned") return plan
  const components = plan.components.map((component) => prepareComponent(component, project))
  return { ...plan, components }
}

function commitPlan(
  document: ProjectDocument,
  plan: CommandPlan,
  context: DomainContext,
): CommandResult {
  if (plan.status !== "planned") return { document, outcome: plan }

  const change = {
    ...plan,
    components: reconcileSolarInputs(document.analysis.index, plan.components),
  }
  const project = { ...document.project, ...change.projectChanges }
  const components = changeComponents(document, change)
  const conflicts = retestChangedConflicts({ ...document, project, components }, change, context)
  const content = { project, components, conflicts }
  const history = recordChange(document, content, change)
  const nextDocument = createNextRevision(document, content, history, context.getTimestamp())

  const previouslyOpenIds = new Set(getOpenConflictIds(document.conflicts))
  const outcome: CommandOutcome = {
    status: "applied",
    componentIds: change.subjectIds,
    openedConflictIds: getOpenConflictIds(conflicts).filter((id) => !previouslyOpenIds.has(id)),
    automaticConnections: change.automaticConnections,
    flippedResults: findFlippedResults(
      document.resultsByComponentId,
      nextDocument.resultsByComponentId,
    ),
  }
  return { document: nextDocument, outcome }
}

function moveHistoryCursor(
  document: ProjectDocument,
  direction: "undo" | "redo",
  context: DomainContext,
): CommandResult {
  const { entries, cursor } = document.history
  const isUndo = direction === "undo"
  const patch = isUndo ? getLatestEntry(document.history)?.before : entries[cursor]?.after
  if (!patch) return { document, outcome: UNCHANGED }

  const history = { entries, cursor: isUndo ? cursor - 1 : cursor + 1 }
  const content = applyPatch(document, patch)
  const nextDocument = createNextRevision(document, content, history, context.getTimestamp())
  const flippedResults = findFlippedResults(
    document.resultsByComponentId,
    nextDocument.resultsByComponentId,
  )
  return { document: nextDocument, outcome: { ...APPLIED, flippedResults } }
}

function markResultsViewed(
  document: ProjectDocument,
  componentIds: readonly string[],
  context: DomainContext,
): CommandResult {
  const unviewedResults = componentIds
    .flatMap((componentId) => document.resultsByComponentId.get(componentId) ?? [])
    .filter((result) => result.viewedAt === null)
  if (unviewedResults.length === 0) return { document, outcome: UNCHANGED }

  const viewedAt = context.getTimestamp()
  const resultsByComponentId = new Map(document.resultsByComponentId)
  for (const result of unviewedResults) {
    resultsByComponentId.set(result.componentId, { ...result, viewedAt })
  }
  return {
    document: { ...document, revision: document.revision + 1, resultsByComponentId },
    outcome: APPLIED,
  }
}

/** The only way to change a document. Any outcome but "applied" returns `document` itself. */
export function applyCommand(
  document: ProjectDocument,
  command: Command,
  context: DomainContext,
  prepareComponent: PrepareComponent = (component) => component,
): CommandResult {
  const commitLearnerPlan = (plan: CommandPlan): CommandResult =>
    commitPlan(document, preparePlan(document, plan, prepareComponent), context)
  switch (command.type) {
    case "place":
      return commitLearnerPlan(planPlacement(document, command, context))
    case "duplicate":
      return commitLearnerPlan(planDuplication(document, command.componentId, context))
    case "edit":
      return commitLearnerPlan(planEdits(document, command.edits))
    case "delete":
      return commitPlan(document, planDeletion(document, command.componentId), context)
    case "connect":
      return commitPlan(document, planConnection(document, command), context)
    case "disconnect":
      return commitPlan(document, planDisconnection(document, command), context)
    case "resolveConflict":
      return command.resolution === "undo" && isOpenedByLatestEntry(document, command.conflictId)
        ? moveHistoryCursor(document, "undo", context)
        : commitPlan(document, planConflictResolution(document, command), context)
    case "updateProject":
      return commitPlan(document, planProjectUpdate(document, command.changes), context)
    case "applyBatch":
      return commitPlan(document, planBatch(document, command), context)
    case "markResultsViewed":
      return markResultsViewed(document, command.componentIds, context)
    case "undo":
    case "redo":
      return moveHistoryCursor(document, command.type, context)
  }
}
