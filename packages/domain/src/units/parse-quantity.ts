import { clampValue, isInRange } from "./compare"
import { IN_PER_FT } from "./conversions"
import { convertFromUnit, FOOT, INCH, type Unit, UNITS_BY_KIND } from "./display-units"
import { formatRange } from "./format-quantity"
import { type NumberReadings, parseNumber } from "./parse-number"
import type { QuantityKind, QuantityRange, UnitSystem } from "./types"

export type ParsedQuantity =
  | { readonly isValid: true; readonly value: number }
  | { readonly isValid: false; readonly reason: string }

interface Measurement {
  readonly readings: NumberReadings
  /** Empty when no unit was typed. */
  readonly unitText: string
}

const WHOLE_NUMBER_KINDS: readonly QuantityKind[] = ["count", "wireGauge"]
const FRACTIONS_BY_GLYPH: Readonly<Record<string, string>> = {
  "⅛": "1/8",
  "¼": "1/4",
  "⅜": "3/8",
  "½": "1/2",
  "⅝": "5/8",
  "¾": "3/4",
  "⅞": "7/8",
}
const FEET_AND_INCHES_PATTERN =
  /^(\d+) ?(?:'|ft\.?|foot|feet)[ ,]?-? ?(\d[\d.,/ -]*?) ?(?:"|in\.?|inch|inches)?$/
const NUMBER_AND_UNIT_PATTERN = /^([\d.,/ -]*(?:e[+-]?\d+)?)(.*)$/
const PREFIXED_RESISTANCE_PATTERN = /^(rsi|r)[ -]?(\d.*)$/

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[−–—]/g, "-")
    .replace(/[⅛¼⅜½⅝¾⅞]/g, (glyph) => ` ${FRACTIONS_BY_GLYPH[glyph]}`)
    .replace(/\s+/g, " ")
    .trim()
    .replace(PREFIXED_RESISTANCE_PATTERN, "$2 $1")
}

function normalizeSymbol(symbol: string): string {
  return symbol.toLowerCase().replace(/[ .]/g, "").replace("²", "2").replace("³", "3")
}

function splitMeasurement(text: string, kind: QuantityKind): Measurement {
  const compoundMatch = FEET_AND_INCHES_PATTERN.exec(text)
  if (compoundMatch && UNITS_BY_KIND[kind].accepted.includes(FOOT)) {
    const [, feetText, inchesText = ""] = compoundMatch
    const inches = parseNumber(inchesText).decimal
    const decimal = inches === null ? null : Number(feetText) * IN_PER_FT + inches
    return { readings: { decimal, grouped: null }, unitText: INCH.symbol }
  }
  const [, numberText = "", unitText = ""] = NUMBER_AND_UNIT_PATTERN.exec(text) ?? []
  return { readings: parseNumber(numberText.trim()), unitText: unitText.trim() }
}

function findUnit(unitText: string, kind: QuantityKind, unitSystem: UnitSystem): Unit | undefined {
  const units = UNITS_BY_KIND[kind]
  if (unitText === "") return units[unitSystem]
  const typedSymbol = normalizeSymbol(unitText)
  return units.accepted.find(({ symbol, aliases }) =>
    [symbol, ...aliases].some((spelling) => normalizeSymbol(spelling) === typedSymbol),
  )
}

/**
 * The amounts that the text can plausibly mean. Loads are whole volt-amperes, so their comma always
 * groups thousands. Without a range to test against, a point is the decimal mark.
 */
function listAmounts(
  { decimal, grouped }: NumberReadings,
  text: string,
  kind: QuantityKind,
  hasRange: boolean,
): number[] {
  if (decimal === null) return grouped === null ? [] : [grouped]
  if (grouped === null) return [decimal]
  const hasComma = text.includes(",")
  if (kind === "apparentPower" && !text.includes("k")) {
    return hasComma ? [grouped] : [decimal, grouped]
  }
  return hasComma || hasRange ? [decimal, grouped] : [decimal]
}

function rejectInput(reason: string): ParsedQuantity {
  return { isValid: false, reason }
}

function validateValue(
  value: number,
  kind: QuantityKind,
  unitSystem: UnitSystem,
  range: QuantityRange | undefined,
): ParsedQuantity {
  if (!Number.isFinite(value)) return rejectInput("That number is too large.")
  if (range && !isInRange(value, range)) {
    return rejectInput(`Enter a value from ${formatRange(range, kind, unitSystem)}.`)
  }
  if (!range && value < 0) return rejectInput("The value cannot be negative.")
  if (WHOLE_NUMBER_KINDS.includes(kind) && !Number.isInteger(value)) {
    return rejectInput("Enter a whole number.")
  }
  return { isValid: true, value: range ? clampValue(value, range.min, range.max) : value }
}

/**
 * Converts typed text to the kind's stored unit. A bare number is read in the display unit of
 * `unitSystem`; a typed unit of either system overrides it. `reason` is learner-facing.
 */
export function parseQuantity(
  text: string,
  kind: QuantityKind,
  unitSystem: UnitSystem,
  range?: QuantityRange,
): ParsedQuantity {
  const signedText = normalizeText(text)
  if (signedText === "") return rejectInput("Enter a number.")

  const sign = signedText.startsWith("-") ? -1 : 1
  const unsignedText = signedText.replace(/^[+-] ?/, "")
  const { readings, unitText } = splitMeasurement(unsignedText, kind)
  const amounts = listAmounts(readings, unsignedText, kind, range !== undefined)
  if (amounts.length === 0) {
    return rejectInput("That is not a number. Use digits and at most one decimal point.")
  }

  const unit = findUnit(unitText, kind, unitSystem)
  if (!unit) {
    const { symbol } = UNITS_BY_KIND[kind][unitSystem]
    return rejectInput(`That unit does not fit this value. Use ${symbol || "digits only"}.`)
  }

  const results = amounts.map((amount) =>
    validateValue(convertFromUnit(sign * amount, unit), kind, unitSystem, range),
  )
  if (results.filter((result) => result.isValid).length > 1) {
    const separatorName = unsignedText.includes(",") ? "comma" : "point"
    return rejectInput(
      `The ${separatorName} could mark decimals or thousands. Type ${formatUnambiguousAmounts(amounts)}.`,
    )
  }
  return results.reduce((best, next) => (next.isValid ? next : best))
}

/** A trailing zero keeps three decimals from looking like a thousands group: "1.2340 or 1234". */
function formatUnambiguousAmounts(amounts: readonly number[]): string {
  return amounts.map((amount) => String(amount).replace(/\.\d{3}$/, "$&0")).join(" or ")
}
