import type { ReactElement } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"

interface DeleteProjectDialogProps {
  readonly isOpen: boolean
  readonly projectName: string
  readonly onConfirm: () => void
  readonly onCancel: () => void
}

export function DeleteProjectDialog({
  projectName,
  ...dialogProps
}: DeleteProjectDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isDestructive
      title="Delete this project?"
      message={`“${projectName}” and everything built in it will be removed from this device. This cannot be undone.`}
      confirmLabel="Delete project"
      {...dialogProps}
    />
  )
}
