import {
  type Camera,
  fitCamera,
  getUncoveredCenter,
  type Viewport,
  type ViewportInsets,
  zoomCamera,
} from "@housewright/domain/editing"
import type { Rectangle } from "@housewright/domain/geometry"
import { useEffect, useEffectEvent, useState } from "react"
import {
  cancelAnimation,
  type SharedValue,
  useSharedValue,
  withSpring,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { MOVEMENT_SPRING } from "@/lib/springs"

export interface CameraController {
  /** The camera that the scene is drawn for. It changes when a gesture or an animation ends. */
  readonly camera: Camera
  /** The camera on screen. It changes on the UI thread. */
  readonly liveCamera: SharedValue<Camera>
  /** Redraws the scene for the camera that a gesture ended on. */
  readonly commitCamera: (camera: Camera) => void
  readonly fitView: () => void
  readonly zoomView: (factor: number) => void
  readonly focusBounds: (bounds: Rectangle) => void
}

const MAX_FOCUS_SCALE = 80

/** Memoized on the values of the bounds, which most changes of the view leave as they are. */
function useFittedCamera(
  { x, y, w, h }: Rectangle,
  viewport: Viewport,
  insets: ViewportInsets,
): Camera {
  "use memo"
  return fitCamera({ x, y, w, h }, viewport, insets)
}

/** The camera keeps `fittedBounds` fitted until the learner moves it. */
export function useCamera(
  fittedBounds: Rectangle,
  viewport: Viewport,
  insets: ViewportInsets,
): CameraController {
  const fittedCamera = useFittedCamera(fittedBounds, viewport, insets)
  const [camera, setCamera] = useState(fittedCamera)
  const liveCamera = useSharedValue(fittedCamera)
  const [customCamera, setCustomCamera] = useState<Camera | null>(null)
  const targetCamera = customCamera ?? fittedCamera

  const animateCamera = useEffectEvent((nextCamera: Camera) => {
    cancelAnimation(liveCamera)
    const { x, y, scale } = liveCamera.get()
    if (x === nextCamera.x && y === nextCamera.y && scale === nextCamera.scale) return
    liveCamera.set(
      withSpring({ ...nextCamera }, MOVEMENT_SPRING, (isFinished) => {
        "worklet"
        if (isFinished) scheduleOnRN(setCamera, nextCamera)
      }),
    )
  })

  // A gesture commits its own camera, and the next gesture may already have moved on from it.
  const isGestureTarget = customCamera === camera
  const { x, y, scale } = targetCamera
  useEffect(() => {
    if (!isGestureTarget) animateCamera({ x, y, scale })
  }, [x, y, scale, isGestureTarget])

  return {
    // Zooming out draws the wider view first, so that the animation uncovers no blank canvas.
    camera: targetCamera.scale < camera.scale ? targetCamera : camera,
    liveCamera,
    commitCamera: (gestureCamera) => {
      setCustomCamera(gestureCamera)
      setCamera(gestureCamera)
    },
    fitView: () => setCustomCamera(null),
    zoomView: (factor) =>
      setCustomCamera(
        zoomCamera(targetCamera, viewport, getUncoveredCenter(viewport, insets), factor),
      ),
    focusBounds: (bounds) => setCustomCamera(fitCamera(bounds, viewport, insets, MAX_FOCUS_SCALE)),
  }
}
