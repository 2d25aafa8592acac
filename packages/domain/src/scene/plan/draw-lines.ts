import { hasTrait } from "../../catalog"
import {
  createCenteredRectangle,
  expandRectangle,
  getBoundingRectangle,
  getCenter,
  getCrossAxis,
  getPointDistance,
  getSegmentAxis,
  type Point,
  type Segment,
} from "../../geometry"
import {
  type ComponentDraft,
  getBodySize,
  getComponentSegments,
  getPlanRectangles,
  getStoredInput,
  getVerticalZone,
} from "../../project"
import { formatEllipse, formatPolyline, formatRectangle } from "../common"
import type { ScenePath } from "../types"
import { DASHED, type DashPattern, type PlanStyle, strokePath } from "./plan-style"

const MIN_MEMBER_WIDTH_PT = 3
const MIN_BEARING_WALL_WIDTH_PT = 5
/** Wider than a wall, so that a layer shows on both of its faces. */
const MIN_WALL_LAYER_WIDTH_PT = 8
const FLEXIBLE_LINE_PT = 1.25
const TUBING_LINE_PT = 1.75
const MAX_TUBING_DIAMETER_M = 0.04
const BURIED_PIPE_DASHES: DashPattern = [7, 6]
const FASTENER_RADIUS_PT = 1.75
const MIN_PATTERN_STEP_PT = 5
const FENCE_POST_SPACING_M = 2

function getDetailWidthPt({ pointM, detailPointM }: PlanStyle, widthPt: number): number {
  return (widthPt * detailPointM) / pointM
}

function getMinWidthM({ pointM, detailPointM }: PlanStyle, detailWidthPt = 0): number {
  return Math.max(MIN_MEMBER_WIDTH_PT * pointM, detailWidthPt * detailPointM)
}

/** The outline of each segment, widened where it would be too thin to see. */
function formatOutline(draft: ComponentDraft, style: PlanStyle, detailWidthPt = 0): string {
  const minWidthM = getMinWidthM(style, detailWidthPt)
  return getPlanRectangles(draft)
    .map((rectangle) => {
      const w = Math.max(rectangle.w, minWidthM)
      const h = Math.max(rectangle.h, minWidthM)
      return formatRectangle(createCenteredRectangle(getCenter(rectangle), w, h))
    })
    .join("")
}

function formatCenterLine(draft: ComponentDraft): string {
  return formatPolyline(draft.path ?? [])
}

/** Evenly spaced points at most `spacingM` apart, with both ends. */
function divideSegment({ start, end }: Segment, spacingM: number): Point[] {
  const stepCount = Math.max(1, Math.ceil(getPointDistance(start, end) / spacingM))
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / stepCount,
    y: start.y + ((end.y - start.y) * index) / stepCount,
  }))
}

function drawDots(draft: ComponentDraft, style: PlanStyle, spacingM: number): ScenePath {
  const d = getComponentSegments(draft)
    .flatMap((segment) => divideSegment(segment, spacingM))
    .map((point) => formatEllipse(point, FASTENER_RADIUS_PT * style.pointM))
    .join("")
  return strokePath(d, style, { fill: style.floorColor })
}

export function drawWall(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const isBearing = hasTrait(draft.itemId, "bearingWall")
  const minWidthM = getMinWidthM(style, isBearing ? MIN_BEARING_WALL_WIDTH_PT : 0)
  const widthM = Math.max(getBodySize(draft).widthM, minWidthM)
  // Each end extends by half the width, which closes the corners.
  const d = getComponentSegments(draft)
    .map(({ start, end }) => expandRectangle(getBoundingRectangle([start, end]), widthM / 2))
    .map((rectangle) => formatRectangle(rectangle))
    .join("")
  return [{ d, fill: style.lineColor }]
}

export function drawWallLayer(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  return [strokePath(formatOutline(draft, style, MIN_WALL_LAYER_WIDTH_PT), style)]
}

export function drawMember(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  return [strokePath(formatOutline(draft, style), style, { fill: style.midColor })]
}

export function drawTintedBody(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  return [strokePath(formatOutline(draft, style), style, { fill: style.tintColor })]
}

export function drawDashedOutline(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  return [strokePath(formatOutline(draft, style), style, { dashPattern: DASHED })]
}

export function drawOutline(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  return [strokePath(formatOutline(draft, style), style)]
}

export function drawDuct(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const widthM = Math.max(getBodySize(draft).widthM, getMinWidthM(style))
  const elbows = (draft.path ?? []).slice(1, -1).map((vertex) => formatEllipse(vertex, widthM / 2))
  return [{ d: formatOutline(draft, style) + elbows.join(""), fill: style.midColor }]
}

export function drawPipe(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const { widthM } = getBodySize(draft)
  const isHeavy = style.prominence === "full" && widthM > MAX_TUBING_DIAMETER_M
  const minWidthPt = isHeavy ? MIN_MEMBER_WIDTH_PT : getDetailWidthPt(style, TUBING_LINE_PT)
  return [
    strokePath(formatCenterLine(draft), style, {
      widthPt: Math.max(widthM / style.pointM, minWidthPt),
      dashPattern: getVerticalZone(draft) === "underground" ? BURIED_PIPE_DASHES : undefined,
    }),
  ]
}

export function drawCable(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const widthPt = getDetailWidthPt(style, FLEXIBLE_LINE_PT)
  return [strokePath(formatCenterLine(draft), style, { widthPt, dashPattern: DASHED })]
}

export function drawFasteners(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const spacingM = Math.max(getStoredInput(draft, "spacingM"), MIN_PATTERN_STEP_PT * style.pointM)
  return [drawDots(draft, style, spacingM)]
}

export function drawFence(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  return [
    strokePath(formatCenterLine(draft), style, { widthPt: FLEXIBLE_LINE_PT }),
    drawDots(draft, style, FENCE_POST_SPACING_M),
  ]
}

/** The zigzag that stands for batt insulation. */
export function drawBatts(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const widthM = Math.max(getBodySize(draft).widthM, MIN_PATTERN_STEP_PT * style.pointM)
  const zigzags = getComponentSegments(draft).map((segment) => {
    const crossAxis = getCrossAxis(getSegmentAxis(segment))
    const points = divideSegment(segment, widthM).map((point, index) => ({
      ...point,
      [crossAxis]: point[crossAxis] + (index % 2 === 0 ? widthM : -widthM) / 2,
    }))
    return formatPolyline(points)
  })
  return [strokePath(zigzags.join(""), style)]
}
