import { getCatalogItem, getDiscipline } from "@housewright/domain/catalog"
import type { CheckResult, PlacedComponent, Project } from "@housewright/domain/project"
import { describeComponent } from "@housewright/domain/sequence"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DisciplineStripe } from "@/components/ui/discipline-stripe"
import { Icon } from "@/components/ui/icon"
import { OutcomeBadge } from "@/components/ui/outcome-badge"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useTextScale } from "@/lib/appearance"

/** The badge moves under the text when less than this width remains at the standard text size. */
const MIN_TEXT_WIDTH_PT = 130

interface SequenceRowProps {
  readonly sequenceNumber: number
  readonly component: PlacedComponent
  readonly outcome: CheckResult["outcome"] | undefined
  readonly project: Project
}

export function SequenceRow({
  sequenceNumber,
  component,
  outcome,
  project,
}: SequenceRowProps): ReactElement {
  const navigation = useAppNavigation()
  const textScale = useTextScale()
  const { name, disciplineId } = getCatalogItem(component.itemId)
  const description = formatMessage(describeComponent(component, project), project.units)
  const subtitle = `${getDiscipline(disciplineId).name} · ${description}`
  const labelParts = [`${sequenceNumber}. ${name}`, subtitle, outcome?.toUpperCase()]

  return (
    <Pressable
      isRow
      ignoresDoubleTap
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      className="min-h-14 flex-row items-center gap-2.5 border-b border-border py-2.5"
      onPress={() => navigation.navigate("EngineeringCard", { componentId: component.id })}
    >
      <Text variant="caption" className="min-w-6 tabular-nums">
        {sequenceNumber}
      </Text>
      <DisciplineStripe disciplineId={disciplineId} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="grow" style={{ width: MIN_TEXT_WIDTH_PT * textScale }}>
          <Text variant="label">{name}</Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        {outcome && <OutcomeBadge outcome={outcome} />}
      </View>
      <Icon name="chevron-right" size={18} tone="mutedForeground" />
    </Pressable>
  )
}
