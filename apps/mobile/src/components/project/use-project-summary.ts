import type { ProjectSummary } from "@housewright/domain/project"

import { useProjects } from "@/hooks/use-stores"

/** Undefined once the project is deleted or found to be unreadable. */
export function useProjectSummary(projectId: string): ProjectSummary | undefined {
  return useProjects((state) => state.summaries.find(({ project }) => project.id === projectId))
}
