import { isDeepEqual, memoizeByReference } from "../../collections"
import { clampValue } from "../../units"
import type { IsometricOptions } from "../types"
import type { View } from "./drawing"

/** The drawing changes only when the scale passes a doubling of `MIN_SCALE`, in points per metre. */
const MIN_SCALE = 6
const MAX_SCALE = 192
/** Features smaller than this on screen are omitted. */
const RESOLUTION_PT = 2.6
/** The whole house is drawn at any zoom, so a larger floor area stops at coarser detail. */
const MIN_RESOLUTION_M_PER_M2 = 0.00009

/** Hundreds of fixtures are in view inside the house, and each of their details costs SVG nodes. */
const INTERIOR_RESOLUTION_M = 0.11

function showsInterior({ isXray, storey, hiddenDisciplineIds }: IsometricOptions): boolean {
  return isXray || storey !== "all" || hiddenDisciplineIds.length > 0
}

let latestView: View | null = null

/** The same camera with half the detail. */
export const getCoarserView = memoizeByReference((view: View): View => ({
  ...view,
  resolutionM: 2 * view.resolutionM,
}))

/** Returns the previous object for an equal view, since drawings are cached by view. */
export function getCanvasView(options: IsometricOptions): View {
  const { widthM, depthM, storeys } = options.settings
  const doublingCount = Math.round(
    Math.log2(clampValue(options.scale, MIN_SCALE, MAX_SCALE) / MIN_SCALE),
  )
  const scale = MIN_SCALE * 2 ** doublingCount
  const view: View = {
    widthM,
    depthM,
    rotation: options.rotation,
    theme: options.theme,
    scale,
    resolutionM: Math.max(
      showsInterior(options) ? INTERIOR_RESOLUTION_M : 0,
      RESOLUTION_PT / scale,
      widthM * depthM * storeys * MIN_RESOLUTION_M_PER_M2,
    ),
    isCloseUp: false,
  }
  if (!latestView || !isDeepEqual(latestView, view)) latestView = view
  return latestView
}
