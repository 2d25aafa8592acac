import { type ProjectDocument, summarizeProject } from "@housewright/domain/commands"

import type { ProjectIndex } from "./project-index"
import type { ProjectRepository } from "./project-repository"
import type { EnqueueTask } from "./task-queue"

interface UnsettledProject {
  savedDocument: ProjectDocument
  latestDocument: ProjectDocument
}

interface SaveQueueOptions {
  readonly repository: ProjectRepository
  readonly index: ProjectIndex
  readonly enqueueTask: EnqueueTask
  readonly onRollback: (savedDocument: ProjectDocument) => void
}

export interface SaveQueue {
  /** Resolves once `document` or a later version is stored, or the project is rolled back. */
  readonly saveChange: (
    previousDocument: ProjectDocument,
    document: ProjectDocument,
  ) => Promise<void>
  /** The version to use instead of reading storage, while a write is queued or after one failed. */
  readonly findUnsettledDocument: (projectId: string) => ProjectDocument | undefined
}

export function createSaveQueue(options: SaveQueueOptions): SaveQueue {
  const { repository, index, enqueueTask, onRollback } = options
  const unsettledProjectsById = new Map<string, UnsettledProject>()

  /** Writes the latest version only, so the edits made during a slow write share the next one. */
  async function flushProject(projectId: string): Promise<void> {
    const project = unsettledProjectsById.get(projectId)
    if (!project || project.latestDocument === project.savedDocument) return
    const document = project.latestDocument
    try {
      await repository.writeProject(document, project.savedDocument)
    } catch {
      // The record stays, because iOS caches a value that it failed to write and would read it back.
      project.latestDocument = project.savedDocument
      onRollback(project.savedDocument)
      return
    }
    project.savedDocument = document
    if (project.latestDocument === document) unsettledProjectsById.delete(projectId)
    await index.putSummary(summarizeProject(document))
  }

  return {
    saveChange: (previousDocument, document) => {
      const projectId = document.project.id
      const project = unsettledProjectsById.get(projectId)
      if (project) project.latestDocument = document
      else {
        const newProject = { savedDocument: previousDocument, latestDocument: document }
        unsettledProjectsById.set(projectId, newProject)
      }
      return enqueueTask(() => flushProject(projectId))
    },
    findUnsettledDocument: (projectId) => unsettledProjectsById.get(projectId)?.latestDocument,
  }
}
