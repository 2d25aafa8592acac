import {
  constrainCamera,
  convertToScenePoint,
  panCamera,
  type Viewport,
  zoomCamera,
} from "@housewright/domain/editing"
import type { Point, Rectangle } from "@housewright/domain/geometry"
import { type ComposedGesture, Gesture } from "react-native-gesture-handler"
import { type SharedValue, useSharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import type { CameraController } from "./use-camera"

/** The tool's side of a gesture. Points are in scene units. */
export interface ToolHandlers {
  /** A one-finger drag that starts in one of these goes to the tool. Any other drag pans. */
  readonly dragRegions: readonly Rectangle[]
  readonly onTap: (point: Point) => void
  readonly onDragUpdate: (startPoint: Point, point: Point) => void
  readonly onDragEnd: (startPoint: Point, point: Point) => void
  readonly onDragCancel: () => void
}

interface CanvasGestureOptions {
  readonly cameraController: CameraController
  readonly viewport: Viewport
  readonly panBounds: Rectangle
  readonly toolHandlers: ToolHandlers
}

interface TouchState {
  readonly isMultiTouch: SharedValue<boolean>
  /** `null` unless the current touch belongs to the tool. */
  readonly dragStartPoint: SharedValue<Point | null>
}

const TAP_SLOP_PT = 12
const MAX_TAP_DURATION_MS = 3000

function isInRegion(regions: readonly Rectangle[], { x, y }: Point): boolean {
  "worklet"
  return regions.some(
    (region) =>
      x >= region.x && x <= region.x + region.w && y >= region.y && y <= region.y + region.h,
  )
}

function createCanvasGesture(
  {
    cameraController: { liveCamera, commitCamera },
    viewport,
    panBounds,
    toolHandlers: { dragRegions, onTap, onDragUpdate, onDragEnd, onDragCancel },
  }: CanvasGestureOptions,
  { isMultiTouch, dragStartPoint }: TouchState,
): ComposedGesture {
  const getScenePoint = ({ x, y }: Point): Point => {
    "worklet"
    return convertToScenePoint(liveCamera.get(), viewport, { x, y })
  }

  const trackPointerCount = (pointerCount: number): void => {
    "worklet"
    if (pointerCount < 2) return
    isMultiTouch.set(true)
    if (dragStartPoint.get() === null) return
    dragStartPoint.set(null)
    scheduleOnRN(onDragCancel)
  }

  const pan = Gesture.Pan()
    .withTestId("canvas-pan")
    .averageTouches(true)
    .onBegin((event) => {
      "worklet"
      const point = getScenePoint(event)
      isMultiTouch.set(false)
      dragStartPoint.set(isInRegion(dragRegions, point) ? point : null)
      trackPointerCount(event.numberOfPointers)
    })
    .onTouchesDown((event) => {
      "worklet"
      trackPointerCount(event.numberOfTouches)
    })
    .onChange((event) => {
      "worklet"
      trackPointerCount(event.numberOfPointers)
      const startPoint = dragStartPoint.get()
      if (startPoint) {
        scheduleOnRN(onDragUpdate, startPoint, getScenePoint(event))
        return
      }
      const camera = panCamera(liveCamera.get(), { x: event.changeX, y: event.changeY })
      liveCamera.set(constrainCamera(camera, viewport, panBounds))
    })
    .onEnd((event, isCompleted) => {
      "worklet"
      const startPoint = dragStartPoint.get()
      if (!startPoint) scheduleOnRN(commitCamera, liveCamera.get())
      else if (isCompleted) scheduleOnRN(onDragEnd, startPoint, getScenePoint(event))
      else scheduleOnRN(onDragCancel)
    })

  const pinch = Gesture.Pinch()
    .withTestId("canvas-pinch")
    .onChange((event) => {
      "worklet"
      const focalPoint = { x: event.focalX, y: event.focalY }
      liveCamera.set(zoomCamera(liveCamera.get(), viewport, focalPoint, event.scaleChange))
    })
    .onEnd(() => {
      "worklet"
      scheduleOnRN(commitCamera, liveCamera.get())
    })

  const tap = Gesture.Tap()
    .withTestId("canvas-tap")
    .maxDistance(TAP_SLOP_PT)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd((event, isCompleted) => {
      "worklet"
      if (isCompleted && !isMultiTouch.get()) scheduleOnRN(onTap, getScenePoint(event))
    })

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)
}

/** Pan and pinch write `liveCamera` on the UI thread and call into React once, when they end. */
export function useCanvasGesture(options: CanvasGestureOptions): ComposedGesture {
  const isMultiTouch = useSharedValue(false)
  const dragStartPoint = useSharedValue<Point | null>(null)
  // React Compiler memoizes this call. It does not memoize the same code inlined here.
  return createCanvasGesture(options, { isMultiTouch, dragStartPoint })
}
