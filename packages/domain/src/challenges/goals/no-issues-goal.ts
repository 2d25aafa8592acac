import { listIssues } from "../../commands"
import { formatCount } from "../../units"
import type { Attempt, Goal, GoalResult } from "../types"
import { requireAll, requireCondition, requirePassing } from "./goal-results"

/** Stricter than the Issues badge, which leaves out accepted overlaps and some failed checks. */
export function requireNoIssues(attempt: Attempt): GoalResult {
  const { issueCount } = listIssues(attempt)
  return requireAll([
    requireCondition(issueCount === 0, `${formatCount(issueCount, "issue")} still open.`),
    requireCondition(
      attempt.conflicts.every((conflict) => conflict.status !== "reviewed"),
      "An accepted overlap still counts here. Move one of the two parts clear.",
    ),
    requirePassing(attempt, attempt.components),
  ])
}

export const NO_ISSUES_GOAL: Goal = {
  id: "no-issues",
  text: ["Leave no open issue"],
  evaluateAttempt: requireNoIssues,
}
