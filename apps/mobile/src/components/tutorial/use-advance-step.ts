import { createAdvanceCommand, isTutorialFinished } from "@housewright/domain/tutorial"

import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useHaptics } from "@/hooks/use-haptics"
import { useServices } from "@/hooks/use-services"
import { useStores } from "@/hooks/use-stores"

/** Returns a function that leaves the review for the next step, or for the completion screen. */
export function useAdvanceStep(): () => void {
  const navigation = useAppNavigation()
  const services = useServices()
  const { projects } = useStores()
  const playHaptic = useHaptics()

  return () => {
    // Read from the store, because the same press may have marked the last results viewed.
    const { document, dispatch } = projects.getState()
    const command = document && createAdvanceCommand(document, services)
    if (!command || !navigation.isFocused()) return
    dispatch(command)
    if (isTutorialFinished({ ...document.project, ...command.projectChanges })) {
      playHaptic("success")
      navigation.replace("TutorialComplete")
    } else {
      navigation.goBack()
    }
  }
}
