import { formatStepPosition, getTutorialStep } from "@housewright/domain/tutorial"
import { type ReactElement, useState } from "react"
import { ScrollView, View } from "react-native"

import { StepJumpButtons } from "@/components/tutorial/step-jump-buttons"
import { StepLesson } from "@/components/tutorial/step-lesson"
import { StepList } from "@/components/tutorial/step-list"
import { CompactSheetHeader } from "@/components/ui/compact-sheet-header"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { Sheet } from "@/components/ui/sheet"
import { useDocument } from "@/hooks/use-document"

const TAB_OPTIONS = [
  { value: "lesson", label: "Lesson" },
  { value: "steps", label: "All steps" },
] as const

/** Opens on the current step's lesson. Any other step's lesson offers to go there. */
export function TutorialLessonScreen(): ReactElement {
  const { project } = useDocument()
  const [tab, setTab] = useState<"lesson" | "steps">("lesson")
  const [stepNumber, setStepNumber] = useState(project.tutorialStep)
  const step = getTutorialStep(stepNumber)
  const title = tab === "lesson" ? step.title : "Tutorial"
  const canJump = tab === "lesson" && stepNumber !== project.tutorialStep

  function showLesson(selectedStepNumber: number): void {
    setStepNumber(selectedStepNumber)
    setTab("lesson")
  }

  return (
    <Sheet
      isTall
      isScrollable={false}
      title={title}
      header={
        <CompactSheetHeader
          title={title}
          subtitle={formatStepPosition(tab === "lesson" ? stepNumber : project.tutorialStep)}
        />
      }
      footer={
        canJump && (
          <View className="flex-1 gap-2">
            <StepJumpButtons stepNumber={stepNumber} />
          </View>
        )
      }
    >
      <SegmentedControl
        accessibilityLabel="Show"
        options={TAB_OPTIONS}
        value={tab}
        className="mx-5 mt-1 mb-2"
        onChange={setTab}
      />
      <ScrollView key={tab} tabIndex={0} contentContainerClassName="px-5 pb-5">
        {tab === "lesson" ? <StepLesson step={step} /> : <StepList onSelect={showLesson} />}
      </ScrollView>
    </Sheet>
  )
}
