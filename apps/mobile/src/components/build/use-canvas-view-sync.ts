import { useEffect } from "react"

import { useStores } from "@/hooks/use-stores"

/** Keeps new components visible while Build is open, and ends the tool and timeline when it closes. */
export function useCanvasViewSync(): void {
  const { projects, canvasView } = useStores()
  useEffect(() => {
    const { closeCatalog, revealItem, setTimelineStage } = canvasView.getState()
    const unsubscribe = projects.subscribe(({ document }, { document: previousDocument }) => {
      if (!document || !previousDocument || document.components === previousDocument.components)
        return
      const { componentsById } = previousDocument.analysis.index
      const addedComponents = document.components.filter(({ id }) => !componentsById.has(id))
      if (addedComponents.length > 0) closeCatalog()
      for (const itemId of new Set(addedComponents.map((component) => component.itemId)))
        revealItem(itemId)
    })
    return () => {
      unsubscribe()
      setTimelineStage(null)
    }
  }, [projects, canvasView])
}
