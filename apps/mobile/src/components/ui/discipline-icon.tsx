import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons"
import type { DisciplineId } from "@housewright/domain/catalog"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useDisciplineTint } from "./use-discipline-tint"

type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap

const GLYPHS_BY_DISCIPLINE_ID: Readonly<Record<DisciplineId, GlyphName>> = {
  site: "terrain",
  structural: "pillar",
  architectural: "door",
  electrical: "flash",
  hvac: "fan",
  plumbing: "water",
  fireProtection: "sprinkler-fire",
  lifeSafety: "smoke-detector-variant",
  lowVoltage: "lan",
  envelope: "home-thermometer",
  renewable: "solar-power-variant",
}

interface DisciplineIconProps {
  readonly disciplineId: DisciplineId
}

export function DisciplineIcon({ disciplineId }: DisciplineIconProps): ReactElement {
  const { color, backgroundColor } = useDisciplineTint(disciplineId)
  return (
    <View
      aria-hidden
      className="size-10 items-center justify-center rounded-xl"
      style={{ backgroundColor }}
    >
      <MaterialCommunityIcons
        name={GLYPHS_BY_DISCIPLINE_ID[disciplineId]}
        size={22}
        color={color}
      />
    </View>
  )
}
