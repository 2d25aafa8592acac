import { createContext, use } from "react"
import { useWindowDimensions } from "react-native"
import { Uniwind } from "uniwind"

import type { ThemeName } from "./theme"

export type ThemePreference = "system" | ThemeName

export type TextSize = "standard" | "large" | "presentation"

interface Appearance {
  readonly theme: ThemePreference
  readonly textSize: TextSize
}

export const TEXT_SCALES: Readonly<Record<TextSize, number>> = {
  standard: 1,
  large: 1.2,
  presentation: 1.45,
}

/** Caps the system font scale, which reaches 3.6 on iOS and multiplies the text size setting. */
export const MAX_SYSTEM_FONT_SCALE = 2

export const STANDARD_FONT_SIZES_PT = {
  "--text-xs": 12,
  "--text-sm": 13,
  "--text-base": 15,
  "--text-lg": 17,
  "--text-xl": 20,
  "--text-2xl": 24,
  "--text-4xl": 40,
}

export function applyAppearance({ theme, textSize }: Appearance): void {
  const textScale = TEXT_SCALES[textSize]
  const fontSizes = Object.entries(STANDARD_FONT_SIZES_PT).map(
    ([variable, sizePt]) => [variable, Math.round(sizePt * textScale)] as const,
  )
  const variables = Object.fromEntries(fontSizes)

  for (const themeName of Uniwind.themes) {
    Uniwind.updateCSSVariables(themeName, variables)
  }
  Uniwind.setTheme(theme)
}

export const TextScaleContext = createContext(TEXT_SCALES.standard)

/** Returns the multiplier of the text size setting: 1, 1.2 or 1.45. */
export function useTextScale(): number {
  return use(TextScaleContext)
}

/** The text size setting times the system font scale. */
export function useTotalTextScale(): number {
  return useTextScale() * useWindowDimensions().fontScale
}
