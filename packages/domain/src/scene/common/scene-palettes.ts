import type { SceneTheme } from "../types"

interface ScenePalette {
  /** The canvas behind a drawing. */
  readonly background: string
  /** The surface with the least contrast against `foreground`. */
  readonly muted: string
  readonly foreground: string
  readonly mutedForeground: string
  readonly pass: string
  readonly fail: string
  readonly warning: string
}

export const SCENE_PALETTES: Readonly<Record<SceneTheme, ScenePalette>> = {
  light: {
    background: "#f6f6f4",
    muted: "#f2f2f2",
    foreground: "#0a0a0a",
    mutedForeground: "#6b6b6b",
    pass: "#15803d",
    fail: "#d61f1f",
    warning: "#a85b00",
  },
  dark: {
    background: "#121212",
    muted: "#2a2a2a",
    foreground: "#fafafa",
    mutedForeground: "#9d9d9d",
    pass: "#34d273",
    fail: "#ff6464",
    warning: "#f5a623",
  },
}
