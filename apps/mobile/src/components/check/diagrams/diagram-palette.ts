import { type ThemeName, useTheme } from "@/lib/theme"

/** `text`, `mutedText`, `pass` and `fail` keep 4.5:1 contrast on the frame and on `soil`. */
const lightPalette = {
  text: "#0a0a0a",
  mutedText: "#565656",
  pass: "#0f6630",
  fail: "#b01515",
  passFill: "#239a55",
  failFill: "#e5484d",
  warning: "#e9a23b",
  track: "#dcdcdc",
  raised: "#ffffff",
  outline: "#858585",
  soil: "#ddd5ca",
  grass: "#8a9a52",
  concrete: "#b3a79b",
  onConcrete: "#141414",
  wood: "#e3a866",
  woodEdge: "#9a6428",
  steel: "#9aa7b4",
  copper: "#c06f32",
  electric: "#e8b90e",
  kitchen: "#e3854a",
  appliance: "#8f80ee",
  air: "#1cabbd",
  water: "#4d86f5",
  batt: "#f7a1b8",
  looseFill: "#cdbfa8",
  sprayFoam: "#f0dc8c",
  rigidFoam: "#93c5ee",
  board: "#d4d2cc",
  masonry: "#c98f78",
}

export type DiagramPalette = Readonly<typeof lightPalette>

const darkPalette: DiagramPalette = {
  ...lightPalette,
  text: "#fafafa",
  mutedText: "#b4b4b4",
  pass: "#34d273",
  fail: "#ff8080",
  passFill: "#34d273",
  failFill: "#ff6464",
  track: "#454545",
  raised: "#1c1c1c",
  soil: "#3f362e",
  electric: "#f7d12e",
  air: "#22c3d6",
  batt: "#b0647c",
  looseFill: "#857963",
  sprayFoam: "#968533",
  rigidFoam: "#4c80ad",
  board: "#85837e",
  masonry: "#9c5f48",
}

const PALETTES_BY_THEME: Readonly<Record<ThemeName, DiagramPalette>> = {
  light: lightPalette,
  dark: darkPalette,
}

export function useDiagramPalette(): DiagramPalette {
  return PALETTES_BY_THEME[useTheme().name]
}
