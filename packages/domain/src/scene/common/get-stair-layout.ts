import { UNIT_VECTORS } from "../../geometry"
import { type ComponentDraft, getFacing } from "../../project"

/** A stair that is shorter for its width turns back on itself. */
const MIN_STRAIGHT_ASPECT_RATIO = 1.8

interface StairLayout {
  readonly widthM: number
  /** Plan length in the direction of the facing. */
  readonly runM: number
  readonly isWinder: boolean
}

export function getStairLayout(stair: ComponentDraft): StairLayout {
  const isAlongY = UNIT_VECTORS[getFacing(stair)].x === 0
  const [widthM, runM] = isAlongY ? [stair.w, stair.h] : [stair.h, stair.w]
  return { widthM, runM, isWinder: runM / widthM < MIN_STRAIGHT_ASPECT_RATIO }
}
