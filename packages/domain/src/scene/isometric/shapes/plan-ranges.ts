import type { Axis, Rectangle } from "../../../geometry"
import type { Range } from "../../common"

export interface PlanRanges {
  readonly x: Range
  readonly y: Range
}

/** `rectangle` in the coordinates of `createAxisFrame(axis, offsetM)`. */
export function getPlanRanges(
  { x, y, w, h }: Rectangle,
  axis: Axis = "x",
  offsetM = 0,
): PlanRanges {
  return axis === "x"
    ? { x: [x, x + w], y: [y - offsetM, y + h - offsetM] }
    : { x: [y, y + h], y: [x - offsetM, x + w - offsetM] }
}
