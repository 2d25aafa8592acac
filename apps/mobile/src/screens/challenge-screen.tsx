import { findChallenge } from "@housewright/domain/challenges"
import type { ReactElement } from "react"

import { ChallengeSheet } from "@/components/challenge/challenge-sheet"
import type { ScreenProps } from "@/navigation/routes"

export function ChallengeScreen({ route }: ScreenProps<"Challenge">): ReactElement {
  const { challengeId } = route.params
  const challenge = findChallenge(challengeId)
  if (!challenge)
    throw new RangeError(`challengeId must name a challenge, received "${challengeId}"`)
  return <ChallengeSheet challenge={challenge} />
}
