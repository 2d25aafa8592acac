import type { Viewport } from "@housewright/domain/editing"
import { type ReactElement, useState } from "react"
import { type LayoutChangeEvent, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { HouseCanvas } from "@/components/canvas/house-canvas"
import { ChallengeTracker } from "@/components/challenge/challenge-tracker"
import { TimelineNote } from "@/components/timeline/timeline-note"
import { useCanvasView } from "@/hooks/use-stores"
import { useTextScale } from "@/lib/appearance"

import { BottomPanel } from "./bottom-panel"
import { BuildToolbar } from "./build-toolbar"
import { FloatingRegion } from "./floating-region"
import { getCanvasInsets } from "./get-canvas-insets"
import { ViewSwitcher } from "./view-switcher"

const MIN_BOTTOM_PADDING_PT = 12
const TOOLBAR_HEIGHT_PT = 68
/** Kept free in a tall canvas even without a panel, so that a selection does not move the drawing. */
const RESERVED_PANEL_HEIGHT_PT = 152

/** The full-bleed canvas and the controls that float over it. */
export function BuildWorkspace(): ReactElement {
  const viewMode = useCanvasView((view) => view.viewMode)
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING_PT)
  const reservedHeight =
    paddingBottom + TOOLBAR_HEIGHT_PT + RESERVED_PANEL_HEIGHT_PT * useTextScale()
  const [viewport, setViewport] = useState<Viewport | null>(null)
  const [bottomControlsHeight, setBottomControlsHeight] = useState(0)

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout
    // A screen that another route covers can be laid out with no size.
    if (width > 0 && height > 0) setViewport({ width, height })
  }

  return (
    <View testID="canvas" className="flex-1 bg-canvas" onLayout={handleLayout}>
      {viewport && (
        <HouseCanvas
          key={viewMode}
          viewport={viewport}
          insets={getCanvasInsets(viewport, bottomControlsHeight, reservedHeight)}
        />
      )}
      <ViewSwitcher />
      <FloatingRegion
        className="mt-auto w-full max-w-lg shrink gap-3 self-center px-4"
        style={{ paddingBottom }}
        onLayout={({ nativeEvent }) => setBottomControlsHeight(nativeEvent.layout.height)}
      >
        <TimelineNote />
        <ChallengeTracker />
        <BottomPanel />
        <BuildToolbar />
      </FloatingRegion>
    </View>
  )
}
