import type { UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"

import { UNIT_SYSTEM_OPTIONS } from "@/components/project/unit-system-options"
import { SegmentedField } from "@/components/ui/segmented-field"
import type { Option } from "@/components/ui/single-choice"
import { useProjectsWhileFocused } from "@/hooks/use-projects-while-focused"
import { useProjects, useSettings } from "@/hooks/use-stores"
import { selectCurrentSummary } from "@/stores/projects-store"

import { SettingsGroup } from "./settings-group"

function listUnitOptions(scope: string): Option<UnitSystem>[] {
  return UNIT_SYSTEM_OPTIONS.map((option) => ({
    ...option,
    accessibilityLabel: `${option.label} for ${scope}`,
  }))
}

export function UnitSettings(): ReactElement {
  const defaultUnits = useSettings((state) => state.settings.units)
  const updateSettings = useSettings((state) => state.updateSettings)
  const project = useProjectsWhileFocused((state) => selectCurrentSummary(state)?.project)
  const applyToProject = useProjects((state) => state.applyToProject)

  function setProjectUnits(projectId: string, units: UnitSystem): void {
    void applyToProject(projectId, () => ({ type: "updateProject", changes: { units } }))
  }

  return (
    <SettingsGroup label="Units">
      <SegmentedField
        label="New projects"
        options={listUnitOptions("new projects")}
        value={defaultUnits}
        className="py-3"
        onChange={(units) => updateSettings({ units })}
      />
      {project && (
        <SegmentedField
          label={`Current project: ${project.name}`}
          options={listUnitOptions("the current project")}
          value={project.units}
          className="border-t border-border py-3"
          onChange={(units) => setProjectUnits(project.id, units)}
        />
      )}
    </SettingsGroup>
  )
}
