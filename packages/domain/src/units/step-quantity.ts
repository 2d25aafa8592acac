import { findMinimum } from "../collections"
import { clampValue } from "./compare"
import { convertFromUnit, convertToUnit, INCH, type Unit, UNITS_BY_KIND } from "./display-units"
import { roundDownToMultiple, roundUpToMultiple } from "./round-to-multiple"
import type { QuantityKind, QuantityRange, UnitSystem } from "./types"

interface StepDefinition extends QuantityRange {
  readonly unit: QuantityKind
  readonly step: number
}

const INCH_INCREMENTS = [0.25, 0.5, 1, 2, 3, 6, 12, 24, 60]
const DECADE_INCREMENTS = [1, 2, 5, 10]
/** A step moves at least this fraction of an increment, so that the displayed value changes. */
const MIN_STEP_FRACTION = 0.25

function findNearestByRatio(candidates: readonly number[], target: number): number {
  return findMinimum(candidates, (candidate) => Math.abs(Math.log(candidate / target))) ?? target
}

/** The round number of `unit` that is nearest to a metric step. */
function getImperialIncrement(step: number, unit: Unit): number {
  const exactIncrement = step / unit.factor
  if (unit === INCH) return findNearestByRatio(INCH_INCREMENTS, exactIncrement)
  const decade = 10 ** Math.floor(Math.log10(exactIncrement))
  return decade * findNearestByRatio(DECADE_INCREMENTS, exactIncrement / decade)
}

/** The next round value of the unit system above (1) or below (-1) `value`, clamped to the range. */
export function stepQuantity(
  value: number,
  direction: 1 | -1,
  { unit: kind, min, max, step }: StepDefinition,
  unitSystem: UnitSystem,
): number {
  const units = UNITS_BY_KIND[kind]
  const unit = kind === "length" && unitSystem === "imperial" ? INCH : units[unitSystem]
  const increment =
    unit.factor === units.metric.factor ? step / unit.factor : getImperialIncrement(step, unit)
  const roundOnward = direction === 1 ? roundUpToMultiple : roundDownToMultiple
  const amount = convertToUnit(value, unit) + direction * increment * MIN_STEP_FRACTION
  return clampValue(convertFromUnit(roundOnward(amount, increment), unit), min, max)
}
