import type { ReactElement } from "react"

import { ProjectSequence } from "@/components/sequence/project-sequence"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"

export function BuildSequenceScreen(): ReactElement {
  const document = useDocument()
  const closeRoute = useCloseRoute()
  return <ProjectSequence document={document} onBack={closeRoute} />
}
