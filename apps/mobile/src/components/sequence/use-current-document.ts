import type { ProjectDocument } from "@housewright/domain/commands"
import { useIsFocused } from "@react-navigation/native"
import { useEffect } from "react"

import { useProjectsWhileFocused } from "@/hooks/use-projects-while-focused"
import { useProjects } from "@/hooks/use-stores"
import { selectCurrentSummary } from "@/stores/projects-store"

/** Opens the current project once the screen is focused. Null while it loads or when there is none. */
export function useCurrentDocument(): ProjectDocument | null {
  const isFocused = useIsFocused()
  const document = useProjectsWhileFocused((state) => state.document)
  const projectId = useProjects((state) => selectCurrentSummary(state)?.project.id)
  const openProject = useProjects((state) => state.openProject)
  const needsDocument = isFocused && document === null

  useEffect(() => {
    if (needsDocument && projectId) void openProject(projectId)
  }, [needsDocument, projectId, openProject])

  return document
}
