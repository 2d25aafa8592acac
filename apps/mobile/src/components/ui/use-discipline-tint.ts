import { type DisciplineId, getDiscipline } from "@housewright/domain/catalog"
import { getDisciplineColor } from "@housewright/domain/scene"

import { useTheme } from "@/lib/theme"

/** 18% opacity, as the alpha channel of a hexadecimal colour. */
const TINT_ALPHA_HEX = "2e"

interface DisciplineTint {
  readonly backgroundColor: string
  /** Has text contrast on `backgroundColor`. */
  readonly color: string
}

export function useDisciplineTint(disciplineId: DisciplineId): DisciplineTint {
  const theme = useTheme()
  return {
    backgroundColor: getDiscipline(disciplineId).colorHex + TINT_ALPHA_HEX,
    color: getDisciplineColor(disciplineId, theme.name, "text"),
  }
}
