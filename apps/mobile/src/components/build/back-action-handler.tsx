import { useEffect, useEffectEvent } from "react"

import { useActiveTool } from "@/components/canvas/use-active-tool"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useStores } from "@/hooks/use-stores"

import { useCatalogPresentation } from "./use-catalog-presentation"

/** Makes Android back close the drawer, the tool and the timeline before it leaves Build. */
export function BackActionHandler(): null {
  const navigation = useAppNavigation()
  const { canvasView } = useStores()
  const tool = useActiveTool()
  const hasDrawer = useCatalogPresentation() === "drawer"

  /** Returns false when nothing is open. */
  const closeTopLayer = useEffectEvent((): boolean => {
    const view = canvasView.getState()
    if (hasDrawer && view.isCatalogOpen) {
      view.closeCatalog()
    } else if (tool.type === "connecting" || tool.type === "tracing") {
      view.selectComponent(tool.component.id)
    } else if (tool.type !== "idle") {
      view.setTool({ type: "idle" })
    } else if (view.timelineStage !== null) {
      view.setTimelineStage(null)
    } else {
      return false
    }
    return true
  })

  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (event.data.action.type === "GO_BACK" && closeTopLayer()) event.preventDefault()
      }),
    [navigation],
  )
  return null
}
