import { type ComponentEdit, listHintEdits } from "@housewright/domain/commands"
import type { CheckResult, PlacedComponent } from "@housewright/domain/project"
import { format } from "date-fns/format"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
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
  const document = useDocument()
  const runCommand = useRunCommand({ keepsSheetOpen })
  const revealItem = useCanvasView((state) => state.revealItem)
  const itemEdits = result.outcome === "fail" ? listHintEdits(document, component) : []

  function applyEdits(edits: readonly ComponentEdit[]): void {
    // A component that the timeline hides cannot be edited, so it is revealed first.
    revealItem(component.itemId)
    runCommand({ type: "edit", edits })
  }

  return (
    <View className="gap-5">
      <CheckWorking
        evaluation={result}
        draft={component}
        derivedInputs={document.analysis.getDerivedInputs(component.id)}
        secondaryHintAction={
          itemEdits.length > 1 && (
            <Button
              size="small"
              variant="secondary"
              className="bg-card"
              label={`Fix all ${itemEdits.length}`}
              accessibilityHint="Applies its own hint to every failing component of this kind"
              onPress={() => applyEdits(itemEdits)}
            />
          )
        }
        onApplyHint={(draft) => applyEdits([{ componentId: component.id, draft }])}
      />
      <Text variant="caption">
        {`Checked ${format(result.ranAt, "d MMM yyyy 'at' HH:mm")}. Figures are rounded.`}
      </Text>
    </View>
  )
}
