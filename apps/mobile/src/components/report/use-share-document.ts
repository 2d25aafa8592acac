import type { ProjectDocument } from "@housewright/domain/commands"
import { useState } from "react"

import { useAsyncAction } from "@/hooks/use-async-action"
import { useServices } from "@/hooks/use-services"
import { waitForFrame } from "@/lib/wait-for-frame"

import type { ShareFormat } from "./share-formats"

interface DocumentSharing {
  /** Set from the press until the system share sheet closes. */
  readonly pendingFormat: ShareFormat | null
  readonly failedFormat: ShareFormat | null
  readonly startSharing: (format: ShareFormat) => void
}

export function useShareDocument(document: ProjectDocument): DocumentSharing {
  const services = useServices()
  const { isPending, runAction } = useAsyncAction()
  const [lastFormat, setLastFormat] = useState<ShareFormat | null>(null)
  const [hasFailed, setHasFailed] = useState(false)

  async function shareFormat(format: ShareFormat): Promise<void> {
    setLastFormat(format)
    setHasFailed(false)
    await waitForFrame()
    await format.shareDocument(document, services)
  }

  return {
    pendingFormat: isPending ? lastFormat : null,
    failedFormat: hasFailed ? lastFormat : null,
    startSharing: (format) => runAction(() => shareFormat(format).catch(() => setHasFailed(true))),
  }
}
