import type { Project, ProjectMode } from "@housewright/domain/project"
import { getTutorialStep } from "@housewright/domain/tutorial"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { Dialog } from "@/components/ui/dialog"
import { IconTile } from "@/components/ui/icon-tile"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"
import { useCanvasView, useProjects } from "@/hooks/use-stores"
import type { ScreenProps } from "@/navigation/routes"

interface ModeSwitchPrompt {
  readonly title: string
  readonly message: string
  readonly confirmLabel: string
  /** Null for a project that began as a free build, which cannot become a tutorial. */
  readonly targetMode: ProjectMode | null
}

function getPrompt({ mode, stepStatuses, tutorialStep }: Project): ModeSwitchPrompt {
  const stepName = `step ${tutorialStep}, ${getTutorialStep(tutorialStep).title}`
  if (mode === "tutorial") {
    return {
      title: "Switch to free build?",
      message: `Everything in the catalog unlocks. Your house stays as it is, and you can come back to ${stepName}.`,
      confirmLabel: "Switch to free build",
      targetMode: "free",
    }
  }
  if (stepStatuses.length > 0) {
    return {
      title: "Return to the tutorial?",
      message: `You pick up at ${stepName}. Everything you placed stays, and each step adds only what is missing.`,
      confirmLabel: "Return to tutorial",
      targetMode: "tutorial",
    }
  }
  return {
    title: "Start a tutorial?",
    message:
      "The tutorial opens as a new project of the same size, so nothing is built over your design.",
    confirmLabel: "New tutorial",
    targetMode: null,
  }
}

export function ModeSwitchScreen({ navigation }: ScreenProps<"ModeSwitch">): ReactElement {
  const { project } = useDocument()
  const dispatch = useProjects((state) => state.dispatch)
  const setTimelineStage = useCanvasView((view) => view.setTimelineStage)
  const closeRoute = useCloseRoute()
  const { title, message, confirmLabel, targetMode } = getPrompt(project)

  function switchMode(): void {
    if (targetMode === null) {
      const { widthM, depthM, storeys, climateZone } = project
      navigation.replace("NewProject", {
        mode: "tutorial",
        settings: { widthM, depthM, storeys, climateZone },
      })
      return
    }
    dispatch({ type: "updateProject", changes: { mode: targetMode } })
    // Ends the timeline and any tool, whose panels would cover the tutorial's banner.
    setTimelineStage(null)
    closeRoute()
  }

  return (
    <Dialog
      title={title}
      message={message}
      picture={<IconTile name={targetMode === "free" ? "unlock" : "book-open"} />}
      onClose={closeRoute}
      actions={
        <>
          <Button label={confirmLabel} onPress={switchMode} />
          <Button label="Cancel" variant="secondary" onPress={closeRoute} />
        </>
      }
    />
  )
}
