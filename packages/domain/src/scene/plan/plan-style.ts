import type { DisciplineId } from "../../catalog"
import { memoizeByKey } from "../../collections"
import { roundToMillimeters } from "../../geometry"
import { getDisciplineColor, mixColors, SCENE_PALETTES } from "../common"
import type { PlanOptions, ScenePath, SceneTheme } from "../types"

/**
 * `concealed` is a service behind a finish, `dimmed` is outside the active discipline and `covered`
 * is work that was built over.
 */
export type Prominence = "full" | "concealed" | "dimmed" | "covered"

export interface PlanStyle {
  readonly prominence: Prominence
  readonly lineColor: string
  readonly midColor: string
  readonly tintColor: string
  readonly floorColor: string
  /** The size of one screen point in metres. */
  readonly pointM: number
  /** Like `pointM`, but it shrinks with a plan that is zoomed far out, so details do not overlap. */
  readonly detailPointM: number
}

export type DashPattern = readonly number[]

const THIN_LINE_PT = 1
export const DASHED: DashPattern = [4, 4]
export const DOTTED: DashPattern = [0.5, 4]

const COLOR_STRENGTHS: Readonly<Record<Prominence, number>> = {
  full: 1,
  concealed: 0.4,
  dimmed: 0.3,
  covered: 0.13,
}
const MIN_DETAIL_SCALE = 20
const MID_STRENGTH = 0.5
const TINT_STRENGTH = 0.16
export const FLOOR_COLORS: Readonly<Record<SceneTheme, string>> = {
  light: "#ffffff",
  dark: "#1c1c1c",
}

export function createPlanStyle(
  color: string,
  theme: SceneTheme,
  scale: number,
  prominence: Prominence = "full",
): PlanStyle {
  const floorColor = FLOOR_COLORS[theme]
  const lineColor = mixColors(floorColor, color, COLOR_STRENGTHS[prominence])
  return {
    prominence,
    lineColor,
    midColor: mixColors(floorColor, lineColor, MID_STRENGTH),
    tintColor: mixColors(floorColor, lineColor, TINT_STRENGTH),
    floorColor,
    pointM: 1 / scale,
    detailPointM: 1 / Math.max(scale, MIN_DETAIL_SCALE),
  }
}

export function createNeutralStyle(
  { theme, scale }: PlanOptions,
  prominence?: Prominence,
): PlanStyle {
  return createPlanStyle(SCENE_PALETTES[theme].mutedForeground, theme, scale, prominence)
}

/** `greyRatio` mixes the discipline's colour toward grey, from 0 to 1. */
export const getDisciplineStyle = memoizeByKey(
  (
    disciplineId: DisciplineId,
    greyRatio: number,
    theme: SceneTheme,
    scale: number,
    prominence: Prominence,
  ): PlanStyle => {
    const disciplineColor = getDisciplineColor(disciplineId, theme, "line")
    const color = mixColors(disciplineColor, SCENE_PALETTES[theme].mutedForeground, greyRatio)
    return createPlanStyle(color, theme, scale, prominence)
  },
)

interface StrokeOptions {
  readonly widthPt?: number
  readonly dashPattern?: DashPattern
  readonly color?: string
  readonly fill?: string
}

/** Strokes `d` with a line whose width and dashes are constant on screen. */
export function strokePath(d: string, style: PlanStyle, options: StrokeOptions = {}): ScenePath {
  const { widthPt = THIN_LINE_PT, dashPattern, color = style.lineColor, fill } = options
  return {
    d,
    fill,
    stroke: color,
    strokeWidth: roundToMillimeters(widthPt * style.pointM),
    strokeDasharray: dashPattern
      ?.map((lengthPt) => roundToMillimeters(lengthPt * style.pointM))
      .join(" "),
  }
}
