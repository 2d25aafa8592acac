import type { Point } from "../../geometry"
import { formatEllipse, SCENE_PALETTES } from "../common"
import type { ScenePath } from "../types"
import type { SceneView } from "./scene-view"

const HANDLE_RADIUS_PT = 8

export function drawHandles({ theme, scale }: SceneView, positions: readonly Point[]): ScenePath[] {
  const { foreground, background } = SCENE_PALETTES[theme]
  return positions.map((position) => ({
    d: formatEllipse(position, HANDLE_RADIUS_PT / scale),
    fill: foreground,
    stroke: background,
    strokeWidth: 2 / scale,
  }))
}
