import {
  type Axis,
  createCenteredRectangle,
  getAreaRun,
  getCorners,
  getCrossAxis,
  getRunEnds,
  type Rectangle,
} from "../../geometry"
import { type ComponentDraft, getSpanAxis, getStoredInput } from "../../project"
import {
  formatPolyline,
  formatRectangle,
  getIntervalRange,
  listDividers,
  listSolarModules,
  PAVING_JOINT_SPACING_M,
  SOLAR_RAIL_SPACING_M,
} from "../common"
import type { ScenePath } from "../types"
import { drawDashedOutline } from "./draw-lines"
import { DASHED, type DashPattern, DOTTED, type PlanStyle, strokePath } from "./plan-style"

const MIN_LINE_SPACING_PT = 5
const PROPERTY_LINE_DASHES: DashPattern = [14, 5, 1, 5]
const PROPERTY_LINE_PT = 1.5
const STAKE_SIZE_PT = 6
const SURFACE_FILL_OPACITY = 0.07

/** Lines that run along `axis` and divide `rectangle` into equal strips of about `spacingM`. */
function formatParallelLines(
  rectangle: Rectangle,
  axis: Axis,
  spacingM: number,
  style: PlanStyle,
): string {
  const line = getAreaRun(rectangle, axis)
  const extent = getIntervalRange(getAreaRun(rectangle, getCrossAxis(axis)))
  return listDividers(extent, Math.max(spacingM, MIN_LINE_SPACING_PT * style.pointM))
    .map((offsetM) => formatPolyline(getRunEnds({ ...line, offsetM })))
    .join("")
}

function drawPatternedArea(draft: ComponentDraft, pattern: string, style: PlanStyle): ScenePath[] {
  return [
    strokePath(pattern, style, { color: style.midColor }),
    strokePath(formatRectangle(draft), style),
  ]
}

/** An outline with a translucent wash, which hides nothing under it. */
export function drawSurface(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const outline = strokePath(formatRectangle(draft), style, { fill: style.lineColor })
  return [{ ...outline, fillOpacity: SURFACE_FILL_OPACITY }]
}

export function drawFaintOutline(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  return [strokePath(formatRectangle(draft), style, { color: style.midColor })]
}

export function drawDottedOutline(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  return [strokePath(formatRectangle(draft), style, { dashPattern: DOTTED })]
}

export function drawBoundary(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const options = { widthPt: PROPERTY_LINE_PT, dashPattern: PROPERTY_LINE_DASHES }
  return [strokePath(formatRectangle(draft), style, options)]
}

export function drawStakeout(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const sizeM = STAKE_SIZE_PT * style.pointM
  const stakes = getCorners(draft).map((corner) =>
    formatRectangle(createCenteredRectangle(corner, sizeM, sizeM)),
  )
  return [strokePath(formatRectangle(draft), style), { d: stakes.join(""), fill: style.lineColor }]
}

function formatMembers(draft: ComponentDraft, style: PlanStyle): string {
  return formatParallelLines(draft, getSpanAxis(draft), getStoredInput(draft, "spacingM"), style)
}

export function drawJoists(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  return drawPatternedArea(draft, formatMembers(draft, style), style)
}

/** Dashed, as a drawing shows members above the cut. */
export function drawRoofFraming(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const d = formatRectangle(draft) + formatMembers(draft, style)
  return [strokePath(d, style, { color: style.midColor, dashPattern: DASHED })]
}

export function drawPaving(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const joints = formatParallelLines(
    draft,
    draft.w > draft.h ? "y" : "x",
    PAVING_JOINT_SPACING_M,
    style,
  )
  return [strokePath(formatRectangle(draft) + joints, style, { color: style.midColor })]
}

export function drawRails(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const rails = formatParallelLines(draft, "x", SOLAR_RAIL_SPACING_M, style)
  return drawPatternedArea(draft, rails, style)
}

export function drawSolarArray(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const d = listSolarModules(draft)
    .map((module) => formatRectangle(module))
    .join("")
  if (style.prominence !== "full") return [strokePath(d, style, { color: style.midColor })]
  const modules = strokePath(d, style, { fill: style.lineColor })
  return [...drawDashedOutline(draft, style), { ...modules, fillOpacity: SURFACE_FILL_OPACITY }]
}
