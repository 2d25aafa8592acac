import { type Command } from "@housewright/domain/commands"
import type { CheckResult } from "@housewright/domain/project"
import { formatMessage } from "@housewright/domain/units"

import type { HapticPattern } from "@/services/haptics"

import { createToast } from "./create-toast"
import { createResultSheet, findWorstResult } from "./results"
import type { AppliedRun, CommandFeedback, CommandRun } from "./types"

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
  const { command, outcome } = run
  const subjectResult = findSubjectResult(run)
  const flippedResults = outcome.flippedResults.filter(
    ({ componentId }) => !subjectResult || !outcome.componentIds.includes(componentId),
  )
  const toast = createToast(run, flippedResults)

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
