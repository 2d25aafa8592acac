/** The values that a typed number can mean. "1,500" has both; "1,5" and "1,500,000" have one. */
export interface NumberReadings {
  /** The value when a lone separator is a decimal mark. */
  readonly decimal: number | null
  /** The value when separators group thousands. */
  readonly grouped: number | null
}

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/

function parseDecimal(text: string): number | null {
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(",", "."))
  const match = FRACTION_PATTERN.exec(text)
  if (!match) return null
  const [, wholePart = "0", numerator, denominator] = match
  if (Number(denominator) === 0) return null
  return Number(wholePart) + Number(numerator) / Number(denominator)
}

function parseGrouped(text: string): number | null {
  const match = GROUPED_PATTERN.exec(text)
  if (!match) return null
  const [, wholePart = "", , decimalDigits = "0"] = match
  return Number(`${wholePart.replace(/\D/g, "")}.${decimalDigits}`)
}

/** Reads an unsigned decimal, a mixed fraction such as "5 7/32", or a number in thousands groups. */
export function parseNumber(text: string): NumberReadings {
  return { decimal: parseDecimal(text), grouped: parseGrouped(text) }
}
