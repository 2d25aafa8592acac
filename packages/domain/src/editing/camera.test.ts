import {
  constrainCamera,
  convertToScenePoint,
  convertToScreenPoint,
  fitCamera,
  getUncoveredCenter,
  panCamera,
  quantizeScale,
  zoomCamera,
} from "./camera"

const viewport = { width: 400, height: 800 }
const insets = { top: 60, bottom: 240, horizontal: 20 }
const camera = { x: 5, y: 6, scale: 20 }

test("screen and scene conversions are inverses", () => {
  const screenPoint = convertToScreenPoint(camera, viewport, { x: 2, y: 9 })
  expect(screenPoint).toEqual({ x: 140, y: 460 })
  expect(convertToScenePoint(camera, viewport, screenPoint)).toEqual({ x: 2, y: 9 })
})

test("a pan moves the scene by the screen offset", () => {
  const pannedCamera = panCamera(camera, { x: 40, y: -20 })
  expect(convertToScreenPoint(pannedCamera, viewport, camera)).toEqual({ x: 240, y: 380 })
})

test.each([0.001, 0.5, 3, 1000])("a zoom by %d keeps the focal point stationary", (factor) => {
  const focalPoint = { x: 140, y: 460 }
  const zoomedCamera = zoomCamera(camera, viewport, focalPoint, factor)
  const scenePoint = convertToScenePoint(zoomedCamera, viewport, focalPoint)
  expect(scenePoint.x).toBeCloseTo(2)
  expect(scenePoint.y).toBeCloseTo(9)
})

test("a zoom stops at the scale limits", () => {
  expect(zoomCamera(camera, viewport, { x: 0, y: 0 }, 1000).scale).toBe(320)
  expect(zoomCamera(camera, viewport, { x: 0, y: 0 }, 0).scale).toBe(4)
})

test("a fitted camera centres the bounds between the insets", () => {
  const fittedCamera = fitCamera({ x: 0, y: 0, w: 4, h: 25 }, viewport, insets)
  expect(fittedCamera.scale).toBe(20)
  expect(convertToScreenPoint(fittedCamera, viewport, { x: 2, y: 12.5 })).toEqual(
    getUncoveredCenter(viewport, insets),
  )
})

test("fitting empty bounds gives maxScale", () => {
  expect(fitCamera({ x: 1, y: 1, w: 0, h: 0 }, viewport, insets, 90).scale).toBe(90)
})

test("a constrained camera keeps the bounds on screen", () => {
  const bounds = { x: 0, y: 0, w: 10, h: 12 }
  const constrainedCamera = constrainCamera({ x: 900, y: -900, scale: 20 }, viewport, bounds)
  expect(convertToScreenPoint(constrainedCamera, viewport, { x: 10, y: 0 })).toEqual({
    x: 100,
    y: 600,
  })
})

test("nearby scales share one detail level", () => {
  expect([32, 35, 40].map(quantizeScale)).toEqual([32, 32, 32])
})
