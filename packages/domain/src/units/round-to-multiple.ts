import { removeFloatError } from "./conversions"

/** A value this close to a multiple, as a fraction of the increment, counts as that multiple. */
const MULTIPLE_TOLERANCE = 1e-9

export function roundUpToMultiple(value: number, increment: number): number {
  return removeFloatError(Math.ceil(value / increment - MULTIPLE_TOLERANCE) * increment)
}

export function roundDownToMultiple(value: number, increment: number): number {
  return removeFloatError(Math.floor(value / increment + MULTIPLE_TOLERANCE) * increment)
}
