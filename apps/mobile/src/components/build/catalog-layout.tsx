import { type ReactElement, type ReactNode, startTransition, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { CatalogPanel } from "@/components/catalog/catalog-panel"
import { useCanvasView } from "@/hooks/use-stores"
import { useTextScale } from "@/lib/appearance"
import { mergeClassNames } from "@/lib/merge-class-names"

import { CatalogDrawer } from "./catalog-drawer"
import { useCatalogPresentation } from "./use-catalog-presentation"

/** From this window width, enlarged text gets a wider dock. */
const MIN_WIDE_DOCK_WINDOW_WIDTH_PT = 1000

/** Puts the catalog beside `children` in a wide window, and in a drawer over them otherwise. */
export function CatalogLayout({ children }: { readonly children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const isDockWide = useTextScale() > 1 && width >= MIN_WIDE_DOCK_WINDOW_WIDTH_PT
  const presentation = useCatalogPresentation()
  const isDocked = presentation !== "drawer"
  const isDrawerOpen = useCanvasView((view) => view.isCatalogOpen && !isDocked)
  const [isDrawerPreloaded, setIsDrawerPreloaded] = useState(false)

  /** The canvas mounts on the same layout pass, and a transition renders after it. */
  function preloadDrawer(): void {
    startTransition(() => setIsDrawerPreloaded(true))
  }

  return (
    <View
      role="main"
      className="flex-1 flex-row bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      onLayout={preloadDrawer}
    >
      {isDocked && (
        <View
          className={mergeClassNames(
            "border-r border-border bg-card",
            isDockWide ? "w-96" : "w-80",
          )}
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
      {!isDocked && <CatalogDrawer isPreloaded={isDrawerPreloaded} />}
    </View>
  )
}
