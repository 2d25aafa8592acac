import { createDocument, type NewDocumentOptions } from "@housewright/domain/commands"
import { generateHouse } from "@housewright/domain/generator"

import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useServices } from "@/hooks/use-services"
import { useProjects } from "@/hooks/use-stores"
import { waitForFrame } from "@/lib/wait-for-frame"

interface NewProjectOptions extends NewDocumentOptions {
  readonly isCompleteHouse: boolean
}

interface ProjectCreation {
  readonly isCreating: boolean
  readonly createProject: (options: NewProjectOptions) => void
}

/** `onCreated` runs once the project is stored and open, unless the learner has left the route. */
export function useCreateProject(onCreated: () => void): ProjectCreation {
  const navigation = useAppNavigation()
  const services = useServices()
  const addProject = useProjects((state) => state.addProject)
  const { isPending, runAction } = useAsyncAction()

  function createProject({ isCompleteHouse, ...options }: NewProjectOptions): void {
    runAction(async () => {
      if (isCompleteHouse) await waitForFrame()
      const components = isCompleteHouse ? generateHouse(options, services) : []
      const isStored = await addProject(createDocument({ ...options, components }, services))
      if (isStored && navigation.isFocused()) onCreated()
    })
  }

  return { isCreating: isPending, createProject }
}
