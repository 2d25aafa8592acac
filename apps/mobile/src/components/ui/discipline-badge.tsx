import { type DisciplineId, getDiscipline } from "@housewright/domain/catalog"
import type { ReactElement } from "react"
import { View } from "react-native"

import { getBadgeClassName } from "./badge"
import { Text } from "./text"
import { useDisciplineTint } from "./use-discipline-tint"

interface DisciplineBadgeProps {
  readonly disciplineId: DisciplineId
  /** Defaults to the discipline's name. */
  readonly label?: string
}

export function DisciplineBadge({ disciplineId, label }: DisciplineBadgeProps): ReactElement {
  const { color, backgroundColor } = useDisciplineTint(disciplineId)
  return (
    <View className={getBadgeClassName({ className: "max-w-full" })} style={{ backgroundColor }}>
      <Text variant="caption" className="shrink font-semibold" style={{ color }}>
        {label ?? getDiscipline(disciplineId).name}
      </Text>
    </View>
  )
}
