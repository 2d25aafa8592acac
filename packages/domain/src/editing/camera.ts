import { createCenteredRectangle, type Point, type Rectangle } from "../geometry"
import { clampValue } from "../units"

// The "worklet" directives let the app call these functions on the UI thread. A worklet is not
// hoisted, so each one is declared before its callers.

/** `x` and `y` are the scene point at the centre of the viewport. */
export interface Camera extends Point {
  /** Screen points per metre. */
  readonly scale: number
}

/** The size of the canvas in screen points. */
export interface Viewport {
  readonly width: number
  readonly height: number
}

/** The margins of the viewport that controls cover, in screen points. */
export interface ViewportInsets {
  readonly top: number
  readonly bottom: number
  readonly horizontal: number
}

const MIN_SCALE = 4
const MAX_SCALE = 320
const MIN_FIT_EXTENT_PT = 120
const OVERSCAN_RATIO = 1.5
const DETAIL_LEVELS_PER_DOUBLING = 3

export function convertToScenePoint(camera: Camera, viewport: Viewport, screenPoint: Point): Point {
  "worklet"
  return {
    x: camera.x + (screenPoint.x - viewport.width / 2) / camera.scale,
    y: camera.y + (screenPoint.y - viewport.height / 2) / camera.scale,
  }
}

export function convertToScreenPoint(camera: Camera, viewport: Viewport, scenePoint: Point): Point {
  return {
    x: viewport.width / 2 + (scenePoint.x - camera.x) * camera.scale,
    y: viewport.height / 2 + (scenePoint.y - camera.y) * camera.scale,
  }
}

export function panCamera(camera: Camera, screenOffset: Point): Camera {
  "worklet"
  return {
    x: camera.x - screenOffset.x / camera.scale,
    y: camera.y - screenOffset.y / camera.scale,
    scale: camera.scale,
  }
}

/** Multiplies the scale by `factor` and keeps the scene point under `focalPoint` stationary. */
export function zoomCamera(
  camera: Camera,
  viewport: Viewport,
  focalPoint: Point,
  factor: number,
): Camera {
  "worklet"
  const anchor = convertToScenePoint(camera, viewport, focalPoint)
  const scale = clampValue(camera.scale * factor, MIN_SCALE, MAX_SCALE)
  const ratio = camera.scale / scale
  return {
    x: anchor.x + (camera.x - anchor.x) * ratio,
    y: anchor.y + (camera.y - anchor.y) * ratio,
    scale,
  }
}

/** Limits panning so that `bounds` always reaches the middle half of the viewport. */
export function constrainCamera(camera: Camera, viewport: Viewport, bounds: Rectangle): Camera {
  "worklet"
  const marginX = viewport.width / 4 / camera.scale
  const marginY = viewport.height / 4 / camera.scale
  return {
    x: clampValue(camera.x, bounds.x - marginX, bounds.x + bounds.w + marginX),
    y: clampValue(camera.y, bounds.y - marginY, bounds.y + bounds.h + marginY),
    scale: camera.scale,
  }
}

/** Returns the screen point at the centre of the region that `insets` leave uncovered. */
export function getUncoveredCenter(viewport: Viewport, insets: ViewportInsets): Point {
  return { x: viewport.width / 2, y: (insets.top + viewport.height - insets.bottom) / 2 }
}

/** Returns the camera that frames `bounds` in the region that `insets` leave uncovered. */
export function fitCamera(
  bounds: Rectangle,
  viewport: Viewport,
  insets: ViewportInsets,
  maxScale = MAX_SCALE,
): Camera {
  const width = Math.max(viewport.width - 2 * insets.horizontal, MIN_FIT_EXTENT_PT)
  const height = Math.max(viewport.height - insets.top - insets.bottom, MIN_FIT_EXTENT_PT)
  const scale = clampValue(Math.min(width / bounds.w, height / bounds.h), MIN_SCALE, maxScale)
  return {
    x: bounds.x + bounds.w / 2,
    y: bounds.y + bounds.h / 2 + (insets.bottom - insets.top) / 2 / scale,
    scale,
  }
}

/** Rounds `scale` down to a discrete level, so that a small zoom reuses the cached shapes. */
export function quantizeScale(scale: number): number {
  const level = Math.floor(Math.log2(scale) * DETAIL_LEVELS_PER_DOUBLING)
  return 2 ** (level / DETAIL_LEVELS_PER_DOUBLING)
}

/** The scene region to draw: the viewport and a margin that a gesture can uncover. */
export function getDrawnRegion(camera: Camera, { width, height }: Viewport): Rectangle {
  const metersPerPoint = OVERSCAN_RATIO / camera.scale
  return createCenteredRectangle(camera, width * metersPerPoint, height * metersPerPoint)
}
