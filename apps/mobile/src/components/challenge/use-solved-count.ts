import { challenges } from "@housewright/domain/challenges"

import { useSettings } from "@/hooks/use-stores"

export function useSolvedCount(): number {
  return useSettings(
    ({ settings }) =>
      challenges.filter(({ id }) => settings.solvedChallengeIds.includes(id)).length,
  )
}
