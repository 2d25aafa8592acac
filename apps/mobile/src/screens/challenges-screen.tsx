import { challenges } from "@housewright/domain/challenges"
import type { ReactElement } from "react"
import { FlatList } from "react-native"

import { formatSolvedCount } from "@/components/challenge/challenge-labels"
import { ChallengeListRow } from "@/components/challenge/challenge-list-row"
import { useSolvedCount } from "@/components/challenge/use-solved-count"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useTheme } from "@/lib/theme"

export function ChallengesScreen(): ReactElement {
  const closeRoute = useCloseRoute()
  const { colors } = useTheme()
  const solvedCount = useSolvedCount()

  return (
    <Screen
      header={
        <ScreenHeader
          title="Challenges"
          subtitle={formatSolvedCount(solvedCount)}
          onBack={closeRoute}
        />
      }
    >
      <ProgressBar
        accessibilityLabel="Challenges solved"
        value={solvedCount}
        max={challenges.length}
        color={colors.pass}
        className="mx-4 mt-1"
      />
      <FlatList
        data={challenges}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ChallengeListRow challenge={item} />}
        contentContainerClassName="px-4 pb-6"
      />
    </Screen>
  )
}
