import type { ProjectDocument } from "@housewright/domain/commands"
import { useEffect, useState } from "react"

import { useProjects } from "@/hooks/use-stores"

/** The open project if it belongs to the challenge, or else the last edited one that does. */
export function useAttemptProjectId(challengeId: string): string | undefined {
  return useProjects(
    ({ document, summaries }) =>
      [document, ...summaries].find(
        (entry) => entry?.project.challenge?.challengeId === challengeId,
      )?.project.id,
  )
}

/** Reads a project without opening it. Null while it loads, and when `projectId` is undefined. */
export function useAttemptDocument(projectId: string | undefined): ProjectDocument | null {
  const openDocument = useProjects((state) => state.document)
  const loadProject = useProjects((state) => state.loadProject)
  const [loadedDocument, setLoadedDocument] = useState<ProjectDocument | null>(null)

  useEffect(() => {
    if (projectId) void loadProject(projectId).then(setLoadedDocument)
  }, [projectId, loadProject])

  return (
    [openDocument, loadedDocument].find(
      (document) => document && document.project.id === projectId,
    ) ?? null
  )
}
