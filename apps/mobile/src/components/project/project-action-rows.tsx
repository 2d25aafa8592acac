import { duplicateDocument } from "@housewright/domain/persistence"
import type { ReactElement } from "react"

import { ListRow } from "@/components/ui/list-row"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useServices } from "@/hooks/use-services"
import { useProjects, useToast } from "@/hooks/use-stores"

/** The rows that the project sheets of Home and Build share. */
export function ProjectActionRows({ projectId }: { readonly projectId: string }): ReactElement {
  const navigation = useAppNavigation()
  const closeRoute = useCloseRoute()
  const services = useServices()
  const loadProject = useProjects((state) => state.loadProject)
  const openProject = useProjects((state) => state.openProject)
  const addProject = useProjects((state) => state.addProject)
  const showToast = useToast((state) => state.showToast)
  const { isPending, runAction } = useAsyncAction()

  async function duplicateProject(): Promise<void> {
    const document = await loadProject(projectId)
    const copy = document && duplicateDocument(document, services)
    if (copy && (await addProject(copy))) showToast({ message: `Created “${copy.project.name}”` })
    closeRoute()
  }

  async function openProjectSheet(routeName: "Share" | "ProjectSettings"): Promise<void> {
    if (!(await openProject(projectId))) closeRoute()
    else if (navigation.isFocused()) navigation.replace(routeName)
  }

  return (
    <>
      <ListRow
        icon="edit-2"
        title="Rename"
        disabled={isPending}
        onPress={() => navigation.replace("RenameProject", { projectId })}
      />
      <ListRow
        icon="sliders"
        title="Project settings"
        subtitle="Units, footprint and climate zone"
        disabled={isPending}
        onPress={() => runAction(() => openProjectSheet("ProjectSettings"))}
      />
      <ListRow
        icon="copy"
        title="Duplicate"
        subtitle="Try an idea on a copy"
        disabled={isPending}
        onPress={() => runAction(duplicateProject)}
      />
      <ListRow
        icon="share"
        title="Share"
        subtitle="Report, quantities or project file"
        hasDivider={false}
        disabled={isPending}
        onPress={() => runAction(() => openProjectSheet("Share"))}
      />
    </>
  )
}
