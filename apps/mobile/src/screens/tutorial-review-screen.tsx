import { getStepStatus, getTutorialStep, listStepResultGroups } from "@housewright/domain/tutorial"
import type { ReactElement } from "react"

import { InspectionSheet } from "@/components/tutorial/inspection-sheet"
import { ResultsSheet } from "@/components/tutorial/results-sheet"
import { EmptyState } from "@/components/ui/empty-state"
import { Sheet } from "@/components/ui/sheet"
import { useDocument } from "@/hooks/use-document"

export function TutorialReviewScreen(): ReactElement {
  const document = useDocument()
  const step = getTutorialStep(document.project.tutorialStep)
  const [firstGroup, ...otherGroups] = listStepResultGroups(document)

  // A failed save rolls the step back under the open sheet.
  if (getStepStatus(document.project, step.number) === "pending") {
    return (
      <Sheet title={step.title}>
        <EmptyState
          icon="slash"
          title="This step is not built"
          message="Close this and tap “Next step” to build it again."
        />
      </Sheet>
    )
  }

  return firstGroup ? (
    <ResultsSheet step={step} groups={[firstGroup, ...otherGroups]} />
  ) : (
    <InspectionSheet step={step} />
  )
}
