import { expandRectangle, type Point, type Rectangle } from "../../geometry"
import { getFootprint, type HouseSettings } from "../../project"
import { createQuantity } from "../../units"
import { formatPolyline } from "../common"
import type { PlanOptions, SceneLabel, ScenePath } from "../types"
import { createNeutralStyle, strokePath } from "./plan-style"

/** The margin that holds the dimension lines, as a share of the footprint's longer side. */
const PLAN_MARGIN_RATIO = 0.13
const DIMENSION_OFFSET_RATIO = 0.07
/** Keeps the labels inside the usual lot line. */
const MAX_DIMENSION_OFFSET_M = 1.1
const TICK_LENGTH_PT = 4
const LABEL_OFFSET_PT = 10

function getLongerSideM({ widthM, depthM }: HouseSettings): number {
  return Math.max(widthM, depthM)
}

export function getPlanBounds(settings: HouseSettings): Rectangle {
  return expandRectangle(getFootprint(settings), getLongerSideM(settings) * PLAN_MARGIN_RATIO)
}

/** The overall width above the plan and the overall depth to its left. */
export function drawDimensions(options: PlanOptions): { path: ScenePath; labels: SceneLabel[] } {
  const { widthM, depthM } = options.settings
  const style = createNeutralStyle(options)
  const lineM = -Math.min(
    getLongerSideM(options.settings) * DIMENSION_OFFSET_RATIO,
    MAX_DIMENSION_OFFSET_M,
  )
  const labelM = lineM - LABEL_OFFSET_PT * style.pointM
  const tickM = TICK_LENGTH_PT * style.pointM
  const formatDimension = (
    lengthM: number,
    createPoint: (alongM: number, acrossM: number) => Point,
  ): string =>
    [
      [createPoint(0, lineM), createPoint(lengthM, lineM)],
      [createPoint(0, lineM - tickM), createPoint(0, lineM + tickM)],
      [createPoint(lengthM, lineM - tickM), createPoint(lengthM, lineM + tickM)],
    ]
      .map((points) => formatPolyline(points))
      .join("")
  const d =
    formatDimension(widthM, (x, y) => ({ x, y })) + formatDimension(depthM, (y, x) => ({ x, y }))
  return {
    path: strokePath(d, style, { color: style.midColor }),
    labels: [
      { key: "width", x: widthM / 2, y: labelM, text: [createQuantity(widthM, "length")] },
      {
        key: "depth",
        x: labelM,
        y: depthM / 2,
        text: [createQuantity(depthM, "length")],
        isVertical: true,
      },
    ],
  }
}
