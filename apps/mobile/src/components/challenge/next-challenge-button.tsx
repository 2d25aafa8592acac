import { type Challenge, findNextChallenge } from "@housewright/domain/challenges"
import { CommonActions } from "@react-navigation/native"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useSettings } from "@/hooks/use-stores"

/** Leaves Build for the list, with the brief of the next unsolved challenge open. */
export function NextChallengeButton({
  challenge,
}: {
  readonly challenge: Challenge
}): ReactElement {
  const navigation = useAppNavigation()
  const nextChallenge = useSettings(({ settings }) =>
    findNextChallenge(challenge, settings.solvedChallengeIds),
  )

  function showNextChallenge(): void {
    navigation.dispatch((state) => {
      const listRoute = state.routes.find(({ name }) => name === "Challenges") ?? {
        name: "Challenges",
      }
      const sheetRoutes = nextChallenge
        ? [{ name: "Challenge", params: { challengeId: nextChallenge.id } }]
        : []
      const routes = [...state.routes.slice(0, 1), listRoute, ...sheetRoutes]
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
    })
  }

  return (
    <Button
      label={nextChallenge ? "Next challenge" : "All challenges"}
      className="flex-1"
      onPress={showNextChallenge}
    />
  )
}
