import type { Rectangle } from "../../geometry"
import type { HouseSettings } from "../../project"
import { COS_30, type View } from "../isometric/drawing"
import type { SceneTheme } from "../types"

interface PictureSize {
  /** The width on screen that line weights are chosen for. */
  readonly widthPt: number
  /** Smaller features are omitted. */
  readonly resolutionPt: number
}

/** The view of a whole house from the south-east, at the scale that fits `site` in the picture. */
export function createHouseView(
  { widthM, depthM }: HouseSettings,
  site: Rectangle,
  theme: SceneTheme,
  { widthPt, resolutionPt }: PictureSize,
): View {
  const scale = widthPt / ((site.w + site.h) * COS_30)
  return {
    widthM,
    depthM,
    rotation: 0,
    theme,
    scale,
    resolutionM: resolutionPt / scale,
    isCloseUp: false,
  }
}
