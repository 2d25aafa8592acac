import { IN_PER_FT } from "./conversions"

const EIGHTH_GLYPHS = ["", "⅛", "¼", "⅜", "½", "⅝", "¾", "⅞"] as const
const QUARTERS_PER_INCH = 4

/** Number of decimals that shows `significantDigits` digits of `value`. Never negative. */
export function countDecimals(value: number, significantDigits: number): number {
  if (value === 0) return 0
  return Math.max(0, significantDigits - 1 - Math.floor(Math.log10(Math.abs(value))))
}

/** Groups thousands with commas and trims trailing zeros down to `minDecimals`. */
export function formatNumber(value: number, maxDecimals = 0, minDecimals = 0): string {
  const fixedText = Math.abs(value).toFixed(maxDecimals)
  const [wholeDigits = "", decimalDigits = ""] = fixedText.split(".")
  const sign = value < 0 && Number(fixedText) !== 0 ? "−" : ""
  const wholeText = wholeDigits.replace(/\B(?=(\d{3})+$)/g, ",")
  const decimalText = decimalDigits.replace(/0+$/, "").padEnd(minDecimals, "0")
  return decimalText === "" ? `${sign}${wholeText}` : `${sign}${wholeText}.${decimalText}`
}

/** A non-negative number to the nearest eighth, as trade sizes are written: "11⅞". */
export function formatFraction(value: number): string {
  const eighthCount = Math.round(value * EIGHTH_GLYPHS.length)
  const wholePart = Math.floor(eighthCount / EIGHTH_GLYPHS.length)
  const glyph = EIGHTH_GLYPHS[eighthCount % EIGHTH_GLYPHS.length] ?? ""
  return wholePart === 0 && glyph !== "" ? glyph : `${wholePart}${glyph}`
}

/** Rounds to a quarter inch before splitting off the feet, so the inches never reach 12. */
export function formatFeetAndInches(lengthIn: number, footMark: string, inchMark: string): string {
  const roundedIn = Math.round(Math.abs(lengthIn) * QUARTERS_PER_INCH) / QUARTERS_PER_INCH
  const feet = Math.floor(roundedIn / IN_PER_FT)
  const inches = roundedIn % IN_PER_FT
  const sign = lengthIn < 0 && roundedIn > 0 ? "−" : ""
  const feetText = `${feet}${footMark}`
  const inchesText = `${formatFraction(inches)}${inchMark}`
  if (inches === 0) return `${sign}${feetText}`
  return feet === 0 ? `${sign}${inchesText}` : `${sign}${feetText} ${inchesText}`
}
