import type { Challenge } from "@housewright/domain/challenges"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { DisciplineBadge } from "@/components/ui/discipline-badge"

import { DIFFICULTY_LABELS } from "./challenge-labels"

interface ChallengeBadgesProps {
  readonly challenge: Challenge
  /** Further badges. */
  readonly children?: ReactNode
}

export function ChallengeBadges({ challenge, children }: ChallengeBadgesProps): ReactElement {
  const { disciplineId, difficulty } = challenge
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {disciplineId ? (
        <DisciplineBadge disciplineId={disciplineId} />
      ) : (
        <Badge label="All trades" />
      )}
      <Badge label={DIFFICULTY_LABELS[difficulty]} />
      {children}
    </View>
  )
}
