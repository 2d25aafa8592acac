import type { HouseSettings, ProjectMode } from "@housewright/domain/project"
import { type ReactElement, useState } from "react"

import { ProjectFields } from "@/components/project/project-fields"
import { PROJECT_KIND_LABELS } from "@/components/project/project-labels"
import { suggestProjectName } from "@/components/project/suggest-project-name"
import { useCreateProject } from "@/components/project/use-create-project"
import { useProjectForm } from "@/components/project/use-project-form"
import { Button } from "@/components/ui/button"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { Sheet } from "@/components/ui/sheet"
import type { Option } from "@/components/ui/single-choice"
import { SwitchRow } from "@/components/ui/switch-row"
import { Text } from "@/components/ui/text"
import { useProjects, useSettings } from "@/hooks/use-stores"
import type { ScreenProps } from "@/navigation/routes"

const DEFAULT_HOUSE_SETTINGS: HouseSettings = { widthM: 10, depthM: 12, storeys: 1, climateZone: 4 }

const MODE_OPTIONS: readonly Option<ProjectMode>[] = [
  { value: "tutorial", label: PROJECT_KIND_LABELS.tutorial },
  { value: "free", label: PROJECT_KIND_LABELS.free },
]

const TEXT_BY_MODE = {
  tutorial: { defaultName: "My first house", description: "14 guided steps, from lot to finish." },
  free: { defaultName: "My house", description: "Any part in any order, checked as you go." },
} as const

export function NewProjectScreen({ navigation, route }: ScreenProps<"NewProject">): ReactElement {
  const summaries = useProjects((state) => state.summaries)
  const units = useSettings((state) => state.settings.units)
  const [mode, setMode] = useState(route.params.mode)
  const [startsComplete, setStartsComplete] = useState(false)
  const { isCreating, createProject } = useCreateProject(() => navigation.replace("Build"))
  const form = useProjectForm({
    ...(route.params.settings ?? DEFAULT_HOUSE_SETTINGS),
    name: suggestProjectName(TEXT_BY_MODE[mode].defaultName, summaries),
    units,
  })

  function submitForm(): void {
    if (!form.validValues) return
    createProject({ ...form.validValues, mode, isCompleteHouse: mode === "free" && startsComplete })
  }

  return (
    <Sheet
      isTall
      title="New project"
      hasUnsavedChanges={form.hasChanges && !isCreating}
      footer={
        <Button
          label={isCreating ? "Creating…" : "Create project"}
          disabled={isCreating || !form.validValues}
          className="flex-1"
          onPress={submitForm}
        />
      }
    >
      <SegmentedControl
        accessibilityLabel="Mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      <Text variant="secondary" className="mt-2 mb-3 text-center">
        {TEXT_BY_MODE[mode].description}
      </Text>
      <ProjectFields form={form} />
      {mode === "free" && (
        <SwitchRow
          title="Start from a complete house"
          subtitle="All 11 disciplines, sized and connected"
          hasDivider={false}
          value={startsComplete}
          className="mt-2"
          onChange={setStartsComplete}
        />
      )}
    </Sheet>
  )
}
