import type { ProjectSummary } from "@housewright/domain/project"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ScenePicture } from "@/components/scene/scene-picture"

import { useProjectThumbnail } from "./use-project-thumbnail"

interface ProjectThumbnailProps {
  readonly summary: ProjectSummary
  /** Sets the tile's size, corners and background. */
  readonly className: string
}

export function ProjectThumbnail({ summary, className }: ProjectThumbnailProps): ReactElement {
  const scene = useProjectThumbnail(summary)
  return (
    <View className={className}>
      {scene && <ScenePicture scene={scene} className="size-full p-1" />}
    </View>
  )
}
