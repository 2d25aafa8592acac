import { EPSILON_M, type Interval } from "../../geometry"

export type Range = readonly [min: number, max: number]

export function createCenteredRange(center: number, size: number): Range {
  return [center - size / 2, center + size / 2]
}

export function getIntervalRange({ startM, endM }: Interval): Range {
  return [startM, endM]
}

export function expandRange(range: Range, margin: number): Range {
  return [range[0] - margin, range[1] + margin]
}

export function interpolateRange(range: Range, ratio: number): number {
  return range[0] + (range[1] - range[0]) * ratio
}

/** The end of `range` that lies in `direction`. */
export function getRangeEnd(range: Range, direction: number): number {
  return direction > 0 ? range[1] : range[0]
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

/** As `distributePositions`, without the two ends. */
export function listDividers(range: Range, spacing: number): number[] {
  return distributePositions(range, spacing).slice(1, -1)
}

/** The positions `origin + n * step` that lie strictly inside `range`. */
export function listMultiples(range: Range, step: number, origin = 0): number[] {
  const positions: number[] = []
  const firstIndex = Math.floor((range[0] + EPSILON_M - origin) / step) + 1
  for (let index = firstIndex; origin + index * step < range[1] - EPSILON_M; index++) {
    positions.push(origin + index * step)
  }
  return positions
}

/** Divides `range` into equal cells of about `size`, with `gap` between neighbours. */
export function divideRange(range: Range, size: number, gap = 0): Range[] {
  const starts = distributePositions(range, size).slice(0, -1)
  const cellSize = (range[1] - range[0]) / starts.length
  return starts.map((start) => [start + gap / 2, start + cellSize - gap / 2])
}

/** Splits `range` at each of the ascending `positions` that lies inside it. */
export function splitRange(range: Range, positions: readonly number[]): Range[] {
  const pieces: Range[] = []
  let start = range[0]
  for (const position of positions) {
    if (position <= start + EPSILON_M || position >= range[1] - EPSILON_M) continue
    pieces.push([start, position])
    start = position
  }
  pieces.push([start, range[1]])
  return pieces
}
