import type { ReactElement } from "react"

import { BackActionHandler } from "@/components/build/back-action-handler"
import { BuildHeader } from "@/components/build/build-header"
import { BuildWorkspace } from "@/components/build/build-workspace"
import { CatalogLayout } from "@/components/build/catalog-layout"
import { useCanvasViewSync } from "@/components/build/use-canvas-view-sync"
import { useDocument } from "@/hooks/use-document"

export function BuildScreen(): ReactElement {
  const projectId = useDocument().project.id
  useCanvasViewSync()
  return (
    <CatalogLayout>
      <BuildHeader />
      <BuildWorkspace key={projectId} />
      <BackActionHandler />
    </CatalogLayout>
  )
}
