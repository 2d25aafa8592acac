import { EPSILON_M, getFloorLevelM } from "../../../geometry"
import type { Range } from "../drawing"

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

/** A vertical member is behind the floor above it and in front of the floor below, so it is split. */
export function splitAtFloors(z: Range): Range[] {
  const levelsM: number[] = []
  for (let storey = 1; getFloorLevelM(storey) < z[1]; storey++) levelsM.push(getFloorLevelM(storey))
  return splitRange(z, levelsM)
}
