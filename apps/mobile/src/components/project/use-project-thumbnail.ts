import type { ProjectSummary } from "@housewright/domain/project"
import type { Scene } from "@housewright/domain/scene"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"

import { useServices } from "@/hooks/use-services"
import { useProjects } from "@/hooks/use-stores"
import { readThumbnail, refreshThumbnail } from "@/storage/thumbnail-cache"

interface Thumbnail {
  readonly revision: number
  readonly scene: Scene
}

/** Null until loaded. A stale picture is redrawn only while the screen is focused. */
export function useProjectThumbnail({ project, revision }: ProjectSummary): Scene | null {
  const { storage } = useServices()
  const loadProject = useProjects((state) => state.loadProject)
  const [thumbnail, setThumbnail] = useState<Thumbnail | null>(null)
  const needsThumbnail = useIsFocused() && thumbnail?.revision !== revision

  useEffect(() => {
    if (!needsThumbnail) return undefined
    let isCurrent = true

    async function loadThumbnail(): Promise<void> {
      const storedScene = await readThumbnail(storage, project.id, revision)
      const document = storedScene ? null : await loadProject(project.id)
      const scene = document ? refreshThumbnail(storage, document) : storedScene
      if (scene && isCurrent) setThumbnail({ revision, scene })
    }

    void loadThumbnail()
    return () => {
      isCurrent = false
    }
  }, [needsThumbnail, storage, loadProject, project.id, revision])

  return thumbnail?.scene ?? null
}
