import { formatStepList, listSkippedSteps } from "@housewright/domain/tutorial"
import { type ReactElement, useState } from "react"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useDocument } from "@/hooks/use-document"

import { usePlaceStep } from "./use-place-step"

export function NextStepButton({ hasArrow }: { readonly hasArrow: boolean }): ReactElement {
  const { project } = useDocument()
  const { isRevealing, placeStep } = usePlaceStep()
  const [isConfirming, setIsConfirming] = useState(false)
  const skippedSteps = listSkippedSteps(project, project.tutorialStep)

  return (
    <>
      <Button
        label="Next step"
        size="small"
        trailingIcon={hasArrow ? "arrow-right" : undefined}
        disabled={isRevealing}
        onPress={skippedSteps.length > 0 ? () => setIsConfirming(true) : placeStep}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Build the earlier work first?"
        message={`You skipped ${formatStepList(skippedSteps)}. That work has to be in place before this step can be built.`}
        confirmLabel="Build and continue"
        onConfirm={() => {
          setIsConfirming(false)
          placeStep()
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
