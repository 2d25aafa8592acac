import {
  expandRectangle,
  getBoundingRectangle,
  type Rectangle,
  uniteRectangles,
} from "../../geometry"
import { drawMarks, type ViewPart } from "../isometric/rendering"

/** Margin around a picture, as a share of its longer side. */
const MARGIN_RATIO = 0.03

export function getPictureBounds(viewParts: readonly ViewPart[]): Rectangle {
  const bounds = uniteRectangles(
    viewParts
      .flatMap(drawMarks)
      .map((mark) =>
        expandRectangle(getBoundingRectangle(mark.outlines.flat()), mark.strokeWidth / 2),
      ),
  )
  return expandRectangle(bounds, Math.max(bounds.w, bounds.h) * MARGIN_RATIO)
}
