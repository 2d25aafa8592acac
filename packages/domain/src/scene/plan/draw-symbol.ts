import {
  type CompassDirection,
  createCenteredRectangle,
  getBoundingRectangle,
  getCenter,
  type Point,
  type Rectangle,
  roundToMillimeters,
  UNIT_VECTORS,
} from "../../geometry"
import { type ComponentDraft, getBodySize, getFacing } from "../../project"
import { formatEllipse, formatPoint, formatPolyline, formatRectangle } from "../common"
import type { ScenePath } from "../types"
import { type PlanStyle, strokePath } from "./plan-style"
import type { PlanSymbol, SymbolPart, SymbolPoint } from "./plan-symbols"

const MIN_WINDOW_DEPTH_PT = 6
/** Wide enough to cut a wall and the layers on both of its faces. */
const MIN_OPENING_DEPTH_PT = 10
const MIN_OPENING_DEPTH_M = 0.28

/** Converts a point of a symbol that fills `frame` to plan coordinates. */
export function transformSymbolPoint(
  [across, forward]: SymbolPoint,
  frame: Rectangle,
  facing: CompassDirection,
): Point {
  const center = getCenter(frame)
  const direction = UNIT_VECTORS[facing]
  return {
    x: center.x + (forward * direction.x + across * direction.y) * frame.w,
    y: center.y + (forward * direction.y - across * direction.x) * frame.h,
  }
}

function getFrame(draft: ComponentDraft, minAcrossM: number, minForwardM: number): Rectangle {
  const isSideways = UNIT_VECTORS[getFacing(draft)].x !== 0
  return createCenteredRectangle(
    getCenter(draft),
    Math.max(draft.w, isSideways ? minForwardM : minAcrossM),
    Math.max(draft.h, isSideways ? minAcrossM : minForwardM),
  )
}

function formatPart(part: SymbolPart, frame: Rectangle, facing: CompassDirection): string {
  const points = part.points.map((point) => transformSymbolPoint(point, frame, facing))
  if (part.type === "line") return formatPolyline(points)
  const bounds = getBoundingRectangle(points)
  return part.type === "box"
    ? formatRectangle(bounds, Math.min(bounds.w, bounds.h) * part.radiusRatio)
    : formatEllipse(getCenter(bounds), bounds.w / 2, bounds.h / 2)
}

export function drawSymbol(
  symbol: PlanSymbol,
  draft: ComponentDraft,
  style: PlanStyle,
): ScenePath[] {
  const pointM = style.detailPointM
  const frame = getFrame(draft, symbol.minSizePt[0] * pointM, symbol.minSizePt[1] * pointM)
  const d = symbol.parts.map((part) => formatPart(part, frame, getFacing(draft))).join("")
  const fill = symbol.isSolid ? style.lineColor : style.tintColor
  return [strokePath(d, { ...style, pointM }, { fill })]
}

export function drawWallOpening(draft: ComponentDraft, style: PlanStyle): ScenePath {
  const depthM = Math.max(MIN_OPENING_DEPTH_PT * style.detailPointM, MIN_OPENING_DEPTH_M)
  return { d: formatRectangle(getFrame(draft, 0, depthM)), fill: style.floorColor }
}

export function drawWindow(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const frame = getFrame(draft, 0, MIN_WINDOW_DEPTH_PT * style.detailPointM)
  const facing = getFacing(draft)
  const glass = [
    transformSymbolPoint([-0.5, 0], frame, facing),
    transformSymbolPoint([0.5, 0], frame, facing),
  ]
  return [
    drawWallOpening(draft, style),
    strokePath(formatRectangle(frame) + formatPolyline(glass), style),
  ]
}

/** The leaf standing open, and the quarter circle that it sweeps. */
export function drawDoor(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const facing = getFacing(draft)
  const radiusM = roundToMillimeters(getBodySize(draft).widthM)
  const hinge = transformSymbolPoint([-0.5, 0], draft, facing)
  const latch = transformSymbolPoint([0.5, 0], draft, facing)
  const leafEnd = {
    x: hinge.x + UNIT_VECTORS[facing].x * radiusM,
    y: hinge.y + UNIT_VECTORS[facing].y * radiusM,
  }
  const swing = `${formatPolyline([hinge, leafEnd])}A${radiusM} ${radiusM} 0 0 0 ${formatPoint(latch)}`
  return [drawWallOpening(draft, style), strokePath(swing, style)]
}
