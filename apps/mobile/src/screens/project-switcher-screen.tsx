import type { ReactElement } from "react"
import { FlatList } from "react-native"

import { describeProject } from "@/components/project/project-labels"
import { ProjectThumbnail } from "@/components/project/project-thumbnail"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useProjects, useToast } from "@/hooks/use-stores"

export function ProjectSwitcherScreen(): ReactElement {
  const summaries = useProjects((state) => state.summaries)
  const openProjectId = useProjects((state) => state.document?.project.id)
  const openProject = useProjects((state) => state.openProject)
  const showToast = useToast((state) => state.showToast)
  const closeRoute = useCloseRoute()

  async function switchProject(projectId: string): Promise<void> {
    if (await openProject(projectId)) closeRoute()
    else showToast({ message: "That project could not be read" })
  }

  return (
    <Sheet title="Switch project" isScrollable={false}>
      <FlatList
        role="radiogroup"
        aria-label="Project"
        data={summaries}
        keyExtractor={({ project }) => project.id}
        windowSize={5}
        contentContainerClassName="px-5 pb-4"
        renderItem={({ item: summary, index }) => (
          <ListRow
            role="radio"
            aria-checked={summary.project.id === openProjectId}
            title={summary.project.name}
            subtitle={describeProject(summary)}
            leading={<ProjectThumbnail summary={summary} className="size-12 rounded-xl bg-muted" />}
            trailing={summary.project.id === openProjectId && <Icon name="check" />}
            hasDivider={index < summaries.length - 1}
            onPress={() => void switchProject(summary.project.id)}
          />
        )}
      />
    </Sheet>
  )
}
