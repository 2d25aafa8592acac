import { createProgressCommand } from "@housewright/domain/challenges"
import { listIssues } from "@housewright/domain/commands"
import { type ReactElement, useState } from "react"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useProjects } from "@/hooks/use-stores"

/** `isReady` makes it the primary action, once every other goal is met. */
export function InspectionButton({ isReady }: { readonly isReady: boolean }): ReactElement {
  const navigation = useAppNavigation()
  const document = useDocument()
  const dispatch = useProjects((state) => state.dispatch)
  const [isConfirming, setIsConfirming] = useState(false)

  function callInspection(): void {
    setIsConfirming(false)
    dispatch(createProgressCommand(document, { hidesIssues: false }))
    if (listIssues(document).issueCount > 0) navigation.navigate("Issues")
  }

  return (
    <>
      <Button
        label="Call the inspection"
        variant={isReady ? "primary" : "secondary"}
        icon="clipboard"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Call the inspection?"
        message="The inspector lists every fault that is left. You can still fix them afterwards."
        confirmLabel="Call now"
        cancelLabel="Keep looking"
        onConfirm={callInspection}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
