import type { Viewport, ViewportInsets } from "@housewright/domain/editing"
import { clampValue } from "@housewright/domain/units"

const SIDE_INSET_PT = 4
const VIEW_SWITCHER_INSET_PT = 68
const CAMERA_CONTROLS_INSET_PT = 136
/** A drawing up to this tall is narrow enough to fit between a phone's camera controls. */
const COMPACT_DRAWING_HEIGHT_PT = 300
/** From this width, the controls in the top corners are beside the drawing. */
const WIDE_CANVAS = { minWidthPt: 640, topInsetPt: 24 }
/** How far the drawing's empty lower margin may lie under the bottom controls. */
const BOTTOM_OVERLAP_PT = 4

/**
 * The margins that "fit" leaves for the controls that float over the canvas. Up to `reservedHeight`
 * stays free at the bottom, as long as the area above it is at least as tall as it is wide.
 */
export function getCanvasInsets(
  viewport: Viewport,
  bottomControlsHeight: number,
  reservedHeight: number,
): ViewportInsets {
  const reservableHeight = viewport.height - viewport.width - VIEW_SWITCHER_INSET_PT
  const coveredHeight = Math.max(bottomControlsHeight, Math.min(reservedHeight, reservableHeight))
  const bottom = coveredHeight - BOTTOM_OVERLAP_PT
  const spareHeight = viewport.height - bottom - COMPACT_DRAWING_HEIGHT_PT
  const top =
    viewport.width >= WIDE_CANVAS.minWidthPt
      ? WIDE_CANVAS.topInsetPt
      : clampValue(spareHeight, VIEW_SWITCHER_INSET_PT, CAMERA_CONTROLS_INSET_PT)
  return { top, bottom, horizontal: SIDE_INSET_PT }
}
