import { EPSILON_M, GRID_STEP_M, type Rectangle } from "../../geometry"
import { expandRange, formatPolyline, listMultiples, type Range, SCENE_PALETTES } from "../common"
import type { ScenePath } from "../types"
import type { SceneView } from "./scene-view"

const GRID_STEPS_M = [GRID_STEP_M, 1, 5, 25]
const MIN_LINE_SPACING_PT = 11
/** For the finest step that is shown and the one above it. */
const LINE_OPACITIES_BY_VIEW_MODE = { plan: [0.05, 0.055], isometric: [0.035, 0.035] }
/** The screen slope of a ground axis in the isometric view. */
const ISOMETRIC_SLOPE = Math.tan(Math.PI / 6)

/** Includes a line at either end of `range`. */
function listLinePositions(range: Range, stepM: number): number[] {
  return listMultiples(expandRange(range, 2 * EPSILON_M), stepM)
}

function formatSquareGrid({ x, y, w, h }: Rectangle, stepM: number): string {
  return [
    ...listLinePositions([x, x + w], stepM).map((lineX) =>
      formatPolyline([
        { x: lineX, y },
        { x: lineX, y: y + h },
      ]),
    ),
    ...listLinePositions([y, y + h], stepM).map((lineY) =>
      formatPolyline([
        { x, y: lineY },
        { x: x + w, y: lineY },
      ]),
    ),
  ].join("")
}

function formatIsometricGrid({ x, y, w, h }: Rectangle, stepM: number): string {
  const formatLines = (slope: number): string[] => {
    const [leftRiseM, rightRiseM] = [slope * x, slope * (x + w)]
    const minInterceptM = y - Math.max(leftRiseM, rightRiseM)
    const maxInterceptM = y + h - Math.min(leftRiseM, rightRiseM)
    return listLinePositions([minInterceptM, maxInterceptM], stepM).map((interceptM) =>
      formatPolyline([
        { x, y: interceptM + leftRiseM },
        { x: x + w, y: interceptM + rightRiseM },
      ]),
    )
  }
  return [ISOMETRIC_SLOPE, -ISOMETRIC_SLOPE].flatMap(formatLines).join("")
}

/** The ground grid over `region`, as one path of minor lines and one of major lines. */
export function buildGrid({ viewMode, theme, scale }: SceneView, region: Rectangle): ScenePath[] {
  const formatGrid = viewMode === "plan" ? formatSquareGrid : formatIsometricGrid
  const lineOpacities = LINE_OPACITIES_BY_VIEW_MODE[viewMode]
  return GRID_STEPS_M.filter((stepM) => stepM * scale >= MIN_LINE_SPACING_PT)
    .slice(0, lineOpacities.length)
    .map((stepM, index) => ({
      d: formatGrid(region, stepM),
      stroke: SCENE_PALETTES[theme].foreground,
      strokeOpacity: lineOpacities[index],
      strokeWidth: 1 / scale,
    }))
}
