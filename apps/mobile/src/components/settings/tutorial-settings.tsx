import type { Project } from "@housewright/domain/project"
import { createResetCommand } from "@housewright/domain/tutorial"
import { type ReactElement, useState } from "react"

import { formatTutorialStep } from "@/components/project/project-labels"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListRow } from "@/components/ui/list-row"
import { useProjectsWhileFocused } from "@/hooks/use-projects-while-focused"
import { useProjects, useSettings } from "@/hooks/use-stores"

import { SettingsGroup } from "./settings-group"

function describeReset(projects: readonly Project[]): string {
  if (projects.length === 0) return "The record of your furthest step will be cleared."
  const names = projects.map(({ name }) => `“${name}”`).join(", ")
  return `${names} will go back to step 1 and an empty site. Undo inside a project brings its work back. Free builds are not changed.`
}

export function TutorialSettings(): ReactElement {
  const furthestStep = useSettings((state) => state.settings.furthestTutorialStep)
  const updateSettings = useSettings((state) => state.updateSettings)
  const summaries = useProjectsWhileFocused((state) => state.summaries)
  const applyToProject = useProjects((state) => state.applyToProject)
  const [isConfirming, setIsConfirming] = useState(false)
  const tutorialProjects = summaries
    .map(({ project }) => project)
    .filter(({ mode }) => mode === "tutorial")

  async function resetProgress(): Promise<void> {
    setIsConfirming(false)
    for (const { id } of tutorialProjects) await applyToProject(id, createResetCommand)
    // This comes last, because a change to the open tutorial records its step as progress.
    updateSettings({ furthestTutorialStep: 0 })
  }

  return (
    <SettingsGroup label="Tutorial">
      <ListRow
        title="Furthest step"
        subtitle={furthestStep === 0 ? "Not started" : formatTutorialStep(furthestStep)}
      />
      <ListRow
        title="Reset tutorial progress"
        tone="fail"
        hasDivider={false}
        disabled={furthestStep === 0 && tutorialProjects.length === 0}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title="Reset tutorial progress?"
        message={describeReset(tutorialProjects)}
        confirmLabel="Reset"
        onConfirm={() => void resetProgress()}
        onCancel={() => setIsConfirming(false)}
      />
    </SettingsGroup>
  )
}
