import { type ProjectDocument, summarizeProject } from "@housewright/domain/commands"

import type { Services } from "@/services/services"
import { createProjectIndex } from "@/storage/project-index"
import { createProjectRepository } from "@/storage/project-repository"
import { getDirtyKey, getProjectKey } from "@/storage/storage-keys"

import type { MemoryStorage } from "./memory-storage"

/** Stores documents as the app would. The last one becomes the last opened project. */
export async function seedProjects(
  services: Services,
  documents: readonly ProjectDocument[],
): Promise<void> {
  const repository = createProjectRepository(services)
  const index = createProjectIndex(services.storage, repository)
  for (const document of documents) {
    await repository.writeProject(document, null)
    await index.putSummary(summarizeProject(document))
    await index.setLastOpened(document.project.id)
  }
}

/** Replaces the stored text of a project, and makes the next launch read it. */
export function rewriteStoredProject(
  { valuesByKey }: MemoryStorage,
  { project }: ProjectDocument,
  rewriteText: (text: string) => string,
): void {
  const key = getProjectKey(project.id)
  valuesByKey.set(key, rewriteText(valuesByKey.get(key) ?? ""))
  valuesByKey.set(getDirtyKey(project.id), "1")
}
