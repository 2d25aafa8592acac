import { validateProjectName } from "@housewright/domain/commands"
import { type ReactElement, useState } from "react"

import { ProjectNameField } from "@/components/project/project-name-field"
import { useProjectSummary } from "@/components/project/use-project-summary"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { useProjects } from "@/hooks/use-stores"
import type { ScreenProps } from "@/navigation/routes"

export function RenameProjectScreen({
  navigation,
  route,
}: ScreenProps<"RenameProject">): ReactElement {
  const { projectId } = route.params
  const savedName = useProjectSummary(projectId)?.project.name ?? ""
  const applyToProject = useProjects((state) => state.applyToProject)
  const [name, setName] = useState(savedName)
  const { isValid } = validateProjectName(name)

  function submitName(): void {
    if (!isValid || !navigation.isFocused()) return
    void applyToProject(projectId, () => ({ type: "updateProject", changes: { name } }))
    navigation.pop()
  }

  return (
    <Sheet
      title="Rename project"
      hasUnsavedChanges={name !== savedName}
      footer={<Button label="Save" disabled={!isValid} className="flex-1" onPress={submitName} />}
    >
      <ProjectNameField
        autoFocus
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Sheet>
  )
}
