import { type ProjectDocument, summarizeProject } from "@housewright/domain/commands"

import type { Services } from "@/services/services"
import { createProjectIndex } from "@/storage/project-index"
import { createProjectRepository } from "@/storage/project-repository"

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
