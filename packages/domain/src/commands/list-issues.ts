import { type Discipline, disciplines, getCatalogItem } from "../catalog"
import { memoizeByReference } from "../collections"
import type { Conflict, Project, ProjectSummary, RuleFlag } from "../project"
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

export function summarizeProject(document: ProjectDocument): ProjectSummary {
  const { results } = document.analysis
  const failCount = results.filter((result) => result.outcome === "fail").length
  return {
    project: document.project,
    revision: document.revision,
    componentCount: document.components.length,
    passCount: results.length - failCount,
    failCount,
    issueCount: listIssues(document).issueCount,
  }
}

/** The disciplines that have nothing placed. */
export function listEmptyDisciplines({ analysis }: ProjectDocument): Discipline[] {
  const placedItemIds = [...analysis.index.componentsByItemId.keys()]
  const placedIds = new Set(placedItemIds.map((itemId) => getCatalogItem(itemId).disciplineId))
  return disciplines.filter((discipline) => !placedIds.has(discipline.id))
}
