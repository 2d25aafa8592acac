import type { ReactElement, ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { CatalogPanel } from "@/components/catalog/catalog-panel"
import { useCanvasView } from "@/hooks/use-stores"

import { CatalogDrawer } from "./catalog-drawer"

const MIN_DOCKED_WINDOW_WIDTH_PT = 700

export function useCatalogPresentation(): "drawer" | "dock" | "collapsedDock" {
  const { width } = useWindowDimensions()
  const isDockCollapsed = useCanvasView((view) => view.isCatalogDockCollapsed)
  if (width < MIN_DOCKED_WINDOW_WIDTH_PT) return "drawer"
  return isDockCollapsed ? "collapsedDock" : "dock"
}

/** Puts the catalog beside `children` in a wide window, and in a drawer over them otherwise. */
export function CatalogLayout({ children }: { readonly children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets()
  const presentation = useCatalogPresentation()
  const isDocked = presentation !== "drawer"
  const isDrawerOpen = useCanvasView((view) => view.isCatalogOpen && !isDocked)

  return (
    <View
      role="main"
      className="flex-1 flex-row bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {isDocked && (
        <View
          className="w-80 border-r border-border bg-card"
          style={{ paddingTop: insets.top, display: presentation === "dock" ? "flex" : "none" }}
        >
          <CatalogPanel />
        </View>
      )}
      {/* Not collapsable: toggling aria-hidden would otherwise reparent the canvas's native views. */}
      <View
        aria-hidden={isDrawerOpen}
        collapsable={false}
        className="flex-1"
        style={{ paddingTop: insets.top }}
      >
        {children}
      </View>
      {!isDocked && <CatalogDrawer />}
    </View>
  )
}
