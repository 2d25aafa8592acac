import {
  createPlaceStepCommand,
  getStepStatus,
  getTutorialStep,
  isXrayStep,
  planRevealFrames,
  upgradeAssemblies,
} from "@housewright/domain/tutorial"
import { formatMessage } from "@housewright/domain/units"

import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useHaptics } from "@/hooks/use-haptics"
import { useServices } from "@/hooks/use-services"
import { useStores } from "@/hooks/use-stores"

import { useStepReveal } from "./use-step-reveal"

interface StepPlacement {
  readonly isRevealing: boolean
  /** Places what the current step lacks, shows it appearing, then opens the step's results. */
  readonly placeStep: () => void
}

export function usePlaceStep(): StepPlacement {
  const navigation = useAppNavigation()
  const services = useServices()
  const { projects, canvasView, toast } = useStores()
  const playHaptic = useHaptics()
  const document = useDocument()
  const { project, analysis } = document

  const { isRevealing, startReveal } = useStepReveal(() => {
    // During the reveal, the step can be undone and another sheet can be opened.
    const isPlaced = getStepStatus(project, project.tutorialStep) !== "pending"
    if (isPlaced && navigation.isFocused()) navigation.navigate("TutorialReview")
  })

  function placeStep(): void {
    const command = createPlaceStepCommand(document, services)
    const outcome = projects.getState().dispatch(command)
    if (outcome.status === "rejected") {
      toast.getState().showToast({ message: formatMessage(outcome.message, project.units) })
      return
    }
    if (upgradeAssemblies(document).length > 0) {
      toast.getState().showToast({ message: `Insulation upgraded for zone ${project.climateZone}` })
    }
    const step = getTutorialStep(project.tutorialStep)
    const addedComponents = command.components.filter(
      ({ id }) => !analysis.index.componentsById.has(id),
    )
    if (addedComponents.length > 0) {
      playHaptic("light")
      canvasView.getState().setViewOptions({ viewMode: "isometric", isXray: isXrayStep(project) })
    }
    startReveal(planRevealFrames(addedComponents, document.components, step))
  }

  return { isRevealing, placeStep }
}
