import { isDeepEqual } from "@housewright/domain/collections"
import { type ProjectDocument, summarizeProject } from "@housewright/domain/commands"
import type { ProjectSummary } from "@housewright/domain/project"

import type { UnavailableProject } from "@/storage/project-index"
import type { ReadFailure } from "@/storage/project-repository"

export interface ProjectList {
  /** Most recently edited first. */
  readonly summaries: readonly ProjectSummary[]
  readonly unavailableProjects: readonly UnavailableProject[]
  /** The project that Build and its sheets show. Null until one is opened. */
  readonly document: ProjectDocument | null
}

export function sortSummaries(summaries: readonly ProjectSummary[]): ProjectSummary[] {
  return [...summaries].sort(
    (first, second) => Date.parse(second.project.updatedAt) - Date.parse(first.project.updatedAt),
  )
}

export function removeListedProject(list: ProjectList, projectId: string): ProjectList {
  return {
    summaries: list.summaries.filter(({ project }) => project.id !== projectId),
    unavailableProjects: list.unavailableProjects.filter((row) => row.projectId !== projectId),
    document: list.document?.project.id === projectId ? null : list.document,
  }
}

/** Adds or replaces the project's row, and replaces the open document if it is that project. */
export function putListedProject(list: ProjectList, document: ProjectDocument): ProjectList {
  const projectId = document.project.id
  const summary = summarizeProject(document)
  const openDocument = list.document?.project.id === projectId ? document : list.document
  // Opening a project changes no row, so Home does not render again.
  if (list.summaries.some((listedSummary) => isDeepEqual(listedSummary, summary))) {
    return { ...list, document: openDocument }
  }
  const { summaries, unavailableProjects } = removeListedProject(list, projectId)
  return {
    summaries: sortSummaries([summary, ...summaries]),
    unavailableProjects,
    document: openDocument,
  }
}

export function markProjectUnavailable(
  list: ProjectList,
  projectId: string,
  reason: ReadFailure,
): ProjectList {
  const name = list.summaries.find(({ project }) => project.id === projectId)?.project.name ?? null
  const remainingList = removeListedProject(list, projectId)
  return {
    ...remainingList,
    unavailableProjects: [...remainingList.unavailableProjects, { projectId, reason, name }],
  }
}
