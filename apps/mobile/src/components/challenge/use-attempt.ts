import type { ProjectDocument } from "@housewright/domain/commands"
import type { Project } from "@housewright/domain/project"
import { useEffect, useState } from "react"

import { useProjects, useSettings } from "@/hooks/use-stores"

/**
 * The open project if it belongs to the challenge, or else the last edited one that does. An imported
 * solution is not the learner's own attempt, so it counts only with `includesImported`.
 */
export function useAttemptProjectId(
  challengeId: string,
  includesImported = false,
): string | undefined {
  const isSolvedHere = useSettings(({ settings }) =>
    settings.solvedChallengeIds.includes(challengeId),
  )
  const isAttempt = ({ challenge }: Project): boolean =>
    challenge?.challengeId === challengeId &&
    (!challenge.solvedAt || isSolvedHere || includesImported)
  return useProjects(
    ({ document, summaries }) =>
      [document, ...summaries].find((entry) => entry && isAttempt(entry.project))?.project.id,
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
