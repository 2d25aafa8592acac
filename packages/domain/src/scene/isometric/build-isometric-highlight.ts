import { expandRectangle, getBoundingRectangle } from "../../geometry"
import type { ComponentDraft } from "../../project"
import { mergePaths } from "../common"
import type { IsometricOptions, Scene, ScenePath } from "../types"
import type { Mark, View } from "./drawing"
import { getCanvasView } from "./get-canvas-view"
import { getIsometricBounds } from "./get-isometric-bounds"
import { getHouseLayout } from "./layout"
import { createViewPart, drawMarks, formatMark } from "./rendering"
import { getParts } from "./shapes"

const FILL_OPACITY = 0.38
const OUTLINE_WIDTH_PT = 0.8
const MIN_LINE_WIDTH_PT = 2.2
/** Hairlines are surface texture, such as shingle courses, and would clutter a highlight. */
const MAX_TEXTURE_WIDTH_PT = 0.5

function recolorMark(mark: Mark, { scale }: View, color: string): ScenePath[] {
  const d = formatMark(mark, scale)
  if (mark.strokeWidth === 0) {
    return [
      {
        d,
        fill: color,
        fillOpacity: FILL_OPACITY,
        stroke: color,
        strokeWidth: OUTLINE_WIDTH_PT / scale,
      },
    ]
  }
  const widthPt = mark.strokeWidth * scale
  if (widthPt < MAX_TEXTURE_WIDTH_PT) return []
  const minWidthPt = mark.outlines.length > 1 ? OUTLINE_WIDTH_PT : MIN_LINE_WIDTH_PT
  return [{ d, stroke: color, strokeWidth: Math.max(Math.round(widthPt), minWidthPt) / scale }]
}

/** Draws `drafts` in one colour, to be shown over the scene. The bounds contain the paths. */
export function buildIsometricHighlight(
  options: IsometricOptions,
  drafts: readonly ComponentDraft[],
  color: string,
): Scene {
  const view = getCanvasView(options)
  const layout = getHouseLayout(options.settings, options.components)
  const marks = drafts
    .flatMap((draft) => getParts(draft, layout))
    .flatMap((part) => drawMarks(createViewPart(part, view)))
  if (marks.length === 0) return { paths: [], labels: [], bounds: getIsometricBounds(options) }
  const paths = mergePaths(marks.flatMap((mark) => recolorMark(mark, view, color)))
  const paddingM = Math.max(0, ...paths.map((path) => path.strokeWidth ?? 0))
  const bounds = getBoundingRectangle(marks.flatMap((mark) => mark.outlines.flat()))
  return { paths, labels: [], bounds: expandRectangle(bounds, paddingM) }
}
