import { traceComponent } from "@housewright/domain/analysis"
import { getCatalogItem } from "@housewright/domain/catalog"
import { summarizeCheck } from "@housewright/domain/checks"
import { listIssues, type ProjectDocument } from "@housewright/domain/commands"
import type { PlacedComponent } from "@housewright/domain/project"
import { describeComponent } from "@housewright/domain/sequence"
import { formatMessage, type Message } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DisciplineIcon } from "@/components/ui/discipline-icon"
import { Icon, type IconName } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { OutcomeBadge } from "@/components/ui/outcome-badge"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window"
import { useRunCommand } from "@/hooks/use-run-command"
import { useCanvasView } from "@/hooks/use-stores"
import { capitalizeText } from "@/lib/capitalize-text"
import { findVisibleResult } from "@/lib/find-visible-result"

import { CanvasPanel } from "./canvas-panel"

interface SelectionActionProps {
  readonly icon: IconName
  readonly label: string
  readonly disabled?: boolean
  readonly onPress: () => void
}

function SelectionAction({ icon, label, ...pressableProps }: SelectionActionProps): ReactElement {
  // Five labels share one row, which holds them at up to 14 pt.
  const labelClassName = useIsNarrowWindow() ? "text-[14px]/5" : undefined
  return (
    <Pressable
      ignoresDoubleTap
      accessibilityLabel={label}
      className="min-h-14 min-w-11 grow items-center justify-center gap-1 py-2"
      {...pressableProps}
    >
      <Icon name={icon} />
      <Text variant="caption" className={labelClassName}>
        {label}
      </Text>
    </Pressable>
  )
}

/** A failing result, else the component's first flag, else a passing result, else its position. */
function describeStatus(document: ProjectDocument, component: PlacedComponent): Message {
  const { project, resultsByComponentId } = document
  if (project.challenge?.hidesIssues) return describeComponent(component, project)
  const result = resultsByComponentId.get(component.id)
  const flag = listIssues(document).flags.find(({ componentId }) => componentId === component.id)
  if (flag && result?.outcome !== "fail") return flag.message
  return result ? summarizeCheck(result) : describeComponent(component, project)
}

export function SelectionBar({ component }: { readonly component: PlacedComponent }): ReactElement {
  const navigation = useAppNavigation()
  const runCommand = useRunCommand()
  const document = useDocument()
  const { project, analysis } = document
  const setTool = useCanvasView((view) => view.setTool)
  const selectComponent = useCanvasView((view) => view.selectComponent)
  const componentId = component.id
  const { name, disciplineId, connections } = getCatalogItem(component.itemId)
  const result = findVisibleResult(document, componentId)

  function duplicateComponent(): void {
    const outcome = runCommand({ type: "duplicate", componentId })
    if (outcome.status === "applied") selectComponent(outcome.componentIds[0] ?? null)
  }

  return (
    <CanvasPanel
      title={name}
      subtitle={capitalizeText(formatMessage(describeStatus(document, component), project.units))}
      leading={<DisciplineIcon disciplineId={disciplineId} />}
      trailing={
        <View className="flex-row items-center">
          {result && (
            <Pressable
              accessibilityLabel={`Check result: ${result.outcome.toUpperCase()}`}
              className="min-h-11 justify-center"
              onPress={() => navigation.navigate("CheckResult", { componentId })}
            >
              <OutcomeBadge outcome={result.outcome} />
            </Pressable>
          )}
          <IconButton
            icon="x"
            tone="mutedForeground"
            accessibilityLabel="Deselect"
            className="-mr-1.5"
            onPress={() => selectComponent(null)}
          />
        </View>
      }
    >
      <View className="mx-2 flex-row flex-wrap border-t border-border">
        <SelectionAction
          icon="file-text"
          label="Card"
          onPress={() => navigation.navigate("EngineeringCard", { componentId })}
        />
        <SelectionAction
          icon="link"
          label="Connect"
          disabled={connections.length === 0}
          onPress={() => setTool({ type: "connecting", componentId })}
        />
        <SelectionAction
          icon="git-branch"
          label="Trace"
          disabled={traceComponent(analysis, componentId).length === 0}
          onPress={() => setTool({ type: "tracing", componentId })}
        />
        <SelectionAction icon="copy" label="Duplicate" onPress={duplicateComponent} />
        <SelectionAction
          icon="trash-2"
          label="Delete"
          onPress={() => runCommand({ type: "delete", componentId })}
        />
      </View>
    </CanvasPanel>
  )
}
