import { canResizeHouse } from "@housewright/domain/commands"
import type { ReactElement } from "react"

import { ProjectFields } from "@/components/project/project-fields"
import { useProjectForm } from "@/components/project/use-project-form"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { useDocument } from "@/hooks/use-document"
import { useRunCommand } from "@/hooks/use-run-command"
import type { ScreenProps } from "@/navigation/routes"

export function ProjectSettingsScreen({
  navigation,
}: ScreenProps<"ProjectSettings">): ReactElement {
  const document = useDocument()
  const runCommand = useRunCommand()
  const form = useProjectForm(document.project)

  function submitForm(): void {
    if (!form.validValues) return
    const outcome = runCommand({ type: "updateProject", changes: form.validValues })
    if (outcome.status !== "rejected" && navigation.isFocused()) navigation.pop()
  }

  return (
    <Sheet
      isTall
      title="Project settings"
      subtitle="A new climate zone re-runs the checks."
      hasUnsavedChanges={form.hasChanges}
      footer={
        <Button label="Save" disabled={!form.validValues} className="flex-1" onPress={submitForm} />
      }
    >
      <ProjectFields
        form={form}
        isSizeLocked={!canResizeHouse(document)}
        isClimateZoneLocked={document.project.lockedInputs.includes("climateZone")}
      />
    </Sheet>
  )
}
