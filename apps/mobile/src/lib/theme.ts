import { createContext, use } from "react"

export type ThemeName = "light" | "dark"

const lightColors = {
  background: "#ffffff",
  canvas: "#f6f6f4",
  card: "#ffffff",
  group: "#f5f5f5",
  muted: "#f2f2f2",
  selected: "#dcdcdc",
  floating: "#fffffff0",
  foreground: "#0a0a0a",
  mutedForeground: "#6b6b6b",
  primary: "#0a0a0a",
  primaryForeground: "#fafafa",
  border: "#00000017",
  backdrop: "#00000059",
  pass: "#15803d",
  passMuted: "#ebf8ef",
  fail: "#d61f1f",
  failMuted: "#fdefef",
  warning: "#a85b00",
  warningMuted: "#fdf3e4",
}

type ColorToken = keyof typeof lightColors

type ThemeColors = Readonly<Record<ColorToken, string>>

const darkColors: ThemeColors = {
  background: "#121212",
  canvas: "#121212",
  card: "#1c1c1c",
  group: "#1c1c1c",
  muted: "#2a2a2a",
  selected: "#454545",
  floating: "#050505e6",
  foreground: "#fafafa",
  mutedForeground: "#9d9d9d",
  primary: "#fafafa",
  primaryForeground: "#0a0a0a",
  border: "#ffffff1c",
  backdrop: "#000000a6",
  pass: "#34d273",
  passMuted: "#183022",
  fail: "#ff6464",
  failMuted: "#3a1f1f",
  warning: "#f5a623",
  warningMuted: "#362a16",
}

export interface Theme {
  readonly name: ThemeName
  readonly colors: ThemeColors
}

export const themesByName: Readonly<Record<ThemeName, Theme>> = {
  light: { name: "light", colors: lightColors },
  dark: { name: "dark", colors: darkColors },
}

export const ThemeContext = createContext(themesByName.light)

/** Returns the active theme, for props that take a colour value instead of a class name. */
export function useTheme(): Theme {
  return use(ThemeContext)
}
