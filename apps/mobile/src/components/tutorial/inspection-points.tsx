import type { TutorialStep } from "@housewright/domain/tutorial"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useDisciplineTint } from "@/components/ui/use-discipline-tint"

export function InspectionPoints({ step }: { readonly step: TutorialStep }): ReactElement {
  const { color, backgroundColor } = useDisciplineTint(step.disciplineId)
  return (
    <Section label="What the inspector looks at">
      {step.inspectionPoints.map((point, index) => (
        <View key={point} className="mt-0.5 flex-row items-start gap-3">
          <View
            className="min-h-6 min-w-6 items-center justify-center rounded-full"
            style={{ backgroundColor }}
          >
            <Text variant="caption" className="font-bold" style={{ color }}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{point}</Text>
        </View>
      ))}
    </Section>
  )
}
