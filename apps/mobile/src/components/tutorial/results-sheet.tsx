import {
  describeGoverningCase,
  describePanelCount,
  formatGroupTitle,
  getCheckQuestion,
  type ResultGroup,
  type TutorialStep,
} from "@housewright/domain/tutorial"
import { formatMessage } from "@housewright/domain/units"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { ScrollView, View } from "react-native"

import { CheckResultView } from "@/components/check/check-result-view"
import { Button } from "@/components/ui/button"
import { CompactSheetHeader } from "@/components/ui/compact-sheet-header"
import { Notice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useDocument } from "@/hooks/use-document"
import { useHaptics } from "@/hooks/use-haptics"
import { useProjects } from "@/hooks/use-stores"

import { useAdvanceStep } from "./use-advance-step"

interface ResultsSheetProps {
  readonly step: TutorialStep
  readonly groups: readonly [ResultGroup, ...ResultGroup[]]
}

function ResultPage({ group }: { readonly group: ResultGroup }): ReactElement {
  const { project } = useDocument()
  const playHaptic = useHaptics()
  const { governingResult: result, governingComponent } = group
  const governingCase = describeGoverningCase(group, project)
  const panelNote =
    result.checkType === "serviceLoad" ? describePanelCount(project.tutorialStep, project) : null

  const playOutcomeHaptic = useEffectEvent(() =>
    playHaptic(result.outcome === "pass" ? "success" : "error"),
  )
  useEffect(() => playOutcomeHaptic(), [])

  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-5 pt-1 pb-5">
      <View className="gap-1">
        <Text variant="label">{getCheckQuestion(result.checkType)}</Text>
        {governingCase && (
          <Text variant="secondary">{formatMessage(governingCase, project.units)}</Text>
        )}
      </View>
      {panelNote ? <Notice icon="info" message={panelNote} /> : null}
      <CheckResultView keepsSheetOpen result={result} component={governingComponent} />
    </ScrollView>
  )
}

/** A step's results, one group at a time. A group is viewed once the learner moves on from it. */
export function ResultsSheet({ step, groups }: ResultsSheetProps): ReactElement {
  const dispatch = useProjects((state) => state.dispatch)
  const advanceStep = useAdvanceStep()
  const [pageIndex, setPageIndex] = useState(() =>
    Math.max(
      groups.findIndex(({ isViewed }) => !isViewed),
      0,
    ),
  )
  const group = groups[pageIndex] ?? groups[0]
  // Applying a hint can change an earlier result, which then has to be viewed again.
  const nextPageIndex =
    pageIndex < groups.length - 1
      ? pageIndex + 1
      : groups.findIndex((other) => other !== group && !other.isViewed)
  const isLastPage = nextPageIndex === -1

  function leavePage(): void {
    dispatch({ type: "markResultsViewed", componentIds: group.components.map(({ id }) => id) })
    if (isLastPage) advanceStep()
    else setPageIndex(nextPageIndex)
  }

  return (
    <Sheet
      isTall
      isScrollable={false}
      title={step.title}
      header={
        <CompactSheetHeader
          title={formatGroupTitle(group)}
          subtitle={`Result ${pageIndex + 1} of ${groups.length} · ${step.title}`}
        />
      }
      footer={
        <>
          {groups.length > 1 && (
            <Button
              label="Back"
              accessibilityLabel="Back one result"
              variant="secondary"
              className="px-6"
              disabled={pageIndex === 0}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
          )}
          <Button
            label={isLastPage ? "Continue" : "Next result"}
            className="flex-1"
            onPress={leavePage}
          />
        </>
      }
    >
      <ResultPage key={pageIndex} group={group} />
    </Sheet>
  )
}
