import type { StepStatus } from "@housewright/domain/project"
import { getStepStatus, type TutorialStep, tutorialSteps } from "@housewright/domain/tutorial"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Badge, type BadgeProps } from "@/components/ui/badge"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { useDisciplineTint } from "@/components/ui/use-discipline-tint"
import { useDocument } from "@/hooks/use-document"

const CURRENT_STEP_BADGE: BadgeProps = { label: "Current", icon: "map-pin" }
const BADGES_BY_STATUS: Readonly<Record<StepStatus, BadgeProps | null>> = {
  pending: null,
  placed: { label: "To review", tone: "warning" },
  reviewed: { label: "Done", tone: "pass", icon: "check" },
}

interface StepListProps {
  readonly onSelect: (stepNumber: number) => void
}

function StepRow({
  step,
  onSelect,
}: StepListProps & { readonly step: TutorialStep }): ReactElement {
  const { project } = useDocument()
  const { color, backgroundColor } = useDisciplineTint(step.disciplineId)
  const badge =
    step.number === project.tutorialStep
      ? CURRENT_STEP_BADGE
      : BADGES_BY_STATUS[getStepStatus(project, step.number)]
  return (
    <ListRow
      title={step.title}
      accessibilityLabel={`Step ${step.number}, ${step.title}${badge ? `, ${badge.label}` : ""}`}
      leading={
        <View
          className="min-h-9 min-w-9 items-center justify-center rounded-xl"
          style={{ backgroundColor }}
        >
          <Text variant="figure" style={{ color }}>
            {step.number}
          </Text>
        </View>
      }
      trailing={badge && <Badge {...badge} />}
      hasChevron={!badge}
      onPress={() => onSelect(step.number)}
    />
  )
}

export function StepList({ onSelect }: StepListProps): ReactElement {
  return (
    <View>
      {tutorialSteps.map((step) => (
        <StepRow key={step.number} step={step} onSelect={onSelect} />
      ))}
    </View>
  )
}
