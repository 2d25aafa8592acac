import { quantizeScale, type Viewport, type ViewportInsets } from "@housewright/domain/editing"
import { getCanvasBounds, getComponentIndex } from "@housewright/domain/project"
import {
  getComponentBounds,
  getViewBounds,
  isInView,
  type SceneView,
} from "@housewright/domain/scene"
import { type ReactElement, useEffect, useEffectEvent } from "react"
import { View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"

import { useDeferredUnderSheet } from "@/hooks/use-deferred-under-sheet"
import { useCanvasView } from "@/hooks/use-stores"

import { CameraControls } from "./camera-controls"
import { CameraTransform } from "./camera-transform"
import { CrossFade } from "./cross-fade"
import { HouseLayer } from "./house-layer"
import { ToolLayer } from "./tool-layer"
import { useActiveTool } from "./use-active-tool"
import { type CameraController, useCamera } from "./use-camera"
import { useCanvasGesture } from "./use-canvas-gesture"
import { useCanvasTool } from "./use-canvas-tool"
import { useSceneView } from "./use-scene-view"

interface HouseCanvasProps {
  readonly viewport: Viewport
  readonly insets: ViewportInsets
}

function describeView(view: SceneView): string {
  const shownCount = view.components.filter((component) => isInView(view, component)).length
  const viewName = view.viewMode === "plan" ? "Plan" : "3D view"
  return `${viewName} showing ${shownCount} of ${view.components.length} components`
}

/** A separate hook, so that the result is memoized on `view` and on the value of `scale`. */
function useScaledView(view: SceneView, scale: number): SceneView {
  "use memo"
  return { ...view, scale }
}

/** Changes when the drawing should cross-fade. An edit redraws at once. */
function useContentKey(view: SceneView): string {
  const hiddenCount = useCanvasView((state) => state.hiddenComponentIds?.size ?? 0)
  const projectionKey = view.viewMode === "isometric" ? [view.rotation, view.isXray] : []
  return [view.lastStage, view.storey, hiddenCount, ...projectionKey].join()
}

function usePendingFocus(view: SceneView, { focusBounds }: CameraController): void {
  const pendingFocusId = useCanvasView((state) => state.pendingFocusId)
  const clearPendingFocus = useCanvasView((state) => state.clearPendingFocus)
  const zoomToComponent = useEffectEvent((componentId: string) => {
    const component = getComponentIndex(view.components).componentsById.get(componentId)
    if (component) focusBounds(getComponentBounds(view, component))
    clearPendingFocus()
  })
  useEffect(() => {
    if (pendingFocusId !== null) zoomToComponent(pendingFocusId)
  }, [pendingFocusId])
}

/** The drawing with its camera and gestures. Mount one for each view mode. */
export function HouseCanvas({ viewport, insets }: HouseCanvasProps): ReactElement {
  const unscaledView = useSceneView()
  const fittedBounds = getViewBounds(unscaledView)
  const cameraController = useCamera(fittedBounds, viewport, insets)
  const { camera, fitView, zoomView } = cameraController
  const view = useScaledView(unscaledView, quantizeScale(camera.scale))
  const drawnView = useScaledView(useDeferredUnderSheet(unscaledView), view.scale)
  const tool = useActiveTool()
  const { toolHandlers, dragPreview } = useCanvasTool(view, tool)
  const panBounds = view.viewMode === "plan" ? getCanvasBounds(view.settings) : fittedBounds
  const gesture = useCanvasGesture({ cameraController, viewport, panBounds, toolHandlers })
  const contentKey = useDeferredUnderSheet(useContentKey(view))
  usePendingFocus(view, cameraController)

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describeView(drawnView)}
          collapsable={false}
          className="absolute inset-0 overflow-hidden"
        >
          <CameraTransform cameraController={cameraController}>
            <CrossFade
              contentKey={contentKey}
              isDimmed={tool.type === "connecting" || tool.type === "tracing"}
            >
              <HouseLayer view={drawnView} camera={camera} viewport={viewport} />
            </CrossFade>
            <ToolLayer
              view={view}
              tool={tool}
              dragPreview={dragPreview}
              camera={camera}
              viewport={viewport}
            />
          </CameraTransform>
        </View>
      </GestureDetector>
      <CameraControls fitView={fitView} zoomView={zoomView} />
    </>
  )
}
