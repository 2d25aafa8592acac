import type { CheckResult, ComponentDraft, PlacedComponent } from "@housewright/domain/project"
import { format } from "date-fns/format"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { useDocument } from "@/hooks/use-document"
import { type RunCommandOptions, useRunCommand } from "@/hooks/use-run-command"
import { useCanvasView } from "@/hooks/use-stores"

import { CheckWorking } from "./check-working"

interface CheckResultViewProps extends RunCommandOptions {
  readonly result: CheckResult
  readonly component: PlacedComponent
}

/** The result of a placed component, whose hint edits it. The parent supplies the scrolling. */
export function CheckResultView({
  result,
  component,
  keepsSheetOpen,
}: CheckResultViewProps): ReactElement {
  const { analysis } = useDocument()
  const runCommand = useRunCommand({ keepsSheetOpen })
  const revealItem = useCanvasView((state) => state.revealItem)

  function applyHint(draft: ComponentDraft): void {
    // A component that the timeline hides cannot be edited, so it is revealed first.
    revealItem(component.itemId)
    runCommand({ type: "edit", edits: [{ componentId: component.id, draft }] })
  }

  return (
    <View className="gap-5">
      <CheckWorking
        evaluation={result}
        draft={component}
        derivedInputs={analysis.getDerivedInputs(component.id)}
        onApplyHint={applyHint}
      />
      <Text variant="caption">
        {`Checked ${format(result.ranAt, "d MMM yyyy 'at' HH:mm")}. Figures are rounded.`}
      </Text>
    </View>
  )
}
