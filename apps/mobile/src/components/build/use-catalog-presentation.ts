import { useWindowDimensions } from "react-native"

import { useCanvasView } from "@/hooks/use-stores"

const MIN_DOCKED_WINDOW_WIDTH_PT = 700

export function useCatalogPresentation(): "drawer" | "dock" | "collapsedDock" {
  const { width } = useWindowDimensions()
  const isDockCollapsed = useCanvasView((view) => view.isCatalogDockCollapsed)
  if (width < MIN_DOCKED_WINDOW_WIDTH_PT) return "drawer"
  return isDockCollapsed ? "collapsedDock" : "dock"
}
