import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useRunCommand } from "@/hooks/use-run-command"

import type { CardForm } from "./use-card-form"

interface PlacedActionsProps {
  readonly componentId: string
  readonly form: CardForm
}

export function PlacedActions({ componentId, form }: PlacedActionsProps): ReactElement {
  const navigation = useAppNavigation()
  const runCommand = useRunCommand()
  const hasError = form.error !== null

  /** Returns false when the edit was rejected, or when another sheet has replaced the card. */
  function saveEdits(): boolean {
    const { status } = runCommand({ type: "edit", edits: form.edits })
    return status !== "rejected" && navigation.isFocused()
  }

  function handleEdit(): void {
    if (saveEdits()) navigation.pop()
  }

  function handleRunCheck(): void {
    if (saveEdits())
      navigation.replace("CheckResult", { componentId: form.hostDraft?.id ?? componentId })
  }

  function handleDelete(): void {
    runCommand({ type: "delete", componentId })
    navigation.pop()
  }

  return (
    <>
      <Button variant="destructive" label="Delete" className="grow px-3" onPress={handleDelete} />
      {form.evaluation && (
        <Button
          variant="secondary"
          label="Run check"
          className="grow px-3"
          disabled={hasError}
          onPress={handleRunCheck}
        />
      )}
      <Button
        label="Edit"
        accessibilityHint="Saves your changes"
        className="grow-2 px-3"
        disabled={hasError}
        onPress={handleEdit}
      />
    </>
  )
}
