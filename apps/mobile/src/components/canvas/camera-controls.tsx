import type { Rotation } from "@housewright/domain/scene"
import type { ReactElement } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useCanvasView } from "@/hooks/use-stores"
import { mergeClassNames } from "@/lib/merge-class-names"

import type { CameraController } from "./use-camera"

const ZOOM_STEP = 1.6
const NEXT_ROTATIONS: Readonly<Record<Rotation, Rotation>> = { 0: 1, 1: 2, 2: 3, 3: 0 }
const STACK_CLASS_NAME = "absolute top-16 rounded-2xl border border-border bg-floating"

function Divider(): ReactElement {
  return <View className="h-px bg-border" />
}

export function CameraControls({
  fitView,
  zoomView,
}: Pick<CameraController, "fitView" | "zoomView">): ReactElement {
  const navigation = useAppNavigation()
  const isIsometric = useCanvasView((view) => view.viewMode === "isometric")
  const rotation = useCanvasView((view) => view.rotation)
  const hasFilter = useCanvasView(
    (view) => view.hiddenDisciplineIds.length > 0 || view.isolatedDisciplineId !== null,
  )
  const setViewOptions = useCanvasView((view) => view.setViewOptions)

  function rotateView(): void {
    setViewOptions({ rotation: NEXT_ROTATIONS[rotation] })
    fitView()
  }

  return (
    <>
      <View className={mergeClassNames(STACK_CLASS_NAME, "left-4")}>
        <IconButton
          icon="zoom-in"
          accessibilityLabel="Zoom in"
          onPress={() => zoomView(ZOOM_STEP)}
        />
        <Divider />
        <IconButton
          icon="zoom-out"
          accessibilityLabel="Zoom out"
          onPress={() => zoomView(1 / ZOOM_STEP)}
        />
      </View>
      <View className={mergeClassNames(STACK_CLASS_NAME, "right-4")}>
        <IconButton icon="maximize" accessibilityLabel="Fit to screen" onPress={fitView} />
        <Divider />
        {isIsometric && (
          <>
            <IconButton icon="rotate-cw" accessibilityLabel="Rotate view" onPress={rotateView} />
            <Divider />
          </>
        )}
        <IconButton
          icon={hasFilter ? "eye-off" : "eye"}
          accessibilityLabel="View options"
          onPress={() => navigation.navigate("ViewOptions")}
        >
          {hasFilter && (
            <View className="absolute top-1.5 right-1.5 size-1.5 rounded-full bg-primary" />
          )}
        </IconButton>
      </View>
    </>
  )
}
