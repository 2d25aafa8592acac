import type { Point } from "@housewright/domain/geometry"
import { act, fireEvent, screen } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { getAnimatedStyle } from "react-native-reanimated"

import { REFERENCE_SCALE } from "@/components/canvas/camera-transform"

const VIEWPORT = { width: 390, height: 740 }
const INCLUDE_HIDDEN = { includeHiddenElements: true }

/** Animated styles follow their shared values on the next frame. */
async function waitForFrame() {
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)))
}

/** Jest runs no layout, and the canvas draws nothing until it has a size. */
export async function layOutCanvas() {
  if (screen.queryByTestId("canvas-camera", INCLUDE_HIDDEN)) return
  fireEvent(await screen.findByTestId("canvas"), "layout", { nativeEvent: { layout: VIEWPORT } })
  await waitForFrame()
}

/** Where a plan position in metres is on the canvas right now, read from the live transform. */
export function getScreenPoint({ x, y }: Point): Point {
  const { transform } = getAnimatedStyle(screen.getByTestId("canvas-camera", INCLUDE_HIDDEN))
  const { translateX, translateY, scale } = Object.assign({}, ...(transform as object[]))
  return {
    x: VIEWPORT.width / 2 + translateX + x * scale * REFERENCE_SCALE,
    y: VIEWPORT.height / 2 + translateY + y * scale * REFERENCE_SCALE,
  }
}

export async function fireGesture(
  testId: string,
  events: Parameters<typeof fireGestureHandler>[1],
) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events))
  await waitForFrame()
}

/** The events of a one-finger pan between two screen points, with `moveCount` movements. */
export function createPanEvents(start: Point, end: Point, moveCount = 4) {
  const createEvent = (ratio: number, state: State) => {
    const translationX = (end.x - start.x) * ratio
    const translationY = (end.y - start.y) * ratio
    return {
      state,
      x: start.x + translationX,
      y: start.y + translationY,
      translationX,
      translationY,
      numberOfPointers: 1,
    }
  }
  return [
    createEvent(0, State.BEGAN),
    ...Array.from({ length: moveCount + 1 }, (_, index) =>
      createEvent(index / moveCount, State.ACTIVE),
    ),
    createEvent(1, State.END),
  ]
}

/** Taps a plan position, in metres. */
export async function tapPlan(point: Point) {
  await layOutCanvas()
  await fireGesture("canvas-tap", [getScreenPoint(point)])
}

/** Drags one finger between two plan positions, in metres. */
export async function dragOnPlan(start: Point, end: Point, moveCount?: number) {
  await layOutCanvas()
  await fireGesture(
    "canvas-pan",
    createPanEvents(getScreenPoint(start), getScreenPoint(end), moveCount),
  )
}

/** Runs one callback of a gesture. Unlike `fireGesture`, it leaves the gesture in progress. */
export async function runGestureCallback(testId: string, callbackName: string, event: object) {
  await act(async () => getByGestureTestId(testId).handlers[callbackName](event, true))
  await waitForFrame()
}

/** The path data of the scene, without the two paths of the grid. */
export function listDrawnPaths(): string[] {
  return screen
    .getByTestId("canvas-scene")
    .findAll(({ type, props }) => typeof type === "string" && typeof props.d === "string")
    .map(({ props }) => props.d)
    .slice(2)
}
