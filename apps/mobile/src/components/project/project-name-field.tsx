import { validateProjectName } from "@housewright/domain/commands"
import type { ReactElement } from "react"

import { TextField } from "@/components/ui/text-field"

interface ProjectNameFieldProps {
  readonly value: string
  readonly onChangeText: (text: string) => void
  readonly onSubmitEditing?: () => void
  readonly autoFocus?: boolean
}

export function ProjectNameField(props: ProjectNameFieldProps): ReactElement {
  const validation = validateProjectName(props.value)
  return (
    <TextField
      selectTextOnFocus
      label="Name"
      error={validation.isValid ? null : validation.reason}
      {...props}
    />
  )
}
