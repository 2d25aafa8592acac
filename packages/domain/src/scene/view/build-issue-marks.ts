import { expandRectangle, getCenter, getCorners, type Point } from "../../geometry"
import {
  type Conflict,
  getComponentIndex,
  getElevationRange,
  getPlanRectangles,
  getVerticalZone,
  type PlacedComponent,
  type RuleFlag,
} from "../../project"
import { formatEllipse, formatPolygon, formatPolyline, mergePaths, SCENE_PALETTES } from "../common"
import { projectPoint } from "../isometric"
import type { ScenePath } from "../types"
import { getComponentBounds, isInView, type SceneView } from "./scene-view"

type Severity = RuleFlag["severity"]
type ScreenOffset = readonly [xPt: number, yPt: number]

const MARK_LINE_PT = 2
const GAP_LINE_PT = 3
const BADGE_RADIUS_PT = 8
const LINE_BADGE_OFFSET_PT = 14
const POINT_RING_RADIUS_PT = 12
const CONFLICT_MARGIN_PT = 6
const MARK_FILL_OPACITY = 0.25
const WARNING_TRIANGLE: readonly ScreenOffset[] = [
  [0, -10.5],
  [10, 7],
  [-10, 7],
]
const EXCLAMATION_STROKES: readonly (readonly ScreenOffset[])[] = [
  [
    [0, -3.5],
    [0, 0.5],
  ],
  [
    [0, 3.4],
    [0, 3.6],
  ],
]

function getSeverityColor({ theme }: SceneView, severity: Severity): string {
  return SCENE_PALETTES[theme][severity === "error" ? "fail" : "warning"]
}

/** The scene position of a plan point at the height of `component`. */
function locatePoint(view: SceneView, component: PlacedComponent, { x, y }: Point): Point {
  if (view.viewMode === "plan") return { x, y }
  const { minZ, maxZ } = getElevationRange(component)
  return projectPoint({ x, y, z: (minZ + maxZ) / 2 }, view.settings, view.rotation)
}

/** In the plan a badge is beside its component, so that the component stays readable. */
function locateBadge(view: SceneView, component: PlacedComponent): Point {
  if (view.viewMode === "plan" && !component.path) {
    const offsetM = BADGE_RADIUS_PT / 2 / view.scale
    return { x: component.x + component.w + offsetM, y: component.y - offsetM }
  }
  if (view.viewMode === "isometric" && getVerticalZone(component) === "roof") {
    return getCenter(getComponentBounds(view, component))
  }
  const rectangles = getPlanRectangles(component)
  const middleRectangle = rectangles[Math.floor(rectangles.length / 2)] ?? component
  const center = getCenter(middleRectangle)
  if (view.viewMode === "isometric") return locatePoint(view, component, center)
  const { x, y, w, h } = expandRectangle(middleRectangle, LINE_BADGE_OFFSET_PT / view.scale)
  return w >= h ? { x: center.x, y: y + h } : { x: x + w, y: center.y }
}

/** An error is a disc and a warning is a triangle, so that colour is not the only difference. */
function drawBadge(view: SceneView, center: Point, severity: Severity): ScenePath[] {
  const { scale, theme } = view
  const locateOffset = ([xPt, yPt]: ScreenOffset): Point => ({
    x: center.x + xPt / scale,
    y: center.y + yPt / scale,
  })
  const outline =
    severity === "error"
      ? formatEllipse(center, BADGE_RADIUS_PT / scale)
      : formatPolygon(WARNING_TRIANGLE.map(locateOffset))
  const glyph = EXCLAMATION_STROKES.map((offsets) => formatPolyline(offsets.map(locateOffset)))
  const stroke = SCENE_PALETTES[theme].background
  return [
    { d: outline, fill: getSeverityColor(view, severity), stroke, strokeWidth: 1 / scale },
    { d: glyph.join(""), stroke, strokeWidth: MARK_LINE_PT / scale },
  ]
}

function drawRegion(view: SceneView, d: string, severity: Severity): ScenePath {
  const color = getSeverityColor(view, severity)
  return {
    d,
    fill: color,
    fillOpacity: MARK_FILL_OPACITY,
    stroke: color,
    strokeWidth: MARK_LINE_PT / view.scale,
  }
}

/** Rings on a flag's points and dashes along its segments. */
function drawFlagLocations(
  view: SceneView,
  component: PlacedComponent,
  flag: RuleFlag,
): ScenePath[] {
  const { points = [], segments = [], severity } = flag
  const rings = points.map((point) =>
    formatEllipse(locatePoint(view, component, point), POINT_RING_RADIUS_PT / view.scale),
  )
  const gaps = segments.map(({ start, end }) =>
    formatPolyline([start, end].map((point) => locatePoint(view, component, point))),
  )
  const strokeWidth = GAP_LINE_PT / view.scale
  return [
    drawRegion(view, rings.join(""), severity),
    {
      d: gaps.join(""),
      stroke: getSeverityColor(view, severity),
      strokeWidth,
      strokeDasharray: `${strokeWidth} ${3 * strokeWidth}`,
    },
  ]
}

function drawConflict(
  view: SceneView,
  component: PlacedComponent,
  { region }: Conflict,
): ScenePath {
  const corners = getCorners(expandRectangle(region, CONFLICT_MARGIN_PT / view.scale))
  return drawRegion(
    view,
    formatPolygon(corners.map((corner) => locatePoint(view, component, corner))),
    "error",
  )
}

/** Marks the flags and conflicts of the components in view. A failed check is one of the flags. */
export function buildIssueMarks(
  view: SceneView,
  flags: readonly RuleFlag[],
  conflicts: readonly Conflict[],
): ScenePath[] {
  const { componentsById } = getComponentIndex(view.components)
  const findInView = (componentId: string): PlacedComponent | null => {
    const component = componentsById.get(componentId)
    return component && isInView(view, component) ? component : null
  }

  const regions: ScenePath[] = []
  const severitiesByComponent = new Map<PlacedComponent, Severity>()
  for (const flag of flags) {
    const component = findInView(flag.componentId)
    if (!component) continue
    regions.push(...drawFlagLocations(view, component, flag))
    if (severitiesByComponent.get(component) !== "error")
      severitiesByComponent.set(component, flag.severity)
  }
  for (const conflict of conflicts) {
    const component = findInView(conflict.componentAId) ?? findInView(conflict.componentBId)
    if (component) regions.push(drawConflict(view, component, conflict))
  }
  const badges = [...severitiesByComponent].flatMap(([component, severity]) =>
    drawBadge(view, locateBadge(view, component), severity),
  )
  return [...mergePaths(regions), ...mergePaths(badges)]
}
