import { createCenteredRectangle, type Point, uniteRectangles } from "../../geometry"
import { formatEllipse, type Scene, type SceneLabel } from "../../scene"
import type { ReportIssue } from "./list-report-issues"
import { REPORT_COLORS } from "./report-styles"

/** The distance between adjacent marks, as a share of the longer side of the plan. */
const MARK_SPACING_RATIO = 0.04
const RADIUS_PER_SPACING = 0.45
const STROKE_WIDTH_PER_SPACING = 0.07

/** A mark moves along its component until it is alone in a grid cell of `spacingM`. */
function layOutMarks(issues: readonly ReportIssue[], spacingM: number): SceneLabel[] {
  const getCellKey = ({ x, y }: Point): string =>
    `${Math.round(x / spacingM)},${Math.round(y / spacingM)}`
  const marksByCellKey = new Map<string, SceneLabel>()
  for (const { issueNumber, positions, components } of issues) {
    const axis = components.some(({ w, h }) => h > w) ? "y" : "x"
    for (const { x, y } of positions) {
      const point = { x, y }
      while (marksByCellKey.has(getCellKey(point))) point[axis] += spacingM
      const key = getCellKey(point)
      marksByCellKey.set(key, { ...point, key, text: [String(issueNumber)] })
    }
  }
  return [...marksByCellKey.values()]
}

/** Draws each issue's number in a circle, and widens the bounds to show every mark. */
export function addIssueMarks(
  { paths, labels, bounds }: Scene,
  issues: readonly ReportIssue[],
): Scene {
  const spacingM = Math.max(bounds.w, bounds.h) * MARK_SPACING_RATIO
  const marks = layOutMarks(issues, spacingM)
  const circles = marks.map((mark) => ({
    d: formatEllipse(mark, spacingM * RADIUS_PER_SPACING),
    fill: REPORT_COLORS.background,
    stroke: REPORT_COLORS.fail,
    strokeWidth: spacingM * STROKE_WIDTH_PER_SPACING,
  }))
  const markBounds = marks.map((mark) => createCenteredRectangle(mark, spacingM, spacingM))
  return {
    paths: [...paths, ...circles],
    labels: [...labels, ...marks],
    bounds: uniteRectangles([bounds, ...markBounds]),
  }
}
