import type { DisciplineId } from "@housewright/domain/catalog"
import { getDisciplineColor } from "@housewright/domain/scene"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useTheme } from "@/lib/theme"

/** The coloured bar at the start of a list row. */
export function DisciplineStripe({
  disciplineId,
}: {
  readonly disciplineId: DisciplineId
}): ReactElement {
  const backgroundColor = getDisciplineColor(disciplineId, useTheme().name, "line")
  return <View className="my-0.5 w-1 self-stretch rounded-full" style={{ backgroundColor }} />
}
