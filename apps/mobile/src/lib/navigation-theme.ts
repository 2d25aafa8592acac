import type { Theme as NavigationTheme } from "@react-navigation/native"

import { FONT_FAMILIES } from "./fonts"
import { useTheme } from "./theme"

// Each family holds one weight, so any other fontWeight would select the system font on Android.
const navigationFonts: NavigationTheme["fonts"] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal" },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: "normal" },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: "normal" },
}

export function useNavigationTheme(): NavigationTheme {
  const { name, colors } = useTheme()
  return {
    dark: name === "dark",
    fonts: navigationFonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.fail,
    },
  }
}
