import type { Project } from "@housewright/domain/project"
import { formatFootprint } from "@housewright/domain/units"
import type { ReactElement } from "react"

import { getProjectKind, PROJECT_KIND_LABELS } from "@/components/project/project-labels"
import { IconButton } from "@/components/ui/icon-button"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useProjects } from "@/hooks/use-stores"

function describeSettings(project: Project): string {
  const { widthM, depthM, units, climateZone } = project
  const kindLabel = PROJECT_KIND_LABELS[getProjectKind(project)]
  return `${kindLabel} · ${formatFootprint(widthM, depthM, units)} · Zone ${climateZone}`
}

export function BuildHeader(): ReactElement {
  const navigation = useAppNavigation()
  const { project } = useDocument()
  const isSaving = useProjects((state) => state.isSaving)

  /** Not `goBack`, which would close the tool or the timeline first. */
  function leaveBuild(): void {
    if (navigation.isFocused()) navigation.pop()
  }

  return (
    <ScreenHeader
      title={project.name}
      subtitle={isSaving ? "Saving…" : describeSettings(project)}
      onBack={leaveBuild}
      action={
        <IconButton
          icon="more-horizontal"
          accessibilityLabel="Project menu"
          onPress={() => navigation.navigate("ProjectMenu")}
        />
      }
    />
  )
}
