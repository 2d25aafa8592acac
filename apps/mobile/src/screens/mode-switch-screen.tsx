import type { ReactElement } from "react"

import { getModeSwitchPrompt } from "@/components/tutorial/get-mode-switch-prompt"
import { Button } from "@/components/ui/button"
import { Dialog } from "@/components/ui/dialog"
import { IconTile } from "@/components/ui/icon-tile"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"
import { useCanvasView, useProjects } from "@/hooks/use-stores"
import type { ScreenProps } from "@/navigation/routes"

export function ModeSwitchScreen({ navigation }: ScreenProps<"ModeSwitch">): ReactElement {
  const { project } = useDocument()
  const dispatch = useProjects((state) => state.dispatch)
  const setTimelineStage = useCanvasView((view) => view.setTimelineStage)
  const closeRoute = useCloseRoute()
  const { title, message, confirmLabel, targetMode } = getModeSwitchPrompt(project)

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
