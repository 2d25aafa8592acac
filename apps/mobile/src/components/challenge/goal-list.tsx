import type { EvaluatedGoal } from "@housewright/domain/challenges"
import type { UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"

import { Section } from "@/components/ui/section"

import { GoalRow } from "./goal-row"

interface GoalListProps {
  readonly goals: readonly EvaluatedGoal[]
  readonly units: UnitSystem
}

export function GoalList({ goals, units }: GoalListProps): ReactElement {
  return (
    <Section label="Goals" className="gap-2.5">
      {goals.map((goal) => (
        <GoalRow key={goal.id} goal={goal} units={units} />
      ))}
    </Section>
  )
}
