import type { Box } from "../../../geometry"
import type { Range } from "../../common"

/** Boxes that overlap by less than this distance count as touching. */
export const CONTACT_TOLERANCE_M = 0.001

/** Boxes that overlap by less than this, such as a stud and gypsum board, still sort by position. */
export const OVERLAP_TOLERANCE_M = 0.016

export function createRangeBox(x: Range, y: Range, z: Range): Box {
  return { minX: x[0], minY: y[0], minZ: z[0], maxX: x[1], maxY: y[1], maxZ: z[1] }
}

export function expandBox(box: Box, marginM: number): Box {
  return createRangeBox(
    [box.minX - marginM, box.maxX + marginM],
    [box.minY - marginM, box.maxY + marginM],
    [box.minZ - marginM, box.maxZ + marginM],
  )
}

export function uniteBoxes(boxes: readonly Box[]): Box {
  return boxes.reduce((first, second) =>
    createRangeBox(
      [Math.min(first.minX, second.minX), Math.max(first.maxX, second.maxX)],
      [Math.min(first.minY, second.minY), Math.max(first.maxY, second.maxY)],
      [Math.min(first.minZ, second.minZ), Math.max(first.maxZ, second.maxZ)],
    ),
  )
}

/** Returns null for boxes that are apart or only touch. */
export function intersectBoxes(first: Box, second: Box): Box | null {
  const box = createRangeBox(
    [Math.max(first.minX, second.minX), Math.min(first.maxX, second.maxX)],
    [Math.max(first.minY, second.minY), Math.min(first.maxY, second.maxY)],
    [Math.max(first.minZ, second.minZ), Math.min(first.maxZ, second.maxZ)],
  )
  const thicknessM = Math.min(box.maxX - box.minX, box.maxY - box.minY, box.maxZ - box.minZ)
  return thicknessM > CONTACT_TOLERANCE_M ? box : null
}

export function getLongestSideM(box: Box): number {
  return Math.max(box.maxX - box.minX, box.maxY - box.minY, box.maxZ - box.minZ)
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY &&
    inner.minZ >= outer.minZ &&
    inner.maxZ <= outer.maxZ
  )
}
