import { type ReactElement, useState } from "react"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"

interface RestartButtonProps {
  readonly projectName: string
  readonly onRestart: () => void
}

export function RestartButton({ projectName, onRestart }: RestartButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false)

  function handleConfirm(): void {
    setIsConfirming(false)
    onRestart()
  }

  return (
    <>
      <Button variant="secondary" label="Restart" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title="Restart this challenge?"
        message={`“${projectName}” goes back to the starting house, and the hints are hidden again.`}
        confirmLabel="Restart challenge"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
