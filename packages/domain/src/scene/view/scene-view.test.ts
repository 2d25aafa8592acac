import { createIsometricOptions } from "../../../test/isometric-fixtures"
import { containsRectangle, expandRectangle } from "../../geometry"
import { getCullingRegion, getViewBounds } from "./scene-view"

const view = { ...createIsometricOptions({}), viewMode: "isometric" }

test("nothing is culled while most of the house is in view", () => {
  const bounds = getViewBounds(view)
  expect(containsRectangle(getCullingRegion(view, bounds), expandRectangle(bounds, 50))).toBe(true)
})

test("a zoomed-in culling region covers the drawn region and survives a short pan", () => {
  const drawnRegion = { x: -3.5, y: 0.5, w: 4.5, h: 8.5 }
  const cullingRegion = getCullingRegion(view, drawnRegion)
  expect(cullingRegion).toEqual({ x: -4, y: 0, w: 6, h: 10 })
  expect(getCullingRegion(view, { ...drawnRegion, x: -3 })).toEqual(cullingRegion)
})
