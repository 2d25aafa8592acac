import { getCatalogItem } from "@housewright/domain/catalog"
import type { PlacedComponent } from "@housewright/domain/project"
import type { SceneView } from "@housewright/domain/scene"

import { useDocument } from "@/hooks/use-document"
import { useCanvasView } from "@/hooks/use-stores"
import { useTheme } from "@/lib/theme"

function useShownComponents(): readonly PlacedComponent[] {
  const { components } = useDocument()
  const hiddenIds = useCanvasView((view) => view.hiddenComponentIds)
  return hiddenIds ? components.filter(({ id }) => !hiddenIds.has(id)) : components
}

/** What the canvas shows, at a `scale` of 1. */
export function useSceneView(): SceneView {
  const { project } = useDocument()
  // Every command makes a new project record. Reading single fields keeps the view unchanged.
  const { widthM, depthM, storeys, climateZone } = project
  const components = useShownComponents()
  const theme = useTheme().name
  const viewMode = useCanvasView((view) => view.viewMode)
  const storey = useCanvasView((view) => Math.min(view.storey, storeys))
  const showsAllStoreys = useCanvasView((view) => view.showsAllStoreys)
  const rotation = useCanvasView((view) => view.rotation)
  const isXray = useCanvasView((view) => view.isXray || view.timelineStage === "roughIn")
  const lastStage = useCanvasView((view) => view.timelineStage ?? "complete")
  const hiddenDisciplineIds = useCanvasView((view) => view.hiddenDisciplineIds)
  const activeDisciplineId = useCanvasView(({ tool, isolatedDisciplineId }) =>
    tool.type === "placing" ? getCatalogItem(tool.draft.itemId).disciplineId : isolatedDisciplineId,
  )

  const settings = { widthM, depthM, storeys, climateZone }
  const options = {
    settings,
    components,
    theme,
    lastStage,
    hiddenDisciplineIds,
    activeDisciplineId,
    scale: 1,
  }
  return viewMode === "plan"
    ? { ...options, viewMode, storey }
    : { ...options, viewMode, storey: showsAllStoreys ? "all" : storey, rotation, isXray }
}
