import { memoizeByKey, memoizeByReference } from "../../../collections"
import type { Point } from "../../../geometry"
import type { ScenePath } from "../../types"
import type { Mark } from "../drawing"
import { drawMarks, type ViewPart } from "./view-part"

/** Coordinates are rounded to the largest power of ten that is at most this size on screen. */
const COORDINATE_STEP_PT = 0.5
const STROKE_WIDTH_DIGITS = 2

export type PathStyle = Omit<ScenePath, "d">

/** Equal styles are one object, so paths are grouped by reference. */
export interface StyledPath {
  readonly style: PathStyle
  readonly d: string
}

export type GetPaths = (viewPart: ViewPart) => readonly StyledPath[]

const getPathStyle = memoizeByKey(
  (color: string, opacity: number, strokeWidth: number): PathStyle =>
    strokeWidth > 0
      ? {
          stroke: color,
          strokeWidth: Number(strokeWidth.toPrecision(STROKE_WIDTH_DIGITS)),
          ...(opacity < 1 && { strokeOpacity: opacity }),
        }
      : { fill: color, ...(opacity < 1 && { fillOpacity: opacity }) },
)

function formatOutline(outline: readonly Point[], stepsPerMeter: number): string {
  let d = ""
  for (const { x, y } of outline) {
    d += `${d === "" ? "M" : " "}${Math.round(x * stepsPerMeter) / stepsPerMeter} ${Math.round(y * stepsPerMeter) / stepsPerMeter}`
  }
  return d
}

/** Path data with no more digits than `scale` points per metre can show. */
export function formatMark({ outlines, strokeWidth }: Mark, scale: number): string {
  const stepsPerMeter = 10 ** Math.ceil(Math.log10(scale / COORDINATE_STEP_PT))
  const ending = strokeWidth > 0 ? "" : "Z"
  return outlines.map((outline) => formatOutline(outline, stepsPerMeter) + ending).join("")
}

export function styleMark(mark: Mark, scale: number): StyledPath {
  return {
    style: getPathStyle(mark.color, mark.opacity, mark.strokeWidth),
    d: formatMark(mark, scale),
  }
}

export const getStyledPaths = memoizeByReference((viewPart: ViewPart): readonly StyledPath[] =>
  drawMarks(viewPart).map((mark) => styleMark(mark, viewPart.view.scale)),
)
