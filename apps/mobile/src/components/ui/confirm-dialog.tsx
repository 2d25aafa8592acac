import type { ReactElement } from "react"

import { Button } from "./button"
import { ModalDialog } from "./modal-dialog"

interface ConfirmDialogProps {
  readonly isOpen: boolean
  readonly title: string
  readonly message: string
  readonly confirmLabel: string
  readonly cancelLabel?: string
  readonly isDestructive?: boolean
  readonly onConfirm: () => void
  readonly onCancel: () => void
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  if (!isOpen) return null
  return (
    <ModalDialog
      title={title}
      message={message}
      onClose={onCancel}
      actions={
        <>
          <Button
            variant={isDestructive ? "destructive" : "primary"}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </>
      }
    />
  )
}
