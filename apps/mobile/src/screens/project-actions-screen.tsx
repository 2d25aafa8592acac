import { type ReactElement, useState } from "react"

import { DeleteProjectDialog } from "@/components/project/delete-project-dialog"
import { ProjectActionRows } from "@/components/project/project-action-rows"
import { describeProject } from "@/components/project/project-labels"
import { useProjectSummary } from "@/components/project/use-project-summary"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useProjects } from "@/hooks/use-stores"
import type { ScreenProps } from "@/navigation/routes"

export function ProjectActionsScreen({ route }: ScreenProps<"ProjectActions">): ReactElement {
  const { projectId } = route.params
  const summary = useProjectSummary(projectId)
  const deleteProject = useProjects((state) => state.deleteProject)
  const closeRoute = useCloseRoute()
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmDeletion(): void {
    closeRoute()
    void deleteProject(projectId)
  }

  if (!summary) return <Sheet title="Project unavailable" subtitle="It could not be read." />
  return (
    <Sheet title={summary.project.name} subtitle={describeProject(summary)}>
      <ProjectActionRows projectId={projectId} />
      <ListRow
        icon="trash-2"
        title="Delete"
        tone="fail"
        hasDivider={false}
        className="border-t border-border"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteProjectDialog
        isOpen={isConfirming}
        projectName={summary.project.name}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  )
}
