type Channels = readonly [red: number, green: number, blue: number]

const BLACK = "#000000"
const WHITE = "#ffffff"
const CONTRAST_SHADE_STEP = 0.02

function parseColor(color: string): Channels {
  if (!/^#[0-9a-f]{6}$/i.test(color)) {
    throw new RangeError(`color must have the form #rrggbb, received ${color}`)
  }
  const value = Number.parseInt(color.slice(1), 16)
  return [value >> 16, (value >> 8) & 255, value & 255]
}

function formatChannel(channel: number): string {
  return Math.round(channel).toString(16).padStart(2, "0")
}

/** Interpolates from `baseColor` (`ratio` 0) to `otherColor` (`ratio` 1). */
export function mixColors(baseColor: string, otherColor: string, ratio: number): string {
  const base = parseColor(baseColor)
  const other = parseColor(otherColor)
  const mixChannel = (index: 0 | 1 | 2): string =>
    formatChannel(base[index] + (other[index] - base[index]) * ratio)
  return `#${mixChannel(0)}${mixChannel(1)}${mixChannel(2)}`
}

/** Lightens `color` for a positive `amount` and darkens it for a negative one, from -1 to 1. */
export function shadeColor(color: string, amount: number): string {
  return mixColors(color, amount < 0 ? BLACK : WHITE, Math.abs(amount))
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4
}

function getRelativeLuminance(color: string): number {
  const [red, green, blue] = parseColor(color)
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  )
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(colorA: string, colorB: string): number {
  const luminanceA = getRelativeLuminance(colorA)
  const luminanceB = getRelativeLuminance(colorB)
  return (Math.max(luminanceA, luminanceB) + 0.05) / (Math.min(luminanceA, luminanceB) + 0.05)
}

/** Returns the nearest shade of `color` that has `minRatio` on `backgroundColor`. */
export function ensureContrast(color: string, backgroundColor: string, minRatio: number): string {
  const isLightBackground =
    getContrastRatio(backgroundColor, BLACK) > getContrastRatio(backgroundColor, WHITE)
  const extremeColor = isLightBackground ? BLACK : WHITE
  for (let ratio = 0; ratio < 1; ratio += CONTRAST_SHADE_STEP) {
    const candidate = mixColors(color, extremeColor, ratio)
    if (getContrastRatio(candidate, backgroundColor) >= minRatio) return candidate
  }
  return extremeColor
}
