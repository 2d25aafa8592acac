import type { Box } from "../../../geometry"

export type Range = readonly [min: number, max: number]

/** Boxes that overlap by less than this distance count as touching. */
export const CONTACT_TOLERANCE_M = 0.001

/** Boxes that overlap by less than this, such as a stud and gypsum board, still sort by position. */
export const OVERLAP_TOLERANCE_M = 0.016

export function createRangeBox(x: Range, y: Range, z: Range): Box {
  return { minX: x[0], minY: y[0], minZ: z[0], maxX: x[1], maxY: y[1], maxZ: z[1] }
}

export function createCenteredRange(center: number, size: number): Range {
  return [center - size / 2, center + size / 2]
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

/** Evenly spaced positions that include both ends of `range`, about `spacing` apart. */
export function distributePositions(range: Range, spacing: number): number[] {
  const length = range[1] - range[0]
  const gapCount = Math.max(1, Math.round(length / spacing))
  const positions: number[] = []
  for (let index = 0; index <= gapCount; index++) {
    positions.push(range[0] + (length * index) / gapCount)
  }
  return positions
}

/** Divides `range` into equal cells of about `size`, with `gap` between neighbours. */
export function divideRange(range: Range, size: number, gap = 0): Range[] {
  const starts = distributePositions(range, size).slice(0, -1)
  const cellSize = (range[1] - range[0]) / starts.length
  return starts.map((start) => [start + gap / 2, start + cellSize - gap / 2])
}

/** The end of `range` that lies in `direction`. */
export function getRangeEnd(range: Range, direction: number): number {
  return direction > 0 ? range[1] : range[0]
}
