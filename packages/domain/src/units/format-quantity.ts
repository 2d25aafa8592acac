import { convertFromUnit, convertToUnit, INCH, UNITS_BY_KIND } from "./display-units"
import { countDecimals, formatFeetAndInches, formatFraction, formatNumber } from "./format-number"
import { roundDownToMultiple, roundUpToMultiple } from "./round-to-multiple"
import type { Message, QuantityKind, QuantityRange, UnitSystem } from "./types"

const SIGNIFICANT_DIGITS = 3
const MAX_DECIMALS = 6
const LENGTH_SIGNIFICANT_DIGITS = 4
const MILLIMETRE_DECIMALS = 3
const CENTIMETRE_DECIMALS = 2
const MIN_WHOLE_THICKNESS = 100
const TEMPERATURE_DECIMALS = 0

function isFeetAndInches(kind: QuantityKind, unitSystem: UnitSystem): boolean {
  return kind === "length" && unitSystem === "imperial"
}

/** Metric lengths keep the zeros that a drawing would show: 0.40, 5.10 and 14.0. */
function formatLengthAmount(
  amount: number,
  maxDecimals: number,
  unitSystem: UnitSystem,
  extraDigits: number,
): string {
  const decimals = Math.min(maxDecimals, countDecimals(amount, LENGTH_SIGNIFICANT_DIGITS))
  const minDecimals = Math.min(CENTIMETRE_DECIMALS, countDecimals(amount, SIGNIFICANT_DIGITS))
  return formatNumber(amount, decimals + extraDigits, unitSystem === "metric" ? minDecimals : 0)
}

/** One more digit is shown when that makes the number exact, so a typed 30.25 stays 30.25. */
function countDigits(amount: number, kind: QuantityKind): number {
  const isExact = Number(amount.toPrecision(SIGNIFICANT_DIGITS + 1)) === amount
  const isWholeMillimetres = kind === "thickness" && amount >= MIN_WHOLE_THICKNESS
  return isExact && !isWholeMillimetres ? SIGNIFICANT_DIGITS + 1 : SIGNIFICANT_DIGITS
}

function formatAmount(
  value: number,
  kind: QuantityKind,
  unitSystem: UnitSystem,
  extraDigits: number,
): string {
  const amount = convertToUnit(value, UNITS_BY_KIND[kind][unitSystem])
  if (kind === "length" || kind === "decimalLength") {
    const maxDecimals = kind === "length" ? MILLIMETRE_DECIMALS : MAX_DECIMALS
    return formatLengthAmount(amount, maxDecimals, unitSystem, extraDigits)
  }
  if (kind === "pipeSize") return formatFraction(Math.round(amount * 2) / 2)
  if (kind === "temperature") return formatNumber(amount, TEMPERATURE_DECIMALS)
  const decimals = Math.min(MAX_DECIMALS, countDecimals(amount, countDigits(amount, kind)))
  return formatNumber(amount, decimals + extraDigits)
}

/** A stored value as display text with its unit: "66.7 kPa", "12 ft 6 in", "R-30". */
export function formatQuantity(
  value: number,
  kind: QuantityKind,
  unitSystem: UnitSystem,
  extraDigits = 0,
): string {
  if (isFeetAndInches(kind, unitSystem)) {
    return formatFeetAndInches(convertToUnit(value, INCH), " ft", " in")
  }
  const amountText = formatAmount(value, kind, unitSystem, extraDigits)
  const { symbol } = UNITS_BY_KIND[kind][unitSystem]
  if (kind === "thermalResistance") {
    return `${symbol}${unitSystem === "metric" ? " " : "-"}${amountText}`
  }
  return kind === "percent" || symbol === "" ? `${amountText}${symbol}` : `${amountText} ${symbol}`
}

/** The text of an input field: no unit and no grouping, so `parseQuantity` reads it one way. */
export function formatInputText(value: number, kind: QuantityKind, unitSystem: UnitSystem): string {
  const text = isFeetAndInches(kind, unitSystem)
    ? formatFeetAndInches(convertToUnit(value, INCH), "'", '"')
    : formatAmount(value, kind, unitSystem, 0)
  return text.replace(/,/g, "")
}

export function formatMessage(message: Message, unitSystem: UnitSystem): string {
  return message
    .map((part) => {
      if (typeof part === "string") return part
      if (!("kind" in part)) return part[unitSystem]
      return formatQuantity(part.value, part.kind, unitSystem, part.extraDigits)
    })
    .join("")
}

/** Rounds both bounds inward, so that typing a displayed bound is always accepted. */
export function formatRange(
  range: QuantityRange,
  kind: QuantityKind,
  unitSystem: UnitSystem,
): string {
  const usesWholeInches = isFeetAndInches(kind, unitSystem)
  const unit = usesWholeInches ? INCH : UNITS_BY_KIND[kind][unitSystem]
  const formatBound = (bound: number, roundInward: typeof roundUpToMultiple): string => {
    const amount = convertToUnit(bound, unit)
    const decimals = usesWholeInches ? 0 : countDecimals(amount, SIGNIFICANT_DIGITS)
    const roundedAmount = roundInward(amount, 10 ** -decimals)
    return kind === "length" && !usesWholeInches
      ? `${formatNumber(roundedAmount, decimals)} ${unit.symbol}`
      : formatQuantity(convertFromUnit(roundedAmount, unit), kind, unitSystem)
  }
  const minText = formatBound(range.min, roundUpToMultiple)
  return `${minText} to ${formatBound(range.max, roundDownToMultiple)}`
}

/** "10 × 12 m" or "32.8 × 39.4 ft". */
export function formatFootprint(widthM: number, depthM: number, unitSystem: UnitSystem): string {
  const unit = UNITS_BY_KIND.length[unitSystem]
  const decimals = unitSystem === "metric" ? 2 : 1
  const sides = [widthM, depthM].map((sideM) => formatNumber(convertToUnit(sideM, unit), decimals))
  return `${sides.join(" × ")} ${unit.symbol}`
}
