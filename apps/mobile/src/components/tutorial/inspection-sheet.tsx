import { TUTORIAL_STEP_COUNT } from "@housewright/domain/catalog"
import {
  formatStepList,
  formatStepPosition,
  listUnreviewedSteps,
  type TutorialStep,
} from "@housewright/domain/tutorial"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { CompactSheetHeader } from "@/components/ui/compact-sheet-header"
import { Notice } from "@/components/ui/notice"
import { Section } from "@/components/ui/section"
import { Sheet } from "@/components/ui/sheet"
import { useDocument } from "@/hooks/use-document"

import { CheckSummary } from "./check-summary"
import { InspectionPoints } from "./inspection-points"
import { StepItemTiles } from "./step-item-tiles"
import { useAdvanceStep } from "./use-advance-step"

/** The review of a step that has no calculation. The last step adds the summary of all checks. */
export function InspectionSheet({ step }: { readonly step: TutorialStep }): ReactElement {
  const { project } = useDocument()
  const advanceStep = useAdvanceStep()
  const isLastStep = step.number === TUTORIAL_STEP_COUNT
  const unreviewedSteps = isLastStep ? listUnreviewedSteps(project) : []
  const lastStepLabel = unreviewedSteps.length > 0 ? `Review step ${unreviewedSteps[0]}` : "Finish"

  return (
    <Sheet
      title={step.title}
      header={
        <CompactSheetHeader
          title={step.title}
          subtitle={`${formatStepPosition(step.number)} · Inspection`}
        />
      }
      footer={
        <Button
          label={isLastStep ? lastStepLabel : "Continue"}
          className="flex-1"
          onPress={advanceStep}
        />
      }
    >
      <View className="gap-5 pt-2">
        {unreviewedSteps.length > 0 && (
          <Notice
            icon="info"
            message={`The house is built. To complete the tutorial, review ${formatStepList(unreviewedSteps)}.`}
          />
        )}
        {!isLastStep && (
          <Section label="Added in this step">
            <StepItemTiles step={step} />
          </Section>
        )}
        <InspectionPoints step={step} />
        {isLastStep ? <CheckSummary /> : <Section label="Why now" text={step.whyNow} />}
      </View>
    </Sheet>
  )
}
