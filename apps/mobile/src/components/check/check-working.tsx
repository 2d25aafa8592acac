import { CHECK_DISCLAIMER, type CheckEvaluation, describeCheck } from "@housewright/domain/checks"
import { describeInputSources, findHint } from "@housewright/domain/evaluation"
import type { ComponentDraft, DerivedInputs } from "@housewright/domain/project"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { DeferredMount } from "@/components/ui/deferred-mount"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useDocument } from "@/hooks/use-document"

import { CheckCriteria } from "./check-criteria"
import { CheckDiagram } from "./check-diagram"
import { CheckInputs } from "./check-inputs"
import { CheckSteps } from "./check-steps"
import { CheckVerdict } from "./check-verdict"
import { HintCard } from "./hint-card"

interface CheckWorkingProps {
  readonly evaluation: CheckEvaluation
  readonly draft: ComponentDraft
  readonly derivedInputs: DerivedInputs
  /** Without it, a hint has no Apply button. */
  readonly onApplyHint?: (fixedDraft: ComponentDraft) => void
  readonly secondaryHintAction?: ReactNode
}

/** A check's verdict, diagram, hint and arithmetic, in the open project's units. */
export function CheckWorking({
  evaluation,
  draft,
  derivedInputs,
  onApplyHint,
  secondaryHintAction,
}: CheckWorkingProps): ReactElement {
  const { project } = useDocument()
  const unitSystem = project.units
  const description = describeCheck(evaluation)
  const hint = findHint(draft, evaluation, unitSystem)
  const fixedDraft = hint?.draft

  return (
    <View className="gap-6">
      <View className="gap-3">
        <CheckVerdict description={description} unitSystem={unitSystem} />
        <CheckDiagram
          evaluation={evaluation}
          derivedInputs={derivedInputs}
          unitSystem={unitSystem}
        />
        {hint && (
          <HintCard
            message={hint.message}
            unitSystem={unitSystem}
            secondaryAction={secondaryHintAction}
            onApply={fixedDraft && onApplyHint ? () => onApplyHint(fixedDraft) : undefined}
          />
        )}
        <View className="gap-1">
          <Text>{formatMessage(description.interpretation, unitSystem)}</Text>
          <Text variant="caption">{CHECK_DISCLAIMER}</Text>
        </View>
      </View>
      <CheckInputs
        inputs={description.inputs}
        sourcesByName={describeInputSources(draft, derivedInputs, project)}
        unitSystem={unitSystem}
      />
      <CheckSteps formula={description.formula} steps={description.steps} unitSystem={unitSystem} />
      <DeferredMount>
        <CheckCriteria
          criteria={description.criteria}
          governingCriterion={description.governingCriterion}
          unitSystem={unitSystem}
        />
        <Section label="In real practice" text={formatMessage(description.practice, unitSystem)} />
      </DeferredMount>
    </View>
  )
}
