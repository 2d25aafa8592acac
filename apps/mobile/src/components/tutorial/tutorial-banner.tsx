import { TUTORIAL_STEP_COUNT } from "@housewright/domain/catalog"
import { getDisciplineColor } from "@housewright/domain/scene"
import {
  describeCurrentStep,
  formatStepPosition,
  getTutorialStep,
  isTutorialFinished,
} from "@housewright/domain/tutorial"
import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { CanvasBanner } from "@/components/build/canvas-banner"
import { FloatingRegion } from "@/components/build/floating-region"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { LiveRegion } from "@/components/ui/live-region"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useTotalTextScale } from "@/lib/appearance"
import { useTheme } from "@/lib/theme"

import { NextStepButton } from "./next-step-button"
import { useXraySync } from "./use-xray-sync"

/** Window widths, at the standard text size, in which the longest title fits beside the button. */
const MIN_INLINE_TITLE_WIDTH_PT = 350
const MIN_ARROW_WIDTH_PT = 375
const MAX_BANNER_WIDTH_PT = 512
const OVERLINE_CLASS_NAME = "shrink font-semibold tracking-[0.3px] uppercase"

export function TutorialBanner(): ReactElement {
  useXraySync()
  const navigation = useAppNavigation()
  const theme = useTheme()
  const document = useDocument()
  const { width } = useWindowDimensions()
  const scaledWidth = Math.min(width, MAX_BANNER_WIDTH_PT) / useTotalTextScale()
  const isTitleInline = scaledWidth >= MIN_INLINE_TITLE_WIDTH_PT
  const step = getTutorialStep(document.project.tutorialStep)
  const title = (
    <Text role="heading" variant="heading">
      {step.title}
    </Text>
  )

  return (
    <CanvasBanner
      accessibilityLabel="Lesson and steps"
      className="gap-1.5"
      onPress={() => navigation.navigate("TutorialLesson")}
    >
      <ProgressBar
        accessibilityLabel="Tutorial progress"
        value={step.number}
        max={TUTORIAL_STEP_COUNT}
        color={getDisciplineColor(step.disciplineId, theme.name, "line")}
        className="pointer-events-none mb-1"
      />
      <FloatingRegion className="flex-row items-center gap-2">
        <LiveRegion
          announcement={`${formatStepPosition(step.number)}, ${step.title}`}
          className="flex-1"
          style={styles.passive}
        >
          <View className="flex-row items-center gap-1">
            <Text variant="caption" className={OVERLINE_CLASS_NAME}>
              {formatStepPosition(step.number)}
            </Text>
            {isTitleInline && (
              <Text variant="caption" className={OVERLINE_CLASS_NAME}>
                · Lesson
              </Text>
            )}
            <Icon name="chevron-up" size={16} tone="mutedForeground" />
          </View>
          {isTitleInline && title}
        </LiveRegion>
        {isTutorialFinished(document.project) ? (
          <Button
            label="Summary"
            size="small"
            onPress={() => navigation.navigate("TutorialComplete")}
          />
        ) : (
          <NextStepButton hasArrow={scaledWidth >= MIN_ARROW_WIDTH_PT} />
        )}
      </FloatingRegion>
      <View style={styles.passive}>
        {!isTitleInline && title}
        <Text variant="secondary" numberOfLines={isTitleInline ? 3 : 2}>
          {describeCurrentStep(document)}
        </Text>
      </View>
    </CanvasBanner>
  )
}

const styles = StyleSheet.create({ passive: { pointerEvents: "none" } })
