import type { Trace, TraceStep } from "@housewright/domain/analysis"
import { getCatalogItem } from "@housewright/domain/catalog"
import type { PlacedComponent } from "@housewright/domain/project"
import { getDisciplineColor } from "@housewright/domain/scene"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { IconTile } from "@/components/ui/icon-tile"
import { Text } from "@/components/ui/text"
import { useDocument } from "@/hooks/use-document"
import { useCanvasView } from "@/hooks/use-stores"
import { useTheme } from "@/lib/theme"

import { CanvasPanel } from "./canvas-panel"

interface TracePanelProps {
  readonly component: PlacedComponent
  readonly traces: readonly Trace[]
}

const DESTINATION_NAMES: Readonly<Record<Trace["destination"], string>> = {
  soil: "the soil",
  panel: "the panel",
  sewer: "the sewer",
  airHandler: "the air handler",
}

function describeOutcome({ destination, breakMessage }: Trace): string {
  return `${breakMessage ? "Never reaches" : "Reaches"} ${DESTINATION_NAMES[destination]}`
}

function StepRow({ step }: { readonly step: TraceStep }): ReactElement | null {
  const { project, analysis } = useDocument()
  const theme = useTheme().name
  const component = analysis.index.componentsById.get(step.componentId)
  if (!component) return null
  const { name, disciplineId } = getCatalogItem(component.itemId)
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="w-4 items-center justify-center self-stretch">
        <View className="absolute inset-y-0 w-px bg-border" />
        <View
          className="size-2 rounded-full"
          style={{ backgroundColor: getDisciplineColor(disciplineId, theme, "line") }}
        />
      </View>
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3 py-1">
        <Text className="text-sm">{name}</Text>
        <Text variant="secondary" className="tabular-nums">
          {formatMessage(step.value, project.units)}
        </Text>
      </View>
    </View>
  )
}

function TraceSteps({ trace }: { readonly trace: Trace }): ReactElement {
  const { units } = useDocument().project
  const { steps, destination, breakMessage } = trace
  const tone = breakMessage ? "fail" : "pass"
  return (
    <View>
      {steps.map((step) => (
        <StepRow key={step.componentId} step={step} />
      ))}
      <View className="flex-row items-center gap-3 py-1">
        <Icon name={breakMessage ? "x-circle" : "check-circle"} size={16} tone={tone} />
        <Text tone={tone} className="flex-1 font-medium text-sm">
          {breakMessage
            ? formatMessage(breakMessage, units)
            : `No break on the way to ${DESTINATION_NAMES[destination]}`}
        </Text>
      </View>
    </View>
  )
}

export function TracePanel({ component, traces }: TracePanelProps): ReactElement {
  const selectComponent = useCanvasView((view) => view.selectComponent)
  const isBroken = traces.some(({ breakMessage }) => breakMessage)
  return (
    <CanvasPanel
      title="Trace"
      subtitle={traces.map(describeOutcome).join(" · ")}
      leading={<IconTile name="git-branch" tone={isBroken ? "fail" : "pass"} />}
      trailing={
        <IconButton
          icon="x"
          accessibilityLabel="Close trace"
          onPress={() => selectComponent(component.id)}
        />
      }
    >
      <ScrollView
        tabIndex={0}
        className="max-h-40 border-t border-border"
        contentContainerClassName="gap-3 px-4 py-2"
      >
        {traces.map((trace) => (
          <TraceSteps key={trace.destination} trace={trace} />
        ))}
      </ScrollView>
    </CanvasPanel>
  )
}
