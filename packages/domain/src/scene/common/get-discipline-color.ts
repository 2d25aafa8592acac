import { type DisciplineId, getDiscipline } from "../../catalog"
import { memoizeByKey } from "../../collections"
import type { SceneTheme } from "../types"
import { ensureContrast, mixColors } from "./color"
import { SCENE_PALETTES } from "./scene-palettes"

const MIN_TEXT_CONTRAST = 4.5
const MIN_LINE_CONTRAST = 3
/** Share of the discipline's colour in the background of a chip that holds its name. */
const CHIP_TINT_RATIO = 0.2

/** The discipline's colour, shaded until it meets the WCAG contrast for `usage` in `theme`. */
export const getDisciplineColor = memoizeByKey(
  (disciplineId: DisciplineId, theme: SceneTheme, usage: "text" | "line"): string => {
    const { colorHex } = getDiscipline(disciplineId)
    const { muted } = SCENE_PALETTES[theme]
    return usage === "text"
      ? ensureContrast(colorHex, mixColors(muted, colorHex, CHIP_TINT_RATIO), MIN_TEXT_CONTRAST)
      : ensureContrast(colorHex, muted, MIN_LINE_CONTRAST)
  },
)
