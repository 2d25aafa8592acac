import { evaluateChallenge } from "@housewright/domain/challenges"
import type { ReactElement } from "react"
import { View } from "react-native"

import { CanvasBanner } from "@/components/build/canvas-banner"
import { Icon } from "@/components/ui/icon"
import { LiveRegion } from "@/components/ui/live-region"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useIsTallWindow } from "@/hooks/use-is-tall-window"
import { useTheme } from "@/lib/theme"

import { formatGoalCount } from "./challenge-labels"
import { GoalRow } from "./goal-row"
import { InspectionButton } from "./inspection-button"
import { selectBannerGoals } from "./select-banner-goals"

const MAX_GOAL_COUNT = 3

export function ChallengeBanner(): ReactElement | null {
  const navigation = useAppNavigation()
  const { colors } = useTheme()
  const isTallWindow = useIsTallWindow()
  const document = useDocument()
  const evaluation = evaluateChallenge(document)
  if (!evaluation) return null
  const { challenge, goals, metCount, isSolved } = evaluation

  return (
    <CanvasBanner
      accessibilityLabel={isSolved ? "Explanation" : "Brief and hints"}
      className="gap-2.5"
      onPress={() => navigation.navigate("Challenge", { challengeId: challenge.id })}
    >
      <LiveRegion
        announcement={formatGoalCount(evaluation)}
        className="pointer-events-none gap-1.5"
      >
        <ProgressBar
          accessibilityLabel="Goals met"
          value={metCount}
          max={goals.length}
          color={colors.pass}
          className="mb-1"
        />
        <View className="flex-row items-center gap-1">
          <Text variant="caption" className="flex-1 font-semibold tracking-[0.6px] uppercase">
            {formatGoalCount(evaluation)}
          </Text>
          <Text variant="caption" tone="foreground" className="font-semibold">
            {isSolved ? "Explanation" : "Hints"}
          </Text>
          <Icon name="chevron-up" size={16} />
        </View>
        {isSolved ? (
          <View className="flex-row items-center gap-2">
            <Icon name="award" tone="pass" />
            <Text role="heading" variant="heading" className="shrink">
              Challenge solved
            </Text>
          </View>
        ) : (
          selectBannerGoals(goals, isTallWindow ? MAX_GOAL_COUNT : 1).map((goal) => (
            <GoalRow key={goal.id} isCompact goal={goal} units={document.project.units} />
          ))
        )}
      </LiveRegion>
      {document.project.challenge?.hidesIssues && (
        <InspectionButton isReady={metCount === goals.length - 1} />
      )}
    </CanvasBanner>
  )
}
