import type { Box } from "../../../geometry"
import type { ElevationRange } from "../../../project"
import {
  LAYERS,
  type Mark,
  Painter,
  type Part,
  rotateBox,
  rotateDirection,
  type View,
} from "../drawing"

export const NO_CLIP: ElevationRange = { minZ: -Infinity, maxZ: Infinity }

/** A part as one camera sees it. */
export interface ViewPart {
  readonly part: Part
  readonly view: View
  readonly clip: ElevationRange
  /** The part's box in view space, after clipping. */
  readonly box: Box
  /** The volume in view space that contains the part's drawing. */
  readonly extent: Box
  readonly layer: number
}

/** On the far edge of a roof, layers come before the framing and in reverse order. */
function getViewLayer({ layer, outward }: Part, view: View): number {
  if (!outward) return layer
  const { x, y } = rotateDirection(outward, view.rotation)
  return x + y > 0 ? layer : LAYERS.farRoofEdge + 1 / layer
}

export function createViewPart(part: Part, view: View, clip = NO_CLIP): ViewPart {
  const minZ = Math.max(part.box.minZ, clip.minZ)
  const maxZ = Math.min(part.box.maxZ, clip.maxZ)
  const box = rotateBox({ ...part.box, minZ, maxZ }, view, view.rotation)
  const extent = part.extent ? rotateBox(part.extent, view, view.rotation) : box
  return { part, view, clip, box, extent, layer: getViewLayer(part, view) }
}

export function drawMarks({ part, view, clip }: ViewPart): readonly Mark[] {
  const painter = new Painter(view, part.frame, clip)
  part.drawContent(painter)
  return painter.marks
}
