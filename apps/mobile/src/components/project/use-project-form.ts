import { validateProjectName } from "@housewright/domain/commands"
import type { Project } from "@housewright/domain/project"
import { useState } from "react"
import { shallow } from "zustand/shallow"

import { useFormValidity } from "@/hooks/use-form-validity"

type ProjectFormValues = Pick<
  Project,
  "name" | "units" | "widthM" | "depthM" | "storeys" | "climateZone"
>

export interface ProjectForm {
  readonly values: ProjectFormValues
  /** `values` with the name trimmed, or null while a field is invalid. */
  readonly validValues: ProjectFormValues | null
  readonly hasChanges: boolean
  readonly updateValues: (changes: Partial<ProjectFormValues>) => void
  readonly setFieldValidity: (fieldName: keyof ProjectFormValues, isValid: boolean) => void
}

/** A field follows its default value until the learner edits it. */
export function useProjectForm({
  name,
  units,
  widthM,
  depthM,
  storeys,
  climateZone,
}: ProjectFormValues): ProjectForm {
  const [edits, setEdits] = useState<Partial<ProjectFormValues>>({})
  const { isFormValid, setFieldValidity } = useFormValidity()
  const defaultValues = { name, units, widthM, depthM, storeys, climateZone }
  const values = { ...defaultValues, ...edits }
  const nameValidation = validateProjectName(values.name)

  return {
    values,
    validValues:
      isFormValid && nameValidation.isValid ? { ...values, name: nameValidation.value } : null,
    hasChanges: !isFormValid || !shallow(values, defaultValues),
    updateValues: (changes) => setEdits((previous) => ({ ...previous, ...changes })),
    setFieldValidity,
  }
}
