import type { EvaluatedGoal } from "@housewright/domain/challenges"
import type { UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { SectionLabel } from "@/components/ui/section-label"

import { GoalRow } from "./goal-row"

interface GoalListProps {
  readonly goals: readonly EvaluatedGoal[]
  readonly units: UnitSystem
}

export function GoalList({ goals, units }: GoalListProps): ReactElement {
  return (
    <View className="gap-2.5">
      <SectionLabel label="Goals" />
      {goals.map((goal) => (
        <GoalRow key={goal.id} goal={goal} units={units} />
      ))}
    </View>
  )
}
