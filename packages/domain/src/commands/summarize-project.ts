import { type Discipline, disciplines, getCatalogItem } from "../catalog"
import type { ProjectSummary } from "../project"
import { listIssues } from "./list-issues"
import type { ProjectDocument } from "./types"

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
