import { type Challenge, challenges } from "@housewright/domain/challenges"
import { formatMessage, formatCount, type UnitSystem } from "@housewright/domain/units"
import { type ReactElement, useEffect } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"

import { Icon } from "@/components/ui/icon"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { PRESS_SPRING } from "@/lib/springs"
import { useTheme } from "@/lib/theme"

import { formatSolvedCount } from "./challenge-labels"
import { useSolvedCount } from "./use-solved-count"

const AWARD_SPRING = { ...PRESS_SPRING, damping: 9, stiffness: 90, mass: 1 }

interface SolvedSummaryProps {
  readonly challenge: Challenge
  readonly hintCount: number
  readonly units: UnitSystem
}

export function SolvedSummary({ challenge, hintCount, units }: SolvedSummaryProps): ReactElement {
  const { colors } = useTheme()
  const solvedCount = useSolvedCount()
  const scale = useSharedValue(0.3)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => scale.set(withSpring(1, AWARD_SPRING)), [scale])

  return (
    <>
      <View className="items-center gap-1 rounded-2xl bg-pass-muted p-4">
        <Animated.View
          className="mb-1 size-16 items-center justify-center rounded-full bg-pass"
          style={scaleStyle}
        >
          <Icon name="award" size={32} tone="primaryForeground" />
        </Animated.View>
        <Text role="heading" variant="title" tone="pass">
          Solved
        </Text>
        <Text className="text-center">
          {hintCount === 0 ? "Without a single hint" : `With ${formatCount(hintCount, "hint")}`}
        </Text>
        <ProgressBar
          accessibilityLabel="Challenges solved"
          value={solvedCount}
          max={challenges.length}
          color={colors.pass}
          className="mt-2 mb-1 self-stretch"
        />
        <Text variant="caption" tone="foreground">
          {formatSolvedCount(solvedCount)}
        </Text>
      </View>
      <Section
        label="Why it works"
        text={formatMessage(challenge.explanation, units)}
        className="gap-1.5"
      />
    </>
  )
}
