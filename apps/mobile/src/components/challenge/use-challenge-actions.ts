import {
  type Challenge,
  createChallengeDocument,
  createProgressCommand,
  createRestartCommand,
} from "@housewright/domain/challenges"

import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useServices } from "@/hooks/use-services"
import { useStores } from "@/hooks/use-stores"

import { showStartingView } from "./show-starting-view"

interface ChallengeActions {
  readonly isPending: boolean
  /** Shows the project in Build, and creates it first if there is none. */
  readonly openAttempt: () => void
  readonly restartAttempt: () => void
  readonly setRevealedHintCount: (revealedHintCount: number) => void
}

export function useChallengeActions(
  challenge: Challenge,
  projectId: string | undefined,
): ChallengeActions {
  const navigation = useAppNavigation()
  const services = useServices()
  const stores = useStores()
  const { isPending, runAction } = useAsyncAction()
  const { addProject, openProject, applyToProject } = stores.projects.getState()

  /** `popTo` returns to Build when the sheet is over it, and otherwise replaces the sheet. */
  function showBuild(): void {
    if (navigation.isFocused()) navigation.popTo("Build")
  }

  async function openAttempt(): Promise<void> {
    const { units } = stores.settings.getState().settings
    const isOpen = projectId
      ? await openProject(projectId)
      : await addProject(createChallengeDocument(challenge, units, services))
    if (isOpen) showBuild()
  }

  async function restartAttempt(): Promise<void> {
    if (!projectId || !(await openProject(projectId))) return
    await applyToProject(projectId, (document) =>
      createRestartCommand(challenge, document, services),
    )
    showStartingView(stores)
    showBuild()
  }

  return {
    isPending,
    openAttempt: () => runAction(openAttempt),
    restartAttempt: () => runAction(restartAttempt),
    setRevealedHintCount: (revealedHintCount) => {
      if (projectId)
        void applyToProject(projectId, (document) =>
          createProgressCommand(document, { revealedHintCount }),
        )
    },
  }
}
