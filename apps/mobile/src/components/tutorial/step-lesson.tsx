import { describePanelCount, type TutorialStep } from "@housewright/domain/tutorial"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Notice } from "@/components/ui/notice"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useDocument } from "@/hooks/use-document"

import { InspectionPoints } from "./inspection-points"
import { StepItemTiles } from "./step-item-tiles"

export function StepLesson({ step }: { readonly step: TutorialStep }): ReactElement {
  const { project } = useDocument()
  const panelNote = describePanelCount(step.number, project)
  return (
    <View className="gap-6 pt-2">
      <Text className="font-medium text-lg">{step.summary}</Text>
      <Section label="What is built" text={step.whatIsBuilt}>
        {panelNote ? <Notice icon="info" message={panelNote} /> : null}
        <StepItemTiles step={step} />
        {step.number === project.tutorialStep && (
          <Text variant="caption">
            Tap a part to read its card or place it yourself. “Next step” finishes what you start
            and adds the rest.
          </Text>
        )}
      </Section>
      <Section label="Why now" text={step.whyNow} />
      <Section label="Who does it" text={step.whoDoesIt} />
      <InspectionPoints step={step} />
    </View>
  )
}
