import type { QuantityRange } from "./types"

const RELATIVE_TOLERANCE = 1e-9

/** `value <= limit`, tolerating floating-point error: 9.88 / 7.6 is at most 1.3. */
export function isAtMost(value: number, limit: number): boolean {
  return value <= limit + Math.abs(limit) * RELATIVE_TOLERANCE
}

/** `value >= limit`, with the tolerance of `isAtMost`. */
export function isAtLeast(value: number, limit: number): boolean {
  return value >= limit - Math.abs(limit) * RELATIVE_TOLERANCE
}

export function isInRange(value: number, range: QuantityRange): boolean {
  return isAtLeast(value, range.min) && isAtMost(value, range.max)
}

export function isIntegerInRange(value: number, range: QuantityRange): boolean {
  return Number.isInteger(value) && isInRange(value, range)
}

export function clampValue(value: number, min: number, max: number): number {
  "worklet"
  return Math.min(max, Math.max(min, value))
}
