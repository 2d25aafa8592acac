import type {
  Command,
  CommandOutcome,
  Connection,
  ProjectDocument,
} from "@housewright/domain/commands"
import type { CheckResult } from "@housewright/domain/project"
import { getItemNoun } from "@housewright/domain/systems"
import { formatMessage } from "@housewright/domain/units"

import type { SheetRoute } from "@/hooks/use-sheet-navigation"
import type { HapticPattern } from "@/services/haptics"

interface FeedbackToast {
  readonly message: string
  readonly action?: { readonly label: string; readonly sheet: SheetRoute }
}

interface CommandFeedback {
  readonly sheet?: SheetRoute
  readonly toast?: FeedbackToast
  readonly haptic?: HapticPattern
}

interface CommandRun<Outcome extends CommandOutcome = CommandOutcome> {
  readonly command: Command
  readonly outcome: Outcome
  /** The document after the command. */
  readonly document: ProjectDocument
  /** An edit from a sheet changes inputs. One from the canvas is a drag. */
  readonly isFromSheet: boolean
}

type AppliedRun = CommandRun<Extract<CommandOutcome, { status: "applied" }>>

function getComponentNoun(document: ProjectDocument, componentId: string): string {
  const component = document.analysis.index.componentsById.get(componentId)
  return component ? getItemNoun(component.itemId) : "component"
}

function findWorstResult(results: readonly CheckResult[]): CheckResult | undefined {
  return results.find((result) => result.outcome === "fail") ?? results[0]
}

function createResultSheet({ componentId }: CheckResult): SheetRoute {
  return { name: "CheckResult", params: { componentId } }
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
  if (!result) return undefined
  const likeCount = flippedResults.filter(({ outcome }) => outcome === result.outcome).length
  const verb = result.outcome === "fail" ? "fails" : "passes"
  return {
    message:
      likeCount > 1
        ? `${likeCount} checks now ${result.outcome}`
        : `The ${getComponentNoun(document, result.componentId)} now ${verb}`,
    action: { label: "View", sheet: createResultSheet(result) },
  }
}

/** The result that a placement or an input edit shows. */
function findSubjectResult(run: AppliedRun): CheckResult | undefined {
  const { command, outcome, document, isFromSheet } = run
  const showsResult = command.type === "place" || (command.type === "edit" && isFromSheet)
  if (!showsResult) return undefined
  return findWorstResult(
    outcome.componentIds.flatMap((id) => document.resultsByComponentId.get(id) ?? []),
  )
}

function getHapticPattern(
  command: Command,
  result: CheckResult | undefined,
): HapticPattern | undefined {
  if (result) return result.outcome === "pass" ? "success" : "error"
  return command.type === "markResultsViewed" ? undefined : "light"
}

function getAppliedFeedback(run: AppliedRun): CommandFeedback {
  const { command, outcome, document } = run
  const subjectResult = findSubjectResult(run)
  const flippedResults = outcome.flippedResults.filter((result) => result !== subjectResult)
  const toast = createOutcomeToast(document, flippedResults) ?? createConnectionToast(run)

  if (outcome.openedConflictIds.length > 0) {
    const params = { conflictIds: outcome.openedConflictIds }
    return { sheet: { name: "Conflict", params }, toast, haptic: "error" }
  }
  return {
    sheet: subjectResult && createResultSheet(subjectResult),
    toast,
    haptic: getHapticPattern(command, subjectResult ?? findWorstResult(flippedResults)),
  }
}

/** What the learner sees and feels after a command: at most one sheet, toast and haptic. */
export function getCommandFeedback(run: CommandRun): CommandFeedback {
  const { outcome, document } = run
  switch (outcome.status) {
    case "unchanged":
      return {}
    case "blocked":
      return {
        sheet: { name: "BlockedMove", params: { itemId: outcome.blockedMove.itemId } },
        haptic: "error",
      }
    case "rejected":
      return {
        toast: { message: formatMessage(outcome.message, document.project.units) },
        haptic: "error",
      }
    case "applied":
      return getAppliedFeedback({ ...run, outcome })
  }
}
