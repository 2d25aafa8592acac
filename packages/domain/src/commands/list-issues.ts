import { memoizeByReference } from "../collections"
import type { Conflict, Project, RuleFlag } from "../project"
import type { ProjectDocument } from "./types"

export interface ProjectIssues {
  /** Errors first, then warnings. */
  readonly flags: readonly RuleFlag[]
  /** Flags that a tutorial step still to be placed will clear. They are not counted. */
  readonly upcomingFlags: readonly RuleFlag[]
  readonly openConflicts: readonly Conflict[]
  /** Newest first, accepted overlaps included. */
  readonly resolvedConflicts: readonly Conflict[]
  readonly issueCount: number
}

function isUpcoming({ dueStep }: RuleFlag, project: Project): boolean {
  return (
    project.mode === "tutorial" &&
    dueStep !== null &&
    dueStep >= project.tutorialStep &&
    project.stepStatuses[dueStep - 1] === "pending"
  )
}

export const listIssues = memoizeByReference(
  ({ analysis, conflicts, project }: ProjectDocument): ProjectIssues => {
    const currentFlags = analysis.flags.filter((flag) => !isUpcoming(flag, project))
    const openConflicts = conflicts.filter((conflict) => conflict.status === "open")
    return {
      flags: [
        ...currentFlags.filter((flag) => flag.severity === "error"),
        ...currentFlags.filter((flag) => flag.severity === "warning"),
      ],
      upcomingFlags: analysis.flags.filter((flag) => isUpcoming(flag, project)),
      openConflicts,
      resolvedConflicts: conflicts.filter((conflict) => conflict.status !== "open").reverse(),
      issueCount: currentFlags.length + openConflicts.length,
    }
  },
)
