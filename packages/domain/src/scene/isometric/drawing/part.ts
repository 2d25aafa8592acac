import type { Box, Point } from "../../../geometry"
import { type Frame, transformBox } from "./frame"
import type { Painter } from "./painter"

/**
 * Painting order of parts whose boxes intersect. Layers up to `paving` are the ground, which is
 * painted first and without a depth sort.
 */
export const LAYERS = {
  site: 0,
  grading: 1,
  marking: 2,
  excavation: 3,
  trench: 4,
  backfill: 5,
  groundSheet: 6,
  lawn: 7,
  paving: 8,
  farRoofEdge: 9,
  framing: 10,
  insulation: 11,
  blocking: 12,
  service: 13,
  skin: 14,
  finish: 15,
  cabinet: 16,
  opening: 17,
  object: 18,
  roofFraming: 19,
  gableSkin: 20,
  gableSiding: 21,
  roofSkin: 22,
  roofing: 23,
  roofTrim: 24,
  roofEquipment: 25,
  roofPenetration: 26,
} as const

/** The unit of depth sorting: a piece of a component that is painted without interruption. */
export interface Part {
  /** The volume that the depth sort uses, in house coordinates. */
  readonly box: Box
  /** The volume that contains the drawing, which eaves make larger than `box`. Defaults to `box`. */
  readonly extent?: Box
  readonly layer: number
  /** The coordinate system of `drawContent`. */
  readonly frame: Frame
  readonly drawContent: (painter: Painter) => void
  /** On a roof's edge: the outward direction. Facing away, the part is painted behind the attic. */
  readonly outward?: Point
}

export function createPart(
  frame: Frame,
  localBox: Box,
  layer: number,
  drawContent: (painter: Painter) => void,
): Part {
  return { box: transformBox(frame, localBox), layer, frame, drawContent }
}

export function isGroundLayer(layer: number): boolean {
  return layer <= LAYERS.paving
}
