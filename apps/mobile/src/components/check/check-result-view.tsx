import { CHECK_DISCLAIMER, describeCheck } from "@housewright/domain/checks"
import { describeInputSources, findHint } from "@housewright/domain/evaluation"
import type { CheckResult, ComponentDraft, PlacedComponent } from "@housewright/domain/project"
import { formatMessage } from "@housewright/domain/units"
import { format } from "date-fns/format"
import type { ReactElement } from "react"
import { View } from "react-native"

import { SectionLabel } from "@/components/ui/section-label"
import { Text } from "@/components/ui/text"
import { useDocument } from "@/hooks/use-document"
import { useRunCommand } from "@/hooks/use-run-command"

import { CheckCriteria } from "./check-criteria"
import { CheckDiagram } from "./check-diagram"
import { CheckInputs } from "./check-inputs"
import { CheckSteps } from "./check-steps"
import { CheckVerdict } from "./check-verdict"
import { HintCard } from "./hint-card"

interface CheckResultViewProps {
  readonly result: CheckResult
  readonly component: PlacedComponent
}

/** A result of the open project with all of its working. The parent supplies the scrolling. */
export function CheckResultView({ result, component }: CheckResultViewProps): ReactElement {
  const { project, analysis } = useDocument()
  const runCommand = useRunCommand()
  const unitSystem = project.units
  const derivedInputs = analysis.getDerivedInputs(component.id)
  const description = describeCheck(result)
  const hint = findHint(component, derivedInputs, project, unitSystem)
  const fixedDraft = hint?.draft

  const applyDraft = (draft: ComponentDraft): void => {
    runCommand({ type: "edit", edits: [{ componentId: component.id, draft }] })
  }

  return (
    <View className="gap-6">
      <View className="gap-3">
        <CheckVerdict description={description} unitSystem={unitSystem} />
        <CheckDiagram evaluation={result} unitSystem={unitSystem} />
        {hint && (
          <HintCard
            message={hint.message}
            unitSystem={unitSystem}
            onApply={fixedDraft ? () => applyDraft(fixedDraft) : undefined}
          />
        )}
        <View className="gap-1">
          <Text>{formatMessage(description.interpretation, unitSystem)}</Text>
          <Text variant="caption">{CHECK_DISCLAIMER}</Text>
        </View>
      </View>
      <CheckInputs
        inputs={description.inputs}
        sourcesByName={describeInputSources(component, derivedInputs, project)}
        unitSystem={unitSystem}
      />
      <CheckSteps formula={description.formula} steps={description.steps} unitSystem={unitSystem} />
      <CheckCriteria
        criteria={description.criteria}
        governingCriterion={description.governingCriterion}
        unitSystem={unitSystem}
      />
      <View className="gap-2">
        <SectionLabel label="In real practice" />
        <Text>{formatMessage(description.practice, unitSystem)}</Text>
      </View>
      <Text variant="caption">
        {`Checked ${format(result.ranAt, "d MMM yyyy 'at' HH:mm")}. Figures are rounded for display only.`}
      </Text>
    </View>
  )
}
