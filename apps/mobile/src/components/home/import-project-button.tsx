import { verifySolvedState } from "@housewright/domain/challenges"
import {
  importProjectFile,
  MAX_FILE_BYTES,
  OVERSIZED_FILE_REASON,
} from "@housewright/domain/persistence"
import { type ReactElement, useState } from "react"

import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { ModalDialog } from "@/components/ui/modal-dialog"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useServices } from "@/hooks/use-services"
import { useProjects, useToast } from "@/hooks/use-stores"

const UNREADABLE_FILE_REASON = "The file could not be opened. Save it to this device and try again."

export function ImportProjectButton(): ReactElement {
  const services = useServices()
  const addProject = useProjects((state) => state.addProject)
  const showToast = useToast((state) => state.showToast)
  const { isPending, runAction } = useAsyncAction()
  const [failureReason, setFailureReason] = useState<string | null>(null)

  async function importProject(): Promise<void> {
    const file = await services.fileExchange.pickFile()
    if (!file) return
    if (file.sizeBytes > MAX_FILE_BYTES) {
      setFailureReason(OVERSIZED_FILE_REASON)
      return
    }
    const result = importProjectFile(await file.readText(), services)
    if (!result.isValid) {
      setFailureReason(result.reason)
    } else if (await addProject(verifySolvedState(result.document))) {
      showToast({ message: `Imported “${result.document.project.name}”` })
    }
  }

  function startImport(): void {
    runAction(() => importProject().catch(() => setFailureReason(UNREADABLE_FILE_REASON)))
  }

  return (
    <>
      <IconButton
        icon="download"
        accessibilityLabel="Import project"
        disabled={isPending}
        onPress={startImport}
      />
      {failureReason !== null && (
        <ModalDialog
          title="Could not import this file"
          message={failureReason}
          actions={<Button label="OK" onPress={() => setFailureReason(null)} />}
          onClose={() => setFailureReason(null)}
        />
      )}
    </>
  )
}
