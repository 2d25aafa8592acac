import { getItemNoun } from "@housewright/domain/catalog"
import { type Connection, listIssues, type ProjectDocument } from "@housewright/domain/commands"
import type { CheckResult } from "@housewright/domain/project"
import { formatCount } from "@housewright/domain/units"

import { createResultSheet, findWorstResult } from "./results"
import type { AppliedRun, FeedbackToast } from "./types"

function getComponentNoun(document: ProjectDocument, componentId: string): string {
  const component = document.analysis.index.componentsById.get(componentId)
  return component ? getItemNoun(component.itemId) : "component"
}

/** "2 strip footings", or a count of `mixedNoun` when the components are of several items. */
function formatComponentCount(
  document: ProjectDocument,
  componentIds: readonly string[],
  mixedNoun: string,
): string {
  const [noun = mixedNoun, otherNoun] = new Set(
    componentIds.map((id) => getComponentNoun(document, id)),
  )
  return formatCount(componentIds.length, otherNoun ? mixedNoun : noun)
}

function createConnectionToast({ outcome, document }: AppliedRun): FeedbackToast | undefined {
  const [firstConnection] = outcome.automaticConnections
  if (!firstConnection) return undefined
  const getOtherNoun = ({ componentId, targetId }: Connection): string =>
    getComponentNoun(document, outcome.componentIds.includes(componentId) ? targetId : componentId)
  const otherCount = outcome.automaticConnections.length - 1
  return {
    message: `Connected to ${getOtherNoun(firstConnection)}${otherCount > 0 ? ` and ${otherCount} more` : ""}`,
    action: {
      label: "Change",
      sheet: { name: "Connect", params: { componentId: firstConnection.componentId } },
    },
  }
}

function createOutcomeToast(
  document: ProjectDocument,
  flippedResults: readonly CheckResult[],
): FeedbackToast | undefined {
  const result = findWorstResult(flippedResults)
  if (!result || document.project.challenge?.hidesIssues) return undefined
  const likeIds = flippedResults
    .filter(({ outcome }) => outcome === result.outcome)
    .map(({ componentId }) => componentId)
  const verb = result.outcome === "fail" ? "fails" : "passes"
  return {
    message:
      likeIds.length > 1
        ? `${formatComponentCount(document, likeIds, "check")} now ${result.outcome}`
        : `The ${getComponentNoun(document, result.componentId)} now ${verb}`,
    action: { label: "View", sheet: createResultSheet(result) },
  }
}

function createNewIssuesToast({
  previousDocument,
  document,
}: AppliedRun): FeedbackToast | undefined {
  const previousIds = new Set(listIssues(previousDocument).flags.map(({ id }) => id))
  const newCount = listIssues(document).flags.filter(({ id }) => !previousIds.has(id)).length
  if (newCount === 0 || document.project.challenge?.hidesIssues) return undefined
  return {
    message: formatCount(newCount, "new issue"),
    action: { label: "View", sheet: { name: "Issues", params: undefined } },
  }
}

/** From a card the toast offers Undo, because Sequence opens cards too and has no toolbar. */
function createDeletionToast(run: AppliedRun, componentId: string): FeedbackToast {
  const { previousDocument, document, outcome, isFromSheet } = run
  const effect = createOutcomeToast(document, outcome.flippedResults) ?? createNewIssuesToast(run)
  const deletion = `Deleted the ${getComponentNoun(previousDocument, componentId)}`
  return {
    message: effect ? `${deletion}. ${effect.message}` : deletion,
    action: isFromSheet ? { label: "Undo" } : effect?.action,
  }
}

function listIdsMissingFrom(document: ProjectDocument, other: ProjectDocument): string[] {
  return document.components
    .map(({ id }) => id)
    .filter((id) => !other.analysis.index.componentsById.has(id))
}

/** What an undo or a redo changed may be on another storey, or hidden. */
function createHistoryToast({ command, previousDocument, document }: AppliedRun): FeedbackToast {
  const name = command.type === "undo" ? "Undo" : "Redo"
  const restoredIds = listIdsMissingFrom(document, previousDocument)
  const [verb, source, componentIds] =
    restoredIds.length > 0
      ? ["restored", document, restoredIds]
      : ["removed", previousDocument, listIdsMissingFrom(previousDocument, document)]
  const [firstId, secondId] = componentIds
  if (!firstId) return { message: command.type === "undo" ? "Change undone" : "Change redone" }
  const subject = secondId
    ? formatComponentCount(source, componentIds, "component")
    : `the ${getComponentNoun(source, firstId)}`
  return { message: `${name} ${verb} ${subject}` }
}

export function createToast(
  run: AppliedRun,
  flippedResults: readonly CheckResult[],
): FeedbackToast | undefined {
  const { command, document } = run
  if (command.type === "delete") return createDeletionToast(run, command.componentId)
  const isHistoryMove = command.type === "undo" || command.type === "redo"
  return (
    createOutcomeToast(document, flippedResults) ??
    (isHistoryMove ? createHistoryToast(run) : createConnectionToast(run))
  )
}
